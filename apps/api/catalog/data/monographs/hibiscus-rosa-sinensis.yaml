scientific_name: Hibiscus rosa-sinensis
family: Malvaceae
regions: [north, west, central, east, southern]
local_names:
  en:
    Chinese hibiscus: pfaf
    hibiscus: unverified
    garden hibiscus: unverified
    China rose: pfaf
    shoe flower: pfaf
  fr:
    rose de Chine: unverified
    hibiscus: unverified
  sw:
    haibiskasi: unverified
  pt:
    rosa-da-china: wiktionary2023
    hibisco: unverified
    mimo-de-vênus: wiktionary2023
summary:
  en: This is the big-flowered hibiscus of hedges, not the plant that makes bissap or zobo. Do not
    take it when pregnant or trying for a baby.
  fr: C'est l'hibiscus à grandes fleurs des haies, et non la plante du bissap. N'en prenez pas si
    vous êtes enceinte ou souhaitez l'être.
  sw: Hii ni haibiskasi ya maua makubwa inayopandwa kama uzio, si mmea wa choya au rosela. Usiitumie
    ukiwa mjamzito au ukitafuta mtoto.
  pt: Este é o hibisco de flores grandes das sebes, e não a planta do bissap. Não o tome se está grávida
    ou quer engravidar.
features:
  en: A woody shrub with glossy, oval, coarsely toothed leaves. The large flowers, most often red,
    have five petals and a long column that sticks out, dusted with yellow pollen.
  fr: Arbuste à feuilles ovales, luisantes et grossièrement dentées. Les grandes fleurs, le plus souvent
    rouges, ont cinq pétales et une longue colonne saillante couverte de pollen jaune.
  sw: Kichaka chenye majani ya yai yanayong'aa, yenye meno makubwa. Maua makubwa, mara nyingi mekundu,
    yana petali tano na mrija mrefu unaotokeza wenye chavua ya njano.
  pt: Arbusto lenhoso de folhas ovais, brilhantes e dentadas. As flores grandes, quase sempre vermelhas,
    têm cinco pétalas e uma coluna comprida e saliente, com pólen amarelo.
similar_species:
  - scientific_name: Hibiscus sabdariffa
    difference:
      en: Roselle has red stems, narrow leaf lobes, small pale flowers and a fleshy red calyx.
      fr: Le bissap a des tiges rouges, des feuilles à lobes étroits, de petites fleurs pâles et un
        calice rouge charnu.
      sw: Rosela ina mashina mekundu, majani ya ndewe nyembamba, maua madogo ya rangi hafifu na kikombe
        chekundu kinene.
      pt: A rosela tem caules vermelhos, folhas de lobos estreitos, flores pequenas e claras e um
        cálice vermelho carnudo.
toxicity: caution
hazards:
  - text:
      en: The flowers may bring on periods, and the plant is recorded as a cause of abortion.
      fr: Les fleurs peuvent déclencher les règles, et la plante est citée comme abortive.
      sw: Maua yanaweza kuleta hedhi, na mmea umerekodiwa kuwa hutoa mimba.
      pt: As flores podem provocar a menstruação, e a planta está registada como abortiva.
    sources:
      pfaf: LatinName=Hibiscus+rosa-sinensis; medicinal uses
      duke: ETHNO=217, 218, 21703
uses:
  - conditions: [cough, fever]
    parts: [flower, root]
    evidence: traditional
    text:
      en: The flowers are taken for cough and fever, and the slippery root for coughs.
      fr: Les fleurs se prennent contre la toux et la fièvre, la racine gluante contre la toux.
      sw: Maua hutumiwa kwa kikohozi na homa, na mzizi wenye utelezi kwa kikohozi.
      pt: As flores tomam-se para a tosse e a febre, e a raiz viscosa para a tosse.
    sources:
      pfaf: LatinName=Hibiscus+rosa-sinensis; medicinal uses
      duke: ETHNO=13918, 24660
  - conditions: [boil, skin_complaints]
    parts: [flower]
    evidence: traditional
    text:
      en: The flowers are also used for boils and sores.
      fr: Les fleurs s'emploient aussi contre les furoncles et les plaies.
      sw: Maua pia hutumiwa kwa majipu na vidonda.
      pt: As flores também se usam para furúnculos e chagas.
    sources:
      pfaf: LatinName=Hibiscus+rosa-sinensis; medicinal uses
      duke: ETHNO=7695
preparations:
  - conditions: [fever]
    part: flower
    method: infusion
    route: internal
    text:
      en: A tea of the flowers is given as a cooling drink.
      fr: L'infusion des fleurs se donne comme boisson rafraîchissante.
      sw: Chai ya maua hutolewa kama kinywaji cha kupoza mwili.
      pt: O chá das flores dá-se como bebida refrescante.
    sources:
      pfaf: LatinName=Hibiscus+rosa-sinensis; medicinal uses
contraindications:
  - topic: pregnancy
    level: contraindicated
    note:
      en: It has been used to end pregnancies.
      fr: La plante a été utilisée pour interrompre des grossesses.
      sw: Mmea huu umetumiwa kutoa mimba.
      pt: A planta tem sido usada para interromper a gravidez.
    sources:
      pfaf: LatinName=Hibiscus+rosa-sinensis; known hazards
      duke: ETHNO=217, 218, 63562
  - topic: trying_to_conceive
    level: contraindicated
    sources:
      pfaf: LatinName=Hibiscus+rosa-sinensis; known hazards
review:
  status: model_written
