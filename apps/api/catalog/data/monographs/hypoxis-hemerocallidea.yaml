scientific_name: Hypoxis hemerocallidea
family: Hypoxidaceae
synonyms: [Hypoxis rooperi]
regions: [southern]
local_names:
  en:
    African potato: hypoxis2020
    star flower: sahp2023
    yellow star: sahp2023
    star lily: sahp2023
  fr:
    pomme de terre africaine: unverified
  pt:
    batata-africana: unverified
  zu:
    inkomfe: sahp2023
    ilabetheka: sahp2023
  xh:
    inongwe: sahp2023
    ilabatheka: sahp2023
  af:
    sterblom: sahp2023
    afrika patat: sahp2023
    sterretjie: sahp2023
  st:
    moli kharatsa: sahp2023
    lotsane: sahp2023
  tn:
    tshuka: sahp2023
summary:
  en: African potato is one of the best-known medicinal plants of southern Africa. It is often sold
    to people with HIV, but a trial in such patients was stopped because their bone marrow was harmed.
  fr: La pomme de terre africaine est l'une des plantes médicinales les plus connues d'Afrique australe.
    Elle est souvent proposée contre le VIH, mais un essai chez ces patients a été arrêté pour atteinte
    de la moelle osseuse.
  sw: Kiazi cha Afrika ni mmoja wa mimea ya dawa maarufu zaidi kusini mwa Afrika. Mara nyingi huuziwa
    watu wenye VVU, lakini jaribio kwa wagonjwa hao lilisitishwa kwa sababu uboho wao ulidhurika.
  pt: A batata-africana é uma das plantas medicinais mais conhecidas da África Austral. É muito vendida
    a pessoas com VIH, mas um ensaio nesses doentes foi interrompido por danos na medula óssea.
features:
  en: A low grassland plant with hairy, arching, strap-shaped leaves stacked in three rows. The yellow
    flowers are six-pointed stars. The dark, solid corm is bright yellow inside and darkens once cut.
  fr: Plante basse des prairies, à feuilles poilues en lanières arquées, disposées sur trois rangs.
    Les fleurs jaunes sont des étoiles à six branches. Le tubercule sombre et plein est jaune vif
    dedans et noircit une fois coupé.
  sw: Mmea mfupi wa mbugani wenye majani marefu ya manyoya yaliyopinda, yaliyopangwa katika safu tatu.
    Maua ya njano ni kama nyota za ncha sita. Kiazi chake cheusi ni cha njano ndani na huwa cheusi
    kikikatwa.
  pt: Planta baixa das pradarias, com folhas peludas em fita, arqueadas e dispostas em três filas.
    As flores amarelas são estrelas de seis pontas. O tubérculo escuro e maciço é amarelo-vivo por
    dentro e escurece depois de cortado.
similar_species:
  - scientific_name: Boophone disticha
    difference:
      en: The deadly poison bulb, also called gifbol, has layers like an onion, a flat fan of hairless
        leaves and a ball of pink flowers. African potato is solid and yellow inside.
      fr: Le boophone, mortel, a un bulbe en couches comme l'oignon, un éventail plat de feuilles
        sans poils et une boule de fleurs roses. La pomme de terre africaine est pleine et jaune dedans.
      sw: Boophone, yenye sumu ya kuua, ina tabaka kama kitunguu, majani yasiyo na manyoya kama feni
        na mpira wa maua ya waridi. Kiazi cha Afrika hakina tabaka na ni cha njano ndani.
      pt: O boofone, mortal, tem um bolbo em camadas como a cebola, um leque de folhas sem pelos e
        uma bola de flores rosa. A batata-africana é maciça e amarela por dentro.
toxicity: caution
hazards:
  - text:
      en: A trial in people with HIV was stopped early because some had weakened bone marrow, which
        makes blood cells. One study also found that a water extract may harm the kidneys.
      fr: Un essai chez des personnes vivant avec le VIH a été arrêté car, chez certaines, la moelle
        osseuse, qui fabrique le sang, s'est affaiblie. Selon une étude, un extrait à l'eau pourrait
        aussi nuire aux reins.
      sw: Jaribio kwa watu wenye VVU lilisitishwa mapema kwa sababu uboho wa baadhi yao, unaotengeneza
        damu, ulidhoofika. Utafiti mmoja pia uligundua kuwa maji ya kiazi hiki huenda yakadhuru figo.
      pt: Um ensaio em pessoas com VIH foi interrompido porque, em algumas, a medula óssea, que produz
        o sangue, enfraqueceu. Um estudo indicou ainda que o extrato em água pode prejudicar os rins.
    sources:
      sahp2023: chapter 13, section 8.3
  - text:
      en: Nausea and vomiting are common side effects.
      fr: Les nausées et les vomissements sont des effets fréquents.
      sw: Kichefuchefu na kutapika ni madhara ya kawaida.
      pt: Enjoo e vómitos são efeitos frequentes.
    sources:
      hypoxis2020: Abstract
uses:
  - conditions: [prostate_complaints, urinary_complaints]
    parts: [tuber]
    evidence: traditional
    text:
      en: In southern Africa the corm is used for an enlarged prostate and for urinary trouble.
      fr: En Afrique australe, le tubercule s'emploie contre la grosse prostate et les troubles urinaires.
      sw: Kusini mwa Afrika, kiazi hutumiwa kwa tezi dume iliyovimba na shida za mkojo.
      pt: Na África Austral, o tubérculo usa-se para a próstata aumentada e problemas urinários.
    sources:
      sahp2023: chapter 13, section 6
  - conditions: [eczema, acne, skin_complaints]
    parts: [tuber]
    evidence: traditional
    text:
      en: It is also a traditional remedy for eczema, rashes and pimples.
      fr: C'est aussi un remède traditionnel contre l'eczéma, les éruptions et les boutons.
      sw: Pia ni dawa ya jadi ya ukurutu, vipele na chunusi.
      pt: É também um remédio tradicional para eczema, erupções e borbulhas.
    sources:
      sahp2023: chapter 13, section 6
  - conditions: [hiv, tuberculosis, cancer, diabetes, hypertension]
    parts: [tuber]
    evidence: traditional
    text:
      en: People with HIV or tuberculosis have taken it as a tonic. Use for cancer, diabetes and high
        blood pressure is also recorded.
      fr: Des personnes atteintes du VIH ou de tuberculose l'ont pris comme fortifiant. Son usage
        contre le cancer, le diabète et l'hypertension est aussi rapporté.
      sw: Watu wenye VVU au kifua kikuu wamekitumia kuongeza nguvu. Matumizi kwa saratani, kisukari
        na presha pia yamerekodiwa.
      pt: Pessoas com VIH ou tuberculose têm-no tomado como fortificante. Há também registo de uso
        para cancro, diabetes e tensão alta.
    sources:
      sahp2023: chapter 13, section 6
contraindications:
  - topic: kidney_disease
    level: caution
    note:
      en: 'This is a precaution: one study found that a water extract may harm the kidneys.'
      fr: 'C''est une précaution : selon une étude, un extrait à l''eau pourrait abîmer les reins.'
      sw: 'Hii ni tahadhari: utafiti mmoja uliona kuwa maji ya kiazi hiki yanaweza kudhuru figo.'
      pt: 'É uma precaução: um estudo indicou que um extrato em água pode prejudicar os rins.'
    sources:
      sahp2023: chapter 13, section 8.3
interactions:
  - drug_class: antiretrovirals
    effect: possible_interaction
    text:
      en: In the laboratory it affected the enzyme that clears many HIV medicines. Studies found no
        clear change in efavirenz or in lopinavir with ritonavir, but that says nothing about other
        HIV medicines. Ask your HIV clinic first.
      fr: En laboratoire, elle a agi sur l'enzyme qui élimine de nombreux médicaments du VIH. Des
        études n'ont pas trouvé de changement net pour l'éfavirenz ni pour le lopinavir avec ritonavir,
        mais cela ne vaut pas pour les autres médicaments du VIH. Parlez-en d'abord à votre centre
        de suivi.
      sw: Katika maabara kiliathiri kimeng'enya kinachoondoa dawa nyingi za VVU. Tafiti hazikuona
        badiliko la wazi la efavirenz wala lopinavir pamoja na ritonavir, lakini hilo halihusu dawa
        nyingine za VVU. Uliza kliniki yako ya VVU kwanza.
      pt: Em laboratório, afetou a enzima que elimina muitos medicamentos do VIH. Os estudos não encontraram
        alteração clara no efavirenz nem no lopinavir com ritonavir, mas isso não vale para outros
        medicamentos do VIH. Pergunte primeiro na sua consulta de VIH.
    sources:
      mills2005: Abstract
      mogatle2008: Abstract
      hypoxis2020: Abstract
  - drug_class: liver_metabolised_medicines
    effect: possible_interaction
    text:
      en: In laboratory tests it changed how the liver breaks down medicines, so their strength may
        change.
      fr: En laboratoire, la plante a modifié la façon dont le foie transforme les médicaments. Leur
        effet peut donc changer.
      sw: Katika maabara, mmea huu ulibadilisha jinsi ini linavyovunja dawa, kwa hiyo nguvu ya dawa
        inaweza kubadilika.
      pt: Em laboratório, a planta alterou a forma como o fígado transforma os medicamentos, por isso
        o efeito deles pode mudar.
    sources:
      hypoxis2020: Abstract
  - drug_class: antidiabetics
    effect: possible_interaction
    text:
      en: It may lower blood sugar. Ask a health worker before taking it with diabetes medicine.
      fr: La plante peut faire baisser le sucre dans le sang. Demandez l'avis d'un agent de santé
        avant de l'associer à un médicament du diabète.
      sw: Mmea huu unaweza kushusha sukari ya damu. Muulize mhudumu wa afya kabla ya kuutumia pamoja
        na dawa za kisukari.
      pt: A planta pode baixar o açúcar no sangue. Fale com um profissional de saúde antes de a tomar
        com medicamentos para a diabetes.
    sources:
      hypoxis2020: Abstract
literature:
  hypoxis2020:
    short_name: Matyanga 2020
    citation: 'Matyanga CMJ, Morse GD, Gundidza M, Nhachi CFB. African potato (Hypoxis hemerocallidea):
      a systematic review of its chemistry, pharmacology and ethno medicinal properties. BMC Complement
      Med Ther 2020;20:182'
    url: https://doi.org/10.1186/s12906-020-02956-x
  mills2005:
    short_name: Mills 2005
    citation: Mills E et al. Impact of African herbal medicines on antiretroviral metabolism. AIDS
      2005;19(1)
    url: https://www.semanticscholar.org/paper/451e6b5b70889de408c0abca6f7fc97b69ce7701
  mogatle2008:
    short_name: Mogatle 2008
    citation: Mogatle S, Skinner M, Mills E, Kanfer I. S Afr Med J 2008;98(12):945-949
    url: https://ajol.info/index.php/samj/article/view/14011
review:
  status: model_written
