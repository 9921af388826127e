scientific_name: Lantana camara
family: Verbenaceae
regions: [north, west, central, east, southern]
local_names:
  en:
    lantana: usda_plants
    wild sage: pfaf
    tickberry: unverified
    red sage: pfaf
  fr:
    lantana: unverified
    lantanier: unverified
  sw:
    mshomoro: pfaf
    mvepe: unverified
  pt:
    lantana: unverified
    cambará: unverified
  lg:
    kayukiyuki: unverified
  zu:
    ubukhwebezane: unverified
  luo:
    nyabend winy: unverified
summary:
  en: A prickly, invasive shrub with bright flower heads. Its leaves and green berries are poisonous, and children often pick the berries.
  fr: Un arbuste épineux et envahissant aux fleurs vives. Ses feuilles et ses baies vertes sont toxiques, et les enfants cueillent souvent les baies.
  sw: Kichaka vamizi chenye miiba na maua ya rangi angavu. Majani na matunda yake mabichi yana sumu, na watoto huyachuma mara nyingi.
  pt: Arbusto espinhoso e invasor, de flores vivas. As folhas e as bagas verdes são venenosas, e as crianças colhem muitas vezes as bagas.
features:
  en: 'A tangled shrub with square, often prickly stems and rough, strong-smelling leaves in pairs. Each flower head mixes colours: yellow, orange, pink or red. Clusters of small berries ripen from green to shiny black.'
  fr: Arbuste enchevêtré à tiges carrées, souvent épineuses, à feuilles rudes et odorantes, par paires. Chaque bouquet mêle jaune, orange, rose ou rouge. Les petites baies passent du vert au noir brillant.
  sw: Kichaka kilichosongamana chenye mashina ya pembe nne, mara nyingi yenye miiba, na majani yanayokwaruza yenye harufu kali. Kila shada huchanganya njano, machungwa, waridi au nyekundu. Matunda madogo ya kijani huiva kuwa meusi.
  pt: Arbusto emaranhado, de caules quadrados, muitas vezes com picos, e folhas ásperas de cheiro forte, aos pares. Cada cacho mistura amarelo, laranja, rosa ou vermelho. As bagas passam de verdes a pretas brilhantes.
similar_species:
  - scientific_name: Lippia javanica
    difference:
      en: Both are called wild sage. Fever tea has tiny cream flowers, no prickles, a lemon scent and dry fruit. Lantana has bright flowers and fleshy berries.
      fr: Lippia javanica a de minuscules fleurs crème, pas d'épines, une odeur de citron et des fruits secs. Le lantana a des fleurs vives et des baies charnues.
      sw: Lippia javanica ina maua madogo meupe, haina miiba, ina harufu ya limau na matunda makavu. Lantana ina maua ya rangi angavu na matunda yenye nyama.
      pt: A Lippia javanica tem flores creme minúsculas, sem picos, cheiro a limão e frutos secos. A lantana tem flores vivas e bagas carnudas.
toxicity: poisonous
hazards:
  - text:
      en: Green berries can cause vomiting, diarrhoea and hard breathing, and a small child has died after eating them. Most of 641 children in a poison-centre study had mild signs or none.
      fr: Les baies vertes peuvent causer vomissements, diarrhée et gêne respiratoire, et une fillette en est morte. La plupart des 641 enfants d'une étude de centre antipoison n'ont eu que peu ou pas de signes.
      sw: Matunda mabichi yanaweza kusababisha kutapika, kuhara na shida ya kupumua, na mtoto mdogo amewahi kufa baada ya kuyala. Wengi wa watoto 641 katika utafiti wa kituo cha sumu walikuwa na dalili ndogo au hawakuwa nazo.
      pt: As bagas verdes podem causar vómitos, diarreia e falta de ar, e uma criança pequena morreu depois de as comer. A maioria de 641 crianças num estudo de um centro de intoxicações teve sinais ligeiros ou nenhuns.
    sources:
      pfaf: LatinName=Lantana+camara; known hazards
      acep_lantana: Human Toxicity
      carstairs2010: Abstract
      cpcs: toxic plant table
  - text:
      en: The leaves can cause a rash, and they damage the liver of grazing animals.
      fr: Les feuilles peuvent irriter la peau, et abîment le foie du bétail.
      sw: Majani yanaweza kuleta vipele, na huharibu ini la mifugo.
      pt: As folhas podem irritar a pele e danificam o fígado do gado.
    sources:
      pfaf: LatinName=Lantana+camara; known hazards
      acep_lantana: Animal Toxicity
uses:
  - conditions: [fever, cough]
    evidence: traditional
    text:
      en: It has been used for fever in Angola, and elsewhere for coughs.
      fr: Il a servi contre la fièvre en Angola, et ailleurs contre la toux.
      sw: Umetumiwa kwa homa nchini Angola, na kwingineko kwa kikohozi.
      pt: Foi usada para a febre em Angola, e noutros lugares para a tosse.
    sources:
      duke: ETHNO=24754
      pfaf: LatinName=Lantana+camara; medicinal uses
contraindications:
  - topic: pregnancy
    level: contraindicated
    note:
      en: It is reported to bring on menstrual bleeding.
      fr: Elle est réputée déclencher les règles.
      sw: Imeripotiwa kuwa huchochea damu ya hedhi.
      pt: Há relatos de que provoca a menstruação.
    sources:
      duke: ETHNO=21728
literature:
  acep_lantana:
    short_name: ACEP Now 2022
    citation: 'Toxicology Q&A: Don''t Eat These Berries. ACEP Now 2022;41(6).'
    url: https://acepnow.com/article/toxicology-qa-dont-eat-these-berries
  carstairs2010:
    short_name: Carstairs 2010
    citation: Carstairs SD, Luk JY, Tomaszewski CA, Cantrell FL. Ingestion of Lantana camara is not associated with significant effects in children. Pediatrics 2010;126(6):e1585-e1588.
    url: https://doi.org/10.1542/peds.2010-1669
review:
  status: model_written
