scientific_name: Zingiber officinale
family: Zingiberaceae
regions: [north, west, central, east, southern]
local_names:
  en:
    ginger: pfaf
    African ginger: pfaf
  fr:
    gingembre: wiktionary2023
  sw:
    tangawizi: wiktionary2023
    mtangawizi: wiktionary2023
  pt:
    gengibre: anvisa
  yo:
    atalẹ: wiktionary2023
    ata ile: unverified
  ha:
    citta: unverified
  ig:
    jinja: pfaf
  ak:
    akakaduro: unverified
  bm:
    nyamaku: unverified
  wo:
    jinjeer: unverified
  ln:
    tangaúsi: wiktionary2023
    tangawisi: unverified
  lg:
    ntangawuuzi: unverified
  am:
    zinjibil: unverified
  ar:
    zanjabil: pfaf
    skinjbir: unverified
  zu:
    ujinja: wiktionary2023
  af:
    gemmer: wikidata2016
  mg:
    sakamalao: unverified
summary:
  en: Ginger is a kitchen spice with good evidence against nausea and travel sickness. In medicinal
    amounts it does not suit people who take blood thinners or have gallstones.
  fr: Le gingembre est une épice dont l’effet contre les nausées et le mal des transports est bien
    étudié. À dose de remède, il ne convient pas à ceux qui prennent des anticoagulants ou ont des
    calculs biliaires.
  sw: Tangawizi ni kiungo chenye ushahidi mzuri dhidi ya kichefuchefu, hata cha safari. Kwa kiasi
    cha dawa haifai kwa wanaotumia dawa za kuzuia damu kuganda au wenye mawe ya nyongo.
  pt: O gengibre é um tempero com boas provas contra as náuseas e o enjoo de viagem. Em quantidade
    de remédio, não serve para quem toma anticoagulantes ou tem pedras na vesícula.
features:
  en: Reed-like stems about 1 m tall carry two rows of narrow leaves. The underground stem is knobbly
    and branched, light brown outside and pale yellow inside, with a sharp, spicy smell. Green, cone-like
    flower heads stand on separate stalks.
  fr: Des tiges d’environ 1 m, comme des roseaux, portent deux rangs de feuilles étroites. Le rhizome
    est noueux et ramifié, beige dehors, jaune pâle dedans, d’odeur piquante. Les épis de fleurs,
    verts et en forme de cône, ont leur propre tige.
  sw: Mashina kama matete ya karibu mita 1 yana safu mbili za majani membamba. Shina la ardhini lina
    vifundo na matawi, ni kahawia hafifu nje na njano hafifu ndani, lenye harufu kali. Masuke ya kijani
    ya maua huota kwenye vikonyo vyake.
  pt: Caules como caniços, de cerca de 1 m, têm duas filas de folhas estreitas. O rizoma é nodoso
    e ramificado, castanho-claro por fora e amarelo-pálido por dentro, de cheiro picante. As espigas
    verdes, em cone, nascem em hastes próprias.
similar_species:
  - scientific_name: Curcuma longa
    difference:
      en: Turmeric has broad leaves and is bright orange inside.
      fr: Le curcuma a de larges feuilles et une chair orange vif.
      sw: Manjano ina majani mapana na ndani ni ya rangi ya chungwa.
      pt: A curcuma tem folhas largas e é cor de laranja por dentro.
  - scientific_name: Gloriosa superba
    difference:
      en: The deadly flame lily has smooth, V-shaped tubers with no ginger smell. It climbs by curled
        leaf tips and has red and yellow flowers.
      fr: Le lis glorieux, mortel, a des tubercules lisses en V, sans odeur de gingembre. Il grimpe
        par le bout enroulé de ses feuilles et a des fleurs rouge et jaune.
      sw: Gloriosa superba wenye sumu ya kuua una viazi laini vya umbo la V visivyonukia tangawizi.
        Hupanda kwa ncha za majani zilizojikunja na una maua mekundu na ya njano.
      pt: A gloriosa, que é mortal, tem tubérculos lisos em V, sem cheiro a gengibre. Trepa pelas
        pontas enroladas das folhas e tem flores vermelhas e amarelas.
toxicity: caution
hazards:
  - text:
      en: Ginger can irritate the stomach and the skin of the fingers. High doses can cause cramps,
        dizziness and raised blood pressure, and very high doses an uneven heartbeat and drowsiness.
      fr: Le gingembre peut irriter l’estomac et la peau des doigts. À forte dose, il peut donner
        crampes, vertiges et hausse de tension, et à très forte dose des troubles du rythme cardiaque
        et de la somnolence.
      sw: Tangawizi inaweza kuchoma tumbo na ngozi ya vidole. Dozi kubwa zinaweza kuleta msokoto wa
        tumbo, kizunguzungu na kupanda kwa shinikizo la damu, na dozi kubwa sana mapigo ya moyo yasiyo
        sawa na usingizi.
      pt: O gengibre pode irritar o estômago e a pele dos dedos. Doses altas podem causar cólicas,
        tonturas e subida da tensão, e doses muito altas batimentos irregulares e sonolência.
    sources:
      anvisa: Zingiber officinale Roscoe, p. 214
      who_v1: 'Rhizoma Zingiberis: Adverse reactions'
uses:
  - conditions: [nausea]
    parts: [rhizome]
    evidence: clinical_data
    text:
      en: Trials show that ginger helps prevent nausea and vomiting on the road and at sea.
      fr: Des essais montrent que le gingembre aide à prévenir les nausées et les vomissements sur
        la route et en mer.
      sw: Majaribio yanaonyesha kuwa tangawizi husaidia kuzuia kichefuchefu na kutapika safarini na
        baharini.
      pt: Ensaios mostram que o gengibre ajuda a prevenir náuseas e vómitos na estrada e no mar.
    sources:
      who_v1: 'Rhizoma Zingiberis: Medicinal uses'
      anvisa: Zingiber officinale Roscoe, p. 214
  - conditions: [indigestion, flatulence, stomach_pain, loss_of_appetite]
    parts: [rhizome]
    evidence: official_monograph
    text:
      en: It is taken for indigestion and gas, as in Egypt, for stomach ache, as in Ethiopia, and
        to wake the appetite.
      fr: Il se prend contre l’indigestion et les gaz, comme en Égypte, contre les maux de ventre,
        comme en Éthiopie, et pour ouvrir l’appétit.
      sw: Hutumiwa kwa kuvimbiwa na gesi, kama Misri, kwa maumivu ya tumbo, kama Ethiopia, na kuamsha
        hamu ya kula.
      pt: Toma-se para a má digestão e os gases, como no Egito, para a dor de barriga, como na Etiópia,
        e para abrir o apetite.
    sources:
      who_v1: 'Rhizoma Zingiberis: Medicinal uses'
      duke: ETHNO=20572, 62893, 63907
  - conditions: [common_cold, cough]
    parts: [rhizome]
    evidence: official_monograph
    text:
      en: Powdered ginger is a long-standing remedy for colds and flu, and tradition adds coughs.
      fr: Le gingembre en poudre est un remède ancien contre le rhume et la grippe, et la tradition
        y ajoute la toux.
      sw: Unga wa tangawizi ni dawa ya muda mrefu ya mafua, na kijadi hutumiwa pia kwa kikohozi.
      pt: O gengibre em pó é um remédio antigo para constipações e gripe, e a tradição junta a tosse.
    sources:
      who_v1: 'Rhizoma Zingiberis: Medicinal uses'
      pfaf: LatinName=Zingiber+officinale; Medicinal uses
  - conditions: [joint_pain, headache]
    parts: [rhizome]
    evidence: official_monograph
    text:
      en: Herbal reference books also list it for aching joints and muscles and for migraine.
      fr: Les pharmacopées le citent aussi contre les douleurs des articulations et des muscles et
        contre la migraine.
      sw: Vitabu vya dawa za mimea vinaitaja pia kwa maumivu ya viungo na misuli na kwa kipandauso.
      pt: As farmacopeias também o indicam para dores das articulações e dos músculos e para a enxaqueca.
    sources:
      who_v1: 'Rhizoma Zingiberis: Medicinal uses'
preparations:
  - conditions: [nausea, indigestion]
    part: rhizome
    method: infusion
    route: internal
    text:
      en: Steep dried, powdered ginger in hot water, or boil it, for 5 minutes.
      fr: Faites infuser ou bouillir du gingembre séché en poudre pendant 5 minutes.
      sw: Loweka unga wa tangawizi kavu katika maji moto, au uuchemshe, kwa dakika 5.
      pt: Deixe o gengibre seco em pó em água quente, ou ferva-o, durante 5 minutos.
    sources:
      anvisa: Zingiber officinale Roscoe, p. 214
doses:
  - conditions: [nausea]
    part: rhizome
    route: internal
    text:
      en: For travel sickness, take 0.5 g of dried ginger powder by mouth 2 to 4 times a day. Start
        30 minutes before you leave.
      fr: Contre le mal des transports, prenez 0,5 g de poudre de gingembre séché par la bouche, 2
        à 4 fois par jour. Commencez 30 minutes avant le départ.
      sw: Kwa kichefuchefu cha safari, meza gramu 0.5 ya unga wa tangawizi kavu mara 2 hadi 4 kwa
        siku. Anza dakika 30 kabla ya kuondoka.
      pt: Para o enjoo de viagem, tome 0,5 g de gengibre seco em pó, pela boca, 2 a 4 vezes por dia.
        Comece 30 minutos antes de partir.
    sources:
      who_v1: 'Rhizoma Zingiberis: Posology'
      anvisa: Zingiber officinale Roscoe, p. 214
  - conditions: [indigestion]
    part: rhizome
    route: internal
    text:
      en: For indigestion, take 2 to 4 g of dried ginger powder by mouth, in all, in one day.
      fr: Contre l’indigestion, prenez 2 à 4 g de poudre de gingembre séché par la bouche, en tout,
        sur une journée.
      sw: Kwa chakula kutosagika, meza jumla ya gramu 2 hadi 4 za unga wa tangawizi kavu katika siku
        moja.
      pt: Para a má digestão, tome 2 a 4 g de gengibre seco em pó, pela boca, ao todo, num dia.
    sources:
      who_v1: 'Rhizoma Zingiberis: Posology'
contraindications:
  - topic: pregnancy
    level: contraindicated
    note:
      en: Sources disagree. A trial found that it helped severe vomiting in pregnancy, but Brazil's
        official formulary rules it out, and it has been used to cause abortion. Ask a midwife or
        doctor.
      fr: Les sources divergent. Un essai l’a trouvé utile contre les vomissements graves de la grossesse,
        mais le formulaire officiel du Brésil l’exclut, et il a servi d’abortif. Demandez à une sage-femme
        ou à un médecin.
      sw: Vyanzo vinatofautiana. Jaribio moja liliona ikisaidia kutapika sana wakati wa ujauzito,
        lakini mwongozo rasmi wa Brazili unaikataza, na imetumiwa kutoa mimba. Muulize mkunga au daktari.
      pt: As fontes divergem. Um ensaio achou-o útil nos vómitos graves da gravidez, mas o formulário
        oficial do Brasil exclui-o, e já foi usado como abortivo. Pergunte a uma parteira ou a um
        médico.
    sources:
      anvisa: Zingiber officinale Roscoe, p. 214
      who_v1: 'Rhizoma Zingiberis: Pregnancy'
      duke: ETHNO=63595, 20782
  - topic: breastfeeding
    level: contraindicated
    sources:
      anvisa: Zingiber officinale Roscoe, p. 214
    note:
      en: This concerns its use as a medicine.
      fr: Cela concerne son usage comme remède.
      sw: Hili linahusu matumizi yake kama dawa.
      pt: Refere-se ao seu uso como remédio.
  - topic: children
    level: contraindicated
    under_age_years: 18
    sources:
      anvisa: Zingiber officinale Roscoe, p. 214
    note:
      en: This concerns its use as a medicine.
      fr: Cela concerne son usage comme remède.
      sw: Hili linahusu matumizi yake kama dawa.
      pt: Refere-se ao seu uso como remédio.
  - topic: allergy
    level: contraindicated
    sources:
      anvisa: Zingiber officinale Roscoe, p. 214
  - topic: biliary_disease
    level: contraindicated
    sources:
      anvisa: Zingiber officinale Roscoe, p. 214
    note:
      en: This concerns its use as a medicine.
      fr: Cela concerne son usage comme remède.
      sw: Hili linahusu matumizi yake kama dawa.
      pt: Refere-se ao seu uso como remédio.
  - topic: hypertension
    level: contraindicated
    sources:
      anvisa: Zingiber officinale Roscoe, p. 214
    note:
      en: This concerns its use as a medicine.
      fr: Cela concerne son usage comme remède.
      sw: Hili linahusu matumizi yake kama dawa.
      pt: Refere-se ao seu uso como remédio.
  - topic: peptic_ulcer
    level: contraindicated
    note:
      en: This applies to any irritation of the stomach.
      fr: Cela vaut pour toute irritation de l’estomac.
      sw: Hili linahusu mchomo wowote wa tumbo.
      pt: Vale para qualquer irritação do estômago.
    sources:
      anvisa: Zingiber officinale Roscoe, p. 214
  - topic: bleeding_disorder
    level: caution
    sources:
      who_v1: 'Rhizoma Zingiberis: General'
    note:
      en: This concerns its use as a medicine.
      fr: Cela concerne son usage comme remède.
      sw: Hili linahusu matumizi yake kama dawa.
      pt: Refere-se ao seu uso como remédio.
  - topic: surgery
    level: caution
    note:
      en: Do not take high doses before an operation.
      fr: Ne prenez pas de fortes doses avant une opération.
      sw: Usitumie dozi kubwa kabla ya upasuaji.
      pt: Não tome doses altas antes de uma operação.
    sources:
      anvisa: Zingiber officinale Roscoe, p. 214
  - topic: diabetes
    level: contraindicated
    note:
      en: This applies to extracts made with alcohol.
      fr: Cela concerne les extraits à base d'alcool.
      sw: Hii inahusu dawa iliyotengenezwa kwa kileo.
      pt: Aplica-se aos extratos feitos com álcool.
    sources:
      anvisa: Zingiber officinale Roscoe, p. 214
interactions:
  - drug_class: anticoagulants
    effect: possible_interaction
    text:
      en: Ginger may strengthen blood thinners and raise the risk of bleeding, above all in large
        doses. Do not combine them.
      fr: Le gingembre peut renforcer les anticoagulants et augmenter le risque de saignement, surtout
        à forte dose. Ne les associez pas.
      sw: Tangawizi inaweza kuongeza nguvu ya dawa za kuzuia damu kuganda na hatari ya kuvuja damu,
        hasa kwa dozi kubwa. Usizitumie pamoja.
      pt: O gengibre pode reforçar os anticoagulantes e aumentar o risco de sangrar, sobretudo em
        doses altas. Não os junte.
    sources:
      anvisa: Zingiber officinale Roscoe, p. 214
      who_v1: 'Rhizoma Zingiberis: Drug interactions'
review:
  status: model_written
