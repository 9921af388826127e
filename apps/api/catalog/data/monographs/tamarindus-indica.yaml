scientific_name: Tamarindus indica
family: Fabaceae
regions: [west, central, east, southern]
local_names:
  en:
    tamarind: usda_plants
  fr:
    tamarinier: wiktionary2023
    tamarin: wiktionary2023
  sw:
    mkwaju: wiktionary2023
    ukwaju: freedict_swh
  pt:
    tamarindeiro: wiktionary2023
    tamarindo: wiktionary2023
    tambarino: unverified
  ha:
    tsamiya: wikidata2016
  yo:
    ajagbon: pfaf
    awin: unverified
  wo:
    daqaar: wiktionary2023
    dakhar: pfaf
  bm:
    ntomi: wiktionary2023
  ar:
    aradaib: chloroquine_beverages
    tamr hindi: pfaf
  am:
    roka: pfaf
  so:
    raqay: wikidata2016
  lg:
    mukooge: unverified
  luo:
    chwa: pfaf
  mg:
    kily: pfaf
    voamadilo: unverified
  af:
    tamarinde: wikidata2016
summary:
  en: The sour pulp of tamarind flavours drinks and porridge and gently loosens the bowels. Tamarind
    drink greatly weakens the malaria medicine chloroquine.
  fr: La pulpe acide du tamarin parfume boissons et bouillies et relâche doucement l’intestin. Le
    jus de tamarin affaiblit beaucoup la chloroquine, un médicament contre le paludisme.
  sw: Ukwaju hutia ladha vinywaji na uji, na hulainisha choo taratibu. Juisi ya ukwaju hupunguza sana
    nguvu ya chloroquine, dawa ya malaria.
  pt: A polpa ácida do tamarindo dá sabor a bebidas e papas e solta suavemente o intestino. O sumo
    de tamarindo enfraquece muito a cloroquina, um medicamento da malária.
features:
  en: A large, thornless tree with a dense crown and rough grey bark. Each leaf has 10 to 18 pairs
    of small, oblong leaflets, and the flowers are pale yellow with red veins. The thick brown pods
    have a brittle shell around sticky pulp and hard, shiny seeds.
  fr: Grand arbre sans épines, à cime dense et à écorce grise rugueuse. Chaque feuille porte 10 à
    18 paires de petites folioles allongées, et les fleurs sont jaune pâle veinées de rouge. Les grosses
    gousses brunes ont une coque cassante, une pulpe collante et des graines dures et luisantes.
  sw: Mti mkubwa usio na miiba, wenye kivuli kizito na gome la kijivu linalokwaruza. Kila jani lina
    jozi 10 hadi 18 za vijani vidogo, na maua ni ya njano hafifu yenye mistari myekundu. Maganda manene
    ya kahawia huvunjika kwa urahisi na yana nyama inayonata na mbegu ngumu zinazong'aa.
  pt: Árvore grande, sem espinhos, de copa densa e casca cinzenta áspera. Cada folha tem 10 a 18 pares
    de pequenos folíolos, e as flores são amarelo-claras com veios vermelhos. As vagens grossas e
    castanhas têm casca quebradiça, polpa pegajosa e sementes duras e brilhantes.
similar_species:
  - scientific_name: Abrus precatorius
    difference:
      en: The deadly rosary pea has similar leaves, but it is a thin climber, and its short pods hold
        bright red seeds with a black spot.
      fr: Le pois rouge, mortel, a des feuilles semblables, mais c’est une liane fine dont les gousses
        courtes portent des graines rouge vif à tache noire.
      sw: Abrus precatorius wenye sumu ya kuua una majani yanayofanana, lakini ni mtambaa mwembamba,
        na maganda yake mafupi yana mbegu nyekundu zenye doa jeusi.
      pt: O jequiriti, que é mortal, tem folhas parecidas, mas é uma trepadeira fina, com vagens curtas
        e sementes vermelhas com uma pinta preta.
toxicity: caution
hazards:
  - text:
      en: The fruit is a laxative and has been used as a purge, so it can cause diarrhoea.
      fr: Le fruit est laxatif et a servi de purge ; il peut donc donner la diarrhée.
      sw: Tunda hulainisha choo na limetumiwa kuendesha tumbo, hivyo linaweza kusababisha kuhara.
      pt: O fruto é laxante e já serviu de purgante, por isso pode causar diarreia.
    sources:
      duke: ETHNO=40027
      pfaf: LatinName=Tamarindus+indica; Medicinal uses
uses:
  - conditions: [constipation, indigestion]
    parts: [fruit]
    evidence: traditional
    text:
      en: In Sudan and West Africa tamarind is taken for constipation. The ripe fruit is also used
        to help digestion.
      fr: Au Soudan et en Afrique de l’Ouest, le tamarin se prend contre la constipation. Le fruit
        mûr sert aussi à aider la digestion.
      sw: Nchini Sudan na Afrika Magharibi ukwaju hutumiwa kwa kufunga choo. Tunda bivu hutumiwa pia
        kusaidia usagaji wa chakula.
      pt: No Sudão e na África Ocidental o tamarindo toma-se para a prisão de ventre. O fruto maduro
        também se usa para ajudar a digestão.
    sources:
      duke: ETHNO=31744, 73146, 17330
      pfaf: LatinName=Tamarindus+indica; Medicinal uses
  - conditions: [cough, sore_throat, fever]
    parts: [leaf, fruit]
    evidence: traditional
    text:
      en: The leaves are a remedy for cough, sore throat and fever, and the pulp is eaten during a
        fever.
      fr: Les feuilles servent contre la toux, le mal de gorge et la fièvre, et la pulpe se mange
        en cas de fièvre.
      sw: Majani ni dawa ya kikohozi, maumivu ya koo na homa, na ukwaju huliwa wakati wa homa.
      pt: As folhas são remédio para a tosse, a dor de garganta e a febre, e a polpa come-se durante
        a febre.
    sources:
      pfaf: LatinName=Tamarindus+indica; Medicinal uses
  - conditions: [boil, sprain, joint_pain]
    parts: [leaf, bark]
    evidence: traditional
    text:
      en: In Sudan the tree is used for boils. The leaves are laid on sprains and swollen joints.
      fr: Au Soudan, l’arbre sert contre les furoncles. Les feuilles se posent sur les entorses et
        les articulations enflées.
      sw: Nchini Sudan mti huu hutumiwa kwa majipu. Majani huwekwa kwenye viungo vilivyoteguka au
        kuvimba.
      pt: No Sudão a árvore usa-se para furúnculos. As folhas põem-se em entorses e articulações inchadas.
    sources:
      duke: ETHNO=7856
      pfaf: LatinName=Tamarindus+indica; Medicinal uses
  - conditions: [diabetes, malaria, jaundice]
    evidence: traditional
    text:
      en: Records list it for diabetes in Sudan, and for malaria and jaundice in other countries.
      fr: On le trouve cité contre le diabète au Soudan, et contre le paludisme et la jaunisse dans
        d’autres pays.
      sw: Umerekodiwa kwa kisukari nchini Sudan, na kwa malaria na ugonjwa wa manjano katika nchi
        nyingine.
      pt: Há registos do seu uso na diabetes no Sudão, e na malária e icterícia noutros países.
    sources:
      duke: ETHNO=15994, 61972
      pfaf: LatinName=Tamarindus+indica; Medicinal uses
preparations:
  - conditions: [indigestion, cough]
    part: fruit
    method: syrup
    route: internal
    text:
      en: The ripe fruit is made into a syrup and drunk.
      fr: On fait du fruit mûr un sirop à boire.
      sw: Tunda bivu hutengenezwa shira na kunywewa.
      pt: Do fruto maduro faz-se um xarope para beber.
    sources:
      pfaf: LatinName=Tamarindus+indica; Medicinal uses
  - conditions: [cough, sore_throat, fever]
    part: leaf
    method: decoction
    route: internal
    text:
      en: The leaves are boiled in water and the drink is sweetened.
      fr: On fait bouillir les feuilles et on sucre la boisson.
      sw: Majani huchemshwa katika maji na kinywaji hutiwa sukari.
      pt: Fervem-se as folhas em água e adoça-se a bebida.
    sources:
      pfaf: LatinName=Tamarindus+indica; Medicinal uses
  - conditions: [sprain]
    part: leaf
    method: poultice
    route: external
    text:
      en: Warmed leaves are tied over the painful swelling.
      fr: On attache des feuilles tiédies sur l’enflure douloureuse.
      sw: Majani yaliyopashwa joto hufungwa juu ya uvimbe unaouma.
      pt: Atam-se folhas aquecidas sobre o inchaço dorido.
    sources:
      pfaf: LatinName=Tamarindus+indica; Medicinal uses
contraindications:
  - topic: pregnancy
    level: contraindicated
    note:
      en: 'This concerns its use as a medicine: one record from Java lists it as causing abortion.'
      fr: 'Cela concerne l’usage comme remède : un relevé de Java le cite comme abortif.'
      sw: 'Hili linahusu matumizi kama dawa: rekodi moja ya Java inautaja kuwa huharibu mimba.'
      pt: 'Refere-se ao uso como remédio: um registo de Java indica-o como abortivo.'
    sources:
      duke: ETHNO=318
interactions:
  - drug_class: antimalarials
    effect: interaction
    text:
      en: In healthy men, tamarind drink cut the amount of chloroquine in the blood by about two thirds.
        Do not take them together.
      fr: Chez des hommes en bonne santé, le jus de tamarin a réduit d’environ deux tiers la chloroquine
        dans le sang. Ne les prenez pas ensemble.
      sw: Kwa wanaume wenye afya, juisi ya ukwaju ilipunguza chloroquine kwenye damu kwa karibu theluthi
        mbili. Usivitumie pamoja.
      pt: Em homens saudáveis, o sumo de tamarindo reduziu em cerca de dois terços a cloroquina no
        sangue. Não os tome juntos.
    sources:
      chloroquine_beverages: Abstract
literature:
  chloroquine_beverages:
    short_name: Sudanese drinks and chloroquine study
    citation: Significant reduction in chloroquine bioavailability following coadministration with
      the Sudanese beverages Aradaib, Karkadi and Lemon
review:
  status: model_written
