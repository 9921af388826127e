scientific_name: Kalanchoe pinnata
family: Crassulaceae
synonyms: [Bryophyllum pinnatum, Bryophyllum calycinum]
regions: [west, central, east, southern]
local_names:
  en:
    life plant: unverified
    miracle leaf: unverified
    never die: unverified
    resurrection plant: unverified
    leaf of life: unverified
  fr:
    kalanchoé: unverified
    feuille miracle: unverified
    herbe tortue: unverified
  pt:
    folha-da-fortuna: unverified
    saião: unverified
    coirama: unverified
  yo:
    abamoda: unverified
    ọdundun: wiktionary2023
  ig:
    odaa opue: unverified
  mg:
    sodifafana: unverified
summary:
  en: The life plant is a fleshy herb whose leaves are used for headache, wounds and colds. It contains
    substances that act on the heart and have poisoned cattle.
  fr: Le kalanchoé est une plante grasse dont les feuilles servent contre le mal de tête, les plaies
    et le rhume. Il contient des substances qui agissent sur le cœur et ont empoisonné du bétail.
  sw: Kalanchoe ni mmea wenye majani manene yanayotumiwa kwa maumivu ya kichwa, vidonda na mafua.
    Una kemikali zinazoathiri moyo, ambazo zimewadhuru ng'ombe.
  pt: A folha-da-fortuna é uma planta carnuda cujas folhas se usam para dor de cabeça, feridas e constipação.
    Tem substâncias que atuam no coração e já envenenaram gado.
features:
  en: A hairless herb up to 1.5 m tall, with thick, juicy leaves that have scalloped, often purple
    edges. Tiny new plants sprout from the notches. The green and reddish flowers hang like little
    lanterns.
  fr: Herbe sans poils atteignant 1,5 m, à feuilles épaisses et juteuses, au bord festonné souvent
    pourpre. De minuscules plants naissent dans les échancrures. Les fleurs vertes et rougeâtres pendent
    comme des lampions.
  sw: Mmea usio na manyoya wa hadi mita 1.5, wenye majani manene ya majimaji yenye kingo za mawimbi,
    mara nyingi za zambarau. Miche midogo huchipua kwenye kingo hizo. Maua ya kijani na mekundu huning'inia
    kama taa ndogo.
  pt: Erva sem pelos, até 1,5 m, de folhas grossas e sumarentas, com margem ondulada, muitas vezes
    roxa. Nos recortes nascem plantinhas novas. As flores verdes e avermelhadas pendem como lanternas.
similar_species:
  - scientific_name: Kalanchoe daigremontiana
    difference:
      en: Mother of thousands, also toxic, has long, pointed leaves with purple blotches beneath and
        a full row of plantlets along each edge.
      fr: La mère de milliers, toxique elle aussi, a de longues feuilles pointues, tachées de pourpre
        dessous et bordées d'une rangée de plantules.
      sw: Aina hii, yenye sumu pia, ina majani marefu yenye ncha, madoa ya zambarau chini na safu
        nzima ya miche kwenye kila ukingo.
      pt: A mãe-de-milhares, também tóxica, tem folhas compridas e pontiagudas, manchadas de roxo
        por baixo, com uma fila de plantinhas em cada margem.
toxicity: caution
hazards:
  - text:
      en: The flowers, leaves and roots hold heart poisons. Calves that were fed the flowers were
        poisoned.
      fr: Les fleurs, les feuilles et les racines contiennent des poisons du cœur. Des veaux nourris
        avec les fleurs ont été empoisonnés.
      sw: Maua, majani na mizizi vina sumu za moyo. Ndama waliolishwa maua walipata sumu.
      pt: As flores, as folhas e as raízes têm venenos para o coração. Vitelos que comeram as flores
        ficaram envenenados.
    sources:
      bryophyllum1987: Abstract
uses:
  - conditions: [headache]
    parts: [leaf]
    evidence: traditional
    text:
      en: The leaf is used on the forehead to ease a headache.
      fr: La feuille se pose sur le front pour calmer le mal de tête.
      sw: Jani huwekwa kwenye paji la uso kupunguza maumivu ya kichwa.
      pt: A folha põe-se na testa para aliviar a dor de cabeça.
    sources:
      tramil_kalanchoe: Uses and warnings
      duke: ETHNO=722
  - conditions: [wound, boil]
    evidence: traditional
    text:
      en: It is a folk remedy for wounds and boils.
      fr: C'est un remède populaire contre les plaies et les furoncles.
      sw: Ni dawa ya jadi ya vidonda na majipu.
      pt: É um remédio popular para feridas e furúnculos.
    sources:
      duke: ETHNO=55814, 65763
  - conditions: [common_cold, cough]
    parts: [leaf]
    evidence: traditional
    text:
      en: The leaves are used for colds and coughs in the Caribbean. Use for colds is also recorded
        in Africa.
      fr: Aux Caraïbes, les feuilles s'emploient contre le rhume et la toux. L'usage contre le rhume
        est aussi rapporté en Afrique.
      sw: Katika visiwa vya Karibi majani hutumiwa kwa mafua na kikohozi. Matumizi kwa mafua yamerekodiwa
        Afrika pia.
      pt: Nas Caraíbas, as folhas usam-se para constipação e tosse. O uso na constipação também está
        registado em África.
    sources:
      tramil_kalanchoe: Uses and warnings
      duke: ETHNO=12136
preparations:
  - conditions: [headache]
    part: leaf
    method: crushed
    route: external
    text:
      en: A leaf is crushed and laid on the forehead.
      fr: On écrase une feuille et on la pose sur le front.
      sw: Jani hupondwa na kubandikwa kwenye paji la uso.
      pt: Esmaga-se uma folha e põe-se na testa.
    sources:
      tramil_kalanchoe: Uses and warnings
      bruja: Dominican Medicinal Uses
contraindications:
  - topic: pregnancy
    level: contraindicated
    sources:
      tramil_kalanchoe: Uses and warnings
  - topic: breastfeeding
    level: contraindicated
    sources:
      tramil_kalanchoe: Uses and warnings
  - topic: children
    level: contraindicated
    sources:
      tramil_kalanchoe: Uses and warnings
literature:
  bryophyllum1987:
    short_name: Cattle study 1987
    citation: The toxicity to cattle and bufadienolide content of six Bryophyllum species. Aust Vet
      J 1987;64(10):298-301
    url: https://pubmed.ncbi.nlm.nih.gov/3439945/
  tramil_kalanchoe:
    short_name: TRAMIL
    citation: TRAMIL, Caribbean herbal pharmacopoeia. Bryophyllum pinnatum
    url: http://tramil.aegirprod.martinique.univ-antilles.fr/en/plant/bryophyllum-pinnatum
  bruja:
    short_name: Dominican Medicinal Plants
    citation: Bruja (Kalanchoe pinnata). Dominican medicinal plant profile at healthencyclopedia.net.
    url: https://healthencyclopedia.net/bruja
review:
  status: model_written
