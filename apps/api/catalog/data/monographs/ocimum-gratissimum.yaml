scientific_name: Ocimum gratissimum
family: Lamiaceae
synonyms: [Ocimum viride, Ocimum suave]
regions: [west, central, east, southern]
local_names:
  en:
    scent leaf: unverified
    African basil: usda_plants
    clove basil: unverified
    fever leaf: unijos_ocimum
    tea bush: unijos_ocimum
  fr:
    basilic africain: unverified
    faux basilic: unverified
    gros basilic: unverified
    basilic de Ceylan: unijos_ocimum
  sw:
    kivumbasi: unverified
  pt:
    manjericão-africano: unverified
    alfavaca-cravo: unverified
    manjericão: wiktionary2023
  yo:
    efirin: unverified
    efinrin: wiktionary2023
  ig:
    nchanwu: unverified
    nchuanwu: unverified
    arigbe: unverified
  ha:
    daidoya: unverified
  ak:
    nunum: unverified
    onunum: unijos_ocimum
  fon:
    tchayo: unverified
  lg:
    mujaaja: unverified
  ln:
    lumba-lumba: unverified
summary:
  en: Scent leaf is a strong-smelling African basil, used in soups and for stomach trouble, colds
    and fever. Its leaves are also used to bring on labour, so it is no remedy for a pregnant woman.
  fr: 'Le basilic africain, très parfumé, sert en cuisine et contre les maux de ventre, le rhume et
    la fièvre. Ses feuilles servent aussi à déclencher l''accouchement : ce n''est pas un remède pour
    femme enceinte.'
  sw: Kivumbasi ni mrehani wa Afrika wenye harufu kali, unaotumiwa kwenye supu na kwa tumbo, mafua
    na homa. Majani yake pia hutumiwa kuanzisha uchungu, kwa hiyo si dawa ya mjamzito.
  pt: O manjericão-africano, de cheiro forte, usa-se em sopas e para a barriga, a constipação e a
    febre. As folhas também se usam para provocar o parto, por isso não é remédio para grávidas.
features:
  en: A shrub up to 2 m tall, woody at the base, with square stems. The paired, toothed leaves reach
    12 cm and smell of cloves or thyme. Tiny cream flowers stand in rings on long, branched spikes.
  fr: Arbuste atteignant 2 m, ligneux à la base, à tiges carrées. Les feuilles opposées et dentées
    atteignent 12 cm et sentent le girofle ou le thym. De minuscules fleurs crème forment des anneaux
    sur de longs épis ramifiés.
  sw: Kichaka cha hadi mita 2, kigumu sehemu ya chini, chenye mashina ya pembe nne. Majani yenye meno
    huota kwa jozi, hufikia sentimita 12 na hunukia kama karafuu. Maua madogo meupe hujipanga kwa
    duara kwenye mashada marefu.
  pt: Arbusto até 2 m, lenhoso na base, de caules quadrados. As folhas dentadas, aos pares, chegam
    a 12 cm e cheiram a cravinho ou tomilho. As flores miúdas, cor de creme, formam anéis em espigas
    compridas.
similar_species:
  - scientific_name: Lantana camara
    difference:
      en: Poisonous lantana has rough leaves, often prickly stems, round heads of bright flowers and
        black berries. Scent leaf has soft leaves and pale spikes.
      fr: Le lantanier, toxique, a des feuilles rêches, des tiges souvent épineuses, des bouquets
        ronds de fleurs vives et des baies noires. Le basilic africain a des feuilles douces et des
        épis pâles.
      sw: Lantana, yenye sumu, ina majani yanayokwaruza, mara nyingi miiba, vichwa vya maua ya rangi
        kali na matunda meusi. Kivumbasi kina majani laini na mashada meupe.
      pt: A lantana, venenosa, tem folhas ásperas, caules muitas vezes espinhosos, cabeças de flores
        garridas e bagas pretas. O manjericão-africano tem folhas macias e espigas claras.
toxicity: caution
hazards:
  - text:
      en: It has been used to cause vomiting and purging, and one record calls it intoxicating.
      fr: Il a servi à faire vomir et à purger, et une source le dit enivrant.
      sw: Kimetumiwa kutapisha na kuharisha, na kumbukumbu moja inasema hulewesha.
      pt: Tem sido usado para fazer vomitar e purgar, e um registo diz que embriaga.
    sources:
      duke: ETHNO=21267, 39899, 30323
uses:
  - conditions: [stomach_pain, flatulence]
    parts: [leaf]
    evidence: official_monograph
    text:
      en: The Caribbean herbal pharmacopoeia accepts the leaf tea for belly pain and wind, on the
        strength of long use.
      fr: La pharmacopée des Caraïbes admet la tisane de feuilles contre le mal de ventre et les gaz,
        en raison d'un long usage.
      sw: Kitabu rasmi cha dawa za mimea cha Karibi kinakubali chai ya majani kwa maumivu ya tumbo
        na gesi, kwa sababu imetumiwa kwa muda mrefu.
      pt: A farmacopeia das Caraíbas aceita o chá das folhas para a dor de barriga e os gases, pelo
        seu longo uso.
    sources:
      tramil: Recommendations
  - conditions: [stomach_pain, diarrhoea]
    evidence: traditional
    text:
      en: It is a common remedy for diarrhoea, and for stomach ache in Ghana and Sierra Leone.
      fr: C'est un remède courant contre la diarrhée, et contre le mal de ventre au Ghana et en Sierra
        Leone.
      sw: Ni dawa ya kawaida ya kuhara, na ya maumivu ya tumbo nchini Ghana na Sierra Leone.
      pt: É um remédio comum para a diarreia, e para a dor de barriga no Gana e na Serra Leoa.
    sources:
      duke: ETHNO=1243, 1244
      unijos_ocimum: Plant uses
  - conditions: [cough, common_cold, fever, headache]
    evidence: traditional
    text:
      en: People use it for colds in Côte d'Ivoire, cough and headache in Burkina Faso, and fever
        in Ghana and Angola.
      fr: On l'emploie contre le rhume en Côte d'Ivoire, la toux et le mal de tête au Burkina Faso,
        la fièvre au Ghana et en Angola.
      sw: Hutumiwa kwa mafua nchini Côte d'Ivoire, kikohozi na maumivu ya kichwa Burkina Faso, na
        homa Ghana na Angola.
      pt: Usa-se para a constipação na Costa do Marfim, para a tosse e a dor de cabeça no Burquina
        Faso, e para a febre no Gana e em Angola.
    sources:
      duke: ETHNO=14055, 12334, 24972, 71067, 923
  - conditions: [itch, scabies, insect_repellent]
    evidence: traditional
    text:
      en: It is also used for itching and scabies, and to keep insects away.
      fr: Il sert aussi contre les démangeaisons et la gale, et pour éloigner les insectes.
      sw: Pia hutumiwa kwa muwasho na upele, na kufukuza wadudu.
      pt: Também se usa para a comichão e a sarna, e para afastar insetos.
    sources:
      duke: ETHNO=72770, 42292, 29993
  - conditions: [dysentery, snakebite]
    evidence: traditional
    text:
      en: Use for dysentery and snakebite is recorded in Ghana.
      fr: Son usage contre la dysenterie et les morsures de serpent est rapporté au Ghana.
      sw: Matumizi kwa kuhara damu na kuumwa na nyoka yamerekodiwa Ghana.
      pt: No Gana há registo de uso para disenteria e mordedura de cobra.
    sources:
      duke: ETHNO=19793, 7182
preparations:
  - conditions: [stomach_pain, flatulence]
    part: leaf
    method: decoction
    route: internal
    text:
      en: Boil the leaves for at least 10 minutes in a covered pot and strain. Keep the drink cold
        and use it within 24 hours.
      fr: Faites bouillir les feuilles au moins 10 minutes dans une marmite couverte, puis filtrez.
        Gardez la boisson au froid et buvez-la dans les 24 heures.
      sw: Chemsha majani kwa angalau dakika 10 katika sufuria iliyofunikwa, kisha chuja. Hifadhi mahali
        pa baridi na utumie ndani ya saa 24.
      pt: Ferva as folhas pelo menos 10 minutos numa panela tapada e coe. Guarde a bebida no frio
        e use-a em 24 horas.
    sources:
      tramil: Preparation and dosage
doses:
  - conditions: [stomach_pain, flatulence]
    part: leaf
    route: internal
    text:
      en: Make the tea with 5 to 7 g of leaves (1 to 2 spoonfuls) in 500 ml of water. Drink 1 cup
        (250 ml) 3 times a day. See a health worker if the pain gets worse or lasts more than 3 days.
      fr: Préparez la tisane avec 5 à 7 g de feuilles (1 à 2 cuillerées) dans 500 ml d'eau. Buvez
        1 tasse (250 ml) 3 fois par jour. Consultez si la douleur s'aggrave ou dure plus de 3 jours.
      sw: Tengeneza chai kwa gramu 5 hadi 7 za majani (kijiko 1 hadi 2) katika ml 500 za maji. Kunywa
        kikombe 1 (ml 250) mara 3 kwa siku. Mwone mhudumu wa afya maumivu yakizidi au yakidumu zaidi
        ya siku 3.
      pt: Faça o chá com 5 a 7 g de folhas (1 a 2 colheres) em 500 ml de água. Beba 1 chávena (250
        ml) 3 vezes por dia. Procure um profissional de saúde se a dor piorar ou durar mais de 3 dias.
    sources:
      tramil: Preparation and dosage
contraindications:
  - topic: pregnancy
    level: contraindicated
    note:
      en: The leaves are used in Africa to start labour or end a pregnancy.
      fr: En Afrique, les feuilles servent à déclencher l'accouchement ou à interrompre une grossesse.
      sw: Barani Afrika majani hutumiwa kuanzisha uchungu au kutoa mimba.
      pt: Em África, as folhas usam-se para provocar o parto ou interromper a gravidez.
    sources:
      sibeko2023: Table 1B
literature:
  unijos_ocimum:
    short_name: University of Jos
    citation: 'ACEPRD, University of Jos. Plant information: Ocimum gratissimum L.'
    url: http://aceprd.unijos.edu.ng/plant-info/db7518ed-8350-46c2-b9ec-2550076c2f4d/
  tramil:
    short_name: TRAMIL
    citation: TRAMIL, Caribbean herbal pharmacopoeia. Ocimum gratissimum
    url: http://tramil.aegirprod.martinique.univ-antilles.fr/en/plant/ocimum-gratissimum
review:
  status: model_written
