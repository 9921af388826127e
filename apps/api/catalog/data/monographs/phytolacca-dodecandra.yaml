scientific_name: Phytolacca dodecandra
family: Phytolaccaceae
regions: [west, central, east, southern]
local_names:
  en:
    African soapberry: pfaf
    endod: pfaf
    soap berry: pfaf
    gopo berry: pfaf
  fr:
    endod: pfaf
    phytolaque: pfaf
  pt:
    fitolaca: pfaf
    endod: pfaf
  am:
    endod: wikidata2016
  ki:
    mũhoko: wiktionary2023
  rw:
    umuhoko: pfaf
  lg:
    luwoko: unverified
summary:
  en: A highland climber whose berries serve as soap and kill the snails that spread bilharzia. Swallowing it can kill.
  fr: Une liane des hautes terres dont les baies servent de savon et tuent les escargots de la bilharziose. L'avaler peut tuer.
  sw: Mmea wa nyanda za juu ambao matunda yake hutumiwa kama sabuni na kuua konokono wa kichocho. Kuumeza kunaweza kuua.
  pt: Trepadeira das terras altas cujas bagas servem de sabão e matam os caracóis da bilharziose. Engoli-la pode matar.
features:
  en: A scrambling shrub with long, hanging branches and smooth, slightly fleshy oval leaves. Small cream flowers grow in long spikes. The five-lobed berries ripen orange or red and foam in water.
  fr: Arbuste sarmenteux à longues branches retombantes et feuilles ovales, lisses, un peu charnues. Petites fleurs crème en longs épis. Les baies à cinq lobes deviennent orange ou rouges et moussent dans l'eau.
  sw: Kichaka kinachotambaa chenye matawi marefu yanayoning'inia na majani laini ya umbo la yai. Maua madogo meupe huota kwenye vishada virefu. Matunda huiva kuwa ya machungwa au mekundu na hutoa povu majini.
  pt: Arbusto trepador de ramos compridos e pendentes, com folhas ovais, lisas e algo carnudas. Pequenas flores creme em espigas longas. As bagas de cinco lobos ficam laranja ou vermelhas e fazem espuma na água.
toxicity: poisonous
hazards:
  - text:
      en: The fruit and leaves cause vomiting, bloody diarrhoea, a weak, uneven pulse and stupor. Death can follow within a few days.
      fr: Les fruits et les feuilles causent vomissements, diarrhée sanglante, pouls faible et irrégulier, et torpeur. La mort peut suivre en quelques jours.
      sw: Matunda na majani husababisha kutapika, kuhara damu, mapigo dhaifu yasiyo sawa na kuzubaa. Kifo kinaweza kufuata ndani ya siku chache.
      pt: Os frutos e as folhas causam vómitos, diarreia com sangue, pulso fraco e irregular e torpor. A morte pode vir em poucos dias.
    sources:
      pfaf: LatinName=Phytolacca+dodecandra; known hazards
uses:
  - conditions: [ringworm, intestinal_worms]
    evidence: traditional
    text:
      en: People in the Ethiopian highlands report using it for ringworm and intestinal worms.
      fr: Sur les hauts plateaux d'Éthiopie, on dit l'employer contre la teigne et les vers.
      sw: Wakazi wa nyanda za juu za Ethiopia wanasema huutumia kwa mapunye na minyoo.
      pt: Nas terras altas da Etiópia, as pessoas dizem usá-la para a tinha e as lombrigas.
    sources:
      endod2003: Abstract
contraindications:
  - topic: pregnancy
    level: contraindicated
    note:
      en: It is reported to cause miscarriage.
      fr: Elle est réputée provoquer des fausses couches.
      sw: Imeripotiwa kuwa huharibu mimba.
      pt: Há relatos de que provoca aborto.
    sources:
      sibeko2023: Table 1B
      pfaf: LatinName=Phytolacca+dodecandra; medicinal sentences 16, 25
literature:
  endod2003:
    short_name: J Ethnopharmacol 2003
    citation: Medicinal use and social status of the soap berry endod (Phytolacca dodecandra) in Ethiopia. J Ethnopharmacol 2003;85(2-3):269-277.
    url: https://www.ncbi.nlm.nih.gov/pubmed/12639751
review:
  status: model_written
