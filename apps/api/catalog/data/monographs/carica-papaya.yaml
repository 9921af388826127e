scientific_name: Carica papaya
family: Caricaceae
regions: [west, central, east, southern]
local_names:
  en:
    papaya: usda_plants
    pawpaw: duke
    paw paw: unverified
  fr:
    papayer: wikidata2016
    papaye: wiktionary2023
  sw:
    mpapai: wikidata2016
    papai: freedict_swh
  pt:
    papaieira: unverified
    mamoeiro: wiktionary2023
    papaia: wiktionary2023
    mamão: wikidata2016
  yo:
    ibepe: unverified
  ha:
    gwanda: wiktionary2023
  ig:
    okwuru bekee: unverified
    okwuru ezi: unverified
  ak:
    borofere: unverified
    brofre: unverified
  wo:
    pàppaaya: wiktionary2023
  bm:
    manje: wiktionary2023
  lg:
    eppaapaali: unverified
  ln:
    payipayi: unverified
  af:
    papaja: wikidata2016
  so:
    babaay: wikidata2016
  zu:
    uphopho: unverified
summary:
  en: Ripe papaya is a wholesome food and a mild laxative. The green fruit, milky sap, leaves and
    roots are much stronger, and can end a pregnancy.
  fr: La papaye mûre est un bon aliment et un laxatif doux. Le fruit vert, le latex, les feuilles
    et les racines sont bien plus forts et peuvent interrompre une grossesse.
  sw: Papai bivu ni chakula kizuri na hulainisha choo. Papai bichi, utomvu, majani na mizizi vina
    nguvu zaidi, na vinaweza kuharibu mimba.
  pt: A papaia madura é um bom alimento e um laxante suave. O fruto verde, o látex, as folhas e as
    raízes são muito mais fortes e podem interromper a gravidez.
features:
  en: A soft, usually unbranched trunk marked with leaf scars carries a crown of huge, deeply cut
    leaves on long hollow stalks. Fruits hang straight from the trunk and ripen orange, with many
    black seeds. Green parts bleed white sap.
  fr: Un tronc tendre, en général sans branches et marqué de cicatrices, porte une couronne de très
    grandes feuilles découpées, à long pétiole creux. Les fruits pendent du tronc et deviennent orange,
    avec de nombreuses graines noires. Les parties vertes laissent couler un lait blanc.
  sw: Shina laini, kwa kawaida bila matawi na lenye makovu ya majani, hubeba majani makubwa yaliyogawanyika
    kwenye vikonyo virefu vyenye uwazi. Matunda huning'inia shinani na huiva kuwa rangi ya chungwa,
    yenye mbegu nyingi nyeusi. Sehemu mbichi hutoa utomvu mweupe.
  pt: Um tronco mole, quase sempre sem ramos e marcado de cicatrizes, sustenta uma copa de folhas
    enormes e recortadas, de pé comprido e oco. Os frutos pendem do tronco e ficam cor de laranja,
    com muitas sementes pretas. As partes verdes deitam leite branco.
similar_species:
  - scientific_name: Ricinus communis
    difference:
      en: The poisonous castor plant has similar hand-shaped leaves, but they are finely toothed.
        It branches, has no milky sap and bears spiny capsules.
      fr: Le ricin, toxique, a des feuilles en main semblables, mais finement dentées. Il se ramifie,
        n'a pas de lait blanc et porte des capsules épineuses.
      sw: Mbarika wenye sumu una majani kama kiganja pia, lakini yana meno madogo. Una matawi, hauna
        utomvu mweupe na huzaa vibumba vyenye miiba.
      pt: O rícino, venenoso, tem folhas parecidas, em forma de mão, mas finamente dentadas. Ramifica-se,
        não tem leite branco e dá cápsulas espinhosas.
toxicity: caution
hazards:
  - text:
      en: The sap of the green fruit can damage the gullet in large amounts, and may be unsafe on
        the skin. Swallowed sap is a strong purge.
      fr: En grande quantité, le latex du fruit vert peut abîmer l'œsophage, et il n'est pas sans
        risque sur la peau. Avalé, le latex purge fortement.
      sw: Utomvu wa papai bichi kwa wingi unaweza kuharibu umio, na huenda si salama kwenye ngozi.
        Utomvu ukimezwa huharisha sana.
      pt: Em grande quantidade, o látex do fruto verde pode lesar o esófago, e pode não ser seguro
        na pele. Engolido, o látex é um purgante forte.
    sources:
      medlineplus_papaya: Is it safe?
      pfaf: LatinName=Carica+papaya
  - text:
      en: Leaf extract can cause nausea and vomiting. Older leaves contain carpaine, which may affect
        the nerves.
      fr: L'extrait de feuilles peut donner des nausées et des vomissements. Les vieilles feuilles
        contiennent de la carpaïne, qui peut agir sur les nerfs.
      sw: Dawa ya majani inaweza kuleta kichefuchefu na kutapika. Majani yaliyokomaa yana carpaine,
        inayoweza kuathiri neva.
      pt: O extrato das folhas pode causar náuseas e vómitos. As folhas velhas contêm carpaína, que
        pode afetar os nervos.
    sources:
      medlineplus_papaya: Is it safe?
      pfaf: LatinName=Carica+papaya
uses:
  - conditions: [constipation, indigestion]
    parts: [fruit]
    evidence: traditional
    text:
      en: The ripe fruit gently loosens the bowels. Papaya is also taken to help digestion.
      fr: Le fruit mûr relâche doucement l'intestin. On prend aussi la papaye pour aider la digestion.
      sw: Papai bivu hulainisha choo taratibu. Papai hutumiwa pia kusaidia usagaji wa chakula.
      pt: O fruto maduro solta o intestino com suavidade. A papaia toma-se também para ajudar a digestão.
    sources:
      pfaf: LatinName=Carica+papaya
  - conditions: [intestinal_worms]
    parts: [seed, leaf]
    evidence: traditional
    text:
      en: Seeds and leaves are a traditional remedy for threadworms and roundworms.
      fr: Les graines et les feuilles sont un remède traditionnel contre les oxyures et les ascaris.
      sw: Mbegu na majani ni dawa ya jadi ya minyoo ya tumbo.
      pt: As sementes e as folhas são um remédio tradicional contra oxiúros e lombrigas.
    sources:
      pfaf: LatinName=Carica+papaya
  - conditions: [wound]
    parts: [leaf]
    evidence: traditional
    text:
      en: The leaves serve as a dressing for wounds.
      fr: Les feuilles servent de pansement pour les plaies.
      sw: Majani hutumiwa kufunga majeraha.
      pt: As folhas servem de penso para feridas.
    sources:
      pfaf: LatinName=Carica+papaya
  - conditions: [malaria, diabetes, hypertension]
    parts: [leaf, fruit]
    evidence: traditional
    text:
      en: The leaves are recorded for malaria, and the fruit for diabetes and high blood pressure.
      fr: Les feuilles sont citées pour le paludisme, et le fruit pour le diabète et l'hypertension.
      sw: Majani yamerekodiwa kwa malaria, na tunda kwa kisukari na shinikizo la juu la damu.
      pt: As folhas estão registadas para a malária, e o fruto para a diabetes e a tensão alta.
    sources:
      pfaf: LatinName=Carica+papaya
  - conditions: [low_milk_supply]
    parts: [leaf, fruit]
    evidence: traditional
    text:
      en: In West and Central Africa it is reported as a way to increase breast milk. Green fruit
        is not advised while breastfeeding.
      fr: En Afrique de l'Ouest et du Centre, elle est citée pour augmenter le lait maternel. Le fruit
        vert est déconseillé pendant l'allaitement.
      sw: Afrika Magharibi na Kati imeripotiwa kutumiwa kuongeza maziwa ya mama. Papai bichi halishauriwi
        wakati wa kunyonyesha.
      pt: Na África Ocidental e Central é referida para aumentar o leite materno. O fruto verde é
        desaconselhado durante a amamentação.
    sources:
      sibeko2023: Table 1C
preparations:
  - conditions: [constipation]
    part: fruit
    method: eaten
    route: internal
    text:
      en: Eat the fruit fully ripe, not green.
      fr: Mangez le fruit bien mûr, pas vert.
      sw: Kula papai lililoiva kabisa, si bichi.
      pt: Coma o fruto bem maduro, não verde.
    sources:
      pfaf: LatinName=Carica+papaya
      medlineplus_papaya: Is it safe?
  - conditions: [wound]
    part: leaf
    method: applied
    route: external
    text:
      en: The leaves are laid over the wound.
      fr: Les feuilles sont posées sur la plaie.
      sw: Majani huwekwa juu ya jeraha.
      pt: As folhas colocam-se sobre a ferida.
    sources:
      pfaf: LatinName=Carica+papaya
contraindications:
  - topic: pregnancy
    level: contraindicated
    note:
      en: This applies to the green fruit, sap, leaves and roots, which are reported to cause miscarriage
        or start labour.
      fr: Cela concerne le fruit vert, le latex, les feuilles et les racines, signalés comme provoquant
        une fausse couche ou l'accouchement.
      sw: Hii inahusu papai bichi, utomvu, majani na mizizi, ambavyo vimeripotiwa kuharibu mimba au
        kuanzisha uchungu.
      pt: Aplica-se ao fruto verde, ao látex, às folhas e às raízes, referidos como causa de aborto
        ou de início do parto.
    sources:
      pfaf: LatinName=Carica+papaya
      sibeko2023: Table 1B
      duke: ETHNO=166, 20768
  - topic: breastfeeding
    level: contraindicated
    note:
      en: This applies to the green fruit and papain products.
      fr: Cela concerne le fruit vert et les produits à la papaïne.
      sw: Hii inahusu papai bichi na bidhaa za papaini.
      pt: Aplica-se ao fruto verde e aos produtos de papaína.
    sources:
      lechosa: Contraindications; Drug interactions
  - topic: children
    level: contraindicated
    under_age_years: 12
    note:
      en: This applies to papaya remedies, which lack safety data. Ripe fruit is an ordinary food.
      fr: Cela concerne les remèdes au papayer, faute de données de sécurité. Le fruit mûr est un
        aliment ordinaire.
      sw: Hii inahusu dawa za mpapai, zisizo na taarifa za usalama. Papai bivu ni chakula cha kawaida.
      pt: Aplica-se aos remédios de papaieira, por falta de dados de segurança. O fruto maduro é um
        alimento comum.
    sources:
      lechosa: Contraindications; Drug interactions
  - topic: allergy
    level: contraindicated
    sources:
      drugs_papaya: Contraindications
interactions:
  - drug_class: anticoagulants
    effect: possible_interaction
    text:
      en: Papain, the enzyme of the green fruit, may cause heavy bleeding with warfarin.
      fr: La papaïne, enzyme du fruit vert, peut causer de forts saignements avec la warfarine.
      sw: Papaini, kimeng'enya cha papai bichi, inaweza kusababisha kutokwa damu nyingi pamoja na
        warfarin.
      pt: A papaína, enzima do fruto verde, pode causar hemorragia forte com a varfarina.
    sources:
      lechosa: Contraindications; Drug interactions
      norwood2015: Abstract
literature:
  medlineplus_papaya:
    short_name: 'MedlinePlus: Papaya'
    citation: MedlinePlus, US National Library of Medicine. Papaya
    url: https://medlineplus.gov/druginfo/natural/488.html
  lechosa:
    short_name: Health Encyclopedia
    citation: Health Encyclopedia. Lechosa (Carica papaya), Dominican medicinal plants
    url: https://healthencyclopedia.net/lechosa
  norwood2015:
    short_name: Norwood 2015
    citation: Norwood DA, Parke CK, Rappa LR. A comprehensive review of potential warfarin-fruit interactions.
      J Pharm Pract 2015;28(6):561-571
    url: https://doi.org/10.1177/0897190014544823
  drugs_papaya:
    short_name: 'Drugs.com: Papaya'
    citation: 'Drugs.com. Papaya: clinical overview'
    url: https://www.drugs.com/npp/papaya.html
review:
  status: model_written
