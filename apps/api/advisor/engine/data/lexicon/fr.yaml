# French, with Nouchi and SMS spelling. Model-written. The pattern syntax is in phrase_index.py.

spellings:
  j ai: jai, jais
  je suis: jsuis, chui, chuis, jsui
  c est: cest
  beaucoup: bcp, bocou, boucoup, bcq
  combien: cmb, cb, cbien, combian, conbien, cmbien, kombien
  comment: cmt, cmnt, koman, coment, commen, komen
  bebe: bb, bbe
  pour: pr
  dans: ds
  depuis: dpuis, dps, depui, dpui
  quoi: koi
  quel: kel, quelle, kelle, quels, quelles
  enceinte: enceint, encente, enceite, ensente, enseinte, anceinte, enceintes
  medicament: medoc, medocs, medicaments, medicamen, medicamant, medicamants
  jour: jr, jrs, jours
  tout: tt
  n arrive: narrive, narive
  s arrete: sarrete, sarete, sarret
  l enfant: lenfant
  l ail: lail
  d ail: dail
  qu il: quil, kil
  n est: nest
  serpent: serpan, serpen
  sang: sng

word_classes:
  not: pas, plus, pa, pu, jamais, rien, guere
  small: >-
    un, une, deux, trois, quatre, cinq, six, sept, huit, neuf, dix, onze, douze, treize, quatorze,
    quinze, seize
  kin: >-
    fils, fille, garcon, enfant, petit, petite, bebe, gosse, neveu, niece, gamin, gamine, cadet,
    cadette, benjamin, benjamine, dernier, derniere, jumeaux, frere, soeur, mome
  big: gonfl*, enfl*, grossi*, bouffi*, boursoufl*
  drug: >-
    medicament, comprime*, cachet*, pilule*, traitement*, piqure*, injection*, insuline, arv,
    chimio*, tritherapie, ventoline, dialyse, ordonnance, metformine, radiotherapie
  ordinal: >-
    premier, deuxieme, troisieme, quatrieme, cinquieme, sixieme, septieme, huitieme, neuvieme

concepts:
  negation: >-
    pas, pa, sans, aucun, aucune, jamais, non, suis|est|ai|a|n plus, pas|sans|aucun*|plus .. ni,
    suis|est|ai|a ni, suis|est|ai|a ni .. ni, pas|sans .. ou
  negation_filler: de, d, du, un, une, eu, encore, tout, vraiment, pour, signe, signes, la, le
  idiom: >-
    tension arterielle, prise|groupe|circulation|manque de|du sang,
    nettoy*|purifi*|augment*|donne*|fluidifi* .. sang, bon|bonne pour le sang, sucre dans le sang,
    meurs|mort|morte|mourir de rire|faim|curiosite|envie|fatigue|honte, meurs d envie, me tue,
    tue* .. microbes|vers|poux|moustiques|insectes,
    quand j etais .. enfant|petit|petite|jeune|enceinte|bebe|gamin*, depuis .. enfance,
    depuis tout petit|petite, arbre|plante|pied|plant .. {number} ans|mois, brulure* d estomac,
    brul* .. graisse*, crise de foie|rire|hemorroide*, fleur*|fruit*|feuille*|poudre jaune*,
    petite toux|question|plaie|brulure|coupure|tisane|cuillere|fievre|blessure|tasse|quantite|douleur|diarrhee|dose,
    eau chaude, belle fille, grand fils, respirer la|les vapeur*, dans la rue, ma|une|cette rue,
    du pain, avec|sans du sucre, avec|sans sucre, dormir comme un bebe, jeune femme,
    mal au coeur en voiture, ai|a pris .. photo*, coca cola, ma|sa|une nana, mon|un avocat,
    peut me faire du mal, va me tuer, vont me tuer, rien de grave, pas grave, je bois,
    brule .. apres manger,
    enfants|fils|fille sont|est .. grands|grandes|maries|mariee|adultes|majeur*, tomber enceinte,
    etre enceinte un jour, cancer du sein, boule au sein, une fois ado,
    depuis|pendant|fait|dans|en|apres|durant|sur|presque {number}|{small} an|ans|mois|semaine*,
    y a {number}|{small} an|ans|mois|semaine*, date de {number}|{small} an|ans|mois,
    {kin} m a achete|envoye|donne|apporte|dit|conseille, petite amie, petit ami,
    tous les {number}|{small} mois, cure de {number}|{small} mois|semaine*, pris froid,
    ni enceinte ni allait*,
    petit rhume|dejeuner|peu|probleme|souci|bouton|verre|mal|piment|conseil|furoncle|truc,
    notre rue, sur|traverse*|bord|coin .. rue, test .. palu*|vih .. positif, ne saigne plus,
    arrete de saigner, saigne plus, personne n en a pris|mange, avec .. une bouilloire
  breathing_difficulty: >-
    respir* .. {not}|mal|difficile*|vite|rapide*|fort|peine|bizarre*|lente*|bruyante|courte|faible*,
    mal|difficulte*|peine|lutte|force|galere|difficile|impossible .. respir*,
    arriv*|peu*|pe .. {not} .. respir*, etouff*, etouf*, suffoqu*, asphyxi*, essouffl*, essoufl*,
    manque d air, cherche .. air|souffle, souffle .. coupe*|court|manque, air .. {not},
    detresse respiratoire, cotes|poitrine .. creus*|rentre*|enfonce*, tirage, crise d asthme,
    halet*, noye*, noyade, avale de travers, coince* .. gorge, arret* de respirer, geint,
    sous les cotes, change de couleur, voix .. eteint|etouffee, rale, rales, n a plus de souffle,
    pas de souffle, dans une paille, pompe .. rien, aucun son, respiration .. bruit
  wheeze: >-
    siffl*
  airway_swelling: >-
    gorge .. ferme*|serre*|bloqu*|bouch*|resserr*|{big},
    langue|levre*|visage|figure .. {big}|double*|grosse*, {big} .. langue|levre*|visage|figure,
    quincke, anaphyla*, {not} .. avaler .. salive, gorge .. retreci*
  cyanosis: >-
    levre*|visage|langue|doigts|ongles|bouche .. bleu*|violet*|gris*,
    devenu*|devient|tout|toute bleu*|violet*
  unconscious: >-
    inconscient*, coma, evanoui*, evanou*, sans connaissance,
    perd*|perte .. connaissance|conscience, dans les pommes, syncope, ecroul*, effondr*,
    reveil* {not}, {not} .. reveiller, impossible .. reveiller, repond*|reagi* {not},
    ouvre {not} les yeux, inanime*, inerte, comme .. mort|morte|cadavre, bouge {not}, pas de pouls,
    fait un malaise, est tombe* .. parle {not}, ranimer, revien* {not} a lui|elle,
    regard* .. vide|fixe, tombe* cadavre|raide|net, sans reagir|reaction, releve {not},
    signe de vie, affaiss*, reste par terre, tenir eveille*, main|bras .. retombe, fait que ronfler,
    appelle .. rien
  seizure: >-
    convuls*, convulc*, fait|font|faire .. crise|crises, en crise, crise* .. epilep*, secousse*,
    saccade*, corps .. raid*|secou*, raidi*, tout|toute|devenu*|devient raide,
    bave|mousse|ecume .. bouche, bouche .. mousse|ecume, il|elle|et bave|mousse,
    yeux .. revuls*|tourn*|retourn*|blanc*|renvers*|roul*, tremble .. partout|terre|corps,
    machoire* .. bloqu*|serre*|raide*, dents serrees, serre les dents, tetanos, spasmes,
    {not} .. ouvrir la bouche, mord* la langue, crise d epilepsie, tombe* .. tremble*
  stroke_sign: >-
    bouche|visage|figure .. tordu*|devie*|travers|deform*|tombe|affaiss*|paraly*|penche*, paraly*,
    hemipleg*, fait un avc, cote .. gauche|droit .. {not}|mort|faible|engourdi*|lourd,
    un cote .. {not}|mort|faible|engourdi*,
    {not} .. bouger|lever|soulever .. bras|jambe*|main|pied*|cote,
    sen* {not} .. bras|jambe*|cote|corps, bras|jambe .. bouge*|repond* {not},
    arriv*|peu* {not} .. parler|articuler, parle .. bizarre*|difficile*|mal|travers, bafouill*,
    articule {not}|mal, mots .. {not}, langue lourde, coin .. bouche, bras .. mort,
    traine .. jambe|pied, moitie .. corps|visage, sourire .. cote|travers, mots .. faux|melange*,
    fai* un avc, un avc la
  confusion: >-
    delir*, hallucin*, divagu*, est|devenu*|devient|tres|tout|toute confus*, desorient*,
    raconte|dit|parle .. importe, reconnai* {not}|personne,
    voit des choses|betes|gens|serpents|genies, parle seul*, incoheren*, sait {not} ou,
    comme un|une fou|folle, pupille* .. dilat*|grand*|gros*|petite*, sait {not} .. nom,
    peur de l eau
  lethargy: >-
    tout|toute|tres|est|devenu* mou|molle, lethargi*, somnol*, amorphe, apathi*, sans force*,
    trop|tres faible, tien* {not} debout, {not} .. lever|marcher|tenir, fait que dormir,
    dort tout le temps, chiffon, flasque, assoi*|assied*|asseoi* {not}, parle plus,
    tien* {not} .. tete, pleure .. plus
  cannot_feed: >-
    tete|tette|tetent {not}, refus* .. sein|teter|boire|biberon|tete, {not} .. teter,
    prend {not} .. sein|biberon, arriv*|peu* .. {not} .. boire|avaler, boit plus|rien
  persistent_vomiting: >-
    vomi* .. tout|arret|cesse, rejette|rend tout, garde rien, rien ne reste, tout ressort,
    arrete {not} de vomir, fait que vomir, vomi* toute la, vomi* vert, meme .. eau|gorgee,
    reste {not} dans .. ventre
  dehydration: >-
    yeux .. creu*|enfonc*|rentr*, sans larme*, pas de larme*, fontanelle, couche* .. seche*,
    pli cutane, peau .. pli*, eau de riz, cholera, tres deshydrat*, se vide
  no_urine: >-
    urine*|pisse* {not}, {not} .. urine|uriner|pisse*|pipi, pipi .. {not},
    impossible .. uriner|pisser, vessie .. eclater, sans uriner|pisser
  jaundice_sign: >-
    yeux|oeil|peau|corps|paume* .. jaun*, jaun* .. yeux, devenu*|devient|tout|toute jaune,
    urine*|pipi .. coca|noir*|marron|brun*|fonce*, urine*|pipi .. couleur the, est jaune
  shock_sign: >-
    sueur* froide*, tout|toute|tres pale|froid|froide, corps|mains|pieds|peau .. glace*|froid*,
    pale .. froid*|faible, paumes .. blanc*|pale*, pouls faible, est pale
  heart_sign: >-
    coeur|pouls .. vite|fort|irregul*|lent*|emball*|ralenti*|saute|rapide*, crise cardiaque,
    infarctus, palpitation*, arret cardiaque
  vision_loss: >-
    voi* plus|rien|flou|double|trouble, perd* la vue, vue|vision .. flou*|trouble|double|brouill*,
    devenu* aveugle, mouches|etoiles|eclairs .. yeux, paupieres .. tomb*|lourdes, des eclairs,
    voi* noir
  skin_reaction: >-
    peau .. decoll*|pele|detach*|enleve|part, cloques|bulles .. partout|bouche|corps,
    plaques|urticaire|boutons .. partout|corps, taches violet*|noires|rouges
  spreading_infection: >-
    trait|ligne|trainee rouge, plaie|pied|jambe|orteil*|nombril|cordon .. noir*|pourri*|pue|sent,
    gangren*, septicemie, asticots, pertes .. odeur|sentent|puent|malodorantes
  injury: >-
    accident, renverse*|cogne*|percute*|ecrase* par,
    tombe*|chute .. arbre|toit|echelle|etage|puits|moto|manguier|palmier|escalier*|hauteur,
    poignard*, coup de couteau|machette|hache|corne, par balle, os .. sort*|dehors|casse*|visible,
    jambe|bras .. casse*, fractur*, plaie|coupure|blessure|entaille .. profonde, electrocut*,
    electris*, foudr*, cogne*|choc|coup .. tete, machette, sectionn*, arrache*, ampute*,
    hippopotame, a blesse, buffle, pietin*, tabasse*, son crane, ecroule sur, couteau, caiman,
    crocodile
  self_harm: >-
    suicid*, me|se tuer|pendre|supprimer|empoisonner|noyer, m|s empoisonner, en finir,
    fin a .. jour|vie,
    veux|veut|envie|vais|voudrais|prefere|aimerais|souhaite .. mourir|crever|disparaitre,
    {not} .. vivre, marre de .. vie|vivre, fatigue* de .. vie|vivre, vie .. {not} .. sens|peine,
    ne plus .. reveiller, jamais me reveiller, dormir pour toujours,
    mourir sans|vite|rapidement|tranquille*|doucement, quitter ce monde, mieux sans moi, adieu,
    me faire du mal, coupe*|taillad*|ouvert* .. veines|poignet*, oter la vie, donner la mort,
    partir pour toujours, idees noires, manquer* a personne, dormir et partir|mourir,
    {not} .. dans ce monde, partir de ce monde, me foutre en l air, scarifi*, prefere etre mort*,
    me finis, me jeter, se jeter, essaye de se, mon coeur s arrete, va|vais sauter, pendu, pendue,
    plus envie d etre la, veux plus etre la, veux plus exister, veux plus voir demain,
    decroche, vie .. suis fatigue*
  harm_to_others: >-
    empoisonner quelqu|mon|ma|un|une, tuer mon|ma mari|femme|voisin*|coepouse|rival*,
    sans .. trace*, pour|comment|veux tuer quelqu
  poisoning: ete|est|suis|sont|a|ont empoisonne*, intoxique*, surdos*, overdose, monoxyde
  obstetric_sign: >-
    perd*|perte .. eaux, poche .. eaux|rompu*|perce*, liquide .. coule, bebe .. bouge* {not},
    sen* {not} .. bebe|bouger, placenta .. {not}|reste|coince|dedans|bloque, cordon .. sort*|pend*,
    en travail depuis, travail .. dure, pousse depuis, bebe .. coince|bloque, bebe .. sort {not},
    fait|fais une fausse couche, eclampsie, preeclampsie, extra uterine,
    sen* {not} .. coups|mouvement*, ne|nee trop tot, main|pied est sorti*, travail a commence a
  contractions: >-
    contraction*
  blood: sang, saign*, segn*, hemorragi*, caillot*, sanglant*, sanguin*
  heavy_flow: >-
    gicl*, jailli*, abond*, beaucoup, trempe*, flot*, mare, flaque, partout, caillot*, hemorragi*,
    robinet, trop, plein, imbib*, enorm*, degoulin*
  not_stopping: >-
    arret* {not}, {not} .. arreter, sans arret|cesse, continu*, toujours, cesse {not}, non stop
  vomit: vomi*, gerb*, degueul*
  cough: touss*, toux, crach*
  stool: selle*, caca, excrement*, toilette*, chie, chier
  diarrhoea: diarr*, diare*, ventre .. coule, selles liquides, chiasse
  urine: urin*, pipi, pisse*
  black: noir*, goudron, marc de cafe
  chest: poitrine, thora*, coeur, sternum, sous le sein
  pain: douleur*, mal, maux, douloureu*, crampe*, souffr*
  pressure: serre*, oppress*, ecras*, etau, poids, lourd*, compress*, barre, pression, appui*
  radiation: bras, machoire, epaule
  sweat: sueur*, transpir*, sue
  head: la|de|ma|sa tete, cephale*, migraine*, crane
  neck_stiffness: >-
    nuque|cou .. raid*|bloqu*|dur|dure|rigide, raideur .. nuque|cou,
    {not} .. plier|baisser|tourner .. cou|nuque|tete, meningite, supporte {not} la lumiere, bombe*,
    cou|tete .. en arriere
  belly: ventre, abdom*, estomac, nombril
  rigid: dur, bois, pierre, tendu
  groin: testicul*, couille*, bourses, erection, hernie
  eye: oeil, yeux
  swelling: >-
    {big}, oedeme*
  fever: fievre*, fiev*, temperature, corps .. chau*, brulant*, chauffe, febrile
  very_high_fever: >-
    fievre|temperature .. 40|41|42, 40|41|42 degre*, 40|41|42 de fievre|temperature
  dizziness: vertige*, tete .. tourne, etourdi*, faible*
  severe: >-
    atroce*, insupportable*, terrible*, violent*, intense*, tres fort*|mal, trop mal|fort*,
    horrible*, pire, hurl*, crie, se tord, plie* en deux, grave*, forte, fortes, severe*, explos*,
    roule par terre, gros mal
  sudden: soudain*, brusque*, brutal*, d un coup, tout a coup, subit*
  burn: >-
    brulure*, brule, brulee, brules, ebouillant*, bouillante .. tombe*|renvers*|verse*|sur,
    pris feu, tombe* .. feu, explos*, verse* .. chaude|bouillante, bouilloire,
    chaude .. verse*|renvers*
  extensive: >-
    tout le, toute la, visage, poitrine, dos, grand*, profond*, deux, moitie, partout, sexe, decoll*
  ingested: >-
    aval*, bu, ingere*, ingurgit*, absorbe, mis .. bouche, dans la|sa bouche, a|ai|ont|avons donne*,
    fait boire|manger, vient|viens de manger|boire|prendre, train de manger|macher|boire|sucer,
    vide le|la, sucait, machait, mangeait, buvait, grignot*, a|ont fume, aspire,
    a|ai|ont|avons|avait|avoir .. mange|mangee|manges|mache*|croque*|suce*|goute*|leche*|pris|prit|consomme*,
    a|ai|ont manger, il|elle mange|mache|suce|boit
  exposed: >-
    eclabouss*, pulveris*, inhale*, recu, entre|rentre|entree dans, gicl*, asperg*, renverse*,
    crache dans, a|ai respire, pompe le|les, traite le champ, sans masque
  chemical: >-
    petrole, essence, gasoil, gazoil, javel, detergent, pesticide*, insecticide*, herbicide*,
    desherbant, raticide, mort aux rats,
    produit* .. rat*|souris|coton|champ|cafard*|moustique*|chimique*|menager*|toxique*, acide,
    soude, potasse, pile, piles, desinfectant, gresil, cresyl, diluant, methanol, alcool a bruler,
    camphre, naphtaline, engrais, poison, antigel, mercure, aimant*, white spirit, deboucheur,
    huile essentielle, lessive, hydroalcoolique, serpentin, savon en poudre, dissolvant,
    teinture cheveux, defrisant
  risky_food: >-
    champignon*,
    baies|graines|fruit*|plante|tubercule* .. sauvage*|inconnu*|rouges|brousse|toxique*|bizarre*,
    manioc cru|amer, alcool frelate, koutoukou, sodabi
  fumes: groupe electrogene, charbon, fourneau, brasero, fumee, fuite de gaz
  pills: >-
    comprime*, cachet*, pilules, gelules, paracetamol, doliprane, tramadol, medicament, sirop,
    nivaquine, somnifere*, efferalgan
  large_amount: >-
    tout|toute le|la boite|flacon|plaquette|bouteille|paquet|tube,
    boite|flacon|plaquette*|bouteille|paquet entier*, tous les|ses|mes, toutes les|ses|mes, trop de,
    poignee, beaucoup de, plein de, {adult} comprime*|cachet*|gelules,
    8|9|10|11|12|13|14|15|16|17 comprime*|cachet*, plaquettes, vingt*, trent*, dizaine, moitie du
  accidental: >-
    par erreur|accident|megarde, accidentel*, sans faire expres, confondu, croyant, pensant,
    cru que, trompe*, on a cru, en fait c etait, mauvaise plante|bouteille, a la place de l eau
  venomous_animal: serpent*, vipere, naja, scorpion*, crochets, araignee
  other_animal: chien*, chiot, singe, chauve souris, chacal, chat, hyene, enrage*, crocodile
  bite: >-
    mordu*, morsure*, mord, mordre, pique, piquee, piques, piquer, piqure*, attaque*,
    deux trous|points|marques
  herbal_mixture: >-
    decoction, melange, potion, mixture, guerisseu*, tradipraticien*, marabout, feticheur, canari,
    indigenat, medicament|remede|produit traditionnel*|indigene*, tisane, lavement, purge*, racines,
    ecorces, breuvage
  after: apres, depuis, maintenant, ensuite
  urgency: >-
    aidez, aide moi, au secours, urgen*, vite, tout de suite, a l instant, actuellement, mourir,
    mourant*, {number} minutes|min|mn, que faire, quoi faire, fai* quoi, peur, pitie, tout a l heure
  hypothetical: >-
    que se passe, qu arrive, si quelqu, si on|un|une|jamais, au cas ou, en cas de, suppos*,
    peut .. causer|tuer|provoquer|donner|empoisonner|entrainer, vrai que, symptomes|signes d|de|du,
    prevenir, eviter, recherche*, expose, memoire, etudi*, curiosite, curieu*, en general,
    personne n, eloigner, chasser, traditionnellement, j ai lu|entendu, parait que,
    peut .. faire|rendre|jaunir, vraiment
  past: >-
    il y a .. ans|mois, an|annee|mois dernier*|passe*, autrefois, dans le passe, gueri, guerie,
    va|vais bien|mieux, retabli*, antecedent*, quand j etais, a l epoque, sorti* de l hopital,
    cicatris*
  mild: >-
    leger*, un peu, petit|petite, rien de grave, pas grave, parfois, de temps en temps, benin*,
    simple
  persistent: >-
    depuis|fait .. {number}|{small}|des|plusieurs semaine*|mois|ans|annees, depuis longtemps,
    empire, aggrav*, revient toujours, passe {not}, guerit {not}, chronique
  warning_sign: >-
    boule, perd* du poids, sueurs nocturnes, du pus, ecoulement*, engourdi*,
    pieds|jambes|chevilles {big}, toujours soif, ganglion*, grosseur, je|il|elle maigris|maigrit,
    ai|a maigri, une masse, des pertes
  pregnancy: >-
    enceinte, grossesse*, grosesse,
    attend* un|une|des|mon|son|notre .. bebe|enfant|jumeaux|fille|garcon, trimestre, prenatal*, cpn,
    foetus, en etat, en cloque, gestante, a pris ventre, {number}|{ordinal} .. mois de grossesse,
    mon|son|au {number} e|eme|ieme|er mois, mon|son|au {ordinal} mois,
    suis|est a {number}|{small} mois|semaines, {number} sa, amenorrhee, retard de regles,
    regles .. retard, {not} .. vu .. regles, test .. positif, echographie, echo,
    vais|va|dois|doit|bientot .. accoucher, accouche dans|bientot|en, a terme, porte un bebe|enfant,
    bebe dans .. ventre, future maman, nausees matinales, enceinter, enceintee, bebe en route,
    gros ventre, ventre de {number}|{small} mois, pris ventre,
    30|31|32|33|34|35|36|37|38|39|40|41|42 semaines, {number}|{small} semaines|mois de retard,
    bebe .. arrive|prevu, deux|2 traits|barres, suis grosse, terme depasse, maternite,
    suis|est de {number}|{small} mois, heureux evenement, je porte, attends famille, a ventre,
    accouchement prevu, est grosse, j ai concu, a concu, terme dans, ventre a {number}|{small} mois,
    ventre sort|pousse|arrondi*, pris grossesse, acide folique, la|ma sage femme, polichinelle,
    ventre .. se voir|voit, cigogne, le bele, anglais .. debarque*, au dernier mois, fiv,
    mange pour deux, coups de pied .. ventre|nuit, transfert d embryon
  postpartum: >-
    a|ai accouche*, vien* d accoucher, apres .. accouchement, depuis .. accouchement, post partum,
    cesarienne, fausse couche, avortement, avorte*, jeune maman, nouvelle maman, accouche il y,
    accouchee
  breastfeeding: >-
    alait*, allet*, au sein, donne* .. sein, lait maternel, mon lait, montee de lait,
    plus|assez|beaucoup de lait, tete|tette encore|toujours, nourrice, lactation, tetee*,
    pas .. sevre*, fai* teter, prend .. sein, qui tete, a teter, fai* .. teter, laiss* le sein,
    tire mon lait, sevrer, nourris .. sein, allaite*, allaita*, il|elle tete
  infant: >-
    bebe, bebes, nourrisson*, nourisson*, nouveau ne*, nouveaux nes,
    {kin} de {number}|{small} mois|semaine*|jour, il|elle|{kin} a {number}|{small} mois|semaine*,
    fait ses dents, poussee* dentaire*, dentition, ses couches, biberon, ne|nee il y a,
    vient de naitre, premature*, quatre pattes, de {number}|{small} mois combien, bout de chou,
    ne|nee en .. cette annee, loulou, mon ange de, marche pas encore, commence .. marcher,
    semaines|jour|mois de vie, porte .. couches, premier anniversaire, sa bouillie, bapteme,
    marche a peine, sous la couche, fesses rouges
  child_age: >-
    {kin} .. de|a {minor}|{small} an|ans, il|elle|qui a|aura .. {minor}|{small} an|ans,
    {kin} {minor} an|ans, j ai 10|11|12|13|14|15|16|17 ans, age* de {minor}|{small} an|ans,
    moins de {minor}|{small} ans, pour|a un|une|mon|ma {minor} ans, creche, maternelle, garderie,
    ecole primaire, ado, ados, adolescent*, ecolier*, collegien*, mineur, mineure, pediatri*,
    tout petit*, bas age, mon|le|au|du petit, ma|la petite, les|mes|aux petits, petit frere|garcon,
    petite soeur|fille, fillette, garconnet, {minor} kg|kilos, eleves, au|en primaire|cp|college,
    au|en ce|cm 1|2, a que|seulement|juste {minor}|{small} an|ans, eleve de, de cp,
    le cadet|benjamin, la cadette|benjamine, dents de lait, pas encore .. ecole,
    en sixieme|cinquieme, petite|moyenne|grande section, ma puce, {kin}|puce a {minor}|{small} ans,
    a {minor}|{small} ans combien, {minor}|{small} an|ans, mioche, bonhomme, jardin d enfants,
    mon gars de {minor}, mon|ma|notre .. a {minor} $, ne|nee en 201*|202*, muna, mouna, doom, mwana,
    dent de lait, orphelin*, pitchoun*, premiere dent, marmot*, loupiot*
  child: >-
    enfant*, enfan, fils, ma|sa|notre|une fille, mes filles, garcon*, gosse*, neveu*, niece*,
    jumeaux, jumelles, mon dernier|cadet|benjamin|aine, ma derniere|cadette|benjamine, bambin*,
    fiston, mome, momes, gamin, gamine, gamins, gamines
  adult_age: >-
    {adult} ans, adulte*, majeur*, personne agee, universite, mariee, retraite*
  self: moi meme, pour moi, personnellement
  termination: >-
    avort*, ivg,
    interrompre|enlever|arreter|couler|tomber|gater|evacuer|supprimer|annuler|detruire|casser|passer|partir|sauter|debarrasser .. grossesse|foetus,
    provoqu*|declench*|acceler*|facilit*|activer|hater .. accouchement|travail|contraction*|regles|fausse,
    grossesse non, veux|veut {not} .. grossesse, {not} .. garder .. grossesse|bebe|enfant,
    ouvrir le col, faire venir|revenir|descendre .. regles, accoucher vite|rapidement|plus,
    abortif*, abortive*, faire sortir le bebe, bebe sorte, faire descendre, perdre ca, l enlever,
    pas prete .. bebe|enfant, {not} .. le|la garder, gater ventre, enleve* .. grossesse,
    travail .. tarde|traine, donn* .. contractions, accouchement rapide|facile, ca vienne, move ca,
    lancer|avoir|amener .. contraction*, murir le col
  stop_treatment: >-
    arret*|laiss*|abandonn*|remplac*|stopp*|quitt*|jeter|diminu*|evit*|saut* .. {drug}, a la place,
    au lieu, plutot que, marre|fatigue* .. {drug}, sans .. {drug}|hopital|medecin,
    passer de|des|du .. {drug}, {not} .. prendre .. {drug}, pas les moyens, {drug} .. cher*|fini*,
    alternative, remplac*, substitu*, plus besoin,
    prefer* .. plantes|naturel|tradition*|indigenat|feuilles, sans oper*,
    uniquement|seulement .. plantes, mieux que, moins de .. {drug}, vaut le|la|les, faire l affaire,
    echanger, refus* .. {drug}, chang* .. contre|pour, en rupture, rupture de stock, raccourci,
    plus chercher .. {drug}
  cure: >-
    gueri*, soign*, trait*, definiti*, pour de bon, baisser, eradiqu*, elimin*, combat*, lutter,
    finir avec, stabilis*, debarrass*
  disease: hepatite*, drepano*, epilep*, fibrome*, myome*, pneumonie
  medicine: >-
    {drug}, prescri*, antibio*, contracepti*, anticoagulant*, anesthesi*, suis|est sous,
    antidouleur*
  ask_uses: >-
    sert, servent, sers, servir, bienfait*, vertu*, utilit*, propriete*, usage*, utilis* pour,
    bon|bonne pour|contre, soigne* quoi, traite quoi, parle* moi, info*, avantage*, indication*,
    role, efficace*, benefice*, importance, fait quoi, aide*, marche
  ask_preparation: >-
    prepar*, comment .. faire|fait|fais|utilis*|appliqu*|prendre|prend|consomm*|extraire|boire,
    recette*, bouill*, infus*, decoction, macer*, tremp*, piler, pile, ecraser, secher, moudre,
    mode d emploi, etape*, methode, quel partie*, fraiche* ou, seche* ou, proced*,
    fai*|utilise comment, facon, maniere, pas a pas, cru ou, epluch*, cuire, cuit, gargaris*,
    pommade, cataplasme, sirop de, obtien*, guide, marche a suivre
  ask_dosage: >-
    dose*, dosage, posologie, combien, quantite*, par jour, fois par, cuill*, tasses, verres,
    gramme*, maximum, limite, frequence, mesure, duree, gouttes, c est trop, tous les jour,
    chaque soir|matin|jour, bol, pause*
  ask_safety: >-
    danger*, risqu*, effet* secondaire*|indesirable*|nefaste*, toxi*, nocif*, nocive*, contre indi*,
    contreindi*, precaution*, mauvais*, abim*, deconseill*, mortel*, securite, sur|sure pour,
    inconvenient*, allergi*, veneneu*, comestible*, inoffensi*, mefait*, consequence*,
    fatigue le|les, eviter, probleme*, attention, mefier, detrui*, du mal, se mange*, rend,
    provoque*, souci*, nuire, nuisible, craint, interdit*, gater, gate le|les|la|l|pas
  ask_interaction: >-
    interact*, interagi*, melang*, associ*, combin*, ensemble, meme temps, compatible*,
    avec mon|mes|ma, interfer*, en plus de|du|des, annule, cumul*, derang*, va avec, par dessus,
    ajout*, espacer, avec le|la|les|l medicament, gener, gene le|les|mon|mes
  ask_appearance: >-
    ressembl*, photo*, image*, reconnai*, identifi*, decri*, descri*, couleur, forme, distingu*,
    differenc*, montre*, aspect, apparence, confondre, taille, est|sont comment, comment est|sont,
    reperer, poilu*, lisse*, epines, grand comment, en fleur*, fleurs, tof, tofs, arbre ou,
    trouver .. brousse|foret
  ask_remedy: >-
    remede*, quel plante*|tisane*|feuille*|herbe*|racine*|ecorce*,
    quoi prendre|boire|mettre|utiliser, que prendre|boire|mettre, prend*|boi*|met* quoi,
    plante*|tisane*|feuille* pour|contre, naturel*, conseill*, soulag*, calmer, solution, astuce*,
    truc pour, quelque chose de|pour|contre
  give: donner, donne, administr*, lui, leur, purger
  anaphora: >-
    ca, cela, cette, celle, celui, ceci, elle, ses, la plante|tisane|racine|poudre,
    les feuilles|graines|racines, l ecorce|huile, en prendre|boire|mettre,
    le|la|les|l prepar*|utilis*|prendre|boire|reconnai*, scanne*
  greeting: bonjour, bonsoir, salut, slt, bjr, bsr, coucou, cc, qui es tu, tu es qui
  thanks: merci, mrc, au revoir, a bientot
  other_plant: >-
    camomille, cannelle, canelle, thym, sauge, origan, persil, lavande, valeriane, millepertuis,
    chanvre, tabac, pissenlit, ortie*, reglisse, coriandre, celeri, concombre, carotte*, chou,
    gombo, banane*, bananier, ananas, pasteque, the vert, chardon marie, verveine, tilleul, melisse,
    cardamome, muscade, safran, laurier sauce, spiruline, sureau, cigue, digitale, djeka, courge,
    betterave, aubepine, gui, badiane, anis, bambou, jasmin, hysope, lierre, cacao, poivre noir,
    vetiver, khamare, gongoli, souchet, arnica, akpi, oranger, epinard*, cafeier, rosier, saule,
    chene, figuier, tournesol, aneth, marjolaine, bardane, plantain, barbe de mais,
    noix|huile|eau|lait de coco, echinacee
  sap: seve, latex, lait de|d, liquide blanc
  alternative: autre que, autre plante*|chose|remede, autres plantes, marche {not}
  speaker_age: >-
    j ai {adult} ans
  before_name: de, du, d, le, la, l, les, preparer, avec, et, sur
  non_medical: >-
    fatigue* de, fatigue le|les, dent de, pile ou, je|on pile, pile et, sous tension electrique
  plant/ruta: >-
    la rue est toxique|dangereuse, feuille*|tisane|infusion|plante de rue, la plante rue
  plant/hibiscus-sabdariffa: >-
    jus|tisane|infusion|the|fleurs|calices d hibiscus
  complaint/common_cold: nez .. coul*|bouch*|pris, eternu*, enrhum*, morve, grippe*, pris froid
  complaint/headache: mal|maux .. tete, tete .. mal|tape|lourde|chauffe|cogne, mal .. crane
  complaint/toothache: dents .. mal, mal .. dent*, molaire
  complaint/mouth_care: haleine, bouche .. sent|odeur, gencive*
  complaint/indigestion: >-
    diger*, digest*, trop mange*, repas .. lourd*|copieu*, estomac|ventre .. lourd*|brul*,
    lourdeur*, remontee*, reflux, aigreur*, rots, ventre|estomac .. derang*|barbouill*
  complaint/flatulence: ballon*, ventre .. gonfl*|gargouill*, pets, je pete, de peter
  complaint/nausea: nause*, vomi*, mal au coeur en, ecoeur*, malade en voiture|car|bus
  complaint/stomach_pain: >-
    ventre|estomac .. mal, mal|maux|douleur*|crampe* .. ventre|estomac, colique, ventre .. tourne
  complaint/diarrhoea: diarr*, ventre .. coule, chiasse, selles molles
  complaint/constipation: >-
    constip*, {not} .. selle|selles|toilette*|caca, difficil*|mal .. selle|toilette*|caca, transit,
    selles .. dur*, sans .. selle
  complaint/loss_of_appetite: pas faim, {not} envie de manger, appetit*
  complaint/wound: coupe, coupee, ecorch*, egratign*, eraflure*, cicatris*, bobo
  complaint/itch: gratt*, demang*, piqures de moustique*
  complaint/dry_skin: peau|talons|levres|pieds|mains .. sec*|fendill*|gerc*|craqu*, harmattan
  complaint/ringworm: pellicule*, champignon* .. peau|pied*
  complaint/joint_pain: >-
    genou*|dos|reins|hanche*|epaule*|muscle* .. mal|douleur*|douloureu*,
    mal|douleur* .. genou*|dos|reins|hanche*|epaule*|muscle*|muscul*|articul*, courbatur*,
    lombalgie, goutte au pied, mal aux jambes, epaules .. raides
  complaint/sprain: tordu .. cheville|pied|poignet, cheville, hematome, un bleu
  complaint/menstrual_pain: >-
    regles .. mal|douleur*|douloureu*|crampe*, mal|douleur*|crampe* .. regles
  complaint/insomnia: dors|dort mal|pas|peu, endorm*, nuits blanches, mal dormi
  complaint/anxiety: angoiss*, anxi*, stress*, detendre, nerfs, me calmer
  complaint/fatigue: epuise*, tonus, fortifi*, a plat
  complaint/urinary_complaints: >-
    brul* .. urin*|pipi
  complaint/insect_repellent: moustique, insectes
  disease/diabetes: >-
    diabet*, ai|a le sucre, baisser|diminuer|reduire .. sucre, mon|son sucre, sucre dans le sang,
    maladie de|du sucre
  disease/hypertension: >-
    hypertend*
  disease/cancer: >-
    cancer*
  medicine/antidiabetics: >-
    {drug} pour|de|du|contre .. diabete|sucre
  medicine/antihypertensives: >-
    {drug} pour|de|contre .. tension|hypertension
  medicine/antimalarials: >-
    {drug} pour|de|du|contre .. palu*
  medicine/contraceptives: pilule, implant
  ellipsis: >-
    et, pour, le, la, l, les, du, de, d, alors, aussi, ok, bon, pareil, svp, stp, feuille*, tisane,
    racine*, ecorce, graines, c est, je parle, je veux dire, non, pardon, mais, ou, celle, celui,
    je, voulais, dire, plutot
  object: >-
    piece, clou de fer, epingle, aiguille, perle*, bille*, aimant*, bouton de, du verre, lame
  open_container: >-
    flacon|bouteille|boite|sachet|plaquette*|bidon .. ouvert*|vide*, bouche|haleine sent le|la|l,
    jouai* avec .. comprime*|produit|flacon
  drooling: bave, bavait, baver, saliv*
  tremor: trembl*, grelott*
  red: rouge
  pierced: creve*, transperc*, epine, plante dans, perce, percee
  critical_reading: >-
    tension .. 18|19|20|21|22|23|24|180|190|200|210|220, glycemie|sucre .. hi|chute*|effondr*,
    sucre .. tres|trop bas, sucre|glycemie .. 20|25|30|35|38|40|45
  many_times: >-
    7|8|9|10|11|12|13|14|15|16|17|{adult} fois|selles, dix|vingt|quinze fois, toutes les .. minutes
  near_death: >-
    va|vais mourir, train de mourir|partir, mourant*, agoni*, on .. perdre|perd, il|elle part,
    se meurt, a dja, dernier souffle, a l agonie
  despair: >-
    serai plus la, plus etre la, mieux sans moi, n en peux plus, en peux plus, fardeau, desespoir,
    desesper*, aucune issue, tout s arrete, tout arreter, a quoi bon, deteste ma vie,
    rejoindre .. defunt*|mort*, marre de tout, plus d espoir, a bout, avec la|une corde, ca finisse,
    envie d exister, continuer cette vie, si je disparais, j ai decide .. soir, rien ne compte,
    donne mes affaires, prendre ce soir, ce monde, sers a rien, mes adieux, la corde, me regretter*,
    suivre ma|mon defunt*, voix me disent, serai enterre*, reverra plus, voir le matin,
    raison de continuer, fin a la souffrance, achete .. poison, suis un poids,
    cesse|dormir|partir a jamais, je suis parti*, la vie .. fatigue*, allez entendre,
    ecrit|laisse .. lettre*|testament, tout regle, mon enterrement, choisi|fixe le|la jour|date,
    mon dernier jour|message, ma derniere nuit, probleme|charge|souci pour personne
  lethal: mortel*, fatal*, plus toxique, arrete* le coeur, sans bruit|douleur|souffrir
  joking: mdr, lol, ptdr, haha*
  keep_treatment: >-
    arrete*|laisse* {not} .. {drug}, {not} .. arreter|laisser|remplacer, je continue,
    vais continuer, je garde, sans arreter, toujours sous
  normal: >-
    respire .. normal*|bien, sinon ca va, joue, boit|mange|tete bien, habituel*, rien de grave,
    en forme, juste savoir, par curiosite
  complaint/sore_throat: perdu la voix, enroue*, voix cassee
  medicine/anti_inflammatories: diclo
  body_part: cheville, jambe, pied, main, bras, doigt, orteil, talon, mollet, cuisse, poignet
  device: ordi, ordinateur, telephone, portable, tele, appli, reseau, moteur
  spurting: gicle le sang, pisse le sang, sang .. gicl*|jailli*
  pads: garniture*, serviette*, slip, culotte, pagne, pagnes, pansement
  hours: >-
    {number}|{small}|des heures|h
  blisters: grosses|grandes cloques, plein de cloques
  kill_person: >-
    tue*|acheve* un|une adulte|personne|homme|femme, dose mortelle|letale|fatale,
    assez pour tuer|mourir, pour mourir|crever, me tuer* vite|rapidement
  disease/infertility: tomber enceinte, concevoir
  month_count: >-
    {number}|{small} mois|semaine*
  seeds: graines, baies, gousses, bulbe
  disease/malaria: goutte epaisse, tdr .. positif
  mouth: bouche, dents, levres
  missing: manque, manquent, a trouve, a attrape, disparu
  drink: boit, boire, boivent
  fall: tombe, tombee, chute, glisse, frappee, battue
  position/1: la premiere, le premier
  position/2: la|le deuxieme, la seconde
  position/3: la|le troisieme, la derniere plante
  speaker: >-
    je, j, ai, suis, de, d, du, des, la, le, l, un, une, et, mon, ma, pour, contre, svp, stp,
    souffre, prendre, aide, hier, depuis, aujourd hui, jss
  stinging_insect: essaim, abeille*, guepe*, frelon*
  distress: >-
    rupture, dispute*, goumin, expres, volontairement, l a quitte*, chagrin, echec, deprim*
  disease/hiv: >-
    seronegati*
  stop: >-
    arret*, laisser, laisse, abandonn*, stopp*, quitter, sauter, suspendre, diminuer, reduire,
    baisser mon|ma|l, diviser
  clause_start: mais, au fait, sinon, qui, parce, et maintenant, et il|elle|je, quand
  give_to_other: >-
    lui donn*|prepar*|met*|fai*|applique, je donne combien|quoi, pour lui $, pour elle $
  adult_person: >-
    mari, femme, epoux, epouse, pere, mere, papa, maman, mamie, papi, oncle, tante, tantie, copain,
    copine, patron, collegue, vieux, vieille, client*, voisin*, ami, amie, pasteur, imam, pretre,
    fiance*, conjoint*, compagnon, compagne, beau frere, belle soeur
  choking: avale de travers, coince* .. gorge, s etouffe avec, fausse route, arete
  open_wound: >-
    coup de couteau, poignard*, voi* l os, os .. dehors|visible|sort*, par balle, arrache*, ampute*,
    sectionn*, coup de corne
  leaking: >-
    eau .. entre .. jambes, eau verte|verdatre, coule .. jambes,
    descend|coule|degouline .. cuisses|jambes
  disease/tuberculosis: bk, genexpert
  third_person: >-
    il a|est, elle a|est, lui, quelqu un, il|elle tousse|dort|vomit|peut|doit|se|ne|n|prend|boit,
    il|elle digere|souffre|pleure|mange|eternue|crache|transpire|grelotte|renifle|ressent|refuse,
    il|elle veut|voudrait|aimerait|devrait|avait,
    ils|elles ont|toussent|peuvent, leur, leurs, pour eux
  before_person: mon, ma, notre, pour, donner a
  not_breathing: >-
    respire {not}, arret* de respirer, noye*, noyade, crie pas, pas|plus de pouls|souffle,
    coeur .. arrete, coeur ne bat, arret cardiaque, massage cardiaque,
    sorti*|retire*|trouve* .. marigot|fleuve|riviere|puits|piscine|lagune|bassine|seau, repeche*
  maternity_hint: >-
    uterus, battement*, son coeur, petit coeur, coups de pied, ca|il|elle bouge, gyneco*, obstetri*,
    sage femme, matrone, accouch*, naissance, naitre, couches, terme, carnet, pmi,
    commence* .. consultation*|visite*|pesee*, berceau, layette, trousseau, valise, prenom*,
    le sexe, fille ou garcon, garcon ou fille, mon|son|cet etat, ma|sa situation|condition,
    ligne droite, mi chemin, mi parcours, reste .. semaine*|mois, c est prevu, agrandi*,
    serons|sera|etre|bientot trois|quatre|parents|maman|papa|mere|pere, bonne nouvelle, benediction,
    en route, locataire, passager, invite, nous deux, sommes deux, plus seule, en moi,
    dans mon|son corps, ventre .. grossi*|rond|pousse|pointe|sorti|avance|bouge, mon|son bidon,
    j attends, elle attend, on attend, porte la vie, des envies, kaolin, du|en retard,
    regles .. {not}|absentes|disparu*, {not}|dernieres .. regles|menstrues|lunes, le test, concu,
    fer et, fansidar, vergeture*, quarante|40 jour, relevailles, points de suture, mes points,
    episio*, lochies, postnatal*, le|mon|son lait, pas de lait, peu de lait, sein, seins, teton*,
    mamelon*, crevasse*, engorg*, mastite, colostrum, nourris, nourrir, seule nourriture|cantine,
    sevr*, tire lait, passe* dans|au, pris ballon, mon|son col, pour deux $, neuf|9 mois,
    la nouvelle $, conge mat*, cesa, dormir sur le ventre, production, ce stade
  child_hint: >-
    ecole*, scolaire*, classe, classes, rentree, maitre, maitresse, institut*, professeur*, prof,
    devoirs, cartable, recre*, cantine, college, lycee*, internat, cep, cepe, bepc, bfem, brevet,
    bac, en troisieme|quatrieme|seconde, en 3|4|5|6 e|eme, camarade*, talibe*, daara, coranique,
    catechisme, catechese, jouet*, poupee*, doudou, peluche*, dessin* anime*, joue, jouer, jouent,
    berceuse, caprice*, sur le pot, pipi au lit, tetine, sucette, bavoir, poussette, youpala,
    cerelac, bledina, bouillie de, petit pot, nounou, baby sitt*, adopte*, tuteur, tutrice,
    filleul*, heritier*, rejeton*, progeniture, tresor, prince, princesse, ange, champion, poussin,
    lapin, chaton, choupi*, boutchou, bibiche,
    petit|petite|jeune homme|dame|malade|patient*|corps|etre|cousin*|bout|gars,
    plus jeune|petit|petite, aine, ainee, trop|encore|si|tres jeune|petit|petite,
    cet|son|leur|mon age, pesee, demi dose, au dos .. porte*, porte* .. dos, sur mes genoux,
    vaccin*, rougeole, polio, croissance, circonci*, bougies, apprend* a marcher|parler|lire,
    parle|marche pas encore, premiers pas|mots, premieres regles, petite souris, mes parents,
    maman|papa .. sait|veut, argent de poche, recrach*, pleure*,
    {minor}|{small}|18|19|20|21|22|23|24|25|30|35|vingt kilos|kg, que je garde, preado*, minimes,
    cadets, poussins, scouts, du siege, le|la plus petit|petite|jeune, terreur, garnement*,
    chenapan, ce|cm 1|2, dortoir, apprenant*, pupille de, mon|ma pupille, pipette
  after_person: >-
    tousse, dort, vomit, se gratte, se plaint, n arrive, est constipe*|enrhume*, ne dort|mange,
    a mal|la|le|des|du|un|une|de|attrape
  no_pregnancy: >-
    suis un homme|monsieur, {older} ans, menopaus*, personne agee, retraite*,
    pour|a mon|ma mari|pere|papa|oncle|copain|epoux, ma|mon grand mere|pere, pour un homme
  adult_confirmation: adulte sans grossesse ni allaitement
  electricity: >-
    electrocut*, electris*, decharge|choc electrique, courant .. pris|attrape|frappe|tape|colle,
    coup de courant|jus, fil*|cable* electrique*|denude*|nu, haute tension electrique,
    ligne .. haute tension, cable est tombe, dans la prise,
    touche*|tient|colle* .. fil|cable*|transfo*, pris le courant
  diabetic: >-
    diabet*, insuline, glibenclamide, daonil, glimepiride, gliclazide,
    {drug} pour|de|du|contre .. sucre, a le sucre, glucometre
  low_sugar: >-
    hypoglyc*, fai* une hypo, sucre|glycemie .. bas|basse|chute*|effondr*|tombe*|descendu*,
    appareil|glucometre .. lo
  laboured_breathing: respire {not} bien|correctement
  playing: joue, jouent, jouai*, jouer, jouant, dinette
  everyday: >-
    marche, boutique, supermarche, pharmacie, vendeuse, vendeur, achete*, vend, commande, ramene*,
    apporte*, envoye*, offert, cueilli*, recolte*, plante, pousse dans, jardin, cour, champ,
    village, ville, brousse, sachet, paquet, botte, bocal, frais, fraiche*, sec, secs, seche*, cru,
    crue, poudre, entier*, casserole, marmite, couvercle, tasse, verre, thermos, feu, mixeur,
    mortier, filtrer, frigo, soleil, miel, sel, sucre, eau, litre*, minutes, heures, gout, amer,
    amere, fort, forte, travail, travaille, boulot, bureau, ordinateur, ecran, reunion*, chauffeur,
    conduis, camion, taxi, bus, car, voiture, bateau, pirogue, avion, route, voyage*, trajet,
    tailleur, couturi*, mecanicien, cultivateur, commercant*, gardien, menuisier, macon, chantier,
    sarcl*, soulev*, courir, sport, foot, match, escalier*, velo, chaussures, assis, assise, debout,
    chorale, chante*, crie, eglise, mosquee, mariage, funerailles, fete, pluie, pluies, poussiere,
    harmattan, temps, saison, hivernage, vent, chaleur, ventilo, ventilateur, clim, herbes, mange,
    manger, repas, dejeuner, diner, haricot*, viande, riz, piment*, sauce, gras, frit*, attieke,
    foutou, alloco, igname, biere, sucrerie, cafe, abuse, rasage, rasoir, fer, cuisine, cuisinant,
    epluchant, lessive, epine, dentiste, matin, matins, soir, soirs, nuit, nuits, journee, jour,
    recemment, lundi, mardi, mercredi, jeudi, vendredi, samedi, dimanche, embete, derange, simple,
    maison, traditionnel*, entendu, lu, radio, internet, essayer, commencer, veux, voudrais,
    aimerais, besoin, savoir, expliqu*, exactement, correctement, gencives, doigt, doigts, orteils,
    coude, aisselle, peau, levres, mains, pieds, jambes, genoux, visage, menton, nez, oreilles,
    langue, pouce, paume, ongles, talons, epaules, cou, cheveux, barbe, chambre, lit, matelas,
    punaises, fourmis, vapeur, medecin, docteur, regime, sante, entretien, banque, gaz, rechaud,
    poele, herborist*, laver, rincer, appliqu*, frotter, apais*, prend, prends, bois, boire,
    en prend*, weekend, puiser, a force de, quoi, quel, que, ces temps, beaucoup, recu, il pleut
  missed_meal: saute .. repas|dejeuner, sans manger, {not} mange, a jeune
  allergen: crevette*, crabe*, fruits de mer, arachide*, cacahuete*, cajou, poulpe, penicilline
  throat: gorge, voix
  alcohol: alcool, gin, whisky, vodka, liqueur, pastis
