scientific_name: Curcuma longa
family: Zingiberaceae
synonyms: [Curcuma domestica]
regions: [north, west, central, east, southern]
local_names:
  en:
    turmeric: who_v1
    tumeric: who_v1
    curcuma: who_v1
  fr:
    curcuma: wikidata2016
    safran des Indes: who_v1
  sw:
    manjano: freedict_swh
    binzari: unverified
    bizari ya manjano: unverified
  pt:
    açafrão-da-índia: wiktionary2023
    curcuma: wiktionary2023
    açafrão-da-terra: wikidata2016
  yo:
    ata ile pupa: unverified
  ha:
    kurkum: who_v1
    gangamau: unverified
  af:
    borrie: wikidata2016
  am:
    ird: unverified
  ar:
    kurkum: who_v1
    kharkoum: unverified
  mg:
    tamotamo: unverified
  lg:
    ekinzaali: unverified
summary:
  en: The yellow kitchen spice is also a remedy for indigestion and wind. Turmeric supplements have
    caused serious liver damage, so more is not better.
  fr: 'L''épice jaune de la cuisine est aussi un remède contre l''indigestion et les gaz. Des compléments
    au curcuma ont gravement abîmé le foie : en prendre plus ne vaut pas mieux.'
  sw: Kiungo hiki cha njano pia ni dawa ya chakula kutosagika na gesi. Vidonge vya manjano vimeharibu
    ini vibaya, hivyo kutumia zaidi si bora.
  pt: 'A especiaria amarela da cozinha é também remédio para a indigestão e os gases. Suplementos
    de curcuma já causaram lesão grave do fígado: mais não é melhor.'
features:
  en: A clump of large, smooth, lance-shaped leaves, about 1 m tall, rising straight from the ground.
    A cone of pale green and white bracts holds the yellow flowers. The finger-like underground stem
    is deep orange inside and stains the hands.
  fr: Touffe de grandes feuilles lisses en fer de lance, d'environ 1 m, sortant du sol. Un cône de
    bractées vert pâle et blanches porte les fleurs jaunes. Le rhizome en forme de doigts est orange
    vif à l'intérieur et tache les mains.
  sw: Fungu la majani makubwa laini kama mkuki, karibu mita 1, yanayotoka ardhini moja kwa moja. Koni
    ya kijani hafifu na nyeupe hubeba maua ya njano. Shina la chini ya ardhi kama vidole ni la rangi
    ya chungwa ndani na hutia mikono rangi.
  pt: Tufo de grandes folhas lisas em forma de lança, com cerca de 1 m, que saem do chão. Um cone
    de brácteas verde-claras e brancas segura as flores amarelas. O rizoma, em forma de dedos, é laranja-vivo
    por dentro e mancha as mãos.
similar_species:
  - scientific_name: Zingiber officinale
    difference:
      en: Ginger has narrow leaves along a reedy stem, and is pale yellow inside.
      fr: Le gingembre a des feuilles étroites le long d'une tige, et une chair jaune pâle.
      sw: Tangawizi ina majani membamba kwenye shina kama mwanzi, na ndani ni njano hafifu.
      pt: O gengibre tem folhas estreitas ao longo de um caule e é amarelo-claro por dentro.
  - scientific_name: Gloriosa superba
    difference:
      en: The deadly flame lily has finger-like tubers too, but they are white inside and have no
        spicy smell. It climbs by its leaf tips.
      fr: Le lis glorieux, mortel, a aussi des tubercules en doigts, mais blancs dedans et sans odeur
        d'épice. Il grimpe par la pointe de ses feuilles.
      sw: Gloriosa, inayoua, pia ina viazi kama vidole, lakini ni vyeupe ndani na havina harufu ya
        kiungo. Hupanda kwa ncha za majani yake.
      pt: A gloriosa, mortal, também tem tubérculos como dedos, mas brancos por dentro e sem cheiro
        a especiaria. Trepa pelas pontas das folhas.
toxicity: caution
hazards:
  - text:
      en: One study describes 10 people with liver injury from turmeric products, and 1 of them died.
        Several of the products also held black pepper extract.
      fr: Une étude décrit 10 personnes atteintes au foie après des produits au curcuma, dont 1 est
        décédée. Plusieurs de ces produits contenaient aussi un extrait de poivre noir.
      sw: Utafiti mmoja unaeleza watu 10 waliodhurika ini kwa bidhaa za manjano, na 1 kati yao alikufa.
        Baadhi ya bidhaa hizo zilikuwa pia na kiambato cha pilipili manga.
      pt: Um estudo descreve 10 pessoas com lesão do fígado por produtos de curcuma, e 1 delas morreu.
        Vários desses produtos tinham também extrato de pimenta-preta.
    sources:
      halegoua2023: Abstract
  - text:
      en: It can cause a dry mouth, stomach irritation, diarrhoea or an allergic rash. Avoid too much
        sun while taking it.
      fr: Il peut causer bouche sèche, irritation de l'estomac, diarrhée ou éruption allergique. Évitez
        de trop vous exposer au soleil pendant la prise.
      sw: Inaweza kukausha kinywa, kuwasha tumbo, kuleta kuhara au upele wa mzio. Epuka jua jingi
        unapoitumia.
      pt: Pode causar boca seca, irritação do estômago, diarreia ou erupção alérgica. Evite sol a
        mais enquanto a toma.
    sources:
      anvisa: Curcuma longa L., p. 61
      who_v1: 'Rhizoma Curcumae Longae: Adverse reactions'
uses:
  - conditions: [indigestion, flatulence]
    parts: [rhizome]
    evidence: clinical_data
    text:
      en: Studies in people support it for indigestion with acid or wind. It is also used for a feeling
        of fullness.
      fr: Des études chez l'être humain l'appuient contre l'indigestion avec acidité ou gaz. Il sert
        aussi quand le ventre semble trop plein.
      sw: Tafiti kwa watu zinaiunga mkono kwa chakula kutosagika pamoja na asidi au gesi. Hutumiwa
        pia kwa tumbo kujaa.
      pt: Estudos em pessoas apoiam-na na indigestão com acidez ou gases. Usa-se também na sensação
        de enfartamento.
    sources:
      who_v1: 'Rhizoma Curcumae Longae: Medicinal uses'
      anvisa: Curcuma longa L., p. 61
  - conditions: [joint_pain, menstrual_pain]
    parts: [rhizome]
    evidence: official_monograph
    text:
      en: Pharmacopoeias describe it for the pain of rheumatoid arthritis and for painful periods.
      fr: Les pharmacopées le décrivent contre les douleurs de la polyarthrite et les règles douloureuses.
      sw: Vitabu rasmi vya dawa vinaitaja kwa maumivu ya baridi yabisi na ya hedhi.
      pt: As farmacopeias descrevem-na para as dores da artrite reumatoide e da menstruação.
    sources:
      who_v1: 'Rhizoma Curcumae Longae: Medicinal uses'
  - conditions: [sprain, skin_complaints]
    evidence: traditional
    text:
      en: In Egypt it is a folk remedy for sprains, bruises and skin complaints.
      fr: En Égypte, c'est un remède populaire des entorses, des bleus et des problèmes de peau.
      sw: Nchini Misri ni dawa ya jadi ya kuteguka, michubuko ya ndani na matatizo ya ngozi.
      pt: No Egito é remédio popular para entorses, nódoas negras e problemas de pele.
    sources:
      duke: ETHNO=57711, 65994, 43631
  - conditions: [jaundice, cancer]
    evidence: traditional
    text:
      en: Folk records name jaundice and cancer, but turmeric can itself damage the liver.
      fr: Des relevés populaires citent la jaunisse et le cancer, mais le curcuma peut lui-même abîmer
        le foie.
      sw: Kumbukumbu za jadi zinataja ugonjwa wa manjano na saratani, lakini kiungo hiki chenyewe
        kinaweza kudhuru ini.
      pt: Registos populares referem a icterícia e o cancro, mas a própria curcuma pode lesar o fígado.
    sources:
      duke: ETHNO=30668, 9018
      halegoua2023: Abstract
preparations:
  - conditions: [indigestion, flatulence]
    part: rhizome
    method: infusion
    route: internal
    text:
      en: Steep 0.5 to 1 g of dried turmeric, chopped or powdered, in 150 ml of boiling water for
        10 to 15 minutes.
      fr: Faites infuser 0,5 à 1 g de curcuma séché, en morceaux ou en poudre, dans 150 ml d'eau bouillante
        pendant 10 à 15 minutes.
      sw: Loweka gramu 0.5 hadi 1 ya manjano kavu, vipande au unga, katika ml 150 za maji yaliyochemka
        kwa dakika 10 hadi 15.
      pt: Deixe 0,5 a 1 g de curcuma seca, cortada ou em pó, em 150 ml de água a ferver durante 10
        a 15 minutos.
    sources:
      anvisa: Curcuma longa L., p. 61
doses:
  - conditions: [indigestion, flatulence]
    part: rhizome
    route: internal
    text:
      en: Drink 150 ml of tea, made from 0.5 to 1 g of dried turmeric, 2 to 3 times a day between
        meals, for up to 7 days.
      fr: Buvez 150 ml de tisane, faite avec 0,5 à 1 g de curcuma séché, 2 à 3 fois par jour entre
        les repas, pendant 7 jours au plus.
      sw: Kunywa ml 150 za chai, ya gramu 0.5 hadi 1 ya manjano kavu, mara 2 hadi 3 kwa siku kati
        ya milo, isizidi siku 7.
      pt: Beba 150 ml de chá, feito com 0,5 a 1 g de curcuma seca, 2 a 3 vezes por dia entre as refeições,
        até 7 dias.
    sources:
      anvisa: Curcuma longa L., p. 61
      who_v1: 'Rhizoma Curcumae Longae: Posology'
contraindications:
  - topic: pregnancy
    level: contraindicated
    note:
      en: This applies to turmeric taken as a remedy, whose safety is not established.
      fr: Cela concerne le curcuma pris comme remède, dont la sécurité n'est pas établie.
      sw: Hii inahusu manjano inayotumiwa kama dawa, ambayo usalama wake haujathibitishwa.
      pt: Aplica-se à curcuma tomada como remédio, cuja segurança não está estabelecida.
    sources:
      anvisa: Curcuma longa L., p. 61
      who_v1: 'Rhizoma Curcumae Longae: Pregnancy: non-teratogenic effects'
  - topic: breastfeeding
    level: contraindicated
    note:
      en: This applies to turmeric taken as a remedy, whose safety is not established.
      fr: Cela concerne le curcuma pris comme remède, dont la sécurité n'est pas établie.
      sw: Hii inahusu manjano inayotumiwa kama dawa, ambayo usalama wake haujathibitishwa.
      pt: Aplica-se à curcuma tomada como remédio, cuja segurança não está estabelecida.
    sources:
      anvisa: Curcuma longa L., p. 61
      who_v1: 'Rhizoma Curcumae Longae: Nursing mothers'
  - topic: children
    level: contraindicated
    under_age_years: 18
    note:
      en: This applies to turmeric taken as a remedy, whose safety is not established.
      fr: Cela concerne le curcuma pris comme remède, dont la sécurité n'est pas établie.
      sw: Hii inahusu manjano inayotumiwa kama dawa, ambayo usalama wake haujathibitishwa.
      pt: Aplica-se à curcuma tomada como remédio, cuja segurança não está estabelecida.
    sources:
      anvisa: Curcuma longa L., p. 61
      who_v1: 'Rhizoma Curcumae Longae: Paediatric use'
  - topic: allergy
    level: contraindicated
    sources:
      anvisa: Curcuma longa L., p. 61
      who_v1: 'Rhizoma Curcumae Longae: Contraindications'
  - topic: biliary_disease
    level: contraindicated
    sources:
      anvisa: Curcuma longa L., p. 61
      who_v1: 'Rhizoma Curcumae Longae: Contraindications'
  - topic: liver_disease
    level: contraindicated
    sources:
      anvisa: Curcuma longa L., p. 61
  - topic: peptic_ulcer
    level: contraindicated
    sources:
      anvisa: Curcuma longa L., p. 61
  - topic: diabetes
    level: contraindicated
    note:
      en: This applies to extracts made with alcohol.
      fr: Cela concerne les extraits à base d'alcool.
      sw: Hii inahusu dawa iliyotengenezwa kwa kileo.
      pt: Aplica-se aos extratos feitos com álcool.
    sources:
      anvisa: Curcuma longa L., p. 61
interactions:
  - drug_class: anticoagulants
    effect: possible_interaction
    text:
      en: Do not take large amounts of turmeric with blood thinners such as warfarin.
      fr: Ne prenez pas de fortes doses de curcuma avec un anticoagulant comme la warfarine.
      sw: Usitumie manjano nyingi pamoja na dawa za kuzuia damu kuganda kama warfarin.
      pt: Não tome doses altas de curcuma com anticoagulantes como a varfarina.
    sources:
      anvisa: Curcuma longa L., p. 61
  - drug_class: antiplatelets
    effect: possible_interaction
    text:
      en: Do not take large amounts of turmeric with medicines such as aspirin.
      fr: Ne prenez pas de fortes doses de curcuma avec des médicaments comme l'aspirine.
      sw: Usitumie manjano nyingi pamoja na dawa kama aspirini.
      pt: Não tome doses altas de curcuma com medicamentos como a aspirina.
    sources:
      anvisa: Curcuma longa L., p. 61
  - drug_class: paracetamol
    effect: possible_interaction
    text:
      en: Turmeric may make paracetamol more toxic.
      fr: Le curcuma peut rendre le paracétamol plus toxique.
      sw: Manjano inaweza kuongeza sumu ya paracetamol.
      pt: A curcuma pode tornar o paracetamol mais tóxico.
    sources:
      anvisa: Curcuma longa L., p. 61
literature:
  halegoua2023:
    short_name: Halegoua-DeMarzio 2023
    citation: Halegoua-DeMarzio D et al. Am J Med 2023;136(2):200-206. PMID 36252717
    url: https://doi.org/10.1016/j.amjmed.2022.09.026
review:
  status: model_written
