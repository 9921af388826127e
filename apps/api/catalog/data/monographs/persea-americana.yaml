scientific_name: Persea americana
family: Lauraceae
synonyms: [Persea gratissima]
regions: [west, central, east, southern]
local_names:
  en:
    avocado: usda_plants
    avocado pear: pfaf
  fr:
    avocatier: wiktionary2023
    avocat: pfaf
  sw:
    mparachichi: wikidata2016
    parachichi: wiktionary2023
  pt:
    abacateiro: anvisa
    abacate: wiktionary2023
    pera-abacate: unverified
  ki:
    mũkorobia: wiktionary2023
  af:
    avokado: wikidata2016
  ak:
    paya: pfaf
  ig:
    ube oyibo: pfaf
  mg:
    zavoka: unverified
summary:
  en: The ripe avocado is a nourishing food, and the leaves make a tea that increases urine. The seed,
    unripe fruit and young leaves can be poisonous.
  fr: L’avocat mûr est un aliment nourrissant, et les feuilles donnent une tisane qui fait uriner.
    Le noyau, le fruit vert et les jeunes feuilles peuvent être toxiques.
  sw: Parachichi bivu ni chakula chenye lishe, na majani hutoa chai inayoongeza mkojo. Kokwa, tunda
    bichi na majani machanga vinaweza kuwa na sumu.
  pt: O abacate maduro é um alimento nutritivo, e as folhas dão um chá que faz urinar. O caroço, o
    fruto verde e as folhas novas podem ser tóxicos.
features:
  en: An evergreen tree with large, oval, leathery leaves that are reddish when young and paler underneath.
    Small yellow-green flowers give pear-shaped green or purple fruits that hang on long stalks, each
    with one big seed.
  fr: Arbre toujours vert aux grandes feuilles ovales et coriaces, rougeâtres quand elles sont jeunes,
    plus pâles dessous. De petites fleurs jaune-vert donnent des fruits en poire, verts ou violets,
    pendus à de longues tiges, avec un seul gros noyau.
  sw: Mti wenye majani makubwa magumu ya umbo la yai, mekundu yakiwa machanga na hafifu upande wa
    chini. Maua madogo ya njano-kijani huzaa matunda ya kijani au zambarau yanayoning'inia, kila moja
    na kokwa moja kubwa.
  pt: Árvore sempre verde de folhas grandes, ovais e rijas, avermelhadas quando novas e mais claras
    por baixo. Pequenas flores amarelo-esverdeadas dão frutos em forma de pera, verdes ou roxos, de
    pé comprido, com um só caroço grande.
toxicity: caution
hazards:
  - text:
      en: Do not eat the seed or unripe fruit, or brew the youngest leaves. The leaf and seed contain
        cyanide, and ground seed is used as rat poison. The fruit and extracts may lower blood pressure.
      fr: Ne mangez ni le noyau ni le fruit vert, et n’infusez pas les plus jeunes feuilles. La feuille
        et le noyau contiennent du cyanure, et le noyau moulu sert de mort-aux-rats. Le fruit et les
        extraits peuvent faire baisser la tension.
      sw: Usile kokwa wala tunda bichi, na usitumie majani machanga kwa chai. Jani na kokwa vina sianidi,
        na kokwa lililosagwa hutumiwa kama sumu ya panya. Tunda na dondoo vinaweza kushusha shinikizo
        la damu.
      pt: Não coma o caroço nem o fruto verde, e não faça chá das folhas mais novas. A folha e o caroço
        contêm cianeto, e o caroço moído serve de veneno para ratos. O fruto e os extratos podem baixar
        a tensão.
    sources:
      pfaf: LatinName=Persea+americana; Known hazards; Medicinal uses
      anvisa: Persea americana Mill., p. 150
      cpcs: Toxic plant table
uses:
  - conditions: [urinary_complaints]
    parts: [leaf]
    evidence: official_monograph
    text:
      en: Brazil's official formulary accepts the leaf tea to increase the flow of urine in minor
        urinary complaints.
      fr: Le formulaire officiel du Brésil admet la tisane de feuilles pour faire uriner davantage
        en cas de petits troubles urinaires.
      sw: Mwongozo rasmi wa Brazili unakubali chai ya majani kuongeza mkojo katika matatizo madogo
        ya njia ya mkojo.
      pt: O formulário oficial do Brasil aceita o chá das folhas para aumentar a urina em queixas
        urinárias ligeiras.
    sources:
      anvisa: Persea americana Mill., p. 150
  - conditions: [nutrition, skin_complaints]
    parts: [fruit]
    evidence: traditional
    text:
      en: The ripe pulp is eaten as a strengthening food and spread on the skin to soothe it.
      fr: La pulpe mûre se mange pour reprendre des forces et s’étale sur la peau pour l’apaiser.
      sw: Nyama ya tunda bivu huliwa kwa lishe na hupakwa kwenye ngozi kuituliza.
      pt: A polpa madura come-se para dar forças e espalha-se na pele para a acalmar.
    sources:
      pfaf: LatinName=Persea+americana; Medicinal uses
  - conditions: [hypertension, diabetes]
    evidence: traditional
    text:
      en: Folk use for high blood pressure and diabetes is on record.
      fr: Un usage populaire contre l’hypertension et le diabète est rapporté.
      sw: Matumizi ya jadi kwa shinikizo la juu la damu na kisukari yamerekodiwa.
      pt: Há registo de uso popular na tensão alta e na diabetes.
    sources:
      pfaf: LatinName=Persea+americana; Medicinal uses
      duke: ETHNO=29014, 16064
preparations:
  - conditions: [urinary_complaints]
    part: leaf
    method: infusion
    route: internal
    text:
      en: Steep 0.4 to 0.6 g of mature leaf in 150 ml of hot water for 5 minutes.
      fr: Faites infuser 0,4 à 0,6 g de feuille adulte dans 150 ml d’eau chaude pendant 5 minutes.
      sw: Loweka gramu 0.4 hadi 0.6 ya majani yaliyokomaa katika ml 150 za maji moto kwa dakika 5.
      pt: Deixe 0,4 a 0,6 g de folha adulta em 150 ml de água quente durante 5 minutos.
    sources:
      anvisa: Persea americana Mill., p. 150
doses:
  - conditions: [urinary_complaints]
    part: leaf
    route: internal
    text:
      en: Drink 150 ml of tea made with 0.4 to 0.6 g of leaf, 3 to 6 times a day, for no more than
        30 days. See a doctor if symptoms continue.
      fr: Buvez 150 ml de tisane faite avec 0,4 à 0,6 g de feuille, 3 à 6 fois par jour, 30 jours
        au plus. Voyez un médecin si les troubles persistent.
      sw: Kunywa ml 150 za chai ya gramu 0.4 hadi 0.6 ya majani, mara 3 hadi 6 kwa siku, kwa siku
        zisizozidi 30. Mwone daktari dalili zikiendelea.
      pt: Beba 150 ml de chá feito com 0,4 a 0,6 g de folha, 3 a 6 vezes por dia, no máximo 30 dias.
        Vá ao médico se os sintomas continuarem.
    sources:
      anvisa: Persea americana Mill., p. 150
contraindications:
  - topic: pregnancy
    level: contraindicated
    note:
      en: This concerns the leaves, bark and unripe fruit, which have been used to bring on periods
        or abortion.
      fr: Cela concerne les feuilles, l’écorce et le fruit vert, employés pour provoquer les règles
        ou l’avortement.
      sw: Hili linahusu majani, gome na tunda bichi, ambavyo vimetumiwa kuleta hedhi au kutoa mimba.
      pt: Refere-se às folhas, à casca e ao fruto verde, já usados para provocar a menstruação ou
        o aborto.
    sources:
      anvisa: Persea americana Mill., p. 150
      pfaf: LatinName=Persea+americana; Medicinal uses
      duke: ETHNO=63575
  - topic: breastfeeding
    level: contraindicated
    note:
      en: The leaf may reduce the milk.
      fr: La feuille peut diminuer le lait.
      sw: Majani yanaweza kupunguza maziwa.
      pt: A folha pode reduzir o leite.
    sources:
      anvisa: Persea americana Mill., p. 150
  - topic: children
    level: contraindicated
    under_age_years: 18
    sources:
      anvisa: Persea americana Mill., p. 150
    note:
      en: This concerns the leaf taken as a medicine.
      fr: Cela concerne la feuille prise comme remède.
      sw: Hili linahusu majani yanayotumiwa kama dawa.
      pt: Refere-se à folha tomada como remédio.
  - topic: allergy
    level: contraindicated
    sources:
      anvisa: Persea americana Mill., p. 150
interactions:
  - drug_class: antidepressants
    effect: possible_interaction
    text:
      en: With MAO inhibitors, the leaf may cause a dangerous rise in blood pressure. Do not combine
        them.
      fr: Avec les IMAO, la feuille peut provoquer une hausse dangereuse de la tension. Ne les associez
        pas.
      sw: Pamoja na dawa za aina ya MAOI, majani yanaweza kupandisha shinikizo la damu kwa hatari.
        Usivitumie pamoja.
      pt: Com os IMAO, a folha pode causar uma subida perigosa da tensão. Não os junte.
    sources:
      anvisa: Persea americana Mill., p. 150
  - drug_class: anticoagulants
    effect: possible_interaction
    text:
      en: It may strengthen warfarin, with a risk of bleeding.
      fr: Il peut renforcer l'effet de la warfarine, avec un risque de saignement.
      sw: Inaweza kuongeza nguvu ya warfarin, na kuleta hatari ya kuvuja damu.
      pt: Pode reforçar o efeito da varfarina, com risco de hemorragia.
    sources:
      anvisa: Persea americana Mill., p. 150
review:
  status: model_written
