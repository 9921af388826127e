scientific_name: Calotropis procera
family: Apocynaceae
regions: [north, west, central, east, southern]
local_names:
  en:
    Sodom apple: pfaf
    giant milkweed: pfaf
    apple of Sodom: unverified
    rubber bush: pfaf
    milk bush: unverified
  fr:
    pommier de Sodome: unverified
    arbre à soie: unverified
  sw:
    mpamba mwitu: unverified
  pt:
    algodão-de-seda: wiktionary2023
    bombardeira: unverified
  ha:
    tumfafiya: unverified
  yo:
    bomubomu: unverified
  wo:
    poftan: unverified
  ar:
    ushar: unverified
  am:
    tobiaw: unverified
summary:
  en: A grey, milky shrub of dry land and waste ground. Its sap poisons the heart and injures the eyes.
  fr: Un arbuste gris à latex, des terres sèches et des friches. Son latex empoisonne le cœur et blesse les yeux.
  sw: Kichaka cha kijivu chenye utomvu, cha maeneo makavu. Utomvu wake ni sumu kwa moyo na huumiza macho.
  pt: Arbusto cinzento e leitoso das terras secas e baldios. O látex envenena o coração e fere os olhos.
features:
  en: A shrub with corky bark and large, thick, grey-green leaves in pairs, almost without stalks. The white flowers have purple tips. The green fruit looks like a balloon and holds silky seeds; every cut pours white sap.
  fr: Arbuste à écorce de liège et grandes feuilles épaisses gris-vert, par paires, presque sans pétiole. Les fleurs blanches ont des pointes violettes. Le fruit vert, gonflé comme un ballon, contient des graines soyeuses ; toute coupure donne un latex blanc.
  sw: Kichaka chenye majani makubwa manene ya kijivu-kijani, mawili mawili, karibu bila vikonyo. Maua meupe yana ncha za zambarau. Tunda la kijani ni kama puto lenye mbegu za hariri; kila mkato hutoa utomvu mweupe.
  pt: Arbusto de casca como cortiça e folhas grandes, grossas e verde-acinzentadas, aos pares, quase sem pé. As flores brancas têm pontas roxas. O fruto verde parece um balão com sementes sedosas; qualquer corte deita látex branco.
toxicity: poisonous
hazards:
  - text:
      en: All parts are poisonous, and the milky sap attacks the heart. It has been used on arrows. On the skin it can raise blisters and leave scars.
      fr: Toute la plante est toxique, et son latex attaque le cœur. Il a servi de poison de flèches. Sur la peau, il peut faire des cloques et laisser des cicatrices.
      sw: Sehemu zote zina sumu, na utomvu wake hudhuru moyo. Umetumiwa kwenye mishale. Kwenye ngozi unaweza kuleta malengelenge na makovu.
      pt: Toda a planta é venenosa, e o látex ataca o coração. Foi usado em flechas. Na pele pode fazer bolhas e deixar cicatrizes.
    sources:
      pfaf: LatinName=Calotropis+procera; known hazards; medicinal uses
      cpcs: toxic plant table
  - text:
      en: Sap in the eye swells its clear surface and dims the sight within hours. Wash your hands after touching the plant.
      fr: Dans l'œil, le latex fait gonfler la cornée et trouble la vue en quelques heures. Lavez-vous les mains après avoir touché la plante.
      sw: Utomvu ukiingia jichoni huvimbisha konea na kupunguza uwezo wa kuona ndani ya saa chache. Nawa mikono baada ya kuushika.
      pt: No olho, o látex incha a córnea e turva a vista em poucas horas. Lave as mãos depois de tocar na planta.
    sources:
      pandey2009: Abstract
      manjunatha2021: Abstract
uses:
  - conditions: [toothache, ringworm]
    evidence: traditional
    text:
      en: It has been used for toothache in Egypt, and the sap for ringworm.
      fr: Il a servi contre le mal de dents en Égypte, et son latex contre la teigne.
      sw: Umetumiwa kwa maumivu ya jino nchini Misri, na utomvu wake kwa mapunye.
      pt: Foi usado para a dor de dentes no Egito, e o látex para a tinha.
    sources:
      duke: ETHNO=51323
      pfaf: LatinName=Calotropis+procera; medicinal uses
  - conditions: [asthma, snakebite]
    evidence: traditional
    text:
      en: Records also name it for asthma and snakebite.
      fr: Il est aussi cité contre l'asthme et les morsures de serpent.
      sw: Unatajwa pia kwa pumu na kuumwa na nyoka.
      pt: Também é citado para a asma e as mordeduras de cobra.
    sources:
      duke: ETHNO=64995
      pfaf: LatinName=Calotropis+procera; medicinal uses
contraindications:
  - topic: pregnancy
    level: contraindicated
    note:
      en: It is reported to cause miscarriage.
      fr: Elle est réputée provoquer des fausses couches.
      sw: Imeripotiwa kuwa huharibu mimba.
      pt: Há relatos de que provoca aborto.
    sources:
      pfaf: LatinName=Calotropis+procera; medicinal sentence 17
  - topic: children
    level: contraindicated
    note:
      en: The sap has killed babies. Never put it on a newborn's cord.
      fr: Le latex a tué des bébés. N'en mettez jamais sur le cordon d'un nouveau-né.
      sw: Utomvu umeua watoto wachanga. Usiupake kamwe kwenye kitovu cha mtoto.
      pt: O látex já matou bebés. Nunca o ponha no umbigo de um recém-nascido.
    sources:
      pfaf: LatinName=Calotropis+procera; known hazards
      duke: ETHNO=29365
      sibeko2023: Table 1D
literature:
  pandey2009:
    short_name: Pandey 2009
    citation: Pandey N, Chandrakar AK, Garg ML, Patel SS. Calotropis procera-induced keratitis. Indian J Ophthalmol 2009;57:58-60.
    url: https://doi.org/10.4103/0301-4738.44492
  manjunatha2021:
    short_name: Manjunatha 2021
    citation: Manjunatha SA et al. Ocular toxicity due to accidental exposure to plant latex by Calotropis procera and Calotropis gigantea, 2021.
    url: https://doaj.org/article/71a892566c9e441d8cf1ea1664bf6f58
review:
  status: model_written
