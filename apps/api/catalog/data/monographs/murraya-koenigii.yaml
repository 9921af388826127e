scientific_name: Murraya koenigii
family: Rutaceae
synonyms: [Bergera koenigii]
regions: [east, southern]
local_names:
  en:
    curry leaf tree: pfaf
    curry leaf: unverified
    curry tree: pfaf
  fr:
    caloupilé: unverified
    arbre à curry: unverified
    feuille de curry: unverified
  sw:
    mvuje: pfaf
  pt:
    árvore-do-caril: unverified
    folha de caril: unverified
summary:
  en: The curry leaf tree gives scented leaves for cooking, which are also used for digestion. Our
    sources hold no safety study of medicinal amounts.
  fr: Le caloupilé donne des feuilles parfumées pour la cuisine, employées aussi pour la digestion.
    Nos sources ne contiennent aucune étude de sécurité aux doses médicinales.
  sw: Mvuje hutoa majani yenye harufu nzuri ya kupikia, ambayo pia hutumiwa kusaidia mmeng'enyo. Vyanzo
    vyetu havina utafiti wa usalama wake ukitumiwa kama dawa.
  pt: A árvore-do-caril dá folhas aromáticas para cozinhar, usadas também para a digestão. As nossas
    fontes não têm estudos de segurança em quantidades medicinais.
features:
  en: A small tree whose leaves have 11 to 21 small, glossy leaflets that smell of curry when crushed.
    Clusters of small white flowers give shiny berries that ripen black.
  fr: Petit arbre dont les feuilles comptent 11 à 21 petites folioles luisantes, qui sentent le curry
    quand on les froisse. Des bouquets de petites fleurs blanches donnent des baies brillantes, noires
    à maturité.
  sw: Mti mdogo ambao majani yake yana vijani vidogo 11 hadi 21 vinavyong'aa na kunukia bizari vikifikichwa.
    Vishada vya maua madogo meupe hutoa matunda yanayong'aa, meusi yakiiva.
  pt: Árvore pequena cujas folhas têm 11 a 21 folíolos brilhantes, que cheiram a caril quando esmagados.
    Cachos de florinhas brancas dão bagas luzidias, pretas quando maduras.
similar_species:
  - scientific_name: Melia azedarach
    difference:
      en: The poisonous chinaberry has twice-divided leaves with clear teeth and no curry smell, lilac
        flowers and yellow berries.
      fr: Le lilas de Perse, toxique, a des feuilles deux fois divisées, bien dentées et sans odeur
        de curry, des fleurs mauves et des baies jaunes.
      sw: Melia, yenye sumu, ina majani yaliyogawanyika mara mbili yenye meno na yasiyonukia bizari,
        maua ya zambarau na matunda ya njano.
      pt: O cinamomo, venenoso, tem folhas duas vezes divididas, bem dentadas e sem cheiro a caril,
        flores lilases e bagas amarelas.
toxicity: not_documented
uses:
  - conditions: [indigestion, nausea, loss_of_appetite, diarrhoea]
    parts: [leaf]
    evidence: traditional
    text:
      en: The fresh leaves are taken for poor appetite, indigestion, nausea and diarrhoea.
      fr: Les feuilles fraîches se prennent contre le manque d'appétit, l'indigestion, les nausées
        et la diarrhée.
      sw: Majani mabichi hutumiwa kwa kukosa hamu ya kula, tumbo kujaa, kichefuchefu na kuhara.
      pt: As folhas frescas tomam-se para falta de apetite, má digestão, enjoo e diarreia.
    sources:
      pfaf: LatinName=Murraya+koenigii; medicinal uses
      duke: ETHNO=34502, 68583, 47803
  - conditions: [wound]
    parts: [leaf]
    evidence: traditional
    text:
      en: They are also put on wounds.
      fr: On les pose aussi sur les plaies.
      sw: Pia huwekwa kwenye vidonda.
      pt: Também se põem sobre as feridas.
    sources:
      pfaf: LatinName=Murraya+koenigii; medicinal uses
  - conditions: [dysentery]
    parts: [leaf]
    evidence: traditional
    text:
      en: Use of the leaves for dysentery is on record.
      fr: L'usage des feuilles contre la dysenterie est rapporté.
      sw: Matumizi ya majani kwa kuhara damu yamerekodiwa.
      pt: Há registo do uso das folhas para a disenteria.
    sources:
      pfaf: LatinName=Murraya+koenigii; medicinal uses
      duke: ETHNO=19754
preparations:
  - conditions: [wound]
    part: leaf
    method: poultice
    route: external
    text:
      en: Fresh leaves are laid on the wound as a poultice.
      fr: Les feuilles fraîches s'appliquent en cataplasme sur la plaie.
      sw: Majani mabichi hubandikwa kwenye kidonda.
      pt: As folhas frescas aplicam-se em cataplasma sobre a ferida.
    sources:
      pfaf: LatinName=Murraya+koenigii; medicinal uses
review:
  status: model_written
