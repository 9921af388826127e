scientific_name: Bulbine frutescens
family: Asphodelaceae
regions: [southern]
local_names:
  en:
    burn jelly plant: brinckmann2020
    bulbine: brinckmann2020
    snake flower: brinckmann2020
    cat's tail: brinckmann2020
    bulbinella: unverified
  fr:
    bulbine: unverified
  pt:
    bulbine: unverified
  zu:
    ibhucu: vanwyk2011
  af:
    balsemkopiva: unverified
    geelkatstert: unverified
summary:
  en: A South African garden succulent whose leaf jelly is first aid for small burns and cuts. Its
    healing effect has been tested in animals.
  fr: Une plante grasse des jardins d'Afrique du Sud, dont la gelée sert de premier soin aux petites
    brûlures et coupures. Son effet cicatrisant a été testé chez l'animal.
  sw: Mmea mnene wa bustani za Afrika Kusini ambao ute wa majani yake ni huduma ya kwanza kwa michomo
    na majeraha madogo. Uwezo wake wa kuponya umejaribiwa kwa wanyama.
  pt: Uma suculenta dos jardins da África do Sul, cuja geleia serve de primeiro socorro em pequenas
    queimaduras e cortes. O efeito cicatrizante foi testado em animais.
features:
  en: It forms low clumps of soft, pencil-shaped green leaves that are full of clear jelly and have
    no teeth. Thin stalks carry starry yellow or orange flowers with fluffy yellow stamens.
  fr: Elle forme des touffes basses de feuilles vertes et souples, en forme de crayon, sans dents
    et pleines de gelée claire. De fines hampes portent des fleurs en étoile, jaunes ou orange, aux
    étamines plumeuses.
  sw: Huota kwa mafungu mafupi ya majani laini ya kijani kama penseli, yasiyo na meno na yaliyojaa
    ute mweupe. Vikonyo vyembamba hubeba maua kama nyota, ya njano au chungwa, yenye stameni za manyoya.
  pt: Forma tufos baixos de folhas verdes e macias, em forma de lápis, sem dentes e cheias de geleia
    transparente. Hastes finas dão flores em estrela, amarelas ou laranja, de estames felpudos.
similar_species:
  - scientific_name: Euphorbia tirucalli
    difference:
      en: The poisonous pencil tree has green pencil-like twigs, but they bleed white milk that burns
        skin and eyes. Bulbine jelly is always clear.
      fr: L'arbre crayon, toxique, a des rameaux verts en crayon, mais il en coule un lait blanc qui
        brûle la peau et les yeux. La gelée de la bulbine est toujours claire.
      sw: Mnyaa wenye sumu una vitawi vya kijani kama penseli, lakini hutoa utomvu kama maziwa unaounguza
        ngozi na macho. Ute wa bulbine daima ni angavu kama maji.
      pt: O avelós, venenoso, tem raminhos verdes como lápis, mas deita um leite branco que queima
        a pele e os olhos. A geleia da bulbine é sempre transparente.
toxicity: not_documented
uses:
  - conditions: [wound, burn, skin_complaints]
    parts: [gel]
    evidence: traditional
    text:
      en: The gel is a common South African remedy for the skin, above all for wounds and burns. In
        a study on pigs, treated wounds began to close earlier.
      fr: Le gel est un remède sud-africain courant pour la peau, surtout les plaies et les brûlures.
        Dans une étude sur des porcs, les plaies traitées ont commencé à se refermer plus tôt.
      sw: Ute ni dawa ya kawaida ya ngozi Afrika Kusini, hasa kwa majeraha na michomo. Katika utafiti
        kwa nguruwe, majeraha yaliyopakwa yalianza kufunga mapema.
      pt: O gel é um remédio sul-africano comum para a pele, sobretudo feridas e queimaduras. Num
        estudo em porcos, as feridas tratadas começaram a fechar mais cedo.
    sources:
      pather2012: Abstract
      vanwyk2011: Species table
preparations:
  - conditions: [wound, burn, skin_complaints]
    part: gel
    method: applied
    route: external
    text:
      en: The gel from inside the leaf is spread on the skin.
      fr: Le gel de l'intérieur de la feuille s'étale sur la peau.
      sw: Ute wa ndani ya jani hupakwa kwenye ngozi.
      pt: O gel do interior da folha espalha-se na pele.
    sources:
      pather2012: Abstract
      vanwyk2011: Species table
literature:
  brinckmann2020:
    short_name: Brinckmann 2020
    citation: Brinckmann J, Brendler T. Bulbine. HerbalGram 2020;126:6-13
    url: http://cms.herbalgram.org/herbalgram/issue126/hg126-herbpro-bulbine.html
  vanwyk2011:
    short_name: Van Wyk 2011
    citation: Van Wyk B-E. The potential of South African plants in the development of new medicinal
      products. 2011
  pather2012:
    short_name: J Ethnopharmacol 2012
    citation: Bulbine natalensis and Bulbine frutescens promote cutaneous wound healing. J Ethnopharmacol
      2012;144(3):523-32. PMID 23078885
    url: https://doi.org/10.1016/j.jep.2012.09.034
review:
  status: model_written
