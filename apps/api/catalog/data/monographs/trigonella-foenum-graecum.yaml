scientific_name: Trigonella foenum-graecum
family: Fabaceae
regions: [north, east]
local_names:
  en:
    fenugreek: pfaf
  fr:
    fenugrec: wiktionary2023
  sw:
    uwatu: wiktionary2023
  pt:
    feno-grego: wiktionary2023
    alforba: wiktionary2023
  ar:
    helba: who_v3
    hilba: who_v3
    halba: who_v3
  am:
    abish: unverified
  ha:
    hulba: who_v3
  so:
    xulbad: unverified
summary:
  en: Fenugreek seed is a spice and a favourite North African remedy for a poor appetite. It stimulates the womb and lowers blood sugar, so it is unsafe in pregnancy and needs care with diabetes medicines.
  fr: 'La graine de fenugrec est une épice et un remède apprécié en Afrique du Nord contre le manque d’appétit. Elle stimule l’utérus et fait baisser la glycémie : elle est dangereuse pendant la grossesse et demande de la prudence avec les antidiabétiques.'
  sw: Mbegu za uwatu ni kiungo na dawa inayopendwa Afrika Kaskazini kwa kukosa hamu ya kula. Huchochea mji wa mimba na hushusha sukari, hivyo si salama kwa mjamzito na zinahitaji tahadhari pamoja na dawa za kisukari.
  pt: A semente de feno-grego é um tempero e um remédio apreciado no Norte de África para a falta de apetite. Estimula o útero e baixa o açúcar, por isso é perigosa na gravidez e pede cuidado com medicamentos da diabetes.
features:
  en: An upright herb up to 60 cm tall, with leaves of three small leaflets like clover. Small cream flowers give long, thin pods with a beak. The hard, yellow-brown seeds are angular, have a groove and smell of curry.
  fr: Herbe dressée atteignant 60 cm, aux feuilles à trois folioles comme le trèfle. De petites fleurs crème donnent de longues gousses fines terminées en bec. Les graines dures, jaune-brun, sont anguleuses, marquées d’un sillon et sentent le curry.
  sw: Mmea unaosimama hadi sm 60, wenye majani ya vijani vitatu vidogo. Maua madogo ya rangi ya maziwa huzaa maganda marefu membamba yenye ncha. Mbegu ngumu za njano-kahawia zina pembe na mfereji, na hunukia kama bizari.
  pt: Erva direita com até 60 cm e folhas de três folíolos, como o trevo. Pequenas flores creme dão vagens compridas e finas, com bico. As sementes duras, castanho-amareladas, são angulosas, têm um sulco e cheiram a caril.
toxicity: caution
hazards:
  - text:
      en: Eating the seed or breathing its powder can cause allergy, with wheezing, a swollen face or fainting. A five-week-old baby lost consciousness after drinking the tea.
      fr: 'Manger la graine ou respirer sa poudre peut causer une allergie : sifflements, visage enflé ou évanouissement. Un bébé de cinq semaines a perdu connaissance après avoir bu la tisane.'
      sw: 'Kula mbegu au kuvuta unga wake kunaweza kuleta mzio: kupumua kwa shida, kuvimba uso au kuzirai. Mtoto wa wiki tano alipoteza fahamu baada ya kunywa chai yake.'
      pt: Comer a semente ou respirar o pó pode causar alergia, com pieira, cara inchada ou desmaio. Um bebé de cinco semanas perdeu os sentidos depois de beber o chá.
    sources:
      who_v3: 'Semen Trigonellae Foenugraeci: Adverse reactions'
  - text:
      en: It can cause gas and diarrhoea. The seed contains soap-like substances, so large amounts are unwise.
      fr: 'Il peut donner des gaz et la diarrhée. La graine contient des saponines : évitez les grandes quantités.'
      sw: Unaweza kuleta gesi na kuhara. Mbegu zina kemikali zinazofanana na sabuni, hivyo epuka kiasi kikubwa.
      pt: Pode causar gases e diarreia. A semente contém saponinas, por isso evite grandes quantidades.
    sources:
      pfaf: LatinName=Trigonella+foenum-graecum; Known hazards
      medicinenet_fenugreek: Safety concerns
uses:
  - conditions: [loss_of_appetite]
    parts: [seed]
    evidence: official_monograph
    text:
      en: The seed is taken to restore the appetite, often after an illness.
      fr: La graine se prend pour retrouver l’appétit, souvent après une maladie.
      sw: Mbegu hutumiwa kurudisha hamu ya kula, mara nyingi baada ya ugonjwa.
      pt: A semente toma-se para recuperar o apetite, muitas vezes depois de uma doença.
    sources:
      who_v3: 'Semen Trigonellae Foenugraeci: Medicinal uses'
      pfaf: LatinName=Trigonella+foenum-graecum; Medicinal uses
  - conditions: [skin_complaints, boil]
    parts: [seed]
    evidence: official_monograph
    text:
      en: A paste of the ground seed is laid on inflamed skin and boils.
      fr: Une pâte de graines moulues se pose sur la peau enflammée et les furoncles.
      sw: Uji mzito wa mbegu zilizosagwa huwekwa kwenye ngozi iliyovimba na majipu.
      pt: Uma papa de semente moída põe-se na pele inflamada e nos furúnculos.
    sources:
      who_v3: 'Semen Trigonellae Foenugraeci: Medicinal uses'
      pfaf: LatinName=Trigonella+foenum-graecum; Medicinal uses
  - conditions: [indigestion, diarrhoea]
    parts: [seed]
    evidence: traditional
    text:
      en: In Sudan it is a remedy for indigestion and diarrhoea.
      fr: Au Soudan, c’est un remède contre l’indigestion et la diarrhée.
      sw: Nchini Sudan ni dawa ya kuvimbiwa na kuhara.
      pt: No Sudão é remédio para a má digestão e a diarreia.
    sources:
      duke: ETHNO=20556, 17126
      who_v3: 'Semen Trigonellae Foenugraeci: Medicinal uses'
  - conditions: [diabetes, high_cholesterol]
    parts: [seed]
    evidence: clinical_data
    text:
      en: It has been studied as an addition to medical treatment for diabetes and high cholesterol, not as a replacement.
      fr: Il a été étudié en complément du traitement médical du diabète et de l’excès de cholestérol, pas pour le remplacer.
      sw: Umetafitiwa kama nyongeza ya matibabu ya kisukari na lehemu nyingi, si kama mbadala.
      pt: Foi estudado como complemento do tratamento médico da diabetes e do colesterol alto, não como substituto.
    sources:
      who_v3: 'Semen Trigonellae Foenugraeci: Medicinal uses'
  - conditions: [low_milk_supply]
    parts: [seed]
    evidence: traditional
    text:
      en: Tradition gives it to mothers to increase their milk, but its safety while breastfeeding is not known.
      fr: La tradition le donne aux mères pour augmenter leur lait, mais on ignore s’il est sans danger pendant l’allaitement.
      sw: Kijadi hupewa akina mama kuongeza maziwa, lakini usalama wake wakati wa kunyonyesha haujulikani.
      pt: A tradição dá-o às mães para aumentar o leite, mas não se sabe se é seguro na amamentação.
    sources:
      who_v3: 'Semen Trigonellae Foenugraeci: Medicinal uses'
      medicinenet_fenugreek: Special precautions
preparations:
  - conditions: [loss_of_appetite]
    part: seed
    method: maceration
    route: internal
    text:
      en: Soak 0.5 g of cut seed in 150 ml of cold water for 3 hours.
      fr: Faites tremper 0,5 g de graines coupées dans 150 ml d’eau froide pendant 3 heures.
      sw: Loweka gramu 0.5 ya mbegu zilizokatwa katika ml 150 za maji baridi kwa saa 3.
      pt: Deixe 0,5 g de semente cortada em 150 ml de água fria durante 3 horas.
    sources:
      who_v3: 'Semen Trigonellae Foenugraeci: Posology'
  - conditions: [skin_complaints]
    part: seed
    method: poultice
    route: external
    text:
      en: For the skin, stir 50 g of powdered seed into 1 litre of hot water to make a soft paste.
      fr: Pour la peau, mélangez 50 g de poudre de graines à 1 litre d’eau chaude pour obtenir une pâte molle.
      sw: Kwa ngozi, koroga gramu 50 za unga wa mbegu katika lita 1 ya maji moto kupata uji mzito.
      pt: Para a pele, misture 50 g de semente em pó em 1 litro de água quente até formar uma papa.
    sources:
      who_v3: 'Semen Trigonellae Foenugraeci: Posology'
doses:
  - conditions: [loss_of_appetite]
    part: seed
    route: internal
    text:
      en: About 6 g of cut or crushed seed by mouth, in all, in one day.
      fr: Environ 6 g de graines coupées ou écrasées par la bouche, en tout, sur une journée.
      sw: Takribani gramu 6 za mbegu zilizokatwa au kupondwa kwa kumeza, kwa jumla, katika siku moja.
      pt: Cerca de 6 g de semente cortada ou esmagada, pela boca, ao todo, num dia.
    sources:
      who_v3: 'Semen Trigonellae Foenugraeci: Posology'
contraindications:
  - topic: pregnancy
    level: contraindicated
    note:
      en: The seeds stimulate the womb.
      fr: Les graines stimulent l’utérus.
      sw: Mbegu huchochea mji wa mimba.
      pt: As sementes estimulam o útero.
    sources:
      who_v3: 'Semen Trigonellae Foenugraeci: Contraindications'
      duke: ETHNO=70106
  - topic: breastfeeding
    level: contraindicated
    sources:
      medicinenet_fenugreek: Special precautions
    note:
      en: This concerns its use as a medicine.
      fr: Cela concerne son usage comme remède.
      sw: Hili linahusu matumizi yake kama dawa.
      pt: Refere-se ao seu uso como remédio.
  - topic: children
    level: contraindicated
    sources:
      medicinenet_fenugreek: Special precautions
    note:
      en: This concerns its use as a medicine.
      fr: Cela concerne son usage comme remède.
      sw: Hili linahusu matumizi yake kama dawa.
      pt: Refere-se ao seu uso como remédio.
  - topic: diabetes
    level: caution
    sources:
      medicinenet_fenugreek: Special precautions
    note:
      en: This concerns its use as a medicine.
      fr: Cela concerne son usage comme remède.
      sw: Hili linahusu matumizi yake kama dawa.
      pt: Refere-se ao seu uso como remédio.
  - topic: allergy
    level: contraindicated
    note:
      en: People who are allergic to groundnuts or chickpeas may react to it too.
      fr: Les personnes allergiques à l’arachide ou au pois chiche peuvent aussi y réagir.
      sw: Wenye mzio wa karanga au dengu wanaweza pia kudhurika.
      pt: Quem tem alergia ao amendoim ou ao grão-de-bico também pode reagir.
    sources:
      who_v3: 'Semen Trigonellae Foenugraeci: Contraindications'
      sfda_fenugreek: Article
  - topic: surgery
    level: contraindicated
    note:
      en: Stop at least 2 weeks before an operation, because it may increase bleeding.
      fr: Arrêtez au moins 2 semaines avant une opération, car il peut augmenter les saignements.
      sw: Acha angalau wiki 2 kabla ya upasuaji, kwa kuwa unaweza kuongeza kuvuja damu.
      pt: Pare pelo menos 2 semanas antes de uma operação, pois pode aumentar o sangramento.
    sources:
      sfda_fenugreek: Article
interactions:
  - drug_class: antidiabetics
    effect: possible_interaction
    text:
      en: With diabetes tablets or insulin, blood sugar may fall too low. Combine them only under medical supervision.
      fr: Avec des comprimés contre le diabète ou de l’insuline, la glycémie peut trop baisser. Ne les associez que sous suivi médical.
      sw: Pamoja na vidonge vya kisukari au insulini, sukari inaweza kushuka mno. Vitumie pamoja chini ya uangalizi wa daktari tu.
      pt: Com comprimidos da diabetes ou insulina, o açúcar pode baixar demais. Junte-os só com vigilância médica.
    sources:
      who_v3: 'Semen Trigonellae Foenugraeci: Drug interactions'
      pfaf: LatinName=Trigonella+foenum-graecum; Known hazards
  - drug_class: anticoagulants
    effect: possible_interaction
    text:
      en: The blood of one woman on warfarin clotted too slowly while she took fenugreek together with another herb, boldo.
      fr: Chez une femme sous warfarine, le sang coagulait trop lentement quand elle prenait du fenugrec avec une autre plante, le boldo.
      sw: Damu ya mwanamke mmoja aliyetumia warfarin iliganda polepole mno alipotumia uwatu pamoja na mmea mwingine, boldo.
      pt: O sangue de uma mulher que tomava varfarina coagulou devagar demais quando ela tomou feno-grego com outra planta, o boldo.
    sources:
      lambert2001: Abstract
  - drug_class: antidepressants
    effect: possible_interaction
    text:
      en: It may change the effect of antidepressants of the MAO inhibitor kind.
      fr: Il peut modifier l’effet des antidépresseurs de type IMAO.
      sw: Unaweza kubadili athari ya dawa za sonona za aina ya MAOI.
      pt: Pode alterar o efeito dos antidepressivos do tipo IMAO.
    sources:
      pfaf: LatinName=Trigonella+foenum-graecum; Known hazards
  - drug_class: oral_medicines
    effect: possible_interaction
    text:
      en: Its fibre can change how swallowed medicines are absorbed.
      fr: Ses fibres peuvent gêner l’absorption des médicaments avalés.
      sw: Nyuzinyuzi zake zinaweza kuathiri ufyonzwaji wa dawa za kumeza.
      pt: A sua fibra pode alterar a absorção dos medicamentos engolidos.
    sources:
      pfaf: LatinName=Trigonella+foenum-graecum; Known hazards
literature:
  medicinenet_fenugreek:
    short_name: MedicineNet
    citation: 'Therapeutic Research Faculty. Fenugreek: safety concerns, special precautions and warnings. MedicineNet'
    url: https://www.medicinenet.com/fenugreek-page2/supplements-vitamins.htm
  sfda_fenugreek:
    short_name: Saudi FDA, in Gulf Press
    citation: Saudi Food and Drug Authority advice on fenugreek, as reported by Gulf Press
    url: https://gulfpress.net/gulf/saudi-arabia/sfda-pregnant-women-advised-to-limit-consumption-of-fenugreek-tonic
  lambert2001:
    short_name: Lambert and Cormier 2001
    citation: Lambert JP, Cormier J. Potential interaction between warfarin and boldo-fenugreek. Pharmacotherapy 2001;21(4):509-512
review:
  status: model_written
