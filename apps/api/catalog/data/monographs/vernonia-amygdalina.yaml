scientific_name: Vernonia amygdalina
family: Asteraceae
synonyms: [Gymnanthemum amygdalinum]
regions: [west, central, east, southern]
local_names:
  en:
    bitter leaf: ijeh2011
    bitterleaf: globinmed
  fr:
    vernonie: globinmed
    ndolé: globinmed
    feuille amère: unverified
    vernonie commune: globinmed
  sw:
    mtugutu: globinmed
  pt:
    pau-fede: globinmed
    folha-amarga: unverified
  yo:
    ewuro: wiktionary2023
  ig:
    onugbu: unverified
    olugbu: globinmed
  ha:
    shuwaka: unverified
    shiwaka: globinmed
  ak:
    awonwono: unverified
  am:
    grawa: unverified
    girawa: unverified
  lg:
    mululuza: unverified
    omululuza: unverified
  rw:
    umubirizi: unverified
  luo:
    olusia: globinmed
  efi:
    etidot: unverified
  sn:
    sikavakadzi: globinmed
summary:
  en: Bitter leaf is both a soup vegetable and one of tropical Africa's best known remedies for the
    stomach and for fever. It is also reported to cause miscarriage, so it is no medicine for a pregnant
    woman.
  fr: 'La vernonie, ou ndolé, est à la fois un légume et l’un des remèdes les plus connus d’Afrique
    tropicale pour le ventre et la fièvre. On rapporte aussi qu’elle provoque des fausses couches
    : ce n’est pas un remède pour une femme enceinte.'
  sw: Mtugutu ni mboga na pia ni moja ya dawa maarufu za Afrika ya tropiki kwa tumbo na homa. Unaripotiwa
    kuharibu mimba, kwa hiyo si dawa ya mjamzito.
  pt: A folha-amarga é uma verdura e um dos remédios mais conhecidos da África tropical para o estômago
    e a febre. Há relatos de que provoca aborto, por isso não é remédio para grávidas.
features:
  en: A shrub or small tree with grey-brown bark, often planted near houses. The leaves grow one at
    a time along the stem and are oval, pointed, finely toothed and up to 15 cm long. Small creamy
    white flower heads form wide clusters and dry into brownish tufts.
  fr: Arbuste ou petit arbre à écorce gris-brun, souvent planté près des maisons. Les feuilles, alternes,
    sont ovales, pointues, finement dentées et atteignent 15 cm. Les petites fleurs blanc crème forment
    de larges bouquets qui sèchent en touffes brunâtres.
  sw: Kichaka au mti mdogo wenye gome la kijivu-kahawia, hupandwa karibu na nyumba. Majani hupishana
    kwenye shina, yana umbo la yai, ncha na meno madogo, na hufikia sm 15. Maua madogo meupe huunda
    vishada vipana ambavyo hukauka na kuwa kama pamba ya kahawia.
  pt: Arbusto ou pequena árvore de casca castanho-acinzentada, muitas vezes plantado junto às casas.
    As folhas são alternas, ovais, pontiagudas, finamente dentadas e têm até 15 cm. As pequenas flores
    creme formam cachos largos que secam em tufos acastanhados.
similar_species:
  - scientific_name: Vernonia colorata
    difference:
      en: This wild relative has clearly hairy leaves. Grown leaves of bitter leaf are almost smooth.
      fr: Cette espèce sauvage voisine a des feuilles nettement velues. Celles de la vernonie, une
        fois adultes, sont presque lisses.
      sw: Jamaa huyu wa porini ana majani yenye manyoya dhahiri. Majani yaliyokomaa ya mtugutu ni
        karibu laini.
      pt: Esta parente silvestre tem folhas bem peludas. As folhas adultas da folha-amarga são quase
        lisas.
toxicity: caution
hazards:
  - text:
      en: The leaves and roots can make the womb contract. The plant is also used as a purge, so it
        can cause diarrhoea.
      fr: Les feuilles et les racines peuvent faire contracter l’utérus. La plante sert aussi de purge
        et peut donc donner la diarrhée.
      sw: Majani na mizizi vinaweza kufanya mji wa mimba ukaze. Mmea hutumiwa pia kuendesha tumbo,
        hivyo unaweza kusababisha kuhara.
      pt: As folhas e as raízes podem contrair o útero. A planta também serve de purgante e pode causar
        diarreia.
    sources:
      sibeko2023: Table 1B
      duke: ETHNO=75682
      ijeh2011: Abstract
uses:
  - conditions: [indigestion, loss_of_appetite, constipation]
    parts: [leaf]
    evidence: traditional
    text:
      en: The bitter leaves are taken to help digestion. In Ghana the plant is used to bring back
        the appetite, and across West Africa to ease constipation.
      fr: Les feuilles amères se prennent pour aider la digestion. Au Ghana, la plante sert à rendre
        l’appétit et, en Afrique de l’Ouest, à soulager la constipation.
      sw: Majani machungu hutumiwa kusaidia usagaji wa chakula. Ghana mmea hutumiwa kurudisha hamu
        ya kula, na Afrika Magharibi kupunguza kufunga choo.
      pt: As folhas amargas tomam-se para ajudar a digestão. No Gana a planta serve para abrir o apetite
        e, na África Ocidental, para a prisão de ventre.
    sources:
      duke: ETHNO=17333, 4343, 31770
      african_medicinal_plants: Ethnomedicinal uses
  - conditions: [fever, cough]
    evidence: traditional
    text:
      en: It is a fever remedy in Angola and Côte d'Ivoire, and a cough remedy in Ghana and Tanzania.
      fr: C’est un remède contre la fièvre en Angola et en Côte d’Ivoire, et contre la toux au Ghana
        et en Tanzanie.
      sw: Ni dawa ya homa nchini Angola na Côte d'Ivoire, na ya kikohozi nchini Ghana na Tanzania.
      pt: É remédio para a febre em Angola e na Costa do Marfim, e para a tosse no Gana e na Tanzânia.
    sources:
      duke: ETHNO=62544, 25576, 67824, 62541
  - conditions: [itch, ringworm, wound]
    evidence: traditional
    text:
      en: Healers use it on the skin for itching, ringworm and wounds.
      fr: Les guérisseurs l’emploient sur la peau contre les démangeaisons, la teigne et les plaies.
      sw: Waganga huutumia kwenye ngozi kwa mwasho, mapunye na vidonda.
      pt: Os curandeiros usam-na na pele para comichão, tinha e feridas.
    sources:
      duke: ETHNO=30609, 82588
      ijeh2011: Abstract
  - conditions: [mouth_care]
    parts: [stem]
    evidence: traditional
    text:
      en: The stem makes a chewing stick for cleaning the teeth.
      fr: La tige sert de bâtonnet pour nettoyer les dents.
      sw: Shina hutumiwa kama mswaki wa kusafisha meno.
      pt: O caule serve de pau de mascar para limpar os dentes.
    sources:
      duke: ETHNO=11507, 15191
      african_medicinal_plants: Ethnomedicinal uses
  - conditions: [malaria, diabetes, hypertension]
    parts: [leaf]
    evidence: traditional
    text:
      en: Traditional use for malaria, diabetes and high blood pressure is on record. That record
        does not show that it controls any of them.
      fr: Un usage traditionnel contre le paludisme, le diabète et l’hypertension est rapporté. Cela
        ne prouve pas qu’elle maîtrise ces maladies.
      sw: Matumizi ya jadi kwa malaria, kisukari na shinikizo la juu la damu yamerekodiwa. Hilo halithibitishi
        kwamba unadhibiti magonjwa haya.
      pt: Há registo de uso tradicional na malária, na diabetes e na tensão alta. Isso não prova que
        controle estas doenças.
    sources:
      ijeh2011: Abstract
      african_medicinal_plants: Ethnomedicinal uses
preparations:
  - conditions: [fever]
    part: leaf
    method: decoction
    route: internal
    text:
      en: For fever, the leaves are traditionally boiled in water.
      fr: Contre la fièvre, la tradition fait bouillir les feuilles dans l’eau.
      sw: Kwa homa, majani huchemshwa katika maji.
      pt: Para a febre, a tradição ferve as folhas em água.
    sources:
      pfaf: LatinName=Gymnanthemum+amygdalinum; medicinal uses
  - conditions: [mouth_care]
    part: stem
    method: chewed
    route: mouth_rinse
    text:
      en: A piece of stem is peeled, chewed and used to clean the teeth.
      fr: On pèle un morceau de tige, on le mâche et on s’en frotte les dents.
      sw: Kipande cha shina humenywa, hutafunwa na kutumiwa kusafisha meno.
      pt: Descasca-se um pedaço de caule, masca-se e limpam-se os dentes com ele.
    sources:
      duke: ETHNO=11507
      african_medicinal_plants: Ethnomedicinal uses
contraindications:
  - topic: pregnancy
    level: contraindicated
    note:
      en: Reports from all parts of Africa south of the Sahara say that it can end a pregnancy or
        start labour.
      fr: Dans toute l’Afrique au sud du Sahara, on rapporte qu’elle peut interrompre une grossesse
        ou déclencher l’accouchement.
      sw: Ripoti kutoka sehemu zote za Afrika kusini mwa Sahara zinasema unaweza kuharibu mimba au
        kuanzisha uchungu.
      pt: Relatos de toda a África a sul do Sara dizem que pode interromper a gravidez ou provocar
        o parto.
    sources:
      sibeko2023: Table 1B
      african_medicinal_plants: Ethnomedicinal uses
interactions:
  - drug_class: antidiabetics
    effect: possible_interaction
    text:
      en: In rats, leaf extract more than doubled the amount of metformin in the blood. Extracts can
        also lower blood sugar.
      fr: Chez le rat, l’extrait de feuilles a plus que doublé le taux de metformine dans le sang.
        Les extraits peuvent aussi faire baisser la glycémie.
      sw: Kwa panya, dondoo la majani liliongeza metformin kwenye damu zaidi ya mara mbili. Dondoo
        linaweza pia kushusha sukari.
      pt: Em ratos, o extrato das folhas mais do que duplicou a metformina no sangue. Os extratos
        também podem baixar o açúcar.
    sources:
      jcim2024: Abstract
      ijeh2011: Abstract
  - drug_class: liver_metabolised_medicines
    effect: possible_interaction
    text:
      en: In the laboratory, leaf extract slowed two liver enzymes that clear many medicines from
        the body.
      fr: En laboratoire, l’extrait de feuilles a freiné deux enzymes du foie qui éliminent de nombreux
        médicaments.
      sw: Maabarani, dondoo la majani lilizuia vimeng'enya viwili vya ini vinavyoondoa dawa nyingi
        mwilini.
      pt: Em laboratório, o extrato das folhas travou duas enzimas do fígado que eliminam muitos medicamentos.
    sources:
      jcim2024: Abstract
literature:
  ijeh2011:
    short_name: Ijeh and Ejike 2011
    citation: Ijeh II, Ejike CECC. Current perspectives on the medicinal potentials of Vernonia amygdalina
      Del. Journal of Medicinal Plants Research 2011;5(7):1051-1061
  globinmed:
    short_name: GlobinMed
    citation: Global Information Hub on Integrated Medicine (GlobinMed). Vernonia amygdalina Delile
    url: https://globinmed.com/medicinal_herbs/vernonia-amygdalina-delile
  jcim2024:
    short_name: J Complement Integr Med 2024
    citation: Vernonia amygdalina aqueous leaf extract modulates metformin pharmacokinetics, inhibits
      CYP3A4 and CYP2C9 enzymes in streptozotocin-induced diabetic rats. Journal of Complementary
      and Integrative Medicine 2024
    url: https://doi.org/10.1515/jcim-2024-0217
  african_medicinal_plants:
    short_name: African Medicinal Plants
    citation: 'Vernonia amygdalina. In: African Medicinal Plants. Book excerpt at what-when-how.com,
      author and year not shown'
    url: http://what-when-how.com/Tutorial/topic-1383733/African-Medicinal-Plants-343.html
review:
  status: model_written
