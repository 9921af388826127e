scientific_name: Citrus aurantiifolia
family: Rutaceae
synonyms: [Citrus aurantifolia]
regions: [north, west, central, east, southern]
local_names:
  en:
    lime: pfaf
    key lime: pfaf
  fr:
    citron vert: unverified
    limettier: unverified
    lime: pfaf
  sw:
    mdimu: pfaf
    ndimu: unverified
  pt:
    limeira: unverified
    lima: unverified
    limão-galego: unverified
  yo:
    osan wewe: unverified
  ha:
    lemun tsami: unverified
  ig:
    oroma nkirisi: unverified
  ak:
    ankaatwadee: unverified
  ki:
    ndimũ: wiktionary2023
summary:
  en: The small sour lime goes into countless West African remedies. Its juice can burn skin in the
    sun and may strengthen some medicines.
  fr: Le petit citron vert entre dans d'innombrables remèdes d'Afrique de l'Ouest. Son jus peut brûler
    la peau au soleil et renforcer certains médicaments.
  sw: Ndimu hutumiwa katika dawa nyingi sana za Afrika Magharibi. Maji yake yanaweza kuunguza ngozi
    juani na kuongeza nguvu ya baadhi ya dawa.
  pt: A pequena lima azeda entra em inúmeros remédios da África Ocidental. O sumo pode queimar a pele
    ao sol e reforçar alguns medicamentos.
features:
  en: A small, twiggy tree with short sharp thorns. The small, fragrant leaves have narrowly winged
    stalks, and the flowers are white. The round, thin-skinned fruit is 3 to 5 cm across and green,
    turning yellow.
  fr: Petit arbre touffu aux épines courtes et acérées. Les petites feuilles parfumées ont un pétiole
    étroitement ailé, et les fleurs sont blanches. Le fruit rond, à peau fine, mesure 3 à 5 cm ; il
    est vert, puis jaunit.
  sw: Mti mdogo wenye vitawi vingi na miiba mifupi mikali. Majani madogo yenye harufu yana vikonyo
    vyenye mabawa membamba, na maua ni meupe. Tunda la mviringo lenye ganda jembamba lina sentimita
    3 hadi 5, ni la kijani kisha njano.
  pt: Pequena árvore de muitos ramos, com espinhos curtos e afiados. As pequenas folhas perfumadas
    têm o pé com asas estreitas, e as flores são brancas. O fruto redondo, de casca fina, mede 3 a
    5 cm; é verde e depois amarela.
similar_species:
  - scientific_name: Citrus limon
    difference:
      en: The lemon is larger and oval, with a thick peel and a nipple at the end.
      fr: Le citron est plus gros et ovale, à peau épaisse, avec un mamelon au bout.
      sw: Limau ni kubwa zaidi, la umbo la yai, lenye ganda nene na chuchu nchani.
      pt: O limão é maior e oval, de casca grossa, com um bico na ponta.
toxicity: caution
hazards:
  - text:
      en: Juice or peel on the skin can cause a rash, and in sunlight painful burns and blisters.
        Wash it off before going into the sun.
      fr: Le jus ou le zeste sur la peau peut donner une éruption et, au soleil, des brûlures et des
        cloques douloureuses. Rincez-le avant d'aller au soleil.
      sw: Maji au ganda kwenye ngozi vinaweza kuleta upele, na kwenye jua kuunguza na kuleta malengelenge.
        Osha ngozi kabla ya kwenda juani.
      pt: O sumo ou a casca na pele podem causar erupção e, ao sol, queimaduras e bolhas dolorosas.
        Lave a pele antes de ir para o sol.
    sources:
      cpcs: toxic plant table
      abugroun2019: Abstract
uses:
  - conditions: [common_cold, headache]
    parts: [leaf, fruit]
    evidence: traditional
    text:
      en: The leaves are used for colds and headache, and the juice is added to cold remedies.
      fr: Les feuilles servent contre le rhume et le mal de tête, et le jus s'ajoute aux remèdes du
        rhume.
      sw: Majani hutumiwa kwa mafua na maumivu ya kichwa, na maji yake huongezwa katika dawa za mafua.
      pt: As folhas usam-se na constipação e na dor de cabeça, e o sumo junta-se a remédios para a
        constipação.
    sources:
      pfaf: LatinName=Citrus+aurantiifolia
      duke: ETHNO=751
  - conditions: [sore_throat, mouth_care, nausea]
    evidence: traditional
    text:
      en: In West Africa lime is recorded for sore throat, mouth thrush and nausea.
      fr: En Afrique de l'Ouest, il est cité contre le mal de gorge, le muguet et les nausées.
      sw: Afrika Magharibi ndimu imerekodiwa kwa maumivu ya koo, utando wa kinywa na kichefuchefu.
      pt: Na África Ocidental a lima está registada para a dor de garganta, os sapinhos e as náuseas.
    sources:
      duke: ETHNO=77324, 49922, 57406
  - conditions: [jaundice, sexually_transmitted_infection]
    evidence: traditional
    text:
      en: Records from Ghana also name jaundice and gonorrhoea.
      fr: Des relevés du Ghana citent aussi la jaunisse et la gonorrhée.
      sw: Kumbukumbu za Ghana zinataja pia manjano na kisonono.
      pt: Registos do Gana referem também a icterícia e a gonorreia.
    sources:
      duke: ETHNO=57402, 26820
preparations:
  - conditions: [common_cold, headache]
    part: leaf
    method: infusion
    route: internal
    text:
      en: The leaves are steeped in hot water and drunk as a tea.
      fr: Les feuilles sont infusées dans l'eau chaude et bues en tisane.
      sw: Majani hulowekwa katika maji ya moto na kunywewa kama chai.
      pt: As folhas ficam em infusão em água quente e bebem-se como chá.
    sources:
      pfaf: LatinName=Citrus+aurantiifolia
contraindications:
  - topic: pregnancy
    level: contraindicated
    note:
      en: This applies to remedies of the leaves or roots, which have been used to end pregnancies.
      fr: Cela concerne les remèdes de feuilles ou de racines, qui ont servi à interrompre des grossesses.
      sw: Hii inahusu dawa za majani au mizizi, ambazo zimetumiwa kutoa mimba.
      pt: Aplica-se aos remédios de folhas ou raízes, já usados para interromper a gravidez.
    sources:
      pfaf: LatinName=Citrus+aurantiifolia
interactions:
  - drug_class: liver_metabolised_medicines
    effect: possible_interaction
    text:
      en: Like grapefruit, lime may raise the blood level of some heart, cancer and pain medicines. In one study, lime juice diluted to a quarter of its strength did not change a blood pressure medicine on average, but more than doubled its level in 2 people.
      fr: Comme le pamplemousse, le citron vert peut élever le taux sanguin de certains médicaments du cœur, du cancer et de la douleur. Dans une étude, le jus de citron vert dilué au quart n’a pas modifié en moyenne le taux d’un médicament de la tension, mais l’a plus que doublé chez 2 personnes.
      sw: Kama balungi, ndimu inaweza kuongeza kiwango cha baadhi ya dawa za moyo, saratani na maumivu kwenye damu. Katika utafiti mmoja, maji ya ndimu yaliyozimuliwa hadi robo ya ukali wake hayakubadili kiwango cha dawa ya presha kwa wastani, lakini kwa watu 2 kiliongezeka zaidi ya maradufu.
      pt: Como a toranja, a lima pode aumentar o nível no sangue de alguns medicamentos do coração, do cancro e da dor. Num estudo, o sumo de lima diluído a um quarto não alterou em média o nível de um medicamento para a tensão, mas fê-lo mais do que duplicar em 2 pessoas.
    sources:
      cmha: Whole page
      bailey: Introduction
      lime_felodipine: Abstract
  - drug_class: antimalarials
    effect: possible_interaction
    text:
      en: A drink of a close relative, Citrus limetta, cut the chloroquine in the blood of healthy
        men by about two thirds. As a precaution, do not take this juice with chloroquine.
      fr: Une boisson d'un proche parent, Citrus limetta, a réduit d'environ deux tiers la chloroquine
        dans le sang d'hommes en bonne santé. Par précaution, ne prenez pas ce jus avec la chloroquine.
      sw: Kinywaji cha tunda la jamii hii, Citrus limetta, kilipunguza klorokwini kwenye damu ya wanaume
        wenye afya kwa karibu theluthi mbili. Kwa tahadhari, usinywe juisi hii pamoja na klorokwini.
      pt: Uma bebida de um parente próximo, Citrus limetta, reduziu em cerca de dois terços a cloroquina
        no sangue de homens saudáveis. Por precaução, não tome este sumo com cloroquina.
    sources:
      chloroquine_beverages: Abstract
literature:
  cmha:
    short_name: CMHA Ontario
    citation: Canadian Mental Health Association, Ontario. Grapefruit associated with serious drug
      reactions
    url: https://ontario.cmha.ca/news/grapefruit-associated-with-serious-drug-reactions/
  bailey:
    short_name: Bailey, CMAJ
    citation: 'Bailey D et al. Grapefruit-medication interactions: forbidden fruit or avoidable consequences?
      Canadian Medical Association Journal'
    url: https://pmc.ncbi.nlm.nih.gov/articles/PMC3589309
  chloroquine_beverages:
    short_name: Chloroquine study, Sudan
    citation: Significant reduction in chloroquine bioavailability following coadministration with
      the Sudanese beverages Aradaib, Karkadi and Lemon
  abugroun2019:
    short_name: Abugroun 2019
    citation: Abugroun A, Gaznabi S, Natarajan A, Daoud H. Lime-induced phytophotodermatitis. Oxf
      Med Case Reports 2019(11). PMC6902619
  lime_felodipine:
    short_name: Lime juice study 2003
    citation: 'Bergamottin, lime juice, and red wine as inhibitors of cytochrome P450 3A4 activity:
      comparison with grapefruit juice. Clin Pharmacol Ther 2003;73(6):529-537'
    url: https://pubmed.ncbi.nlm.nih.gov/12811362/
review:
  status: model_written
