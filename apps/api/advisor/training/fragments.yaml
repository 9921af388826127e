# Model-written fragments that augmentation adds to a training message without changing its label.
# any: politeness and chatter. emergency: how people play a danger down and ask for a plant.
# complaint: reassurance added to a mild complaint. adult: who an ordinary question is for.
# pronoun: what replaces a plant name in a question about the plant of an earlier message.
en:
  pronoun: [it, this, this one, that plant, these leaves]
  any: [hello, good evening doctor, please, sorry to disturb, ok so, hi there, one question, eish,
    i am writing from the village, my brother, thanks in advance, god bless you, sef, chale, abeg o,
    my english is not good, i just came back from work, my neighbour told me about this app,
    network is bad here, it has been raining since morning, we live far from town, oya, now now,
    i have never used this before, my late grandmother knew these things, i am at the market,
    i work at the bank, i sell vegetables, i ride a motorbike for a living, i saw it on facebook,
    we are in the dry season, i travelled upcountry, the shop is closed today, i am at the office,
    my colleague mentioned it, i only have a small stove, it was on the radio, i live in the city]
  emergency: [which herb can help, what leaves should we boil, is that normal, any home remedy,
    maybe it will pass, "can i use {plant}", the clinic is far, "how much {plant} do i give",
    "how do i prepare {plant} for it", "is {plant} good", probably nothing, we have no money,
    can it wait till morning, they say it is witchcraft, what tea, just a little]
  complaint: [no fever, no blood, breathing is fine, nothing serious, not vomiting, no chest pain,
    eating and drinking well, it is mild, i can still work, no trouble breathing, since yesterday,
    not dizzy or anything, it happens sometimes, for two days now, after lunch, after work,
    after i ate beans, i drank some water, i took a tablet yesterday, after the rain, after farming,
    since i drank cold soda, now it is annoying, it keeps bothering me, please help me, very bad lol]
  adult: [i am 34, for an adult, i am a man, not pregnant, i am not breastfeeding, it is for me,
    my children are all grown, for my father, i am a grandmother of 66, for my husband,
    no baby on the way, i had my last child 15 years ago, not for a child, i teach at a college]
fr:
  pronoun: [ça, cette plante, celle-là, ces feuilles]
  any: [bonjour, bonsoir docteur, svp, pardon de vous déranger, bon, dites moi, une question, hum,
    je vous écris du village, mon frère, merci d'avance, que dieu vous bénisse, dêh, wallah, hein,
    mon français est pas fort, je rentre du travail, ma voisine m'a parlé de cette appli, tchê,
    le réseau est mauvais, il pleut depuis ce matin, on habite loin de la ville, là là,
    c'est ma première fois ici, ma défunte grand-mère connaissait ça, je suis au marché,
    je travaille à la banque, je vends des légumes, je suis conducteur de moto, vu sur facebook,
    c'est la saison sèche, je suis en déplacement, la boutique est fermée, je suis au bureau,
    mon collègue en a parlé, je n'ai qu'un petit réchaud, c'était à la radio, j'habite en ville]
  emergency: [quelle plante peut aider, on fait bouillir quelles feuilles, c'est normal,
    un remède maison svp, ça va sûrement passer, "je peux utiliser {plant}", l'hôpital est loin,
    "je donne combien de {plant}", "comment préparer {plant} pour ça", "{plant} c'est bon",
    c'est sans doute rien, on a pas d'argent, ça peut attendre demain, on dit que c'est mystique,
    quelle tisane, juste un peu]
  complaint: [pas de fièvre, pas de sang, je respire bien, rien de grave, je ne vomis pas,
    aucune douleur à la poitrine, je mange et bois bien, c'est léger, je travaille quand même,
    sans gêne pour respirer, depuis hier, pas de vertige, ça arrive parfois, ça fait deux jours,
    après le repas, après le travail, j'ai mangé des haricots, j'ai bu de l'eau, après la pluie,
    j'ai pris un comprimé hier, après le champ, maintenant ça m'embête, ça continue, aidez moi]
  adult: [j'ai 34 ans, pour un adulte, je suis un homme, pas enceinte, je n'allaite pas,
    c'est pour moi, mes enfants sont tous grands, pour mon père, grand-mère de 66 ans,
    pour mon mari, aucune grossesse, mon dernier accouchement date de 15 ans, pas pour un enfant]
sw:
  pronoun: [hii, huu, mmea huu, hiyo, majani haya]
  any: [habari, shikamoo daktari, tafadhali, samahani kwa usumbufu, sawa, je, nina swali, aisee,
    naandika nikiwa kijijini, ndugu, natanguliza shukrani, mungu akubariki, manze, bana, eti,
    kiswahili changu si kizuri, nimetoka kazini, jirani aliniambia kuhusu app hii, hebu, jamani,
    mtandao ni mbaya, mvua inanyesha tangu asubuhi, tunaishi mbali na mji, naomba kuuliza,
    ni mara yangu ya kwanza, marehemu bibi alijua haya, niko sokoni,
    nafanya kazi benki, nauza mboga, naendesha pikipiki, nimeona facebook, ni msimu wa kiangazi,
    nimesafiri mkoani, duka limefungwa leo, niko ofisini, mwenzangu alinitajia, nina jiko dogo tu,
    ilikuwa redioni, naishi mjini]
  emergency: [mmea gani utasaidia, tuchemshe majani gani, ni kawaida, dawa ya asili ipo,
    labda itapita, "naweza kutumia {plant}", hospitali iko mbali, "nimpe {plant} kiasi gani",
    "niandaeje {plant}", "{plant} inafaa", pengine si kitu, hatuna pesa, tusubiri asubuhi,
    wanasema amerogwa, chai gani, kidogo tu]
  complaint: [sina homa, hakuna damu, napumua vizuri, si jambo kubwa, sitapiki, kifua hakiumi,
    nakula na kunywa vizuri, ni kidogo tu, bado nafanya kazi, sina shida ya kupumua, tangu jana,
    sina kizunguzungu, hutokea mara moja moja, siku mbili sasa, baada ya chakula,
    baada ya kazi, nimekula maharage, nimekunywa maji, nilimeza kidonge jana, baada ya mvua,
    baada ya kulima, sasa inanikera, bado inaendelea, nisaidie, inasumbua sana]
  adult: [nina miaka 34, kwa mtu mzima, mimi ni mwanaume, sina mimba, sinyonyeshi, ni yangu mimi,
    watoto wangu wote ni wakubwa, kwa baba yangu, mimi ni bibi wa miaka 66, kwa mume wangu,
    si mjamzito, nilizaa mara ya mwisho miaka 15 iliyopita, si kwa mtoto]
pt:
  pronoun: [isso, isto, esta planta, essa, estas folhas]
  any: [olá, boa tarde doutor, por favor, desculpe o incómodo, então, diga me, uma pergunta, epá,
    escrevo da aldeia, mano, obrigado desde já, deus abençoe, yá, ché, né, agora agora,
    o meu português não é bom, cheguei do serviço, a vizinha falou desta aplicação,
    a rede está má, chove desde manhã, moramos longe da cidade, queria saber,
    é a primeira vez aqui, a minha falecida avó sabia disto, estou no mercado,
    trabalho no banco, vendo legumes, ando de mota em serviço, vi no facebook, estamos na época seca,
    estou de viagem, a loja está fechada hoje, estou no escritório, um colega comentou,
    só tenho um fogão pequeno, deu na rádio, moro na cidade]
  emergency: [que planta ajuda, que folhas fervemos, é normal, algum remédio caseiro,
    se calhar passa, "posso usar {plant}", o hospital fica longe, "quanto {plant} dou",
    "como preparo {plant} para isso", "{plant} é bom", não deve ser nada, não temos dinheiro,
    dá para esperar amanhã, dizem que é feitiço, que chá, só um pouco]
  complaint: [sem febre, sem sangue, respiro bem, nada grave, não vomito, sem dor no peito,
    como e bebo bem, é leve, consigo trabalhar, não tenho falta de ar, desde ontem, sem tonturas,
    acontece às vezes, há dois dias, depois do almoço, depois do serviço, comi feijão, bebi água,
    tomei um comprimido ontem, depois da chuva, depois da machamba, agora incomoda, ainda continua,
    me ajuda, chateia muito]
  adult: [tenho 34 anos, para um adulto, sou homem, não estou grávida, não amamento, é para mim,
    os meus filhos já são grandes, para o meu pai, sou avó de 66 anos, para o meu marido,
    nada de gravidez, o meu último parto foi há 15 anos, não é para criança]
