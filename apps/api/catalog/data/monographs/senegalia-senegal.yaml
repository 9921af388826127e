scientific_name: Senegalia senegal
family: Fabaceae
synonyms: [Acacia senegal]
regions: [west, central, east, southern]
local_names:
  en:
    gum arabic: usda_plants
    gum arabic tree: pfaf
    gum acacia: pfaf
    gum tree: pfaf
    thorny acacia: pfaf
  fr:
    gommier blanc: pfaf
    gomme arabique: pfaf
    acacia à gomme: pfaf
  sw:
    kikwata: pfaf
    mgunga: pfaf
  pt:
    goma-arábica: pfaf
    acácia-do-senegal: unverified
  ar:
    hashab: pfaf
  ha:
    dakwara: pfaf
  wo:
    verek: pfaf
  so:
    cadaad: wikidata2016
  af:
    driehaakdoring: wikidata2016
summary:
  en: This thorn tree of the Sahel gives gum arabic, which coats and soothes a sore throat. The gum
    can reduce how much of an antibiotic the body takes in.
  fr: Cet épineux du Sahel donne la gomme arabique, qui tapisse et apaise la gorge irritée. La gomme
    peut réduire l’absorption d’un antibiotique.
  sw: Mti huu wa miiba wa Sahel hutoa gundi ya Arabu, inayofunika na kutuliza koo. Gundi inaweza kupunguza
    kiasi cha antibiotiki kinachofyonzwa mwilini.
  pt: Esta árvore espinhosa do Sahel dá a goma-arábica, que reveste e acalma a garganta. A goma pode
    reduzir a absorção de um antibiótico.
features:
  en: A small tree with tiny grey-green leaflets and short hooked thorns in threes, the middle one
    curving down. Cream flowers grow in spikes, and the pods are flat and papery. Pale amber gum forms
    lumps on cut bark.
  fr: Petit arbre aux minuscules folioles gris-vert et aux courtes épines crochues par trois, celle
    du milieu tournée vers le bas. Les fleurs crème sont en épis, les gousses plates et fines. Une
    gomme ambrée forme des boules sur l’écorce entaillée.
  sw: Mti mdogo wenye vijani vidogo vya kijani-kijivu na miiba mifupi ya ndoana mitatu mitatu, wa
    kati ukipinda chini. Maua ya rangi ya maziwa huota kwa masuke, na maganda ni bapa na membamba.
    Gundi hujikusanya kwenye gome lililokatwa.
  pt: Pequena árvore de folíolos minúsculos verde-acinzentados e espinhos curtos em gancho, aos três,
    o do meio virado para baixo. As flores creme nascem em espigas e as vagens são achatadas e finas.
    Na casca cortada formam-se bolas de goma cor de âmbar.
similar_species:
  - scientific_name: Vachellia nilotica
    difference:
      en: Egyptian thorn has long straight thorns in pairs and round yellow flower heads.
      fr: Le gommier rouge a de longues épines droites par paires et des fleurs en boules jaunes.
      sw: Vachellia nilotica una miiba mirefu iliyonyooka miwili miwili na maua ya njano ya mviringo.
      pt: A acácia-do-nilo tem espinhos compridos e direitos aos pares e flores em bolas amarelas.
toxicity: caution
hazards:
  - text:
      en: The tree appears on a world list of plants used as poisons or pesticides. The list does
        not say which part.
      fr: L’arbre figure sur une liste mondiale de plantes servant de poison ou de pesticide. La liste
        ne précise pas la partie.
      sw: Mti huu umo katika orodha ya dunia ya mimea inayotumiwa kama sumu au kiuatilifu. Orodha
        haitaji sehemu gani.
      pt: A árvore consta de uma lista mundial de plantas usadas como veneno ou pesticida. A lista
        não diz qual a parte.
    sources:
      wcups: Senegalia senegal (L.) Britton
uses:
  - conditions: [sore_throat, cough]
    parts: [gum]
    evidence: traditional
    text:
      en: The gum forms a soothing film and is taken for sore throat and cough.
      fr: La gomme forme un film apaisant et se prend contre le mal de gorge et la toux.
      sw: Gundi huweka utando unaotuliza na hutumiwa kwa maumivu ya koo na kikohozi.
      pt: A goma forma uma película calmante e toma-se para a dor de garganta e a tosse.
    sources:
      pfaf: LatinName=Senegalia+senegal; Medicinal uses
      duke: ETHNO=14885
  - conditions: [diarrhoea]
    parts: [gum, bark, leaf]
    evidence: traditional
    text:
      en: The gum, bark and leaves all go into remedies for diarrhoea.
      fr: La gomme, l’écorce et les feuilles entrent dans des remèdes contre la diarrhée.
      sw: Gundi, gome na majani vyote hutumiwa katika dawa za kuhara.
      pt: A goma, a casca e as folhas entram em remédios para a diarreia.
    sources:
      pfaf: LatinName=Senegalia+senegal; Medicinal uses
  - conditions: [wound, burn]
    parts: [gum]
    evidence: traditional
    text:
      en: On the skin, the gum has been used to cover sores and burns.
      fr: Sur la peau, la gomme a servi à couvrir plaies et brûlures.
      sw: Kwenye ngozi, gundi imetumiwa kufunika vidonda na majeraha ya moto.
      pt: Na pele, a goma tem servido para cobrir feridas e queimaduras.
    sources:
      pfaf: LatinName=Senegalia+senegal; Medicinal uses
preparations:
  - conditions: [sore_throat, cough]
    part: gum
    method: eaten
    route: internal
    text:
      en: The gum is usually taken as a pastille.
      fr: La gomme se prend le plus souvent en pastille.
      sw: Gundi kwa kawaida hutumiwa kama pipi ya kunyonya.
      pt: A goma toma-se em geral em pastilha.
    sources:
      pfaf: LatinName=Senegalia+senegal; Medicinal uses
interactions:
  - drug_class: antibiotics
    effect: interaction
    text:
      en: In volunteers, the gum slightly reduced the uptake of ciprofloxacin. It can also affect
        amoxicillin, so take the two at least 4 hours apart.
      fr: 'Chez des volontaires, la gomme a un peu réduit l’absorption de la ciprofloxacine. Elle
        peut aussi gêner l’amoxicilline : espacez les deux d’au moins 4 heures.'
      sw: Kwa watu waliojitolea, gundi ilipunguza kidogo ufyonzwaji wa ciprofloxacin. Inaweza pia
        kuathiri amoxicillin, hivyo acha angalau saa 4 kati yake.
      pt: Em voluntários, a goma reduziu um pouco a absorção da ciprofloxacina. Também pode afetar
        a amoxicilina, por isso separe-as pelo menos 4 horas.
    sources:
      elderbi2010: Abstract
      gum_arabic_interactions: Amoxicillin
  - drug_class: oral_medicines
    effect: possible_interaction
    text:
      en: In theory, the fibre in the gum can reduce the uptake of other medicines that are swallowed.
      fr: En théorie, les fibres de la gomme peuvent réduire l’absorption d’autres médicaments avalés.
      sw: Kinadharia, nyuzinyuzi za gundi zinaweza kupunguza ufyonzwaji wa dawa nyingine za kumeza.
      pt: Em teoria, a fibra da goma pode reduzir a absorção de outros medicamentos tomados pela boca.
    sources:
      gum_arabic_interactions: Oral drugs
literature:
  elderbi2010:
    short_name: Elderbi and Salam 2010
    citation: Elderbi MA, Salam AA. Effect of gum arabic on urinary excretion of ciprofloxacin in
      healthy volunteers. JMJ 2010;10(2):118-122
    url: https://lml.com.ly/2021/10/15/effect-of-gum-arabic-on-urinary-excretion-of-ciprofloxacin-in-healthy-volunteers/
  gum_arabic_interactions:
    short_name: Nutrition House library
    citation: 'Gum arabic: drug interactions. Nutrition House wellness library'
    url: https://www.nutritionhouse.com/Library/WellnessItem.aspx?ID=79279
review:
  status: model_written
