scientific_name: Ruta
rank: genus
family: Rutaceae
regions: [north, east, southern]
local_names:
  en:
    rue: pfaf
  fr:
    rue: lamnauer
  pt:
    arruda: unverified
summary:
  en: 'The rues are hard to tell apart without their flowers. The warnings here are those of common
    rue: apply them to all.'
  fr: 'Les rues se distinguent mal sans leurs fleurs. Ces mises en garde sont celles de la rue odorante
    : appliquez-les à toutes.'
  sw: 'Spishi za Ruta ni vigumu kuzitofautisha bila maua. Maonyo haya ni ya Ruta graveolens: yatumie
    kwa zote.'
  pt: 'As arrudas distinguem-se mal sem as flores. Estes avisos são os da arruda comum: aplique-os
    a todas.'
features:
  en: Small, strong-smelling shrubs with blue-green leaves divided into many little leaflets. The
    yellow flowers have four or five petals around a green, lobed centre.
  fr: Petits arbustes à forte odeur, à feuilles vert bleuté divisées en nombreuses folioles. Les fleurs
    jaunes ont quatre ou cinq pétales autour d'un cœur vert lobé.
  sw: Vichaka vidogo vyenye harufu kali na majani ya kijani-buluu yaliyogawanyika kuwa vijani vingi.
    Maua ya njano yana petali nne au tano kuzunguka kitovu cha kijani.
  pt: Pequenos arbustos de cheiro forte, com folhas verde-azuladas divididas em muitos folíolos. As
    flores amarelas têm quatro ou cinco pétalas à volta de um centro verde.
toxicity: poisonous
hazards:
  - text:
      en: The whole plant is poisonous. It can cause fits and damage the liver and kidneys.
      fr: Toute la plante est toxique. Elle peut causer des convulsions et abîmer le foie et les reins.
      sw: Mmea mzima una sumu. Unaweza kusababisha degedege na kuharibu ini na figo.
      pt: Toda a planta é venenosa. Pode causar convulsões e danificar o fígado e os rins.
    sources:
      hk_ruta: Ruta graveolens
      pfaf: LatinName=Ruta+graveolens; known hazards
  - text:
      en: Sap on the skin, followed by sunlight, can cause blisters and serious burns. Never bathe
        in it.
      fr: La sève sur la peau, suivie de soleil, peut causer des cloques et de graves brûlures. N'en
        faites jamais de bain.
      sw: Utomvu kwenye ngozi, ukifuatwa na jua, unaweza kuleta malengelenge na kuungua vibaya. Usiuogee
        kamwe.
      pt: A seiva na pele, seguida de sol, pode causar bolhas e queimaduras graves. Nunca tome banho
        com ela.
    sources:
      pfaf: LatinName=Ruta+graveolens; known hazards
      perez2022: Abstract
uses:
  - conditions: [stomach_pain, fever]
    evidence: traditional
    text:
      en: Rue has been used for stomach ache in Ethiopia and for fever in South Africa.
      fr: La rue a servi contre le mal de ventre en Éthiopie et contre la fièvre en Afrique du Sud.
      sw: Ruta imetumiwa kwa maumivu ya tumbo nchini Ethiopia na kwa homa nchini Afrika Kusini.
      pt: A arruda foi usada para a dor de barriga na Etiópia e para a febre na África do Sul.
    sources:
      prota_ruta: Uses
      duke: ETHNO=25291
contraindications:
  - topic: pregnancy
    level: contraindicated
    note:
      en: It causes miscarriage, and women have died after taking it.
      fr: Elle provoque des fausses couches, et des femmes en sont mortes.
      sw: Huharibu mimba, na wanawake wamekufa baada ya kuutumia.
      pt: Provoca aborto, e já morreram mulheres depois de a tomar.
    sources:
      hk_ruta: Ruta graveolens
      pfaf: LatinName=Ruta+graveolens; known hazards
literature:
  hk_ruta:
    short_name: Hong Kong Hospital Authority
    citation: Ruta graveolens. Atlas of Poisonous Plants in Hong Kong. Hospital Authority Toxicology
      Reference Laboratory.
    url: https://www3.ha.org.hk/toxicplant/en/ruta_graveolens.html
  perez2022:
    short_name: Pérez-Camelo 2022
    citation: 'Pérez-Camelo JS, Barrios V, Gómez-Ortega V. Tanning beds, rue, and major burns: an
      alarming association. Plast Reconstr Surg Glob Open 2022;10(2):e4106.'
    url: https://doi.org/10.1097/GOX.0000000000004106
  prota_ruta:
    short_name: PROTA
    citation: Ruta chalepensis L. Plant Resources of Tropical Africa.
    url: https://uses.plantnet-project.org/e/index.php?title=Ruta_chalepensis_%28PROTA%29
  lamnauer:
    short_name: Lamnauer
    citation: Lamnauer D (compiler), Batanouny K (editor). Ruta chalepensis L. Species monograph.
review:
  status: model_written
