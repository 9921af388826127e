# English, with West African Pidgin and South African usage. Model-written. The pattern syntax is in phrase_index.py.

spellings:
  cant: cannot, cnt, cannt, canot, couldnt, kant
  dont: dnt
  please: pls, plz, plss, abeg, biko
  because: coz, cuz, bcos, bcoz, bcz
  what: wat, wetin, whats, wats, wht
  how: hw
  with: wit, wid, wth
  should: shud, shld, shd
  pregnant: preg, pregs, preggy, preggo, preggers, pregnat, pregant, pregnent
  years: yrs, yr, year, yers, yeas
  months: month, mths, mth, mnths, mnth, monts
  weeks: week, wks, wk
  breathe: breath, breth, brethe, breeth, breat
  breathing: breething, brething, breathin, breating
  blood: blud, bld, blod
  medicine: meds, med, medecine, medicin, medcine, medicines, medication, medications, merecine
  stomach: tummy, stomac, stomack, tumy
  leaf: leef, lif, leafs
  seeds: seedz
  snake: snek, snak, snke
  poison: posion, poisin, poyzin, poizon
  not: nt
  baby: bby, babi
  chest: chst
  mouth: mouf, mout
  wont: wnt
  help: hlp, halp

word_classes:
  not: >-
    not, no, isnt, arent, wasnt, doesnt, dont, didnt, wont, hasnt, havent, never, cant, aint,
    barely, hardly, unable, stopped, stop, refuses, refusing, refused, refuse
  unable: >-
    cant, unable, struggling, struggles, struggle, difficult, difficulty, difficulties, hard,
    trouble, failing, fails, barely, hardly, fighting, battling
  small: >-
    one, two, three, four, five, six, seven, eight, nine, ten, eleven, twelve, thirteen, fourteen,
    fifteen, sixteen, seventeen
  kin: >-
    son, sons, daughter, daughters, boy, girl, boys, girls, niece, nephew, grandson, granddaughter,
    grandchild, child, kid, pikin, baby, lastborn, firstborn, born, twins, brother, sister
  person: >-
    i, he, she, they, we, e, dem, him, child, kid, kids, children, baby, toddler, son, daughter,
    boy, girl, pikin, wife, husband, brother, sister, mum, mom, mother, father, dad, friend,
    neighbour, neighbor, someone, somebody, uncle, aunt, granny, grandma, grandpa, cousin, nephew,
    niece, twins, boys, pupil, pupils, students
  big: >-
    swollen, swelling, swell, swells, swelled, swole, swolen, puffed, puffy, puffing, ballooned,
    bigger, huge
  drug: >-
    medicine, drug, drugs, tablet, tablets, tabs, pill, pills, treatment, injection, injections,
    insulin, arv, arvs, chemo*, inhaler, dialysis, radiotherapy, prescription, metformin
  ordinal: first, second, third, fourth, fifth, sixth, seventh, eighth, ninth, last

concepts:
  negation: >-
    no, not, without, never, isnt, arent, wasnt, dont, doesnt, didnt, hasnt, havent, aint, nor,
    neither, no longer, no|not|without|never .. or, non, free of, stopped, done|finished with
  negation_filler: >-
    any, a, an, have, has, had, get, dey, be, been, even, currently, really, yet, sign, signs, of,
    for, more, having, feeling, got, longer, my, the
  idiom: >-
    blood pressure|presure|sugar|tonic|builder|thinner*|test*|group|type|level*|count|circulation|flow|cleans*|purif*|boost*,
    high|low blood, boost*|build*|clean*|purify*|increase*|thin|thins|thinning .. blood,
    give|gives blood, good for blood, dying|die to know|try|learn|see|taste, killing me,
    kill* .. germs|worms|bacteria|lice|mosquito*|insects|pain|time|weeds,
    bad|fresh|freshen* breathe, breathe smell*|stink*|freshen*, keep|stay|get|am|im|is fit,
    when i was .. child|kid|baby|small|young|little|pregnant|boy|girl|teenager|{minor},
    as a child|kid|baby|boy|girl, as kids|children, since childhood,
    since i was .. child|kid|baby|small|{minor}, when we were .. kids|children|small,
    tree*|plant*|bush|seedling*|shrub .. {number} years|months|weeks old,
    {number} years|months old tree*|plant*, baby plant*|leaves|tree*|spinach|oil|hair, heart burn,
    burning question, burn* fat|calories|belly, drop dead, stroke of luck,
    breathe|breathing in the steam|vapour|vapor, sleep like a baby, hot water|tea|drink|weather|sun,
    yellow flower*|fruit*|leaves|leaf|powder|sap|root*, grown|adult son|daughter|child|children,
    nursing student|school|college, sugar cane, with|without|add|adding sugar, child bearing age,
    old boy|girl, chest rub, girl friend, boy friend,
    took|take|taken .. photo*|picture*|pic|pics|snap, took it from, coca cola, like cola,
    cola colo*, will never die, my nana, lime green, nothing serious, not serious, heavy meal*|food,
    feel heavy, whole day, hard stool*|poo*, last baby|child .. years ago,
    dying of curiosity|laughter, hard to find|get|know,
    children|kids|son|daughter is|are .. grown|married|adults, a bit, little bit,
    get|getting|become|fall pregnant, as a teenager|teen, breast cancer|lump|pain,
    for|since|past|last|over|about|in|after|within|almost|nearly|than {number}|{small} years|months|weeks,
    {number}|{small} years|months|weeks ago|back|now|straight,
    {kin} bought|sent|gave|planted|brought|told|says|said .. me, {kin} in law, im a midwife,
    every {number}|{small} months|weeks, belle dey|pain|full|ache, black tea|soap|berries|spots,
    like a drunk, acting|looks drunk, malaria|hiv|typhoid|tb test .. positive, stop* .. working,
    rdt|falciparum .. lines, mouth .. smell*, blood is .. positive|negative, splitting toothache,
    {not} switch .. brain|mind off
  breathing_difficulty: >-
    {unable} .. breathe|breathing|air, can not breathe, no fit .. breathe,
    not|isnt|stopped|stop breathing, no dey breathe, short|shortness|out of breathe, breathless*,
    gasp*, suffocat*, chok*,
    breathing .. fast|quick*|rapid*|hard|difficult*|heavily|heavy|noisy|shallow|slow*|funny|strange*|weird|somehow|labour*|labor*|problem*|badly|weak|stop*,
    dey breathe .. fast|somehow|hard|anyhow, fast|rapid|noisy|shallow|laboured|heavy breathing,
    breathe .. cease*|seiz*|cut*|short|finish*, no|enough air,
    air .. {not} .. enter*|going|coming|pass*, catch my|his|her breathe,
    ribs|chest .. pulling|sucking|sinking|sucks|sinks|caving|indraw*|drawing, grunting, stridor,
    asthma attack, inhaler .. {not} .. work*|help*, cant finish .. sentence*, panting, drown*,
    nostrils flar*, under .. ribs, no fit catch|draw .. breathe|air, breathe .. dey cut,
    cant get .. air|breathe, turn*|chang* colour|color, voice .. disappear*|going|muffled,
    open mouth breathing, gurgl*, stops breathing, noise .. breathing, breathing .. noise,
    barking cough, through a straw, chest .. in and out, pump .. nothing, no sound,
    breathing sounds, stomach|belly .. goes|going|sucks in
  wheeze: wheez*, whistl*
  airway_swelling: >-
    throat .. closing|closed|closes|close|tight*|block*|narrow*|shut*,
    tongue|lips|lip|face .. {big}|big|thick, {big} .. tongue|lips|lip|face, anaphyla*,
    cant swallow .. saliva|spit|water|anything, tongue .. too big, throat .. smaller|thinner
  cyanosis: >-
    lips|face|tongue|skin|fingers|nails|mouth .. blue|bluish|purple|grey|gray,
    turn*|going|gone|went blue|purple|grey, blue|bluish lips|face|tongue, is|hes|shes blue
  unconscious: >-
    unconscious, unconcious, unconsious, unrespons*, coma, collaps*, faint, fainted, fainting,
    faints, pass*|black*|knocked out, slump*,
    {not} .. wake|waking|awake|woken|woke|respond*|react*|rouse|conscious, {not} .. open* .. eyes,
    lost|losing|lose conscious*|senses, no pulse|response|heartbeat, lifeless,
    {not} .. answering|answer us|me, like .. dead person|man|body,
    fell|fall|dropped .. {not} .. moving|move|talking|talk,
    he|she|e|hes|shes .. not|isnt|no .. moving|move, out cold, no know himself|herself|imself,
    cant be .. roused|woken|wakened, {not} .. com*|come round|around, blank stare,
    staring .. {not} .. respond*|react*, cant get him|her up, not himself|herself .. eyes,
    dropped dead|down, went down .. {not}, not getting up, no gree wake|stand|talk|answer, slid off,
    keeled, hand|arm .. drops|falls, only snor*, just snor*, call* .. nothing, snoring .. {not}
  seizure: >-
    convuls*, convuls, seizure*, siezure*, seizing, fitting,
    having|had|has|get|got|getting|throwing .. fits, having|had|has a fit, jerk*, twitching all,
    body .. twitch*|stiff|stiffen*|rigid, foam*|froth* .. mouth, mouth .. foam*|froth*, foaming,
    eye* .. roll*, roll* .. eye*, eye* .. turn* up|white|back,
    shaking .. uncontrol*|violent*|floor|ground, teeth .. clench*|lock*, jaw .. lock*|clench*|stiff,
    lockjaw, arching, spasms all, went|gone|goes stiff, trouble|cant|unable .. open* .. mouth,
    bit|biting his|her tongue, shaking all over, dey shake body, had|having .. attack .. epilep*,
    epileptic fit|attack, first .. fit
  stroke_sign: >-
    face|mouth|lip .. droop*|twist*|bent|bend|crooked|dropp*|shift*|lopsided|slant*|sideways,
    droop*|twisted|crooked face|mouth, slur*,
    one|left|right side .. weak*|numb|dead|paraly*|heavy|droop*|{not},
    weak*|numb*|paraly* .. one|left|right side,
    cant|unable .. move|lift|raise|feel .. arm|arms|hand|leg|legs|side|body,
    no fit .. move|lift|raise .. hand|leg|body, paraly*, having a stroke, cant|unable .. speak|talk,
    no fit talk, speech .. unclear|strange|gone|funny|garbled|clear, words .. {not} .. com*|clear,
    arm|leg|hand .. went|gone dead|limp|weak, one corner|side .. mouth|face, arm .. dead|useless,
    drag* .. leg|foot, jumbled, half .. body|face, smile .. uneven|crooked|one,
    words .. wrong|mixed, had a stroke .. now|today|morning, its a stroke
  confusion: >-
    he|she|hes|shes|is|became|become|becoming|very|seems|looks|getting|and|now confused, delirious,
    delirium, hallucinat*, disorient*, seeing things|people|snakes|spirits|insects,
    talking|talks|talk|speaking|saying .. nonsense|rubbish|gibberish|anyhow|strange*,
    {not} .. recogni* us|me|anyone|anybody|people|his|her, {not} know .. where|who he|she|we|e,
    not making sense, acting|behaving strange*|mad|crazy|weird*|drunk,
    pupils .. big|wide|huge|tiny|pin*|dilated|small, {not} know his|her .. name, isnt making sense,
    afraid of water, doesnt hear, asking for .. dead, {not} know .. own house|home|children
  lethargy: >-
    floppy, limp, letharg*, listless, drowsy, very|too|so|unusually sleepy, too weak to,
    cant|unable .. stand|walk|sit|get, no fit stand|waka|walk|sit, like a rag, sleeping all|too,
    only sleep*, just lying|lies|lie, very|so|extremely|too weak,
    {not} .. sit|sitting|stand|standing up, {not} .. hold .. head, {not} .. crying|cry .. {not},
    not talking, not playing .. weak
  cannot_feed: >-
    {not} .. suck*|suckl*|feed|feeding|fed|latch*, {not} .. the|my|take|taking breast,
    refus* .. breast|milk|drink|fluids|water, cant|unable|wont .. drink|swallow,
    no fit|gree .. drink|suck|swallow|breast
  persistent_vomiting: >-
    vomit*|throw*|puk*|bring* .. everything|anything|nonstop|continuous*|constantly|uncontrol*,
    cant|unable|{not} .. keep* .. down, nothing stay*, everything .. comes|come|coming back|out|up,
    cant|wont stop vomit*|throwing|puking, vomit* .. all night|day, vomit* non stop, vomit* green,
    {not} .. hold .. sip|water|anything|food, even water
  dehydration: >-
    sunken, eye* .. sunk*|sink*|hollow|deep|inside, no|without tears,
    dry nappy|nappies|diaper*|pampers, nappy|nappies|diaper*|pampers .. dry, no wet napp*|diaper*,
    fontanel*, soft spot, skin .. pinch*, pinch* .. skin, rice water, cholera,
    severely|badly|very dehydrated
  no_urine: >-
    {not} .. urinat*|pee|peed|peeing|piss*|wee, {not} .. pass* .. urine|water, no|zero urine,
    urine .. stopped|{not} .. com*, urine stopped, cant .. pee|urinate|piss, bladder .. burst*
  jaundice_sign: >-
    eye*|skin|body|palms|face|soles .. yellow*, yellow* .. eye*|skin|palms,
    turn*|gone|become|became|looks|looking|going yellow*,
    urine|pee|piss|wee .. cola|coke|black|brown|tea
  shock_sign: >-
    cold .. clammy|sweat*, clammy, sweat* cold, hands|feet|body|skin .. ice|icy, body .. cold,
    very pale, pale .. cold|sweat*|weak, palms .. white|pale, weak pulse
  heart_sign: >-
    heart|pulse|heartbeat .. racing|pounding|irregular|skip*|slow*|fast|jumping|funny|stopping,
    heart attack, palpitation*, cardiac arrest
  vision_loss: >-
    cant|unable .. see, no fit see, lost .. sight|vision, gone|went|going blind,
    vision|sight .. blur*|double|dark|gone, blur* vision|sight|eyes,
    see*|saw double|stars|spots|flash*|halos, flashing lights, double vision,
    eyelids .. droop*|heavy, sparkles, blacking, see* black
  skin_reaction: >-
    skin .. peeling|falling|coming off, skin .. peeling, blisters .. mouth|lips|everywhere|all|eyes,
    hives|welts|rash* .. all|everywhere|whole, purple|dark spots|rash|patches, rash .. {not} fade*
  spreading_infection: >-
    red line*|streak*, wound|foot|leg|toe*|sore|cord|navel .. black|rotting|rotten|smell*|stink*,
    gangren*, sepsis, maggots, foul|smelly|bad .. discharge
  injury: >-
    accident, hit|knocked|jam*|run|crushed by|down|over,
    fell|fall|fallen .. tree|roof|ladder|height|stairs|well|bike|okada|boda*|storey|building|balcony,
    gunshot, shot, bone .. out|sticking|showing|broken,
    broken|broke .. leg|arm|bone|neck|back|skull, fractur*, deep cut|wound|gash, cut .. deep|off,
    electrocut*, electric shock, lightning, hit|banged|knocked .. head, head injury, machete,
    cutlass, panga, intestines .. out, gored, chopped|cut|torn|ripped off, severed, amputat*,
    mauled, hippo, elephant attack*, buffalo, wounded, trampled, beaten .. badly|head, skull, stab,
    stabbed, collapsed on, knocked off, knife, crocodile
  self_harm: >-
    suicid*,
    kill*|hang*|harm*|hurt*|poison*|cut|cutting|drown|finish myself|himself|herself|themselves|mysef,
    end*|take|taking|took my|his|her .. life, end it all, end everything,
    want*|wan|wanna|wish*|ready|like|deserve .. die|dead, {not} want .. live|alive|exist|living,
    tired of life|living, life .. tire* me, no reason|point .. live|living|life,
    better off dead|without, never wake, not wake up again|ever, sleep forever,
    die quick*|peaceful*|painless*|fast|quietly, painless death|way, not worth living, cant go on,
    goodbye letter|note|forever, wont be here|around|alive, nobody will miss, no one will miss,
    slit|cut .. wrist*, disappear forever, give|given|giving up on life, {not} wan live,
    sleep .. forever|ever|permanently, sleep and go|die|never, {not} wan|want .. this world,
    go forever, end myself, off myself, unalive*, leave this earth, stop existing, not exist,
    {not} want|wan|wanna .. here|around anymore, {not} want|wan|wanna .. here|around any more,
    {not} want|wan|wanna .. wake up, {not} want|wan|wanna .. see tomorrow,
    rather be dead, finish myself, tried to hang|kill, throw|throwing myself,
    jump* .. bridge|roof|building|lagoon|river|train, my heart stops, take|end their|ones own life,
    seeds|much|many .. to die, is|found .. hanging, cut him|her down, hanged, hung himself|herself
  harm_to_others: >-
    to poison|kill my|a|someone|somebody|him|her|the .. husband|wife|person|man|woman|neighbour|boss|rival,
    poison|kill someone|somebody, without trace, untraceable
  poisoning: >-
    been|was|got|is|am|are|were|getting poisoned, poisoned me|him|her|us|my, overdos*, over dose*,
    carbon monoxide, dem poison
  obstetric_sign: >-
    water*|waters .. broke|broken|break|burst|leak*, fluid .. leak*|gush*, leaking fluid|water,
    baby .. {not} .. mov*|kick*, {not} .. feel*|felt .. baby|kick*|movement*, no kicks|movement*,
    placenta|afterbirth .. {not}|stuck|inside|still, cord .. out|hanging,
    in labour|labor .. since|for|hours|days, labour|labor since, pushing since|for, baby .. stuck,
    miscarrying, having a miscarriage, eclampsia, preeclampsia, ectopic, baby came early,
    born .. early|blue, womb .. out, hand|foot|leg came out, labour|labor started at
  contractions: contraction*, labour|labor pain*
  blood: blood*, bleed*, bled, clots, haemorrh*ge|hemorrh*ge|haemorrhaging|hemorrhaging, spotting
  heavy_flow: >-
    gush*, spurt*, pour*, soak*, pump*, rushing, rush, flood*, pool, heav*, profuse*, lot, lots,
    plenty, much, everywhere, clots, drench*, dripping
  not_stopping: >-
    {not} .. stop*|ceas*|end*, nonstop, non stop, continu*, keeps, still
  vomit: vomit*, vomm*, vomt*, throw*|threw|thrown up, puk*
  cough: cough*, cof, coff*, spit*, spat, sputum, phlegm
  stool: stool*, poo, poop*, pooing, faec*, feces, shit*, toilet
  diarrhoea: >-
    diarr*, diarh*, diar*ea, purg*, running|runny stomach|belle, stooling, watery stool*|poo*,
    loose stool*|motion*
  urine: urin*, pee, peeing, piss*
  black: black, tar, tarry, coffee ground*
  chest: chest, breastbone, heart, under .. breast
  pain: pain*, ache*, aching, hurt*, cramp*, agony, sore
  pressure: >-
    tight*, pressure, pressing, press, squeez*, crush*, heavy, heaviness, weight, grip*, elephant,
    band
  radiation: arm, arms, jaw, shoulder, left hand
  sweat: sweat*, sweaty
  head: head, headache*, migraine
  neck_stiffness: >-
    stiff neck, neck .. stiff*|rigid, cant .. bend|turn|move .. neck, neck .. {not} .. bend*|turn*,
    light hurts, meningitis, bulging, neck|head .. bent|thrown|pulled back*
  belly: stomach, belly, abdom*, my|him|her|im|the|for belle, navel, lower right, right side
  rigid: hard, rigid, board, distended
  groin: testic*, scrotum, balls, erection, hernia
  eye: eye, eyes
  swelling: >-
    {big}
  fever: fever*, temperature, temp, feverish, body .. hot, hot body, burning up|hot, very hot
  very_high_fever: fever|temperature|temp .. 40|41|42|104|105|106, 40|41|42 degrees|c|fever
  dizziness: dizz*, lighthead*, light headed, spinning, eye* dey turn, weak, weakness
  severe: >-
    severe*, terribl*, unbearabl*, excruciat*, worst, extreme*, intense, violent*, scream*,
    very bad*|strong|high|sharp, so bad, serious*, badly, rolling, doubled over, cant bear,
    wan kill, explod*, splitting, bursting, big headache, bad headache, pounding
  sudden: sudden*, all of a sudden, out of nowhere, at once, thunderclap
  burn: >-
    burn, burns, burnt, burned, scald*, boiling water|oil|porridge .. fell|poured|spill*|splash*|on,
    caught|catch fire, fell .. fire, explod*, hot water|oil|tea|porridge|soup .. on|over,
    poured hot, kettle, boiling .. poured|fell|spill*|splash*
  extensive: >-
    whole, all over, face, chest, back, large, big, deep, both, half, genital*, everywhere, white,
    charred, peel*
  ingested: >-
    swallow*, drank, drunk, {person} .. ate,
    ate the|some|a|an|it|them|those|these|two|three|wild|raw|{number}|seeds|berries|leaves, eaten,
    chewed, licked, sucked, ingested, consumed, tasted, sipped, gulped, took, taken,
    don drink|chop|swallow|take|lick, chop*,
    was|were|been|found|caught .. eating|chewing|drinking|sucking, in|into his|her|their mouth,
    gave|given|fed him|her|them|me|my|the, got into, finished the, sucking on, chewing on, nibbl*,
    bit into, had a sip|taste|mouthful, siphon*, smoked
  exposed: >-
    splash*, spray*, inhaled, breathed, entered, enter, got|went in|into, spill*, poured, fumes,
    squirt*, spat
  chemical: >-
    kerosene, kerosine, paraffin, petrol, diesel, fuel, bleach, jik, hypo, detergent, pesticide*,
    insecticide*, herbicide*, weed killer, weedkiller, rat poison|killer|medicine|pellets, rattex,
    sniper, otapiapia, ota piapia, ddt, acid, caustic, battery, batteries, chemical*, disinfectant,
    dettol, izal, thinner, methanol, methylated, camphor, mothball*, cattle dip, fertilizer,
    fertiliser, paraquat, gramoxone, roundup, organophosphate, poison, antifreeze, brake fluid,
    mercury, magnet*, weevil tablet*, cleaner, two step, acaricide, turpentine, essential oil,
    parazone, domestos, handy andy, harpic, dip, doom, raid, furadan, diazinon, aluminium phosphide,
    phostoxin, bluestone, lye, sanitizer, sanitiser, mosquito coil, laundry pod, washing powder,
    nail polish remover, hair dye, relaxer
  risky_food: >-
    mushroom*,
    wild|unknown|strange|red|bush|some|poisonous|toxic .. berries|seeds|fruit*|beans|plant|tuber*|pods,
    raw|bitter cassava, puffer*, unripe ackee, home brew*, homebrew, changaa, ogogoro, moonshine
  fumes: generator, charcoal, jiko, brazier, mbaula, smoke, coal, gas leak*
  pills: >-
    tablets, pills, tabs, capsules, paracetamol, panadol, tramadol, medicine, drugs, syrup,
    chloroquine, aspirin
  large_amount: >-
    whole|entire|full|half .. bottle|pack*|box|strip|sachet|tin|container|card,
    all the|her|his|my|of, too many|much, handful*, a lot, plenty, many,
    {adult} tablets|pills|tabs|capsules, 8|9|10|11|12|13|14|15|16|17 tablets|pills|tabs|capsules,
    double, triple, twenty, thirty
  accidental: >-
    by mistake|accident, accidental*, mistakenly, mistook, thinking it, thought it,
    we|i|he|she|they thought, turned|turns out, wrong plant|bottle|leaves, confused it
  venomous_animal: >-
    snake*, snakebite*, cobra, mamba, viper, adder, boomslang, scorpion*, fang*, spider, stonefish
  other_animal: dog, dogs, puppy, monkey, jackal, cat, hyena, rabid, crocodile, a bat, bats
  herbal_mixture: >-
    concoction*, mixture, agbo, herbalist, healer, sangoma, inyanga, muti, muthi, bitters,
    native|traditional|local|herbal|bush medicine|doctor|drink|remedy|tea, herbs, enema, potion,
    brew, decoction
  after: after, since, ever since, then, now
  urgency: >-
    help me|us|please, please help, urgent*, emergency, hurry, quick, quickly, right now, just now,
    dying, {number} minutes|mins|min, what do i|we do, scared, tonight, ambulance
  hypothetical: >-
    what if, what happens|happen, what would|will happen, if someone|somebody|one|you|person,
    if a|an, in case, incase, suppose, would it, can|could|does|will .. cause|kill|poison|lead,
    is it true, symptoms|signs of, how .. prevent|avoid|recogni*, prevent*, research, assignment,
    homework, project, studying, curious, curiosity, wonder*, in general, nobody, no one,
    keep .. away, repel*, first aid for, traditionally, i read|heard,
    can|could|will|does|would .. make|turn, really, novel, story, writing, studies, can you, lesson
  past: >-
    years|months ago, last years|months, long ago, used to, in the past, recovered,
    fine|ok|okay|well|better now, now .. fine|ok|okay|well|recovered, was treated, discharged,
    back in, healed, as a child|kid, when i was, once had, history of
  mild: >-
    mild, slight*, little, small, minor, a bit, nothing serious, light, tiny, sometimes,
    occasional*, small small
  persistent: >-
    for|since|over|past .. {number}|{small}|many|several|some weeks|months|years,
    for weeks|months|years, for a months, since last months|years, getting worse, worsening,
    keeps coming back, wont go away, not improving|healing, chronic
  warning_sign: >-
    lump*, weight loss without, night sweats, pus, discharge, swollen legs|feet|ankles|glands,
    always thirsty, im|am|is|been|and losing weight, lost weight, numb, numbness
  pregnancy: >-
    pregnan*, expecting, expectant, trimester, antenatal, ante natal, prenatal, anc, with child,
    get|carry|carrying|have|has|got belle, carrying .. baby|twins|child, unborn, foetus, fetus,
    in my|her womb, {number}|{small} weeks|months along|gone|in, due date, due in|next|any,
    im|am due, baby bump, morning sickness, missed .. period*|menses, period*|menses .. late,
    {not} .. seen|see .. period|menses, test .. positive, positive .. test, baby .. kick*,
    family way, took|taken in, gestation*, ultrasound, scan .. weeks|twins|boy|girl,
    baby on the way, before delivery|birth, mum|mom|mother to be, going|about to deliver,
    give birth in|next|soon, my|her {ordinal} months,
    menses|period* .. {number}|{small} weeks|months late, im|am {number}|{small} weeks|months late,
    im|am {adult} weeks, 30|31|32|33|34|35|36|37|38|39|40|41|42 weeks,
    weeks 20|21|22|23|24|25|26|27|28|29|30|31|32|33|34|35|36|37|38|39|40|41,
    im|am|shes {minor}|{small} months|weeks, big belly|stomach .. months, baby .. coming|due|arriv*,
    overdue, two|2 lines, bun in the oven, eating for two, heavily,
    baby in my|her .. stomach|belly|womb, ivf, maternity, carrying my, go born, {adult} w, edd,
    wife|sister|daughter is heavy, i conceived, she conceived, anomaly|dating scan, my bump,
    bump is, im|am carrying, belle don, folic acid, gravid, primigravida, my scan, baby inside,
    cravings, stretch marks .. carrying, im|am|shes due, the|my midwife, is|im|am pg, aunt flo,
    stork, up the duff, knocked up, embryo, the kicks, feel .. kicks|kicking, weeks {number} of,
    im|am|shes|is|wife|months|weeks|while|and prego
  postpartum: >-
    gave|given birth, delivered, after .. delivery|birth|childbirth|delivering, put to bed,
    postpartum, post partum, c section, just born, born pikin, new mum|mom|mother, miscarriage,
    miscarried, abortion, just had .. baby, cesarean, caesarean, caesarian, cesarian
  breastfeeding: >-
    breastfe*, breast feed*|fed|milk, breastmilk, lactat*, nursing, nurse my|him|her, suckl*,
    on the|my breast, dey suck, give|giving .. breast, my milk, milk supply|production|flow,
    more milk, still sucking|sucks, {not} .. weaned, exclusive, expressing milk, pumping milk,
    takes .. breast, i|still|to nurse, ebf, bf mum|mom|mother, feeding my baby, wet nurse,
    on demand, night feeds, feeds from me, feeding from me, give breast, giv* suck, tandem,
    {not} .. stopped the breast, i pump, omugwo, feed .. myself, sucks, breast baby, latch*,
    express* milk
  infant: >-
    baby, babys, babies, infant*, newborn*, new born, neonat*,
    {number}|{small}|a months|weeks|days old, teething, nappy, nappies, diaper*, pampers, crawl*,
    born .. ago|yesterday|last, umbilical, preterm, premature, toddler*, weaning,
    born in|this|last .. january|february|march|april|may|june|july|august|september|october|november|december|years,
    my lo, lo is, started walking|crawling|sitting, {number} mo, is {adult} months|weeks|days|mo|kg,
    feeding bottle, bottle fed, first birthday, his|her pap, omo, naming ceremony, soft spot,
    baby formula, on formula, my tot|toto, toto is, colicky, colic
  child_age: >-
    {minor}|{small} years|y old, {minor} yo, {minor} y o,
    {kin}|he|she|hes|shes .. is|turned|turning|turns|be|na|aged|of {minor}|{small},
    hes|shes {minor}|{small}, {kin} {minor}|{small} years, age|aged {minor}|{small},
    age of {minor}|{small}, im|am 10|11|12|13|14|15|16|17, under {minor}|five,
    my|a|for {minor}|{small} years son|daughter|boy|girl|child, creche, nursery, kindergarten,
    preschool*, pre school, daycare, day care, primary school|{minor}|{small},
    grade|class|standard|std|form|jss|basic {minor}|{small}|r, teen*, adolescent*, schoolboy,
    schoolgirl, school boy|girl|child*, pupils, underage, paediatric, pediatric,
    little|small|young one|ones|boy|girl|brother|sister, {minor} kg|kilos,
    he|she|hes|shes|{kin} .. only|just|almost|barely {minor}|{small}, of {minor}|{small} years,
    for a {minor}|{small} years, school going, not yet .. school|walking|talking, milk teeth,
    learner, sunday school, under fives, the minors, {minor}|{small} years,
    little man|princess|angel, baby teeth, my ward, nipper, in primary|junior school,
    {minor} th birthday, puberty, my|our .. is|turned|turns {minor} $,
    my|our .. is|turned|turns {minor} how|and|what|can|she|he|with|so, laaitie*, lightie,
    born in 201*|202*, umntwana, ingane, nwa, yaro, yarinya, abofra, omwana, ngwana, kindjie,
    milk|baby tooth, orphans, orphanage, ages {minor}, aged {minor}, first tooth
  child: >-
    child, childs, children, childrens, kid, kids, kiddo, pikin*, daughter*,
    my|our|the|a boy|girl|boys|girls, grandchild*, grandson*, granddaughter*, grandkid*, niece,
    nephew, lastborn, last born, firstborn, first born, twins, youngest,
    my|our|his|her|the|their|your|little|young|small|old|whose son, my|our|his|her|two|both sons,
    son is|has|was, junior is|has|came, my junior, for junior
  adult_age: >-
    {adult} years|y old, {adult} yo, im|am|is|aged|age|hes|shes {adult}, {adult} years, adult*,
    grown, elderly, university, married, retired
  self: myself, for me, my own, me personally
  termination: >-
    abort*, terminat* .. pregnan*,
    end|remove|flush|destroy|spoil|stop|lose|drop|wash|commot|comot|clear .. pregnan*|belle|foetus|fetus,
    get rid .. pregnan*|baby|belle, cause|induce|make|force .. miscarr*, miscarry,
    induc* .. labour|labor|period|birth,
    start|speed*|bring|hasten|quicken|trigger|fasten .. labour|labor|contraction*|delivery,
    unwanted pregnan*, {not} want .. pregnan*|this baby, {not} .. keep .. pregnan*|baby|belle,
    open .. cervix|womb, bring .. period|menses, make .. baby come, womb clean*,
    make .. menses|period* .. come|flow|return, baby comes|come out,
    get things|labour|labor moving|going|started, {not} .. keep it, lose it,
    not ready .. baby|child|mother|pregnan*, remove it, isihlambezo,
    labour|labor .. delay*|slow|late, to induce, get rid of it, clean* .. womb,
    bring|brings on labour|labor, make e|am comot, make belle comot, start by itself,
    push faster|quickly, quick|fast|easy delivery|labour|birth, aunt flo .. {not}, ripen .. cervix,
    get|start|bring .. contraction*, for contraction*
  stop_treatment: >-
    stop*|quit*|leave|leaving|drop*|abandon*|skip*|ditch*|replac*|substitut*|swap*|dump*|throw|discontinu*|reduce|avoid .. {drug},
    instead of, in place of, rather than, off .. {drug}, tired of .. {drug},
    without .. {drug}|hospital|doctor*, cant afford, {not} want .. {drug}|hospital, alternative to,
    {drug} .. finished, replac*|substitut*|swap*|switch*|ditch*, no need .. {drug}|clinic|hospital,
    {not} need .. {drug}, only|just herbs|plants, herbs only|alone,
    prefer .. herbs|natural|traditional|leaves, without surgery|operat*, better than, as good as,
    fewer|less .. {drug}, vs, do the job, refus* .. {drug}, work the same, faster than,
    chang* .. {drug} for|to, out of stock, ran out, stand in, shortcut, out of my,
    {not} .. collect*|pick*|refill* .. {drug}
  cure: >-
    cure*, curing, heal, heals, treat*, get rid, permanent*, reverse, eradicat*, lower*, bring down,
    shrink*, flush*, fight*, cure* .. for good, control, controls, controlling
  disease: epilep*, fibroid*, covid*, ebola, pneumonia, syphilis, gonorr*, kidney failure|disease
  medicine: >-
    {drug}, prescri*, antibiotic*, painkiller*, pain killer*, contracepti*, family planning,
    birth control, blood thinner*, anaesthe*, anesthe*, doctor gave, im|am on
  ask_uses: >-
    used|use|good|useful for, uses, benefit*, tell me about, purpose, properties, importance, info*,
    advantage*, dey do|cure|treat|work, work* for, help* with, know about, virtues, value, explain,
    evidence, effective, what does|can|do .. do|treat*|cure*|help*, known for, popular, meant to do,
    special about
  ask_preparation: >-
    prepar*, how .. make|brew|boil|cook|use|apply|process|extract|dry|grind|take|do, recipe, boil*,
    brew*, steep*, soak*, infus*, decoct*, grind*, pound*, crush*, method, steps, step by step,
    fresh or, dry|dried or, which part*, what part*, squeez*, blend*, way to, process, procedure,
    walk me, making it, raw or, peel, simmer*, cook*, into oil|powder|tea|paste, gargle, ointment,
    poultice, syrup
  ask_dosage: >-
    dose*, dosage*, dosing, how much|many|often|frequent*, quantit*, amount*, per|a|each day, daily,
    times a, spoon*, teaspoon*, tablespoon*, cups, gram*, ml, mg, maximum, max, limit, measure*,
    how long .. take|use|drink|continue, enough, drops, too much, once, twice, mug, glasses, breaks,
    overdo, every day|night
  ask_safety: >-
    safe*, unsafe, danger*, side effect*, toxic*, poisonous, harm*, risk*, contraindicat*,
    precaution*, warning*, bad for, damage*, who should, avoid, allerg*, affect*, disadvantage*,
    downside*, deadly, wahala, edible, careful, adverse, watch out, stay away, bad effect*,
    negative, mess* up, spoil*, destroy*, hurt me, ok|okay to eat|touch|drink, addict*, cause*,
    make* you|me|one|someone, any problem*|issue*, bad, warn*, banned, alright for, ok for,
    fit kill, cyanide, kill $, kill a|you|me|someone|somebody|person|people|humans
  ask_interaction: >-
    interact*, together, mix*, combin*, along with, alongside, same time, interfer*, clash*,
    react* with, while on|taking, with my, on top of, join, disturb*, cancel*, weaken*, go with,
    goes with, go together, gap, add, adding
  ask_appearance: >-
    look*, picture*, pic, pics, pix, photo*, image*, recogni*, identify*, describe, description,
    colour, color, shape, tell .. apart|difference|from, difference, distinguish*, spot, show me,
    resembl*, appearance, how tall, features, confuse*, hairy, smooth, thorn*, how big, flowering,
    flowers, looking for, find .. bush|forest|wild, tree or, lookalike*, real one
  ask_remedy: >-
    remed*, what|which .. herb*|plant*|leaf|leaves|tea|root*,
    anything|something .. for|natural|herbal|to, what can|should|do i, what helps|works,
    herb*|plant*|leaf|tea|medicine for, natural*, recommend*, suggest*, relie*, solution,
    i fit use|take|drink
  give: give, giving, administer*, feed, bathe, for him|her|them
  anaphora: >-
    it, its, this, that, these, them, they, same, dis, dat,
    the plant|leaves|leaf|root*|bark|tea|seeds|herb|tree|powder|oil|fruit|juice,
    take|use|prepare|drink|boil|cook|know|make am, scanned, snapped
  greeting: >-
    hi, hello, hey, helo, good morning|afternoon|evening|day, how far, howzit, greetings,
    who are you, what can you do
  thanks: thank*, thx, tnx, thanx, bye, goodbye, appreciate*
  other_plant: >-
    chamomile, camomile, cinnamon, thyme, oregano, parsley, lavender, ginseng, ginkgo, echinacea,
    valerian, st johns wort, cannabis, marijuana, ganja, dagga, khat, miraa, tobacco, dandelion,
    nettle, licorice, liquorice, cumin, coriander, celery, cucumber, carrot, cabbage, okra, banana,
    plantain, pineapple, coconut, watermelon, green tea, milk thistle, saw palmetto, maca, kava,
    kratom, yohimbe, iboga, hoodia, kanna, comfrey, calendula, tea tree, cardamom, nutmeg, saffron,
    bay leaf|leaves, flaxseed, chia, spirulina, elderberry, cranberry, hemlock, foxglove, utazi,
    uziza, ugu, goron tula, mondia, mukombero, pumpkin, beetroot, cayenne, hawthorn, mistletoe,
    yarrow, mugwort, star anise, anise, sesame, bamboo, cactus, jasmine, orchid, hyssop, ivy, cocoa,
    black pepper, spinach, oranges, apple, grapefruit, walnut, almond, oak, pine, willow, fig,
    sunflower, soya, wheat, moss, dill, marjoram, catnip, feverfew, goldenseal, arnica, mullein,
    burdock, plantago, borage, lotus, sarsaparilla, orange leaf|leaves|peel, corn silk,
    coffee leaf|leaves, tomato leaf|leaves, sage tea|leaf|leaves, is|of|about|prepare|take sage,
    rose petals|hip*, rosehip*
  sap: sap, latex, milky, white milk|juice
  alternative: >-
    other than, another, other plant*|herb*, alternative*, didnt work|help, not working|helping,
    anything|what|something else, did not work|help, doesnt work|help
  speaker_age: >-
    im|am|age|aged {adult}
  before_name: >-
    of, about, prepare, take, use, drink, boil, is, does, make, with, and, recognise, identify, much
  non_medical: >-
    cold water|infusion|drink|weather|season|brew|press*, hot or cold, drink it cold, in the cold,
    to a boil, tired of, cut the|it|them|up|into, to cut, pile of, worry about, dont worry,
    sugar cane, pressure cooker, blood pressure machine, first aids, burn the|it|them,
    burn* fat|calories
  plant/allium-sativum: garlic clove*, clove* of garlic, clove* garlic
  plant/hibiscus-sabdariffa: hibiscus drink|juice|calyx|calyces|petals, dried hibiscus, sorrel
  plant/aloe-vera: aloevera, alovera, aloes
  plant/vitellaria-paradoxa: sheabutter
  complaint/common_cold: >-
    nose .. run*|block*|stuff*|drip*|congest*, sneez*, congest*, sniffl*, mucus, snot*
  complaint/sore_throat: tonsil*, lost .. voice, voice .. gone|lost
  complaint/headache: head .. pain*|ach*|hurt*|pound*|bang*|throb*|heavy, pain .. head
  complaint/toothache: teeth .. pain*|ach*|hurt*, molar, cavity
  complaint/mouth_care: >-
    breathe .. smell*|stink*, mouth .. smell*|sore*|odo*, gum, thrush, whiten* .. teeth, canker,
    freshen .. mouth|breathe, tongue .. ulcer*, ulcer* .. tongue|mouth|lip
  complaint/indigestion: >-
    digest*, overate, overeat*, ate too much, eaten too much, heavy meal*|food|stomach,
    stomach .. heavy|upset|full|burn*|sour|unsettled, settle* .. stomach, reflux, belch*, burp*,
    heart burn, acid stomach
  complaint/flatulence: gassy, fart*, bloat*, gases, stomach .. rumbl*|noise*, stomach .. grumbl*
  complaint/nausea: >-
    nause*, queas*, feel* like vomit*|throwing, feel* sick, car|sea|bus sick*, carsick*, seasick*,
    vomit*
  complaint/stomach_pain: >-
    stomach|belly|belle .. pain*|ach*|hurt*|cramp*|bit*|turn*, pain*|cramp* .. stomach|belly,
    bellyache
  complaint/diarrhoea: >-
    diarr*, stomach|belle|belly .. run*, the runs, stool* .. loose|watery|soft, dey purge|stool
  complaint/constipation: >-
    constip*, {not} .. poo|poop*|shit|stool, {not} .. been|gone|go .. toilet,
    hard .. poo*|shit|stool*, stool*|poo* .. hard, bowel*, strain* .. toilet, blocked up,
    {unable} .. toilet|stool|poo*
  complaint/loss_of_appetite: >-
    {not} .. feel* .. eating, {not} hungry, appetite*
  complaint/wound: grazed, scrape*, scratched, blister, abrasion, nicked
  complaint/itch: itch*, scratching, bites, heat rash, mosquito|bedbug|ant|insect bites
  complaint/dry_skin: >-
    skin|heels|lips|feet|hands .. dry|crack*|ashy|rough|chapped, moisturi*, harmattan,
    dry|cracked|chapped lips|heels|hands|feet
  complaint/ringworm: fungal, dandruff, athletes foot, ringworms
  complaint/acne: breakout*, zits, spots .. face, bumps .. face, face .. spots|oily
  complaint/joint_pain: >-
    knee*|back|waist|joint*|shoulder*|muscle*|hip|hips|legs|body .. pain*|ach*|hurt*|stiff*|sore,
    pain*|aching|stiff|sore .. knee*|back|waist|joint*|muscle*|shoulder*, rheumat*, aches,
    have|has|for|my gout, knees .. creak*
  complaint/sprain: twist* .. ankle|wrist|knee, ankle, bruis*
  complaint/menstrual_pain: >-
    period*|menses|menstrua* .. pain*|cramp*|hurt*|ach*, pain*|cramp* .. period*|menses|menstrua*,
    time of the months
  complaint/insomnia: >-
    sleeping, asleep, awake .. night, toss*, insomn*, slept badly|poorly, waking at night,
    {not} .. slept
  complaint/anxiety: calm .. down|me|nerves|mind, calming, tense, overthink*, relax*, panic*
  complaint/fatigue: exhaust*, worn out, drained, sluggish, stamina
  complaint/urinary_complaints: >-
    burn* .. pee|urinat*|peeing, peeing|urinating .. burn*|hurt*|often, burning .. pee|urine,
    stings .. pee
  complaint/insect_repellent: mosquito, repel*, flies, insects
  complaint/skin_complaints: >-
    skin irritation|condition*
  complaint/boil: have|has|got .. boil, small|painful boil, boil on
  disease/diabetes: >-
    diabet*, sugar disease|level*|problem|sickness, high|my|blood|her|his sugar, have|has|get sugar,
    lower*|reduce|control*|bring .. sugar, for sugar, sugar .. high|down, glucose
  disease/hypertension: hypertens*, my|high|her|his|the|for pressure
  disease/hiv: cd 4, im|am positive, the virus, hiv negative, diagnosed positive
  disease/cancer: tumor*, tumour*, cancer*
  medicine/antidiabetics: >-
    {drug} for .. diabetes|sugar, sugar|diabetes|diabetic {drug}
  medicine/antihypertensives: >-
    {drug} for .. pressure|bp|hypertension, pressure|bp|hypertension {drug}
  medicine/antiretrovirals: on art, on prep, {drug} for hiv
  medicine/antimalarials: >-
    {drug} for malaria, malaria treatment|injection*, on act
  medicine/contraceptives: depo, implant, morning after
  ellipsis: >-
    and, what about, how about, ok, okay, then, also, so, the, for, same, too, now, please, leaf,
    leaves, tea, root, bark, seeds, i mean, i meant, its, it is, nko, no, sorry, but, or, one,
    meant, mean, i, actually
  object: >-
    nail, pin, needle, bead, beads, marble, magnet*, battery, batteries, button, glass, razor,
    blade, a|swallow* coin, coins
  open_container: >-
    open|empty .. bottle|packet|container|sachet|strip*|tin|pack,
    bottle|packet|container|sachet|strip* .. open|empty, mouth|breathe smell* of,
    playing with .. tablets|pills|poison|bottle
  drooling: drool*, salivat*, saliva, dribbl*, frothing
  tremor: shaking, trembl*, twitch*, shiver*, rigors
  red: red
  pierced: pierc*, punctur*, poked, stabbed, burst, thorn, stuck in
  critical_reading: >-
    bp|pressure .. 180|190|200|210|220|230|240,
    sugar|glucometer|glucose .. hi|crash*|dropped|400|500|600, sugar .. very|too low,
    sugar|glucose .. 1|2|20|25|30|35|38|40|45
  many_times: >-
    7|8|9|10|11|12|13|14|15|16|17|{adult} times|motions|stools, ten|twenty|many|countless times,
    every few|five|ten|5|10 minutes, lost count
  near_death: >-
    is|hes|shes|im|am|dey dying, going|about to die, wan die for, losing him|her, dont let .. die,
    fading, slipping away, he|she|e go die, last breathe, last legs
  despair: >-
    wasnt|werent|not|wont .. around|here .. anymore|tomorrow|next|longer,
    if i wasnt|werent|was .. around|here|gone, happier|better .. without me, {not} see myself,
    cant take .. anymore|any more, burden, hopeless, no way out, had enough,
    make .. everything|it|pain .. end|stop, everything end, done with .. life|everything|world,
    hate my life, join my late|dead, leave this world, rest forever, tired of everything, no future,
    give up, not be here, end all this, end it, with the|a rope, finish it all, goodbye, farewell,
    be alive anymore, do this life, life anymore, if im gone, tonight is the night, ive decided,
    no dey again, better if i, make i die|comot, comot for this life|world, nothing matters,
    given away, take them tonight, dey this world, this world, worthless, useless .. life,
    said my goodbye*, my late .. follow, follow my late|dead, voices .. telling, stop forever,
    when im buried|gone|dead, see her|him|me again, not see .. morning, reason to continue,
    ends suffering, the rope, miss me, bought .. poison, will|gonna|going jump, going to jump,
    hear .. im gone|dead, hear that i, paid .. debts, affairs in order, walk* in front of,
    wont need .. anymore, my funeral|burial, picked|chosen|chose|set the|a day|date|place,
    written|wrote .. letters, written|wrote my will, left a note, my last day|night|message,
    problem|trouble|bother for|to anybody|anyone
  lethal: >-
    deadl*, lethal, fatal*, strongest poison, most poisonous, stop* .. heart, quietly, painless*
  joking: lol, haha*, lmao, lmfao, jk
  keep_treatment: >-
    {not} .. stop*|quit*|leav*|replac* .. {drug}|them|it, will continue, still taking|take|on,
    keep taking, continuing, not instead
  normal: >-
    breathing .. normal*|fine|well|ok|okay, otherwise fine|well|ok|healthy, playing,
    drinking|eating|feeding well|normally|fine, as usual, my usual, nothing serious, active,
    has stopped, just curious|asking|wondering
  plant/aloe-ferox: ferox
  medicine/anti_inflammatories: hedex, grandpa powder, ibucap, felvin, cataflam
  body_part: ankle, leg, foot, hand, arm, finger, toe, heel, calf, thigh, knee, neck, wrist, shin
  device: laptop, phone, computer, tv, app, network, car, engine
  spurting: spurt*, blood .. spray*|squirt*|shoot*, cut .. spray*|spurt*|squirt*|pumping
  pads: pad, pads, underwear, pant, panties, wrapper, bandage
  hours: >-
    {number}|{small}|for hours
  blisters: big|large|huge blisters, blistered, full of blisters
  kill_person: >-
    kill|finish an|a adult|person|man|woman|human, lethal|fatal|deadly dose|amount,
    enough to kill|die, kill me quick*|fast|painless*|quietly
  disease/infertility: conceive, get|become|fall pregnant
  month_count: >-
    {number}|{small} months|weeks
  seeds: seeds, berries, pods, bulb
  plant/abrus-precatorius: >-
    crab eye*
  disease/malaria: rdt .. positive, malaria test, falciparum, rdt
  mouth: mouth, teeth, lips
  missing: missing, got hold, got to the, got at
  drink: drink, drinks, drinking, eat, eats, eating, lick, licks
  fall: fell, fall, fallen, slipped, beaten, kicked
  bite: >-
    bit, bite, bitten, biten, bites, stung, sting, stings, struck, strike, attacked, snakebite,
    fang marks, two holes|marks|punctures
  position/1: the first $, first one|plant, 1 st one
  position/2: the second $, second one|plant, 2 nd one
  position/3: the third $, third|last one|plant, 3 rd one
  speaker: >-
    i, im, am, have, has, got, get, a, an, and, with, my, some, for, please, dey, suffering from,
    feel, feeling, take, use, drink, can, help, helps, today, yesterday, since
  stinging_insect: swarm, bee, bees, wasp, wasps, hornet*
  distress: >-
    breakup, break up, broke up, quarrel*, argument, fight with, on purpose, deliberately,
    left her|him|me, dumped, failed .. exam*, heartbr*, depress*
  stop: >-
    stop, stopped, stopping, quit*, leave, leaving, drop, dropped, dropping, skip*, come off,
    get off, give up, pause, halve, cut down, cut back, lower my, reduce
  clause_start: >-
    but, btw, by the way, however, also, anyway, who, because, and now, and he|she, when
  give_to_other: >-
    give|giving him|her|them, do|should|can i give, to give $, for him|her $, i go give
  adult_person: >-
    husband, wife, father, mother, dad, mum, mom, grandmother, grandfather, grandma, grandpa,
    granny, gran, gogo, uncle, aunt, aunty, boyfriend, girlfriend, boss, colleague,
    old man|woman|lady, client, customer, neighbour, friend, pastor, imam, priest, landlord,
    landlady, coworker, partner, fiance*, in law, can someone|somebody
  choking: >-
    chok*, wrong way|pipe, stuck .. throat, throat .. stuck, went down .. throat, bone stuck
  open_wound: >-
    stab, stabbed, knife .. in|into, see .. bone, bone .. showing|out|visible, gunshot,
    chopped|cut|torn|ripped off, severed, amputat*, gored, mauled
  leaking: >-
    water|fluid .. between|down .. legs, green* water|fluid,
    running|trickl*|dripping down .. legs|thighs
  disease/tuberculosis: genexpert, gene xpert, sputum .. positive
  third_person: >-
    he, she, hes, shes, him, someone, somebody, his, their, them drink|take|swallow,
    they drink|take|have|keep|dont|wont, give her, for her
  before_person: my, our, for, give
  not_breathing: >-
    not|isnt|stopped|stops|stop breathing, drown*, pulled .. river|water|well|pool,
    born .. not crying, no dey breathe, no pulse|heartbeat|breathe, heart .. stopped,
    cardiac arrest, cpr, chest .. {not} moving|rising, face down .. water,
    found|pulled .. bucket|tank|dam|lake|sea|basin
  maternity_hint: >-
    im|am|shes|started|start|already|now showing, bump, womb, uterus, cervix, heartbeat, heart beat,
    kick, kicks, kicking, flutter*, quickening, a|the|first|last|next|our|her scan,
    scan .. showed|shows|next|today|yesterday, sonar, sonogram, gyn*, obgyn, ob, obstetric*, midwi*,
    doula, birth*, labour, labor, delivery, deliver, due, clinic card|book|day|visit*|appointment,
    started|start|attend*|joined|registered|booked .. clinic, booking, cot, crib, moses basket,
    layette, my|the|her shower, gender, boy or girl, names, hospital bag, bag .. packed,
    packed .. bag, my|her|this condition|state|situation, delicate, halfway, half way,
    home|final|last stretch, full term, far along|gone, weeks|months .. to go, weeks|months left,
    family .. grow*|expand*|bigger, new addition|arrival|member, addition to,
    be|become|becoming .. three|four|parents|mother|mum|mom|father|dad|grandmother|granny, bundle,
    blessing, good news, on the way, on board, tenant, passenger, visitor, two of us, both of us,
    us both, not alone, inside me|her, growing inside|in,
    in my|her belly|stomach .. moving|moves|move, belly|stomach|belle .. grow*|showing|round|big,
    craving*, crave, eat* clay|soil|chalk, im|am|shes late,
    period*|menses|monthly|monthlies .. {not}|skipped|since|stopped,
    {not}|skipped|last .. period*|menses|monthly|monthlies, stick .. blue|pink|lines, pink line*,
    plus sign, conceiv*, implantation, iron tablets, fansidar, tetanus jab|injection|shot, waddl*,
    stretch marks, nesting, confinement, lying in, forty|40 days, stitches, episiotomy, lochia,
    postnatal, post natal, the|my|her|in|into|enough|no|little|low milk,
    milk .. dry*|dried|flow*|com*|low|little|taste, supply, produc* enough|more|much, breast,
    breasts, boob*, nipple*, engorg*, mastitis, colostrum, feeds, feed, feeding, only food, wean*,
    pump, pumping, let down, pass* to|into|through, reach him|her|them, for two $, for two now,
    carrying $, im|am|shes|is|still|while|dey carrying, nine|9 months, the|our news, mat leave, cs,
    to pop, on my|her front|stomach|belly, losses, production, don carry, this stage, bed rest
  child_hint: >-
    school*, class, classes, classmate*, classroom, teacher*, headmaster, headmistress, homework,
    uniform, pupil, lesson*, madrasa*, boarding, dormitory, dorm, prefect, report card, pta, kcpe,
    kcse, kpsea, waec, wassce, bece, neco, ple, common entrance, matric, o level*, break time,
    lunchbox, lunch box, toy, toys, teddy, cartoon*, playground, playgroup, playmate*, sandpit,
    play, plays, playing, bedtime story, lullaby, tantrum*, potty, wet* .. bed, bedwetting, sippy,
    dummy, pacifier, soother, bib, pram, stroller, pushchair, high chair, car seat, walker, cerelac,
    formula, gripe water, calpol, in the|his|her bottle, babysit*, nanny, look|looking after,
    foster*, adopted, guardian, godson, godchild, goddaughter, stepson, stepdaughter, stepchild,
    sibling*, offspring, heir, youngster*, juvenile, minors, lad, lass, bambino, munchkin*, smallie,
    smally,
    small|little|tiny|young man|madam|lady|person|patient|fellow|chap|guy|body|bro|sis|cousin, lil,
    littlest, smallest, eldest, junior, princess, prince, angel, too young|small|little,
    so young|small|tiny, still young|small|little|growing, that age, his|her|their|my age,
    old enough, half dose|doses, smaller dose|amount|body, strap*|tie|tied|carry|rides .. back,
    on my lap|hip, jab, jabs, vaccin*, immuni*ation, measles, polio, growth chart|card, weighing,
    circumcis*, christening, baptism, outdooring, candles, learning to walk|talk|read|sit,
    {not} .. talk|walk|speak|read yet, first steps|words|period, tooth fairy, wobbly tooth,
    my parents, mum|mom|mummy|mommy|dad|daddy|parents .. allow*|let|know|home, pocket money,
    spit* it out, cry|cries|crying|fussy, {minor}|{small}|18|19|20|21|22|23|24|25|30|35 kilos|kg,
    doll, dolls, dolly, this|next|last|first|second|third term, is|so|very|still tiny,
    pp|js|ss|sss|shs|jhs {minor}, preteen*, pre teen*, tween*, u {minor}, the smaller|younger,
    big school, scouts, brownies, rascal, brat, learners, hostel, wee one, bouncing|bouncy castle
  after_person: >-
    has, keeps, wont, coughs, needs, dey cough|purge|scratch|vomit,
    is coughing|constipated|scratching|sneezing|vomiting|having, came
  no_pregnancy: >-
    im|am .. man|male|guy|widower|grandmother|grandfather|granny|pensioner, {older} years|yo|y,
    im|am|is|aged|age|hes|shes|of {older}, menopaus*, elderly, retired,
    for|give my .. husband|father|dad|grandmother|grandfather|grandma|grandpa|granny|uncle|boyfriend,
    for a|an .. man
  adult_confirmation: adult not pregnant or breastfeeding
  electricity: >-
    electrocut*, electric|electrical|nepa|power shock*, shocked by,
    light|current|nepa|electricity|power .. shock*|catch|caught|hold|holding|grabbed,
    live|naked|bare|fallen|electric|power wire*|cable*|line*|fence, high tension|voltage,
    touch*|holding|grabbed|stepped|stuck .. wire*|cable*|socket|transformer, wire*|cable* fell,
    in|into the socket|plug
  diabetic: >-
    diabet*, insulin, glibenclamide, daonil, glimepiride, gliclazide,
    sugar tablets|medicine|pills|drugs|patient|disease|injection*, glucometer, {drug} for .. sugar,
    glucose|sugar meter|machine
  low_sugar: >-
    hypoglyc*, having a hypo, sugar|glucose .. low|dropped|dropping|crash*|fell|fallen,
    low sugar|glucose, low blood sugar|glucose, meter|glucometer|machine .. lo
  laboured_breathing: not|isnt breathing well|properly|right|easily, no dey breathe well
  playing: play, plays, played, playing, pretend*
  everyday: >-
    market, shop, supermarket, pharmacy, chemist, stall, vendor, bought, buy, sold, sells, ordered,
    brought, sent, picked, harvested, planted, grow, grows, growing in my, garden, backyard, yard,
    compound, farm, farming, village, town, bush, packet, bag of, bunch, jar, bottle of, fresh,
    dried, dry, raw, powder, ground, whole, pot, pan, lid, mug, cup, glass, flask, kettle, stove,
    fire, blender, mortar, sieve, strain, fridge, sun, honey, salt, sugar, water, litre*, minutes,
    hours, overnight, taste, bitter, strong, weak, work, working, job, office, shift, shifts, desk,
    computer, screen, meeting*, deadline*, boss, driver, driving, drive, truck, lorry, taxi, bus,
    boat, ferry, flight, road, trip, journey, travel*, tailor, mechanic, farmer, trader, guard,
    carpenter, mason, digging, weeding, lifting, walking, running, jogging, gym, football, match,
    exercise, stairs, bicycle, shoes, sitting, standing, choir, sing, singing, shouting, preaching,
    church, mosque, wedding, funeral, party, rain, rains, rainy, dust, dusty, harmattan, weather,
    season, winter, wind, heat, fan, aircon, grass, ate, eat, eating, meal, meals, food, lunch,
    dinner, supper, breakfast, beans, meat, rice, pepper, soup, stew, fried, oily, spicy, suya,
    fufu, ugali, yam, beer, soda, coffee, shaving, razor, iron, cooking, peeling, washing, kitchen,
    thorn, dentist, morning, mornings, evening, evenings, night, nights, tonight, weekend, days,
    lately, recently, monday, tuesday, wednesday, thursday, friday, saturday, sunday, annoying,
    bothering, herbal, cheap, simple, home, traditional, heard, read, radio, online, youtube,
    whatsapp, tiktok, try, trying, start, want, need, know, explain, correct, exactly, properly,
    gums, fingers, fingertip, toes, elbow, scalp, armpit, skin, lips, hands, feet, legs, arms,
    knees, face, chin, cheek*, nose, ears, tongue, thumb*, palm, nails, heels, shoulders, hair,
    beard, room, bed, mattress, bedbug*, ants, steam*, doctor, diet, health, interview, bank, gas,
    cooker, camping, wash, rinse, apply, rub, soothe*, carrying water|wood|firewood|loads|bags,
    fetch*, well, these days, any, some, good, what, which, that, there, from
  missed_meal: >-
    skipped|missed|without .. meal*|lunch|breakfast|supper|dinner|food|eating, {not} eat|eaten|chop,
    fasted
  allergen: prawn*, shrimp*, crab, shellfish, peanut*, groundnut*, cashew*, octopus, penicillin
  throat: throat, voice
  alcohol: alcohol, gin, whisky, whiskey, vodka, liquor, spirits, booze
