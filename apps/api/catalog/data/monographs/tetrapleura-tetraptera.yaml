scientific_name: Tetrapleura tetraptera
family: Fabaceae
regions: [west, central, east]
local_names:
  en:
    prekese: ghana_hospitals
    aidan fruit: unverified
    aridan: aladesanmi2007
  fr:
    quatre côtés: unverified
    fruit à quatre côtés: unverified
  ak:
    prekese: ghana_hospitals
    prɛkɛsɛ: unverified
  yo:
    aridan: aladesanmi2007
    aidan: unverified
  ig:
    uhio: unverified
    oshosho: unverified
    uhiokrihio: unverified
  efi:
    uyayak: unverified
    edeminang: unverified
  ewo:
    essesse: unverified
summary:
  en: Prekese is a fragrant, four-winged pod that flavours soups in West and Central Africa. Its use
    as a medicine rests on tradition and on animal tests.
  fr: Le « quatre côtés » est une gousse parfumée à quatre ailes qui relève les soupes d’Afrique de
    l’Ouest et du Centre. Son usage comme remède repose sur la tradition et sur des essais chez l’animal.
  sw: Prekese ni ganda lenye harufu nzuri na mabawa manne linalotia ladha supu Afrika Magharibi na
    ya Kati. Matumizi yake kama dawa yanategemea jadi na majaribio kwa wanyama.
  pt: O prekese é uma vagem perfumada de quatro asas que tempera sopas na África Ocidental e Central.
    O seu uso como remédio assenta na tradição e em testes com animais.
features:
  en: A forest tree up to 30 m tall, with feathery leaves and spikes of small pinkish-yellow flowers.
    The shiny, dark brown pod is 12 to 25 cm long, with four ridges like wings along its length. It
    has a strong, sweet smell and holds small dark seeds.
  fr: Arbre de forêt atteignant 30 m, aux feuilles finement découpées et aux épis de petites fleurs
    jaune rosé. La gousse brun foncé, luisante, mesure 12 à 25 cm et porte quatre ailes sur sa longueur.
    Elle a une forte odeur sucrée et contient de petites graines sombres.
  sw: Mti wa msituni unaofikia mita 30, wenye majani kama manyoya na maua madogo ya njano-waridi.
    Ganda la kahawia iliyokolea linang'aa, lina urefu wa sm 12 hadi 25 na mabawa manne. Lina harufu
    kali tamu na mbegu ndogo nyeusi.
  pt: Árvore de floresta com até 30 m, folhas finamente divididas e espigas de pequenas flores amarelo-rosadas.
    A vagem castanho-escura e brilhante mede 12 a 25 cm e tem quatro asas ao comprido. Tem cheiro
    forte e doce e pequenas sementes escuras.
similar_species:
  - scientific_name: Erythrophleum suaveolens
    difference:
      en: The very poisonous ordeal tree grows in the same forests. Its pods are flat and woody, without
        the four wings, and its leaflets are much larger.
      fr: Le tali, très toxique, pousse dans les mêmes forêts. Ses gousses sont plates et dures, sans
        les quatre ailes, et ses folioles bien plus grandes.
      sw: Mwavi, wenye sumu kali, huota katika misitu hiyohiyo. Maganda yake ni bapa na magumu, hayana
        mabawa manne, na vijani vyake ni vikubwa zaidi.
      pt: O muave, muito venenoso, cresce nas mesmas florestas. As vagens são achatadas e lenhosas,
        sem as quatro asas, e os folíolos são muito maiores.
toxicity: caution
hazards:
  - text:
      en: The fruit is used to poison fish and kills water snails. In rats, a large dose of a strong
        extract raised a sign of liver damage in the blood.
      fr: Le fruit sert à empoisonner les poissons et tue les escargots d’eau. Chez le rat, une forte
        dose d’extrait concentré a fait monter un signe d’atteinte du foie dans le sang.
      sw: Tunda hutumiwa kuua samaki na huua konokono wa majini. Kwa panya, dozi kubwa ya dondoo kali
        iliongeza kiashiria cha madhara ya ini kwenye damu.
      pt: O fruto serve para envenenar peixes e mata caracóis de água. Em ratos, uma dose alta de
        extrato forte aumentou no sangue um sinal de lesão do fígado.
    sources:
      aladesanmi2007: Abstract
      ogunlakin_tetrapleura: Abstract
uses:
  - conditions: [joint_pain]
    parts: [fruit]
    evidence: traditional
    text:
      en: In Nigeria it is used for swelling and rheumatic pain. A fruit extract reduced joint swelling
        in rats.
      fr: Au Nigeria, il sert contre l’inflammation et les douleurs rhumatismales. Un extrait du fruit
        a réduit l’enflure des articulations chez le rat.
      sw: Nchini Nigeria hutumiwa kwa uvimbe na maumivu ya baridi yabisi. Dondoo la tunda lilipunguza
        uvimbe wa viungo kwa panya.
      pt: Na Nigéria usa-se para inchaços e dores reumáticas. Um extrato do fruto reduziu o inchaço
        das articulações em ratos.
    sources:
      aladesanmi2007: Abstract
      onda_tetrapleura: Abstract
  - conditions: [nutrition, insect_repellent]
    parts: [fruit]
    evidence: traditional
    text:
      en: The pod is valued as a food spice, and its strong smell is said to keep insects away.
      fr: La gousse est appréciée comme épice, et sa forte odeur passe pour éloigner les insectes.
      sw: Ganda huthaminiwa kama kiungo cha chakula, na harufu yake kali inasemekana kufukuza wadudu.
      pt: A vagem é apreciada como tempero, e diz-se que o cheiro forte afasta os insetos.
    sources:
      aladesanmi2007: Abstract
  - conditions: [hypertension, diabetes, asthma, epilepsy]
    evidence: traditional
    text:
      en: Healers have used the tree for high blood pressure, diabetes, asthma and fits. Tests in
        animals do not show that it controls these in people.
      fr: Des guérisseurs ont employé l’arbre contre l’hypertension, le diabète, l’asthme et les convulsions.
        Des essais chez l’animal ne prouvent pas qu’il les maîtrise chez l’humain.
      sw: Waganga wameutumia mti huu kwa shinikizo la juu la damu, kisukari, pumu na degedege. Majaribio
        kwa wanyama hayathibitishi kuwa unadhibiti hali hizi kwa watu.
      pt: Os curandeiros têm usado a árvore na tensão alta, diabetes, asma e convulsões. Testes em
        animais não provam que as controle nas pessoas.
    sources:
      onda_tetrapleura: Abstract
      omonkhua_tetrapleura: Abstract
      aladesanmi2007: Abstract
contraindications:
  - topic: pregnancy
    level: caution
    note:
      en: A review lists birth control among the effects of the plant.
      fr: Une synthèse cite un effet contraceptif parmi ceux de la plante.
      sw: Mapitio ya tafiti yanataja kuzuia mimba miongoni mwa athari za mmea huu.
      pt: Uma revisão indica o efeito contracetivo entre os efeitos da planta.
    sources:
      aladesanmi2007: Abstract
  - topic: trying_to_conceive
    level: caution
    note:
      en: A review lists birth control among the effects of the plant.
      fr: Une synthèse cite un effet contraceptif parmi ceux de la plante.
      sw: Mapitio ya tafiti yanataja kuzuia mimba miongoni mwa athari za mmea huu.
      pt: Uma revisão indica o efeito contracetivo entre os efeitos da planta.
    sources:
      aladesanmi2007: Abstract
interactions:
  - drug_class: antidiabetics
    effect: possible_interaction
    text:
      en: Extracts lowered blood sugar in rats, so they may add to the effect of diabetes medicines.
      fr: Des extraits ont fait baisser la glycémie chez le rat ; ils pourraient s’ajouter à l’effet
        des antidiabétiques.
      sw: Dondoo zilishusha sukari kwa panya, hivyo zinaweza kuongeza athari ya dawa za kisukari.
      pt: Os extratos baixaram o açúcar em ratos e podem somar-se ao efeito dos medicamentos da diabetes.
    sources:
      ogunlakin_tetrapleura: Abstract
      omonkhua_tetrapleura: Abstract
  - drug_class: antihypertensives
    effect: possible_interaction
    text:
      en: Research reports that the plant lowers blood pressure, which may add to the effect of these
        medicines.
      fr: Des recherches indiquent que la plante fait baisser la tension, ce qui pourrait s’ajouter
        à l’effet de ces médicaments.
      sw: Tafiti zinaripoti kuwa mmea hushusha shinikizo la damu, jambo linaloweza kuongeza athari
        ya dawa hizi.
      pt: Há estudos que indicam que a planta baixa a tensão, o que pode somar-se ao efeito destes
        medicamentos.
    sources:
      aladesanmi2007: Abstract
literature:
  ghana_hospitals:
    short_name: Ghana Hospitals
    citation: Ghana Hospitals health information. Article on prekese (Tetrapleura tetraptera)
    url: https://ghanahospitals.org/moreinfo/details.php?id=3253
  aladesanmi2007:
    short_name: Aladesanmi 2007
    citation: 'Aladesanmi AJ. Tetrapleura tetraptera: molluscicidal activity and chemical constituents.
      African Journal of Traditional, Complementary and Alternative Medicines 2007;4(1):23-36'
    url: https://www.bioline.org.br/abstract?id=tc07003
  ogunlakin_tetrapleura:
    short_name: Ogunlakin and Sonibare
    citation: Ogunlakin DA, Sonibare MA. Antioxidant and antidiabetic properties of Tetrapleura tetraptera
      (Schum. and Thonn.) Taub. whole fruit
    url: https://ajol.info/index.php/jopat/article/view/272643
  onda_tetrapleura:
    short_name: Onda et al.
    citation: Onda EE, Sonibare MA, Ajayi AM, Umukoro S. Anti-inflammatory and antioxidant effects
      of Tetrapleura tetraptera fruit extract in carrageenan/kaolin-induced acute monoarthritis in
      rats
    url: https://www.ajol.info/index.php/njpr/article/view/166264
  omonkhua_tetrapleura:
    short_name: Omonkhua et al.
    citation: Omonkhua AA et al. Effect of aqueous root bark extract of Tetrapleura tetraptera (Taub)
      on blood glucose and lipid profile of streptozotocin diabetic rats. Nigerian Quarterly Journal
      of Hospital Medicine
    url: https://www.ajol.info/index.php/nqjhm/article/view/177418
review:
  status: model_written
