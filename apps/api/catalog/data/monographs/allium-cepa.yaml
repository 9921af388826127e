scientific_name: Allium cepa
family: Amaryllidaceae
regions: [north, west, central, east, southern]
local_names:
  en:
    onion: pfaf
    garden onion: usda_plants
  fr:
    oignon: moreau_fr
  sw:
    kitunguu: wikidata2016
    kitunguu maji: unverified
  pt:
    cebola: wikidata2016
  ha:
    albasa: wiktionary2023
  yo:
    alubosa: wiktionary2023
  ig:
    yabasi: unverified
  wo:
    soble: wiktionary2023
  ak:
    gyeene: unverified
  zu:
    u-anyanisi: wiktionary2023
  xh:
    itswele: wikidata2016
  af:
    ui: wikidata2016
  am:
    shinkurt: unverified
    key shinkurt: unverified
  ar:
    basal: unverified
  so:
    basal: wikidata2016
  ki:
    gĩtũngũrũ: wiktionary2023
  ny:
    anyezi: wiktionary2023
  mg:
    tongolo: wiktionary2023
  ln:
    litungulu: unverified
summary:
  en: The kitchen onion is also a household remedy for a poor appetite and for coughs. Some people
    react to it with a rash or a runny nose.
  fr: L'oignon de cuisine est aussi un remède familial contre le manque d'appétit et la toux. Certaines
    personnes y réagissent par une éruption ou le nez qui coule.
  sw: Kitunguu cha jikoni pia ni dawa ya nyumbani ya kukosa hamu ya kula na kikohozi. Baadhi ya watu
    hupata upele au kamasi wakikitumia.
  pt: A cebola da cozinha é também remédio caseiro para a falta de apetite e a tosse. Algumas pessoas
    reagem com erupção na pele ou pingo no nariz.
features:
  en: A single layered bulb in a papery red, brown or white skin. The leaves are hollow tubes, and
    the small whitish flowers form a ball. Every part smells of onion when cut.
  fr: Bulbe unique en couches, sous une pelure rouge, brune ou blanche. Les feuilles sont des tubes
    creux et les petites fleurs blanchâtres forment une boule. Tout sent l'oignon à la coupe.
  sw: Kitunguu kimoja chenye tabaka ndani ya ganda jembamba jekundu, kahawia au jeupe. Majani ni mirija,
    na maua madogo meupe huunda mpira. Kila sehemu hunuka kitunguu ikikatwa.
  pt: Um só bolbo em camadas, com casca fina vermelha, castanha ou branca. As folhas são tubos ocos
    e as pequenas flores esbranquiçadas formam uma bola. Tudo cheira a cebola ao cortar.
similar_species:
  - scientific_name: Boophone disticha
    difference:
      en: This deadly wild bulb is much larger, sits half above the ground, has a fan of flat leaves
        and has no onion or garlic smell. Never eat a wild bulb.
      fr: Ce bulbe sauvage mortel est bien plus gros, sort à moitié de terre, porte un éventail de
        feuilles plates et ne sent ni l'oignon ni l'ail. Ne mangez jamais un bulbe sauvage.
      sw: Kitunguu hiki cha porini kinaua. Ni kikubwa zaidi, nusu yake iko juu ya ardhi, kina majani
        bapa kama feni na hakinuki kitunguu. Kamwe usile kitunguu cha porini.
      pt: Este bolbo bravo mortal é muito maior, fica meio fora da terra, tem um leque de folhas achatadas
        e não cheira a cebola nem a alho. Nunca coma um bolbo bravo.
toxicity: caution
hazards:
  - text:
      en: Frequent handling can cause eczema of the hands, and allergy can inflame the nose and eyes.
        Large amounts have poisoned animals, above all dogs.
      fr: Le manipuler souvent peut donner un eczéma des mains, et l'allergie peut irriter le nez
        et les yeux. De grandes quantités ont empoisonné des animaux, surtout des chiens.
      sw: Kukishika mara kwa mara kunaweza kuleta ukurutu mikononi, na mzio unaweza kuwasha pua na
        macho. Kiasi kikubwa kimewadhuru wanyama, hasa mbwa.
      pt: Mexer-lhe com frequência pode causar eczema nas mãos, e a alergia pode inflamar o nariz
        e os olhos. Grandes quantidades já envenenaram animais, sobretudo cães.
    sources:
      who_v1: 'Bulbus Allii Cepae: Adverse reactions'
      pfaf: LatinName=Allium+cepa
      cpcs: toxic plant table
      tppt: P790
uses:
  - conditions: [loss_of_appetite]
    parts: [bulb]
    evidence: clinical_data
    text:
      en: WHO lists loss of appetite among the uses of onion that studies in people support.
      fr: L'OMS range le manque d'appétit parmi les usages de l'oignon appuyés par des études chez
        l'être humain.
      sw: WHO inataja kukosa hamu ya kula kati ya matumizi ya kitunguu yanayoungwa mkono na tafiti
        kwa watu.
      pt: A OMS inclui a falta de apetite entre os usos da cebola apoiados por estudos em pessoas.
    sources:
      who_v1: 'Bulbus Allii Cepae: Medicinal uses'
  - conditions: [cough, common_cold]
    evidence: traditional
    text:
      en: It is an old remedy for coughs and colds, used in Egypt to loosen phlegm.
      fr: C'est un vieux remède contre la toux et le rhume, employé en Égypte pour dégager les glaires.
      sw: Ni dawa ya zamani ya kikohozi na mafua, inayotumiwa Misri kulainisha makohozi.
      pt: É um velho remédio para a tosse e a constipação, usado no Egito para soltar a expetoração.
    sources:
      pfaf: LatinName=Allium+cepa
      duke: ETHNO=56542
  - conditions: [diabetes, hypertension, asthma]
    parts: [bulb]
    evidence: traditional
    text:
      en: Diabetes, high blood pressure and asthma appear among its recorded uses.
      fr: Le diabète, l'hypertension et l'asthme figurent parmi ses usages rapportés.
      sw: Kisukari, shinikizo la juu la damu na pumu ni miongoni mwa matumizi yaliyorekodiwa.
      pt: A diabetes, a tensão alta e a asma constam dos seus usos registados.
    sources:
      who_v1: 'Bulbus Allii Cepae: Medicinal uses'
preparations:
  - conditions: [loss_of_appetite]
    part: bulb
    method: eaten
    route: internal
    text:
      en: The bulb is eaten fresh or dried.
      fr: Le bulbe se mange frais ou séché.
      sw: Kitunguu huliwa kibichi au kikiwa kimekaushwa.
      pt: O bolbo come-se fresco ou seco.
    sources:
      who_v1: 'Bulbus Allii Cepae: Medicinal uses, Posology'
doses:
  - conditions: [loss_of_appetite]
    part: bulb
    route: internal
    text:
      en: By mouth, 50 g of fresh onion or 20 g of dried onion in a day.
      fr: Par la bouche, 50 g d'oignon frais ou 20 g d'oignon séché par jour.
      sw: Kwa kula, gramu 50 za kitunguu kibichi au gramu 20 za kilichokaushwa kwa siku.
      pt: Por via oral, 50 g de cebola fresca ou 20 g de cebola seca por dia.
    sources:
      who_v1: 'Bulbus Allii Cepae: Posology'
contraindications:
  - topic: allergy
    level: contraindicated
    sources:
      who_v1: 'Bulbus Allii Cepae: Contraindications'
  - topic: pregnancy
    level: contraindicated
    note:
      en: This concerns onion as a remedy, which is traditionally taken to bring on periods, and not
        onion in meals.
      fr: Cela concerne l'oignon pris comme remède, que la tradition emploie pour déclencher les règles,
        et non l'oignon des repas.
      sw: Hii inahusu kitunguu kama dawa, ambacho kwa jadi hutumiwa kuleta hedhi, si kitunguu cha
        kwenye chakula.
      pt: Refere-se à cebola como remédio, que a tradição usa para provocar a menstruação, e não à
        cebola das refeições.
    sources:
      who_v1: 'Bulbus Allii Cepae: Medicinal uses'
      duke: ETHNO=70000
interactions:
  - drug_class: antidiabetics
    effect: possible_interaction
    text:
      en: Onion remedies may disturb the control of blood sugar by medicines.
      fr: Les remèdes à l'oignon peuvent perturber le contrôle du sucre sanguin par les médicaments.
      sw: Dawa za kitunguu zinaweza kuvuruga udhibiti wa sukari kwa dawa za kisukari.
      pt: Os remédios de cebola podem perturbar o controlo do açúcar no sangue pelos medicamentos.
    sources:
      pfaf: LatinName=Allium+cepa
review:
  status: model_written
