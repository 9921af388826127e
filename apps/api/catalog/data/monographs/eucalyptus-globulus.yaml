scientific_name: Eucalyptus globulus
family: Myrtaceae
regions: [north, east, southern, central]
local_names:
  en:
    blue gum: pfaf
    Tasmanian blue gum: pfaf
    gum tree: who_v2
  fr:
    gommier bleu: moreau_fr
    eucalyptus globuleux: unverified
  pt:
    eucalipto-comum: unverified
  am:
    nech bahir zaf: unverified
  af:
    bloekom: unverified
  ki:
    mũbaũ: wiktionary2023
summary:
  en: The leaves of the blue gum are used in tea and steam for coughs and colds. Its concentrated
    oil is poisonous to swallow and must be kept away from children.
  fr: 'Les feuilles du gommier bleu s''emploient en tisane et en vapeur contre la toux et le rhume.
    Son huile essentielle est un poison si on l''avale : tenez-la loin des enfants.'
  sw: Majani ya mkaratusi wa buluu hutumiwa kwa chai na mvuke kwa kikohozi na mafua. Mafuta yake makali
    ni sumu yakimezwa; yaweke mbali na watoto.
  pt: As folhas do eucalipto-comum usam-se em chá e vapor para a tosse e a constipação. O óleo essencial
    é venenoso se for engolido e deve ficar longe das crianças.
features:
  en: A very tall tree whose bark peels in long strips. Young leaves are rounded and waxy blue-grey;
    adult leaves hang down, long and curved, and smell strongly when crushed. Fluffy cream flowers
    grow singly and leave a ribbed, woody capsule.
  fr: Très grand arbre dont l'écorce se détache en longues bandes. Les jeunes feuilles sont arrondies
    et gris-bleu ; les feuilles adultes pendent, longues et courbées, et sentent fort quand on les
    froisse. Les fleurs crème, isolées, laissent une capsule dure et côtelée.
  sw: Mti mrefu sana ambao gome lake hubanduka kwa vipande virefu. Majani machanga ni ya mviringo
    na ya kijivu-buluu; yaliyokomaa ni marefu, yamepinda na hunukia sana yakifikichwa. Maua meupe
    huota moja moja na kuacha tunda gumu lenye mbavu.
  pt: Árvore muito alta, cuja casca se solta em tiras compridas. As folhas novas são redondas e cinzento-azuladas;
    as adultas pendem, longas e curvas, e cheiram forte quando esmagadas. As flores creme nascem isoladas
    e deixam uma cápsula dura com nervuras.
toxicity: caution
hazards:
  - text:
      en: Never swallow eucalyptus oil. As little as 3.5 ml, less than a teaspoon, has killed. It
        causes vomiting, fits, unconsciousness and failure of breathing.
      fr: N'avalez jamais l'huile d'eucalyptus. Il a suffi de 3,5 ml, moins d'une cuillère à café,
        pour tuer. Elle provoque vomissements, convulsions, perte de connaissance et arrêt de la respiration.
      sw: Usimeze kamwe mafuta ya mkaratusi. Hata mililita 3.5, chini ya kijiko cha chai, zimewahi
        kuua. Husababisha kutapika, degedege, kupoteza fahamu na kushindwa kupumua.
      pt: Nunca engula óleo de eucalipto. Bastaram 3,5 ml, menos de uma colher de chá, para matar.
        Causa vómitos, convulsões, perda de consciência e paragem da respiração.
    sources:
      pfaf: LatinName=Eucalyptus+globulus; known hazards
      who_v2: 'Aetheroleum Eucalypti: Adverse reactions'
  - text:
      en: Never put the oil or a leaf remedy on the face or nose of a baby or young child. The throat
        can close up.
      fr: Ne mettez jamais l'huile ni un remède aux feuilles sur le visage ou le nez d'un bébé ou
        d'un jeune enfant. Sa gorge peut se fermer.
      sw: Usipake kamwe mafuta au dawa ya majani usoni au puani mwa mtoto mdogo. Koo linaweza kuziba.
      pt: Nunca ponha o óleo nem um remédio das folhas na cara ou no nariz de um bebé ou criança pequena.
        A garganta pode fechar-se.
    sources:
      who_v2: 'Folium Eucalypti: Warnings'
      anvisa: Eucalyptus globulus Labill., p. 82
      pfaf: LatinName=Eucalyptus+globulus; known hazards
  - text:
      en: Too much leaf causes nausea, vomiting and diarrhoea, and the leaves can give a rash. One
        substance in the oil damaged genes when tested alone.
      fr: Trop de feuilles donnent nausées, vomissements et diarrhée, et elles peuvent irriter la
        peau. Une substance de l'huile, testée seule, a abîmé les gènes.
      sw: Majani mengi mno huleta kichefuchefu, kutapika na kuhara, na yanaweza kuleta vipele. Kemikali
        moja ya mafuta yake iliharibu jeni ilipopimwa peke yake.
      pt: Folhas em excesso causam enjoo, vómitos e diarreia, e podem irritar a pele. Uma substância
        do óleo, testada sozinha, danificou os genes.
    sources:
      who_v2: 'Folium Eucalypti: Adverse reactions'
      pfaf: LatinName=Eucalyptus+globulus; known hazards
      ucanr: Eucalyptus spp.
      cpcs: toxic plant table
uses:
  - conditions: [cough, common_cold, sore_throat]
    parts: [leaf]
    evidence: official_monograph
    text:
      en: The leaves are used to loosen phlegm in a cough that comes with a cold, and for a sore throat.
      fr: Les feuilles servent à dégager les glaires d'une toux liée au rhume et à calmer le mal de
        gorge.
      sw: Majani hutumiwa kulainisha makohozi ya kikohozi cha mafua, na kwa maumivu ya koo.
      pt: As folhas usam-se para soltar o catarro da tosse que vem com a constipação e para a dor
        de garganta.
    sources:
      who_v2: 'Folium Eucalypti: Medicinal uses'
      anvisa: Eucalyptus globulus Labill., p. 82
  - conditions: [joint_pain]
    parts: [oil]
    evidence: official_monograph
    text:
      en: Ready-made rubs with diluted oil are used on aching joints.
      fr: Des baumes tout prêts à l'huile diluée s'appliquent sur les articulations douloureuses.
      sw: Dawa za kuchua za dukani zenye mafuta yaliyozimuliwa hutumiwa kwa viungo vinavyouma.
      pt: Pomadas já prontas com óleo diluído usam-se nas articulações doridas.
    sources:
      who_v2: 'Aetheroleum Eucalypti: Medicinal uses'
  - conditions: [malaria, diabetes, asthma]
    parts: [leaf]
    evidence: traditional
    text:
      en: The leaves have also been taken for malaria, diabetes and asthma. WHO found no clinical
        data to support this.
      fr: Les feuilles ont aussi été prises contre le paludisme, le diabète et l'asthme. L'OMS n'a
        trouvé aucune donnée clinique à l'appui.
      sw: Majani pia yametumiwa kwa malaria, kisukari na pumu. WHO haikupata ushahidi wa kitabibu
        wa matumizi hayo.
      pt: As folhas também têm sido tomadas para malária, diabetes e asma. A OMS não encontrou dados
        clínicos que o apoiem.
    sources:
      who_v2: 'Folium Eucalypti: Medicinal uses'
preparations:
  - conditions: [cough, common_cold]
    part: leaf
    method: infusion
    route: internal
    text:
      en: Pour hot water over chopped leaves, cover for 10 to 15 minutes and strain.
      fr: Versez de l'eau chaude sur les feuilles coupées, couvrez 10 à 15 minutes et filtrez.
      sw: Mimina maji ya moto juu ya majani yaliyokatwa, funika kwa dakika 10 hadi 15 kisha chuja.
      pt: Deite água quente sobre as folhas cortadas, tape 10 a 15 minutos e coe.
    sources:
      anvisa: Eucalyptus globulus Labill., p. 82, Fórmula 1
  - conditions: [cough, common_cold]
    part: leaf
    method: inhalation
    route: inhaled
    text:
      en: The steam of freshly made leaf tea is breathed in through the nose and out through the mouth.
      fr: On inspire par le nez la vapeur de l'infusion toute fraîche et on expire par la bouche.
      sw: Mvuke wa chai ya majani iliyotoka kuandaliwa huvutwa kwa pua na kutolewa kwa mdomo.
      pt: O vapor do chá acabado de fazer inspira-se pelo nariz e expira-se pela boca.
    sources:
      anvisa: Eucalyptus globulus Labill., p. 82, Fórmula 2
doses:
  - conditions: [cough, common_cold]
    part: leaf
    route: internal
    text:
      en: Drink a tea of 1.5 g of dried leaf in 150 ml of water, up to 4 times a day. Never take more
        than 6 g of leaf a day. See a health worker after 1 week, or at once for fever, short breath
        or pus in the phlegm.
      fr: Buvez une tisane de 1,5 g de feuilles sèches dans 150 ml d'eau, jusqu'à 4 fois par jour,
        sans dépasser 6 g de feuilles par jour. Consultez après 1 semaine, ou aussitôt en cas de fièvre,
        d'essoufflement ou de crachats purulents.
      sw: Kunywa chai ya gramu 1.5 za majani makavu katika mililita 150 za maji, hadi mara 4 kwa siku.
        Usizidishe gramu 6 za majani kwa siku. Mwone mhudumu wa afya baada ya wiki 1, au mara moja
        ukiwa na homa, shida ya kupumua au makohozi yenye usaha.
      pt: Beba um chá de 1,5 g de folha seca em 150 ml de água, até 4 vezes por dia, sem passar de
        6 g de folha por dia. Procure um profissional de saúde após 1 semana, ou logo se tiver febre,
        falta de ar ou catarro com pus.
    sources:
      anvisa: Eucalyptus globulus Labill., p. 82, Fórmula 1
      who_v2: 'Folium Eucalypti: Posology'
  - conditions: [cough, common_cold]
    part: leaf
    route: inhaled
    text:
      en: For steam, use 3 g of leaf in hot water 3 times a day, at most 9 g a day. See a health worker
        if you are not better in 1 week.
      fr: Pour la vapeur, mettez 3 g de feuilles dans l'eau chaude 3 fois par jour, au plus 9 g par
        jour. Consultez si vous n'allez pas mieux après 1 semaine.
      sw: Kwa mvuke, tumia gramu 3 za majani katika maji ya moto mara 3 kwa siku, zisizidi gramu 9
        kwa siku. Mwone mhudumu wa afya usipopata nafuu katika wiki 1.
      pt: Para o vapor, use 3 g de folha em água quente 3 vezes por dia, no máximo 9 g por dia. Procure
        um profissional de saúde se não melhorar em 1 semana.
    sources:
      anvisa: Eucalyptus globulus Labill., p. 82, Fórmula 2
contraindications:
  - topic: pregnancy
    level: contraindicated
    sources:
      anvisa: Eucalyptus globulus Labill., p. 82
  - topic: breastfeeding
    level: contraindicated
    sources:
      anvisa: Eucalyptus globulus Labill., p. 82
  - topic: allergy
    level: contraindicated
    sources:
      anvisa: Eucalyptus globulus Labill., p. 82
  - topic: low_blood_pressure
    level: contraindicated
    sources:
      anvisa: Eucalyptus globulus Labill., p. 82
  - topic: children
    level: contraindicated
    under_age_years: 12
    note:
      en: Older children should not take it by mouth either.
      fr: Les enfants plus grands ne doivent pas non plus en prendre par la bouche.
      sw: Hata watoto wakubwa zaidi wasiinywe.
      pt: As crianças mais velhas também não o devem tomar pela boca.
    sources:
      anvisa: Eucalyptus globulus Labill., p. 82
      who_v2: 'Folium Eucalypti: Contraindications'
  - topic: biliary_disease
    level: contraindicated
    note:
      en: This applies to taking it by mouth.
      fr: Cela concerne la prise par la bouche.
      sw: Onyo hili linahusu kunywa au kula dawa hii.
      pt: Isto aplica-se à toma pela boca.
    sources:
      who_v2: 'Folium Eucalypti: Contraindications'
      anvisa: Eucalyptus globulus Labill., p. 82
  - topic: inflammatory_bowel_disease
    level: contraindicated
    note:
      en: This applies to taking it by mouth.
      fr: Cela concerne la prise par la bouche.
      sw: Onyo hili linahusu kunywa au kula dawa hii.
      pt: Isto aplica-se à toma pela boca.
    sources:
      who_v2: 'Folium Eucalypti: Contraindications'
      anvisa: Eucalyptus globulus Labill., p. 82
  - topic: liver_disease
    level: contraindicated
    note:
      en: This applies to taking it by mouth.
      fr: Cela concerne la prise par la bouche.
      sw: Onyo hili linahusu kunywa au kula dawa hii.
      pt: Isto aplica-se à toma pela boca.
    sources:
      who_v2: 'Folium Eucalypti: Contraindications'
      anvisa: Eucalyptus globulus Labill., p. 82
  - topic: seizure_history
    level: contraindicated
    note:
      en: This warning is for children who have had fits.
      fr: Cette mise en garde vise les enfants qui ont déjà eu des convulsions.
      sw: Onyo hili ni kwa watoto waliowahi kupata degedege.
      pt: Este aviso é para crianças que já tiveram convulsões.
    sources:
      anvisa: Eucalyptus globulus Labill., p. 82
interactions:
  - drug_class: liver_metabolised_medicines
    effect: possible_interaction
    text:
      en: Animal studies suggest that the oil in the leaves makes the liver clear medicines faster,
        so they may work less well.
      fr: Des études chez l'animal suggèrent que l'huile des feuilles fait éliminer plus vite les
        médicaments par le foie, ce qui peut les affaiblir.
      sw: Tafiti za wanyama zinaashiria kuwa mafuta ya majani hufanya ini liondoe dawa haraka, kwa
        hiyo dawa zinaweza kupungua nguvu.
      pt: Estudos em animais sugerem que o óleo das folhas faz o fígado eliminar os medicamentos mais
        depressa, o que os pode enfraquecer.
    sources:
      who_v2: 'Folium Eucalypti: Drug interactions'
      anvisa: Eucalyptus globulus Labill., p. 82
  - drug_class: antidiabetics
    effect: possible_interaction
    text:
      en: Avoid it while on diabetes treatment. The leaves may lower blood sugar.
      fr: 'À éviter pendant un traitement du diabète : les feuilles peuvent faire baisser le sucre
        dans le sang.'
      sw: Iepuke ukiwa kwenye matibabu ya kisukari. Majani yanaweza kushusha sukari ya damu.
      pt: Evite-o durante o tratamento da diabetes. As folhas podem baixar o açúcar no sangue.
    sources:
      pfaf: LatinName=Eucalyptus+globulus; known hazards; LatinName=Eucalyptus+globulus; medicinal
        uses
review:
  status: model_written
