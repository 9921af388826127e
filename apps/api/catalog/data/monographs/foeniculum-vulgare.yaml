scientific_name: Foeniculum vulgare
family: Apiaceae
regions: [north, east, southern]
local_names:
  en:
    fennel: pfaf
    sweet fennel: pfaf
  fr:
    fenouil: wiktionary2023
  sw:
    shamari: unverified
  pt:
    funcho: wikidata2016
    erva-doce: who_v3
  af:
    vinkel: wikidata2016
  ar:
    besbas: unverified
    shamar: who_v3
    nafaa: unverified
  am:
    ensilal: unverified
  zu:
    imboziso: who_v3
summary:
  en: Fennel seed tea is used for wind, cramps and coughs. Wild fennel can be confused with deadly
    hemlock, and fennel oil can cause fits.
  fr: La tisane de graines de fenouil s'emploie contre les gaz, les crampes et la toux. Le fenouil
    sauvage peut être confondu avec la ciguë, mortelle, et son huile peut provoquer des convulsions.
  sw: Chai ya mbegu za shamari hutumiwa kwa gesi, tumbo kusokota na kikohozi. Shamari ya porini inaweza
    kuchanganywa na hemloki yenye sumu ya kuua, na mafuta yake yanaweza kuleta degedege.
  pt: O chá de sementes de funcho usa-se para gases, cólicas e tosse. O funcho bravo pode confundir-se
    com a cicuta, mortal, e o seu óleo pode causar convulsões.
features:
  en: A hairless, blue-green herb up to 2 m tall, with leaves as fine as threads. Tiny yellow flowers
    form flat, umbrella-shaped heads. The whole plant and its ribbed seeds smell of aniseed.
  fr: Herbe vert bleuté, sans poils, atteignant 2 m, aux feuilles fines comme des fils. De minuscules
    fleurs jaunes forment des ombelles plates. Toute la plante et ses graines côtelées sentent l'anis.
  sw: Mmea wa kijani-buluu usio na manyoya, wa hadi mita 2, wenye majani membamba kama nyuzi. Maua
    madogo ya njano hujipanga kama mwavuli. Mmea mzima na mbegu zake zenye mistari zina harufu tamu.
  pt: Erva verde-azulada, sem pelos, até 2 m, com folhas finas como fios. As flores miúdas e amarelas
    formam cabeças em guarda-chuva. Toda a planta e as sementes estriadas cheiram a anis.
similar_species:
  - scientific_name: Conium maculatum
    difference:
      en: Deadly hemlock has white flowers, purple blotches on its stem, fern-like leaves and a bad
        smell. Fennel has yellow flowers and thread-like leaves.
      fr: La ciguë, mortelle, a des fleurs blanches, une tige tachée de pourpre, des feuilles de fougère
        et une mauvaise odeur. Le fenouil a des fleurs jaunes et des feuilles en fils.
      sw: Hemloki, yenye sumu ya kuua, ina maua meupe, madoa ya zambarau kwenye shina, majani mapana
        zaidi na harufu mbaya. Shamari ina maua ya njano na majani kama nyuzi.
      pt: A cicuta, mortal, tem flores brancas, manchas roxas no caule, folhas de feto e mau cheiro.
        O funcho tem flores amarelas e folhas em fios.
toxicity: caution
hazards:
  - text:
      en: Swallowing the oil can cause vomiting, fits and fluid in the lungs. In a young child it
        can close the throat.
      fr: Avaler l'huile peut causer vomissements, convulsions et eau dans les poumons. Chez un jeune
        enfant, elle peut fermer la gorge.
      sw: Kumeza mafuta yake kunaweza kuleta kutapika, degedege na maji kwenye mapafu. Kwa mtoto mdogo
        yanaweza kuziba koo.
      pt: Engolir o óleo pode causar vómitos, convulsões e líquido nos pulmões. Numa criança pequena
        pode fechar a garganta.
    sources:
      pfaf: LatinName=Foeniculum+vulgare; known hazards
      who_v3: 'Fructus Foeniculi: Contraindications'
      tppt: P600
  - text:
      en: Fennel can make the skin burn or darken in strong sun. Rarely, it sets off a rash or asthma.
      fr: Le fenouil peut faire brûler ou foncer la peau au grand soleil. Rarement, il déclenche une
        éruption ou de l'asthme.
      sw: Shamari inaweza kufanya ngozi iungue au iwe nyeusi kwenye jua kali. Mara chache huleta vipele
        au pumu.
      pt: O funcho pode fazer a pele queimar ou escurecer ao sol forte. Raramente, provoca erupções
        ou asma.
    sources:
      pfaf: LatinName=Foeniculum+vulgare; known hazards
      anvisa: Foeniculum vulgare Miller, pp. 88-93
      who_v3: 'Fructus Foeniculi: Adverse reactions'
  - text:
      en: Avoid fennel remedies if you have heavy periods or too much of the hormone oestrogen.
      fr: Évitez les remèdes au fenouil en cas de règles abondantes ou d'excès d'œstrogènes.
      sw: Epuka dawa za mmea huu ukiwa na hedhi nyingi au homoni ya estrojeni iliyozidi.
      pt: Evite os remédios de funcho se tiver menstruação abundante ou excesso de estrogénio.
    sources:
      anvisa: Foeniculum vulgare Miller, pp. 88-93
uses:
  - conditions: [flatulence, indigestion, stomach_pain]
    parts: [seed]
    evidence: official_monograph
    text:
      en: The seeds are used for bloating, wind and mild gut cramps.
      fr: Les graines s'emploient contre les ballonnements, les gaz et les coliques légères.
      sw: Mbegu hutumiwa kwa tumbo kujaa, gesi na tumbo kusokota kidogo.
      pt: As sementes usam-se para barriga inchada, gases e cólicas ligeiras.
    sources:
      who_v3: 'Fructus Foeniculi: Medicinal uses'
      anvisa: Foeniculum vulgare Miller, pp. 88-93
  - conditions: [menstrual_pain, cough]
    parts: [seed]
    evidence: official_monograph
    text:
      en: The seeds are taken for mild period pain, and to loosen the cough of a cold.
      fr: On prend les graines contre les règles un peu douloureuses et pour dégager la toux du rhume.
      sw: Mbegu hutumiwa kwa maumivu madogo ya hedhi, na kulainisha kikohozi cha mafua.
      pt: As sementes tomam-se para dores menstruais ligeiras e para soltar a tosse da constipação.
    sources:
      who_v3: 'Fructus Foeniculi: Medicinal uses'
      anvisa: Foeniculum vulgare Miller, pp. 88-93
preparations:
  - conditions: [flatulence, stomach_pain, menstrual_pain, cough]
    part: seed
    method: infusion
    route: internal
    text:
      en: Crush the dried seeds just before use and steep them in hot water for 15 minutes.
      fr: Écrasez les graines sèches juste avant l'emploi et laissez-les infuser 15 minutes dans l'eau
        chaude.
      sw: Ponda mbegu kavu wakati wa kuzitumia, kisha ziloweke katika maji ya moto kwa dakika 15.
      pt: Esmague as sementes secas mesmo antes de usar e deixe-as 15 minutos em água quente.
    sources:
      anvisa: Foeniculum vulgare Miller, pp. 88-93
doses:
  - conditions: [flatulence, stomach_pain, menstrual_pain, cough]
    part: seed
    route: internal
    text:
      en: Drink a tea of 1.5 g of dried seed in 250 ml of water, 3 times a day. Never take more than
        7 g in a day, and stop after 2 weeks.
      fr: Buvez une tisane de 1,5 g de graines sèches dans 250 ml d'eau, 3 fois par jour. Ne dépassez
        jamais 7 g par jour et arrêtez après 2 semaines.
      sw: Kunywa chai ya gramu 1.5 za mbegu kavu katika mililita 250 za maji, mara 3 kwa siku. Usizidishe
        kamwe gramu 7 kwa siku, na uache baada ya wiki 2.
      pt: Beba um chá de 1,5 g de semente seca em 250 ml de água, 3 vezes por dia. Nunca passe de
        7 g por dia e pare ao fim de 2 semanas.
    sources:
      anvisa: Foeniculum vulgare Miller, pp. 88-93, Fórmula 1 (p. 91)
      who_v3: 'Fructus Foeniculi: Posology'
contraindications:
  - topic: pregnancy
    level: contraindicated
    note:
      en: It has been used to end pregnancies.
      fr: La plante a été utilisée pour interrompre des grossesses.
      sw: Mmea huu umetumiwa kutoa mimba.
      pt: A planta tem sido usada para interromper a gravidez.
    sources:
      who_v3: 'Fructus Foeniculi: Contraindications'
      anvisa: Foeniculum vulgare Miller, pp. 88-93
      duke: ETHNO=205, 21676, 70047
  - topic: breastfeeding
    level: contraindicated
    sources:
      anvisa: Foeniculum vulgare Miller, pp. 88-93
  - topic: children
    level: contraindicated
    under_age_years: 4
    sources:
      anvisa: Foeniculum vulgare Miller, pp. 88-93
  - topic: seizure_history
    level: contraindicated
    sources:
      anvisa: Foeniculum vulgare Miller, pp. 88-93
  - topic: reflux
    level: contraindicated
    sources:
      anvisa: Foeniculum vulgare Miller, pp. 88-93
  - topic: allergy
    level: contraindicated
    note:
      en: This includes allergy to anise, celery, coriander, cumin or dill.
      fr: Cela comprend l'allergie à l'anis, au céleri, à la coriandre, au cumin ou à l'aneth.
      sw: Hii inajumuisha mzio wa anisi, seleri, giligilani, jira au dili.
      pt: Inclui a alergia ao anis, aipo, coentro, cominho ou endro.
    sources:
      who_v3: 'Fructus Foeniculi: Contraindications'
      anvisa: Foeniculum vulgare Miller, pp. 88-93
  - topic: liver_disease
    level: contraindicated
    sources:
      pfaf: LatinName=Foeniculum+vulgare; known hazards
review:
  status: model_written
