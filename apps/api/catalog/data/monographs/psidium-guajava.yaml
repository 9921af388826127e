scientific_name: Psidium guajava
family: Myrtaceae
regions: [north, west, central, east, southern]
local_names:
  en:
    guava: usda_plants
  fr:
    goyavier: wiktionary2023
    goyave: wiktionary2023
  sw:
    mpera: wiktionary2023
    pera: wiktionary2023
    mapera: unverified
  pt:
    goiabeira: anvisa
    goiaba: wiktionary2023
  ha:
    goba: wiktionary2023
    gweba: wikidata2016
  yo:
    gilofa: unverified
  wo:
    guyaab: wiktionary2023
  bm:
    buyaki: wiktionary2023
  zu:
    ugwava: wiktionary2023
  af:
    koejawel: wiktionary2023
  so:
    saytuun: wiktionary2023
  am:
    zeytun: unverified
  lg:
    mupeera: pfaf
  mg:
    goavy: pfaf
summary:
  en: Guava is grown for its fruit, and its leaves are one of the better studied home remedies for mild diarrhoea. The leaf tea is not for young children or for people with diabetes or heart disease.
  fr: On cultive le goyavier pour son fruit, et ses feuilles sont l’un des remèdes familiaux les mieux étudiés contre la diarrhée légère. La tisane ne convient ni aux jeunes enfants, ni aux diabétiques, ni aux cardiaques.
  sw: Mpera hupandwa kwa matunda yake, na majani yake ni miongoni mwa dawa za nyumbani zilizotafitiwa zaidi kwa kuhara kidogo. Chai ya majani haifai kwa watoto wadogo wala wenye kisukari au ugonjwa wa moyo.
  pt: A goiabeira cultiva-se pelo fruto, e as folhas são um dos remédios caseiros mais estudados para a diarreia ligeira. O chá não serve para crianças pequenas nem para quem tem diabetes ou doença do coração.
features:
  en: A small tree whose smooth, copper-coloured bark peels in thin flakes. The stiff, oval leaves grow in pairs on four-sided twigs and have deep, parallel side veins. White flowers with many threads give round fruits full of small hard seeds.
  fr: Petit arbre dont l’écorce lisse et cuivrée se détache en fines plaques. Les feuilles raides et ovales poussent par paires sur des rameaux carrés et ont des nervures parallèles bien creusées. Les fleurs blanches à nombreux filets donnent des fruits ronds pleins de petits pépins durs.
  sw: Mti mdogo wenye gome laini la rangi ya shaba linalobanduka. Majani magumu ya umbo la yai huota mawili mawili kwenye vitawi vya pembe nne, na yana mishipa sambamba iliyozama. Maua meupe yenye nyuzi nyingi huzaa matunda ya mviringo yaliyojaa mbegu ndogo ngumu.
  pt: Pequena árvore de casca lisa, cor de cobre, que se solta em lascas finas. As folhas rijas e ovais nascem aos pares em raminhos quadrados e têm nervuras paralelas fundas. As flores brancas, com muitos filetes, dão frutos redondos cheios de sementes duras.
toxicity: caution
hazards:
  - text:
      en: Leaf tea put on the skin has caused an allergic rash in one person. Do not take more than the stated amount.
      fr: La tisane appliquée sur la peau a provoqué une éruption allergique chez une personne. Ne dépassez pas la quantité indiquée.
      sw: Chai ya majani iliyopakwa kwenye ngozi ilimletea mtu mmoja upele wa mzio. Usizidishe kiasi kilichotajwa.
      pt: O chá das folhas aplicado na pele causou uma erupção alérgica numa pessoa. Não ultrapasse a quantidade indicada.
    sources:
      who_v4: 'Folium Guavae: Adverse reactions; Warnings'
uses:
  - conditions: [diarrhoea]
    parts: [leaf]
    evidence: clinical_data
    text:
      en: Studies in people support the leaf for short bouts of diarrhoea, a use also recorded in Ghana. The tea is meant for mild diarrhoea that is not caused by an infection.
      fr: Des études chez l’humain appuient l’usage de la feuille contre les diarrhées de courte durée, usage connu aussi au Ghana. La tisane est destinée aux diarrhées légères, non infectieuses.
      sw: Tafiti kwa watu zinaunga mkono majani kwa kuhara kwa muda mfupi, matumizi yaliyorekodiwa pia Ghana. Chai ni kwa kuhara kidogo kusikotokana na maambukizi.
      pt: Estudos em pessoas apoiam a folha na diarreia de curta duração, uso também registado no Gana. O chá destina-se à diarreia ligeira, não infecciosa.
    sources:
      who_v4: 'Folium Guavae: Medicinal uses'
      anvisa: Psidium guajava L., p. 167
      duke: ETHNO=16967
  - conditions: [mouth_care]
    parts: [leaf]
    evidence: clinical_data
    text:
      en: A mouthwash made from the leaves has helped sore, inflamed gums in studies.
      fr: Dans des études, un bain de bouche aux feuilles a soulagé les gencives enflammées.
      sw: Katika tafiti, maji ya majani ya kusukutua yalisaidia fizi zilizovimba.
      pt: Em estudos, um bochecho feito com as folhas aliviou gengivas inflamadas.
    sources:
      who_v4: 'Folium Guavae: Medicinal uses'
  - conditions: [toothache, cough, stomach_pain]
    parts: [leaf]
    evidence: traditional
    text:
      en: In Ghana guava is a remedy for toothache and cough. The leaves are also taken for stomach ache.
      fr: Au Ghana, le goyavier sert contre le mal de dents et la toux. Les feuilles se prennent aussi contre les maux de ventre.
      sw: Nchini Ghana mpera ni dawa ya jino na kikohozi. Majani hutumiwa pia kwa maumivu ya tumbo.
      pt: No Gana a goiabeira é remédio para a dor de dentes e a tosse. As folhas também se tomam para a dor de barriga.
    sources:
      duke: ETHNO=79212, 14147
      who_v4: 'Folium Guavae: Medicinal uses'
      pfaf: LatinName=Psidium+guajava; Medicinal uses
  - conditions: [wound, ringworm]
    parts: [leaf, bark]
    evidence: traditional
    text:
      en: The leaves or bark give a wash for wounds and ringworm.
      fr: Les feuilles ou l’écorce donnent une lotion pour les plaies et la teigne.
      sw: Majani au gome hutoa maji ya kuoshea vidonda na mapunye.
      pt: As folhas ou a casca dão uma água para lavar feridas e tinha.
    sources:
      pfaf: LatinName=Psidium+guajava; Medicinal uses
      who_v4: 'Folium Guavae: Medicinal uses'
  - conditions: [dysentery, diabetes]
    parts: [leaf, fruit]
    evidence: traditional
    text:
      en: Its use for dysentery is recorded in Ghana, and elsewhere for diabetes.
      fr: Son usage contre la dysenterie est noté au Ghana, et ailleurs contre le diabète.
      sw: Matumizi yake kwa kuhara damu yamerekodiwa Ghana, na kwingineko kwa kisukari.
      pt: O seu uso na disenteria está registado no Gana e, noutros lugares, na diabetes.
    sources:
      duke: ETHNO=19887
      pfaf: LatinName=Psidium+guajava; Medicinal uses
preparations:
  - conditions: [diarrhoea]
    part: leaf
    method: infusion
    route: internal
    text:
      en: Steep 0.5 g of leaf in 150 ml of hot water, about one small cup.
      fr: Faites infuser 0,5 g de feuille dans 150 ml d’eau chaude, soit une petite tasse.
      sw: Loweka gramu 0.5 ya majani katika ml 150 za maji moto, kama kikombe kimoja kidogo.
      pt: Deixe 0,5 g de folha em infusão em 150 ml de água quente, cerca de uma chávena pequena.
    sources:
      anvisa: Psidium guajava L., p. 167
  - conditions: [wound, ringworm]
    part: leaf
    method: decoction
    route: external
    text:
      en: For the skin, the leaves are boiled and the water is used as a lotion.
      fr: Pour la peau, on fait bouillir les feuilles et l’eau sert de lotion.
      sw: Kwa ngozi, majani huchemshwa na maji yake hupakwa.
      pt: Para a pele, fervem-se as folhas e usa-se a água como loção.
    sources:
      pfaf: LatinName=Psidium+guajava; Medicinal uses
doses:
  - conditions: [diarrhoea]
    part: leaf
    route: internal
    text:
      en: For mild diarrhoea, drink 150 ml of tea made with 0.5 g of leaf, 3 or 4 times a day. Or take 500 mg of powdered leaf 3 or 4 times a day. See a health worker if it continues.
      fr: Contre une diarrhée légère, buvez 150 ml de tisane faite avec 0,5 g de feuille, 3 ou 4 fois par jour. Ou prenez 500 mg de feuille en poudre 3 ou 4 fois par jour. Consultez si elle continue.
      sw: Kwa kuhara kidogo, kunywa ml 150 za chai ya gramu 0.5 ya majani, mara 3 au 4 kwa siku. Au meza mg 500 za unga wa majani mara 3 au 4 kwa siku. Mwone mhudumu wa afya kukiendelea.
      pt: Na diarreia ligeira, beba 150 ml de chá feito com 0,5 g de folha, 3 ou 4 vezes por dia. Ou tome 500 mg de folha em pó 3 ou 4 vezes por dia. Procure um profissional de saúde se continuar.
    sources:
      anvisa: Psidium guajava L., p. 167
      who_v4: 'Folium Guavae: Posology'
  - conditions: [mouth_care]
    part: leaf
    route: mouth_rinse
    text:
      en: For the gums, rinse with 15 ml of a water extract of the leaves for at least 1 minute, 3 times a day.
      fr: Pour les gencives, rincez la bouche avec 15 ml d’extrait de feuilles à l’eau pendant au moins 1 minute, 3 fois par jour.
      sw: Kwa fizi, sukutua kwa ml 15 za maji ya majani kwa angalau dakika 1, mara 3 kwa siku.
      pt: Para as gengivas, bocheche com 15 ml de extrato aquoso das folhas durante pelo menos 1 minuto, 3 vezes por dia.
    sources:
      who_v4: 'Folium Guavae: Posology'
contraindications:
  - topic: pregnancy
    level: contraindicated
    note:
      en: This concerns the leaf, which is used to bring on periods and has not been shown to be safe.
      fr: Cela concerne la feuille, employée pour provoquer les règles et dont l’innocuité n’est pas établie.
      sw: Hili linahusu majani, ambayo hutumiwa kuleta hedhi na hayajathibitishwa kuwa salama.
      pt: Refere-se à folha, que é usada para provocar a menstruação e não tem segurança comprovada.
    sources:
      anvisa: Psidium guajava L., p. 167
      who_v4: 'Folium Guavae: Medicinal uses'
      duke: ETHNO=82051
  - topic: breastfeeding
    level: contraindicated
    sources:
      anvisa: Psidium guajava L., p. 167
    note:
      en: This concerns the leaf taken as a medicine.
      fr: Cela concerne la feuille prise comme remède.
      sw: Hili linahusu majani yanayotumiwa kama dawa.
      pt: Refere-se à folha tomada como remédio.
  - topic: children
    level: contraindicated
    under_age_years: 12
    sources:
      anvisa: Psidium guajava L., p. 167
    note:
      en: This concerns the leaf taken as a medicine.
      fr: Cela concerne la feuille prise comme remède.
      sw: Hili linahusu majani yanayotumiwa kama dawa.
      pt: Refere-se à folha tomada como remédio.
  - topic: allergy
    level: contraindicated
    sources:
      anvisa: Psidium guajava L., p. 167
  - topic: diabetes
    level: contraindicated
    sources:
      anvisa: Psidium guajava L., p. 167
    note:
      en: This concerns the leaf taken as a medicine.
      fr: Cela concerne la feuille prise comme remède.
      sw: Hili linahusu majani yanayotumiwa kama dawa.
      pt: Refere-se à folha tomada como remédio.
  - topic: heart_disease
    level: contraindicated
    sources:
      anvisa: Psidium guajava L., p. 167
    note:
      en: This concerns the leaf taken as a medicine.
      fr: Cela concerne la feuille prise comme remède.
      sw: Hili linahusu majani yanayotumiwa kama dawa.
      pt: Refere-se à folha tomada como remédio.
review:
  status: model_written
