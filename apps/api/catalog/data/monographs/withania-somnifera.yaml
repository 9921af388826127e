scientific_name: Withania somnifera
family: Solanaceae
regions: [north, east, southern]
local_names:
  en:
    ashwagandha: pfaf
    winter cherry: pfaf
    withania: usda_plants
    poison gooseberry: pfaf
  fr:
    ashwagandha: pfaf
    ginseng indien: unverified
  pt:
    ashwagandha: pfaf
    ginseng-indiano: pfaf
  zu:
    ubuvimbha: unverified
  xh:
    ubuvuma: pfaf
  af:
    geneesblaarbossie: unverified
  am:
    gizawa: pfaf
  ki:
    murumbae: unverified
  st:
    bofepha: pfaf
summary:
  en: The root is sold as a tonic for stress and sleep, and the shrub grows wild in much of Africa.
    It has caused serious liver injury, and people with liver disease have died.
  fr: Sa racine se vend comme fortifiant contre le stress et pour le sommeil, et l’arbuste pousse
    à l’état sauvage dans une grande partie de l’Afrique. Elle a causé de graves atteintes du foie,
    mortelles chez des malades du foie.
  sw: Mzizi wake huuzwa kama dawa ya msongo wa mawazo na usingizi, na kichaka huota porini sehemu
    nyingi za Afrika. Umesababisha madhara makubwa ya ini, na wenye ugonjwa wa ini wamekufa.
  pt: A raiz vende-se como tónico para o stress e o sono, e o arbusto cresce bravo em grande parte
    de África. Já causou lesões graves do fígado, e morreram pessoas com doença do fígado.
features:
  en: A small, grey-green shrub with velvety stems and oval leaves. Small greenish, bell-shaped flowers
    cluster at the leaf bases. Each orange-red berry is hidden in a papery husk.
  fr: Petit arbuste gris-vert aux tiges veloutées et aux feuilles ovales. De petites fleurs verdâtres
    en cloche se groupent à la base des feuilles. Chaque baie rouge orangé se cache dans une enveloppe
    fine comme du papier.
  sw: Kichaka kidogo cha kijani-kijivu chenye mashina ya manyoya laini na majani ya umbo la yai. Maua
    madogo ya kijani kama kengele hukusanyika chini ya majani. Kila kitunda chekundu kimefichwa ndani
    ya kifuko kama karatasi.
  pt: Pequeno arbusto verde-acinzentado de caules aveludados e folhas ovais. Pequenas flores esverdeadas
    em sino agrupam-se na base das folhas. Cada baga vermelho-alaranjada esconde-se num invólucro
    como papel.
similar_species:
  - scientific_name: Physalis peruviana
    difference:
      en: The edible Cape gooseberry has single yellow flowers with dark spots and a much larger yellow
        fruit. Do not eat the small red berries of ashwagandha.
      fr: Le coqueret du Pérou, comestible, a des fleurs jaunes isolées à taches sombres et un fruit
        jaune bien plus gros. Ne mangez pas les petites baies rouges de l’ashwagandha.
      sw: Physalis peruviana, ambao huliwa, una maua ya njano moja moja yenye madoa meusi na tunda
        kubwa zaidi la njano. Usile vitunda vyekundu vya ashwagandha.
      pt: A fisális comestível tem flores amarelas isoladas, com manchas escuras, e um fruto amarelo
        muito maior. Não coma as pequenas bagas vermelhas da ashwagandha.
toxicity: caution
hazards:
  - text:
      en: One report describes eight people with liver injury after taking it. Three who already had
        liver disease died.
      fr: Un rapport décrit huit personnes dont le foie a été atteint après en avoir pris. Trois,
        déjà malades du foie, sont mortes.
      sw: Ripoti moja inaeleza watu wanane waliopata madhara ya ini baada ya kuutumia. Watatu waliokuwa
        tayari na ugonjwa wa ini walikufa.
      pt: Um relato descreve oito pessoas com lesão do fígado depois de a tomarem. Três, que já tinham
        doença do fígado, morreram.
    sources:
      philips2023: Abstract
  - text:
      en: The plant is toxic if eaten, can cause drowsiness and may be habit-forming. The root can
        cause nausea, vomiting and diarrhoea.
      fr: La plante est toxique si on la mange, peut endormir et créer une dépendance. La racine peut
        donner nausées, vomissements et diarrhée.
      sw: Mmea una sumu ukiliwa, unaweza kuleta usingizi na uraibu. Mzizi unaweza kuleta kichefuchefu,
        kutapika na kuhara.
      pt: A planta é tóxica se comida, pode dar sonolência e criar dependência. A raiz pode causar
        náuseas, vómitos e diarreia.
    sources:
      pfaf: LatinName=Withania+somnifera; Known hazards
      who_v4: 'Radix Withaniae: Adverse reactions'
      duke: ETHNO=34415
  - text:
      en: Do not take it if you have an autoimmune disease, in which the body's defences attack the
        body.
      fr: N'en prenez pas en cas de maladie auto-immune, où les défenses du corps attaquent le corps.
      sw: Usiutumie ukiwa na ugonjwa ambao kinga ya mwili hushambulia mwili wenyewe.
      pt: Não a tome se tiver uma doença autoimune, em que as defesas do corpo atacam o próprio corpo.
    sources:
      nccih_bulletin: Safety
uses:
  - conditions: [insomnia, anxiety]
    parts: [root]
    evidence: small_studies
    text:
      en: Some root products may help with stress and poor sleep. The evidence for anxiety is unclear,
        and the liver can be harmed.
      fr: Certains produits à base de racine peuvent aider contre le stress et le mauvais sommeil.
        Pour l’anxiété, les preuves sont incertaines, et le foie peut être atteint.
      sw: Baadhi ya bidhaa za mzizi zinaweza kusaidia msongo wa mawazo na kukosa usingizi. Ushahidi
        kwa wasiwasi hauko wazi, na ini linaweza kudhurika.
      pt: Alguns produtos da raiz podem ajudar no stress e no sono. As provas para a ansiedade são
        incertas, e o fígado pode ser lesado.
    sources:
      who_v4: 'Radix Withaniae: Medicinal uses'
      nccih_bulletin: Usefulness
  - conditions: [wound, joint_pain]
    evidence: traditional
    text:
      en: It is recorded for wounds in Lesotho and for arthritis in Ethiopia.
      fr: On la cite contre les plaies au Lesotho et contre l’arthrite en Éthiopie.
      sw: Umerekodiwa kwa vidonda nchini Lesotho na kwa maumivu ya viungo nchini Ethiopia.
      pt: Está registada para feridas no Lesoto e para a artrite na Etiópia.
    sources:
      duke: ETHNO=56363, 4929
contraindications:
  - topic: pregnancy
    level: contraindicated
    note:
      en: It has been used to cause abortion.
      fr: Elle a servi à provoquer l’avortement.
      sw: Umetumiwa kutoa mimba.
      pt: Já foi usada para provocar o aborto.
    sources:
      who_v4: 'Radix Withaniae: Contraindications'
      duke: ETHNO=297
  - topic: breastfeeding
    level: contraindicated
    sources:
      who_v4: 'Radix Withaniae: Contraindications'
  - topic: liver_disease
    level: contraindicated
    sources:
      philips2023: Abstract
  - topic: thyroid_disease
    level: contraindicated
    sources:
      nccih_ashwagandha: Safety
      nccih_bulletin: Safety
  - topic: surgery
    level: contraindicated
    sources:
      nccih_ashwagandha: Safety
  - topic: hormone_sensitive_cancer
    level: contraindicated
    note:
      en: This warning is for prostate cancer, because the root may raise testosterone.
      fr: Cette mise en garde vise le cancer de la prostate, car la racine peut augmenter la testostérone.
      sw: Onyo hili ni kwa saratani ya tezi dume, kwa kuwa mzizi unaweza kuongeza testosteroni.
      pt: Este aviso é para o cancro da próstata, porque a raiz pode aumentar a testosterona.
    sources:
      nccih_bulletin: Safety
interactions:
  - drug_class: sedatives
    effect: possible_interaction
    text:
      en: It may strengthen barbiturate sleeping tablets and weaken diazepam and clonazepam.
      fr: Elle peut renforcer les somnifères barbituriques et affaiblir le diazépam et le clonazépam.
      sw: Unaweza kuongeza nguvu ya vidonge vya usingizi vya barbiturate na kupunguza ya diazepam
        na clonazepam.
      pt: Pode reforçar os soníferos barbitúricos e enfraquecer o diazepam e o clonazepam.
    sources:
      who_v4: 'Radix Withaniae: Drug interactions'
      pfaf: LatinName=Withania+somnifera; Known hazards
  - drug_class: immunosuppressants
    effect: possible_interaction
    text:
      en: It may weaken medicines that hold back the immune system.
      fr: Elle peut affaiblir les médicaments qui freinent le système immunitaire.
      sw: Unaweza kudhoofisha dawa zinazopunguza kinga ya mwili.
      pt: Pode enfraquecer os medicamentos que travam o sistema imunitário.
    sources:
      pfaf: LatinName=Withania+somnifera; Known hazards
  - drug_class: antidiabetics
    effect: possible_interaction
    text:
      en: There are signs that it may change how these medicines work. Ask a doctor or pharmacist
        first.
      fr: Des indices montrent qu’elle pourrait modifier l’effet de ces médicaments. Demandez d’abord
        à un médecin ou à un pharmacien.
      sw: Kuna dalili kwamba unaweza kubadili utendaji wa dawa hizi. Muulize daktari au mfamasia kwanza.
      pt: Há sinais de que pode alterar o efeito destes medicamentos. Pergunte primeiro a um médico
        ou farmacêutico.
    sources:
      nccih_ashwagandha: Safety
  - drug_class: antihypertensives
    effect: possible_interaction
    text:
      en: There are signs that it may change how these medicines work. Ask a doctor or pharmacist
        first.
      fr: Des indices montrent qu’elle pourrait modifier l’effet de ces médicaments. Demandez d’abord
        à un médecin ou à un pharmacien.
      sw: Kuna dalili kwamba unaweza kubadili utendaji wa dawa hizi. Muulize daktari au mfamasia kwanza.
      pt: Há sinais de que pode alterar o efeito destes medicamentos. Pergunte primeiro a um médico
        ou farmacêutico.
    sources:
      nccih_ashwagandha: Safety
  - drug_class: antiepileptics
    effect: possible_interaction
    text:
      en: There are signs that it may change how these medicines work. Ask a doctor or pharmacist
        first.
      fr: Des indices montrent qu’elle pourrait modifier l’effet de ces médicaments. Demandez d’abord
        à un médecin ou à un pharmacien.
      sw: Kuna dalili kwamba unaweza kubadili utendaji wa dawa hizi. Muulize daktari au mfamasia kwanza.
      pt: Há sinais de que pode alterar o efeito destes medicamentos. Pergunte primeiro a um médico
        ou farmacêutico.
    sources:
      nccih_ashwagandha: Safety
  - drug_class: thyroid_medicines
    effect: possible_interaction
    text:
      en: There are signs that it may change how these medicines work. Ask a doctor or pharmacist
        first.
      fr: Des indices montrent qu’elle pourrait modifier l’effet de ces médicaments. Demandez d’abord
        à un médecin ou à un pharmacien.
      sw: Kuna dalili kwamba unaweza kubadili utendaji wa dawa hizi. Muulize daktari au mfamasia kwanza.
      pt: Há sinais de que pode alterar o efeito destes medicamentos. Pergunte primeiro a um médico
        ou farmacêutico.
    sources:
      nccih_ashwagandha: Safety
literature:
  philips2023:
    short_name: Philips 2023
    citation: Philips CA et al. Hepatology Communications 2023;7(10):e0270
    url: https://doi.org/10.1097/HC9.0000000000000270
  nccih_ashwagandha:
    short_name: NCCIH
    citation: National Center for Complementary and Integrative Health. Ashwagandha safety advice,
      as quoted by nutritioninvestigator.org
    url: https://nutritioninvestigator.org/?p=6835
  nccih_bulletin:
    short_name: NCCIH bulletin
    citation: National Center for Complementary and Integrative Health. E-mail bulletin on ashwagandha
    url: https://content.govdelivery.com/accounts/USNIHNCCIH/bulletins/3764d56
review:
  status: model_written
