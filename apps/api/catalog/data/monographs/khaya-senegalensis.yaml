scientific_name: Khaya senegalensis
family: Meliaceae
regions: [west, central, east]
local_names:
  en:
    African mahogany: unverified
    Senegal mahogany: usda_plants
    dry-zone mahogany: pfaf
  fr:
    caïlcédrat: unverified
    acajou du Sénégal: pfaf
    acajou: pfaf
  pt:
    bissilão: pfaf
    mogno-africano: unverified
  ha:
    madaci: wiktionary2023
  yo:
    oganwo: unverified
  ig:
    ono: unverified
  wo:
    xay: unverified
  bm:
    jala: wiktionary2023
  ak:
    kuntunkuri: pfaf
summary:
  en: The very bitter bark of this savanna mahogany is a well-known fever remedy. It has also gone
    into fish and arrow poisons.
  fr: L'écorce très amère du caïlcédrat est un remède réputé contre la fièvre. Elle est aussi entrée
    dans des poisons de pêche et de flèche.
  sw: Gome chungu sana la mkangazi huu wa savana ni dawa maarufu ya homa. Pia limetumiwa katika sumu
    za samaki na mishale.
  pt: A casca muito amarga do bissilão é um remédio conhecido para a febre. Também tem entrado em
    venenos de pesca e de flechas.
features:
  en: A large shade tree with grey, scaly bark that is red when cut. The leaves have 3 to 7 pairs
    of smooth-edged leaflets and none at the tip. Round, woody fruits split in four to shed flat,
    winged seeds.
  fr: Grand arbre d'ombrage à écorce grise et écailleuse, rouge quand on l'entaille. Les feuilles
    ont 3 à 7 paires de folioles à bord lisse, sans foliole au bout. Les fruits ronds et durs s'ouvrent
    en quatre sur des graines plates et ailées.
  sw: Mti mkubwa wa kivuli wenye gome la kijivu la magamba, jekundu likikatwa. Majani yana jozi 3
    hadi 7 za vijani vyenye kingo laini, bila kijani nchani. Matunda magumu ya mviringo hupasuka sehemu
    nne na kutoa mbegu bapa zenye mabawa.
  pt: Grande árvore de sombra, de casca cinzenta e escamosa, vermelha quando cortada. As folhas têm
    3 a 7 pares de folíolos de margem lisa, sem folíolo na ponta. Os frutos redondos e duros abrem-se
    em quatro e soltam sementes achatadas com asas.
similar_species:
  - scientific_name: Azadirachta indica
    difference:
      en: Neem has curved, toothed leaflets and soft, yellow, olive-shaped fruits.
      fr: Le neem a des folioles courbées et dentées, et des fruits jaunes et mous en forme d'olive.
      sw: Mwarobaini una vijani vilivyopinda vyenye meno, na matunda laini ya njano.
      pt: O nim tem folíolos curvos e dentados e frutos amarelos e moles, em forma de azeitona.
toxicity: caution
hazards:
  - text:
      en: The bark is used to poison fish, and in Côte d'Ivoire the tree has been part of arrow poison.
      fr: L'écorce sert à empoisonner les poissons et, en Côte d'Ivoire, l'arbre est entré dans un
        poison de flèche.
      sw: Gome hutumiwa kuua samaki, na nchini Côte d'Ivoire mti huu umetiwa katika sumu ya mishale.
      pt: A casca usa-se para envenenar peixes e, na Costa do Marfim, a árvore tem feito parte de
        veneno de flechas.
    sources:
      pfaf: LatinName=Khaya+senegalensis; known hazards
uses:
  - conditions: [fever, headache]
    parts: [bark, leaf, seed]
    evidence: traditional
    text:
      en: The bark is best known for fever. The leaves and seeds are used for fever and headache.
      fr: L'écorce est surtout connue contre la fièvre. Les feuilles et les graines s'emploient contre
        la fièvre et le mal de tête.
      sw: Gome linajulikana zaidi kwa homa. Majani na mbegu hutumiwa kwa homa na maumivu ya kichwa.
      pt: A casca é conhecida sobretudo para a febre. As folhas e as sementes usam-se para febre e
        dor de cabeça.
    sources:
      pfaf: LatinName=Khaya+senegalensis; medicinal uses
  - conditions: [wound, skin_complaints, intestinal_worms]
    parts: [bark]
    evidence: traditional
    text:
      en: The bark is also used to clean wounds, for skin diseases and against worms.
      fr: L'écorce sert aussi à nettoyer les plaies, contre les maladies de peau et contre les vers.
      sw: Gome pia hutumiwa kusafisha vidonda, kwa magonjwa ya ngozi na dhidi ya minyoo.
      pt: A casca também se usa para limpar feridas, em doenças de pele e contra lombrigas.
    sources:
      pfaf: LatinName=Khaya+senegalensis; medicinal uses
  - conditions: [jaundice, sexually_transmitted_infection, infertility, mental_illness]
    parts: [bark, root]
    evidence: traditional
    text:
      en: Healers have given the bark for jaundice and syphilis, and the root for infertility and
        mental illness.
      fr: Des guérisseurs ont donné l'écorce contre la jaunisse et la syphilis, la racine contre la
        stérilité et les maladies mentales.
      sw: Waganga wametoa gome kwa ugonjwa wa manjano na kaswende, na mzizi kwa utasa na magonjwa
        ya akili.
      pt: Os curandeiros têm dado a casca para icterícia e sífilis, e a raiz para infertilidade e
        doença mental.
    sources:
      pfaf: LatinName=Khaya+senegalensis; medicinal uses
contraindications:
  - topic: pregnancy
    level: contraindicated
    note:
      en: It has been used to bring on periods, so it may harm a pregnancy.
      fr: 'La plante a servi à déclencher les règles : elle peut donc nuire à une grossesse.'
      sw: Mmea huu umetumiwa kuleta hedhi, kwa hiyo unaweza kudhuru mimba.
      pt: A planta tem sido usada para provocar a menstruação, por isso pode prejudicar a gravidez.
    sources:
      pfaf: LatinName=Khaya+senegalensis; medicinal uses
review:
  status: model_written
