scientific_name: Euphorbia tirucalli
family: Euphorbiaceae
regions: [west, central, east, southern]
local_names:
  en:
    pencil tree: unverified
    pencil cactus: pfaf
    milk bush: pfaf
    African milkbush: pfaf
    rubber hedge euphorbia: pfaf
    finger euphorbia: unverified
  fr:
    euphorbe crayon: unverified
    tirucalli: unverified
    bois de lait: pfaf
  sw:
    mnyaa: unverified
    mtupa: unverified
    minyaa: unverified
  pt:
    aveloz: pfaf
    almeidinha: pfaf
  af:
    kraalnaboom: wikidata2016
  am:
    kinchib: unverified
  lg:
    nkoni: unverified
  luo:
    ojuok: unverified
  zu:
    umsululu: unverified
summary:
  en: A leafless hedge plant seen around homes and cattle pens. Its milky sap burns the skin and can
    blind.
  fr: Une plante de haie sans feuilles, autour des maisons et des enclos. Son latex brûle la peau
    et peut rendre aveugle.
  sw: Mmea wa uzio usio na majani, unaoonekana kuzunguka nyumba na mazizi. Utomvu wake huunguza ngozi
    na unaweza kupofusha.
  pt: Planta de sebe sem folhas, à volta de casas e currais. O látex queima a pele e pode cegar.
features:
  en: A shrub or tree made of smooth, green, pencil-thick twigs, with no spines and almost no leaves.
    The twigs snap easily and drip white sap.
  fr: Arbuste ou arbre fait de rameaux verts et lisses, gros comme un crayon, sans épines et presque
    sans feuilles. Ils cassent facilement et laissent couler un latex blanc.
  sw: Kichaka au mti wa vitawi laini vya kijani vya unene wa penseli, bila miiba na karibu bila majani.
    Vitawi huvunjika kwa urahisi na kudondosha utomvu mweupe.
  pt: Arbusto ou árvore de ramos verdes e lisos, da grossura de um lápis, sem espinhos e quase sem
    folhas. Os ramos partem facilmente e pingam látex branco.
toxicity: poisonous
hazards:
  - text:
      en: Sap in the eye causes severe burning and can blind for days. Protect your eyes when you
        cut the hedge.
      fr: Dans l'œil, le latex brûle fortement et peut aveugler pendant des jours. Protégez vos yeux
        pour tailler la haie.
      sw: Utomvu jichoni huchoma vikali na unaweza kupofusha kwa siku kadhaa. Linda macho yako unapokata
        uzio.
      pt: No olho, o látex arde muito e pode cegar durante dias. Proteja os olhos ao cortar a sebe.
    sources:
      pfaf: LatinName=Euphorbia+tirucalli; known hazards
      basak2009: Abstract
  - text:
      en: The sap blisters the skin. Swallowed, it causes vomiting and diarrhoea and can kill. It
        also contains substances that help tumours grow.
      fr: Le latex fait des cloques. Avalé, il cause vomissements et diarrhée, et peut tuer. Il contient
        aussi des substances qui favorisent les tumeurs.
      sw: Utomvu huleta malengelenge. Ukimezwa husababisha kutapika na kuhara, na unaweza kuua. Una
        pia kemikali zinazochochea uvimbe wa saratani.
      pt: O látex faz bolhas na pele. Engolido, causa vómitos e diarreia e pode matar. Contém ainda
        substâncias que favorecem tumores.
    sources:
      pfaf: LatinName=Euphorbia+tirucalli; known hazards; medicinal uses
      cpcs: toxic plant table
uses:
  - conditions: [sore_throat]
    parts: [stem]
    evidence: traditional
    text:
      en: The young branches have been used for a sore throat.
      fr: Les jeunes rameaux ont servi contre le mal de gorge.
      sw: Vitawi vichanga vimetumiwa kwa maumivu ya koo.
      pt: Os ramos novos foram usados para a dor de garganta.
    sources:
      pfaf: LatinName=Euphorbia+tirucalli; medicinal uses
contraindications:
  - topic: children
    level: contraindicated
    note:
      en: The risk of a deadly overdose is reported to be highest in children.
      fr: Le risque de dose mortelle serait le plus élevé chez l'enfant.
      sw: Hatari ya kiasi cha kuua inaripotiwa kuwa kubwa zaidi kwa watoto.
      pt: O risco de uma dose mortal será maior nas crianças.
    sources:
      pfaf: LatinName=Euphorbia+tirucalli; medicinal uses
  - topic: pregnancy
    level: contraindicated
    note:
      en: The sap has been swallowed to start labour.
      fr: Le latex a été avalé pour déclencher l'accouchement.
      sw: Utomvu umemezwa ili kuanzisha uchungu wa kuzaa.
      pt: O látex já foi engolido para provocar o parto.
    sources:
      pfaf: LatinName=Euphorbia+tirucalli; medicinal uses
literature:
  basak2009:
    short_name: Basak 2009
    citation: Basak SK, Bakshi PK, Basu S, Basak S. Keratouveitis caused by Euphorbia plant sap. Indian
      J Ophthalmol 2009;57(4):311-313. PMC2712704.
review:
  status: model_written
