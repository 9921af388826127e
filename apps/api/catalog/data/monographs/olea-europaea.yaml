scientific_name: Olea europaea
family: Oleaceae
regions: [north, east, southern]
local_names:
  en:
    olive: pfaf
    African olive: pfaf
    wild olive: unverified
    olive leaf: unverified
  fr:
    olivier: moreau_fr
    olive: pfaf
  sw:
    mzeituni: wiktionary2023
    zeituni: wiktionary2023
  pt:
    oliveira: wiktionary2023
    azeitona: wiktionary2023
  ar:
    zaytoun: unverified
    zitoun: unverified
  am:
    weira: unverified
  af:
    olienhout: unverified
    olyf: wikidata2016
  zu:
    umnquma: unverified
  xh:
    umnquma: unverified
  ki:
    mutamaiyu: unverified
  ha:
    zaitun: wiktionary2023
summary:
  en: The olive tree gives an oil for food and skin, and leaves for a tea that increases urine. The
    leaf tea is not for people with heart or kidney disease.
  fr: L'olivier donne une huile pour la table et la peau, et des feuilles pour une tisane qui fait
    uriner. Cette tisane ne convient pas en cas de maladie du cœur ou des reins.
  sw: Mzeituni hutoa mafuta ya chakula na ngozi, na majani ya chai inayoongeza mkojo. Chai ya majani
    haifai kwa wenye ugonjwa wa moyo au figo.
  pt: A oliveira dá azeite para a comida e a pele, e folhas para um chá que faz urinar. O chá das
    folhas não é para quem tem doença do coração ou dos rins.
features:
  en: An evergreen tree with a grey, often twisted trunk. The narrow, leathery leaves grow in pairs,
    grey-green above and silvery or golden beneath. Tiny cream flowers give oval fruits with one stone,
    which ripen purple-black.
  fr: Arbre toujours vert, au tronc gris souvent tordu. Les feuilles étroites et coriaces vont par
    paires, gris-vert dessus, argentées ou dorées dessous. De minuscules fleurs crème donnent des
    fruits ovales à noyau, noir violacé à maturité.
  sw: Mti usiopukutisha majani, wenye shina la kijivu ambalo mara nyingi limejisokota. Majani membamba
    magumu huota kwa jozi, ya kijivu-kijani juu na ya fedha au dhahabu chini. Maua madogo hutoa matunda
    yenye kokwa moja, meusi yakiiva.
  pt: Árvore sempre verde, de tronco cinzento, muitas vezes retorcido. As folhas estreitas e rijas
    nascem aos pares, verde-acinzentadas por cima e prateadas ou douradas por baixo. Flores miúdas
    dão frutos ovais com um caroço, pretos quando maduros.
similar_species:
  - scientific_name: Nerium oleander
    difference:
      en: Deadly oleander has longer leaves, usually in threes and green beneath, with big pink or
        white flowers and long pods.
      fr: Le laurier-rose, mortel, a des feuilles plus longues, souvent par trois et vertes dessous,
        de grandes fleurs roses ou blanches et de longues gousses.
      sw: Oleanda, yenye sumu ya kuua, ina majani marefu zaidi, kwa kawaida matatu matatu na ya kijani
        chini, maua makubwa ya waridi au meupe na maganda marefu.
      pt: O loendro, mortal, tem folhas mais compridas, em geral às três e verdes por baixo, grandes
        flores rosa ou brancas e vagens compridas.
toxicity: caution
hazards:
  - text:
      en: Olive pollen can set off a runny nose or asthma in people who are allergic to it.
      fr: Le pollen d'olivier peut faire couler le nez ou déclencher de l'asthme chez les personnes
        allergiques.
      sw: Chavua ya mzeituni inaweza kuleta mafua au pumu kwa wenye mzio.
      pt: O pólen da oliveira pode causar pingo no nariz ou asma em pessoas alérgicas.
    sources:
      anvisa: Olea europaea L., p. 141
uses:
  - conditions: [urinary_complaints]
    parts: [leaf]
    evidence: official_monograph
    text:
      en: The leaves are used to pass more urine when the body holds a little extra water, but only
        after a doctor has ruled out serious illness.
      fr: Les feuilles servent à uriner davantage en cas de légère rétention d'eau, mais seulement
        si un médecin a écarté une maladie grave.
      sw: Majani hutumiwa kuongeza mkojo mwili unapohifadhi maji kidogo ya ziada, lakini baada tu
        ya daktari kuthibitisha hakuna ugonjwa mkubwa.
      pt: As folhas usam-se para urinar mais quando há ligeira retenção de líquidos, mas só depois
        de um médico excluir doença grave.
    sources:
      anvisa: Olea europaea L., p. 141
  - conditions: [constipation, itch]
    parts: [oil]
    evidence: traditional
    text:
      en: The oil is swallowed as a laxative and is used to soothe itchy skin.
      fr: L'huile se prend comme laxatif et sert à calmer la peau qui démange.
      sw: Mafuta hunywewa kulainisha choo na hutumiwa kutuliza ngozi inayowasha.
      pt: O azeite toma-se como laxante e usa-se para acalmar a comichão na pele.
    sources:
      pfaf: LatinName=Olea+europaea; medicinal uses
  - conditions: [hypertension, malaria]
    parts: [leaf, bark]
    evidence: traditional
    text:
      en: The leaves have been taken for high blood pressure, and the bark for malaria.
      fr: Les feuilles ont été prises contre l'hypertension, l'écorce contre le paludisme.
      sw: Majani yametumiwa kwa presha, na gome kwa malaria.
      pt: As folhas têm sido tomadas para a tensão alta, e a casca para a malária.
    sources:
      pfaf: LatinName=Olea+europaea; medicinal uses
      duke: ETHNO=72312
preparations:
  - conditions: [urinary_complaints]
    part: leaf
    method: decoction
    route: internal
    text:
      en: Dried, chopped leaves are boiled until a third of the water has gone.
      fr: On fait bouillir les feuilles sèches coupées jusqu'à ce que l'eau ait réduit d'un tiers.
      sw: Majani makavu yaliyokatwa huchemshwa hadi theluthi ya maji iishe.
      pt: Fervem-se as folhas secas e cortadas até a água reduzir um terço.
    sources:
      anvisa: Olea europaea L., p. 141, Fórmula 1
  - conditions: [itch]
    part: oil
    method: applied
    route: external
    text:
      en: The oil is rubbed on the itchy skin.
      fr: On masse la peau qui démange avec l'huile.
      sw: Mafuta hupakwa kwenye ngozi inayowasha.
      pt: Esfrega-se o azeite na pele com comichão.
    sources:
      pfaf: LatinName=Olea+europaea; medicinal uses
doses:
  - conditions: [urinary_complaints]
    part: leaf
    route: internal
    text:
      en: For mild water retention that a doctor has checked, boil 5 g of dried leaf in 150 ml of
        water down to 100 ml. Drink this morning and evening, for 2 to 4 weeks. See the doctor again
        if you are no better in 1 week.
      fr: Pour une légère rétention d'eau vue par un médecin, faites réduire 5 g de feuilles sèches
        dans 150 ml d'eau jusqu'à 100 ml. Buvez cette quantité matin et soir, pendant 2 à 4 semaines.
        Revoyez le médecin si cela ne va pas mieux après 1 semaine.
      sw: Kwa maji kidogo ya ziada mwilini yaliyochunguzwa na daktari, chemsha gramu 5 za majani makavu
        katika mililita 150 za maji hadi zibaki 100. Kunywa kiasi hicho asubuhi na jioni, kwa wiki
        2 hadi 4. Rudi kwa daktari usipopata nafuu katika wiki 1.
      pt: Para ligeira retenção de líquidos vista por um médico, ferva 5 g de folha seca em 150 ml
        de água até ficarem 100 ml. Beba esta quantidade de manhã e à noite, durante 2 a 4 semanas.
        Volte ao médico se não melhorar em 1 semana.
    sources:
      anvisa: Olea europaea L., p. 141, Fórmula 1
contraindications:
  - topic: pregnancy
    level: contraindicated
    note:
      en: This applies to remedies made from the leaves.
      fr: Cela concerne les remèdes à base de feuilles.
      sw: Onyo hili linahusu dawa za majani.
      pt: Isto aplica-se aos remédios feitos com as folhas.
    sources:
      anvisa: Olea europaea L., p. 141
  - topic: breastfeeding
    level: contraindicated
    note:
      en: This applies to remedies made from the leaves.
      fr: Cela concerne les remèdes à base de feuilles.
      sw: Onyo hili linahusu dawa za majani.
      pt: Isto aplica-se aos remédios feitos com as folhas.
    sources:
      anvisa: Olea europaea L., p. 141
  - topic: children
    level: contraindicated
    under_age_years: 18
    note:
      en: This applies to remedies made from the leaves.
      fr: Cela concerne les remèdes à base de feuilles.
      sw: Onyo hili linahusu dawa za majani.
      pt: Isto aplica-se aos remédios feitos com as folhas.
    sources:
      anvisa: Olea europaea L., p. 141
  - topic: heart_disease
    level: contraindicated
    note:
      en: This applies to remedies made from the leaves.
      fr: Cela concerne les remèdes à base de feuilles.
      sw: Onyo hili linahusu dawa za majani.
      pt: Isto aplica-se aos remédios feitos com as folhas.
    sources:
      anvisa: Olea europaea L., p. 141
  - topic: kidney_disease
    level: contraindicated
    note:
      en: This applies to remedies made from the leaves.
      fr: Cela concerne les remèdes à base de feuilles.
      sw: Onyo hili linahusu dawa za majani.
      pt: Isto aplica-se aos remédios feitos com as folhas.
    sources:
      anvisa: Olea europaea L., p. 141
  - topic: allergy
    level: contraindicated
    sources:
      anvisa: Olea europaea L., p. 141
interactions:
  - drug_class: diuretics
    effect: possible_interaction
    text:
      en: If you take water tablets, ask a doctor before using the leaves, which also increase urine.
      fr: Si vous prenez un diurétique, demandez l'avis d'un médecin avant d'utiliser les feuilles,
        qui font aussi uriner.
      sw: Ikiwa unatumia dawa za kuongeza mkojo, muulize daktari kabla ya kutumia majani, kwa kuwa
        nayo huongeza mkojo.
      pt: Se toma diuréticos, fale com um médico antes de usar as folhas, que também fazem urinar.
    sources:
      anvisa: Olea europaea L., p. 141
  - drug_class: antidiabetics
    effect: possible_interaction
    text:
      en: It may lower blood sugar. Ask a health worker before taking it with diabetes medicine.
      fr: La plante peut faire baisser le sucre dans le sang. Demandez l'avis d'un agent de santé
        avant de l'associer à un médicament du diabète.
      sw: Mmea huu unaweza kushusha sukari ya damu. Muulize mhudumu wa afya kabla ya kuutumia pamoja
        na dawa za kisukari.
      pt: A planta pode baixar o açúcar no sangue. Fale com um profissional de saúde antes de a tomar
        com medicamentos para a diabetes.
    sources:
      pfaf: LatinName=Olea+europaea; medicinal uses
review:
  status: model_written
