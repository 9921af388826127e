scientific_name: Cascabela thevetia
family: Apocynaceae
synonyms: [Thevetia peruviana, Thevetia neriifolia]
regions: [north, west, central, east, southern]
local_names:
  en:
    yellow oleander: csu_thevetia
    lucky nut: csu_thevetia
    be-still tree: csu_thevetia
    milk bush: unverified
  fr:
    laurier jaune: unverified
    thévétia: unverified
  pt:
    chapéu-de-napoleão: unverified
    loendro-amarelo: unverified
  yo:
    olomiojo: unverified
summary:
  en: A common hedge with yellow flowers. Every part, and above all the seed, can stop the heart.
  fr: Une haie commune à fleurs jaunes. Toute la plante, surtout la graine, peut arrêter le cœur.
  sw: Mmea wa kawaida wa uzio wenye maua ya njano. Kila sehemu, hasa mbegu, inaweza kusimamisha moyo.
  pt: Uma sebe comum de flores amarelas. Toda a planta, sobretudo a semente, pode parar o coração.
features:
  en: A shrub or small tree with very narrow, glossy leaves and milky sap. The funnel-shaped flowers are yellow or orange. The green, angular fruit turns black and holds a hard stone.
  fr: Arbuste ou petit arbre à feuilles très étroites et luisantes, à latex blanc. Les fleurs en entonnoir sont jaunes ou orange. Le fruit vert et anguleux noircit et contient un noyau dur.
  sw: Kichaka au mti mdogo wenye majani membamba sana yanayong'aa na utomvu mweupe. Maua kama faneli ni ya njano au machungwa. Tunda la kijani lenye pembe huwa jeusi na lina kokwa gumu.
  pt: Arbusto ou pequena árvore de folhas muito estreitas e brilhantes, com látex branco. As flores em funil são amarelas ou laranja. O fruto verde e anguloso fica preto e tem um caroço duro.
similar_species:
  - scientific_name: Nerium oleander
    difference:
      en: Yellow oleander has yellow funnel flowers, scattered leaves and a green angular fruit. Common oleander has pink, red or white flowers, leaves in threes and long pods. Both are deadly.
      fr: Le laurier jaune a des fleurs jaunes en entonnoir, des feuilles éparses et un fruit vert anguleux. Le laurier-rose a des fleurs roses, rouges ou blanches, des feuilles par trois et de longues gousses. Les deux sont mortels.
      sw: Cascabela ina maua ya njano kama faneli, majani yaliyotawanyika na tunda la kijani lenye pembe. Nerium ina maua ya waridi, mekundu au meupe, majani matatu matatu na maganda marefu. Yote miwili huua.
      pt: O chapéu-de-napoleão tem flores amarelas em funil, folhas dispersas e fruto verde anguloso. O loendro tem flores rosadas, vermelhas ou brancas, folhas em grupos de três e vagens compridas. Ambos são mortais.
toxicity: poisonous
hazards:
  - text:
      en: Swallowing it causes belly pain and diarrhoea. The heartbeat then becomes uneven and can be blocked completely, even in young, healthy people.
      fr: L'avaler cause mal de ventre et diarrhée. Puis le cœur bat de façon irrégulière et peut se bloquer, même chez des jeunes en bonne santé.
      sw: Kuumeza husababisha maumivu ya tumbo na kuhara. Kisha mapigo ya moyo huvurugika na yanaweza kusimama kabisa, hata kwa vijana wenye afya.
      pt: Engoli-lo causa dor de barriga e diarreia. Depois o coração bate de forma irregular e pode bloquear, mesmo em jovens saudáveis.
    sources:
      csu_thevetia: Toxic Principle
      eddleston2000: Abstract
      tppt: P475
      cpcs: toxic plant table
  - text:
      en: Handling it can cause a rash.
      fr: Le toucher peut irriter la peau.
      sw: Kuushika kunaweza kuleta vipele.
      pt: Tocar-lhe pode irritar a pele.
    sources:
      ucanr: toxic plant table
uses:
  - conditions: [malaria, fever]
    evidence: traditional
    text:
      en: Folk records mention it for fever and malaria.
      fr: Des relevés populaires le citent contre la fièvre et le paludisme.
      sw: Kumbukumbu za jadi zinautaja kwa homa na malaria.
      pt: Registos populares citam-no para a febre e a malária.
    sources:
      duke: ETHNO=73576, 25503
contraindications:
  - topic: pregnancy
    level: contraindicated
    note:
      en: It is recorded as causing miscarriage in animals.
      fr: Il est cité comme cause d'avortement chez les animaux.
      sw: Imeandikwa kuwa huharibu mimba za wanyama.
      pt: Está registado como causa de aborto em animais.
    sources:
      duke: ETHNO=62120
literature:
  csu_thevetia:
    short_name: Colorado State University
    citation: Yellow oleander. Poisonous plants database, Colorado State University.
    url: https://csuvth.colostate.edu/poisonous_plants/Plants/Details/143
  eddleston2000:
    short_name: Eddleston 2000
    citation: Eddleston M et al. Acute yellow oleander (Thevetia peruviana) poisoning. Heart 2000;83(3):301-306.
    url: https://doi.org/10.1136/heart.83.3.301
review:
  status: model_written
