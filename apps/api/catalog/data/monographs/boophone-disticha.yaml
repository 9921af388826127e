scientific_name: Boophone disticha
family: Amaryllidaceae
synonyms: [Boophane disticha, Buphane disticha]
regions: [central, east, southern]
local_names:
  en:
    poison bulb: unverified
    sore-eye flower: grocotts2018
    bushman poison bulb: unverified
    tumbleweed: unverified
  af:
    gifbol: unverified
    seeroogblom: unverified
  zu:
    incotho: unverified
    incwadi: grocotts2018
  xh:
    ishwadi: unverified
  st:
    leshoma: unverified
  sn:
    munzepete: unverified
summary:
  en: A large grassland bulb, once used as arrow poison. Remedies made from it have killed people.
  fr: Un gros bulbe des savanes, autrefois poison de flèches. Des remèdes qui en contenaient ont tué.
  sw: Tunguu kubwa la mbugani lililotumiwa zamani kama sumu ya mishale. Dawa zilizotengenezwa kwalo
    zimeua watu.
  pt: Um grande bolbo das savanas, outrora veneno de flechas. Remédios feitos com ele já mataram pessoas.
features:
  en: The big bulb sits partly above the ground, wrapped in many papery scales. Grey-green, often
    wavy leaves spread in one flat fan. A ball of pink to red flowers dries into a spiky head that
    rolls away in the wind.
  fr: Le gros bulbe sort en partie du sol, enveloppé de nombreuses écailles comme du papier. Les feuilles
    gris-vert, souvent ondulées, forment un éventail plat. La boule de fleurs roses à rouges sèche
    et roule au vent.
  sw: Tunguu kubwa hutokeza juu ya ardhi, likifunikwa na maganda mengi kama karatasi. Majani ya kijivu-kijani
    hujipanga kama kipepeo bapa. Mpira wa maua ya waridi au mekundu hukauka na kubingirishwa na upepo.
  pt: O grande bolbo fica em parte fora do chão, envolto em muitas escamas como papel. As folhas verde-acinzentadas,
    muitas vezes onduladas, abrem em leque. A bola de flores rosadas ou vermelhas seca e rola com
    o vento.
similar_species:
  - scientific_name: Hypoxis hemerocallidea
    difference:
      en: African potato has hairy leaves in three rows, yellow star flowers and a solid, dark corm
        underground. Poison bulb has smooth leaves in a flat fan and a bulb of papery layers.
      fr: La pomme de terre africaine a des feuilles poilues sur trois rangs, des fleurs jaunes en
        étoile et un tubercule plein et sombre. Boophone a des feuilles lisses en éventail et un bulbe
        en couches de papier.
      sw: Hypoxis ina majani yenye manyoya katika safu tatu, maua ya njano kama nyota na kiazi kigumu
        cheusi. Boophone ina majani laini kama kipepeo na tunguu lenye maganda kama karatasi.
      pt: A batata-africana tem folhas peludas em três filas, flores amarelas em estrela e um tubérculo
        maciço e escuro. A Boophone tem folhas lisas em leque e um bolbo de camadas como papel.
toxicity: poisonous
hazards:
  - text:
      en: The plant is extremely poisonous. It makes people see things that are not there, and several
        have died after taking it as traditional medicine. The pollen irritates the eyes.
      fr: La plante est extrêmement toxique. Elle donne des hallucinations, et plusieurs personnes
        sont mortes après l'avoir prise comme remède. Le pollen irrite les yeux.
      sw: Mmea huu una sumu kali mno. Humfanya mtu aone vitu visivyokuwepo, na watu kadhaa wamekufa
        baada ya kuutumia kama dawa. Chavua yake huwasha macho.
      pt: A planta é extremamente venenosa. Causa alucinações, e várias pessoas morreram depois de
        a tomar como remédio. O pólen irrita os olhos.
    sources:
      grocotts2018: Importance
      duke: ETHNO=38473
uses:
  - conditions: [wound]
    evidence: traditional
    text:
      en: In Lesotho it has been used at circumcision.
      fr: Au Lesotho, elle a servi lors de la circoncision.
      sw: Nchini Lesotho umetumiwa wakati wa tohara.
      pt: No Lesoto foi usada na circuncisão.
    sources:
      duke: ETHNO=67067
literature:
  grocotts2018:
    short_name: Grocott's Mail 2018
    citation: A poisonous book. Grocott's Mail (newspaper), 31 August 2018.
    url: http://www.pressreader.com/south-africa/grocotts-mail/20180831/281646781009950
review:
  status: model_written
