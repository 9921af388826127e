scientific_name: Anacardium occidentale
family: Anacardiaceae
regions: [west, central, east, southern]
local_names:
  en:
    cashew: usda_plants
    cashew tree: unverified
  fr:
    anacardier: wikidata2016
    cajou: wiktionary2023
    anacarde: wiktionary2023
    pomme de cajou: unverified
    acajou: pfaf
  sw:
    mkorosho: wiktionary2023
    mkanju: pfaf
    korosho: wikidata2016
    mbibo: unverified
  pt:
    cajueiro: wikidata2016
    caju: wiktionary2023
  yo:
    kaju: wiktionary2023
  wo:
    darkase: unverified
  bm:
    somo: unverified
  mg:
    mahabibo: wiktionary2023
  ak:
    atea: unverified
summary:
  en: The cashew gives nuts, juicy apples and a bark used for mild diarrhoea. The oil in the raw nutshell
    burns and blisters the skin.
  fr: L'anacardier donne des noix, des pommes juteuses et une écorce employée contre la diarrhée légère.
    L'huile de la coque crue brûle la peau et donne des cloques.
  sw: Mkorosho hutoa korosho, mabibo na gome linalotumiwa kwa kuhara kidogo. Mafuta ya ganda bichi
    la korosho huunguza ngozi na kuleta malengelenge.
  pt: O cajueiro dá castanhas, cajus sumarentos e uma casca usada na diarreia ligeira. O óleo da casca
    crua da castanha queima a pele e faz bolhas.
features:
  en: A low, spreading evergreen tree with leathery leaves that are rounded at the tip. The small
    flowers turn from greenish to pink. A grey, kidney-shaped nut hangs below each yellow or red apple.
  fr: Arbre bas et étalé, toujours vert, aux feuilles coriaces à bout arrondi. Les petites fleurs
    passent du verdâtre au rose. Une noix grise en forme de rein pend sous chaque pomme jaune ou rouge.
  sw: Mti mfupi unaosambaa, wenye majani magumu ya mviringo nchani mwaka mzima. Maua madogo hubadilika
    kutoka kijani hadi waridi. Korosho ya kijivu yenye umbo la figo huning'inia chini ya kila bibo
    la njano au jekundu.
  pt: Árvore baixa e larga, sempre verde, de folhas rijas com a ponta arredondada. As pequenas flores
    passam de esverdeadas a cor-de-rosa. Uma castanha cinzenta, em forma de rim, pende sob cada caju
    amarelo ou vermelho.
toxicity: caution
hazards:
  - text:
      en: 'Never bite a raw nut or put its shell oil on the skin: it is caustic and causes severe
        blisters. Handling the tree can also cause an allergic rash.'
      fr: 'Ne mordez jamais une noix crue et ne mettez pas l''huile de sa coque sur la peau : elle
        est caustique et donne de graves cloques. Toucher l''arbre peut aussi causer une éruption
        allergique.'
      sw: 'Kamwe usiume korosho mbichi wala kupaka mafuta ya ganda lake: huunguza na kuleta malengelenge
        makubwa. Kuushika mti kunaweza pia kuleta upele wa mzio.'
      pt: 'Nunca trinque uma castanha crua nem ponha o óleo da sua casca na pele: é cáustico e causa
        bolhas graves. Mexer na árvore também pode dar erupção alérgica.'
    sources:
      pfaf: LatinName=Anacardium+occidentale
      anvisa: Anacardium occidentale L., p. 39
      duke: ETHNO=54859
  - text:
      en: People with any long-term illness should not take the bark tea.
      fr: Les personnes atteintes d'une maladie chronique ne doivent pas prendre la décoction d'écorce.
      sw: Watu wenye ugonjwa wowote sugu wasinywe maji ya gome.
      pt: Quem tem qualquer doença crónica não deve tomar o chá da casca.
    sources:
      anvisa: Anacardium occidentale L., p. 39
uses:
  - conditions: [diarrhoea]
    parts: [bark]
    evidence: official_monograph
    text:
      en: Brazil's official formulary lists the tree's bark for mild diarrhoea that is not caused
        by an infection.
      fr: Le formulaire officiel du Brésil retient l'écorce de l'arbre pour la diarrhée légère non
        infectieuse.
      sw: Kitabu rasmi cha dawa cha Brazili kinataja gome la mti kwa kuhara kidogo kusikotokana na
        maambukizi.
      pt: O formulário oficial do Brasil indica a casca da árvore para a diarreia ligeira não infeciosa.
    sources:
      anvisa: Anacardium occidentale L., p. 39
  - conditions: [toothache, mouth_care]
    parts: [leaf, bark]
    evidence: traditional
    text:
      en: In Africa the leaves are used for toothache and sore gums, and so is the bark elsewhere.
      fr: En Afrique, les feuilles servent contre le mal de dents et les gencives douloureuses ; l'écorce
        aussi, ailleurs.
      sw: Barani Afrika majani hutumiwa kwa maumivu ya jino na fizi, na kwingineko gome pia.
      pt: Em África usam-se as folhas na dor de dentes e nas gengivas doridas; noutros lugares, também
        a casca.
    sources:
      pfaf: LatinName=Anacardium+occidentale
  - conditions: [malaria]
    parts: [leaf]
    evidence: traditional
    text:
      en: The leaves are recorded for malaria in West Africa.
      fr: Les feuilles sont citées pour le paludisme en Afrique de l'Ouest.
      sw: Majani yamerekodiwa kwa malaria Afrika Magharibi.
      pt: As folhas estão registadas para a malária na África Ocidental.
    sources:
      pfaf: LatinName=Anacardium+occidentale
preparations:
  - conditions: [diarrhoea]
    part: bark
    method: decoction
    route: internal
    text:
      en: Boil 0.4 to 3.75 g of chopped tree bark, never nutshell, in 150 ml of water for 5 minutes.
      fr: Faites bouillir 0,4 à 3,75 g d'écorce de l'arbre en morceaux, jamais de coque de noix, dans
        150 ml d'eau pendant 5 minutes.
      sw: Chemsha gramu 0.4 hadi 3.75 za gome la mti lililokatwakatwa, si ganda la korosho, katika
        ml 150 za maji kwa dakika 5.
      pt: Ferva 0,4 a 3,75 g de casca da árvore cortada, nunca casca da castanha, em 150 ml de água
        durante 5 minutos.
    sources:
      anvisa: Anacardium occidentale L., p. 39
doses:
  - conditions: [diarrhoea]
    part: bark
    route: internal
    text:
      en: For mild diarrhoea that is not from an infection, drink 150 ml, made from 0.4 to 3.75 g of tree bark, up to 4 times a day. Never use the nutshell. See a health worker if the diarrhoea continues.
      fr: Contre une diarrhée légère qui ne vient pas d'une infection, buvez 150 ml, préparés avec 0,4 à 3,75 g d'écorce de l'arbre, jusqu'à 4 fois par jour. N'utilisez jamais la coque de la noix. Consultez si la diarrhée continue.
      sw: Kwa kuhara kidogo kusikotokana na maambukizi, kunywa ml 150, zilizotengenezwa kwa gramu 0.4 hadi 3.75 za gome la mti, hadi mara 4 kwa siku. Usitumie kamwe ganda la korosho. Mwone mhudumu wa afya kuhara kukiendelea.
      pt: Na diarreia ligeira que não vem de uma infeção, beba 150 ml, feitos com 0,4 a 3,75 g de casca do tronco, até 4 vezes por dia. Nunca use a casca da castanha. Procure um profissional de saúde se a diarreia continuar.
    sources:
      anvisa: Anacardium occidentale L., p. 39
contraindications:
  - topic: pregnancy
    level: contraindicated
    sources:
      anvisa: Anacardium occidentale L., p. 39
  - topic: breastfeeding
    level: contraindicated
    sources:
      anvisa: Anacardium occidentale L., p. 39
  - topic: children
    level: contraindicated
    under_age_years: 18
    sources:
      anvisa: Anacardium occidentale L., p. 39
  - topic: allergy
    level: contraindicated
    sources:
      anvisa: Anacardium occidentale L., p. 39
  - topic: heart_disease
    level: contraindicated
    sources:
      anvisa: Anacardium occidentale L., p. 39
  - topic: kidney_disease
    level: contraindicated
    sources:
      anvisa: Anacardium occidentale L., p. 39
  - topic: liver_disease
    level: contraindicated
    sources:
      anvisa: Anacardium occidentale L., p. 39
interactions:
  - drug_class: anticoagulants
    effect: possible_interaction
    text:
      en: Do not take the bark tea together with these medicines.
      fr: Ne prenez pas la décoction d'écorce avec ces médicaments.
      sw: Usinywe maji ya gome pamoja na dawa hizi.
      pt: Não tome o chá da casca do tronco juntamente com estes medicamentos.
    sources:
      anvisa: Anacardium occidentale L., p. 39
  - drug_class: anti_inflammatories
    effect: possible_interaction
    text:
      en: Do not take the bark tea together with these medicines.
      fr: Ne prenez pas la décoction d'écorce avec ces médicaments.
      sw: Usinywe maji ya gome pamoja na dawa hizi.
      pt: Não tome o chá da casca do tronco juntamente com estes medicamentos.
    sources:
      anvisa: Anacardium occidentale L., p. 39
  - drug_class: corticosteroids
    effect: possible_interaction
    text:
      en: Do not take the bark tea together with these medicines.
      fr: Ne prenez pas la décoction d'écorce avec ces médicaments.
      sw: Usinywe maji ya gome pamoja na dawa hizi.
      pt: Não tome o chá da casca do tronco juntamente com estes medicamentos.
    sources:
      anvisa: Anacardium occidentale L., p. 39
review:
  status: model_written
