scientific_name: Ricinus communis
family: Euphorbiaceae
regions: [north, west, central, east, southern]
local_names:
  en:
    castor plant: unverified
    castor oil plant: pfaf
    castor bean: duke
    castor: unverified
    palma Christi: pfaf
  fr:
    ricin: wiktionary2023
  sw:
    mbarika: unverified
    mbono: who_v4
    nyonyo: who_v4
    mnyonyo: unverified
  pt:
    rícino: who_v4
    mamona: unverified
    carrapateira: who_v4
  ha:
    zurma: who_v4
    zirman: wikidata2016
  yo:
    lara: who_v4
    ilara: who_v4
  am:
    gulo: wikidata2016
  ar:
    kharwa: who_v4
  sn:
    mupfura: unverified
  zu:
    umhlakuva: unverified
  af:
    kasterolieboom: unverified
summary:
  en: The source of castor oil. The oil sold in pharmacies does not contain the poison, but the seeds
    do, and one seed has killed a child.
  fr: 'La plante qui donne l''huile de ricin. L''huile de pharmacie ne contient pas le poison, mais
    les graines en contiennent : une seule a tué un enfant.'
  sw: Mmea unaotoa mafuta ya mbarika. Mafuta ya duka la dawa hayana sumu hiyo, lakini mbegu zinayo,
    na mbegu moja imewahi kuua mtoto.
  pt: A planta do óleo de rícino. O óleo de farmácia não contém o veneno, mas as sementes sim, e uma
    só já matou uma criança.
features:
  en: A tall, fast-growing shrub with hollow green or red stems. The large leaves spread like a star,
    with toothed lobes. Upright spikes carry soft-spined fruit, each with three shiny, mottled seeds
    like ticks.
  fr: Grand arbuste à tiges creuses, vertes ou rouges. Les grandes feuilles en étoile ont des lobes
    dentés. Des épis dressés portent des fruits à épines molles, chacun avec trois graines luisantes
    et marbrées comme des tiques.
  sw: Kichaka kirefu chenye mashina matupu ndani, ya kijani au mekundu. Majani makubwa ni kama nyota,
    yenye kingo za meno. Matunda ya miiba laini yana mbegu tatu zinazong'aa, za madoa kama kupe.
  pt: Arbusto alto, de caules ocos, verdes ou vermelhos. As folhas grandes abrem em estrela, com lobos
    dentados. Espigas eretas dão frutos de espinhos moles, cada um com três sementes brilhantes e
    malhadas como carraças.
similar_species:
  - scientific_name: Jatropha curcas
    difference:
      en: Both are called mbono. Physic nut has shallowly lobed leaves and smooth fruit with black
        seeds. Castor has deeply cut, star-shaped leaves and spiny fruit with mottled seeds. Both
        are poisonous.
      fr: Le pourghère a des feuilles peu lobées et un fruit lisse à graines noires. Le ricin a des
        feuilles en étoile très découpées et un fruit épineux à graines marbrées. Les deux sont toxiques
        et s'appellent mbono en swahili.
      sw: Yote huitwa mbono. Mbono kaburi una majani yaliyogawanyika kidogo na tunda laini lenye mbegu
        nyeusi. Mbarika una majani kama nyota na tunda la miiba lenye mbegu za madoa. Yote ina sumu.
      pt: A purgueira tem folhas pouco lobadas e fruto liso de sementes pretas. O rícino tem folhas
        em estrela e fruto espinhoso de sementes malhadas. Ambos são venenosos e chamam-se mbono em
        suaíli.
  - scientific_name: Manihot esculenta
    difference:
      en: Cassava leaves have smooth-edged lobes, and the stem is solid and knobbly. Castor leaves
        have toothed lobes, and the stem is hollow.
      fr: Les feuilles du manioc ont des lobes à bord lisse, et sa tige est pleine et noueuse. Le
        ricin a des lobes dentés et une tige creuse.
      sw: Majani ya muhogo yana kingo laini, na shina ni gumu lenye vifundo. Majani ya mbarika yana
        meno, na shina ni tupu ndani.
      pt: As folhas da mandioca têm lobos de bordo liso, e o caule é maciço e nodoso. O rícino tem
        lobos dentados e caule oco.
toxicity: poisonous
hazards:
  - text:
      en: The seeds cause severe vomiting and diarrhoea that may be bloody, then confusion, fits,
        coma and death. The leaves are less poisonous. Never make a remedy from the seeds at home.
      fr: Les graines causent de forts vomissements et une diarrhée parfois sanglante, puis confusion,
        convulsions, coma et mort. Les feuilles sont moins toxiques. Ne faites jamais de remède maison
        avec les graines.
      sw: Mbegu husababisha kutapika sana na kuhara, hata damu, kisha kuchanganyikiwa, degedege, kupoteza fahamu na kifo. Majani pia yana sumu, ingawa si kali kama ya mbegu. Usitengeneze kamwe dawa ya mbegu nyumbani.
      pt: As sementes causam vómitos fortes e diarreia, por vezes com sangue, e depois confusão, convulsões,
        coma e morte. As folhas são menos venenosas. Nunca faça remédios caseiros com as sementes.
    sources:
      merck_plants: Symptoms
      pfaf: LatinName=Ricinus+communis; known hazards
      tppt: P321
      cpcs: toxic plant table
  - text:
      en: Even pharmacy oil can cause cramps, severe diarrhoea with loss of water and salts, and a
        rash.
      fr: Même l'huile de pharmacie peut causer des crampes, une forte diarrhée avec perte d'eau et
        de sels, et une irritation de la peau.
      sw: Hata mafuta ya duka la dawa yanaweza kuleta msokoto, kuhara sana na kupoteza maji na chumvi,
        na vipele.
      pt: Mesmo o óleo de farmácia pode causar cólicas, diarreia forte com perda de água e sais, e
        irritação da pele.
    sources:
      who_v4: 'Oleum Ricini: Adverse reactions; Warnings'
uses:
  - conditions: [constipation]
    parts: [oil]
    evidence: official_monograph
    text:
      en: Factory-made castor oil is a recognised short-term laxative. This does not apply to the
        plant or its seeds.
      fr: L'huile de ricin industrielle est un laxatif reconnu pour un usage court. Cela ne vaut ni
        pour la plante ni pour ses graines.
      sw: Mafuta ya mbarika ya kiwandani yanatambuliwa kulainisha choo kwa muda mfupi. Hii haihusu
        mmea wala mbegu zake.
      pt: O óleo de rícino de fábrica é um laxante reconhecido para uso curto. Isto não vale para
        a planta nem para as sementes.
    sources:
      who_v4: 'Oleum Ricini: Medicinal uses'
  - conditions: [headache, wound, boil]
    evidence: traditional
    text:
      en: The plant has been used for headache in Ghana and Sudan, and for sores and boils in southern
        Africa.
      fr: La plante a servi contre le mal de tête au Ghana et au Soudan, et contre les plaies et furoncles
        en Afrique australe.
      sw: Mmea umetumiwa kwa maumivu ya kichwa nchini Ghana na Sudan, na kwa vidonda na majipu kusini
        mwa Afrika.
      pt: A planta foi usada para a dor de cabeça no Gana e no Sudão, e para feridas e furúnculos
        na África Austral.
    sources:
      duke: ETHNO=989, 63803, 45123, 7817
contraindications:
  - topic: pregnancy
    level: contraindicated
    note:
      en: Even the oil can start labour or cause a miscarriage.
      fr: Même l'huile peut déclencher l'accouchement ou une fausse couche.
      sw: Hata mafuta yanaweza kuanzisha uchungu au kuharibu mimba.
      pt: Até o óleo pode provocar o parto ou um aborto.
    sources:
      who_v4: 'Oleum Ricini: Contraindications; Pregnancy'
      pfaf: LatinName=Ricinus+communis; known hazards
      sibeko2023: Table 1B
  - topic: breastfeeding
    level: contraindicated
    note:
      en: The oil passes into the milk and purges the baby.
      fr: L'huile passe dans le lait et purge le bébé.
      sw: Mafuta huingia kwenye maziwa na kumharisha mtoto.
      pt: O óleo passa para o leite e dá diarreia ao bebé.
    sources:
      who_v4: 'Oleum Ricini: Contraindications; Nursing mothers'
  - topic: children
    level: contraindicated
    under_age_years: 18
    note:
      en: This includes pharmacy castor oil as a laxative.
      fr: Cela vaut aussi pour l'huile de pharmacie comme laxatif.
      sw: Hii inahusu pia mafuta ya duka la dawa ya kulainisha choo.
      pt: Isto inclui o óleo de farmácia como laxante.
    sources:
      who_v4: 'Oleum Ricini: Contraindications'
      ema: Ricini oleum, section 4.2
  - topic: allergy
    level: contraindicated
    note:
      en: This includes pharmacy castor oil.
      fr: Cela vaut aussi pour l'huile de pharmacie.
      sw: Hii inahusu pia mafuta ya duka la dawa.
      pt: Isto inclui o óleo de farmácia.
    sources:
      who_v4: 'Oleum Ricini: Contraindications'
  - topic: biliary_disease
    level: contraindicated
    note:
      en: This includes pharmacy castor oil.
      fr: Cela vaut aussi pour l'huile de pharmacie.
      sw: Hii inahusu pia mafuta ya duka la dawa.
      pt: Isto inclui o óleo de farmácia.
    sources:
      who_v4: 'Oleum Ricini: Contraindications'
  - topic: bowel_obstruction
    level: contraindicated
    note:
      en: This includes pharmacy castor oil.
      fr: Cela vaut aussi pour l'huile de pharmacie.
      sw: Hii inahusu pia mafuta ya duka la dawa.
      pt: Isto inclui o óleo de farmácia.
    sources:
      who_v4: 'Oleum Ricini: Contraindications'
  - topic: dehydration
    level: contraindicated
    note:
      en: This includes pharmacy castor oil.
      fr: Cela vaut aussi pour l'huile de pharmacie.
      sw: Hii inahusu pia mafuta ya duka la dawa.
      pt: Isto inclui o óleo de farmácia.
    sources:
      who_v4: 'Oleum Ricini: Contraindications'
  - topic: inflammatory_bowel_disease
    level: contraindicated
    note:
      en: This includes pharmacy castor oil.
      fr: Cela vaut aussi pour l'huile de pharmacie.
      sw: Hii inahusu pia mafuta ya duka la dawa.
      pt: Isto inclui o óleo de farmácia.
    sources:
      who_v4: 'Oleum Ricini: Contraindications'
  - topic: undiagnosed_abdominal_pain
    level: contraindicated
    note:
      en: This includes pharmacy castor oil.
      fr: Cela vaut aussi pour l'huile de pharmacie.
      sw: Hii inahusu pia mafuta ya duka la dawa.
      pt: Isto inclui o óleo de farmácia.
    sources:
      who_v4: 'Oleum Ricini: Contraindications'
interactions:
  - drug_class: cardiac_glycosides
    effect: possible_interaction
    text:
      en: Castor oil drains water and salts, which makes harm from digoxin more likely.
      fr: L'huile de ricin fait perdre eau et sels, ce qui augmente les risques de la digoxine.
      sw: Mafuta ya mbarika hupoteza maji na chumvi mwilini, na kuongeza hatari ya madhara ya digoksini.
      pt: O óleo de rícino faz perder água e sais, o que aumenta os riscos da digoxina.
    sources:
      who_v4: 'Oleum Ricini: Drug interactions'
  - drug_class: antiarrhythmics
    effect: possible_interaction
    text:
      en: Long use of castor oil drains potassium, which changes how these medicines act on the heart. They may also work less well.
      fr: Un usage prolongé de l'huile de ricin fait perdre du potassium, ce qui modifie l'action de ces médicaments sur le cœur. Ils peuvent aussi être moins efficaces.
      sw: Matumizi marefu ya mafuta ya mbarika hupunguza potasiamu, na hivyo kubadili jinsi dawa hizi zinavyofanya kazi kwenye moyo. Nguvu ya dawa hizi inaweza pia kupungua.
      pt: O uso prolongado de óleo de rícino faz perder potássio, o que altera a ação destes medicamentos no coração. Podem também ficar menos eficazes.
    sources:
      who_v4: 'Oleum Ricini: Drug interactions'
      ema: Ricini oleum, section 4.5
  - drug_class: diuretics
    effect: possible_interaction
    text:
      en: With these medicines, castor oil can make the body lose more potassium. They may also work less well.
      fr: Avec ces médicaments, l'huile de ricin peut aggraver la perte de potassium. Ils peuvent aussi être moins efficaces.
      sw: Pamoja na dawa hizi, mafuta ya mbarika yanaweza kuufanya mwili upoteze potasiamu nyingi zaidi. Nguvu ya dawa hizi inaweza pia kupungua.
      pt: Com estes medicamentos, o óleo de rícino pode aumentar a perda de potássio. Podem também ficar menos eficazes.
    sources:
      who_v4: 'Oleum Ricini: Drug interactions'
      ema: Ricini oleum, section 4.5
  - drug_class: corticosteroids
    effect: possible_interaction
    text:
      en: With these medicines, castor oil can make the body lose more potassium. They may also work less well.
      fr: Avec ces médicaments, l'huile de ricin peut aggraver la perte de potassium. Ils peuvent aussi être moins efficaces.
      sw: Pamoja na dawa hizi, mafuta ya mbarika yanaweza kuufanya mwili upoteze potasiamu nyingi zaidi. Nguvu ya dawa hizi inaweza pia kupungua.
      pt: Com estes medicamentos, o óleo de rícino pode aumentar a perda de potássio. Podem também ficar menos eficazes.
    sources:
      who_v4: 'Oleum Ricini: Drug interactions'
      ema: Ricini oleum, section 4.5
literature:
  merck_plants:
    short_name: Merck Manual
    citation: 'Quick Facts: Plant Poisoning. Merck Manual, Consumer Version.'
    url: https://merckmanuals.com/home/quick-facts-injuries-and-poisoning/poisoning/plant-poisoning
review:
  status: model_written
