scientific_name: Nigella sativa
family: Ranunculaceae
regions: [north, east, west]
local_names:
  en:
    black seed: mskcc_nigella
    black cumin: pfaf
    nigella: unverified
    kalonji: mskcc_nigella
  fr:
    nigelle: unverified
    cumin noir: unverified
    nigelle cultivée: moreau_fr
  sw:
    habasoda: unverified
    habat soda: unverified
    habbat sawda: unverified
  pt:
    nigela: unverified
    cominho-preto: unverified
  ar:
    habbat al-baraka: unverified
    habba sawda: unverified
    sanouj: unverified
  am:
    tikur azmud: unverified
  ha:
    habbatus sauda: unverified
summary:
  en: Black seed is a kitchen spice and a much-loved remedy. The larger amounts taken as medicine
    are not for pregnancy, and they can add to the effect of some medicines.
  fr: La nigelle est une épice et un remède très apprécié. Aux doses plus fortes prises comme remède,
    elle est à éviter pendant la grossesse et peut renforcer certains médicaments.
  sw: Habasoda ni kiungo cha chakula na dawa inayopendwa sana. Kiasi kikubwa kinachotumiwa kama dawa
    hakifai kwa wajawazito, na kinaweza kuongeza nguvu ya baadhi ya dawa.
  pt: A nigela é uma especiaria e um remédio muito apreciado. As quantidades maiores tomadas como
    remédio não são para a gravidez e podem reforçar o efeito de alguns medicamentos.
features:
  en: A small annual with leaves cut into fine threads. Each white or pale blue flower has five broad
    petals. The swollen, horned pod holds dull black, three-sided seeds that smell spicy when rubbed.
  fr: Petite plante annuelle aux feuilles découpées en fils. Chaque fleur, blanche ou bleu pâle, a
    cinq larges pétales. La capsule renflée et cornue contient des graines noir mat à trois faces,
    à l'odeur épicée quand on les frotte.
  sw: Mmea mdogo wa msimu wenye majani yaliyogawanyika kama nyuzi. Kila ua jeupe au la buluu hafifu
    lina petali tano pana. Tunda lililovimba lenye pembe lina mbegu nyeusi za pande tatu, zinazonukia
    zikisuguliwa.
  pt: Pequena planta anual com folhas recortadas em fios. Cada flor, branca ou azul-clara, tem cinco
    pétalas largas. A cápsula inchada, com pontas, guarda sementes pretas e baças de três faces, que
    cheiram a especiaria quando esfregadas.
similar_species:
  - scientific_name: Datura stramonium
    difference:
      en: Poisonous thorn apple seeds are also dark, but they are flat, kidney-shaped and come from
        a spiny fruit. Black seed is angular and smells spicy.
      fr: Les graines du datura, toxiques, sont sombres aussi, mais plates, en forme de rein, et viennent
        d'un fruit épineux. La nigelle est anguleuse et sent l'épice.
      sw: Mbegu za datura, zenye sumu, pia ni nyeusi, lakini ni bapa, zina umbo la figo na hutoka
        kwenye tunda lenye miiba. Habasoda ina pembe na hunukia.
      pt: As sementes do estramónio, venenosas, também são escuras, mas achatadas, em forma de rim,
        e vêm de um fruto espinhoso. A nigela é angulosa e cheira a especiaria.
toxicity: caution
hazards:
  - text:
      en: The oil can cause an allergic rash, and swallowing it can upset the stomach. High doses
        damaged the liver and kidneys of rats, and one poison centre rates the plant moderately toxic.
      fr: L'huile peut donner une allergie de la peau et, avalée, déranger l'estomac. De fortes doses
        ont abîmé le foie et les reins de rats, et un centre antipoison classe la plante comme modérément
        toxique.
      sw: Mafuta yanaweza kuleta vipele vya mzio, na yakinywewa huweza kuvuruga tumbo. Vipimo vikubwa
        viliharibu ini na figo za panya, na kituo kimoja cha sumu kinautaja mmea kuwa na sumu ya wastani.
      pt: O óleo pode causar alergia na pele e, engolido, mal-estar no estômago. Doses altas danificaram
        o fígado e os rins de ratos, e um centro antivenenos classifica a planta como moderadamente
        tóxica.
    sources:
      mskcc_nigella: For patients and caregivers
      nigella_warnings: Special precautions and warnings
      cpcs: toxic plant table
uses:
  - conditions: [stomach_pain, flatulence, indigestion]
    parts: [seed]
    evidence: traditional
    text:
      en: The seeds are taken for cramps, wind and bloating. In Ethiopia they are a remedy for stomach
        ache.
      fr: Les graines se prennent contre les crampes, les gaz et les ballonnements. En Éthiopie, c'est
        un remède contre le mal de ventre.
      sw: Mbegu hutumiwa kwa tumbo kusokota, gesi na tumbo kujaa. Nchini Ethiopia ni dawa ya maumivu
        ya tumbo.
      pt: As sementes tomam-se para cólicas, gases e barriga inchada. Na Etiópia são um remédio para
        a dor de barriga.
    sources:
      pfaf: LatinName=Nigella+sativa; medicinal uses
      duke: ETHNO=63880
  - conditions: [cough]
    parts: [seed]
    evidence: traditional
    text:
      en: They are also used for coughs and chest complaints.
      fr: On les emploie aussi contre la toux et les bronches prises.
      sw: Pia hutumiwa kwa kikohozi na matatizo ya kifua.
      pt: Também se usam para a tosse e problemas do peito.
    sources:
      pfaf: LatinName=Nigella+sativa; medicinal uses
      duke: ETHNO=14049
  - conditions: [boil, haemorrhoids, lice]
    parts: [seed]
    evidence: traditional
    text:
      en: On the body, ground seed is used for boils, piles and head lice.
      fr: En usage externe, la graine moulue s'emploie contre les abcès, les hémorroïdes et les poux.
      sw: Kwa kupaka, mbegu zilizosagwa hutumiwa kwa majipu, bawasiri na chawa.
      pt: Por fora, a semente moída usa-se para furúnculos, hemorróidas e piolhos.
    sources:
      pfaf: LatinName=Nigella+sativa; medicinal uses
  - conditions: [diabetes, hypertension, asthma]
    parts: [seed]
    evidence: small_studies
    text:
      en: Small studies have looked at it in diabetes, high blood pressure and asthma, with some signs
        of benefit.
      fr: De petites études l'ont testée dans le diabète, l'hypertension et l'asthme, avec quelques
        signes d'effet.
      sw: Tafiti ndogo zimeichunguza kwa kisukari, presha na pumu, na kuona dalili fulani za manufaa.
      pt: Pequenos estudos testaram-na na diabetes, na tensão alta e na asma, com alguns sinais de
        benefício.
    sources:
      mskcc_nigella: For patients and caregivers
preparations:
  - conditions: [indigestion, cough]
    part: seed
    method: infusion
    route: internal
    text:
      en: The seeds are steeped in hot water as a tea.
      fr: Les graines s'infusent dans l'eau chaude.
      sw: Mbegu hulowekwa katika maji ya moto kama chai.
      pt: As sementes põem-se em água quente para fazer chá.
    sources:
      pfaf: LatinName=Nigella+sativa; medicinal uses
  - conditions: [boil, haemorrhoids]
    part: seed
    method: paste
    route: external
    text:
      en: Ground seed is mixed with sesame oil and put on the skin.
      fr: La graine moulue est mélangée à de l'huile de sésame et appliquée sur la peau.
      sw: Mbegu zilizosagwa huchanganywa na mafuta ya ufuta na kupakwa kwenye ngozi.
      pt: A semente moída mistura-se com óleo de gergelim e põe-se na pele.
    sources:
      pfaf: LatinName=Nigella+sativa; medicinal uses
contraindications:
  - topic: pregnancy
    level: contraindicated
    note:
      en: It has been used to bring on periods, so it may harm a pregnancy.
      fr: 'La plante a servi à déclencher les règles : elle peut donc nuire à une grossesse.'
      sw: Mmea huu umetumiwa kuleta hedhi, kwa hiyo unaweza kudhuru mimba.
      pt: A planta tem sido usada para provocar a menstruação, por isso pode prejudicar a gravidez.
    sources:
      duke: ETHNO=81752, 21775
      pfaf: LatinName=Nigella+sativa; medicinal uses
      nigella_warnings: Special precautions and warnings
  - topic: breastfeeding
    level: contraindicated
    sources:
      nigella_warnings: Special precautions and warnings
  - topic: bleeding_disorder
    level: caution
    sources:
      nigella_warnings: Special precautions and warnings
  - topic: surgery
    level: contraindicated
    note:
      en: In theory, remedy amounts may increase bleeding and disturb the anaesthetic.
      fr: En théorie, à dose de remède, elle peut augmenter les saignements et perturber l'anesthésie.
      sw: Kinadharia, kiasi cha dawa kinaweza kuongeza kuvuja damu na kuvuruga dawa ya usingizi.
      pt: Em teoria, em quantidade de remédio pode aumentar a hemorragia e perturbar a anestesia.
    sources:
      nigella_warnings: Special precautions and warnings
  - topic: low_blood_pressure
    level: caution
    sources:
      nigella_warnings: Special precautions and warnings
  - topic: seizure_history
    level: caution
    note:
      en: One source warns that it might make fits more likely.
      fr: Une source avertit qu'elle pourrait favoriser les convulsions.
      sw: Chanzo kimoja kinaonya kuwa huenda ikaongeza hatari ya degedege.
      pt: Uma fonte avisa que pode tornar as convulsões mais prováveis.
    sources:
      nigella_warnings: Side effects
interactions:
  - drug_class: antidiabetics
    effect: possible_interaction
    text:
      en: It may lower blood sugar. Ask a health worker before taking it with diabetes medicine.
      fr: La plante peut faire baisser le sucre dans le sang. Demandez l'avis d'un agent de santé
        avant de l'associer à un médicament du diabète.
      sw: Mmea huu unaweza kushusha sukari ya damu. Muulize mhudumu wa afya kabla ya kuutumia pamoja
        na dawa za kisukari.
      pt: A planta pode baixar o açúcar no sangue. Fale com um profissional de saúde antes de a tomar
        com medicamentos para a diabetes.
    sources:
      mskcc_nigella: For patients and caregivers
      nigella_warnings: Special precautions and warnings
  - drug_class: antihypertensives
    effect: possible_interaction
    text:
      en: It may lower blood pressure. Ask a health worker before taking it with blood pressure medicine.
      fr: La plante peut faire baisser la tension. Demandez l'avis d'un agent de santé avant de l'associer
        à un médicament de la tension.
      sw: Mmea huu unaweza kushusha shinikizo la damu. Muulize mhudumu wa afya kabla ya kuutumia pamoja
        na dawa za presha.
      pt: A planta pode baixar a tensão. Fale com um profissional de saúde antes de a tomar com medicamentos
        para a tensão.
    sources:
      mskcc_nigella: For patients and caregivers
      nigella_warnings: Special precautions and warnings
  - drug_class: anticoagulants
    effect: possible_interaction
    text:
      en: Black seed may slow blood clotting. Ask a health worker before taking it with a blood thinner.
      fr: La nigelle pourrait ralentir la coagulation. Demandez l'avis d'un agent de santé avant de
        l'associer à un anticoagulant.
      sw: Habasoda huenda ikachelewesha damu kuganda. Muulize mhudumu wa afya kabla ya kuitumia na
        dawa za kuzuia damu kuganda.
      pt: A nigela pode atrasar a coagulação. Fale com um profissional de saúde antes de a tomar com
        um anticoagulante.
    sources:
      nigella_warnings: Special precautions and warnings
literature:
  mskcc_nigella:
    short_name: Memorial Sloan Kettering
    citation: 'Memorial Sloan Kettering Cancer Center. About Herbs: Nigella sativa'
    url: https://www.mskcc.org/cancer-care/integrative-medicine/herbs/nigella-sativa
  nigella_warnings:
    short_name: Supplement warnings
    citation: 'Nigella sativa: special precautions and warnings. Supplement database at skyclk.com'
    url: https://www.skyclk.com/UDBShowSubset.php?showMode=warning&sup_name=Nigella+Sativa
review:
  status: model_written
