scientific_name: Lessertia frutescens
family: Fabaceae
synonyms: [Sutherlandia frutescens]
regions: [southern]
local_names:
  en:
    sutherlandia: muller2013
    cancer bush: duke
    balloon pea: sahp2023
  fr:
    sutherlandia: unverified
    baguenaudier d'Éthiopie: unverified
  pt:
    sutherlandia: unverified
  af:
    kankerbos: duke
    kankerbossie: wikidata2016
    gansies: sahp2023
  zu:
    umnwele: sahp2023
    unwele: unverified
    insiswa: sahp2023
  xh:
    umnwele: sahp2023
  tn:
    phetola: sahp2023
  st:
    musa-pelo: unverified
summary:
  en: Sutherlandia, or cancer bush, is a bitter tonic of southern Africa. It can lower the level of
    an HIV medicine and may weaken medicine that prevents tuberculosis.
  fr: Le sutherlandia est un fortifiant amer d'Afrique australe. Il peut faire baisser le taux d'un
    médicament du VIH et pourrait affaiblir le traitement préventif de la tuberculose.
  sw: Sutherlandia ni dawa chungu ya kuongeza nguvu kutoka kusini mwa Afrika. Inaweza kushusha kiwango
    cha dawa moja ya VVU, na huenda ikadhoofisha dawa ya kuzuia kifua kikuu.
  pt: A sutherlandia é um fortificante amargo da África Austral. Pode baixar o nível de um medicamento
    do VIH e talvez enfraqueça o medicamento que previne a tuberculose.
features:
  en: A soft shrub about 1 m tall, with silvery-green leaves made of many small, narrow leaflets.
    Scarlet, beak-shaped flowers are followed by swollen, papery pods like small balloons.
  fr: Arbrisseau souple d'environ 1 m, à feuilles vert argenté faites de nombreuses petites folioles
    étroites. Des fleurs écarlates en forme de bec donnent des gousses gonflées comme de petits ballons.
  sw: Kichaka laini cha karibu mita 1, chenye majani ya kijani-fedha yenye vijani vingi vyembamba.
    Maua mekundu kama mdomo wa ndege hufuatwa na maganda yaliyovimba kama vibofu vidogo.
  pt: Arbusto tenro de cerca de 1 m, com folhas verde-prateadas feitas de muitos folíolos estreitos.
    As flores escarlates, em forma de bico, dão vagens inchadas como pequenos balões.
toxicity: caution
hazards:
  - text:
      en: A trial in healthy adults found no toxic effects. But in a trial in adults with HIV, those
        who took it had a greater burden of infection, including two cases of tuberculosis.
      fr: Un essai chez des adultes en bonne santé n'a pas trouvé d'effet toxique. Mais dans un essai
        chez des adultes vivant avec le VIH, ceux qui en prenaient ont eu davantage d'infections,
        dont deux tuberculoses.
      sw: Jaribio kwa watu wazima wenye afya halikuona madhara ya sumu. Lakini katika jaribio kwa
        watu wenye VVU, walioitumia walilemewa zaidi na maambukizi, vikiwemo visa viwili vya kifua
        kikuu.
      pt: Um ensaio em adultos saudáveis não encontrou efeitos tóxicos. Mas num ensaio em adultos
        com VIH, quem a tomou teve mais infeções, incluindo dois casos de tuberculose.
    sources:
      sahp2023: chapter 15, section 8.3
  - text:
      en: It can cause diarrhoea, a dry mouth and dizziness. High doses may bring sweating and vomiting.
      fr: Il peut causer diarrhée, bouche sèche et vertiges. À forte dose, il peut faire transpirer
        et vomir.
      sw: Inaweza kusababisha kuhara, kinywa kukauka na kizunguzungu. Kiasi kikubwa kinaweza kuleta
        jasho na kutapika.
      pt: Pode causar diarreia, boca seca e tonturas. Doses altas podem provocar suores e vómitos.
    sources:
      mskcc_sutherlandia: Side effects
uses:
  - conditions: [loss_of_appetite, indigestion, stomach_pain]
    evidence: traditional
    text:
      en: In South Africa a little is taken before meals to wake the appetite and settle the stomach.
      fr: En Afrique du Sud, on en prend un peu avant les repas pour ouvrir l'appétit et calmer l'estomac.
      sw: Nchini Afrika Kusini, kiasi kidogo hunywewa kabla ya mlo kuamsha hamu ya kula na kutuliza
        tumbo.
      pt: Na África do Sul, toma-se um pouco antes das refeições para abrir o apetite e acalmar o
        estômago.
    sources:
      sahp2023: chapter 15, section 6
      duke: ETHNO=77913, 51040
  - conditions: [anxiety]
    evidence: traditional
    text:
      en: It is known as a mild calming remedy for stress and worry.
      fr: Il est connu comme un calmant léger contre le stress et l'inquiétude.
      sw: Inajulikana kama kitulizo chepesi cha msongo wa mawazo na wasiwasi.
      pt: É conhecida como calmante ligeiro para o stress e a ansiedade.
    sources:
      sahp2023: chapter 15, section 6
  - conditions: [wound, fever]
    evidence: traditional
    text:
      en: The Nama and Khoi-San peoples used it to wash wounds and bring down fever.
      fr: Les Nama et les Khoi-San s'en servaient pour laver les plaies et faire baisser la fièvre.
      sw: Wanama na Wakhoisan waliitumia kuosha vidonda na kushusha homa.
      pt: Os povos Nama e Khoi-San usavam-na para lavar feridas e baixar a febre.
    sources:
      sahp2023: chapter 15, section 6
  - conditions: [cancer, hiv, diabetes]
    evidence: traditional
    text:
      en: It has been taken for cancer, diabetes and HIV. In a 24-week trial it changed neither the
        CD4 count nor the amount of HIV in the blood.
      fr: Il a été pris contre le cancer, le diabète et le VIH. Dans un essai de 24 semaines, il n'a
        changé ni le taux de CD4 ni la quantité de virus dans le sang.
      sw: Imetumiwa kwa saratani, kisukari na VVU. Katika jaribio la wiki 24 haikubadilisha idadi
        ya CD4 wala wingi wa virusi katika damu.
      pt: Tem sido tomada para cancro, diabetes e VIH. Num ensaio de 24 semanas, não alterou os CD4
        nem a quantidade de vírus no sangue.
    sources:
      sahp2023: chapter 15, section 6 and 8.3
      duke: ETHNO=9482
preparations:
  - conditions: [wound]
    part: whole_plant
    method: decoction
    route: external
    text:
      en: The plant is boiled in water, and the liquid is used as a wash for wounds.
      fr: On fait bouillir la plante dans l'eau et le liquide sert à laver les plaies.
      sw: Mmea huchemshwa katika maji, na maji hayo hutumiwa kuosha vidonda.
      pt: Ferve-se a planta em água e o líquido serve para lavar feridas.
    sources:
      sahp2023: chapter 15, section 6
contraindications:
  - topic: pregnancy
    level: contraindicated
    sources:
      mskcc_sutherlandia: Do not take if
interactions:
  - drug_class: antiretrovirals
    effect: interaction
    text:
      en: In 12 healthy men it cut the level of atazanavir by about 20%, which could weaken HIV treatment.
        Do not combine them.
      fr: Chez 12 hommes en bonne santé, il a réduit d'environ 20 % le taux d'atazanavir, ce qui pourrait
        affaiblir le traitement du VIH. Ne les associez pas.
      sw: Kwa wanaume 12 wenye afya ilishusha kiwango cha atazanavir kwa karibu asilimia 20, jambo
        linaloweza kudhoofisha matibabu ya VVU. Usizichanganye.
      pt: Em 12 homens saudáveis, baixou cerca de 20% o nível de atazanavir, o que pode enfraquecer
        o tratamento do VIH. Não os junte.
    sources:
      muller2013: Abstract
  - drug_class: tuberculosis_medicines
    effect: possible_interaction
    text:
      en: Two people who took it with isoniazid, a medicine that prevents tuberculosis, still developed
        the disease.
      fr: Deux personnes qui le prenaient avec l'isoniazide, un médicament qui prévient la tuberculose,
        ont quand même eu la maladie.
      sw: Watu wawili walioitumia pamoja na isoniazid, dawa ya kuzuia kifua kikuu, bado walipata ugonjwa
        huo.
      pt: Duas pessoas que a tomaram com isoniazida, um medicamento que previne a tuberculose, tiveram
        a doença mesmo assim.
    sources:
      sahp2023: chapter 15, section 8.3
  - drug_class: antidiabetics
    effect: possible_interaction
    text:
      en: It may interact with insulin and other diabetes medicines.
      fr: Il pourrait interagir avec l'insuline et les autres médicaments du diabète.
      sw: Huenda ikaingiliana na insulini na dawa nyingine za kisukari.
      pt: Pode interagir com a insulina e outros medicamentos para a diabetes.
    sources:
      sahp2023: chapter 15, section 8.3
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
      mills2005: Abstract
      mskcc_sutherlandia: Do not take if
literature:
  muller2013:
    short_name: Müller 2013
    citation: Müller AC, Skinner MF, Kanfer I. Effect of the African traditional medicine, Sutherlandia
      frutescens, on the bioavailability of the antiretroviral protease inhibitor, atazanavir. Evid
      Based Complement Alternat Med 2013:324618
    url: https://doi.org/10.1155/2013/324618
  mills2005:
    short_name: Mills 2005
    citation: Mills E et al. Impact of African herbal medicines on antiretroviral metabolism. AIDS
      2005;19(1)
    url: https://www.semanticscholar.org/paper/451e6b5b70889de408c0abca6f7fc97b69ce7701
  mskcc_sutherlandia:
    short_name: Memorial Sloan Kettering
    citation: Memorial Sloan Kettering Cancer Center. Sutherlandia frutescens
    url: https://www.mskcc.org/cancer-care/integrative-medicine/herbs/sutherlandia-frutescens
review:
  status: model_written
