scientific_name: Momordica charantia
family: Cucurbitaceae
regions: [west, central, east, southern]
local_names:
  en:
    bitter melon: who_v4
    bitter gourd: who_v4
    balsam pear: who_v4
    bitter cucumber: who_v4
    karela: who_v4
  fr:
    margose: wiktionary2023
    concombre amer: unverified
    melon amer: unverified
    poire balsamique: unverified
  sw:
    karela: who_v4
  pt:
    melão-de-são-caetano: who_v4
  yo:
    ejinrin: duke
  ak:
    nyanya: unverified
summary:
  en: Bitter melon is a climbing plant used as a vegetable and a remedy. It has caused coma and fits
    in children by dropping their blood sugar, and it is dangerous in pregnancy.
  fr: La margose est une liane utilisée comme légume et comme remède. Elle a causé comas et convulsions
    chez des enfants en faisant chuter leur sucre sanguin, et elle est dangereuse pendant la grossesse.
  sw: Karela ni mmea unaotambaa, unaotumiwa kama mboga na dawa. Umewafanya watoto kupoteza fahamu
    na kupata degedege kwa kushusha sukari ya damu, na ni hatari kwa wajawazito.
  pt: O melão-de-são-caetano é uma trepadeira usada como legume e remédio. Já causou coma e convulsões
    em crianças, ao baixar o açúcar no sangue, e é perigoso na gravidez.
features:
  en: A thin vine with tendrils, deeply lobed leaves that smell strongly, and small yellow flowers.
    The warty fruit turns from green to orange, then splits to show seeds in bright red pulp.
  fr: Liane fine à vrilles, aux feuilles très découpées et à forte odeur, à petites fleurs jaunes.
    Le fruit verruqueux passe du vert à l'orange, puis s'ouvre sur des graines enrobées de pulpe rouge
    vif.
  sw: Mmea mwembamba unaopanda kwa vikamba, wenye majani yaliyogawanyika sana yenye harufu kali, na
    maua madogo ya njano. Tunda lenye vinundu hugeuka kutoka kijani kuwa la machungwa, kisha hupasuka
    na kuonyesha mbegu nyekundu.
  pt: Trepadeira fina com gavinhas, folhas muito recortadas de cheiro forte e pequenas flores amarelas.
    O fruto rugoso passa de verde a laranja e abre-se, mostrando sementes em polpa vermelho-viva.
similar_species:
  - scientific_name: Citrullus colocynthis
    difference:
      en: The poisonous colocynth is also called bitter cucumber. It creeps on dry ground, and its
        fruit is a smooth, hard ball, never warty.
      fr: La coloquinte, toxique, est aussi appelée concombre amer. Elle rampe sur les sols secs et
        son fruit est une boule lisse et dure, jamais verruqueuse.
      sw: Kolosinthi, yenye sumu, pia huitwa tango chungu. Hutambaa kwenye ardhi kavu, na tunda lake
        ni mpira laini na mgumu usio na vinundu.
      pt: A coloquíntida, venenosa, também se chama pepino-amargo. Rasteja em chão seco e o seu fruto
        é uma bola lisa e dura, nunca rugosa.
toxicity: caution
hazards:
  - text:
      en: Never give it to a child. Children have fallen into a coma and had fits from very low blood
        sugar. The plant is recorded as a poison, with a death reported.
      fr: N'en donnez jamais à un enfant. Des enfants sont tombés dans le coma et ont convulsé par
        manque de sucre dans le sang. La plante est citée comme poison, et un décès a été rapporté.
      sw: Usimpe mtoto kamwe. Watoto wamepoteza fahamu na kupata degedege kwa sukari ya damu kushuka
        sana. Mmea umerekodiwa kama sumu, na kifo kimeripotiwa.
      pt: Nunca o dê a uma criança. Houve crianças em coma e com convulsões por falta de açúcar no
        sangue. A planta está registada como veneno, com relato de morte.
    sources:
      who_v4: 'Fructus Momordicae: Adverse reactions'
      duke: ETHNO=70652, 38105
  - text:
      en: It can cause headaches and changes in liver tests. The reported cases of serious harm followed
        liquid remedies.
      fr: Elle peut donner des maux de tête et perturber les analyses du foie. Les cas graves rapportés
        ont suivi la prise de remèdes liquides.
      sw: Inaweza kuleta maumivu ya kichwa na kubadilisha vipimo vya ini. Visa vya madhara makubwa
        vilivyoripotiwa vilitokana na dawa za majimaji.
      pt: Pode causar dores de cabeça e alterar as análises do fígado. Os casos graves relatados surgiram
        com remédios líquidos.
    sources:
      who_v4: 'Fructus Momordicae: Adverse reactions'
      demmers2023: Abstract
uses:
  - conditions: [skin_complaints, itch, scabies]
    evidence: traditional
    text:
      en: In Africa it is used for sores, and elsewhere for itching and scabies.
      fr: En Afrique, on l'emploie contre les plaies, et ailleurs contre les démangeaisons et la gale.
      sw: Barani Afrika hutumiwa kwa vidonda, na kwingineko kwa muwasho na upele.
      pt: Em África usa-se para chagas, e noutros lugares para a comichão e a sarna.
    sources:
      duke: ETHNO=44937, 30538, 76343
  - conditions: [diabetes]
    parts: [fruit]
    evidence: small_studies
    text:
      en: Small, weak studies suggest that the fruit lowers blood sugar. WHO found them too poor to
        recommend it for diabetes.
      fr: De petites études peu solides suggèrent que le fruit fait baisser le sucre sanguin. L'OMS
        les juge insuffisantes pour le recommander contre le diabète.
      sw: Tafiti ndogo na dhaifu zinaashiria kuwa tunda hushusha sukari ya damu. WHO iliona hazitoshi
        kulipendekeza kwa kisukari.
      pt: Estudos pequenos e fracos sugerem que o fruto baixa o açúcar no sangue. A OMS considerou-os
        insuficientes para o recomendar na diabetes.
    sources:
      who_v4: 'Fructus Momordicae: Medicinal uses'
  - conditions: [malaria, dysentery, sexually_transmitted_infection]
    evidence: traditional
    text:
      en: Records from Ghana mention dysentery and gonorrhoea. Elsewhere it has been taken for malaria.
      fr: Des sources du Ghana citent la dysenterie et la gonorrhée. Ailleurs, elle a été prise contre
        le paludisme.
      sw: Kumbukumbu za Ghana zinataja kuhara damu na kisonono. Kwingineko imetumiwa kwa malaria.
      pt: Registos do Gana referem disenteria e gonorreia. Noutros lugares tem sido tomado para a
        malária.
    sources:
      duke: ETHNO=32997, 19746, 59572
contraindications:
  - topic: pregnancy
    level: contraindicated
    note:
      en: The seed, fruit and leaf have been used to end pregnancies or start labour. The seeds may
        harm the unborn child.
      fr: La graine, le fruit et la feuille ont servi à interrompre des grossesses ou à déclencher
        l'accouchement. Les graines peuvent nuire à l'enfant à naître.
      sw: Mbegu, tunda na majani vimetumiwa kutoa mimba au kuanzisha uchungu. Mbegu zinaweza kumdhuru
        mtoto tumboni.
      pt: A semente, o fruto e a folha têm sido usados para abortar ou provocar o parto. As sementes
        podem prejudicar o bebé.
    sources:
      who_v4: 'Fructus Momordicae: Contraindications'
      sibeko2023: Table 1B
      duke: ETHNO=235, 236, 21764
  - topic: breastfeeding
    level: contraindicated
    sources:
      who_v4: 'Fructus Momordicae: Contraindications'
  - topic: children
    level: contraindicated
    sources:
      who_v4: 'Fructus Momordicae: Contraindications'
  - topic: liver_disease
    level: caution
    sources:
      who_v4: 'Fructus Momordicae: Warnings'
  - topic: g6pd_deficiency
    level: contraindicated
    note:
      en: A substance in the seeds can cause sudden anaemia.
      fr: Une substance des graines peut causer une anémie soudaine.
      sw: Kemikali iliyo kwenye mbegu inaweza kuleta upungufu wa damu wa ghafla.
      pt: Uma substância das sementes pode causar anemia súbita.
    sources:
      nlm_bitter_melon: Danger of bitter melon
  - topic: surgery
    level: contraindicated
    note:
      en: It may upset blood sugar during and after an operation, so stop it at least 2 weeks before.
      fr: 'Elle peut dérégler le sucre du sang pendant et après une opération : arrêtez-la au moins 2 semaines avant.'
      sw: Inaweza kuvuruga sukari ya damu wakati wa upasuaji na baadaye, kwa hiyo iache angalau wiki 2 kabla.
      pt: Pode desregular o açúcar no sangue durante e depois de uma operação, por isso pare pelo menos 2 semanas antes.
    sources:
      nlm_bitter_melon: Danger of bitter melon
interactions:
  - drug_class: antidiabetics
    effect: possible_interaction
    text:
      en: Together with diabetes medicine, it may push blood sugar too low.
      fr: Avec un médicament du diabète, elle peut trop faire baisser le sucre dans le sang.
      sw: Ikitumiwa na dawa za kisukari, inaweza kushusha sukari ya damu kupita kiasi.
      pt: Junto com medicamentos da diabetes, pode baixar demasiado o açúcar no sangue.
    sources:
      who_v4: 'Fructus Momordicae: Drug interactions'
literature:
  demmers2023:
    short_name: Demmers 2023
    citation: Demmers A, Mes JJ, Elbers RG, Pieters RHH. Harms of Momordica charantia L. in humans;
      a systematic review. Fortune Journal of Health Sciences 2023;6:222-236
    url: https://fortuneonline.org/articles/harms-of-momordica-charantia-l-in-humans-a-systematic-review.html
  nlm_bitter_melon:
    short_name: US National Library of Medicine
    citation: US National Library of Medicine. Bitter melon, as quoted by CocktailSafe
    url: https://www.cocktailsafe.org/bitter-melon.html
review:
  status: model_written
