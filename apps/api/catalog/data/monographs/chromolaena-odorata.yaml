scientific_name: Chromolaena odorata
family: Asteraceae
synonyms: [Eupatorium odoratum]
regions: [west, central, east, southern]
local_names:
  en:
    Siam weed: unverified
    Awolowo leaf: unverified
    Acheampong leaf: unverified
    triffid weed: unverified
    Jack in the bush: usda_plants
  fr:
    herbe du Laos: unverified
    Sékou Touré: unverified
  pt:
    cromolena: unverified
  yo:
    ewe Akintola: unverified
    ewe Awolowo: unverified
  ak:
    Acheampong: unverified
  zu:
    usandanezwe: unverified
summary:
  en: 'This invasive roadside bush is best known as first aid for bleeding cuts. Do not drink it:
    it contains substances that can cause cancer.'
  fr: 'Ce buisson envahissant des bords de route est surtout connu comme premier soin des coupures
    qui saignent. Ne le buvez pas : il contient des substances qui peuvent causer le cancer.'
  sw: 'Kichaka hiki vamizi cha kando ya barabara kinajulikana zaidi kama huduma ya kwanza kwa majeraha
    yanayotoka damu. Usikinywe: kina kemikali zinazoweza kusababisha saratani.'
  pt: 'Este arbusto invasor das bermas é conhecido sobretudo como primeiro socorro em cortes que sangram.
    Não o beba: contém substâncias que podem causar cancro.'
features:
  en: A tangled shrub, 2 to 3 m tall, with branches in opposite pairs. The triangular leaves have
    three strong veins and coarse teeth, and smell sharp when crushed. Tufted white or pale mauve
    flower heads cover it in the dry season.
  fr: Buisson enchevêtré de 2 à 3 m, aux rameaux opposés. Les feuilles triangulaires ont trois fortes
    nervures, de grosses dents et une odeur piquante une fois froissées. Des houppes blanches ou mauve
    pâle le couvrent en saison sèche.
  sw: Kichaka kilichosokotana cha mita 2 hadi 3, chenye matawi kwa jozi. Majani ya pembetatu yana
    mishipa mitatu mikubwa, meno makubwa na harufu kali yakifikichwa. Vishada vya maua meupe au ya
    zambarau hafifu hukifunika wakati wa kiangazi.
  pt: Arbusto emaranhado, de 2 a 3 m, com ramos opostos. As folhas triangulares têm três nervuras
    fortes, dentes grossos e cheiro intenso quando esmagadas. Tufos de flores brancas ou lilases cobrem-no
    na estação seca.
similar_species:
  - scientific_name: Lantana camara
    difference:
      en: Poisonous lantana has prickly square stems, rough leaves, brightly coloured flowers and
        black berries.
      fr: Le lantanier, toxique, a des tiges carrées épineuses, des feuilles rêches, des fleurs aux
        couleurs vives et des baies noires.
      sw: Lantana yenye sumu ina mashina ya pembe nne yenye miiba, majani yanayokwaruza, maua ya rangi
        kali na matunda meusi.
      pt: A lantana, venenosa, tem caules quadrados com picos, folhas ásperas, flores de cores vivas
        e bagas pretas.
toxicity: caution
hazards:
  - text:
      en: The plant is reported to contain pyrrolizidine alkaloids, poisons that can cause cancer.
      fr: La plante contiendrait des alcaloïdes pyrrolizidiniques, des poisons qui peuvent causer
        un cancer.
      sw: Mmea huu unaripotiwa kuwa na alkaloidi za pyrrolizidine, sumu zinazoweza kusababisha saratani.
      pt: Há relatos de que a planta contém alcaloides pirrolizidínicos, venenos que podem causar
        cancro.
    sources:
      wikipedia2012: Introduction; Toxicity
uses:
  - conditions: [wound, burn, skin_complaints]
    evidence: traditional
    text:
      en: It is traditionally used to stop bleeding, and on wounds, burns and skin infections.
      fr: La tradition l'emploie pour arrêter le sang, et sur les plaies, les brûlures et les infections
        de la peau.
      sw: Kwa jadi hutumiwa kuzuia damu, na kwenye majeraha, michomo na maambukizi ya ngozi.
      pt: A tradição usa-o para estancar o sangue e em feridas, queimaduras e infeções da pele.
    sources:
      obiorah2025: Abstract
      chromolaena_review: Abstract
  - conditions: [diabetes]
    evidence: traditional
    text:
      en: Folk medicine also records it for diabetes.
      fr: La médecine populaire le cite aussi pour le diabète.
      sw: Tiba ya jadi imekirekodi pia kwa kisukari.
      pt: A medicina popular regista-o também para a diabetes.
    sources:
      duke: ETHNO=16021
contraindications:
  - topic: pregnancy
    level: contraindicated
    note:
      en: It is traditionally taken to bring on periods, so it may harm a pregnancy.
      fr: 'La tradition l''emploie pour déclencher les règles : cela peut nuire à une grossesse.'
      sw: Kwa jadi hutumiwa kuleta hedhi, hivyo unaweza kudhuru mimba.
      pt: A tradição usa esta planta para provocar a menstruação, pelo que pode prejudicar a gravidez.
    sources:
      duke: ETHNO=21667, 81231
literature:
  wikipedia2012:
    short_name: Wikipedia
    citation: Wikipedia. Chromolaena odorata, revision of 22 March 2012
    url: https://en.wikipedia.org/wiki/Chromolaena_odorata?oldid=483316912
  obiorah2025:
    short_name: Obiorah 2025
    citation: Obiorah PC et al. Phytochemical, wound healing and toxicological profiles of the methanol
      extract of Chromolaena odorata leaves. Trends in Natural Products Research 2025;6(2):164-173
    url: https://doi.org/10.61594/tnpr.v6(2).2025.131
  chromolaena_review:
    short_name: Chromolaena review
    citation: Review of the wound-healing property of Chromolaena odorata. PubMed Central PMC5414454
    url: https://pmc.ncbi.nlm.nih.gov/articles/PMC5414454
review:
  status: model_written
