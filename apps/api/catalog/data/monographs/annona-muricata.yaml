scientific_name: Annona muricata
family: Annonaceae
regions: [west, central, east, southern]
local_names:
  en:
    soursop: usda_plants
    graviola: cancernetwork
    sour sop: pfaf
  fr:
    corossolier: unverified
    corossol: pfaf
  sw:
    mstafeli: wikidata2016
    stafeli: wiktionary2023
    mtopetope: pfaf
  pt:
    graviola: wiktionary2023
    sape-sape: unverified
  yo:
    sapisapi: unverified
  ak:
    aluguntugui: unverified
    apre: unverified
  lg:
    ekitafeeri: unverified
  mg:
    voantsokona: wiktionary2023
  am:
    gishta: unverified
  pcm:
    shawa shawa: unverified
    sawa sawa: unverified
summary:
  en: Soursop is a well-loved fruit, and its leaf tea is sold with false promises of curing cancer.
    Regular use of the fruit or tea is linked to a brain disease like Parkinson's.
  fr: Le corossol est un fruit apprécié, et la tisane de ses feuilles est vendue avec de fausses promesses
    de guérir le cancer. Consommer régulièrement le fruit ou la tisane est associé à une maladie du
    cerveau proche de Parkinson.
  sw: Stafeli ni tunda linalopendwa, na chai ya majani yake huuzwa kwa ahadi za uongo za kuponya saratani.
    Kutumia tunda au chai mara kwa mara kunahusishwa na ugonjwa wa ubongo kama Parkinson.
  pt: A graviola é um fruto apreciado, e o chá das folhas vende-se com falsas promessas de curar o
    cancro. O consumo regular do fruto ou do chá está associado a uma doença do cérebro parecida com
    Parkinson.
features:
  en: A small evergreen tree with glossy, dark green leaves that smell strong when crushed. The thick
    yellow-green flowers grow on the trunk and branches. The large green fruit has soft spines, white
    flesh and black seeds.
  fr: Petit arbre toujours vert, aux feuilles vert foncé et luisantes, à odeur forte une fois froissées.
    Les fleurs épaisses, jaune-vert, naissent sur le tronc et les branches. Le gros fruit vert a des
    épines molles, une chair blanche et des graines noires.
  sw: Mti mdogo wenye majani ya kijani kibichi yanayong'aa na kunukia sana yakifikichwa. Maua manene
    ya njano-kijani huota kwenye shina na matawi. Tunda kubwa la kijani lina miiba laini, nyama nyeupe
    na mbegu nyeusi.
  pt: Pequena árvore sempre verde, de folhas verde-escuras e brilhantes, com cheiro forte quando esmagadas.
    As flores grossas, amarelo-esverdeadas, nascem no tronco e nos ramos. O grande fruto verde tem
    espinhos moles, polpa branca e sementes pretas.
similar_species:
  - scientific_name: Annona senegalensis
    difference:
      en: Wild custard apple has broad, dull leaves that are hairy beneath, and a small orange fruit
        without spines.
      fr: La pomme cannelle du Sénégal a de larges feuilles mates, velues dessous, et un petit fruit
        orange sans épines.
      sw: Mtomoko-mwitu una majani mapana yasiyong'aa, yenye manyoya chini, na tunda dogo la rangi
        ya chungwa lisilo na miiba.
      pt: A ateira-brava tem folhas largas e baças, peludas por baixo, e um pequeno fruto cor de laranja
        sem espinhos.
toxicity: caution
hazards:
  - text:
      en: The fruit and leaf tea contain annonacin. In Guadeloupe, taking them is linked to an unusual
        form of Parkinson's disease.
      fr: Le fruit et la tisane de feuilles contiennent de l'annonacine. En Guadeloupe, leur consommation
        est associée à une forme inhabituelle de la maladie de Parkinson.
      sw: Tunda na chai ya majani vina annonacin. Huko Guadeloupe, kuvitumia kunahusishwa na aina
        isiyo ya kawaida ya ugonjwa wa Parkinson.
      pt: O fruto e o chá das folhas contêm anonacina. Em Guadalupe, o seu consumo está associado
        a uma forma invulgar da doença de Parkinson.
    sources:
      annonacin2005: Abstract
  - text:
      en: 'The seeds are poisonous: never swallow them. The sap of the stems irritates.'
      fr: 'Les graines sont toxiques : ne les avalez jamais. La sève des tiges est irritante.'
      sw: 'Mbegu zina sumu: usizimeze kamwe. Utomvu wa mashina huwasha.'
      pt: 'As sementes são venenosas: nunca as engula. A seiva dos caules é irritante.'
    sources:
      pfaf: LatinName=Annona+muricata
      duke: ETHNO=37009
uses:
  - conditions: [boil, scabies]
    parts: [leaf]
    evidence: traditional
    text:
      en: On the skin, the leaves are used to ripen boils and against scabies.
      fr: Sur la peau, les feuilles servent à faire mûrir les furoncles et contre la gale.
      sw: Kwenye ngozi, majani hutumiwa kuivisha majipu na dhidi ya upele.
      pt: Na pele, as folhas usam-se para amadurecer furúnculos e contra a sarna.
    sources:
      pfaf: LatinName=Annona+muricata
  - conditions: [cancer]
    evidence: traditional
    text:
      en: It is heavily promoted for cancer, but there are no data showing that it cures anyone.
      fr: Il est très vanté contre le cancer, mais aucune donnée ne montre qu'il guérit.
      sw: Hutangazwa sana kwa saratani, lakini hakuna ushahidi kwamba huponya.
      pt: É muito promovida para o cancro, mas não há dados que mostrem que cura.
    sources:
      cancernetwork: Introduction
  - conditions: [hypertension, heart_complaints]
    parts: [leaf, fruit]
    evidence: traditional
    text:
      en: Leaves and fruit are recorded for high blood pressure and palpitations.
      fr: Les feuilles et le fruit sont cités pour l'hypertension et les palpitations.
      sw: Majani na tunda vimerekodiwa kwa shinikizo la juu la damu na moyo kwenda mbio.
      pt: As folhas e o fruto estão registados para a tensão alta e as palpitações.
    sources:
      pfaf: LatinName=Annona+muricata
preparations:
  - conditions: [boil]
    part: leaf
    method: crushed
    route: external
    text:
      en: The leaves are crushed and laid on the boil.
      fr: Les feuilles sont écrasées et posées sur le furoncle.
      sw: Majani hupondwa na kuwekwa juu ya jipu.
      pt: As folhas são esmagadas e postas sobre o furúnculo.
    sources:
      pfaf: LatinName=Annona+muricata
contraindications:
  - topic: pregnancy
    level: contraindicated
    note:
      en: The plant stimulates the womb.
      fr: La plante stimule l'utérus.
      sw: Mmea huu huchochea tumbo la uzazi.
      pt: A planta estimula o útero.
    sources:
      pfaf: LatinName=Annona+muricata
interactions:
  - drug_class: antihypertensives
    effect: possible_interaction
    text:
      en: It lowered blood pressure in animals, so it may add to these medicines.
      fr: Il a fait baisser la tension chez l'animal et pourrait s'ajouter à l'effet de ces médicaments.
      sw: Ulishusha shinikizo la damu kwa wanyama, hivyo unaweza kuongeza athari ya dawa hizi.
      pt: Baixou a tensão em animais, pelo que pode somar-se ao efeito destes medicamentos.
    sources:
      graviola_interactions: Antihypertensives; Antidepressant agents
  - drug_class: antidepressants
    effect: possible_interaction
    text:
      en: In theory, it could cause a dangerous rise in blood pressure with antidepressants of the
        MAO inhibitor type.
      fr: En théorie, il pourrait causer une hausse dangereuse de la tension avec les antidépresseurs
        de type IMAO.
      sw: Kinadharia, unaweza kupandisha shinikizo la damu kwa hatari pamoja na dawa za sonona za
        aina ya MAOI.
      pt: Em teoria, pode causar uma subida perigosa da tensão com antidepressivos do tipo IMAO.
    sources:
      graviola_interactions: Antihypertensives; Antidepressant agents
  - drug_class: cancer_medicines
    effect: possible_interaction
    text:
      en: Cancer specialists warn against herbal products such as soursop during treatment, because
        they may weaken it.
      fr: Les cancérologues déconseillent les produits à base de plantes comme le corossol pendant
        le traitement, car ils peuvent l'affaiblir.
      sw: Madaktari wa saratani wanaonya dhidi ya dawa za mimea kama stafeli wakati wa matibabu, kwa
        sababu zinaweza kuyadhoofisha.
      pt: Os oncologistas desaconselham produtos de plantas como a graviola durante o tratamento,
        porque podem enfraquecê-lo.
    sources:
      cancernetwork: Introduction
literature:
  cancernetwork:
    short_name: 'Oncology: Graviola'
    citation: Graviola (Annona muricata). Oncology, Integrative Oncology department
    url: https://cancernetwork.com/view/graviola-annona-muricata
  annonacin2005:
    short_name: Movement Disorders 2005
    citation: Mov Disord 2005;20(12):1629-33. PMID 16078200
    url: https://www.ncbi.nlm.nih.gov/pubmed/16078200
  graviola_interactions:
    short_name: Nutrition House
    citation: 'Nutrition House wellness library. Graviola: drug interactions'
    url: https://nutritionhouse.info/Library/WellnessItem.aspx?ID=79272
review:
  status: model_written
