scientific_name: Aristolochia bracteolata
family: Aristolochiaceae
synonyms: [Aristolochia bracteata]
regions: [west, central, east]
local_names:
  en:
    worm-killer: unverified
    birthwort: unverified
  fr:
    aristoloche: unverified
  pt:
    aristolóquia: unverified
  ar:
    um galagil: unverified
summary:
  en: A creeping herb of the Sahel and East Africa. It can destroy the kidneys and cause cancer.
  fr: Une herbe rampante du Sahel et d'Afrique de l'Est. Elle peut détruire les reins et causer un cancer.
  sw: Mmea unaotambaa wa Sahel na Afrika Mashariki. Unaweza kuharibu figo na kusababisha saratani.
  pt: Erva rasteira do Sahel e da África Oriental. Pode destruir os rins e causar cancro.
features:
  en: A low, trailing herb with grey-green, heart-shaped leaves and an unpleasant smell. The flower is a narrow tube, swollen at the base, with one long dark purple lip. The fruit is a ribbed capsule.
  fr: Herbe basse et traînante, à feuilles gris-vert en cœur, d'odeur désagréable. La fleur est un tube étroit, renflé à la base, avec une longue lèvre pourpre foncé. Le fruit est une capsule côtelée.
  sw: Mmea mfupi unaotambaa, wenye majani ya kijivu-kijani ya umbo la moyo na harufu mbaya. Ua ni mrija mwembamba uliovimba chini, wenye mdomo mmoja mrefu wa zambarau iliyokolea. Tunda lina mistari iliyoinuka.
  pt: Erva baixa e rastejante, de folhas verde-acinzentadas em coração e cheiro desagradável. A flor é um tubo estreito, inchado na base, com um lábio comprido roxo-escuro. O fruto é uma cápsula com nervuras.
toxicity: poisonous
hazards:
  - text:
      en: The roots, stems, leaves and fruit contain aristolochic acid. This poison is linked to kidney failure and to cancer of the urinary tract.
      fr: Racines, tiges, feuilles et fruits contiennent de l'acide aristolochique. Ce poison est lié à l'insuffisance rénale et au cancer des voies urinaires.
      sw: Mizizi, mashina, majani na matunda yana asidi ya aristolokiki. Sumu hii inahusishwa na figo kushindwa kazi na saratani ya njia ya mkojo.
      pt: As raízes, os caules, as folhas e os frutos contêm ácido aristolóquico. Este veneno está ligado à falência dos rins e ao cancro das vias urinárias.
    sources:
      handbook200: Abstract
      yang2014: Genus-level statement
uses:
  - conditions: [intestinal_worms]
    evidence: traditional
    text:
      en: It has been taken against worms in Sudan and Nigeria.
      fr: Elle a été prise contre les vers au Soudan et au Nigeria.
      sw: Umetumiwa dhidi ya minyoo nchini Sudan na Nigeria.
      pt: Foi tomada contra lombrigas no Sudão e na Nigéria.
    sources:
      duke: ETHNO=54036
      handbook200: Abstract
  - conditions: [malaria, snakebite]
    evidence: traditional
    text:
      en: Sudanese folk medicine uses it for malaria, snakebite and scorpion stings.
      fr: La médecine populaire soudanaise l'emploie contre le paludisme, les morsures de serpent et les piqûres de scorpion.
      sw: Tiba za jadi za Sudan huutumia kwa malaria, kuumwa na nyoka na nge.
      pt: A medicina popular sudanesa usa-a para a malária, mordeduras de cobra e picadas de escorpião.
    sources:
      duke: ETHNO=6974, 6934
      handbook200: Abstract
contraindications:
  - topic: pregnancy
    level: contraindicated
    note:
      en: It makes the womb contract.
      fr: Elle fait se contracter l'utérus.
      sw: Hufanya mji wa mimba kujikaza.
      pt: Faz o útero contrair.
    sources:
      handbook200: Abstract
literature:
  handbook200:
    short_name: Handbook of 200 Medicinal Plants
    citation: 'Aristolochia bracteolata Lam. (Aristolochiaceae). In: Handbook of 200 Medicinal Plants. Springer.'
    url: https://doi.org/10.1007/978-3-030-16807-0_30
  yang2014:
    short_name: Yang 2014
    citation: Yang HY, Chen PC, Wang JD. Biomed Res Int 2014;2014:569325. PMID 25431765.
    url: https://doi.org/10.1155/2014/569325
review:
  status: model_written
