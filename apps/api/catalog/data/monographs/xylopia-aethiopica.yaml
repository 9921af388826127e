scientific_name: Xylopia aethiopica
family: Annonaceae
regions: [west, central, east]
local_names:
  en:
    grains of Selim: unverified
    Ethiopian pepper: usda_plants
    African pepper: unverified
    Guinea pepper: unverified
  fr:
    poivre de Guinée: unverified
    poivre de Selim: unverified
    piment noir de Guinée: unverified
  pt:
    pimenta-da-guiné: unverified
    pimenta-de-áfrica: unverified
  ig:
    uda: unverified
  yo:
    eeru: unverified
    eeru alamo: unverified
    erunje: unverified
  ha:
    kimba: wikidata2016
  ak:
    hwentia: unverified
  wo:
    djar: unverified
    diar: unverified
  bm:
    kani fin: unverified
summary:
  en: These smoky black pods season pepper soup and are a remedy for coughs and aches. They are also used to bring on periods, so they are no medicine for a pregnant woman.
  fr: 'Ces gousses noires au parfum fumé relèvent les soupes et servent contre la toux et les douleurs. On les emploie aussi pour provoquer les règles : ce n’est pas un remède pour une femme enceinte.'
  sw: Maganda haya meusi yenye harufu ya moshi hukoleza supu na ni dawa ya kikohozi na maumivu. Hutumiwa pia kuleta hedhi, hivyo si dawa ya mjamzito.
  pt: Estas vagens pretas de aroma fumado temperam sopas e são remédio para a tosse e as dores. Também se usam para provocar a menstruação, por isso não são remédio para grávidas.
features:
  en: A straight, scented forest tree with smooth grey bark and leathery leaves. The fruits grow in bunches like many thin fingers. They dry dark brown, bumpy over the seeds, with a peppery smell.
  fr: Arbre de forêt droit et odorant, à écorce grise lisse et à feuilles coriaces. Les fruits poussent en bouquets, comme de nombreux doigts fins. Secs, ils sont brun foncé, bosselés par les graines, et sentent le poivre.
  sw: Mti wa msituni ulionyooka na wenye harufu, gome laini la kijivu na majani magumu. Matunda huota kwa vishada kama vidole vingi vyembamba. Yakikauka ni ya kahawia iliyokolea, yenye vinundu vya mbegu na harufu ya pilipili.
  pt: Árvore de floresta, direita e aromática, de casca cinzenta lisa e folhas rijas. Os frutos nascem em molhos, como muitos dedos finos. Secos, são castanho-escuros, com relevos das sementes e cheiro a pimenta.
toxicity: caution
hazards:
  - text:
      en: In Ghana the plant has been used to cause vomiting and to purge, so it can upset the stomach.
      fr: Au Ghana, la plante a servi à faire vomir et à purger ; elle peut donc déranger l’estomac.
      sw: Nchini Ghana mmea umetumiwa kutapisha na kuendesha tumbo, hivyo unaweza kuvuruga tumbo.
      pt: No Gana a planta já serviu para fazer vomitar e para purgar, por isso pode perturbar o estômago.
    sources:
      duke: ETHNO=62794, 40068
      wcups: Xylopia aethiopica (Dunal) A.Rich.
uses:
  - conditions: [cough, flatulence]
    evidence: traditional
    text:
      en: It is a widespread remedy for coughs and bronchitis, and in Ghana for gas.
      fr: C’est un remède répandu contre la toux et la bronchite et, au Ghana, contre les gaz.
      sw: Ni dawa iliyoenea ya kikohozi na mkamba, na nchini Ghana ya gesi tumboni.
      pt: É um remédio muito usado para a tosse e a bronquite e, no Gana, para os gases.
    sources:
      duke: ETHNO=14286, 8284, 66719
      fetse2016: Abstract
  - conditions: [joint_pain, headache]
    evidence: traditional
    text:
      en: Ghanaian medicine uses it for rheumatic pain and headache.
      fr: La médecine ghanéenne l’emploie contre les rhumatismes et les maux de tête.
      sw: Tiba ya Ghana huutumia kwa baridi yabisi na maumivu ya kichwa.
      pt: A medicina do Gana usa-a para o reumatismo e a dor de cabeça.
    sources:
      duke: ETHNO=41776, 1054, 82659
  - conditions: [boil, wound]
    evidence: traditional
    text:
      en: It is also used for boils and sores.
      fr: Il sert aussi contre les furoncles et les plaies.
      sw: Hutumiwa pia kwa majipu na vidonda.
      pt: Também se usa para furúnculos e feridas.
    sources:
      duke: ETHNO=82658, 45320
      fetse2016: Abstract
  - conditions: [malaria, dysentery, infertility]
    evidence: traditional
    text:
      en: Malaria, dysentery and women's infertility appear among its recorded uses.
      fr: Le paludisme, la dysenterie et la stérilité féminine figurent parmi ses usages relevés.
      sw: Malaria, kuhara damu na utasa wa wanawake ni miongoni mwa matumizi yaliyorekodiwa.
      pt: A malária, a disenteria e a infertilidade feminina constam dos usos registados.
    sources:
      fetse2016: Abstract
      duke: ETHNO=69558, 70718
contraindications:
  - topic: pregnancy
    level: contraindicated
    note:
      en: In Ghana it is used to bring on periods.
      fr: Au Ghana, il sert à provoquer les règles.
      sw: Nchini Ghana hutumiwa kuleta hedhi.
      pt: No Gana usa-se para provocar a menstruação.
    sources:
      duke: ETHNO=70111
  - topic: breastfeeding
    level: caution
    note:
      en: West African custom gives it to new mothers and babies, but custom does not show that it is safe.
      fr: La coutume ouest-africaine le donne aux accouchées et aux bébés, mais cela ne prouve pas qu’il est sans danger.
      sw: Mila ya Afrika Magharibi huwapa wazazi na watoto wachanga, lakini mila haithibitishi usalama wake.
      pt: O costume da África Ocidental dá-a a mães recentes e a bebés, mas isso não prova que seja segura.
    sources:
      sibeko2023: Tables 1C and 1D
  - topic: children
    level: caution
    note:
      en: West African custom gives it to new mothers and babies, but custom does not show that it is safe.
      fr: La coutume ouest-africaine le donne aux accouchées et aux bébés, mais cela ne prouve pas qu’il est sans danger.
      sw: Mila ya Afrika Magharibi huwapa wazazi na watoto wachanga, lakini mila haithibitishi usalama wake.
      pt: O costume da África Ocidental dá-a a mães recentes e a bebés, mas isso não prova que seja segura.
    sources:
      sibeko2023: Tables 1C and 1D
literature:
  fetse2016:
    short_name: Fetse 2016
    citation: 'Fetse JP, Kofie W, Adosraku RK. Ethnopharmacological importance of Xylopia aethiopica (Dunal) A. Rich (Annonaceae): a review. British Journal of Pharmaceutical Research 2016;11(1):1-21'
    url: https://doi.org/10.9734/BJPR/2016/24746
review:
  status: model_written
