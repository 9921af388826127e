scientific_name: Melia azedarach
family: Meliaceae
regions: [north, west, central, east, southern]
local_names:
  en:
    chinaberry: unverified
    China berry: unverified
    Chinaberrytree: usda_plants
    syringa: unverified
    Persian lilac: unverified
    bead tree: unverified
    white cedar: unverified
  fr:
    lilas de Perse: unverified
    azédarach: wiktionary2023
  pt:
    amargoseira: wiktionary2023
    cinamomo: unverified
  af:
    maksering: unverified
  zu:
    umsilinga: unverified
summary:
  en: A street and garden tree that is often mistaken for neem. It is poisonous, above all its yellow berries.
  fr: Un arbre des rues et des jardins, souvent pris pour le neem. Il est toxique, surtout ses baies jaunes.
  sw: Mti wa mitaani na bustanini ambao mara nyingi hudhaniwa kuwa mwarobaini. Una sumu, hasa matunda yake ya njano.
  pt: Árvore de ruas e quintais, muitas vezes confundida com o nim. É venenosa, sobretudo as bagas amarelas.
features:
  en: A tree that sheds its leaves in the dry or cold season. The large leaves divide twice into toothed leaflets. Scented lilac flowers with a dark purple centre give round yellow berries that wrinkle and hang on for months.
  fr: Arbre qui perd ses feuilles en saison sèche ou froide. Ses grandes feuilles sont deux fois divisées en folioles dentées. Les fleurs mauves à cœur violet donnent des baies rondes et jaunes, qui se rident et restent des mois.
  sw: Mti unaopukutisha majani wakati wa kiangazi au baridi. Majani makubwa hugawanyika mara mbili kuwa vijani vyenye meno. Maua ya zambarau yenye harufu hutoa matunda ya duara ya njano yanayosinyaa na kubaki kwa miezi.
  pt: Árvore que perde as folhas na estação seca ou fria. As folhas grandes dividem-se duas vezes em folíolos dentados. As flores lilases de centro roxo dão bagas redondas e amarelas, que enrugam e ficam meses na árvore.
similar_species:
  - scientific_name: Azadirachta indica
    difference:
      en: Neem has one row of curved leaflets on each side of the leaf stalk, white flowers and oval fruit. Poisonous chinaberry has leaves that branch again, lilac flowers and round fruit that stays on the tree.
      fr: Le neem a une seule rangée de folioles courbées de chaque côté, des fleurs blanches et des fruits ovales. Le lilas de Perse, toxique, a des feuilles deux fois divisées, des fleurs mauves et des fruits ronds qui restent sur l'arbre.
      sw: Mwarobaini una safu moja ya vijani vilivyopinda kila upande, maua meupe na matunda ya umbo la yai. Melia azedarach, wenye sumu, una majani yanayogawanyika mara mbili, maua ya zambarau na matunda ya duara yanayobaki mtini.
      pt: O nim tem uma só fila de folíolos curvos de cada lado, flores brancas e frutos ovais. A amargoseira, venenosa, tem folhas duas vezes divididas, flores lilases e frutos redondos que ficam na árvore.
toxicity: poisonous
hazards:
  - text:
      en: The berries hold the most poison. They can upset the stomach and affect the nerves, heart and breathing. Most reported cases are in children of 5 or under and are mild, but poison lists rate the tree as highly toxic.
      fr: Les baies sont la partie la plus toxique. Elles peuvent atteindre l'estomac, les nerfs, le cœur et la respiration. La plupart des cas touchent des enfants de 5 ans ou moins et sont légers, mais l'arbre est classé très toxique.
      sw: Matunda ndiyo yenye sumu zaidi. Yanaweza kuathiri tumbo, neva, moyo na kupumua. Visa vingi ni vya watoto wa miaka 5 au chini na si vikali, lakini mti huu umeorodheshwa kuwa na sumu kali.
      pt: As bagas são a parte mais venenosa. Podem afetar o estômago, os nervos, o coração e a respiração. A maioria dos casos é em crianças até aos 5 anos e é ligeira, mas a árvore está classificada como muito tóxica.
    sources:
      forrester2020: Abstract
      cpcs: toxic plant table
      ucanr: toxic plant table
uses:
  - conditions: [intestinal_worms, lice, ringworm]
    evidence: traditional
    text:
      en: Folk medicine records it against roundworms, lice and ringworm.
      fr: La médecine populaire le cite contre les ascaris, les poux et la teigne.
      sw: Tiba za jadi zinautaja dhidi ya minyoo, chawa na mapunye.
      pt: A medicina popular regista-a contra lombrigas, piolhos e tinha.
    sources:
      duke: ETHNO=59448, 36370, 76246
contraindications:
  - topic: pregnancy
    level: contraindicated
    note:
      en: It is reported to cause miscarriage.
      fr: Elle est réputée provoquer des fausses couches.
      sw: Imeripotiwa kuwa huharibu mimba.
      pt: Há relatos de que provoca aborto.
    sources:
      duke: ETHNO=233, 21455
literature:
  forrester2020:
    short_name: Forrester 2020
    citation: Forrester MB, Layton GM, Varney SM. Melia azedarach ingestions reported to Texas poison centers. J Emerg Med 2020;58(4):e179-e184.
    url: https://doi.org/10.1016/j.jemermed.2020.01.011
review:
  status: model_written
