scientific_name: Aloe vera
family: Asphodelaceae
synonyms: [Aloe barbadensis]
regions: [north, west, central, east, southern]
local_names:
  en:
    aloe vera: unverified
    aloe: unverified
    Barbados aloe: usda_plants
  fr:
    aloe vera: unverified
    aloès vera: moreau_fr
    aloès: who_v1
  sw:
    mshubiri: unverified
    shubiri: who_v1
    msubili: unverified
    alovera: unverified
  pt:
    aloé vera: unverified
    babosa: wiktionary2023
    aloé: unverified
  yo:
    eti erin: unverified
    ahon erin: unverified
  am:
    eret: unverified
    ret: unverified
  ar:
    sabbar: unverified
  lg:
    kigaji: unverified
  sn:
    gavakava: unverified
summary:
  en: 'The clear gel inside the leaf soothes small burns and scrapes. The bitter yellow sap under
    the skin of the leaf is quite different: it is a strong purge that many people must avoid.'
  fr: 'Le gel clair de la feuille apaise les petites brûlures et les écorchures. Le suc jaune amer,
    sous la peau de la feuille, est tout autre : c''est un purgatif fort que beaucoup doivent éviter.'
  sw: 'Ute mweupe ulio ndani ya jani hutuliza michomo midogo na michubuko. Utomvu mchungu wa njano
    chini ya ganda la jani ni tofauti kabisa: huharisha sana na watu wengi wanapaswa kuuepuka.'
  pt: 'O gel transparente da folha acalma pequenas queimaduras e esfoladelas. A seiva amarela amarga,
    sob a casca da folha, é bem diferente: é um purgante forte que muitas pessoas devem evitar.'
features:
  en: A low rosette of thick, upright, grey-green leaves with small pale teeth along the edges. Young
    leaves often have white spots. A cut leaf shows clear gel and drips yellow sap; the tube-shaped
    flowers are usually yellow.
  fr: Rosette basse de feuilles épaisses, dressées, gris-vert, bordées de petites dents pâles. Les
    jeunes feuilles sont souvent tachées de blanc. Coupée, la feuille montre un gel clair et laisse
    couler un suc jaune ; les fleurs en tube sont le plus souvent jaunes.
  sw: Shada fupi la majani manene yaliyosimama, ya kijani-kijivu, yenye meno madogo pembeni. Majani
    machanga mara nyingi yana madoa meupe. Jani likikatwa huonyesha ute mweupe na kutoa utomvu wa
    njano; maua kama mirija kwa kawaida ni ya njano.
  pt: Roseta baixa de folhas grossas, eretas e verde-acinzentadas, com pequenos dentes claros nas
    margens. As folhas novas têm muitas vezes pintas brancas. Cortada, a folha mostra gel transparente
    e pinga seiva amarela; as flores em tubo são geralmente amarelas.
similar_species:
  - scientific_name: Agave americana
    difference:
      en: Agave leaves are hard and full of fibres, end in a sharp spike and hold no clear gel. Do
        not put their juice on the skin.
      fr: Les feuilles d'agave sont dures et fibreuses, finissent en pointe acérée et n'ont pas de
        gel clair. Ne mettez pas leur jus sur la peau.
      sw: Majani ya agave (jamii ya mkonge) ni magumu, yana nyuzi nyingi, mwiba mkali nchani na hayana
        ute mweupe. Usipake maji yake kwenye ngozi.
      pt: As folhas da piteira são duras e fibrosas, acabam num espinho afiado e não têm gel transparente.
        Não ponha o seu suco na pele.
  - scientific_name: Aloe ferox
    difference:
      en: Cape aloe grows a tall trunk and has red-brown spines. Many other wild aloes look alike,
        and this page does not apply to them.
      fr: L'aloès du Cap forme un haut tronc et porte des épines brun-rouge. Beaucoup d'autres aloès
        sauvages se ressemblent, et cette fiche ne vaut pas pour eux.
      sw: Mshubiri wa Cape huota shina refu na una miiba ya kahawia-nyekundu. Mishubiri mingine mingi
        ya porini hufanana, na maelezo haya hayaihusu.
      pt: O aloé-do-cabo forma um tronco alto e tem espinhos castanho-avermelhados. Muitos outros
        aloés bravos são parecidos, e esta ficha não vale para eles.
toxicity: caution
hazards:
  - text:
      en: Even one dose of the yellow sap can cause cramps. Too much brings watery diarrhoea, and
        long use can harm the bowel, kidneys, liver and heart.
      fr: Une seule prise de suc jaune peut donner des crampes. Un excès provoque une diarrhée liquide,
        et un usage prolongé peut abîmer l'intestin, les reins, le foie et le cœur.
      sw: Hata kipimo kimoja cha utomvu wa njano kinaweza kusokota tumbo. Mwingi huleta kuhara maji,
        na matumizi ya muda mrefu yanaweza kudhuru utumbo, figo, ini na moyo.
      pt: Uma só toma da seiva amarela pode causar cólicas. Em excesso dá diarreia líquida, e o uso
        prolongado pode lesar o intestino, os rins, o fígado e o coração.
    sources:
      who_v1: 'Aloe: Warnings, Adverse reactions'
      pfaf: LatinName=Aloe+vera
  - text:
      en: Do not swallow the sap if you have piles, long-lasting constipation, nausea or vomiting.
      fr: N'avalez pas le suc en cas d'hémorroïdes, de constipation chronique, de nausées ou de vomissements.
      sw: Usimeze utomvu ukiwa na bawasiri, kufunga choo kwa muda mrefu, kichefuchefu au kutapika.
      pt: Não engula a seiva se tiver hemorroidas, prisão de ventre crónica, náuseas ou vómitos.
    sources:
      who_v1: 'Aloe: Contraindications'
  - text:
      en: The gel sometimes causes a rash or burning, especially when yellow sap is mixed in.
      fr: Le gel donne parfois une éruption ou une sensation de brûlure, surtout s'il est mêlé de
        suc jaune.
      sw: Ute wakati mwingine huleta upele au kuwaka, hasa ukichanganyika na utomvu wa njano.
      pt: O gel por vezes causa erupção ou ardor, sobretudo quando misturado com seiva amarela.
    sources:
      who_v1: 'Aloe Vera Gel: Adverse reactions'
      anvisa: Aloe vera (L.) Burm.f., p. 32
      cpcs: toxic plant table
uses:
  - conditions: [burn, wound, skin_complaints]
    parts: [gel]
    evidence: official_monograph
    text:
      en: The gel is used on minor burns, small wounds, scrapes and inflamed skin.
      fr: Le gel s'emploie sur les brûlures légères, les petites plaies, les écorchures et la peau
        enflammée.
      sw: Ute hutumiwa kwenye michomo midogo, majeraha madogo, michubuko na ngozi iliyovimba.
      pt: O gel usa-se em queimaduras ligeiras, pequenas feridas, esfoladelas e pele inflamada.
    sources:
      who_v1: 'Aloe Vera Gel: Medicinal uses'
      anvisa: Aloe vera (L.) Burm.f., p. 32
  - conditions: [acne, eczema]
    parts: [gel]
    evidence: traditional
    text:
      en: Folk medicine also uses it for pimples and eczema, without proof.
      fr: La médecine populaire l'emploie aussi contre les boutons et l'eczéma, sans preuve.
      sw: Tiba ya jadi huutumia pia kwa chunusi na ukurutu, bila uthibitisho.
      pt: A medicina popular usa-o também nas borbulhas e no eczema, sem provas.
    sources:
      who_v1: 'Aloe Vera Gel: Medicinal uses'
  - conditions: [constipation]
    parts: [latex]
    evidence: clinical_data
    text:
      en: The dried sap relieves occasional constipation, but only for short use when a change of
        diet has failed.
      fr: Le suc séché soulage la constipation passagère, mais seulement peu de temps, si changer
        d'alimentation a échoué.
      sw: Utomvu mkavu husaidia kufunga choo kwa mara chache, lakini kwa muda mfupi tu pale kubadili
        chakula kuliposhindwa.
      pt: A seiva seca alivia a prisão de ventre ocasional, mas só por pouco tempo, quando mudar a
        alimentação falhou.
    sources:
      who_v1: 'Aloe: Medicinal uses, Warnings'
  - conditions: [diabetes, peptic_ulcer, tuberculosis]
    evidence: traditional
    text:
      en: Folk uses for blood sugar, stomach ulcers and tuberculosis are on record. WHO found no data
        to support them.
      fr: Des usages populaires pour le sucre sanguin, l'ulcère d'estomac et la tuberculose sont rapportés.
        L'OMS n'a trouvé aucune donnée à l'appui.
      sw: Matumizi ya jadi kwa sukari ya damu, vidonda vya tumbo na kifua kikuu yamerekodiwa. WHO
        haikupata ushahidi wa kuyaunga mkono.
      pt: Há registo de usos populares para o açúcar no sangue, a úlcera do estômago e a tuberculose.
        A OMS não encontrou dados que os apoiem.
    sources:
      who_v1: 'Aloe: Medicinal uses'
preparations:
  - conditions: [burn, wound, skin_complaints]
    part: gel
    method: applied
    route: external
    text:
      en: Wash a fresh leaf, peel off the green skin and keep only the clear gel, free of yellow sap.
        Spread it on the skin at once, because it spoils quickly.
      fr: Lavez une feuille fraîche, ôtez la peau verte et ne gardez que le gel clair, sans suc jaune.
        Étalez-le aussitôt sur la peau, car il s'abîme vite.
      sw: Osha jani bichi, menya ganda la kijani na ubakize ute mweupe tu, bila utomvu wa njano. Upake
        kwenye ngozi mara moja, kwa sababu huharibika upesi.
      pt: Lave uma folha fresca, tire a casca verde e guarde só o gel transparente, sem seiva amarela.
        Espalhe-o logo na pele, porque se estraga depressa.
    sources:
      anvisa: Aloe vera (L.) Burm.f., p. 32
      pfaf: LatinName=Aloe+vera
      who_v1: 'Aloe Vera Gel: Medicinal uses, Adverse reactions'
doses:
  - conditions: [burn, wound, skin_complaints]
    part: gel
    route: external
    text:
      en: 'On the skin only, for minor burns, wounds or irritation: fresh gel, or a product with 10 to 70% gel, 1 to 3 times a day.'
      fr: 'Sur la peau seulement, pour les brûlures, plaies ou irritations légères : gel frais, ou produit contenant 10 à 70 % de gel, 1 à 3 fois par jour.'
      sw: 'Kwenye ngozi tu, kwa majeraha madogo ya moto, vidonda vidogo au mwasho: ute mbichi, au bidhaa yenye asilimia 10 hadi 70 ya ute, mara 1 hadi 3 kwa siku.'
      pt: 'Só na pele, para queimaduras, feridas ou irritações ligeiras: gel fresco, ou produto com 10 a 70% de gel, 1 a 3 vezes por dia.'
    sources:
      who_v1: 'Aloe Vera Gel: Posology'
      anvisa: Aloe vera (L.) Burm.f., p. 32
  - conditions: [constipation]
    part: latex
    route: internal
    text:
      en: For constipation, 0.04 to 0.11 g of dried sap by mouth in a day, for no longer than 1 week. This is too little to measure at home, so ask a pharmacist. Take the least that works.
      fr: 'Contre la constipation, 0,04 à 0,11 g de suc séché par jour, par la bouche, pas plus de 1 semaine. C''est trop peu pour être mesuré à la maison : demandez à un pharmacien. Prenez le minimum efficace.'
      sw: Kwa tatizo la kukosa choo, gramu 0.04 hadi 0.11 za utomvu mkavu kwa kumeza kwa siku, isizidi wiki 1. Ni kidogo mno kupimwa nyumbani, hivyo muulize mfamasia. Tumia kiasi kidogo kabisa kinachosaidia.
      pt: 'Para a prisão de ventre, 0,04 a 0,11 g de seiva seca por dia, por via oral, no máximo 1 semana. É pouco demais para medir em casa: peça ajuda a um farmacêutico. Tome o mínimo que faça efeito.'
    sources:
      who_v1: 'Aloe: Posology, Precautions'
      pfaf: LatinName=Aloe+arborescens; medicinal uses, on anthraquinone laxatives
contraindications:
  - topic: pregnancy
    level: contraindicated
    note:
      en: Swallowed aloe is reported to cause miscarriage. The safety of the gel is not established
        either.
      fr: L'aloès avalé est signalé comme abortif. La sécurité du gel n'est pas établie non plus.
      sw: Mshubiri wa kumeza umeripotiwa kuharibu mimba. Usalama wa ute wake pia haujathibitishwa.
      pt: Há relatos de aborto com aloé engolido. A segurança do gel também não está estabelecida.
    sources:
      who_v1: 'Aloe: Contraindications'
      anvisa: Aloe vera (L.) Burm.f., p. 32
      duke: ETHNO=145, 69772
  - topic: breastfeeding
    level: contraindicated
    sources:
      who_v1: 'Aloe: Contraindications, Nursing mothers'
      anvisa: Aloe vera (L.) Burm.f., p. 32
  - topic: children
    level: contraindicated
    under_age_years: 18
    note:
      en: The gel lacks safety data at this age. A child under 12 must never swallow the sap.
      fr: Les données de sécurité du gel manquent à cet âge. Un enfant de moins de 12 ans ne doit jamais avaler le suc.
      sw: Hakuna taarifa za kutosha za usalama wa ute kwa umri huu. Mtoto chini ya miaka 12 asimeze utomvu kamwe.
      pt: Faltam dados de segurança do gel nesta idade. Uma criança com menos de 12 anos nunca deve engolir a seiva.
    sources:
      anvisa: Aloe vera (L.) Burm.f., p. 32
      who_v1: 'Aloe: Contraindications, Paediatric use'
      pfaf: LatinName=Aloe+arborescens; medicinal uses, on anthraquinone laxatives
  - topic: allergy
    level: contraindicated
    sources:
      who_v1: 'Aloe Vera Gel: Contraindications'
      anvisa: Aloe vera (L.) Burm.f., p. 32
  - topic: bowel_obstruction
    level: contraindicated
    note:
      en: This applies to swallowing the bitter yellow sap, or a drink that contains it.
      fr: Cela concerne le suc jaune amer avalé, ou toute boisson qui en contient.
      sw: Hii inahusu kumeza utomvu mchungu wa njano, au kinywaji chenye utomvu huo.
      pt: Aplica-se a engolir a seiva amarela amarga, ou uma bebida que a contenha.
    sources:
      who_v1: 'Aloe: Contraindications'
  - topic: inflammatory_bowel_disease
    level: contraindicated
    note:
      en: This applies to swallowing the bitter yellow sap, or a drink that contains it.
      fr: Cela concerne le suc jaune amer avalé, ou toute boisson qui en contient.
      sw: Hii inahusu kumeza utomvu mchungu wa njano, au kinywaji chenye utomvu huo.
      pt: Aplica-se a engolir a seiva amarela amarga, ou uma bebida que a contenha.
    sources:
      who_v1: 'Aloe: Contraindications'
  - topic: dehydration
    level: contraindicated
    note:
      en: This applies to swallowing the bitter yellow sap, or a drink that contains it.
      fr: Cela concerne le suc jaune amer avalé, ou toute boisson qui en contient.
      sw: Hii inahusu kumeza utomvu mchungu wa njano, au kinywaji chenye utomvu huo.
      pt: Aplica-se a engolir a seiva amarela amarga, ou uma bebida que a contenha.
    sources:
      who_v1: 'Aloe: Contraindications'
  - topic: kidney_disease
    level: contraindicated
    note:
      en: This applies to swallowing the bitter yellow sap, or a drink that contains it.
      fr: Cela concerne le suc jaune amer avalé, ou toute boisson qui en contient.
      sw: Hii inahusu kumeza utomvu mchungu wa njano, au kinywaji chenye utomvu huo.
      pt: Aplica-se a engolir a seiva amarela amarga, ou uma bebida que a contenha.
    sources:
      who_v1: 'Aloe: Contraindications'
  - topic: undiagnosed_abdominal_pain
    level: contraindicated
    note:
      en: This applies to swallowing the bitter yellow sap, or a drink that contains it.
      fr: Cela concerne le suc jaune amer avalé, ou toute boisson qui en contient.
      sw: Hii inahusu kumeza utomvu mchungu wa njano, au kinywaji chenye utomvu huo.
      pt: Aplica-se a engolir a seiva amarela amarga, ou uma bebida que a contenha.
    sources:
      who_v1: 'Aloe: Contraindications'
interactions:
  - drug_class: cardiac_glycosides
    effect: possible_interaction
    text:
      en: Long use of the sap drains potassium. That strengthens heart medicines such as digoxin and
        can upset the heartbeat.
      fr: Le suc pris longtemps fait perdre du potassium. Cela renforce les médicaments du cœur comme
        la digoxine et peut troubler le rythme cardiaque.
      sw: Kutumia utomvu kwa muda mrefu hupunguza potasiamu. Hilo huongeza nguvu ya dawa za moyo kama
        digoxin na linaweza kuvuruga mapigo ya moyo.
      pt: O uso prolongado da seiva faz perder potássio. Isso reforça medicamentos do coração como
        a digoxina e pode alterar o ritmo cardíaco.
    sources:
      who_v1: 'Aloe: Drug interactions'
      pfaf: LatinName=Aloe+vera
  - drug_class: antiarrhythmics
    effect: possible_interaction
    text:
      en: Potassium lost through the sap can strengthen heart rhythm medicines such as quinidine.
      fr: La perte de potassium due au suc peut renforcer les médicaments du rythme cardiaque comme
        la quinidine.
      sw: Potasiamu inayopotea kwa sababu ya utomvu inaweza kuongeza nguvu ya dawa za mapigo ya moyo
        kama quinidine.
      pt: A perda de potássio causada pela seiva pode reforçar medicamentos do ritmo cardíaco como
        a quinidina.
    sources:
      who_v1: 'Aloe: Drug interactions'
  - drug_class: diuretics
    effect: possible_interaction
    text:
      en: Taken with these medicines, the sap can push potassium even lower.
      fr: Pris avec ces médicaments, le suc peut faire baisser encore plus le potassium.
      sw: Utomvu ukitumiwa pamoja na dawa hizi unaweza kushusha potasiamu zaidi.
      pt: Tomada com estes medicamentos, a seiva pode baixar ainda mais o potássio.
    sources:
      who_v1: 'Aloe: Drug interactions'
  - drug_class: corticosteroids
    effect: possible_interaction
    text:
      en: Taken with these medicines, the sap can push potassium even lower.
      fr: Pris avec ces médicaments, le suc peut faire baisser encore plus le potassium.
      sw: Utomvu ukitumiwa pamoja na dawa hizi unaweza kushusha potasiamu zaidi.
      pt: Tomada com estes medicamentos, a seiva pode baixar ainda mais o potássio.
    sources:
      who_v1: 'Aloe: Drug interactions'
  - drug_class: oral_medicines
    effect: possible_interaction
    text:
      en: The sap speeds up the bowel, so less of a swallowed medicine may be absorbed.
      fr: 'Le suc accélère le transit : un médicament avalé peut être moins bien absorbé.'
      sw: Utomvu huharakisha utumbo, hivyo dawa ya kumeza inaweza kufyonzwa kidogo tu.
      pt: A seiva acelera o intestino, pelo que um medicamento engolido pode ser menos absorvido.
    sources:
      who_v1: 'Aloe: Drug interactions'
review:
  status: model_written
