scientific_name: Parkia biglobosa
family: Fabaceae
regions: [west, central]
local_names:
  en:
    African locust bean: pfaf
    locust bean: unverified
    dawadawa: pfaf
  fr:
    néré: pfaf
    soumbala: unverified
    arbre à farine: unverified
  pt:
    farroba: pfaf
    néré: pfaf
  yo:
    igba: wiktionary2023
    iru: unverified
  ha:
    dorawa: pfaf
    daddawa: unverified
  ig:
    ogiri okpei: unverified
  bm:
    nɛrɛ: pfaf
    sumbala: unverified
  wo:
    uul: unverified
    netetou: unverified
  fon:
    afitin: unverified
summary:
  en: The locust bean tree gives a sweet yellow pulp and the seeds that are fermented into dawadawa,
    iru or soumbala. The seeds must be processed before they are eaten.
  fr: Le néré donne une pulpe jaune sucrée et les graines que l'on fait fermenter en soumbala, nététou
    ou afitin. Les graines doivent être transformées avant d'être mangées.
  sw: Mti wa néré hutoa unga mtamu wa njano na mbegu zinazochachushwa kuwa kiungo cha dawadawa. Mbegu
    lazima ziandaliwe kabla ya kuliwa.
  pt: A farroba dá uma polpa amarela e doce e as sementes que se fermentam para fazer o tempero dawadawa.
    As sementes têm de ser tratadas antes de se comerem.
features:
  en: A savanna tree with a wide, umbrella-shaped crown and feathery leaves of many tiny leaflets.
    Red flower balls hang on long stalks. They give bunches of long brown pods, with dark seeds in
    yellow, floury pulp.
  fr: Arbre de savane à large couronne en parasol, aux feuilles faites de très nombreuses petites
    folioles. Des boules de fleurs rouges pendent à de longues tiges. Elles donnent des grappes de
    longues gousses brunes, aux graines sombres dans une pulpe jaune farineuse.
  sw: Mti wa savana wenye taji pana kama mwavuli na majani yenye vijani vingi vidogo. Mipira ya maua
    mekundu huning'inia kwenye vikonyo virefu. Hutoa vishada vya maganda marefu ya kahawia, yenye
    mbegu nyeusi ndani ya unga wa njano.
  pt: Árvore da savana com copa larga em guarda-sol e folhas de muitos folíolos miúdos. Bolas de flores
    vermelhas pendem de hastes compridas. Dão cachos de vagens compridas e castanhas, com sementes
    escuras numa polpa amarela e farinhenta.
toxicity: caution
hazards:
  - text:
      en: The bark and pod husks are poisonous to fish. Raw seeds hold substances that hinder nutrition
        and are not food until processed.
      fr: L'écorce et les cosses sont toxiques pour les poissons. Les graines crues contiennent des
        substances qui gênent la nutrition et ne se mangent qu'après transformation.
      sw: Gome na maganda ni sumu kwa samaki. Mbegu mbichi zina kemikali zinazozuia lishe, na si chakula
        mpaka ziandaliwe.
      pt: A casca e as vagens são venenosas para os peixes. As sementes cruas têm substâncias que
        prejudicam a nutrição e só se comem depois de tratadas.
    sources:
      pfaf: LatinName=Parkia+biglobosa; known hazards; LatinName=Parkia+biglobosa; edible uses
uses:
  - conditions: [nutrition]
    parts: [seed, fruit]
    evidence: traditional
    text:
      en: The fermented seeds are rich in protein and fat, and the sweet pulp in vitamin C.
      fr: Les graines fermentées sont riches en protéines et en graisses, la pulpe sucrée en vitamine
        C.
      sw: Mbegu zilizochachushwa zina protini na mafuta mengi, na unga mtamu una vitamini C nyingi.
      pt: As sementes fermentadas são ricas em proteína e gordura, e a polpa doce em vitamina C.
    sources:
      pfaf: LatinName=Parkia+biglobosa; edible uses
  - conditions: [toothache, skin_complaints, diarrhoea]
    parts: [bark]
    evidence: traditional
    text:
      en: The bark is used for toothache, skin infections, sores and diarrhoea.
      fr: L'écorce s'emploie contre le mal de dents, les infections de la peau, les plaies et la diarrhée.
      sw: Gome hutumiwa kwa maumivu ya jino, maambukizi ya ngozi, vidonda na kuhara.
      pt: A casca usa-se para dor de dentes, infeções da pele, chagas e diarreia.
    sources:
      pfaf: LatinName=Parkia+biglobosa; medicinal uses
  - conditions: [hypertension, malaria]
    parts: [seed, bark]
    evidence: traditional
    text:
      en: The seed has been taken for high blood pressure, and the bark used for malaria.
      fr: La graine a été prise contre la tension, et l'écorce employée contre le paludisme.
      sw: Mbegu zimetumiwa kwa presha, na gome kwa malaria.
      pt: A semente tem sido tomada para a tensão, e a casca usada para a malária.
    sources:
      pfaf: LatinName=Parkia+biglobosa; medicinal uses
preparations:
  - conditions: [nutrition]
    part: seed
    method: cooked
    route: internal
    text:
      en: The seeds are boiled and fermented, then a little is crumbled into soups and stews.
      fr: Les graines sont bouillies et fermentées, puis on en émiette un peu dans les soupes et les
        sauces.
      sw: Mbegu huchemshwa na kuchachushwa, kisha kiasi kidogo hutiwa kwenye supu na mchuzi.
      pt: As sementes são cozidas e fermentadas, e depois junta-se um pouco a sopas e guisados.
    sources:
      pfaf: LatinName=Parkia+biglobosa; edible uses
  - conditions: [toothache]
    part: bark
    method: gargle
    route: mouth_rinse
    text:
      en: The bark is made into a mouthwash.
      fr: L'écorce se prépare en bain de bouche.
      sw: Gome hutengenezwa maji ya kusukutua.
      pt: Com a casca faz-se um bochecho.
    sources:
      pfaf: LatinName=Parkia+biglobosa; medicinal uses
contraindications:
  - topic: pregnancy
    level: caution
    note:
      en: In tests, an alcohol extract of raw seeds made the womb more active.
      fr: Lors de tests, un extrait alcoolique de graines crues a stimulé l'utérus.
      sw: Katika majaribio, dawa ya mbegu mbichi iliyotengenezwa kwa kileo ilichochea mji wa mimba.
      pt: Em testes, um extrato alcoólico de sementes cruas estimulou o útero.
    sources:
      pfaf: LatinName=Parkia+biglobosa; medicinal uses
review:
  status: model_written
