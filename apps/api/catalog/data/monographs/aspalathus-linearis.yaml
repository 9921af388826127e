scientific_name: Aspalathus linearis
family: Fabaceae
regions: [southern]
local_names:
  en:
    rooibos: usda_plants
    redbush tea: pfaf
    red tea: pfaf
  fr:
    rooibos: pfaf
    thé rouge: unverified
  sw:
    rooibos: pfaf
  pt:
    rooibos: pfaf
    chá-de-rooibos: unverified
  af:
    rooibos: wiktionary2023
    rooibostee: sahp2023
    rooi tee: sahp2023
    bossietee: sahp2023
summary:
  en: South Africa's red tea has no caffeine and is drunk every day by many people. Harm is rarely
    reported, though a few cases of liver trouble have been published.
  fr: Le thé rouge d'Afrique du Sud est sans caféine, et beaucoup en boivent chaque jour. Les effets
    nocifs signalés sont rares, mais quelques atteintes du foie ont été publiées.
  sw: Chai nyekundu ya Afrika Kusini haina kafeini na watu wengi huinywa kila siku. Madhara huripotiwa
    mara chache, ingawa visa vichache vya matatizo ya ini vimechapishwa.
  pt: O chá vermelho da África do Sul não tem cafeína e muita gente o bebe todos os dias. Raramente
    se relatam danos, mas foram publicados alguns casos de problemas no fígado.
features:
  en: A broom-like shrub of the Cederberg mountains, up to 2 m tall, with thin reddish twigs. The
    leaves are soft green needles and the small pea flowers are yellow. The leaves turn red-brown
    only when made into tea.
  fr: Arbuste en balai des monts Cederberg, jusqu'à 2 m, aux fins rameaux rougeâtres. Les feuilles
    sont des aiguilles vertes et souples, les petites fleurs de pois sont jaunes. Les feuilles ne
    deviennent brun-rouge qu'une fois transformées en thé.
  sw: Kichaka kama ufagio cha milima ya Cederberg, hadi mita 2, chenye vitawi vyembamba vyekundu.
    Majani ni kama sindano laini za kijani na maua madogo ni ya njano. Majani huwa mekundu tu yanapotengenezwa
    kuwa chai.
  pt: Arbusto em forma de vassoura dos montes Cederberg, até 2 m, de raminhos finos avermelhados.
    As folhas são agulhas verdes e macias e as pequenas flores são amarelas. As folhas só ficam castanho-avermelhadas
    ao serem transformadas em chá.
similar_species:
  - scientific_name: Senecio angustifolius
    difference:
      en: This poisonous weed of rooibos fields has narrow leaves too, but yellow daisy flowers and
        fluffy seeds.
      fr: Cette mauvaise herbe toxique des champs de rooibos a aussi des feuilles étroites, mais des
        fleurs jaunes en marguerite et des graines duveteuses.
      sw: Gugu hili la sumu la mashamba ya rooibos pia lina majani membamba, lakini maua yake ya njano
        ni kama alizeti ndogo na mbegu zina manyoya.
      pt: Esta erva venenosa dos campos de rooibos também tem folhas estreitas, mas flores amarelas
        como malmequeres e sementes com penugem.
toxicity: caution
hazards:
  - text:
      en: Three published cases describe possible liver damage from the tea. Some tea has also been
        contaminated by a weed that contains pyrrolizidine alkaloids.
      fr: Trois cas publiés décrivent une possible atteinte du foie due à ce thé. Certains lots ont
        aussi été contaminés par une herbe contenant des alcaloïdes pyrrolizidiniques.
      sw: Visa vitatu vilivyochapishwa vinaeleza uwezekano wa chai hii kudhuru ini. Baadhi ya chai
        pia imechafuliwa na gugu lenye sumu ya pyrrolizidine.
      pt: Três casos publicados descrevem possível lesão do fígado por este chá. Alguns lotes foram
        também contaminados por uma erva com alcaloides pirrolizidínicos.
    sources:
      sahp2023: chapter 5, section 8.3
uses:
  - conditions: [indigestion, stomach_pain, nausea]
    parts: [leaf, stem]
    evidence: traditional
    text:
      en: The tea is drunk to calm heartburn, stomach cramps and vomiting.
      fr: On boit ce thé pour calmer les brûlures d'estomac, les crampes et les vomissements.
      sw: Chai hunywewa kutuliza kiungulia, msokoto wa tumbo na kutapika.
      pt: Bebe-se o chá para acalmar a azia, as cólicas e os vómitos.
    sources:
      sahp2023: chapter 5, section 6
      pfaf: LatinName=Aspalathus+linearis
  - conditions: [loss_of_appetite, constipation]
    evidence: traditional
    text:
      en: People also take it to improve the appetite and for constipation.
      fr: On le prend aussi pour ouvrir l'appétit et contre la constipation.
      sw: Watu huitumia pia kuongeza hamu ya kula na kwa kufunga choo.
      pt: Toma-se também para abrir o apetite e para a prisão de ventre.
    sources:
      sahp2023: chapter 5, section 6
  - conditions: [eczema]
    evidence: traditional
    text:
      en: It is used for eczema, both as a drink and on the skin.
      fr: Il sert contre l'eczéma, en boisson comme sur la peau.
      sw: Hutumiwa kwa ukurutu, kwa kunywa na pia kwenye ngozi.
      pt: Usa-se no eczema, tanto bebido como sobre a pele.
    sources:
      sahp2023: chapter 5, section 6
      pfaf: LatinName=Aspalathus+linearis
  - conditions: [hypertension, asthma]
    evidence: traditional
    text:
      en: Records mention asthma and, mixed with another herb, high blood pressure.
      fr: Des relevés citent l'asthme et, en mélange avec une autre plante, l'hypertension.
      sw: Kumbukumbu zinataja pumu na, ikichanganywa na mmea mwingine, shinikizo la juu la damu.
      pt: Os registos referem a asma e, em mistura com outra planta, a tensão alta.
    sources:
      sahp2023: chapter 5, section 6
      pfaf: LatinName=Aspalathus+linearis
preparations:
  - conditions: [indigestion, stomach_pain, nausea]
    part: leaf
    method: infusion
    route: internal
    text:
      en: The leaves and fine stems are fermented, dried in the sun and brewed like ordinary tea.
      fr: Les feuilles et les tiges fines sont fermentées, séchées au soleil, puis infusées comme
        un thé ordinaire.
      sw: Majani na vitawi huvundikwa, hukaushwa juani na kutengenezwa kama chai ya kawaida.
      pt: As folhas e os caules finos são fermentados, secos ao sol e preparados como um chá comum.
    sources:
      pfaf: LatinName=Aspalathus+linearis
contraindications:
  - topic: breastfeeding
    level: caution
    note:
      en: Specialists advise only moderate, occasional drinking.
      fr: Les spécialistes conseillent de n'en boire que modérément et de temps en temps.
      sw: Wataalamu wanashauri kunywa kiasi tu, mara moja moja.
      pt: Os especialistas aconselham beber só com moderação e de vez em quando.
    sources:
      e_lactancia: Rooibos
interactions:
  - drug_class: liver_metabolised_medicines
    effect: possible_interaction
    text:
      en: In the laboratory, rooibos extracts slowed liver enzymes that clear many medicines.
      fr: En laboratoire, des extraits de rooibos ont freiné des enzymes du foie qui éliminent de
        nombreux médicaments.
      sw: Maabarani, dawa zilizotolewa kwenye rooibos zilipunguza kasi ya vimeng'enya vya ini vinavyoondoa
        dawa nyingi.
      pt: Em laboratório, extratos de rooibos travaram enzimas do fígado que eliminam muitos medicamentos.
    sources:
      sahp2023: chapter 5, section 8.1.11
  - drug_class: antidiabetics
    effect: possible_interaction
    text:
      en: In the laboratory, extracts slowed the enzymes that clear some diabetes tablets, such as
        sulphonylureas.
      fr: En laboratoire, des extraits ont freiné les enzymes qui éliminent certains comprimés du
        diabète, comme les sulfamides hypoglycémiants.
      sw: Maabarani, rooibos ilipunguza kasi ya vimeng'enya vinavyoondoa baadhi ya vidonge vya kisukari,
        kama sulphonylurea.
      pt: Em laboratório, os extratos travaram as enzimas que eliminam alguns comprimidos da diabetes,
        como as sulfonilureias.
    sources:
      sahp2023: chapter 5, section 8.1.11
  - drug_class: statins
    effect: possible_interaction
    text:
      en: In the laboratory, extracts slowed an enzyme that clears atorvastatin.
      fr: En laboratoire, des extraits ont freiné une enzyme qui élimine l'atorvastatine.
      sw: Maabarani, rooibos ilipunguza kasi ya kimeng'enya kinachoondoa atorvastatin.
      pt: Em laboratório, os extratos travaram uma enzima que elimina a atorvastatina.
    sources:
      sahp2023: chapter 5, section 8.1.11
literature:
  e_lactancia:
    short_name: e-lactancia 2023
    citation: APILAM. Rooibos. e-lactancia, updated 4 November 2023
    url: https://e-lactancia.org/breastfeeding/rooibos/product/
review:
  status: model_written
