scientific_name: Catharanthus roseus
family: Apocynaceae
synonyms: [Vinca rosea, Lochnera rosea]
regions: [north, west, central, east, southern]
local_names:
  en:
    Madagascar periwinkle: usda_plants
    rose periwinkle: pfaf
    periwinkle: unverified
    vinca: pfaf
  fr:
    pervenche de Madagascar: unverified
  pt:
    vinca-de-Madagáscar: unverified
    beijo-de-mulata: unverified
  mg:
    vonenina: wiktionary2023
summary:
  en: A garden flower from Madagascar that gives hospitals two cancer drugs. The plant itself is poisonous and is no home treatment.
  fr: Une fleur de jardin venue de Madagascar, dont on tire deux médicaments contre le cancer. La plante elle-même est toxique et n'est pas un remède maison.
  sw: Ua la bustani kutoka Madagaska linalotoa dawa mbili za saratani za hospitali. Mmea wenyewe una sumu na si tiba ya nyumbani.
  pt: Flor de jardim de Madagáscar, da qual se tiram dois medicamentos contra o cancro. A planta em si é venenosa e não é remédio caseiro.
features:
  en: A low, bushy plant with glossy oval leaves in pairs, each with a pale midrib. The flat flowers have five pink or white petals, often with a darker eye, and bloom all year.
  fr: Petite plante buissonnante à feuilles ovales et luisantes, par paires, à nervure claire. Les fleurs plates ont cinq pétales roses ou blancs, souvent un œil plus foncé, et durent toute l'année.
  sw: Mmea mfupi wenye majani ya umbo la yai yanayong'aa, mawili mawili, yenye mshipa mweupe katikati. Maua bapa yana petali tano za waridi au nyeupe, mara nyingi na kitovu kilichokolea.
  pt: Planta baixa e ramosa, de folhas ovais e brilhantes, aos pares, com nervura clara. As flores achatadas têm cinco pétalas rosadas ou brancas, muitas vezes com o centro mais escuro.
toxicity: poisonous
hazards:
  - text:
      en: The whole plant is poisonous. A woman with liver disease took it for five days; her body stopped making blood cells and she spent 48 days in hospital.
      fr: Toute la plante est toxique. Une femme malade du foie en a pris cinq jours ; son corps a cessé de fabriquer les cellules du sang et elle a passé 48 jours à l'hôpital.
      sw: Mmea mzima una sumu. Mwanamke mwenye ugonjwa wa ini aliutumia siku tano; mwili wake ukaacha kutengeneza seli za damu na akalazwa siku 48.
      pt: Toda a planta é venenosa. Uma mulher doente do fígado tomou-a durante cinco dias; o corpo deixou de produzir células do sangue e ela passou 48 dias no hospital.
    sources:
      wu2004: Abstract
      tppt: P476
      cpcs: toxic plant table
  - text:
      en: In another patient the juice was followed by fever, jaundice, stomach ulcers and numb legs.
      fr: Chez une autre patiente, le jus a été suivi de fièvre, de jaunisse, d'ulcères de l'estomac et de jambes engourdies.
      sw: Mgonjwa mwingine aliyekunywa maji yake alipata homa, manjano, vidonda vya tumbo na ganzi miguuni.
      pt: Noutra doente, ao sumo seguiram-se febre, icterícia, úlceras do estômago e pernas dormentes.
    sources:
      cholangitis2024: Abstract
uses:
  - conditions: [diabetes, cancer]
    evidence: traditional
    text:
      en: It has been taken for diabetes in South Africa and for tumours in Madagascar. The cancer drugs vincristine and vinblastine are purified from it and given in chemotherapy.
      fr: On l'a prise contre le diabète en Afrique du Sud et contre les tumeurs à Madagascar. La vincristine et la vinblastine en sont extraites, purifiées, pour la chimiothérapie.
      sw: Umetumiwa kwa kisukari nchini Afrika Kusini na kwa uvimbe nchini Madagaska. Dawa za vincristine na vinblastine husafishwa kutoka kwake kwa ajili ya tibakemikali.
      pt: Foi tomada para a diabetes na África do Sul e para tumores em Madagáscar. A vincristina e a vimblastina são purificadas dela para a quimioterapia.
    sources:
      duke: ETHNO=15990, 68330, 53217
      pfaf: LatinName=Catharanthus+roseus; medicinal uses
contraindications:
  - topic: pregnancy
    level: contraindicated
    note:
      en: It is reported to bring on menstrual bleeding.
      fr: Elle est réputée déclencher les règles.
      sw: Imeripotiwa kuwa huchochea damu ya hedhi.
      pt: Há relatos de que provoca a menstruação.
    sources:
      duke: ETHNO=21596
  - topic: liver_disease
    level: contraindicated
    note:
      en: A weak liver may clear the poison too slowly.
      fr: Un foie affaibli peut éliminer le poison trop lentement.
      sw: Ini dhaifu linaweza kuchelewa kuondoa sumu.
      pt: Um fígado fraco pode eliminar o veneno devagar demais.
    sources:
      wu2004: Abstract
interactions:
  - drug_class: liver_metabolised_medicines
    effect: possible_interaction
    text:
      en: Medicines that the liver breaks down in the same way may make the plant more toxic.
      fr: Les médicaments que le foie transforme de la même façon peuvent rendre la plante plus toxique.
      sw: Dawa zinazochakatwa na ini kwa njia ileile zinaweza kuongeza sumu ya mmea huu.
      pt: Medicamentos que o fígado transforma da mesma forma podem tornar a planta mais tóxica.
    sources:
      wu2004: Abstract
literature:
  wu2004:
    short_name: Wu 2004
    citation: Wu ML, Deng JF, Wu JC, Fan FS, Yang CF. Severe bone marrow depression induced by an anticancer herb Cantharanthus roseus. J Toxicol Clin Toxicol 2004. PMID 15462162.
  cholangitis2024:
    short_name: BMC 2024
    citation: Catharanthus roseus intoxication mimicking acute cholangitis. BMC, 2024.
    url: https://doi.org/10.1186/s12906-024-04441-1
review:
  status: model_written
