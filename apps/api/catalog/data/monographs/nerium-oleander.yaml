scientific_name: Nerium oleander
family: Apocynaceae
synonyms: [Nerium indicum, Nerium odorum]
regions: [north, west, central, east, southern]
local_names:
  en:
    oleander: usda_plants
    rose bay: pfaf
  fr:
    laurier-rose: wiktionary2023
    oléandre: wiktionary2023
  pt:
    loendro: unverified
    oleandro: wiktionary2023
    espirradeira: wiktionary2023
  af:
    selonsroos: wikidata2016
  ar:
    defla: duke
summary:
  en: 'A showy garden shrub that grows wild along North African streams. It is a strong heart poison: a single leaf has killed a child.'
  fr: 'Un bel arbuste de jardin, sauvage le long des oueds d''Afrique du Nord. C''est un violent poison du cœur : une seule feuille a tué un enfant.'
  sw: 'Kichaka cha mapambo kinachoota porini kando ya mito ya Afrika Kaskazini. Ni sumu kali ya moyo: jani moja tu limewahi kuua mtoto.'
  pt: 'Arbusto vistoso de jardim, bravo junto aos ribeiros do Norte de África. É um forte veneno para o coração: uma só folha já matou uma criança.'
features:
  en: An evergreen shrub with long, narrow, leathery leaves, usually in threes, each with a pale midrib. Clusters of pink, red or white flowers have five petals and a fringed throat. The long, thin pods release fluffy seeds.
  fr: Arbuste toujours vert à longues feuilles étroites et coriaces, souvent par trois, à nervure centrale claire. Les fleurs roses, rouges ou blanches ont cinq pétales et une gorge frangée. Les longues gousses libèrent des graines duveteuses.
  sw: Kichaka cha kijani daima chenye majani marefu, membamba na magumu, mara nyingi matatu matatu. Maua ya waridi, mekundu au meupe yana petali tano. Maganda marefu membamba hutoa mbegu zenye manyoya.
  pt: Arbusto sempre verde, de folhas compridas, estreitas e rijas, em geral em grupos de três, com nervura central clara. As flores rosadas, vermelhas ou brancas têm cinco pétalas. As vagens finas soltam sementes com pelos.
similar_species:
  - scientific_name: Cascabela thevetia
    difference:
      en: Yellow oleander has yellow funnel flowers, scattered leaves and a green angular fruit. Common oleander has pink, red or white flowers, leaves in threes and long pods. Both are deadly.
      fr: Le laurier jaune a des fleurs jaunes en entonnoir, des feuilles éparses et un fruit vert anguleux. Le laurier-rose a des fleurs roses, rouges ou blanches, des feuilles par trois et de longues gousses. Les deux sont mortels.
      sw: Cascabela ina maua ya njano kama faneli, majani yaliyotawanyika na tunda la kijani lenye pembe. Nerium ina maua ya waridi, mekundu au meupe, majani matatu matatu na maganda marefu. Yote miwili huua.
      pt: O chapéu-de-napoleão tem flores amarelas em funil, folhas dispersas e fruto verde anguloso. O loendro tem flores rosadas, vermelhas ou brancas, folhas em grupos de três e vagens compridas. Ambos são mortais.
  - scientific_name: Olea europaea
    difference:
      en: Olive leaves are short, grow in pairs and are silvery below. Oleander leaves are longer, green on both sides and usually in threes.
      fr: Les feuilles d'olivier sont courtes, par paires et argentées dessous. Celles du laurier-rose sont plus longues, vertes des deux côtés et souvent par trois.
      sw: Majani ya mzeituni ni mafupi, mawili mawili na ya rangi ya fedha chini. Ya Nerium ni marefu zaidi, ya kijani pande zote na mara nyingi matatu matatu.
      pt: As folhas da oliveira são curtas, aos pares e prateadas por baixo. As do loendro são mais compridas, verdes dos dois lados e em geral em grupos de três.
toxicity: poisonous
hazards:
  - text:
      en: The whole plant causes vomiting, diarrhoea, confusion and an abnormal heartbeat that can kill.
      fr: Toute la plante cause vomissements, diarrhée, confusion et troubles du rythme du cœur, parfois mortels.
      sw: Mmea mzima husababisha kutapika, kuhara, kuchanganyikiwa na mapigo ya moyo yasiyo ya kawaida yanayoweza kuua.
      pt: Toda a planta causa vómitos, diarreia, confusão e batimentos anormais do coração, que podem matar.
    sources:
      merck_plants: Symptoms
      pfaf: LatinName=Nerium+oleander; known hazards
      tppt: P474
      cpcs: toxic plant table
  - text:
      en: 'Never cook with its sticks: a death is reported from using them as meat skewers. Touching the plant can irritate the skin.'
      fr: 'Ne cuisinez jamais avec ses branches : un décès est rapporté après leur emploi en brochettes. Le contact peut irriter la peau.'
      sw: 'Usitumie kamwe vijiti vyake kupikia: kifo kimeripotiwa baada ya kuvitumia kuchomea mishikaki. Kuugusa kunaweza kuwasha ngozi.'
      pt: 'Nunca cozinhe com os seus paus: há relato de morte por usá-los em espetadas. O contacto pode irritar a pele.'
    sources:
      pfaf: LatinName=Nerium+oleander; known hazards
      ucanr: toxic plant table
uses:
  - conditions: [scabies]
    parts: [leaf]
    evidence: traditional
    text:
      en: The leaves were once used for scabies.
      fr: Les feuilles ont autrefois servi contre la gale.
      sw: Majani yalitumiwa zamani kwa upele.
      pt: As folhas foram outrora usadas para a sarna.
    sources:
      pfaf: LatinName=Nerium+oleander; medicinal uses
  - conditions: [cancer]
    evidence: traditional
    text:
      en: In Libya and Morocco it was tried against tumours.
      fr: En Libye et au Maroc, on l'a essayé contre les tumeurs.
      sw: Nchini Libya na Moroko ulijaribiwa dhidi ya uvimbe.
      pt: Na Líbia e em Marrocos foi tentado contra tumores.
    sources:
      duke: ETHNO=79481, 52416
contraindications:
  - topic: pregnancy
    level: contraindicated
    note:
      en: It is reported to cause miscarriage.
      fr: Elle est réputée provoquer des fausses couches.
      sw: Imeripotiwa kuwa huharibu mimba.
      pt: Há relatos de que provoca aborto.
    sources:
      duke: ETHNO=63573
  - topic: children
    level: contraindicated
    note:
      en: One leaf has been enough to kill.
      fr: Une feuille a suffi à tuer.
      sw: Jani moja limetosha kuua.
      pt: Uma folha já bastou para matar.
    sources:
      pfaf: LatinName=Nerium+oleander; known hazards
literature:
  merck_plants:
    short_name: Merck Manual
    citation: 'Quick Facts: Plant Poisoning. Merck Manual, Consumer Version.'
    url: https://merckmanuals.com/home/quick-facts-injuries-and-poisoning/poisoning/plant-poisoning
review:
  status: model_written
