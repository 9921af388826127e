scientific_name: Alchornea cordifolia
family: Euphorbiaceae
regions: [west, central, east]
local_names:
  en:
    Christmas bush: pfaf
  fr:
    arbre de djeman: unverified
  yo:
    ipa: unverified
    ewe ipa: unverified
  ig:
    ububo: unverified
  ha:
    bambami: unverified
  ak:
    gyama: unverified
    ogyama: unverified
summary:
  en: A riverside shrub that healers in West and Central Africa use for the mouth, the skin and the
    bowels. The leaves can act on the womb.
  fr: Un arbuste des bords de rivière que les guérisseurs d'Afrique de l'Ouest et du Centre emploient
    pour la bouche, la peau et l'intestin. Ses feuilles peuvent agir sur l'utérus.
  sw: Kichaka cha kando ya mito ambacho waganga wa Afrika Magharibi na Kati hutumia kwa kinywa, ngozi
    na tumbo. Majani yanaweza kuathiri tumbo la uzazi.
  pt: Um arbusto das margens dos rios que os curandeiros da África Ocidental e Central usam para a
    boca, a pele e o intestino. As folhas podem agir sobre o útero.
features:
  en: A sprawling shrub or small tree of damp places. The broad, heart-shaped leaves have long stalks
    and small glands at the base. Two-lobed fruits hang in strings and split to show red seeds.
  fr: Arbuste étalé ou petit arbre des lieux humides. Les larges feuilles en cœur ont un long pétiole
    et de petites glandes à la base. Les fruits à deux lobes pendent en chapelets et s'ouvrent sur
    des graines rouges.
  sw: Kichaka kinachosambaa au mti mdogo wa maeneo yenye unyevu. Majani mapana ya umbo la moyo yana
    vikonyo virefu na vitezi chini. Matunda ya sehemu mbili huning'inia kama shanga na hupasuka kuonyesha
    mbegu nyekundu.
  pt: Arbusto espalhado ou pequena árvore de lugares húmidos. As folhas largas, em coração, têm pé
    comprido e pequenas glândulas na base. Os frutos de dois lobos pendem em fiadas e abrem mostrando
    sementes vermelhas.
toxicity: caution
hazards:
  - text:
      en: The leaves can purge the bowels, and large amounts cause vomiting.
      fr: Les feuilles peuvent purger, et font vomir en grande quantité.
      sw: Majani yanaweza kuharisha, na kiasi kikubwa husababisha kutapika.
      pt: As folhas podem purgar, e em grande quantidade causam vómitos.
    sources:
      pfaf: LatinName=Alchornea+cordifolia
      duke: ETHNO=21014
uses:
  - conditions: [toothache, mouth_care]
    parts: [leaf, root]
    evidence: traditional
    text:
      en: It is a West African remedy for toothache, and is also used for mouth ulcers.
      fr: C'est un remède ouest-africain du mal de dents, employé aussi pour les aphtes.
      sw: Ni dawa ya Afrika Magharibi ya maumivu ya jino, na hutumiwa pia kwa vidonda vya kinywa.
      pt: É um remédio da África Ocidental para a dor de dentes, usado também nas aftas.
    sources:
      pfaf: LatinName=Alchornea+cordifolia
      duke: ETHNO=51282
  - conditions: [wound, boil]
    parts: [leaf]
    evidence: traditional
    text:
      en: The leaves are put on wounds and abscesses to help them close.
      fr: Les feuilles se posent sur les plaies et les abcès pour les aider à se refermer.
      sw: Majani huwekwa kwenye majeraha na majipu ili yafunge.
      pt: As folhas põem-se em feridas e abcessos para ajudar a fechar.
    sources:
      pfaf: LatinName=Alchornea+cordifolia
      duke: ETHNO=80738
  - conditions: [cough, sore_throat, diarrhoea]
    parts: [leaf]
    evidence: traditional
    text:
      en: People also take the leaves for cough, sore throat and diarrhoea.
      fr: On prend aussi les feuilles contre la toux, le mal de gorge et la diarrhée.
      sw: Watu hutumia majani pia kwa kikohozi, maumivu ya koo na kuhara.
      pt: Tomam-se também as folhas para a tosse, a dor de garganta e a diarreia.
    sources:
      pfaf: LatinName=Alchornea+cordifolia
      duke: ETHNO=13642, 16404
  - conditions: [dysentery, malaria, sexually_transmitted_infection]
    evidence: traditional
    text:
      en: It is recorded for dysentery in Ghana, malaria in Tanzania and gonorrhoea in Burkina Faso.
      fr: Il est cité pour la dysenterie au Ghana, le paludisme en Tanzanie et la gonorrhée au Burkina
        Faso.
      sw: Kimerekodiwa kwa kuhara damu Ghana, malaria Tanzania na kisonono Burkina Faso.
      pt: Está registado para a disenteria no Gana, a malária na Tanzânia e a gonorreia no Burquina
        Faso.
    sources:
      duke: ETHNO=19324, 32787, 26779
preparations:
  - conditions: [toothache, mouth_care]
    part: leaf
    method: decoction
    route: mouth_rinse
    text:
      en: The leaves are boiled and the water is used to rinse the mouth.
      fr: On fait bouillir les feuilles et on se rince la bouche avec l'eau.
      sw: Majani huchemshwa na maji yake hutumiwa kusukutua.
      pt: Fervem-se as folhas e bochecha-se com a água.
    sources:
      pfaf: LatinName=Alchornea+cordifolia
  - conditions: [wound, boil]
    part: leaf
    method: crushed
    route: external
    text:
      en: Fresh leaves are crushed and laid on the skin.
      fr: Les feuilles fraîches sont écrasées et posées sur la peau.
      sw: Majani mabichi hupondwa na kuwekwa kwenye ngozi.
      pt: As folhas frescas são esmagadas e postas sobre a pele.
    sources:
      pfaf: LatinName=Alchornea+cordifolia
contraindications:
  - topic: pregnancy
    level: contraindicated
    note:
      en: The leaves are reported to make the womb contract and to cause miscarriage.
      fr: Les feuilles sont réputées contracter l'utérus et provoquer une fausse couche.
      sw: Majani yameripotiwa kukaza tumbo la uzazi na kuharibu mimba.
      pt: Há relatos de que as folhas contraem o útero e provocam aborto.
    sources:
      pfaf: LatinName=Alchornea+cordifolia
      duke: ETHNO=21500
review:
  status: model_written
