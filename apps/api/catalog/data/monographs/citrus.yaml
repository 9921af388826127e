scientific_name: Citrus
rank: genus
family: Rutaceae
regions: [north, west, central, east, southern]
local_names:
  en:
    citrus: unverified
    citrus tree: unverified
  fr:
    agrume: unverified
    agrumes: unverified
  sw:
    jamii ya michungwa: unverified
  pt:
    citrino: unverified
    citrinos: unverified
summary:
  en: Lemon, lime, orange and grapefruit trees look much alike without their fruit. Check which one
    you have, because some change the strength of medicines.
  fr: Sans leurs fruits, citronniers, limettiers, orangers et pamplemoussiers se ressemblent beaucoup.
    Vérifiez lequel vous avez, car certains modifient la force des médicaments.
  sw: Mlimau, mdimu, mchungwa na mbalungi hufanana sana bila matunda. Hakikisha ni upi ulio nao, kwa
    sababu baadhi hubadilisha nguvu ya dawa.
  pt: Sem fruto, limoeiros, limeiras, laranjeiras e toranjeiras são muito parecidos. Confirme qual
    tem, porque alguns alteram a força dos medicamentos.
features:
  en: Small evergreen trees, often thorny. The glossy leaves show tiny oil dots against the light
    and smell of citrus when crushed; the leaf stalk often has wings. Scented white flowers give fruits
    with juicy segments.
  fr: Petits arbres toujours verts, souvent épineux. Les feuilles luisantes montrent de minuscules
    points d'huile à contre-jour et sentent l'agrume une fois froissées ; le pétiole est souvent ailé.
    Les fleurs blanches parfumées donnent des fruits à quartiers juteux.
  sw: Miti midogo yenye majani mwaka mzima, mara nyingi yenye miiba. Majani yanayong'aa huonyesha
    vitone vya mafuta kwenye mwanga na hunukia yakifikichwa; kikonyo mara nyingi kina mabawa. Maua
    meupe yenye harufu hutoa matunda yenye vipande vya maji.
  pt: Pequenas árvores sempre verdes, muitas vezes espinhosas. As folhas brilhantes mostram pontinhos
    de óleo contra a luz e cheiram a citrino quando esmagadas; o pé da folha costuma ter asas. As
    flores brancas perfumadas dão frutos de gomos sumarentos.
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
      wounds2017: Abstract
      abugroun2019: Abstract
uses:
  - conditions: [common_cold, sore_throat]
    parts: [fruit, leaf]
    evidence: traditional
    text:
      en: Lime and lemon are home remedies for colds, and lime for a sore throat.
      fr: Le citron vert et le citron sont des remèdes familiaux contre le rhume, et le citron vert
        contre le mal de gorge.
      sw: Ndimu na limau ni dawa za nyumbani za mafua, na ndimu pia kwa maumivu ya koo.
      pt: A lima e o limão são remédios caseiros para a constipação, e a lima para a dor de garganta.
    sources:
      pfaf: LatinName=Citrus+aurantiifolia
      duke: ETHNO=45376, 12498
contraindications:
  - topic: pregnancy
    level: contraindicated
    note:
      en: 'This applies to remedies of the leaves or roots: those of the lime have been used to end
        pregnancies.'
      fr: 'Cela concerne les remèdes de feuilles ou de racines : celles du limettier ont servi à interrompre
        des grossesses.'
      sw: 'Hii inahusu dawa za majani au mizizi: za mdimu zimetumiwa kutoa mimba.'
      pt: 'Aplica-se aos remédios de folhas ou raízes: as da limeira já foram usadas para interromper
        a gravidez.'
    sources:
      pfaf: LatinName=Citrus+aurantiifolia
interactions:
  - drug_class: liver_metabolised_medicines
    effect: interaction
    text:
      en: Grapefruit can raise the blood level of more than 85 medicines, sometimes dangerously. Bitter orange, pomelo and lime can do the same. Ask a pharmacist. In one study, lime juice diluted to a quarter of its strength did not change a blood pressure medicine on average, but more than doubled its level in 2 people.
      fr: Le pamplemousse peut élever le taux sanguin de plus de 85 médicaments, parfois dangereusement. L'orange amère, le pomélo et le citron vert peuvent faire de même. Demandez à un pharmacien. Dans une étude, le jus de citron vert dilué au quart n’a pas modifié en moyenne le taux d’un médicament de la tension, mais l’a plus que doublé chez 2 personnes.
      sw: Balungi linaweza kuongeza kiwango cha zaidi ya dawa 85 kwenye damu, wakati mwingine kwa hatari. Danzi, pomelo na ndimu vinaweza kufanya hivyo pia. Muulize mfamasia. Katika utafiti mmoja, maji ya ndimu yaliyozimuliwa hadi robo ya ukali wake hayakubadili kiwango cha dawa ya presha kwa wastani, lakini kwa watu 2 kiliongezeka zaidi ya maradufu.
      pt: A toranja pode aumentar o nível no sangue de mais de 85 medicamentos, por vezes de forma perigosa. A laranja-azeda, o pomelo e a lima podem fazer o mesmo. Pergunte a um farmacêutico. Num estudo, o sumo de lima diluído a um quarto não alterou em média o nível de um medicamento para a tensão, mas fê-lo mais do que duplicar em 2 pessoas.
    sources:
      bailey: Introduction
      cmha: Whole page
      lime_felodipine: Abstract
  - drug_class: antimalarials
    effect: interaction
    text:
      en: In healthy men, a drink of sweet lemon (Citrus limetta) cut the chloroquine in the blood
        by about two thirds. Do not take them together.
      fr: Chez des hommes en bonne santé, une boisson au citron doux (Citrus limetta) a réduit d'environ
        deux tiers la chloroquine dans le sang. Ne les prenez pas ensemble.
      sw: Kwa wanaume wenye afya, kinywaji cha limau tamu (Citrus limetta) kilipunguza klorokwini
        kwenye damu kwa karibu theluthi mbili. Usivitumie pamoja.
      pt: Em homens saudáveis, uma bebida de limão-doce (Citrus limetta) reduziu em cerca de dois
        terços a cloroquina no sangue. Não os tome juntos.
    sources:
      chloroquine_beverages: Abstract
literature:
  bailey:
    short_name: Bailey, CMAJ
    citation: 'Bailey D et al. Grapefruit-medication interactions: forbidden fruit or avoidable consequences?
      Canadian Medical Association Journal'
    url: https://pmc.ncbi.nlm.nih.gov/articles/PMC3589309
  cmha:
    short_name: CMHA Ontario
    citation: Canadian Mental Health Association, Ontario. Grapefruit associated with serious drug
      reactions
    url: https://ontario.cmha.ca/news/grapefruit-associated-with-serious-drug-reactions/
  chloroquine_beverages:
    short_name: Chloroquine study, Sudan
    citation: Significant reduction in chloroquine bioavailability following coadministration with
      the Sudanese beverages Aradaib, Karkadi and Lemon
  wounds2017:
    short_name: Wounds 2017
    citation: 'Lemons in the Arizona sunshine: the effects of furocoumarins leading to phytophotodermatitis
      and burn-like injuries. Wounds 2017;29(12):E118-E124'
    url: https://hmpgloballearningnetwork.com/site/wounds/case-report/lemons-arizona-sunshine-effects-furocoumarins-leading-phytophotodermatitis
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
