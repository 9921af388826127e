scientific_name: Eucalyptus
rank: genus
family: Myrtaceae
regions: [north, west, central, east, southern]
local_names:
  en:
    eucalyptus: who_v2
    gum tree: who_v2
  fr:
    eucalyptus: moreau_fr
  sw:
    mkaratusi: unverified
    mkalitusi: unverified
  pt:
    eucalipto: anvisa
  am:
    bahir zaf: unverified
  lg:
    kalitunsi: unverified
  ha:
    turare: unverified
  mg:
    kininina: unverified
  rw:
    inturusu: unverified
  ar:
    kalitous: unverified
summary:
  en: Many kinds of gum tree grow in Africa, and they are hard to tell apart. The warnings here come
    from the blue gum. Eucalyptus oil is poisonous to swallow.
  fr: De nombreux eucalyptus poussent en Afrique et ils sont difficiles à distinguer. Les mises en
    garde données ici viennent du gommier bleu. L'huile d'eucalyptus est un poison si on l'avale.
  sw: Aina nyingi za mikaratusi huota Afrika, na ni vigumu kuzitofautisha. Maonyo haya yanatokana
    na mkaratusi wa buluu. Mafuta ya mkaratusi ni sumu yakimezwa.
  pt: Há muitos tipos de eucalipto em África e é difícil distingui-los. Os avisos aqui dados vêm do
    eucalipto-comum. O óleo de eucalipto é venenoso se for engolido.
features:
  en: Tall, straight trees, often with smooth bark that peels. The narrow, leathery leaves hang down
    and smell strongly when crushed. Each bud drops a small cap to show a fluffy flower, then becomes
    a woody capsule.
  fr: Grands arbres droits, souvent à écorce lisse qui pèle. Les feuilles étroites et coriaces pendent
    et sentent fort quand on les froisse. Chaque bouton perd un petit couvercle, montre une fleur
    en pompon, puis devient une capsule dure.
  sw: Miti mirefu iliyonyooka, mara nyingi yenye gome laini linalobanduka. Majani membamba na magumu
    huning'inia na hunukia sana yakifikichwa. Kila tumba hudondosha kifuniko kidogo na kutoa ua la
    nyuzi nyingi, kisha huwa tunda gumu.
  pt: Árvores altas e direitas, muitas vezes de casca lisa que se solta. As folhas estreitas e rijas
    pendem e cheiram forte quando esmagadas. Cada botão perde uma tampinha, mostra uma flor felpuda
    e torna-se uma cápsula dura.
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
  - conditions: [cough, common_cold]
    parts: [leaf]
    evidence: official_monograph
    text:
      en: Blue gum leaves are used for a cough that comes with a cold. This may not hold for other
        gum trees.
      fr: Les feuilles du gommier bleu s'emploient contre la toux du rhume. Ce n'est pas forcément
        vrai des autres eucalyptus.
      sw: Majani ya mkaratusi wa buluu hutumiwa kwa kikohozi cha mafua. Huenda isiwe hivyo kwa mikaratusi
        mingine.
      pt: As folhas do eucalipto-comum usam-se para a tosse da constipação. Isto pode não valer para
        outros eucaliptos.
    sources:
      anvisa: Eucalyptus globulus Labill., p. 82
      who_v2: 'Folium Eucalypti: Medicinal uses'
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
