scientific_name: Ruta graveolens
family: Rutaceae
regions: [north, southern]
local_names:
  en:
    common rue: usda_plants
    garden rue: pfaf
    herb of grace: pfaf
  fr:
    rue odorante: moreau_fr
    rue fétide: moreau_fr
    rue officinale: unverified
  pt:
    arruda-comum: unverified
    arruda: unverified
  af:
    wynruit: wiktionary2023
summary:
  en: A bitter garden herb with an old reputation as a medicine. It burns the skin in sunlight and
    has killed pregnant women.
  fr: Une herbe amère des jardins, de vieille réputation médicinale. Elle brûle la peau au soleil
    et a tué des femmes enceintes.
  sw: Mmea mchungu wa bustani wenye sifa ya zamani kama dawa. Huunguza ngozi juani na umeua wajawazito.
  pt: Erva amarga de quintal, com velha fama de remédio. Queima a pele ao sol e já matou grávidas.
features:
  en: A knee-high shrub with a strong smell and blue-green leaves divided into small, rounded leaflets.
    Flat clusters of yellow flowers have spoon-shaped petals and a green centre. The fruit has four
    or five rounded lobes.
  fr: Arbuste à hauteur de genou, à forte odeur, à feuilles vert bleuté divisées en petites folioles
    arrondies. Les fleurs jaunes ont des pétales en cuillère et un cœur vert. Le fruit a quatre ou
    cinq lobes arrondis.
  sw: Kichaka cha urefu wa goti chenye harufu kali na majani ya kijani-buluu yaliyogawanyika kuwa
    vijani vidogo vya mviringo. Maua ya njano yana petali kama kijiko na kitovu cha kijani.
  pt: Arbusto da altura do joelho, de cheiro forte, com folhas verde-azuladas divididas em pequenos
    folíolos arredondados. As flores amarelas têm pétalas em colher e centro verde. O fruto tem quatro
    ou cinco lobos arredondados.
similar_species:
  - scientific_name: Ruta chalepensis
    difference:
      en: Fringed rue has petals edged with long hairs and fruit with pointed lobes. Common rue has
        finely toothed petals and fruit with rounded lobes. Treat both as poisonous.
      fr: La rue d'Alep a des pétales à longues franges et un fruit à lobes pointus. La rue odorante
        a des pétales à peine dentés et un fruit à lobes arrondis. Tenez les deux pour toxiques.
      sw: Ruta chalepensis ina petali zenye nyuzi ndefu pembeni na tunda lenye ncha. Ruta graveolens
        ina petali zenye meno madogo na tunda lisilo na ncha. Ichukulie yote kuwa na sumu.
      pt: A Ruta chalepensis tem pétalas com franjas compridas e fruto de lobos pontiagudos. A Ruta
        graveolens tem pétalas pouco dentadas e fruto de lobos arredondados. Trate ambas como venenosas.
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
      tppt: P380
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
      ucanr: toxic plant table
uses:
  - conditions: [fever, cough, flatulence]
    evidence: traditional
    text:
      en: It has been used for fever in South Africa, and elsewhere for coughs and gas.
      fr: Elle a servi contre la fièvre en Afrique du Sud, et ailleurs contre la toux et les gaz.
      sw: Umetumiwa kwa homa nchini Afrika Kusini, na kwingineko kwa kikohozi na gesi.
      pt: Foi usada para a febre na África do Sul, e noutros lugares para a tosse e os gases.
    sources:
      duke: ETHNO=25291
      pfaf: LatinName=Ruta+graveolens; medicinal uses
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
      duke: ETHNO=271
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
review:
  status: model_written
