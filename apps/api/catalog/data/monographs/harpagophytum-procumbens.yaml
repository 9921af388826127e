scientific_name: Harpagophytum procumbens
family: Pedaliaceae
regions: [southern]
local_names:
  en:
    devil's claw: sahp2023
    grapple plant: duke
    harpago: sahp2023
  fr:
    griffe du diable: unverified
    harpagophytum: who_v3
  pt:
    garra-do-diabo: anvisa
  af:
    duiwelsklou: sahp2023
    kloudoring: sahp2023
    bobbejaandubbeltjie: sahp2023
  tn:
    sengaparile: unverified
summary:
  en: Devil's claw is a Kalahari plant whose storage roots are used for painful joints. It is not
    for anyone with a stomach ulcer or heart disease.
  fr: La griffe du diable est une plante du Kalahari dont les tubercules soulagent les articulations
    douloureuses. Elle ne convient pas en cas d'ulcère de l'estomac ou de maladie du cœur.
  sw: Kucha ya shetani ni mmea wa Kalahari ambao viazi vyake hutumiwa kwa maumivu ya viungo. Haumfai
    mtu mwenye vidonda vya tumbo au ugonjwa wa moyo.
  pt: A garra-do-diabo é uma planta do Calaári cujos tubérculos se usam para dores nas articulações.
    Não serve para quem tem úlcera no estômago ou doença do coração.
features:
  en: Its stems creep over sand, with grey-green, lobed leaves and pink to purple trumpet flowers
    that are yellow inside. The flat, woody fruit has long arms tipped with hooks. Tubers form on
    the side roots.
  fr: Ses tiges rampent sur le sable, avec des feuilles lobées gris-vert et des fleurs en trompette
    roses à pourpres, jaunes dedans. Le fruit plat et dur porte de longs bras à crochets. Des tubercules
    se forment sur les racines latérales.
  sw: Mashina yake hutambaa mchangani, yakiwa na majani ya kijivu-kijani yenye ndewe na maua ya tarumbeta
    ya waridi hadi zambarau, njano ndani. Tunda bapa na gumu lina mikono mirefu yenye kulabu. Viazi
    huota kwenye mizizi ya pembeni.
  pt: Os caules rastejam na areia, com folhas lobadas verde-acinzentadas e flores em trombeta, rosa
    a roxas, amarelas por dentro. O fruto achatado e duro tem braços compridos com ganchos. Os tubérculos
    formam-se nas raízes laterais.
toxicity: caution
hazards:
  - text:
      en: It can cause diarrhoea, nausea, belly pain, headache and dizziness. Stop and get help if
        you have a rash or a swollen face.
      fr: Elle peut causer diarrhée, nausées, mal de ventre, maux de tête et vertiges. Arrêtez et
        consultez en cas de boutons ou de gonflement du visage.
      sw: Unaweza kuleta kuhara, kichefuchefu, maumivu ya tumbo, kuumwa kichwa na kizunguzungu. Acha
        na utafute msaada ukipata vipele au kuvimba uso.
      pt: Pode causar diarreia, enjoo, dor de barriga, dor de cabeça e tonturas. Pare e procure ajuda
        se tiver manchas na pele ou a cara inchada.
    sources:
      anvisa: Harpagophytum procumbens DC. ex Meissn., p. 102
      who_v3: 'Radix Harpagophyti: Adverse reactions'
uses:
  - conditions: [joint_pain]
    parts: [tuber]
    evidence: clinical_data
    text:
      en: Clinical studies support the root for rheumatic pain. It is used for mild pain in the joints.
      fr: Des études cliniques appuient l'usage de la racine contre les douleurs rhumatismales. On
        l'emploie pour les douleurs articulaires légères.
      sw: Tafiti za kitabibu zinaunga mkono matumizi ya mzizi kwa baridi yabisi. Hutumiwa kwa maumivu
        madogo ya viungo.
      pt: Estudos clínicos apoiam o uso da raiz nas dores reumáticas. Usa-se para dores ligeiras nas
        articulações.
    sources:
      who_v3: 'Radix Harpagophyti: Medicinal uses'
      ema: Harpagophyti radix, section 4.1
  - conditions: [indigestion, flatulence, loss_of_appetite]
    parts: [tuber]
    evidence: official_monograph
    text:
      en: The bitter root is also taken for mild indigestion, wind and poor appetite.
      fr: La racine amère se prend aussi contre l'indigestion légère, les gaz et le manque d'appétit.
      sw: Mzizi huu mchungu pia hutumiwa kwa tumbo kujaa, gesi na kukosa hamu ya kula.
      pt: A raiz amarga também se toma para má digestão ligeira, gases e falta de apetite.
    sources:
      ema: Harpagophyti radix, section 4.1
      who_v3: 'Radix Harpagophyti: Medicinal uses'
  - conditions: [boil, skin_complaints]
    parts: [root]
    evidence: traditional
    text:
      en: In southern Africa an ointment of the root is put on boils and sores.
      fr: En Afrique australe, une pommade de racine s'applique sur les furoncles et les plaies.
      sw: Kusini mwa Afrika, marhamu ya mzizi hupakwa kwenye majipu na vidonda.
      pt: Na África Austral, põe-se uma pomada da raiz em furúnculos e chagas.
    sources:
      sahp2023: chapter 9, section 6
  - conditions: [diabetes, cancer]
    evidence: traditional
    text:
      en: Folk use for diabetes and, in South Africa, for cancer is on record.
      fr: Un usage populaire contre le diabète et, en Afrique du Sud, contre le cancer est rapporté.
      sw: Matumizi ya jadi kwa kisukari na, nchini Afrika Kusini, kwa saratani yamerekodiwa.
      pt: Há registo de uso popular para a diabetes e, na África do Sul, para o cancro.
    sources:
      who_v3: 'Radix Harpagophyti: Medicinal uses'
      duke: ETHNO=9130
preparations:
  - conditions: [joint_pain, indigestion, flatulence, loss_of_appetite]
    part: tuber
    method: infusion
    route: internal
    text:
      en: Pour boiling water over the dried root and leave it for 8 hours before straining.
      fr: Versez de l'eau bouillante sur la racine séchée et laissez reposer 8 heures avant de filtrer.
      sw: Mimina maji yanayochemka juu ya mzizi mkavu na uache kwa saa 8 kabla ya kuchuja.
      pt: Deite água a ferver sobre a raiz seca e deixe repousar 8 horas antes de coar.
    sources:
      ema: Harpagophyti radix, section 4.2
doses:
  - conditions: [joint_pain]
    part: tuber
    route: internal
    text:
      en: For joint pain, steep 4.5 g of dried root in 500 ml of water and drink it in 3 parts over
        the day, for at most 4 weeks. A joint that is swollen or red, or pain with fever, needs a
        health worker.
      fr: Pour les articulations, infusez 4,5 g de racine séchée dans 500 ml d'eau et buvez en 3 fois
        dans la journée, 4 semaines au plus. Consultez si l'articulation est gonflée ou rouge, ou
        en cas de fièvre.
      sw: Kwa maumivu ya viungo, loweka gramu 4.5 za mzizi mkavu katika mililita 500 za maji na unywe
        kwa sehemu 3 kwa siku, isizidi wiki 4. Kiungo kikivimba, kikiwa chekundu au ukiwa na homa,
        mwone mhudumu wa afya.
      pt: Para as articulações, ponha 4,5 g de raiz seca em 500 ml de água e beba em 3 vezes ao longo
        do dia, no máximo 4 semanas. Articulação inchada ou vermelha, ou dor com febre, exige um profissional
        de saúde.
    sources:
      ema: Harpagophyti radix, section 4.2
      anvisa: Harpagophytum procumbens DC. ex Meissn., p. 102
  - conditions: [indigestion, flatulence, loss_of_appetite]
    part: tuber
    route: internal
    text:
      en: For digestion or appetite, steep 1.5 g of dried root in 250 ml of water and drink it in
        3 parts over the day, for at most 2 weeks.
      fr: Pour la digestion ou l'appétit, infusez 1,5 g de racine séchée dans 250 ml d'eau et buvez
        en 3 fois dans la journée, 2 semaines au plus.
      sw: Kwa mmeng'enyo au hamu ya kula, loweka gramu 1.5 za mzizi mkavu katika mililita 250 za maji
        na unywe kwa sehemu 3 kwa siku, isizidi wiki 2.
      pt: Para a digestão ou o apetite, ponha 1,5 g de raiz seca em 250 ml de água e beba em 3 vezes
        ao longo do dia, no máximo 2 semanas.
    sources:
      ema: Harpagophyti radix, section 4.2
      anvisa: Harpagophytum procumbens DC. ex Meissn., p. 102
contraindications:
  - topic: pregnancy
    level: contraindicated
    sources:
      who_v3: 'Radix Harpagophyti: Contraindications'
      anvisa: Harpagophytum procumbens DC. ex Meissn., p. 102
  - topic: breastfeeding
    level: contraindicated
    sources:
      who_v3: 'Radix Harpagophyti: Contraindications'
      anvisa: Harpagophytum procumbens DC. ex Meissn., p. 102
  - topic: peptic_ulcer
    level: contraindicated
    sources:
      who_v3: 'Radix Harpagophyti: Contraindications'
      anvisa: Harpagophytum procumbens DC. ex Meissn., p. 102
  - topic: allergy
    level: contraindicated
    sources:
      who_v3: 'Radix Harpagophyti: Contraindications'
      anvisa: Harpagophytum procumbens DC. ex Meissn., p. 102
  - topic: children
    level: contraindicated
    under_age_years: 18
    sources:
      anvisa: Harpagophytum procumbens DC. ex Meissn., p. 102
  - topic: heart_disease
    level: contraindicated
    sources:
      anvisa: Harpagophytum procumbens DC. ex Meissn., p. 102
  - topic: biliary_disease
    level: caution
    sources:
      who_v3: 'Radix Harpagophyti: Precautions'
      anvisa: Harpagophytum procumbens DC. ex Meissn., p. 102
  - topic: diabetes
    level: contraindicated
    note:
      en: This applies to extracts made with alcohol.
      fr: Cela concerne les extraits à base d'alcool.
      sw: Onyo hili linahusu dawa iliyotengenezwa kwa kileo.
      pt: Isto aplica-se aos extratos feitos com álcool.
    sources:
      anvisa: Harpagophytum procumbens DC. ex Meissn., p. 102
interactions:
  - drug_class: anticoagulants
    effect: interaction
    text:
      en: One person who took it with warfarin developed bleeding under the skin.
      fr: Une personne qui l'a prise avec de la warfarine a eu des saignements sous la peau.
      sw: Mtu mmoja aliyeutumia pamoja na warfarin alivuja damu chini ya ngozi.
      pt: Uma pessoa que a tomou com varfarina teve sangramento debaixo da pele.
    sources:
      anvisa: Harpagophytum procumbens DC. ex Meissn., p. 102
review:
  status: model_written
