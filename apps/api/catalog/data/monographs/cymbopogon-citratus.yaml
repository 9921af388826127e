scientific_name: Cymbopogon citratus
family: Poaceae
synonyms: [Andropogon citratus]
regions: [west, central, east, southern]
local_names:
  en:
    lemongrass: pfaf
    lemon grass: usda_plants
    fever grass: pfaf
    tea grass: unverified
  fr:
    citronnelle: wiktionary2023
    verveine des Indes: unverified
  sw:
    mchaichai: wiktionary2023
    mchai chai: unverified
  pt:
    capim-limão: wiktionary2023
    chá-príncipe: unverified
    chá de caxinde: unverified
    caxinde: unverified
    balacate: unverified
    capim-santo: anvisa
    capim-cidreira: anvisa
    erva-príncipe: unverified
  yo:
    kooko oba: unverified
    ewe tea: unverified
  ig:
    achara ehi: unverified
  lg:
    kisubi: unverified
  ln:
    sinda: unverified
  am:
    tej sar: unverified
  mg:
    veromanitra: unverified
summary:
  en: This lemon-scented grass makes a favourite tea for cramps, worry and poor sleep. Although it
    is called fever grass, it is no treatment for malaria.
  fr: Cette herbe au parfum de citron donne une tisane appréciée contre les crampes, l'inquiétude
    et le mauvais sommeil. Souvent bue en cas de fièvre, elle ne traite pourtant pas le paludisme.
  sw: Nyasi hii yenye harufu ya limau hutoa chai inayopendwa kwa msokoto wa tumbo, wasiwasi na kukosa
    usingizi. Ingawa hunywewa mara nyingi kwa homa, si tiba ya malaria.
  pt: Este capim com cheiro a limão dá um chá apreciado para cólicas, nervosismo e mau sono. Embora
    se beba muito na febre, não trata a malária.
features:
  en: A dense clump of grass, 1 to 2 m tall, that rarely flowers. The long, blue-green leaves arch
    over, have sharp edges and smell strongly of lemon when crushed. The stalks are pale and swollen
    at the base.
  fr: Touffe d'herbe dense de 1 à 2 m, qui fleurit rarement. Les longues feuilles bleu-vert retombent,
    ont des bords coupants et sentent fort le citron une fois froissées. Les tiges sont pâles et renflées
    à la base.
  sw: Fungu zito la nyasi, mita 1 hadi 2, ambalo hutoa maua mara chache. Majani marefu ya kijani-buluu
    huinama, yana kingo kali na hunukia limau sana yakifikichwa. Mashina ni meupe na manene chini.
  pt: Touceira densa de capim, de 1 a 2 m, que raramente dá flor. As folhas compridas, verde-azuladas,
    arqueiam, têm margens cortantes e cheiram muito a limão quando esmagadas. Os talos são claros
    e inchados na base.
similar_species:
  - scientific_name: Cymbopogon nardus
    difference:
      en: Citronella grass, grown to repel insects, is taller, has reddish stalk bases and smells
        more like soap.
      fr: La citronnelle de Ceylan, cultivée contre les insectes, est plus haute, à base rougeâtre,
        et sent plutôt le savon.
      sw: Nyasi ya sitronela, inayopandwa kufukuza wadudu, ni ndefu zaidi, ina mashina mekundu chini
        na harufu kama sabuni.
      pt: A citronela, cultivada contra insetos, é mais alta, tem a base avermelhada e cheira mais
        a sabão.
toxicity: caution
hazards:
  - text:
      en: Large amounts can cause drowsiness and fainting, and habitual use may be linked to an enlarged
        prostate. People with a long-term illness should not use it as a remedy.
      fr: De fortes doses peuvent causer somnolence et évanouissement, et l'usage habituel pourrait
        être lié à une grosse prostate. En cas de maladie chronique, ne l'utilisez pas comme remède.
      sw: Kiasi kikubwa kinaweza kuleta usingizi na kuzimia, na matumizi ya mazoea huenda yanahusiana
        na tezi dume kuvimba. Wenye ugonjwa sugu wasiutumie kama dawa.
      pt: Doses altas podem causar sonolência e desmaio, e o uso habitual pode estar ligado ao aumento
        da próstata. Quem tem doença crónica não o deve usar como remédio.
    sources:
      anvisa: Cymbopogon citratus (DC.) Stapf, p. 65
  - text:
      en: Handling the leaves can irritate the skin or cause an allergy.
      fr: Manipuler les feuilles peut irriter la peau ou causer une allergie.
      sw: Kushika majani kunaweza kuwasha ngozi au kuleta mzio.
      pt: Mexer nas folhas pode irritar a pele ou causar alergia.
    sources:
      pfaf: LatinName=Cymbopogon+citratus
uses:
  - conditions: [stomach_pain, menstrual_pain]
    parts: [leaf]
    evidence: official_monograph
    text:
      en: Brazil's official formulary lists the tea for mild bowel cramps and mild period pain.
      fr: Le formulaire officiel du Brésil retient la tisane contre les crampes légères de l'intestin
        et des règles.
      sw: Kitabu rasmi cha dawa cha Brazili kinataja chai hii kwa msokoto mdogo wa tumbo na maumivu
        madogo ya hedhi.
      pt: O formulário oficial do Brasil indica o chá para cólicas intestinais e menstruais ligeiras.
    sources:
      anvisa: Cymbopogon citratus (DC.) Stapf, p. 65
  - conditions: [anxiety, insomnia]
    parts: [leaf]
    evidence: official_monograph
    text:
      en: The tea is officially accepted in Brazil for mild anxiety and trouble sleeping.
      fr: Au Brésil, la tisane est officiellement admise contre l'anxiété légère et les petits troubles
        du sommeil.
      sw: Nchini Brazili chai hii imekubaliwa rasmi kwa wasiwasi mdogo na shida ndogo ya usingizi.
      pt: No Brasil, o chá é oficialmente aceite para a ansiedade e a insónia ligeiras.
    sources:
      anvisa: Cymbopogon citratus (DC.) Stapf, p. 65
  - conditions: [indigestion, flatulence]
    evidence: traditional
    text:
      en: It is commonly drunk to settle digestion and ease wind.
      fr: On la boit couramment pour faciliter la digestion et soulager les gaz.
      sw: Kwa kawaida hunywewa kutuliza tumbo na kupunguza gesi.
      pt: Bebe-se muito para ajudar a digestão e aliviar os gases.
    sources:
      pfaf: LatinName=Cymbopogon+citratus
      duke: ETHNO=20360
  - conditions: [common_cold, cough, fever]
    evidence: traditional
    text:
      en: Folk medicine also turns to it for colds, cough and fever.
      fr: La médecine populaire y recourt aussi contre le rhume, la toux et la fièvre.
      sw: Tiba ya jadi huutumia pia kwa mafua, kikohozi na homa.
      pt: A medicina popular recorre a ele também na constipação, na tosse e na febre.
    sources:
      duke: ETHNO=12204, 13809, 24408
  - conditions: [malaria, hypertension]
    evidence: traditional
    text:
      en: Malaria and high blood pressure appear in folk records too.
      fr: Le paludisme et l'hypertension figurent aussi dans les relevés populaires.
      sw: Malaria na shinikizo la juu la damu vimo pia katika kumbukumbu za jadi.
      pt: A malária e a tensão alta aparecem também nos registos populares.
    sources:
      duke: ETHNO=32886, 72301
preparations:
  - conditions: [stomach_pain, menstrual_pain, anxiety, insomnia]
    part: leaf
    method: infusion
    route: internal
    text:
      en: Steep 1 to 3 g of dried leaves in 150 ml of boiling water for 5 to 10 minutes.
      fr: Faites infuser 1 à 3 g de feuilles séchées dans 150 ml d'eau bouillante pendant 5 à 10 minutes.
      sw: Loweka gramu 1 hadi 3 za majani makavu katika ml 150 za maji yaliyochemka kwa dakika 5 hadi
        10.
      pt: Deixe 1 a 3 g de folhas secas em 150 ml de água a ferver durante 5 a 10 minutos.
    sources:
      anvisa: Cymbopogon citratus (DC.) Stapf, p. 65
doses:
  - conditions: [stomach_pain, menstrual_pain, anxiety, insomnia]
    part: leaf
    route: internal
    text:
      en: Drink 150 ml of tea, made from 1 to 3 g of dried leaves, 3 to 4 times a day. See a health
        worker if the trouble goes on.
      fr: Buvez 150 ml de tisane, faite avec 1 à 3 g de feuilles séchées, 3 à 4 fois par jour. Consultez
        si le trouble persiste.
      sw: Kunywa ml 150 za chai, ya gramu 1 hadi 3 za majani makavu, mara 3 hadi 4 kwa siku. Mwone
        mhudumu wa afya tatizo likiendelea.
      pt: Beba 150 ml de chá, feito com 1 a 3 g de folhas secas, 3 a 4 vezes por dia. Procure um profissional
        de saúde se o problema continuar.
    sources:
      anvisa: Cymbopogon citratus (DC.) Stapf, p. 65
contraindications:
  - topic: pregnancy
    level: contraindicated
    note:
      en: It is traditionally taken to bring on periods, so it may harm a pregnancy.
      fr: 'La tradition l''emploie pour déclencher les règles : cela peut nuire à une grossesse.'
      sw: Kwa jadi hutumiwa kuleta hedhi, hivyo unaweza kudhuru mimba.
      pt: A tradição usa esta planta para provocar a menstruação, pelo que pode prejudicar a gravidez.
    sources:
      anvisa: Cymbopogon citratus (DC.) Stapf, p. 65
      duke: ETHNO=21446, 70034
  - topic: breastfeeding
    level: contraindicated
    sources:
      anvisa: Cymbopogon citratus (DC.) Stapf, p. 65
  - topic: children
    level: contraindicated
    under_age_years: 18
    sources:
      anvisa: Cymbopogon citratus (DC.) Stapf, p. 65
  - topic: allergy
    level: contraindicated
    sources:
      anvisa: Cymbopogon citratus (DC.) Stapf, p. 65
  - topic: heart_disease
    level: contraindicated
    sources:
      anvisa: Cymbopogon citratus (DC.) Stapf, p. 65
  - topic: kidney_disease
    level: contraindicated
    sources:
      anvisa: Cymbopogon citratus (DC.) Stapf, p. 65
  - topic: liver_disease
    level: contraindicated
    sources:
      anvisa: Cymbopogon citratus (DC.) Stapf, p. 65
interactions:
  - drug_class: sedatives
    effect: possible_interaction
    text:
      en: It can cause drowsiness itself, so do not combine it with calming or sleeping medicines.
      fr: 'Elle peut elle-même endormir : ne l''associez pas aux calmants ni aux somnifères.'
      sw: Wenyewe unaweza kuleta usingizi, hivyo usiuchanganye na dawa za kutuliza au za usingizi.
      pt: 'Ele próprio pode dar sonolência: não o junte a calmantes nem a medicamentos para dormir.'
    sources:
      anvisa: Cymbopogon citratus (DC.) Stapf, p. 65
review:
  status: model_written
