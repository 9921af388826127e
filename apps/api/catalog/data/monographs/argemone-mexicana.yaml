scientific_name: Argemone mexicana
family: Papaveraceae
regions: [north, west, central, east, southern]
local_names:
  en:
    Mexican poppy: duke
    prickly poppy: pfaf
    Mexican prickly poppy: usda_plants
  fr:
    pavot épineux du Mexique: moreau_fr
    pavot épineux: unverified
    argémone: unverified
  sw:
    mbaruti: wikidata2016
  pt:
    cardo-santo: unverified
    papoila-do-México: unverified
  af:
    geelblom-bloudissel: wikidata2016
summary:
  en: A prickly, yellow-flowered weed of fields and roadsides. Its seeds have killed people by getting
    into flour and cooking oil.
  fr: Une mauvaise herbe épineuse à fleurs jaunes, des champs et des bords de route. Mêlées à la farine
    ou à l'huile, ses graines ont tué.
  sw: Gugu lenye miiba na maua ya njano, la mashambani na kando ya barabara. Mbegu zake zimeua watu
    kwa kuchanganyika na unga na mafuta ya kupikia.
  pt: Erva daninha espinhosa, de flores amarelas, dos campos e bermas. As sementes já mataram pessoas
    ao misturarem-se com farinha e óleo de cozinha.
features:
  en: A knee-high herb with spiny, blue-green leaves marked by white veins. It has yellow, cup-shaped
    flowers and prickly pods full of tiny black seeds. A broken stem leaks yellow sap.
  fr: Herbe à hauteur de genou, aux feuilles épineuses vert bleuté veinées de blanc. Fleurs jaunes
    en coupe et capsules piquantes pleines de petites graines noires. La tige cassée laisse couler
    un suc jaune.
  sw: Mmea wa urefu wa goti wenye majani ya miiba, ya kijani-buluu na mishipa myeupe. Una maua ya
    njano kama kikombe na matunda ya miiba yaliyojaa mbegu ndogo nyeusi. Shina likivunjwa hutoa utomvu
    wa njano.
  pt: Erva da altura do joelho, com folhas espinhosas verde-azuladas de nervuras brancas. Tem flores
    amarelas em taça e cápsulas com picos, cheias de sementinhas pretas. O caule partido deita seiva
    amarela.
similar_species:
  - scientific_name: Brassica nigra
    difference:
      en: 'The seeds look like dark mustard seeds. The plants differ: mustard has no spines and no
        yellow sap.'
      fr: 'Les graines ressemblent à celles de la moutarde noire. Les plantes diffèrent : la moutarde
        n''a ni épines ni suc jaune.'
      sw: 'Mbegu zinafanana na za haradali nyeusi. Mimea ni tofauti: haradali haina miiba wala utomvu
        wa njano.'
      pt: 'As sementes parecem as da mostarda-preta. As plantas diferem: a mostarda não tem espinhos
        nem seiva amarela.'
toxicity: poisonous
hazards:
  - text:
      en: All parts are poisonous. Food mixed with the seeds or their oil causes vomiting, diarrhoea,
        swollen legs and breathlessness, and can lead to heart failure and eye damage. An outbreak
        in South Africa was fatal.
      fr: Toute la plante est toxique. Des aliments mêlés de graines ou de leur huile causent vomissements,
        diarrhée, jambes enflées et essoufflement, et peuvent abîmer le cœur et les yeux. Une épidémie
        a fait des morts en Afrique du Sud.
      sw: Sehemu zote zina sumu. Chakula kilichochanganyika na mbegu au mafuta yake husababisha kutapika,
        kuhara, kuvimba miguu na kukosa pumzi, na kinaweza kuharibu moyo na macho. Mlipuko nchini
        Afrika Kusini uliua watu.
      pt: Toda a planta é venenosa. Comida misturada com as sementes ou o seu óleo causa vómitos,
        diarreia, pernas inchadas e falta de ar, e pode danificar o coração e os olhos. Um surto na
        África do Sul causou mortes.
    sources:
      pfaf: LatinName=Argemone+mexicana; known hazards
      dropsy1998: p. 207
      sharma1999: Summary
      samj_argemone: Abstract
      cpcs: toxic plant table
uses:
  - conditions: [wart]
    evidence: traditional
    text:
      en: It is known as a wart remedy in Guinea, Senegal, Nigeria and Tanzania.
      fr: Il est connu comme remède contre les verrues en Guinée, au Sénégal, au Nigeria et en Tanzanie.
      sw: Unajulikana kama dawa ya sugu za ngozi nchini Guinea, Senegal, Nigeria na Tanzania.
      pt: É conhecido como remédio para verrugas na Guiné, no Senegal, na Nigéria e na Tanzânia.
    sources:
      duke: ETHNO=55260, 80794, 80334, 55265
literature:
  dropsy1998:
    short_name: Natl Med J India 1998
    citation: Epidemic dropsy. Natl Med J India 1998;11(5):207.
  sharma1999:
    short_name: Sharma 1999
    citation: Sharma BD, Malhotra S, Bhatia V, Rathee M. Epidemic dropsy in India. Postgrad Med J
      1999;75:657-661.
  samj_argemone:
    short_name: S Afr Med J
    citation: 'Poisoning with the seeds of Argemone mexicana (Mexican poppy) in human beings: Indian
      epidemic dropsy in South Africa. S Afr Med J 24(18).'
    url: http://journals.co.za/content/m_samj/24/18/AJA20785135_25622
review:
  status: model_written
