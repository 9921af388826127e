scientific_name: Sclerocarya birrea
family: Anacardiaceae
synonyms: [Sclerocarya caffra]
regions: [west, east, southern]
local_names:
  en:
    marula: sahp2023
    elephant tree: sahp2023
  fr:
    marula: pfaf
    prunier d'Afrique: unverified
  sw:
    mng'ongo: pfaf
  pt:
    canhoeiro: unverified
    canhú: unverified
    marula: pfaf
  zu:
    umganu: sahp2023
  af:
    maroela: sahp2023
  ha:
    danya: wikidata2016
  sn:
    mupfura: sahp2023
  tn:
    morula: sahp2023
  nso:
    morula: sahp2023
  ve:
    mufula: sahp2023
  ts:
    ukanyi: sahp2023
    nkanyi: unverified
  bm:
    nkunan: unverified
summary:
  en: Marula is loved for its fruit and the skin oil from its nuts, and its bark is a remedy for diarrhoea. The safety of taking the bark for a long time is in doubt.
  fr: On apprécie le marula pour son fruit et l’huile de ses amandes, et son écorce sert contre la diarrhée. Il n’est pas sûr qu’on puisse prendre l’écorce longtemps sans danger.
  sw: Mng'ongo hupendwa kwa matunda na mafuta ya ngozi ya kokwa zake, na gome lake ni dawa ya kuhara. Usalama wa kutumia gome kwa muda mrefu una shaka.
  pt: O canhoeiro é estimado pelo fruto e pelo óleo das amêndoas, e a casca é remédio para a diarreia. Há dúvidas sobre a segurança de tomar a casca por muito tempo.
features:
  en: A savanna tree with a round crown and grey bark that flakes in round patches. Grey-green leaves with many leaflets crowd the ends of thick, blunt twigs. The plum-sized fruits fall green and ripen yellow on the ground.
  fr: Arbre de savane à cime ronde, dont l’écorce grise se détache en plaques arrondies. Les feuilles gris-vert, à nombreuses folioles, se serrent au bout de gros rameaux. Les fruits, gros comme une prune, tombent verts et jaunissent au sol.
  sw: Mti wa savana wenye taji la mviringo na gome la kijivu linalobanduka kwa mabaka. Majani ya kijani-kijivu yenye vijani vingi hukusanyika kwenye ncha za vitawi vinene. Matunda huanguka yakiwa ya kijani na kuiva kuwa ya njano chini.
  pt: Árvore da savana de copa redonda e casca cinzenta que se solta em placas arredondadas. As folhas verde-acinzentadas, de muitos folíolos, juntam-se na ponta de ramos grossos. Os frutos, do tamanho de ameixas, caem verdes e amarelecem no chão.
toxicity: caution
hazards:
  - text:
      en: Bark extract harmed kidney cells in the laboratory, although rats showed no clear kidney effect. Boiled bark can act as a purge.
      fr: L’extrait d’écorce a abîmé des cellules de rein en laboratoire, sans effet net sur les reins des rats. L’écorce bouillie peut purger.
      sw: Dondoo la gome liliharibu seli za figo maabarani, ingawa panya hawakuonyesha athari dhahiri za figo. Gome lililochemshwa linaweza kuendesha tumbo.
      pt: O extrato da casca lesou células do rim em laboratório, embora os ratos não tenham mostrado efeito claro nos rins. A casca fervida pode purgar.
    sources:
      sahp2023: chapter 21, section 8.3
      pfaf: LatinName=Sclerocarya+birrea; Medicinal uses
uses:
  - conditions: [diarrhoea, stomach_pain, indigestion]
    parts: [bark, leaf]
    evidence: traditional
    text:
      en: In southern and East Africa the bark is taken for diarrhoea and stomach troubles, and the fresh leaves for indigestion.
      fr: En Afrique australe et de l’Est, l’écorce se prend contre la diarrhée et les maux d’estomac, et les feuilles fraîches contre l’indigestion.
      sw: Kusini na mashariki mwa Afrika gome hutumiwa kwa kuhara na matatizo ya tumbo, na majani mabichi kwa kuvimbiwa.
      pt: Na África Austral e Oriental a casca toma-se para a diarreia e males do estômago, e as folhas frescas para a má digestão.
    sources:
      sahp2023: chapter 21, section 6
  - conditions: [dry_skin]
    parts: [oil]
    evidence: traditional
    text:
      en: The Tsonga of Mozambique and South Africa soften dry skin with the nut oil.
      fr: Les Tsonga du Mozambique et d’Afrique du Sud adoucissent la peau sèche avec l’huile des amandes.
      sw: Watsonga wa Msumbiji na Afrika Kusini hulainisha ngozi kavu kwa mafuta ya kokwa.
      pt: Os Tsonga de Moçambique e da África do Sul amaciam a pele seca com o óleo das amêndoas.
    sources:
      sahp2023: chapter 21, section 6
  - conditions: [malaria, dysentery]
    parts: [bark]
    evidence: traditional
    text:
      en: The bark is on record for dysentery and against malaria.
      fr: L’écorce est citée contre la dysenterie et le paludisme.
      sw: Gome limerekodiwa kwa kuhara damu na dhidi ya malaria.
      pt: A casca está registada para a disenteria e contra a malária.
    sources:
      sahp2023: chapter 21, section 6
      duke: ETHNO=19955
preparations:
  - conditions: [diarrhoea]
    part: bark
    method: decoction
    route: internal
    text:
      en: The stem bark is boiled in water and the liquid is drunk.
      fr: On fait bouillir l’écorce du tronc et on boit le liquide.
      sw: Gome la shina huchemshwa na maji yake hunywewa.
      pt: Ferve-se a casca do tronco e bebe-se o líquido.
    sources:
      sahp2023: chapter 21, section 6
  - conditions: [dry_skin]
    part: oil
    method: applied
    route: external
    text:
      en: The nuts are crushed and boiled to free the oil, which is rubbed on the skin.
      fr: On écrase et on fait bouillir les amandes pour en tirer l’huile, dont on frotte la peau.
      sw: Kokwa hupondwa na kuchemshwa kupata mafuta, ambayo hupakwa kwenye ngozi.
      pt: Esmagam-se e fervem-se as amêndoas para tirar o óleo, que se esfrega na pele.
    sources:
      sahp2023: chapter 21, section 6
contraindications:
  - topic: pregnancy
    level: caution
    note:
      en: The bark is given in pregnancy and labour by custom, but custom does not show that it is safe.
      fr: La coutume donne l’écorce pendant la grossesse et l’accouchement, mais cela ne prouve pas qu’elle est sans danger.
      sw: Kimila gome hutolewa wakati wa ujauzito na uchungu, lakini mila haithibitishi usalama wake.
      pt: O costume dá a casca na gravidez e no parto, mas isso não prova que seja segura.
    sources:
      sibeko2023: Table 1A
      pfaf: LatinName=Sclerocarya+birrea; Medicinal uses
review:
  status: model_written
