scientific_name: Warburgia salutaris
family: Canellaceae
regions: [southern]
local_names:
  en:
    pepper-bark tree: sahp2023
    pepperbark: unverified
    fever tree: sahp2023
    pepper-root: sahp2023
  sw:
    mosokonoi: sahp2023
  pt:
    chibaha: pfaf
  zu:
    isibhaha: sahp2023
    isibaha: pfaf
  af:
    peperbasboom: sahp2023
    koorsboom: sahp2023
  ve:
    mulanga: sahp2023
    manaka: sahp2023
  ts:
    shibaha: sahp2023
  st:
    molaka: sahp2023
  sn:
    muranga: pfaf
summary:
  en: The hot, peppery bark is one of southern Africa's most prized remedies for colds and coughs. It is reported to cause miscarriage, so pregnant women must not take it.
  fr: 'Son écorce piquante est l’un des remèdes les plus prisés d’Afrique australe contre le rhume et la toux. On rapporte qu’elle provoque des fausses couches : les femmes enceintes ne doivent pas en prendre.'
  sw: Gome lake kali kama pilipili ni miongoni mwa dawa zinazothaminiwa zaidi kusini mwa Afrika kwa mafua na kikohozi. Linaripotiwa kuharibu mimba, hivyo wajawazito wasilitumie.
  pt: A casca picante é um dos remédios mais estimados da África Austral para constipações e tosse. Há relatos de que provoca aborto, por isso as grávidas não a devem tomar.
features:
  en: An evergreen tree 5 to 10 m tall, with rough brown bark that is reddish inside. The narrow leaves are glossy dark green above, paler below, and smell peppery when crushed. Small greenish flowers give round, leathery berries that ripen purple.
  fr: Arbre toujours vert de 5 à 10 m, à écorce brune rugueuse, rougeâtre à l’intérieur. Les feuilles étroites, vert foncé luisant dessus et plus pâles dessous, sentent le poivre une fois froissées. De petites fleurs verdâtres donnent des baies rondes et coriaces, violettes à maturité.
  sw: Mti wa mita 5 hadi 10 usiopukutika majani, wenye gome la kahawia lililo jekundu ndani. Majani membamba yanang'aa juu, ni hafifu chini, na hunuka pilipili yakipondwa. Maua madogo ya kijani huzaa matunda ya mviringo yanayoiva kuwa ya zambarau.
  pt: Árvore sempre verde de 5 a 10 m, com casca castanha áspera, avermelhada por dentro. As folhas estreitas são verde-escuras e brilhantes por cima, mais claras por baixo, e cheiram a pimenta se esmagadas. Pequenas flores esverdeadas dão bagas redondas e rijas, roxas quando maduras.
similar_species:
  - scientific_name: Warburgia ugandensis
    difference:
      en: The East African greenheart looks almost the same, but grows much taller and is found further north.
      fr: Le warburgia d’Afrique de l’Est est presque identique, mais devient bien plus grand et pousse plus au nord.
      sw: Msokonoi wa Afrika Mashariki unafanana sana, lakini huwa mrefu zaidi na hupatikana kaskazini zaidi.
      pt: A espécie da África Oriental é quase igual, mas cresce muito mais e encontra-se mais a norte.
  - scientific_name: Acokanthera oppositifolia
    difference:
      en: The deadly bushman's poison also has glossy leaves and purple fruit. Its leaves grow in opposite pairs and it has milky sap; pepper-bark has neither.
      fr: Acokanthera oppositifolia, un arbuste mortel, a lui aussi des feuilles luisantes et des fruits violets. Mais ses feuilles sont opposées par paires et sa sève est laiteuse, contrairement au warburgia.
      sw: Msunguti, wenye sumu ya kuua, pia una majani yanayong'aa na matunda ya zambarau. Majani yake huota mawili mawili na una utomvu mweupe; msokonoi hauna sifa hizo.
      pt: Acokanthera oppositifolia, um arbusto mortal, também tem folhas brilhantes e frutos roxos. Mas as folhas nascem aos pares e a seiva é leitosa, ao contrário da chibaha.
toxicity: caution
hazards:
  - text:
      en: 'It can cause vomiting. Laboratory results disagree: most found no harm, but some found damage to cells from bark extract or one of its substances.'
      fr: 'Il peut faire vomir. Les résultats de laboratoire divergent : la plupart ne montrent rien, mais certains ont trouvé des cellules abîmées par l’extrait d’écorce ou l’un de ses composés.'
      sw: 'Unaweza kusababisha kutapika. Matokeo ya maabara yanatofautiana: mengi hayakuona madhara, lakini baadhi yaliona seli zikiharibiwa na dondoo la gome au mojawapo ya kemikali zake.'
      pt: 'Pode causar vómitos. Os resultados de laboratório divergem: a maioria não viu danos, mas alguns viram células lesadas pelo extrato da casca ou por uma das suas substâncias.'
    sources:
      sahp2023: chapter 24, section 6; chapter 24, section 8.3
uses:
  - conditions: [cough, common_cold]
    parts: [bark]
    evidence: traditional
    text:
      en: Healers in southern Africa give the bark for coughs, colds and blocked sinuses.
      fr: Les guérisseurs d’Afrique australe donnent l’écorce contre la toux, le rhume et les sinus bouchés.
      sw: Waganga wa kusini mwa Afrika hutoa gome kwa kikohozi, mafua na pua iliyoziba.
      pt: Os curandeiros da África Austral dão a casca para a tosse, a constipação e a sinusite.
    sources:
      sahp2023: chapter 24, section 6
      pfaf: LatinName=Warburgia+salutaris; Medicinal uses
  - conditions: [stomach_pain, constipation, loss_of_appetite]
    parts: [bark, leaf]
    evidence: traditional
    text:
      en: It is taken for stomach ache and constipation, and the leaves season food to wake the appetite.
      fr: Il se prend contre les maux de ventre et la constipation, et ses feuilles relèvent les plats pour ouvrir l’appétit.
      sw: Hutumiwa kwa maumivu ya tumbo na kufunga choo, na majani hutiwa kwenye chakula kuamsha hamu ya kula.
      pt: Toma-se para a dor de barriga e a prisão de ventre, e as folhas temperam a comida para abrir o apetite.
    sources:
      sahp2023: chapter 24, section 6
  - conditions: [headache, joint_pain, mouth_care]
    parts: [bark]
    evidence: traditional
    text:
      en: Other uses are headache, aching joints and sores or thrush in the mouth.
      fr: Il sert aussi contre les maux de tête, les rhumatismes et les plaies ou le muguet de la bouche.
      sw: Matumizi mengine ni maumivu ya kichwa, viungo vinavyouma na vidonda au fangasi wa kinywa.
      pt: Outros usos são a dor de cabeça, as dores nas articulações e as feridas ou sapinhos na boca.
    sources:
      sahp2023: chapter 24, section 6
      pfaf: LatinName=Warburgia+salutaris; Medicinal uses
  - conditions: [malaria, peptic_ulcer, sexually_transmitted_infection]
    parts: [bark]
    evidence: traditional
    text:
      en: Records also list it for malaria, stomach ulcers and the sores of sexually transmitted infections.
      fr: Il est aussi cité contre le paludisme, l’ulcère de l’estomac et les plaies des infections sexuellement transmissibles.
      sw: Umerekodiwa pia kwa malaria, vidonda vya tumbo na vidonda vya magonjwa ya zinaa.
      pt: Também há registos para a malária, a úlcera do estômago e as feridas de infeções de transmissão sexual.
    sources:
      sahp2023: chapter 24, section 6
preparations:
  - conditions: [cough, common_cold]
    part: bark
    method: infusion
    route: internal
    text:
      en: The bark is usually ground to a powder, then steeped or boiled in water.
      fr: L’écorce est le plus souvent réduite en poudre, puis infusée ou bouillie dans l’eau.
      sw: Kwa kawaida gome husagwa kuwa unga, kisha hulowekwa au kuchemshwa katika maji.
      pt: A casca costuma ser moída em pó e depois posta em infusão ou fervida em água.
    sources:
      sahp2023: chapter 24, section 6
  - conditions: [loss_of_appetite]
    part: leaf
    method: cooked
    route: internal
    text:
      en: The leaves are cooked in soups and curries as a spice.
      fr: Les feuilles se cuisent comme épice dans les soupes et les currys.
      sw: Majani hupikwa kama kiungo katika supu na mchuzi.
      pt: As folhas cozinham-se como tempero em sopas e caris.
    sources:
      sahp2023: chapter 24, section 6
      pfaf: LatinName=Warburgia+salutaris
contraindications:
  - topic: pregnancy
    level: contraindicated
    note:
      en: It is reported to cause abortion or start labour.
      fr: On rapporte qu’il provoque l’avortement ou déclenche l’accouchement.
      sw: Unaripotiwa kuharibu mimba au kuanzisha uchungu.
      pt: Há relatos de que provoca aborto ou desencadeia o parto.
    sources:
      sahp2023: chapter 24, section 8.3
review:
  status: model_written
