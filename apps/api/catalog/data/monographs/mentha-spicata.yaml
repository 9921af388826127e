scientific_name: Mentha spicata
family: Lamiaceae
synonyms: [Mentha viridis]
regions: [north, west, east, southern]
local_names:
  en:
    spearmint: pfaf
    garden mint: unverified
  fr:
    menthe verte: unverified
    menthe en épi: moreau_fr
    menthe douce: unverified
  pt:
    hortelã-verde: wikidata2016
    hortelã-comum: unverified
  ar:
    liqama: unverified
  af:
    kruisement: unverified
summary:
  en: Spearmint is the sweet-smelling mint of mint tea, and a household remedy for the stomach. Its
    concentrated oil is toxic in large amounts.
  fr: La menthe verte, au parfum doux, est celle du thé à la menthe et un remède familial pour l'estomac.
    Son huile essentielle est toxique à forte dose.
  sw: Mnanaa wa kijani ndio unaotiwa kwenye chai, na ni dawa ya nyumbani ya tumbo. Mafuta yake makali
    ni sumu yakitumiwa kwa wingi.
  pt: A hortelã-verde, de cheiro doce, é a do chá de hortelã e um remédio caseiro para o estômago.
    O seu óleo essencial é tóxico em grandes quantidades.
features:
  en: A spreading herb with square green stems. The bright green, wrinkled, toothed leaves sit in
    pairs with almost no stalk. Small white or pink flowers form slender, pointed spikes.
  fr: Herbe traçante à tiges carrées et vertes. Les feuilles vert vif, gaufrées et dentées, vont par
    paires, presque sans pétiole. Les petites fleurs blanches ou roses forment des épis fins et pointus.
  sw: Mmea unaosambaa wenye mashina ya kijani ya pembe nne. Majani ya kijani angavu yenye mikunjo
    na meno huota kwa jozi, karibu bila vikonyo. Maua madogo meupe au ya waridi huunda mashada membamba
    yenye ncha.
  pt: Erva que se alastra, de caules verdes e quadrados. As folhas verde-vivas, enrugadas e dentadas,
    nascem aos pares, quase sem pé. As pequenas flores brancas ou rosa formam espigas finas e pontiagudas.
similar_species:
  - scientific_name: Mentha piperita
    difference:
      en: Peppermint has darker leaves on clear stalks, often purplish stems and a sharper menthol
        smell.
      fr: La menthe poivrée a des feuilles plus foncées à pétiole net, des tiges souvent violacées
        et une odeur de menthol plus forte.
      sw: Pepamenti ina majani ya rangi nzito yenye vikonyo, mashina ambayo mara nyingi ni ya zambarau,
        na harufu kali ya mentholi.
      pt: A hortelã-pimenta tem folhas mais escuras com pé visível, caules muitas vezes arroxeados
        e cheiro mais forte a mentol.
toxicity: caution
hazards:
  - text:
      en: The essential oil is toxic in large doses. A Swiss plant database rates the herb itself
        as weakly toxic.
      fr: L'huile essentielle est toxique à forte dose. Une base de données suisse classe la plante
        elle-même comme faiblement toxique.
      sw: Mafuta yake makali ni sumu kwa kipimo kikubwa. Orodha ya mimea ya Uswisi inautaja mmea wenyewe
        kuwa na sumu hafifu.
      pt: O óleo essencial é tóxico em doses altas. Uma base de dados suíça classifica a própria erva
        como pouco tóxica.
    sources:
      pfaf: LatinName=Mentha+spicata; medicinal uses
      tppt: P538
uses:
  - conditions: [indigestion, flatulence, nausea]
    parts: [leaf]
    evidence: traditional
    text:
      en: The leaves are used to settle indigestion, wind and nausea.
      fr: Les feuilles servent à calmer l'indigestion, les gaz et les nausées.
      sw: Majani hutumiwa kutuliza tumbo kujaa, gesi na kichefuchefu.
      pt: As folhas usam-se para acalmar a má digestão, os gases e o enjoo.
    sources:
      pfaf: LatinName=Mentha+spicata; medicinal uses
      duke: ETHNO=10603, 34498
  - conditions: [headache, fever]
    parts: [leaf]
    evidence: traditional
    text:
      en: They are also a home remedy for headache and fever.
      fr: C'est aussi un remède familial contre le mal de tête et la fièvre.
      sw: Pia ni dawa ya nyumbani ya maumivu ya kichwa na homa.
      pt: São também um remédio caseiro para a dor de cabeça e a febre.
    sources:
      pfaf: LatinName=Mentha+spicata; medicinal uses
preparations:
  - conditions: [indigestion, headache, fever]
    part: leaf
    method: infusion
    route: internal
    text:
      en: The leaves, fresh or dried, are made into a tea.
      fr: Les feuilles, fraîches ou séchées, se préparent en tisane.
      sw: Majani mabichi au makavu hutengenezwa chai.
      pt: Com as folhas, frescas ou secas, faz-se um chá.
    sources:
      pfaf: LatinName=Mentha+spicata; medicinal uses
contraindications:
  - topic: pregnancy
    level: contraindicated
    note:
      en: This applies to large amounts and to the oil. Some mints taken that way can cause a miscarriage.
      fr: Cela concerne les grandes quantités et l'huile. Prises ainsi, certaines menthes peuvent
        provoquer une fausse couche.
      sw: Onyo hili linahusu kiasi kikubwa na mafuta yake. Baadhi ya minanaa ikitumiwa hivyo inaweza
        kuharibu mimba.
      pt: Isto aplica-se a grandes quantidades e ao óleo. Tomadas assim, algumas hortelãs podem provocar
        aborto.
    sources:
      pfaf: LatinName=Mentha+spicata; known hazards
review:
  status: model_written
