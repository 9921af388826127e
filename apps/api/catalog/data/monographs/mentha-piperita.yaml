scientific_name: Mentha piperita
family: Lamiaceae
regions: [north, east, southern]
local_names:
  en:
    peppermint: who_v2
  fr:
    menthe poivrée: wikidata2016
  sw:
    pepamenti: unverified
  pt:
    hortelã-pimenta: wikidata2016
  ar:
    nana fulfuli: unverified
  af:
    peperment: unverified
summary:
  en: Peppermint tea is a familiar remedy for indigestion and wind. It can worsen heartburn, and its
    strong oil must never go on a young child's face.
  fr: La tisane de menthe poivrée est un remède courant contre l'indigestion et les gaz. Elle peut
    aggraver les brûlures d'estomac, et son huile essentielle ne doit jamais toucher le visage d'un
    jeune enfant.
  sw: Chai ya pepamenti ni dawa maarufu ya tumbo kujaa na gesi. Inaweza kuzidisha kiungulia, na mafuta
    yake makali yasipakwe kamwe usoni mwa mtoto mdogo.
  pt: O chá de hortelã-pimenta é um remédio comum para a má digestão e os gases. Pode piorar a azia,
    e o seu óleo nunca deve tocar na cara de uma criança pequena.
features:
  en: A spreading herb with square, often purplish stems. The dark green, toothed leaves grow in pairs
    on short stalks and smell sharply of menthol. Small lilac flowers form thick, blunt spikes.
  fr: Herbe traçante à tiges carrées, souvent violacées. Les feuilles vert foncé, dentées, poussent
    par paires sur un court pétiole et sentent fort le menthol. Les petites fleurs mauves forment
    des épis épais.
  sw: Mmea unaosambaa wenye mashina ya pembe nne, mara nyingi ya zambarau. Majani ya kijani kilichokolea
    yenye meno huota kwa jozi kwenye vikonyo vifupi na hunukia mentholi. Maua madogo ya zambarau huunda
    mashada manene.
  pt: Erva que se alastra, de caules quadrados, muitas vezes arroxeados. As folhas verde-escuras e
    dentadas nascem aos pares, com pé curto, e cheiram muito a mentol. As pequenas flores lilases
    formam espigas grossas.
similar_species:
  - scientific_name: Mentha spicata
    difference:
      en: Spearmint leaves are brighter, more wrinkled and almost stalkless, with a sweeter smell.
      fr: La menthe verte a des feuilles plus claires, plus gaufrées, presque sans pétiole, et une
        odeur plus douce.
      sw: Majani ya mnanaa wa kijani yana rangi angavu na mikunjo zaidi, karibu hayana vikonyo, na
        harufu yake ni tamu zaidi.
      pt: A hortelã-verde tem folhas mais claras, mais enrugadas, quase sem pé, e cheiro mais doce.
toxicity: caution
hazards:
  - text:
      en: Keep peppermint oil away from children, and never put it on a young child's face or nose.
        Too much oil can cause a slow heartbeat, shaking and unsteady walking.
      fr: Gardez l'huile de menthe poivrée hors de portée des enfants et n'en mettez jamais sur le
        visage ou le nez d'un petit. Un excès peut ralentir le cœur, faire trembler et tituber.
      sw: Weka mafuta ya pepamenti mbali na watoto, wala usiyapake usoni au puani mwa mtoto mdogo.
        Mafuta mengi yanaweza kupunguza mapigo ya moyo na kuleta kutetemeka na kuyumba.
      pt: Guarde o óleo de hortelã-pimenta longe das crianças e nunca o ponha na cara ou no nariz
        de uma criança pequena. Em excesso, pode abrandar o coração e causar tremores e falta de equilíbrio.
    sources:
      who_v2: 'Aetheroleum Menthae Piperitae: Warnings, Adverse reactions'
  - text:
      en: Peppermint can worsen heartburn and irritate the stomach. High doses have been linked to
        liver and kidney damage.
      fr: La menthe poivrée peut aggraver les brûlures d'estomac et l'irriter. De fortes doses ont
        été associées à des atteintes du foie et des reins.
      sw: Pepamenti inaweza kuzidisha kiungulia na kuchubua tumbo. Vipimo vikubwa vimehusishwa na
        madhara ya ini na figo.
      pt: A hortelã-pimenta pode piorar a azia e irritar o estômago. Doses altas foram associadas
        a danos no fígado e nos rins.
    sources:
      anvisa: Mentha x piperita L. (folha), p. 131
uses:
  - conditions: [indigestion, flatulence, stomach_pain]
    parts: [leaf]
    evidence: official_monograph
    text:
      en: The leaves are taken for indigestion, wind and gut cramps.
      fr: Les feuilles se prennent contre l'indigestion, les gaz et les coliques.
      sw: Majani hutumiwa kwa tumbo kujaa, gesi na tumbo kusokota.
      pt: As folhas tomam-se para a má digestão, os gases e as cólicas.
    sources:
      who_v2: 'Folium Menthae Piperitae: Medicinal uses'
      anvisa: Mentha x piperita L. (folha), p. 131
  - conditions: [headache, flatulence]
    parts: [oil]
    evidence: clinical_data
    text:
      en: 'Clinical studies support ready-made oil products: on the skin for headache, and by mouth
        for wind and an irritable bowel.'
      fr: 'Des études cliniques appuient des produits tout prêts à base d''huile : sur la peau contre
        le mal de tête, par la bouche contre les gaz et l''intestin irritable.'
      sw: 'Tafiti za kitabibu zinaunga mkono dawa za dukani za mafuta yake: za kupaka kwa maumivu
        ya kichwa, na za kumeza kwa gesi na utumbo unaosumbua.'
      pt: 'Estudos clínicos apoiam produtos já prontos com o óleo: na pele para a dor de cabeça, e
        pela boca para gases e intestino irritável.'
    sources:
      who_v2: 'Aetheroleum Menthae Piperitae: Medicinal uses'
  - conditions: [nausea, menstrual_pain]
    parts: [leaf]
    evidence: traditional
    text:
      en: Folk medicine also uses the leaves for nausea and period pain.
      fr: La médecine populaire emploie aussi les feuilles contre les nausées et les règles douloureuses.
      sw: Tiba za jadi pia hutumia majani kwa kichefuchefu na maumivu ya hedhi.
      pt: A medicina popular também usa as folhas para enjoos e dores menstruais.
    sources:
      who_v2: 'Folium Menthae Piperitae: Medicinal uses'
preparations:
  - conditions: [indigestion, flatulence, stomach_pain]
    part: leaf
    method: infusion
    route: internal
    text:
      en: Pour hot water over dried leaves, leave for 10 minutes and strain.
      fr: Versez de l'eau chaude sur les feuilles séchées, laissez 10 minutes et filtrez.
      sw: Mimina maji ya moto juu ya majani makavu, acha kwa dakika 10 kisha chuja.
      pt: Deite água quente sobre as folhas secas, deixe 10 minutos e coe.
    sources:
      who_v2: 'Folium Menthae Piperitae: Posology'
      anvisa: Mentha x piperita L. (folha), p. 131
doses:
  - conditions: [indigestion, flatulence, stomach_pain]
    part: leaf
    route: internal
    text:
      en: Drink a tea of 1.5 to 3 g of dried leaf (one tablespoon) in 150 ml of water, 3 times a day
        between meals. See a health worker if the trouble lasts 2 weeks.
      fr: Buvez une tisane de 1,5 à 3 g de feuilles séchées (une cuillère à soupe) dans 150 ml d'eau,
        3 fois par jour entre les repas. Consultez si les troubles durent 2 semaines.
      sw: Kunywa chai ya gramu 1.5 hadi 3 za majani makavu (kijiko kimoja kikubwa) katika mililita
        150 za maji, mara 3 kwa siku kati ya milo. Mwone mhudumu wa afya tatizo likidumu wiki 2.
      pt: Beba um chá de 1,5 a 3 g de folha seca (uma colher de sopa) em 150 ml de água, 3 vezes por
        dia entre as refeições. Procure um profissional de saúde se o problema durar 2 semanas.
    sources:
      who_v2: 'Folium Menthae Piperitae: Posology'
      anvisa: Mentha x piperita L. (folha), p. 131, Fórmula 1
contraindications:
  - topic: pregnancy
    level: contraindicated
    note:
      en: It has been used to bring on periods, so it may harm a pregnancy.
      fr: 'La plante a servi à déclencher les règles : elle peut donc nuire à une grossesse.'
      sw: Mmea huu umetumiwa kuleta hedhi, kwa hiyo unaweza kudhuru mimba.
      pt: A planta tem sido usada para provocar a menstruação, por isso pode prejudicar a gravidez.
    sources:
      anvisa: Mentha x piperita L. (folha), p. 131
      who_v2: 'Folium Menthae Piperitae: Medicinal uses'
  - topic: breastfeeding
    level: contraindicated
    note:
      en: It may reduce breast milk.
      fr: Elle peut diminuer le lait maternel.
      sw: Inaweza kupunguza maziwa ya mama.
      pt: Pode diminuir o leite materno.
    sources:
      anvisa: Mentha x piperita L. (folha), p. 131
  - topic: children
    level: contraindicated
    under_age_years: 4
    note:
      en: Older children need medical advice first. Extracts in alcohol are not for anyone under 18.
      fr: Pour les enfants plus grands, il faut d'abord un avis médical. Pas d'extrait alcoolique
        avant 18 ans.
      sw: Watoto wakubwa zaidi wanahitaji ushauri wa daktari kwanza. Dawa yenye kileo haifai chini
        ya miaka 18.
      pt: As crianças mais velhas precisam primeiro de conselho médico. Os extratos com álcool não
        são para menores de 18 anos.
    sources:
      anvisa: Mentha x piperita L. (folha), p. 131
      who_v2: 'Folium Menthae Piperitae: Precautions'
  - topic: allergy
    level: contraindicated
    sources:
      anvisa: Mentha x piperita L. (folha), p. 131
  - topic: reflux
    level: contraindicated
    sources:
      anvisa: Mentha x piperita L. (folha), p. 131
  - topic: biliary_disease
    level: contraindicated
    sources:
      anvisa: Mentha x piperita L. (folha), p. 131
      who_v2: 'Aetheroleum Menthae Piperitae: Contraindications'
  - topic: liver_disease
    level: contraindicated
    sources:
      anvisa: Mentha x piperita L. (folha), p. 131
      who_v2: 'Aetheroleum Menthae Piperitae: Contraindications'
  - topic: kidney_disease
    level: contraindicated
    note:
      en: This warning is for people with kidney or bladder stones.
      fr: Cette mise en garde vise les personnes qui ont des calculs urinaires.
      sw: Onyo hili ni kwa wenye mawe kwenye figo au kibofu.
      pt: Este aviso é para quem tem pedras nos rins ou na bexiga.
    sources:
      anvisa: Mentha x piperita L. (folha), p. 131
  - topic: inflammatory_bowel_disease
    level: contraindicated
    note:
      en: This applies to the oil taken by mouth.
      fr: Cela concerne l'huile prise par la bouche.
      sw: Onyo hili linahusu kumeza mafuta yake.
      pt: Isto aplica-se ao óleo tomado pela boca.
    sources:
      who_v2: 'Aetheroleum Menthae Piperitae: Contraindications'
  - topic: diabetes
    level: contraindicated
    note:
      en: This applies to extracts made with alcohol.
      fr: Cela concerne les extraits à base d'alcool.
      sw: Onyo hili linahusu dawa iliyotengenezwa kwa kileo.
      pt: Isto aplica-se aos extratos feitos com álcool.
    sources:
      anvisa: Mentha x piperita L. (folha), p. 131
  - topic: asthma
    level: caution
    note:
      en: This applies if aspirin brings on your asthma.
      fr: Cela vaut si l'aspirine déclenche votre asthme.
      sw: Onyo hili linakuhusu ikiwa aspirini hukuletea pumu.
      pt: Isto aplica-se se a aspirina lhe provoca asma.
    sources:
      anvisa: Mentha x piperita L. (folha), p. 131
interactions:
  - drug_class: antihypertensives
    effect: possible_interaction
    text:
      en: Peppermint may raise the level or effect of blood pressure medicines such as nifedipine
        and felodipine.
      fr: La menthe poivrée peut augmenter le taux ou l'effet de médicaments de la tension comme la
        nifédipine et la félodipine.
      sw: Pepamenti inaweza kuongeza kiwango au nguvu ya dawa za presha kama nifedipine na felodipine.
      pt: A hortelã-pimenta pode aumentar o nível ou o efeito de medicamentos da tensão como a nifedipina
        e a felodipina.
    sources:
      anvisa: Mentha x piperita L. (folha), p. 131
  - drug_class: immunosuppressants
    effect: possible_interaction
    text:
      en: Peppermint may slow the body's breakdown of ciclosporin.
      fr: La menthe poivrée peut ralentir l'élimination de la ciclosporine.
      sw: Pepamenti inaweza kuchelewesha mwili kuvunja ciclosporin.
      pt: A hortelã-pimenta pode atrasar a eliminação da ciclosporina.
    sources:
      anvisa: Mentha x piperita L. (folha), p. 131
  - drug_class: iron_supplements
    effect: possible_interaction
    text:
      en: Peppermint may reduce the iron that the body takes in.
      fr: La menthe poivrée peut réduire l'absorption du fer.
      sw: Pepamenti inaweza kupunguza madini ya chuma yanayoingia mwilini.
      pt: A hortelã-pimenta pode reduzir a absorção do ferro.
    sources:
      anvisa: Mentha x piperita L. (folha), p. 131
  - drug_class: liver_metabolised_medicines
    effect: possible_interaction
    text:
      en: Peppermint may slow the breakdown of some medicines, and may strengthen oestrogen taken
        as hormone treatment.
      fr: La menthe poivrée peut ralentir l'élimination de certains médicaments et renforcer les œstrogènes
        pris en traitement hormonal.
      sw: Pepamenti inaweza kuchelewesha mwili kuvunja baadhi ya dawa, na kuongeza nguvu ya estrojeni
        inayotumiwa kama tiba ya homoni.
      pt: A hortelã-pimenta pode atrasar a eliminação de alguns medicamentos e reforçar o estrogénio
        tomado como tratamento hormonal.
    sources:
      anvisa: Mentha x piperita L. (folha), p. 131
review:
  status: model_written
