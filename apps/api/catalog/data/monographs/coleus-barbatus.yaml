scientific_name: Coleus barbatus
family: Lamiaceae
synonyms: [Plectranthus barbatus, Coleus forskohlii]
regions: [central, east, southern]
local_names:
  en:
    Indian coleus: unverified
    coleus: usda_plants
    forskohlii: usda_plants
    woolly plectranthus: unverified
  fr:
    coléus: unverified
    faux boldo: unverified
  pt:
    boldo-africano: anvisa
    boldo-brasileiro: anvisa
    boldo-nacional: anvisa
    boldo: unverified
  ki:
    maigoya: unverified
  luo:
    okita: unverified
  lg:
    kibwankulata: unverified
summary:
  en: A soft-leaved hedge plant whose bitter tea is taken for indigestion. It does not mix with a
    long list of medicines, so check yours first.
  fr: 'Une plante de haie aux feuilles douces, dont la tisane amère se prend contre l''indigestion.
    Elle est incompatible avec de nombreux médicaments : vérifiez d''abord les vôtres.'
  sw: Mmea wa ua wenye majani laini ambao chai yake chungu hunywewa kwa chakula kutosagika. Haupatani
    na dawa nyingi, hivyo kagua dawa zako kwanza.
  pt: 'Uma planta de sebe, de folhas macias, cujo chá amargo se toma para a indigestão. Não combina
    com muitos medicamentos: verifique primeiro os seus.'
features:
  en: A soft shrub, 1 to 3 m tall, with thick, hairy, square stems. The large oval leaves are paired,
    velvety and strong-smelling, with rounded teeth. Bright blue, boat-shaped flowers stand in tall
    spikes.
  fr: Arbuste tendre de 1 à 3 m, aux tiges carrées, épaisses et velues. Les grandes feuilles ovales,
    par paires, sont veloutées, odorantes, à dents arrondies. Des fleurs bleu vif en forme de barque
    se dressent en hauts épis.
  sw: Kichaka laini cha mita 1 hadi 3, chenye mashina manene ya pembe nne yenye manyoya. Majani makubwa
    ya umbo la yai huota kwa jozi, ni laini, yana harufu kali na meno ya mviringo. Maua ya buluu kama
    mashua husimama katika mashada marefu.
  pt: Arbusto tenro, de 1 a 3 m, de caules quadrados, grossos e peludos. As grandes folhas ovais,
    aos pares, são aveludadas, de cheiro forte e dentes arredondados. Flores azul-vivas, em forma
    de barco, erguem-se em espigas altas.
similar_species:
  - scientific_name: Coleus amboinicus
    difference:
      en: Indian borage is lower, with rounder, fleshier leaves that smell of oregano.
      fr: Le gros thym est plus bas, aux feuilles plus rondes et charnues, qui sentent l'origan.
      sw: Coleus amboinicus ni mfupi zaidi, wenye majani ya mviringo na manene zaidi yanayonukia oregano.
      pt: A hortelã-grossa é mais baixa, de folhas mais redondas e carnudas, com cheiro a orégão.
toxicity: caution
hazards:
  - text:
      en: Too much, or use for too long, irritates the stomach. Contact can cause a rash.
      fr: Un excès ou un usage trop long irrite l'estomac. Le contact peut donner une éruption.
      sw: Kiasi kikubwa au matumizi ya muda mrefu huwasha tumbo. Kuugusa kunaweza kuleta upele.
      pt: Em excesso ou por tempo demais, irrita o estômago. O contacto pode causar erupção.
    sources:
      anvisa: Plectranthus barbatus Andrews, p. 163
uses:
  - conditions: [indigestion]
    parts: [leaf]
    evidence: official_monograph
    text:
      en: Brazil's official formulary lists the leaf to ease indigestion.
      fr: Le formulaire officiel du Brésil retient la feuille pour soulager l'indigestion.
      sw: Kitabu rasmi cha dawa cha Brazili kinataja jani hili kwa kupunguza tatizo la chakula kutosagika.
      pt: O formulário oficial do Brasil indica a folha para aliviar a indigestão.
    sources:
      anvisa: Plectranthus barbatus Andrews, p. 163
preparations:
  - conditions: [indigestion]
    part: leaf
    method: infusion
    route: internal
    text:
      en: Steep 1 to 3 g of dried leaves in 150 ml of boiling water for 20 minutes.
      fr: Faites infuser 1 à 3 g de feuilles séchées dans 150 ml d'eau bouillante pendant 20 minutes.
      sw: Loweka gramu 1 hadi 3 za majani makavu katika ml 150 za maji yaliyochemka kwa dakika 20.
      pt: Deixe 1 a 3 g de folhas secas em 150 ml de água a ferver durante 20 minutos.
    sources:
      anvisa: Plectranthus barbatus Andrews, p. 163
doses:
  - conditions: [indigestion]
    part: leaf
    route: internal
    text:
      en: Drink 150 ml of tea, freshly made from 1 to 3 g of dried leaves, 2 to 3 times a day for no more than 30 days.
      fr: Buvez 150 ml de tisane tout juste préparée avec 1 à 3 g de feuilles séchées, 2 à 3 fois par jour, pas plus de 30 jours.
      sw: Kunywa ml 150 za chai mpya, ya gramu 1 hadi 3 za majani makavu, mara 2 hadi 3 kwa siku,
        isizidi siku 30.
      pt: Beba 150 ml de chá acabado de fazer, com 1 a 3 g de folhas secas, 2 a 3 vezes por dia, no
        máximo 30 dias.
    sources:
      anvisa: Plectranthus barbatus Andrews, p. 163
contraindications:
  - topic: pregnancy
    level: contraindicated
    sources:
      anvisa: Plectranthus barbatus Andrews, p. 163
  - topic: breastfeeding
    level: contraindicated
    sources:
      anvisa: Plectranthus barbatus Andrews, p. 163
  - topic: children
    level: contraindicated
    under_age_years: 18
    sources:
      anvisa: Plectranthus barbatus Andrews, p. 163
  - topic: allergy
    level: contraindicated
    sources:
      anvisa: Plectranthus barbatus Andrews, p. 163
  - topic: biliary_disease
    level: contraindicated
    sources:
      anvisa: Plectranthus barbatus Andrews, p. 163
  - topic: hypertension
    level: contraindicated
    sources:
      anvisa: Plectranthus barbatus Andrews, p. 163
  - topic: kidney_disease
    level: contraindicated
    sources:
      anvisa: Plectranthus barbatus Andrews, p. 163
  - topic: liver_disease
    level: contraindicated
    sources:
      anvisa: Plectranthus barbatus Andrews, p. 163
  - topic: diabetes
    level: contraindicated
    note:
      en: This applies to extracts made with alcohol.
      fr: Cela concerne les extraits à base d'alcool.
      sw: Hii inahusu dawa iliyotengenezwa kwa kileo.
      pt: Aplica-se aos extratos feitos com álcool.
    sources:
      anvisa: Plectranthus barbatus Andrews, p. 163
interactions:
  - drug_class: antihypertensives
    effect: possible_interaction
    text:
      en: Do not take the leaf tea together with these medicines.
      fr: Ne prenez pas la tisane de feuilles avec ces médicaments.
      sw: Usinywe chai ya majani haya pamoja na dawa hizi.
      pt: Não tome o chá das folhas juntamente com estes medicamentos.
    sources:
      anvisa: Plectranthus barbatus Andrews, p. 163
  - drug_class: antiarrhythmics
    effect: possible_interaction
    text:
      en: Do not take the leaf tea together with these medicines.
      fr: Ne prenez pas la tisane de feuilles avec ces médicaments.
      sw: Usinywe chai ya majani haya pamoja na dawa hizi.
      pt: Não tome o chá das folhas juntamente com estes medicamentos.
    sources:
      anvisa: Plectranthus barbatus Andrews, p. 163
  - drug_class: thyroid_medicines
    effect: possible_interaction
    text:
      en: Do not take the leaf tea together with these medicines.
      fr: Ne prenez pas la tisane de feuilles avec ces médicaments.
      sw: Usinywe chai ya majani haya pamoja na dawa hizi.
      pt: Não tome o chá das folhas juntamente com estes medicamentos.
    sources:
      anvisa: Plectranthus barbatus Andrews, p. 163
  - drug_class: cardiac_glycosides
    effect: possible_interaction
    text:
      en: Do not take it together with digoxin.
      fr: Ne la prenez pas avec la digoxine.
      sw: Usiutumie pamoja na digoxin.
      pt: Não a tome juntamente com digoxina.
    sources:
      anvisa: Plectranthus barbatus Andrews, p. 163
  - drug_class: antibiotics
    effect: possible_interaction
    text:
      en: Do not take it together with metronidazole.
      fr: Ne la prenez pas avec le métronidazole.
      sw: Usiutumie pamoja na metronidazole.
      pt: Não a tome juntamente com metronidazol.
    sources:
      anvisa: Plectranthus barbatus Andrews, p. 163
  - drug_class: sedatives
    effect: possible_interaction
    text:
      en: Do not combine it with calming or sleeping medicines. In animals it changed the effect of
        a barbiturate.
      fr: Ne l'associez pas aux calmants ni aux somnifères. Chez l'animal, elle a modifié l'effet
        d'un barbiturique.
      sw: Usiuchanganye na dawa za kutuliza au za usingizi. Kwa wanyama ulibadilisha athari ya dawa
        ya barbiturate.
      pt: Não a junte a calmantes nem a medicamentos para dormir. Em animais alterou o efeito de um
        barbitúrico.
    sources:
      anvisa: Plectranthus barbatus Andrews, p. 163
  - drug_class: oral_medicines
    effect: possible_interaction
    text:
      en: It lowers stomach acid, so medicines that need acid may be absorbed less.
      fr: 'Elle réduit l''acidité de l''estomac : les médicaments qui en ont besoin peuvent être moins
        absorbés.'
      sw: Hupunguza asidi ya tumbo, hivyo dawa zinazohitaji asidi zinaweza kufyonzwa kidogo.
      pt: Reduz o ácido do estômago, pelo que os medicamentos que precisam dele podem ser menos absorvidos.
    sources:
      anvisa: Plectranthus barbatus Andrews, p. 163
review:
  status: model_written
