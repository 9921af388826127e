scientific_name: Callilepis laureola
family: Asteraceae
regions: [southern]
local_names:
  en:
    impila: plantzafrica
    ox-eye daisy: plantzafrica
  fr:
    impila: plantzafrica
  sw:
    impila: plantzafrica
  pt:
    impila: plantzafrica
  zu:
    impila: plantzafrica
    amafuthomhlaba: plantzafrica
    ihlamvu: plantzafrica
  af:
    wildemargriet: plantzafrica
summary:
  en: A grassland daisy whose root is used in Zulu medicine. It destroys the liver and kidneys, and
    many of those it has killed were children.
  fr: Une marguerite des prairies dont la racine sert en médecine zouloue. Elle détruit le foie et
    les reins, et a tué de nombreux enfants.
  sw: Ua la mbugani ambalo mzizi wake hutumiwa katika tiba za Kizulu. Huharibu ini na figo, na limeua
    watoto wengi.
  pt: Uma margarida dos capinzais cuja raiz se usa na medicina zulu. Destrói o fígado e os rins, e
    já matou muitas crianças.
features:
  en: Tufts of knee-high stems grow from a large woody tuber. The narrow, bright green leaves have
    three veins. Each stem usually ends in one daisy with white petals and a dark purple centre.
  fr: Des touffes de tiges à hauteur de genou sortent d'un gros tubercule ligneux. Les feuilles étroites,
    vert vif, ont trois nervures. Chaque tige porte en général une marguerite blanche à cœur pourpre
    foncé.
  sw: Mashina ya urefu wa goti huota kutoka kiazi kikubwa kigumu. Majani membamba ya kijani yana mishipa
    mitatu. Kwa kawaida kila shina hubeba ua moja jeupe lenye kitovu cha zambarau iliyokolea.
  pt: Tufos de caules da altura do joelho nascem de um grande tubérculo lenhoso. As folhas estreitas,
    verde-vivo, têm três nervuras. Cada caule termina em geral numa margarida branca de centro roxo-escuro.
toxicity: poisonous
hazards:
  - text:
      en: Impila remedies kill the cells of the liver and kidneys. Adults and children have died.
        A poisoned child has low blood sugar and becomes drowsy or unconscious.
      fr: Les remèdes à l'impila tuent les cellules du foie et des reins. Des adultes et des enfants
        en sont morts. L'enfant intoxiqué manque de sucre dans le sang et devient somnolent ou inconscient.
      sw: Dawa za impila huua seli za ini na figo. Watu wazima na watoto wamekufa. Kwa mtoto aliyedhurika, sukari ya damu hushuka, naye husinzia au kupoteza fahamu.
      pt: Os remédios de impila matam as células do fígado e dos rins. Já morreram adultos e crianças.
        A criança intoxicada fica com o açúcar baixo, sonolenta ou inconsciente.
    sources:
      impila_children: Abstract
      steenkamp1999: Abstract
      plantzafrica: Uses and cultural aspects
uses:
  - conditions: [intestinal_worms]
    parts: [root]
    evidence: traditional
    text:
      en: Zulu medicine has used the root against worms.
      fr: La médecine zouloue a employé la racine contre les vers.
      sw: Tiba za Kizulu zimetumia mzizi dhidi ya minyoo.
      pt: A medicina zulu usou a raiz contra lombrigas.
    sources:
      plantzafrica: Uses and cultural aspects
      imithi: Uses
contraindications:
  - topic: children
    level: contraindicated
    note:
      en: One report describes 50 children who died.
      fr: Une étude décrit 50 enfants décédés.
      sw: Ripoti moja inaeleza watoto 50 waliokufa.
      pt: Um estudo descreve 50 crianças que morreram.
    sources:
      impila_children: Abstract
  - topic: pregnancy
    level: contraindicated
    note:
      en: The poisonous root can be an ingredient of the pregnancy mixtures isihlambezo and inembe.
      fr: Cette racine toxique peut entrer dans les mélanges de grossesse isihlambezo et inembe.
      sw: Mzizi huu wenye sumu unaweza kuwemo katika dawa za wajawazito za isihlambezo na inembe.
      pt: Esta raiz venenosa pode entrar nas misturas para grávidas isihlambezo e inembe.
    sources:
      imithi: Plant description; Uses
literature:
  impila_children:
    short_name: PMID 441880
    citation: The clinical syndrome of Impila (Callilepis laureola) poisoning in children. PMID 441880.
  steenkamp1999:
    short_name: Steenkamp 1999
    citation: Steenkamp V, Stewart MJ, Zuckerman M. Hum Exp Toxicol 1999;18(10):594-597.
    url: https://doi.org/10.1191/096032799678839428
  plantzafrica:
    short_name: PlantZAfrica
    citation: Callilepis laureola DC. PlantZAfrica.
    url: http://www.plantzafrica.com/plantcd/callilepislaur.html
  imithi:
    short_name: Imithi Yesintu
    citation: Amafutha omhlaba (Callilepis laureola). Imithi Yesintu.
    url: https://imithiyesintu.co.za/amafutha-omhlaba/
review:
  status: model_written
