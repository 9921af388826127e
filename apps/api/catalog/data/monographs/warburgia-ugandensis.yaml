scientific_name: Warburgia ugandensis
family: Canellaceae
regions: [central, east]
local_names:
  en:
    East African greenheart: fao_ecocrop
    pepper-bark tree: fao_ecocrop
    Kenya greenheart: orwa2009
    Ugandan greenheart: unverified
  sw:
    msokonoi: unverified
  ki:
    mũthĩga: wiktionary2023
  lg:
    mukuzanume: orwa2009
    muwiya: orwa2009
  am:
    zogdom: orwa2009
  mas:
    ol-msogoni: fao_ecocrop
    olsugunoi: unverified
  kln:
    moissit: unverified
  luy:
    kumusikhu: unverified
summary:
  en: The fiery bark of this East African forest tree is chewed for coughs, toothache and stomach ache. Boiled into a drink, the plant can cause violent vomiting.
  fr: L’écorce brûlante de cet arbre des forêts d’Afrique de l’Est se mâche contre la toux, le mal de dents et les maux de ventre. Bouillie et bue, la plante peut faire vomir violemment.
  sw: Gome kali la mti huu wa misitu ya Afrika Mashariki hutafunwa kwa kikohozi, jino na maumivu ya tumbo. Ukichemshwa na kunywewa, mmea unaweza kusababisha kutapika sana.
  pt: A casca ardente desta árvore das florestas da África Oriental masca-se para a tosse, a dor de dentes e a dor de barriga. Fervida e bebida, a planta pode causar vómitos violentos.
features:
  en: An evergreen tree up to 30 m tall, with scaly bark that is pink when cut. The glossy, narrow leaves grow one at a time, and their midrib is often a little off centre. The round, leathery fruits are 3 to 5 cm wide and turn from green to purplish.
  fr: Arbre toujours vert atteignant 30 m, à écorce écailleuse, rose à la coupe. Les feuilles étroites et luisantes sont alternes, avec une nervure centrale souvent un peu décalée. Les fruits ronds et coriaces, de 3 à 5 cm, passent du vert au violacé.
  sw: Mti usiopukutika majani unaofikia mita 30, wenye gome la magamba lililo la waridi likikatwa. Majani membamba yanayong'aa hupishana, na mshipa wa kati mara nyingi uko pembeni kidogo. Matunda ya mviringo ya sm 3 hadi 5 hubadilika kutoka kijani hadi zambarau.
  pt: Árvore sempre verde com até 30 m e casca escamosa, rosada ao corte. As folhas estreitas e brilhantes são alternas, com a nervura central muitas vezes um pouco desviada. Os frutos redondos e rijos, de 3 a 5 cm, passam de verdes a arroxeados.
similar_species:
  - scientific_name: Warburgia salutaris
    difference:
      en: The southern African pepper-bark tree is nearly identical but usually stays under 10 m.
      fr: Le warburgia d’Afrique australe est presque identique, mais dépasse rarement 10 m.
      sw: Msokonoi wa kusini mwa Afrika unafanana sana lakini kwa kawaida hauzidi mita 10.
      pt: A chibaha da África Austral é quase idêntica, mas raramente passa dos 10 m.
  - scientific_name: Acokanthera schimperi
    difference:
      en: The deadly arrow-poison tree also has glossy leaves and purple fruit, but its leaves are broader and grow in opposite pairs.
      fr: L’arbre à poison de flèche, mortel, a aussi des feuilles luisantes et des fruits violets, mais ses feuilles sont plus larges et opposées par paires.
      sw: Msunguti, mti wa sumu ya mishale inayoua, pia una majani yanayong'aa na matunda ya zambarau, lakini majani yake ni mapana zaidi na huota mawili mawili.
      pt: A árvore do veneno de flechas, mortal, também tem folhas brilhantes e frutos roxos, mas as folhas são mais largas e nascem aos pares.
toxicity: caution
hazards:
  - text:
      en: Drinking the water in which the bark, roots or leaves were boiled causes violent vomiting.
      fr: Boire l’eau où l’on a fait bouillir l’écorce, les racines ou les feuilles fait vomir violemment.
      sw: Kunywa maji yaliyochemshiwa gome, mizizi au majani husababisha kutapika sana.
      pt: Beber a água em que se ferveu a casca, as raízes ou as folhas causa vómitos violentos.
    sources:
      fao_ecocrop: Notes
uses:
  - conditions: [cough, common_cold, fever]
    parts: [bark]
    evidence: traditional
    text:
      en: The dried bark is a common remedy for cough and fever, and the reddish inner bark for colds.
      fr: L’écorce séchée est un remède courant contre la toux et la fièvre, et l’écorce interne rougeâtre contre le rhume.
      sw: Gome kavu ni dawa ya kawaida ya kikohozi na homa, na gome jekundu la ndani ni la mafua.
      pt: A casca seca é remédio comum para a tosse e a febre, e a casca interior avermelhada para a constipação.
    sources:
      fao_ecocrop: Notes
  - conditions: [stomach_pain, constipation]
    parts: [bark]
    evidence: traditional
    text:
      en: People take the bark for stomach ache and constipation.
      fr: On prend l’écorce contre les maux de ventre et la constipation.
      sw: Watu hutumia gome kwa maumivu ya tumbo na kufunga choo.
      pt: Toma-se a casca para a dor de barriga e a prisão de ventre.
    sources:
      fao_ecocrop: Notes
  - conditions: [toothache, joint_pain]
    parts: [bark]
    evidence: traditional
    text:
      en: It is also used for toothache and for pain in the muscles and joints.
      fr: Elle sert aussi contre le mal de dents et les douleurs des muscles et des articulations.
      sw: Hutumiwa pia kwa jino na maumivu ya misuli na viungo.
      pt: Também se usa para a dor de dentes e as dores dos músculos e das articulações.
    sources:
      fao_ecocrop: Notes
  - conditions: [skin_complaints]
    parts: [leaf]
    evidence: traditional
    text:
      en: The leaves go into baths for skin diseases.
      fr: Les feuilles entrent dans des bains contre les maladies de peau.
      sw: Majani hutumiwa katika maji ya kuoga kwa magonjwa ya ngozi.
      pt: As folhas entram em banhos para doenças da pele.
    sources:
      fao_ecocrop: Notes
  - conditions: [malaria]
    parts: [bark, root, leaf]
    evidence: traditional
    text:
      en: Its use for malaria is on record, and so is the violent vomiting that follows.
      fr: Son usage contre le paludisme est rapporté, tout comme les violents vomissements qui suivent.
      sw: Matumizi yake kwa malaria yamerekodiwa, pamoja na kutapika sana kunakofuata.
      pt: O seu uso na malária está registado, tal como os vómitos violentos que se seguem.
    sources:
      fao_ecocrop: Notes
preparations:
  - conditions: [cough, toothache, stomach_pain, constipation]
    part: bark
    method: chewed
    route: internal
    text:
      en: A piece of dried bark is chewed and the juice is swallowed.
      fr: On mâche un morceau d’écorce séchée et on avale le jus.
      sw: Kipande cha gome kavu hutafunwa na maji yake humezwa.
      pt: Masca-se um pedaço de casca seca e engole-se o suco.
    sources:
      orwa2009: Medicine
  - conditions: [skin_complaints]
    part: leaf
    method: bath
    route: external
    text:
      en: The leaves are boiled and the water is used for bathing, not for drinking.
      fr: On fait bouillir les feuilles et l’eau sert pour le bain, pas pour boire.
      sw: Majani huchemshwa na maji hutumiwa kuoga, si kunywa.
      pt: Fervem-se as folhas e usa-se a água para o banho, não para beber.
    sources:
      fao_ecocrop: Notes
contraindications:
  - topic: pregnancy
    level: contraindicated
    note:
      en: Its very close relative, Warburgia salutaris, is reported to cause abortion or start labour.
      fr: Son très proche parent, Warburgia salutaris, provoquerait l’avortement ou déclencherait l’accouchement.
      sw: Jamaa yake wa karibu sana, Warburgia salutaris, anaripotiwa kuharibu mimba au kuanzisha uchungu.
      pt: Há relatos de que a sua parente muito próxima, Warburgia salutaris, provoca aborto ou desencadeia o parto.
    sources:
      sahp2023: chapter 24, section 8.3
literature:
  fao_ecocrop:
    short_name: FAO Ecocrop
    citation: FAO Ecocrop. Warburgia ugandensis, code 10914
    url: https://ecocrop.review.fao.org/ecocrop/srv/en/cropView?id=10914
  orwa2009:
    short_name: Agroforestree 2009
    citation: 'Orwa C et al. Agroforestree Database 4.0: Warburgia ugandensis. World Agroforestry Centre, 2009'
review:
  status: model_written
