scientific_name: Phyllanthus amarus
family: Phyllanthaceae
regions: [west, central, east, southern]
local_names:
  en:
    carry me seed: usda_plants
    black catnip: prota_amarus
    gale of wind: prota_amarus
    child pick-a-back: prota_amarus
    stonebreaker: prota_amarus
  fr:
    herbe au chagrin: prota_amarus
    petit tamarin blanc: prota_amarus
    graine en bas feuille: unverified
  yo:
    eyin olobe: unverified
  ha:
    geron tsuntsaye: unverified
  ak:
    bommaguwakyi: unverified
summary:
  en: This small weed, which carries its seeds under its leaves, is a common remedy for stomach troubles
    and fever. A month of daily doses damaged the kidneys of rats.
  fr: Cette petite herbe, qui porte ses graines sous ses feuilles, est un remède courant contre les
    maux de ventre et la fièvre. Un mois de prises quotidiennes a abîmé les reins de rats.
  sw: Gugu hili dogo, linalobeba mbegu chini ya majani yake, ni dawa ya kawaida ya tumbo na homa.
    Dozi za kila siku kwa mwezi mmoja ziliharibu figo za panya.
  pt: Esta pequena erva, que leva as sementes debaixo das folhas, é remédio comum para a barriga e
    a febre. Um mês de doses diárias lesou os rins de ratos.
features:
  en: A smooth, upright herb up to 60 cm tall. Tiny oblong leaves with rounded ends lie close together
    in two rows on thin twigs. A line of smooth green fruits, about 2 mm wide, hangs under each twig.
  fr: Herbe lisse et dressée atteignant 60 cm. De minuscules feuilles à bout arrondi se serrent sur
    deux rangs le long de fins rameaux. Une rangée de fruits verts et lisses, d’environ 2 mm, pend
    sous chaque rameau.
  sw: Mmea laini unaosimama hadi sm 60. Majani madogo sana yenye ncha za mviringo yamebanana katika
    safu mbili kwenye vitawi vyembamba. Mstari wa vitunda laini vya kijani, vya karibu mm 2, huning'inia
    chini ya kila kitawi.
  pt: Erva lisa e direita com até 60 cm. Folhas minúsculas de ponta redonda juntam-se em duas filas
    em raminhos finos. Por baixo de cada raminho pende uma fila de frutos verdes e lisos, com cerca
    de 2 mm.
similar_species:
  - scientific_name: Phyllanthus niruri
    difference:
      en: The two share names and are very hard to separate. True Phyllanthus niruri has a lopsided
        leaf base and is mainly American.
      fr: Les deux partagent leurs noms et sont très difficiles à séparer. Le vrai Phyllanthus niruri
        a des feuilles asymétriques à la base et vit surtout en Amérique.
      sw: Mimea hii miwili hushiriki majina na ni vigumu sana kuitofautisha. Phyllanthus niruri halisi
        una kitako cha jani kisicho sawa na hupatikana zaidi Amerika.
      pt: As duas partilham nomes e são muito difíceis de separar. A verdadeira Phyllanthus niruri
        tem a base da folha assimétrica e é sobretudo americana.
toxicity: caution
hazards:
  - text:
      en: Rats given a water extract for 30 days had kidney damage. The plant has also been used as
        a fish poison.
      fr: Des rats ayant reçu un extrait à l’eau pendant 30 jours ont eu les reins abîmés. La plante
        a aussi servi à empoisonner les poissons.
      sw: Panya waliopewa dondoo la maji kwa siku 30 walipata madhara ya figo. Mmea umetumiwa pia
        kama sumu ya samaki.
      pt: Ratos que tomaram um extrato aquoso durante 30 dias ficaram com lesões nos rins. A planta
        também já serviu de veneno para peixes.
    sources:
      amarus_kidney_study: Abstract
      duke: ETHNO=60212
uses:
  - conditions: [stomach_pain, diarrhoea, haemorrhoids]
    parts: [aerial_parts]
    evidence: traditional
    text:
      en: The leafy stems are taken for stomach ache, diarrhoea and piles.
      fr: Les tiges feuillées se prennent contre les maux de ventre, la diarrhée et les hémorroïdes.
      sw: Mashina yenye majani hutumiwa kwa maumivu ya tumbo, kuhara na bawasiri.
      pt: Os caules com folhas tomam-se para a dor de barriga, a diarreia e as hemorroidas.
    sources:
      prota_amarus: Uses
  - conditions: [fever, urinary_complaints]
    evidence: traditional
    text:
      en: It is said to bring down fever and increase urine.
      fr: Elle a la réputation de faire tomber la fièvre et de faire uriner.
      sw: Unasifika kwa kushusha homa na kuongeza mkojo.
      pt: Tem fama de baixar a febre e aumentar a urina.
    sources:
      prota_amarus: Uses
      duke: ETHNO=74230
  - conditions: [malaria, diabetes, sexually_transmitted_infection]
    evidence: traditional
    text:
      en: Folk records include malaria, diabetes and gonorrhoea.
      fr: Les usages populaires relevés comprennent le paludisme, le diabète et la gonorrhée.
      sw: Rekodi za jadi zinataja malaria, kisukari na kisonono.
      pt: Os registos populares incluem malária, diabetes e gonorreia.
    sources:
      duke: ETHNO=33028, 16066
      prota_amarus: Uses
contraindications:
  - topic: pregnancy
    level: contraindicated
    note:
      en: It is used to bring on a missed period, so it may harm a pregnancy.
      fr: Elle sert à faire venir des règles absentes et peut donc nuire à une grossesse.
      sw: Hutumiwa kuleta hedhi iliyokosekana, kwa hiyo unaweza kudhuru mimba.
      pt: É usada para fazer vir a menstruação em falta, por isso pode prejudicar a gravidez.
    sources:
      prota_amarus: Uses
  - topic: kidney_disease
    level: caution
    note:
      en: It harmed the kidneys in an animal study.
      fr: Elle a abîmé les reins dans une étude chez l’animal.
      sw: Uliharibu figo katika utafiti wa wanyama.
      pt: Lesou os rins num estudo com animais.
    sources:
      amarus_kidney_study: Abstract
literature:
  prota_amarus:
    short_name: PROTA
    citation: Plant Resources of Tropical Africa (PROTA). Phyllanthus amarus Schumach. & Thonn.
    url: https://uses.plantnet-project.org/en/Phyllanthus_amarus_(PROTA)
  amarus_kidney_study:
    short_name: Phyllanthus kidney study
    citation: '[Study of Phyllanthus amarus and the kidneys of adult Wistar rats]. PMC3354409'
    url: https://pmc.ncbi.nlm.nih.gov/articles/PMC3354409/
review:
  status: model_written
