scientific_name: Allium sativum
family: Amaryllidaceae
regions: [north, west, central, east, southern]
local_names:
  en:
    garlic: pfaf
  fr:
    ail: moreau_fr
    ail cultivé: moreau_fr
  sw:
    kitunguu saumu: wikidata2016
    kitunguu swaumu: unverified
    kitunguu thomu: unverified
  pt:
    alho: wikidata2016
  ha:
    tafarnuwa: wikidata2016
  yo:
    ayu: wiktionary2023
  ig:
    ayuu: unverified
  wo:
    laaj: unverified
  af:
    knoffel: wikidata2016
  am:
    nech shinkurt: unverified
  ar:
    thoum: unverified
    touma: unverified
  so:
    toon: wikidata2016
  ny:
    adyo: wiktionary2023
  mg:
    tongolo gasy: wiktionary2023
  lg:
    katungulucumu: unverified
summary:
  en: Garlic is a food and a favourite remedy for colds. In remedy amounts it can increase bleeding
    and weaken some HIV medicines.
  fr: L'ail est un aliment et un remède favori contre le rhume. À dose de remède, il peut augmenter
    les saignements et affaiblir certains médicaments du VIH.
  sw: Kitunguu saumu ni chakula na dawa maarufu ya mafua. Kwa kiasi cha dawa kinaweza kuongeza kutokwa
    damu na kudhoofisha baadhi ya dawa za VVU.
  pt: O alho é alimento e um remédio favorito para a constipação. Em dose de remédio pode aumentar
    as hemorragias e enfraquecer alguns medicamentos do VIH.
features:
  en: The bulb is made of separate cloves in a white or purplish papery skin. The leaves are flat,
    narrow and grey-green. A crushed clove has a strong, unmistakable smell.
  fr: Le bulbe est fait de gousses séparées sous une pelure blanche ou violacée. Les feuilles sont
    plates, étroites et gris-vert. Une gousse écrasée dégage une odeur forte, bien reconnaissable.
  sw: Kitunguu kina punje tofauti ndani ya ganda jembamba jeupe au la zambarau. Majani ni bapa, membamba
    na ya kijani-kijivu. Punje ikipondwa hutoa harufu kali inayotambulika.
  pt: O bolbo é feito de dentes separados, numa casca fina branca ou arroxeada. As folhas são achatadas,
    estreitas e verde-acinzentadas. Um dente esmagado tem um cheiro forte e inconfundível.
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
      en: 'Do not put raw garlic on the skin: it can cause a serious burn or a rash. Breathing the
        powder has set off asthma attacks.'
      fr: 'Ne mettez pas d''ail cru sur la peau : il peut causer une brûlure grave ou une éruption.
        Respirer sa poudre a déclenché des crises d''asthme.'
      sw: 'Usiweke kitunguu saumu kibichi kwenye ngozi: kinaweza kuunguza vibaya au kuleta upele.
        Kuvuta unga wake kumesababisha mashambulio ya pumu.'
      pt: 'Não ponha alho cru na pele: pode causar queimadura grave ou erupção. Respirar o pó já desencadeou
        crises de asma.'
    sources:
      uw2018: Whole page
      who_v1: 'Bulbus Allii Sativi: Adverse reactions'
      cpcs: toxic plant table
      tppt: P788
  - text:
      en: On an empty stomach it can bring heartburn, vomiting and diarrhoea. Large amounts raise
        the risk of bleeding, and have poisoned dogs.
      fr: À jeun, il peut donner des brûlures d'estomac, des vomissements et la diarrhée. De grandes
        quantités augmentent le risque de saignement et ont empoisonné des chiens.
      sw: Kwenye tumbo tupu kinaweza kuleta kiungulia, kutapika na kuhara. Kiasi kikubwa huongeza
        hatari ya kutokwa damu, na kimewadhuru mbwa.
      pt: Em jejum pode dar azia, vómitos e diarreia. Grandes quantidades aumentam o risco de hemorragia
        e já envenenaram cães.
    sources:
      who_v1: 'Bulbus Allii Sativi: Adverse reactions, Warnings'
      pfaf: LatinName=Allium+sativum
uses:
  - conditions: [common_cold]
    parts: [bulb]
    evidence: official_monograph
    text:
      en: Brazil's official formulary accepts garlic preparations to ease a cold and a blocked nose.
      fr: Le formulaire officiel du Brésil admet les préparations d'ail pour soulager le rhume et
        le nez bouché.
      sw: Kitabu rasmi cha dawa cha Brazili kinakubali dawa za kitunguu saumu kupunguza mafua na kuziba
        pua.
      pt: O formulário oficial do Brasil aceita preparações de alho para aliviar a constipação e o
        nariz entupido.
    sources:
      anvisa: Allium sativum L., p. 28
  - conditions: [indigestion, flatulence]
    parts: [bulb]
    evidence: official_monograph
    text:
      en: Pharmacopoeias describe it for indigestion with wind.
      fr: Les pharmacopées le décrivent contre l'indigestion avec gaz.
      sw: Vitabu rasmi vya dawa vinakitaja kwa chakula kutosagika pamoja na gesi.
      pt: As farmacopeias descrevem-no para a indigestão com gases.
    sources:
      who_v1: 'Bulbus Allii Sativi: Medicinal uses'
  - conditions: [cough, intestinal_worms]
    evidence: traditional
    text:
      en: In Egypt it is a folk remedy for cough and worms.
      fr: En Égypte, c'est un remède populaire contre la toux et les vers.
      sw: Nchini Misri ni dawa ya jadi ya kikohozi na minyoo.
      pt: No Egito é remédio popular para a tosse e as lombrigas.
    sources:
      duke: ETHNO=13646, 53995
  - conditions: [high_cholesterol, hypertension]
    parts: [bulb]
    evidence: clinical_data
    text:
      en: Studies have tested it alongside diet for high blood fats, and for mildly raised blood pressure.
      fr: Des études l'ont testé, en plus d'un régime, contre l'excès de graisses dans le sang, et
        contre une tension un peu élevée.
      sw: Tafiti zimekijaribu pamoja na lishe kwa mafuta mengi kwenye damu, na kwa shinikizo la damu
        lililopanda kidogo.
      pt: Estudos testaram-no, junto com a dieta, para o excesso de gorduras no sangue e para a tensão
        ligeiramente alta.
    sources:
      who_v1: 'Bulbus Allii Sativi: Medicinal uses'
preparations:
  - conditions: [indigestion, flatulence]
    part: bulb
    method: eaten
    route: internal
    text:
      en: Fresh cloves or the dried powder are eaten with a meal, which spares the stomach.
      fr: Les gousses fraîches ou la poudre se prennent au cours d'un repas, pour ménager l'estomac.
      sw: Punje mbichi au unga wake huliwa pamoja na chakula ili kulinda tumbo.
      pt: Os dentes frescos ou o pó tomam-se à refeição, para poupar o estômago.
    sources:
      who_v1: 'Bulbus Allii Sativi: Medicinal uses, Posology'
doses:
  - conditions: [indigestion, flatulence]
    part: bulb
    route: internal
    text:
      en: By mouth with food, 2 to 5 g of fresh garlic or 0.4 to 1.2 g of dried powder in a day.
      fr: 'Par la bouche, avec un repas : 2 à 5 g d''ail frais ou 0,4 à 1,2 g de poudre sèche par
        jour.'
      sw: Kwa kula pamoja na chakula, gramu 2 hadi 5 za kitunguu saumu kibichi au gramu 0.4 hadi 1.2
        za unga kwa siku.
      pt: 'Por via oral, com comida: 2 a 5 g de alho fresco ou 0,4 a 1,2 g de pó seco por dia.'
    sources:
      who_v1: 'Bulbus Allii Sativi: Posology'
contraindications:
  - topic: allergy
    level: contraindicated
    sources:
      who_v1: 'Bulbus Allii Sativi: Contraindications'
      anvisa: Allium sativum L., p. 28
  - topic: pregnancy
    level: contraindicated
    note:
      en: 'Avoid garlic remedies, above all in alcohol: they are traditionally taken to bring on periods.
        WHO has no objection to ordinary garlic.'
      fr: 'Évitez les remèdes à l''ail, surtout dans l''alcool : la tradition les emploie pour déclencher
        les règles. L''OMS n''a pas d''objection à l''ail ordinaire.'
      sw: 'Epuka dawa za kitunguu saumu, hasa zenye kileo: kwa jadi hutumiwa kuleta hedhi. WHO haipingi
        kitunguu saumu cha kawaida.'
      pt: 'Evite remédios de alho, sobretudo em álcool: a tradição usa-os para provocar a menstruação.
        A OMS não se opõe ao alho comum.'
    sources:
      anvisa: Allium sativum L., p. 28
      who_v1: 'Bulbus Allii Sativi: Medicinal uses, Pregnancy: non-teratogenic effects'
      duke: ETHNO=21503
  - topic: breastfeeding
    level: contraindicated
    note:
      en: This concerns garlic as a remedy. It may worsen a baby's colic.
      fr: Cela concerne l'ail pris comme remède. Il peut aggraver les coliques du bébé.
      sw: Hii inahusu kitunguu saumu kama dawa. Kinaweza kuzidisha msokoto wa tumbo kwa mtoto.
      pt: Refere-se ao alho como remédio. Pode agravar as cólicas do bebé.
    sources:
      anvisa: Allium sativum L., p. 28
      pfaf: LatinName=Allium+sativum
  - topic: children
    level: contraindicated
    under_age_years: 18
    note:
      en: This concerns garlic as a remedy.
      fr: Cela concerne l'ail pris comme remède.
      sw: Hii inahusu kitunguu saumu kama dawa.
      pt: Refere-se ao alho como remédio.
    sources:
      anvisa: Allium sativum L., p. 28
  - topic: surgery
    level: contraindicated
    note:
      en: Stop garlic remedies at least 7 days before an operation. One source advises several weeks.
      fr: Arrêtez les remèdes à l'ail au moins 7 jours avant une opération. Une source conseille plusieurs
        semaines.
      sw: Acha dawa za kitunguu saumu angalau siku 7 kabla ya upasuaji. Chanzo kimoja kinashauri wiki
        kadhaa.
      pt: Pare os remédios de alho pelo menos 7 dias antes de uma operação. Uma fonte aconselha várias
        semanas.
    sources:
      anvisa: Allium sativum L., p. 28
      who_v1: 'Bulbus Allii Sativi: Warnings'
      pfaf: LatinName=Allium+sativum
  - topic: diabetes
    level: contraindicated
    note:
      en: This applies to extracts made with alcohol.
      fr: Cela concerne les extraits à base d'alcool.
      sw: Hii inahusu dawa iliyotengenezwa kwa kileo.
      pt: Aplica-se aos extratos feitos com álcool.
    sources:
      anvisa: Allium sativum L., p. 28
interactions:
  - drug_class: antiretrovirals
    effect: interaction
    text:
      en: Garlic supplements halved the blood level of the HIV medicine saquinavir, and it was still
        low 10 days after stopping. Treatment with this kind of medicine can fail.
      fr: Des compléments d'ail ont réduit de moitié le taux sanguin du saquinavir, un médicament
        du VIH, encore bas 10 jours après l'arrêt. Un traitement de ce type peut échouer.
      sw: Vidonge vya kitunguu saumu vilipunguza kwa nusu kiwango cha dawa ya VVU ya saquinavir kwenye
        damu, na kilibaki chini siku 10 baada ya kuacha. Matibabu ya dawa za aina hii yanaweza kushindwa.
      pt: Suplementos de alho reduziram para metade o nível no sangue do saquinavir, um medicamento
        do VIH, que continuava baixo 10 dias após parar. O tratamento com este tipo de medicamento
        pode falhar.
    sources:
      piscitelli2002: Abstract
      anvisa: Allium sativum L., p. 28
  - drug_class: anticoagulants
    effect: interaction
    text:
      en: Blood took twice as long to clot in patients who took garlic supplements with warfarin.
      fr: Le sang a mis deux fois plus de temps à coaguler chez des patients prenant des compléments
        d'ail avec la warfarine.
      sw: Damu ilichukua muda mara mbili kuganda kwa wagonjwa waliotumia vidonge vya kitunguu saumu
        pamoja na warfarin.
      pt: O sangue levou o dobro do tempo a coagular em doentes que tomavam suplementos de alho com
        varfarina.
    sources:
      who_v1: 'Bulbus Allii Sativi: Drug interactions'
      anvisa: Allium sativum L., p. 28
      pfaf: LatinName=Allium+sativum
  - drug_class: antiplatelets
    effect: possible_interaction
    text:
      en: With aspirin and similar medicines, bleeding may last longer.
      fr: Avec l'aspirine et les médicaments voisins, un saignement peut durer plus longtemps.
      sw: Pamoja na aspirini na dawa kama hizo, damu inaweza kutoka kwa muda mrefu zaidi.
      pt: Com aspirina e medicamentos semelhantes, uma hemorragia pode durar mais.
    sources:
      anvisa: Allium sativum L., p. 28
  - drug_class: antihypertensives
    effect: possible_interaction
    text:
      en: Blood pressure may fall too low with medicines such as captopril.
      fr: La tension peut trop baisser avec des médicaments comme le captopril.
      sw: Shinikizo la damu linaweza kushuka mno pamoja na dawa kama captopril.
      pt: A tensão pode baixar demais com medicamentos como o captopril.
    sources:
      anvisa: Allium sativum L., p. 28
  - drug_class: diuretics
    effect: possible_interaction
    text:
      en: Garlic may strengthen hydrochlorothiazide.
      fr: L'ail peut renforcer l'hydrochlorothiazide.
      sw: Kitunguu saumu kinaweza kuongeza nguvu ya hydrochlorothiazide.
      pt: O alho pode reforçar a hidroclorotiazida.
    sources:
      anvisa: Allium sativum L., p. 28
  - drug_class: statins
    effect: possible_interaction
    text:
      en: Atorvastatin may stay longer in the body.
      fr: L'atorvastatine peut rester plus longtemps dans le corps.
      sw: Atorvastatin inaweza kukaa mwilini kwa muda mrefu zaidi.
      pt: A atorvastatina pode ficar mais tempo no corpo.
    sources:
      anvisa: Allium sativum L., p. 28
literature:
  uw2018:
    short_name: UW Medicine 2018
    citation: UW Medicine Newsroom. Garlic causes a contact burn? Yes. 23 July 2018
    url: https://newsroom.uw.edu/media-coverage/garlic-causes-contact-burn-yes
  piscitelli2002:
    short_name: Piscitelli 2002
    citation: Piscitelli SC et al. Clin Infect Dis 2002;34(2):234-238. doi:10.1086/324351
    url: https://doi.org/10.1086/324351
review:
  status: model_written
