scientific_name: Ocimum basilicum
family: Lamiaceae
regions: [north, west, central, east, southern]
local_names:
  en:
    sweet basil: pfaf
    basil: unverified
    Thai basil: pfaf
  fr:
    basilic: moreau_fr
  sw:
    mrehani: wiktionary2023
    rehani: unverified
    mrihani: unverified
  pt:
    manjericão: wiktionary2023
    basílico: wiktionary2023
    alfavaca: wiktionary2023
  ha:
    daddoya: wikidata2016
  yo:
    efirin wewe: unverified
  am:
    besobila: unverified
  ar:
    rayhan: unverified
    habaq: unverified
summary:
  en: Sweet basil is a kitchen herb also used for wind, cramps and colds. Its concentrated oil is
    not for children or pregnant women.
  fr: Le basilic est une herbe de cuisine, employée aussi contre les gaz, les crampes et le rhume.
    Son huile essentielle ne convient ni aux enfants ni aux femmes enceintes.
  sw: Mrehani ni kiungo cha chakula kinachotumiwa pia kwa gesi, tumbo kusokota na mafua. Mafuta yake
    makali hayafai kwa watoto wala wajawazito.
  pt: O manjericão é uma erva de cozinha, usada também para gases, cólicas e constipação. O seu óleo
    essencial não é para crianças nem grávidas.
features:
  en: A soft herb, 30 to 60 cm tall, with square stems. The paired, oval leaves are smooth, often
    shiny, and smell sweet and spicy. Small white or purplish flowers grow in rings along the stem
    tips.
  fr: Herbe tendre de 30 à 60 cm, à tiges carrées. Les feuilles ovales et opposées sont lisses, souvent
    luisantes, à l'odeur douce et épicée. De petites fleurs blanches ou violacées forment des anneaux
    au bout des tiges.
  sw: Mmea laini wa sentimita 30 hadi 60 wenye mashina ya pembe nne. Majani ya yai huota kwa jozi,
    ni laini, mara nyingi hung'aa na yana harufu tamu. Maua madogo meupe au ya zambarau hujipanga
    kwa duara kwenye ncha za mashina.
  pt: Erva tenra, de 30 a 60 cm, com caules quadrados. As folhas ovais, aos pares, são lisas, muitas
    vezes brilhantes, e têm cheiro doce. Pequenas flores brancas ou arroxeadas formam anéis nas pontas
    dos caules.
similar_species:
  - scientific_name: Ocimum gratissimum
    difference:
      en: Scent leaf is a taller, woody shrub with larger, toothed leaves.
      fr: Le basilic africain est un arbuste plus haut, à feuilles plus grandes et dentées.
      sw: Kivumbasi ni kichaka kirefu na kigumu zaidi, chenye majani makubwa yenye meno.
      pt: O manjericão-africano é um arbusto mais alto, de folhas maiores e dentadas.
toxicity: caution
hazards:
  - text:
      en: Basil oil holds estragole, a substance that may damage genes and cause cancer. The herb
        itself is rated weakly toxic.
      fr: L'huile de basilic contient de l'estragole, une substance qui pourrait abîmer les gènes
        et causer le cancer. La plante elle-même est classée faiblement toxique.
      sw: Mafuta ya mrehani yana estragole, kemikali ambayo huenda ikaharibu jeni na kusababisha saratani.
        Mmea wenyewe umetajwa kuwa na sumu hafifu.
      pt: O óleo de manjericão contém estragol, uma substância que pode danificar os genes e causar
        cancro. A própria erva é classificada como pouco tóxica.
    sources:
      pfaf: LatinName=Ocimum+basilicum; known hazards
      tppt: P548
      duke: ETHNO=34342
uses:
  - conditions: [flatulence, indigestion, stomach_pain, nausea]
    parts: [leaf]
    evidence: traditional
    text:
      en: The leaves are taken for wind, indigestion, cramps and nausea.
      fr: Les feuilles se prennent contre les gaz, l'indigestion, les crampes et les nausées.
      sw: Majani hutumiwa kwa gesi, tumbo kujaa, tumbo kusokota na kichefuchefu.
      pt: As folhas tomam-se para gases, má digestão, cólicas e enjoo.
    sources:
      pfaf: LatinName=Ocimum+basilicum; medicinal uses
      duke: ETHNO=66671, 34507
  - conditions: [common_cold, insect_repellent]
    parts: [leaf]
    evidence: traditional
    text:
      en: It is also taken for colds and used to keep insects away.
      fr: On le prend aussi contre le rhume, et il sert à éloigner les insectes.
      sw: Pia hutumiwa kwa mafua na kufukuza wadudu.
      pt: Também se toma para a constipação e usa-se para afastar insetos.
    sources:
      pfaf: LatinName=Ocimum+basilicum; medicinal uses
      duke: ETHNO=40692
preparations:
  - conditions: [stomach_pain, nausea]
    part: leaf
    method: infusion
    route: internal
    text:
      en: Pour boiling water over fresh leaves, cover for 5 to 10 minutes and strain. See a health
        worker if vomiting lasts more than 2 days or pain more than 3.
      fr: Versez de l'eau bouillante sur des feuilles fraîches, couvrez 5 à 10 minutes et filtrez.
        Consultez si les vomissements durent plus de 2 jours ou la douleur plus de 3.
      sw: Mimina maji yanayochemka juu ya majani mabichi, funika kwa dakika 5 hadi 10, kisha chuja.
        Mwone mhudumu wa afya kutapika kukizidi siku 2 au maumivu yakizidi siku 3.
      pt: Deite água a ferver sobre folhas frescas, tape 5 a 10 minutos e coe. Procure um profissional
        de saúde se os vómitos durarem mais de 2 dias ou a dor mais de 3.
    sources:
      tramil: Preparation and dosage
contraindications:
  - topic: pregnancy
    level: contraindicated
    note:
      en: It has been used to bring on periods, so it may harm a pregnancy.
      fr: 'La plante a servi à déclencher les règles : elle peut donc nuire à une grossesse.'
      sw: Mmea huu umetumiwa kuleta hedhi, kwa hiyo unaweza kudhuru mimba.
      pt: A planta tem sido usada para provocar a menstruação, por isso pode prejudicar a gravidez.
    sources:
      pfaf: LatinName=Ocimum+basilicum; known hazards
      duke: ETHNO=21461
  - topic: children
    level: contraindicated
    note:
      en: This applies to the oil.
      fr: Cela concerne l'huile essentielle.
      sw: Onyo hili linahusu mafuta yake.
      pt: Isto aplica-se ao óleo.
    sources:
      pfaf: LatinName=Ocimum+basilicum; known hazards
literature:
  tramil:
    short_name: TRAMIL
    citation: TRAMIL, Caribbean herbal pharmacopoeia. Ocimum basilicum
    url: http://www.tramil.net/en/plant/ocimum-basilicum
review:
  status: model_written
