scientific_name: Ruta chalepensis
family: Rutaceae
regions: [north, east, southern]
local_names:
  en:
    fringed rue: usda_plants
    Egyptian rue: pfaf
    Aleppo rue: lamnauer
  fr:
    rue d'Alep: lamnauer
    rue de Chalep: prota_ruta
  pt:
    arruda-dos-calcários: unverified
  am:
    tena adam: unverified
  ar:
    fidjel: lamnauer
    fijel: lamnauer
summary:
  en: A strong-smelling herb of North African hills and Ethiopian gardens. Though used as a flavouring, it is risky as a medicine, above all in pregnancy.
  fr: Une herbe à forte odeur des collines d'Afrique du Nord et des jardins d'Éthiopie. Elle sert d'aromate, mais elle est risquée comme remède, surtout pendant la grossesse.
  sw: Mmea wenye harufu kali wa vilima vya Afrika Kaskazini na bustani za Ethiopia. Ingawa hutumiwa kama kiungo, ni hatari kama dawa, hasa wakati wa ujauzito.
  pt: Erva de cheiro forte das colinas do Norte de África e das hortas da Etiópia. Embora sirva de tempero, é arriscada como remédio, sobretudo na gravidez.
features:
  en: A small shrub with blue-green leaves divided into narrow leaflets. The yellow flowers have four or five petals with a clear fringe of hairs. The small fruit has pointed lobes.
  fr: Petit arbuste à feuilles vert bleuté divisées en folioles étroites. Les fleurs jaunes ont quatre ou cinq pétales nettement frangés. Le petit fruit a des lobes pointus.
  sw: Kichaka kidogo chenye majani ya kijani-buluu yaliyogawanyika kuwa vijani vyembamba. Maua ya njano yana petali nne au tano zenye nyuzi pembeni. Tunda dogo lina ncha.
  pt: Pequeno arbusto de folhas verde-azuladas divididas em folíolos estreitos. As flores amarelas têm quatro ou cinco pétalas bem franjadas. O pequeno fruto tem lobos pontiagudos.
similar_species:
  - scientific_name: Ruta graveolens
    difference:
      en: Fringed rue has petals edged with long hairs and fruit with pointed lobes. Common rue has finely toothed petals and fruit with rounded lobes. Treat both as poisonous.
      fr: La rue d'Alep a des pétales à longues franges et un fruit à lobes pointus. La rue odorante a des pétales à peine dentés et un fruit à lobes arrondis. Tenez les deux pour toxiques.
      sw: Ruta chalepensis ina petali zenye nyuzi ndefu pembeni na tunda lenye ncha. Ruta graveolens ina petali zenye meno madogo na tunda lisilo na ncha. Ichukulie yote kuwa na sumu.
      pt: A Ruta chalepensis tem pétalas com franjas compridas e fruto de lobos pontiagudos. A Ruta graveolens tem pétalas pouco dentadas e fruto de lobos arredondados. Trate ambas como venenosas.
toxicity: poisonous
hazards:
  - text:
      en: It is chemically close to common rue, which causes fits and liver and kidney damage, and it has the same kind of substances that blister skin in sunlight.
      fr: Elle est chimiquement proche de la rue odorante, qui cause convulsions et lésions du foie et des reins, et contient le même type de substances qui brûlent la peau au soleil.
      sw: Kikemikali inakaribiana na Ruta graveolens, inayoleta degedege na kuharibu ini na figo, na ina kemikali za aina ileile zinazounguza ngozi juani.
      pt: É quimicamente próxima da arruda comum, que causa convulsões e lesões do fígado e dos rins, e tem o mesmo tipo de substâncias que queimam a pele ao sol.
    sources:
      prota_ruta: Origin and geographic distribution
      lamnauer: Constituents
      hk_ruta: Ruta graveolens
      pfaf: LatinName=Ruta+graveolens; known hazards
uses:
  - conditions: [stomach_pain, headache, common_cold]
    evidence: traditional
    text:
      en: In Ethiopia it is an important remedy for stomach ache, headache and colds.
      fr: En Éthiopie, c'est un remède important contre le mal de ventre, le mal de tête et le rhume.
      sw: Nchini Ethiopia ni dawa muhimu ya jadi kwa maumivu ya tumbo, kichwa na mafua.
      pt: Na Etiópia é um remédio importante para a dor de barriga, a dor de cabeça e a constipação.
    sources:
      prota_ruta: Uses
contraindications:
  - topic: pregnancy
    level: contraindicated
    note:
      en: It is reported to cause miscarriage.
      fr: Elle est réputée provoquer des fausses couches.
      sw: Imeripotiwa kuwa huharibu mimba.
      pt: Há relatos de que provoca aborto.
    sources:
      pfaf: LatinName=Ruta+chalepensis; medicinal sentence 1
      duke: ETHNO=270
      prota_ruta: Uses
literature:
  prota_ruta:
    short_name: PROTA
    citation: Ruta chalepensis L. Plant Resources of Tropical Africa.
    url: https://uses.plantnet-project.org/e/index.php?title=Ruta_chalepensis_%28PROTA%29
  lamnauer:
    short_name: Lamnauer
    citation: Lamnauer D (compiler), Batanouny K (editor). Ruta chalepensis L. Species monograph.
  hk_ruta:
    short_name: Hong Kong Hospital Authority
    citation: Ruta graveolens. Atlas of Poisonous Plants in Hong Kong. Hospital Authority Toxicology Reference Laboratory.
    url: https://www3.ha.org.hk/toxicplant/en/ruta_graveolens.html
review:
  status: model_written
