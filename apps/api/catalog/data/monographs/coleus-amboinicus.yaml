scientific_name: Coleus amboinicus
family: Lamiaceae
synonyms: [Plectranthus amboinicus, Coleus aromaticus]
regions: [west, central, east, southern]
local_names:
  en:
    Indian borage: unverified
    Mexican mint: usda_plants
    Cuban oregano: unverified
    country borage: unverified
  fr:
    gros thym: unverified
    gros thym antillais: unverified
    gros baume: unverified
  pt:
    hortelã-grossa: unverified
    hortelã-da-folha-grossa: unverified
    malvarisco: unverified
summary:
  en: A fleshy pot herb with a strong smell of oregano, kept at home for coughs. Little is documented
    about its safety as a remedy.
  fr: Une herbe charnue à forte odeur d'origan, que l'on garde en pot contre la toux. Sa sécurité
    comme remède est peu documentée.
  sw: Mmea mnene wenye harufu kali ya oregano, hupandwa nyumbani kwa ajili ya kikohozi. Usalama wake
    kama dawa haujaandikwa vya kutosha.
  pt: Uma erva carnuda com forte cheiro a orégão, que se tem em casa para a tosse. Há pouca informação
    sobre a sua segurança como remédio.
features:
  en: A sprawling herb with brittle, hairy stems. The thick, velvety leaves grow in pairs and are
    almost round, with scalloped edges. Small pale lilac flowers form rings along a spike.
  fr: Herbe étalée aux tiges velues et cassantes. Les feuilles épaisses et veloutées, par paires,
    sont presque rondes, à bord festonné. De petites fleurs lilas pâle forment des anneaux le long
    d'un épi.
  sw: Mmea unaosambaa wenye mashina yenye manyoya yanayovunjika kirahisi. Majani manene na laini huota
    kwa jozi, karibu ya mviringo, yenye kingo za mawimbi. Maua madogo ya zambarau hafifu huunda duara
    kwenye shada.
  pt: Erva espalhada, de caules peludos e quebradiços. As folhas grossas e aveludadas nascem aos pares
    e são quase redondas, de margem ondulada. Pequenas flores lilás-claras formam anéis ao longo de
    uma espiga.
similar_species:
  - scientific_name: Coleus barbatus
    difference:
      en: This relative is taller, with longer, thinner leaves, large blue flowers and no oregano
        smell.
      fr: Ce parent est plus haut, à feuilles plus longues et plus minces, à grandes fleurs bleues,
        sans odeur d'origan.
      sw: Mmea huu wa jamii moja ni mrefu zaidi, wenye majani marefu na membamba zaidi, maua makubwa
        ya buluu na hauna harufu ya oregano.
      pt: Este parente é mais alto, de folhas mais compridas e finas, com grandes flores azuis e sem
        cheiro a orégão.
toxicity: caution
hazards:
  - text:
      en: One folk record describes the plant as intoxicating.
      fr: Un relevé populaire décrit la plante comme enivrante.
      sw: Kumbukumbu moja ya jadi inaueleza mmea huu kuwa unalevya.
      pt: Um registo popular descreve a planta como inebriante.
    sources:
      duke: ETHNO=72691
uses:
  - conditions: [cough, common_cold]
    evidence: traditional
    text:
      en: Folk medicine uses it for coughs and colds.
      fr: La médecine populaire l'emploie contre la toux et le rhume.
      sw: Tiba ya jadi huutumia kwa kikohozi na mafua.
      pt: A medicina popular usa-a na tosse e na constipação.
    sources:
      duke: ETHNO=13778, 12185
  - conditions: [indigestion, flatulence, stomach_pain]
    evidence: traditional
    text:
      en: It is also taken for indigestion, wind and stomach ache.
      fr: On la prend aussi contre l'indigestion, les gaz et les maux de ventre.
      sw: Hutumiwa pia kwa chakula kutosagika, gesi na maumivu ya tumbo.
      pt: Toma-se também para a indigestão, os gases e a dor de barriga.
    sources:
      duke: ETHNO=20337, 10434, 47344
review:
  status: model_written
