scientific_name: Hibiscus sabdariffa
family: Malvaceae
regions: [north, west, central, east, southern]
local_names:
  en:
    roselle: pfaf
    hibiscus: pfaf
    hibiscus tea: unverified
    red sorrel: pfaf
    zobo: unverified
  fr:
    bissap: pfaf
    oseille de Guinée: pfaf
    karkadé: moreau_fr
    foléré: unverified
    hibiscus: pfaf
  sw:
    rosela: pfaf
    choya: unverified
    rozela: unverified
  pt:
    rosela: wiktionary2023
    vinagreira: wiktionary2023
    azedinha: wiktionary2023
    baguitche: wiktionary2023
    hibisco: unverified
  ha:
    zobo: unverified
    yakuwa: unverified
    soborodo: unverified
  yo:
    isapa: wiktionary2023
  wo:
    bisaab: wiktionary2023
  bm:
    dabileni: unverified
    dakumu: wiktionary2023
  ak:
    sobolo: unverified
  ar:
    karkade: pfaf
    karkadi: unverified
  ln:
    ngai-ngai: unverified
summary:
  en: The red calyces of roselle make the sour drink called bissap, zobo or karkadé. The drink can
    change how medicines work, and it sharply lowers the body's uptake of chloroquine.
  fr: Les calices rouges de l'oseille de Guinée donnent la boisson acidulée appelée bissap, zobo ou
    karkadé. Elle peut modifier l'effet des médicaments et réduit fortement l'absorption de la chloroquine.
  sw: Vikombe vyekundu vya maua ya rosela hutengeneza kinywaji kichachu kinachoitwa choya, bissap
    au zobo. Kinaweza kubadilisha utendaji wa dawa, na hupunguza sana klorokwini inayoingia mwilini.
  pt: Os cálices vermelhos da rosela dão a bebida ácida chamada bissap, zobo ou carcadé. A bebida
    pode alterar o efeito dos medicamentos e reduz muito a absorção da cloroquina.
features:
  en: An upright plant up to 2 m tall, usually with red stems and leaves cut into 3 to 5 narrow, toothed
    lobes. The pale yellow or pink flower has a dark red centre. After it falls, a fleshy red cup,
    the calyx, swells around the seed pod.
  fr: Plante dressée jusqu'à 2 m, à tiges souvent rouges et à feuilles découpées en 3 à 5 lobes étroits
    et dentés. La fleur, jaune pâle ou rose, a un cœur rouge foncé. Après sa chute, un calice rouge
    et charnu grossit autour du fruit.
  sw: Mmea wima wa hadi mita 2, kwa kawaida wenye mashina mekundu na majani ya ndewe 3 hadi 5 nyembamba
    zenye meno. Ua la njano hafifu au waridi lina kitovu chekundu. Likianguka, kikombe chekundu kinene
    huvimba kuzunguka tunda.
  pt: Planta direita, até 2 m, em geral de caules vermelhos e folhas com 3 a 5 lobos estreitos e dentados.
    A flor, amarela-clara ou rosa, tem o centro vermelho-escuro. Quando cai, um cálice vermelho e
    carnudo cresce à volta do fruto.
similar_species:
  - scientific_name: Hibiscus rosa-sinensis
    difference:
      en: Garden hibiscus is a woody hedge shrub with big, showy flowers and no fleshy red calyx.
      fr: L'hibiscus des jardins est un arbuste de haie à grandes fleurs voyantes, sans calice rouge
        charnu.
      sw: Haibiskasi ya bustani ni kichaka cha ua wa nyumba chenye maua makubwa, bila kikombe chekundu
        kinene.
      pt: O hibisco de jardim é um arbusto de sebe com flores grandes e vistosas, sem cálice vermelho
        carnudo.
toxicity: caution
hazards:
  - text:
      en: The tea sometimes causes stomach upset, wind or constipation.
      fr: La tisane cause parfois des maux d'estomac, des gaz ou de la constipation.
      sw: Chai hii wakati mwingine huvuruga tumbo, huleta gesi au kufunga choo.
      pt: O chá causa por vezes mal-estar no estômago, gases ou prisão de ventre.
    sources:
      webmd_hibiscus: Side effects; Special precautions
uses:
  - conditions: [indigestion]
    parts: [calyx, leaf, flower]
    evidence: traditional
    text:
      en: The calyces, leaves and flowers are made into drinks for an upset stomach and slow digestion.
      fr: Calices, feuilles et fleurs se boivent contre l'estomac barbouillé et la digestion lente.
      sw: Vikombe, majani na maua hunywewa kwa tumbo zito na chakula kisichomeng'enyeka vizuri.
      pt: Os cálices, as folhas e as flores bebem-se para o estômago enjoado e a digestão lenta.
    sources:
      pfaf: LatinName=Hibiscus+sabdariffa; medicinal uses
      duke: ETHNO=20408
  - conditions: [cough, boil]
    parts: [leaf]
    evidence: traditional
    text:
      en: The slippery leaves are used to soothe a cough and are laid on boils.
      fr: Les feuilles gluantes servent à calmer la toux et se posent sur les abcès.
      sw: Majani yake yenye utelezi hutumiwa kutuliza kikohozi na huwekwa kwenye majipu.
      pt: As folhas viscosas usam-se para acalmar a tosse e põem-se sobre os furúnculos.
    sources:
      pfaf: LatinName=Hibiscus+sabdariffa; medicinal uses
  - conditions: [hypertension]
    evidence: clinical_data
    text:
      en: Studies show a small fall in blood pressure. In a 4-week trial in 125 adults, roselle capsules
        lowered it less than the medicine ramipril did.
      fr: Des études montrent une petite baisse de la tension. Dans un essai de 4 semaines chez 125
        adultes, les gélules de bissap l'ont moins fait baisser que le médicament ramipril.
      sw: Tafiti zinaonyesha presha hushuka kidogo. Katika jaribio la wiki 4 kwa watu wazima 125,
        vidonge vya rosela viliishusha kidogo kuliko dawa ya ramipril.
      pt: Os estudos mostram uma pequena descida da tensão. Num ensaio de 4 semanas com 125 adultos,
        as cápsulas de rosela baixaram-na menos do que o medicamento ramipril.
    sources:
      seck2017: Abstract
      webmd_hibiscus: Side effects; Special precautions
preparations:
  - conditions: [indigestion]
    part: calyx
    method: decoction
    route: internal
    text:
      en: The fleshy calyces are boiled in water to make the red drink.
      fr: On fait bouillir les calices charnus dans l'eau pour obtenir la boisson rouge.
      sw: Vikombe vinene huchemshwa katika maji kupata kinywaji chekundu.
      pt: Fervem-se os cálices carnudos em água para fazer a bebida vermelha.
    sources:
      pfaf: LatinName=Hibiscus+sabdariffa; medicinal uses
  - conditions: [boil]
    part: leaf
    method: poultice
    route: external
    text:
      en: The leaves are put on a boil as a poultice.
      fr: Les feuilles s'appliquent en cataplasme sur l'abcès.
      sw: Majani hubandikwa juu ya jipu.
      pt: As folhas aplicam-se em cataplasma sobre o furúnculo.
    sources:
      pfaf: LatinName=Hibiscus+sabdariffa; medicinal uses
contraindications:
  - topic: pregnancy
    level: contraindicated
    note:
      en: It might bring on bleeding or end a pregnancy.
      fr: La plante pourrait déclencher les règles ou interrompre la grossesse.
      sw: Huenda ikaleta hedhi au kuharibu mimba.
      pt: Pode provocar a menstruação ou interromper a gravidez.
    sources:
      webmd_hibiscus: Side effects; Special precautions
      enwerem2016: Abstract
  - topic: breastfeeding
    level: contraindicated
    sources:
      webmd_hibiscus: Side effects; Special precautions
      enwerem2016: Abstract
  - topic: low_blood_pressure
    level: caution
    note:
      en: In theory, it could make your blood pressure fall too low.
      fr: En théorie, elle pourrait trop faire baisser la tension.
      sw: Kinadharia, inaweza kushusha presha kupita kiasi.
      pt: Em teoria, pode baixar demais a tensão.
    sources:
      hibiscus_precautions: Low blood pressure
  - topic: surgery
    level: contraindicated
    note:
      en: Stop at least 2 weeks before an operation, because it may change blood sugar.
      fr: Arrêtez au moins 2 semaines avant une opération, car elle peut modifier le sucre du sang.
      sw: Acha angalau wiki 2 kabla ya upasuaji, kwa kuwa inaweza kubadili sukari ya damu.
      pt: Pare pelo menos 2 semanas antes de uma operação, porque pode alterar o açúcar no sangue.
    sources:
      hibiscus_precautions: Surgery
interactions:
  - drug_class: antimalarials
    effect: interaction
    text:
      en: Taken with the drink, chloroquine reached less than a third of its usual amount in the blood
        of healthy men. Do not take them together.
      fr: Prise avec cette boisson, la chloroquine a atteint moins du tiers de sa quantité habituelle
        dans le sang d'hommes en bonne santé. Ne les prenez pas ensemble.
      sw: Klorokwini ilipomezwa na kinywaji hiki, kiasi chake katika damu ya wanaume wenye afya kilikuwa
        chini ya theluthi ya kawaida. Usivitumie pamoja.
      pt: Tomada com esta bebida, a cloroquina chegou a menos de um terço da quantidade habitual no
        sangue de homens saudáveis. Não as tome juntas.
    sources:
      chloroquine_beverages: Abstract
  - drug_class: paracetamol
    effect: interaction
    text:
      en: In six men, zobo made the body clear paracetamol about 12% faster.
      fr: Chez six hommes, le zobo a accéléré d'environ 12 % l'élimination du paracétamol.
      sw: Kwa wanaume sita, zobo iliufanya mwili uondoe paracetamol haraka zaidi kwa karibu asilimia
        12.
      pt: Em seis homens, o zobo fez o corpo eliminar o paracetamol cerca de 12% mais depressa.
    sources:
      zobo2004: Abstract
  - drug_class: anti_inflammatories
    effect: interaction
    text:
      en: The drink reduced the amount of diclofenac that healthy people passed in their urine.
      fr: La boisson a réduit la quantité de diclofénac éliminée dans l'urine de personnes en bonne
        santé.
      sw: Kinywaji hiki kilipunguza kiasi cha diclofenac kilichotoka kwenye mkojo wa watu wenye afya.
      pt: A bebida reduziu a quantidade de diclofenac eliminada na urina de pessoas saudáveis.
    sources:
      diclofenac2007: Abstract
  - drug_class: antihypertensives
    effect: possible_interaction
    text:
      en: Roselle lowers blood pressure a little itself, yet in rats it sharply cut the level of captopril.
        Ask a health worker before combining them.
      fr: Le bissap baisse un peu la tension, mais chez le rat il a fortement réduit le taux de captopril.
        Demandez conseil à un agent de santé avant de les associer.
      sw: Rosela yenyewe hushusha presha kidogo, lakini kwa panya ilipunguza sana kiwango cha captopril.
        Muulize mhudumu wa afya kabla ya kuvichanganya.
      pt: A rosela baixa um pouco a tensão, mas em ratos reduziu muito o nível de captopril. Fale
        com um profissional de saúde antes de os juntar.
    sources:
      webmd_hibiscus: Side effects; Special precautions
      nurfaradilla2020: Abstract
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
      webmd_hibiscus: Side effects; Special precautions
literature:
  webmd_hibiscus:
    short_name: WebMD
    citation: 'WebMD. Hibiscus sabdariffa: uses, side effects and precautions'
    url: http://webmd.com/vitamins-supplements/ingredientmono-211-HIBISCUS.aspx
  seck2017:
    short_name: Seck 2017
    citation: 'Seck SM et al. Clinical efficacy of African traditional medicines in hypertension:
      a randomized controlled trial with Combretum micranthum and Hibiscus sabdariffa. J Hum Hypertens
      2017'
    url: https://www.nature.com/articles/s41371-017-0001-6
  chloroquine_beverages:
    short_name: Chloroquine study, Sudan
    citation: Significant reduction in chloroquine bioavailability following coadministration with
      the Sudanese beverages Aradaib, Karkadi and Lemon
  zobo2004:
    short_name: Zobo study 2004
    citation: Study of zobo drink and paracetamol. Eur J Drug Metab Pharmacokinet 2004;29(1):25-29.
      PMID 15151167
    url: https://doi.org/10.1007/BF03190570
  diclofenac2007:
    short_name: Diclofenac study 2007
    citation: Effects of water extract of Hibiscus sabdariffa on excretion of a diclofenac formulation.
      Phytother Res 2007;21(1):96-98
    url: https://doi.org/10.1002/ptr.2019
  nurfaradilla2020:
    short_name: Nurfaradilla 2020
    citation: Nurfaradilla SA, Saputri FC, Harahap Y. Pharmacokinetic herb-drug interaction between
      Hibiscus sabdariffa calyces aqueous extract and captopril in rats. Evid Based Complement Alternat
      Med 2020:5013898
    url: https://www.hindawi.com/journals/ecam/2020/5013898/
  enwerem2016:
    short_name: Enwerem 2016
    citation: 'Enwerem N, Samson A, Azuine M. Hibiscus sabdariffa L: safety and efficacy during pregnancy
      and lactation. Nurse Care Open Acces J 2016;1(4):00019'
    url: https://doi.org/10.15406/ncoaj.2016.01.00019
  hibiscus_precautions:
    short_name: WebMD, quoted
    citation: 'WebMD. Hibiscus: special precautions and warnings, as quoted by herbalgreece.com'
    url: https://www.herbalgreece.com/side-effects-of-roselle-hibiscus/
review:
  status: model_written
