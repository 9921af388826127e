scientific_name: Abrus precatorius
family: Fabaceae
regions: [west, central, east, southern]
local_names:
  en:
    rosary pea: reedman2008
    jequirity bean: merck_plants
    crab's eye: reedman2008
    lucky bean creeper: unverified
    love bean: reedman2008
  fr:
    pois rouge: unverified
    liane réglisse: unverified
  sw:
    mturituri: unverified
  pt:
    jequiriti: wiktionary2023
    olho-de-pombo: unverified
  yo:
    oju ologbo: wiktionary2023
  ha:
    idon zakara: unverified
  zu:
    umkhokha: unverified
summary:
  en: A climber whose pretty red and black seeds are strung as beads. The seeds hold one of the strongest plant poisons known.
  fr: Une liane dont les jolies graines rouges et noires servent de perles. Elles contiennent l'un des poisons végétaux les plus puissants.
  sw: Mmea unaotambaa ambao mbegu zake nyekundu na nyeusi hutumiwa kama shanga. Mbegu hizi zina mojawapo ya sumu kali zaidi za mimea.
  pt: Trepadeira cujas bonitas sementes vermelhas e pretas servem de missangas. As sementes têm um dos venenos vegetais mais fortes.
features:
  en: A thin twining vine with feather-like leaves of many small, oblong leaflets and pink pea flowers. Clusters of brown pods split open to show hard, shiny red seeds with one black end.
  fr: Liane fine à feuilles composées de nombreuses petites folioles allongées, à fleurs roses de pois. Les gousses brunes s'ouvrent sur des graines dures, rouge brillant, avec un bout noir.
  sw: Mmea mwembamba unaojiviringa, wenye vijani vingi vidogo kama unyoya na maua ya waridi. Maganda ya kahawia hupasuka na kuonyesha mbegu ngumu nyekundu zinazong'aa, zenye ncha moja nyeusi.
  pt: Trepadeira fina, com folhas de muitos folíolos pequenos e flores cor-de-rosa. As vagens castanhas abrem e mostram sementes duras, vermelhas e brilhantes, com uma ponta preta.
toxicity: poisonous
hazards:
  - text:
      en: Every part is poisonous. A chewed or broken seed is the most dangerous and can kill. Keep necklaces and toys made with the seeds away from children.
      fr: Toute la plante est toxique. Une graine mâchée ou cassée est la plus dangereuse et peut tuer. Éloignez des enfants les colliers et jouets faits de ces graines.
      sw: Kila sehemu ina sumu. Mbegu iliyotafunwa au kupasuka ndiyo hatari zaidi na inaweza kuua. Weka shanga na vichezeo vya mbegu hizi mbali na watoto.
      pt: Toda a planta é venenosa. Uma semente mastigada ou partida é o mais perigoso e pode matar. Afaste das crianças colares e brinquedos feitos com elas.
    sources:
      reedman2008: Abstract; Introduction
      cpcs: toxic plant table
      ucanr: toxic plant table
  - text:
      en: 'Signs may start hours or days later: vomiting, belly pain and bloody diarrhoea, then fits and failing organs. There is no antidote, so hospital care must start early.'
      fr: 'Les signes peuvent venir des heures ou des jours après : vomissements, mal de ventre, diarrhée sanglante, puis convulsions et défaillance des organes. Il n''y a pas d''antidote : allez vite à l''hôpital.'
      sw: 'Dalili zinaweza kuanza baada ya saa au siku kadhaa: kutapika, maumivu ya tumbo na kuhara damu, kisha degedege na viungo vya ndani kushindwa kazi. Hakuna kiuasumu, hivyo wahi hospitali.'
      pt: 'Os sinais podem surgir horas ou dias depois: vómitos, dor de barriga e diarreia com sangue, depois convulsões e falência dos órgãos. Não há antídoto: vá cedo ao hospital.'
    sources:
      acep_jequirity: Symptoms; Management
      merck_plants: Symptoms
uses:
  - conditions: [cough, stomach_pain]
    evidence: traditional
    text:
      en: It has been used for cough in Burkina Faso and for colic in Côte d'Ivoire.
      fr: Elle a servi contre la toux au Burkina Faso et contre les coliques en Côte d'Ivoire.
      sw: Umetumiwa kwa kikohozi nchini Burkina Faso na msokoto wa tumbo nchini Côte d'Ivoire.
      pt: Foi usada para a tosse no Burquina Faso e para cólicas na Costa do Marfim.
    sources:
      duke: ETHNO=67605, 12504
  - conditions: [snakebite, eye_complaints]
    evidence: traditional
    text:
      en: Old records name it for snakebite in Ghana, and for the eyes in Sudan and Tanzania.
      fr: D'anciens relevés la citent contre les morsures de serpent au Ghana, et pour les yeux au Soudan et en Tanzanie.
      sw: Kumbukumbu za zamani zinautaja kwa kuumwa na nyoka nchini Ghana, na kwa macho nchini Sudan na Tanzania.
      pt: Registos antigos citam-na para mordeduras de cobra no Gana, e para os olhos no Sudão e na Tanzânia.
    sources:
      duke: ETHNO=6940, 23417, 70557
contraindications:
  - topic: pregnancy
    level: contraindicated
    note:
      en: It is reported to cause miscarriage.
      fr: Elle est réputée provoquer des fausses couches.
      sw: Imeripotiwa kuwa huharibu mimba.
      pt: Há relatos de que provoca aborto.
    sources:
      duke: ETHNO=141
literature:
  reedman2008:
    short_name: Reedman 2008
    citation: Reedman L, Shih RD, Hung O. Survival after an intentional ingestion of crushed Abrus seeds. West J Emerg Med 2008;9(3):157-159.
    url: https://pmc.ncbi.nlm.nih.gov/articles/PMC2672262
  acep_jequirity:
    short_name: ACEP Now
    citation: 'Hack. Toxicology Answer: The Jequirity Bean. ACEP Now.'
    url: https://www.acepnow.com/article/toxicology-answer-the-jequirity-bean/2
  merck_plants:
    short_name: Merck Manual
    citation: 'Quick Facts: Plant Poisoning. Merck Manual, Consumer Version.'
    url: https://merckmanuals.com/home/quick-facts-injuries-and-poisoning/poisoning/plant-poisoning
review:
  status: model_written
