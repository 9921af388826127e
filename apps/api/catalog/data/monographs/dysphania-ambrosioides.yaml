scientific_name: Dysphania ambrosioides
family: Amaranthaceae
synonyms: [Chenopodium ambrosioides]
regions: [north, west, central, east, southern]
local_names:
  en:
    wormseed: pfaf
    Mexican tea: usda_plants
    epazote: pfaf
  fr:
    ansérine: badinga
    épazote: wiktionary2023
    chénopode fausse-ambroisie: moreau_fr
    thé du Mexique: unverified
  pt:
    erva-de-santa-maria: unverified
    mastruz: unverified
    erva-formigueira: unverified
  ar:
    m'khinza: badinga
    mkhinza: unverified
summary:
  en: A strong-smelling weed that is often given for fever or worms. Its tea has killed children.
  fr: Une herbe à forte odeur, souvent donnée contre la fièvre ou les vers. Sa tisane a tué des enfants.
  sw: Gugu lenye harufu kali ambalo mara nyingi hutolewa kwa homa au minyoo. Chai yake imeua watoto.
  pt: Erva de cheiro forte, muitas vezes dada para a febre ou as lombrigas. O seu chá já matou crianças.
features:
  en: An upright, branching herb with narrow leaves that have uneven teeth. Tiny green flowers crowd along leafy spikes. Crushed leaves smell sharply, like petrol or turpentine.
  fr: Herbe dressée et ramifiée, à feuilles étroites inégalement dentées. De minuscules fleurs vertes se serrent en épis feuillés. Froissée, elle sent fort l'essence ou la térébenthine.
  sw: Mmea uliosimama wenye matawi na majani membamba yenye meno yasiyolingana. Maua madogo sana ya kijani husongamana kwenye vishada. Majani yakipondwa hunuka kama petroli.
  pt: Erva ereta e ramosa, de folhas estreitas com dentes desiguais. Flores verdes minúsculas juntam-se em espigas com folhas. Esmagada, cheira muito a gasolina ou terebintina.
toxicity: poisonous
hazards:
  - text:
      en: In Morocco a baby and a girl of 10 died within 12 hours after its tea was given for fever. It attacks the brain, gut and breathing, and has also killed an adult.
      fr: Au Maroc, un bébé et une fille de 10 ans sont morts en moins de 12 heures après une tisane donnée contre la fièvre. Elle atteint le cerveau, l'intestin et la respiration, et a aussi tué un adulte.
      sw: Nchini Moroko, mtoto mchanga na msichana wa miaka 10 walikufa ndani ya saa 12 baada ya kupewa chai yake kwa homa. Hudhuru ubongo, utumbo na kupumua, na umeua pia mtu mzima.
      pt: Em Marrocos, um bebé e uma menina de 10 anos morreram em menos de 12 horas depois de um chá dado para a febre. Ataca o cérebro, o intestino e a respiração, e também já matou um adulto.
    sources:
      badinga: Abstract
      mkhinza2021: Abstract
  - text:
      en: The oil in the seeds and flowering plant causes dizziness, vomiting and fits. Touching the plant can cause a rash.
      fr: L'huile des graines et de la plante en fleurs cause vertiges, vomissements et convulsions. Le contact peut irriter la peau.
      sw: Mafuta ya mbegu na ya mmea wenye maua husababisha kizunguzungu, kutapika na degedege. Kuugusa kunaweza kuleta vipele.
      pt: O óleo das sementes e da planta em flor causa tonturas, vómitos e convulsões. O contacto pode irritar a pele.
    sources:
      pfaf: LatinName=Chenopodium+ambrosioides; known hazards
      tppt: P398
uses:
  - conditions: [fever, intestinal_worms]
    evidence: traditional
    text:
      en: It is a home remedy for fever in Morocco. It was long used against worms, until modern medicines replaced it.
      fr: C'est un remède familial contre la fièvre au Maroc. Elle a longtemps servi contre les vers, avant les médicaments modernes.
      sw: Ni dawa ya nyumbani ya homa nchini Moroko. Ulitumiwa kwa muda mrefu dhidi ya minyoo, hadi dawa za kisasa zilipochukua nafasi.
      pt: É um remédio caseiro para a febre em Marrocos. Foi muito usada contra lombrigas, até ser substituída por medicamentos modernos.
    sources:
      badinga: Abstract
      pfaf: LatinName=Chenopodium+ambrosioides; medicinal uses
contraindications:
  - topic: children
    level: contraindicated
    note:
      en: Young children are the most at risk of dying.
      fr: Les jeunes enfants risquent le plus d'en mourir.
      sw: Watoto wadogo ndio walio katika hatari zaidi ya kufa.
      pt: As crianças pequenas correm o maior risco de morrer.
    sources:
      badinga: Abstract
      mkhinza2021: Abstract
  - topic: pregnancy
    level: contraindicated
    note:
      en: It is reported to bring on menstrual bleeding.
      fr: Elle est réputée déclencher les règles.
      sw: Imeripotiwa kuwa huchochea damu ya hedhi.
      pt: Há relatos de que provoca a menstruação.
    sources:
      pfaf: LatinName=Chenopodium+ambrosioides; medicinal uses
      duke: ETHNO=70031
literature:
  badinga:
    short_name: Loulouga Badinga
    citation: 'Loulouga Badinga LPC, Mekaoui N, Karboubi L, Benjelloun Dakhala BS. Intoxication au M''khinza: à propos de deux observations. Pan Afr Med J 31:18.'
    url: https://ajol.info/index.php/pamj/article/view/207324
  mkhinza2021:
    short_name: CHU Hassan II 2021
    citation: 'L''intoxication par la Dysphania ambrosioides (M''khinza): une série de cas. Cahiers Santé Médecine Thérapeutique 2021;30(1).'
review:
  status: model_written
