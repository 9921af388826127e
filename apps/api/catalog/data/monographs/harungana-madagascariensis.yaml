scientific_name: Harungana madagascariensis
family: Hypericaceae
synonyms: [Haronga madagascariensis]
regions: [west, central, east, southern]
local_names:
  en:
    orange-milk tree: ecocrop_harungana
    haronga: unverified
    blood tree: ecocrop_harungana
  fr:
    harungana: unverified
    bois harongue: unverified
  pt:
    harungana: unverified
  mg:
    harongana: unverified
  yo:
    amuje: unverified
    elepo: unverified
  lg:
    mukaabiransiko: unverified
  ki:
    mũita-thũa: wiktionary2023
summary:
  en: The orange-milk tree grows at forest edges, and its bright sap is a remedy for scabies. Pregnant
    women should avoid it.
  fr: L'harungana pousse en lisière de forêt, et sa sève orange vif est un remède contre la gale.
    Les femmes enceintes doivent l'éviter.
  sw: Harungana huota kando ya misitu, na utomvu wake wa rangi ya chungwa ni dawa ya upele. Wajawazito
    wauepuke.
  pt: A harungana cresce na orla das florestas, e a sua seiva cor de laranja é um remédio para a sarna.
    As grávidas devem evitá-la.
features:
  en: A bushy tree, usually 4 to 7 m tall, that bleeds bright orange sap from bark and broken leaves.
    The paired, oval leaves are glossy above and rusty beneath. Flat heads of small white flowers
    give tiny orange-brown berries.
  fr: Arbre touffu, en général de 4 à 7 m, dont l'écorce et les feuilles cassées laissent couler une
    sève orange vif. Les feuilles ovales et opposées sont luisantes dessus, rouille dessous. Des bouquets
    plats de petites fleurs blanches donnent de minuscules baies orangées.
  sw: Mti wenye matawi mengi, kwa kawaida wa mita 4 hadi 7, unaotoa utomvu wa rangi ya chungwa kwenye
    gome na majani yaliyovunjwa. Majani huota kwa jozi, hung'aa juu na yana rangi ya kutu chini. Vishada
    bapa vya maua meupe hutoa matunda madogo sana.
  pt: Árvore frondosa, em geral de 4 a 7 m, que deita seiva laranja-viva da casca e das folhas partidas.
    As folhas ovais, aos pares, são brilhantes por cima e cor de ferrugem por baixo. Cachos planos
    de flores brancas dão bagas miúdas alaranjadas.
toxicity: caution
hazards:
  - text:
      en: A world list of useful plants records it as a poison or pesticide. The list does not say
        whether it harms people.
      fr: Une liste mondiale des plantes utiles la cite comme poison ou pesticide, sans dire si elle
        nuit aux personnes.
      sw: Orodha ya dunia ya mimea yenye manufaa inautaja mmea huu kama sumu au dawa ya wadudu. Haisemi
        kama unadhuru watu.
      pt: Uma lista mundial de plantas úteis regista-a como veneno ou pesticida, sem dizer se faz
        mal às pessoas.
    sources:
      wcups: Harungana madagascariensis Lam. ex Poir.
uses:
  - conditions: [scabies]
    parts: [latex]
    evidence: traditional
    text:
      en: The orange sap is used to treat scabies.
      fr: La sève orange sert à traiter la gale.
      sw: Utomvu wa rangi ya chungwa hutumiwa kutibu upele.
      pt: A seiva cor de laranja usa-se para tratar a sarna.
    sources:
      ecocrop_harungana: Notes
  - conditions: [diarrhoea, sore_throat, headache, fever]
    parts: [leaf]
    evidence: traditional
    text:
      en: The leaves are a remedy for diarrhoea, sore throat, headache and fever.
      fr: Les feuilles sont un remède contre la diarrhée, le mal de gorge, le mal de tête et la fièvre.
      sw: Majani ni dawa ya kuhara, maumivu ya koo, maumivu ya kichwa na homa.
      pt: As folhas são um remédio para diarreia, dor de garganta, dor de cabeça e febre.
    sources:
      ecocrop_harungana: Notes
  - conditions: [malaria, jaundice, asthma]
    parts: [bark, leaf]
    evidence: traditional
    text:
      en: The bark has been taken for malaria and jaundice, and young leaves for asthma.
      fr: L'écorce a été prise contre le paludisme et la jaunisse, les jeunes feuilles contre l'asthme.
      sw: Gome limetumiwa kwa malaria na ugonjwa wa manjano, na majani machanga kwa pumu.
      pt: A casca tem sido tomada para malária e icterícia, e as folhas novas para a asma.
    sources:
      ecocrop_harungana: Notes
contraindications:
  - topic: pregnancy
    level: contraindicated
    note:
      en: 'This is a precaution: the root and bark are drunk to interrupt periods, so they may act
        on the womb.'
      fr: 'C''est une précaution : la racine et l''écorce se boivent pour interrompre les règles,
        et pourraient donc agir sur l''utérus.'
      sw: 'Hii ni tahadhari: mzizi na gome hunywewa kukatiza hedhi, kwa hiyo vinaweza kuathiri mji
        wa mimba.'
      pt: 'É uma precaução: a raiz e a casca bebem-se para interromper a menstruação, por isso podem
        atuar no útero.'
    sources:
      ecocrop_harungana: Notes
literature:
  ecocrop_harungana:
    short_name: FAO Ecocrop
    citation: FAO Ecocrop. Harungana madagascariensis, code 6623
    url: https://ecocrop.review.fao.org/ecocrop/srv/en/cropView?id=6623
review:
  status: model_written
