# Works that several monographs cite. A work about one taxon goes in that monograph's `literature`.
duke:
  short_name: Duke
  citation: Dr. Duke's Phytochemical and Ethnobotanical Databases. USDA Agricultural Research Service.
  url: https://doi.org/10.15482/USDA.ADC/1239279
pfaf:
  short_name: PFAF
  citation: Plants For A Future database.
  url: https://pfaf.org
who_v1:
  short_name: WHO 1999
  citation: WHO monographs on selected medicinal plants, vol. 1. World Health Organization, 1999. ISBN 92 4 154517 8.
who_v2:
  short_name: WHO 2002
  citation: WHO monographs on selected medicinal plants, vol. 2. World Health Organization, 2002. ISBN 92 4 154537 2.
who_v3:
  short_name: WHO 2007
  citation: WHO monographs on selected medicinal plants, vol. 3. World Health Organization, 2007. ISBN 978 92 4 154702 4.
who_v4:
  short_name: WHO 2009
  citation: WHO monographs on selected medicinal plants, vol. 4. World Health Organization, 2009. ISBN 978 92 4 154705 5.
anvisa:
  short_name: ANVISA 2021
  citation: Formulário de Fitoterápicos da Farmacopeia Brasileira, 2nd ed. ANVISA, 2021 (amended 2022).
ema:
  short_name: EMA
  citation: European Union herbal monographs. European Medicines Agency, Committee on Herbal Medicinal Products.
api_v1:
  short_name: Ayurvedic Pharmacopoeia
  citation: The Ayurvedic Pharmacopoeia of India, Part I, vol. I. Government of India.
sahp2023:
  short_name: Viljoen 2023
  citation: Viljoen A, Sandasi M, Fouche G, Combrinck S, Vermaak I. The South African Herbal Pharmacopoeia. Elsevier, 2023. ISBN 978-0-323-99794-2.
sibeko2023:
  short_name: Sibeko 2023
  citation: "Sibeko L, Johns T, Hsiao B. Traditional perinatal plant knowledge in Sub-Saharan Africa: comprehensive compilation and secondary analysis. South African Journal of Botany, 2023."
mintah2019:
  short_name: Mintah 2019
  citation: Mintah SO et al. Medicinal Plants for Treatment of Prevalent Diseases. IntechOpen, 2019.
wcups:
  short_name: Diazgranados 2020
  citation: Diazgranados M et al. World Checklist of Useful Plant Species, 2020.
  url: https://doi.org/10.5063/F1CV4G34
tppt:
  short_name: TPPT 2018
  citation: Günthardt BF et al. Toxic Plants-Phytotoxins database. Agroscope, 2018.
  url: https://doi.org/10.1021/acs.jafc.8b01639
ucanr:
  short_name: University of California
  citation: Safe and Poisonous Garden Plants. University of California.
cpcs:
  short_name: California Poison Control
  citation: Toxic plant list. California Poison Control System.
usda_plants:
  short_name: USDA PLANTS
  citation: The PLANTS Database. USDA Natural Resources Conservation Service.
wikidata2016:
  short_name: Wikidata
  citation: Wikidata sitelinks, 2016.
wiktionary2023:
  short_name: Wiktionary
  citation: English Wiktionary, 2023.
freedict_swh:
  short_name: FreeDict
  citation: Swahili-English xFried/FreeDict Dictionary 0.4.4.
moreau_fr:
  short_name: Moreau
  citation: Moreau N. French names for the plants of Plants For A Future.
nz_poisons:
  short_name: New Zealand Poisons Centre
  citation: General First Aid Advice for Poisonings; General Advice for Plants Exposures. National Poisons Centre, New Zealand.
  url: http://www.poisons.co.nz/firstaidp.php?s=swallowed
nsw_poisons:
  short_name: NSW Poisons Centre
  citation: "First Aid: If the poison enters the eye. NSW Poisons Information Centre."
  url: https://www.poisonsinfo.nsw.gov.au/First-Aid/If-the-poison-enters-the-EYE.aspx
oklahoma_poison:
  short_name: Oklahoma Poison Center
  citation: First Aid. Oklahoma Poison Center.
  url: https://www.oklahomapoison.org/prevention/first-aid
who_malaria_testing:
  short_name: WHO malaria testing
  citation: "Malaria: Overview of diagnostic testing. World Health Organization, 2017."
  url: http://who.int/malaria/areas/diagnosis/overview/en/
unesco_ors:
  short_name: UNESCO, after WHO and UNICEF
  citation: "ORS Solution: A Special Drink for Diarrhoea. FRESH Tools for Effective School Health, UNESCO, adapted from WHO and UNICEF."
