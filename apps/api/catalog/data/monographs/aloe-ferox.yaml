scientific_name: Aloe ferox
family: Asphodelaceae
regions: [southern]
local_names:
  en:
    Cape aloe: sahp2023
    bitter aloe: sahp2023
    red aloe: sahp2023
  fr:
    aloès du Cap: unverified
    aloès féroce: unverified
  pt:
    aloé-do-cabo: unverified
  af:
    bitteraalwyn: wikidata2016
    bergaalwyn: sahp2023
    Kaapse aalwyn: sahp2023
  xh:
    ikhala: sahp2023
  zu:
    inhlaba: sahp2023
    umhlaba: unverified
summary:
  en: 'Cape aloe gives two different things: a clear gel for the skin and a bitter yellow sap that
    purges. The sap is strong, and remedies containing it have damaged the kidneys.'
  fr: 'L''aloès du Cap donne deux produits différents : un gel clair pour la peau et un suc jaune
    amer qui purge. Ce suc est puissant, et des remèdes qui en contenaient ont abîmé les reins.'
  sw: 'Mshubiri wa Cape hutoa vitu viwili tofauti: ute mweupe kwa ngozi na utomvu mchungu wa njano
    unaoharisha. Utomvu una nguvu, na dawa zenye utomvu huo zimeharibu figo.'
  pt: 'O aloé-do-cabo dá duas coisas diferentes: um gel transparente para a pele e uma seiva amarela
    amarga que purga. A seiva é forte, e remédios que a continham já lesaram os rins.'
features:
  en: A single stem, 2 to 3 m tall, skirted with dry old leaves. The broad, thick leaves have red-brown
    spines on the edges and often on the faces. Dense orange-red flower spikes stand up like candles.
  fr: Tige unique de 2 à 3 m, habillée de vieilles feuilles sèches. Les feuilles larges et épaisses
    portent des épines brun-rouge sur les bords et souvent sur les faces. Des épis denses rouge orangé
    se dressent comme des bougies.
  sw: Shina moja la mita 2 hadi 3, lililofunikwa na majani makavu ya zamani. Majani mapana na manene
    yana miiba ya kahawia-nyekundu pembeni na mara nyingi usoni. Mashada ya maua mekundu ya chungwa
    husimama kama mishumaa.
  pt: Um só caule, de 2 a 3 m, coberto de folhas velhas secas. As folhas largas e grossas têm espinhos
    castanho-avermelhados nas margens e muitas vezes nas faces. Espigas densas vermelho-alaranjadas
    erguem-se como velas.
similar_species:
  - scientific_name: Aloe vera
    difference:
      en: Aloe vera stays low, with no trunk, soft pale teeth and no spines on the leaf faces.
      fr: L'aloe vera reste bas, sans tronc, avec des dents pâles et souples et sans épines sur les
        faces des feuilles.
      sw: Aloe vera hubaki fupi, bila shina, ina meno laini meupe na haina miiba usoni mwa majani.
      pt: O aloé vera é baixo, sem tronco, com dentes claros e moles e sem espinhos nas faces das
        folhas.
toxicity: caution
hazards:
  - text:
      en: Even one dose of the yellow sap can cause cramps. Too much brings watery diarrhoea, and
        long use can harm the bowel, kidneys, liver and heart.
      fr: Une seule prise de suc jaune peut donner des crampes. Un excès provoque une diarrhée liquide,
        et un usage prolongé peut abîmer l'intestin, les reins, le foie et le cœur.
      sw: Hata kipimo kimoja cha utomvu wa njano kinaweza kusokota tumbo. Mwingi huleta kuhara maji,
        na matumizi ya muda mrefu yanaweza kudhuru utumbo, figo, ini na moyo.
      pt: Uma só toma da seiva amarela pode causar cólicas. Em excesso dá diarreia líquida, e o uso
        prolongado pode lesar o intestino, os rins, o fígado e o coração.
    sources:
      who_v1: 'Aloe: Warnings, Adverse reactions'
      pfaf: LatinName=Aloe+ferox
  - text:
      en: A man in Soweto suffered kidney failure and liver trouble after a remedy containing Cape
        aloe. Allergic reactions to aloe products are also reported.
      fr: Un homme de Soweto a eu une insuffisance rénale et une atteinte du foie après un remède
        contenant cet aloès. Des allergies aux produits d'aloès sont aussi signalées.
      sw: Mwanamume mmoja wa Soweto alipata figo kushindwa na tatizo la ini baada ya dawa yenye mshubiri
        huu. Mzio wa bidhaa za mshubiri pia umeripotiwa.
      pt: Um homem do Soweto teve insuficiência renal e problemas de fígado após um remédio com este
        aloé. Há também relatos de alergia a produtos de aloé.
    sources:
      sahp2023: chapter 3, section 8.3
      cpcs: Aloe spp
  - text:
      en: Do not swallow the sap if you have piles, long-lasting constipation, nausea or vomiting.
      fr: N'avalez pas le suc en cas d'hémorroïdes, de constipation chronique, de nausées ou de vomissements.
      sw: Usimeze utomvu ukiwa na bawasiri, kufunga choo kwa muda mrefu, kichefuchefu au kutapika.
      pt: Não engula a seiva se tiver hemorroidas, prisão de ventre crónica, náuseas ou vómitos.
    sources:
      who_v1: 'Aloe: Contraindications'
uses:
  - conditions: [constipation]
    parts: [latex]
    evidence: clinical_data
    text:
      en: The dried sap relieves occasional constipation. It is only for short use, when a change
        of diet has not helped.
      fr: Le suc séché soulage la constipation passagère. Il ne sert que peu de temps, quand changer
        d'alimentation n'a pas suffi.
      sw: Utomvu uliokaushwa husaidia kufunga choo kwa mara chache. Ni wa muda mfupi tu, pale kubadili
        chakula kusiposaidia.
      pt: A seiva seca alivia a prisão de ventre ocasional. É só para uso curto, quando mudar a alimentação
        não ajudou.
    sources:
      who_v1: 'Aloe: Medicinal uses'
      sahp2023: chapter 3, section 6
  - conditions: [burn, wound, skin_complaints]
    parts: [leaf, gel]
    evidence: traditional
    text:
      en: In southern Africa the leaf and its gel are used on burns, wounds and irritated skin.
      fr: En Afrique australe, la feuille et son gel s'emploient sur les brûlures, les plaies et la
        peau irritée.
      sw: Kusini mwa Afrika jani na ute wake hutumiwa kwenye michomo, majeraha na ngozi inayowasha.
      pt: Na África Austral, a folha e o seu gel usam-se em queimaduras, feridas e pele irritada.
    sources:
      sahp2023: chapter 3, section 6
      pfaf: LatinName=Aloe+ferox
  - conditions: [hypertension, sexually_transmitted_infection, infertility]
    evidence: traditional
    text:
      en: High blood pressure, syphilis, gonorrhoea and infertility are among its recorded uses.
      fr: L'hypertension, la syphilis, la gonorrhée et la stérilité figurent parmi ses usages rapportés.
      sw: Shinikizo la juu la damu, kaswende, kisonono na utasa ni miongoni mwa matumizi yaliyorekodiwa.
      pt: A tensão alta, a sífilis, a gonorreia e a infertilidade constam dos seus usos registados.
    sources:
      sahp2023: chapter 3, section 6
preparations:
  - conditions: [burn, wound]
    part: leaf
    method: applied
    route: external
    text:
      en: A fresh leaf is split open or crushed and laid on the skin.
      fr: On fend ou on écrase une feuille fraîche et on la pose sur la peau.
      sw: Jani bichi hupasuliwa au kupondwa na kuwekwa juu ya ngozi.
      pt: Abre-se ou esmaga-se uma folha fresca e coloca-se sobre a pele.
    sources:
      sahp2023: chapter 3, section 6
doses:
  - conditions: [constipation]
    part: latex
    route: internal
    text:
      en: By mouth, 0.06 to 0.17 g of dried sap in a day, or 0.1 g once in the evening, for no longer than 1 week. Take the least that works. This is too little to measure at home, so ask a pharmacist.
      fr: 'Par la bouche, 0,06 à 0,17 g de suc séché par jour, ou 0,1 g en une prise le soir, pas plus de 1 semaine. Prenez le minimum efficace. C''est trop peu pour être mesuré à la maison : demandez à un pharmacien.'
      sw: Kwa kumeza, gramu 0.06 hadi 0.17 za utomvu mkavu kwa siku, au gramu 0.1 mara moja jioni, isizidi wiki 1. Tumia kiasi kidogo kabisa kinachosaidia. Ni kidogo mno kupimwa nyumbani, hivyo muulize mfamasia.
      pt: 'Por via oral, 0,06 a 0,17 g de seiva seca por dia, ou 0,1 g de uma vez à noite, no máximo 1 semana. Tome o mínimo que faça efeito. É pouco demais para medir em casa: peça ajuda a um farmacêutico.'
    sources:
      who_v1: 'Aloe: Posology, Precautions'
      pfaf: LatinName=Aloe+arborescens; medicinal uses, on anthraquinone laxatives
contraindications:
  - topic: pregnancy
    level: contraindicated
    note:
      en: This applies to swallowing the bitter yellow sap, or a drink that contains it.
      fr: Cela concerne le suc jaune amer avalé, ou toute boisson qui en contient.
      sw: Hii inahusu kumeza utomvu mchungu wa njano, au kinywaji chenye utomvu huo.
      pt: Aplica-se a engolir a seiva amarela amarga, ou uma bebida que a contenha.
    sources:
      who_v1: 'Aloe: Contraindications'
  - topic: breastfeeding
    level: contraindicated
    note:
      en: This applies to swallowing the bitter yellow sap, or a drink that contains it.
      fr: Cela concerne le suc jaune amer avalé, ou toute boisson qui en contient.
      sw: Hii inahusu kumeza utomvu mchungu wa njano, au kinywaji chenye utomvu huo.
      pt: Aplica-se a engolir a seiva amarela amarga, ou uma bebida que a contenha.
    sources:
      who_v1: 'Aloe: Contraindications'
  - topic: children
    level: contraindicated
    under_age_years: 12
    note:
      en: This applies to swallowing the bitter yellow sap, or a drink that contains it.
      fr: Cela concerne le suc jaune amer avalé, ou toute boisson qui en contient.
      sw: Hii inahusu kumeza utomvu mchungu wa njano, au kinywaji chenye utomvu huo.
      pt: Aplica-se a engolir a seiva amarela amarga, ou uma bebida que a contenha.
    sources:
      who_v1: 'Aloe: Contraindications'
      pfaf: LatinName=Aloe+arborescens; medicinal uses, on anthraquinone laxatives
  - topic: bowel_obstruction
    level: contraindicated
    note:
      en: This applies to swallowing the bitter yellow sap, or a drink that contains it.
      fr: Cela concerne le suc jaune amer avalé, ou toute boisson qui en contient.
      sw: Hii inahusu kumeza utomvu mchungu wa njano, au kinywaji chenye utomvu huo.
      pt: Aplica-se a engolir a seiva amarela amarga, ou uma bebida que a contenha.
    sources:
      who_v1: 'Aloe: Contraindications'
  - topic: inflammatory_bowel_disease
    level: contraindicated
    note:
      en: This applies to swallowing the bitter yellow sap, or a drink that contains it.
      fr: Cela concerne le suc jaune amer avalé, ou toute boisson qui en contient.
      sw: Hii inahusu kumeza utomvu mchungu wa njano, au kinywaji chenye utomvu huo.
      pt: Aplica-se a engolir a seiva amarela amarga, ou uma bebida que a contenha.
    sources:
      who_v1: 'Aloe: Contraindications'
  - topic: dehydration
    level: contraindicated
    note:
      en: This applies to swallowing the bitter yellow sap, or a drink that contains it.
      fr: Cela concerne le suc jaune amer avalé, ou toute boisson qui en contient.
      sw: Hii inahusu kumeza utomvu mchungu wa njano, au kinywaji chenye utomvu huo.
      pt: Aplica-se a engolir a seiva amarela amarga, ou uma bebida que a contenha.
    sources:
      who_v1: 'Aloe: Contraindications'
  - topic: kidney_disease
    level: contraindicated
    note:
      en: This applies to swallowing the bitter yellow sap, or a drink that contains it.
      fr: Cela concerne le suc jaune amer avalé, ou toute boisson qui en contient.
      sw: Hii inahusu kumeza utomvu mchungu wa njano, au kinywaji chenye utomvu huo.
      pt: Aplica-se a engolir a seiva amarela amarga, ou uma bebida que a contenha.
    sources:
      who_v1: 'Aloe: Contraindications'
  - topic: undiagnosed_abdominal_pain
    level: contraindicated
    note:
      en: This applies to swallowing the bitter yellow sap, or a drink that contains it.
      fr: Cela concerne le suc jaune amer avalé, ou toute boisson qui en contient.
      sw: Hii inahusu kumeza utomvu mchungu wa njano, au kinywaji chenye utomvu huo.
      pt: Aplica-se a engolir a seiva amarela amarga, ou uma bebida que a contenha.
    sources:
      who_v1: 'Aloe: Contraindications'
  - topic: allergy
    level: contraindicated
    sources:
      sahp2023: chapter 3, section 8.3
interactions:
  - drug_class: cardiac_glycosides
    effect: possible_interaction
    text:
      en: Long use of the sap drains potassium. That strengthens heart medicines such as digoxin and
        can upset the heartbeat.
      fr: Le suc pris longtemps fait perdre du potassium. Cela renforce les médicaments du cœur comme
        la digoxine et peut troubler le rythme cardiaque.
      sw: Kutumia utomvu kwa muda mrefu hupunguza potasiamu. Hilo huongeza nguvu ya dawa za moyo kama
        digoxin na linaweza kuvuruga mapigo ya moyo.
      pt: O uso prolongado da seiva faz perder potássio. Isso reforça medicamentos do coração como
        a digoxina e pode alterar o ritmo cardíaco.
    sources:
      who_v1: 'Aloe: Drug interactions'
  - drug_class: antiarrhythmics
    effect: possible_interaction
    text:
      en: Potassium lost through the sap can strengthen heart rhythm medicines such as quinidine.
      fr: La perte de potassium due au suc peut renforcer les médicaments du rythme cardiaque comme
        la quinidine.
      sw: Potasiamu inayopotea kwa sababu ya utomvu inaweza kuongeza nguvu ya dawa za mapigo ya moyo
        kama quinidine.
      pt: A perda de potássio causada pela seiva pode reforçar medicamentos do ritmo cardíaco como
        a quinidina.
    sources:
      who_v1: 'Aloe: Drug interactions'
  - drug_class: diuretics
    effect: possible_interaction
    text:
      en: Taken with these medicines, the sap can push potassium even lower.
      fr: Pris avec ces médicaments, le suc peut faire baisser encore plus le potassium.
      sw: Utomvu ukitumiwa pamoja na dawa hizi unaweza kushusha potasiamu zaidi.
      pt: Tomada com estes medicamentos, a seiva pode baixar ainda mais o potássio.
    sources:
      who_v1: 'Aloe: Drug interactions'
  - drug_class: corticosteroids
    effect: possible_interaction
    text:
      en: Taken with these medicines, the sap can push potassium even lower.
      fr: Pris avec ces médicaments, le suc peut faire baisser encore plus le potassium.
      sw: Utomvu ukitumiwa pamoja na dawa hizi unaweza kushusha potasiamu zaidi.
      pt: Tomada com estes medicamentos, a seiva pode baixar ainda mais o potássio.
    sources:
      who_v1: 'Aloe: Drug interactions'
  - drug_class: oral_medicines
    effect: possible_interaction
    text:
      en: The sap speeds up the bowel, so less of a swallowed medicine may be absorbed.
      fr: 'Le suc accélère le transit : un médicament avalé peut être moins bien absorbé.'
      sw: Utomvu huharakisha utumbo, hivyo dawa ya kumeza inaweza kufyonzwa kidogo tu.
      pt: A seiva acelera o intestino, pelo que um medicamento engolido pode ser menos absorvido.
    sources:
      who_v1: 'Aloe: Drug interactions'
review:
  status: model_written
