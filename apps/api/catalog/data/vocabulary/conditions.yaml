# Synonyms are what users type, including Pidgin (en), Sheng (sw) and SMS spellings.
cough:
  label:
    en: cough
    fr: toux
    sw: kikohozi
    pt: tosse
  synonyms:
    en: [coughs, coughing, cof, coff, koff, kof, dry cough, chesty cough, phlegm, bronchitis]
    fr: [tousse, tousser, tousses, toux sèche, toux grasse, bronchite, glaires]
    sw: [kukohoa, nakohoa, ninakohoa, anakohoa, kohoa, kikohoz, kifua, makohozi, kohozi]
    pt: [tossir, tossindo, tose, tosse seca, bronquite, expectoração]
common_cold:
  label:
    en: cold and flu
    fr: rhume et grippe
    sw: mafua
    pt: constipação e gripe
  synonyms:
    en: [cold, colds, common cold, flu, influenza, catarrh, catarr, kata, runny nose,
      running nose, blocked nose, stuffy nose, sneezing, sinus]
    fr: [rhume, grippe, enrhumé, enrhumée, nez bouché, nez qui coule, rume, refroidissement,
      sinusite]
    sw: [homa ya mafua, kamasi, makamasi, mafuwa, pua kuziba, chafya, kupiga chafya]
    pt: [constipação, gripe, resfriado, constipado, constipada, gripado, gripada, nariz entupido,
      catarro, espirros, sinusite]
sore_throat:
  label:
    en: sore throat
    fr: mal de gorge
    sw: maumivu ya koo
    pt: dor de garganta
  synonyms:
    en: [throat, throat pain, throat dey pain, sorethroat, tonsillitis, hoarse]
    fr: [gorge, maux de gorge, mal à la gorge, angine, enrouement]
    sw: [koo, koo linauma, koo inauma, kuwashwa koo, vidonda vya koo, mafindofindo]
    pt: [garganta, garganta inflamada, dores de garganta, amigdalite, rouquidão]
fever:
  notice:
    text:
      en: A fever can be malaria. Get tested without delay.
      fr: Une fièvre peut être le paludisme. Faites un test sans attendre.
      sw: Homa inaweza kuwa malaria. Pima bila kuchelewa.
      pt: A febre pode ser malária. Faça o teste sem demora.
    sources:
      who_malaria_testing: Parasitological confirmation of diagnosis
  label:
    en: fever
    fr: fièvre
    sw: homa
    pt: febre
  synonyms:
    en: [fevers, feverish, feva, fiva, high temperature, hot body, body hot, body dey hot, chills]
    fr: [fièvres, fiévreux, fiévreuse, fievr, corps chaud, corps chauffe, frissons]
    sw: [joto la mwili, joto mwilini, mwili moto, kuchemka mwili, joto kali]
    pt: [febres, febril, corpo quente, calafrios, temperatura alta]
headache:
  label:
    en: headache
    fr: mal de tête
    sw: maumivu ya kichwa
    pt: dor de cabeça
  synonyms:
    en: [headaches, head ache, head pain, head dey pain, head hurts, hedache, headace, migraine]
    fr: [maux de tête, mal à la tête, céphalée, céphalées, migraine, mal d tete]
    sw: [kichwa, kichwa kinauma, kichwa inauma, kuumwa kichwa, kuumwa na kichwa, kipandauso]
    pt: [dores de cabeça, cabeça dói, dor d cabeça, enxaqueca, cefaleia]
toothache:
  label:
    en: toothache
    fr: mal de dents
    sw: maumivu ya jino
    pt: dor de dentes
  synonyms:
    en: [tooth ache, tooth pain, tooth, teeth pain, tooth dey pain, teeth dey pain]
    fr: [maux de dents, mal aux dents, mal de dent, rage de dents, dent, carie]
    sw: [jino, jino linauma, meno yanauma, maumivu ya meno, kuumwa jino]
    pt: [dor de dente, dores de dentes, dente, dente dói, cárie]
mouth_care:
  label:
    en: mouth and gum care
    fr: soins de la bouche
    sw: usafi wa kinywa na fizi
    pt: cuidados da boca
  synonyms:
    en: [gums, bleeding gums, sore gums, mouth ulcer, mouth ulcers, mouth sores, bad breath,
      mouth odour, clean teeth, cleaning teeth, gingivitis, mouthwash]
    fr: [gencives, aphte, aphtes, mauvaise haleine, gingivite, nettoyer les dents, bain de bouche]
    sw: [fizi, ufizi, vidonda vya mdomo, vidonda mdomoni, harufu mbaya ya mdomo, kusafisha meno,
      kunuka mdomo]
    pt: [gengivas, gengiva, afta, aftas, mau hálito, gengivite, limpar os dentes, feridas na boca]
indigestion:
  label:
    en: indigestion
    fr: digestion difficile
    sw: chakula kutosagika
    pt: má digestão
  synonyms:
    en: [digestion, dyspepsia, heartburn, upset stomach, stomach upset, acidity, acid reflux]
    fr: [indigestion, digestion, digérer, brûlures d'estomac, aigreurs, dyspepsie]
    sw: [kiungulia, kuvimbiwa, mmeng'enyo, kusaga chakula, tumbo kuchafuka]
    pt: [indigestão, digestão, azia, enfartamento, dispepsia]
flatulence:
  label:
    en: gas and bloating
    fr: gaz et ballonnements
    sw: gesi tumboni
    pt: gases e barriga inchada
  synonyms:
    en: [gas, wind, bloating, bloated, flatulence, farting, belle full of gas]
    fr: [gaz, ballonnement, ballonnements, ballonné, ventre gonflé, flatulences]
    sw: [gesi, tumbo kujaa, tumbo kujaa gesi, kujamba, riahi]
    pt: [gases, barriga inchada, flatulência, inchaço na barriga]
nausea:
  label:
    en: nausea and vomiting
    fr: nausées et vomissements
    sw: kichefuchefu na kutapika
    pt: enjoo e vómitos
  synonyms:
    en: [nausea, nauseous, vomiting, vomit, vomitting, throwing up, travel sickness,
      motion sickness, morning sickness, belle dey turn]
    fr: [nausée, nausées, vomissement, vomissements, vomir, envie de vomir, mal des transports]
    sw: [kichefuchefu, kichefu chefu, kutapika, natapika, ninatapika, anatapika]
    pt: [enjoo, enjoos, náusea, náuseas, vómito, vómitos, vomitar, enjoado, enjoada]
stomach_pain:
  label:
    en: stomach ache
    fr: mal de ventre
    sw: maumivu ya tumbo
    pt: dor de barriga
  synonyms:
    en: [stomach pain, stomachache, tummy ache, belly ache, belly pain, belle pain,
      belle dey pain, abdominal pain, stomach cramps, colic, stomach hurts]
    fr: [maux de ventre, mal au ventre, mal d'estomac, maux d'estomac, mal à l'estomac,
      douleurs abdominales, coliques]
    sw: [tumbo linauma, tumbo inauma, kuumwa tumbo, kuumwa na tumbo, naumwa tumbo,
      msokoto wa tumbo]
    pt: [dores de barriga, dor de estômago, dores de estômago, dor abdominal, barriga dói,
      cólicas intestinais]
diarrhoea:
  notice:
    text:
      en: Diarrhoea dries the body out. Drink oral rehydration solution (ORS).
      fr: La diarrhée déshydrate. Buvez de la solution de réhydratation orale (SRO).
      sw: Kuhara hupoteza maji mwilini. Kunywa maji ya ORS.
      pt: A diarreia desidrata. Beba soro de reidratação oral (SRO).
    sources:
      unesco_ors: Description of tool
  label:
    en: diarrhoea
    fr: diarrhée
    sw: kuhara
    pt: diarreia
  synonyms:
    en: [diarrhea, diarhea, diarhoea, diarrea, running stomach, runny stomach, running belle,
      belle dey run, loose stool, loose stools, watery stool, purging, stooling]
    fr: [diarrhées, diarhée, diaré, ventre qui coule, selles liquides]
    sw: [kuharisha, naharisha, ninaharisha, anaharisha, nahara, anahara, tumbo la kuendesha,
      kuendesha, naendesha]
    pt: [diarreias, diarréia, diareia, soltura, barriga solta, fezes líquidas]
constipation:
  label:
    en: constipation
    fr: constipation
    sw: kufunga choo
    pt: prisão de ventre
  synonyms:
    en: [constipated, hard stool, hard stools, cannot pass stool, no fit shit, laxative, purgative]
    fr: [constipé, constipée, selles dures, laxatif, purgatif]
    sw: [kukosa choo, choo kigumu, sipati choo, kutopata choo, kuvimbiwa choo]
    pt: [obstipação, intestino preso, barriga presa, fezes duras, laxante, purgante]
loss_of_appetite:
  label:
    en: poor appetite
    fr: manque d'appétit
    sw: kukosa hamu ya kula
    pt: falta de apetite
  synonyms:
    en: [appetite, no appetite, loss of appetite, apetite]
    fr: [appétit, perte d'appétit, pas d'appétit]
    sw: [hamu ya kula, hamu ya chakula, sina hamu ya kula]
    pt: [apetite, sem apetite, perda de apetite, fastio]
intestinal_worms:
  label:
    en: intestinal worms
    fr: vers intestinaux
    sw: minyoo
    pt: lombrigas
  synonyms:
    en: [worms, worm, deworm, deworming, dewormer, tapeworm, roundworm, hookworm, pinworm]
    fr: [vermifuge, ténia, ver solitaire, des vers, les vers, déparasiter, oxyures]
    sw: [mnyoo, tegu, safura, minyoo ya tumbo]
    pt: [lombriga, vermes, verme, vermífugo, ténia, desparasitar, parasitas intestinais]
haemorrhoids:
  label:
    en: piles
    fr: hémorroïdes
    sw: bawasiri
    pt: hemorroidas
  synonyms:
    en: [pile, haemorrhoids, hemorrhoids, haemorrhoid, hemorrhoid, jedi jedi, kooko]
    fr: [hémorroïde, hemoroide, hemoroides, koko]
    sw: [bawasili, kikundu, futuri]
    pt: [hemorroida, hemorroides, almorreimas]
wound:
  label:
    en: cuts and wounds
    fr: plaies
    sw: vidonda
    pt: feridas
  synonyms:
    en: [wound, wounds, cut, cuts, sore, sores, graze, scratch, injury, wunjure]
    fr: [plaie, blessure, blessures, coupure, coupures, égratignure, cicatriser]
    sw: [kidonda, jeraha, majeraha, kujikata, nimejikata, mchubuko]
    pt: [ferida, ferimento, ferimentos, corte, cortes, arranhão, cicatrizar]
burn:
  label:
    en: minor burns
    fr: brûlures légères
    sw: kuungua kidogo
    pt: queimaduras ligeiras
  synonyms:
    en: [burn, burns, burnt, burned, scald, sunburn, fire burn]
    fr: [brûlure, brûlures, brûlé, brûlée, coup de soleil]
    sw: [kuungua, nimeungua, ameungua, kuchomeka, jeraha la moto, vidonda vya moto]
    pt: [queimadura, queimaduras, queimei, queimado, escaldão]
boil:
  label:
    en: boils
    fr: furoncles
    sw: majipu
    pt: furúnculos
  synonyms:
    en: [a boil, abscess, abscesses, carbuncle, whitlow]
    fr: [furoncle, abcès, panaris]
    sw: [jipu, usaha]
    pt: [furúnculo, abcesso, abscesso, abcessos]
itch:
  label:
    en: itching
    fr: démangeaisons
    sw: kuwashwa
    pt: comichão
  synonyms:
    en: [itch, itchy, itches, body dey scratch, insect bite, insect bites, mosquito bite,
      mosquito bites, prickly heat]
    fr: [démangeaison, ça gratte, prurit, piqûre d'insecte, piqûres d'insectes, bourbouille]
    sw: [mwasho, muwasho, nawashwa, kujikuna, kuumwa na wadudu]
    pt: [coceira, comichões, prurido, picada de inseto, picadas de insetos]
eczema:
  label:
    en: eczema
    fr: eczéma
    sw: ukurutu
    pt: eczema
  synonyms:
    en: [eczma, exzema, dermatitis, psoriasis]
    fr: [exéma, dermatite, psoriasis]
    sw: [pumu ya ngozi, eksema]
    pt: [eczemas, dermatite, psoríase]
ringworm:
  label:
    en: ringworm
    fr: teigne et mycoses
    sw: mapunye
    pt: tinha e micoses
  synonyms:
    en: [ring worm, fungal infection, fungus, athlete's foot, tinea, lapalapa]
    fr: [teigne, mycose, mycoses, dartre, dartres, champignons de la peau]
    sw: [punye, fangasi, mashilingi, choa, mba]
    pt: [micose, micoses, impingem, impigem, pé de atleta, fungos]
scabies:
  label:
    en: scabies
    fr: gale
    sw: upele
    pt: sarna
  synonyms:
    en: [craw craw, crawcraw, kro kro]
    fr: [la gale]
    sw: [upele wa ngozi]
    pt: [escabiose]
lice:
  label:
    en: lice
    fr: poux
    sw: chawa
    pt: piolhos
  synonyms:
    en: [head lice, louse, nits]
    fr: [pou, lentes]
    sw: [chawa wa kichwa]
    pt: [piolho, lêndeas]
acne:
  label:
    en: pimples
    fr: acné
    sw: chunusi
    pt: borbulhas
  synonyms:
    en: [acne, pimple, spots on my face, blackheads]
    fr: [boutons, bouton, points noirs]
    sw: [vipele usoni, vipele vya uso]
    pt: [acne, espinhas, borbulha, espinha]
dry_skin:
  label:
    en: dry skin
    fr: peau sèche
    sw: ngozi kavu
    pt: pele seca
  synonyms:
    en: [cracked skin, chapped lips, cracked heels, moisturiser, skin is dry]
    fr: [gerçures, crevasses, lèvres gercées, hydrater la peau]
    sw: [ngozi kukauka, ngozi kupasuka, magaga]
    pt: [pele gretada, lábios gretados, pele rachada, hidratar a pele]
wart:
  label:
    en: warts
    fr: verrues
    sw: sugu za ngozi
    pt: verrugas
  synonyms:
    en: [wart, verruca]
    fr: [verrue]
    sw: [chunjua, dutu]
    pt: [verruga]
insect_repellent:
  label:
    en: keeping insects away
    fr: éloigner les insectes
    sw: kufukuza wadudu
    pt: afastar insetos
  synonyms:
    en: [repellent, insect repellent, mosquito repellent, repel mosquitoes, keep mosquitoes away,
      mosquitoes, drive mosquito]
    fr: [répulsif, moustiques, anti moustique, chasser les moustiques]
    sw: [kufukuza mbu, mbu, dawa ya mbu]
    pt: [repelente, mosquitos, afastar mosquitos]
joint_pain:
  label:
    en: joint and muscle pain
    fr: douleurs des articulations et des muscles
    sw: maumivu ya viungo na misuli
    pt: dores nas articulações e nos músculos
  synonyms:
    en: [joint pain, joint pains, joints, arthritis, rheumatism, back pain, backache, waist pain,
      knee pain, muscle pain, body pain, body pains, body dey pain]
    fr: [rhumatisme, rhumatismes, arthrite, arthrose, articulations, douleurs articulaires,
      mal de dos, mal au dos, courbatures, mal aux genoux]
    sw: [maumivu ya viungo, viungo vinauma, baridi yabisi, yabisi, maumivu ya mgongo,
      mgongo unauma, maumivu ya magoti, maumivu ya misuli, maumivu ya mwili]
    pt: [reumatismo, artrite, artrose, articulações, dor nas costas, dores nas costas,
      dor no joelho, dores musculares, dores no corpo]
sprain:
  label:
    en: sprains and bruises
    fr: entorses et bleus
    sw: kuteguka na mavilio
    pt: entorses e nódoas negras
  synonyms:
    en: [sprain, sprains, sprained, bruise, bruises, twisted ankle, swelling]
    fr: [entorse, entorses, foulure, contusion, contusions, enflure]
    sw: [kuteguka, nimeteguka, mteguko, vilio, uvimbe]
    pt: [entorse, entorses, contusão, nódoa negra, pancada, inchaço]
menstrual_pain:
  label:
    en: period pain
    fr: règles douloureuses
    sw: maumivu ya hedhi
    pt: dores menstruais
  synonyms:
    en: [period pains, period cramps, menstrual pain, menstrual cramps, painful periods,
      painful period, menses pain, dysmenorrhoea, cramps]
    fr: [douleurs de règles, douleurs des règles, douleurs menstruelles, dysménorrhée]
    sw: [tumbo la hedhi, tumbo la period, chango, hedhi, maumivu ya period]
    pt: [cólicas menstruais, cólica menstrual, dor menstrual, dores do período,
      menstruação dolorosa, cólicas]
insomnia:
  label:
    en: poor sleep
    fr: troubles du sommeil
    sw: kukosa usingizi
    pt: insónia
  synonyms:
    en: [insomnia, sleep, cannot sleep, can't sleep, cant sleep, sleepless, sleeplessness,
      no fit sleep]
    fr: [insomnie, insomnies, sommeil, dormir, je ne dors pas]
    sw: [usingizi, silali, sipati usingizi, kutolala]
    pt: [insônia, insónias, dormir, sono, não durmo]
anxiety:
  label:
    en: stress and nerves
    fr: stress et nervosité
    sw: wasiwasi
    pt: stress e nervos
  synonyms:
    en: [anxiety, anxious, stress, stressed, nervous, nerves, worry, relax]
    fr: [anxiété, angoisse, stress, stressé, stressée, nervosité, nerveux]
    sw: [msongo wa mawazo, msongo, hofu, stresi]
    pt: [ansiedade, ansioso, ansiosa, stress, estresse, nervos, nervosismo]
fatigue:
  label:
    en: tiredness
    fr: fatigue
    sw: uchovu
    pt: cansaço
  synonyms:
    en: [tired, fatigue, weakness, low energy, energy, tonic, body weak]
    fr: [fatigué, fatiguée, faiblesse, épuisement, fortifiant, énergie]
    sw: [kuchoka, nimechoka, udhaifu, kukosa nguvu]
    pt: [cansado, cansada, fadiga, fraqueza, energia, fortificante]
nutrition:
  label:
    en: nourishment
    fr: alimentation
    sw: lishe
    pt: nutrição
  synonyms:
    en: [nutrition, vitamins, vitamin, nutrients, nutritious]
    fr: [nutrition, vitamines, vitamine, nutriments, nourrissant]
    sw: [virutubisho, vitamini, lishe bora]
    pt: [vitaminas, vitamina, nutrientes, nutritivo, alimentação]
urinary_complaints:
  label:
    en: urinary complaints
    fr: troubles urinaires
    sw: matatizo ya mkojo
    pt: queixas urinárias
  synonyms:
    en: [urine, urinary, urinary infection, uti, bladder, cystitis, painful urination,
      burning urine, piss dey pain]
    fr: [urine, urines, infection urinaire, cystite, vessie, brûlure en urinant]
    sw: [mkojo, kukojoa, maumivu ya kukojoa, kibofu, yutiai]
    pt: [urina, infeção urinária, infecção urinária, cistite, bexiga, ardor ao urinar]
prostate_complaints:
  label:
    en: enlarged prostate
    fr: grosse prostate
    sw: tezi dume kuvimba
    pt: próstata aumentada
  synonyms:
    en: [prostate, prostrate, bph]
    fr: [prostate, adénome de la prostate]
    sw: [tezi dume, tezidume]
    pt: [próstata]
skin_complaints:
  label:
    en: skin problems
    fr: problèmes de peau
    sw: matatizo ya ngozi
    pt: problemas de pele
  synonyms:
    en: [skin problem, skin disease, skin diseases, skin infection, rash, rashes, skin rash]
    fr: [maladie de peau, maladies de peau, éruption, dermatose, problème de peau]
    sw: [ugonjwa wa ngozi, magonjwa ya ngozi, vipele, harara]
    pt: [doença de pele, doenças de pele, erupção, manchas na pele, problema de pele]
malaria:
  needs_treatment: true
  label:
    en: malaria
    fr: paludisme
    sw: malaria
    pt: malária
  synonyms:
    en: [maleria, malariya, malria, iba, plasmodium]
    fr: [palu, palud, paludism, malaria]
    sw: [maleria, homa ya malaria, homa ya mbu]
    pt: [paludismo, palu]
hiv:
  needs_treatment: true
  label:
    en: HIV
    fr: VIH
    sw: VVU
    pt: VIH
  synonyms:
    en: [aids, hiv aids, hiv positive, viral load, cd4]
    fr: [sida, séropositif, séropositive, charge virale]
    sw: [ukimwi, virusi vya ukimwi]
    pt: [sida, hiv, seropositivo, seropositiva, carga viral]
tuberculosis:
  needs_treatment: true
  label:
    en: tuberculosis
    fr: tuberculose
    sw: kifua kikuu
    pt: tuberculose
  synonyms:
    en: [tb, tuberclosis]
    fr: [tuberculeux, tb]
    sw: [tb, tibii]
    pt: [tb, tísica]
cancer:
  needs_treatment: true
  label:
    en: cancer
    fr: cancer
    sw: saratani
    pt: cancro
  synonyms:
    en: [cancers, tumour, tumor, tumours, leukaemia, leukemia, cancar]
    fr: [cancers, tumeur, tumeurs, leucémie]
    sw: [kansa, kensa, saratan]
    pt: [câncer, tumor, tumores, leucemia]
diabetes:
  needs_treatment: true
  label:
    en: diabetes
    fr: diabète
    sw: kisukari
    pt: diabetes
  synonyms:
    en: [diabetic, diabetis, diabeties, blood sugar, high sugar, sugar disease, sugar sickness,
      sugar level]
    fr: [diabétique, diabet, glycémie, taux de sucre, maladie du sucre]
    sw: [ugonjwa wa sukari, sukari ya damu, sukari mwilini, sukari iko juu, kushusha sukari]
    pt: [diabete, diabético, diabética, açúcar no sangue, glicemia, açúcar alto]
hypertension:
  needs_treatment: true
  label:
    en: high blood pressure
    fr: hypertension
    sw: shinikizo la damu
    pt: tensão alta
  synonyms:
    en: [hypertension, hypertensive, blood pressure, bp, high bp, hbp, high blood]
    fr: [tension, haute tension, tension élevée, tension artérielle, hypertendu, hypertendue, hta]
    sw: [presha, pressure, presha ya kupanda, shinikizo la juu la damu, bp]
    pt: [hipertensão, pressão alta, tensão, tensão arterial, pressão arterial, hipertenso,
      hipertensa]
snakebite:
  needs_treatment: true
  label:
    en: snakebite
    fr: morsure de serpent
    sw: kuumwa na nyoka
    pt: mordedura de cobra
  synonyms:
    en: [snake bite, snakebites, snake bites, snake venom, scorpion sting]
    fr: [morsures de serpent, venin, piqûre de scorpion]
    sw: [kung'atwa na nyoka, sumu ya nyoka, kugongwa na nyoka, kuumwa na nge]
    pt: [picada de cobra, mordida de cobra, veneno de cobra, picada de escorpião]
asthma:
  needs_treatment: true
  label:
    en: asthma
    fr: asthme
    sw: pumu
    pt: asma
  synonyms:
    en: [asthmatic, athsma, asma, wheezing]
    fr: [asthmatique, asme]
    sw: [ugonjwa wa pumu, athma]
    pt: [asmático, asmática, pieira]
epilepsy:
  needs_treatment: true
  label:
    en: epilepsy
    fr: épilepsie
    sw: kifafa
    pt: epilepsia
  synonyms:
    en: [epileptic, falling sickness]
    fr: [épileptique]
    sw: [ugonjwa wa kuanguka]
    pt: [epiléptico, epilético, gota coral]
jaundice:
  needs_treatment: true
  label:
    en: jaundice and liver disease
    fr: jaunisse et maladies du foie
    sw: manjano na magonjwa ya ini
    pt: icterícia e doenças do fígado
  synonyms:
    en: [jaundice, yellow eyes, hepatitis, liver disease, liver problem, liver problems]
    fr: [jaunisse, ictère, hépatite, yeux jaunes, maladie du foie]
    sw: [homa ya manjano, homa ya ini, ugonjwa wa ini, macho ya njano]
    pt: [icterícia, hepatite, olhos amarelos, doença do fígado]
dysentery:
  needs_treatment: true
  label:
    en: dysentery
    fr: dysenterie
    sw: kuhara damu
    pt: disenteria
  synonyms:
    en: [bloody diarrhoea, bloody diarrhea, amoeba, amoebiasis, cholera]
    fr: [diarrhée sanglante, amibes, amibiase, choléra]
    sw: [kuharisha damu, amiba, kipindupindu]
    pt: [diarreia com sangue, ameba, cólera]
sexually_transmitted_infection:
  needs_treatment: true
  label:
    en: sexually transmitted infections
    fr: infections sexuellement transmissibles
    sw: magonjwa ya zinaa
    pt: infeções sexualmente transmissíveis
  synonyms:
    en: [sti, stis, std, stds, gonorrhoea, gonorrhea, syphilis, chlamydia, toilet infection,
      venereal disease]
    fr: [ist, mst, gonorrhée, gonococcie, chaude pisse, syphilis, blennorragie]
    sw: [ugonjwa wa zinaa, kisonono, kaswende, gono]
    pt: [dst, gonorreia, sífilis, doença venérea, esquentamento]
peptic_ulcer:
  needs_treatment: true
  label:
    en: stomach ulcer
    fr: ulcère de l'estomac
    sw: vidonda vya tumbo
    pt: úlcera do estômago
  synonyms:
    en: [ulcer, ulcers, stomach ulcers, peptic ulcer, gastric ulcer, gastritis, ulser]
    fr: [ulcère, ulcères, ulcère gastrique, gastrite]
    sw: [kidonda cha tumbo, alsa, madonda ya tumbo]
    pt: [úlcera, úlceras, úlcera gástrica, gastrite]
eye_complaints:
  needs_treatment: true
  label:
    en: eye problems
    fr: maladies des yeux
    sw: matatizo ya macho
    pt: problemas dos olhos
  synonyms:
    en: [eye infection, red eye, red eyes, sore eyes, eye pain, conjunctivitis, apollo, cataract,
      glaucoma]
    fr: [mal aux yeux, conjonctivite, yeux rouges, apollo, cataracte, glaucome]
    sw: [macho yanauma, macho mekundu, ugonjwa wa macho, mtoto wa jicho]
    pt: [conjuntivite, olhos vermelhos, dor nos olhos, catarata, glaucoma]
earache:
  needs_treatment: true
  label:
    en: earache
    fr: mal d'oreille
    sw: maumivu ya sikio
    pt: dor de ouvido
  synonyms:
    en: [ear ache, ear pain, ear infection, ear dey pain]
    fr: [otite, mal aux oreilles, mal à l'oreille, maux d'oreille]
    sw: [sikio linauma, maumivu ya masikio, sikio]
    pt: [otite, dor de ouvidos, dores de ouvido]
anaemia:
  needs_treatment: true
  label:
    en: anaemia
    fr: anémie
    sw: upungufu wa damu
    pt: anemia
  synonyms:
    en: [anemia, anaemic, anemic, low blood, shortage of blood, blood tonic]
    fr: [anémié, anémiée, manque de sang]
    sw: [kuongeza damu, kukosa damu, damu kidogo]
    pt: [anémico, anémica, falta de sangue]
sickle_cell:
  needs_treatment: true
  label:
    en: sickle cell disease
    fr: drépanocytose
    sw: selimundu
    pt: anemia falciforme
  synonyms:
    en: [sickle cell, sickler, sicklecell]
    fr: [drépano, drépanocytaire]
    sw: [seli mundu, siko seli, sikoseli]
    pt: [drepanocitose, células falciformes]
typhoid:
  needs_treatment: true
  label:
    en: typhoid
    fr: typhoïde
    sw: homa ya matumbo
    pt: febre tifoide
  synonyms:
    en: [typhoid fever, tyfoid, thyphoid, typhod]
    fr: [fièvre typhoïde, typho]
    sw: [taifodi, taifoidi, typhoid]
    pt: [tifoide, tifo]
heart_complaints:
  needs_treatment: true
  label:
    en: heart problems
    fr: maladies du cœur
    sw: matatizo ya moyo
    pt: problemas do coração
  synonyms:
    en: [heart disease, heart problem, heart failure, palpitations, weak heart]
    fr: [maladie du cœur, maladie du coeur, cardiaque, palpitations, insuffisance cardiaque]
    sw: [ugonjwa wa moyo, magonjwa ya moyo, moyo kwenda mbio]
    pt: [doença do coração, cardíaco, palpitações, insuficiência cardíaca]
kidney_complaints:
  needs_treatment: true
  label:
    en: kidney problems
    fr: maladies des reins
    sw: matatizo ya figo
    pt: problemas dos rins
  synonyms:
    en: [kidney disease, kidney problem, kidney stones, kidney stone, kidney failure]
    fr: [maladie des reins, calculs rénaux, insuffisance rénale]
    sw: [ugonjwa wa figo, mawe kwenye figo, mawe ya figo]
    pt: [doença dos rins, pedra nos rins, pedras nos rins, insuficiência renal]
high_cholesterol:
  needs_treatment: true
  label:
    en: high cholesterol
    fr: cholestérol élevé
    sw: lehemu nyingi
    pt: colesterol alto
  synonyms:
    en: [cholesterol, cholestrol]
    fr: [cholestérol]
    sw: [lehemu, kolesteroli, kolestro]
    pt: [colesterol]
mental_illness:
  needs_treatment: true
  label:
    en: mental illness
    fr: maladie mentale
    sw: ugonjwa wa akili
    pt: doença mental
  synonyms:
    en: [depression, depressed, psychosis, schizophrenia, madness]
    fr: [dépression, psychose, schizophrénie, folie]
    sw: [sonona, kichaa, wazimu, magonjwa ya akili]
    pt: [depressão, psicose, esquizofrenia, loucura]
sexual_dysfunction:
  needs_treatment: true
  label:
    en: sexual problems
    fr: troubles sexuels
    sw: upungufu wa nguvu za kiume
    pt: problemas sexuais
  synonyms:
    en: [impotence, erectile dysfunction, weak erection, erection, libido, aphrodisiac, man power,
      manpower]
    fr: [impuissance, faiblesse sexuelle, érection, libido, aphrodisiaque]
    sw: [nguvu za kiume, uhanithi, hamu ya tendo la ndoa]
    pt: [impotência, disfunção erétil, fraqueza sexual, ereção, libido, afrodisíaco]
infertility:
  needs_treatment: true
  label:
    en: infertility
    fr: infertilité
    sw: ugumba
    pt: infertilidade
  synonyms:
    en: [infertile, fertility, barren, barrenness, low sperm count]
    fr: [stérilité, stérile, fertilité]
    sw: [utasa, tasa, mgumba, kutoshika mimba]
    pt: [esterilidade, infértil, fertilidade]
low_milk_supply:
  needs_treatment: true
  label:
    en: low breast milk
    fr: manque de lait maternel
    sw: upungufu wa maziwa ya mama
    pt: pouco leite materno
  synonyms:
    en: [milk supply, more breast milk, increase breast milk, not enough milk]
    fr: [montée de lait, plus de lait, pas assez de lait]
    sw: [kuongeza maziwa, maziwa hayatoshi, maziwa ya mama]
    pt: [aumentar o leite, pouco leite, falta de leite]
