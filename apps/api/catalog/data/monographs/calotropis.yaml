scientific_name: Calotropis
rank: genus
family: Apocynaceae
regions: [north, west, central, east, southern]
local_names:
  en:
    calotrope: pfaf
    giant milkweed: pfaf
    crown flower: unverified
  fr:
    calotropis: unverified
  pt:
    calotrópis: unverified
summary:
  en: Milky shrubs that are hard to tell apart in a photo. Treat all of them as poisonous.
  fr: Des arbustes à latex, difficiles à distinguer sur une photo. Considérez-les tous comme toxiques.
  sw: Vichaka vyenye utomvu ambavyo ni vigumu kuvitofautisha kwenye picha. Vichukulie vyote kuwa na sumu.
  pt: Arbustos leitosos, difíceis de distinguir numa fotografia. Trate-os todos como venenosos.
features:
  en: Large, thick, grey-green leaves grow in pairs and pour white sap when torn. The waxy, five-pointed flowers are white or purple, with a small crown in the middle. Swollen pods hold silky seeds.
  fr: De grandes feuilles épaisses gris-vert, par paires, donnent un latex blanc quand on les déchire. Les fleurs cireuses à cinq pointes, blanches ou violettes, portent une petite couronne. Les fruits gonflés contiennent des graines soyeuses.
  sw: Majani makubwa manene ya kijivu-kijani huota mawili mawili na hutoa utomvu mweupe yakichanwa. Maua ya ncha tano ni meupe au ya zambarau, yenye taji dogo katikati. Matunda yaliyovimba yana mbegu za hariri.
  pt: Folhas grandes, grossas e verde-acinzentadas, aos pares, deitam látex branco ao rasgar. As flores cerosas de cinco pontas, brancas ou roxas, têm uma pequena coroa. Os frutos inchados têm sementes sedosas.
toxicity: poisonous
hazards:
  - text:
      en: All parts are poisonous, and the milky sap attacks the heart. It has been used on arrows. On the skin it can raise blisters and leave scars.
      fr: Toute la plante est toxique, et son latex attaque le cœur. Il a servi de poison de flèches. Sur la peau, il peut faire des cloques et laisser des cicatrices.
      sw: Sehemu zote zina sumu, na utomvu wake hudhuru moyo. Umetumiwa kwenye mishale. Kwenye ngozi unaweza kuleta malengelenge na makovu.
      pt: Toda a planta é venenosa, e o látex ataca o coração. Foi usado em flechas. Na pele pode fazer bolhas e deixar cicatrizes.
    sources:
      pfaf: LatinName=Calotropis+procera; known hazards; medicinal uses
      manjunatha2021: Abstract
  - text:
      en: Sap in the eye swells its clear surface and dims the sight within hours. Wash your hands after touching the plant.
      fr: Dans l'œil, le latex fait gonfler la cornée et trouble la vue en quelques heures. Lavez-vous les mains après avoir touché la plante.
      sw: Utomvu ukiingia jichoni huvimbisha konea na kupunguza uwezo wa kuona ndani ya saa chache. Nawa mikono baada ya kuushika.
      pt: No olho, o látex incha a córnea e turva a vista em poucas horas. Lave as mãos depois de tocar na planta.
    sources:
      manjunatha2021: Abstract
uses:
  - conditions: [ringworm]
    parts: [latex]
    evidence: traditional
    text:
      en: The sap of Sodom apple, the usual African species, has been used for ringworm.
      fr: Le latex du pommier de Sodome, l'espèce courante en Afrique, a servi contre la teigne.
      sw: Utomvu wa Calotropis procera, spishi ya kawaida Afrika, umetumiwa kwa mapunye.
      pt: O látex do algodão-de-seda, a espécie comum em África, foi usado para a tinha.
    sources:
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
  manjunatha2021:
    short_name: Manjunatha 2021
    citation: Manjunatha SA et al. Ocular toxicity due to accidental exposure to plant latex by Calotropis procera and Calotropis gigantea, 2021.
    url: https://doaj.org/article/71a892566c9e441d8cf1ea1664bf6f58
review:
  status: model_written
