scientific_name: Agathosma betulina
family: Rutaceae
synonyms: [Barosma betulina]
regions: [southern]
local_names:
  en:
    buchu: sahp2023
    round-leaf buchu: livertox_buchu
  fr:
    buchu: unverified
  pt:
    buchu: unverified
  af:
    boegoe: wikidata2016
    bergboegoe: sahp2023
    rondeblaarbuchu: sahp2023
  xh:
    ibuchu: sahp2023
summary:
  en: Buchu is an old Khoi and San remedy from the Cape, best known as a tea for the bladder. Trials
    have not shown that it works, so a urine infection still needs a clinic.
  fr: 'Le buchu est un ancien remède khoï et san du Cap, surtout connu en tisane pour la vessie. Aucun
    essai n''a prouvé son effet : une infection urinaire se soigne au centre de santé.'
  sw: Buchu ni dawa ya kale ya Wakhoi na Wasan wa Cape, inayojulikana zaidi kama chai ya kibofu. Majaribio
    hayajathibitisha kwamba inatibu, hivyo maambukizi ya mkojo bado yanahitaji kliniki.
  pt: O buchu é um antigo remédio khoi e san do Cabo, conhecido sobretudo como chá para a bexiga.
    Nenhum ensaio provou que funciona, por isso uma infeção urinária trata-se no centro de saúde.
features:
  en: A shrub of the Cape mountains, up to 2 m tall. The small, rounded, glossy leaves curve back
    at the tip, are dotted with oil glands and smell of blackcurrant and mint. The starry flowers
    have five white or pale pink petals.
  fr: Arbuste des montagnes du Cap, jusqu'à 2 m. Les petites feuilles rondes et luisantes, à pointe
    recourbée, sont ponctuées de glandes et sentent le cassis et la menthe. Les fleurs en étoile ont
    cinq pétales blancs ou rose pâle.
  sw: Kichaka cha milima ya Cape, hadi mita 2. Majani madogo ya mviringo hung'aa, hupinda nchani,
    yana vitone vya mafuta na harufu kali kama mnanaa. Maua kama nyota yana petali tano nyeupe au
    za waridi hafifu.
  pt: Arbusto das montanhas do Cabo, até 2 m. As folhas pequenas, redondas e brilhantes têm a ponta
    curvada, pontos de óleo e cheiro a groselha e hortelã. As flores em estrela têm cinco pétalas
    brancas ou rosa-claras.
similar_species:
  - scientific_name: Agathosma crenulata
    difference:
      en: Oval-leaf buchu has longer leaves, more than twice as long as they are wide.
      fr: Le buchu à feuilles ovales a des feuilles plus de deux fois plus longues que larges.
      sw: Buchu ya majani marefu ina majani yenye urefu zaidi ya mara mbili ya upana wake.
      pt: O buchu de folha oval tem folhas com mais do dobro do comprimento em relação à largura.
toxicity: caution
hazards:
  - text:
      en: The essential oil holds a little of a substance that is toxic to the liver, so do not swallow the oil. One man had liver failure after drinking a tea of rooibos and buchu every day. Which plant caused it is not known.
      fr: 'L''huile essentielle contient un peu d''une substance toxique pour le foie : ne l''avalez pas. Un homme a eu une insuffisance du foie après avoir bu chaque jour une tisane de rooibos et de buchu. On ne sait pas quelle plante est en cause.'
      sw: Mafuta yake makali yana kiasi kidogo cha sumu ya ini, hivyo usiyameze. Ini la mwanamume mmoja lilishindwa kazi baada ya kunywa chai ya rooibos na buchu kila siku. Haijulikani ni mmea upi uliosababisha.
      pt: 'O óleo essencial tem um pouco de uma substância tóxica para o fígado: não o engula. Um homem teve falência do fígado depois de beber todos os dias um chá de rooibos e buchu. Não se sabe qual das plantas foi a causa.'
    sources:
      sahp2023: chapter 2, section 8.3
      livertox_buchu: Overview
      engels2013: Abstract; Introduction
  - text:
      en: Buchu can upset the stomach, cause diarrhoea and make the body lose potassium.
      fr: Le buchu peut déranger l'estomac, donner la diarrhée et faire perdre du potassium.
      sw: Buchu inaweza kuvuruga tumbo, kuleta kuhara na kupunguza potasiamu mwilini.
      pt: O buchu pode indispor o estômago, causar diarreia e fazer perder potássio.
    sources:
      chiroweb: Precautions and interactions
uses:
  - conditions: [urinary_complaints, prostate_complaints]
    parts: [leaf]
    evidence: traditional
    text:
      en: People take the leaves to pass more urine, and for bladder and prostate trouble.
      fr: On prend les feuilles pour uriner davantage et pour les troubles de la vessie et de la prostate.
      sw: Watu hutumia majani ili kukojoa zaidi, na kwa matatizo ya kibofu na tezi dume.
      pt: Tomam-se as folhas para urinar mais e para problemas da bexiga e da próstata.
    sources:
      sahp2023: chapter 2, section 6
      livertox_buchu: Overview
  - conditions: [stomach_pain, indigestion, loss_of_appetite]
    parts: [leaf]
    evidence: traditional
    text:
      en: At the Cape it is a general tonic for stomach ache, indigestion and poor appetite.
      fr: Au Cap, c'est un fortifiant pris contre les maux de ventre, l'indigestion et le manque d'appétit.
      sw: Huko Cape ni dawa ya kuimarisha mwili kwa maumivu ya tumbo, chakula kutosagika na kukosa
        hamu ya kula.
      pt: No Cabo é um tónico para a dor de barriga, a indigestão e a falta de apetite.
    sources:
      sahp2023: chapter 2, section 6
  - conditions: [common_cold, cough, joint_pain]
    evidence: traditional
    text:
      en: Colds, coughs and aching joints are among its other old uses.
      fr: Le rhume, la toux et les douleurs des articulations comptent parmi ses autres usages anciens.
      sw: Mafua, kikohozi na maumivu ya viungo ni miongoni mwa matumizi yake mengine ya zamani.
      pt: Constipações, tosse e dores nas articulações contam-se entre os seus outros usos antigos.
    sources:
      sahp2023: chapter 2, section 6
  - conditions: [kidney_complaints]
    evidence: traditional
    text:
      en: It is also recorded for kidney infections and stones.
      fr: Il est aussi cité pour les infections et les calculs des reins.
      sw: Imerekodiwa pia kwa maambukizi na mawe ya figo.
      pt: Está também registado para infeções e pedras nos rins.
    sources:
      sahp2023: chapter 2, section 6
preparations:
  - conditions: [loss_of_appetite, indigestion]
    part: leaf
    method: infusion
    route: internal
    text:
      en: The leaves are steeped in hot water and drunk as buchu tea.
      fr: Les feuilles sont infusées dans de l'eau chaude et bues en tisane.
      sw: Majani hulowekwa katika maji ya moto na kunywewa kama chai.
      pt: As folhas ficam em infusão em água quente e bebem-se como chá.
    sources:
      sahp2023: chapter 2, section 6
      livertox_buchu: Overview
  - conditions: [stomach_pain]
    part: leaf
    method: chewed
    route: internal
    text:
      en: For the stomach, the leaves are simply chewed.
      fr: Pour l'estomac, on mâche simplement les feuilles.
      sw: Kwa tumbo, majani hutafunwa tu.
      pt: Para o estômago, as folhas são simplesmente mastigadas.
    sources:
      sahp2023: chapter 2, section 6
contraindications:
  - topic: pregnancy
    level: contraindicated
    note:
      en: In remedy amounts it is reported to cause miscarriage.
      fr: À dose de remède, il est signalé comme abortif.
      sw: Kwa kiasi cha dawa, imeripotiwa kuharibu mimba.
      pt: Em quantidade de remédio, há relatos de que provoca aborto.
    sources:
      natmed_buchu: Pregnancy
  - topic: breastfeeding
    level: contraindicated
    sources:
      natmed_buchu: Lactation
  - topic: kidney_disease
    level: contraindicated
    sources:
      homeremedies: Interactions; Important points
  - topic: liver_disease
    level: contraindicated
    note:
      en: 'This is a precaution: the oil in the leaves contains a substance that harms the liver.'
      fr: 'C''est une précaution : l''huile des feuilles contient une substance toxique pour le foie.'
      sw: 'Hii ni tahadhari: mafuta ya majani yana kemikali inayodhuru ini.'
      pt: 'É uma precaução: o óleo das folhas contém uma substância que prejudica o fígado.'
    sources:
      natmed_buchu: Safety
      sahp2023: chapter 2, section 8.3
interactions:
  - drug_class: diuretics
    effect: possible_interaction
    text:
      en: Buchu also increases urine, and a warning is given against combining it with water pills
        such as thiazides.
      fr: 'Le buchu fait lui aussi uriner : son association avec des diurétiques comme les thiazides
        est déconseillée.'
      sw: Buchu pia huongeza mkojo, na kuna onyo dhidi ya kuitumia pamoja na dawa za kuongeza mkojo
        kama thiazide.
      pt: O buchu também aumenta a urina, e desaconselha-se juntá-lo a diuréticos como as tiazidas.
    sources:
      chiroweb: Precautions and interactions
  - drug_class: anticoagulants
    effect: possible_interaction
    text:
      en: In theory, buchu may strengthen blood thinners and raise the risk of bleeding.
      fr: En théorie, le buchu peut renforcer les anticoagulants et augmenter le risque de saignement.
      sw: Kinadharia, buchu inaweza kuongeza nguvu ya dawa za kuzuia damu kuganda na hatari ya kuvuja
        damu.
      pt: Em teoria, o buchu pode reforçar os anticoagulantes e aumentar o risco de hemorragia.
    sources:
      natmed_buchu: Interactions
  - drug_class: antiplatelets
    effect: possible_interaction
    text:
      en: In theory, buchu may strengthen blood thinners and raise the risk of bleeding.
      fr: En théorie, le buchu peut renforcer les anticoagulants et augmenter le risque de saignement.
      sw: Kinadharia, buchu inaweza kuongeza nguvu ya dawa za kuzuia damu kuganda na hatari ya kuvuja
        damu.
      pt: Em teoria, o buchu pode reforçar os anticoagulantes e aumentar o risco de hemorragia.
    sources:
      natmed_buchu: Interactions
literature:
  livertox_buchu:
    short_name: 'LiverTox: Buchu'
    citation: 'LiverTox: Clinical and Research Information on Drug-Induced Liver Injury. Buchu. NIDDK,
      updated 3 March 2023'
    url: https://www.ncbi.nlm.nih.gov/books/NBK589899/
  chiroweb:
    short_name: ChiroWeb
    citation: 'ChiroWeb. Tell me about: Buchu'
    url: http://chiroweb.com/hg/tellmeabout/buchu.html
  homeremedies:
    short_name: Best Home Remedies
    citation: 'Best Home Remedies. Herbal medicine: Buchu'
    url: http://best-home-remedies.com/herbal_medicine/herbs/buchu.htm
  natmed_buchu:
    short_name: Natural Medicines
    citation: 'Natural Medicines, Therapeutic Research Center. Buchu: ingredient safety and interactions'
    url: https://naturalmedicines.therapeuticresearch.com/databases/commercial-products/commercial-product.aspx?cpid=280343
  engels2013:
    short_name: Engels 2013
    citation: 'Engels M, Wang C, Matoso A, Maidan E, Wands J. Tea not tincture: hepatotoxicity associated with rooibos herbal tea. ACG Case Rep J 2013;1(1):58-60.'
    url: https://doi.org/10.14309/crj.2013.20
review:
  status: model_written
