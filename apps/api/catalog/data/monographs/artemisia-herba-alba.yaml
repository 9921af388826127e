scientific_name: Artemisia herba-alba
family: Asteraceae
synonyms: [Seriphidium herba-alba]
regions: [north]
local_names:
  en:
    white wormwood: usda_plants
    desert wormwood: unverified
  fr:
    armoise blanche: unverified
    chih: unverified
  pt:
    artemísia-branca: unverified
  ar:
    chih: unverified
    shih: unverified
    sheeh: unverified
  zgh:
    izri: unverified
summary:
  en: The strong-smelling chih of the North African steppe is a household remedy for the stomach.
    Pregnant women should avoid it.
  fr: Le chih odorant des steppes d'Afrique du Nord est un remède familial pour le ventre. Les femmes
    enceintes doivent l'éviter.
  sw: Mmea huu wenye harufu kali wa nyika za Afrika Kaskazini ni dawa ya nyumbani ya tumbo. Wajawazito
    wauepuke.
  pt: O aromático chih das estepes do Norte de África é um remédio caseiro para a barriga. As grávidas
    devem evitá-lo.
features:
  en: A low, woody tuft, 20 to 40 cm tall, of dry stony ground. The tiny, finely cut leaves are silvery
    with wool and very fragrant. Small yellowish flower heads sit along thin upright twigs.
  fr: Touffe basse et ligneuse de 20 à 40 cm, des sols secs et pierreux. Les minuscules feuilles découpées
    sont argentées, laineuses et très parfumées. De petits capitules jaunâtres garnissent de fins
    rameaux dressés.
  sw: Kichaka kifupi kigumu cha sentimita 20 hadi 40, kwenye ardhi kavu yenye mawe. Majani madogo
    yaliyogawanyika yana manyoya ya rangi ya fedha na hunukia sana. Maua madogo ya njano hukaa kwenye
    vitawi vyembamba vilivyosimama.
  pt: Tufo baixo e lenhoso, de 20 a 40 cm, de solos secos e pedregosos. As folhas minúsculas e recortadas
    são prateadas, lanosas e muito perfumadas. Pequenas flores amareladas cobrem raminhos finos e
    eretos.
similar_species:
  - scientific_name: Peganum harmala
    difference:
      en: Poisonous harmal shares the same steppe. It is green and hairless, with white five-petalled
        flowers and round seed capsules.
      fr: Le harmal, toxique, pousse dans la même steppe. Il est vert et sans poils, avec des fleurs
        blanches à cinq pétales et des capsules rondes.
      sw: Harmali yenye sumu huota katika nyika hiyohiyo. Ni ya kijani, haina manyoya, ina maua meupe
        ya petali tano na vibumba vya mviringo vya mbegu.
      pt: A harmala, venenosa, cresce na mesma estepe. É verde e sem pelos, com flores brancas de
        cinco pétalas e cápsulas redondas.
toxicity: not_documented
uses:
  - conditions: [stomach_pain]
    evidence: traditional
    text:
      en: In Egypt it is recorded for cramps and for an inflamed stomach or bowel.
      fr: En Égypte, elle est citée contre les crampes et l'inflammation de l'estomac ou de l'intestin.
      sw: Nchini Misri umerekodiwa kwa msokoto na kwa mchomo wa tumbo au utumbo.
      pt: No Egito está registada para cólicas e para a inflamação do estômago ou do intestino.
    sources:
      duke: ETHNO=70194, 26567, 45609
  - conditions: [intestinal_worms]
    evidence: traditional
    text:
      en: It is also an African folk remedy for worms.
      fr: C'est aussi un remède populaire africain contre les vers.
      sw: Pia ni dawa ya jadi ya minyoo barani Afrika.
      pt: É também um remédio popular africano contra as lombrigas.
    sources:
      duke: ETHNO=54045
contraindications:
  - topic: pregnancy
    level: contraindicated
    note:
      en: It is traditionally taken to bring on periods, so it may harm a pregnancy.
      fr: 'La tradition l''emploie pour déclencher les règles : cela peut nuire à une grossesse.'
      sw: Kwa jadi hutumiwa kuleta hedhi, hivyo unaweza kudhuru mimba.
      pt: A tradição usa esta planta para provocar a menstruação, pelo que pode prejudicar a gravidez.
    sources:
      duke: ETHNO=56764
review:
  status: model_written
