scientific_name: Aframomum melegueta
family: Zingiberaceae
regions: [west, central]
local_names:
  en:
    alligator pepper: inegbenebor2009
    grains of paradise: nwaehujor
    melegueta pepper: usda_plants
    Guinea grains: duke
  fr:
    maniguette: wikidata2016
    graine de paradis: unverified
    poivre de Guinée: unverified
  pt:
    pimenta-da-guiné: wikidata2016
    grãos-do-paraíso: unverified
  yo:
    ataare: unverified
    atare: unverified
  ig:
    ose oji: unverified
  ha:
    citta: wiktionary2023
  ak:
    fom wisa: unverified
    efom wisa: unverified
  ln:
    mondongo: unverified
summary:
  en: These hot seeds are a West African spice, shared at ceremonies and added to many remedies. Large
    amounts may endanger a pregnancy.
  fr: Ces graines piquantes sont une épice d'Afrique de l'Ouest, partagée lors des cérémonies et ajoutée
    à de nombreux remèdes. En grande quantité, elles peuvent menacer une grossesse.
  sw: Mbegu hizi kali ni kiungo cha Afrika Magharibi, hugawiwa kwenye sherehe na kuongezwa katika
    dawa nyingi. Kiasi kikubwa kinaweza kuhatarisha mimba.
  pt: Estas sementes picantes são uma especiaria da África Ocidental, partilhada em cerimónias e juntada
    a muitos remédios. Em grande quantidade podem pôr a gravidez em risco.
features:
  en: A ginger-like plant with narrow leaves in two rows on reedy stems. Pale pink trumpet flowers
    open at ground level. The red pods dry brown and hold many small, shiny brown seeds.
  fr: Plante proche du gingembre, aux feuilles étroites sur deux rangs. Des fleurs rose pâle en trompette
    s'ouvrent au ras du sol. Les capsules rouges brunissent en séchant et renferment de nombreuses
    petites graines brunes et brillantes.
  sw: Mmea unaofanana na tangawizi, wenye majani membamba katika safu mbili. Maua ya waridi hafifu
    kama tarumbeta huchanua karibu na ardhi. Matunda mekundu huwa kahawia yakikauka, na yana mbegu
    nyingi ndogo zinazong'aa.
  pt: Planta parecida com o gengibre, de folhas estreitas em duas filas. As flores rosa-claras, em
    trombeta, abrem junto ao chão. As cápsulas vermelhas ficam castanhas ao secar e guardam muitas
    sementes pequenas e brilhantes.
toxicity: caution
hazards:
  - text:
      en: A strong seed extract damaged the liver of rats. The plant is also recorded as a fish poison.
      fr: Un extrait concentré de graines a abîmé le foie de rats. La plante est aussi citée comme
        poison de pêche.
      sw: Dawa kali iliyotolewa kwenye mbegu iliharibu ini la panya. Mmea huu pia umerekodiwa kama
        sumu ya samaki.
      pt: Um extrato forte das sementes lesou o fígado de ratos. A planta também está registada como
        veneno de pesca.
    sources:
      nwaehujor: Abstract
      duke: ETHNO=74744
uses:
  - conditions: [indigestion, flatulence]
    evidence: traditional
    text:
      en: In Egypt it is recorded as a remedy for poor digestion and wind.
      fr: En Égypte, elle est citée contre la mauvaise digestion et les gaz.
      sw: Nchini Misri imerekodiwa kama dawa ya chakula kutosagika na gesi tumboni.
      pt: No Egito está registada como remédio para a má digestão e os gases.
    sources:
      duke: ETHNO=47431, 66573
  - conditions: [toothache]
    evidence: traditional
    text:
      en: Folk medicine also turns to it for toothache.
      fr: La médecine populaire y recourt aussi contre le mal de dents.
      sw: Tiba ya jadi huitumia pia kwa maumivu ya jino.
      pt: A medicina popular recorre a ela também para a dor de dentes.
    sources:
      duke: ETHNO=51278
  - conditions: [malaria, dysentery, sexual_dysfunction]
    evidence: traditional
    text:
      en: Records from Egypt mention malaria and dysentery, and one from Liberia mentions sexual strength.
      fr: Des relevés d'Égypte citent le paludisme et la dysenterie, et un relevé du Liberia la vigueur
        sexuelle.
      sw: Kumbukumbu za Misri zinataja malaria na kuhara damu, na ya Liberia inataja nguvu za tendo
        la ndoa.
      pt: Registos do Egito referem a malária e a disenteria, e um da Libéria refere o vigor sexual.
    sources:
      duke: ETHNO=32785, 19315, 64793
contraindications:
  - topic: pregnancy
    level: contraindicated
    note:
      en: Rats fed the seeds in early pregnancy had no young.
      fr: Des rates nourries de ces graines en début de gestation n'ont eu aucun petit.
      sw: Panya waliolishwa mbegu hizi mwanzoni mwa mimba hawakuzaa.
      pt: Ratas alimentadas com as sementes no início da gestação não tiveram crias.
    sources:
      inegbenebor2009: Abstract
literature:
  inegbenebor2009:
    short_name: Inegbenebor 2009
    citation: Inegbenebor U et al. Effect of alligator pepper (Zingiberaceae Aframomum melegueta)
      on first trimester pregnancy in Sprague Dawley rats. Niger J Physiol Sci 2009;24(2):161-164
    url: https://www.researchgate.net/publication/42109824
  nwaehujor:
    short_name: Nwaehujor et al.
    citation: Nwaehujor CO et al. Hepatotoxicity of methanol seed extract of Aframomum melegueta (grains
      of paradise) in Sprague-Dawley rats
    url: https://pubs.sciepub.com/ajbr/2/4/1/index.html
review:
  status: model_written
