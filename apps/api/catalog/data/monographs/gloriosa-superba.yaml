scientific_name: Gloriosa superba
family: Colchicaceae
regions: [west, central, east, southern]
local_names:
  en:
    flame lily: usda_plants
    climbing lily: pfaf
    glory lily: pfaf
  fr:
    lis glorieux: unverified
    lis de Malabar: unverified
  pt:
    gloriosa: pfaf
    garras de tigre: pfaf
  af:
    vlamlelie: unverified
  zu:
    ihlamvu: unverified
  sn:
    kajongwe: unverified
summary:
  en: A climbing lily with flowers like flames. The whole plant is deadly, and people have eaten its tuber by mistake.
  fr: Un lis grimpant aux fleurs en flammes. Toute la plante est mortelle, et son tubercule a été mangé par erreur.
  sw: Mmea unaopanda, wenye maua kama miali ya moto. Mmea mzima huua, na watu wamekula kiazi chake kimakosa.
  pt: Um lírio trepador com flores como chamas. Toda a planta é mortal, e há quem tenha comido o tubérculo por engano.
features:
  en: A slender climber whose glossy leaves end in a curling tendril. The nodding flower has six wavy red and yellow petals swept upwards. The pale tuber is shaped like a V or an L.
  fr: Grimpante fine dont les feuilles luisantes finissent en vrille. La fleur penchée a six pétales ondulés, rouges et jaunes, relevés vers le haut. Le tubercule pâle a une forme de V ou de L.
  sw: Mmea mwembamba unaopanda, ambao majani yake huishia kwa uzi uliojiviringa. Ua lina petali sita za mawimbi, nyekundu na njano, zilizopinda juu. Kiazi cheupe kina umbo la V au L.
  pt: Trepadeira fina cujas folhas brilhantes acabam numa gavinha. A flor pendente tem seis pétalas onduladas, vermelhas e amarelas, viradas para cima. O tubérculo claro tem forma de V ou de L.
similar_species:
  - scientific_name: Ipomoea batatas
    difference:
      en: Sweet potato trails on the ground, with heart-shaped or lobed leaves and no tendrils. Never eat a tuber unless you have seen the plant it came from.
      fr: La patate douce rampe, avec des feuilles en cœur ou lobées, sans vrilles. Ne mangez jamais un tubercule sans avoir vu sa plante.
      sw: Viazi vitamu hutambaa ardhini, vina majani ya umbo la moyo au yaliyogawanyika, bila nyuzi. Usile kiazi bila kuona mmea wake.
      pt: A batata-doce rasteja, com folhas em coração ou lobadas e sem gavinhas. Nunca coma um tubérculo sem ver a planta de onde veio.
toxicity: poisonous
hazards:
  - text:
      en: Within hours the mouth burns, and severe vomiting and diarrhoea follow. Bleeding, fits and failing organs can kill in 12 hours to three days. Survivors may lose their hair.
      fr: En quelques heures, la bouche brûle, puis viennent de forts vomissements et une diarrhée. Saignements, convulsions et défaillance des organes peuvent tuer en 12 heures à trois jours. Les survivants peuvent perdre leurs cheveux.
      sw: Ndani ya saa chache mdomo huwaka, kisha kutapika na kuhara sana. Kuvuja damu, degedege na viungo vya ndani kushindwa kazi vinaweza kuua ndani ya saa 12 hadi siku tatu. Wanaopona wanaweza kupoteza nywele.
      pt: Em poucas horas a boca arde, e seguem-se vómitos e diarreia fortes. Hemorragias, convulsões e falência dos órgãos podem matar em 12 horas a três dias. Quem sobrevive pode perder o cabelo.
    sources:
      gloriosa2015: Background
      hk_gloriosa: Poisoning Features
      pfaf: LatinName=Gloriosa+superba; known hazards
      cpcs: toxic plant table
uses:
  - conditions: [joint_pain, sprain, haemorrhoids]
    parts: [tuber]
    evidence: traditional
    text:
      en: Traditional medicine has used the tuber for painful joints, bruises and piles.
      fr: La médecine traditionnelle a employé le tubercule contre les douleurs articulaires, les bleus et les hémorroïdes.
      sw: Tiba za jadi zimetumia kiazi kwa maumivu ya viungo, mavilio na bawasiri.
      pt: A medicina tradicional usou o tubérculo para dores nas articulações, nódoas negras e hemorroidas.
    sources:
      pfaf: LatinName=Gloriosa+superba; medicinal uses
contraindications:
  - topic: pregnancy
    level: contraindicated
    note:
      en: It is reported to cause miscarriage.
      fr: Elle est réputée provoquer des fausses couches.
      sw: Imeripotiwa kuwa huharibu mimba.
      pt: Há relatos de que provoca aborto.
    sources:
      pfaf: LatinName=Gloriosa+superba; medicinal sentences 3, 6, 8
      duke: ETHNO=208
literature:
  gloriosa2015:
    short_name: BMC 2015
    citation: 'Gloriosa superba poisoning mimicking an acute infection: a case report. BMC Pharmacol Toxicol 2015;16:27.'
    url: https://doi.org/10.1186/s40360-015-0029-6
  hk_gloriosa:
    short_name: Hong Kong Hospital Authority
    citation: Gloriosa superba. Atlas of Poisonous Plants in Hong Kong. Hospital Authority Toxicology Reference Laboratory.
    url: https://www3.ha.org.hk/toxicplant/en/gloriosa_superba.html
review:
  status: model_written
