scientific_name: Ocimum tenuiflorum
family: Lamiaceae
synonyms: [Ocimum sanctum]
regions: [east, west, southern]
local_names:
  en:
    holy basil: usda_plants
    tulsi: pfaf
    sacred basil: pfaf
    Thai basil: pfaf
  fr:
    basilic sacré: pfaf
    tulsi: pfaf
  sw:
    tulsi: pfaf
  pt:
    manjericão-santo: unverified
    tulsi: pfaf
summary:
  en: Holy basil, or tulsi, is an Indian herb grown in gardens and drunk for colds and fever. WHO
    advises against it in pregnancy and while breastfeeding.
  fr: Le basilic sacré, ou tulsi, est une herbe indienne cultivée dans les jardins et bue contre le
    rhume et la fièvre. L'OMS le déconseille pendant la grossesse et l'allaitement.
  sw: Tulsi ni mrehani wa India unaopandwa bustanini na kunywewa kwa mafua na homa. WHO inashauri
    usitumiwe wakati wa ujauzito na kunyonyesha.
  pt: O manjericão-santo, ou tulsi, é uma erva indiana cultivada em quintais e bebida para a constipação
    e a febre. A OMS desaconselha-o na gravidez e na amamentação.
features:
  en: A branching herb up to 1 m tall, with hairy, often purple stems. The small, oval, slightly toothed
    leaves are green or purple and smell of cloves. Tiny purplish flowers stand in rings on slender
    spikes.
  fr: Herbe ramifiée atteignant 1 m, à tiges poilues souvent pourpres. Les petites feuilles ovales,
    un peu dentées, sont vertes ou pourpres et sentent le girofle. De minuscules fleurs violacées
    forment des anneaux sur de fins épis.
  sw: Mmea wenye matawi wa hadi mita 1, wenye mashina ya manyoya ambayo mara nyingi ni ya zambarau.
    Majani madogo yenye meno kidogo ni ya kijani au zambarau na hunukia karafuu. Maua madogo ya zambarau
    hujipanga kwa duara kwenye mashada membamba.
  pt: Erva ramificada, até 1 m, de caules peludos, muitas vezes roxos. As folhas pequenas, ovais e
    pouco dentadas são verdes ou roxas e cheiram a cravinho. Flores miúdas arroxeadas formam anéis
    em espigas finas.
similar_species:
  - scientific_name: Ocimum basilicum
    difference:
      en: Sweet basil has smoother, shinier leaves, nearly hairless stems and larger flowers.
      fr: Le basilic commun a des feuilles plus lisses et luisantes, des tiges presque sans poils
        et des fleurs plus grandes.
      sw: Mrehani wa kawaida una majani laini yanayong'aa zaidi, mashina karibu yasiyo na manyoya
        na maua makubwa zaidi.
      pt: O manjericão comum tem folhas mais lisas e brilhantes, caules quase sem pelos e flores maiores.
toxicity: caution
hazards:
  - text:
      en: In one study, leaf extracts harmed the unborn young of rats, though another study found
        no harm.
      fr: Dans une étude, des extraits de feuilles ont nui aux embryons de rats ; une autre étude
        n'a rien trouvé.
      sw: Katika utafiti mmoja, maji ya majani yaliwadhuru watoto wa panya tumboni, ingawa utafiti
        mwingine haukuona madhara.
      pt: Num estudo, extratos das folhas prejudicaram embriões de ratos, embora outro estudo não
        tenha encontrado danos.
    sources:
      who_v2: 'Folium Ocimi Sancti: Precautions'
uses:
  - conditions: [common_cold, fever, joint_pain]
    parts: [leaf]
    evidence: official_monograph
    text:
      en: The leaves are used for colds, flu, fever and aching joints.
      fr: Les feuilles s'emploient contre le rhume, la grippe, la fièvre et les douleurs articulaires.
      sw: Majani hutumiwa kwa mafua, homa na maumivu ya viungo.
      pt: As folhas usam-se para constipação, gripe, febre e dores nas articulações.
    sources:
      who_v2: 'Folium Ocimi Sancti: Medicinal uses'
  - conditions: [ringworm]
    evidence: traditional
    text:
      en: Its juice is a folk remedy for ringworm.
      fr: Son jus est un remède populaire contre la teigne.
      sw: Maji yake ni dawa ya jadi ya mapunye.
      pt: O seu sumo é um remédio popular para a tinha.
    sources:
      pfaf: LatinName=Ocimum+tenuiflorum; medicinal uses
      duke: ETHNO=41980
  - conditions: [diabetes, asthma, malaria]
    parts: [leaf]
    evidence: traditional
    text:
      en: It has been taken for diabetes, asthma and malaria. WHO found the early diabetes studies
        too thin to rely on.
      fr: Il a été pris contre le diabète, l'asthme et le paludisme. L'OMS juge les premières études
        sur le diabète insuffisantes.
      sw: Umetumiwa kwa kisukari, pumu na malaria. WHO iliona tafiti za awali za kisukari hazitoshi
        kutegemewa.
      pt: Tem sido tomado para diabetes, asma e malária. A OMS considerou insuficientes os primeiros
        estudos na diabetes.
    sources:
      who_v2: 'Folium Ocimi Sancti: Medicinal uses'
preparations:
  - conditions: [common_cold, fever, joint_pain]
    part: leaf
    method: decoction
    route: internal
    text:
      en: The leaves are boiled in water and the liquid is drunk.
      fr: On fait bouillir les feuilles dans l'eau et on boit le liquide.
      sw: Majani huchemshwa katika maji na maji hayo hunywewa.
      pt: Fervem-se as folhas em água e bebe-se o líquido.
    sources:
      who_v2: 'Folium Ocimi Sancti: Posology'
doses:
  - conditions: [common_cold, fever, joint_pain]
    part: leaf
    route: internal
    text:
      en: WHO gives 6 to 12 g of leaf for the whole day, boiled in water and drunk. It does not say
        for how many days.
      fr: L'OMS indique 6 à 12 g de feuilles pour toute la journée, bouillies dans l'eau puis bues.
        Elle ne précise pas la durée.
      sw: WHO inataja gramu 6 hadi 12 za majani kwa siku nzima, yakichemshwa katika maji na kunywewa.
        Haitaji idadi ya siku.
      pt: A OMS indica 6 a 12 g de folha para o dia inteiro, fervida em água para beber. Não diz por
        quantos dias.
    sources:
      who_v2: 'Folium Ocimi Sancti: Posology'
contraindications:
  - topic: pregnancy
    level: contraindicated
    sources:
      who_v2: 'Folium Ocimi Sancti: Contraindications'
  - topic: breastfeeding
    level: contraindicated
    sources:
      who_v2: 'Folium Ocimi Sancti: Contraindications'
  - topic: children
    level: caution
    sources:
      who_v2: 'Folium Ocimi Sancti: Other precautions'
interactions:
  - drug_class: paracetamol
    effect: possible_interaction
    text:
      en: A substance in the leaves harmed weakened livers in mice, so WHO advises care with paracetamol.
      fr: 'Une substance des feuilles a abîmé le foie affaibli de souris : l''OMS conseille donc la
        prudence avec le paracétamol.'
      sw: Kemikali ya majani ilidhuru maini dhaifu ya panya, kwa hiyo WHO inashauri tahadhari ukitumia
        paracetamol.
      pt: Uma substância das folhas danificou o fígado enfraquecido de ratinhos, por isso a OMS aconselha
        cuidado com o paracetamol.
    sources:
      who_v2: 'Folium Ocimi Sancti: Drug interactions'
  - drug_class: antidiabetics
    effect: possible_interaction
    text:
      en: It may lower blood sugar. Ask a health worker before taking it with diabetes medicine.
      fr: La plante peut faire baisser le sucre dans le sang. Demandez l'avis d'un agent de santé
        avant de l'associer à un médicament du diabète.
      sw: Mmea huu unaweza kushusha sukari ya damu. Muulize mhudumu wa afya kabla ya kuutumia pamoja
        na dawa za kisukari.
      pt: A planta pode baixar o açúcar no sangue. Fale com um profissional de saúde antes de a tomar
        com medicamentos para a diabetes.
    sources:
      pfaf: LatinName=Ocimum+tenuiflorum; medicinal uses
review:
  status: model_written
