scientific_name: Mentha
rank: genus
family: Lamiaceae
regions: [north, west, central, east, southern]
local_names:
  en:
    mint: unverified
  fr:
    menthe: who_v2
    nana: who_v2
  sw:
    mnanaa: unverified
    nanaa: unverified
  pt:
    hortelã: unverified
    menta: unverified
  ar:
    nana: who_v2
    naanaa: unverified
  ha:
    na'a-na'a: unverified
  wo:
    naana: unverified
  am:
    nana: who_v2
summary:
  en: Mints are scented herbs drunk as tea for the stomach. They cross easily and look alike, so the
    warnings for peppermint are given here for all of them.
  fr: 'Les menthes sont des herbes parfumées qu''on boit en tisane pour l''estomac. Elles se croisent
    facilement et se ressemblent : les mises en garde de la menthe poivrée sont donc données ici pour
    toutes.'
  sw: Minanaa ni mimea yenye harufu nzuri inayonywewa kama chai kwa ajili ya tumbo. Huchanganyika
    kwa urahisi na hufanana, kwa hiyo maonyo ya pepamenti yametolewa hapa kwa yote.
  pt: As hortelãs são ervas aromáticas que se bebem em chá para o estômago. Cruzam-se facilmente e
    são parecidas, por isso os avisos da hortelã-pimenta valem aqui para todas.
features:
  en: Low herbs that spread by runners, with square stems and toothed leaves in opposite pairs. Crushed
    leaves smell cool and minty. The tiny flowers are white, pink or lilac.
  fr: Herbes basses qui s'étendent par stolons, à tiges carrées et à feuilles dentées et opposées.
    Froissées, les feuilles ont une odeur fraîche. Les toutes petites fleurs sont blanches, roses
    ou mauves.
  sw: Mimea mifupi inayosambaa kwa mashina ya kutambaa, yenye mashina ya pembe nne na majani yenye
    meno kwa jozi. Majani yakifikichwa hutoa harufu ya ubaridi. Maua madogo ni meupe, ya waridi au
    ya zambarau.
  pt: Ervas baixas que se alastram, com caules quadrados e folhas dentadas aos pares. Esmagadas, as
    folhas têm um cheiro fresco. As flores miúdas são brancas, rosa ou lilases.
similar_species:
  - scientific_name: Lantana camara
    difference:
      en: Young lantana, which is poisonous, also has square stems and paired leaves. But it is woody,
        often prickly, rough to touch and does not smell of mint.
      fr: Le jeune lantanier, toxique, a aussi des tiges carrées et des feuilles par paires. Mais
        il est ligneux, souvent épineux, rêche, et ne sent pas la menthe.
      sw: Lantana changa, yenye sumu, pia ina mashina ya pembe nne na majani kwa jozi. Lakini ni ngumu,
        mara nyingi ina miiba, inakwaruza na hainukii mnanaa.
      pt: A lantana nova, venenosa, também tem caules quadrados e folhas aos pares. Mas é lenhosa,
        muitas vezes espinhosa, áspera e não cheira a hortelã.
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
  - text:
      en: Large amounts of some mints, above all their oil, can cause a miscarriage.
      fr: De grandes quantités de certaines menthes, surtout leur huile, peuvent provoquer une fausse
        couche.
      sw: Kiasi kikubwa cha baadhi ya minanaa, hasa mafuta yake, kinaweza kuharibu mimba.
      pt: Grandes quantidades de algumas hortelãs, sobretudo o óleo, podem provocar aborto.
    sources:
      pfaf: LatinName=Mentha+spicata; known hazards
uses:
  - conditions: [indigestion, flatulence]
    parts: [leaf]
    evidence: traditional
    text:
      en: Both peppermint and spearmint leaves are used for indigestion and wind.
      fr: Les feuilles de menthe poivrée comme de menthe verte s'emploient contre l'indigestion et
        les gaz.
      sw: Majani ya pepamenti na ya mnanaa wa kijani hutumiwa kwa tumbo kujaa na gesi.
      pt: As folhas da hortelã-pimenta e da hortelã-verde usam-se para a má digestão e os gases.
    sources:
      who_v2: 'Folium Menthae Piperitae: Medicinal uses'
      pfaf: LatinName=Mentha+spicata; medicinal uses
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
