scientific_name: Mangifera indica
family: Anacardiaceae
regions: [north, west, central, east, southern]
local_names:
  en:
    mango: pfaf
    mango tree: unverified
  fr:
    manguier: wiktionary2023
    mangue: wiktionary2023
  sw:
    mwembe: wikidata2016
    embe: freedict_swh
    muembe: pfaf
  pt:
    mangueira: pfaf
    manga: pfaf
  yo:
    mangoro: pfaf
  ha:
    mangwaro: unverified
  wo:
    màngo: pfaf
  ki:
    mũembe: pfaf
  lg:
    muyembe: pfaf
  mg:
    manga: wikidata2016
summary:
  en: Besides its fruit, the mango tree gives leaves and bark for home remedies. The fruit and its
    juice give some people an itchy rash.
  fr: En plus de ses fruits, le manguier fournit des feuilles et une écorce pour les remèdes familiaux.
    Le fruit et son jus donnent des démangeaisons à certaines personnes.
  sw: Mbali na matunda, mwembe hutoa majani na gome kwa dawa za nyumbani. Tunda na maji yake huwaletea
    baadhi ya watu vipele vinavyowasha.
  pt: Além do fruto, a mangueira dá folhas e casca para remédios caseiros. O fruto e o seu sumo causam
    comichão e manchas a algumas pessoas.
features:
  en: A large tree with a dense, rounded crown. The long, leathery leaves are limp and coppery when
    young, and smell of resin when crushed. Big sprays of tiny flowers give hanging fruits with one
    flat, fibrous stone.
  fr: Grand arbre à couronne dense et arrondie. Les longues feuilles coriaces sont molles et cuivrées
    quand elles sont jeunes, et sentent la résine une fois froissées. De grandes grappes de petites
    fleurs donnent des fruits pendants à noyau plat et fibreux.
  sw: Mti mkubwa wenye taji zito la mviringo. Majani marefu na magumu huwa laini na ya rangi ya shaba
    yakiwa machanga, na hunukia utomvu yakifikichwa. Vishada vya maua madogo hutoa matunda yanayoning'inia
    yenye kokwa moja bapa.
  pt: Árvore grande, de copa densa e redonda. As folhas compridas e rijas são moles e acobreadas quando
    novas, e cheiram a resina se esmagadas. Grandes cachos de flores miúdas dão frutos pendentes com
    um caroço achatado e fibroso.
similar_species:
  - scientific_name: Cerbera manghas
    difference:
      en: The deadly sea mango has white, milky sap and large white flowers. The true mango has clear,
        sticky sap and tiny flowers.
      fr: Le faux manguier, mortel, a une sève blanche laiteuse et de grandes fleurs blanches. Le
        vrai manguier a une sève claire et collante et des fleurs minuscules.
      sw: Cerbera, mti wenye sumu ya kuua, una utomvu mweupe kama maziwa na maua makubwa meupe. Mwembe
        una utomvu angavu unaonata na maua madogo sana.
      pt: A cerbera, mortal, tem seiva branca leitosa e grandes flores brancas. A mangueira tem seiva
        clara e pegajosa e flores miúdas.
toxicity: caution
hazards:
  - text:
      en: In sensitive people, eating the fruit or touching its juice causes a rash. Some records
        also call parts of the tree poisonous to swallow, without saying which.
      fr: Chez les personnes sensibles, manger le fruit ou toucher son jus provoque une éruption.
        Des sources disent aussi que certaines parties de l'arbre sont toxiques, sans préciser lesquelles.
      sw: Kwa wenye mzio, kula tunda au kugusa maji yake huleta vipele. Baadhi ya kumbukumbu pia zinasema
        sehemu fulani za mti zina sumu zikiliwa, bila kuzitaja.
      pt: Em pessoas sensíveis, comer o fruto ou tocar no sumo causa erupções. Alguns registos dizem
        ainda que há partes da árvore venenosas, sem indicar quais.
    sources:
      pfaf: LatinName=Mangifera+indica; known hazards
      duke: ETHNO=63490, 38562
uses:
  - conditions: [indigestion]
    parts: [leaf]
    evidence: traditional
    text:
      en: In the Caribbean, leaf tea is drunk for burning indigestion.
      fr: Aux Caraïbes, on boit la tisane de feuilles contre les brûlures d'estomac.
      sw: Katika visiwa vya Karibi, chai ya majani hunywewa kwa kiungulia.
      pt: Nas Caraíbas, bebe-se o chá das folhas para a azia.
    sources:
      tramil_mango: Preparation and dosage
  - conditions: [diarrhoea]
    parts: [bark, seed]
    evidence: traditional
    text:
      en: The bark and the seed are old remedies for diarrhoea.
      fr: L'écorce et l'amande du noyau sont de vieux remèdes contre la diarrhée.
      sw: Gome na kokwa ni dawa za zamani za kuhara.
      pt: A casca e a semente são remédios antigos para a diarreia.
    sources:
      pfaf: LatinName=Mangifera+indica; medicinal uses
      duke: ETHNO=16797
  - conditions: [mouth_care, toothache, cough]
    parts: [leaf]
    evidence: traditional
    text:
      en: The leaves are used to firm the gums, ease toothache and calm a cough.
      fr: Les feuilles servent à raffermir les gencives, à soulager le mal de dents et à calmer la
        toux.
      sw: Majani hutumiwa kuimarisha fizi, kupunguza maumivu ya jino na kutuliza kikohozi.
      pt: As folhas usam-se para firmar as gengivas, aliviar a dor de dentes e acalmar a tosse.
    sources:
      pfaf: LatinName=Mangifera+indica; medicinal uses
      duke: ETHNO=51437, 81622
  - conditions: [diabetes, hypertension, asthma, malaria]
    evidence: traditional
    text:
      en: Mango is also on record as a folk remedy for diabetes, high blood pressure, asthma and malaria.
      fr: Le manguier est aussi cité comme remède populaire contre le diabète, l'hypertension, l'asthme
        et le paludisme.
      sw: Mwembe pia umerekodiwa kama dawa ya jadi ya kisukari, presha, pumu na malaria.
      pt: A mangueira está também registada como remédio popular para diabetes, tensão alta, asma
        e malária.
    sources:
      pfaf: LatinName=Mangifera+indica; medicinal uses
      duke: ETHNO=29006, 65048, 32982
preparations:
  - conditions: [indigestion]
    part: leaf
    method: infusion
    route: internal
    text:
      en: Pour boiling water over the leaves, cover for 5 to 10 minutes and strain.
      fr: Versez de l'eau bouillante sur les feuilles, couvrez 5 à 10 minutes et filtrez.
      sw: Mimina maji yanayochemka juu ya majani, funika kwa dakika 5 hadi 10 kisha chuja.
      pt: Deite água a ferver sobre as folhas, tape 5 a 10 minutos e coe.
    sources:
      tramil_mango: Preparation and dosage
  - conditions: [mouth_care, toothache]
    part: leaf
    method: gargle
    route: mouth_rinse
    text:
      en: A wash made from the leaves is used to rinse the teeth and gums.
      fr: Un bain de bouche aux feuilles sert à rincer les dents et les gencives.
      sw: Maji ya majani hutumiwa kusukutua meno na fizi.
      pt: Com as folhas faz-se um bochecho para os dentes e as gengivas.
    sources:
      pfaf: LatinName=Mangifera+indica; medicinal uses
doses:
  - conditions: [indigestion]
    part: leaf
    route: internal
    text:
      en: Use 3 leaves for one cup (250 ml) of water, and drink one cup 3 times a day. The source
        does not say for how many days.
      fr: Comptez 3 feuilles pour une tasse (250 ml) d'eau et buvez une tasse 3 fois par jour. La
        source ne précise pas la durée.
      sw: Tumia majani 3 kwa kikombe kimoja (mililita 250) cha maji, na unywe kikombe kimoja mara
        3 kwa siku. Chanzo hakitaji idadi ya siku.
      pt: Use 3 folhas para uma chávena (250 ml) de água e beba uma chávena 3 vezes por dia. A fonte
        não diz por quantos dias.
    sources:
      tramil_mango: Preparation and dosage
contraindications:
  - topic: allergy
    level: caution
    sources:
      pfaf: LatinName=Mangifera+indica; known hazards
interactions:
  - drug_class: anticoagulants
    effect: possible_interaction
    text:
      en: Mango has been suspected of changing the effect of warfarin in some patients. Tell your
        clinic if you eat it often.
      fr: La mangue est soupçonnée d'avoir modifié l'effet de la warfarine chez certains patients.
        Prévenez votre centre de santé si vous en mangez souvent.
      sw: Embe limeshukiwa kubadilisha utendaji wa warfarin kwa baadhi ya wagonjwa. Iambie kliniki
        yako ikiwa unakula mara nyingi.
      pt: Suspeita-se que a manga tenha alterado o efeito da varfarina em alguns doentes. Avise o
        centro de saúde se a come muitas vezes.
    sources:
      norwood2015: Abstract
literature:
  tramil_mango:
    short_name: TRAMIL
    citation: TRAMIL, Caribbean herbal pharmacopoeia. Mangifera indica
    url: http://tramil.aegirprod.martinique.univ-antilles.fr/en/plant/mangifera-indica
  norwood2015:
    short_name: Norwood 2015
    citation: Norwood DA, Parke CK, Rappa LR. A comprehensive review of potential warfarin-fruit interactions.
      J Pharm Pract 2015;28(6):561-571
    url: https://doi.org/10.1177/0897190014544823
review:
  status: model_written
