scientific_name: Punica granatum
family: Lythraceae
regions: [north, east, southern]
local_names:
  en:
    pomegranate: usda_plants
  fr:
    grenadier: wiktionary2023
    grenade: wiktionary2023
  sw:
    mkomamanga: wiktionary2023
    komamanga: wiktionary2023
  pt:
    romãzeira: wiktionary2023
    romã: anvisa
  ar:
    rumman: pfaf
  xh:
    irharnate: wiktionary2023
  yo:
    pomegiraneti: wiktionary2023
  mg:
    ampongabendanitra: wiktionary2023
  af:
    granaat: unverified
summary:
  en: Pomegranate gives a refreshing fruit, and its peel makes a gargle for sore gums. The bark of
    the root and stem, an old worm remedy, can kill.
  fr: Le grenadier donne un fruit rafraîchissant dont la peau sert en gargarisme pour les gencives.
    L’écorce de la racine et du tronc, ancien vermifuge, peut tuer.
  sw: Mkomamanga huzaa tunda linaloburudisha, na ganda lake hutoa maji ya kusukutua kwa fizi. Gome
    la mzizi na shina, dawa ya zamani ya minyoo, linaweza kuua.
  pt: A romãzeira dá um fruto refrescante, cuja casca serve para bochechos nas gengivas. A casca da
    raiz e do tronco, antigo remédio para vermes, pode matar.
features:
  en: A twiggy, often spiny shrub with small, narrow, glossy leaves. The flowers are bright orange-red
    with crinkled petals. The round, leathery fruit has a crown at its tip and is packed with juicy
    red seeds.
  fr: Arbuste très ramifié, souvent épineux, aux petites feuilles étroites et luisantes. Les fleurs
    rouge orangé ont des pétales froissés. Le fruit rond et coriace porte une couronne et est rempli
    de grains rouges juteux.
  sw: Kichaka chenye vitawi vingi, mara nyingi na miiba, na majani madogo membamba yanayong'aa. Maua
    ni mekundu-machungwa yenye petali zilizokunjamana. Tunda la mviringo lina taji nchani na limejaa
    mbegu nyekundu zenye maji.
  pt: Arbusto muito ramificado, muitas vezes espinhoso, de folhas pequenas, estreitas e brilhantes.
    As flores são vermelho-alaranjadas, de pétalas enrugadas. O fruto redondo e rijo tem uma coroa
    na ponta e está cheio de bagos vermelhos.
toxicity: caution
hazards:
  - text:
      en: Do not swallow the root or stem bark. It often causes dizziness, blurred sight and trembling,
        and an overdose brings vomiting, collapse and death. Too much of the fruit peel is unsafe
        as well.
      fr: N’avalez pas l’écorce de la racine ou du tronc. Elle donne souvent vertiges, vue trouble
        et tremblements, et une surdose entraîne vomissements, malaise grave et mort. Un excès de
        peau du fruit est dangereux aussi.
      sw: Usimeze gome la mzizi wala la shina. Mara nyingi huleta kizunguzungu, kutoona vizuri na
        kutetemeka, na likizidi huleta kutapika, kuzirai na kifo. Ganda la tunda likizidi si salama
        pia.
      pt: Não engula a casca da raiz nem do tronco. Causa muitas vezes tonturas, visão turva e tremores,
        e em dose excessiva vómitos, colapso e morte. A casca do fruto em excesso também é perigosa.
    sources:
      who_v4: 'Cortex Granati: Adverse reactions'
      pfaf: LatinName=Punica+granatum; Known hazards
      tppt: P383
uses:
  - conditions: [mouth_care]
    parts: [fruit_peel]
    evidence: official_monograph
    text:
      en: The peel is an accepted remedy for inflamed gums and a sore mouth.
      fr: La peau du fruit est un remède reconnu contre l’inflammation des gencives et de la bouche.
      sw: Ganda la tunda ni dawa inayokubalika kwa fizi zilizovimba na kinywa kinachouma.
      pt: A casca do fruto é um remédio reconhecido para gengivas e boca inflamadas.
    sources:
      anvisa: Punica granatum L., p. 168
      who_v4: 'Pericarpium Granati: Medicinal uses'
  - conditions: [diarrhoea]
    parts: [fruit_peel]
    evidence: official_monograph
    text:
      en: The peel is also taken for diarrhoea. See a health worker after 3 days, or at once if there
        is fever, vomiting or blood.
      fr: La peau se prend aussi contre la diarrhée. Consultez après 3 jours, ou tout de suite en
        cas de fièvre, de vomissements ou de sang.
      sw: Ganda hutumiwa pia kwa kuhara. Mwone mhudumu wa afya baada ya siku 3, au mara moja kukiwa
        na homa, kutapika au damu.
      pt: A casca do fruto também se toma para a diarreia. Procure um profissional de saúde após 3
        dias, ou logo se houver febre, vómitos ou sangue.
    sources:
      who_v4: 'Pericarpium Granati: Medicinal uses; Warnings'
preparations:
  - conditions: [mouth_care]
    part: fruit_peel
    method: gargle
    route: mouth_rinse
    text:
      en: Steep about 1 g of broken fruit peel in 150 ml of hot water for 5 minutes.
      fr: Faites infuser environ 1 g de peau du fruit en morceaux dans 150 ml d’eau chaude pendant
        5 minutes.
      sw: Loweka karibu gramu 1 ya vipande vya ganda la tunda katika ml 150 za maji moto kwa dakika
        5.
      pt: Deixe cerca de 1 g de casca do fruto em pedaços em 150 ml de água quente durante 5 minutos.
    sources:
      anvisa: Punica granatum L., p. 168
doses:
  - conditions: [mouth_care]
    part: fruit_peel
    route: mouth_rinse
    text:
      en: Rinse or gargle with tea made from 0.9 to 1.1 g of fruit peel in 150 ml, 3 times a day,
        for no more than 15 days. Spit it out.
      fr: Rincez-vous la bouche ou gargarisez-vous avec une infusion de 0,9 à 1,1 g de peau de grenade
        dans 150 ml, 3 fois par jour, 15 jours au plus. Recrachez.
      sw: Sukutua kwa chai ya gramu 0.9 hadi 1.1 ya ganda katika ml 150, mara 3 kwa siku, kwa siku
        zisizozidi 15. Tema, usimeze.
      pt: Bocheche ou gargareje com um chá de 0,9 a 1,1 g de casca do fruto em 150 ml, 3 vezes por
        dia, no máximo 15 dias. Cuspa no fim.
    sources:
      anvisa: Punica granatum L., p. 168
contraindications:
  - topic: pregnancy
    level: contraindicated
    note:
      en: This concerns the peel and the bark. The bark is used to bring on periods.
      fr: Cela concerne la peau du fruit et l’écorce. L’écorce sert à provoquer les règles.
      sw: Hili linahusu ganda na gome. Gome hutumiwa kuleta hedhi.
      pt: Refere-se à casca do fruto e à do tronco. Esta é usada para provocar a menstruação.
    sources:
      anvisa: Punica granatum L., p. 168
      pfaf: LatinName=Punica+granatum; Medicinal uses
      who_v4: 'Pericarpium Granati: Pregnancy'
  - topic: breastfeeding
    level: contraindicated
    sources:
      anvisa: Punica granatum L., p. 168
    note:
      en: This concerns the peel and the bark.
      fr: Cela concerne la peau du fruit et l’écorce.
      sw: Hili linahusu ganda na gome.
      pt: Refere-se à casca do fruto e à do tronco.
  - topic: children
    level: contraindicated
    under_age_years: 18
    sources:
      anvisa: Punica granatum L., p. 168
    note:
      en: This concerns the peel and the bark.
      fr: Cela concerne la peau du fruit et l’écorce.
      sw: Hili linahusu ganda na gome.
      pt: Refere-se à casca do fruto e à do tronco.
  - topic: allergy
    level: contraindicated
    sources:
      anvisa: Punica granatum L., p. 168
  - topic: diabetes
    level: contraindicated
    note:
      en: This applies to extracts made with alcohol.
      fr: Cela concerne les extraits à base d'alcool.
      sw: Hii inahusu dawa iliyotengenezwa kwa kileo.
      pt: Aplica-se aos extratos feitos com álcool.
    sources:
      anvisa: Punica granatum L., p. 168
interactions:
  - drug_class: anticoagulants
    effect: possible_interaction
    text:
      en: The juice has been suspected of changing the effect of warfarin in some patients. Tell your
        clinic if you drink it often.
      fr: Le jus est soupçonné d'avoir modifié l'effet de la warfarine chez certains patients. Prévenez
        votre centre de santé si vous en buvez souvent.
      sw: Juisi yake imeshukiwa kubadilisha utendaji wa warfarin kwa baadhi ya wagonjwa. Iambie kliniki
        yako ikiwa unainywa mara nyingi.
      pt: Suspeita-se que o sumo tenha alterado o efeito da varfarina em alguns doentes. Avise o centro
        de saúde se o bebe muitas vezes.
    sources:
      norwood2015: Abstract
literature:
  norwood2015:
    short_name: Norwood 2015
    citation: Norwood DA, Parke CK, Rappa LR. A comprehensive review of potential warfarin-fruit interactions.
      J Pharm Pract 2015;28(6):561-571
    url: https://doi.org/10.1177/0897190014544823
review:
  status: model_written
