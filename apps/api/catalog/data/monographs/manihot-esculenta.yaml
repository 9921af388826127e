scientific_name: Manihot esculenta
family: Euphorbiaceae
regions: [west, central, east, southern]
local_names:
  en:
    cassava: pfaf
    manioc: unverified
    tapioca plant: pfaf
    cassava leaves: unverified
  fr:
    manioc: unverified
    feuilles de manioc: unverified
  sw:
    muhogo: unverified
    mhogo: unverified
    mihogo: unverified
    kisamvu: unverified
  pt:
    mandioca: unverified
    mandioqueira: unverified
    kizaca: unverified
  yo:
    ege: unverified
    gbaguda: unverified
    paki: unverified
  ha:
    rogo: unverified
  ig:
    akpu: unverified
    jigbo: unverified
  ak:
    bankye: unverified
  lg:
    muwogo: unverified
  ln:
    pondu: unverified
    saka-saka: unverified
  mg:
    mangahazo: unverified
    ravitoto: unverified
  sn:
    mufarinya: unverified
  zu:
    umdumbula: unverified
  wo:
    nyambi: unverified
  bm:
    bananku: unverified
summary:
  en: Raw or badly processed cassava roots and leaves release cyanide, which can kill. Cassava is
    a staple food, but only after careful processing and cooking.
  fr: Les racines et les feuilles de manioc crues ou mal préparées libèrent du cyanure, qui peut tuer.
    Le manioc est un aliment de base, mais seulement bien traité et bien cuit.
  sw: Mihogo na majani yake yakiwa mabichi au yasipoandaliwa vizuri hutoa sumu ya sianidi, inayoweza
    kuua. Muhogo ni chakula kikuu, lakini baada tu ya kuandaliwa na kupikwa vizuri.
  pt: As raízes e folhas de mandioca cruas ou mal preparadas libertam cianeto, que pode matar. A mandioca
    é um alimento básico, mas só depois de bem tratada e cozinhada.
features:
  en: A shrub 1 to 4 m tall with knobbly stems and milky sap. Each leaf spreads like a hand into 3
    to 9 long, smooth-edged lobes on a long, often red stalk. The long roots are brown outside and
    white or yellowish inside.
  fr: Arbuste de 1 à 4 m, aux tiges noueuses et à sève laiteuse. Chaque feuille s'ouvre comme une
    main en 3 à 9 longs lobes à bord lisse, sur un long pétiole souvent rouge. Les longues racines
    sont brunes dehors, blanches ou jaunâtres dedans.
  sw: Kichaka cha mita 1 hadi 4 chenye mashina ya vifundo na utomvu mweupe. Kila jani hugawanyika
    kama kiganja katika ndewe 3 hadi 9 zenye kingo laini, kwenye kikonyo kirefu ambacho mara nyingi
    ni chekundu. Mizizi mirefu ni ya kahawia nje na myeupe au ya manjano ndani.
  pt: Arbusto de 1 a 4 m, com caules nodosos e seiva leitosa. Cada folha abre-se como uma mão em 3
    a 9 lobos compridos de margem lisa, num pé longo, muitas vezes vermelho. As raízes compridas são
    castanhas por fora e brancas ou amareladas por dentro.
similar_species:
  - scientific_name: Ricinus communis
    difference:
      en: The poisonous castor plant has larger leaves with toothed edges, no milky sap and spiny
        fruits. Cassava leaves have smooth edges.
      fr: Le ricin, toxique, a des feuilles plus grandes à bord denté, pas de sève laiteuse et des
        fruits épineux. Les feuilles du manioc ont un bord lisse.
      sw: Mbarika, wenye sumu, una majani makubwa zaidi yenye meno na matunda yenye miiba, wala hauna
        utomvu mweupe. Majani ya muhogo yana kingo laini.
      pt: O rícino, venenoso, tem folhas maiores de margem dentada e frutos espinhosos, sem seiva
        leitosa. As folhas da mandioca têm margem lisa.
toxicity: caution
hazards:
  - text:
      en: 'Never eat the root or leaves raw: they release cyanide. In Uganda in 2017, badly processed
        flour made 98 people ill and killed 2. Vomiting, diarrhoea or belly pain within hours of a
        cassava meal needs emergency care.'
      fr: 'Ne mangez jamais la racine ni les feuilles crues : elles libèrent du cyanure. En Ouganda,
        en 2017, une farine mal traitée a rendu 98 personnes malades et en a tué 2. Vomissements,
        diarrhée ou mal de ventre dans les heures qui suivent un repas de manioc sont une urgence.'
      sw: 'Usile kamwe muhogo au majani yake yakiwa mabichi: hutoa sianidi. Nchini Uganda mwaka 2017,
        unga usioandaliwa vizuri uliwadhuru watu 98 na kuua 2. Kutapika, kuhara au kuumwa tumbo saa
        chache baada ya kula muhogo ni dharura.'
      pt: 'Nunca coma a raiz nem as folhas cruas: libertam cianeto. No Uganda, em 2017, farinha mal
        tratada fez adoecer 98 pessoas e matou 2. Vómitos, diarreia ou dor de barriga horas depois
        de comer mandioca são uma urgência.'
    sources:
      alitubeera2019: Summary and opening paragraph
      pfaf: LatinName=Manihot+esculenta; known hazards; LatinName=Manihot+esculenta; edible uses
  - text:
      en: Living on badly processed bitter cassava can cause konzo, a lifelong paralysis of the legs,
        mostly in children and young women. In a drought the plant makes 2 to 4 times more poison.
      fr: Se nourrir de manioc amer mal traité peut causer le konzo, une paralysie définitive des
        jambes, surtout chez les enfants et les jeunes femmes. En cas de sécheresse, la plante produit
        2 à 4 fois plus de poison.
      sw: Kutegemea muhogo mchungu usioandaliwa vizuri kunaweza kusababisha konzo, yaani kupooza miguu
        maisha yote, hasa kwa watoto na wanawake vijana. Wakati wa ukame mmea hutengeneza sumu mara
        2 hadi 4 zaidi.
      pt: Viver de mandioca amarga mal tratada pode causar konzo, uma paralisia das pernas para toda
        a vida, sobretudo em crianças e mulheres jovens. Na seca, a planta produz 2 a 4 vezes mais
        veneno.
    sources:
      bradbury2015: Abstract and introduction
uses:
  - conditions: [nutrition]
    parts: [root, leaf]
    evidence: traditional
    text:
      en: The processed root gives energy but little protein, so it cannot feed a person well on its
        own. Cooked young leaves are a vegetable.
      fr: 'La racine traitée donne de l''énergie mais peu de protéines : seule, elle ne suffit pas
        à bien nourrir. Les jeunes feuilles cuites sont un légume.'
      sw: Muhogo ulioandaliwa hutoa nguvu lakini una protini kidogo, kwa hiyo hautoshi peke yake.
        Majani machanga yaliyopikwa ni mboga.
      pt: A raiz tratada dá energia mas pouca proteína, por isso sozinha não alimenta bem. As folhas
        novas cozidas são uma verdura.
    sources:
      pfaf: LatinName=Manihot+esculenta; edible uses
      bradbury2015: Abstract and introduction
  - conditions: [skin_complaints]
    parts: [root]
    evidence: traditional
    text:
      en: Flour from the root has been dusted on weeping skin to dry it.
      fr: La farine de la racine a servi à poudrer une peau qui suinte pour la sécher.
      sw: Unga wa muhogo umetumiwa kukausha ngozi inayotoa majimaji.
      pt: A farinha da raiz tem sido polvilhada na pele húmida e irritada para a secar.
    sources:
      pfaf: LatinName=Manihot+esculenta; medicinal uses
preparations:
  - conditions: [nutrition]
    part: root
    method: cooked
    route: internal
    text:
      en: 'Even sweet cassava must be well cooked. Bitter cassava must also be scraped, soaked and
        dried first. Do not shorten the soaking: in Congo, konzo struck where roots were soaked for
        one night, not where they were soaked for four.'
      fr: 'Même le manioc doux doit être bien cuit. Le manioc amer doit d''abord être raclé, trempé
        et séché. N''écourtez pas le trempage : au Congo, le konzo a frappé là où l''on trempait une
        nuit, pas là où l''on trempait quatre nuits.'
      sw: 'Hata muhogo mtamu lazima upikwe vizuri. Muhogo mchungu lazima kwanza ukwanguliwe, ulowekwe
        na ukaushwe. Usifupishe kuloweka: nchini Kongo, konzo ilitokea walikoloweka usiku mmoja, si
        walikoloweka siku nne.'
      pt: 'Até a mandioca doce tem de ser bem cozida. A amarga tem de ser primeiro raspada, demolhada
        e seca. Não encurte o molho: no Congo, o konzo surgiu onde se demolhava uma noite, e não onde
        se demolhava quatro.'
    sources:
      alitubeera2019: Summary and opening paragraph
      zaire_shortcuts: Abstract
      pfaf: LatinName=Manihot+esculenta; edible uses
  - conditions: [nutrition]
    part: root
    method: powder
    route: internal
    text:
      en: To remove leftover poison from processed flour, mark its level in a basin and stir in water
        until the damp flour is back at the mark. Spread it no more than 1 cm deep for 5 hours in
        shade or 2 hours in sun, so the gas escapes. Then cook it.
      fr: Pour ôter le poison restant d'une farine déjà traitée, marquez son niveau dans une bassine
        et ajoutez de l'eau en remuant jusqu'à ce que la farine humide revienne à la marque. Étalez-la
        sur 1 cm au plus, 5 heures à l'ombre ou 2 heures au soleil, pour que le gaz s'échappe. Faites-la
        cuire ensuite.
      sw: Kuondoa sumu iliyobaki kwenye unga ulioandaliwa, weka alama ya kimo chake kwenye beseni,
        kisha ongeza maji ukikoroga hadi unga wenye unyevu ufikie alama. Utandaze usizidi sentimita
        1, saa 5 kivulini au saa 2 juani, ili gesi itoke. Kisha upike.
      pt: Para tirar o veneno que resta na farinha já tratada, marque o nível numa bacia e junte água,
        mexendo, até a farinha húmida voltar à marca. Espalhe-a com 1 cm no máximo, 5 horas à sombra
        ou 2 horas ao sol, para o gás sair. Depois cozinhe-a.
    sources:
      bradbury_fao: Cassava flour; Cassava leaves
      bradbury2015: Abstract and introduction
  - conditions: [nutrition]
    part: leaf
    method: cooked
    route: internal
    text:
      en: Pound the leaves, then boil them for at least 30 minutes.
      fr: Pilez les feuilles, puis faites-les bouillir au moins 30 minutes.
      sw: Twanga majani, kisha yachemshe kwa angalau dakika 30.
      pt: Pile as folhas e depois ferva-as pelo menos 30 minutos.
    sources:
      bradbury_fao: Cassava flour; Cassava leaves
contraindications:
  - topic: children
    level: caution
    note:
      en: Badly processed bitter cassava can paralyse children and harm their learning.
      fr: Le manioc amer mal traité peut paralyser les enfants et nuire à leur apprentissage.
      sw: Muhogo mchungu usioandaliwa vizuri unaweza kuwapoozesha watoto na kudhuru uwezo wao wa kujifunza.
      pt: A mandioca amarga mal tratada pode paralisar as crianças e prejudicar a aprendizagem.
    sources:
      bradbury2015: Abstract and introduction
  - topic: thyroid_disease
    level: caution
    note:
      en: Bitter cassava can worsen goitre where food lacks iodine.
      fr: Le manioc amer peut aggraver le goitre là où l'iode manque.
      sw: Muhogo mchungu unaweza kuzidisha goita mahali penye upungufu wa madini joto.
      pt: A mandioca amarga pode agravar o bócio onde falta iodo.
    sources:
      bradbury2015: Abstract and introduction
literature:
  alitubeera2019:
    short_name: Alitubeera 2019
    citation: Alitubeera PH et al. Outbreak of cyanide poisoning caused by consumption of cassava
      flour, Kasese District, Uganda, September 2017. MMWR 2019;68(13):308-311
    url: https://www.cdc.gov/mmwr/volumes/68/wr/mm6813a3.htm
  bradbury2015:
    short_name: Bradbury 2015
    citation: Bradbury JH, Cliff J, Banea JP. Making cassava flour safe using the wetting method.
      South Sudan Medical Journal, February 2015
    url: https://www.ajol.info/index.php/ssmj/article/view/132301
  zaire_shortcuts:
    short_name: Cassava processing study, Zaire
    citation: Shortcuts in cassava processing and risk of dietary cyanide exposure in Zaire (abstract)
    url: https://scilit.com/publications/4898dfe686acde34a30820eef2fadb83
  bradbury_fao:
    short_name: Bradbury, FAO forum
    citation: Bradbury H. Contribution to "Indigenous methods of food preparation". FAO Global Forum
      on Food Security and Nutrition
    url: http://www.fao.org/fsnforum/forum/contributions/re-indigenous-methods-food-preparation-what-their-impact-food-security-and-nu-29
review:
  status: model_written
