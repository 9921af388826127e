scientific_name: Ziziphus mauritiana
family: Rhamnaceae
synonyms: [Zizyphus mauritiana]
regions: [west, central, east, southern]
local_names:
  en:
    Indian jujube: usda_plants
    jujube: unverified
    ber: unverified
  fr:
    jujubier: unverified
    jujube: unverified
  sw:
    mkunazi: unverified
    kunazi: unverified
  pt:
    maçaniqueira: unverified
    maçanica: unverified
  ha:
    magarya: unverified
  wo:
    sidem: unverified
  bm:
    ntomono: unverified
  sn:
    masau: unverified
    musau: unverified
  so:
    gob: wikidata2016
  am:
    qurqura: unverified
  mg:
    mokonazy: unverified
summary:
  en: This thorny tree of dry lands is best known for its small, apple-like fruit. Its medicinal uses come from folk records, which give no amounts.
  fr: Cet épineux des terres sèches est surtout connu pour son petit fruit qui rappelle la pomme. Ses usages médicinaux viennent de relevés populaires, qui ne donnent aucune quantité.
  sw: Mti huu wa miiba wa maeneo makavu unajulikana zaidi kwa kunazi zake ndogo. Matumizi yake ya dawa yanatoka katika rekodi za jadi, zisizotaja kiasi.
  pt: Esta árvore espinhosa de terras secas é conhecida sobretudo pelo pequeno fruto parecido com a maçã. Os usos medicinais vêm de registos populares, que não dão quantidades.
features:
  en: A shrub or small tree with drooping, zigzag twigs and paired thorns, one straight and one hooked. The rounded leaves have three main veins and are shiny above and white-felted below. The fruits ripen yellow to red-brown around one stone.
  fr: Arbuste ou petit arbre aux rameaux retombants en zigzag, à épines par paires, l’une droite, l’autre crochue. Les feuilles arrondies, à trois nervures, sont luisantes dessus et feutrées de blanc dessous. Les fruits, à un noyau, deviennent jaunes puis brun-rouge.
  sw: Kichaka au mti mdogo wenye vitawi vya zigizagi na miiba miwili miwili, mmoja umenyooka na mwingine wa ndoana. Majani ya mviringo yana mishipa mitatu, yanang'aa juu na ni meupe chini. Matunda yenye kokwa moja huiva kuwa ya njano hadi kahawia.
  pt: Arbusto ou pequena árvore de ramos pendentes em ziguezague e espinhos aos pares, um direito e outro em gancho. As folhas arredondadas têm três nervuras, são brilhantes por cima e brancas por baixo. Os frutos, de um caroço, ficam amarelos a castanho-avermelhados.
similar_species:
  - scientific_name: Ziziphus spina-christi
    difference:
      en: Christ's thorn has whitish twigs and leaves that are green and nearly hairless underneath.
      fr: L’épine du Christ a des rameaux blanchâtres et des feuilles vertes et presque sans poils dessous.
      sw: Ziziphus spina-christi una vitawi vyeupe na majani ya kijani yasiyo na manyoya upande wa chini.
      pt: O espinho-de-cristo tem ramos esbranquiçados e folhas verdes e quase sem pelos por baixo.
toxicity: not_documented
uses:
  - conditions: [diarrhoea, nausea]
    evidence: traditional
    text:
      en: Folk medicine uses it for diarrhoea and nausea.
      fr: La médecine populaire l’emploie contre la diarrhée et les nausées.
      sw: Tiba za jadi huutumia kwa kuhara na kichefuchefu.
      pt: A medicina popular usa-a para a diarreia e as náuseas.
    sources:
      duke: ETHNO=62931, 34564
  - conditions: [cough, insomnia]
    evidence: traditional
    text:
      en: It is also recorded for loosening a cough and for bringing sleep.
      fr: On le cite aussi pour dégager la toux et faire dormir.
      sw: Umerekodiwa pia kwa kulainisha kikohozi na kuleta usingizi.
      pt: Também está registada para soltar a tosse e ajudar a dormir.
    sources:
      duke: ETHNO=62928, 23383, 44384
  - conditions: [wound, mouth_care]
    evidence: traditional
    text:
      en: Other records mention wounds and inflamed gums.
      fr: D’autres relevés mentionnent les plaies et les gencives enflammées.
      sw: Rekodi nyingine zinataja vidonda na fizi zilizovimba.
      pt: Outros registos referem feridas e gengivas inflamadas.
    sources:
      duke: ETHNO=56370, 26726
contraindications:
  - topic: trying_to_conceive
    level: caution
    note:
      en: One folk record lists the plant as a way to prevent pregnancy.
      fr: Un relevé populaire cite la plante comme moyen d’éviter une grossesse.
      sw: Rekodi moja ya jadi inautaja mmea kama njia ya kuzuia mimba.
      pt: Um registo popular indica a planta como meio de evitar a gravidez.
    sources:
      duke: ETHNO=62927
review:
  status: model_written
