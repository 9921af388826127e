scientific_name: Basella alba
family: Basellaceae
synonyms: [Basella rubra]
regions: [west, central, east, southern]
local_names:
  en:
    Malabar spinach: pfaf
    vine spinach: pfaf
    Ceylon spinach: usda_plants
    Indian spinach: pfaf
  fr:
    baselle: wiktionary2023
    épinard de Malabar: unverified
  sw:
    nderema: unverified
    delega: pfaf
  pt:
    bertalha: unverified
    espinafre-de-malabar: unverified
  yo:
    amunututu: unverified
  lg:
    nderema: unverified
summary:
  en: A climbing spinach, grown for the pot and eaten as a gentle laxative. As a remedy it is also
    used to bring on labour, so take care in pregnancy.
  fr: 'Un épinard grimpant, cultivé pour la marmite et mangé comme laxatif doux. Comme remède, il
    sert aussi à déclencher l''accouchement : prudence pendant la grossesse.'
  sw: Mboga inayotambaa, hulimwa kwa kupikwa na huliwa kulainisha choo. Kama dawa hutumiwa pia kuleta
    uchungu wa kuzaa, hivyo kuwa mwangalifu wakati wa ujauzito.
  pt: Um espinafre trepador, cultivado para a panela e comido como laxante suave. Como remédio usa-se
    também para provocar o parto, por isso cuidado na gravidez.
features:
  en: A twining vine with smooth, juicy, green or purple stems. The thick, glossy leaves are heart-shaped
    and slimy when crushed. Short spikes of pinkish, bud-like flowers give dark berries with purple
    juice.
  fr: Liane aux tiges lisses et juteuses, vertes ou pourpres. Les feuilles épaisses et luisantes,
    en cœur, sont gluantes une fois écrasées. De courts épis de fleurs rosées en bouton donnent des
    baies sombres au jus violet.
  sw: Mmea unaojizungusha wenye mashina laini yenye maji, ya kijani au zambarau. Majani manene yanayong'aa
    yana umbo la moyo na huteleza yakipondwa. Mashada mafupi ya maua ya waridi hutoa matunda meusi
    yenye maji ya zambarau.
  pt: Trepadeira de caules lisos e suculentos, verdes ou roxos. As folhas grossas e brilhantes, em
    coração, ficam viscosas quando esmagadas. Espigas curtas de flores rosadas dão bagas escuras de
    suco roxo.
similar_species:
  - scientific_name: Phytolacca dodecandra
    difference:
      en: Poisonous endod also climbs, but has thinner oval leaves, long flower spikes and lobed orange-red
        berries.
      fr: L'endod, toxique, grimpe aussi, mais a des feuilles ovales plus minces, de longs épis de
        fleurs et des baies lobées rouge orangé.
      sw: Endod yenye sumu pia hutambaa, lakini ina majani membamba zaidi ya umbo la yai, mashada
        marefu ya maua na matunda mekundu ya chungwa yenye migawanyiko.
      pt: O endod, venenoso, também trepa, mas tem folhas ovais mais finas, espigas compridas e bagas
        lobadas vermelho-alaranjadas.
toxicity: not_documented
uses:
  - conditions: [nutrition, constipation]
    parts: [leaf, stem]
    evidence: traditional
    text:
      en: The leaves and shoot tips are a vegetable, and are eaten to loosen the bowels.
      fr: Les feuilles et les jeunes pousses sont un légume, que l'on mange aussi pour relâcher l'intestin.
      sw: Majani na ncha changa ni mboga, na huliwa kulainisha choo.
      pt: As folhas e os rebentos são uma verdura, que se come também para soltar o intestino.
    sources:
      pfaf: LatinName=Basella+alba
  - conditions: [boil]
    parts: [leaf]
    evidence: traditional
    text:
      en: The leaves are put on boils and sores.
      fr: Les feuilles se posent sur les furoncles et les plaies.
      sw: Majani huwekwa kwenye majipu na vidonda.
      pt: As folhas põem-se em furúnculos e chagas.
    sources:
      pfaf: LatinName=Basella+alba
      duke: ETHNO=7601
preparations:
  - conditions: [nutrition, constipation]
    part: leaf
    method: cooked
    route: internal
    text:
      en: Leaves and tender stems are cooked briefly, like spinach.
      fr: Les feuilles et les tiges tendres se cuisent rapidement, comme des épinards.
      sw: Majani na mashina machanga hupikwa kidogo, kama mchicha.
      pt: As folhas e os caules tenros cozem-se pouco tempo, como espinafres.
    sources:
      pfaf: LatinName=Basella+alba
  - conditions: [boil]
    part: leaf
    method: paste
    route: external
    text:
      en: The leaves are pounded to a paste and spread on the skin.
      fr: Les feuilles sont pilées en pâte et étalées sur la peau.
      sw: Majani hutwangwa yawe laini na kupakwa kwenye ngozi.
      pt: As folhas pilam-se em pasta e espalham-se na pele.
    sources:
      pfaf: LatinName=Basella+alba
contraindications:
  - topic: pregnancy
    level: contraindicated
    note:
      en: In East and Central Africa, remedies of the leaf are used to start or speed up labour.
      fr: En Afrique de l'Est et du Centre, des remèdes à base de ces feuilles servent à déclencher
        ou accélérer l'accouchement.
      sw: Afrika Mashariki na Kati, dawa za majani haya hutumiwa kuanzisha au kuharakisha uchungu
        wa kuzaa.
      pt: Na África Oriental e Central, remédios feitos com a folha usam-se para iniciar ou apressar
        o parto.
    sources:
      sibeko2023: Table 1B
review:
  status: model_written
