scientific_name: Syzygium cumini
family: Myrtaceae
synonyms: [Eugenia jambolana, Eugenia cumini]
regions: [west, east, southern]
local_names:
  en:
    Java plum: usda_plants
    jambolan: pfaf
    jamun: pfaf
  fr:
    jamblon: wiktionary2023
    jamelonier: unverified
  sw:
    mzambarau: wiktionary2023
    zambarau: wiktionary2023
  pt:
    jambolão: pfaf
    jamelão: pfaf
  lg:
    jambula: pfaf
  mg:
    rotra: pfaf
summary:
  en: This shade tree bears purple fruits that stain the tongue, and its bark is used for the gums and for diarrhoea. It is famous as a diabetes remedy, but it cannot replace treatment.
  fr: Cet arbre d’ombrage porte des fruits violets qui colorent la langue, et son écorce sert pour les gencives et contre la diarrhée. Il est réputé contre le diabète, mais ne peut pas remplacer un traitement.
  sw: Mti huu wa kivuli huzaa zambarau zinazotia ulimi rangi, na gome lake hutumiwa kwa fizi na kuhara. Unasifika kama dawa ya kisukari, lakini hauwezi kuchukua nafasi ya matibabu.
  pt: Esta árvore de sombra dá frutos roxos que tingem a língua, e a casca usa-se para as gengivas e a diarreia. Tem fama de remédio para a diabetes, mas não substitui o tratamento.
features:
  en: A large evergreen tree with smooth, leathery leaves in pairs, which smell of turpentine when crushed. Fluffy white flowers give bunches of olive-shaped fruits that ripen from pink to purple-black, each with one seed.
  fr: Grand arbre toujours vert aux feuilles lisses et coriaces par paires, qui sentent la térébenthine une fois froissées. Les fleurs blanches en houppes donnent des grappes de fruits en olive, roses puis violet-noir, à un seul noyau.
  sw: Mti mkubwa wenye majani laini magumu, mawili mawili, yanayonuka kama tapentaini yakipondwa. Maua meupe yenye nyuzi huzaa vishada vya matunda ya umbo la yai yanayoiva kutoka waridi hadi zambarau-nyeusi, kila moja na kokwa moja.
  pt: Árvore grande e sempre verde, de folhas lisas e rijas aos pares, com cheiro a terebintina se esmagadas. Flores brancas em pompom dão cachos de frutos em forma de azeitona, de rosados a roxo-escuros, com um só caroço.
similar_species:
  - scientific_name: Acokanthera oppositifolia
    difference:
      en: The deadly bushman's poison has similar purple fruits and paired leaves, but it has milky sap and each leaf ends in a sharp point.
      fr: Acokanthera oppositifolia, un arbuste mortel, a des fruits violets et des feuilles par paires semblables, mais sa sève est laiteuse et chaque feuille finit en pointe piquante.
      sw: Msunguti, wenye sumu ya kuua, una matunda ya zambarau na majani yanayofanana, lakini una utomvu mweupe na kila jani huishia kwa ncha inayochoma.
      pt: Acokanthera oppositifolia, um arbusto mortal, tem frutos roxos e folhas aos pares parecidos, mas a seiva é leitosa e cada folha acaba num bico que pica.
toxicity: not_documented
uses:
  - conditions: [diarrhoea, stomach_pain]
    parts: [bark, leaf, fruit]
    evidence: traditional
    text:
      en: The bark, leaves and fruit are taken for diarrhoea, and the fruit for colic.
      fr: L’écorce, les feuilles et le fruit se prennent contre la diarrhée, et le fruit contre les coliques.
      sw: Gome, majani na tunda hutumiwa kwa kuhara, na tunda kwa msokoto wa tumbo.
      pt: A casca, as folhas e o fruto tomam-se para a diarreia, e o fruto para as cólicas.
    sources:
      pfaf: LatinName=Syzygium+cumini; Medicinal uses
      duke: ETHNO=17090, 67355
  - conditions: [mouth_care]
    parts: [bark]
    evidence: traditional
    text:
      en: The bark is used for weak gums and mouth ulcers.
      fr: L’écorce sert contre les gencives fragiles et les aphtes.
      sw: Gome hutumiwa kwa fizi dhaifu na vidonda vya kinywa.
      pt: A casca usa-se para gengivas fracas e aftas.
    sources:
      pfaf: LatinName=Syzygium+cumini; Medicinal uses
  - conditions: [diabetes]
    parts: [seed, leaf]
    evidence: traditional
    text:
      en: The seeds and leaves are widely recorded for diabetes. In one study in rats, teas made from them did not lower blood sugar.
      fr: Les graines et les feuilles sont souvent citées contre le diabète. Dans une étude chez le rat, leurs tisanes n’ont pas fait baisser la glycémie.
      sw: Mbegu na majani vimerekodiwa sana kwa kisukari. Katika utafiti mmoja wa panya, chai zake hazikushusha sukari.
      pt: As sementes e as folhas são muito citadas para a diabetes. Num estudo com ratos, os seus chás não baixaram o açúcar.
    sources:
      pfaf: LatinName=Syzygium+cumini; Medicinal uses
      duke: ETHNO=16020
      teixeira1997: Abstract
preparations:
  - conditions: [diarrhoea]
    part: leaf
    method: infusion
    route: internal
    text:
      en: For diarrhoea, the leaves are steeped in hot water.
      fr: Contre la diarrhée, on fait infuser les feuilles.
      sw: Kwa kuhara, majani hulowekwa katika maji moto.
      pt: Para a diarreia, faz-se uma infusão das folhas.
    sources:
      pfaf: LatinName=Syzygium+cumini; Medicinal uses
  - conditions: [mouth_care]
    part: bark
    method: gargle
    route: mouth_rinse
    text:
      en: The bark is made into a gargle.
      fr: L’écorce se prépare en gargarisme.
      sw: Gome hutengenezwa maji ya kusukutua.
      pt: Com a casca prepara-se um gargarejo.
    sources:
      pfaf: LatinName=Syzygium+cumini; Medicinal uses
interactions:
  - drug_class: antidiabetics
    effect: possible_interaction
    text:
      en: The seeds are reported to lower blood sugar, which could add to these medicines, although studies disagree.
      fr: Les graines feraient baisser la glycémie, ce qui pourrait s’ajouter à ces médicaments, mais les études divergent.
      sw: Mbegu zinaripotiwa kushusha sukari, jambo linaloweza kuongeza athari ya dawa hizi, ingawa tafiti zinatofautiana.
      pt: Há relatos de que as sementes baixam o açúcar, o que pode somar-se a estes medicamentos, embora os estudos divirjam.
    sources:
      pfaf: LatinName=Syzygium+cumini; Medicinal uses
      teixeira1997: Abstract
literature:
  teixeira1997:
    short_name: Teixeira 1997
    citation: Teixeira CC et al. The effect of Syzygium cumini (L.) Skeels on post-prandial blood glucose levels in non-diabetic rats and rats with streptozotocin-induced diabetes mellitus. Journal of Ethnopharmacology 1997;56:209-213
review:
  status: model_written
