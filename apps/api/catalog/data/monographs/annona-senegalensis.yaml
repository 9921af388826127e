scientific_name: Annona senegalensis
family: Annonaceae
synonyms: [Annona chrysophylla]
regions: [west, central, east, southern]
local_names:
  en:
    wild custard apple: ecocrop
    wild soursop: ecocrop
    African custard apple: nmppdb
  fr:
    pomme cannelle du Sénégal: ecocrop
    annone sauvage: unverified
  sw:
    mtomoko-mwitu: unverified
    mtopetope: unverified
    mkonokono: wikidata2016
    mchekwa: ecocrop
    mtomoko: ecocrop
  pt:
    ateira-brava: unverified
  ha:
    gwandar daji: nmppdb
  yo:
    abo: wiktionary2023
  ig:
    uburu ocha: nmppdb
  wo:
    dugor: unverified
  bm:
    mande sunsun: unverified
  sn:
    muroro: unverified
summary:
  en: A savanna shrub whose sweet wild fruit is gathered across Africa. Healers use the rest of the
    plant for many illnesses, but its safety is poorly documented and its bark yields an insecticide.
  fr: Un arbuste de savane dont le fruit sucré se cueille dans toute l'Afrique. Les guérisseurs emploient
    le reste de la plante pour bien des maux, mais sa sécurité est mal connue et son écorce fournit
    un insecticide.
  sw: Kichaka cha savana ambacho tunda lake tamu huchumwa kote Afrika. Waganga hutumia sehemu nyingine
    kwa magonjwa mengi, lakini usalama wake haujulikani vizuri na gome lake hutoa dawa ya kuua wadudu.
  pt: Um arbusto da savana cujo fruto doce se colhe por toda a África. Os curandeiros usam o resto
    da planta para muitos males, mas a sua segurança é mal conhecida e a casca dá um inseticida.
features:
  en: A shrub or small tree, usually 2 to 6 m tall, with grey bark. The broad, blue-green leaves are
    softly hairy beneath. Thick cream flowers give a lumpy, egg-sized fruit that ripens orange and
    smells of pineapple.
  fr: Arbuste ou petit arbre de 2 à 6 m, à écorce grise. Les larges feuilles bleu-vert sont veloutées
    dessous. Les fleurs crème, épaisses, donnent un fruit bosselé gros comme un œuf, orange à maturité,
    qui sent l'ananas.
  sw: Kichaka au mti mdogo wa mita 2 hadi 6, wenye gome la kijivu. Majani mapana ya kijani-buluu yana
    manyoya laini chini. Maua manene ya rangi ya maziwa hutoa tunda lenye vinundu, ukubwa wa yai,
    la rangi ya chungwa likiiva na harufu ya nanasi.
  pt: Arbusto ou pequena árvore de 2 a 6 m, de casca cinzenta. As folhas largas, verde-azuladas, são
    aveludadas por baixo. As flores grossas, cor de creme, dão um fruto rugoso do tamanho de um ovo,
    laranja quando maduro e com cheiro a ananás.
similar_species:
  - scientific_name: Annona muricata
    difference:
      en: Soursop is a planted tree with glossy leaves and a large green fruit covered in soft spines.
      fr: Le corossolier est un arbre planté, aux feuilles luisantes et au gros fruit vert couvert
        d'épines molles.
      sw: Mstafeli ni mti wa kupandwa wenye majani yanayong'aa na tunda kubwa la kijani lenye miiba
        laini.
      pt: A gravioleira é uma árvore plantada, de folhas brilhantes e grande fruto verde coberto de
        espinhos moles.
toxicity: not_documented
uses:
  - conditions: [nutrition]
    parts: [fruit]
    evidence: traditional
    text:
      en: The pulp of the ripe fruit is eaten.
      fr: La pulpe du fruit mûr se mange.
      sw: Nyama ya tunda lililoiva huliwa.
      pt: Come-se a polpa do fruto maduro.
    sources:
      ecocrop: Use
  - conditions: [intestinal_worms, constipation]
    evidence: traditional
    text:
      en: Traditional medicine uses the plant against worms and constipation.
      fr: La médecine traditionnelle emploie la plante contre les vers et la constipation.
      sw: Tiba ya jadi hutumia mmea huu dhidi ya minyoo na kufunga choo.
      pt: A medicina tradicional usa a planta contra as lombrigas e a prisão de ventre.
    sources:
      babalola2021: Abstract
  - conditions: [dysentery, diabetes, epilepsy, cancer]
    evidence: traditional
    text:
      en: A review also records it for dysentery, diabetes, epilepsy and cancer.
      fr: Une synthèse la cite aussi pour la dysenterie, le diabète, l'épilepsie et le cancer.
      sw: Mapitio ya tafiti yanautaja pia kwa kuhara damu, kisukari, kifafa na saratani.
      pt: Uma revisão regista-a também para a disenteria, a diabetes, a epilepsia e o cancro.
    sources:
      babalola2021: Abstract
literature:
  ecocrop:
    short_name: FAO Ecocrop
    citation: FAO Ecocrop. Annona senegalensis, record 3243
    url: http://ecocrop.fao.org/ecocrop/srv/en/cropView?id=3243
  nmppdb:
    short_name: NMPPDB
    citation: NMPPDB, a Nigerian medicinal plant database. Species details
    url: https://nmppdb.com.ng/
  babalola2021:
    short_name: Babalola 2021
    citation: 'Babalola SB et al. Chemical composition, toxicological, ethno-medicinal and pharmacological
      reports of Annona senegalensis: a review. J Drug Discov Develop and Deliv 2021'
    url: https://doi.org/10.26420/jdrugdiscovdevelopanddeliv.2021.1038
review:
  status: model_written
