scientific_name: Leonotis nepetifolia
family: Lamiaceae
synonyms: [Leonotis nepetaefolia]
regions: [west, central, east, southern]
local_names:
  en:
    lion's ear: unverified
    klip dagga: unverified
    Christmas candlestick: usda_plants
  fr:
    gros bouton: unverified
    pompon soldat: unverified
  pt:
    cordão-de-frade: unverified
    cordão-de-são-francisco: unverified
  af:
    klipdagga: unverified
  yo:
    iku ekun: unverified
    ṣẹpuṣẹpu: wiktionary2023
  lg:
    kifumufumu: unverified
summary:
  en: Lion's ear is a tall weed with prickly flower balls, used in folk medicine for fever and the
    skin. It has been used to end pregnancies.
  fr: Le gros bouton est une grande herbe à boules de fleurs piquantes, employée en médecine populaire
    contre la fièvre et pour la peau. Il a servi à interrompre des grossesses.
  sw: Leonotis hii ni gugu refu lenye mipira ya maua inayochoma, linalotumiwa kijadi kwa homa na ngozi.
    Limetumiwa kutoa mimba.
  pt: O cordão-de-frade é uma erva alta com bolas de flores que picam, usada na medicina popular para
    a febre e a pele. Tem sido usado para interromper a gravidez.
features:
  en: An upright annual, 1 to 3 m tall, with a grooved, square stem. The soft, broad, toothed leaves
    grow in pairs on long stalks. The stem runs through round, prickly balls from which furry orange
    flowers poke out.
  fr: Annuelle dressée de 1 à 3 m, à tige carrée et sillonnée. Les feuilles larges, molles et dentées
    vont par paires sur de longs pétioles. La tige traverse des boules piquantes d'où sortent des
    fleurs orange velues.
  sw: Mmea wima wa msimu, wa mita 1 hadi 3, wenye shina la pembe nne. Majani mapana laini yenye meno
    huota kwa jozi kwenye vikonyo virefu. Shina hupita katikati ya mipira inayochoma, inayotoa maua
    ya rangi ya chungwa yenye manyoya.
  pt: Planta anual direita, de 1 a 3 m, com caule quadrado e sulcado. As folhas largas, macias e dentadas
    nascem aos pares, com pé comprido. O caule atravessa bolas espinhosas de onde saem flores peludas
    cor de laranja.
similar_species:
  - scientific_name: Leonotis leonurus
    difference:
      en: Wild dagga is a woody shrub with long, narrow leaves.
      fr: La queue-de-lion est un arbuste à feuilles longues et étroites.
      sw: Aina hii ni kichaka kigumu chenye majani marefu membamba.
      pt: O rabo-de-leão é um arbusto lenhoso de folhas compridas e estreitas.
toxicity: caution
hazards:
  - text:
      en: Records from Madagascar say that it dulls the mind and loosens the bowels.
      fr: Des sources de Madagascar le disent narcotique et laxatif.
      sw: Kumbukumbu za Madagaska zinasema hulewesha na kulainisha choo.
      pt: Registos de Madagáscar dizem que entorpece e solta o intestino.
    sources:
      duke: ETHNO=34304, 31544
uses:
  - conditions: [fever, common_cold]
    evidence: traditional
    text:
      en: It is used for fever in Madagascar, and elsewhere for colds.
      fr: On l'emploie contre la fièvre à Madagascar, et ailleurs contre le rhume.
      sw: Hutumiwa kwa homa nchini Madagaska, na kwingineko kwa mafua.
      pt: Usa-se para a febre em Madagáscar, e noutros lugares para a constipação.
    sources:
      duke: ETHNO=24765, 67189
  - conditions: [skin_complaints, wound]
    evidence: traditional
    text:
      en: People also use it for skin complaints and wounds.
      fr: On s'en sert aussi contre les problèmes de peau et les plaies.
      sw: Watu pia hulitumia kwa matatizo ya ngozi na vidonda.
      pt: Também se usa para problemas de pele e feridas.
    sources:
      duke: ETHNO=76777, 59068
  - conditions: [malaria]
    evidence: traditional
    text:
      en: Folk use for malaria is on record.
      fr: Un usage populaire contre le paludisme est rapporté.
      sw: Matumizi ya jadi kwa malaria yamerekodiwa.
      pt: Há registo de uso popular para a malária.
    sources:
      duke: ETHNO=33150
contraindications:
  - topic: pregnancy
    level: contraindicated
    note:
      en: It has been used to end pregnancies.
      fr: La plante a été utilisée pour interrompre des grossesses.
      sw: Mmea huu umetumiwa kutoa mimba.
      pt: A planta tem sido usada para interromper a gravidez.
    sources:
      duke: ETHNO=228, 229, 21734
review:
  status: model_written
