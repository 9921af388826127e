# Portuguese, as written in Angola and Mozambique. Model-written. The pattern syntax is in phrase_index.py.

spellings:
  nao: naum, nau
  que: q, ke
  para: pra, p
  quanto: qto, qnto, qnt, qt, kuanto, quantos, quantas, quanta, qts, qtos, qtas, qntos, qntas
  muito: mt, mto, mta, muita, muitos, muitas, mts, bue, maningue
  esta: ta, tah
  estou: tou, tow
  como: cmo, komo
  tambem: tbm
  porque: pq
  crianca: criansa, crinca
  gravida: gravda, grvida, gravidas
  medicamento: medicamentos, remedios, medicacao
  anos: aninhos, aninho, ano
  meses: mesinhos, mesinho, mezes
  hoje: hj

word_classes:
  not: nao, n, nem, sem, parou, deixou
  small: >-
    um, uma, dois, duas, tres, quatro, cinco, seis, sete, oito, nove, dez, onze, doze, treze,
    catorze, quinze
  kin: >-
    filho, filha, filhos, crianca, menino, menina, miudo, miuda, neto, neta, netinho, netinha,
    sobrinho, sobrinha, bebe, puto, cacula, filhinho, filhinha, irmao, irma, gemeos, garoto, garota,
    kandengue, candengue, pequeno, pequena, nene, rapaz
  big: inch*, incha*, engross*
  drug: >-
    medicamento, comprimido*, pilula*, tratamento*, injec*, insulina, arv, arvs, tarv,
    antirretrovira*, antiretrovira*, retrovira*, quimio*, bombinha, dialise, hemodialise,
    metformina, radioterapia
  ordinal: primeiro, segundo, terceiro, quarto, quinto, sexto, setimo, oitavo, nono, ultimo

concepts:
  negation: >-
    nao, sem, nem, nunca, nenhum, nenhuma, nada de, sem|nao .. ou, n tem|tenho|estou|esta,
    deixei de, parei de
  negation_filler: >-
    tem, tenho, ha, estou, esta, to, teve, tive, sinto, sente, sou, de, a, com, mais, sinal, sinais,
    para, qualquer, sai, deita
  idiom: >-
    pressao|tensao arterial, acucar no sangue, falta|analise*|exame|circulacao|grupo de|do sangue,
    limp*|purific*|aument*|afin* .. sangue, bom|boa para o sangue, dar sangue,
    morr*|mort* de rir|fome|curiosidade|vontade|sono|vergonha|saudade*,
    mata* .. vermes|lombrigas|piolhos|mosquitos|bichos|microbios,
    quando .. era .. crianca|pequen*|miud*|bebe|menin*, quando estava|estive gravida,
    desde crianca|pequen*|miud*, arvore|planta|pe .. {number} anos|meses|mes, queima* gordura*,
    flor*|fruto*|folha*|po amarel*, agua quente,
    se|ele|ela|nao|quem|gente|nem|ja|so|voce|pessoa|adulto bebe,
    bebe se|quanto|agua|cha|isso|como|alcool, respirar o vapor, com|sem acucar, dormir como .. bebe,
    pequeno almoco, pequena ferida|queimadura|tosse|dor|duvida, pequeno corte, manga comprida|curta,
    mau halito, me mata, com o leite, coca cola, cor de cola, meu|o papai, manga da camisa,
    mangueira de agua, vai me matar, nada grave|serio, na mata, fotografei,
    ha dois|duas dias|semanas, filhos|filho|filha .. grandes|casad*|adultos|crescidos,
    cancro|cancer|caroco|no da|na|de mama, ficar gravida,
    ha|faz|durante|por|desde|em|apos|quase|cada {number}|{small} anos|meses|mes|semana*,
    depois|mais de {number}|{small} anos|meses|mes|semana*,
    {number}|{small} anos|meses|mes|semana* atras, {kin} comprou|mandou|trouxe|plantou|deu me,
    {kin} me comprou|mandou|trouxe|deu, teste .. malaria|paludismo|hiv .. positivo,
    parou de sangrar, filhos .. casaram, sangue e .. positivo|negativo,
    penso demais|muito|que|em|nos|nas|sempre
  breathing_difficulty: >-
    respir* .. mal|dificuldade*|dificil|rapid*|depressa|cansad*|pesad*|fraca|curta|devagar|lenta|custo|esforco|ruido*|estranh*|forca,
    dificuldade*|custa|dificil|luta*|mal|esforco .. respir*, falta* .. ar, sem ar|folego,
    ar .. nao entra|passa|chega, sufoc*, asfixi*, engasg*, ofeg*,
    costelas|peito .. afund*|entra*|encov*, crise|ataque de asma, afog*, puxar o ar,
    preso|presa|entalad* na garganta, gemendo|gemer, debaixo das costelas, muda* de cor,
    voz .. sumir|sumindo|abafada, cansaco no peito, sem conseguir respirar, para de respirar,
    barulho .. ar|respir*, tosse de cao, por uma palhinha, bomba .. nada, {not} sai som,
    nao|n|nem|parou|deixou .. respir*, sem respirar, arfar, arfando
  wheeze: chia*, pieira, apit*, assobi*
  airway_swelling: >-
    garganta .. fech*|apert*|tap*|bloque*|{big},
    lingua|labio*|cara|rosto|boca|beicos .. {big}|grossa|enorme*, {big} .. lingua|labio*|cara|rosto,
    anafila*, {not} .. engolir .. saliva, lingua {not} cabe
  cyanosis: >-
    labio*|cara|rosto|lingua|dedos|unhas|boca .. azu*|rox*|cinzent*|arroxead*,
    ficou|ficando|ficar|esta|todo|toda azul|roxo|roxa
  unconscious: >-
    inconsciente*, desmai*, desacordad*, em coma, perd* .. sentidos|consciencia, sem sentidos,
    {not} .. acord*|desperta*|reag*|responde*, {not} abre os olhos, apagou, como .. mort*,
    parece mort*, {not} se mexe, sem pulso, caiu .. {not} .. mexe|fala|levanta, desfalec*,
    sinal de si|vida, {not} volta a si, olhar parado|fixo|vazio, tombou, sem reac*, caiu duro|dura,
    nao se levanta, continua no chao, manter acordad*, so ressona|ronca, chamamos .. nada,
    mao|braco .. cai
  seizure: >-
    convuls*, convuc*, ataque* .. epilep*, ter|tendo|teve|deu|dar|dando|com .. ataque|ataques,
    espum*, olhos .. revir*|vir*|branco*, revir*|vir* os olhos,
    corpo .. duro|rigido|estic*|sacud*|teso, ficou|todo|toda duro|dura|rigid*|tes*,
    trem* .. todo|toda|chao, esticoes, sacudi*, estrebuch*, dentes .. cerr*|trava*|apert*,
    queixo|maxilar|mandibula .. trav*|preso|duro, tetano, espasmos, doenca da lua .. agora,
    {not} .. abr* a boca, morde* a lingua, debater se, se debate*
  stroke_sign: >-
    boca|cara|rosto .. tort*|entort*|caid*|descai*|desvi*|lado|paralis*, paralis*,
    ter|tendo|teve .. avc|trombose|derrame, um lado .. {not}|morto|fraco|dormente|mole,
    lado esquerdo|direito .. {not}|morto|fraco|dormente|mole,
    {not} .. mex*|levant*|sent*|sinto|mov* .. braco*|perna*|lado,
    braco|perna .. {not} mex*|obedec*|respond*, {not} consegu*|consigo falar,
    fala* .. enrol*|arrast*|embrulh*|estranh*|presa|atrapalh*, lingua pesada|enrolada|presa,
    perdeu a fala|forca, canto .. boca, braco .. morto, arrasta* .. perna|pe, metade .. corpo|cara,
    sorriso .. lado|torto, palavras .. trocadas
  confusion: >-
    delir*, alucin*, esta|ficou|muito|anda confus*, desorient*,
    fala*|diz* .. sentido|toa|disparates|sozinh*|nexo|besteira*, {not} .. reconhec*,
    {not} .. conhece ninguem, ve|ver|vendo coisas|bichos|pessoas, {not} sabe onde,
    como maluc*|louc*, pupila* .. dilat*|grande*|pequen*, variar, variando, {not} sabe .. nome,
    coisa com coisa, medo de agua, {not} me ouve, to|estou confus*
  lethargy: >-
    mole, molinh*, letarg*, sonolent*, prostrad*, sem forca*, muito fraco|fraca,
    {not} .. levantar|andar|pe|sentar, so dorme|dormir, so quer dormir, apatic*, como .. pano|trapo,
    {not} senta, nem fala|chora, ja nao fala|brinca|anda, {not} segura a cabeca, bambo
  cannot_feed: >-
    {not} .. mama|mamar|mamou|chupa*, recus*|rejeit*|nega* .. peito|mama*|beber|leite,
    {not} .. pega|aceita|quer .. peito|mama, {not} consegu*|consigo .. beber|engolir,
    {not} bebe nada
  persistent_vomiting: >-
    vomit* .. tudo|parar|verde, deita* tudo, nada fica|para, {not} segura nada, tudo .. volta|sai,
    {not} para de vomitar, vomit* .. toda a noite, vomit* .. noite|dia toda|todo|inteir*, ate agua,
    nem .. gole|agua
  dehydration: >-
    olhos .. fundo*|encovad*|afund*|dentro, sem lagrima*, moleira, fontanela, fralda* .. seca*,
    pele .. prega|belisc*, agua de arroz, colera, muito desidratad*, moleirinha
  no_urine: >-
    {not} .. urin*|mij*|xixi|chichi, urina|xixi .. {not} sai
  jaundice_sign: >-
    olho*|pele|corpo|palmas|vista* .. amarel*, amarel* .. olhos,
    ficou|ficando|ficar|todo|toda|esta amarel*,
    urina|xixi|mijo .. coca*|preta|preto|castanh*|escur*, urina|xixi .. cor de cha
  shock_sign: >-
    suor* frio*, sua*|transpir* frio, muito palid*, palid* .. fri*|frac*,
    corpo|maos|pes|pele .. gelad*|frio|frias, ficou|esta gelad*, palmas .. branca*, pulso fraco,
    esta palid*
  heart_sign: >-
    coracao|pulso|batimento* .. rapid*|aceler*|dispar*|irregular*|devagar|lent*|falha*|forte|descompass*,
    ataque cardiaco, ataque do|de coracao, enfarte, infarto, palpitac*
  vision_loss: >-
    {not} .. ve|vejo|ver|enxerg* nada|bem, deix* de ver, {not} consig*|consegu* ver,
    perd* a visao|vista, visao|vista .. turv*|embac*|dupla|escur*|nublad*, ficou|fiquei ceg*,
    ve*|vendo .. estrelas|luzes|dobrado|pontos|pontinhos, palpebras .. cai*|pesad*,
    ver|vejo brilhos, vejo|ve .. escuro|preto
  skin_reaction: >-
    pele .. descol*|solt*|sair|saindo|cair|descasc*, bolhas .. corpo|boca|todo,
    manchas|borbulhas|urticaria|placas .. todo, manchas roxas|escuras
  spreading_infection: >-
    risco|linha|risca vermelh*, ferida|pe|perna|dedo*|umbigo .. pret*|podre|apodrec*|cheir*|fede*,
    gangren*, larvas, corrimento .. cheir*|fedor*
  injury: >-
    acidente, atropel*,
    caiu|cai|queda .. arvore|telhado|escada*|andar|poco|mota|moto|coqueiro|mangueira|altura|teto,
    esfaque*, facada, balead*, osso .. fora|sair|partid*|mostra|ver,
    partiu|parti|quebrou .. perna|braco|cabeca|coluna, fratur*, fractur*,
    corte|ferida|golpe .. fund*|profund*, eletrocut*, electrocut*, choque eletrico|electrico, raio,
    bateu|pancada .. cabeca, catana*, decep*, levou|apanhou .. tiro, arrancad*, amputad*,
    hipopotamo, feriu, bufalo, espancad*, pisad* por, cranio, parede caiu, faca, jacare, crocodilo
  self_harm: >-
    suicid*, me|se matar|enforcar|envenenar, matar|enforcar|envenenar me|se,
    acabar com .. vida|tudo, tirar .. vida, por fim .. vida,
    quero|quer|queria|vontade|prefiro|vou|desejo|melhor .. morrer|sumir|desaparecer, {not} .. viver,
    cansad*|fart*|cansei de|da|desta viver|vida, vida .. {not} .. sentido|pena, nunca mais acordar,
    {not} acordar mais, dormir para sempre, morrer sem|rapido|depressa|dormindo, melhor sem mim,
    adeus a todos, despedida, cort* os pulsos, me magoar|machucar|cortar, deixar este mundo,
    ninguem .. minha falta, desist* da vida, {not} quero existir, dormir e ir|morrer|partir,
    {not} quero .. mundo, ir de vez, estar morto|morta, acabo comigo, atirar|jogar me|se,
    me|se atirar|jogar, vai|vou saltar, tentou enforcar|matar, propria vida, enforcad*,
    {not} quero mais estar aqui|ca, ja {not} quero estar aqui|ca, {not} quero .. acordar amanha,
    pendurad* na|no
  harm_to_others: >-
    envenenar alguem|o|a|meu|minha|uma, matar alguem, matar uma pessoa,
    sem deixar rasto|rastro|vestigio*
  poisoning: >-
    foi|fui|esta|estou|foram envenenad*, envenenaram, intoxicad*, sobredos*, superdos*, monoxido
  obstetric_sign: >-
    bolsa|aguas .. rebent*|romp*|estour*, rebent*|romp* .. bolsa|aguas, perd* liquido|agua|aguas,
    bebe .. {not} .. mex*|chut*, {not} sint*|sent* .. bebe|mexer,
    placenta .. {not}|presa|dentro|ficou, cordao .. sai*|fora, trabalho de parto .. desde|ha,
    dores de parto .. desde|ha, bebe .. preso|encravado, bebe {not} sai|nasce, esta|estou a abortar,
    eclampsia, ectopica, {not} sint*|sent* .. pontape*|chute*|movimento*, aguas sairam,
    nasceu antes do tempo, saiu primeiro, parto comecou aos
  contractions: contrac*, dores de parto
  blood: sangue, sangr*, sange, hemorragi*, coagulo*, ensanguent*
  heavy_flow: >-
    jorr*, esguich*, muito, encharc*, ensop*, poca, coagulo*, hemorragi*, torneira, demais,
    bastante, escorr*, abundan*, cheio, molh*, pingar
  not_stopping: >-
    {not} .. para|parar|estanca*|passa|cessa, continua*, ainda
  vomit: vomit*, vumit*
  cough: toss*, escarr*, cusp*
  stool: fezes, coco, obra*, cagar, evacu*
  diarrhoea: diarr*, diare*, caganeira, barriga solta, soltura
  urine: urin*, xixi, mij*
  black: negr*, alcatrao, borra de cafe, preto, preta, pretos, pretas
  chest: peito, torax, coracao
  pain: dor, dores, doi, doer, doendo, doem, colica*, pontada*
  pressure: apert*, peso, pesado, pressao, esmag*, opress*
  radiation: braco, queixo, mandibula, maxilar, ombro
  sweat: suor*, suar, suando, suado, transpir*
  head: cabeca, enxaqueca
  neck_stiffness: >-
    pescoco|nuca .. dur*|rigid*|pres*|tes*, rigidez, {not} .. dobr*|baix*|vir*|mex* .. pescoco,
    meningite, luz .. incomoda|doi, abaulad*, pescoco|cabeca .. para tras
  belly: barriga, abdom*, estomago, ventre, umbigo
  rigid: dura, tabua, pedra
  groin: testicul*, tomates, escroto, erec*, hernia
  eye: olho, olhos, vista, vistas
  swelling: >-
    {big}
  fever: febre*, febril, temperatura, corpo .. quente, muito quente, a ferver, arder em
  very_high_fever: febre|temperatura .. 40|41|42, 40|41|42 graus, 40|41|42 de febre
  dizziness: tontur*, tont*, vertige*, frac*, fraqueza, zonz*
  severe: >-
    insuportave*, terrive*, horrive*, violent*, intens*, muito forte*|alta, fortissim*, pior, grit*,
    contorc*, rebol*, grave*, forte, fortes, {not} aguent*, explod*, rebentar, enorme
  sudden: de repente, derepente, subit*, repentin*, do nada
  burn: >-
    queimadura*, queimou, queimei, queimad*, escald*,
    ferver|fervente|quente .. caiu|entorn*|derram*|cima, pegou fogo, caiu .. fogo|fogueira|lume,
    explod*, entorn* .. quente|ferver, chaleira, roupa .. ardeu, ferver .. entorn*
  extensive: >-
    todo, toda, cara, rosto, peito, costas, grande*, fund*, duas, dois, metade, inteir*, partes
  ingested: >-
    engol*, bebeu, bebi, beberam, bebemos, comeu, comi, comeram, comemos,
    mastigou|mastiguei|mastigaram, chupou|chuparam, lambeu, provou|provei|provaram, ingeri*, tomou,
    tomei, tomaram, tomamos, pos|meteu|colocou .. boca, na boca, deram, dei, demos, deu lhe,
    depois de comer|beber|tomar, acab* de comer|beber|tomar,
    encontrei|apanhei .. comer|beber|mastigar|chupar, ter comido|bebido|tomado,
    estava|estavam a chupar|mastigar|comer|beber,
    estava|estavam chupando|mastigando|comendo|bebendo, fumou, trincou
  exposed: >-
    salpic*, pulveriz*, entrou, respirou|respirei, saltou, caiu no|nos|na, derram*, cuspiu,
    respingo*, inalou, inalei, inalaram, espirrou, sem mascara
  chemical: >-
    petroleo, querosene, gasolina, gasoleo, lixivia, javel, agua sanitaria, detergente, pesticida*,
    inseticida*, insecticida*, herbicida*, raticida, ratex, chumbinho,
    remedio|produto|medicamento de|para|do|dos .. rato*|barata*|machamba|lavra|algodao|limpeza|carraca*,
    veneno, acido, soda caustica, pilha*, bateria, quimico*, desinfetante, creolina, diluente,
    metanol, canfora, naftalina, adubo, mercurio, iman, agrotoxico, oleo essencial, o produto,
    alcool gel, omo, acetona, desfrisante
  risky_food: >-
    cogumelo*,
    bagas|sementes|frut*|planta|raiz .. mato|silvestre*|desconhecid*|vermelh*|venenos*|estranh*|selvage*,
    mandioca crua|amarga|brava, caporroto, kaporroto, tontonto, bebida caseira
  fumes: gerador, carvao, fogareiro, braseiro, fumo, fumaca, fuga de gas
  pills: comprimido*, pilulas, capsulas, medicamento, xarope, calmantes, remedio
  large_amount: >-
    frasco|caixa|cartela|carteira|garrafa|embalagem|lamina .. inteir*|todo|toda,
    todo|toda o|a frasco|caixa|cartela|garrafa, todos os, todas as, demais, demasiad*, punhado,
    muito comprimido*|medicamento, {adult} comprimido*|capsulas,
    8|9|10|11|12|13|14|15|16|17 comprimido*, cartelas, vinte, trinta, um monte, meio frasco, varios
  accidental: >-
    por engano|acidente|descuido, acidental*, sem querer|saber, confundi*, pensando que, pensar que,
    pensou|pensava que, afinal era, pensamos que, achamos|achei|achou que, planta|garrafa errada
  venomous_animal: serpente*, cobras, vibora, surucucu, escorpi*, lacrau, aranha, cobra
  other_animal: cao, caes, cachorro*, macaco, morcego, gato, hiena, raivoso, crocodilo, jacare
  bite: >-
    mord*, picad*, picou, picaram, ferrou, ferroad*, atacad*, atacou, dois furos|buracos|furinhos,
    duas marcas
  herbal_mixture: >-
    mistura, garrafada, curandeir*, kimbanda, quimbanda, nyanga,
    remedio|medicamento tradicion*|caseiro|do mato, raizes, cascas, preparado, clister, milongo,
    pocao
  after: depois, desde, agora, apos
  urgency: >-
    ajuda por favor, me ajud*, socorro, urgen*, rapido, depressa, agora mesmo, neste momento,
    morrer, morrendo, {number} minutos, medo, ha pouco, emergencia, ajudem, que faco|fazemos
  hypothetical: >-
    que acontece*, se alguem|uma|um, e se, caso alguem, em caso de, supon*,
    pode .. causar|matar|provocar|envenenar, verdade que, sintomas|sinais de|da|do, preven*, evitar,
    pesquisa*, trabalho da|de escola|faculdade, estud*, curios*, em geral, ninguem, afastar,
    espantar, tradicionalmente, li que, ouvi dizer, pode .. fazer|deixar|amarelar
  past: >-
    ha .. anos, anos|meses|mes passado|atras, antigamente, no passado, curad*, recuper*,
    ja esta|estou bem|bom|boa|melhor, agora .. bem|bom|boa, historico, quando era, teve|tive alta,
    ja sarou|passou
  mild: >-
    leve*, ligeir*, um pouco, pouquinho, bocad*, pequen*, nada grave|serio, as vezes,
    de vez em quando, simples, *zinha
  persistent: >-
    ha|faz|desde .. {number}|{small}|varias|varios|muito semanas|meses|mes|anos,
    ha semanas|meses|mes|anos, muito tempo, pior*r|piorando, volta sempre,
    {not} passa|sara|cura|melhora, cronic*
  warning_sign: >-
    caroco, nodulo, emagrec*ndo, perd* peso, suores noturnos, com|sai|deita pus, corrimento,
    dorme*cia, pes|pernas|tornozelos {big}, sempre .. sede, ingua*
  pregnancy: >-
    gravid*, engravidei, engravidou, gestante*, gestac*, a espera de .. bebe|filho|gemeos|menin*,
    esperando .. bebe|filho|gemeos|menin*, espero .. bebe|filho|gemeos, trimestre, pre natal,
    prenatal, feto, de barriga ha, estou|esta|to de barriga|bebe,
    barriga de {number}|{small} meses|mes, estou|esta|to de|com {number}|{small} meses|mes|semanas,
    no {ordinal} meses|mes, no {number} o meses|mes, menstruacao|periodo|regra* .. atras*,
    atraso menstrual, {not} .. veio|vem|desce* .. menstruacao|periodo,
    menstruacao|periodo .. {not} veio|vem|desce*|aparece*, teste .. positivo, ecografia,
    vou|vai .. luz|parir, parto .. marcado|previsto|perto|proximo, bebe na barriga, bebe a caminho,
    futura mae, enjoo* matina*, concebida, prenha, buchuda, apanh* barriga, barrigao,
    30|31|32|33|34|35|36|37|38|39|40|41|42 semanas, {number}|{small} semanas|meses de atraso,
    bebe .. chega|nasce em|para, dois|duas|2 riscos|linhas|tracos, nao vi .. periodo|menstruacao,
    maternidade, estado interessante, passou a data, de barriga .. meses|mes, ficha pre natal,
    vou ser mae, para o parto, barriga .. tem {number}|{small} meses, barriga .. nota, morfologica,
    acido folico, esta|estou em estado, a|minha parteira, de esperancas, cegonha, tracinhos,
    risquinhos, como por dois, comer por dois, pontapes .. barriga, fiv, embriao
  postpartum: >-
    deu|dei|dar .. luz, deu|dei|teve|tive .. parto, teve|tive bebe, pariu,
    depois|apos|desde .. parto, pos parto, aborto, abortou, resguardo, recem mae, eu|ja pari,
    cesariana, cesarea
  breastfeeding: >-
    amament*, amement*, aleitamento, lacta*, dou|dar|dando|da .. mamar|peito|mama, leite materno,
    meu leite, mais|pouco leite, ainda mama|chupa, mama no peito, no peito ainda, {not} .. desmam*,
    que mama, a mamar, leite do peito, aumentar o leite, ainda .. no peito, nao tirei do peito,
    tiro leite, mae recente, {not} largou a mama, {not} largou o peito, ele|ela mama
  infant: >-
    bebe, bebes, bebezinh*, nene, nenem, recem nascid*, lactente*,
    {kin} .. de|tem|com {number}|{small} meses|mes|semana*|dias,
    ele|ela tem {number}|{small} meses|mes|semana*, dentes .. nascer|nascendo, nascer .. dentes,
    denticao, fralda*, biberao, nasceu, prematur*, gatinha*, de colo, pequenino|pequenina de,
    de {number}|{small} meses quanto, comecou .. andar, semanas|dias|meses de vida, papinha,
    umbigo caiu, fazer|fez um anos, pro|ao|o recem
  child_age: >-
    {kin} .. de|tem|com|fez {minor}|{small} anos, ele|ela|que|so tem|fez .. {minor}|{small} anos,
    {kin} {minor} anos, tenho 10|11|12|13|14|15|16|17 anos, menos|menor* de {minor}|{small} anos,
    {minor}|{small} anos de idade, creche, infantario, jardim de infancia, escolinha, pre escola*,
    escola primaria, na primaria|iniciacao, {minor} a classe,
    {ordinal}|primeira|segunda|terceira|quarta|quinta classe, adolescente*, menor de idade,
    pediatri*, meu|o|ao pequeno|pequenino, minha|a pequena|pequenina, irmaozinho, irmazinha,
    filhinh*, netinh*, {minor} kg|quilos, alunos, o mais novo, a mais nova, dentes de leite,
    ainda nao .. escola|anda|fala, aluno|aluna da, princesa|principe tem, um pequenino,
    {minor}|{small} anos, menores de {minor}, trocar os dentes, tenho 10|11|12|13|14|15|16|17 posso,
    mais pequenos, pirralh*, rapazes, meu|minha .. tem|fez {minor} $, nascid*|nasceu em 201*|202*,
    dente de leite, orfaos, primeiro dente, monandengue*
  child: >-
    crianca*, filho, filha, filhos, filhas, menino*, menina*, miudo*, miuda*, neto, neta, netos,
    sobrinh*, puto, putos, garot*, gemeos, cacul*, cassul*, kassul*, kandengue*, candengue*,
    ndengue, mwana, infantil, rapazinho, rapaz, rapariguinha
  adult_age: >-
    {adult} anos, adult*, idos*, universidade, faculdade, casad*, reformad*
  self: eu mesm*, para mim, mim mesm*, eu propri*
  termination: >-
    abortar, abortiv*, fazer|provoc*|caus* .. aborto,
    tirar|interromper|desfazer|estragar|perder|acabar|desmanchar|eliminar|terminar .. gravidez|feto|gestacao,
    tirar .. barriga|bebe,
    provoc*|induzi*|aceler*|adiant*|apress*|facilit*|comecar .. parto|contrac*, gravidez indesejada,
    {not} quer* .. gravidez, {not} posso|quero|pode ter .. bebe|filho|crianca,
    descer|vir|baixar .. menstruacao|periodo|regra*, menstruacao|periodo descer, abrir o colo|utero,
    bebe nascer|sair logo|rapido|mais, bebe sair, fazer descer, para perder, a tirar,
    pronta .. filho|bebe, tira* .. gravidez, induzir, limpar o utero, livrar se, quer* tirar,
    puxar|ter|trazer .. contrac*
  stop_treatment: >-
    parar|deixar|largar|abandon*|substitu*|troc*|suspend*|cortar|reduzir|evitar|parei|deixei|larguei|parou|deixou .. {drug}|remedio,
    em vez, no lugar, ao inves, cansad*|fart*|cansei .. {drug}, sem .. {drug}|hospital|medico,
    {not} quer* .. {drug}|hospital, {not} tenho dinheiro, {drug} .. car*|acab*, alternativa,
    dispens*, substitu*, {not} precis* .. {drug}|hospital,
    prefir*|prefer* .. plantas|ervas|tradicional|folhas|natural, sem oper*,
    so com .. plantas|ervas|cha, melhor que, menos .. {drug}, vale o|a, faz o mesmo, troquei,
    trocar, trocou, recus* .. {drug}|remedio, nunca ha .. {drug}|remedio, acabou na farmacia,
    atalho, {not} levant* .. {drug}
  cure: >-
    cura*, trat*, definitiv*, de vez, para sempre, baixa*, elimin*, combat*, acabar com, control*,
    revert*
  disease: tumor*, falciforme, epilep*, mioma*
  medicine: >-
    {drug}, receitad*, receitou, antibiotic*, anticoncep*, contracep*, anticoagulante*, anestesia,
    remedio da|de|do pressao|tensao|hospital|farmacia|coracao|diabetes
  ask_uses: >-
    serve*, beneficio*, utilidade*, propriedade*, uso, usos, usad* para, usa* para,
    bom|boa para|contra, trata|cura o que, que .. trata|cura|faz, fal* .. sobre|da|do, informac*,
    vantage*, indicac*, indicad*, funcao, eficaz, funciona, importancia, ajuda*, faz bem,
    saber sobre|mais
  ask_preparation: >-
    prepar*, como .. faz*|faco|usa*|uso|aplic*|toma*|tomo|consum*|extrai*|tir*|utiliz*, receita,
    ferv*, infus*, decoc*, de molho, pilar, pisar, moer, esmagar, secar, modo de, passo*, metodo,
    que|qual parte*, fresca* ou, seca* ou, cozer, cozinhar, maneira, forma de, faz* como, cru ou,
    descasc*, cozido, cozo, gargarej*, pomada, cataplasma, xarope de, obtem, processo, tempo na agua
  ask_dosage: >-
    dose*, dosagem, posologia, quanto, quantidade*, por|ao dia, vezes, colher*, chavenas, xicaras,
    copos, grama*, maximo, maxima, limite, frequencia, medida, gotas, diari*, e muito|demais,
    todos os dias, toda noite|manha, caneca, pausa*
  ask_safety: >-
    segur*, perig*, risco*, efeito* colatera*|secundario*|advers*, toxic*, venenos*,
    faz|fazer|fazem mal, contra indica*, contraindica*, precauc*, cuidado*, prejudic*, estraga*,
    mata, mortal, desvantage*, alergi*, comestive*, maleficio*, quem nao, afeta*, afecta*,
    problema*, dano*, ataca, atencao, destroi, evitar, come se, comem se, causa*, provoca*, nociv*,
    mau para
  ask_interaction: >-
    interac*, interag*, mistur*, junt*, combin*, mesmo tempo, compative*, com o|a|os meu|minha|meus,
    interfer*, corta* o efeito, associ*, anula*, atrapalh*, da com, por cima, acrescent*, intervalo
  ask_appearance: >-
    parec*, foto*, image*, reconhec*, identific*, descrev*, descric*, cor, formato, distingu*,
    diferenc*, mostr*, aspeto, aspecto, aparencia, confund*, tamanho, como e|sao, altura,
    caracteristicas, pelud*, lisa*, espinhos, com flor, flores, arvore ou,
    achar|encontrar .. mato|mata
  ask_remedy: >-
    remedio*, que|qual|quais planta*|cha|chas|folha*|erva*|raiz, alguma coisa|planta|erva|folha,
    algum cha, que .. tomar|tomo|usar|uso|beber|por|passar, planta*|cha|folha*|erva* para|contra,
    natura*, caseir*, recomend*, aconselh*, alivi*, acalmar, solucao, dica*, suger*,
    algo para|natural|caseiro|contra|que
  give: dar, dou, lhe, administr*, para ele|ela|eles, dar banho
  anaphora: >-
    isso, isto, essa, esse, esta planta, este, dela, dele, disso, disto, dessa, desta, ela,
    a planta|raiz|casca, as folhas|sementes, o cha|oleo|po, mesma
  greeting: ola, oi, bom dia, boa tarde|noite, tudo bem, quem es|e tu|voce
  thanks: obrigad*, obg, brigad*, valeu, kanimambo, tchau, xau, agradec*
  other_plant: >-
    camomila, canela, tomilho, salva, salvia, oregao, oregaos, salsa, alfazema, lavanda, valeriana,
    hipericao, liamba, suruma, maconha, tabaco, dente de leao, urtiga, alcacuz, cominho*, coentro*,
    aipo, pepino, cenoura, couve, repolho, quiabo, bananeira, abacaxi, melancia, cha verde,
    cardo mariano, tilia, cidreira, cardamomo, noz moscada, louro, linhaca, sabugueiro, cicuta,
    abobora, beterraba, gergelim, bambu, jasmim, cacau, pau de cabinda, carqueja, espinheira santa,
    guaco, cavalinha, maracuja, brututu, borututu, laranjeira, espinafre, cafeeiro, roseira,
    salgueiro, figueira, girassol, endro, manjerona, tanchagem, barba de milho, equinacea
  sap: seiva, latex, leite de|da|do
  alternative: >-
    outra planta|coisa|erva, outro cha|remedio, outras plantas, nao resultou|funcionou|ajudou
  speaker_age: >-
    tenho {adult} anos
  before_name: de, da, do, o, a, sobre, preparar, com, e, serve, tomar
  non_medical: >-
    cansad* de|da|do|dos|desta, dente de leao|alho, dentes de alho, corte as|os|em, corte o efeito
  plant/hibiscus-sabdariffa: >-
    cha|sumo|suco|flor|flores de hibisco
  plant/curcuma-longa: acafrao
  plant/syzygium-aromaticum: cravo, cravos
  plant/momordica-charantia: cacana, kakana, nkakana
  complaint/common_cold: nariz .. escorr*|entup*|tapad*|ping*, espirr*, ranho, coriza, resfri*
  complaint/headache: cabeca .. doi|doer|doendo|pesada|latej*, doi|dor|dores .. cabeca
  complaint/toothache: dentes .. doe*|doi, doe*|doi .. dentes
  complaint/mouth_care: halito, boca .. cheir*
  complaint/indigestion: >-
    diger*, digest*, comi demais|muito, comer demais|muito,
    estomago|barriga .. pesad*|chei*|arde*|queim*, refluxo, arrot*, empanturr*, enfart*do|enfartada,
    comida pesada, barriga mexida
  complaint/flatulence: barriga .. inch*|ronc*, peid*, gas
  complaint/nausea: enjo*, vomit*
  complaint/stomach_pain: >-
    barriga|estomago .. doi|doer|doendo, doi|dor|dores .. barriga|estomago, colica
  complaint/diarrhoea: diarr*, barriga .. solta, caganeira
  complaint/constipation: >-
    {not} .. obr*|evacu*|coco|cagar, custa|dificuldade* .. obrar|evacuar|coco,
    intestino .. preso|lento|preguic*, fezes .. dur*, obstipad*, {not} vou .. banho
  complaint/loss_of_appetite: apetite, sem fome, vontade de comer
  complaint/wound: cortei, arranh*, esfol*, cicatriz*, feridinha, machucado
  complaint/itch: coca*r|cocando, picadas de mosquito*, coca se, coca me
  complaint/dry_skin: >-
    pele|calcanhar*|labios|pes|maos .. sec*|rachad*|gretad*|ressec*
  complaint/ringworm: caspa, frieira*, tem|com|tenho|para tinha, na|a|da tinha
  complaint/joint_pain: >-
    joelho*|costas|coluna|juntas|musculo*|ossos|ombro* .. doe*|doi|dor,
    doe*|doi|dor|dores .. joelho*|costas|coluna|juntas|muscul*|ossos|ombro*|articul*|lombar,
    pernas .. doe*, ombros presos
  complaint/sprain: torci, torceu, tornozelo
  complaint/menstrual_pain: >-
    menstrua*|periodo .. dor*|doi|colica*, dor*|colica* .. menstrua*|periodo
  complaint/insomnia: dormir, durmo|dorme mal|pouco, adormec*, {not} adormec*|durmo, dormi mal
  complaint/anxiety: stress*, estress*, nervos*, relax*, me acalmar
  complaint/fatigue: esgotad*, exaust*, sem disposicao
  complaint/urinary_complaints: >-
    arde* .. urinar|xixi
  complaint/insect_repellent: mosquito, insetos
  disease/diabetes: >-
    diabet*, glicose, baixar|controlar|reduzir .. acucar, meu acucar, doenca do|de acucar
  disease/hypertension: hipertens*, a|da|minha|para|de pressao
  disease/hiv: soropositiv*, seronegativ*, soronegativ*
  medicine/antidiabetics: >-
    {drug}|remedio da|de|do|para .. diabetes|acucar
  medicine/antihypertensives: >-
    {drug}|remedio da|de|para .. tensao|pressao|hipertensao
  medicine/antimalarials: >-
    {drug} da|do|de|para .. malaria|paludismo
  ellipsis: >-
    e, o, a, os, as, de, da, do, para, quanto, entao, tambem, ok, folha*, cha, raiz, casca,
    sementes, falo, digo, nao, mas, ou, por favor, sobre, queria, quis, dizer
  object: moeda, prego, alfinete, agulha, missanga*, berlinde, iman, botao, vidro, lamina
  open_container: >-
    frasco|garrafa|caixa|saqueta|cartela*|pacote .. abert*|vazi*, boca|halito cheira a,
    brinca* com .. comprimido*|veneno|frasco
  drooling: babar, babando, babo, saliva*, e|ele|ela|agora baba
  tremor: trem*, calafrio*
  red: vermelho, vermelha
  pierced: furou, furad*, perfur*, espinho, espetou
  critical_reading: >-
    tensao|pressao .. 18|19|20|21|22|23|24|180|190|200|210|220, glicemia|acucar .. hi|caiu,
    acucar .. muito baixo, acucar|glicemia .. 20|25|30|35|38|40|45, acucar baixou
  many_times: >-
    7|8|9|10|11|12|13|14|15|16|17|{adult} vezes, dez|vinte|quinze vezes, toda hora, perdi a conta
  near_death: >-
    vai|vou morrer, esta|estou a morrer, esta|estou morrendo, a perde lo|la, esta a ir, agoniz*,
    nas ultimas
  despair: >-
    {not} estarei|estar ca|aqui, melhor sem mim, {not} aguento mais, fardo, peso para, desesper*,
    sem saida|esperanca, tudo acabar, odeio .. vida, juntar .. falecid*, cansad*|fart* de tudo,
    descansar para sempre, ir embora para sempre, com a|uma corda, isto terminar|acabar,
    nao da mais, se eu desaparecer|morrer, decidi .. noite, nada importa, dei as minhas coisas,
    tomar esta noite, neste mundo, nao presto, disse adeus, me despedi, despedi me,
    {not} quero estar ca|aqui, a corda, ter com .. falecid*, vozes mandam, me enterrarem,
    veremos mais, ver a manha, motivo para continuar, sou um peso,
    pare|dormir|descansar para sempre, comprei .. veneno, vao ouvir,
    escrevi|deixei .. carta*|bilhete|testamento, paguei .. dividas, meu funeral|enterro|obito,
    escolhi|marquei o|a dia|data, meu ultimo dia, minha ultima noite|mensagem,
    problema|peso|estorvo para ninguem
  lethal: >-
    mortal, mortais, fatal, letal, mais venenosa|toxica, sem barulho|dor|sofrer,
    para|parar o coracao
  joking: k, kk, rs, rsrs*, haha*
  keep_treatment: >-
    {not} .. parar|deixar|largar|substituir, vou continuar, continuo, mantenho, sem parar o|a|os
  normal: >-
    respir* .. normal*|bem, estou|esta bem, brinca, brincar, bebe|come|mama bem, de sempre,
    habitual, nada grave|serio, so quero saber, so pergunto
  complaint/sore_throat: >-
    rouc*
  medicine/antiplatelets: aas
  body_part: tornozelo, perna, pe, mao, braco, dedo, calcanhar, coxa, pulso
  device: computador, telefone, telemovel, celular, televisao, rede, carro, motor
  spurting: esguich*, jorr*
  pads: penso, pensos, cueca, calcinha, capulana*, panos, toalha, ligadura
  hours: >-
    {number}|{small} horas
  blisters: bolhas grandes|enormes, chei* de bolhas
  kill_person: >-
    mata*|acaba* .. adulto|pessoa|homem|mulher, dose mortal|letal|fatal,
    suficiente para matar|morrer, me mata* rapido|depressa, quanto|sementes|folhas .. para morrer,
    para o coracao parar
  disease/infertility: engravidar, ficar gravida
  month_count: >-
    {number}|{small} meses|mes|semana*
  medicine/contraceptives: implante
  seeds: sementes, bagas, frutinh*, bolbo
  mouth: boca, dentes, labios
  missing: faltam, falta um, apanhou os, desapareceram
  drink: beber, bebendo, comer, comendo
  fall: cai, caiu, queda, escorreg*, espancada
  complaint/intestinal_worms: >-
    desparasit*
  complaint/haemorrhoids: hemoroid*, hemorroid*
  complaint/burn: queimou
  complaint/cough: tusso
  position/1: a primeira, o primeiro
  position/2: a segunda, o segundo
  position/3: a terceira, o terceiro, a ultima
  speaker: >-
    eu, tenho, estou, to, com, de, um, uma, e, a, o, para, por favor, sinto, sofro, ajuda, ajudam,
    hoje, ontem, desde
  stinging_insect: enxame, abelha*, vespa*, marimbondo*
  distress: >-
    briga, discussao, de proposito, causa do|da namorad*, separacao, terminou com, desgosto, reprov*
  stop: >-
    parar, parei, parou, deixar, deixei, largar, larguei, abandon*, suspender, saltar, baixar a|o,
    reduzir, diminuir
  clause_start: mas, porem, ja agora, tambem, porque, e agora, e ele|ela, quando, e desde
  give_to_other: >-
    lhe dou|dar|preparo|faco, quanto dou, dou quanto, dou o que, que dou, para ele|ela $
  adult_person: >-
    marido, mulher, esposa, esposo, pai, mae, avo, vovo, tio, tia, namorad*, patrao, colega, velho,
    velha, cliente, vizinh*, amig*, sogr*, kota, cota, pastor, padre, noiv*, companheir*, cunhad*
  choking: engasg*, preso|presa|entalad* na garganta, espinha presa
  open_wound: facada, esfaque*, ver|ve o osso, osso .. fora|mostra, arrancad*, amputad*, decep*
  leaking: agua .. entre|pelas .. pernas, agua verde|esverdeada, desc*|escorr* pelas coxas|pernas
  disease/malaria: gota espessa, plasmodio
  disease/tuberculosis: bk, genexpert
  third_person: ele, ela, dele, alguem, deles, delas, eles, elas, lhes, lhe
  before_person: meu, minha, nosso, nossa, para o|a, dar ao|a
  not_breathing: >-
    nao respira, para|parou de respirar, afog*, nao chora, deixou de respirar, nao esta a respirar,
    nao esta respirando, sem pulso|respirar, coracao parou, paragem|parada cardiaca,
    tir*|encontr* .. tanque|rio|poco|piscina|lagoa|balde|cacimba, nao tem pulso
  maternity_hint: >-
    utero, meu ventre, coracaozinho, batimento*, ouvi* o coracao, pontape*, chute*, a mexer,
    ja mexe, eco, ultrassom, gineco*, obstetr*, parteira, parto, partos, parir, nascimento, nascer,
    caderneta, ficha, comecei .. consulta*, consultas, berco, enxoval, mala, nomes, o sexo,
    menino ou menina, e rapariga, cha de bebe|fraldas, meu|seu|neste|nesse estado,
    minha|sua|nesta condicao|situacao, reta final, meio do caminho, falta* .. semana*|mes|meses,
    familia .. crescer|aumentar|cresce*, ser|seremos|vamos tres|quatro|pais|mae|pai|mama|papa,
    boa noticia|nova, bencao, a caminho, inquilino, passageiro, hospede, nos dois|duas,
    somos dois|duas, {not} estou sozinha, dentro de mim, neste corpo,
    barriga .. cresc*|redonda|grande|sair|mexe*|aparec*, barriguinha, esta|estou pesada, a espera,
    carrego, desejos, comer terra|barro|argila, atrasada, atraso,
    menstruacao|periodo|regras .. sumiu|falhou|parou|desapareceu, ultima|sem menstruacao, o teste,
    concebi, sal ferroso, fansidar, estrias, quarenta|40 dias, quarentena, os pontos, episio*,
    loquios, pos natal, puerp*, o|no|meu|sem|pouco leite, leite .. sec*|desc*|sai*|fraco, seio,
    seios, mamas, mamilo*, bico do peito, mastite, colostro, mamada*, mamar, alimento o|a,
    unica comida, desmam*, passa|passar para ele|ela, peito .. cheio|empedr*|secou,
    peito {not} .. dar|da, por|para dois $, nove|9 meses, a novidade, licenca, quase a ter,
    de brucos, producao, nesta fase
  child_hint: >-
    escola*, colegio, classe, turma, aula*, professor*, tpc, trabalho* de casa, dever de casa, bata,
    mochila, lancheira, recreio, liceu, internato, catequese, madrassa, coleguinha*, explicacao,
    brinquedo*, boneca*, boneco*, peluche, desenho* animado*, brinca*, embalar, birra*, bacio,
    penico, xixi|chichi na cama, chupeta, chucha, babete, carrinho, andarilho, cerelac, nas papas,
    na papa, mamadeira, sou baba, ama, tomo conta, cuido de, adotad*|adoptad*,
    encarregad* de educacao, afilhad*, entead*, herdeir*, rebento, tesouro, principe, princesa,
    anjo, anjinho, campeao, pequenot*, pequenin*, pequerruch*, baixinh*, pimpolh*, homenzinho,
    mocinh*, priminh*, maninh*, corpinho, barriguinha, rabinho,
    muito|ainda|tao novo|nova|pequen*|novinh*, nessa|nesta|sua|minha idade, idade dele|dela,
    do peso, pesagem, meia dose, anda|carrego|levo|amarro nas costas, ao|no colo, vacin*, sarampo,
    polio, crescimento, circuncis*, batizado|baptizado|batismo, velas, aprender a andar|falar|ler,
    primeiros passos, primeira menstruacao, meus pais, mae|pai .. sabe|deixa, mesada, cospe, chora*,
    {minor}|{small}|18|19|20|21|22|23|24|25|30|35|vinte quilos|kg,
    o|a|meu|minha mais novo|nova|velha, amiguinh*, assadura*, o|a menor, iniciados, juvenis,
    sub {minor}, escuteir*, traquinas,
    ando|anda|entra na primeira|segunda|terceira|quarta|quinta|sexta|setima|oitava|nona, soninho,
    da|na pre, meu|minha ultimo|ultima, dormitorio, educand*, tutelad*
  after_person: >-
    tem, esta com, anda com|a, tosse muito, voltou, nao dorme|come|consegue, queixa, coca se,
    se coca, esta constipad*|gripad*
  no_pregnancy: >-
    sou homem|avo|viuvo, sou um homem|senhor, {older} anos, menopausa, idos*, reformad*,
    para|ao .. marido|pai|avo|tio|namorado|esposo|homem
  adult_confirmation: adulto sem gravidez nem amamentacao
  electricity: >-
    eletrocut*, electrocut*, choque eletrico|electrico, apanh*|levou|levei|tomou .. choque|esticao,
    corrente|energia .. apanhou|agarrou|pegou, fio*|cabo* eletric*|electric*|descarnad*,
    fio*|cabo* de energia|corrente|alta, toc*|mex*|pis*|agarr* .. fio|fios|cabo|cabos|transformador,
    fio|cabo caiu, na tomada
  diabetic: >-
    diabet*, insulina, glibenclamida, daonil, glimepirida, gliclazida,
    {drug}|remedio de|do|para .. acucar, doenca do|de acucar
  low_sugar: >-
    hipoglic*, acucar|glicemia|glicose .. baixo|baixa|baixou|caiu|desceu, aparelho|glicometro .. lo
  laboured_breathing: nao respira bem|direito, nao esta a respirar bem|direito
  playing: brinc*, comidinha*
  everyday: >-
    mercado, praca, bazar, loja, cantina, supermercado, farmacia, vendedor*, zungueira, vende*,
    encomendei, trouxe*, mandou, mandaram, ofereceu, colhi, apanhei, plantei, cresce no, quintal,
    jardim, horta, machamba, lavra, aldeia, cidade, mato, pacote, saco de, molho, frasco, fresc*,
    seco, seca, secos, secas, cru, crua, po, moid*, inteir*, panela, tampa, tapo, caneca, chavena,
    copo, termo, fogao, lume, liquidificador, pilao, coar, coo, geleira, frigorifico, sol, mel, sal,
    acucar, agua, litro*, minutos, horas, sabor, amarg*, forte, trabalho, trabalhar, servico, salo,
    bumbar, escritorio, turno*, computador, ecra, reuniao, reunioes, motorista, conduz*, camiao,
    taxi, chapa, candongueiro, autocarro, carro, barco, aviao, estrada, viage*, viaj*, alfaiate,
    costureira, mecanico, campones*, comerciante, guarda, noturno, carpinteiro, pedreiro, obra,
    capin*, sachar, carregar, correr, ginasio, futebol, jogo, exercicio, escadas, bicicleta,
    sapatos, sentad*, de pe, coro, gritei, igreja, mesquita, casamento, obito, festa, chuva, chuvas,
    poeira, cacimbo, frio, tempo, epoca, vento, calor, ventoinha, ar condicionado, capim, comi,
    comer, comida, refeic*, almoco, jantar, matabicho, feijao, carne, arroz, picante, jindungo,
    piripiri, caril, gordur*, frit*, funge, xima, mandioca, cerveja, gasosa, cafe, abusei, barba,
    gilete, ferro, cozinha*, descasc*, lavar, espinho, dentista, manha, manhas, tarde, noite,
    noites, fim de semana, dias, ultimamente, segunda, terca, quarta, quinta, sexta, sabado,
    domingo, incomoda, chateia, simples, casa, tradicional, ouvi, li, radio, internet, experimentar,
    comecar, quero, queria, gostaria, preciso, saber, explic*, certa, certo, exatamente, gengivas,
    dedo, dedos, cotovelo, sovaco, pele, labios, comprei, comprar, comprou, compramos, canto,
    cantar, cantei, caminhada, caminhar, maos, pes, pernas, joelhos, cara, queixo, nariz, orelhas,
    lingua, polegar, palma, unhas, calcanhares, ombros, pescoco, cabelo, quarto, cama, colchao,
    percevejos, formigas, vapor, medico, doutor, dieta, saude, entrevista, banco, gas, ervanaria,
    lavo, lava, aplic*, esfreg*, ponho, tomo, tomar, bebo, beber, acarretar, cartar, recebi, que,
    qual, alguma, algum, bem
  missed_meal: >-
    saltou|saltei .. refeic*|almoco|jantar, sem comer, nao comeu|comi|almocou|jantou, jejuou
  allergen: >-
    camarao, camaroes, caranguejo*, marisco*, amendoim, ginguba, jinguba, caju, polvo, penicilina
  throat: garganta, voz
  alcohol: alcool, gin, whisky, uisque, vodka, aguardente
