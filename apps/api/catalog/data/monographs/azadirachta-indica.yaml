scientific_name: Azadirachta indica
family: Meliaceae
synonyms: [Melia azadirachta]
regions: [north, west, central, east, southern]
local_names:
  en:
    neem: usda_plants
    neem tree: unverified
    margosa: who_v3
    nim tree: who_v3
    Indian lilac: who_v3
    China berry: who_v3
    Persian lilac: who_v3
  fr:
    neem: who_v3
    margousier: unverified
    nim: who_v3
    margose: who_v3
    lilas des Indes: who_v3
  sw:
    mwarobaini: wiktionary2023
    mwarubaini: unverified
    muarobaini: unverified
    muarubaini: unverified
  pt:
    nim: wiktionary2023
    margosa: who_v3
    amargosa: unverified
  ha:
    dogon yaro: wiktionary2023
    darbejiya: who_v3
  pcm:
    dogonyaro: who_v3
    dongoyaro: unverified
  yo:
    dongo yaro: who_v3
    aforo-oyinbo: who_v3
    igi-oba: who_v3
  ig:
    ogwu akom: who_v3
  ak:
    dua gyane: who_v3
  so:
    geed Hindi: wikidata2016
summary:
  en: 'A bitter shade tree planted all over dry Africa, and used for skin problems, fever and cleaning
    the teeth. Never give neem to a child: its oil has killed children.'
  fr: 'Un arbre d''ombrage au goût amer, planté dans toute l''Afrique sèche et employé pour la peau,
    la fièvre et les dents. N''en donnez jamais à un enfant : son huile a tué des enfants.'
  sw: 'Mti mchungu wa kivuli unaopandwa kote katika maeneo makavu ya Afrika, unaotumiwa kwa ngozi,
    homa na kusafisha meno. Usimpe mtoto mwarobaini kamwe: mafuta yake yameua watoto.'
  pt: 'Árvore de sombra, amarga, plantada em toda a África seca e usada para a pele, a febre e os
    dentes. Nunca dê nim a uma criança: o seu óleo já matou crianças.'
features:
  en: An evergreen tree with a dense, round crown and cracked grey-brown bark. Each leaf has two rows
    of curved, pointed leaflets with saw-like edges. Small white flowers hang in loose sprays, followed
    by oval, olive-like fruits that ripen yellow.
  fr: Arbre toujours vert, à cime dense et ronde, à écorce gris-brun fissurée. Chaque feuille porte
    deux rangées de folioles courbées, pointues et dentées. Les petites fleurs blanches, en grappes
    lâches, donnent des fruits ovales comme des olives, jaunes à maturité.
  sw: Mti wa kijani mwaka mzima, wenye taji nene la duara na gome la kijivu lililopasuka. Kila jani
    lina safu mbili za vijani vilivyopinda, vyenye ncha na kingo kama msumeno. Maua madogo meupe hufuatwa
    na matunda kama zeituni, ya njano yakiiva.
  pt: Árvore sempre verde, de copa densa e redonda e casca cinzenta fendida. Cada folha tem duas filas
    de folíolos curvos, pontiagudos e serrilhados. As pequenas flores brancas, em cachos soltos, dão
    frutos ovais como azeitonas, amarelos quando maduros.
similar_species:
  - scientific_name: Melia azedarach
    difference:
      en: Neem has one row of curved leaflets on each side of the leaf stalk, white flowers and oval
        fruit. Poisonous chinaberry has leaves that branch again, lilac flowers and round fruit that
        stays on the tree.
      fr: Le neem a une seule rangée de folioles courbées de chaque côté, des fleurs blanches et des
        fruits ovales. Le lilas de Perse, toxique, a des feuilles deux fois divisées, des fleurs mauves
        et des fruits ronds qui restent sur l'arbre.
      sw: Mwarobaini una safu moja ya vijani vilivyopinda kila upande, maua meupe na matunda ya umbo
        la yai. Melia azedarach, wenye sumu, una majani yanayogawanyika mara mbili, maua ya zambarau
        na matunda ya duara yanayobaki mtini.
      pt: O nim tem uma só fila de folíolos curvos de cada lado, flores brancas e frutos ovais. A
        amargoseira, venenosa, tem folhas duas vezes divididas, flores lilases e frutos redondos que
        ficam na árvore.
toxicity: caution
hazards:
  - text:
      en: Never give neem oil to a baby or child. Even a little can cause vomiting, fits and coma.
        In one hospital report, 10 of 12 poisoned children died within a day.
      fr: Ne donnez jamais d'huile de neem à un bébé ou à un enfant. Même en petite quantité, elle
        peut causer vomissements, convulsions et coma. Dans un hôpital, 10 enfants intoxiqués sur
        12 sont morts en un jour.
      sw: Usimpe kamwe mtoto mafuta ya mwarobaini. Hata kidogo yanaweza kusababisha kutapika, degedege
        na kupoteza fahamu. Katika hospitali moja, watoto 10 kati ya 12 waliodhurika walikufa ndani
        ya siku moja.
      pt: Nunca dê óleo de nim a um bebé ou a uma criança. Mesmo pouco pode causar vómitos, convulsões
        e coma. Num hospital, 10 de 12 crianças intoxicadas morreram no espaço de um dia.
    sources:
      kumar_neem: Letter
      sundaravalli1982: Abstract
      who_v3: 'Oleum Azadirachti: Warnings'
  - text:
      en: Adults should not swallow the oil either. It has caused fits and harmed the brain.
      fr: Les adultes non plus ne doivent pas avaler l'huile. Elle a causé des convulsions et des
        troubles du cerveau.
      sw: Watu wazima pia wasinywe mafuta haya. Yamesababisha degedege na kuathiri ubongo.
      pt: Os adultos também não devem engolir o óleo. Já causou convulsões e afetou o cérebro.
    sources:
      mishra_neem: Abstract
      pfaf: LatinName=Azadirachta+indica; medicinal uses
  - text:
      en: Poisoning by the leaves stopped one person's heart, and weeks of leaves damaged the liver
        and kidneys of animals. The leaves can cause a rash; the fruit and bark can cause vomiting.
      fr: Une intoxication par les feuilles a provoqué un arrêt du cœur, et des semaines de prise
        ont abîmé le foie et les reins d'animaux. Les feuilles peuvent irriter la peau ; le fruit
        et l'écorce peuvent faire vomir.
      sw: Sumu ya majani ilisimamisha moyo wa mtu mmoja, na wanyama waliopewa majani kwa wiki kadhaa
        waliharibika ini na figo. Majani yanaweza kuleta vipele; tunda na gome vinaweza kutapisha.
      pt: Uma intoxicação pelas folhas parou o coração de uma pessoa, e semanas de uso danificaram
        o fígado e os rins de animais. As folhas podem irritar a pele; o fruto e a casca podem causar
        vómitos.
    sources:
      who_v3: 'Folium Azadirachti: Toxicology; Adverse reactions'
      pfaf: LatinName=Azadirachta+indica; known hazards
uses:
  - conditions: [ringworm]
    parts: [leaf]
    evidence: small_studies
    text:
      en: A leaf extract put on the skin was reported to clear ringworm in seven patients. It was
        not compared with any other treatment.
      fr: Un extrait de feuilles appliqué sur la peau aurait guéri la teigne chez sept patients. Il
        n'a été comparé à aucun autre traitement.
      sw: Dawa ya majani iliyopakwa kwenye ngozi iliripotiwa kuondoa mapunye kwa wagonjwa saba. Haikulinganishwa
        na tiba nyingine.
      pt: Um extrato das folhas aplicado na pele terá curado a tinha em sete doentes. Não foi comparado
        com outro tratamento.
    sources:
      who_v3: 'Folium Azadirachti: Medicinal uses; Clinical pharmacology'
  - conditions: [wound, boil, skin_complaints, lice]
    parts: [leaf]
    evidence: official_monograph
    text:
      en: The leaves are put on wounds and boils, and are used for other skin problems and for lice.
      fr: Les feuilles s'appliquent sur les plaies et les furoncles, et servent contre d'autres problèmes
        de peau et contre les poux.
      sw: Majani hupakwa kwenye vidonda na majipu, na hutumiwa kwa matatizo mengine ya ngozi na chawa.
      pt: As folhas aplicam-se em feridas e furúnculos, e usam-se para outros problemas de pele e
        contra os piolhos.
    sources:
      who_v3: 'Folium Azadirachti: Medicinal uses'
  - conditions: [insect_repellent]
    parts: [oil]
    evidence: small_studies
    text:
      en: In a village study in India, a little neem oil in coconut oil on the skin prevented most
        mosquito bites for 12 hours. WHO asks for more trials before advising it.
      fr: Dans des villages d'Inde, un peu d'huile de neem dans de l'huile de coco, sur la peau, a
        évité la plupart des piqûres de moustiques pendant 12 heures. L'OMS demande d'autres essais
        avant de la conseiller.
      sw: Katika utafiti vijijini India, mafuta kidogo ya mwarobaini ndani ya mafuta ya nazi yaliyopakwa
        ngozini yalizuia mbu wengi kuuma kwa saa 12. WHO inataka tafiti zaidi kabla ya kuyapendekeza.
      pt: Em aldeias da Índia, um pouco de óleo de nim em óleo de coco, na pele, evitou a maioria
        das picadas de mosquito durante 12 horas. A OMS pede mais estudos antes de o recomendar.
    sources:
      who_v3: 'Oleum Azadirachti: Medicinal uses; Insect repellent activity'
  - conditions: [mouth_care, toothache]
    parts: [stem]
    evidence: traditional
    text:
      en: The twigs serve as toothbrushes, to keep the gums firm. In Ghana neem is also used for toothache.
      fr: Les rameaux servent de brosse à dents, pour garder les gencives fermes. Au Ghana, le neem
        sert aussi contre le mal de dents.
      sw: Vijiti hutumiwa kama mswaki ili kuimarisha fizi. Nchini Ghana mwarobaini hutumiwa pia kwa
        maumivu ya jino.
      pt: Os raminhos servem de escova de dentes, para manter as gengivas firmes. No Gana, o nim usa-se
        também para a dor de dentes.
    sources:
      pfaf: LatinName=Azadirachta+indica; medicinal uses
      duke: ETHNO=51308
  - conditions: [fever, intestinal_worms]
    parts: [leaf]
    evidence: traditional
    text:
      en: Neem is a fever remedy in Ghana, and the leaves have long been taken against worms.
      fr: Le neem est un remède contre la fièvre au Ghana, et ses feuilles sont prises depuis longtemps
        contre les vers.
      sw: Mwarobaini ni dawa ya jadi ya homa nchini Ghana, na majani yametumiwa tangu zamani dhidi
        ya minyoo.
      pt: O nim é um remédio para a febre no Gana, e as folhas tomam-se há muito contra as lombrigas.
    sources:
      duke: ETHNO=24101
      who_v3: 'Folium Azadirachti: Medicinal uses'
  - conditions: [malaria, diabetes, jaundice]
    parts: [leaf]
    evidence: traditional
    text:
      en: People take the leaves for malaria, diabetes and jaundice. WHO's review lists no trial in
        patients that shows they work.
      fr: On prend les feuilles contre le paludisme, le diabète et la jaunisse. La revue de l'OMS
        ne cite aucun essai chez des patients qui montre leur efficacité.
      sw: Watu hutumia majani kwa malaria, kisukari na manjano. Mapitio ya WHO hayataji utafiti wowote
        kwa wagonjwa unaoonyesha kuwa yanatibu.
      pt: Há quem tome as folhas para a malária, a diabetes e a icterícia. A revisão da OMS não cita
        nenhum estudo em doentes que mostre que funcionam.
    sources:
      who_v3: 'Folium Azadirachti: Medicinal uses'
      pfaf: LatinName=Azadirachta+indica; medicinal sentence 7
preparations:
  - conditions: [wound, boil, eczema]
    part: leaf
    method: juice
    route: external
    text:
      en: Juice pressed from the leaves is put on wounds, boils and eczema.
      fr: Le jus tiré des feuilles s'applique sur les plaies, les furoncles et l'eczéma.
      sw: Maji yaliyokamuliwa kutoka kwenye majani hupakwa kwenye vidonda, majipu na ukurutu.
      pt: O sumo espremido das folhas aplica-se em feridas, furúnculos e eczema.
    sources:
      pfaf: LatinName=Azadirachta+indica; medicinal sentence 8
  - conditions: [mouth_care]
    part: stem
    method: chewed
    route: mouth_rinse
    text:
      en: A small twig is used like a toothbrush on the teeth and gums.
      fr: Un petit rameau s'utilise comme une brosse sur les dents et les gencives.
      sw: Kijiti kidogo hutumiwa kama mswaki kwenye meno na fizi.
      pt: Um raminho usa-se como escova nos dentes e nas gengivas.
    sources:
      pfaf: LatinName=Azadirachta+indica; medicinal uses
contraindications:
  - topic: children
    level: contraindicated
    under_age_years: 12
    note:
      en: This covers both the leaves and the oil.
      fr: Cela vaut pour les feuilles comme pour l'huile.
      sw: Hii inahusu majani na mafuta pia.
      pt: Isto vale para as folhas e para o óleo.
    sources:
      who_v3: 'Folium Azadirachti and Oleum Azadirachti: Contraindications'
  - topic: pregnancy
    level: contraindicated
    note:
      en: The oil harmed the unborn young of animals, and neem is used to bring on periods.
      fr: L'huile a nui aux embryons chez l'animal, et le neem sert à déclencher les règles.
      sw: Mafuta yalidhuru mimba za wanyama, na mwarobaini hutumiwa kuchochea hedhi.
      pt: O óleo prejudicou embriões de animais, e o nim é usado para provocar a menstruação.
    sources:
      who_v3: 'Folium Azadirachti and Oleum Azadirachti: Contraindications; Pregnancy'
  - topic: breastfeeding
    level: contraindicated
    sources:
      who_v3: 'Folium Azadirachti and Oleum Azadirachti: Contraindications'
  - topic: trying_to_conceive
    level: caution
    note:
      en: The oil has lowered fertility in studies of animals and people.
      fr: L'huile a réduit la fertilité dans des études chez l'animal et l'humain.
      sw: Mafuta yamepunguza uwezo wa kuzaa katika tafiti za wanyama na watu.
      pt: O óleo reduziu a fertilidade em estudos com animais e pessoas.
    sources:
      who_v3: 'Oleum Azadirachti: Carcinogenesis, mutagenesis, impairment of fertility'
interactions:
  - drug_class: antidiabetics
    effect: possible_interaction
    text:
      en: The leaves and oil may lower blood sugar. With insulin or diabetes tablets it could fall
        too far.
      fr: Les feuilles et l'huile peuvent faire baisser le sucre du sang. Avec l'insuline ou des comprimés
        du diabète, il peut trop baisser.
      sw: Majani na mafuta yanaweza kushusha sukari ya damu. Pamoja na insulini au vidonge vya kisukari,
        inaweza kushuka kupita kiasi.
      pt: As folhas e o óleo podem baixar o açúcar no sangue. Com insulina ou comprimidos para a diabetes,
        pode baixar demais.
    sources:
      who_v3: 'Folium Azadirachti and Oleum Azadirachti: Drug interactions'
literature:
  kumar_neem:
    short_name: Kumar and Kumar
    citation: Kumar S, Kumar N. Neem oil poisoning as a cause of toxic encephalopathy in an infant.
      Indian J Pediatr 81(9):955.
    url: https://doi.org/10.1007/s12098-013-1327-x
  sundaravalli1982:
    short_name: Sundaravalli 1982
    citation: Sundaravalli N, Bhaskar Raju B, Krishnamoorthy KA. Neem oil poisoning. Indian J Pediatr
      1982;49(3):357-359.
    url: https://doi.org/10.1007/BF02834422
  mishra_neem:
    short_name: Mishra and Dave
    citation: 'Mishra A, Dave N. Neem oil poisoning: case report of an adult with toxic encephalopathy.
      doi:10.4103/0972-5229.120330.'
    url: https://pmc.ncbi.nlm.nih.gov/articles/PMC3841499
review:
  status: model_written
