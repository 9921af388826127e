scientific_name: Solanum nigrum
family: Solanaceae
regions: [north, west, central, east, southern]
local_names:
  en:
    black nightshade: usda_plants
    nightshade: unverified
  fr:
    morelle noire: moreau_fr
  sw:
    mnavu: wikidata2016
    mnafu: unverified
  pt:
    erva-moura: unverified
  ki:
    inagu: wiktionary2023
    managu: unverified
  luo:
    osuga: unverified
  zu:
    umsobo: unverified
  xh:
    umsobo: unverified
  af:
    nastergal: wikidata2016
  mg:
    anamamy: wiktionary2023
  yo:
    odu: unverified
summary:
  en: Black nightshade belongs to a group of look-alike plants, some grown as vegetables and some poisonous. The green berries are the most dangerous part, and a photo cannot show that a plant is safe to eat.
  fr: La morelle noire fait partie d’un groupe de plantes très semblables, les unes cultivées comme légumes, les autres toxiques. Les baies vertes sont le plus dangereux, et une photo ne peut pas montrer qu’un plant est comestible.
  sw: Mnavu ni wa kundi la mimea inayofanana, mingine hulimwa kama mboga na mingine ina sumu. Matunda mabichi ndiyo hatari zaidi, na picha haiwezi kuonyesha kuwa mmea ni salama kuliwa.
  pt: A erva-moura pertence a um grupo de plantas parecidas, umas cultivadas como verdura e outras venenosas. As bagas verdes são a parte mais perigosa, e uma foto não mostra se a planta se pode comer.
features:
  en: A soft, branching herb with oval leaves that often have wavy edges. Small, white, star-shaped flowers have a yellow centre. Pea-sized berries hang in little bunches and turn from green to dull black.
  fr: Herbe tendre et ramifiée aux feuilles ovales, souvent ondulées. Les petites fleurs blanches en étoile ont un cœur jaune. Les baies, grosses comme des pois, pendent en petits bouquets et passent du vert au noir mat.
  sw: Mmea laini wenye matawi na majani ya umbo la yai, mara nyingi yenye kingo za mawimbi. Maua madogo meupe kama nyota yana kitovu cha njano. Vitunda kama njegere huning'inia kwa vishada na hubadilika kutoka kijani hadi nyeusi.
  pt: Erva tenra e ramificada, de folhas ovais, muitas vezes onduladas. As pequenas flores brancas em estrela têm o centro amarelo. As bagas, do tamanho de ervilhas, pendem em cachinhos e passam de verdes a preto baço.
similar_species:
  - scientific_name: Atropa belladonna
    difference:
      en: Deadly nightshade has purple-brown, bell-shaped flowers and larger, shiny black berries that grow singly.
      fr: La belladone, mortelle, a des fleurs en cloche brun-violet et des baies noires plus grosses, luisantes et isolées.
      sw: Beladona, yenye sumu ya kuua, ina maua ya kengele ya zambarau-kahawia na matunda makubwa meusi yanayong'aa, moja moja.
      pt: A beladona, que é mortal, tem flores em sino castanho-arroxeadas e bagas pretas maiores, brilhantes e isoladas.
  - scientific_name: Solanum scabrum
    difference:
      en: The African nightshade sold as a vegetable has larger leaves and bigger, glossy berries. Buy it from a grower rather than picking wild plants.
      fr: La morelle africaine vendue comme légume a des feuilles plus grandes et des baies plus grosses et luisantes. Achetez-la à un maraîcher plutôt que de cueillir des plants sauvages.
      sw: Mnavu unaouzwa kama mboga una majani makubwa zaidi na matunda makubwa yanayong'aa. Ununue kwa mkulima badala ya kuchuma wa porini.
      pt: A espécie africana vendida como verdura tem folhas maiores e bagas maiores e brilhantes. Compre-a a um produtor em vez de colher plantas bravas.
toxicity: caution
hazards:
  - text:
      en: Poison lists rate the whole plant as strongly toxic, and it can cause stupor. The strength varies from plant to plant and is highest in unripe berries. Keep children away from them.
      fr: Les listes de poisons classent toute la plante comme très toxique, et elle peut provoquer une torpeur. La toxicité varie d’un plant à l’autre et culmine dans les baies vertes. Éloignez-en les enfants.
      sw: Orodha za sumu zinautaja mmea mzima kuwa na sumu kali, na unaweza kulewesha. Ukali hutofautiana kati ya mimea na ni mkubwa zaidi katika matunda mabichi. Waweke watoto mbali nayo.
      pt: As listas de venenos classificam toda a planta como muito tóxica, e ela pode causar torpor. A força varia de planta para planta e é maior nas bagas verdes. Afaste delas as crianças.
    sources:
      pfaf: LatinName=Solanum+nigrum; Known hazards
      tppt: P509
      cpcs: Toxic plant table
      duke: ETHNO=34386
uses:
  - conditions: [boil, wound]
    parts: [leaf, stem, root]
    evidence: traditional
    text:
      en: The leaves, stems and roots have been used on the skin for boils and wounds.
      fr: Les feuilles, les tiges et les racines ont servi sur la peau contre les furoncles et les plaies.
      sw: Majani, mashina na mizizi vimetumiwa kwenye ngozi kwa majipu na vidonda.
      pt: As folhas, os caules e as raízes têm sido usados na pele para furúnculos e feridas.
    sources:
      pfaf: LatinName=Solanum+nigrum; Medicinal uses
      duke: ETHNO=7841, 56277
  - conditions: [jaundice, cancer]
    evidence: traditional
    text:
      en: Old records list it for hepatitis in Sudan and for tumours in Egypt, Morocco and Tunisia.
      fr: D’anciens relevés la citent contre l’hépatite au Soudan et contre les tumeurs en Égypte, au Maroc et en Tunisie.
      sw: Rekodi za zamani zinautaja kwa homa ya ini nchini Sudan na kwa uvimbe nchini Misri, Moroko na Tunisia.
      pt: Registos antigos indicam-na para a hepatite no Sudão e para tumores no Egito, em Marrocos e na Tunísia.
    sources:
      duke: ETHNO=28585, 52664, 52666, 52667
review:
  status: model_written
