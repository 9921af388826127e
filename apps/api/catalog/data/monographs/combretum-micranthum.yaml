scientific_name: Combretum micranthum
family: Combretaceae
regions: [west]
local_names:
  en:
    kinkeliba: sarr2022
  fr:
    kinkéliba: rsoa
    quinquéliba: unverified
    kinkiliba: unverified
    tisane de longue vie: unverified
  sw:
    kinkeliba: unverified
  pt:
    kinkeliba: unverified
    buco: unverified
  wo:
    sekhew: sarr2022
    sexeo: rsoa
    séxaw: unverified
    douté: unverified
  bm:
    ngolobé: rsoa
    kolobe: unverified
  ff:
    talli: rsoa
  ha:
    geza: rsoa
  mos:
    kanga: rsoa
  yo:
    ogan: wiktionary2023
summary:
  en: Kinkeliba is the breakfast tea of Senegal and the Sahel, drunk for digestion and to pass urine.
    It can lower blood pressure, but less than a blood pressure tablet.
  fr: Le kinkéliba est la tisane du matin au Sénégal et au Sahel, bue pour digérer et pour uriner.
    Il peut faire baisser la tension, mais moins qu'un comprimé contre l'hypertension.
  sw: Kinkeliba ni chai ya asubuhi ya Senegali na Sahel, inayonywewa kusaidia usagaji na kukojoa.
    Inaweza kushusha shinikizo la damu, lakini si kama kidonge cha shinikizo.
  pt: O kinkeliba é o chá da manhã no Senegal e no Sahel, bebido para a digestão e para urinar. Pode
    baixar a tensão, mas menos do que um comprimido para a tensão.
features:
  en: A bushy shrub of dry, stony ground, 2 to 5 m tall, with reddish twigs that may twine. The oval,
    pointed leaves grow in pairs and turn rusty as they dry. Spikes of tiny white flowers give small
    brown fruits with four papery wings.
  fr: Arbuste touffu des sols secs et pierreux, de 2 à 5 m, aux rameaux rougeâtres parfois enroulés.
    Les feuilles ovales et pointues, opposées, deviennent rouille en séchant. Des épis de minuscules
    fleurs blanches donnent de petits fruits bruns à quatre ailes.
  sw: Kichaka cha ardhi kavu yenye mawe, mita 2 hadi 5, chenye vitawi vyekundu vinavyoweza kujizungusha.
    Majani ya umbo la yai yenye ncha huota kwa jozi na huwa rangi ya kutu yakikauka. Mashada ya maua
    madogo meupe hutoa matunda madogo ya kahawia yenye mabawa manne.
  pt: Arbusto denso de solos secos e pedregosos, de 2 a 5 m, com raminhos avermelhados que podem trepar.
    As folhas ovais e pontiagudas nascem aos pares e ficam cor de ferrugem ao secar. Espigas de minúsculas
    flores brancas dão pequenos frutos castanhos de quatro asas.
similar_species:
  - scientific_name: Senna occidentalis
    difference:
      en: Coffee senna is sometimes sold as kinkeliba too. It has leaves made of several leaflets,
        yellow flowers and long pods with poisonous seeds.
      fr: Le faux kinkéliba est parfois vendu sous le même nom. Il a des feuilles à plusieurs folioles,
        des fleurs jaunes et de longues gousses aux graines toxiques.
      sw: Mnuka uvundo wakati mwingine huuzwa pia kama kinkeliba. Una majani yenye vijani kadhaa,
        maua ya njano na maganda marefu yenye mbegu za sumu.
      pt: O fedegoso é por vezes vendido também como kinkeliba. Tem folhas de vários folíolos, flores
        amarelas e vagens compridas com sementes venenosas.
toxicity: not_documented
uses:
  - conditions: [indigestion]
    parts: [leaf]
    evidence: traditional
    text:
      en: In Senegal the leaf tea is drunk for digestive complaints.
      fr: Au Sénégal, on boit la tisane de feuilles contre les troubles digestifs.
      sw: Nchini Senegali chai ya majani hunywewa kwa matatizo ya usagaji wa chakula.
      pt: No Senegal bebe-se o chá das folhas para problemas digestivos.
    sources:
      sarr2022: Combretum micranthum
      prota_kinkeliba: Usages
  - conditions: [urinary_complaints]
    parts: [leaf]
    evidence: traditional
    text:
      en: Across West Africa it is taken to increase the flow of urine.
      fr: Dans toute l'Afrique de l'Ouest, on le prend pour uriner davantage.
      sw: Kote Afrika Magharibi hutumiwa kuongeza mkojo.
      pt: Em toda a África Ocidental toma-se para aumentar a urina.
    sources:
      sarr2022: Combretum micranthum
      rsoa: Usage médicinal et traditionnel
      prota_kinkeliba: Usages
  - conditions: [hypertension]
    evidence: small_studies
    text:
      en: In a 4-week trial with 125 adults, kinkeliba capsules lowered blood pressure less than the
        medicine ramipril. The trial had no placebo group.
      fr: Dans un essai de 4 semaines chez 125 adultes, des gélules de kinkéliba ont moins abaissé
        la tension que le ramipril. L'essai n'avait pas de groupe placebo.
      sw: Katika jaribio la wiki 4 kwa watu wazima 125, vidonge vya kinkeliba vilishusha shinikizo
        la damu kidogo kuliko dawa ya ramipril. Jaribio halikuwa na kundi la dawa isiyo na kiambato.
      pt: Num ensaio de 4 semanas com 125 adultos, cápsulas de kinkeliba baixaram a tensão menos do
        que o ramipril. O ensaio não teve grupo placebo.
    sources:
      seck2017: Abstract
  - conditions: [malaria]
    parts: [leaf]
    evidence: traditional
    text:
      en: The leaves are also recorded for malaria, and for liver and bile complaints.
      fr: Les feuilles sont aussi citées pour le paludisme et les troubles du foie et de la bile.
      sw: Majani yamerekodiwa pia kwa malaria, na kwa matatizo ya ini na nyongo.
      pt: As folhas estão também registadas para a malária e para males do fígado e da bílis.
    sources:
      rsoa: Usage médicinal et traditionnel
      prota_kinkeliba: Usages
preparations:
  - conditions: [indigestion, urinary_complaints]
    part: leaf
    method: decoction
    route: internal
    text:
      en: The leaves are boiled or steeped, and the tea is usually drunk in the morning.
      fr: Les feuilles sont bouillies ou infusées, et la tisane se boit surtout le matin.
      sw: Majani huchemshwa au kulowekwa katika maji ya moto, na chai hunywewa hasa asubuhi.
      pt: As folhas fervem-se ou põem-se em infusão, e o chá bebe-se sobretudo de manhã.
    sources:
      sarr2022: Combretum micranthum
      rsoa: Usage médicinal et traditionnel
      prota_kinkeliba: Usages
interactions:
  - drug_class: antihypertensives
    effect: possible_interaction
    text:
      en: Kinkeliba lowered blood pressure by itself in a trial, so it may add to the effect of these
        medicines.
      fr: 'Le kinkéliba a abaissé la tension à lui seul dans un essai : il peut donc s''ajouter à
        l''effet de ces médicaments.'
      sw: Kinkeliba peke yake ilishusha shinikizo la damu katika jaribio, hivyo inaweza kuongeza athari
        ya dawa hizi.
      pt: O kinkeliba baixou a tensão por si só num ensaio, pelo que pode somar-se ao efeito destes
        medicamentos.
    sources:
      seck2017: Abstract
  - drug_class: antidiabetics
    effect: possible_interaction
    text:
      en: It is reported to lower blood sugar, so it may add to the effect of these medicines.
      fr: Il ferait baisser le sucre du sang et pourrait donc s'ajouter à l'effet de ces médicaments.
      sw: Inaripotiwa kushusha sukari ya damu, hivyo inaweza kuongeza athari ya dawa hizi.
      pt: Há relatos de que baixa o açúcar no sangue, pelo que pode somar-se ao efeito destes medicamentos.
    sources:
      rsoa: Phytothérapie et évaluation clinique
literature:
  sarr2022:
    short_name: Sarr 2022
    citation: Sarr MD. African Medicinal Plants, Part I. Stellenbosch University blog, 17 November
      2022
    url: https://www0.sun.ac.za/awei/posts/african-medicinal-plants-part1
  rsoa:
    short_name: RSOA
    citation: Réseau Scientifique Ouest Africain des plantes. Combretum micranthum G. Don
    url: http://rsoa-plantes.org/plante/detail/7_combretum_micranthum_g.don
  seck2017:
    short_name: Seck 2017
    citation: 'Seck SM et al. Clinical efficacy of African traditional medicines in hypertension:
      a randomized controlled trial with Combretum micranthum and Hibiscus sabdariffa. J Hum Hypertens
      2017'
    url: https://www.nature.com/articles/s41371-017-0001-6
  prota_kinkeliba:
    short_name: PROTA
    citation: Plant Resources of Tropical Africa (PROTA). Combretum micranthum G.Don
    url: https://uses.plantnet-project.org/fr/Combretum_micranthum_(PROTA)
review:
  status: model_written
