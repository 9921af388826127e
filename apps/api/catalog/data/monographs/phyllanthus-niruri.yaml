scientific_name: Phyllanthus niruri
family: Phyllanthaceae
regions: [west, east]
local_names:
  en:
    gale of the wind: usda_plants
    chanca piedra: unverified
    stonebreaker: unverified
  fr:
    casse-pierre: unverified
  pt:
    quebra-pedra: anvisa
summary:
  en: This small herb is brewed to increase the flow of urine. Despite the name stonebreaker, it is
    dangerous with a large kidney stone, and it must not be taken for more than three weeks.
  fr: Cette petite herbe se prend en tisane pour faire uriner. Malgré son nom de casse-pierre, elle
    est dangereuse en cas de gros calcul rénal et ne doit pas se prendre plus de trois semaines.
  sw: Mmea huu mdogo hutengenezwa chai ya kuongeza mkojo. Ingawa unasifika kwa kuvunja mawe, ni hatari
    kwa mwenye jiwe kubwa la figo, na usitumiwe zaidi ya wiki tatu.
  pt: Esta pequena erva toma-se em chá para aumentar a urina. Apesar do nome quebra-pedra, é perigosa
    com uma pedra grande no rim e não se deve tomar mais de três semanas.
features:
  en: A slender herb, usually under 50 cm, with two rows of tiny leaves on each twig. Each leaf is
    lopsided at its base. Very small pale flowers and round fruits hang beneath the twigs.
  fr: Herbe grêle, en général de moins de 50 cm, avec deux rangs de minuscules feuilles sur chaque
    rameau. Chaque feuille est asymétrique à la base. De très petites fleurs pâles et des fruits ronds
    pendent dessous.
  sw: Mmea mwembamba, kwa kawaida chini ya sm 50, wenye safu mbili za majani madogo kwenye kila kitawi.
    Kitako cha kila jani hakiko sawa pande zote. Maua madogo sana na vitunda vya mviringo huning'inia
    chini ya vitawi.
  pt: Erva delgada, em geral com menos de 50 cm, com duas filas de folhas minúsculas em cada raminho.
    A base de cada folha é assimétrica. Flores claras muito pequenas e frutos redondos pendem por
    baixo.
similar_species:
  - scientific_name: Phyllanthus amarus
    difference:
      en: African plants given this name are often Phyllanthus amarus, whose leaves are evenly rounded
        at both ends.
      fr: Les plantes ainsi nommées en Afrique sont souvent Phyllanthus amarus, aux feuilles régulièrement
        arrondies aux deux bouts.
      sw: Mimea ya Afrika inayopewa jina hili mara nyingi ni Phyllanthus amarus, wenye majani ya mviringo
        sawa pande zote mbili.
      pt: As plantas africanas com este nome são muitas vezes Phyllanthus amarus, de folhas arredondadas
        por igual nas duas pontas.
toxicity: caution
hazards:
  - text:
      en: It contains harmful pyrrolizidine alkaloids, so never take it for more than 3 weeks. Too
        much can cause diarrhoea, low blood pressure and heavy urination. It has been used as a fish
        poison.
      fr: 'Elle contient des alcaloïdes pyrrolizidiniques nocifs : jamais plus de 3 semaines. Un excès
        peut donner diarrhée, baisse de tension et urines très abondantes. Elle a servi à empoisonner
        les poissons.'
      sw: Una kemikali zenye madhara za pyrrolizidine, hivyo usiutumie zaidi ya wiki 3. Ukizidi unaweza
        kuleta kuhara, kushuka kwa shinikizo la damu na kukojoa sana. Umetumiwa kama sumu ya samaki.
      pt: Contém alcaloides pirrolizidínicos nocivos, por isso nunca a tome mais de 3 semanas. Em
        excesso pode causar diarreia, tensão baixa e muita urina. Já serviu de veneno para peixes.
    sources:
      anvisa: Phyllanthus niruri L., p. 154
      duke: ETHNO=37389
uses:
  - conditions: [urinary_complaints]
    parts: [aerial_parts]
    evidence: official_monograph
    text:
      en: Brazil's official formulary accepts it as an aid in mild urinary complaints.
      fr: Le formulaire officiel du Brésil l’admet comme appoint dans les troubles urinaires légers.
      sw: Mwongozo rasmi wa Brazili unaukubali kama msaada katika matatizo madogo ya mkojo.
      pt: O formulário oficial do Brasil aceita-a como ajuda em queixas urinárias ligeiras.
    sources:
      anvisa: Phyllanthus niruri L., p. 154
  - conditions: [indigestion, diarrhoea]
    evidence: traditional
    text:
      en: It is recorded for indigestion in Africa and for diarrhoea on Réunion.
      fr: On la cite contre l’indigestion en Afrique et contre la diarrhée à La Réunion.
      sw: Umerekodiwa kwa kuvimbiwa barani Afrika na kwa kuhara kisiwani Réunion.
      pt: Está registada para a má digestão em África e para a diarreia na Reunião.
    sources:
      duke: ETHNO=20476, 16904
  - conditions: [malaria, diabetes, kidney_complaints]
    evidence: traditional
    text:
      en: Folk records also mention malaria, diabetes and kidney disease.
      fr: Les usages populaires relevés mentionnent aussi le paludisme, le diabète et les maladies
        des reins.
      sw: Rekodi za jadi zinataja pia malaria, kisukari na magonjwa ya figo.
      pt: Os registos populares referem também malária, diabetes e doenças dos rins.
    sources:
      duke: ETHNO=33030, 68353, 30910
contraindications:
  - topic: pregnancy
    level: contraindicated
    note:
      en: It has been used to bring on periods.
      fr: Elle a servi à provoquer les règles.
      sw: Umetumiwa kuleta hedhi.
      pt: Já foi usada para provocar a menstruação.
    sources:
      anvisa: Phyllanthus niruri L., p. 154
      duke: ETHNO=21819
  - topic: breastfeeding
    level: contraindicated
    sources:
      anvisa: Phyllanthus niruri L., p. 154
  - topic: children
    level: contraindicated
    under_age_years: 18
    sources:
      anvisa: Phyllanthus niruri L., p. 154
  - topic: allergy
    level: contraindicated
    sources:
      anvisa: Phyllanthus niruri L., p. 154
  - topic: kidney_disease
    level: contraindicated
    note:
      en: A large kidney stone could block the flow of urine.
      fr: Un gros calcul rénal pourrait bloquer l’écoulement de l’urine.
      sw: Jiwe kubwa la figo linaweza kuziba njia ya mkojo.
      pt: Uma pedra grande no rim pode bloquear a saída da urina.
    sources:
      anvisa: Phyllanthus niruri L., p. 154
  - topic: diabetes
    level: contraindicated
    note:
      en: This applies to extracts made with alcohol.
      fr: Cela concerne les extraits à base d'alcool.
      sw: Hii inahusu dawa iliyotengenezwa kwa kileo.
      pt: Aplica-se aos extratos feitos com álcool.
    sources:
      anvisa: Phyllanthus niruri L., p. 154
interactions:
  - drug_class: antidiabetics
    effect: possible_interaction
    text:
      en: It may strengthen diabetes tablets and insulin. Combine them only under a doctor's care.
      fr: Elle peut renforcer les comprimés contre le diabète et l’insuline. Ne les associez que sous
        suivi médical.
      sw: Unaweza kuongeza nguvu ya vidonge vya kisukari na insulini. Vitumie pamoja chini ya uangalizi
        wa daktari tu.
      pt: Pode reforçar os comprimidos da diabetes e a insulina. Junte-os só com acompanhamento médico.
    sources:
      anvisa: Phyllanthus niruri L., p. 154
  - drug_class: antihypertensives
    effect: possible_interaction
    text:
      en: It increases urine and can lower blood pressure. Combine it with these medicines only under
        a doctor's care.
      fr: Elle fait uriner et peut faire baisser la tension. Ne l’associez à ces médicaments que sous
        suivi médical.
      sw: Huongeza mkojo na unaweza kushusha shinikizo la damu. Utumie na dawa hizi chini ya uangalizi
        wa daktari tu.
      pt: Aumenta a urina e pode baixar a tensão. Junte-a a estes medicamentos só com acompanhamento
        médico.
    sources:
      anvisa: Phyllanthus niruri L., p. 154
  - drug_class: diuretics
    effect: possible_interaction
    text:
      en: It increases urine and can lower blood pressure. Combine it with these medicines only under
        a doctor's care.
      fr: Elle fait uriner et peut faire baisser la tension. Ne l’associez à ces médicaments que sous
        suivi médical.
      sw: Huongeza mkojo na unaweza kushusha shinikizo la damu. Utumie na dawa hizi chini ya uangalizi
        wa daktari tu.
      pt: Aumenta a urina e pode baixar a tensão. Junte-a a estes medicamentos só com acompanhamento
        médico.
    sources:
      anvisa: Phyllanthus niruri L., p. 154
review:
  status: model_written
