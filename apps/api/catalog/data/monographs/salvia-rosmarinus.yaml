scientific_name: Salvia rosmarinus
family: Lamiaceae
synonyms: [Rosmarinus officinalis]
regions: [north, east, southern]
local_names:
  en:
    rosemary: usda_plants
  fr:
    romarin: wiktionary2023
  sw:
    rozmari: unverified
  pt:
    alecrim: anvisa
  ar:
    iklil al-jabal: unverified
    azir: who_v4
    klil: unverified
  af:
    roosmaryn: unverified
summary:
  en: Rosemary is a kitchen herb whose tea eases indigestion. Large amounts and the essential oil
    are dangerous, above all in pregnancy.
  fr: Le romarin est une herbe de cuisine dont la tisane facilite la digestion. Les grandes quantités
    et l’huile essentielle sont dangereuses, surtout pendant la grossesse.
  sw: Rozmari ni kiungo cha jikoni ambacho chai yake hupunguza kuvimbiwa. Kiasi kikubwa na mafuta
    yake makali ni hatari, hasa wakati wa ujauzito.
  pt: O alecrim é uma erva de cozinha cujo chá alivia a má digestão. Grandes quantidades e o óleo
    essencial são perigosos, sobretudo na gravidez.
features:
  en: A woody, strongly scented shrub. Its stiff, needle-like leaves are dark green above and white
    beneath, with rolled edges. Small, two-lipped, pale blue flowers grow among the leaves.
  fr: Arbrisseau ligneux très parfumé. Ses feuilles raides, en aiguille, sont vert foncé dessus et
    blanches dessous, à bords enroulés. De petites fleurs bleu pâle à deux lèvres poussent entre les
    feuilles.
  sw: Kichaka kigumu chenye harufu kali. Majani yake kama sindano ni ya kijani kibichi juu na meupe
    chini, yenye kingo zilizojikunja. Maua madogo ya buluu hafifu huota kati ya majani.
  pt: Arbusto lenhoso e muito aromático. As folhas rijas, em agulha, são verde-escuras por cima e
    brancas por baixo, com as margens enroladas. Pequenas flores azul-claras, de dois lábios, nascem
    entre as folhas.
toxicity: caution
hazards:
  - text:
      en: Very large amounts can cause vomiting, spasms, coma and even death. The leaves and oil can
        cause a rash or an asthma attack, and tea at night may disturb sleep.
      fr: De très grandes quantités peuvent causer vomissements, spasmes, coma et même la mort. Les
        feuilles et l’huile peuvent déclencher une éruption ou une crise d’asthme, et la tisane du
        soir peut troubler le sommeil.
      sw: Kiasi kikubwa sana kinaweza kuleta kutapika, kukakamaa, kupoteza fahamu na hata kifo. Majani
        na mafuta vinaweza kuleta upele au pumu, na chai ya usiku inaweza kuvuruga usingizi.
      pt: Quantidades muito grandes podem causar vómitos, espasmos, coma e até a morte. As folhas
        e o óleo podem provocar erupções ou uma crise de asma, e o chá à noite pode perturbar o sono.
    sources:
      pfaf: LatinName=Rosmarinus+officinalis; Known hazards
      anvisa: Rosmarinus officinalis L., p. 170
      tppt: P551
uses:
  - conditions: [indigestion, flatulence]
    parts: [leaf]
    evidence: official_monograph
    text:
      en: The leaf is taken for indigestion, gas and mild cramps of the gut.
      fr: La feuille se prend contre la digestion difficile, les gaz et les petites crampes de l’intestin.
      sw: Majani hutumiwa kwa kuvimbiwa, gesi na msokoto mdogo wa tumbo.
      pt: A folha toma-se para a má digestão, os gases e as cólicas ligeiras.
    sources:
      who_v4: 'Folium Rosmarini: Medicinal uses'
      anvisa: Rosmarinus officinalis L., p. 170
  - conditions: [joint_pain]
    parts: [leaf]
    evidence: official_monograph
    text:
      en: On the skin, it is a supporting remedy for rheumatic aches.
      fr: Sur la peau, c’est un remède d’appoint contre les rhumatismes.
      sw: Kwenye ngozi, ni dawa ya kusaidia maumivu ya baridi yabisi.
      pt: Na pele, é um remédio de apoio nas dores reumáticas.
    sources:
      who_v4: 'Folium Rosmarini: Medicinal uses'
  - conditions: [headache, fatigue]
    parts: [leaf]
    evidence: traditional
    text:
      en: Tradition also uses it for headache and tiredness.
      fr: La tradition l’emploie aussi contre les maux de tête et la fatigue.
      sw: Kijadi hutumiwa pia kwa maumivu ya kichwa na uchovu.
      pt: A tradição também o usa para a dor de cabeça e o cansaço.
    sources:
      who_v4: 'Folium Rosmarini: Medicinal uses'
preparations:
  - conditions: [indigestion]
    part: leaf
    method: infusion
    route: internal
    text:
      en: Steep 1 to 2 g of dried leaf in 150 to 250 ml of hot water and wait 15 minutes.
      fr: Faites infuser 1 à 2 g de feuilles sèches dans 150 à 250 ml d’eau chaude et attendez 15
        minutes.
      sw: Loweka gramu 1 hadi 2 za majani makavu katika ml 150 hadi 250 za maji moto na usubiri dakika
        15.
      pt: Ponha 1 a 2 g de folha seca em 150 a 250 ml de água quente e espere 15 minutos.
    sources:
      anvisa: Rosmarinus officinalis L., p. 170
  - conditions: [joint_pain]
    part: leaf
    method: bath
    route: external
    text:
      en: Boil 50 g of the herb in 1 litre of water and add it to a full bath.
      fr: Faites bouillir 50 g de plante dans 1 litre d’eau et versez dans un bain complet.
      sw: Chemsha gramu 50 za mmea katika lita 1 ya maji na uongeze kwenye beseni kubwa la kuogea
        lililojaa.
      pt: Ferva 50 g da planta em 1 litro de água e junte a uma banheira cheia.
    sources:
      who_v4: 'Folium Rosmarini: Posology'
doses:
  - conditions: [indigestion]
    part: leaf
    route: internal
    text:
      en: Drink 150 to 250 ml of tea made with 1 to 2 g of dried leaf, 2 or 3 times a day between
        meals. See a doctor if you are no better after 2 weeks.
      fr: Buvez 150 à 250 ml de tisane faite avec 1 à 2 g de feuilles sèches, 2 ou 3 fois par jour
        entre les repas. Voyez un médecin si cela ne va pas mieux après 2 semaines.
      sw: Kunywa ml 150 hadi 250 za chai ya gramu 1 hadi 2 za majani makavu, mara 2 au 3 kwa siku
        kati ya milo. Mwone daktari usipopata nafuu baada ya wiki 2.
      pt: Beba 150 a 250 ml de chá feito com 1 a 2 g de folha seca, 2 ou 3 vezes por dia entre as
        refeições. Vá ao médico se não melhorar em 2 semanas.
    sources:
      anvisa: Rosmarinus officinalis L., p. 170
contraindications:
  - topic: pregnancy
    level: contraindicated
    note:
      en: In medicinal amounts it can bring on bleeding or cause abortion.
      fr: À dose de remède, il peut provoquer des saignements ou un avortement.
      sw: Kwa kiasi cha dawa inaweza kuleta damu au kuharibu mimba.
      pt: Em quantidade de remédio pode provocar sangramento ou aborto.
    sources:
      anvisa: Rosmarinus officinalis L., p. 170
      pfaf: LatinName=Rosmarinus+officinalis; Medicinal uses
      duke: ETHNO=267
  - topic: breastfeeding
    level: contraindicated
    sources:
      anvisa: Rosmarinus officinalis L., p. 170
    note:
      en: This concerns its use as a medicine.
      fr: Cela concerne son usage comme remède.
      sw: Hili linahusu matumizi yake kama dawa.
      pt: Refere-se ao seu uso como remédio.
  - topic: children
    level: contraindicated
    under_age_years: 12
    sources:
      anvisa: Rosmarinus officinalis L., p. 170
    note:
      en: This concerns its use as a medicine.
      fr: Cela concerne son usage comme remède.
      sw: Hili linahusu matumizi yake kama dawa.
      pt: Refere-se ao seu uso como remédio.
  - topic: allergy
    level: contraindicated
    sources:
      anvisa: Rosmarinus officinalis L., p. 170
  - topic: asthma
    level: contraindicated
    note:
      en: This concerns the essential oil, but the leaf can also set off an attack.
      fr: Cela concerne l’huile essentielle, mais la feuille peut aussi déclencher une crise.
      sw: Hili linahusu mafuta yake makali, lakini majani pia yanaweza kuamsha pumu.
      pt: Refere-se ao óleo essencial, mas a folha também pode desencadear uma crise.
    sources:
      who_v4: 'Aetheroleum Rosmarini: Contraindications'
      anvisa: Rosmarinus officinalis L., p. 170
  - topic: biliary_disease
    level: caution
    sources:
      anvisa: Rosmarinus officinalis L., p. 170
    note:
      en: This concerns its use as a medicine.
      fr: Cela concerne son usage comme remède.
      sw: Hili linahusu matumizi yake kama dawa.
      pt: Refere-se ao seu uso como remédio.
  - topic: liver_disease
    level: caution
    sources:
      anvisa: Rosmarinus officinalis L., p. 170
    note:
      en: This concerns its use as a medicine.
      fr: Cela concerne son usage comme remède.
      sw: Hili linahusu matumizi yake kama dawa.
      pt: Refere-se ao seu uso como remédio.
  - topic: diabetes
    level: caution
    sources:
      anvisa: Rosmarinus officinalis L., p. 170
    note:
      en: This concerns its use as a medicine.
      fr: Cela concerne son usage comme remède.
      sw: Hili linahusu matumizi yake kama dawa.
      pt: Refere-se ao seu uso como remédio.
  - topic: hypertension
    level: caution
    sources:
      anvisa: Rosmarinus officinalis L., p. 170
    note:
      en: This concerns its use as a medicine.
      fr: Cela concerne son usage comme remède.
      sw: Hili linahusu matumizi yake kama dawa.
      pt: Refere-se ao seu uso como remédio.
  - topic: seizure_history
    level: caution
    sources:
      anvisa: Rosmarinus officinalis L., p. 170
    note:
      en: This concerns its use as a medicine.
      fr: Cela concerne son usage comme remède.
      sw: Hili linahusu matumizi yake kama dawa.
      pt: Refere-se ao seu uso como remédio.
  - topic: broken_skin
    level: contraindicated
    note:
      en: This concerns the essential oil, which must also stay off the face and eyes.
      fr: Cela concerne l'huile essentielle, à ne pas mettre non plus sur le visage ni près des yeux.
      sw: Hili linahusu mafuta yake makali, ambayo pia yasipakwe usoni wala machoni.
      pt: Refere-se ao óleo essencial, que também não se põe na cara nem nos olhos.
    sources:
      who_v4: 'Aetheroleum Rosmarini: Contraindications; Warnings'
interactions:
  - drug_class: liver_metabolised_medicines
    effect: possible_interaction
    text:
      en: In experiments, rosemary sped up liver enzymes that break down some medicines. No interaction
        has been reported in people.
      fr: Dans des expériences, le romarin a accéléré des enzymes du foie qui dégradent certains médicaments.
        Aucune interaction n’a été signalée chez l’humain.
      sw: Katika majaribio, rozmari iliharakisha vimeng'enya vya ini vinavyovunja baadhi ya dawa.
        Hakuna mwingiliano ulioripotiwa kwa watu.
      pt: Em experiências, o alecrim acelerou enzimas do fígado que decompõem alguns medicamentos.
        Não foi relatada nenhuma interação em pessoas.
    sources:
      who_v4: 'Folium Rosmarini: Drug interactions'
review:
  status: model_written
