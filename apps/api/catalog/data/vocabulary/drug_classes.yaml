# Synonyms are what users type, including Pidgin (en), Sheng (sw) and SMS spellings.
anticoagulants:
  label:
    en: blood thinners
    fr: anticoagulants
    sw: dawa za kuzuia damu kuganda
    pt: anticoagulantes
  synonyms:
    en: [blood thinner, anticoagulant, anticoagulants]
    fr: [anticoagulant, fluidifiant du sang, avk]
    sw: [dawa ya kuyeyusha damu, dawa za kulainisha damu]
    pt: [anticoagulante, remédio para afinar o sangue]
  generic_names:
    en: [warfarin, heparin, rivaroxaban, apixaban, enoxaparin]
    fr: [warfarine, acénocoumarol, héparine, rivaroxaban, apixaban]
    sw: [warfarin, heparin, rivaroxaban, apixaban, enoxaparin]
    pt: [varfarina, heparina, rivaroxabano, apixabano]
  brand_names: [Coumadin, Sintrom, Xarelto, Varfine, Clexane]
antiplatelets:
  label:
    en: aspirin and similar medicines
    fr: aspirine et antiagrégants
    sw: aspirini na dawa za aina yake
    pt: aspirina e antiagregantes
  synonyms:
    en: [antiplatelet, antiplatelets, asprin]
    fr: [antiagrégant, antiplaquettaire]
    sw: [aspirini]
    pt: [antiagregante, antiplaquetário]
  generic_names:
    en: [aspirin, clopidogrel]
    fr: [aspirine, clopidogrel]
    sw: [aspirin, clopidogrel]
    pt: [aspirina, ácido acetilsalicílico, clopidogrel]
  brand_names: [Plavix, Vasoprin, Aspégic, Kardégic, Disprin]
antidiabetics:
  label:
    en: diabetes medicines
    fr: médicaments du diabète
    sw: dawa za kisukari
    pt: medicamentos para a diabetes
  synonyms:
    en: [diabetes medicine, diabetes medication, diabetes drugs, diabetes tablets, diabetes pills,
      sugar tablets, sugar medicine, diabetic medication]
    fr: [antidiabétique, antidiabétiques, médicament du diabète, médicaments pour le diabète,
      traitement du diabète]
    sw: [dawa ya kisukari, dawa za sukari, vidonge vya kisukari, insulini]
    pt: [antidiabético, antidiabéticos, remédio da diabetes, remédio para diabetes,
      comprimidos da diabetes]
  generic_names:
    en: [metformin, insulin, glibenclamide, gliclazide, glimepiride]
    fr: [metformine, insuline, glibenclamide, gliclazide, glimépiride]
    sw: [metformin, insulin, glibenclamide, gliclazide, glimepiride]
    pt: [metformina, insulina, glibenclamida, gliclazida, glimepirida]
  brand_names: [Glucophage, Daonil, Diamicron, Amaryl, Mixtard]
antihypertensives:
  label:
    en: blood pressure medicines
    fr: médicaments de la tension
    sw: dawa za presha
    pt: medicamentos para a tensão
  synonyms:
    en: [blood pressure medicine, blood pressure medication, blood pressure tablets,
      blood pressure pills, blood pressure drugs, bp drugs, bp drug, bp meds, bp medicine,
      bp tablets, antihypertensive]
    fr: [antihypertenseur, antihypertenseurs, médicament pour la tension,
      médicaments pour la tension, comprimés pour la tension]
    sw: [dawa ya presha, dawa za shinikizo la damu, vidonge vya presha, dawa za pressure]
    pt: [anti-hipertensivo, anti-hipertensivos, remédio da tensão, remédio para pressão,
      comprimidos da tensão]
  generic_names:
    en: [amlodipine, nifedipine, lisinopril, enalapril, captopril, ramipril, losartan, atenolol,
      methyldopa]
    fr: [amlodipine, nifédipine, captopril, énalapril, périndopril, ramipril, losartan, aténolol,
      méthyldopa]
    sw: [amlodipine, nifedipine, lisinopril, enalapril, captopril, ramipril, losartan, atenolol,
      methyldopa]
    pt: [amlodipina, nifedipina, lisinopril, enalapril, captopril, ramipril, losartana, atenolol,
      metildopa]
  brand_names: [Norvasc, Amlor, Adalat, Aldomet, Coversyl, Loxen]
diuretics:
  label:
    en: water tablets
    fr: diurétiques
    sw: dawa za kutoa maji mwilini
    pt: diuréticos
  synonyms:
    en: [diuretic, diuretics, water pills, water pill, hctz]
    fr: [diurétique]
    sw: [dawa za kukojoa, dawa ya kukojoza]
    pt: [diurético]
  generic_names:
    en: [furosemide, frusemide, hydrochlorothiazide, bendroflumethiazide, spironolactone,
      indapamide]
    fr: [furosémide, hydrochlorothiazide, spironolactone, indapamide]
    sw: [furosemide, frusemide, hydrochlorothiazide, bendroflumethiazide, spironolactone,
      indapamide]
    pt: [furosemida, hidroclorotiazida, espironolactona, indapamida]
  brand_names: [Lasix, Lasilix, Moduretic, Aldactone, Ridaq]
antiretrovirals:
  label:
    en: HIV medicines (ARVs)
    fr: médicaments du VIH (ARV)
    sw: dawa za VVU (ARV)
    pt: medicamentos para o VIH (ARV)
  synonyms:
    en: [arv, arvs, antiretroviral, antiretrovirals, hiv medicine, hiv medication, hiv drugs,
      hiv meds, hiv tablets, hiv pills, hiv treatment, haart]
    fr: [arv, antirétroviral, antirétroviraux, trithérapie, traitement du vih, traitement vih]
    sw: [arv, arvs, dawa za ukimwi, dawa za vvu, dawa za kufubaza, dawa za kupunguza makali]
    pt: [arv, tarv, antirretroviral, antirretrovirais, antiretrovirais, tratamento do hiv]
  generic_names:
    en: [dolutegravir, tenofovir, lamivudine, efavirenz, nevirapine, atazanavir, lopinavir,
      ritonavir, saquinavir, zidovudine, abacavir, TLD]
    fr: [dolutégravir, ténofovir, lamivudine, éfavirenz, névirapine, atazanavir, lopinavir,
      ritonavir, saquinavir, zidovudine, TLD]
    sw: [dolutegravir, tenofovir, lamivudine, efavirenz, nevirapine, atazanavir, lopinavir,
      ritonavir, saquinavir, zidovudine, abacavir, TLD]
    pt: [dolutegravir, tenofovir, lamivudina, efavirenz, nevirapina, atazanavir, lopinavir,
      ritonavir, saquinavir, zidovudina, TLD]
  brand_names: [Atripla, Truvada, Aluvia, Kaletra, Acriptega]
antimalarials:
  label:
    en: malaria medicines
    fr: antipaludiques
    sw: dawa za malaria
    pt: antimaláricos
  synonyms:
    en: [antimalarial, antimalarials, malaria drugs, malaria drug, malaria tablets, malaria pills,
      malaria medication]
    fr: [antipaludique, antipaludéen, antipaludéens, comprimés contre le palu, cta]
    sw: [dawa mseto, mseto, vidonge vya malaria, kwinini, klorokwini]
    pt: [antimalárico, antipalúdico, antipalúdicos, comprimidos da malária]
  generic_names:
    en: [artemether, lumefantrine, artesunate, amodiaquine, chloroquine, quinine, sulfadoxine,
      pyrimethamine]
    fr: [artéméther, luméfantrine, artésunate, amodiaquine, chloroquine, quinine, sulfadoxine]
    sw: [artemether, lumefantrine, artesunate, amodiaquine, chloroquine, quinine, sulfadoxine,
      pyrimethamine]
    pt: [arteméter, lumefantrina, artesunato, amodiaquina, cloroquina, quinino, quinina,
      sulfadoxina]
  brand_names: [Coartem, Lonart, Amatem, Fansidar, Nivaquine, Camoquin, Duo-Cotecxin, Malarone]
tuberculosis_medicines:
  label:
    en: TB medicines
    fr: antituberculeux
    sw: dawa za kifua kikuu
    pt: medicamentos para a tuberculose
  synonyms:
    en: [tb drugs, tb medicine, tb medication, tb tablets, tb treatment, tb meds, rifampin, inh]
    fr: [traitement de la tuberculose, médicaments de la tuberculose]
    sw: [dawa za tb, vidonge vya tb]
    pt: [tratamento da tuberculose, tuberculostáticos]
  generic_names:
    en: [isoniazid, rifampicin, pyrazinamide, ethambutol]
    fr: [isoniazide, rifampicine, pyrazinamide, éthambutol]
    sw: [isoniazid, rifampicin, pyrazinamide, ethambutol]
    pt: [isoniazida, rifampicina, pirazinamida, etambutol]
  brand_names: [Rifafour, Rifinah]
antibiotics:
  label:
    en: antibiotics
    fr: antibiotiques
    sw: antibiotiki
    pt: antibióticos
  synonyms:
    en: [antibiotic, antibotics, cipro]
    fr: [antibiotique, antibio, antibios]
    sw: [viuavijasumu, kiuavijasumu, antibayotiki]
    pt: [antibiótico]
  generic_names:
    en: [amoxicillin, ampicillin, penicillin, ciprofloxacin, doxycycline, tetracycline,
      metronidazole, cotrimoxazole, azithromycin, erythromycin]
    fr: [amoxicilline, ampicilline, pénicilline, ciprofloxacine, doxycycline, tétracycline,
      métronidazole, cotrimoxazole, azithromycine]
    sw: [amoxicillin, ampicillin, penicillin, ciprofloxacin, doxycycline, tetracycline,
      metronidazole, cotrimoxazole, azithromycin, erythromycin]
    pt: [amoxicilina, ampicilina, penicilina, ciprofloxacina, doxiciclina, tetraciclina,
      metronidazol, cotrimoxazol, azitromicina]
  brand_names: [Amoxil, Augmentin, Ampiclox, Flagyl, Septrin, Bactrim]
cardiac_glycosides:
  label:
    en: digoxin (heart medicine)
    fr: digoxine (médicament du cœur)
    sw: digoksini (dawa ya moyo)
    pt: digoxina (medicamento do coração)
  synonyms:
    en: [heart medicine, heart medicines, heart medication, heart tablets, heart pills,
      cardiac glycosides]
    fr: [digitaliques, médicament pour le cœur, médicaments pour le coeur]
    sw: [dawa ya moyo, dawa za moyo, digoksini]
    pt: [digitálicos, remédio do coração, medicamentos para o coração]
  generic_names:
    en: [digoxin, digitoxin]
    fr: [digoxine, digitoxine]
    sw: [digoxin, digitoxin]
    pt: [digoxina, digitoxina]
  brand_names: [Lanoxin]
antiarrhythmics:
  label:
    en: heart rhythm medicines
    fr: médicaments du rythme cardiaque
    sw: dawa za mapigo ya moyo
    pt: medicamentos para o ritmo do coração
  synonyms:
    en: [antiarrhythmic, antiarrhythmics, heart rhythm medicine]
    fr: [antiarythmique, antiarythmiques]
    sw: [dawa ya mapigo ya moyo]
    pt: [antiarrítmico, antiarrítmicos]
  generic_names:
    en: [amiodarone, quinidine, sotalol, flecainide]
    fr: [amiodarone, quinidine, sotalol, flécaïnide]
    sw: [amiodarone, quinidine, sotalol, flecainide]
    pt: [amiodarona, quinidina, sotalol, flecainida]
  brand_names: [Cordarone]
corticosteroids:
  label:
    en: steroid medicines
    fr: corticoïdes
    sw: dawa za steroidi
    pt: corticoides
  synonyms:
    en: [steroid, steroids, corticosteroid, corticosteroids, cortisone]
    fr: [corticoïde, cortisone, corticostéroïdes]
    sw: [steroidi]
    pt: [corticoide, cortisona, corticosteroides]
  generic_names:
    en: [prednisolone, prednisone, dexamethasone, hydrocortisone]
    fr: [prednisolone, prednisone, dexaméthasone, hydrocortisone]
    sw: [prednisolone, prednisone, dexamethasone, hydrocortisone]
    pt: [prednisolona, prednisona, dexametasona, hidrocortisona]
  brand_names: [Solupred, Célestène]
anti_inflammatories:
  label:
    en: anti-inflammatory painkillers
    fr: anti-inflammatoires
    sw: dawa za maumivu na uvimbe
    pt: anti-inflamatórios
  synonyms:
    en: [nsaid, nsaids, anti-inflammatory, anti-inflammatories, painkiller, painkillers,
      pain killers]
    fr: [anti-inflammatoire, ains, antidouleur, antidouleurs]
    sw: [dawa za maumivu, dawa za kutuliza maumivu, diklofenaki]
    pt: [anti-inflamatório, analgésicos]
  generic_names:
    en: [ibuprofen, diclofenac, naproxen, indomethacin, piroxicam]
    fr: [ibuprofène, diclofénac, naproxène, indométacine, piroxicam]
    sw: [ibuprofen, diclofenac, naproxen, indomethacin, piroxicam]
    pt: [ibuprofeno, diclofenac, diclofenaco, naproxeno, indometacina]
  brand_names: [Brufen, Voltaren, Voltarène, Advil, Feldene]
paracetamol:
  label:
    en: paracetamol
    fr: paracétamol
    sw: parasetamoli
    pt: paracetamol
  synonyms:
    en: [pcm, paracetemol, parasetamol]
    fr: [paracetamole]
    sw: [panadoli, panado]
    pt: [paracetamole]
  generic_names:
    en: [acetaminophen]
    fr: [acétaminophène]
    sw: [acetaminophen]
    pt: [acetaminofeno]
  brand_names: [Panadol, Panado, Doliprane, Efferalgan, Ben-u-ron, Calpol, Tylenol]
immunosuppressants:
  label:
    en: medicines that lower immunity
    fr: immunosuppresseurs
    sw: dawa za kushusha kinga
    pt: imunossupressores
  synonyms:
    en: [immunosuppressant, immunosuppressants, transplant medicine, transplant drugs,
      cyclosporine]
    fr: [immunosuppresseur, antirejet]
    sw: [dawa za kupandikiza kiungo]
    pt: [imunossupressor, medicamentos do transplante]
  generic_names:
    en: [ciclosporin, tacrolimus, azathioprine, mycophenolate]
    fr: [ciclosporine, tacrolimus, azathioprine, mycophénolate]
    sw: [ciclosporin, tacrolimus, azathioprine, mycophenolate]
    pt: [ciclosporina, tacrolimus, azatioprina, micofenolato]
  brand_names: [Neoral, Prograf]
sedatives:
  label:
    en: sleeping and calming medicines
    fr: somnifères et calmants
    sw: dawa za usingizi
    pt: calmantes e medicamentos para dormir
  synonyms:
    en: [sedative, sedatives, sleeping pills, sleeping pill, sleeping tablets, tranquillisers,
      benzodiazepines]
    fr: [somnifère, somnifères, sédatif, sédatifs, anxiolytique, tranquillisants]
    sw: [vidonge vya usingizi, dawa za kutuliza]
    pt: [sedativo, sedativos, comprimidos para dormir, ansiolítico, soníferos]
  generic_names:
    en: [diazepam, lorazepam, bromazepam, alprazolam, zolpidem]
    fr: [diazépam, lorazépam, bromazépam, alprazolam, zolpidem]
    sw: [diazepam, lorazepam, bromazepam, alprazolam, zolpidem]
    pt: [diazepam, lorazepam, bromazepam, alprazolam, zolpidem]
  brand_names: [Valium, Lexotan, Lexomil, Xanax]
antidepressants:
  label:
    en: antidepressants
    fr: antidépresseurs
    sw: dawa za sonona
    pt: antidepressivos
  synonyms:
    en: [antidepressant, depression medicine, depression tablets, ssri, maoi]
    fr: [antidépresseur, imao]
    sw: [dawa ya sonona, dawa za msongo wa mawazo]
    pt: [antidepressivo, remédio para depressão]
  generic_names:
    en: [amitriptyline, fluoxetine, sertraline, citalopram, imipramine]
    fr: [amitriptyline, fluoxétine, sertraline, citalopram, imipramine]
    sw: [amitriptyline, fluoxetine, sertraline, citalopram, imipramine]
    pt: [amitriptilina, fluoxetina, sertralina, citalopram, imipramina]
  brand_names: [Prozac, Laroxyl, Zoloft]
antiepileptics:
  label:
    en: epilepsy medicines
    fr: antiépileptiques
    sw: dawa za kifafa
    pt: antiepiléticos
  synonyms:
    en: [epilepsy medicine, epilepsy medication, epilepsy drugs, epilepsy tablets, anticonvulsant,
      anticonvulsants, antiepileptic]
    fr: [antiépileptique, anticonvulsivant, traitement de l'épilepsie]
    sw: [vidonge vya kifafa]
    pt: [antiepilético, antiepiléptico, anticonvulsivante, remédio da epilepsia]
  generic_names:
    en: [carbamazepine, phenobarbital, phenobarbitone, phenytoin, valproate]
    fr: [carbamazépine, phénobarbital, phénytoïne, valproate]
    sw: [carbamazepine, phenobarbital, phenobarbitone, phenytoin, valproate]
    pt: [carbamazepina, fenobarbital, fenitoína, valproato]
  brand_names: [Tegretol, Gardénal, Epilim, Dépakine]
thyroid_medicines:
  label:
    en: thyroid medicines
    fr: médicaments de la thyroïde
    sw: dawa za tezi ya shingo
    pt: medicamentos para a tiroide
  synonyms:
    en: [thyroid medicine, thyroid medication, thyroid tablets, thyroxine]
    fr: [hormones thyroïdiennes, traitement de la thyroïde]
    sw: [dawa za goita, dawa za tezi]
    pt: [remédio da tiroide, remédio da tireoide]
  generic_names:
    en: [levothyroxine, carbimazole]
    fr: [lévothyroxine, carbimazole]
    sw: [levothyroxine, carbimazole]
    pt: [levotiroxina, carbimazol]
  brand_names: [Eltroxin, Levothyrox, Euthyrox]
contraceptives:
  label:
    en: contraceptives
    fr: contraceptifs
    sw: dawa za uzazi wa mpango
    pt: contracetivos
  synonyms:
    en: [contraceptive, the pill, birth control, family planning, family planning pills,
      contraception]
    fr: [contraceptif, pilule contraceptive, la pilule, contraception, planning familial]
    sw: [uzazi wa mpango, vidonge vya majira, vidonge vya kuzuia mimba, kupanga uzazi]
    pt: [pílula, anticoncecional, anticoncepcional, contraceptivo, planeamento familiar]
  generic_names:
    en: [levonorgestrel, ethinylestradiol, medroxyprogesterone]
    fr: [lévonorgestrel, éthinylestradiol, médroxyprogestérone]
    sw: [levonorgestrel, ethinylestradiol, medroxyprogesterone]
    pt: [levonorgestrel, etinilestradiol, medroxiprogesterona]
  brand_names: [Microgynon, Depo-Provera, Sayana Press, Jadelle, Implanon, Postinor]
cancer_medicines:
  label:
    en: cancer medicines
    fr: médicaments du cancer
    sw: dawa za saratani
    pt: medicamentos para o cancro
  synonyms:
    en: [chemo, chemotherapy, cancer drugs, cancer medication]
    fr: [chimio, chimiothérapie, anticancéreux]
    sw: [tibakemikali, kemo, dawa za kansa]
    pt: [quimio, quimioterapia]
  generic_names:
    en: [tamoxifen, methotrexate, cyclophosphamide, doxorubicin, cisplatin, vincristine]
    fr: [tamoxifène, méthotrexate, cyclophosphamide, doxorubicine, cisplatine, vincristine]
    sw: [tamoxifen, methotrexate, cyclophosphamide, doxorubicin, cisplatin, vincristine]
    pt: [tamoxifeno, metotrexato, ciclofosfamida, doxorrubicina, cisplatina, vincristina]
  brand_names: [Nolvadex, Glivec]
statins:
  label:
    en: cholesterol medicines
    fr: médicaments du cholestérol
    sw: dawa za lehemu
    pt: medicamentos para o colesterol
  synonyms:
    en: [statin, statins, cholesterol tablets, cholesterol medication, cholesterol drugs]
    fr: [statine, statines]
    sw: [dawa za kolesteroli]
    pt: [estatina, estatinas, remédio do colesterol]
  generic_names:
    en: [atorvastatin, simvastatin, rosuvastatin]
    fr: [atorvastatine, simvastatine, rosuvastatine]
    sw: [atorvastatin, simvastatin, rosuvastatin]
    pt: [atorvastatina, sinvastatina, rosuvastatina]
  brand_names: [Lipitor, Tahor, Crestor, Zocor]
iron_supplements:
  label:
    en: iron tablets
    fr: comprimés de fer
    sw: vidonge vya madini ya chuma
    pt: comprimidos de ferro
  synonyms:
    en: [iron supplement, iron supplements, iron pills, iron tablet, blood tablets]
    fr: [supplément de fer, fer acide folique]
    sw: [vidonge vya kuongeza damu, madini ya chuma, fefo]
    pt: [suplemento de ferro, sal ferroso]
  generic_names:
    en: [ferrous sulphate, ferrous sulfate, ferrous fumarate]
    fr: [sulfate ferreux, fumarate ferreux]
    sw: [ferrous sulphate, ferrous sulfate, ferrous fumarate]
    pt: [sulfato ferroso, fumarato ferroso]
  brand_names: [Fefol, Tardyferon, Ranferon]
liver_metabolised_medicines:
  label:
    en: medicines broken down by the liver
    fr: médicaments transformés par le foie
    sw: dawa zinazochakatwa na ini
    pt: medicamentos transformados pelo fígado
  synonyms:
    en: [cytochrome p450, cyp3a4, cyp450]
    fr: [cytochrome p450]
    sw: [dawa zinazopitia ini]
    pt: [citocromo p450]
  generic_names:
    en: []
    fr: []
    sw: []
    pt: []
oral_medicines:
  label:
    en: any medicine taken by mouth
    fr: tout médicament pris par la bouche
    sw: dawa yoyote ya kumeza
    pt: qualquer medicamento tomado pela boca
  synonyms:
    en: [oral medicines, oral medication]
    fr: [médicaments par voie orale]
    sw: [dawa za kumeza]
    pt: [medicamentos orais]
  generic_names:
    en: []
    fr: []
    sw: []
    pt: []
