scientific_name: Adansonia digitata
family: Malvaceae
regions: [west, central, east, southern]
local_names:
  en:
    baobab: sahp2023
    monkey-bread tree: sahp2023
    cream of tartar tree: sahp2023
  fr:
    baobab: wiktionary2023
    pain de singe: pfaf
    arbre à pain de singe: unverified
  sw:
    mbuyu: wikidata2016
    ubuyu: unverified
  pt:
    embondeiro: wiktionary2023
    imbondeiro: unverified
    baobá: wiktionary2023
    múcua: unverified
    malambe: unverified
  ha:
    kuka: wikidata2016
  yo:
    ose: wiktionary2023
  wo:
    guy: wiktionary2023
    bouye: unverified
    lalo: unverified
  bm:
    sira: wiktionary2023
  zu:
    isimuku: sahp2023
    umshimulu: sahp2023
  af:
    kremetartboom: sahp2023
  tn:
    mowana: sahp2023
  ve:
    muvhuyu: sahp2023
  ts:
    ximuwu: sahp2023
  sn:
    muuyu: pfaf
  ny:
    mlambe: pfaf
  ar:
    tabaldi: unverified
    gongolez: unverified
summary:
  en: The giant tree of the dry savanna gives food as well as medicine. Its fruit pulp and young leaves
    are everyday foods, while its use as a remedy rests on tradition.
  fr: Le géant de la savane sèche nourrit autant qu'il soigne. La pulpe du fruit et les jeunes feuilles
    sont des aliments courants ; ses usages comme remède reposent sur la tradition.
  sw: Mti huu mkubwa wa savana kavu hutoa chakula na dawa. Unga wa ubuyu na majani machanga ni vyakula
    vya kawaida, lakini matumizi yake kama dawa yanategemea jadi.
  pt: O gigante da savana seca dá alimento e remédio. A polpa do fruto e as folhas novas são comida
    de todos os dias; o seu uso como remédio assenta na tradição.
features:
  en: A huge tree with a swollen grey trunk, bare for much of the dry season. Each leaf has 5 to 7
    leaflets spread like fingers. Large white flowers hang on long stalks, followed by hard velvety
    fruits full of dry white pulp.
  fr: Arbre énorme au tronc gris renflé, nu pendant une grande partie de la saison sèche. Chaque feuille
    porte 5 à 7 folioles en forme de main. Les grandes fleurs blanches pendent à de longues tiges,
    puis donnent des fruits durs et veloutés, pleins de pulpe blanche sèche.
  sw: Mti mkubwa sana wenye shina nene la kijivu, usio na majani sehemu kubwa ya kiangazi. Kila jani
    lina vijani 5 hadi 7 kama vidole. Maua makubwa meupe huning'inia kwenye vikonyo virefu, kisha
    matunda magumu yenye manyoya na unga mweupe ndani.
  pt: Árvore enorme, de tronco cinzento e inchado, despida em grande parte da estação seca. Cada folha
    tem 5 a 7 folíolos abertos como dedos. As grandes flores brancas pendem de pés compridos e dão
    frutos duros e aveludados, cheios de polpa branca seca.
similar_species:
  - scientific_name: Kigelia africana
    difference:
      en: The sausage tree also has hanging fruits, but they are solid and fibrous inside. Its flowers
        are dark red and its leaflets sit in rows.
      fr: Le saucissonnier a aussi des fruits pendants, mais pleins et fibreux. Ses fleurs sont rouge
        sombre et ses folioles disposées en rangs.
      sw: Mwegea pia una matunda yanayoning'inia, lakini ndani ni magumu na yenye nyuzi. Maua yake
        ni mekundu iliyokolea na vijani vimepangwa kwa safu.
      pt: A árvore-das-salsichas também tem frutos pendentes, mas maciços e fibrosos. As flores são
        vermelho-escuras e os folíolos ficam em filas.
toxicity: caution
hazards:
  - text:
      en: Long boiling draws from the bark a substance that poisons ants. Do not treat the bark as
        a food like the fruit.
      fr: Une longue ébullition tire de l'écorce une substance qui empoisonne les fourmis. Ne traitez
        pas l'écorce comme un aliment, à la manière du fruit.
      sw: Gome likichemshwa kwa muda mrefu hutoa sumu inayoua sisimizi. Usilichukulie gome kuwa chakula
        kama tunda.
      pt: Uma fervura longa tira da casca uma substância que envenena formigas. Não trate a casca
        como alimento, à maneira do fruto.
    sources:
      pfaf: LatinName=Adansonia+digitata
uses:
  - conditions: [nutrition]
    parts: [fruit, leaf]
    evidence: traditional
    text:
      en: The sour pulp is very rich in vitamin C. The leaves are cooked as a vegetable and are much
        sought for soup in West Africa.
      fr: La pulpe acidulée est très riche en vitamine C. Les feuilles se cuisinent comme légume et
        sont très recherchées pour les sauces en Afrique de l'Ouest.
      sw: Unga wake mchachu una vitamini C nyingi sana. Majani hupikwa kama mboga na hupendwa sana
        kwa supu Afrika Magharibi.
      pt: A polpa ácida é muito rica em vitamina C. As folhas cozinham-se como verdura e são muito
        procuradas para sopas na África Ocidental.
    sources:
      pfaf: LatinName=Adansonia+digitata
      sahp2023: chapter 1, section 6
  - conditions: [fever]
    parts: [fruit, leaf]
    evidence: traditional
    text:
      en: The pulp is widely taken in Africa against fever. In Nigeria the leaves are used for it
        too.
      fr: La pulpe est très employée en Afrique contre la fièvre. Au Nigeria, on utilise aussi les
        feuilles.
      sw: Unga wa ubuyu hutumiwa sana Afrika dhidi ya homa. Nchini Nigeria majani pia hutumiwa.
      pt: A polpa é muito usada em África contra a febre. Na Nigéria usam-se também as folhas.
    sources:
      pfaf: LatinName=Adansonia+digitata
      sahp2023: chapter 1, section 6
  - conditions: [diarrhoea, indigestion]
    parts: [leaf]
    evidence: traditional
    text:
      en: The leaves are a home remedy for diarrhoea and poor digestion.
      fr: Les feuilles sont un remède familial contre la diarrhée et la mauvaise digestion.
      sw: Majani ni dawa ya nyumbani ya kuhara na chakula kutosagika vizuri.
      pt: As folhas são um remédio caseiro para a diarreia e a má digestão.
    sources:
      pfaf: LatinName=Adansonia+digitata
      sahp2023: chapter 1, section 6
  - conditions: [skin_complaints]
    parts: [oil]
    evidence: traditional
    text:
      en: Oil from the seeds is used for skin complaints and as a cosmetic.
      fr: L'huile des graines sert aux problèmes de peau et comme soin de beauté.
      sw: Mafuta ya mbegu hutumiwa kwa matatizo ya ngozi na kama kipodozi.
      pt: O óleo das sementes usa-se em problemas de pele e como cosmético.
    sources:
      sahp2023: chapter 1, section 6
  - conditions: [malaria, dysentery, tuberculosis, anaemia]
    parts: [bark, leaf, seed]
    evidence: traditional
    text:
      en: Records list the bark, leaves and seeds for malaria, dysentery, tuberculosis and anaemia.
      fr: L'écorce, les feuilles et les graines sont citées pour le paludisme, la dysenterie, la tuberculose
        et l'anémie.
      sw: Kumbukumbu zinataja gome, majani na mbegu kwa malaria, kuhara damu, kifua kikuu na upungufu
        wa damu.
      pt: Há registos da casca, das folhas e das sementes para a malária, a disenteria, a tuberculose
        e a anemia.
    sources:
      sahp2023: chapter 1, section 6
preparations:
  - conditions: [nutrition]
    part: fruit
    method: eaten
    route: internal
    text:
      en: Ripe fruits are cracked open. The dry white pulp is eaten, made into a drink, or mixed with
        milk for porridge.
      fr: On casse les fruits mûrs. La pulpe blanche sèche se mange, se prépare en boisson ou se mélange
        au lait pour une bouillie.
      sw: Mabuyu yaliyokomaa hupasuliwa. Unga mweupe huliwa, hutengenezwa kinywaji, au huchanganywa
        na maziwa kwa uji.
      pt: Partem-se os frutos maduros. A polpa branca seca come-se, faz-se em sumo ou mistura-se com
        leite para papas.
    sources:
      pfaf: LatinName=Adansonia+digitata
  - conditions: [nutrition]
    part: leaf
    method: cooked
    route: internal
    text:
      en: Young leaves are cooked like spinach, or dried and ground to thicken soup.
      fr: Les jeunes feuilles se cuisent comme des épinards, ou sont séchées et pilées pour épaissir
        la sauce.
      sw: Majani machanga hupikwa kama mchicha, au hukaushwa na kusagwa ili kufanya supu iwe nzito.
      pt: As folhas novas cozem-se como espinafres, ou secam-se e pilam-se para engrossar a sopa.
    sources:
      pfaf: LatinName=Adansonia+digitata
  - conditions: [indigestion]
    part: leaf
    method: infusion
    route: internal
    text:
      en: For digestion, the leaves are steeped in hot water as a tea.
      fr: Pour la digestion, on fait infuser les feuilles dans de l'eau chaude.
      sw: Kwa usagaji wa chakula, majani hulowekwa katika maji ya moto kama chai.
      pt: Para a digestão, faz-se um chá com as folhas em água quente.
    sources:
      pfaf: LatinName=Adansonia+digitata
  - conditions: [skin_complaints]
    part: oil
    method: applied
    route: external
    text:
      en: The seed oil is rubbed on the skin.
      fr: L'huile des graines s'applique sur la peau.
      sw: Mafuta ya mbegu hupakwa kwenye ngozi.
      pt: O óleo das sementes aplica-se na pele.
    sources:
      sahp2023: chapter 1, section 6
review:
  status: model_written
