scientific_name: Vachellia nilotica
family: Fabaceae
synonyms: [Acacia nilotica]
regions: [north, west, east, southern]
local_names:
  en:
    Egyptian thorn: usda_plants
    scented-pod thorn: unverified
    babul: pfaf
    gum arabic tree: pfaf
    gum acacia: pfaf
    thorny acacia: pfaf
  fr:
    gommier rouge: pfaf
    acacia du Nil: unverified
    acacia à gomme: pfaf
    gomme arabique: pfaf
  sw:
    mgunga: pfaf
  pt:
    acácia-do-nilo: unverified
  ha:
    bagaruwa: unverified
    gabaruwa: unverified
  ar:
    garad: unverified
    sunt: pfaf
    qarad: unverified
  wo:
    neb neb: unverified
    gonakier: unverified
  bm:
    bàanan: wiktionary2023
    bagana: unverified
  yo:
    booni: pfaf
  af:
    lekkerruikpeul: wikidata2016
  zu:
    umnqawe: pfaf
summary:
  en: The bark and pods of this thorn tree are rich in tannin, which dries and tightens. They are
    a traditional remedy for diarrhoea and coughs.
  fr: L’écorce et les gousses de cet épineux sont riches en tanin, qui assèche et resserre. C’est
    un remède traditionnel contre la diarrhée et la toux.
  sw: Gome na maganda ya mti huu wa miiba vina tanini nyingi, inayokausha na kukaza. Ni dawa ya jadi
    ya kuhara na kikohozi.
  pt: A casca e as vagens desta árvore espinhosa são ricas em tanino, que seca e aperta. São um remédio
    tradicional para a diarreia e a tosse.
features:
  en: A tree with dark, cracked bark, feathery leaves and long, straight, pale thorns in pairs. The
    flowers are bright yellow balls. The grey pods are often pinched between the seeds like a string
    of beads.
  fr: Arbre à écorce sombre et fissurée, aux feuilles finement découpées et aux longues épines droites
    et claires, par paires. Les fleurs sont des boules jaune vif. Les gousses grises sont souvent
    resserrées entre les graines, comme un collier.
  sw: Mti wenye gome jeusi lililopasuka, majani kama manyoya na miiba mirefu myeupe iliyonyooka, miwili
    miwili. Maua ni vitufe vya njano. Maganda ya kijivu mara nyingi yamebanwa kati ya mbegu kama ushanga.
  pt: Árvore de casca escura e gretada, folhas finamente divididas e espinhos compridos, direitos
    e claros, aos pares. As flores são bolas amarelo-vivas. As vagens cinzentas são muitas vezes apertadas
    entre as sementes, como um colar.
similar_species:
  - scientific_name: Senegalia senegal
    difference:
      en: The true gum arabic tree has short hooked thorns in threes and cream flowers in spikes.
      fr: Le gommier blanc a de courtes épines crochues par trois et des fleurs crème en épis.
      sw: Mti halisi wa gundi una miiba mifupi ya ndoana mitatu mitatu na maua meupe ya masuke.
      pt: A verdadeira árvore da goma-arábica tem espinhos curtos em gancho, aos três, e flores creme
        em espigas.
toxicity: caution
hazards:
  - text:
      en: A world list of useful plants notes that this tree has served as a poison or pesticide,
        without giving the part or amount.
      fr: Une liste mondiale des plantes utiles note que cet arbre a servi de poison ou de pesticide,
        sans préciser la partie ni la quantité.
      sw: Orodha ya dunia ya mimea yenye manufaa inasema mti huu umetumiwa kama sumu au kiuatilifu,
        bila kutaja sehemu wala kiasi.
      pt: Uma lista mundial de plantas úteis refere que esta árvore já serviu de veneno ou pesticida,
        sem indicar a parte nem a quantidade.
    sources:
      wcups: Vachellia nilotica (L.) P.J.H.Hurter & Mabb.
uses:
  - conditions: [diarrhoea, stomach_pain]
    parts: [bark]
    evidence: traditional
    text:
      en: The bark is best known for diarrhoea and pain in the gut.
      fr: L’écorce est surtout connue contre la diarrhée et les douleurs de l’intestin.
      sw: Gome linajulikana zaidi kwa kuhara na maumivu ya tumbo.
      pt: A casca é conhecida sobretudo para a diarreia e as dores de barriga.
    sources:
      pfaf: LatinName=Vachellia+nilotica; Medicinal uses
  - conditions: [cough, common_cold]
    parts: [bark, gum]
    evidence: traditional
    text:
      en: The bark and gum are taken for coughs and colds. In Egypt the tree is used to clear congestion.
      fr: L’écorce et la gomme se prennent contre la toux et le rhume. En Égypte, l’arbre sert à décongestionner.
      sw: Gome na gundi hutumiwa kwa kikohozi na mafua. Nchini Misri mti hutumiwa kuzibua njia ya
        hewa.
      pt: A casca e a goma tomam-se para a tosse e a constipação. No Egito a árvore usa-se para descongestionar.
    sources:
      pfaf: LatinName=Vachellia+nilotica; Medicinal uses
      duke: ETHNO=68000
  - conditions: [wound]
    parts: [leaf]
    evidence: traditional
    text:
      en: The leaves are laid on sores.
      fr: Les feuilles se posent sur les plaies.
      sw: Majani huwekwa kwenye vidonda.
      pt: As folhas põem-se nas feridas.
    sources:
      pfaf: LatinName=Vachellia+nilotica; Medicinal uses
  - conditions: [dysentery, tuberculosis, cancer]
    parts: [bark, gum, root]
    evidence: traditional
    text:
      en: Older records include dysentery, tuberculosis and tumours.
      fr: Des relevés anciens mentionnent la dysenterie, la tuberculose et les tumeurs.
      sw: Rekodi za zamani zinataja kuhara damu, kifua kikuu na uvimbe.
      pt: Registos antigos incluem disenteria, tuberculose e tumores.
    sources:
      pfaf: LatinName=Vachellia+nilotica; Medicinal uses
      duke: ETHNO=8791
preparations:
  - conditions: [diarrhoea, cough]
    part: bark
    method: decoction
    route: internal
    text:
      en: The bark is boiled in water and the liquid is drunk.
      fr: On fait bouillir l’écorce et on boit le liquide.
      sw: Gome huchemshwa na maji yake hunywewa.
      pt: Ferve-se a casca e bebe-se o líquido.
    sources:
      pfaf: LatinName=Vachellia+nilotica; Medicinal uses
  - conditions: [wound]
    part: leaf
    method: poultice
    route: external
    text:
      en: The leaves are bruised to make a poultice.
      fr: On écrase les feuilles pour en faire un cataplasme.
      sw: Majani hupondwa na kubandikwa.
      pt: Pisam-se as folhas para fazer uma cataplasma.
    sources:
      pfaf: LatinName=Vachellia+nilotica; Medicinal uses
review:
  status: model_written
