scientific_name: Lippia javanica
family: Verbenaceae
regions: [east, southern]
local_names:
  en:
    fever tea: sahp2023
    lemon bush: sahp2023
    wild sage: sahp2023
    wild tea: sahp2023
  fr:
    lippia: unverified
  pt:
    lípia: unverified
  sn:
    zumbani: unverified
    mumara: sahp2023
  zu:
    umsuzwane: sahp2023
    umswazi: sahp2023
  xh:
    inzinziniba: sahp2023
  af:
    koorsbossie: sahp2023
    beukesbos: sahp2023
    lemoenbossie: sahp2023
  tn:
    musukudu: sahp2023
    bokhukhwane: sahp2023
  ki:
    muthiriti: unverified
summary:
  en: Fever tea is a lemon-scented shrub, drunk for coughs and colds and used to keep mosquitoes away.
    It looks like poisonous lantana, and both are called wild sage.
  fr: Ce lippia est un arbuste à odeur de citron, bu contre la toux et le rhume et utilisé pour éloigner
    les moustiques. Il ressemble au lantanier, qui est toxique.
  sw: Lippia ni kichaka chenye harufu ya limau, kinachonywewa kwa kikohozi na mafua na kutumiwa kufukuza
    mbu. Kinafanana na lantana yenye sumu.
  pt: A lípia é um arbusto com cheiro a limão, bebido para a tosse e a constipação e usado para afastar
    mosquitos. Parece-se com a lantana, que é venenosa.
features:
  en: A woody shrub, 1 to 2 m tall, without prickles. Its small, hairy, deeply veined leaves smell
    strongly of lemon when crushed. Tiny cream flowers form small, tight heads, followed by dry fruits.
  fr: Arbuste de 1 à 2 m, sans épines. Ses petites feuilles poilues, aux nervures marquées, sentent
    fort le citron quand on les froisse. De minuscules fleurs crème forment de petites têtes serrées,
    puis des fruits secs.
  sw: Kichaka cha mita 1 hadi 2 kisicho na miiba. Majani yake madogo yenye manyoya na mishipa dhahiri
    hunukia sana limau yakifikichwa. Maua madogo meupe huunda vichwa vidogo, kisha matunda makavu.
  pt: Arbusto de 1 a 2 m, sem espinhos. As folhas pequenas, peludas e de nervuras fundas cheiram muito
    a limão quando esmagadas. As flores miúdas, cor de creme, formam cabecinhas apertadas e dão frutos
    secos.
similar_species:
  - scientific_name: Lantana camara
    difference:
      en: Poisonous lantana often has prickly stems, with larger heads of pink, orange or yellow flowers
        and juicy black berries.
      fr: Le lantanier, toxique, a souvent des tiges épineuses, de plus gros bouquets roses, orange
        ou jaunes, et des baies noires juteuses.
      sw: Lantana, yenye sumu, mara nyingi ina miiba, vichwa vikubwa vya maua ya waridi, machungwa
        au njano, na matunda meusi ya majimaji.
      pt: A lantana, venenosa, tem muitas vezes caules espinhosos, cabeças maiores de flores rosa,
        laranja ou amarelas, e bagas pretas sumarentas.
toxicity: caution
hazards:
  - text:
      en: No harm has been reported from the tea, but large amounts may be toxic. Strong extracts
        killed mice, and the plant has damaged the liver of livestock.
      fr: Aucun effet nocif de la tisane n'a été signalé, mais de grandes quantités pourraient être
        toxiques. Des extraits forts ont tué des souris, et la plante a abîmé le foie du bétail.
      sw: Hakuna madhara ya chai yake yaliyoripotiwa, lakini kiasi kikubwa huenda kikawa sumu. Maji
        yake makali yaliua panya, na mmea umeharibu ini la mifugo.
      pt: Não há relatos de danos com o chá, mas grandes quantidades podem ser tóxicas. Extratos fortes
        mataram ratinhos, e a planta já danificou o fígado de gado.
    sources:
      sahp2023: chapter 16, section 8.3
uses:
  - conditions: [cough, common_cold, fever, diarrhoea]
    parts: [leaf]
    evidence: traditional
    text:
      en: In southern Africa the leaves are taken for coughs, colds, fever and diarrhoea.
      fr: En Afrique australe, les feuilles se prennent contre la toux, le rhume, la fièvre et la
        diarrhée.
      sw: Kusini mwa Afrika majani hutumiwa kwa kikohozi, mafua, homa na kuhara.
      pt: Na África Austral, as folhas tomam-se para tosse, constipação, febre e diarreia.
    sources:
      sahp2023: chapter 16, section 6
  - conditions: [insect_repellent]
    evidence: traditional
    text:
      en: In one district of KwaZulu-Natal it is the plant most used to drive off mosquitoes.
      fr: Dans un district du KwaZulu-Natal, c'est la plante la plus utilisée pour chasser les moustiques.
      sw: Katika wilaya moja ya KwaZulu-Natal, ndio mmea unaotumiwa zaidi kufukuza mbu.
      pt: Num distrito de KwaZulu-Natal, é a planta mais usada para afastar mosquitos.
    sources:
      sahp2023: chapter 16, section 6
  - conditions: [malaria, dysentery]
    parts: [leaf]
    evidence: traditional
    text:
      en: Venda people have taken it in the hope of preventing malaria and dysentery.
      fr: Les Venda l'ont pris dans l'espoir d'éviter le paludisme et la dysenterie.
      sw: Wavenda wamekitumia wakitumaini kujikinga na malaria na kuhara damu.
      pt: O povo Venda tem-na tomado na esperança de evitar a malária e a disenteria.
    sources:
      sahp2023: chapter 16, section 6
preparations:
  - conditions: [cough, common_cold, fever, diarrhoea]
    part: leaf
    method: infusion
    route: internal
    text:
      en: The leaves are crushed and steeped in hot water to make a tea.
      fr: On écrase les feuilles et on les laisse infuser dans l'eau chaude.
      sw: Majani hupondwa na kulowekwa katika maji ya moto kupata chai.
      pt: Esmagam-se as folhas e deixam-se em água quente para fazer chá.
    sources:
      sahp2023: chapter 16, section 6
review:
  status: model_written
