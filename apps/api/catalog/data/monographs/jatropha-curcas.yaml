scientific_name: Jatropha curcas
family: Euphorbiaceae
regions: [west, central, east, southern]
local_names:
  en:
    physic nut: pfaf
    jatropha: pfaf
    purging nut: pfaf
    Barbados nut: usda_plants
  fr:
    pourghère: unverified
    pignon d'Inde: unverified
    jatropha: unverified
  sw:
    mbono kaburi: jatropha_tanzania
    mbono: wikidata2016
  pt:
    purgueira: unverified
    pinhão-manso: unverified
    jatrofa: unverified
  yo:
    botuje: wikidata2016
    lapalapa: unverified
  ha:
    bini da zugu: unverified
  wo:
    tabanani: unverified
  bm:
    bagani: unverified
summary:
  en: A hedge shrub grown for oil and soap. Children mistake its seeds for nuts and are poisoned.
  fr: Un arbuste de haie cultivé pour l'huile et le savon. Les enfants prennent ses graines pour des
    noix et s'empoisonnent.
  sw: Kichaka cha uzio kinacholimwa kwa mafuta na sabuni. Watoto hudhani mbegu zake ni karanga na
    hudhurika.
  pt: Arbusto de sebe cultivado para óleo e sabão. As crianças confundem as sementes com nozes e intoxicam-se.
features:
  en: A soft-wooded shrub with smooth, pale bark and cloudy sap. The broad leaves have three to five
    shallow lobes. Small greenish flowers give smooth fruit that turns yellow, then brown, with three
    black seeds.
  fr: Arbuste à bois tendre, à écorce lisse et pâle, à sève trouble. Les larges feuilles ont trois
    à cinq lobes peu marqués. Les fruits lisses jaunissent puis brunissent, avec trois graines noires.
  sw: Kichaka chenye mti laini, gome jeupe na utomvu wa ukungu. Majani mapana yana ndewe tatu hadi
    tano. Matunda laini huwa ya njano, kisha kahawia, yakiwa na mbegu tatu nyeusi.
  pt: Arbusto de madeira mole, casca lisa e clara e seiva turva. As folhas largas têm três a cinco
    lobos pouco fundos. Os frutos lisos ficam amarelos e depois castanhos, com três sementes pretas.
similar_species:
  - scientific_name: Ricinus communis
    difference:
      en: Both are called mbono. Physic nut has shallowly lobed leaves and smooth fruit with black
        seeds. Castor has deeply cut, star-shaped leaves and spiny fruit with mottled seeds. Both
        are poisonous.
      fr: Le pourghère a des feuilles peu lobées et un fruit lisse à graines noires. Le ricin a des
        feuilles en étoile très découpées et un fruit épineux à graines marbrées. Les deux sont toxiques
        et s'appellent mbono en swahili.
      sw: Yote huitwa mbono. Mbono kaburi una majani yaliyogawanyika kidogo na tunda laini lenye mbegu
        nyeusi. Mbarika una majani kama nyota na tunda la miiba lenye mbegu za madoa. Yote ina sumu.
      pt: A purgueira tem folhas pouco lobadas e fruto liso de sementes pretas. O rícino tem folhas
        em estrela e fruto espinhoso de sementes malhadas. Ambos são venenosos e chamam-se mbono em
        suaíli.
toxicity: poisonous
hazards:
  - text:
      en: All parts are poisonous. The seeds cause severe belly pain, vomiting and diarrhoea. In Tanzania
        a boy of 5 lost consciousness and had fits. The seeds can also inflame the skin.
      fr: Toute la plante est toxique. Les graines causent de fortes douleurs au ventre, vomissements
        et diarrhée. En Tanzanie, un garçon de 5 ans a perdu connaissance et convulsé. Elles peuvent
        aussi enflammer la peau.
      sw: Sehemu zote zina sumu. Mbegu husababisha maumivu makali ya tumbo, kutapika na kuhara. Nchini
        Tanzania mvulana wa miaka 5 alipoteza fahamu na kupata degedege. Mbegu zinaweza pia kuvimbisha
        ngozi.
      pt: Toda a planta é venenosa. As sementes causam forte dor de barriga, vómitos e diarreia. Na
        Tanzânia, um menino de 5 anos desmaiou e teve convulsões. As sementes podem também inflamar
        a pele.
    sources:
      moshobane2017: Abstract
      jatropha_tanzania: Case Presentation
      pfaf: LatinName=Jatropha+curcas; known hazards
uses:
  - conditions: [wound, toothache, constipation]
    evidence: traditional
    text:
      en: African records name it for sores and bleeding cuts, for toothache in Ghana and as a purge
        in Sudan.
      fr: Des relevés africains le citent pour les plaies et les coupures, contre le mal de dents
        au Ghana et comme purge au Soudan.
      sw: Kumbukumbu za Afrika zinautaja kwa vidonda na kuzuia damu, kwa jino nchini Ghana na kusafisha
        tumbo nchini Sudan.
      pt: Registos africanos citam-na para feridas e cortes, para a dor de dentes no Gana e como purgante
        no Sudão.
    sources:
      duke: ETHNO=44824, 48237, 58880, 75609
contraindications:
  - topic: pregnancy
    level: contraindicated
    note:
      en: It is reported to cause miscarriage.
      fr: Elle est réputée provoquer des fausses couches.
      sw: Imeripotiwa kuwa huharibu mimba.
      pt: Há relatos de que provoca aborto.
    sources:
      sibeko2023: Table 1B
      duke: ETHNO=221
  - topic: children
    level: contraindicated
    note:
      en: Teach children never to eat the seeds.
      fr: Apprenez aux enfants à ne jamais manger les graines.
      sw: Wafundishe watoto wasile kamwe mbegu zake.
      pt: Ensine as crianças a nunca comer as sementes.
    sources:
      moshobane2017: Abstract
literature:
  moshobane2017:
    short_name: Moshobane 2017
    citation: Moshobane MC, Wium C, Mokgola LV. Acute poisoning in children from Jatropha curcas seeds.
      S Afr J Child Health 2017;11(3):149-150.
    url: https://doi.org/10.7196/SAJCH.2017.v11i3.1401
  jatropha_tanzania:
    short_name: Mselle 2022
    citation: 'Mselle M, Shayo A, Mbwasi R, et al. Severe neurological manifestation from Jatropha
      curcas (Mbono Kaburi) poisoning in 5 years old: a case report. 2022'
    url: https://www.scirp.org/journal/paperinformation?paperid=114489
review:
  status: model_written
