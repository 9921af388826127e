scientific_name: Moringa oleifera
family: Moringaceae
synonyms: [Moringa pterygosperma]
regions: [west, east, central, southern, north]
local_names:
  en:
    moringa: pfaf
    drumstick tree: pfaf
    horseradish tree: pfaf
    miracle tree: unverified
  fr:
    moringa: pfaf
    ben ailé: duke
    nébédaye: unverified
  sw:
    mlonge: wikidata2016
    mronge: pfaf
    mlonje: pfaf
  pt:
    moringa: pfaf
    moringueiro: pfaf
    acácia-branca: unverified
  ha:
    zogale: wikidata2016
  yo:
    ewe igbale: pfaf
  ig:
    okwe oyibo: unverified
  wo:
    nebeday: unverified
    saab saab: unverified
  am:
    shiferaw: unverified
  mg:
    ananambo: unverified
  ee:
    yevu-ti: pfaf
summary:
  en: 'Moringa is a fast-growing tree whose leaves and young pods are a nourishing food. The root
    and bark are different: they can be toxic and should not be swallowed.'
  fr: 'Le moringa est un arbre à croissance rapide dont les feuilles et les jeunes gousses sont nourrissantes.
    La racine et l''écorce, elles, peuvent être toxiques : ne les avalez pas.'
  sw: 'Mlonge ni mti unaokua haraka, na majani na maganda yake machanga ni chakula chenye lishe. Mizizi
    na gome ni tofauti: vinaweza kuwa na sumu, usivile.'
  pt: 'A moringa é uma árvore de crescimento rápido, com folhas e vagens novas muito nutritivas. A
    raiz e a casca são diferentes: podem ser tóxicas e não se devem engolir.'
features:
  en: A slender tree with pale, corky bark and drooping branches. Each large, feathery leaf divides
    two or three times into small, rounded leaflets with smooth edges. Cream flowers give long, ribbed,
    hanging pods whose seeds have three papery wings.
  fr: Arbre élancé à écorce claire et liégeuse, aux branches retombantes. Chaque grande feuille se
    divise deux ou trois fois en petites folioles arrondies à bord lisse. Les fleurs crème donnent
    de longues gousses côtelées, dont les graines portent trois ailes fines.
  sw: Mti mwembamba wenye gome jeupe kiasi na matawi yanayoinama. Kila jani kubwa hugawanyika mara
    mbili au tatu kuwa vijani vidogo vya mviringo vyenye kingo laini. Maua ya rangi ya maziwa hutoa
    maganda marefu yanayoning'inia, yenye mbegu za mabawa matatu.
  pt: Árvore esguia, de casca clara como cortiça e ramos pendentes. Cada folha grande divide-se duas
    ou três vezes em folíolos pequenos, redondos e de margem lisa. As flores creme dão vagens compridas
    e estriadas, com sementes de três asas finas.
similar_species:
  - scientific_name: Melia azedarach
    difference:
      en: The poisonous chinaberry has pointed, toothed leaflets, lilac flowers and round yellow berries.
        Moringa has rounded leaflets and long pods.
      fr: Le lilas de Perse, toxique, a des folioles pointues et dentées, des fleurs mauves et des
        baies jaunes. Le moringa a des folioles arrondies et de longues gousses.
      sw: Melia, mti wenye sumu, una vijani vyenye ncha na meno, maua ya zambarau na matunda ya njano
        ya mviringo. Mlonge una vijani vya mviringo na maganda marefu.
      pt: O cinamomo, venenoso, tem folíolos pontiagudos e dentados, flores lilases e bagas amarelas.
        A moringa tem folíolos redondos e vagens compridas.
toxicity: caution
hazards:
  - text:
      en: Do not swallow the root or its bark. The root holds a substance that paralysed nerves in
        animals, and it can blister the skin.
      fr: N'avalez ni la racine ni son écorce. La racine contient une substance qui a paralysé les
        nerfs chez l'animal, et elle peut faire des cloques sur la peau.
      sw: Usile mizizi wala gome lake. Mizizi ina kemikali iliyopoozesha neva za wanyama, na inaweza
        kuleta malengelenge kwenye ngozi.
      pt: Não engula a raiz nem a sua casca. A raiz tem uma substância que paralisou os nervos em
        animais e pode fazer bolhas na pele.
    sources:
      natmed_moringa: Safety
      pfaf: LatinName=Moringa+oleifera; medicinal uses
      duke: ETHNO=80219, 54904
  - text:
      en: Most people tolerate moringa well, but one case of liver inflammation has been linked to
        it.
      fr: Le moringa est en général bien toléré, mais un cas d'inflammation du foie lui a été attribué.
      sw: Watu wengi hawadhuriki na mlonge, lakini kisa kimoja cha kuvimba ini kimehusishwa nao.
      pt: A maioria das pessoas tolera bem a moringa, mas um caso de inflamação do fígado foi associado
        a ela.
    sources:
      livertox_moringa: Overview
uses:
  - conditions: [nutrition]
    parts: [leaf, fruit]
    evidence: traditional
    text:
      en: The leaves add protein, vitamins and minerals to a meal. Young pods are eaten as a vegetable.
      fr: Les feuilles apportent au repas des protéines, des vitamines et des minéraux. Les jeunes
        gousses se mangent en légume.
      sw: Majani huongeza protini, vitamini na madini kwenye mlo. Maganda machanga huliwa kama mboga.
      pt: As folhas dão proteínas, vitaminas e minerais à refeição. As vagens novas comem-se como
        legume.
    sources:
      pfaf: LatinName=Moringa+oleifera; edible uses
  - conditions: [common_cold]
    parts: [flower]
    evidence: traditional
    text:
      en: The flowers are a home remedy for colds.
      fr: Les fleurs sont un remède familial contre le rhume.
      sw: Maua ni dawa ya nyumbani ya mafua.
      pt: As flores são um remédio caseiro para a constipação.
    sources:
      pfaf: LatinName=Moringa+oleifera; medicinal uses
  - conditions: [wound, ringworm, scabies]
    evidence: traditional
    text:
      en: Folk medicine also uses the tree for wounds, ringworm and scabies.
      fr: La médecine populaire emploie aussi cet arbre contre les plaies, la teigne et la gale.
      sw: Tiba za jadi pia hutumia mti huu kwa vidonda, mapunye na upele.
      pt: A medicina popular também usa a árvore para feridas, tinha e sarna.
    sources:
      duke: ETHNO=56114, 76232, 42288
  - conditions: [low_milk_supply, asthma, tuberculosis]
    parts: [leaf, gum, bark]
    evidence: traditional
    text:
      en: Records tell of young leaves taken to increase breast milk, gum for asthma and bark for
        tuberculosis.
      fr: Des sources citent les jeunes feuilles pour augmenter le lait maternel, la gomme contre
        l'asthme et l'écorce contre la tuberculose.
      sw: Kumbukumbu zinataja majani machanga kwa kuongeza maziwa ya mama, gundi kwa pumu na gome
        kwa kifua kikuu.
      pt: Há registos das folhas novas para aumentar o leite materno, da goma para a asma e da casca
        para a tuberculose.
    sources:
      pfaf: LatinName=Moringa+oleifera; medicinal uses
preparations:
  - conditions: [nutrition]
    part: leaf
    method: cooked
    route: internal
    text:
      en: Young leaves are cooked like spinach or added to soups and stews.
      fr: Les jeunes feuilles se cuisent comme des épinards ou s'ajoutent aux soupes et aux sauces.
      sw: Majani machanga hupikwa kama mchicha au huongezwa kwenye supu na mchuzi.
      pt: As folhas novas cozem-se como espinafres ou juntam-se a sopas e caris.
    sources:
      pfaf: LatinName=Moringa+oleifera; edible uses
  - conditions: [common_cold]
    part: flower
    method: decoction
    route: internal
    text:
      en: For a cold, the flowers are boiled in water to make a drink.
      fr: Contre le rhume, on fait bouillir les fleurs dans l'eau pour en faire une boisson.
      sw: Kwa mafua, maua huchemshwa katika maji na maji hayo hunywewa.
      pt: Para a constipação, fervem-se as flores em água para beber.
    sources:
      pfaf: LatinName=Moringa+oleifera; medicinal uses
contraindications:
  - topic: pregnancy
    level: contraindicated
    note:
      en: 'This covers the root, bark, flowers and gum, which may make the womb contract or end a
        pregnancy. Ask a midwife about the leaves: they are rated possibly safe only after the third
        month.'
      fr: 'Cela concerne la racine, l’écorce, les fleurs et la gomme, qui peuvent faire contracter
        l’utérus ou interrompre une grossesse. Pour les feuilles, demandez à une sage-femme : elles
        sont jugées peut-être sans danger seulement après le troisième mois.'
      sw: 'Hii inahusu mizizi, gome, maua na gundi, ambavyo vinaweza kukaza mji wa mimba au kuharibu
        mimba. Muulize mkunga kuhusu majani: huenda yakawa salama baada ya mwezi wa tatu tu.'
      pt: 'Isto aplica-se à raiz, à casca, às flores e à goma, que podem contrair o útero ou interromper
        a gravidez. Sobre as folhas, fale com uma parteira: só são consideradas possivelmente seguras
        após o terceiro mês.'
    sources:
      duke: ETHNO=238, 63572, 313, 20775, 70073, 21458
      pfaf: LatinName=Moringa+oleifera; medicinal uses
      natmed_moringa: Pregnancy
      trc_moringa: Pregnancy
  - topic: breastfeeding
    level: caution
    note:
      en: The leaves are rated possibly safe for up to 4 months. Avoid the other parts.
      fr: Les feuilles sont jugées peut-être sans danger jusqu'à 4 mois d'usage. Évitez les autres
        parties.
      sw: Majani huenda yakawa salama kwa matumizi ya hadi miezi 4. Epuka sehemu nyingine.
      pt: As folhas são tidas como possivelmente seguras até 4 meses de uso. Evite as outras partes.
    sources:
      trc_moringa: Breast-feeding
  - topic: children
    level: caution
    note:
      en: Only the leaves are rated possibly safe, and only for a short time.
      fr: Seules les feuilles sont jugées peut-être sans danger, et pour peu de temps.
      sw: Majani pekee ndiyo huenda yakawa salama, na kwa muda mfupi tu.
      pt: Só as folhas são tidas como possivelmente seguras, e por pouco tempo.
    sources:
      natmed_moringa: Children
  - topic: thyroid_disease
    level: caution
    note:
      en: It might worsen an underactive thyroid.
      fr: Il pourrait aggraver une thyroïde trop peu active.
      sw: Huenda ukazidisha tatizo la tezi ya shingo isiyofanya kazi vya kutosha.
      pt: Pode agravar uma tiroide pouco ativa.
    sources:
      trc_moringa: Hypothyroidism
interactions:
  - drug_class: antimalarials
    effect: interaction
    text:
      en: In 20 healthy people, leaf powder cut the peak level of amodiaquine by about a third and
        greatly raised the level of the substance the body makes from it.
      fr: Chez 20 personnes en bonne santé, la poudre de feuilles a réduit d'environ un tiers le pic
        d'amodiaquine et fortement augmenté la substance que le corps en tire.
      sw: Kwa watu 20 wenye afya, unga wa majani ulipunguza kiwango cha juu cha amodiaquine kwa karibu
        theluthi, na kuongeza sana kemikali ambayo mwili hutengeneza kutoka dawa hiyo.
      pt: Em 20 pessoas saudáveis, o pó das folhas baixou cerca de um terço o pico de amodiaquina
        e aumentou muito a substância que o corpo produz a partir dela.
    sources:
      moringa_amodiaquine: Abstract
  - drug_class: antiretrovirals
    effect: no_effect_found
    text:
      en: In 11 adults with HIV, 1.85 g of leaf powder a day for 14 days did not clearly change nevirapine
        levels. This says nothing about other HIV medicines or larger amounts.
      fr: Chez 11 adultes vivant avec le VIH, 1,85 g de poudre de feuilles par jour pendant 14 jours
        n'a pas nettement modifié le taux de névirapine. Cela ne vaut pas pour les autres médicaments
        du VIH ni pour de plus grandes quantités.
      sw: Kwa watu wazima 11 wenye VVU, gramu 1.85 za unga wa majani kwa siku kwa siku 14 hazikubadilisha
        wazi kiwango cha nevirapine. Matokeo haya hayahusu dawa nyingine za VVU wala kiasi kikubwa
        zaidi.
      pt: Em 11 adultos com VIH, 1,85 g de pó de folhas por dia durante 14 dias não alterou claramente
        os níveis de nevirapina. Isto não vale para outros medicamentos do VIH nem para quantidades
        maiores.
    sources:
      moringa_nevirapine: Abstract
  - drug_class: antidiabetics
    effect: possible_interaction
    text:
      en: It may lower blood sugar. Ask a health worker before taking it with diabetes medicine.
      fr: La plante peut faire baisser le sucre dans le sang. Demandez l'avis d'un agent de santé
        avant de l'associer à un médicament du diabète.
      sw: Mmea huu unaweza kushusha sukari ya damu. Muulize mhudumu wa afya kabla ya kuutumia pamoja
        na dawa za kisukari.
      pt: A planta pode baixar o açúcar no sangue. Fale com um profissional de saúde antes de a tomar
        com medicamentos para a diabetes.
    sources:
      askdis2016: Interactions
  - drug_class: antihypertensives
    effect: possible_interaction
    text:
      en: It may lower blood pressure. Ask a health worker before taking it with blood pressure medicine.
      fr: La plante peut faire baisser la tension. Demandez l'avis d'un agent de santé avant de l'associer
        à un médicament de la tension.
      sw: Mmea huu unaweza kushusha shinikizo la damu. Muulize mhudumu wa afya kabla ya kuutumia pamoja
        na dawa za presha.
      pt: A planta pode baixar a tensão. Fale com um profissional de saúde antes de a tomar com medicamentos
        para a tensão.
    sources:
      askdis2016: Interactions
  - drug_class: thyroid_medicines
    effect: possible_interaction
    text:
      en: Moringa may make levothyroxine work less well.
      fr: Le moringa pourrait rendre la lévothyroxine moins efficace.
      sw: Mlonge unaweza kupunguza nguvu ya levothyroxine.
      pt: A moringa pode tornar a levotiroxina menos eficaz.
    sources:
      askdis2016: Interactions
      trc_moringa: Interactions
  - drug_class: liver_metabolised_medicines
    effect: possible_interaction
    text:
      en: It may slow the liver's breakdown of some medicines and so increase their side effects.
      fr: Il pourrait ralentir l'élimination de certains médicaments par le foie et augmenter leurs
        effets indésirables.
      sw: Unaweza kulifanya ini livunje baadhi ya dawa polepole, na hivyo kuongeza madhara yake.
      pt: Pode atrasar a eliminação de alguns medicamentos pelo fígado e aumentar os seus efeitos
        indesejados.
    sources:
      askdis2016: Interactions
literature:
  natmed_moringa:
    short_name: Natural Medicines
    citation: 'Natural Medicines, Therapeutic Research Center. Moringa: ingredient safety summary'
    url: https://naturalmedicines.therapeuticresearch.com/databases/commercial-products/commercial-product.aspx?cpid=296940
  livertox_moringa:
    short_name: LiverTox
    citation: 'Moringa. In: LiverTox. National Institute of Diabetes and Digestive and Kidney Diseases.
      PMID 39047137'
    url: https://pubmed.ncbi.nlm.nih.gov/39047137/
  moringa_amodiaquine:
    short_name: Amodiaquine study 2018
    citation: Moringa oleifera leaf powder alters the pharmacokinetics of amodiaquine in healthy human
      volunteers. 2018
    url: https://doi.org/10.1111/jcpt.12725
  moringa_nevirapine:
    short_name: Nevirapine study
    citation: 'Effect of Moringa oleifera Lam. leaf powder on the pharmacokinetics of nevirapine in
      HIV-infected adults: a one sequence cross-over study. AIDS Research and Therapy'
    url: https://doi.org/10.1186/s12981-017-0140-4
  askdis2016:
    short_name: Ask DIS 2016
    citation: 'Moringa: drug interactions. Ask DIS drug information blog, 27 July 2016'
    url: https://askdis.blogspot.com/2016/07/moringa-drug-interactions.html
  trc_moringa:
    short_name: Moringa monograph
    citation: 'Moringa: special precautions and warnings. Consumer monograph at vital.ly'
    url: https://vital.ly/trc/Moringa/monograph=921
review:
  status: model_written
