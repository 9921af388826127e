scientific_name: Aloe arborescens
family: Asphodelaceae
regions: [southern]
local_names:
  en:
    krantz aloe: unverified
    candelabra aloe: usda_plants
    kranz aloe: pfaf
    torch aloe: unverified
  fr:
    aloès arborescent: unverified
    aloès candélabre: unverified
  pt:
    aloé-candelabro: unverified
    babosa-de-arbusto: unverified
  af:
    kransaalwyn: wikidata2016
  zu:
    inkalane: unverified
summary:
  en: This hedge aloe of southern Africa is first aid for small burns and scratches. Its bitter sap
    is a strong purge and should not be used for long.
  fr: Cet aloès de haie d'Afrique australe sert de premier soin aux petites brûlures et égratignures.
    Son suc amer est un purgatif fort, à ne pas prendre longtemps.
  sw: Mshubiri huu wa ua wa kusini mwa Afrika ni huduma ya kwanza kwa michomo midogo na mikwaruzo.
    Utomvu wake mchungu huharisha sana na haufai kutumiwa kwa muda mrefu.
  pt: Este aloé de sebe da África Austral serve de primeiro socorro em pequenas queimaduras e arranhões.
    A seiva amarga é um purgante forte, que não se deve usar por muito tempo.
features:
  en: A many-branched shrub, 2 to 3 m tall. Each branch ends in a rosette of narrow, curved, grey-green
    fleshy leaves with pale teeth. The flower spikes are cone-shaped and orange-red.
  fr: Arbuste très ramifié de 2 à 3 m. Chaque branche finit en rosette de feuilles charnues étroites,
    courbes, gris-vert, à dents pâles. Les épis de fleurs sont coniques et rouge orangé.
  sw: Kichaka chenye matawi mengi, mita 2 hadi 3. Kila tawi huishia na shada la majani manene, membamba,
    yaliyopinda, ya kijani-kijivu na yenye meno. Mashada ya maua yana umbo la koni na rangi nyekundu
    ya chungwa.
  pt: Arbusto muito ramificado, de 2 a 3 m. Cada ramo acaba numa roseta de folhas carnudas, estreitas,
    curvas e verde-acinzentadas, com dentes claros. As espigas de flores são cónicas e vermelho-alaranjadas.
similar_species:
  - scientific_name: Aloe vera
    difference:
      en: Aloe vera has almost no stem, thicker upright leaves and usually yellow flowers.
      fr: L'aloe vera n'a presque pas de tige, des feuilles dressées plus épaisses et des fleurs le
        plus souvent jaunes.
      sw: Aloe vera karibu haina shina, ina majani manene zaidi yaliyosimama na kwa kawaida maua ya
        njano.
      pt: O aloé vera quase não tem caule, tem folhas eretas mais grossas e flores geralmente amarelas.
toxicity: caution
hazards:
  - text:
      en: Too much sap irritates the organs of the lower belly, and long use may play a part in bowel
        cancer. Aloes can also cause a skin rash. Do not swallow the sap if you have piles.
      fr: Trop de suc irrite les organes du bas-ventre, et un usage prolongé pourrait favoriser le
        cancer de l'intestin. Les aloès peuvent aussi causer une éruption. N'avalez pas le suc si
        vous avez des hémorroïdes.
      sw: Utomvu mwingi huwasha viungo vya tumbo la chini, na matumizi ya muda mrefu huenda yakachangia
        saratani ya utumbo. Mishubiri inaweza pia kuleta upele. Usimeze utomvu ukiwa na bawasiri.
      pt: Seiva a mais irrita os órgãos do baixo-ventre, e o uso prolongado pode contribuir para o
        cancro do intestino. Os aloés também podem causar erupção na pele. Não engula a seiva se tiver
        hemorroidas.
    sources:
      pfaf: LatinName=Aloe+arborescens
      cpcs: Aloe spp
uses:
  - conditions: [burn, wound, skin_complaints]
    parts: [leaf, gel]
    evidence: traditional
    text:
      en: The fresh leaf and its gel are widely used on burns, wounds and irritated skin.
      fr: La feuille fraîche et son gel sont très employés sur les brûlures, les plaies et la peau
        irritée.
      sw: Jani bichi na ute wake hutumiwa sana kwenye michomo, majeraha na ngozi inayowasha.
      pt: A folha fresca e o seu gel são muito usados em queimaduras, feridas e pele irritada.
    sources:
      pfaf: LatinName=Aloe+arborescens
  - conditions: [constipation]
    parts: [leaf, latex]
    evidence: traditional
    text:
      en: Preparations of the leaf have been sold as a purge for constipation.
      fr: Des préparations de la feuille ont été vendues comme purgatif contre la constipation.
      sw: Dawa za jani hili zimeuzwa kwa kuharisha mtu aliyefunga choo.
      pt: Preparações da folha têm sido vendidas como purgante para a prisão de ventre.
    sources:
      pfaf: LatinName=Aloe+arborescens
preparations:
  - conditions: [burn, wound]
    part: leaf
    method: applied
    route: external
    text:
      en: A fresh leaf is split or crushed and put on the skin.
      fr: Une feuille fraîche est fendue ou écrasée, puis posée sur la peau.
      sw: Jani bichi hupasuliwa au kupondwa na kuwekwa kwenye ngozi.
      pt: Abre-se ou esmaga-se uma folha fresca e põe-se sobre a pele.
    sources:
      pfaf: LatinName=Aloe+arborescens
contraindications:
  - topic: pregnancy
    level: contraindicated
    note:
      en: The leaf is given to ease childbirth, and its sap irritates the organs of the lower belly.
      fr: La feuille est donnée pour faciliter l'accouchement, et son suc irrite les organes du bas-ventre.
      sw: Jani hutolewa kurahisisha kuzaa, na utomvu wake huwasha viungo vya tumbo la chini.
      pt: A folha é dada para facilitar o parto, e a seiva irrita os órgãos do baixo-ventre.
    sources:
      pfaf: LatinName=Aloe+arborescens
  - topic: children
    level: contraindicated
    under_age_years: 12
    note:
      en: This applies to swallowing the bitter yellow sap, or a drink that contains it.
      fr: Cela concerne le suc jaune amer avalé, ou toute boisson qui en contient.
      sw: Hii inahusu kumeza utomvu mchungu wa njano, au kinywaji chenye utomvu huo.
      pt: Aplica-se a engolir a seiva amarela amarga, ou uma bebida que a contenha.
    sources:
      who_v1: 'Aloe: Contraindications'
      pfaf: LatinName=Aloe+arborescens
  - topic: bowel_obstruction
    level: contraindicated
    note:
      en: WHO gives this warning for the sap of related aloes, which holds the same purging substances.
      fr: L'OMS donne cet avertissement pour le suc d'aloès voisins, qui contient les mêmes substances
        purgatives.
      sw: WHO inatoa onyo hili kwa utomvu wa mishubiri mingine, wenye kemikali zilezile za kuharisha.
      pt: A OMS dá este aviso para a seiva de aloés aparentados, que tem as mesmas substâncias purgantes.
    sources:
      who_v1: 'Aloe: Contraindications'
      pfaf: LatinName=Aloe+arborescens
  - topic: undiagnosed_abdominal_pain
    level: contraindicated
    note:
      en: WHO gives this warning for the sap of related aloes, which holds the same purging substances.
      fr: L'OMS donne cet avertissement pour le suc d'aloès voisins, qui contient les mêmes substances
        purgatives.
      sw: WHO inatoa onyo hili kwa utomvu wa mishubiri mingine, wenye kemikali zilezile za kuharisha.
      pt: A OMS dá este aviso para a seiva de aloés aparentados, que tem as mesmas substâncias purgantes.
    sources:
      who_v1: 'Aloe: Contraindications'
      pfaf: LatinName=Aloe+arborescens
  - topic: breastfeeding
    level: contraindicated
    note:
      en: This applies to swallowing the bitter yellow sap, or a drink that contains it.
      fr: Cela concerne le suc jaune amer avalé, ou toute boisson qui en contient.
      sw: Hii inahusu kumeza utomvu mchungu wa njano, au kinywaji chenye utomvu huo.
      pt: Aplica-se a engolir a seiva amarela amarga, ou uma bebida que a contenha.
    sources:
      pfaf: LatinName=Aloe+arborescens
  - topic: inflammatory_bowel_disease
    level: contraindicated
    note:
      en: This applies to swallowing the bitter yellow sap, or a drink that contains it.
      fr: Cela concerne le suc jaune amer avalé, ou toute boisson qui en contient.
      sw: Hii inahusu kumeza utomvu mchungu wa njano, au kinywaji chenye utomvu huo.
      pt: Aplica-se a engolir a seiva amarela amarga, ou uma bebida que a contenha.
    sources:
      pfaf: LatinName=Aloe+arborescens
review:
  status: model_written
