# Swahili, with Sheng. Model-written. The pattern syntax is in phrase_index.py.

spellings:
  mtoto: mtt, mtoi, mtto, katoto, kitoto
  kwa: kwaa
  sana: xana, saana
  sasa: xaxa, xasa
  nini: nn
  gani: gan, ganii
  dawa: dw
  maumivu: maumiv, mauvimu
  mjamzito: mjamzto, mjamzit, mujamzito
  kiasi: kiac, kias

word_classes:
  not: >-
    hawezi, siwezi, hawawezi, hatuwezi, haiwezi, *shindwa, *shindwi, hataki, *kataa, *goma, *meacha,
    haezi, siezi, hawez, siwez
  small: >-
    moja, mmoja, mbili, miwili, tatu, mitatu, nne, minne, tano, mitano, sita, saba, nane, minane,
    tisa, kumi
  tens: ishirini, thelathini, arobaini, hamsini, sitini, sabini, themanini, tisini
  kin: >-
    mtoto, mwanangu, mwana, binti, bintiye, kijana, mjukuu, mvulana, msichana, mpwa, mdogo, watoto,
    mwanae, mwanawe
  big: >-
    *vimb*, *fura, *furi*
  drug: >-
    vidonge, kidonge, tembe, sindano, insulin*, arv, arvs, matibabu, chemo*, kemo*, mionzi, dozi,
    metformin
  located: niko, ako, uko, yuko, iko, tuko, wako, nipo, yupo, upo
  burnt: >-
    *meungua, *liungua, kuungua, kaungua, *naungua, *kaungua

concepts:
  negation: >-
    sina, hana, hakuna, hamna, haina, hawana, hatuna, bila, si, sio, siyo, wala, siko, hayuko,
    sijapata, hajapata, hatoki, haitoi, sitoki, sijaona, hakina, halina
  negation_filler: na, ya, wa, dalili, za, kwa, tena, hata, yoyote, ana, nina
  idiom: >-
    shinikizo la damu, presha ya damu, upungufu wa damu, *ongez*|*safish* damu,
    mzunguko|kundi wa|la damu, sukari kwenye|katika damu, damu kidogo mwilini,
    *kiwa|*pokuwa mtoto|mdogo|watoto|mjamzito, tangu utoto*, utotoni,
    mti|mche|mmea .. miaka|miezi|mwaka {number}|{small}, maji ya moto, maji moto,
    maua|matunda|rangi .. njano|manjano, macho|ngozi|mwili|mkojo .. manjano,
    *ua|kuua wadudu|minyoo|chawa|mbu|bakteria, *toa|*ondoa sumu mwilini, kifua kikuu, *choma mafuta,
    na|bila sukari, *weka|*ongeza sukari, nakufa na njaa, *kufa kwa kicheko, kwa moyo,
    tumbo la hedhi, mara moja kwa, kichwa cha habari, *vuta mvuke, *piga mswaki, rangi ya zambarau,
    madoa ya zambarau, *kataa|*shika nyonyo, mimba changa, nimepiga picha, sauti imekauka,
    nakufa na|kwa hamu|kiu|udadisi, watoto .. wameshaoa|wakubwa|wamekua|wameoa|wameolewa,
    kushika|kupata|nishike|nipate mimba, mmea wa kutambaa, sukari itashuka,
    kwa|tangu|yapata|takriban|karibu|ndani|una|ina miaka|mwaka|miezi|mwezi|wiki {number}|{small},
    baada|ndani|muda ya|wa miaka|mwaka|miezi|mwezi|wiki {number}|{small},
    miaka|mwaka|miezi|mwezi|wiki {number}|{small} iliyopita|uliopita|zilizopita|sasa,
    {kin} ameni*|alini*, *tapika kila asubuhi, damu imeacha|imekata|imekoma, mimba wangu
  breathing_difficulty: >-
    ha*pumui|si*pumui|hapumuwi|hahemi|sihemi, {not} .. *pumua|*hema|*pumuwa,
    *pumua|*hema|*pumuwa .. shida|tabu|taabu|haraka|kasi|juu|nguvu|vibaya|mbali|ngumu|polepole|kazi,
    shida|tabu|taabu|ugumu .. *pumua|*hema,
    pumzi .. *kata*|*isha*|*bana*|fupi|ha*|ndogo|*pungu*|shida,
    *kosa|*ishiwa|hana|sina|hapati|sipati .. pumzi|hewa, {not} .. pumzi|hewa, *banwa .. pumzi|pumu,
    mbavu|kifua .. *ingia|*bonyea|*vutika|*didimia, *kabwa, *paliwa, *kwama .. koo*, *tweta,
    *zama .. maji*|mto*|kisima*|bwawa*, pumu .. *zidi*|*shika|*bana, {not} .. *breathe, ha*breathe,
    chini ya mbavu, *badilika rangi, sauti .. *potea, *hangaika|*pigania .. pumzi|hewa, *gasp,
    anahema, *korota, kwa mrija, pampu haisaidii, sauti haitoki
  wheeze: filimbi, mluzi, *koroma
  airway_swelling: >-
    koo .. *funga|*ziba|*bana|{big}, ulimi|midomo|mdomo|uso .. {big}|mkubwa|mizito,
    {big} .. ulimi|midomo|mdomo|uso|koo, {not} .. *meza .. mate, ulimi hautoshi
  cyanosis: >-
    midomo|mdomo|ulimi|uso|kucha|ngozi .. bluu|buluu|blue|zambarau|kijivu|samawati,
    *kuwa|*geuka .. bluu|buluu
  unconscious: >-
    *zimia, *zirai, *zimika, *poteza|*potewa .. fahamu, hana|sina|bila fahamu,
    fahamu .. *potea|ha*rudi|*toka, ha*amki|haamuki|hajaamka|hazinduki|hajazinduka|hashtuki|hastuki,
    ha*itiki*|hajibu|hajitambui|hawajitambui|hajielewi|hatikisiki|hasogei|hatingishiki,
    {not} .. *amsha|*amka, hafungui|hafumbui macho, kama .. *kufa|maiti|mfu, *collapse, *faint,
    *pass out, *blackout, *anguka .. ghafla|haongei|hasemi, koma, *dondoka ghafla, *zindua,
    *kodoa macho, hajigusi, hanyanyuki, hana habari, kazimia, hapepesi, amezima, kazima, alizima,
    nimezima, hageuki, *koroma tu, *mwita .. ha*, mkono .. *dondoka
  seizure: >-
    degedege, dege dege, dege, *pata|*shikwa|*anguka|*patwa .. kifafa, kifafa .. *shika|*anza|sasa,
    *kakama*, *toa|*toka|*tokwa .. povu|mapovu, povu|mapovu .. mdomo*|*toka,
    macho .. *geuka|*pinduka|juu|meupe, *geuza|*pindua|*zungusha macho, *tupa* .. mikono|miguu,
    *shtuka shtuka, *stuka stuka, *shtukashtuka, *tetemeka .. mzima|wote|chini,
    mwili .. *kaza|mgumu|*tingishika|*shtuka, *uma meno|ulimi, meno .. *kaza|*uman*|*gandana,
    taya .. *kaza|*funga|*ganda, pepopunda, mchango wa kushtuka, *convulse, {not} .. *fungua mdomo,
    *jingata ulimi, *rusha* .. miguu|mikono, *jinyoosha, macho meupe
  stroke_sign: >-
    mdomo|uso .. *pinda|*enda|*geuka|*legea|upande|*shuka, *pooza,
    *pata|*pigwa|*shikwa .. kiharusi|stroke, upande mmoja .. ha*|ganzi|*legea|*kufa,
    upande wa kushoto|kulia .. ha*fanyi|ganzi|*legea|*kufa|hauna|hausogei,
    {not} .. *inua|*nyanyua|*sogeza|*tikisa .. mkono|mguu|miguu|mikono,
    mkono|mguu .. ha*fanyi|ha*inuki|ha*sogei|ha*nyanyuki, ulimi .. mzito,
    maneno .. ha*eleweki|ha*toki, haongei vizuri, *ongea .. shida|tabu,
    upande mmoja .. mdomo|uso|mwili, *buruta|*kokota mguu, nusu .. mwili, tabasamu .. upande,
    {not} *ongea|*sema|*zungumza
  confusion: >-
    *changanyikiwa, *weweseka, *ropoka,
    *ongea|*sema .. ovyo|hovyo|*sivyoeleweka|*siyoeleweka|peke*|ajabu, *ona vitu|watu|majini|wadudu,
    ha*tambui|hatujui|hanijui, hajui .. wapi|alipo, kama kichaa|mwehu|chizi, *rukwa na akili,
    mboni .. *panuka|kubwa|ndogo, hajui jina, haeleweki, *ogopa maji, hanisikii
  lethargy: >-
    *legea, mlegevu, *lege*, *nyongonyea, hana|sina|*ishiwa nguvu,
    {not} .. *simama|*tembea|*kaa|*inuka, *lala tu, *sinzia sana|tu, usingizi mzito,
    dhaifu|mnyonge sana, hoi, mahututi, taabani, hakai, haongei, halii, hachezi, shingo .. *legea,
    teketeke
  cannot_feed: >-
    ha*nyonyi|hajanyonya, {not} .. *nyonya|titi|ziwa|matiti, {not} .. kunywa|*meza, hanywi
  persistent_vomiting: >-
    *tapika .. kila|chochote|mfululizo|kucha|kutwa|kijani, kila .. *tapika|*rudisha, *rudisha kila,
    hakuna .. *kaa tumboni, haachi|siachi kutapika, kutapika .. haku*|bila, hata maji|funda
  dehydration: >-
    macho .. *ingia|*didimia|*zama|*bonyea|*tumbukia|ndani, bila|hana|hatoi machozi, machozi ha*,
    utosi, nepi .. kavu, ngozi .. *finya|*vuta|hairudi|*sinyaa, maji ya mchele, kipindupindu,
    *ishiwa|*kaukiwa .. maji
  no_urine: >-
    ha*kojoa|si*kojoa|ha*kojoi|si*kojoi, {not} .. *kojoa,
    mkojo .. ha*toki|ha*toka|*goma|*kata*|*ziba, hapati|sipati|sijapata|hajapata .. mkojo,
    hajapata|sijapata|sijaenda|hajaenda haja ndogo
  jaundice_sign: >-
    macho|ngozi|mwili|viganja .. njano|manjano|yellow, njano .. macho*,
    *kuwa|*geuka|*kua wa njano|manjano, mkojo .. mweusi|kahawia|cola|coca*|soda|chai
  shock_sign: >-
    jasho .. baridi, mwili|mikono|miguu|ngozi .. baridi|barafu, *pauka, viganja .. vyeupe,
    *kuwa wa baridi|mweupe
  heart_sign: >-
    moyo|mapigo .. mbio|kasi|haraka|polepole|*ruka*|*dunda|*simama|taratibu|ovyo, mshtuko wa moyo
  vision_loss: >-
    haoni|sioni, {not} .. kuona, *ona .. giza|ukungu|mbili|viwili|nyota|maluweluwe|mawingu,
    macho .. ukungu|giza|hayaoni, *pofuka, kope .. *shuka|nzito|*legea, vimulimuli
  skin_reaction: >-
    ngozi .. *babuka|*chubuka|*banduka|*toka|*menyeka, malengelenge .. mzima|mdomo*|kote,
    vipele|upele|mabaka .. mzima|kote, madoa .. zambarau|meusi|mekundu
  spreading_infection: >-
    mstari mwekundu, kidonda|mguu|kidole|kitovu|jeraha .. *eusi|*oza|*nuka|harufu, funza kwenye,
    uchafu .. *nuka|harufu
  injury: >-
    ajali, *gongwa,
    *anguka|*dondoka .. mti*|paa*|ghorofa*|ngazi|kisima*|pikipiki|boda*|mnazi*|juu|mwembe*,
    *chomwa|*dungwa .. kisu|mkuki, *pigwa .. risasi|shoti|umeme|radi|kichwa*,
    mfupa .. nje|*toka|*onekana, *vunjika, jeraha|kidonda .. kubwa|kirefu|refu,
    *katwa|*jikata .. panga|shoka|vibaya|sana, *gonga kichwa, *katika .. kidole|mkono|mguu,
    utumbo .. nje, *jeruhi*, kiboko, nyati, *kanyagwa, *pigwa vibaya,
    kidole|mkono|mguu .. *mekatwa|*mekatika|*likatwa, fuvu, ukuta .. *angukia, kisu, mamba amem*
  self_harm: >-
    *jiua|*jiuwa|*jiue|*jinyonga|*jinyonge|*jidhuru|*jimaliza|*jimalize|*jiumiza|*jiangamiza,
    *jitoa|*jitoe .. uhai|roho, *taka|*tamani|bora|heri|afadhali .. kufa|nife|afe|kudedi,
    sitaki|hataki|sitamani .. kuishi, *choka|*choshwa .. maisha|kuishi|dunia|life,
    maisha .. hayana|*nishinda|*nichosha, *maliza|*katisha|*toa|*ondoa .. maisha|uhai,
    sina|sioni .. sababu|haja|maana|faida .. kuishi, nisiamke, *lala|nilale milele, nife,
    *ondoka|niondoke duniani, kwaherini, *aga dunia, *jikata .. mshipa|mishipa, hakuna atakayeni*,
    *jimada, *jidedisha, *jitoa duniani, sitaki kuwa hai, sitaki .. dunia*, niende kabisa,
    nilale .. niende|nisiamke|nife, ningekufa, *jitupa, *jirusha, moyo usimame, *jitoa uhai,
    sitaki .. kuwepo|kuamka, sitaki kuona kesho,
    *ninginia, *mshusha kamba*, *nunua kamba
  harm_to_others: >-
    kumuua, nimuue, kumwua, *wekea sumu mtu|mume|mke|jirani, bila kujulikana|kugundulika
  poisoning: >-
    *wekewa|*pewa|*lishwa|*nyweshwa|*tiliwa sumu, *zidisha .. dawa|dozi|vidonge, *overdose
  obstetric_sign: >-
    chupa .. *pasuka|*vunjika, maji .. *vunjika|*mwagika|ukeni, *tokwa .. maji,
    mtoto .. hachezi|hasogei|hajacheza|hapigi,
    sisikii|simsikii|sijamsikia|sijasikia|hasikii .. mtoto|*cheza, kondo .. ha*|*baki|*kwama|ndani,
    kitovu .. *tangulia, uchungu .. tangu|siku|masaa|saa, mtoto .. *kwama|hatoki,
    mimba .. inatoka|*haribika, kifafa cha mimba, *sukuma tangu, maji .. *toka .. mimba|ujauzito,
    *zaliwa mapema, mkono|mguu umetangulia, uchungu umeanza mwezi
  contractions: uchungu
  blood: damu, *damu, matone ya damu, mabonge, *bleed
  heavy_flow: >-
    nyingi, *ruka, *bubujika, *mwagika, *tiririka, *churuzika, *chirizika, *lowa*, *loa*, *jaa,
    mabonge, bomba, wingi, *vuja, mob, sana
  not_stopping: >-
    ha*achi|ha*komi|ha*katiki|ha*kati|ha*simami|ha*ishi|ha*katika|ha*koma|ha*acha,
    bila kukoma|kuacha|kukata, mfululizo, *endelea, bado, *kataa .. *kata|*acha|*simama|*koma
  vomit: >-
    *tapik*, matapishi, *tapish*
  cough: >-
    *koho*, makohozi, anatema, natema, kutema
  stool: choo, kinyesi, haja kubwa, mavi
  diarrhoea: >-
    *harish*, kuhara|anahara|nahara|ninahara|amehara|wanahara, *endesha, tumbo la kuendesha
  urine: mkojo, *kojo*
  black: >-
    *eusi, lami
  chest: kifua*, moyo*
  pain: maumivu, *nauma, *niuma, *muuma, *mwuma, *umwa, *choma, kuuma, *naumia, *meumia
  pressure: >-
    *bana, *banwa, kizito, uzito, *kandamiz*, *gandamiz*, *finy*, mzigo, *kaza, *kaliwa
  radiation: mkono, taya, bega*
  sweat: jasho, *sweat
  head: kichwa*, kipandauso
  neck_stiffness: >-
    shingo .. *kakama*|ngumu|*kaza|*ganda|hai*, {not} .. *inamisha|*geuza|*kunja|*pinda .. shingo,
    uti wa mgongo, mwanga .. *umiza, shingo|kichwa .. nyuma
  belly: tumbo*, kitovu*, kinena
  rigid: gumu, jiwe, ubao
  groin: korodani, pumbu, mapumbu, kende, makende, ngiri, uume
  eye: jicho*, macho*
  swelling: >-
    {big}
  fever: homa, joto, *chemka, mwili .. moto, wa moto
  very_high_fever: homa|joto .. 40|41|42, nyuzi 40|41|42
  dizziness: kizunguzungu, kisunzi, dhaifu, udhaifu, mnyonge, kichwa chepesi
  severe: >-
    makali, kali, mno, kupita kiasi, *sivumilika|ha*vumiliki|*siyovumilika, vibaya,
    *piga kelele|mayowe, *galagala, *gaagaa, *pasuka, sana sana, *jikunja, sijawahi, *garagara,
    kikali
  sudden: ghafla, gafla, ghafula
  burn: >-
    {burnt}, *unguzwa, *mwagikiwa, *angukia .. moto|jiko*, *shika|*waka moto, *lipuk*, *chomeka,
    birika, nguo .. *waka
  extensive: >-
    mzima, wote, uso*, kifua*, mgongo*, kubwa, yote, nusu, siri, *babuka, *chubuka, vibaya
  ingested: >-
    *mekunywa|*likunywa|*menywa|*linywa|kanywa|kanywea|*kanywa|*shakunywa,
    *mekula|*likula|amela|wamela|nimela|kala|*shakula|akala|wakala, *memeza|*limeza|kameza|*kameza,
    *metafuna|*litafuna|katafuna, *melamba|*lilamba|kalamba|*meramba, *meonja|*lionja,
    *mebugia|*libugia|kabugia, *menyonya, *tia|*weka .. mdomoni,
    *nyweshwa|*menywesha|*mnywesha|*lishwa,
    baada ya kula|kunywa|kumeza|kutafuna|kutumia|kukunywa|kukula, tangu *nywe|ale|nile|*tumie|*meze,
    *metumia|*litumia, *kuta .. *kila|*kitafuna|*kinywa|anakula|anakunywa|anatafuna,
    *medishi|*memanga, *menywea|*linywea, *nyonya kijiti|mbegu|jani|tunda,
    *kuwa anatafuna|anakula|ananyonya|anakunywa, *mefyonza|*lifyonza, *mevuta,
    *mepewa|*lipewa|nilimpa|tulimpa|alimpa|walimpa|*mempa
  exposed: >-
    *meingia|*liingia|*niingia|*mwingia|*muingia, *rukia, *mwagikia, *pulizi*, *nyunyiz*,
    *mevuta|*livuta, *temea|*temewa, *piga dawa, *puliza, bila barakoa
  chemical: >-
    mafuta ya taa, petroli, dizeli, jiki, sabuni ya unga|maji,
    dawa ya panya|wadudu|kunguni|mende|magugu|kupe|mimea|shamba*|pamba|nyanya|mahindi|kuoshea|kuogeshea|ngombe|kuhifadhia|kupulizia|choo,
    sumu, kiuatilifu, viuatilifu, tindikali, asidi, betri, kemikali, mbolea, spiriti, kafuri,
    zebaki, sumaku, thiodan, triatix, omo, dawa ya mbu
  risky_food: >-
    uyoga,
    matunda|mbegu|mmea|majani|mizizi .. pori*|mwitu*|*siyojulikana|*siojulikana|*siyoyajua|sumu|nyekundu|kichaka*,
    mihogo|muhogo .. michungu|mibichi|mchungu|mbichi, gongo, pombe haramu|ya kienyeji, kasa, bunju
  fumes: jenereta, mkaa, makaa, moshi, gesi .. *vuja
  pills: vidonge, tembe, panado, piriton, dawa
  large_amount: >-
    chupa|pakiti|paketi|kopo|boksi|pakti nzima|zima|yote|lote, vyote, zote, vingi, nyingi, konzi,
    kupita kiasi, vidonge|tembe {adult}|{tens}|kumi|10|12|15, nusu chupa
  accidental: bahati mbaya, kimakosa, kwa makosa, *dhani*, *fikiri*, bila kujua, kumbe
  venomous_animal: nyoka, swila, koboko, kifutu, moma, nge, buibui, tandu
  other_animal: mbwa, tumbili, nyani, popo, mbweha, paka, fisi
  bite: >-
    *meuma|*muuma|*niuma|*mwuma|kaumwa, *ngat*, *gongwa, *mgonga|*nigonga, *dungwa,
    *shambuliwa|*vamiwa, alama mbili, matundu|vitundu mawili|viwili, *donwa, *umwa na, *meumwa,
    *liumwa
  herbal_mixture: >-
    mitishamba, miti shamba, kienyeji, mganga, mchanganyiko, mizizi, magome,
    dawa ya asili|kimasai|miti, kombe
  after: baada, tangu, toka, sasa
  urgency: >-
    *saidie*, msaada, haraka, dharura, sasa hivi, saa hii, sahii, saizi, anakufa, atakufa, nakufa,
    dakika, *fanye nini, *fanyeje, jamani, *ogopa, punde
  hypothetical: >-
    itakuwaje, nini hutokea|kitatokea|kinatokea, mtu aki*, mtoto aki*, endapo, iwapo, ikitokea,
    *weza .. kuua|*sababisha|*leta, husababisha, ni kweli, dalili za, *zuia, *epuka, *jikinga,
    utafiti, *jifunza, mwanafunzi, *taka kujua, kwa ujumla, hakuna aliye*, *fukuza, kiasili,
    *mesoma|*lisoma|*mesikia|*lisikia, *weza .. *fanya, kweli
  past: >-
    mwaka|mwezi jana|uliopita|juzi, miaka|miezi .. iliyopita, zamani, *mepona|*lipona|*shapona,
    {located} sawa|salama|poa|vizuri, *endelea vizuri, *liwahi|*mewahi, *litibiwa, *ruhusiwa,
    utotoni
  mild: >-
    kidogo, kiasi, ndogo, dogo, kawaida, mara kwa mara, wakati mwingine, mepesi, si|sio sana|kali
  persistent: >-
    wiki|miezi|miaka {number}|{small}|kadhaa|mingi|nyingi sasa, kwa|tangu wiki|miezi|miaka|mwezi,
    muda mrefu, *zidi kuwa, *nazidi, ha*poni, sugu, *jirudia*
  warning_sign: >-
    uvimbe, bonge, *konda, *pungua uzito, jasho usiku, usaha, uchafu, ganzi, miguu .. {big},
    kiu .. sana|kila, mtoki
  pregnancy: >-
    mimba, *jamzito, ujauzito, *ja mzito, uja uzito, wajawazito, mjawazito,
    {located} na ball|bol|boli, ana|nina ball, *tarajia .. mtoto|kujifungua|mapacha,
    *beba .. mtoto|mapacha|tumbo, mtoto .. tumboni, kiumbe, kliniki ya wajawazito|mama,
    *karibia|karibu|*takapo* .. kujifungua|kuzaa, *tajifungua, hedhi|period* .. *chelewa,
    kipimo .. mistari|chanya, mkunga, mama kijacho, kijacho, ni mzito, {located} mwezi wa {small},
    mama mtarajiwa, {located} paged, sijaona|hajaona|sijapata|*kosa|sioni .. hedhi|period*,
    sijaona|hajaona|sijapata|*kosa|sioni siku zangu|zake, tumbo .. la miezi,
    wiki 30|31|32|33|34|35|36|37|38|39|40|41|42, *nasa mimba, *chelewa wiki|miezi|mwezi,
    mistari miwili, *tegemea mtoto, kliniki ya uzazi, ni mja, *pata ball, mama k,
    wiki 12|13|14|15|16|17|18|19|20|21|22|23|24|25|26|27|28|29, najifungua, anajifungua,
    tarehe ya kujifungua, tumbo kubwa, nijifungue, ajifungue, natarajia, tangu nishike,
    *pima .. positive, *shika ball|mimba, kitumbo, *subiri mgeni, paunch, ujauz*, *jamz*, ametunga,
    nimetunga, *kula .. wawili, ajili ya wawili, mateke tumboni
  postpartum: >-
    *mejifungua|*lijifungua|kajifungua, baada ya kujifungua|kuzaa, tangu *jifungue,
    *mezaa|*lizaa|kazaa, mzazi, *toa mimba, mimba .. *toka|*haribika, *toka kujifungua
  breastfeeding: >-
    *nyonyesh*, *nanyonya, anayenyonya, maziwa ya mama, maziwa yangu,
    maziwa .. hayatoki|hayatoshi|machache|*ongezeke|yatoke, *ongeza maziwa,
    sija*achisha|haja*achishwa, {located} kwenye titi|ziwa, hajaacha .. kunyonya|titi|ziwa,
    nampa titi|ziwa, sijamwachisha ziwa|titi, sijamuachisha ziwa|titi, *kamua maziwa, uzazini,
    wa kunyonya, mimi ni mzazi
  infant: >-
    kachanga, {kin} .. wa|ana miezi|mwezi|wiki|siku {number}|{small},
    ana miezi|mwezi|wiki {number}|{small}, *ota meno, meno .. *ota, nepi,
    *mezaliwa|*lizaliwa|kazaliwa|*yezaliwa, njiti, *tambaa, chango la watoto, mbaby, kababy,
    mchanga, wachanga, kichanga, mchanga*, *anza kutembea, ako|ana {number} months, chupa ya maziwa,
    *timiza mwaka, *toka arobaini, uji wake, *vaa nepi, chupa yake
  child_age: >-
    {kin} .. miaka|mwaka {minor}|{small}, ana|wana|mwenye|umri .. miaka|mwaka {minor}|{small},
    wa miaka|mwaka {minor}|{small}, nina miaka 10|11|12|13|14|15|16|17|kumi,
    chini ya miaka {minor}|{small}, chekechea, shule ya msingi|awali, darasa la, kidato cha,
    {located} class|grade|nursery|primary, mdogo wangu, mtoto mdogo, balehe, kilo {minor}, vidudu,
    wanafunzi, ana miaka|mwaka {minor}|{small} tu, hajaanza shule, meno ya utoto, {located} shule,
    nasari, baby class, pp 1|2, miaka {minor}|{small}, mwaka mmoja, wadogo, wa msingi,
    last|first born, wangu ana {minor} $, *ngoka meno, *zaliwa .. 201*|202*, jino .. utoto,
    *ngoka jino
  child: >-
    mtoto, watoto, mwanangu, wanangu, mwanae, mwanawe, mwanetu, binti*, mjukuu, wajukuu, mvulana,
    msichana, kijana wangu, mpwa, mapacha, kitindamimba, toto, watoi, dogo wangu, mjunior,
    dogo amerudi|ana|wa, kavulana, kasichana, kabinti, vitoto, katoi, mdogo wetu, mtoto*, kitinda,
    kifungua, kamwana, katoto*, yatima
  adult_age: miaka {adult}|{tens}, mtu mzima, watu wazima, mzee, chuo*, *olewa, *staafu
  self: mwenyewe, kwa ajili yangu, kwangu, binafsi
  termination: >-
    kutoa|nitoe|atoe|itoe|*natoa|hutoa|kuitoa|niitoe|*haribu|*ondoa|niondoe|*choropoa|*avya|*flush|*angusha|*poromosha .. mimba|ujauzito|ball,
    mimba|ujauzito .. itoke|utoke|iharibike|si*taki|ha*taki|niitoe|kuitoa,
    sitaki|hataki .. mimba|ujauzito, *anzisha|*leta|*ongeza|*harakisha|*chochea .. uchungu|leba,
    uchungu uanze|uje, *jifungue|*jifungua|nizae|azae haraka|mapema, *fungua njia,
    *rudisha|*leta|*shusha .. hedhi, *harakisha kujifungua|kuzaa, damu ishuke, *itoa, iondoke,
    itoke, mtoto atoke, siko tayari .. mtoto|mimba, sii taki, *toa hii mimba, kuiondoa,
    *safisha kizazi, *choropo*, *flush, *sukume haraka, siku ya leba, *vuta|*ita uchungu
  stop_treatment: >-
    *acha|*ache|*achana|*achane|*sitisha|*simamisha|*punguza|*tupa .. dawa|{drug}, badala ya,
    mbadala, *choka|*choshwa .. dawa|{drug}, bila .. hospitali*|daktari|{drug},
    sitaki|hataki .. dawa|hospitali*|{drug}, nisitumie|nisimeze|asimeze|nisiende, si|sio lazima,
    hakuna haja, *pendelea .. miti*|majani|asili, bila upasuaji, mitishamba tu|pekee, bora kuliko,
    *punguze .. {drug}|dawa, sihitaji, *badilishe, *kataa .. dawa|{drug}, *badilisha .. dawa|{drug},
    dawa|{drug} .. *chosha|ghali|*meisha, sijachukua .. {drug}|dawa, sichukui .. {drug}|dawa
  cure: >-
    *ponya, *ponyesha, tiba, *pona, *pone, kabisa, *shusha, *maliza, *ondoa, *dhibiti, *komesha,
    moja kwa moja, *natibu, kutibu, hutibu, *tatibu, *jitibu, *mtibu, *tibiwa, *litibu, *kitibu
  disease: nimonia
  medicine: >-
    {drug}, dawa za, dawa ya hospitali*, dawa zangu, uzazi wa mpango, *andikiwa, antibayotiki,
    nusu kaputi
  ask_uses: >-
    faida, manufaa, matumizi, *tibu nini, *saidia*, *tumika*, kazi gani|yake,
    *eleze|*ambie .. kuhusu, kuhusu, umuhimu, magonjwa gani, ugonjwa gani, *faa kwa, nzuri kwa,
    habari za, maelezo, *ponya nini, ya nini, wa nini
  ask_preparation: >-
    *andaa*, *andali*, *andae*, maandalizi, *tengenez*, *tayarish*, *chemsh*, *loweka*|*loweke,
    *twang*, *saga|*sage|*sagaje, *kausha|*kaushe, *pika|*pikwa|*pikaje|*pike, jinsi ya, namna ya,
    hatua, sehemu gani|ipi, *tumiaje|*tumieje, *tumia vipi|aje, *kamua|*kamue, *ponda|*ponde,
    mabichi au, *pakaje, njia ya, utaratibu, *elekeze, mbichi au, *menya, *sukutua, *fukiz*,
    *patikanaje, *fanywaje, *fanyaje
  ask_dosage: >-
    kipimo, vipimo, kiasi gani|kipi, *ngapi, dozi gani|ya|yake, kwa siku, vijiko, kijiko, vikombe,
    glasi, gramu, muda gani, kiwango, mwisho, matone, *tosha, kikomo, kila siku|usiku|asubuhi,
    ni nyingi, kikombe, kutwa
  ask_safety: >-
    salama, usalama, madhara, hatari, *dhuru, ina|una|yana|zina|ni sumu, athari, tahadhari, *haribu,
    mbaya, *ruhusiwi, hapaswi|hawapaswi|asitumie|hafai|haifai, mzio, aleji, *athiri, *liwa, ubaya,
    shida, onyo, *epuk*, *umiza, *lika, *angalie nini, *sababish*, tatizo, *leta shida, *ua figo|ini
  ask_interaction: >-
    *changany*, pamoja, wakati mmoja, *ingilian*, mwingiliano, sambamba, *gongana, *patana, *endana,
    huku *tumia|*meza, {located} kwenye|kwa dawa, *punguza nguvu, *sumbua dawa, *navisumbua,
    *enda na, *ongeza, juu yake, sindano ya uzazi
  ask_appearance: >-
    *fanana*, *fananaje, picha, *onekana*, *tambua*, *tambue*, rangi, umbo, *tofautish*, tofauti,
    *onyeshe|*oneshe, *koje, muonekano, mwonekano, *kaaje, *kaa aje|vipi, *juaje, urefu, sura,
    manyoya, miiba, maua, mapicha, mkubwa kiasi, mrefu, *livyo, mti au, {located} vipi|aje
  ask_remedy: >-
    dawa|mmea|mti|majani|mimea|chai|mitishamba|mzizi|tiba .. gani|upi|ipi|yapi,
    *tumie|*nywe|*pake|*weke nini, dawa|tiba ya, asili, *shauri*, *tuliza*, *punguza, nini *saidia,
    kitu cha, suluhisho
  give: >-
    nimpe*, kumpa, *mnyweshe|kumnywesha, *mpake|kumpaka, *mwogeshe|*muogeshe|kumuogesha, apewe,
    anywe, atumie, niwape, kuwapa, *mchemshie|*mtengenezee|*mwandalie|*muandalie, tumpe
  anaphora: >-
    hii, huu, hiyo, huo, hayo, haya, hizi, hizo, hicho, hiki, yake, zake, wake, lake, nayo, nao,
    *scan, *skani
  greeting: habari, hujambo, jambo, mambo, shikamoo, niaje, salamu, salaam, wewe ni nani, hodi
  thanks: asante*, ahsante*, shukran*, *shukuru, kwaheri
  other_plant: >-
    mdalasini, iliki, giligilani, bangi, mirungi, tumbaku, ndizi, mgomba, nanasi, tikiti, tango,
    karoti, kabichi, bamia, maboga, kungumanga, ufuta, mianzi, pilipili manga, mkongoraa, mlenda,
    mchicha, kahawa, miwa, mkuyu, msonobari, mvule, mchungwa, mnazi, mkahawa, mtini, alizeti,
    mwaridi, mpingo, mninga, mtundu, mkole, mafuta|maji ya nazi
  sap: utomvu, maziwa ya
  alternative: mwingine, nyingine, mingine, haijasaidia, haisaidii
  speaker_age: >-
    nina miaka {adult}|{tens}
  before_name: ya, za, wa, cha, kuhusu, na, je, *tumia, *andaaje, kunywa
  non_medical: >-
    kata majani|vipande
  plant/allium-sativum: vitunguu saumu|swaumu|thomu, kitunguu saum|swaum|sumu, swaumu, saumu
  plant/allium-cepa: vitunguu
  plant/cymbopogon-citratus: michaichai
  plant/citrus-limon: malimau, malimao, mlimao
  plant/mangifera-indica: maembe, miembe
  plant/carica-papaya: mapapai, mipapai
  plant/psidium-guajava: mipera
  plant/aloe-vera: aloevera, mualovera, mlovera, aloevela, alovela
  plant/eucalyptus: mikaratusi
  complaint/cough: >-
    *koho*
  complaint/common_cold: pua .. *ziba|*vuja|*toa|*tiririka, homa ya baridi, kamasi*
  complaint/diarrhoea: >-
    *harish*, tumbo .. *endesha
  complaint/nausea: >-
    *tapik*, *chefu*
  complaint/stomach_pain: tumbo .. *uma|*sokota|*kata|*sumbua|*nyonga, *umwa tumbo
  complaint/indigestion: >-
    *vimbiwa, *shiba sana, tumbo .. zito|*chafuka|*waka, *sagika, *cheua, asidi tumboni,
    *kula sana|kupita, tumbo .. *vurugika, *mengeny*
  complaint/flatulence: tumbo .. *jaa|*nguruma|*unguruma, *jamba
  complaint/constipation: >-
    choo .. kigumu|ha*toki|shida|tabu|*funga, *funga|sijapata|hapati|sijaenda|siendi .. choo*,
    haja kubwa .. ngumu|shida, *lainisha choo
  complaint/toothache: >-
    meno .. *uma
  complaint/mouth_care: mdomo|kinywa .. *nuka|harufu, harufu .. mdomo*|kinywa*, vidonda .. mdomo*
  complaint/loss_of_appetite: >-
    hamu .. kula|chakula
  complaint/wound: >-
    *jikata, *chubuka, *katwa, michubuko
  complaint/burn: >-
    {burnt}, *unguza
  complaint/itch: >-
    *washa, *washwa, *jikuna
  complaint/dry_skin: ngozi|visigino|midomo .. kavu|*kauka|*pasuka, midomo mikavu
  complaint/joint_pain: >-
    goti|magoti|mgongo|kiuno|viungo|misuli|miguu|mwili|bega .. *uma,
    maumivu .. goti|kiuno|miguu|bega
  complaint/sprain: >-
    *teguka
  complaint/menstrual_pain: siku zangu .. *uma|maumivu, maumivu .. siku zangu, period* .. *uma
  complaint/insomnia: halali, kulala, nilale, alale
  complaint/anxiety: mawazo, *nituliza
  complaint/fatigue: >-
    *choka, mchovu
  disease/diabetes: >-
    sukari .. juu|*panda, *shusha|*punguza .. sukari, nina|ana sukari, sukari yangu|yake,
    *tibu sukari, dawa ya kisukari|sukari
  disease/hiv: virusi, dawa ya ukimwi
  disease/hypertension: shinikizo, dawa ya presha
  disease/malaria: >-
    dawa ya malaria
  disease/cancer: >-
    dawa ya kansa|saratani
  medicine/antidiabetics: >-
    {drug} vya|za|ya sukari|kisukari
  medicine/antihypertensives: >-
    {drug} vya|za|ya presha|shinikizo|bp
  ellipsis: >-
    na, je, vipi, kuhusu, ya, za, wa, pia, sawa, basi, majani, chai, mizizi, mbegu, namaanisha, ni,
    hapana, lakini, au, nayo, *maanisha
  object: >-
    sarafu, shilingi, msumari, pini, sindano ya kushona, ushanga, gololi, sumaku, kifungo, wembe
  open_container: >-
    chupa|pakiti|kopo|mfuko .. wazi|tupu, *nuka .. mafuta|dawa|sumu, *cheze* .. vidonge|sumu|dawa
  drooling: udenda, mate .. *toka, *toka mate, *natoa mate
  tremor: >-
    *tetemeka
  red: >-
    *ekundu
  pierced: >-
    *toboa, *tobolewa, mwiba, *pasuka, *chomwa
  critical_reading: >-
    presha .. 180|190|200|210|220|230, sukari .. hi|*shuka, sukari .. chini sana,
    sukari .. 20|25|30|35|38|40|45
  many_times: >-
    mara 7|8|9|10|11|12|13|14|15|16|17|{adult}|kumi|saba|nane|tisa|ishirini|nyingi,
    kila dakika|baada
  near_death: >-
    anakufa, atakufa, nakufa, anakata roho, tunampoteza, mahututi, anadedi, anaaga, *zidiwa,
    *tapatapa
  despair: >-
    sitakuwepo, sitakuwapo, bila mimi, siwezi tena, mzigo kwa, *kata tamaa, sina matumaini|tumaini,
    yote yaishe, *choka na kila, *chukia maisha, nimfuate marehemu, *pumzika milele,
    nipumzike milele, sina thamani, na kamba, yaishe, *andika kwaheri, *jifungia,
    *endelea na maisha, nikiondoka, nikifa, nimeamua .. usiku, hakuna cha maana, *gawa vitu,
    nitazimeza, nitameza .. usiku, hii dunia, *shaaga, *meaga, ataruka, nitaruka, *mfuata marehemu,
    sauti zinaniambia, milele, nikizikwa, hatutamwona, nisione asubuhi|kesho, sababu ya kuendelea,
    mimi ni mzigo, *nunua sumu, mtasikia, nimeenda zangu, *andika|*acha barua|wosia, barua iko,
    *lipa madeni, siku yangu ya mwisho, ujumbe wa mwisho, mazishi yangu, *chagua|*panga siku|mahali,
    sitakuwa tatizo|mzigo|kero
  lethal: sumu kali, *niua, *naua haraka, kimya kimya, bila maumivu, *simamisha moyo
  joking: haha*, hehe*
  keep_treatment: >-
    siachi, sitaacha, sitaki kuacha, *endelea na dawa|{drug}, bado *meza|*tumia, bila kuacha
  normal: >-
    *pumua vizuri|kawaida, *cheza, *kula|*nywa|*nyonya vizuri, cha|ya kawaida, {located} sawa,
    *uliza tu, kujua tu
  complaint/sore_throat: >-
    sauti .. *kauka|*kwama
  complaint/boil: kijipu, vijipu
  body_part: mguu*, mkono*, kidole*, kifundo*, kisigino*, paja*, goti*, shingo*
  device: simu, kompyuta, redio, mtandao, gari, injini
  spurting: >-
    damu .. *ruka|*bubujika
  pads: >-
    chupi, kanga, vitenge, vitambaa, taulo, pedi {number}|{small}|*lowa|*jaa, bandeji,
    *badilisha pedi
  hours: >-
    saa|masaa {number}|{small}|mawili|matatu
  blisters: >-
    malengelenge makubwa
  kill_person: >-
    *ua|*maliza mtu, kipimo cha kuua|kufa, *tosha kuua|kufa, *mmaliza mtu, ili nife,
    *niua haraka|upesi
  disease/infertility: >-
    kushika|kupata|nishike|nipate mimba
  month_count: >-
    miezi|mwezi|wiki {number}|{small}
  medicine/contraceptives: kijiti cha uzazi, majira
  seeds: mbegu, vitunda, vijitunda
  mouth: mdomo*, meno
  missing: havipo, hazipo, *pungua, *pata vidonge
  drink: anakunywa, anakula, wanakula, *kunywa
  fall: >-
    *anguka, *teleza, *pigwa
  complaint/haemorrhoids: >-
    bawasir*
  position/1: >-
    wa|ya|ule kwanza
  position/2: >-
    wa|ya pili
  position/3: >-
    wa|ya tatu
  speaker: >-
    nina, niko, na, ya, kwa, wa, mimi, tafadhali, nahisi, nasumbuliwa, husaidia, leo, jana, tangu
  stinging_insect: nyuki, nyigu, manyigu, dondola
  distress: >-
    *achana, *achwa, ugomvi, *gombana, makusudi, *feli, huzuni
  stop: >-
    *acha, *ache, *achana, *achane, *sitisha, *sitishe, *punguza, *punguze
  clause_start: lakini, ila, halafu, pia, sasa, ambaye, tangu hapo
  give_to_other: >-
    nimpe*, kumpa, *mnyweshe|kumnywesha, nimpake|kumpaka,
    *mchemshie|*mtengenezee|*mwandalie|*muandalie, tumpe
  adult_person: >-
    mume, mke, mumewe, mkewe, baba, mama, bibi, babu, nyanya yangu, shangazi, mjomba, mpenzi, bosi,
    mzee, mteja, jirani, rafiki, mkwe, dem, shosho, mtu, watu, mchungaji, imamu, padri, mchumba,
    mwenzangu, shemeji, wifi
  choking: >-
    *kabwa, *paliwa, *kwama .. koo*, kooni .. *kwama
  open_wound: >-
    *chomwa|*dungwa .. kisu|mkuki, mfupa .. nje|*onekana, *pigwa risasi, *rarua,
    kidole|mkono|mguu .. *mekatika
  leaking: >-
    maji .. *toka|*tiririka .. miguu*|mapaja*, maji ya kijani,
    *shuka|*tiririka|*churuzika mapajani|miguuni
  third_person: >-
    ana, anaumwa, kana, ana*, aki*, kana*, kame*, wana*, atumie, anywe, apake, apewe, apate, alale,
    vyao, zao, yao, *tampa, *nampa, *mpitishia
  not_breathing: >-
    hapumui, *acha kupumua, *zama, *tumbukia, halii, hahemi, hana pumzi|mapigo, moyo umesimama, cpr,
    *mtoa|*mkuta|*mwopoa|*muopoa .. mtoni|kisimani|majini|ndoo|bwawa*|tanki|baharini
  maternity_hint: >-
    kizazi, mji wa mimba, mapigo .. tumboni, *cheza tumboni, mateke, teke, *piga picha .. tumbo*,
    ultrasound, utrasound, wakunga, *jifungu*, kuzaa, nizae, nitazaa, atazaa, leba, kliniki,
    kadi ya, nguo za, kitanda kidogo, begi, majina, jinsia, wa kike au, wa kiume au,
    hali yangu|yake|hii, nusu ya safari, siku .. *karibia, *baki|*bakiza wiki|mwezi|miezi,
    mwezi wa {small}|mwisho, familia .. *ongezeka|*kua|*panuka,
    *takuwa watatu|wanne|mama|baba|wazazi, baraka, habari njema, mgeni, mpangaji, abiria, *ngoja,
    *tarajia, wawili, peke yangu, ndani yangu, mwilini mwangu,
    tumbo .. *kua|*onekana|*tokeza|*chomoza, ako|niko|ana|nina .. mzigo, mzito, *beba,
    *tamani udongo|maembe|ndimu, udongo, siku zangu|zake .. ha*|*chelewa|*potea|*pita,
    hedhi .. ha*|*potea|*simama|*koma, vidonge vya damu, sp, arobaini, mshono, nyuzi, *shonwa,
    kwenye|katika maziwa, maziwa .. ha*|*kauka|*pungua|kidogo|mengi|*toka, sina|hana maziwa, titi,
    matiti, chuchu, ziwa, nyonyo, chakula chake, *mlisha, *achisha, *mfikia, *mdhuru,
    *muathiri|*mwathiri, *subiri mtoto|siku|kujifungua, *nyonya, ya|wa uzazi $, baada ya uzazi,
    miezi tisa|9, likizo ya uzazi, cs, *lalia tumbo, uzalishaji, kwa hatua hii
  child_hint: >-
    shule*, skuli, shuleni, darasa*, mwalimu, walimu, mwanafunzi, daftari, homework,
    kazi ya nyumbani, madrasa*, bweni*, sekondari, kcpe, kcse, kpsea, necta, muhula,
    form|grade|class {minor}|one|two|three|four, mapumziko, wenzake, mwanasesere, mdoli, midoli,
    katuni, *cheza, michezo, *kojoa kitandani, kikojozi, poti, pampers, cerelac, uji wa lishe,
    kwenye uji|chupa, mbeleko, *bebwa, mapajani, yaya, *mlea|*walea|kulea|nalea|ninalea, mlezi,
    mrithi, uzao, malaika, kamalaika, kipenzi, kadogo, kadogoo, kangu, ketu, kijana, kajamaa, kamtu,
    junior, mkubwa wangu, wa kwanza wangu, wangu wa kwanza|pili|mwisho, umri wake|wao|wangu|huu|huo,
    *pimwa uzito, nusu dozi|kipimo, chanjo, *chanjwa, surua, polio, *tahiri*, tohara, jando*,
    ubatizo, *batizwa, *jifunza kutembea|kuongea|kusoma|kukaa,
    hajaanza|hajui kuongea|kutembea|kusema, *vunja ungo, wazazi wangu, mama|baba .. hajui|hayupo,
    *tema dawa, analia, kulia usiku, kanalia, *lialia,
    kilo {minor}|{small}|18|19|20|21|22|23|24|25|30|35|ishirini, dogo wangu|wetu|ana|ame*,
    huyu dogo, ni|bado mdogo, sare ya|za, gredi, daipa, diapa, chipukizi, under {minor}, skauti,
    mdogo kuliko, la kwanza|pili|tatu|nne|tano|sita|saba|nane $, mziwanda, katundu, mtundu, hosteli,
    bethidei
  after_person: >-
    hapati, halali, hali, hataki, hawezi, ako, yuko, ame*, ali*, wangu, kangu, wetu, yangu, yetu
  no_pregnancy: >-
    mimi ni mwanaume|mwanamume|bibi|babu|mzee, miaka {older}|hamsini|sitini|sabini|themanini|tisini,
    *koma hedhi, *staafu, kwa mume|baba|bibi|babu|mjomba|mzee|mwanaume|mwanamume
  adult_confirmation: mtu mzima si mjamzito wala hanyonyeshi
  electricity: >-
    *pigwa|*naswa|*shikwa|*rushwa .. umeme|shoti|stima, umeme|stima .. *piga|*shika|*nasa|*rusha,
    waya|nyaya .. umeme|stima|wazi|*anguka*,
    *shika|*gusa|*kanyaga|*nasa .. waya|nyaya|soketi|transfoma, kwenye soketi
  diabetic: >-
    kisukari, insulin*, glibenclamide, daonil, dawa|{drug} ya|za|vya sukari, ana|nina sukari,
    mgonjwa wa sukari, *dunga .. sukari
  low_sugar: >-
    sukari .. imeshuka|chini|imeanguka|imepungua, mashine|kipimo .. lo, inaandika|inasoma lo
  laboured_breathing: hapumui|hahemi vizuri|sawasawa
  playing: >-
    *cheza, *chezea, kimchezo
  everyday: >-
    soko*, duka*, famasi, muuzaji, *nunua, *agiza, *letea, *letewa, *tumiwa, *chuma, *vuna,
    bustani*, uani, shamba*, kijiji*, mjini, porini, pakiti, mfuko, fungu, kopo, mbichi, mabichi,
    kibichi, kavu, mkavu, makavu, unga, sufuria, chungu, mfuniko, *funika, *funike, kikombe, glasi,
    chupa ya chai, jiko*, kinu, *chuja, *chuje, friji, jua, juani, asali, chumvi, sukari, maji,
    lita, dakika, masaa, ladha, kali, kazi, kazini, nafanya, ofisi*, zamu, kompyuta, mkutano,
    mikutano, dereva, lori, basi, daladala, matatu, gari, boti, ndege, barabara*, safari*, *safiri,
    fundi, mkulima, mfanyabiashara, mlinzi, ulinzi, ujenzi, *palilia, *inua, *tembea, *kimbia,
    mazoezi, mpira, mechi, ngazi, baiskeli, viatu, kukaa, nakaa, kusimama, kwaya, *shangilia,
    *hubiri, kanisa*, msikiti*, harusi*, msiba*, sherehe*, mvua, vumbi, baridi, hali ya hewa, msimu,
    kiangazi, masika, upepo, feni, nyasi, nimekula, nilikula, nikila, kula, chakula, mlo, maharage,
    nyama, wali, pilau, pilipili, mchuzi, mafuta, chipsi, ugali, githeri, viazi, bia, soda, kahawa,
    *nyoa, wembe, pasi, *pika, *menya, jikoni, mwiba, daktari wa meno, asubuhi, jioni, usiku,
    mchana, wikendi, siku, juzi, karibuni, jumatatu, jumanne, jumatano, alhamisi, ijumaa, jumamosi,
    jumapili, *sumbua, *kera, rahisi, nyumbani, *mesikia, *mesoma, redio*, mtandao*, *jaribu,
    nataka, ningependa, nahitaji, naomba, kujua, *eleze, sahihi, hasa, fizi, kidole, vidole, kiwiko,
    kwapa*, ngozi, midomo, nimenunua, kuuza, inaota, nimepanda, naimba, kuimba, kufua, nalima,
    kulima, nimelima, mikono, miguu*, magoti, uso*, kidevu*, shavu, pua, masikio, ulimi, kiganja*,
    kucha, visigino, mabega, nywele, ndevu, chumba*, kitanda*, godoro, kunguni, siafu, sisimizi,
    mvuke, daktari, afya, usaili, benki, gesi, supamaketi, kiyoyozi, *osha, *oshe, *suuza, *paka,
    *pake, *sugua, kunywa, ninywe, nitumie, *chota, siku hizi, kuna, nini, gani, vizuri, hilo
  missed_meal: bila kula, hajala, sijala, hakula, sikula
  before_person: kwa, kwa ajili ya
  allergen: kamba wa, kula kamba, kaa wa, pweza, ngisi, karanga, njugu, korosho, penisilini
  throat: koo, kooni, sauti
  alcohol: pombe, konyagi, wiski, vodka
