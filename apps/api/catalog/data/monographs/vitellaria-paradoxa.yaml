scientific_name: Vitellaria paradoxa
family: Sapotaceae
synonyms: [Butyrospermum parkii, Butyrospermum paradoxum]
regions: [west, central, east]
local_names:
  en:
    shea: pfaf
    shea tree: pfaf
    shea butter: usda_plants
  fr:
    karité: wiktionary2023
    beurre de karité: unverified
  sw:
    siagi ya shea: unverified
  pt:
    carité: wiktionary2023
    manteiga de karité: unverified
  ha:
    kaɗanya: wiktionary2023
    kadanya: pfaf
    man kadanya: unverified
  yo:
    emi: pfaf
    ori: pfaf
  ig:
    okwuma: pfaf
  ak:
    nkuto: unverified
  bm:
    shi: pfaf
  ach:
    moo yaa: unverified
summary:
  en: The nuts of this savanna tree give shea butter, which is rubbed on the skin and on aching joints. The butter is the everyday remedy; much less is known about the bark and roots.
  fr: Les noix de cet arbre de savane donnent le beurre de karité, dont on enduit la peau et les articulations douloureuses. Le beurre est le remède de tous les jours ; on connaît bien moins l’écorce et les racines.
  sw: Kokwa za mti huu wa savana hutoa siagi ya shea, inayopakwa kwenye ngozi na viungo vinavyouma. Siagi ndiyo dawa ya kila siku; machache sana yanajulikana kuhusu gome na mizizi.
  pt: As nozes desta árvore da savana dão a manteiga de karité, que se esfrega na pele e nas articulações doridas. A manteiga é o remédio de todos os dias; sabe-se muito menos da casca e das raízes.
features:
  en: A stout tree with thick, corky bark cracked into squares, and milky sap. Long leaves with wavy edges are bunched at the tips of thick twigs. Cream flowers give green, plum-sized fruits, each with a shiny brown nut.
  fr: Arbre trapu à écorce épaisse, crevassée en carrés, et à sève laiteuse. Les longues feuilles à bords ondulés sont groupées au bout de gros rameaux. Les fleurs crème donnent des fruits verts gros comme une prune, à noix brune luisante.
  sw: Mti mnene wenye gome nene lililopasuka kwa miraba, na utomvu mweupe. Majani marefu yenye kingo za mawimbi hukusanyika kwenye ncha za matawi. Maua ya rangi ya maziwa huzaa matunda madogo ya kijani, kila moja na kokwa ya kahawia inayong'aa.
  pt: Árvore robusta de casca grossa, fendida em quadrados, e seiva leitosa. As folhas compridas, de margem ondulada, juntam-se na ponta de ramos grossos. As flores creme dão frutos verdes do tamanho de uma ameixa, com uma noz castanha brilhante.
toxicity: caution
hazards:
  - text:
      en: A world list of useful plants records this tree as a source of poison or pesticide, without naming the part. Do not assume that the bark or root is as mild as the butter.
      fr: Une liste mondiale des plantes utiles cite cet arbre comme source de poison ou de pesticide, sans préciser la partie. Ne supposez pas que l’écorce ou la racine soit aussi douce que le beurre.
      sw: Orodha ya dunia ya mimea yenye manufaa inautaja mti huu kama chanzo cha sumu au kiuatilifu, bila kutaja sehemu. Usidhani gome au mzizi ni mpole kama siagi.
      pt: Uma lista mundial de plantas úteis regista esta árvore como fonte de veneno ou pesticida, sem dizer a parte. Não suponha que a casca ou a raiz sejam tão suaves como a manteiga.
    sources:
      wcups: Vitellaria paradoxa C.F.Gaertn.
uses:
  - conditions: [skin_complaints, eczema, wound]
    parts: [oil]
    evidence: traditional
    text:
      en: Shea butter is put on rashes, inflamed skin and wounds, and is the base of many ointments.
      fr: Le beurre de karité s’applique sur les éruptions, la peau enflammée et les plaies, et sert de base à de nombreuses pommades.
      sw: Siagi ya shea hupakwa kwenye vipele, ngozi iliyovimba na vidonda, na ni msingi wa marhamu nyingi.
      pt: A manteiga de karité põe-se em erupções, pele inflamada e feridas, e é a base de muitas pomadas.
    sources:
      pfaf: LatinName=Vitellaria+paradoxa; Medicinal uses
  - conditions: [joint_pain, sprain]
    parts: [oil]
    evidence: traditional
    text:
      en: It is rubbed into aching joints, bruises and swellings.
      fr: On en masse les articulations douloureuses, les bleus et les enflures.
      sw: Huchuliwa kwenye viungo vinavyouma, mavilio ya damu na uvimbe.
      pt: Esfrega-se em articulações doridas, nódoas negras e inchaços.
    sources:
      pfaf: LatinName=Vitellaria+paradoxa; Medicinal uses
  - conditions: [common_cold]
    parts: [oil]
    evidence: small_studies
    text:
      en: In two small studies, shea butter cleared a blocked nose. In the first, most people had an allergy rather than a cold.
      fr: Dans deux petites études, le beurre de karité a dégagé le nez bouché. Dans la première, il s’agissait surtout d’allergies plutôt que de rhumes.
      sw: Katika tafiti mbili ndogo, siagi ya shea ilizibua pua iliyoziba. Katika utafiti wa kwanza, wengi walikuwa na mzio, si mafua.
      pt: Em dois pequenos estudos, a manteiga de karité desentupiu o nariz. No primeiro, a maioria tinha alergia e não constipação.
    sources:
      tella1979: Abstract
      lilly_tariah: Abstract
  - conditions: [stomach_pain, diarrhoea, headache]
    parts: [leaf, bark, root]
    evidence: traditional
    text:
      en: The leaves are a remedy for stomach ache and headache, and the ground bark and roots for diarrhoea.
      fr: Les feuilles servent contre les maux de ventre et de tête, l’écorce et les racines moulues contre la diarrhée.
      sw: Majani ni dawa ya maumivu ya tumbo na kichwa, na gome na mizizi iliyosagwa ni ya kuhara.
      pt: As folhas são remédio para a dor de barriga e de cabeça, e a casca e as raízes moídas para a diarreia.
    sources:
      pfaf: LatinName=Vitellaria+paradoxa; Medicinal uses
preparations:
  - conditions: [skin_complaints, eczema, joint_pain, sprain]
    part: oil
    method: ointment
    route: external
    text:
      en: The butter is spread directly on the skin or the painful place.
      fr: Le beurre s’étale directement sur la peau ou l’endroit douloureux.
      sw: Siagi hupakwa moja kwa moja kwenye ngozi au mahali panapouma.
      pt: A manteiga espalha-se diretamente na pele ou no sítio dorido.
    sources:
      pfaf: LatinName=Vitellaria+paradoxa; Medicinal uses
  - conditions: [common_cold]
    part: oil
    method: applied
    route: external
    text:
      en: For a blocked nose, the people in one study put the butter inside the nostrils with a fingertip.
      fr: Contre le nez bouché, les participants d’une étude ont mis le beurre dans les narines du bout du doigt.
      sw: Kwa pua iliyoziba, washiriki wa utafiti mmoja walipaka siagi ndani ya pua kwa ncha ya kidole.
      pt: Para o nariz entupido, os participantes de um estudo puseram a manteiga nas narinas com a ponta do dedo.
    sources:
      tella1979: Methods
contraindications:
  - topic: pregnancy
    level: caution
    note:
      en: This concerns the bark, which has been used to help childbirth along.
      fr: Cela concerne l’écorce, qui a servi à faciliter l’accouchement.
      sw: Hili linahusu gome, ambalo limetumiwa kurahisisha kujifungua.
      pt: Refere-se à casca, que já foi usada para facilitar o parto.
    sources:
      pfaf: LatinName=Vitellaria+paradoxa; Medicinal uses
literature:
  tella1979:
    short_name: Tella 1979
    citation: Tella A. Preliminary studies on nasal decongestant activity from the seed of the shea butter tree, Butyrospermum parkii. British Journal of Clinical Pharmacology 1979;7(5):495-497
    url: https://doi.org/10.1111/j.1365-2125.1979.tb00992.x
  lilly_tariah:
    short_name: Lilly-Tariah et al.
    citation: 'Lilly-Tariah OB et al. Nasal decongestant effects of Vitellaria paradoxa (shea butter) extracts: a hospital based study. Journal of Otolaryngology and Rhinology'
    url: https://doi.org/10.23937/2572-4193.1510138
review:
  status: model_written
