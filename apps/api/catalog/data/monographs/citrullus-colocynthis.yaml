scientific_name: Citrullus colocynthis
family: Cucurbitaceae
regions: [north, west, east]
local_names:
  en:
    colocynth: usda_plants
    bitter apple: pfaf
    bitter cucumber: pfaf
    desert gourd: pfaf
  fr:
    coloquinte: wiktionary2023
  pt:
    coloquíntida: unverified
  ar:
    handal: unverified
    hdej: unverified
summary:
  en: A desert gourd like a tiny watermelon. It is a violent purge that makes the bowel bleed.
  fr: Une courge du désert, semblable à une petite pastèque. C'est un purgatif violent qui fait saigner l'intestin.
  sw: Tunda la jangwani linalofanana na tikiti dogo. Huharisha vikali na hufanya utumbo utoke damu.
  pt: Uma cabaça do deserto, parecida com uma melancia pequena. É um purgante violento que faz o intestino sangrar.
features:
  en: Rough stems with tendrils creep over the sand, with stiff, deeply cut leaves and small yellow flowers. The round fruit is the size of an orange, mottled green and then yellow, with dry white pulp.
  fr: Des tiges rudes à vrilles rampent sur le sable, avec des feuilles raides très découpées et de petites fleurs jaunes. Le fruit rond, gros comme une orange, est marbré de vert puis jaune, à pulpe blanche et sèche.
  sw: Mashina yanayokwaruza hutambaa mchangani, yakiwa na majani magumu yaliyochanika na maua madogo ya njano. Tunda la duara ni kama chungwa, la madoa ya kijani kisha njano, lenye nyama nyeupe kavu.
  pt: Caules ásperos com gavinhas rastejam na areia, com folhas rijas muito recortadas e pequenas flores amarelas. O fruto redondo, do tamanho de uma laranja, é malhado de verde e depois amarelo, de polpa branca e seca.
similar_species:
  - scientific_name: Citrullus lanatus
    difference:
      en: Watermelon has larger, softer leaves and big, juicy fruit. Colocynth fruit stays small and hard, and is spongy inside.
      fr: La pastèque a des feuilles plus grandes et plus souples, et de gros fruits juteux. La coloquinte reste petite, dure et spongieuse dedans.
      sw: Tikiti maji lina majani makubwa laini na matunda makubwa yenye maji. Tunda hili hubaki dogo na gumu, na ndani ni kama sifongo.
      pt: A melancia tem folhas maiores e mais macias e frutos grandes e sumarentos. A coloquíntida fica pequena, dura e esponjosa por dentro.
  - scientific_name: Momordica charantia
    difference:
      en: Bitter melon shares the name bitter cucumber, but it climbs and its fruit is long and warty, not round and smooth.
      fr: La margose porte aussi le nom de concombre amer, mais elle grimpe et son fruit est allongé et bosselé, non rond et lisse.
      sw: Karela pia huitwa tango chungu, lakini hupanda juu na tunda lake ni refu lenye vinundu, si la duara na laini.
      pt: O melão-de-são-caetano também se chama pepino-amargo, mas trepa e o fruto é comprido e rugoso, não redondo e liso.
toxicity: poisonous
hazards:
  - text:
      en: Within hours it causes cramps and diarrhoea that turns bloody. It can also damage the liver, kidneys and heart.
      fr: En quelques heures, elle cause des crampes et une diarrhée qui devient sanglante. Elle peut aussi abîmer le foie, les reins et le cœur.
      sw: Ndani ya saa chache husababisha msokoto wa tumbo na kuhara damu. Unaweza pia kuharibu ini, figo na moyo.
      pt: Em poucas horas causa cólicas e diarreia que passa a ter sangue. Pode também danificar o fígado, os rins e o coração.
    sources:
      javadzadeh2013: Abstract
      goldfain1989: Abstract
      pfaf: LatinName=Citrullus+colocynthis; known hazards
uses:
  - conditions: [constipation, joint_pain]
    evidence: traditional
    text:
      en: It was used as a purge in Egypt and Sudan, and for rheumatism in Egypt.
      fr: Elle a servi de purge en Égypte et au Soudan, et contre les rhumatismes en Égypte.
      sw: Ulitumiwa kusafisha tumbo nchini Misri na Sudan, na kwa baridi yabisi nchini Misri.
      pt: Foi usada como purgante no Egito e no Sudão, e para o reumatismo no Egito.
    sources:
      duke: ETHNO=11092, 11094, 41077
  - conditions: [diabetes]
    parts: [fruit, seed]
    evidence: traditional
    text:
      en: Some people take it for diabetes, and doctors warn them of bleeding from the bowel.
      fr: Certains la prennent contre le diabète ; les médecins les mettent en garde contre les saignements de l'intestin.
      sw: Baadhi ya watu huutumia kwa kisukari, na madaktari huonya kuhusu kutokwa damu utumboni.
      pt: Há quem a tome para a diabetes, e os médicos alertam para o sangramento do intestino.
    sources:
      pfaf: LatinName=Citrullus+colocynthis; medicinal uses
      javadzadeh2013: Abstract
contraindications:
  - topic: pregnancy
    level: contraindicated
    note:
      en: It is reported to cause miscarriage.
      fr: Elle est réputée provoquer des fausses couches.
      sw: Imeripotiwa kuwa huharibu mimba.
      pt: Há relatos de que provoca aborto.
    sources:
      duke: ETHNO=177, 21622
literature:
  javadzadeh2013:
    short_name: Javadzadeh 2013
    citation: Javadzadeh HR et al. Citrullus colocynthis as the cause of acute rectorrhagia. Case Rep Emerg Med 2013:652192.
    url: https://doi.org/10.1155/2013/652192
  goldfain1989:
    short_name: Goldfain 1989
    citation: Goldfain D et al. Peculiar acute toxic colitis after ingestion of colocynth. Gut 1989;30(10):1412-1418.
    url: https://doi.org/10.1136/gut.30.10.1412
review:
  status: model_written
