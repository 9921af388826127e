scientific_name: Leonotis leonurus
family: Lamiaceae
regions: [southern]
local_names:
  en:
    wild dagga: sahp2023
    lion's tail: sahp2023
    lion's ear: sahp2023
  fr:
    queue-de-lion: unverified
  pt:
    rabo-de-leão: unverified
  af:
    wildedagga: unverified
    duiwelstabak: sahp2023
    klipdagga: sahp2023
  zu:
    imunyamunyane: sahp2023
    utshwala-bezinyoni: unverified
  xh:
    imvovo: sahp2023
    umfincane: sahp2023
  st:
    lebake: sahp2023
summary:
  en: Wild dagga is an orange-flowered shrub of southern Africa, used for itchy skin and colds. Smoking
    it can cause dizziness and hallucinations.
  fr: La queue-de-lion est un arbuste d'Afrique australe à fleurs orange, employé contre les démangeaisons
    et le rhume. La fumer peut donner des vertiges et des hallucinations.
  sw: Leonotis hii ni kichaka cha kusini mwa Afrika chenye maua ya rangi ya chungwa, kinachotumiwa
    kwa muwasho na mafua. Kuivuta kunaweza kuleta kizunguzungu na kuona vitu visivyopo.
  pt: O rabo-de-leão é um arbusto da África Austral com flores cor de laranja, usado para a comichão
    e a constipação. Fumá-lo pode causar tonturas e alucinações.
features:
  en: A shrub 2 to 3 m tall, with square stems and long, narrow, toothed leaves that smell when crushed.
    Furry, bright orange, tube-shaped flowers circle the stem in tiers.
  fr: Arbuste de 2 à 3 m, à tiges carrées et à feuilles longues, étroites et dentées, odorantes quand
    on les froisse. Des fleurs en tube, velues et orange vif, entourent la tige par étages.
  sw: Kichaka cha mita 2 hadi 3 chenye mashina ya pembe nne na majani marefu membamba yenye meno,
    yanayonukia yakifikichwa. Maua ya mrija yenye manyoya, ya rangi ya chungwa, huzunguka shina kwa
    ngazi.
  pt: Arbusto de 2 a 3 m, de caules quadrados e folhas compridas, estreitas e dentadas, com cheiro
    quando esmagadas. Flores em tubo, peludas e laranja-vivo, rodeiam o caule em andares.
similar_species:
  - scientific_name: Leonotis nepetifolia
    difference:
      en: It is an annual with broad, almost heart-shaped leaves and large, prickly flower balls.
      fr: C'est une annuelle à feuilles larges, presque en cœur, et à grosses boules de fleurs piquantes.
      sw: Ni mmea wa msimu wenye majani mapana karibu ya umbo la moyo, na mipira mikubwa ya maua inayochoma.
      pt: É uma planta anual de folhas largas, quase em coração, com grandes bolas de flores que picam.
toxicity: caution
hazards:
  - text:
      en: Smoking it can cause nausea, dizziness, changes in sight and hallucinations. Drunk, it is
        a strong purge. Rats given an extract had fits, paralysis and failed breathing.
      fr: La fumer peut causer nausées, vertiges, troubles de la vue et hallucinations. Bue, elle
        purge fortement. Des rats ayant reçu un extrait ont eu des convulsions, une paralysie et un
        arrêt de la respiration.
      sw: Kuivuta kunaweza kuleta kichefuchefu, kizunguzungu, shida ya kuona na kuona vitu visivyopo.
        Ikinywewa huharisha sana. Panya waliopewa maji yake walipata degedege, kupooza na kushindwa
        kupumua.
      pt: Fumá-lo pode causar enjoo, tonturas, alterações da vista e alucinações. Bebido, é um purgante
        forte. Ratos que receberam um extrato tiveram convulsões, paralisia e falha da respiração.
    sources:
      sahp2023: chapter 14, section 6 and 8.3
uses:
  - conditions: [eczema, itch, boil, haemorrhoids]
    parts: [leaf]
    evidence: traditional
    text:
      en: In southern Africa a leaf wash is used for eczema, itching, boils and piles.
      fr: En Afrique australe, une lotion de feuilles s'emploie contre l'eczéma, les démangeaisons,
        les furoncles et les hémorroïdes.
      sw: Kusini mwa Afrika, maji ya majani hutumiwa kuosha ukurutu, muwasho, majipu na bawasiri.
      pt: Na África Austral, uma lavagem com as folhas usa-se para eczema, comichão, furúnculos e
        hemorróidas.
    sources:
      sahp2023: chapter 14, section 6
  - conditions: [cough, common_cold]
    parts: [leaf]
    evidence: traditional
    text:
      en: It is also an old remedy for coughs and colds.
      fr: C'est aussi un vieux remède contre la toux et le rhume.
      sw: Pia ni dawa ya zamani ya kikohozi na mafua.
      pt: É também um remédio antigo para tosse e constipação.
    sources:
      sahp2023: chapter 14, section 6
      duke: ETHNO=13968, 12284
  - conditions: [epilepsy, hypertension, snakebite]
    evidence: traditional
    text:
      en: Healers have used it for epilepsy, high blood pressure and snakebite.
      fr: Des guérisseurs l'ont utilisée contre l'épilepsie, l'hypertension et les morsures de serpent.
      sw: Waganga wameitumia kwa kifafa, presha na kuumwa na nyoka.
      pt: Os curandeiros têm-no usado para epilepsia, tensão alta e mordedura de cobra.
    sources:
      sahp2023: chapter 14, section 6
      duke: ETHNO=7134
preparations:
  - conditions: [eczema, itch, boil, haemorrhoids]
    part: leaf
    method: decoction
    route: external
    text:
      en: A tablespoon of dried leaves is boiled in three cups of water for 10 minutes, cooled overnight,
        strained and put on the skin.
      fr: On fait bouillir une cuillère à soupe de feuilles sèches dans trois tasses d'eau pendant
        10 minutes. On laisse refroidir une nuit, on filtre et on applique sur la peau.
      sw: Kijiko kikubwa cha majani makavu huchemshwa katika vikombe vitatu vya maji kwa dakika 10,
        huachwa kupoa usiku kucha, huchujwa na kupakwa kwenye ngozi.
      pt: Ferve-se uma colher de sopa de folhas secas em três chávenas de água durante 10 minutos.
        Deixa-se arrefecer de noite, coa-se e põe-se na pele.
    sources:
      sahp2023: chapter 14, section 6
contraindications:
  - topic: pregnancy
    level: contraindicated
    note:
      en: It has been used to bring on periods, so it may harm a pregnancy.
      fr: 'La plante a servi à déclencher les règles : elle peut donc nuire à une grossesse.'
      sw: Mmea huu umetumiwa kuleta hedhi, kwa hiyo unaweza kudhuru mimba.
      pt: A planta tem sido usada para provocar a menstruação, por isso pode prejudicar a gravidez.
    sources:
      duke: ETHNO=59066, 70057
      sahp2023: chapter 14, section 6
review:
  status: model_written
