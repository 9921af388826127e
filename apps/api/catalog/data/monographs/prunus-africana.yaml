scientific_name: Prunus africana
family: Rosaceae
synonyms: [Pygeum africanum]
regions: [west, central, east, southern]
local_names:
  en:
    African cherry: pfaf
    pygeum: pfaf
    red stinkwood: sahp2023
    African almond: sahp2023
    bitter almond: sahp2023
  fr:
    prunier d'Afrique: unverified
    pygeum: pfaf
  sw:
    mkomahoya: pfaf
    mwerezi: wiktionary2023
    kiburabura: pfaf
  pt:
    ameixeira-africana: unverified
    pigeu: unverified
  ki:
    mũiri: wiktionary2023
  lg:
    ntaseesa: unverified
  am:
    tikur inchet: unverified
  zu:
    umdumezulu: sahp2023
    inkokhokho: sahp2023
    umkhakhazi: sahp2023
  xh:
    inyazangoma: sahp2023
    umkhakhase: sahp2023
  af:
    rooistinkhout: sahp2023
  ve:
    mulala-maanga: sahp2023
  mg:
    kotofihy: unverified
summary:
  en: The bark of this mountain tree is the source of a medicine for men with an enlarged prostate.
    A doctor must first rule out prostate cancer, which can feel the same.
  fr: L’écorce de cet arbre de montagne fournit un médicament pour les hommes dont la prostate a grossi.
    Un médecin doit d’abord écarter un cancer de la prostate, qui peut donner les mêmes signes.
  sw: Gome la mti huu wa milimani hutoa dawa kwa wanaume wenye tezi dume iliyovimba. Daktari lazima
    ahakikishe kwanza kwamba si saratani ya tezi dume, ambayo inaweza kuwa na dalili zilezile.
  pt: A casca desta árvore de montanha dá um medicamento para homens com a próstata aumentada. Um
    médico deve primeiro excluir o cancro da próstata, que pode dar os mesmos sinais.
features:
  en: A tall evergreen tree of highland forest, with dark, rough bark that cracks into squares. The
    glossy leaves have shallow teeth and reddish stalks, and smell of almonds when crushed. Sprays
    of small white flowers give round, red-brown fruits about 1 cm wide.
  fr: Grand arbre toujours vert des forêts d’altitude, à écorce sombre et rugueuse, fendue en carrés.
    Les feuilles luisantes, un peu dentées, à pétiole rougeâtre, sentent l’amande quand on les froisse.
    Les grappes de petites fleurs blanches donnent des fruits ronds brun-rouge d’environ 1 cm.
  sw: Mti mrefu wa misitu ya nyanda za juu, wenye gome jeusi linalopasuka kwa miraba. Majani yanang'aa,
    yana meno mafupi na vikonyo vyekundu, na hunuka lozi yakipondwa. Maua madogo meupe huzaa matunda
    ya mviringo, mekundu-kahawia, ya karibu sm 1.
  pt: Árvore alta e sempre verde das florestas de altitude, com casca escura e áspera, fendida em
    quadrados. As folhas brilhantes, pouco dentadas e de pé avermelhado, cheiram a amêndoa quando
    esmagadas. As pequenas flores brancas dão frutos redondos, castanho-avermelhados, com cerca de
    1 cm.
toxicity: caution
hazards:
  - text:
      en: The leaves, bark and seeds can release cyanide. In large amounts it stops the breathing
        and can kill. Do not eat the bitter fruits or seeds.
      fr: Les feuilles, l’écorce et les graines peuvent libérer du cyanure. En grande quantité, il
        arrête la respiration et peut tuer. Ne mangez pas les fruits amers ni les graines.
      sw: Majani, gome na mbegu vinaweza kutoa sumu ya sianidi. Ikiwa nyingi huzuia kupumua na inaweza
        kuua. Usile matunda machungu wala mbegu.
      pt: As folhas, a casca e as sementes podem libertar cianeto. Em grande quantidade, ele para
        a respiração e pode matar. Não coma os frutos amargos nem as sementes.
    sources:
      pfaf: LatinName=Prunus+africana; Known hazards
  - text:
      en: The extract sometimes causes nausea, stomach pain or diarrhoea. Get medical help at once
        if you see blood in your urine or cannot pass urine, and see a doctor if symptoms do not improve.
      fr: L’extrait donne parfois des nausées, des maux d’estomac ou la diarrhée. Consultez tout de
        suite s’il y a du sang dans les urines ou si vous ne pouvez plus uriner, et voyez un médecin
        si les troubles persistent.
      sw: Dondoo wakati mwingine husababisha kichefuchefu, maumivu ya tumbo au kuhara. Tafuta matibabu
        mara moja ukiona damu kwenye mkojo au ukishindwa kukojoa, na mwone daktari dalili zisipopungua.
      pt: O extrato causa por vezes náuseas, dor de estômago ou diarreia. Procure ajuda logo se tiver
        sangue na urina ou não conseguir urinar, e vá ao médico se os sintomas não melhorarem.
    sources:
      who_v2: 'Cortex Pruni Africanae: Warnings; Adverse reactions'
uses:
  - conditions: [prostate_complaints]
    parts: [bark]
    evidence: clinical_data
    text:
      en: In trials, a factory-made bark extract eased the urine problems of a mildly or moderately
        enlarged prostate, such as getting up at night. It does not shrink the prostate, and is only
        for men in whom cancer has been ruled out.
      fr: Dans des essais, un extrait d’écorce fabriqué en usine a soulagé les troubles urinaires
        d’une prostate un peu ou moyennement grossie, comme les levers la nuit. Il ne réduit pas la
        prostate et ne convient que si un cancer a été écarté.
      sw: Katika majaribio, dondoo la gome la kiwandani lilipunguza shida za mkojo za tezi dume iliyovimba
        kidogo au kiasi, kama kuamka usiku kukojoa. Halipunguzi ukubwa wa tezi, na ni kwa wanaume
        waliothibitishwa kutokuwa na saratani tu.
      pt: Em ensaios, um extrato de casca feito em fábrica aliviou os problemas urinários da próstata
        pouco ou moderadamente aumentada, como levantar-se de noite. Não encolhe a próstata e só serve
        quando o cancro foi excluído.
    sources:
      who_v2: 'Cortex Pruni Africanae: Medicinal uses; Warnings'
  - conditions: [stomach_pain, fever]
    parts: [bark, leaf, root]
    evidence: traditional
    text:
      en: In East Africa the bark is a remedy for stomach pain. In Cameroon the tree is used for stomach
        ache and for fever.
      fr: En Afrique de l’Est, l’écorce soigne traditionnellement les maux d’estomac. Au Cameroun,
        l’arbre sert contre les maux de ventre et la fièvre.
      sw: Afrika Mashariki gome ni dawa ya maumivu ya tumbo. Nchini Kamerun mti huu hutumiwa kwa tumbo
        na homa.
      pt: Na África Oriental a casca é remédio para a dor de estômago. Nos Camarões a árvore usa-se
        para a dor de barriga e a febre.
    sources:
      sahp2023: chapter 20, section 6
  - conditions: [malaria, diabetes, hypertension]
    evidence: traditional
    text:
      en: Surveys record its use for malaria in Cameroon, and for diabetes and high blood pressure
        among the Nandi of Kenya.
      fr: Des enquêtes notent son usage contre le paludisme au Cameroun, et contre le diabète et l’hypertension
        chez les Nandi du Kenya.
      sw: Tafiti zimerekodi matumizi yake kwa malaria nchini Kamerun, na kwa kisukari na shinikizo
        la juu la damu miongoni mwa Wanandi wa Kenya.
      pt: Inquéritos registam o seu uso na malária nos Camarões, e na diabetes e tensão alta entre
        os Nandi do Quénia.
    sources:
      sahp2023: chapter 20, section 6
doses:
  - conditions: [prostate_complaints]
    part: bark
    route: internal
    text:
      en: 'Factory-made bark extract (lipidosterolic extract) only: 75 to 200 mg a day by mouth, split
        into smaller doses, with food or milk. This amount does not apply to raw bark, powder or tea.
        Take it only after a doctor has ruled out prostate cancer.'
      fr: 'Extrait d’écorce fabriqué en usine (extrait lipido-stérolique) uniquement : 75 à 200 mg
        par jour par la bouche, en plusieurs prises, avec un repas ou du lait. Cette quantité ne vaut
        pas pour l’écorce brute, la poudre ou la tisane. N''en prenez qu''après qu''un médecin a écarté
        un cancer de la prostate.'
      sw: 'Dondoo la gome la kiwandani (lipidosterolic extract) pekee: mg 75 hadi 200 kwa siku kwa
        kumeza, zikigawanywa katika dozi ndogo, pamoja na chakula au maziwa. Kiasi hiki hakihusu gome
        ghafi, unga wala chai. Itumie tu baada ya daktari kuthibitisha kuwa huna saratani ya tezi
        dume.'
      pt: 'Só o extrato de casca feito em fábrica (extrato lipidosterólico): 75 a 200 mg por dia,
        pela boca, em várias tomas, com comida ou leite. Esta quantidade não vale para casca em bruto,
        pó ou chá. Só o tome depois de um médico excluir cancro da próstata.'
    sources:
      who_v2: 'Cortex Pruni Africanae: Medicinal uses; Posology'
contraindications:
  - topic: pregnancy
    level: contraindicated
    note:
      en: The bark acts on sex hormones.
      fr: L’écorce agit sur les hormones sexuelles.
      sw: Gome huathiri homoni za uzazi.
      pt: A casca atua sobre as hormonas sexuais.
    sources:
      who_v2: 'Cortex Pruni Africanae: Contraindications'
  - topic: breastfeeding
    level: contraindicated
    sources:
      who_v2: 'Cortex Pruni Africanae: Contraindications'
  - topic: children
    level: contraindicated
    under_age_years: 12
    sources:
      who_v2: 'Cortex Pruni Africanae: Contraindications'
  - topic: allergy
    level: contraindicated
    note:
      en: This includes allergy to other plants of the rose family.
      fr: Y compris l’allergie aux autres plantes de la famille du rosier.
      sw: Hii inajumuisha mzio wa mimea mingine ya jamii ya waridi.
      pt: Inclui a alergia a outras plantas da família da roseira.
    sources:
      who_v2: 'Cortex Pruni Africanae: Contraindications'
review:
  status: model_written
