scientific_name: Cola nitida
family: Malvaceae
regions: [west, central]
local_names:
  en:
    kola nut: unverified
    kola: pfaf
    cola nut: pfaf
  fr:
    colatier: unverified
    noix de cola: unverified
    kola: pfaf
    cola: pfaf
  sw:
    mkola: unverified
    kola: pfaf
  pt:
    noz-de-cola: unverified
    coleira: pfaf
    cola: pfaf
  ha:
    goro: pfaf
  yo:
    obi: unverified
    obi gbanja: unverified
    gbanja: unverified
  ig:
    oji: unverified
  wo:
    guro: unverified
  bm:
    woro: unverified
  ak:
    bese: unverified
  ln:
    likasu: unverified
    makasu: unverified
summary:
  en: The kola nut is shared in welcome and chewed to stay alert. It is rich in caffeine, so it is
    not for people with high blood pressure, heart disease or ulcers.
  fr: La noix de cola s'offre en signe d'accueil et se mâche pour rester éveillé. Riche en caféine,
    elle ne convient pas en cas d'hypertension, de maladie du cœur ou d'ulcère.
  sw: Kola hugawiwa kukaribisha wageni na hutafunwa ili kuchangamka. Ina kafeini nyingi, hivyo haifai
    kwa wenye shinikizo la juu la damu, ugonjwa wa moyo au vidonda vya tumbo.
  pt: A noz-de-cola oferece-se em sinal de boas-vindas e mastiga-se para ficar desperto. É rica em
    cafeína, por isso não serve para quem tem tensão alta, doença do coração ou úlcera.
features:
  en: An evergreen forest tree with long, leathery, pointed leaves. The starry cream flowers are streaked
    with dark red. Knobbly green pods hold several large red or white seeds, each splitting into two
    halves.
  fr: Arbre de forêt toujours vert, aux longues feuilles coriaces et pointues. Les fleurs crème, en
    étoile, sont striées de rouge sombre. Des cabosses vertes bosselées renferment plusieurs grosses
    graines rouges ou blanches, qui se fendent en deux.
  sw: Mti wa msituni wenye majani marefu, magumu na yenye ncha mwaka mzima. Maua kama nyota ya rangi
    ya maziwa yana mistari myekundu. Maganda ya kijani yenye vinundu yana mbegu kubwa kadhaa nyekundu
    au nyeupe, kila moja hugawanyika vipande viwili.
  pt: Árvore da floresta, sempre verde, de folhas compridas, rijas e pontiagudas. As flores cor de
    creme, em estrela, têm riscas vermelho-escuras. Vagens verdes e nodosas guardam várias sementes
    grandes, vermelhas ou brancas, que se abrem em duas metades.
similar_species:
  - scientific_name: Garcinia kola
    difference:
      en: Bitter kola is a different tree. Its smaller oval seed has a brown skin and does not split
        into halves.
      fr: Le petit cola est un autre arbre. Sa graine ovale, plus petite, a une peau brune et ne se
        fend pas en deux.
      sw: Kola chungu ni mti tofauti. Mbegu yake ndogo ya umbo la yai ina ganda la kahawia na haigawanyiki
        vipande viwili.
      pt: A cola-amarga é outra árvore. A semente, oval e mais pequena, tem pele castanha e não se
        abre em metades.
toxicity: caution
hazards:
  - text:
      en: Its caffeine stimulates the heart and disturbs sleep. A Californian poison centre lists
        the plant as able to cause serious poisoning.
      fr: Sa caféine excite le cœur et trouble le sommeil. Un centre antipoison de Californie classe
        la plante parmi celles qui peuvent causer une intoxication grave.
      sw: Kafeini yake huchochea moyo na kuvuruga usingizi. Kituo cha sumu cha California kinautaja
        mmea huu kuwa unaweza kuleta sumu kali.
      pt: A sua cafeína excita o coração e perturba o sono. Um centro antivenenos da Califórnia inclui
        a planta entre as que podem causar intoxicação grave.
    sources:
      pfaf: LatinName=Cola+nitida
      ema: https://www.ema.europa.eu/en/documents/herbal-monograph/final-community-herbal-monograph-cola-nitida-vent-schott-et-endl-and-its-varieties-and-cola-acuminata-p-beauv-schott-et-endl-semen_en.pdf
      cpcs: toxic plant table
uses:
  - conditions: [fatigue]
    parts: [seed]
    evidence: official_monograph
    text:
      en: It is an African remedy for exhaustion, and Europe's medicines agency accepts it for passing
        tiredness on the strength of long use.
      fr: C'est un remède africain de l'épuisement, que l'agence européenne du médicament admet contre
        la fatigue passagère en raison d'un long usage.
      sw: Ni dawa ya Kiafrika ya uchovu, na shirika la dawa la Ulaya huikubali kwa uchovu wa muda
        kwa sababu ya matumizi ya muda mrefu.
      pt: É um remédio africano para o esgotamento, que a agência europeia de medicamentos aceita
        para o cansaço passageiro devido ao uso antigo.
    sources:
      ema: https://www.ema.europa.eu/en/documents/herbal-monograph/final-community-herbal-monograph-cola-nitida-vent-schott-et-endl-and-its-varieties-and-cola-acuminata-p-beauv-schott-et-endl-semen_en.pdf
      duke: ETHNO=22865
  - conditions: [headache, diarrhoea]
    parts: [seed]
    evidence: traditional
    text:
      en: The nut has also been used for headache and diarrhoea.
      fr: La noix a aussi servi contre le mal de tête et la diarrhée.
      sw: Kola imetumiwa pia kwa maumivu ya kichwa na kuhara.
      pt: A noz também tem sido usada na dor de cabeça e na diarreia.
    sources:
      pfaf: LatinName=Cola+nitida
preparations:
  - conditions: [fatigue]
    part: seed
    method: chewed
    route: internal
    text:
      en: The nut is chewed.
      fr: La noix se mâche.
      sw: Kola hutafunwa.
      pt: A noz mastiga-se.
    sources:
      pfaf: LatinName=Cola+nitida
  - conditions: [fatigue]
    part: seed
    method: decoction
    route: internal
    text:
      en: For a drink, 1 to 3 g of powdered nut is boiled in 150 ml of water.
      fr: En boisson, on fait bouillir 1 à 3 g de noix en poudre dans 150 ml d'eau.
      sw: Kwa kinywaji, gramu 1 hadi 3 za unga wa kola huchemshwa katika ml 150 za maji.
      pt: Para beber, fervem-se 1 a 3 g de noz em pó em 150 ml de água.
    sources:
      ema: https://www.ema.europa.eu/en/documents/herbal-monograph/final-community-herbal-monograph-cola-nitida-vent-schott-et-endl-and-its-varieties-and-cola-acuminata-p-beauv-schott-et-endl-semen_en.pdf
doses:
  - conditions: [fatigue]
    part: seed
    route: internal
    text:
      en: By mouth, 1 to 3 g of powdered dried nut 3 times a day, but not before bed. See a health
        worker if tiredness lasts more than 1 week.
      fr: Par la bouche, 1 à 3 g de noix séchée en poudre 3 fois par jour, mais pas avant le coucher.
        Consultez si la fatigue dure plus de 1 semaine.
      sw: Kwa kumeza, gramu 1 hadi 3 za unga wa kola kavu mara 3 kwa siku, lakini si kabla ya kulala.
        Mwone mhudumu wa afya uchovu ukizidi wiki 1.
      pt: Por via oral, 1 a 3 g de noz seca em pó 3 vezes por dia, mas não antes de dormir. Procure
        um profissional de saúde se o cansaço durar mais de 1 semana.
    sources:
      ema: https://www.ema.europa.eu/en/documents/herbal-monograph/final-community-herbal-monograph-cola-nitida-vent-schott-et-endl-and-its-varieties-and-cola-acuminata-p-beauv-schott-et-endl-semen_en.pdf
contraindications:
  - topic: pregnancy
    level: contraindicated
    sources:
      ema: https://www.ema.europa.eu/en/documents/herbal-monograph/final-community-herbal-monograph-cola-nitida-vent-schott-et-endl-and-its-varieties-and-cola-acuminata-p-beauv-schott-et-endl-semen_en.pdf
  - topic: breastfeeding
    level: contraindicated
    sources:
      ema: https://www.ema.europa.eu/en/documents/herbal-monograph/final-community-herbal-monograph-cola-nitida-vent-schott-et-endl-and-its-varieties-and-cola-acuminata-p-beauv-schott-et-endl-semen_en.pdf
  - topic: children
    level: contraindicated
    under_age_years: 18
    sources:
      ema: https://www.ema.europa.eu/en/documents/herbal-monograph/final-community-herbal-monograph-cola-nitida-vent-schott-et-endl-and-its-varieties-and-cola-acuminata-p-beauv-schott-et-endl-semen_en.pdf
  - topic: allergy
    level: contraindicated
    sources:
      ema: https://www.ema.europa.eu/en/documents/herbal-monograph/final-community-herbal-monograph-cola-nitida-vent-schott-et-endl-and-its-varieties-and-cola-acuminata-p-beauv-schott-et-endl-semen_en.pdf
  - topic: heart_disease
    level: contraindicated
    sources:
      ema: https://www.ema.europa.eu/en/documents/herbal-monograph/final-community-herbal-monograph-cola-nitida-vent-schott-et-endl-and-its-varieties-and-cola-acuminata-p-beauv-schott-et-endl-semen_en.pdf
  - topic: hypertension
    level: contraindicated
    sources:
      ema: https://www.ema.europa.eu/en/documents/herbal-monograph/final-community-herbal-monograph-cola-nitida-vent-schott-et-endl-and-its-varieties-and-cola-acuminata-p-beauv-schott-et-endl-semen_en.pdf
  - topic: peptic_ulcer
    level: contraindicated
    sources:
      ema: https://www.ema.europa.eu/en/documents/herbal-monograph/final-community-herbal-monograph-cola-nitida-vent-schott-et-endl-and-its-varieties-and-cola-acuminata-p-beauv-schott-et-endl-semen_en.pdf
  - topic: thyroid_disease
    level: contraindicated
    note:
      en: This applies to an overactive thyroid.
      fr: Cela concerne une thyroïde trop active.
      sw: Hii inahusu tezi ya shingo inayofanya kazi kupita kiasi.
      pt: Aplica-se a uma tiroide demasiado ativa.
    sources:
      ema: https://www.ema.europa.eu/en/documents/herbal-monograph/final-community-herbal-monograph-cola-nitida-vent-schott-et-endl-and-its-varieties-and-cola-acuminata-p-beauv-schott-et-endl-semen_en.pdf
interactions:
  - drug_class: sedatives
    effect: possible_interaction
    text:
      en: Its caffeine weakens calming and sleeping medicines.
      fr: Sa caféine affaiblit les calmants et les somnifères.
      sw: Kafeini yake hudhoofisha dawa za kutuliza na za usingizi.
      pt: A sua cafeína enfraquece calmantes e medicamentos para dormir.
    sources:
      ema: https://www.ema.europa.eu/en/documents/herbal-monograph/final-community-herbal-monograph-cola-nitida-vent-schott-et-endl-and-its-varieties-and-cola-acuminata-p-beauv-schott-et-endl-semen_en.pdf
  - drug_class: antidepressants
    effect: possible_interaction
    text:
      en: Take care with antidepressants of the MAO inhibitor type.
      fr: Prudence avec les antidépresseurs de type IMAO.
      sw: Kuwa mwangalifu na dawa za sonona za aina ya MAOI.
      pt: Tenha cuidado com antidepressivos do tipo IMAO.
    sources:
      ema: https://www.ema.europa.eu/en/documents/herbal-monograph/final-community-herbal-monograph-cola-nitida-vent-schott-et-endl-and-its-varieties-and-cola-acuminata-p-beauv-schott-et-endl-semen_en.pdf
review:
  status: model_written
