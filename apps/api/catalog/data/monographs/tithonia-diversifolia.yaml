scientific_name: Tithonia diversifolia
family: Asteraceae
regions: [west, central, east, southern]
local_names:
  en:
    Mexican sunflower: pfaf
    tree marigold: usda_plants
    tithonia: unverified
  fr:
    tournesol mexicain: unverified
    fleur jalousie: unverified
    fausse marguerite: unverified
  pt:
    girassol-mexicano: unverified
    margaridão: unverified
  ki:
    maruru: unverified
  luo:
    maua makech: unverified
    akech: unverified
  yo:
    sepeleba: unverified
    agbale: unverified
  lg:
    ekimyula: unverified
summary:
  en: This bitter hedge plant is used for wounds, and is often taken for malaria. In animal tests its leaves harmed the liver and kidneys.
  fr: Cette plante de haie très amère sert contre les plaies et se prend souvent contre le paludisme. Chez l’animal, ses feuilles ont abîmé le foie et les reins.
  sw: Mmea huu mchungu wa uzio hutumiwa kwa vidonda, na wengi huutumia kwa malaria. Katika majaribio ya wanyama majani yake yalidhuru ini na figo.
  pt: Esta planta amarga das sebes usa-se para feridas, e muitos tomam-na para a malária. Em testes com animais, as folhas fizeram mal ao fígado e aos rins.
features:
  en: A bushy shrub 2 to 4 m tall that forms thickets along roads. The large, softly hairy leaves have 3 to 5 pointed lobes. The flowers look like small sunflowers, about 10 cm wide, and are yellow all through.
  fr: Arbuste touffu de 2 à 4 m qui forme des fourrés le long des routes. Les grandes feuilles un peu velues ont 3 à 5 lobes pointus. Les fleurs, d’environ 10 cm, ressemblent à de petits tournesols entièrement jaunes.
  sw: Kichaka cha mita 2 hadi 4 kinachosongamana kando ya barabara. Majani makubwa yenye manyoya laini yana ndewe 3 hadi 5 zenye ncha. Maua yanafanana na alizeti ndogo, ya karibu sm 10, na ni ya njano kote.
  pt: Arbusto denso de 2 a 4 m que forma moitas ao longo das estradas. As folhas grandes e macias têm 3 a 5 lobos pontiagudos. As flores, com cerca de 10 cm, parecem pequenos girassóis todos amarelos.
similar_species:
  - scientific_name: Aspilia africana
    difference:
      en: This wound herb is lower, with rough, unlobed leaves and much smaller yellow flowers.
      fr: Cette herbe à plaies est plus basse, avec des feuilles rêches non lobées et des fleurs jaunes bien plus petites.
      sw: Aspilia africana ni mfupi zaidi, wenye majani yanayokwaruza yasiyo na ndewe na maua madogo zaidi ya njano.
      pt: Esta erva das feridas é mais baixa, com folhas ásperas sem lobos e flores amarelas muito mais pequenas.
toxicity: caution
hazards:
  - text:
      en: Leaf extracts harmed the liver and kidneys of animals, more so with larger doses and longer use. A water extract showed signs of harm in rats after only 7 days. Drinking it is unwise.
      fr: Des extraits de feuilles ont abîmé le foie et les reins d’animaux, d’autant plus que la dose et la durée augmentaient. Un extrait à l’eau a montré des signes de toxicité chez le rat en 7 jours seulement. Mieux vaut ne pas en boire.
      sw: Dondoo za majani zilidhuru ini na figo za wanyama, zaidi kwa dozi kubwa na muda mrefu. Dondoo la maji lilionyesha dalili za madhara kwa panya baada ya siku 7 tu. Si busara kuunywa.
      pt: Extratos das folhas lesaram o fígado e os rins de animais, tanto mais quanto maiores a dose e o tempo. Um extrato aquoso deu sinais de dano em ratos em apenas 7 dias. Não é prudente bebê-lo.
    sources:
      pfaf: LatinName=Tithonia+diversifolia; Medicinal uses
      adebayo2009: Abstract
uses:
  - conditions: [wound, sprain]
    parts: [leaf]
    evidence: traditional
    text:
      en: The leaves are used on the skin for wounds and bruises.
      fr: Les feuilles s’emploient sur la peau contre les plaies et les bleus.
      sw: Majani hutumiwa kwenye ngozi kwa vidonda na mavilio ya damu.
      pt: As folhas usam-se na pele para feridas e nódoas negras.
    sources:
      pfaf: LatinName=Tithonia+diversifolia; Medicinal uses
      duke: ETHNO=56329, 66030
  - conditions: [malaria, diabetes, snakebite]
    evidence: traditional
    text:
      en: It is recorded in several countries for malaria, diabetes and snakebite. In an experiment it cleared fewer malaria parasites than a standard medicine.
      fr: On le cite dans plusieurs pays contre le paludisme, le diabète et les morsures de serpent. Dans une expérience, il a éliminé moins de parasites du paludisme qu’un médicament classique.
      sw: Umerekodiwa katika nchi kadhaa kwa malaria, kisukari na kuumwa na nyoka. Katika jaribio uliondoa vimelea vichache vya malaria kuliko dawa ya kawaida.
      pt: Está registado em vários países para malária, diabetes e mordedura de cobra. Numa experiência eliminou menos parasitas da malária do que um medicamento comum.
    sources:
      ajao2017: Abstract
      pfaf: LatinName=Tithonia+diversifolia; Medicinal uses
contraindications:
  - topic: liver_disease
    level: caution
    note:
      en: The leaves harmed this organ in animal tests.
      fr: Les feuilles ont abîmé cet organe chez l’animal.
      sw: Majani yalidhuru kiungo hiki katika majaribio ya wanyama.
      pt: As folhas lesaram este órgão em testes com animais.
    sources:
      pfaf: LatinName=Tithonia+diversifolia; Medicinal uses
      adebayo2009: Abstract
  - topic: kidney_disease
    level: caution
    note:
      en: The leaves harmed this organ in animal tests.
      fr: Les feuilles ont abîmé cet organe chez l’animal.
      sw: Majani yalidhuru kiungo hiki katika majaribio ya wanyama.
      pt: As folhas lesaram este órgão em testes com animais.
    sources:
      pfaf: LatinName=Tithonia+diversifolia; Medicinal uses
      adebayo2009: Abstract
interactions:
  - drug_class: antidiabetics
    effect: possible_interaction
    text:
      en: A leaf extract lowered blood sugar in an experiment, so it may add to these medicines.
      fr: Un extrait de feuilles a fait baisser la glycémie dans une expérience ; il pourrait s’ajouter à ces médicaments.
      sw: Dondoo la majani lilishusha sukari katika jaribio, hivyo linaweza kuongeza athari ya dawa hizi.
      pt: Um extrato das folhas baixou o açúcar numa experiência e pode somar-se a estes medicamentos.
    sources:
      pfaf: LatinName=Tithonia+diversifolia; Medicinal uses
literature:
  adebayo2009:
    short_name: Adebayo 2009
    citation: Adebayo JO et al. Toxicity study of the aqueous extract of Tithonia diversifolia leaves using selected biochemical parameters in rats. Pharmacognosy Research 2009;1(3):143-147
  ajao2017:
    short_name: Ajao and Moteetee 2017
    citation: 'Ajao AA, Moteetee AN. Tithonia diversifolia (Hemsl) A. Gray (Asteraceae: Heliantheae), an invasive plant of significant ethnopharmacological importance: a review. South African Journal of Botany 2017;113:396-403'
review:
  status: model_written
