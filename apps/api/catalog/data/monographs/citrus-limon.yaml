scientific_name: Citrus limon
family: Rutaceae
regions: [north, west, central, east, southern]
local_names:
  en:
    lemon: pfaf
    lemon tree: unverified
  fr:
    citronnier: moreau_fr
    citron: wiktionary2023
  sw:
    mlimau: wiktionary2023
    limau: wikidata2016
    limao: unverified
  pt:
    limoeiro: wiktionary2023
    limão: wiktionary2023
  wo:
    limoŋ: wiktionary2023
  af:
    suurlemoen: wikidata2016
  xh:
    ilamuni: wiktionary2023
  zu:
    ulamula: unverified
  am:
    lomi: unverified
  ar:
    laymoun: unverified
    hamed: unverified
  so:
    liin dhanaan: wikidata2016
  ki:
    ndimũ: wiktionary2023
  ny:
    ndimu: wiktionary2023
  mg:
    voasary makirana: unverified
summary:
  en: Lemon is rich in vitamin C and is a familiar comfort for colds and sore throats. It is no treatment
    for malaria, and its juice can burn skin in the sun.
  fr: Riche en vitamine C, le citron est un réconfort familier contre le rhume et le mal de gorge.
    Il ne traite pas le paludisme, et son jus peut brûler la peau au soleil.
  sw: Limau lina vitamini C nyingi na ni kitulizo cha kawaida cha mafua na maumivu ya koo. Si tiba
    ya malaria, na maji yake yanaweza kuunguza ngozi juani.
  pt: Rico em vitamina C, o limão é um conforto habitual na constipação e na dor de garganta. Não
    trata a malária, e o sumo pode queimar a pele ao sol.
features:
  en: A small thorny tree with pale green, lemon-scented leaves whose stalks have almost no wings.
    The buds are tinged purple and open white. The oval fruit ripens yellow, with a thick peel and
    a nipple at the end.
  fr: Petit arbre épineux aux feuilles vert clair à odeur de citron, au pétiole presque sans ailes.
    Les boutons teintés de pourpre s'ouvrent en fleurs blanches. Le fruit ovale jaunit, avec une peau
    épaisse et un mamelon au bout.
  sw: Mti mdogo wenye miiba na majani ya kijani hafifu yenye harufu ya limau, vikonyo vyake karibu
    havina mabawa. Machipukizi ya zambarau huchanua kuwa maua meupe. Tunda la umbo la yai huiva kuwa
    la njano, lenye ganda nene na chuchu nchani.
  pt: Pequena árvore espinhosa de folhas verde-claras com cheiro a limão, de pé quase sem asas. Os
    botões arroxeados abrem em flores brancas. O fruto oval fica amarelo, com casca grossa e um bico
    na ponta.
similar_species:
  - scientific_name: Citrus aurantiifolia
    difference:
      en: The lime is smaller and round, with a thin green peel.
      fr: Le citron vert est plus petit et rond, à peau verte et fine.
      sw: Ndimu ni ndogo zaidi na ya mviringo, yenye ganda jembamba la kijani.
      pt: A lima é mais pequena e redonda, de casca verde e fina.
toxicity: caution
hazards:
  - text:
      en: Juice or peel on the skin can cause a rash, and in sunlight painful burns and blisters.
        Wash it off before going into the sun.
      fr: Le jus ou le zeste sur la peau peut donner une éruption et, au soleil, des brûlures et des
        cloques douloureuses. Rincez-le avant d'aller au soleil.
      sw: Maji au ganda kwenye ngozi vinaweza kuleta upele, na kwenye jua kuunguza na kuleta malengelenge.
        Osha ngozi kabla ya kwenda juani.
      pt: O sumo ou a casca na pele podem causar erupção e, ao sol, queimaduras e bolhas dolorosas.
        Lave a pele antes de ir para o sol.
    sources:
      cpcs: toxic plant table
      wounds2017: Abstract
  - text:
      en: The oil of the peel occasionally causes a skin allergy.
      fr: L'huile du zeste cause parfois une allergie de la peau.
      sw: Mafuta ya ganda mara chache huleta mzio wa ngozi.
      pt: O óleo da casca causa por vezes alergia na pele.
    sources:
      pfaf: LatinName=Citrus+limon
uses:
  - conditions: [sore_throat, common_cold]
    parts: [fruit]
    evidence: traditional
    text:
      en: The juice is a home remedy for a sore throat, and lemon is also taken for colds.
      fr: Le jus est un remède familial du mal de gorge, et le citron se prend aussi contre le rhume.
      sw: Maji yake ni dawa ya nyumbani ya maumivu ya koo, na limau hutumiwa pia kwa mafua.
      pt: O sumo é remédio caseiro para a dor de garganta, e o limão toma-se também na constipação.
    sources:
      pfaf: LatinName=Citrus+limon
      duke: ETHNO=12498
  - conditions: [indigestion, flatulence]
    parts: [fruit_peel]
    evidence: traditional
    text:
      en: The peel of the ripe fruit is used for wind and slow digestion.
      fr: Le zeste du fruit mûr sert contre les gaz et la digestion lente.
      sw: Ganda la limau bivu hutumiwa kwa gesi na chakula kusagika polepole.
      pt: A casca do fruto maduro usa-se para os gases e a digestão lenta.
    sources:
      pfaf: LatinName=Citrus+limon
      duke: ETHNO=10426
  - conditions: [nutrition]
    parts: [fruit]
    evidence: traditional
    text:
      en: Its vitamin C prevents scurvy, the illness of people who get too little of that vitamin.
      fr: Sa vitamine C prévient le scorbut, la maladie de ceux qui en manquent.
      sw: Vitamini C yake huzuia kiseyeye, ugonjwa wa watu wanaokosa vitamini hiyo.
      pt: A sua vitamina C previne o escorbuto, a doença de quem tem falta dela.
    sources:
      pfaf: LatinName=Citrus+limon
  - conditions: [malaria]
    parts: [fruit]
    evidence: traditional
    text:
      en: Old records mention the juice for malaria.
      fr: D'anciens relevés citent le jus pour le paludisme.
      sw: Kumbukumbu za zamani zinataja maji yake kwa malaria.
      pt: Registos antigos referem o sumo para a malária.
    sources:
      pfaf: LatinName=Citrus+limon
preparations:
  - conditions: [sore_throat]
    part: fruit
    method: gargle
    route: mouth_rinse
    text:
      en: The juice is used as a gargle.
      fr: Le jus s'emploie en gargarisme.
      sw: Maji ya limau hutumiwa kusukutua koo.
      pt: O sumo usa-se para gargarejar.
    sources:
      pfaf: LatinName=Citrus+limon
interactions:
  - drug_class: antimalarials
    effect: possible_interaction
    text:
      en: A drink of a close relative, Citrus limetta, cut the chloroquine in the blood of healthy
        men by about two thirds. As a precaution, do not take this juice with chloroquine.
      fr: Une boisson d'un proche parent, Citrus limetta, a réduit d'environ deux tiers la chloroquine
        dans le sang d'hommes en bonne santé. Par précaution, ne prenez pas ce jus avec la chloroquine.
      sw: Kinywaji cha tunda la jamii hii, Citrus limetta, kilipunguza klorokwini kwenye damu ya wanaume
        wenye afya kwa karibu theluthi mbili. Kwa tahadhari, usinywe juisi hii pamoja na klorokwini.
      pt: Uma bebida de um parente próximo, Citrus limetta, reduziu em cerca de dois terços a cloroquina
        no sangue de homens saudáveis. Por precaução, não tome este sumo com cloroquina.
    sources:
      chloroquine_beverages: Abstract
literature:
  chloroquine_beverages:
    short_name: Chloroquine study, Sudan
    citation: Significant reduction in chloroquine bioavailability following coadministration with
      the Sudanese beverages Aradaib, Karkadi and Lemon
  wounds2017:
    short_name: Wounds 2017
    citation: 'Lemons in the Arizona sunshine: the effects of furocoumarins leading to phytophotodermatitis
      and burn-like injuries. Wounds 2017;29(12):E118-E124'
    url: https://hmpgloballearningnetwork.com/site/wounds/case-report/lemons-arizona-sunshine-effects-furocoumarins-leading-phytophotodermatitis
review:
  status: model_written
