scientific_name: Balanites aegyptiaca
family: Zygophyllaceae
synonyms: [Balanites aegyptiacus]
regions: [north, west, central, east, southern]
local_names:
  en:
    desert date: usda_plants
    soapberry tree: pfaf
  fr:
    dattier du désert: unverified
    savonnier: unverified
  sw:
    mjunju: wikidata2016
    mduguyu: unverified
  pt:
    tamareira-do-deserto: unverified
  ha:
    aduwa: wiktionary2023
  wo:
    sump: pfaf
    soump: unverified
  bm:
    zegene: pfaf
  ar:
    heglig: pfaf
    lalob: pfaf
  am:
    bedeno: unverified
  ff:
    tanni: unverified
summary:
  en: A thorny tree of the drylands, with an edible fruit and a bark and root that purge. It is rich
    in soapy substances, so large amounts are unwise.
  fr: 'Un arbre épineux des zones sèches, au fruit comestible, dont l''écorce et la racine purgent.
    Il est riche en substances moussantes : mieux vaut éviter les grandes quantités.'
  sw: Mti wenye miiba wa maeneo kame, wenye tunda linaloliwa na gome na mzizi vinavyoharisha. Una
    kemikali nyingi za povu, hivyo kiasi kikubwa hakifai.
  pt: Uma árvore espinhosa das terras secas, de fruto comestível, cuja casca e raiz purgam. É rica
    em substâncias que fazem espuma, pelo que não convém tomar muito.
features:
  en: A small tree with drooping green twigs and long, straight green thorns. Each leaf has just two
    grey-green leaflets. The yellow-brown fruit looks like a date, with a brittle skin, sticky pulp
    and one hard stone.
  fr: Petit arbre aux rameaux verts retombants, à longues épines vertes et droites. Chaque feuille
    n'a que deux folioles gris-vert. Le fruit jaune-brun ressemble à une datte, à peau cassante, pulpe
    collante et noyau dur.
  sw: Mti mdogo wenye vitawi vya kijani vinavyoinama na miiba mirefu ya kijani iliyonyooka. Kila jani
    lina vijani viwili tu vya kijani-kijivu. Tunda la njano-kahawia hufanana na tende, lenye ganda
    linalovunjika, nyama inayonata na kokwa gumu.
  pt: Pequena árvore de ramos verdes pendentes e espinhos verdes, compridos e direitos. Cada folha
    tem só dois folíolos verde-acinzentados. O fruto amarelo-acastanhado parece uma tâmara, de casca
    quebradiça, polpa pegajosa e caroço duro.
toxicity: caution
hazards:
  - text:
      en: Its saponins kill fish. People absorb little of them, but large amounts should not be eaten. The root can cause vomiting and purging, and the bark purges too.
      fr: Ses saponines tuent les poissons. L'être humain en absorbe peu, mais il ne faut pas en manger beaucoup. La racine peut faire vomir et purger, et l'écorce purge aussi.
      sw: Saponini zake huua samaki. Mwili wa binadamu hufyonza kidogo, lakini kiasi kikubwa kisiliwe. Mzizi unaweza kuleta kutapika na kuhara, na gome pia huharisha.
      pt: As suas saponinas matam peixes. As pessoas absorvem pouco, mas não se deve comer muito. A raiz pode causar vómitos e diarreia, e a casca também é purgante.
    sources:
      pfaf: LatinName=Balanites+aegyptiaca
      duke: ETHNO=37380
uses:
  - conditions: [constipation, intestinal_worms]
    parts: [bark, root]
    evidence: traditional
    text:
      en: Ghana and Sudan record the tree as a purge and a worm remedy. The bark and root are the
        parts used.
      fr: Au Ghana et au Soudan, l'arbre est cité comme purgatif et vermifuge. On emploie l'écorce
        et la racine.
      sw: Ghana na Sudani zimeurekodi kama dawa ya kuharisha na ya minyoo. Gome na mzizi ndivyo hutumiwa.
      pt: No Gana e no Sudão a árvore está registada como purgante e vermífugo. Usam-se a casca e
        a raiz.
    sources:
      pfaf: LatinName=Balanites+aegyptiaca
      duke: ETHNO=39526, 56854, 79974, 54073
  - conditions: [indigestion, stomach_pain]
    parts: [bark, root]
    evidence: traditional
    text:
      en: The bark is used for heartburn and the root for stomach pain.
      fr: L'écorce sert contre les brûlures d'estomac et la racine contre les maux de ventre.
      sw: Gome hutumiwa kwa kiungulia na mzizi kwa maumivu ya tumbo.
      pt: A casca usa-se para a azia e a raiz para a dor de barriga.
    sources:
      pfaf: LatinName=Balanites+aegyptiaca
  - conditions: [malaria, jaundice, epilepsy]
    evidence: traditional
    text:
      en: Malaria, jaundice and epilepsy are among its other recorded uses.
      fr: Le paludisme, la jaunisse et l'épilepsie figurent parmi ses autres usages rapportés.
      sw: Malaria, homa ya manjano na kifafa ni miongoni mwa matumizi mengine yaliyorekodiwa.
      pt: A malária, a icterícia e a epilepsia constam dos outros usos registados.
    sources:
      pfaf: LatinName=Balanites+aegyptiaca
      duke: ETHNO=32819
preparations:
  - conditions: [indigestion]
    part: bark
    method: infusion
    route: internal
    text:
      en: For heartburn, the bark is steeped in hot water.
      fr: Contre les brûlures d'estomac, on fait infuser l'écorce dans l'eau chaude.
      sw: Kwa kiungulia, gome hulowekwa katika maji ya moto.
      pt: Para a azia, deixa-se a casca em infusão em água quente.
    sources:
      pfaf: LatinName=Balanites+aegyptiaca
contraindications:
  - topic: pregnancy
    level: contraindicated
    note:
      en: It is reported to cause miscarriage.
      fr: Cette plante est signalée comme pouvant provoquer une fausse couche.
      sw: Mmea huu umeripotiwa kuharibu mimba.
      pt: Há relatos de que esta planta provoca aborto.
    sources:
      duke: ETHNO=156
review:
  status: model_written
