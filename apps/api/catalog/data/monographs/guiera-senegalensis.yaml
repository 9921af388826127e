scientific_name: Guiera senegalensis
family: Combretaceae
regions: [west, central]
local_names:
  en:
    guiera: unverified
    moshi medicine: pfaf
  fr:
    guiera: unverified
    nguer: unverified
    guier du Sénégal: pfaf
  ha:
    sabara: unverified
  wo:
    nger: unverified
    nguer: unverified
  bm:
    kunjè: unverified
  ff:
    geloki: unverified
  ar:
    ghubeish: unverified
summary:
  en: Guiera is a grey shrub of the Sahel whose bitter leaves are a household remedy for coughs and
    stomach trouble. Our sources hold no safety study in people.
  fr: Le guiera est un arbuste gris du Sahel dont les feuilles amères sont un remède familial contre
    la toux et les maux de ventre. Nos sources ne contiennent aucune étude de sécurité chez l'homme.
  sw: Guiera ni kichaka cha kijivu cha Sahel ambacho majani yake machungu ni dawa ya nyumbani ya kikohozi
    na tumbo. Vyanzo vyetu havina utafiti wa usalama wake kwa watu.
  pt: A guiera é um arbusto cinzento do Sahel cujas folhas amargas são um remédio caseiro para a tosse
    e a barriga. As nossas fontes não têm estudos de segurança em pessoas.
features:
  en: A dusty-looking shrub, 1 to 3 m tall, of dry sandy land. Its small, soft, grey-green leaves
    grow in pairs and have tiny black dots beneath. Yellowish flower balls turn into spidery clusters
    of long, silky fruits.
  fr: Arbuste d'aspect poussiéreux, de 1 à 3 m, des terres sèches et sableuses. Ses petites feuilles
    douces, gris-vert, vont par paires et sont piquetées de noir dessous. Les boules de fleurs jaunâtres
    donnent de longs fruits soyeux disposés en araignée.
  sw: Kichaka cha rangi ya vumbi, cha mita 1 hadi 3, cha ardhi kavu ya mchanga. Majani madogo laini
    ya kijivu-kijani huota kwa jozi na yana vitone vyeusi chini. Vipira vya maua ya manjano hugeuka
    kuwa matunda marefu ya manyoya, yaliyokaa kama buibui.
  pt: Arbusto de aspeto poeirento, de 1 a 3 m, de terras secas e arenosas. As folhas pequenas, macias
    e acinzentadas nascem aos pares e têm pontinhos pretos por baixo. As bolas de flores amareladas
    dão frutos compridos e sedosos, dispostos como uma aranha.
toxicity: caution
hazards:
  - text:
      en: A world list of useful plants records it as a poison or pesticide. The list does not say
        whether it harms people.
      fr: Une liste mondiale des plantes utiles la cite comme poison ou pesticide, sans dire si elle
        nuit aux personnes.
      sw: Orodha ya dunia ya mimea yenye manufaa inautaja mmea huu kama sumu au dawa ya wadudu. Haisemi
        kama unadhuru watu.
      pt: Uma lista mundial de plantas úteis regista-a como veneno ou pesticida, sem dizer se faz
        mal às pessoas.
    sources:
      wcups: Guiera senegalensis J.F.Gmel.
uses:
  - conditions: [cough, fever]
    parts: [leaf]
    evidence: traditional
    text:
      en: In Africa the leaves are taken for coughs, chest complaints and fever.
      fr: En Afrique, les feuilles se prennent contre la toux, les maux de poitrine et la fièvre.
      sw: Barani Afrika majani hutumiwa kwa kikohozi, matatizo ya kifua na homa.
      pt: Em África, as folhas tomam-se para a tosse, problemas do peito e febre.
    sources:
      pfaf: LatinName=Guiera+senegalensis; medicinal uses
  - conditions: [diarrhoea, stomach_pain]
    parts: [leaf, root]
    evidence: traditional
    text:
      en: The leaves are used for colic and diarrhoea, and the root for diarrhoea too.
      fr: Les feuilles s'emploient contre les coliques et la diarrhée, la racine contre la diarrhée
        aussi.
      sw: Majani hutumiwa kwa tumbo kusokota na kuhara, na mzizi pia kwa kuhara.
      pt: As folhas usam-se para cólicas e diarreia, e a raiz também para a diarreia.
    sources:
      pfaf: LatinName=Guiera+senegalensis; medicinal uses
  - conditions: [wound, skin_complaints]
    parts: [leaf]
    evidence: traditional
    text:
      en: The leaves are also laid on wounds and diseased skin.
      fr: On pose aussi les feuilles sur les plaies et la peau malade.
      sw: Majani pia hubandikwa kwenye vidonda na ngozi yenye ugonjwa.
      pt: As folhas também se põem sobre feridas e pele doente.
    sources:
      pfaf: LatinName=Guiera+senegalensis; medicinal uses
  - conditions: [dysentery, sexually_transmitted_infection, low_milk_supply]
    parts: [leaf]
    evidence: traditional
    text:
      en: Other records mention dysentery, syphilis and too little breast milk.
      fr: D'autres sources citent la dysenterie, la syphilis et le manque de lait maternel.
      sw: Kumbukumbu nyingine zinataja kuhara damu, kaswende na uchache wa maziwa ya mama.
      pt: Outros registos referem disenteria, sífilis e falta de leite materno.
    sources:
      pfaf: LatinName=Guiera+senegalensis; medicinal uses
      sibeko2023: Table 1C
preparations:
  - conditions: [cough, fever, diarrhoea, stomach_pain]
    part: leaf
    method: decoction
    route: internal
    text:
      en: Most often the leaves are boiled in water and the liquid is drunk.
      fr: Le plus souvent, on fait bouillir les feuilles dans l'eau et on boit le liquide.
      sw: Mara nyingi majani huchemshwa katika maji na maji hayo hunywewa.
      pt: Quase sempre fervem-se as folhas em água e bebe-se o líquido.
    sources:
      pfaf: LatinName=Guiera+senegalensis; medicinal uses
review:
  status: model_written
