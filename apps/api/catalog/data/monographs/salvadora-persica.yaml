scientific_name: Salvadora persica
family: Salvadoraceae
regions: [north, west, east, southern]
local_names:
  en:
    toothbrush tree: unverified
    miswak: jassoma2019
    mustard tree: duke
  fr:
    arbre brosse à dents: unverified
    siwak: unverified
    souak: unverified
  sw:
    mswaki: unverified
    msuaki: unverified
  pt:
    miswak: unverified
  ar:
    arak: jassoma2019
    siwak: jassoma2019
  ha:
    ashuwaki: wikidata2016
  so:
    caday: unverified
  af:
    kerriebos: unverified
summary:
  en: The twigs of this dry-land shrub are the miswak, a natural toothbrush. Trials show that it cleans
    teeth well, but the way it is used matters for the gums.
  fr: Les rameaux de cet arbuste des terres sèches donnent le siwak, une brosse à dents naturelle.
    Des essais montrent qu’il nettoie bien, mais la façon de s’en servir compte pour les gencives.
  sw: Vitawi vya kichaka hiki cha maeneo makavu ndivyo mswaki wa asili. Majaribio yanaonyesha kuwa
    husafisha meno vizuri, lakini namna ya kuutumia ni muhimu kwa fizi.
  pt: Os ramos deste arbusto de terras secas são o miswak, uma escova de dentes natural. Ensaios mostram
    que limpa bem, mas a forma de o usar conta para as gengivas.
features:
  en: An evergreen shrub or small tree with a crooked trunk and pale, drooping branches. The smooth,
    slightly fleshy leaves grow in pairs. Loose sprays of tiny greenish flowers give small, glassy
    berries that turn pink to dark red.
  fr: Arbuste ou petit arbre toujours vert, au tronc tordu et aux branches pâles et retombantes. Les
    feuilles lisses, un peu charnues, poussent par paires. De minuscules fleurs verdâtres donnent
    de petites baies translucides, roses puis rouge foncé.
  sw: Kichaka au mti mdogo usiopukutika majani, wenye shina lililopinda na matawi meupe yanayoning'inia.
    Majani laini na manene kidogo huota mawili mawili. Maua madogo ya kijani huzaa vitunda vinavyong'aa,
    vya waridi hadi vyekundu.
  pt: Arbusto ou pequena árvore sempre verde, de tronco torto e ramos claros e pendentes. As folhas
    lisas, um pouco carnudas, nascem aos pares. Flores minúsculas esverdeadas dão bagas translúcidas,
    de cor rosa a vermelho-escuro.
toxicity: caution
hazards:
  - text:
      en: Shrinking gums are reported more often in people who use the stick, probably because of
        how they brush.
      fr: Le recul des gencives est plus souvent signalé chez ceux qui utilisent le bâtonnet, sans
        doute à cause de leur façon de brosser.
      sw: Kurudi nyuma kwa fizi huripotiwa zaidi kwa watumiaji wa kijiti hiki, huenda kwa sababu ya
        namna wanavyosugua.
      pt: A retração das gengivas é mais relatada em quem usa o pau, provavelmente pela forma de escovar.
    sources:
      siwak_review2021: Abstract
  - text:
      en: In Sudan and elsewhere the plant is recorded as raising blisters on the skin.
      fr: Au Soudan et ailleurs, on note que la plante fait lever des cloques sur la peau.
      sw: Nchini Sudan na kwingineko mmea umerekodiwa kusababisha malengelenge kwenye ngozi.
      pt: No Sudão e noutros lugares há registo de que a planta faz bolhas na pele.
    sources:
      duke: ETHNO=80231, 54928
uses:
  - conditions: [mouth_care]
    parts: [stem]
    evidence: clinical_data
    text:
      en: It cleans teeth in Egypt, Sudan, Tanzania and Mozambique. In a three-week trial of 78 people,
        both the stick and an ordinary toothbrush reduced plaque, and gums improved with the stick.
        Mouthwashes made from the plant also reduce plaque.
      fr: Il sert à nettoyer les dents en Égypte, au Soudan, en Tanzanie et au Mozambique. Dans un
        essai de trois semaines sur 78 personnes, le bâtonnet comme la brosse ordinaire ont réduit
        la plaque, et les gencives allaient mieux avec le bâtonnet. Les bains de bouche tirés de la
        plante réduisent aussi la plaque.
      sw: Hutumiwa kusafisha meno Misri, Sudan, Tanzania na Msumbiji. Katika jaribio la wiki tatu
        kwa watu 78, kijiti na mswaki wa kawaida vyote vilipunguza utando wa meno, na fizi ziliimarika
        kwa kijiti. Dawa za kusukutua za mmea huu pia hupunguza utando.
      pt: Limpa os dentes no Egito, no Sudão, na Tanzânia e em Moçambique. Num ensaio de três semanas
        com 78 pessoas, o pau e a escova comum reduziram a placa, e as gengivas melhoraram com o pau.
        Os bochechos feitos com a planta também reduzem a placa.
    sources:
      miswak_trial2023: Abstract
      jassoma2019: Abstract
      duke: ETHNO=15181, 15183, 15184, 15182
  - conditions: [cough, indigestion, joint_pain]
    evidence: traditional
    text:
      en: Folk medicine also uses the plant for cough, indigestion and aching joints.
      fr: La médecine populaire emploie aussi la plante contre la toux, l’indigestion et les rhumatismes.
      sw: Tiba za jadi hutumia mmea huu pia kwa kikohozi, kuvimbiwa na maumivu ya viungo.
      pt: A medicina popular também usa a planta para a tosse, a má digestão e o reumatismo.
    sources:
      duke: ETHNO=14163, 20512, 41583
preparations:
  - conditions: [mouth_care]
    part: stem
    method: chewed
    route: mouth_rinse
    text:
      en: A stick is chewed and used like a toothbrush. Some parts of the mouth are hard to reach
        with it, and many people use an ordinary brush as well.
      fr: On mâche un bâtonnet et on s’en sert comme d’une brosse. Certaines zones de la bouche sont
        difficiles à atteindre, et beaucoup utilisent aussi une brosse ordinaire.
      sw: Kijiti hutafunwa na kutumiwa kupiga mswaki. Baadhi ya sehemu za kinywa ni vigumu kuzifikia,
        na wengi hutumia pia mswaki wa kawaida.
      pt: Masca-se um pau e usa-se como escova. Algumas zonas da boca são difíceis de alcançar, e
        muitos usam também uma escova comum.
    sources:
      miswak_trial2023: Abstract
      siwak_review2021: Abstract
contraindications:
  - topic: pregnancy
    level: contraindicated
    note:
      en: 'This concerns swallowing the plant as a medicine: it has been used to bring on periods.'
      fr: 'Cela concerne la plante avalée comme remède : elle a servi à provoquer les règles.'
      sw: 'Hili linahusu kumeza mmea kama dawa: umetumiwa kuleta hedhi.'
      pt: 'Refere-se a engolir a planta como remédio: já foi usada para provocar a menstruação.'
    sources:
      duke: ETHNO=21471
literature:
  jassoma2019:
    short_name: Jassoma 2019
    citation: 'Jassoma E, Baeesa L, Sabbagh H. The antiplaque/anticariogenic efficacy of Salvadora
      persica (Miswak) mouthrinse in comparison to that of chlorhexidine: a systematic review and
      meta-analysis. BMC Oral Health 2019;19:64'
    url: https://doi.org/10.1186/s12903-019-0741-5
  siwak_review2021:
    short_name: Siwak review 2021
    citation: Scoping review of siwak practice and its effect on periodontal health. BMC Oral Health
      2021. PMCID PMC8641788
    url: https://pmc.ncbi.nlm.nih.gov/articles/PMC8641788/
  miswak_trial2023:
    short_name: Miswak trial 2023
    citation: 'Effectiveness of Salvadora persica toothbrush and Salvadora persica chewing stick in
      plaque and gingivitis control: a randomized control trial. BMC Complementary Medicine and Therapies
      2023'
    url: https://doi.org/10.1186/s12906-023-04295-z
review:
  status: model_written
