scientific_name: Carlina gummifera
family: Asteraceae
synonyms: [Atractylis gummifera, Chamaeleon gummifer]
regions: [north]
local_names:
  en:
    glue thistle: unverified
    birdlime thistle: unverified
  fr:
    chardon à glu: floretox
  pt:
    cardo-do-visco: unverified
  ar:
    addad: unverified
summary:
  en: A stemless thistle of North Africa. Its sweet root tempts children, and it is one of the deadliest plants of the region.
  fr: Un chardon sans tige d'Afrique du Nord. Sa racine sucrée tente les enfants, et c'est l'une des plantes les plus mortelles de la région.
  sw: Mmea wa miiba usio na shina wa Afrika Kaskazini. Mzizi wake mtamu huwavutia watoto, na ni miongoni mwa mimea inayoua zaidi eneo hilo.
  pt: Um cardo sem caule do Norte de África. A raiz doce atrai as crianças, e é uma das plantas mais mortais da região.
features:
  en: Deeply cut, spiny leaves lie flat on the ground in a rosette above a thick root. One large pink flower head sits at ground level in summer, often after the leaves have dried. It oozes a sticky, whitish gum.
  fr: Des feuilles épineuses très découpées s'étalent en rosette au-dessus d'une grosse racine. En été, un grand capitule rose s'ouvre au ras du sol, souvent sur des feuilles sèches. Il en suinte une glu blanchâtre.
  sw: Majani yenye miiba yaliyochanika hulala ardhini kwa duara juu ya mzizi mnene. Ua moja kubwa la waridi hutokea usawa wa ardhi wakati wa joto, mara nyingi majani yakiwa yamekauka. Hutoa gundi nyeupe inayonata.
  pt: Folhas espinhosas e muito recortadas estendem-se em roseta sobre uma raiz grossa. No verão abre uma grande flor cor-de-rosa rente ao chão, muitas vezes com as folhas já secas. Deita uma goma pegajosa esbranquiçada.
similar_species:
  - scientific_name: Cynara cardunculus
    difference:
      en: Wild artichoke flowers on a tall stem, while glue thistle flowers on the ground. Before flowering they look alike, so never dig up a thistle root to eat.
      fr: 'L''artichaut sauvage fleurit sur une haute tige, le chardon à glu au ras du sol. Avant la floraison ils se ressemblent : ne déterrez jamais une racine de chardon pour la manger.'
      sw: Artichoki mwitu hutoa maua juu ya shina refu, lakini mmea huu hutoa ua ardhini. Kabla ya maua hufanana, kwa hiyo usichimbe kamwe mizizi yake ili kula.
      pt: 'A alcachofra-brava floresce num caule alto, e este cardo rente ao chão. Antes da flor são parecidos: nunca arranque uma raiz de cardo para comer.'
toxicity: poisonous
hazards:
  - text:
      en: 'Every part is poisonous, including the gum that children chew. The root is the worst: it destroys the liver and can bring coma from low blood sugar. Belly pain and vomiting may start up to three days later, so go to hospital even if the person seems well.'
      fr: 'Toute la plante est toxique, même la glu que mâchent les enfants. La racine est la plus dangereuse : elle détruit le foie et peut causer un coma par manque de sucre. Douleurs et vomissements peuvent venir jusqu''à trois jours après : allez à l''hôpital même si la personne semble aller bien.'
      sw: 'Kila sehemu ina sumu, hata gundi ambayo watoto hutafuna. Mzizi ndio hatari zaidi: huharibu ini na unaweza kumfanya mtu apoteze fahamu kwa kushusha sukari. Maumivu ya tumbo na kutapika vinaweza kuanza hadi siku tatu baadaye, hivyo nenda hospitali hata kama mtu anaonekana mzima.'
      pt: 'Toda a planta é venenosa, até a goma que as crianças mascam. A raiz é a parte mais perigosa: destrói o fígado e pode causar coma por falta de açúcar. A dor de barriga e os vómitos podem surgir até três dias depois: vá ao hospital mesmo que a pessoa pareça bem.'
    sources:
      floretox: Risques principaux; Eléments diagnostiques
      phytomag2024: Partie toxique; circonstances de l'intoxication
  - text:
      en: Morocco's poison centre counted 344 poisonings and 68 deaths between 1992 and 2008.
      fr: Le centre antipoison du Maroc a compté 344 intoxications et 68 décès entre 1992 et 2008.
      sw: Kituo cha sumu cha Moroko kilihesabu visa 344 na vifo 68 kati ya 1992 na 2008.
      pt: O centro de intoxicações de Marrocos contou 344 intoxicações e 68 mortes entre 1992 e 2008.
    sources:
      belarbi2013: Résumé
uses:
  - conditions: [intestinal_worms]
    evidence: traditional
    text:
      en: An old record names it against worms.
      fr: Un ancien relevé le cite contre les vers.
      sw: Kumbukumbu ya zamani inautaja dhidi ya minyoo.
      pt: Um registo antigo cita-o contra lombrigas.
    sources:
      duke: ETHNO=54070
contraindications:
  - topic: children
    level: contraindicated
    note:
      en: Children have died after chewing the root.
      fr: Des enfants sont morts après avoir mâché la racine.
      sw: Watoto wamekufa baada ya kutafuna mzizi.
      pt: Já morreram crianças depois de mastigar a raiz.
    sources:
      lesiteinfo2020: Article
      floretox: Circonstances d'intoxication
literature:
  floretox:
    short_name: Floretox
    citation: Atractylis gummifera L., chardon à glu. Floretox.
    url: http://floretox.fr/Chardon%20a%20glu.htm
  belarbi2013:
    short_name: Belarbi 2013
    citation: Belarbi N et al. Intoxication par l'Atractylis gummifera-L au Maroc (1992-2008). Antropo 2013;30:97-104.
    url: http://www.didac.ehu.es/antropo/30/30-09/Belarbi.htm
  lesiteinfo2020:
    short_name: Le Site Info 2020
    citation: 'Maroc: cette plante sucrée mais toxique fait un ravage parmi les enfants. Le Site Info (newspaper, reporting the Moroccan poison centre), October 2020.'
    url: https://www.lesiteinfo.com/maroc/maroc-cette-plante-sucree-mais-toxique-fait-un-ravage-parmi-les-enfants/
  phytomag2024:
    short_name: Phytomag 2024
    citation: Chardon à glu. Phytomag, 15 August 2024.
    url: https://phytomag.com/chardon-a-glu
review:
  status: model_written
