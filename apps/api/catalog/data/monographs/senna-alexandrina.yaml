scientific_name: Senna alexandrina
family: Fabaceae
synonyms: [Cassia senna, Cassia angustifolia, Cassia acutifolia]
regions: [north, west, east]
local_names:
  en:
    senna: who_v1
    Alexandrian senna: usda_plants
  fr:
    séné: unverified
    séné d'Alexandrie: unverified
  sw:
    sanamaki: unverified
  pt:
    sene: unverified
  ar:
    sana makki: unverified
    senna makki: who_v1
  ha:
    filasko: unverified
  so:
    salamaki: unverified
summary:
  en: Senna leaves and pods are a proven laxative for a short spell of constipation. They are not for daily use, and never for belly pain of unknown cause.
  fr: Les feuilles et les gousses de séné sont un laxatif reconnu pour une constipation passagère. Elles ne se prennent pas tous les jours, et jamais en cas de mal de ventre de cause inconnue.
  sw: Majani na maganda ya sanamaki ni dawa iliyothibitishwa ya kufunga choo kwa muda mfupi. Si ya kutumia kila siku, na kamwe si kwa maumivu ya tumbo yasiyojulikana chanzo.
  pt: As folhas e as vagens de sene são um laxante comprovado para a prisão de ventre passageira. Não são para uso diário, e nunca para dor de barriga de causa desconhecida.
features:
  en: A low shrub of dry country, usually about 1 m tall. Each leaf has 4 to 8 pairs of narrow, pointed, pale green leaflets. Upright clusters of yellow flowers give flat, broad, papery pods that curve slightly.
  fr: Arbrisseau des régions sèches, d’environ 1 m. Chaque feuille porte 4 à 8 paires de folioles étroites, pointues, vert pâle. Les grappes dressées de fleurs jaunes donnent des gousses plates, larges, fines comme du papier et un peu courbes.
  sw: Kichaka kifupi cha maeneo makavu, kama mita 1. Kila jani lina jozi 4 hadi 8 za vijani vyembamba vya kijani hafifu vyenye ncha. Maua ya njano huzaa maganda bapa, mapana, membamba kama karatasi na yaliyopinda kidogo.
  pt: Arbusto baixo de zonas secas, com cerca de 1 m. Cada folha tem 4 a 8 pares de folíolos estreitos, pontiagudos, verde-claros. Cachos de flores amarelas dão vagens achatadas, largas, finas como papel e um pouco curvas.
similar_species:
  - scientific_name: Senna occidentalis
    difference:
      en: Coffee senna has wider, darker leaflets that smell bad, and long thin pods that point upwards. Its seeds have killed children.
      fr: Le faux kinkéliba a des folioles plus larges, plus sombres et malodorantes, et de longues gousses minces dressées. Ses graines ont tué des enfants.
      sw: Mnukauvundo una vijani vipana zaidi, vya kijani kibichi na vinavyonuka vibaya, na maganda marefu membamba yanayoelekea juu. Mbegu zake zimeua watoto.
      pt: O fedegoso tem folíolos mais largos, escuros e malcheirosos, e vagens compridas e finas viradas para cima. As suas sementes já mataram crianças.
toxicity: caution
hazards:
  - text:
      en: Senna can cause cramps. Long use makes the bowel depend on it and drains water and potassium, which can upset the heart and muscles. Liver damage has been reported after long misuse.
      fr: Le séné peut donner des crampes. Un usage prolongé rend l’intestin dépendant et fait perdre eau et potassium, ce qui peut troubler le cœur et les muscles. Une atteinte du foie a été signalée après un long abus.
      sw: Sanamaki inaweza kusokota tumbo. Matumizi ya muda mrefu hufanya utumbo uitegemee na hupoteza maji na potasiamu, jambo linaloweza kuathiri moyo na misuli. Madhara ya ini yameripotiwa baada ya matumizi mabaya ya muda mrefu.
      pt: O sene pode causar cólicas. O uso prolongado vicia o intestino e faz perder água e potássio, o que pode afetar o coração e os músculos. Foi relatada lesão do fígado após abuso prolongado.
    sources:
      who_v1: 'Folium Sennae: Warnings; Adverse reactions'
  - text:
      en: Do not take it if you have belly pain, nausea, vomiting or long-standing constipation. Bleeding from the anus, or no stool after taking it, needs a doctor.
      fr: N’en prenez pas en cas de mal de ventre, de nausées, de vomissements ou de constipation chronique. Un saignement par l’anus, ou l’absence de selles après la prise, impose de voir un médecin.
      sw: Usiitumie ukiwa na maumivu ya tumbo, kichefuchefu, kutapika au kufunga choo kwa muda mrefu. Kutokwa damu njia ya haja kubwa, au kukosa choo baada ya kuitumia, kunahitaji daktari.
      pt: Não tome se tiver dor de barriga, náuseas, vómitos ou prisão de ventre crónica. Sangrar pelo ânus, ou não evacuar depois de o tomar, exige um médico.
    sources:
      who_v1: 'Folium Sennae: Warnings; Contraindications'
uses:
  - conditions: [constipation]
    parts: [leaf, fruit]
    evidence: clinical_data
    text:
      en: Studies in people support both the leaf and the pod for occasional constipation, taken for a short time only.
      fr: Des études chez l’humain appuient la feuille comme la gousse contre la constipation occasionnelle, sur une courte durée seulement.
      sw: Tafiti kwa watu zinaunga mkono majani na maganda kwa kufunga choo kwa mara moja moja, yakitumiwa kwa muda mfupi tu.
      pt: Estudos em pessoas apoiam a folha e a vagem na prisão de ventre ocasional, só por pouco tempo.
    sources:
      who_v1: 'Folium Sennae: Medicinal uses; Fructus Sennae: Medicinal uses'
  - conditions: [wound, skin_complaints]
    parts: [leaf]
    evidence: traditional
    text:
      en: Folk medicine also uses the leaf to dress wounds and for skin diseases.
      fr: La médecine populaire emploie aussi la feuille pour panser les plaies et contre les maladies de peau.
      sw: Tiba za jadi hutumia majani pia kufunga vidonda na kwa magonjwa ya ngozi.
      pt: A medicina popular também usa a folha em pensos de feridas e em doenças da pele.
    sources:
      who_v1: 'Folium Sennae: Medicinal uses'
preparations:
  - conditions: [constipation]
    part: leaf
    method: powder
    route: internal
    text:
      en: The leaf is ground to a powder and taken at bedtime.
      fr: La feuille est réduite en poudre et se prend au coucher.
      sw: Majani husagwa kuwa unga na kutumiwa wakati wa kulala.
      pt: A folha é moída em pó e tomada ao deitar.
    sources:
      who_v1: 'Folium Sennae: Posology'
doses:
  - conditions: [constipation]
    part: leaf
    route: internal
    text:
      en: Take 1 to 2 g of powdered leaf, or of powdered pod, by mouth once a day at bedtime. Use the smallest amount that gives a soft stool. Do not take it for more than 1 week, and see a health worker if there is no stool after 3 days.
      fr: Prenez 1 à 2 g de poudre de feuille, ou de gousse, par la bouche, une fois par jour au coucher. Gardez la plus petite quantité qui donne des selles molles. N'en prenez pas plus de 1 semaine, et consultez s'il n'y a pas de selles après 3 jours.
      sw: Meza gramu 1 hadi 2 za unga wa majani, au wa maganda, mara moja kwa siku wakati wa kulala. Tumia kiasi kidogo kabisa kinacholainisha choo. Usitumie zaidi ya wiki 1, na umwone mhudumu wa afya usipopata choo baada ya siku 3.
      pt: Tome 1 a 2 g de pó de folha, ou de vagem, pela boca, uma vez por dia ao deitar. Use a menor quantidade que amoleça as fezes. Não tome por mais de 1 semana, e procure um profissional de saúde se não evacuar ao fim de 3 dias.
    sources:
      who_v1: 'Folium Sennae: Posology; Warnings; Fructus Sennae: Posology'
      senna_smpc: Section 4.2
contraindications:
  - topic: pregnancy
    level: caution
    note:
      en: Only to be considered when a change of diet and fibre laxatives have not worked.
      fr: À n’envisager que si un changement d’alimentation et les laxatifs à base de fibres ont échoué.
      sw: Ifikiriwe tu ikiwa kubadili chakula na dawa za nyuzinyuzi hazijasaidia.
      pt: Só a considerar quando mudar a alimentação e os laxantes de fibra não resultaram.
    sources:
      who_v1: 'Folium Sennae: Pregnancy'
  - topic: breastfeeding
    level: contraindicated
    sources:
      who_v1: 'Folium Sennae: Nursing mothers'
  - topic: children
    level: contraindicated
    under_age_years: 12
    sources:
      who_v1: 'Folium Sennae: Contraindications'
      senna_smpc: Section 4.2
  - topic: bowel_obstruction
    level: contraindicated
    sources:
      who_v1: 'Folium Sennae: Contraindications'
  - topic: dehydration
    level: contraindicated
    sources:
      who_v1: 'Folium Sennae: Contraindications'
  - topic: inflammatory_bowel_disease
    level: contraindicated
    sources:
      who_v1: 'Folium Sennae: Contraindications'
  - topic: undiagnosed_abdominal_pain
    level: contraindicated
    sources:
      who_v1: 'Folium Sennae: Contraindications'
interactions:
  - drug_class: cardiac_glycosides
    effect: possible_interaction
    text:
      en: Loss of potassium can make digoxin act too strongly on the heart.
      fr: La perte de potassium peut rendre la digoxine trop forte pour le cœur.
      sw: Kupoteza potasiamu kunaweza kufanya digoxin iwe na nguvu kupita kiasi kwenye moyo.
      pt: A perda de potássio pode tornar a digoxina forte demais para o coração.
    sources:
      who_v1: 'Folium Sennae: Drug interactions'
  - drug_class: antiarrhythmics
    effect: possible_interaction
    text:
      en: After long use, low potassium can strengthen heart rhythm medicines such as quinidine.
      fr: Après un usage prolongé, le manque de potassium peut renforcer les médicaments du rythme cardiaque comme la quinidine.
      sw: Baada ya matumizi marefu, upungufu wa potasiamu unaweza kuongeza nguvu ya dawa za mapigo ya moyo kama quinidine.
      pt: Após uso prolongado, a falta de potássio pode reforçar medicamentos do ritmo cardíaco como a quinidina.
    sources:
      who_v1: 'Folium Sennae: Drug interactions'
  - drug_class: diuretics
    effect: possible_interaction
    text:
      en: These medicines can also drain potassium, so the loss is worse with senna.
      fr: Ces médicaments peuvent aussi faire perdre du potassium ; le séné aggrave cette perte.
      sw: Dawa hizi pia zinaweza kupunguza potasiamu, hivyo upungufu huzidi pamoja na sanamaki.
      pt: Estes medicamentos também podem fazer perder potássio, e o sene agrava essa perda.
    sources:
      who_v1: 'Folium Sennae: Drug interactions'
  - drug_class: corticosteroids
    effect: possible_interaction
    text:
      en: These medicines can also drain potassium, so the loss is worse with senna.
      fr: Ces médicaments peuvent aussi faire perdre du potassium ; le séné aggrave cette perte.
      sw: Dawa hizi pia zinaweza kupunguza potasiamu, hivyo upungufu huzidi pamoja na sanamaki.
      pt: Estes medicamentos também podem fazer perder potássio, e o sene agrava essa perda.
    sources:
      who_v1: 'Folium Sennae: Drug interactions'
  - drug_class: oral_medicines
    effect: possible_interaction
    text:
      en: Senna speeds up the bowel, so less of a swallowed medicine may be absorbed.
      fr: 'Le séné accélère le transit : un médicament avalé peut être moins bien absorbé.'
      sw: Sanamaki huharakisha utumbo, hivyo dawa iliyomezwa inaweza kufyonzwa kidogo.
      pt: O sene acelera o intestino, por isso um medicamento engolido pode ser menos absorvido.
    sources:
      who_v1: 'Folium Sennae: Drug interactions'
literature:
  senna_smpc:
    short_name: UK senna tablet label
    citation: Senna 7.5 mg Tablets 12 Years Plus (powdered senna pods). Summary of product characteristics, United Kingdom.
    url: https://patient-info.co.uk/senna-7-5-mg-tablets-12-years-plus-85826/summary-of-medicine-characteristics
review:
  status: model_written
