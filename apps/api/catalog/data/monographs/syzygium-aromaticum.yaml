scientific_name: Syzygium aromaticum
family: Myrtaceae
synonyms: [Eugenia caryophyllata, Eugenia caryophyllus]
regions: [east]
local_names:
  en:
    clove: usda_plants
    cloves: pfaf
  fr:
    giroflier: wiktionary2023
    clou de girofle: wiktionary2023
    girofle: wiktionary2023
  sw:
    mkarafuu: wiktionary2023
    karafuu: wiktionary2023
  pt:
    cravinho: wiktionary2023
    cravo-da-índia: wiktionary2023
  mg:
    jirofo: wiktionary2023
  ha:
    kanumfari: pfaf
  yo:
    kanafuru: unverified
  ak:
    pepre: unverified
  ar:
    qurunful: unverified
    qronfel: pfaf
  am:
    krinfud: unverified
  af:
    naeltjies: wikidata2016
  wo:
    xorompolle: unverified
summary:
  en: 'Cloves are dried flower buds, a kitchen spice and an old remedy for toothache. Clove oil is
    far stronger than the spice: a spoonful can badly poison a small child.'
  fr: 'Le clou de girofle est un bouton de fleur séché, à la fois épice et vieux remède contre le
    mal de dents. Son huile est bien plus forte que l’épice : une cuillerée peut gravement empoisonner
    un jeune enfant.'
  sw: 'Karafuu ni vichipukizi vya maua vilivyokaushwa, kiungo cha jikoni na dawa ya zamani ya jino.
    Mafuta ya karafuu ni makali kuliko kiungo: kijiko kimoja kinaweza kumdhuru vibaya mtoto mdogo.'
  pt: 'O cravinho é um botão de flor seco, tempero e velho remédio para a dor de dentes. O óleo é
    muito mais forte do que a especiaria: uma colher pode envenenar gravemente uma criança pequena.'
features:
  en: A cone-shaped evergreen tree with glossy, paired leaves that are pink when young and smell of
    cloves when crushed. The buds grow in clusters at the twig tips and turn from green to pink-red.
    Dried, they look like small brown nails.
  fr: Arbre conique toujours vert, aux feuilles luisantes par paires, roses quand elles sont jeunes,
    qui sentent le girofle une fois froissées. Les boutons, groupés au bout des rameaux, passent du
    vert au rouge rosé. Séchés, ils ressemblent à de petits clous bruns.
  sw: Mti wa umbo la pia wenye majani yanayong'aa, mawili mawili, ya waridi yakiwa machanga na yanayonukia
    karafuu yakipondwa. Vichipukizi huota kwa vishada kwenye ncha za matawi, kutoka kijani hadi nyekundu.
    Vikikauka hufanana na misumari midogo ya kahawia.
  pt: Árvore cónica e sempre verde, com folhas brilhantes aos pares, rosadas quando novas, que cheiram
    a cravinho se esmagadas. Os botões nascem em grupos na ponta dos ramos e passam de verdes a rosados.
    Secos, parecem pequenos pregos castanhos.
toxicity: caution
hazards:
  - text:
      en: Never swallow clove oil, and keep it away from children. In children under 2, as little
        as 5 to 10 ml has caused fits, coma and liver failure.
      fr: N’avalez jamais l’huile de girofle et tenez-la hors de portée des enfants. Avant 2 ans,
        5 à 10 ml ont suffi à provoquer convulsions, coma et défaillance du foie.
      sw: Usimeze kamwe mafuta ya karafuu, na uyaweke mbali na watoto. Kwa watoto chini ya miaka 2,
        ml 5 hadi 10 tu zimesababisha degedege, kupoteza fahamu na ini kushindwa kufanya kazi.
      pt: Nunca engula óleo de cravinho e guarde-o longe das crianças. Em menores de 2 anos, bastaram
        5 a 10 ml para causar convulsões, coma e falência do fígado.
    sources:
      janes2005: Abstract
      clove_oil_smpc: Overdose
  - text:
      en: The oil can irritate the gums, and handling cloves often can give an allergic rash.
      fr: L’huile peut irriter les gencives, et manipuler souvent les clous peut donner une éruption
        allergique.
      sw: Mafuta yanaweza kuchoma fizi, na kushika karafuu mara kwa mara kunaweza kuleta upele wa
        mzio.
      pt: O óleo pode irritar as gengivas, e mexer muitas vezes em cravinho pode dar uma erupção alérgica.
    sources:
      pfaf: LatinName=Syzygium+aromaticum; Medicinal uses
      who_v2: 'Flos Caryophylli: Adverse reactions'
uses:
  - conditions: [toothache, mouth_care]
    parts: [flower]
    evidence: official_monograph
    text:
      en: Cloves are put on an aching tooth and used for small infections in the mouth. They also
        freshen the breath.
      fr: Le clou de girofle s’applique sur une dent douloureuse et sur les petites infections de
        la bouche. Il rafraîchit aussi l’haleine.
      sw: Karafuu huwekwa kwenye jino linalouma na hutumiwa kwa maambukizi madogo ya kinywa. Pia huondoa
        harufu mbaya ya kinywa.
      pt: O cravinho põe-se no dente que dói e usa-se em pequenas infeções da boca. Também refresca
        o hálito.
    sources:
      who_v2: 'Flos Caryophylli: Medicinal uses'
      pfaf: LatinName=Syzygium+aromaticum; Medicinal uses
  - conditions: [sore_throat, cough, common_cold]
    parts: [flower]
    evidence: official_monograph
    text:
      en: Clove lozenges are sucked for the sore throat and cough of a cold.
      fr: On suce des pastilles au girofle contre le mal de gorge et la toux du rhume.
      sw: Pipi za dawa za karafuu hunyonywa kwa maumivu ya koo na kikohozi cha mafua.
      pt: Chupam-se pastilhas de cravinho para a dor de garganta e a tosse da constipação.
    sources:
      who_v2: 'Flos Caryophylli: Medicinal uses'
  - conditions: [indigestion]
    parts: [flower]
    evidence: traditional
    text:
      en: Clove tea is a household remedy for an upset stomach.
      fr: La tisane de girofle est un remède familial contre la mauvaise digestion.
      sw: Chai ya karafuu ni dawa ya nyumbani kwa tumbo lililovurugika.
      pt: O chá de cravinho é um remédio caseiro para a má digestão.
    sources:
      who_v2: 'Flos Caryophylli: Medicinal uses'
      pfaf: LatinName=Syzygium+aromaticum; Medicinal uses
preparations:
  - conditions: [toothache, mouth_care]
    part: flower
    method: chewed
    route: mouth_rinse
    text:
      en: A dried clove is chewed to dull a toothache or sweeten the breath.
      fr: On mâche un clou séché pour calmer une dent ou parfumer l’haleine.
      sw: Karafuu kavu hutafunwa kutuliza jino au kuleta harufu nzuri kinywani.
      pt: Masca-se um cravinho seco para acalmar o dente ou perfumar o hálito.
    sources:
      pfaf: LatinName=Syzygium+aromaticum; Medicinal uses
  - conditions: [indigestion]
    part: flower
    method: infusion
    route: internal
    text:
      en: The dried buds are steeped in hot water, and the tea is drunk warm.
      fr: On fait infuser les clous séchés et on boit la tisane chaude.
      sw: Karafuu kavu hulowekwa katika maji moto, na chai hunywewa ikiwa na joto.
      pt: Deixam-se os botões secos em água quente e bebe-se o chá ainda quente.
    sources:
      pfaf: LatinName=Syzygium+aromaticum; Medicinal uses
      who_v2: 'Flos Caryophylli: Posology'
doses:
  - conditions: []
    part: flower
    route: internal
    text:
      en: In one day, 3 to 5 g of dried cloves in all, made into tea and drunk in 3 servings. This
        amount is for the spice, never for the oil.
      fr: Sur une journée, 3 à 5 g de clous séchés en tout, en tisane bue en 3 fois. Cette quantité
        vaut pour l’épice, jamais pour l’huile.
      sw: Kwa siku moja, jumla ya gramu 3 hadi 5 za karafuu kavu, zikitengenezwa chai na kunywewa
        mara 3. Kiasi hiki ni cha kiungo, kamwe si cha mafuta.
      pt: Num dia, 3 a 5 g de cravinho seco ao todo, em chá bebido em 3 vezes. Esta quantidade é para
        a especiaria, nunca para o óleo.
    sources:
      who_v2: 'Flos Caryophylli: Posology'
contraindications:
  - topic: pregnancy
    level: contraindicated
    note:
      en: As a medicine, clove is reported to make the womb contract.
      fr: En remède, le girofle ferait contracter l’utérus.
      sw: Kama dawa, karafuu inaripotiwa kufanya mji wa mimba ukaze.
      pt: Como remédio, há relatos de que o cravinho contrai o útero.
    sources:
      pfaf: LatinName=Syzygium+aromaticum; Medicinal uses
      who_v2: 'Flos Caryophylli: Other precautions'
  - topic: breastfeeding
    level: contraindicated
    sources:
      who_v2: 'Flos Caryophylli: Other precautions'
      clove_oil_smpc: Pregnancy and lactation
    note:
      en: This concerns its use as a medicine.
      fr: Cela concerne son usage comme remède.
      sw: Hili linahusu matumizi yake kama dawa.
      pt: Refere-se ao seu uso como remédio.
  - topic: children
    level: contraindicated
    sources:
      who_v2: 'Flos Caryophylli: Other precautions'
      clove_oil_smpc: Overdose
    note:
      en: This concerns its use as a medicine.
      fr: Cela concerne son usage comme remède.
      sw: Hili linahusu matumizi yake kama dawa.
      pt: Refere-se ao seu uso como remédio.
  - topic: allergy
    level: contraindicated
    note:
      en: This includes allergy to other plants of the myrtle family, such as guava or eucalyptus.
      fr: Y compris l’allergie aux autres plantes de la famille du myrte, comme le goyavier ou l’eucalyptus.
      sw: Hii inajumuisha mzio wa mimea mingine ya jamii yake, kama mpera au mkaratusi.
      pt: Inclui a alergia a outras plantas da família da murta, como a goiabeira ou o eucalipto.
    sources:
      who_v2: 'Flos Caryophylli: Contraindications'
interactions:
  - drug_class: anticoagulants
    effect: possible_interaction
    text:
      en: Clove oil may add to the effect of blood thinners such as warfarin.
      fr: L’huile de girofle peut renforcer l’effet des anticoagulants comme la warfarine.
      sw: Mafuta ya karafuu yanaweza kuongeza nguvu ya dawa za kuzuia damu kuganda, kama warfarin.
      pt: O óleo de cravinho pode reforçar o efeito de anticoagulantes como a varfarina.
    sources:
      clove_oil_smpc: Interactions
literature:
  janes2005:
    short_name: Janes 2005
    citation: 'Janes SEJ, Price CSG, Thomas D. Essential oil poisoning: N-acetylcysteine for eugenol-induced
      hepatic failure and analysis of a national database. European Journal of Pediatrics 2005;164:520-522'
    url: https://doi.org/10.1007/s00431-005-1692-1
  clove_oil_smpc:
    short_name: UK clove oil product information
    citation: Clove oil, Summary of Product Characteristics. Electronic Medicines Compendium, product
      4817
    url: https://www.medicines.org.uk/emc/product/4817/smpc
review:
  status: model_written
