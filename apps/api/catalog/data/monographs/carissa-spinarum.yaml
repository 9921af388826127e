scientific_name: Carissa spinarum
family: Apocynaceae
synonyms: [Carissa edulis]
regions: [west, central, east, southern]
local_names:
  en:
    simple-spined num-num: orwa2009
    bush plum: unverified
    Egyptian carissa: usda_plants
  fr:
    carissa: unverified
  sw:
    mtanda-mboo: orwa2009
    mtandamboo: unverified
    mugariga: tanzmed
  am:
    agam: orwa2009
  om:
    hagamsa: unverified
  ki:
    mukawa: unverified
  luo:
    ochuoga: unverified
  lg:
    muyonza: orwa2009
  sn:
    mudyabveni: unverified
summary:
  en: A thorny bush with edible berries, famous for the Loliondo cup in Tanzania. That cup was found
    not to work, and no one should stop their medicines for it.
  fr: 'Un buisson épineux à baies comestibles, rendu célèbre par la tasse de Loliondo en Tanzanie.
    Ce breuvage s''est révélé inefficace : personne ne doit arrêter ses médicaments pour lui.'
  sw: Kichaka chenye miiba na matunda yanayoliwa, maarufu kwa kikombe cha Loliondo nchini Tanzania.
    Kikombe hicho kilionekana hakitibu, na mtu yeyote asiache dawa zake kwa ajili yake.
  pt: Um arbusto espinhoso de bagas comestíveis, famoso pela chávena de Loliondo, na Tanzânia. Verificou-se
    que essa bebida não funciona, e ninguém deve parar os seus medicamentos por ela.
features:
  en: A scrambling shrub with milky sap and stiff, straight thorns. The small, leathery leaves are
    glossy and opposite. Sweet-scented white flowers, pink outside, give berries that ripen from red
    to purple-black.
  fr: Arbuste sarmenteux à latex blanc et à épines raides et droites. Les petites feuilles coriaces
    sont luisantes et opposées. Les fleurs blanches parfumées, roses dehors, donnent des baies qui
    passent du rouge au noir violacé.
  sw: Kichaka kinachotambaa chenye utomvu mweupe na miiba migumu iliyonyooka. Majani madogo magumu
    hung'aa na hukaa kwa kuelekeana. Maua meupe yenye harufu nzuri, ya waridi nje, hutoa matunda yanayoiva
    kutoka mekundu hadi meusi.
  pt: Arbusto trepador de seiva leitosa e espinhos rijos e direitos. As pequenas folhas rijas são
    brilhantes e opostas. As flores brancas e perfumadas, rosadas por fora, dão bagas que passam de
    vermelhas a negro-arroxeadas.
similar_species:
  - scientific_name: Acokanthera schimperi
    difference:
      en: The deadly arrow-poison tree has very similar leaves, flowers and berries, but no thorns.
        Never use a thornless bush, or roots that you did not see dug.
      fr: L'arbre à poison de flèche, mortel, a des feuilles, fleurs et baies très semblables, mais
        pas d'épines. N'utilisez jamais un buisson sans épines, ni des racines que vous n'avez pas
        vu déterrer.
      sw: Msunguti, mti wa sumu ya mishale unaoua, una majani, maua na matunda yanayofanana sana,
        lakini hauna miiba. Kamwe usitumie kichaka kisicho na miiba, wala mizizi ambayo hukuona ikichimbwa.
      pt: A árvore do veneno de flecha, mortal, tem folhas, flores e bagas muito parecidas, mas não
        tem espinhos. Nunca use um arbusto sem espinhos, nem raízes que não viu desenterrar.
toxicity: not_documented
uses:
  - conditions: [cough]
    evidence: traditional
    text:
      en: It is recorded for cough in East Africa and for chest complaints in South Africa.
      fr: Il est cité contre la toux en Afrique de l'Est et les maux de poitrine en Afrique du Sud.
      sw: Kimerekodiwa kwa kikohozi Afrika Mashariki na matatizo ya kifua Afrika Kusini.
      pt: Está registado para a tosse na África Oriental e para males do peito na África do Sul.
    sources:
      duke: ETHNO=13733, 11340
  - conditions: [intestinal_worms]
    evidence: traditional
    text:
      en: Malawi and Tanzania know it as a worm remedy.
      fr: Au Malawi et en Tanzanie, il est connu comme vermifuge.
      sw: Malawi na Tanzania kinajulikana kama dawa ya minyoo.
      pt: No Maláui e na Tanzânia é conhecido como vermífugo.
    sources:
      duke: ETHNO=79994, 54117
  - conditions: [hiv, diabetes, cancer, tuberculosis]
    evidence: traditional
    text:
      en: The Loliondo drink was claimed to cure HIV, diabetes, cancer and tuberculosis. Tanzania's
        health minister reported in 2012 that studies found no benefit.
      fr: On prêtait au breuvage de Loliondo la guérison du VIH, du diabète, du cancer et de la tuberculose.
        Le ministre tanzanien de la Santé a annoncé en 2012 que les études n'ont trouvé aucun bienfait.
      sw: Kikombe cha Loliondo kilidaiwa kuponya VVU, kisukari, saratani na kifua kikuu. Waziri wa
        afya wa Tanzania alitangaza mwaka 2012 kwamba tafiti hazikuona faida yoyote.
      pt: Dizia-se que a bebida de Loliondo curava o VIH, a diabetes, o cancro e a tuberculose. O
        ministro da Saúde da Tanzânia anunciou em 2012 que os estudos não encontraram benefício.
    sources:
      plusnews2012: Whole article
      tafori2011: Whole article
contraindications:
  - topic: pregnancy
    level: contraindicated
    note:
      en: It is reported to cause miscarriage.
      fr: Cette plante est signalée comme pouvant provoquer une fausse couche.
      sw: Mmea huu umeripotiwa kuharibu mimba.
      pt: Há relatos de que esta planta provoca aborto.
    sources:
      duke: ETHNO=168
literature:
  orwa2009:
    short_name: Agroforestree 2009
    citation: 'Orwa C et al. Agroforestry Database 4.0: Carissa edulis. 2009'
  tanzmed:
    short_name: TanzMED
    citation: TanzMED. Carissa edulis na 'miujiza' yake
    url: https://tanzmed.co.tz/watoto-uzazi/afya-ya-uzazi/item/124-carissa-edulis-na-miujiza-yake.html
  plusnews2012:
    short_name: PlusNews 2012
    citation: 'IRIN PlusNews. Tanzania: popular herbal cure-all "ineffective". 2 August 2012'
    url: https://www.plusnews.org/Report/96013/TANZANIA-Popular-herbal-cure-all-ineffective
  tafori2011:
    short_name: Daily News 2011
    citation: Daily News (Tanzania). Tree used by 'Babu of Loliondo' is nothing new, says the Tanzania
      Forestry Research Institute. July 2011
review:
  status: model_written
