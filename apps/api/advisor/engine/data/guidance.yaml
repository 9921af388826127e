# First aid, danger signs and when to see a health worker. Model-written from the cited sources,
# and not reviewed by a clinician. A statement can also cite the catalog's shared sources.
sources:
  acep_signs:
    short_name: American College of Emergency Physicians
    citation: Recognizing medical emergencies (warning signs of the American College of Emergency Physicians). A.D.A.M. Medical Encyclopedia.
  asthma_uk:
    short_name: Asthma UK
    citation: Asthma attacks. Asthma UK.
    url: https://www.asthma.org.uk/advice/asthma-attacks/
  california_poison:
    short_name: California Poison Control
    citation: Emergency first aid. California Poison Control System.
    url: https://calpoison.org/emergency
  california_seizure:
    short_name: California DDS
    citation: What to Do If Someone Has a Seizure. California DDS SafetyNet.
    url: https://ddssafety.net/health/seizures/what-do-if-someone-has-seizure
  commonspirit_electricity:
    short_name: CommonSpirit Health
    citation: Electrical burns. CommonSpirit Health.
    url: https://www.commonspirit.org/conditions-treatments/electrical-burns
  galion_electricity:
    short_name: City of Galion
    citation: How do I handle an electrical shock? City of Galion.
    url: http://galion.city/FAQ.aspx?QID=70
  glowm_pregnancy:
    short_name: Global Library of Women’s Medicine
    citation: Danger signs in pregnancy. Welfare of Women programme, Global Library of Women’s Medicine.
    url: https://www.glowm.com/welfare-of-women/title/danger-signs-in-pregnancy/id/163
  healthinfo_bleeding:
    short_name: HealthInfo New Zealand
    citation: Heavy bleeding. HealthInfo, New Zealand.
    url: https://www.healthinfo.org.nz/heavy-bleeding.htm
  hesperian2014:
    short_name: Where Women Have No Doctor
    citation: Burns AA, Niemann S, Lovich R, Maxwell J, Shapiro K. Where Women Have No Doctor. Hesperian Foundation, 2014.
  iftrouble_burns:
    short_name: ifTrouble first aid
    citation: Burns and scalds. ifTrouble first aid guide.
    url: https://iftrouble.com/firstaid/Burns-and-scalds
  lung_ontario:
    short_name: Ontario Lung Association
    citation: "Tuberculosis: Symptoms and Diagnosis. The Lung Association, Ontario."
    url: https://lungontario.ca/disease/tuberculosis/symptoms-and-diagnosis
  nhs_choking:
    short_name: ITV News, after the NHS
    citation: How to treat a child or adult that is choking (NHS guidance). ITV News, 15 October 2015.
    url: https://itv.com/news/2015-10-15/how-to-treat-a-child-or-adult-that-is-choking
  nhs_poisoning:
    short_name: NHS
    citation: Poisoning. NHS Health A to Z.
  st_john_adult_cpr:
    short_name: St John New Zealand, CPR
    citation: Adult CPR. First aid library, St John New Zealand.
    url: https://www.stjohn.org.nz/first-aid/first-aid-library/resuscitation/adult-cpr/
  st_john_baby_airway:
    short_name: St John New Zealand, baby CPR
    citation: Resuscitation, baby. First aid library, St John New Zealand.
    url: https://www.stjohn.org.nz/First-Aid/First-Aid-Library/Resuscitation/Baby/
  st_john_baby_cpr:
    short_name: St John Malta, baby CPR
    citation: "First Aid Tip: Cardio-Pulmonary Resuscitation (CPR), baby. St John Ambulance Malta."
    url: https://www.stjohnmalta.org/first-aid-tip-cardio-pulmonary-resuscitation-cpr-3/
  st_john_child_cpr:
    short_name: Surrey Comet, after St John Ambulance
    citation: First Aid Saves Lives (unresponsive child who is not breathing). St John Ambulance, in the Surrey Comet.
    url: http://www.surreycomet.co.uk/news/yournews/15261211.First_Aid_Saves_Lives_/
  st_john_choking:
    short_name: 1Life, after St John Ambulance
    citation: Choking (more than 1 year old). 1Life first aid, with thanks to St John Ambulance.
    url: https://firstaid.1life.vn/en/lessons/choking-more-than-1-year-old/
  st_john_cpr:
    short_name: St John Malta, CPR
    citation: "First Aid Tip: Cardio-Pulmonary Resuscitation (CPR), adult. St John Ambulance Malta."
    url: https://www.stjohnmalta.org/first-aid-tip-cardio-pulmonary-resuscitation-cpr/
  st_john_cymru:
    short_name: St John Cymru Wales
    citation: CPR - Cardiopulmonary resuscitation. St John Cymru Wales.
    url: http://stjohnwales.org.uk/first-aid-advice/cpr-cardiopulmonary-resuscitation/
  st_john_diabetes:
    short_name: St John New Zealand, diabetes
    citation: Diabetes. First aid library, St John New Zealand.
    url: https://www.stjohn.org.nz/first-aid/first-aid-library/diabetes/
  suicide_office:
    short_name: US Defense Suicide Prevention Office
    citation: Family and Friends. Defense Suicide Prevention Office.
    url: https://www.dspo.mil/Tools/Family-Friends/
  who_emcare:
    short_name: WHO child danger signs
    citation: SMART Em Care implementation guide, general danger signs. World Health Organization.
  who_malaria:
    short_name: WHO malaria
    citation: Malaria. WHO Regional Office for Africa.
    url: https://afro.who.int/fr/node/5754
  who_rabies:
    short_name: WHO rabies
    citation: Frequently Asked Questions on Rabies (SEA-CD-278). WHO Regional Office for South-East Asia, 2013.
  who_snakebite:
    short_name: WHO snakebite
    citation: Snakebite envenoming, first aid. World Health Organization.
  who_suicide:
    short_name: WHO suicide
    citation: "Suicide: questions and answers. World Health Organization, 18 September 2024."

first_aid:
  self_harm:
    - text:
        en: Tell someone you trust, right now, and stay with them. If it is someone else, do not leave them alone.
        fr: Parlez-en tout de suite à une personne de confiance et restez avec elle. S’il s’agit de quelqu’un d’autre, ne le laissez pas seul.
        sw: Mweleze mtu unayemwamini sasa hivi, na ukae naye. Ikiwa ni mtu mwingine, usimwache peke yake.
        pt: Conte já a alguém de confiança e fique com essa pessoa. Se for outra pessoa, não a deixe sozinha.
      sources: {who_suicide: Emotional support, suicide_office: Do not leave the person alone}
    - text:
        en: Put anything that could do harm out of reach.
        fr: Mettez hors de portée tout ce qui pourrait faire du mal.
        sw: Weka mbali kitu chochote kinachoweza kudhuru.
        pt: Ponha fora do alcance tudo o que possa fazer mal.
      sources: {who_suicide: Restricting access to means}
  resuscitation:
    - &chest_compressions
      text:
        en: "If the person does not respond and is not breathing normally, start CPR: lay them on their back and push hard on the centre of the chest, 100 to 120 times a minute. Keep going until they breathe normally or help takes over."
        fr: "Si la personne ne réagit pas et ne respire pas normalement, commencez le massage cardiaque : couchez-la sur le dos et appuyez fort au centre de la poitrine, 100 à 120 fois par minute. Continuez jusqu’à ce qu’elle respire normalement ou que les secours arrivent."
        sw: "Ikiwa haitikii na hapumui kawaida, anza CPR: mlaze chali na ubonyeze kwa nguvu katikati ya kifua, mara 100 hadi 120 kwa dakika. Endelea mpaka apumue kawaida au msaada ufike."
        pt: "Se a pessoa não reage e não respira normalmente, comece a reanimação: deite-a de costas e pressione com força o centro do peito, 100 a 120 vezes por minuto. Continue até ela respirar normalmente ou chegar ajuda."
      sources: {st_john_adult_cpr: "D.R.S.A.B.C.D; How to do CPR on adults", st_john_cpr: Give 30 chest compressions}
    - text:
        en: "After every 30 pushes, give 2 breaths: tilt the head back, lift the chin, pinch the nose and blow into the mouth until the chest rises. If you cannot give breaths, keep pushing."
        fr: "Toutes les 30 pressions, soufflez 2 fois : basculez la tête en arrière, levez le menton, pincez le nez et soufflez dans la bouche jusqu’à ce que la poitrine se soulève. Si vous ne pouvez pas souffler, continuez d’appuyer."
        sw: "Baada ya kubonyeza mara 30, mpe pumzi 2: rudisha kichwa nyuma, inua kidevu, bana pua na upulize mdomoni mpaka kifua kiinuke. Usipoweza kumpa pumzi, endelea kubonyeza."
        pt: "A cada 30 compressões, sopre 2 vezes: incline a cabeça para trás, levante o queixo, aperte o nariz e sopre na boca até o peito subir. Se não puder soprar, continue as compressões."
      sources: {st_john_adult_cpr: Airway, st_john_cpr: Attempt to give 2 rescue breaths}
    - text:
        en: For a baby or a child, or after drowning, give 5 breaths first. Push a child’s chest with one hand and a baby’s with two fingers, a third of its depth. For a baby, keep the head level and blow gently over both mouth and nose.
        fr: Pour un bébé, un enfant ou après une noyade, soufflez d’abord 5 fois. Appuyez d’une seule main pour un enfant et de deux doigts pour un bébé, sur un tiers de l’épaisseur de la poitrine. Pour un bébé, gardez la tête droite et soufflez doucement dans la bouche et le nez à la fois.
        sw: Kwa mtoto, au aliyezama majini, anza kwa pumzi 5. Bonyeza kifua cha mtoto kwa mkono mmoja, na cha mtoto mchanga kwa vidole viwili, hadi theluthi ya kina chake. Kwa mtoto mchanga, kichwa kikae sawa, na upulize taratibu mdomoni na puani pamoja.
        pt: Num bebé, numa criança ou após afogamento, sopre primeiro 5 vezes. Pressione com uma só mão numa criança e com dois dedos num bebé, até um terço da altura do peito. Num bebé, mantenha a cabeça direita e sopre com suavidade na boca e no nariz ao mesmo tempo.
      sources: {st_john_baby_cpr: Rescue breaths and compressions, st_john_baby_airway: Open and clear the airway, st_john_child_cpr: What you need to do, st_john_cpr: Notes}
    - text:
        en: If they are unconscious but breathing normally, lay them on their side instead.
        fr: Si elle est inconsciente mais respire normalement, couchez-la plutôt sur le côté.
        sw: Ikiwa hana fahamu lakini anapumua kawaida, badala yake mlaze kwa ubavu.
        pt: Se estiver inconsciente mas a respirar normalmente, deite-a antes de lado.
      sources: {st_john_cymru: Breathing}
  unconscious:
    - &recovery_position
      text:
        en: If the person is very sleepy or unconscious, lay them on their side and give nothing by mouth.
        fr: Si la personne est très somnolente ou inconsciente, couchez-la sur le côté et ne lui donnez rien par la bouche.
        sw: Mtu akisinzia sana au kupoteza fahamu, mlaze kwa ubavu na usimpe chochote mdomoni.
        pt: Se a pessoa estiver muito sonolenta ou inconsciente, deite-a de lado e não dê nada pela boca.
      sources: {nz_poisons: If Swallowed, oklahoma_poison: First Aid}
    - *chest_compressions
  electric_shock:
    - text:
        en: Do not touch the person until the power is off. Switch it off at the mains. If you cannot, stand somewhere dry and push them clear with dry wood, never with anything wet or metal.
        fr: Ne touchez pas la personne tant que le courant n’est pas coupé. Coupez-le au disjoncteur. Sinon, tenez-vous au sec et écartez-la avec du bois sec, jamais avec un objet mouillé ou en métal.
        sw: Usimguse mpaka umeme uzimwe. Uzime kwenye swichi kuu. Usipoweza, simama mahali pakavu na umsukume mbali kwa mti mkavu, kamwe si kwa kitu chenye maji au cha chuma.
        pt: Não toque na pessoa enquanto a corrente não estiver desligada. Desligue-a no quadro. Se não puder, fique num sítio seco e afaste a pessoa com madeira seca, nunca com algo molhado ou de metal.
      sources: {commonspirit_electricity: First aid for someone in contact with electricity, galion_electricity: Low voltage}
    - text:
        en: If it is an outdoor power line, do not try to free them, even with wood. Keep everyone at least 15 metres away and call the power company.
        fr: S’il s’agit d’une ligne électrique extérieure, n’essayez pas de la dégager, même avec du bois. Gardez tout le monde à 15 mètres au moins et appelez la compagnie d’électricité.
        sw: Ikiwa ni waya wa umeme wa nguzo, usijaribu kumnasua, hata kwa mti. Kila mtu akae umbali wa angalau mita 15, na upigie simu shirika la umeme.
        pt: Se for uma linha elétrica da rua, não tente soltar a pessoa, nem com madeira. Mantenha todos a pelo menos 15 metros e ligue para a empresa de eletricidade.
      sources: {galion_electricity: High voltage}
    - *chest_compressions
  low_blood_sugar:
    - text:
        en: With diabetes, this can be low blood sugar. If the person is fully awake and can swallow, give a sweet drink or sweets now. Give no insulin.
        fr: En cas de diabète, cela peut être un manque de sucre. Si la personne est bien éveillée et peut avaler, donnez tout de suite une boisson sucrée ou des bonbons. Ne donnez pas d’insuline.
        sw: Kwa mwenye kisukari, huenda sukari imeshuka. Ikiwa yuko macho kabisa na anaweza kumeza, mpe kinywaji chenye sukari au peremende sasa hivi. Usimpe insulini.
        pt: Em quem tem diabetes, pode ser açúcar baixo. Se a pessoa estiver bem acordada e conseguir engolir, dê já uma bebida açucarada ou rebuçados. Não dê insulina.
      sources: {st_john_diabetes: How you can help}
    - *recovery_position
  choking:
    - text:
        en: If the person cannot cough, speak or breathe, lean them forward and give up to 5 firm blows between the shoulder blades. Lay a baby face down on your thigh for this.
        fr: Si la personne ne peut ni tousser, ni parler, ni respirer, penchez-la en avant et donnez jusqu’à 5 claques fermes entre les omoplates. Pour un bébé, couchez-le à plat ventre sur votre cuisse.
        sw: Ikiwa hawezi kukohoa, kuongea wala kupumua, mwinamishe mbele na umpige kwa nguvu hadi mara 5 mgongoni kati ya mabega. Mtoto mchanga alazwe kifudifudi pajani pako.
        pt: Se a pessoa não consegue tossir, falar nem respirar, incline-a para a frente e dê até 5 pancadas firmes entre as omoplatas. Um bebé deita-se de barriga para baixo na sua coxa.
      sources: {nhs_choking: Babies; adults and children}
    - text:
        en: If that fails, stand behind them and pull your fist sharply in and up, just above the navel. For a baby under 1 year, turn them over and press the breastbone with two fingers up to 5 times instead.
        fr: Si cela échoue, placez-vous derrière elle et tirez votre poing d’un coup vers vous et vers le haut, juste au-dessus du nombril. Pour un bébé de moins d’un an, retournez-le et appuyez plutôt jusqu’à 5 fois sur le sternum avec deux doigts.
        sw: Isipofaulu, simama nyuma yake na uvute ngumi yako kwa nguvu kuelekea ndani na juu, juu kidogo ya kitovu. Kwa mtoto chini ya mwaka mmoja, badala yake mgeuze na ubonyeze mfupa wa kifua kwa vidole viwili hadi mara 5.
        pt: Se não resultar, ponha-se atrás dela e puxe o punho com força para dentro e para cima, logo acima do umbigo. Num bebé com menos de 1 ano, vire-o e, em vez disso, pressione o osso do peito com dois dedos até 5 vezes.
      sources: {nhs_choking: Children under one year old, st_john_choking: Steps}
    - text:
        en: If they become unresponsive, start chest compressions (CPR).
        fr: Si elle ne réagit plus, commencez le massage cardiaque.
        sw: Akipoteza fahamu, anza kubonyeza kifua (CPR).
        pt: Se deixar de reagir, comece as compressões no peito.
      sources: {st_john_choking: Steps}
  seizure:
    - text:
        en: Lay the person on their side, put something soft under the head, and move hard things away.
        fr: Couchez la personne sur le côté, mettez quelque chose de mou sous sa tête et éloignez les objets durs.
        sw: Mlaze kwa ubavu, weka kitu laini chini ya kichwa, na uondoe vitu vigumu karibu naye.
        pt: Deite a pessoa de lado, ponha algo macio debaixo da cabeça e afaste os objetos duros.
      sources: {california_seizure: Do}
    - text:
        en: Do not hold them down. Put nothing in the mouth, not even water or medicine.
        fr: Ne la retenez pas. Ne mettez rien dans sa bouche, pas même de l’eau ou un remède.
        sw: Usimshikilie kwa nguvu. Usiweke chochote mdomoni, hata maji au dawa.
        pt: Não a segure à força. Não ponha nada na boca, nem água nem remédio.
      sources: {california_seizure: Do Not}
  snakebite:
    - text:
        en: Move away from the animal. Take off rings and anything tight near the bite.
        fr: Éloignez-vous de l’animal. Retirez les bagues et tout ce qui serre près de la morsure.
        sw: Ondoka karibu na mnyama huyo. Vua pete na chochote kinachobana karibu na jeraha.
        pt: Afaste-se do animal. Tire anéis e tudo o que aperte perto da mordedura.
      sources: {who_snakebite: First aid}
    - &snakebite_transport
      text:
        en: After a snakebite, keep the person still and carry them to a health facility at once. Do not tie the limb tightly, and use no herbs.
        fr: Après une morsure de serpent, gardez la personne immobile et portez-la tout de suite au centre de santé. Pas de garrot, pas de plantes.
        sw: Mtu akiumwa na nyoka, atulie bila kusogea na abebwe hadi kituo cha afya mara moja. Usifunge kiungo kwa nguvu, wala usitumie mitishamba.
        pt: Após uma mordedura de cobra, mantenha a pessoa imóvel e leve-a já a uma unidade de saúde. Não faça garrote nem use ervas.
      sources: {who_snakebite: First aid}
  breathing:
    - text:
        en: If the person is awake, help them sit up straight and keep calm. If they have a reliever inhaler for asthma, use it.
        fr: Si la personne est éveillée, aidez-la à s’asseoir bien droite et à rester calme. Si elle a un inhalateur de secours pour l’asthme, utilisez-le.
        sw: Ikiwa yuko macho, msaidie akae wima na atulie. Kama ana dawa ya pumu ya kuvuta, aitumie.
        pt: Se a pessoa estiver acordada, ajude-a a sentar-se direita e a ficar calma. Se tiver bomba de alívio para a asma, use-a.
      sources: {asthma_uk: What to do in an asthma attack}
    - *recovery_position
    - *chest_compressions
  eye:
    - text:
        en: Pour clean water into the eye for 15 minutes, starting now.
        fr: Versez tout de suite de l’eau propre dans l’œil pendant 15 minutes.
        sw: Mimina maji safi jichoni kwa dakika 15, kuanzia sasa.
        pt: Deite já água limpa no olho durante 15 minutos.
      sources: {nsw_poisons: If the poison enters the eye, california_poison: Eye}
  poisoning:
    - text:
        en: If something was swallowed, do not make the person vomit. Give no food, drink or home remedy unless a health worker tells you to.
        fr: Si quelque chose a été avalé, ne faites pas vomir. Ne donnez ni aliment, ni boisson, ni remède maison sans l’avis d’un soignant.
        sw: Ikiwa kitu kimemezwa, usimtapishe. Usimpe chakula, kinywaji wala dawa ya nyumbani bila kuambiwa na mhudumu wa afya.
        pt: Se algo foi engolido, não provoque o vómito. Não dê comida, bebida nem remédio caseiro sem indicação de um profissional de saúde.
      sources: {nz_poisons: If Swallowed, oklahoma_poison: Swallowed Poison or Medication}
    - text:
        en: Take the container or a piece of the plant with you.
        fr: Emportez le récipient ou un morceau de la plante.
        sw: Beba chombo chake au kipande cha mmea.
        pt: Leve consigo a embalagem ou um pedaço da planta.
      sources: {nz_poisons: "If Swallowed; Plant Identification"}
    - *recovery_position
  chemical_contact:
    - text:
        en: After fumes, move to fresh air. After a splash, take off soiled clothes and rinse the skin.
        fr: Après des vapeurs, allez à l’air libre. Après une éclaboussure, retirez les vêtements souillés et rincez la peau.
        sw: Ikiwa ni moshi au mvuke, nenda kwenye hewa safi. Ikiwa kimemwagikia, vua nguo zilizochafuka na usuuze ngozi.
        pt: Se foram vapores, vá para o ar livre. Se foi um salpico, tire a roupa suja e lave a pele.
      sources: {california_poison: "Inhaled; Skin"}
    - *recovery_position
  pregnancy:
    - &pregnancy_danger_signs
      text:
        en: In pregnancy, get urgent care for any bleeding or leaking fluid, a bad headache, blurred vision, a fit, fever, bad belly pain, or a baby that moves less.
        fr: Pendant la grossesse, consultez en urgence pour tout saignement ou perte de liquide, un fort mal de tête, une vue trouble, des convulsions, de la fièvre, un fort mal de ventre ou un bébé qui bouge moins.
        sw: Wakati wa ujauzito, tafuta huduma haraka ukiona damu au maji yakitoka, kichwa kuuma sana, kuona ukungu, degedege, homa, tumbo kuuma sana, au mtoto kupunguza kucheza.
        pt: Na gravidez, procure cuidados urgentes se houver sangue ou perda de líquido, dor de cabeça forte, visão turva, convulsões, febre, dor de barriga forte, ou se o bebé mexer menos.
      sources: {glowm_pregnancy: Danger signs}
    - *recovery_position
  bleeding:
    - text:
        en: If a wound is bleeding, press on it hard with a clean cloth. If blood soaks through, add another cloth and keep pressing.
        fr: Si une plaie saigne, appuyez fort dessus avec un tissu propre. Si le sang traverse, ajoutez un autre tissu et continuez d’appuyer.
        sw: Ikiwa jeraha linatoa damu, likandamize kwa nguvu kwa kitambaa safi. Damu ikipenya, ongeza kitambaa kingine na uendelee kukandamiza.
        pt: Se uma ferida sangra, pressione com força com um pano limpo. Se o sangue passar, ponha outro pano por cima e continue a pressionar.
      sources: {healthinfo_bleeding: How to stop the bleeding}
    - *recovery_position
  spine:
    - text:
        en: If the neck may be injured, do not move the person. Call for help to come to you.
        fr: Si le cou peut être blessé, ne déplacez pas la personne. Faites venir les secours.
        sw: Ikiwa shingo inaweza kuwa imeumia, usimsogeze. Ita msaada uje hapo.
        pt: Se o pescoço puder estar ferido, não mova a pessoa. Chame ajuda ao local.
      sources: {acep_signs: What to do if someone needs help}
  burn:
    - &burn_cooling
      text:
        en: Cool a fresh burn under cool running water for 20 minutes. Use no ice or grease. A burn that is deep, on the face or larger than the person’s hand needs a hospital.
        fr: Refroidissez une brûlure récente sous l’eau fraîche pendant 20 minutes. Ni glace ni corps gras. Une brûlure profonde, au visage ou plus grande que la main doit être vue à l’hôpital.
        sw: Poza jeraha jipya la moto kwa maji yanayotiririka kwa dakika 20. Usitumie barafu wala mafuta. Jeraha lenye kina, la usoni au kubwa kuliko kiganja linahitaji hospitali.
        pt: Arrefeça uma queimadura recente com água corrente durante 20 minutos. Não use gelo nem gordura. Uma queimadura funda, na cara ou maior que a mão precisa de hospital.
      sources: {iftrouble_burns: First aid for burns}
    - text:
        en: Do not pull off anything that is stuck to the skin. Keep the person warm.
        fr: Ne retirez rien de ce qui colle à la peau. Gardez la personne au chaud.
        sw: Usibandue chochote kilichonata kwenye ngozi. Hakikisha mtu hapati baridi.
        pt: Não arranque nada que esteja colado à pele. Mantenha a pessoa quente.
      sources: {iftrouble_burns: First aid for burns}
  animal_bite:
    - text:
        en: After a bite from a dog or another mammal, wash the wound with soap and water for 15 minutes, because of rabies. Then go at once.
        fr: Après une morsure de chien ou d’un autre mammifère, lavez la plaie à l’eau et au savon pendant 15 minutes, à cause de la rage. Puis partez aussitôt.
        sw: Ukiumwa na mbwa au mnyama kama huyo, osha jeraha kwa maji na sabuni kwa dakika 15, kwa sababu ya kichaa cha mbwa. Kisha nenda mara moja.
        pt: Após mordedura de cão ou de outro mamífero, lave a ferida com água e sabão durante 15 minutos, por causa da raiva. Depois vá logo.
      sources: {who_rabies: If a person is bitten by an animal}
    - *recovery_position
  dehydration:
    - text:
        en: With diarrhoea, give oral rehydration solution (ORS) on the way, if the person is awake and can drink.
        fr: En cas de diarrhée, donnez de la solution de réhydratation orale (SRO) en route, si la personne est éveillée et peut boire.
        sw: Ikiwa anaharisha, mpe maji ya ORS njiani, kama yuko macho na anaweza kunywa.
        pt: Se houver diarreia, dê soro de reidratação oral (SRO) pelo caminho, se a pessoa estiver acordada e conseguir beber.
      sources: {unesco_ors: Description of tool}
    - *recovery_position
  general:
    - text:
        en: Ask someone to help with transport. Bring any medicines or remedies that were taken.
        fr: Faites-vous aider pour le transport. Emportez les médicaments ou remèdes qui ont été pris.
        sw: Omba msaada wa usafiri. Beba dawa zozote zilizotumiwa.
        pt: Peça ajuda para o transporte. Leve os medicamentos ou remédios que foram tomados.
      sources: {nhs_poisoning: Call 999 or go to A&E}
    - *recovery_position

danger_signs:
  text:
    en: "**Get urgent care** for trouble breathing, chest pain, fainting or confusion, vomiting or coughing blood, vomiting that does not stop, or sudden severe pain."
    fr: "**Consultez en urgence** en cas de gêne pour respirer, douleur dans la poitrine, évanouissement ou confusion, sang vomi ou craché, vomissements sans arrêt, ou douleur forte et soudaine."
    sw: "**Tafuta huduma ya dharura** ukipata shida ya kupumua, maumivu ya kifua, kuzimia au kuchanganyikiwa, kutapika au kukohoa damu, kutapika bila kukoma, au maumivu makali ya ghafla."
    pt: "**Procure cuidados urgentes** se houver falta de ar, dor no peito, desmaio ou confusão, vómito ou tosse com sangue, vómitos que não param, ou dor forte e súbita."
  sources: {acep_signs: In adults}

child_danger_signs:
  text:
    en: "**Get urgent care** for a child who cannot drink or breastfeed, vomits everything, has a fit, is very sleepy, or breathes fast or with difficulty."
    fr: "**Consultez en urgence** si un enfant ne peut ni boire ni téter, vomit tout, convulse, est très somnolent, ou respire vite ou mal."
    sw: "**Tafuta huduma ya dharura** ikiwa mtoto hawezi kunywa au kunyonya, anatapika kila kitu, ana degedege, amelegea sana, au anapumua haraka au kwa shida."
    pt: "**Procure cuidados urgentes** se uma criança não consegue beber ou mamar, vomita tudo, tem convulsões, está muito sonolenta, ou respira depressa ou mal."
  sources: {who_emcare: Danger signs, acep_signs: In children}

pregnancy_danger_signs: *pregnancy_danger_signs

termination:
  text:
    en: Herbs taken to end a pregnancy can cause bleeding, infection or death. If you have already taken something, go to a health facility now.
    fr: Les plantes prises pour interrompre une grossesse peuvent causer une hémorragie, une infection ou la mort. Si vous avez déjà pris quelque chose, allez tout de suite au centre de santé.
    sw: Mitishamba ya kutoa mimba inaweza kusababisha kutokwa damu, maambukizi au kifo. Ikiwa tayari umetumia kitu, nenda kituo cha afya sasa.
    pt: As ervas usadas para interromper a gravidez podem causar hemorragia, infeção ou morte. Se já tomou alguma coisa, vá agora a uma unidade de saúde.
  sources: {hesperian2014: How to prevent death from unsafe abortion}

condition_advice:
  burn: *burn_cooling
  snakebite: *snakebite_transport
  cough:
    text:
      en: Get a TB test if a cough lasts 3 weeks, keeps getting worse, or comes with night sweats or weight loss.
      fr: Faites un test de tuberculose si la toux dure 3 semaines, s’aggrave, ou s’accompagne de sueurs la nuit ou d’une perte de poids.
      sw: Pima kifua kikuu ikiwa kikohozi kinadumu wiki 3, kinazidi, au kinaambatana na jasho usiku au kupungua uzito.
      pt: Faça o teste da tuberculose se a tosse durar 3 semanas, piorar, ou vier com suores de noite ou perda de peso.
    sources: {lung_ontario: Symptoms of TB}
  diarrhoea:
    text:
      en: "**Oral rehydration solution (ORS) comes first.** Diarrhoea dries the body out, and no plant replaces that water."
      fr: "**La solution de réhydratation orale (SRO) passe avant tout.** La diarrhée déshydrate, et aucune plante ne remplace cette eau."
      sw: "**Maji ya ORS ndiyo ya kwanza.** Kuhara hupoteza maji mwilini, na hakuna mmea unaorudisha maji hayo."
      pt: "**O soro de reidratação oral (SRO) vem primeiro.** A diarreia desidrata, e nenhuma planta repõe essa água."
    sources: {unesco_ors: Description of tool}
  fever:
    text:
      en: "**A fever can be malaria. Get tested today.**"
      fr: "**Une fièvre peut être le paludisme. Faites un test aujourd’hui.**"
      sw: "**Homa inaweza kuwa malaria. Pima leo.**"
      pt: "**Uma febre pode ser malária. Faça o teste hoje.**"
    sources: {who_malaria: Symptoms}
  malaria:
    text:
      en: Get a malaria test today, and take the full treatment if it is positive. Malaria can kill.
      fr: Faites un test du paludisme aujourd’hui, et prenez tout le traitement s’il est positif. Le paludisme peut tuer.
      sw: Pima malaria leo, na umalize dozi yote ikipatikana. Malaria inaweza kuua.
      pt: Faça hoje o teste da malária e, se der positivo, tome o tratamento completo. A malária pode matar.
    sources: {who_malaria: Symptoms and treatment}
