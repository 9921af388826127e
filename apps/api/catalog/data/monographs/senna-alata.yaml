scientific_name: Senna alata
family: Fabaceae
synonyms: [Cassia alata]
regions: [west, central, east]
local_names:
  en:
    ringworm bush: pfaf
    candle bush: pfaf
    craw-craw plant: pfaf
    emperor's candlesticks: usda_plants
  fr:
    dartrier: pfaf
    quatre épingles: pfaf
  pt:
    fedegoso-gigante: pfaf
    dartrial: unverified
  yo:
    asunwon oyinbo: unverified
    asunwon: unverified
  ig:
    ogalu: unverified
  ak:
    osempe: pfaf
summary:
  en: 'This shrub with yellow "candles" is named after its best known use: the leaves are put on ringworm. Keep it for the skin, because swallowing it purges and may cause miscarriage.'
  fr: 'Cet arbuste aux « chandelles » jaunes doit son nom à son usage le plus connu : ses feuilles s’appliquent sur les dartres et la teigne. Réservez-le à la peau : avalé, il purge et peut provoquer une fausse couche.'
  sw: Kichaka hiki chenye maua kama mishumaa ya njano kinajulikana kwa majani yake yanayopakwa kwenye mapunye. Kitumie kwa ngozi tu, kwa kuwa kikimezwa huendesha tumbo na kinaweza kuharibu mimba.
  pt: 'Este arbusto de «velas» amarelas é conhecido pelas folhas que se põem na tinha. Guarde-o para a pele: engolido, purga e pode provocar aborto.'
features:
  en: A shrub 1 to 4 m tall with very long leaves made of 8 to 14 pairs of large, round-tipped leaflets. The yellow flowers stand in upright spikes like fat candles. The straight pods have wings along their sides and turn black.
  fr: Arbuste de 1 à 4 m aux très longues feuilles formées de 8 à 14 paires de grandes folioles à bout rond. Les fleurs jaunes se dressent en épis comme de grosses bougies. Les gousses droites, ailées sur les côtés, noircissent.
  sw: Kichaka cha mita 1 hadi 4 chenye majani marefu sana ya jozi 8 hadi 14 za vijani vikubwa vyenye ncha ya mviringo. Maua ya njano husimama wima kama mishumaa minene. Maganda yamenyooka, yana mabawa pembeni na huwa meusi.
  pt: Arbusto de 1 a 4 m com folhas muito compridas, de 8 a 14 pares de folíolos grandes de ponta redonda. As flores amarelas erguem-se em espigas como velas grossas. As vagens direitas têm asas dos lados e ficam pretas.
similar_species:
  - scientific_name: Senna occidentalis
    difference:
      en: Coffee senna, whose seeds have killed children, has pointed leaflets, few flowers together and thin pods without wings.
      fr: Le faux kinkéliba, dont les graines ont tué des enfants, a des folioles pointues, des fleurs peu nombreuses et des gousses minces sans ailes.
      sw: Mnukauvundo, ambao mbegu zake zimeua watoto, una vijani vyenye ncha kali, maua machache pamoja na maganda membamba yasiyo na mabawa.
      pt: O fedegoso, cujas sementes já mataram crianças, tem folíolos pontiagudos, poucas flores juntas e vagens finas sem asas.
  - scientific_name: Senna didymobotrya
    difference:
      en: Popcorn senna has dark brown buds at the tip of its spikes, pods without wings and leaves that smell of burnt popcorn.
      fr: Ce séné a des boutons brun foncé au sommet des épis, des gousses sans ailes et des feuilles qui sentent le maïs grillé.
      sw: Senna didymobotrya una vichipukizi vya kahawia iliyokolea kwenye ncha ya maua, maganda yasiyo na mabawa na majani yanayonuka kama bisi zilizoungua.
      pt: Esta sena tem botões castanho-escuros na ponta das espigas, vagens sem asas e folhas com cheiro a pipoca queimada.
toxicity: caution
hazards:
  - text:
      en: All parts are reported to be poisonous if swallowed, and the plant acts as a purge. It is poisonous to goats, and the bark is used to kill fish.
      fr: Toutes les parties sont signalées comme toxiques si on les avale, et la plante purge. Elle est toxique pour les chèvres, et l’écorce sert à tuer les poissons.
      sw: Sehemu zote zinaripotiwa kuwa na sumu zikimezwa, na mmea huendesha tumbo. Ni sumu kwa mbuzi, na gome hutumiwa kuua samaki.
      pt: Todas as partes são dadas como tóxicas se engolidas, e a planta é purgante. É tóxica para as cabras, e a casca serve para matar peixes.
    sources:
      pfaf: LatinName=Senna+alata; Known hazards
      duke: ETHNO=75535, 74759
uses:
  - conditions: [ringworm]
    parts: [leaf]
    evidence: official_monograph
    text:
      en: In Ghana the plant is a remedy for ringworm and other skin fungus. The Caribbean herbal pharmacopoeia accepts the leaf for ringworm, fungus between the fingers and pale fungal patches.
      fr: Au Ghana, la plante sert contre la teigne et d’autres mycoses. La pharmacopée végétale caribéenne admet la feuille contre la teigne, les mycoses entre les doigts et les taches claires dues à un champignon.
      sw: Nchini Ghana mmea ni dawa ya mapunye na fangasi wengine wa ngozi. Kitabu cha dawa za mimea cha Karibiani kinakubali majani kwa mapunye, fangasi kati ya vidole na mabaka meupe ya fangasi.
      pt: No Gana a planta é remédio para a tinha e outros fungos da pele. A farmacopeia vegetal das Caraíbas aceita a folha para a tinha, os fungos entre os dedos e as manchas claras de fungo.
    sources:
      tramil: Recommendations
      duke: ETHNO=41934, 34186
  - conditions: [eczema, scabies, itch, acne]
    parts: [leaf, bark]
    evidence: traditional
    text:
      en: It is also put on eczema, scabies, pimples and the itchy rash called craw-craw.
      fr: On l’applique aussi sur l’eczéma, la gale, les boutons et l’éruption qui démange appelée craw-craw.
      sw: Hupakwa pia kwenye ukurutu, upele, chunusi na vipele vinavyowasha.
      pt: Também se põe no eczema, na sarna, nas borbulhas e nas erupções com comichão.
    sources:
      duke: ETHNO=20810, 14352
      pfaf: LatinName=Senna+alata; Medicinal uses
      tramil: Recommendations
preparations:
  - conditions: [ringworm]
    part: leaf
    method: crushed
    route: external
    text:
      en: Wash the skin with soap and boiled water. Wash the leaves well, crush them, put them on the patch and cover with a clean cloth.
      fr: Lavez la peau au savon et à l’eau bouillie. Lavez bien les feuilles, écrasez-les, posez-les sur la plaque et couvrez d’un linge propre.
      sw: Osha ngozi kwa sabuni na maji yaliyochemshwa. Osha majani vizuri, yaponde, yaweke kwenye baka na ufunike kwa kitambaa safi.
      pt: Lave a pele com sabão e água fervida. Lave bem as folhas, esmague-as, ponha-as na mancha e cubra com um pano limpo.
    sources:
      tramil: Preparation and posology
  - conditions: [acne]
    part: leaf
    method: maceration
    route: external
    text:
      en: For a skin wash, grind 50 g of leaf (15 to 20 leaflets), add 1 litre of boiled water and leave for 12 hours. Keep it cold and use it within 24 hours.
      fr: Pour une lotion, broyez 50 g de feuille (15 à 20 folioles), ajoutez 1 litre d’eau bouillie et laissez reposer 12 heures. Gardez au froid et utilisez dans les 24 heures.
      sw: Kwa maji ya kuoshea ngozi, saga gramu 50 za majani (vijani 15 hadi 20), ongeza lita 1 ya maji yaliyochemshwa na uache saa 12. Yahifadhi mahali baridi na uyatumie ndani ya saa 24.
      pt: Para lavar a pele, moa 50 g de folha (15 a 20 folíolos), junte 1 litro de água fervida e deixe 12 horas. Guarde no frio e use em 24 horas.
    sources:
      tramil: Preparation and posology
doses:
  - conditions: [ringworm]
    part: leaf
    route: external
    text:
      en: 'On the skin only: 5 g (one spoonful) of crushed leaf, changed 3 or 4 times a day. See a health worker if it gets worse or lasts more than 5 days.'
      fr: 'Sur la peau seulement : 5 g (une cuillerée) de feuille écrasée, à changer 3 ou 4 fois par jour. Consultez si cela s’aggrave ou dure plus de 5 jours.'
      sw: 'Kwenye ngozi tu: gramu 5 (kijiko kimoja) za majani yaliyopondwa, badilisha mara 3 au 4 kwa siku. Mwone mhudumu wa afya hali ikizidi au ikidumu zaidi ya siku 5.'
      pt: 'Só na pele: 5 g (uma colher) de folha esmagada, trocada 3 ou 4 vezes por dia. Procure um profissional de saúde se piorar ou durar mais de 5 dias.'
    sources:
      tramil: Preparation and posology
contraindications:
  - topic: pregnancy
    level: contraindicated
    note:
      en: In Ghana and elsewhere it is recorded as causing abortion.
      fr: Au Ghana et ailleurs, on note qu’il provoque l’avortement.
      sw: Nchini Ghana na kwingineko umerekodiwa kuharibu mimba.
      pt: No Gana e noutros lugares há registo de que provoca aborto.
    sources:
      duke: ETHNO=169, 170, 35847
      pfaf: LatinName=Senna+alata; Medicinal uses
literature:
  tramil:
    short_name: TRAMIL
    citation: TRAMIL, Caribbean Herbal Pharmacopoeia. Senna alata
    url: http://tramil.aegirprod.martinique.univ-antilles.fr/en/taxonomy/term/1763
review:
  status: model_written
