scientific_name: Kigelia africana
family: Bignoniaceae
synonyms: [Kigelia pinnata, Kigelia aethiopica]
regions: [west, central, east, southern]
local_names:
  en:
    sausage tree: duke
    kigelia: unverified
  fr:
    saucissonnier: prosea_kigelia
    faux baobab: prosea_kigelia
    arbre à saucisses: unverified
  sw:
    mwegea: unverified
    mvungunya: wikidata2016
  pt:
    árvore-das-salsichas: unverified
  yo:
    pandoro: unverified
  ha:
    rawuya: unverified
  ig:
    uturubein: unverified
  zu:
    umfongothi: unverified
    umvunguta: unverified
  af:
    worsboom: wikidata2016
  ki:
    mũratina: wiktionary2023
  luo:
    yago: unverified
  sn:
    mumvee: unverified
  ak:
    nufuten: unverified
summary:
  en: The sausage tree's huge fruit is a widely sold remedy for sores and skin problems. The fruit
    is toxic and purging when swallowed.
  fr: L'énorme fruit du saucissonnier est un remède très vendu contre les plaies et les problèmes
    de peau. Avalé, il est toxique et purgatif.
  sw: Tunda kubwa la mwegea huuzwa sana kama dawa ya vidonda na matatizo ya ngozi. Likiliwa lina sumu
    na husababisha kuharisha.
  pt: O enorme fruto da árvore-das-salsichas é um remédio muito vendido para chagas e problemas de
    pele. Engolido, é tóxico e purgante.
features:
  en: A spreading tree with stiff, rough leaves divided into paired leaflets. Large, dark red, cup-shaped
    flowers hang on long ropes and smell bad at night. The hard, grey-brown fruits dangle like sausages,
    often over 50 cm long.
  fr: Arbre étalé, à feuilles raides et rugueuses divisées en folioles par paires. De grandes fleurs
    rouge sombre pendent à de longues cordes et sentent mauvais la nuit. Les fruits durs, gris-brun,
    pendent comme des saucissons et dépassent souvent 50 cm.
  sw: Mti mpana wenye majani magumu yanayokwaruza, yaliyogawanyika katika jozi za vijani. Maua makubwa
    mekundu yaliyokolea huning'inia kwenye kamba ndefu na hunuka usiku. Matunda magumu ya kijivu huning'inia
    kama soseji, mara nyingi zaidi ya sentimita 50.
  pt: Árvore de copa larga, com folhas rijas e ásperas divididas em pares de folíolos. Grandes flores
    vermelho-escuras pendem de cordões compridos e cheiram mal à noite. Os frutos duros e acinzentados
    pendem como salsichas, muitas vezes com mais de 50 cm.
similar_species:
  - scientific_name: Adansonia digitata
    difference:
      en: The baobab has a swollen trunk, hand-shaped leaves and velvety fruit with dry white pulp.
        Sausage tree fruit is hairless, heavy and fibrous inside.
      fr: Le baobab a un tronc renflé, des feuilles en forme de main et un fruit velouté à pulpe blanche
        et sèche. Le fruit du saucissonnier est sans poils, lourd et fibreux.
      sw: Mbuyu una shina nene, majani kama kiganja na tunda lenye manyoya na unga mweupe ndani. Tunda
        la mwegea halina manyoya, ni zito na lina nyuzi ndani.
      pt: O embondeiro tem tronco inchado, folhas em forma de mão e fruto aveludado de polpa branca
        e seca. O fruto da árvore-das-salsichas não tem pelos e é pesado e fibroso.
toxicity: caution
hazards:
  - text:
      en: Do not eat the fruit. It is toxic and causes purging.
      fr: Ne mangez pas le fruit. Il est toxique et provoque des diarrhées.
      sw: Usile tunda hili. Lina sumu na husababisha kuharisha.
      pt: Não coma o fruto. É tóxico e provoca diarreia.
    sources:
      prosea_kigelia: Uses
      duke: ETHNO=39830
uses:
  - conditions: [wound, skin_complaints, ringworm]
    parts: [fruit, bark]
    evidence: traditional
    text:
      en: The fruit is put on sores, and the bark on wounds and ringworm. Use on wounds is recorded
        in Ghana and Burkina Faso.
      fr: Le fruit s'applique sur les ulcères de la peau, l'écorce sur les plaies et la teigne. L'usage
        sur les plaies est rapporté au Ghana et au Burkina Faso.
      sw: Tunda hupakwa kwenye vidonda, na gome kwenye majeraha na mapunye. Matumizi kwa majeraha
        yamerekodiwa Ghana na Burkina Faso.
      pt: O fruto põe-se nas chagas, e a casca nas feridas e na tinha. O uso em feridas está registado
        no Gana e no Burquina Faso.
    sources:
      prosea_kigelia: Uses
      duke: ETHNO=56037, 44843, 56038
  - conditions: [joint_pain]
    parts: [fruit]
    evidence: traditional
    text:
      en: In Africa the fruit is applied to the skin for rheumatism.
      fr: En Afrique, on applique le fruit sur la peau contre les rhumatismes.
      sw: Barani Afrika tunda hubandikwa kwenye ngozi kwa baridi yabisi.
      pt: Em África, aplica-se o fruto na pele para o reumatismo.
    sources:
      prosea_kigelia: Uses
      duke: ETHNO=41312
  - conditions: [dysentery, sexually_transmitted_infection, cancer, snakebite]
    parts: [fruit, bark, leaf]
    evidence: traditional
    text:
      en: Healers have also used the tree for dysentery, syphilis, cancer and snakebite.
      fr: Des guérisseurs ont aussi utilisé l'arbre contre la dysenterie, la syphilis, le cancer et
        les morsures de serpent.
      sw: Waganga pia wametumia mti huu kwa kuhara damu, kaswende, saratani na kuumwa na nyoka.
      pt: Os curandeiros também têm usado a árvore para disenteria, sífilis, cancro e mordedura de
        cobra.
    sources:
      prosea_kigelia: Uses
      duke: ETHNO=19672, 49275, 7132
preparations:
  - conditions: [skin_complaints]
    part: fruit
    method: powder
    route: external
    text:
      en: The fruit is ground to a powder and put on sores.
      fr: Le fruit est réduit en poudre et mis sur les ulcères de la peau.
      sw: Tunda husagwa kuwa unga na kuwekwa kwenye vidonda.
      pt: O fruto é moído em pó e posto sobre as chagas.
    sources:
      prosea_kigelia: Uses
      tambayan_kigelia: Uses after Watt and Breyer-Brandwijk
  - conditions: [joint_pain]
    part: fruit
    method: poultice
    route: external
    text:
      en: A poultice of the fruit is laid on the painful place.
      fr: Un cataplasme du fruit se pose sur l'endroit douloureux.
      sw: Tunda lililopondwa hubandikwa sehemu inayouma.
      pt: Põe-se uma cataplasma do fruto no sítio que dói.
    sources:
      prosea_kigelia: Uses
      tambayan_kigelia: Uses after Watt and Breyer-Brandwijk
contraindications:
  - topic: pregnancy
    level: contraindicated
    note:
      en: It has been used to end pregnancies. One study in rats found no harm, but that does not
        show that it is safe for women.
      fr: La plante a servi à interrompre des grossesses. Une étude chez le rat n'a pas trouvé de
        danger, mais cela ne prouve rien pour les femmes.
      sw: Mti huu umetumiwa kutoa mimba. Utafiti mmoja kwa panya haukuona madhara, lakini hilo halithibitishi
        usalama kwa wanawake.
      pt: Já foi usada para interromper a gravidez. Um estudo em ratos não encontrou danos, mas isso
        não prova que seja segura para as mulheres.
    sources:
      gbotolorun: Abstract
literature:
  prosea_kigelia:
    short_name: PROSEA
    citation: 'Plant Resources of South-East Asia 12(3): Medicinal and poisonous plants 3. Kigelia
      africana'
    url: https://prosea.prota4u.org/view.aspx?id=2706
  gbotolorun:
    short_name: Gbotolorun et al.
    citation: Gbotolorun SC, Suleiman IA, Sogbesan ZA, Adebajo AO. The safety of Kigelia africana
      on pregnancy and pregnancy outcomes in Sprague-Dawley rats
    url: http://journals.uonbi.ac.ke/ajpt/article/view/1531/0
  tambayan_kigelia:
    short_name: Philippine Tambayan
    citation: African sausage tree. Philippine Tambayan, quoting Watt and Breyer-Brandwijk.
    url: http://philippinetambayan.com/african-sausage-tree/
review:
  status: model_written
