scientific_name: Phyllanthus
rank: genus
family: Phyllanthaceae
regions: [west, central, east, southern]
local_names:
  en:
    stonebreaker: unverified
    leafflower: unverified
    phyllanthus: unverified
  fr:
    phyllanthe: unverified
    casse-pierre: unverified
  pt:
    quebra-pedra: unverified
summary:
  en: Several small weeds of this group look almost the same and are used for urine and stomach troubles.
    A photo rarely tells them apart, and a dose for one does not hold for another.
  fr: Plusieurs petites herbes de ce groupe se ressemblent beaucoup et servent contre les troubles
    urinaires et digestifs. Une photo les distingue rarement, et la dose de l’une ne vaut pas pour
    une autre.
  sw: Magugu kadhaa madogo ya kundi hili yanafanana sana na hutumiwa kwa matatizo ya mkojo na tumbo.
    Ni nadra picha kuyatofautisha, na dozi ya mmoja haifai kwa mwingine.
  pt: Várias ervas pequenas deste grupo são quase iguais e usam-se para problemas urinários e de barriga.
    Uma foto raramente as distingue, e a dose de uma não vale para outra.
features:
  en: The weedy kinds are slender herbs with tiny oblong leaves in two rows, so that each twig looks
    like one feathery leaf. Minute greenish flowers and round fruits hang under the twigs. The sap
    is not milky.
  fr: Ce sont des herbes grêles aux minuscules feuilles allongées sur deux rangs, si bien que chaque
    rameau ressemble à une feuille composée. De toutes petites fleurs verdâtres et des fruits ronds
    pendent sous les rameaux. La sève n’est pas laiteuse.
  sw: Ni mimea myembamba yenye majani madogo sana katika safu mbili, hivyo kila kitawi huonekana kama
    jani moja. Maua madogo ya kijani na vitunda vya mviringo huning'inia chini ya vitawi. Haina utomvu
    mweupe.
  pt: São ervas delgadas com folhas minúsculas em duas filas, de modo que cada raminho parece uma
    folha composta. Flores esverdeadas muito pequenas e frutos redondos pendem por baixo dos raminhos.
    A seiva não é leitosa.
toxicity: caution
hazards:
  - text:
      en: Phyllanthus niruri contains harmful alkaloids, and too much causes diarrhoea and low blood
        pressure. Phyllanthus amarus damaged the kidneys of rats. Never take either for more than
        3 weeks, the limit set for Phyllanthus niruri.
      fr: Phyllanthus niruri contient des alcaloïdes nocifs, et un excès donne diarrhée et baisse
        de tension. Phyllanthus amarus a abîmé les reins de rats. Ne prenez jamais l'une ou l'autre
        plus de 3 semaines, la limite fixée pour Phyllanthus niruri.
      sw: Phyllanthus niruri una kemikali zenye madhara, na ukizidi huleta kuhara na kushuka kwa shinikizo
        la damu. Phyllanthus amarus uliharibu figo za panya. Usitumie wowote kati yake kwa zaidi ya
        wiki 3, kikomo kilichowekwa kwa Phyllanthus niruri.
      pt: Phyllanthus niruri contém alcaloides nocivos, e em excesso causa diarreia e tensão baixa.
        Phyllanthus amarus lesou os rins de ratos. Nunca tome nenhuma delas por mais de 3 semanas,
        o limite fixado para Phyllanthus niruri.
    sources:
      anvisa: Phyllanthus niruri L., p. 154
      amarus_kidney_study: Abstract
uses:
  - conditions: [urinary_complaints, stomach_pain, diarrhoea]
    parts: [aerial_parts]
    evidence: traditional
    text:
      en: These herbs are taken to increase urine, and for stomach ache and diarrhoea.
      fr: Ces herbes se prennent pour faire uriner, et contre les maux de ventre et la diarrhée.
      sw: Mimea hii hutumiwa kuongeza mkojo, na kwa maumivu ya tumbo na kuhara.
      pt: Estas ervas tomam-se para aumentar a urina e para a dor de barriga e a diarreia.
    sources:
      prota_amarus: Uses
      anvisa: Phyllanthus niruri L., p. 154
contraindications:
  - topic: pregnancy
    level: contraindicated
    note:
      en: They have been used to bring on periods.
      fr: Elles ont servi à provoquer les règles.
      sw: Imetumiwa kuleta hedhi.
      pt: Já foram usadas para provocar a menstruação.
    sources:
      anvisa: Phyllanthus niruri L., p. 154
      prota_amarus: Uses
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
      amarus_kidney_study: Abstract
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
      en: Phyllanthus niruri may add to the effect of these medicines. Combine them only under a doctor's
        care.
      fr: Phyllanthus niruri peut s’ajouter à l’effet de ces médicaments. Ne les associez que sous
        suivi médical.
      sw: Phyllanthus niruri unaweza kuongeza athari ya dawa hizi. Vitumie pamoja chini ya uangalizi
        wa daktari tu.
      pt: Phyllanthus niruri pode somar-se ao efeito destes medicamentos. Junte-os só com acompanhamento
        médico.
    sources:
      anvisa: Phyllanthus niruri L., p. 154
  - drug_class: antihypertensives
    effect: possible_interaction
    text:
      en: Phyllanthus niruri may add to the effect of these medicines. Combine them only under a doctor's
        care.
      fr: Phyllanthus niruri peut s’ajouter à l’effet de ces médicaments. Ne les associez que sous
        suivi médical.
      sw: Phyllanthus niruri unaweza kuongeza athari ya dawa hizi. Vitumie pamoja chini ya uangalizi
        wa daktari tu.
      pt: Phyllanthus niruri pode somar-se ao efeito destes medicamentos. Junte-os só com acompanhamento
        médico.
    sources:
      anvisa: Phyllanthus niruri L., p. 154
  - drug_class: diuretics
    effect: possible_interaction
    text:
      en: Phyllanthus niruri may add to the effect of these medicines. Combine them only under a doctor's
        care.
      fr: Phyllanthus niruri peut s’ajouter à l’effet de ces médicaments. Ne les associez que sous
        suivi médical.
      sw: Phyllanthus niruri unaweza kuongeza athari ya dawa hizi. Vitumie pamoja chini ya uangalizi
        wa daktari tu.
      pt: Phyllanthus niruri pode somar-se ao efeito destes medicamentos. Junte-os só com acompanhamento
        médico.
    sources:
      anvisa: Phyllanthus niruri L., p. 154
literature:
  amarus_kidney_study:
    short_name: Phyllanthus kidney study
    citation: '[Study of Phyllanthus amarus and the kidneys of adult Wistar rats]. PMC3354409'
    url: https://pmc.ncbi.nlm.nih.gov/articles/PMC3354409/
  prota_amarus:
    short_name: PROTA
    citation: Plant Resources of Tropical Africa (PROTA). Phyllanthus amarus Schumach. & Thonn.
    url: https://uses.plantnet-project.org/en/Phyllanthus_amarus_(PROTA)
review:
  status: model_written
