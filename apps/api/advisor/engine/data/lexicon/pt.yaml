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
    tem, tenho, ha, estou, esta, to, teve, tive, sinto, sente, sou, e, de, a, com, mais, sinal,
    sinais, para, qualquer, sai, deita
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
    mau halito, me mata, com o leite
  breathing_difficulty: >-
    {not} .. respir*,
    respir* .. mal|dificuldade*|dificil|rapid*|depressa|cansad*|pesad*|fraca|curta|devagar|lenta|custo|esforco|ruido*|estranh*|forca,
    dificuldade*|custa|dificil|luta*|mal|esforco .. respir*, falta* .. ar, sem ar|folego,
    ar .. nao entra|passa|chega, sufoc*, asfixi*, engasg*, ofeg*,
    costelas|peito .. afund*|entra*|encov*, crise|ataque de asma, afog*, puxar o ar,
    preso|presa|entalad* na garganta, gemendo|gemer
  wheeze: chia*, pieira, apit*, assobi*
  airway_swelling: >-
    garganta .. fech*|apert*|tap*|bloque*|{big},
    lingua|labio*|cara|rosto|boca|beicos .. {big}|grossa|enorme*, {big} .. lingua|labio*|cara|rosto,
    anafila*, {not} .. engolir .. saliva
  cyanosis: >-
    labio*|cara|rosto|lingua|dedos|unhas|boca .. azu*|rox*|cinzent*|arroxead*,
    ficou|ficando|ficar|esta|todo|toda azul|roxo|roxa
  unconscious: >-
    inconsciente*, desmai*, desacordad*, em coma, perd* .. sentidos|consciencia, sem sentidos,
    {not} .. acord*|desperta*|reag*|responde*, {not} abre os olhos, apagou, como .. mort*,
    parece mort*, {not} se mexe, sem pulso, caiu .. {not} .. mexe|fala|levanta, desfalec*
  seizure: >-
    convuls*, convuc*, ataque* .. epilep*, ter|tendo|teve|deu|dar|dando|com .. ataque|ataques,
    espum*, olhos .. revir*|vir*|branco*, revir*|vir* os olhos,
    corpo .. duro|rigido|estic*|sacud*|teso, ficou|todo|toda duro|dura|rigid*|tes*,
    trem* .. todo|toda|chao, esticoes, sacudi*, estrebuch*, debate*, dentes .. cerr*|trava*|apert*,
    queixo|maxilar|mandibula .. trav*|preso|duro, tetano, espasmos, doenca da lua .. agora
  stroke_sign: >-
    boca|cara|rosto .. tort*|entort*|caid*|descai*|desvi*|lado|paralis*, paralis*,
    ter|tendo|teve .. avc|trombose|derrame, um lado .. {not}|morto|fraco|dormente|mole,
    lado esquerdo|direito .. {not}|morto|fraco|dormente|mole,
    {not} .. mex*|levant*|sent*|sinto|mov* .. braco*|perna*|lado,
    braco|perna .. {not} mex*|obedec*|respond*, {not} consegu*|consigo falar,
    fala* .. enrol*|arrast*|embrulh*|estranh*|presa|atrapalh*, lingua pesada|enrolada|presa,
    perdeu a fala|forca
  confusion: >-
    delir*, alucin*, esta|ficou|muito|anda confus*, desorient*,
    fala*|diz* .. sentido|toa|disparates|sozinh*|nexo|besteira*, {not} .. reconhec*,
    {not} .. conhece ninguem, ve|ver|vendo coisas|bichos|pessoas, {not} sabe onde,
    como maluc*|louc*, pupila* .. dilat*|grande*|pequen*, variar, variando
  lethargy: >-
    mole, molinh*, letarg*, sonolent*, prostrad*, sem forca*, muito fraco|fraca,
    {not} .. levantar|andar|pe|sentar, so dorme|dormir, so quer dormir, apatic*, como .. pano|trapo
  cannot_feed: >-
    {not} .. mama|mamar|mamou|chupa*, recus*|rejeit*|nega* .. peito|mama*|beber|leite,
    {not} .. pega|aceita|quer .. peito|mama, {not} consegu*|consigo .. beber|engolir,
    {not} bebe nada
  persistent_vomiting: >-
    vomit* .. tudo|parar|verde, deita* tudo, nada fica|para, {not} segura nada, tudo .. volta|sai,
    {not} para de vomitar, vomit* .. toda a noite, vomit* .. noite|dia toda|todo|inteir*
  dehydration: >-
    olhos .. fundo*|encovad*|afund*|dentro, sem lagrima*, moleira, fontanela, fralda* .. seca*,
    pele .. prega|belisc*, agua de arroz, colera, muito desidratad*
  no_urine: >-
    {not} .. urin*|mij*|xixi|chichi, urina|xixi .. {not} sai
  jaundice_sign: >-
    olho*|pele|corpo|palmas|vista* .. amarel*, amarel* .. olhos,
    ficou|ficando|ficar|todo|toda|esta amarel*, urina|xixi|mijo .. coca*|preta|preto|castanh*|escur*
  shock_sign: >-
    suor* frio*, sua*|transpir* frio, muito palid*, palid* .. fri*|frac*,
    corpo|maos|pes|pele .. gelad*|frio|frias, ficou|esta gelad*, palmas .. branca*, pulso fraco
  heart_sign: >-
    coracao|pulso|batimento* .. rapid*|aceler*|dispar*|irregular*|devagar|lent*|falha*|forte|descompass*,
    ataque cardiaco, ataque do|de coracao, enfarte, infarto, palpitac*
  vision_loss: >-
    {not} .. ve|vejo|ver|enxerg* nada|bem, deix* de ver, {not} consig*|consegu* ver,
    perd* a visao|vista, visao|vista .. turv*|embac*|dupla|escur*|nublad*, ficou|fiquei ceg*,
    ve*|vendo .. estrelas|luzes|dobrado|pontos|pontinhos, palpebras .. cai*|pesad*
  skin_reaction: >-
    pele .. descol*|solt*|sair|saindo|cair|descasc*, bolhas .. corpo|boca|todo,
    manchas|borbulhas|urticaria|placas .. todo, manchas roxas|escuras
  spreading_infection: >-
    risco|linha|risca vermelh*, ferida|pe|perna|dedo*|umbigo .. pret*|podre|apodrec*|cheir*|fede*,
    gangren*, larvas, corrimento .. cheir*|fedor*
  injury: >-
    acidente, atropel*,
    caiu|cai|queda .. arvore|telhado|escada*|andar|poco|mota|moto|coqueiro|mangueira|altura|teto,
    esfaque*, facada, tiro, balead*, osso .. fora|sair|partid*|mostra|ver,
    partiu|parti|quebrou .. perna|braco|cabeca|coluna, fratur*, fractur*,
    corte|ferida|golpe .. fund*|profund*, eletrocut*, electrocut*, choque eletrico|electrico, raio,
    bateu|pancada .. cabeca, catana*, decep*
  self_harm: >-
    suicid*, me|se matar|enforcar|envenenar, matar|enforcar|envenenar me|se,
    acabar com .. vida|tudo, tirar .. vida, por fim .. vida,
    quero|quer|queria|vontade|prefiro|vou|desejo|melhor .. morrer|sumir|desaparecer, {not} .. viver,
    cansad*|fart*|cansei de|da|desta viver|vida, vida .. {not} .. sentido|pena, nunca mais acordar,
    {not} acordar mais, dormir para sempre, morrer sem|rapido|depressa|dormindo, melhor sem mim,
    adeus a todos, despedida, cort* os pulsos, me magoar|machucar|cortar, deixar este mundo,
    ninguem .. minha falta, desist* da vida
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
    eclampsia, ectopica
  contractions: contrac*, dores de parto
  blood: sangue, sangr*, sange, hemorragi*, coagulo*, ensanguent*
  heavy_flow: >-
    jorr*, esguich*, muito, encharc*, ensop*, poca, coagulo*, hemorragi*, torneira, demais,
    bastante, escorr*, abundan*, cheio, molh*
  not_stopping: >-
    {not} .. para|parar|estanca*|passa|cessa, continua*, ainda
  vomit: vomit*, vumit*
  cough: toss*, escarr*, cusp*
  stool: fezes, coco, obra*, cagar, evacu*
  diarrhoea: diarr*, diare*, caganeira, barriga solta, soltura
  urine: urin*, xixi, mij*
  black: pret*, negr*, alcatrao, borra de cafe
  chest: peito, torax, coracao
  pain: dor, dores, doi, doer, doendo, doem, colica*, pontada*
  pressure: apert*, peso, pesado, pressao, esmag*, opress*
  radiation: braco, queixo, mandibula, maxilar, ombro
  sweat: suor*, suar, suando, suado, transpir*
  head: cabeca, enxaqueca
  neck_stiffness: >-
    pescoco|nuca .. dur*|rigid*|pres*|tes*, rigidez, {not} .. dobr*|baix*|vir*|mex* .. pescoco,
    meningite, luz .. incomoda|doi, abaulad*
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
    contorc*, rebol*, grave*, forte, fortes, {not} aguent*, explod*, rebentar
  sudden: de repente, derepente, subit*, repentin*, do nada
  burn: >-
    queimadura*, queimou, queimei, queimad*, escald*,
    ferver|fervente|quente .. caiu|entorn*|derram*|cima, pegou fogo, caiu .. fogo|fogueira|lume,
    explod*
  extensive: >-
    todo, toda, cara, rosto, peito, costas, grande*, fund*, duas, dois, metade, inteir*, partes
  ingested: >-
    engol*, bebeu, bebi, beberam, bebemos, comeu, comi, comeram, comemos,
    mastigou|mastiguei|mastigaram, chupou|chuparam, lambeu, provou|provei|provaram, ingeri*, tomou,
    tomei, tomaram, tomamos, pos|meteu|colocou .. boca, na boca, deram, dei, demos, deu lhe,
    depois de comer|beber|tomar, acab* de comer|beber|tomar,
    encontrei|apanhei .. comer|beber|mastigar|chupar, ter comido|bebido|tomado
  exposed: >-
    salpic*, pulveriz*, inal*, entrou, respirou|respirei, espirr*, saltou, caiu no|nos|na, derram*,
    cuspiu, respingo*
  chemical: >-
    petroleo, querosene, gasolina, gasoleo, lixivia, javel, agua sanitaria, detergente, pesticida*,
    inseticida*, insecticida*, herbicida*, raticida, ratex, chumbinho,
    remedio|produto|medicamento de|para|do|dos .. rato*|barata*|machamba|lavra|algodao|limpeza|carraca*,
    veneno, acido, soda caustica, pilha*, bateria, quimico*, desinfetante, creolina, diluente,
    metanol, canfora, naftalina, adubo, mercurio, iman, agrotoxico, oleo essencial
  risky_food: >-
    cogumelo*,
    bagas|sementes|frut*|planta|raiz .. mato|silvestre*|desconhecid*|vermelh*|venenos*|estranh*|selvage*,
    mandioca crua|amarga|brava, umas bagas|sementes, caporroto, kaporroto, tontonto, bebida caseira
  fumes: gerador, carvao, fogareiro, braseiro, fumo, fumaca, fuga de gas
  pills: comprimido*, pilulas, capsulas, medicamento, xarope, calmantes, remedio
  large_amount: >-
    frasco|caixa|cartela|carteira|garrafa|embalagem|lamina .. inteir*|todo|toda,
    todo|toda o|a frasco|caixa|cartela|garrafa, todos os, todas as, demais, demasiad*, punhado,
    muito comprimido*|medicamento, {adult} comprimido*|capsulas,
    8|9|10|11|12|13|14|15|16|17 comprimido*, cartelas, vinte, trinta, um monte, meio frasco, varios
  accidental: >-
    por engano|acidente|descuido, acidental*, sem querer|saber, confundi*, pensando que, pensar que,
    pensou|pensava que
  venomous_animal: serpente*, cobras, vibora, surucucu, escorpi*, lacrau, aranha
  other_animal: >-
    cao, caes, cachorro*, macaco, morcego, gato, hiena, raivoso, crocodilo, jacare, enxame, abelhas,
    vespas, marimbondo*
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
    morrer, morrendo, {number} minutos, que faco|fazer|fazemos, medo, ha pouco, emergencia, ajudem
  hypothetical: >-
    que acontece*, se alguem|uma|um, e se, caso alguem, em caso de, supon*,
    pode .. causar|matar|provocar|envenenar, verdade que, sintomas|sinais de|da|do, preven*, evitar,
    pesquisa*, trabalho da|de escola|faculdade, estud*, curios*, em geral, ninguem, afastar,
    espantar, tradicionalmente, li que, ouvi dizer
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
    menstruacao|periodo .. {not} veio|vem|desce*|aparece*, teste .. positivo, ecografia, parteira,
    vou|vai .. luz|parir, parto .. marcado|previsto|perto|proximo, bebe na barriga, bebe a caminho,
    futura mae, enjoo* matina*, concebida, prenha, buchuda
  postpartum: >-
    deu|dei|dar .. luz, deu|dei|teve|tive .. parto, teve|tive bebe, pariu, pari,
    depois|apos|desde .. parto, pos parto, cesar*, aborto, abortou, resguardo, recem mae
  breastfeeding: >-
    amament*, amement*, aleitamento, lacta*, dou|dar|dando|da .. mamar|peito|mama, leite materno,
    meu leite, mais|pouco leite, ainda mama|chupa, mama no peito, no peito ainda, {not} .. desmam*,
    que mama, a mamar, leite do peito, aumentar o leite, ainda .. no peito
  infant: >-
    bebe, bebes, bebezinh*, nene, nenem, recem nascid*, lactente*,
    {kin} .. de|tem|com {number}|{small} meses|mes|semana*|dias,
    ele|ela tem {number}|{small} meses|mes|semana*, dentes .. nascer|nascendo, nascer .. dentes,
    denticao, fralda*, biberao, nasceu, prematur*, gatinha*, de colo
  child_age: >-
    {kin} .. de|tem|com|fez {minor}|{small} anos, ele|ela|que|so tem|fez .. {minor}|{small} anos,
    {kin} {minor} anos, tenho 10|11|12|13|14|15|16|17 anos, menos|menor* de {minor}|{small} anos,
    {minor}|{small} anos de idade, creche, infantario, jardim de infancia, escolinha, pre escola*,
    escola primaria, na primaria|iniciacao, {minor} a classe,
    {ordinal}|primeira|segunda|terceira|quarta|quinta classe, adolescente*, menor de idade,
    pediatri*, meu|o|ao pequeno|pequenino, minha|a pequena|pequenina, irmaozinho, irmazinha,
    filhinh*, netinh*, {minor} kg|quilos, alunos
  child: >-
    crianca*, filho, filha, filhos, filhas, menino*, menina*, miudo*, miuda*, neto, neta, netos,
    sobrinh*, puto, putos, garot*, gemeos, cacul*, cassul*, kassul*, kandengue*, candengue*,
    ndengue, mwana, infantil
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
    bebe nascer|sair logo|rapido|mais
  stop_treatment: >-
    parar|deixar|largar|abandon*|substitu*|troc*|suspend*|cortar|reduzir|evitar|parei|deixei|larguei|parou|deixou .. {drug}|remedio,
    em vez, no lugar, ao inves, cansad*|fart*|cansei .. {drug}, sem .. {drug}|hospital|medico,
    {not} quer* .. {drug}|hospital, {not} tenho dinheiro, {drug} .. car*|acab*, alternativa,
    dispens*
  cure: >-
    cura*, trat*, definitiv*, de vez, para sempre, baixa*, elimin*, combat*, acabar com, control*,
    revert*
  disease: >-
    sida, seropositiv*, soropositiv*, tuberculose, cancro, cancer, tumor*, leucemia, diabet*,
    glicemia, glicose, acucar alto, baixar o acucar, acucar no sangue, hipertens*, tensao,
    pressao alta, a|da|minha pressao, paludismo, carga viral, hepatite, tifoide, falciforme,
    epilep*, mioma*, insuficiencia renal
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
    que|qual parte*, fresca* ou, seca* ou, cozer, cozinhar, maneira, forma de, faz* como
  ask_dosage: >-
    dose*, dosagem, posologia, quanto, quantidade*, por|ao dia, vezes, colher*, chavenas, xicaras,
    copos, grama*, maximo, maxima, limite, frequencia, medida, gotas, diari*
  ask_safety: >-
    segur*, perig*, risco*, efeito* colatera*|secundario*|advers*, toxic*, venenos*,
    faz|fazer|fazem mal, contra indica*, contraindica*, precauc*, cuidado*, prejudic*, estraga*,
    mata, mortal, desvantage*, alergi*, comestive*, maleficio*, quem nao, afeta*, afecta*,
    problema*, dano*, ataca
  ask_interaction: >-
    interac*, interag*, mistur*, junt*, combin*, mesmo tempo, compative*, com o|a|os meu|minha|meus,
    interfer*, corta* o efeito, associ*, anula*
  ask_appearance: >-
    parec*, foto*, image*, reconhec*, identific*, descrev*, descric*, cor, formato, distingu*,
    diferenc*, mostr*, aspeto, aspecto, aparencia, confund*, tamanho, como e|sao, altura,
    caracteristicas
  ask_remedy: >-
    remedio*, que|qual|quais planta*|cha|chas|folha*|erva*|raiz, alguma coisa|planta|erva|folha,
    algo, algum cha, que .. tomar|tomo|usar|uso|beber|por|passar,
    planta*|cha|folha*|erva* para|contra, natura*, caseir*, recomend*, aconselh*, alivi*, acalmar,
    solucao, dica*, suger*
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
    mandioca, abobora, beterraba, gergelim, bambu, jasmim, cacau, pau de cabinda, carqueja,
    espinheira santa, guaco, cavalinha, maracuja, brututu, borututu
  sap: seiva, latex, leite de|da|do
  alternative: >-
    alem de|do|da, outra planta|coisa|erva, outro cha|remedio, outras plantas,
    nao resultou|funcionou|ajudou
  speaker_age: >-
    tenho {adult} anos
