scientific_name: Pelargonium sidoides
family: Geraniaceae
regions: [southern]
local_names:
  en:
    African geranium: sahp2023
    umckaloabo: cochrane2013
    black pelargonium: sahp2023
    pelargonium: unverified
  fr:
    géranium du Cap: unverified
    pélargonium: unverified
  pt:
    gerânio-africano: unverified
    pelargónio: unverified
  af:
    kalwerbossie: sahp2023
    rabassam: sahp2023
  xh:
    ikubalo: sahp2023
    iyeza lesikhali: sahp2023
  st:
    khoara-enyeyane: sahp2023
summary:
  en: This small South African geranium has a red root whose extract is sold for colds. Liver damage
    has been reported in people who took it.
  fr: Ce petit géranium d'Afrique du Sud a une racine rouge dont l'extrait est vendu contre le rhume.
    Des atteintes du foie ont été signalées chez des personnes qui en prenaient.
  sw: Jeraniamu hii ndogo ya Afrika Kusini ina mzizi mwekundu ambao dawa yake huuzwa kwa mafua. Madhara
    ya ini yameripotiwa kwa watu walioitumia.
  pt: Este pequeno gerânio da África do Sul tem uma raiz vermelha cujo extrato se vende para a constipação.
    Há relatos de danos no fígado em pessoas que o tomaram.
features:
  en: A low clump of velvety, grey-green, heart-shaped leaves on long stalks. Thin stems carry small
    flowers of such dark red that they look almost black. The swollen roots are red inside.
  fr: Touffe basse de feuilles veloutées, gris-vert, en forme de cœur, sur de longs pétioles. De fines
    tiges portent de petites fleurs d'un rouge presque noir. Les racines renflées sont rouges à l'intérieur.
  sw: Kichaka kifupi cha majani laini ya kijivu-kijani yenye umbo la moyo, kwenye vikonyo virefu.
    Mashina membamba hubeba maua madogo mekundu yanayokaribia weusi. Mizizi iliyovimba ni myekundu
    ndani.
  pt: Tufo baixo de folhas aveludadas, verde-acinzentadas, em forma de coração e com pé comprido.
    Hastes finas levam pequenas flores de um vermelho quase preto. As raízes grossas são vermelhas
    por dentro.
similar_species:
  - scientific_name: Pelargonium reniforme
    difference:
      en: It has bright pink flowers and kidney-shaped leaves.
      fr: Il a des fleurs rose vif et des feuilles en forme de rein.
      sw: Ina maua ya waridi angavu na majani ya umbo la figo.
      pt: Tem flores rosa-vivo e folhas em forma de rim.
toxicity: caution
hazards:
  - text:
      en: Liver damage and hepatitis have been reported. At any sign of liver trouble, stop at once
        and see a doctor.
      fr: Des atteintes du foie et des hépatites ont été signalées. Au moindre signe de problème de
        foie, arrêtez aussitôt et consultez un médecin.
      sw: Madhara ya ini na kuvimba ini yameripotiwa. Ukiona dalili yoyote ya tatizo la ini, acha
        mara moja na umwone daktari.
      pt: Há relatos de danos no fígado e hepatite. A qualquer sinal de problema no fígado, pare logo
        e vá ao médico.
    sources:
      ema: Pelargonii radix, section 4.4 and 4.8
  - text:
      en: It can cause stomach upset, bleeding from the nose or gums, rashes and severe allergic reactions.
      fr: Il peut causer des troubles digestifs, des saignements du nez ou des gencives, des éruptions
        et des allergies graves.
      sw: Inaweza kuvuruga tumbo, kutoa damu puani au kwenye fizi, na kuleta vipele na mzio mkali.
      pt: Pode causar mal-estar no estômago, sangramento do nariz ou das gengivas, erupções e alergias
        graves.
    sources:
      ema: Pelargonii radix, section 4.8
uses:
  - conditions: [common_cold, cough]
    parts: [root]
    evidence: clinical_data
    text:
      en: In trials, a factory-made root extract eased colds and bronchitis, but the evidence is of
        low quality. See a health worker if a cold lasts over a week.
      fr: Dans des essais, un extrait industriel de racine a soulagé le rhume et la bronchite, mais
        les preuves sont de faible qualité. Consultez si le rhume dure plus d'une semaine.
      sw: Katika majaribio, dawa ya mzizi iliyotengenezwa kiwandani ilipunguza mafua na mkamba, lakini
        ushahidi ni dhaifu. Mwone mhudumu wa afya mafua yakizidi wiki moja.
      pt: Em ensaios, um extrato industrial da raiz aliviou constipações e bronquite, mas as provas
        são de baixa qualidade. Procure um profissional de saúde se a constipação durar mais de uma
        semana.
    sources:
      ema: Pelargonii radix, section 4.1
      lizogub2007: Practice changer
      cochrane2013: Abstract
  - conditions: [diarrhoea, stomach_pain]
    parts: [root]
    evidence: traditional
    text:
      en: Its oldest use in South Africa is for diarrhoea. In Lesotho the root is a remedy for colic.
      fr: Son plus ancien usage en Afrique du Sud est contre la diarrhée. Au Lesotho, la racine est
        un remède contre les coliques.
      sw: Matumizi yake ya zamani zaidi Afrika Kusini ni kwa kuhara. Nchini Lesotho mzizi ni dawa
        ya tumbo kusokota.
      pt: O seu uso mais antigo na África do Sul é para a diarreia. No Lesoto, a raiz é um remédio
        para as cólicas.
    sources:
      sahp2023: chapter 19, section 6
  - conditions: [dysentery, tuberculosis]
    parts: [root]
    evidence: traditional
    text:
      en: It was also given for dysentery, and once for tuberculosis.
      fr: Il a aussi été donné contre la dysenterie et, autrefois, contre la tuberculose.
      sw: Pia ilitolewa kwa kuhara damu, na zamani kwa kifua kikuu.
      pt: Também foi dado para a disenteria e, antigamente, para a tuberculose.
    sources:
      sahp2023: chapter 19, section 6
contraindications:
  - topic: allergy
    level: contraindicated
    sources:
      ema: Pelargonii radix, section 4.3
  - topic: pregnancy
    level: contraindicated
    sources:
      ema: Pelargonii radix, section 4.6
  - topic: breastfeeding
    level: contraindicated
    sources:
      ema: Pelargonii radix, section 4.6
  - topic: children
    level: contraindicated
    under_age_years: 3
    sources:
      ema: Pelargonii radix, section 4.4
interactions:
  - drug_class: antibiotics
    effect: no_effect_found
    text:
      en: A trial in 28 healthy people found no interaction between the extract and penicillin V.
        It did not test other antibiotics.
      fr: Un essai chez 28 personnes en bonne santé n'a trouvé aucune interaction entre l'extrait
        et la pénicilline V. Il n'a pas testé d'autres antibiotiques.
      sw: Jaribio kwa watu 28 wenye afya halikuona mwingiliano kati ya dawa hii na penicillin V. Halikupima
        antibiotiki nyingine.
      pt: Um ensaio com 28 pessoas saudáveis não encontrou interação entre o extrato e a penicilina
        V. Não testou outros antibióticos.
    sources:
      sahp2023: chapter 19, section 8.3
literature:
  cochrane2013:
    short_name: Cochrane review
    citation: Timmer A et al. Pelargonium sidoides extract for treating acute respiratory tract infections.
      Cochrane Database Syst Rev, CD006323 (search of April 2013)
  lizogub2007:
    short_name: Lizogub 2007
    citation: Lizogub VG, Riley DS, Heger M. Efficacy of a Pelargonium sidoides preparation in patients
      with the common cold. Explore 2007;3:573-584, as summarised in "This obscure herb works for
      the common cold"
    url: https://community.the-hospitalist.org/content/obscure-herb-works-common-cold
review:
  status: model_written
