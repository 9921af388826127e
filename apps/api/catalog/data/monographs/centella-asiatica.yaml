scientific_name: Centella asiatica
family: Apiaceae
synonyms: [Hydrocotyle asiatica]
regions: [west, central, east, southern]
local_names:
  en:
    gotu kola: pfaf
    pennywort: unverified
    Indian pennywort: livertox_centella
    centella: who_v1
  fr:
    centella: who_v1
    hydrocotyle asiatique: who_v1
    gotu kola: moreau_fr
  pt:
    centelha-asiática: unverified
    centela: unverified
  mg:
    talapetraka: unverified
  af:
    varkoortjies: unverified
  lg:
    kabbo kabakyala: unverified
summary:
  en: A small creeping herb of damp ground, valued for healing wounds and scars. Taken by mouth it
    has, rarely, injured the liver.
  fr: Une petite herbe rampante des sols humides, appréciée pour les plaies et les cicatrices. Prise
    par la bouche, elle a, rarement, abîmé le foie.
  sw: Mmea mdogo unaotambaa kwenye ardhi yenye unyevu, unaothaminiwa kwa kuponya majeraha na makovu.
    Ukimezwa, mara chache umedhuru ini.
  pt: Uma pequena erva rasteira de solos húmidos, apreciada para feridas e cicatrizes. Tomada pela
    boca, já lesou o fígado, embora raramente.
features:
  en: Thin runners root along the ground and send up tufts of long-stalked leaves. Each leaf is round
    or kidney-shaped, with a scalloped edge and a notch where the stalk joins. The tiny pinkish flowers
    hide near the soil.
  fr: De fins stolons s'enracinent au sol et portent des touffes de feuilles à long pétiole. Chaque
    feuille est ronde ou en rein, à bord festonné, échancrée à l'attache du pétiole. Les minuscules
    fleurs rosées se cachent près du sol.
  sw: Mashina membamba hutambaa na kuota mizizi ardhini, yakitoa mafungu ya majani yenye vikonyo virefu.
    Kila jani ni la mviringo au umbo la figo, lenye ukingo wa mawimbi na mwanya kikonyo kinapoungana.
    Maua madogo ya waridi hujificha karibu na udongo.
  pt: Estolhos finos enraízam no chão e dão tufos de folhas de pé comprido. Cada folha é redonda ou
    em forma de rim, de margem ondulada, com um recorte onde entra o pé. As minúsculas flores rosadas
    escondem-se junto ao solo.
similar_species:
  - scientific_name: Hydrocotyle bonariensis
    difference:
      en: This pennywort has its stalk in the middle of a full round leaf, like an umbrella.
      fr: Cet hydrocotyle a le pétiole au centre d'une feuille toute ronde, comme un parapluie.
      sw: Mmea huu una kikonyo katikati ya jani la duara kamili, kama mwavuli.
      pt: Esta erva tem o pé no centro de uma folha toda redonda, como um guarda-chuva.
toxicity: caution
hazards:
  - text:
      en: Rare cases of liver injury with yellow eyes are reported. Three women fell ill after taking
        it for 20 to 60 days.
      fr: De rares atteintes du foie avec jaunisse sont signalées. Trois femmes sont tombées malades
        après en avoir pris pendant 20 à 60 jours.
      sw: Visa vichache vya ini kudhurika na macho kuwa ya njano vimeripotiwa. Wanawake watatu waliugua
        baada ya kuutumia kwa siku 20 hadi 60.
      pt: Há casos raros de lesão do fígado com olhos amarelos. Três mulheres adoeceram depois de
        a tomarem durante 20 a 60 dias.
    sources:
      livertox_centella: Overview
      jorge2005: Abstract
  - text:
      en: It can irritate the skin. Too much by mouth causes headache and brief loss of consciousness.
      fr: Elle peut irriter la peau. Un excès par la bouche provoque maux de tête et brève perte de
        connaissance.
      sw: Unaweza kuwasha ngozi. Ukimezwa kwa wingi huleta maumivu ya kichwa na kupoteza fahamu kwa
        muda.
      pt: Pode irritar a pele. Em excesso pela boca causa dor de cabeça e breve perda de consciência.
    sources:
      pfaf: LatinName=Centella+asiatica
      who_v1: 'Herba Centellae: Adverse reactions'
      duke: ETHNO=34248
uses:
  - conditions: [wound, burn, skin_complaints]
    parts: [aerial_parts]
    evidence: clinical_data
    text:
      en: Studies in people support its extracts for wounds, burns and skin ulcers, and for preventing
        thick scars.
      fr: Des études chez l'être humain appuient ses extraits pour les plaies, les brûlures, les ulcères
        de la peau et la prévention des cicatrices épaisses.
      sw: Tafiti kwa watu zinaunga mkono dawa zilizotolewa kwenye mmea huu kwa majeraha, michomo,
        vidonda vya ngozi na kuzuia makovu manene.
      pt: Estudos em pessoas apoiam os seus extratos em feridas, queimaduras e úlceras da pele, e
        na prevenção de cicatrizes grossas.
    sources:
      who_v1: 'Herba Centellae: Medicinal uses'
  - conditions: [haemorrhoids, joint_pain]
    evidence: traditional
    text:
      en: Tradition also puts the herb on piles and aching joints.
      fr: La tradition l'applique aussi sur les hémorroïdes et les articulations douloureuses.
      sw: Kwa jadi huwekwa pia kwenye bawasiri na viungo vinavyouma.
      pt: A tradição aplica-a também em hemorroidas e articulações doridas.
    sources:
      pfaf: LatinName=Centella+asiatica
preparations:
  - conditions: [wound, haemorrhoids, joint_pain]
    part: whole_plant
    method: applied
    route: external
    text:
      en: The herb, fresh or dried, is put on the skin.
      fr: La plante, fraîche ou séchée, s'applique sur la peau.
      sw: Mmea, mbichi au uliokaushwa, huwekwa kwenye ngozi.
      pt: A planta, fresca ou seca, aplica-se na pele.
    sources:
      pfaf: LatinName=Centella+asiatica
contraindications:
  - topic: allergy
    level: contraindicated
    note:
      en: This includes allergy to other plants of the carrot family.
      fr: Cela vaut aussi pour l'allergie aux autres plantes de la famille de la carotte.
      sw: Hii inajumuisha mzio wa mimea mingine ya jamii ya karoti.
      pt: Inclui a alergia a outras plantas da família da cenoura.
    sources:
      who_v1: 'Herba Centellae: Contraindications'
  - topic: liver_disease
    level: caution
    note:
      en: Taken by mouth, it has injured the liver.
      fr: Prise par la bouche, elle a déjà abîmé le foie.
      sw: Ukimezwa, umewahi kudhuru ini.
      pt: Tomada pela boca, já lesou o fígado.
    sources:
      livertox_centella: Overview
      jorge2005: Abstract
  - topic: pregnancy
    level: contraindicated
    note:
      en: One reference warns that it may bring on periods.
      fr: Un ouvrage avertit qu'elle pourrait déclencher les règles.
      sw: Chanzo kimoja kinaonya kuwa unaweza kuleta hedhi.
      pt: Uma obra de referência avisa que pode provocar a menstruação.
    sources:
      gotu_kola_overview: Pregnancy/Lactation
  - topic: breastfeeding
    level: contraindicated
    sources:
      gotu_kola_overview: Pregnancy/Lactation
literature:
  livertox_centella:
    short_name: 'LiverTox: Centella'
    citation: 'LiverTox: Clinical and Research Information on Drug-Induced Liver Injury. Centella
      asiatica. NIDDK, updated 24 April 2024'
    url: https://www.ncbi.nlm.nih.gov/books/NBK603561/
  jorge2005:
    short_name: Jorge 2005
    citation: Jorge O, Jorge AD. Hepatotoxicity associated with the ingestion of Centella asiatica.
      Rev Esp Enferm Dig 2005;97(2)
  gotu_kola_overview:
    short_name: Gotu kola overview
    citation: 'Gotu Kola: clinical overview. Unattributed reference monograph at forevernow.net'
    url: http://www.forevernow.net/iAnswers/rnp/fandc-np5148.html
review:
  status: model_written
