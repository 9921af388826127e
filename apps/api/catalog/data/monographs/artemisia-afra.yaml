scientific_name: Artemisia afra
family: Asteraceae
regions: [east, southern]
local_names:
  en:
    African wormwood: sahp2023
    wild wormwood: sahp2023
  fr:
    armoise africaine: unverified
    absinthe africaine: unverified
  sw:
    fivi: unverified
    pakanga: unverified
  pt:
    artemísia-africana: unverified
    losna-africana: unverified
  zu:
    umhlonyane: unverified
    mhloniane: sahp2023
  xh:
    umhlonyane: sahp2023
  st:
    lengana: sahp2023
    zengana: sahp2023
  tn:
    lengana: unverified
  af:
    wilde-als: sahp2023
    wildeals: unverified
    bitterals: sahp2023
  am:
    ariti: unverified
    chikugn: unverified
summary:
  en: One of southern Africa's best-known remedies for coughs and colds. It is for short use only,
    and must not be used to prevent or treat malaria.
  fr: L'un des remèdes les plus connus d'Afrique australe contre la toux et le rhume. Il ne se prend
    que peu de temps, et ne doit servir ni à prévenir ni à soigner le paludisme.
  sw: Mojawapo ya dawa maarufu zaidi za kikohozi na mafua kusini mwa Afrika. Ni ya muda mfupi tu,
    na haifai kwa kuzuia wala kutibu malaria.
  pt: Um dos remédios mais conhecidos da África Austral para a tosse e a constipação. É só para uso
    curto, e não serve para prevenir nem tratar a malária.
features:
  en: A bushy shrub, up to 2 m tall, with ribbed stems that are woody at the base. The soft, fern-like
    leaves are grey-green, paler beneath, and smell strongly when bruised. Tiny, pale yellow flower
    heads nod at the branch tips.
  fr: Arbuste touffu, jusqu'à 2 m, aux tiges côtelées, ligneuses à la base. Les feuilles douces, découpées
    comme une fougère, sont gris-vert, plus pâles dessous, et très odorantes une fois froissées. De
    minuscules capitules jaune pâle penchent au bout des rameaux.
  sw: Kichaka cha hadi mita 2, chenye mashina yenye mistari na magumu chini. Majani laini yaliyogawanyika
    sana ni ya kijani-kijivu, meupe zaidi chini, na hunukia sana yakifikichwa. Maua madogo ya njano
    hafifu huinama kwenye ncha za matawi.
  pt: Arbusto denso, até 2 m, de caules estriados e lenhosos na base. As folhas macias, recortadas
    como um feto, são verde-acinzentadas, mais claras por baixo, e cheiram forte quando esfregadas.
    Minúsculas flores amarelo-claras pendem das pontas dos ramos.
similar_species:
  - scientific_name: Artemisia annua
    difference:
      en: Sweet wormwood lives one season, has one main stem, and its leaves are bright green on both
        sides.
      fr: L'armoise annuelle ne vit qu'une saison, a une seule tige principale et des feuilles vert
        vif des deux côtés.
      sw: Artemisia annua huishi msimu mmoja, ina shina kuu moja, na majani yake ni ya kijani kibichi
        pande zote.
      pt: A artemísia-anual vive uma só estação, tem um caule principal e folhas verde-vivas dos dois
        lados.
  - scientific_name: Parthenium hysterophorus
    difference:
      en: Famine weed has cut leaves too, but bears small white flower heads with five corners. It
        causes rashes; do not pick it.
      fr: 'Le parthénium a aussi des feuilles découpées, mais de petits capitules blancs à cinq coins.
        Il donne des éruptions : ne le cueillez pas.'
      sw: Gugu karoti pia lina majani yaliyogawanyika, lakini maua yake ni madogo meupe yenye pembe
        tano. Huleta upele; usilichume.
      pt: 'A losna-branca também tem folhas recortadas, mas dá pequenas flores brancas de cinco cantos.
        Causa erupções: não a colha.'
toxicity: caution
hazards:
  - text:
      en: It contains thujone, which in large amounts causes confusion, fits and even coma. Do not
        use it for more than 2 weeks. Never take more than 3 g of dried herb in a day. WHO declared
        the plant unsafe to consume in the 1970s, though later animal tests found little harm.
      fr: Elle contient de la thuyone qui, à forte dose, provoque confusion, convulsions et même coma.
        Ne l'utilisez pas plus de 2 semaines. Ne dépassez jamais 3 g de plante séchée par jour. L'OMS
        l'a déclarée impropre à la consommation dans les années 1970, même si des essais ultérieurs
        chez l'animal ont montré peu de danger.
      sw: Ina thujone, ambayo kwa wingi husababisha kuchanganyikiwa, degedege na hata kupoteza fahamu.
        Usiitumie zaidi ya wiki 2. Usizidishe kamwe gramu 3 za mmea mkavu kwa siku. WHO iliutangaza
        kuwa si salama kunywa katika miaka ya 1970, ingawa majaribio ya baadaye kwa wanyama yaliona
        madhara machache.
      pt: Contém tujona, que em grande quantidade causa confusão, convulsões e até coma. Não a use
        por mais de 2 semanas. Nunca passe de 3 g de planta seca por dia. A OMS declarou-a imprópria
        para consumo nos anos 1970, embora testes posteriores em animais tenham mostrado pouco dano.
    sources:
      sahp2023: chapter 4, section 8.3
      globinmed: Dosage
uses:
  - conditions: [cough, common_cold, sore_throat]
    parts: [leaf]
    evidence: traditional
    text:
      en: In South Africa and Lesotho people turn to it for coughs and colds. It is also used for
        a blocked nose and a sore throat.
      fr: En Afrique du Sud et au Lesotho, on y recourt contre la toux et le rhume. Elle sert aussi
        pour le nez bouché et le mal de gorge.
      sw: Afrika Kusini na Lesotho watu huitumia kwa kikohozi na mafua. Hutumiwa pia kwa kuziba pua
        na maumivu ya koo.
      pt: Na África do Sul e no Lesoto recorre-se a ela para a tosse e a constipação. Usa-se também
        no nariz entupido e na dor de garganta.
    sources:
      sahp2023: chapter 4, section 6
      duke: ETHNO=12111, 56759
  - conditions: [loss_of_appetite, stomach_pain, intestinal_worms]
    parts: [leaf]
    evidence: traditional
    text:
      en: The very bitter leaves are taken to wake the appetite, and for colic and worms.
      fr: Les feuilles, très amères, se prennent pour ouvrir l'appétit, et contre les coliques et
        les vers.
      sw: Majani yake machungu sana hutumiwa kuamsha hamu ya kula, na kwa msokoto wa tumbo na minyoo.
      pt: As folhas, muito amargas, tomam-se para abrir o apetite e contra cólicas e lombrigas.
    sources:
      sahp2023: chapter 4, section 6
      duke: ETHNO=2903
  - conditions: [headache]
    evidence: traditional
    text:
      en: Headache is another of its traditional uses.
      fr: Le mal de tête est un autre de ses usages traditionnels.
      sw: Maumivu ya kichwa ni matumizi mengine ya jadi.
      pt: A dor de cabeça é outro dos seus usos tradicionais.
    sources:
      sahp2023: chapter 4, section 6
  - conditions: [malaria]
    evidence: traditional
    text:
      en: WHO does not support any Artemisia tea or plant material to prevent or treat malaria. A
        fever needs a malaria test.
      fr: L'OMS ne soutient aucune tisane ni préparation d'Artemisia pour prévenir ou traiter le paludisme.
        Une fièvre demande un test du paludisme.
      sw: WHO haiungi mkono chai wala sehemu yoyote ya Artemisia kwa kuzuia au kutibu malaria. Homa
        inahitaji kipimo cha malaria.
      pt: A OMS não apoia nenhum chá ou preparado de Artemisia para prevenir ou tratar a malária.
        Uma febre pede um teste de malária.
    sources:
      sahp2023: chapter 4, section 6
      who_artemisia2019: Position statement
preparations:
  - conditions: [cough, common_cold]
    part: leaf
    method: infusion
    route: internal
    text:
      en: The leaves are steeped or boiled in water. Honey or sugar is often added against the bitterness.
      fr: Les feuilles sont infusées ou bouillies dans l'eau. On ajoute souvent du miel ou du sucre
        contre l'amertume.
      sw: Majani hulowekwa katika maji ya moto au huchemshwa. Asali au sukari mara nyingi huongezwa
        kupunguza uchungu.
      pt: As folhas ficam em infusão ou fervem-se em água. Junta-se muitas vezes mel ou açúcar para
        cortar o amargo.
    sources:
      sahp2023: chapter 4, section 6
  - conditions: [common_cold]
    part: leaf
    method: inhalation
    route: inhaled
    text:
      en: The leaves are boiled and the steam is breathed in.
      fr: On fait bouillir les feuilles et on respire la vapeur.
      sw: Majani huchemshwa na mvuke wake huvutwa.
      pt: Fervem-se as folhas e respira-se o vapor.
    sources:
      sahp2023: chapter 4, section 6
  - conditions: [sore_throat]
    part: leaf
    method: gargle
    route: mouth_rinse
    text:
      en: The water from boiled leaves is used as a gargle.
      fr: L'eau des feuilles bouillies sert de gargarisme.
      sw: Maji ya majani yaliyochemshwa hutumiwa kusukutua koo.
      pt: A água das folhas fervidas serve para gargarejar.
    sources:
      sahp2023: chapter 4, section 6
contraindications:
  - topic: pregnancy
    level: contraindicated
    note:
      en: It contains thujone, like European wormwood, which can cause miscarriage and is also avoided
        while breastfeeding.
      fr: Elle contient de la thuyone, comme l'absinthe d'Europe, qui peut provoquer une fausse couche
        et s'évite aussi pendant l'allaitement.
      sw: Ina thujone, kama pakanga ya Ulaya, ambayo inaweza kuharibu mimba na pia huepukwa wakati
        wa kunyonyesha.
      pt: Contém tujona, como o absinto europeu, que pode provocar aborto e também se evita durante
        a amamentação.
    sources:
      sahp2023: chapter 4, section 8.3
      drugs_wormwood: Pregnancy/Lactation; Adverse reactions
  - topic: breastfeeding
    level: contraindicated
    note:
      en: It contains thujone, like European wormwood, which can cause miscarriage and is also avoided
        while breastfeeding.
      fr: Elle contient de la thuyone, comme l'absinthe d'Europe, qui peut provoquer une fausse couche
        et s'évite aussi pendant l'allaitement.
      sw: Ina thujone, kama pakanga ya Ulaya, ambayo inaweza kuharibu mimba na pia huepukwa wakati
        wa kunyonyesha.
      pt: Contém tujona, como o absinto europeu, que pode provocar aborto e também se evita durante
        a amamentação.
    sources:
      sahp2023: chapter 4, section 8.3
      drugs_wormwood: Pregnancy/Lactation; Adverse reactions
  - topic: seizure_history
    level: contraindicated
    note:
      en: 'This is a precaution: the plant contains thujone, which can cause fits.'
      fr: 'C''est une précaution : la plante contient de la thuyone, qui peut provoquer des convulsions.'
      sw: 'Hii ni tahadhari: mmea huu una thujone, inayoweza kusababisha degedege.'
      pt: 'É uma precaução: a planta contém tujona, que pode causar convulsões.'
    sources:
      sahp2023: chapter 4, section 8.3
      drugs_wormwood: Pregnancy/Lactation; Adverse reactions
literature:
  who_artemisia2019:
    short_name: WHO 2019
    citation: World Health Organization. The use of non-pharmaceutical forms of Artemisia. 10 October
      2019
  drugs_wormwood:
    short_name: 'Drugs.com: Wormwood'
    citation: Drugs.com Natural Products. Wormwood (Artemisia absinthium), updated 21 June 2024
    url: https://drugs.com/npp/wormwood.html
  globinmed:
    short_name: GlobinMed
    citation: GlobinMed. Artemisia afra
    url: https://globinmed.com/?p=23746
review:
  status: model_written
