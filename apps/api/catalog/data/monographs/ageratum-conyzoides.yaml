scientific_name: Ageratum conyzoides
family: Asteraceae
regions: [west, central, east, southern]
local_names:
  en:
    goatweed: pfaf
    billygoat weed: unverified
    tropical whiteweed: usda_plants
  fr:
    herbe à bouc: unverified
    roi des herbes: unverified
    agérate: unverified
  sw:
    kimavi cha kuku: unverified
  pt:
    mentrasto: unverified
    erva-de-são-joão: unverified
  yo:
    imi esu: unverified
  lg:
    namirembe: unverified
  pcm:
    king grass: unverified
summary:
  en: 'This common farm weed is put on cuts and sores. Never drink or eat it: it can destroy the liver.'
  fr: 'Cette mauvaise herbe des champs se met sur les coupures et les plaies. Ne la buvez et ne la
    mangez jamais : elle peut détruire le foie.'
  sw: 'Gugu hili la mashambani huwekwa kwenye majeraha na vidonda. Kamwe usilinywe wala kulila: linaweza
    kuharibu ini kabisa.'
  pt: 'Esta erva comum das machambas e lavras põe-se em cortes e feridas. Nunca a beba nem a coma:
    pode destruir o fígado.'
features:
  en: A softly hairy herb, up to 1 m tall, that smells of goat when crushed. The oval leaves grow
    in pairs and have rounded teeth. Small fluffy flower heads, pale blue or white, cluster at the
    top.
  fr: Herbe velue, jusqu'à 1 m, qui sent le bouc quand on la froisse. Les feuilles ovales, à dents
    arrondies, vont par paires. De petits pompons bleu pâle ou blancs se groupent au sommet.
  sw: Mmea wenye manyoya laini, hadi mita 1, unaonuka kama beberu ukifikichwa. Majani ya umbo la yai
    huota kwa jozi na yana meno ya mviringo. Vishada vidogo vya maua ya buluu hafifu au meupe hukaa
    kileleni.
  pt: Erva de pelos macios, até 1 m, que cheira a bode quando esmagada. As folhas ovais, de dentes
    arredondados, nascem aos pares. Pequenos pompons azul-claros ou brancos juntam-se no topo.
similar_species:
  - scientific_name: Chromolaena odorata
    difference:
      en: Siam weed is a much taller, scrambling shrub with pointed triangular leaves and three strong
        veins.
      fr: L'herbe du Laos est un buisson bien plus haut, aux feuilles triangulaires pointues à trois
        fortes nervures.
      sw: Chromolaena ni kichaka kirefu zaidi kinachotambaa, chenye majani ya pembetatu yenye ncha
        na mishipa mitatu mikubwa.
      pt: A cromolena é um arbusto muito mais alto, de folhas triangulares pontiagudas com três nervuras
        fortes.
toxicity: caution
hazards:
  - text:
      en: It contains pyrrolizidine alkaloids, which poison the liver. Grain mixed with this weed
        is blamed for a deadly outbreak of liver disease in Tigray, Ethiopia.
      fr: Elle contient des alcaloïdes pyrrolizidiniques, toxiques pour le foie. Des céréales mêlées
        à cette herbe sont mises en cause dans une épidémie mortelle de maladie du foie au Tigré,
        en Éthiopie.
      sw: Lina sumu ya pyrrolizidine inayoharibu ini. Nafaka iliyochanganyika na gugu hili inahusishwa
        na mlipuko wa ugonjwa wa ini ulioua watu Tigray, Ethiopia.
      pt: Contém alcaloides pirrolizidínicos, que envenenam o fígado. Cereais misturados com esta
        erva são apontados como causa de um surto mortal de doença do fígado no Tigré, na Etiópia.
    sources:
      belete2020: Abstract
      cpcs: toxic plant table
uses:
  - conditions: [wound, burn]
    evidence: traditional
    text:
      en: In Africa it is a traditional dressing for wounds, sores and burns, on the skin only.
      fr: En Afrique, c'est un pansement traditionnel des plaies, des ulcères et des brûlures, sur
        la peau seulement.
      sw: Barani Afrika hutumiwa kwa jadi kwenye majeraha, vidonda na michomo ya moto, juu ya ngozi
        tu.
      pt: Em África é um penso tradicional para feridas, chagas e queimaduras, só sobre a pele.
    sources:
      duke: ETHNO=55754, 44416, 8485
      pfaf: LatinName=Ageratum+conyzoides
  - conditions: [skin_complaints]
    evidence: traditional
    text:
      en: Nigeria and Sierra Leone record it for the itchy rash called craw-craw.
      fr: Au Nigeria et en Sierra Leone, elle est citée contre l'éruption qui démange appelée craw-craw.
      sw: Nigeria na Sierra Leone zimelirekodi kwa upele unaowasha uitwao craw-craw.
      pt: Na Nigéria e na Serra Leoa está registada para a erupção com comichão chamada craw-craw.
    sources:
      duke: ETHNO=14349, 14350
contraindications:
  - topic: pregnancy
    level: contraindicated
    note:
      en: It is reported to cause miscarriage and is used to hasten birth.
      fr: Elle est signalée comme abortive et sert à hâter l'accouchement.
      sw: Limeripotiwa kuharibu mimba na hutumiwa kuharakisha kuzaa.
      pt: Há relatos de que provoca aborto, e é usada para apressar o parto.
    sources:
      duke: ETHNO=144, 63544
      sibeko2023: Table 1B
  - topic: liver_disease
    level: contraindicated
    note:
      en: This is a precaution, because the plant poisons the liver.
      fr: C'est une précaution, car la plante empoisonne le foie.
      sw: Hii ni tahadhari, kwa sababu mmea huu hudhuru ini.
      pt: É uma precaução, porque a planta envenena o fígado.
    sources:
      belete2020: Abstract
literature:
  belete2020:
    short_name: Belete 2020
    citation: Belete Y, Wondu K, Wiedenfeld H, Debella A. Nat Prod Chem Res 2020;8(1). doi:10.35248/2329-6836.20.8.370
    url: https://doi.org/10.35248/2329-6836.20.8.370
review:
  status: model_written
