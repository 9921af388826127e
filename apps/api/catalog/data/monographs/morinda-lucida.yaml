scientific_name: Morinda lucida
family: Rubiaceae
regions: [west, central]
local_names:
  en:
    brimstone tree: unverified
  fr:
    arbre à soufre: unverified
  yo:
    oruwo: unverified
  ig:
    eze ogu: unverified
  ak:
    konkroma: unverified
  kmb:
    ngole: unverified
summary:
  en: The brimstone tree has yellow wood and bitter leaves, much used in West Africa for fevers. It
    is no replacement for a malaria test and malaria medicine.
  fr: L'arbre à soufre a un bois jaune et des feuilles amères, très employées en Afrique de l'Ouest
    contre les fièvres. Il ne remplace ni le test ni le traitement du paludisme.
  sw: Oruwo ni mti wenye mbao za njano na majani machungu, unaotumiwa sana Afrika Magharibi kwa homa.
    Hauchukui nafasi ya kipimo na dawa za malaria.
  pt: A morinda tem madeira amarela e folhas amargas, muito usadas na África Ocidental para as febres.
    Não substitui o teste nem o tratamento da malária.
features:
  en: An evergreen tree with crooked branches and bright yellow wood. The shiny, oval leaves grow
    in pairs. Small heads of fragrant white flowers join into a lumpy green fruit, about 2 cm wide,
    that ripens soft and black.
  fr: Arbre toujours vert, à branches tortueuses et à bois jaune vif. Les feuilles ovales et luisantes
    vont par paires. De petites têtes de fleurs blanches parfumées se soudent en un fruit vert bosselé
    d'environ 2 cm, mou et noir à maturité.
  sw: Mti usiopukutisha majani, wenye matawi yaliyopinda na mbao za njano. Majani ya yai yanayong'aa
    huota kwa jozi. Vichwa vidogo vya maua meupe yenye harufu huungana kuwa tunda la vinundu la karibu
    sentimita 2, linaloiva kuwa laini na jeusi.
  pt: Árvore sempre verde, de ramos tortos e madeira amarelo-viva. As folhas ovais e brilhantes nascem
    aos pares. Cabecinhas de flores brancas e perfumadas unem-se num fruto verde irregular, de cerca
    de 2 cm, mole e preto quando maduro.
similar_species:
  - scientific_name: Morinda citrifolia
    difference:
      en: Noni has larger leaves and a whitish fruit as big as a potato, which smells bad when ripe.
      fr: Le noni a des feuilles plus grandes et un fruit blanchâtre gros comme une pomme de terre,
        qui sent mauvais à maturité.
      sw: Noni ina majani makubwa zaidi na tunda jeupe la ukubwa wa kiazi, linalonuka likiiva.
      pt: O noni tem folhas maiores e um fruto esbranquiçado do tamanho de uma batata, que cheira
        mal quando maduro.
toxicity: caution
hazards:
  - text:
      en: In Central Africa it is used as a purge and to make the womb contract.
      fr: En Afrique centrale, il sert de purgatif et à faire contracter l'utérus.
      sw: Afrika ya Kati hutumiwa kuharisha na kufanya mji wa mimba ukaze.
      pt: Na África Central, usa-se como purgante e para fazer contrair o útero.
    sources:
      duke: ETHNO=81701, 35515
uses:
  - conditions: [fever]
    evidence: traditional
    text:
      en: It is recorded as a fever remedy in Cameroon.
      fr: Il est cité comme remède contre la fièvre au Cameroun.
      sw: Umerekodiwa kama dawa ya homa nchini Kamerun.
      pt: Está registada como remédio para a febre nos Camarões.
    sources:
      duke: ETHNO=81699
  - conditions: [skin_complaints, haemorrhoids]
    evidence: traditional
    text:
      en: West Africans use it for sores, and Ghanaians for piles.
      fr: On l'emploie contre les plaies en Afrique de l'Ouest, et contre les hémorroïdes au Ghana.
      sw: Afrika Magharibi hutumiwa kwa vidonda, na nchini Ghana kwa bawasiri.
      pt: Usa-se para chagas na África Ocidental, e para hemorróidas no Gana.
    sources:
      duke: ETHNO=44943, 36794
  - conditions: [malaria, jaundice, dysentery]
    evidence: traditional
    text:
      en: In one Nigerian survey it was the plant most often named for malaria. Use for jaundice and
        dysentery is recorded too.
      fr: Dans une enquête au Nigeria, c'était la plante la plus citée contre le paludisme. Son usage
        contre la jaunisse et la dysenterie est aussi rapporté.
      sw: Katika utafiti mmoja nchini Nigeria, ndio mmea uliotajwa zaidi kwa malaria. Matumizi kwa
        ugonjwa wa manjano na kuhara damu pia yamerekodiwa.
      pt: Num inquérito na Nigéria, foi a planta mais citada para a malária. Há também registo de
        uso para icterícia e disenteria.
    sources:
      idowu2010: Abstract
      duke: ETHNO=33000, 30738, 19752
contraindications:
  - topic: pregnancy
    level: contraindicated
    note:
      en: It has been used to bring on periods, so it may harm a pregnancy.
      fr: 'La plante a servi à déclencher les règles : elle peut donc nuire à une grossesse.'
      sw: Mmea huu umetumiwa kuleta hedhi, kwa hiyo unaweza kudhuru mimba.
      pt: A planta tem sido usada para provocar a menstruação, por isso pode prejudicar a gravidez.
    sources:
      duke: ETHNO=21767, 35515
literature:
  idowu2010:
    short_name: Idowu 2010
    citation: Idowu OA et al. Ethnobotanical survey of antimalarial plants used in Ogun State, Southwest
      Nigeria. Afr J Pharm Pharmacol 2010;4(2):55-60
review:
  status: model_written
