scientific_name: Garcinia kola
family: Clusiaceae
regions: [west, central]
local_names:
  en:
    bitter kola: pfaf
    bitter cola: unverified
    false kola: pfaf
  fr:
    petit cola: unverified
    petit kola: unverified
    cola amère: unverified
  pt:
    cola amarga: unverified
  yo:
    orogbo: pfaf
  ig:
    aki ilu: unverified
    akuilu: unverified
    ugolo: unverified
  ha:
    namijin goro: unverified
  ak:
    tweapea: pfaf
  ln:
    ngadiadia: unverified
summary:
  en: Bitter kola is a forest seed of West and Central Africa, chewed for coughs and a hoarse voice.
    It can lower the levels of quinine and of an antibiotic in the body.
  fr: Le petit cola est une graine des forêts d'Afrique de l'Ouest et centrale, mâchée contre la toux
    et la voix enrouée. Il peut faire baisser le taux de quinine et d'un antibiotique dans le corps.
  sw: Kola chungu ni mbegu ya misitu ya Afrika Magharibi na Kati, inayotafunwa kwa kikohozi na sauti
    iliyokauka. Inaweza kupunguza kiwango cha kwinini na cha antibiotiki mwilini.
  pt: A cola amarga é uma semente das florestas da África Ocidental e Central, mastigada para a tosse
    e a rouquidão. Pode baixar os níveis de quinino e de um antibiótico no corpo.
features:
  en: An evergreen forest tree with thick, glossy leaves in opposite pairs and sticky yellow sap.
    The round, orange fruit holds 2 to 4 oval seeds. Each has a thin brown coat and is solid and pale
    inside.
  fr: Arbre de forêt toujours vert, à feuilles épaisses, luisantes et opposées, et à sève jaune collante.
    Le fruit rond et orange contient 2 à 4 graines ovales. Chacune a une fine peau brune et un intérieur
    clair, d'un seul bloc.
  sw: Mti wa msituni usiopukutisha majani, wenye majani manene yanayong'aa kwa jozi na utomvu wa njano
    unaonata. Tunda la mviringo la rangi ya chungwa lina mbegu 2 hadi 4. Kila mbegu ina ganda jembamba
    la kahawia na ndani ni nyeupe.
  pt: Árvore de floresta sempre verde, com folhas grossas, brilhantes e opostas, e seiva amarela pegajosa.
    O fruto redondo e cor de laranja tem 2 a 4 sementes ovais. Cada uma tem pele fina castanha e é
    clara e maciça por dentro.
similar_species:
  - scientific_name: Cola nitida
    difference:
      en: True kola nut is red, pink or white and splits into halves. Bitter kola is smaller, brown-skinned
        and does not split.
      fr: La vraie noix de cola est rouge, rose ou blanche et se fend en deux. Le petit cola est plus
        petit, à peau brune, et ne se fend pas.
      sw: Kola halisi ni nyekundu, ya waridi au nyeupe na hupasuka vipande viwili. Kola chungu ni
        ndogo, ina ganda la kahawia na haipasuki.
      pt: A verdadeira noz de cola é vermelha, rosa ou branca e abre-se ao meio. A cola amarga é menor,
        de pele castanha, e não se abre.
toxicity: caution
hazards:
  - text:
      en: Tea made from the leaves purges the bowels.
      fr: La tisane de feuilles est purgative.
      sw: Chai ya majani yake huharisha.
      pt: O chá das folhas é purgante.
    sources:
      pfaf: LatinName=Garcinia+kola; medicinal uses
      duke: ETHNO=58301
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
      wcups: Garcinia kola Heckel
uses:
  - conditions: [cough, sore_throat, common_cold]
    parts: [seed]
    evidence: traditional
    text:
      en: In Africa the seed is a well-known remedy for cough, colds, hoarseness and a sore throat.
      fr: En Afrique, la graine est un remède bien connu contre la toux, le rhume, l'enrouement et
        le mal de gorge.
      sw: Barani Afrika mbegu hii ni dawa maarufu ya kikohozi, mafua, sauti iliyokauka na maumivu
        ya koo.
      pt: Em África, a semente é um remédio conhecido para tosse, constipação, rouquidão e dor de
        garganta.
    sources:
      pfaf: LatinName=Garcinia+kola; medicinal uses
      duke: ETHNO=13886, 28785, 58302, 12238
  - conditions: [joint_pain]
    evidence: small_studies
    text:
      en: In one Nigerian trial of 84 people with worn, painful knees, a measured bitter kola product
        eased pain more than a dummy pill over 6 weeks.
      fr: Dans un essai nigérian sur 84 personnes atteintes d'arthrose du genou, un produit dosé au
        petit cola a mieux calmé la douleur qu'un placebo en 6 semaines.
      sw: Katika jaribio moja nchini Nigeria la watu 84 wenye maumivu ya magoti, dawa iliyopimwa ya
        kola chungu ilipunguza maumivu kuliko kidonge kisicho na dawa katika wiki 6.
      pt: Num ensaio na Nigéria com 84 pessoas com artrose do joelho, um produto doseado de cola amarga
        aliviou mais a dor do que um placebo em 6 semanas.
    sources:
      adegbehingbe2008: Abstract
  - conditions: [stomach_pain, mouth_care]
    parts: [seed, bark]
    evidence: traditional
    text:
      en: The seed and bark are taken for stomach pain. In Ghana the tree is used to clean the teeth.
      fr: La graine et l'écorce se prennent contre le mal de ventre. Au Ghana, l'arbre sert à nettoyer
        les dents.
      sw: Mbegu na gome hutumiwa kwa maumivu ya tumbo. Nchini Ghana mti huu hutumiwa kusafisha meno.
      pt: A semente e a casca tomam-se para a dor de barriga. No Gana, a árvore serve para limpar
        os dentes.
    sources:
      pfaf: LatinName=Garcinia+kola; medicinal uses
      duke: ETHNO=11495, 58298
  - conditions: [dysentery, sexually_transmitted_infection, sexual_dysfunction, cancer]
    evidence: traditional
    text:
      en: African records also mention dysentery, gonorrhoea, weak sexual desire and tumours.
      fr: Des sources africaines citent aussi la dysenterie, la gonorrhée, la baisse du désir et les
        tumeurs.
      sw: Kumbukumbu za Afrika pia zinataja kuhara damu, kisonono, kukosa hamu ya tendo la ndoa na
        uvimbe.
      pt: Os registos africanos referem ainda disenteria, gonorreia, falta de desejo sexual e tumores.
    sources:
      duke: ETHNO=69416, 26873, 64821, 33163
preparations:
  - conditions: [cough, sore_throat]
    part: seed
    method: chewed
    route: internal
    text:
      en: The seed is chewed for a cough or a hoarse, sore throat.
      fr: On mâche la graine contre la toux ou la gorge irritée.
      sw: Mbegu hutafunwa kwa kikohozi au koo linalouma.
      pt: Mastiga-se a semente para a tosse ou a garganta irritada.
    sources:
      pfaf: LatinName=Garcinia+kola; medicinal uses
contraindications:
  - topic: pregnancy
    level: contraindicated
    note:
      en: The tree has been used to expel a dead unborn baby, so it may act on the womb.
      fr: 'L''arbre a servi à expulser un fœtus mort : il pourrait donc agir sur l''utérus.'
      sw: Mti huu umetumiwa kutoa mtoto aliyefia tumboni, kwa hiyo unaweza kuathiri mji wa mimba.
      pt: A árvore já foi usada para expulsar um feto morto, por isso pode atuar no útero.
    sources:
      pfaf: LatinName=Garcinia+kola; medicinal uses
interactions:
  - drug_class: antimalarials
    effect: interaction
    text:
      en: In 24 healthy Nigerians, eating the seeds cut the peak blood level of quinine by 19 to 26%.
        Avoid bitter kola while taking quinine.
      fr: Chez 24 Nigérians en bonne santé, les graines ont réduit de 19 à 26 % le pic de quinine
        dans le sang. Évitez le petit cola pendant un traitement à la quinine.
      sw: Kwa Wanigeria 24 wenye afya, kula mbegu hizi kulipunguza kiwango cha juu cha kwinini katika
        damu kwa asilimia 19 hadi 26. Epuka kola chungu unapotumia kwinini.
      pt: Em 24 nigerianos saudáveis, as sementes baixaram 19 a 26% o pico de quinino no sangue. Evite
        a cola amarga enquanto toma quinino.
    sources:
      igbinoba2015: Abstract
  - drug_class: antibiotics
    effect: interaction
    text:
      en: In 10 healthy people, the seeds cut the body's level of ofloxacin by nearly a quarter.
      fr: Chez 10 personnes en bonne santé, les graines ont réduit de près d'un quart le taux d'ofloxacine.
      sw: Kwa watu 10 wenye afya, mbegu zilipunguza kiwango cha ofloxacin mwilini kwa karibu robo.
      pt: Em 10 pessoas saudáveis, as sementes baixaram quase um quarto o nível de ofloxacina no corpo.
    sources:
      esimone2007: Abstract
  - drug_class: paracetamol
    effect: possible_interaction
    text:
      en: In rabbits, the seeds reduced the uptake of paracetamol.
      fr: Chez le lapin, les graines ont réduit l'absorption du paracétamol.
      sw: Kwa sungura, mbegu zilipunguza paracetamol iliyoingia mwilini.
      pt: Em coelhos, as sementes reduziram a absorção do paracetamol.
    sources:
      ezekwesili2011: Abstract
  - drug_class: tuberculosis_medicines
    effect: possible_interaction
    text:
      en: In rats, an extract lowered the level of rifampicin in the blood and lungs. Ask your clinic
        before chewing it during tuberculosis treatment.
      fr: Chez le rat, un extrait a fait baisser la rifampicine dans le sang et les poumons. Demandez
        à votre centre de santé avant d'en mâcher pendant un traitement de la tuberculose.
      sw: Kwa panya, dondoo lake lilipunguza rifampicin kwenye damu na mapafu. Uliza kliniki yako
        kabla ya kuitafuna ukiwa kwenye matibabu ya kifua kikuu.
      pt: Em ratos, um extrato baixou a rifampicina no sangue e nos pulmões. Pergunte no centro de
        saúde antes de a mastigar durante o tratamento da tuberculose.
    sources:
      rifampicin_study: Abstract
literature:
  adegbehingbe2008:
    short_name: Adegbehingbe 2008
    citation: Adegbehingbe OO et al. Clinical effects of Garcinia kola in knee osteoarthritis. J Orthop
      Surg Res 2008;3:34
    url: https://doi.org/10.1186/1749-799X-3-34
  igbinoba2015:
    short_name: Igbinoba 2015
    citation: Igbinoba SI et al. Effect of dehusked Garcinia kola seeds on the overall pharmacokinetics
      of quinine in healthy Nigerian volunteers. J Clin Pharmacol 2015;55(3):348-354
    url: https://doi.org/10.1002/jcph.414
  esimone2007:
    short_name: Esimone 2007
    citation: Esimone CO et al. The effect of a new adaptogen, Garcinia kola seed, on the bioavailability
      of ofloxacin in humans. Scientific Research and Essays, 2007
    url: https://academicjournals.org/journal/SRE/article-abstract/18664FF12517
  ezekwesili2011:
    short_name: Ezekwesili-Ofili 2011
    citation: Ezekwesili-Ofili JO et al. Effect of Garcinia kola Heckel seeds on bioavailability of
      two commonly used drugs in Nigeria. Planta Med 2011;77:PF80
    url: https://doi.org/10.1055/s-0031-1282468
  rifampicin_study:
    short_name: Rifampicin study
    citation: '[Study of Garcinia kola extract and rifampicin in rats]. African Journal of Biomedical
      Research'
    url: https://africanjournalofbiomedicalresearch.com/index.php/AJBR/article/view/255
review:
  status: model_written
