scientific_name: Rauvolfia vomitoria
family: Apocynaceae
synonyms: [Rauwolfia vomitoria]
regions: [west, central, east]
local_names:
  en:
    swizzle stick: prota_rauvolfia
    poison devil's pepper: prota_rauvolfia
    African snakeroot: prota_rauvolfia
    African serpent wood: prota_rauvolfia
  fr:
    rauwolfia: unverified
  pt:
    berenquete: prota_rauvolfia
  yo:
    asofeyeje: orwa2009
    akata: wiktionary2023
  ig:
    akanta: unverified
  ha:
    wada: unverified
  ak:
    kakapenpen: unverified
summary:
  en: A forest shrub whose root contains reserpine, a powerful drug for blood pressure. A home remedy
    from it is easy to overdose.
  fr: Un arbuste forestier dont la racine contient la réserpine, un médicament puissant de la tension.
    Avec un remède maison, le surdosage est facile.
  sw: Kichaka cha msituni ambacho mzizi wake una reserpine, dawa kali ya presha. Ni rahisi kuzidisha
    kiasi katika dawa ya nyumbani.
  pt: Arbusto da floresta cuja raiz contém reserpina, um medicamento forte para a tensão. Num remédio
    caseiro é fácil passar da dose.
features:
  en: A shrub or small tree whose branches and pointed leaves grow in rings of three or more. Young
    twigs leak white sap. Clusters of tiny, scented white flowers give small, round, orange-red fruit.
  fr: Arbuste ou petit arbre dont les branches et les feuilles pointues poussent en cercles de trois
    ou plus. Les jeunes rameaux donnent un latex blanc. De minuscules fleurs blanches parfumées donnent
    de petits fruits ronds rouge orangé.
  sw: Kichaka au mti mdogo ambao matawi na majani yake huota kwa duara, matatu au zaidi. Vitawi vichanga
    hutoa utomvu mweupe. Maua madogo meupe hutoa matunda madogo mekundu ya duara.
  pt: Arbusto ou pequena árvore com ramos e folhas pontiagudas em círculos de três ou mais. Os ramos
    novos deitam látex branco. Flores brancas minúsculas dão pequenos frutos redondos, vermelho-alaranjados.
toxicity: poisonous
hazards:
  - text:
      en: An overdose of the root or bark is very dangerous. The leaves and bark cause vomiting and
        violent diarrhoea.
      fr: Un surdosage de racine ou d'écorce est très dangereux. Les feuilles et l'écorce causent
        vomissements et diarrhée violente.
      sw: Kuzidisha mzizi au gome ni hatari sana. Majani na gome husababisha kutapika na kuhara vikali.
      pt: Uma dose excessiva da raiz ou da casca é muito perigosa. As folhas e a casca causam vómitos
        e diarreia violenta.
    sources:
      fao1986: p. 206
      prota_rauvolfia: Uses
  - text:
      en: Indian snakeroot, a relative with the same drug, slows the heart and causes drowsiness and
        a severe depression that can last for months. WHO rules it out for anyone who has had depression.
      fr: Le rauwolfia de l'Inde, un parent qui contient la même substance, ralentit le cœur et cause
        somnolence et dépression grave, parfois pendant des mois. L'OMS l'exclut chez toute personne
        ayant souffert de dépression.
      sw: Rauvolfia ya India, jamaa yenye dawa hiyohiyo, hupunguza mapigo ya moyo na kuleta usingizi
        na sonona kali inayoweza kudumu miezi. WHO inaikataza kwa yeyote aliyewahi kuwa na sonona.
      pt: A rauvólfia da Índia, parente com a mesma substância, abranda o coração e causa sonolência
        e depressão grave, que pode durar meses. A OMS exclui-a para quem já teve depressão.
    sources:
      who_v1: 'Radix Rauwolfiae (Rauvolfia serpentina): Geographical distribution; Warnings; Adverse
        reactions'
uses:
  - conditions: [hypertension, mental_illness, epilepsy, snakebite]
    parts: [root]
    evidence: traditional
    text:
      en: The root is widely taken for high blood pressure, to calm people with mental illness or
        epilepsy, and after snakebite.
      fr: La racine est souvent prise contre l'hypertension, pour calmer les malades mentaux ou épileptiques,
        et après une morsure de serpent.
      sw: Mzizi hutumiwa sana kwa presha, kuwatuliza wenye ugonjwa wa akili au kifafa, na baada ya
        kuumwa na nyoka.
      pt: A raiz é muito tomada para a tensão alta, para acalmar pessoas com doença mental ou epilepsia,
        e após mordedura de cobra.
    sources:
      prota_rauvolfia: Uses
      duke: ETHNO=7242, 43199
contraindications:
  - topic: pregnancy
    level: contraindicated
    note:
      en: This warning comes from Indian snakeroot, which contains the same drug.
      fr: Cette mise en garde vient du rauwolfia de l'Inde, qui contient la même substance.
      sw: Onyo hili linatokana na Rauvolfia ya India, yenye dawa hiyohiyo.
      pt: Este aviso vem da rauvólfia da Índia, que contém a mesma substância.
    sources:
      who_v1: 'Radix Rauwolfiae (Rauvolfia serpentina): Pregnancy'
  - topic: breastfeeding
    level: contraindicated
    note:
      en: This warning comes from Indian snakeroot, which contains the same drug.
      fr: Cette mise en garde vient du rauwolfia de l'Inde, qui contient la même substance.
      sw: Onyo hili linatokana na Rauvolfia ya India, yenye dawa hiyohiyo.
      pt: Este aviso vem da rauvólfia da Índia, que contém a mesma substância.
    sources:
      who_v1: 'Radix Rauwolfiae (Rauvolfia serpentina): Nursing mothers'
  - topic: peptic_ulcer
    level: contraindicated
    note:
      en: This warning comes from Indian snakeroot, which contains the same drug.
      fr: Cette mise en garde vient du rauwolfia de l'Inde, qui contient la même substance.
      sw: Onyo hili linatokana na Rauvolfia ya India, yenye dawa hiyohiyo.
      pt: Este aviso vem da rauvólfia da Índia, que contém a mesma substância.
    sources:
      who_v1: 'Radix Rauwolfiae (Rauvolfia serpentina): Contraindications'
  - topic: seizure_history
    level: contraindicated
    note:
      en: This warning comes from Indian snakeroot, which contains the same drug.
      fr: Cette mise en garde vient du rauwolfia de l'Inde, qui contient la même substance.
      sw: Onyo hili linatokana na Rauvolfia ya India, yenye dawa hiyohiyo.
      pt: Este aviso vem da rauvólfia da Índia, que contém a mesma substância.
    sources:
      who_v1: 'Radix Rauwolfiae (Rauvolfia serpentina): Contraindications'
  - topic: kidney_disease
    level: contraindicated
    note:
      en: This warning comes from Indian snakeroot, which contains the same drug.
      fr: Cette mise en garde vient du rauwolfia de l'Inde, qui contient la même substance.
      sw: Onyo hili linatokana na Rauvolfia ya India, yenye dawa hiyohiyo.
      pt: Este aviso vem da rauvólfia da Índia, que contém a mesma substância.
    sources:
      who_v1: 'Radix Rauwolfiae (Rauvolfia serpentina): Contraindications'
  - topic: inflammatory_bowel_disease
    level: contraindicated
    note:
      en: This warning comes from Indian snakeroot, which contains the same drug.
      fr: Cette mise en garde vient du rauwolfia de l'Inde, qui contient la même substance.
      sw: Onyo hili linatokana na Rauvolfia ya India, yenye dawa hiyohiyo.
      pt: Este aviso vem da rauvólfia da Índia, que contém a mesma substância.
    sources:
      who_v1: 'Radix Rauwolfiae (Rauvolfia serpentina): Contraindications'
  - topic: heart_disease
    level: contraindicated
    note:
      en: This warning comes from Indian snakeroot, which contains the same drug.
      fr: Cette mise en garde vient du rauwolfia de l'Inde, qui contient la même substance.
      sw: Onyo hili linatokana na Rauvolfia ya India, yenye dawa hiyohiyo.
      pt: Este aviso vem da rauvólfia da Índia, que contém a mesma substância.
    sources:
      who_v1: 'Radix Rauwolfiae (Rauvolfia serpentina): Contraindications'
interactions:
  - drug_class: antihypertensives
    effect: possible_interaction
    text:
      en: These medicines may strengthen or change the plant's effects. WHO says this of Indian snakeroot,
        which contains the same drug, reserpine.
      fr: Ces médicaments peuvent renforcer ou modifier les effets de la plante. L'OMS le dit du rauwolfia
        de l'Inde, qui contient la même substance, la réserpine.
      sw: Dawa hizi zinaweza kuongeza au kubadili athari za mmea huu. WHO inasema hivyo kuhusu Rauvolfia
        ya India, yenye dawa hiyohiyo, reserpine.
      pt: Estes medicamentos podem reforçar ou alterar os efeitos da planta. A OMS diz isto da rauvólfia
        da Índia, que contém a mesma substância, a reserpina.
    sources:
      who_v1: 'Radix Rauwolfiae (Rauvolfia serpentina): Drug interactions'
  - drug_class: diuretics
    effect: possible_interaction
    text:
      en: These medicines may strengthen or change the plant's effects. WHO says this of Indian snakeroot,
        which contains the same drug, reserpine.
      fr: Ces médicaments peuvent renforcer ou modifier les effets de la plante. L'OMS le dit du rauwolfia
        de l'Inde, qui contient la même substance, la réserpine.
      sw: Dawa hizi zinaweza kuongeza au kubadili athari za mmea huu. WHO inasema hivyo kuhusu Rauvolfia
        ya India, yenye dawa hiyohiyo, reserpine.
      pt: Estes medicamentos podem reforçar ou alterar os efeitos da planta. A OMS diz isto da rauvólfia
        da Índia, que contém a mesma substância, a reserpina.
    sources:
      who_v1: 'Radix Rauwolfiae (Rauvolfia serpentina): Drug interactions'
  - drug_class: sedatives
    effect: possible_interaction
    text:
      en: These medicines may strengthen or change the plant's effects. WHO says this of Indian snakeroot,
        which contains the same drug, reserpine.
      fr: Ces médicaments peuvent renforcer ou modifier les effets de la plante. L'OMS le dit du rauwolfia
        de l'Inde, qui contient la même substance, la réserpine.
      sw: Dawa hizi zinaweza kuongeza au kubadili athari za mmea huu. WHO inasema hivyo kuhusu Rauvolfia
        ya India, yenye dawa hiyohiyo, reserpine.
      pt: Estes medicamentos podem reforçar ou alterar os efeitos da planta. A OMS diz isto da rauvólfia
        da Índia, que contém a mesma substância, a reserpina.
    sources:
      who_v1: 'Radix Rauwolfiae (Rauvolfia serpentina): Drug interactions'
  - drug_class: antidepressants
    effect: possible_interaction
    text:
      en: These medicines may strengthen or change the plant's effects. WHO says this of Indian snakeroot,
        which contains the same drug, reserpine.
      fr: Ces médicaments peuvent renforcer ou modifier les effets de la plante. L'OMS le dit du rauwolfia
        de l'Inde, qui contient la même substance, la réserpine.
      sw: Dawa hizi zinaweza kuongeza au kubadili athari za mmea huu. WHO inasema hivyo kuhusu Rauvolfia
        ya India, yenye dawa hiyohiyo, reserpine.
      pt: Estes medicamentos podem reforçar ou alterar os efeitos da planta. A OMS diz isto da rauvólfia
        da Índia, que contém a mesma substância, a reserpina.
    sources:
      who_v1: 'Radix Rauwolfiae (Rauvolfia serpentina): Drug interactions'
  - drug_class: cardiac_glycosides
    effect: possible_interaction
    text:
      en: These medicines may strengthen or change the plant's effects. WHO says this of Indian snakeroot,
        which contains the same drug, reserpine.
      fr: Ces médicaments peuvent renforcer ou modifier les effets de la plante. L'OMS le dit du rauwolfia
        de l'Inde, qui contient la même substance, la réserpine.
      sw: Dawa hizi zinaweza kuongeza au kubadili athari za mmea huu. WHO inasema hivyo kuhusu Rauvolfia
        ya India, yenye dawa hiyohiyo, reserpine.
      pt: Estes medicamentos podem reforçar ou alterar os efeitos da planta. A OMS diz isto da rauvólfia
        da Índia, que contém a mesma substância, a reserpina.
    sources:
      who_v1: 'Radix Rauwolfiae (Rauvolfia serpentina): Drug interactions'
  - drug_class: antiarrhythmics
    effect: possible_interaction
    text:
      en: These medicines may strengthen or change the plant's effects. WHO says this of Indian snakeroot,
        which contains the same drug, reserpine.
      fr: Ces médicaments peuvent renforcer ou modifier les effets de la plante. L'OMS le dit du rauwolfia
        de l'Inde, qui contient la même substance, la réserpine.
      sw: Dawa hizi zinaweza kuongeza au kubadili athari za mmea huu. WHO inasema hivyo kuhusu Rauvolfia
        ya India, yenye dawa hiyohiyo, reserpine.
      pt: Estes medicamentos podem reforçar ou alterar os efeitos da planta. A OMS diz isto da rauvólfia
        da Índia, que contém a mesma substância, a reserpina.
    sources:
      who_v1: 'Radix Rauwolfiae (Rauvolfia serpentina): Drug interactions'
literature:
  fao1986:
    short_name: FAO 1986
    citation: Some medicinal forest plants of Africa and Latin America. FAO, Rome, 1986.
  prota_rauvolfia:
    short_name: PROTA
    citation: Rauvolfia vomitoria Afzel. Plant Resources of Tropical Africa.
    url: https://prota.prota4u.org/protav8.asp?g=pe&p=Rauvolfia+vomitoria
  orwa2009:
    short_name: Orwa 2009
    citation: Orwa et al. Rauvolfia vomitoria. Agroforestry Database 4.0, 2009.
review:
  status: model_written
