scientific_name: Terminalia sericea
family: Combretaceae
regions: [central, east, southern]
local_names:
  en:
    silver cluster-leaf: sahp2023
    silver terminalia: unverified
    clusterleaf: usda_plants
  sw:
    mpululu: unverified
  af:
    vaalboom: sahp2023
    sandgeelhout: sahp2023
  zu:
    amangwe: unverified
    amangwe-amhlope: sahp2023
  tn:
    mogonono: unverified
    mongonono: sahp2023
  nso:
    moxonono: sahp2023
  ve:
    mususu: sahp2023
  sn:
    mususu: unverified
    mangwe: unverified
  ts:
    nkonola: unverified
summary:
  en: This silvery tree of sandy soils is used in southern and East Africa for diarrhoea and wounds. The root has shown signs of harm to the kidneys, and a death is on record.
  fr: Cet arbre argenté des sols sableux sert en Afrique australe et de l’Est contre la diarrhée et les plaies. La racine a montré des signes de toxicité pour les reins, et un décès est rapporté.
  sw: Mti huu wa rangi ya fedha wa udongo wa mchanga hutumiwa kusini na mashariki mwa Afrika kwa kuhara na vidonda. Mzizi umeonyesha dalili za kudhuru figo, na kifo kimerekodiwa.
  pt: Esta árvore prateada de solos arenosos usa-se na África Austral e Oriental para diarreia e feridas. A raiz mostrou sinais de fazer mal aos rins, e há registo de morte.
features:
  en: A small tree with branches in flat layers and deeply grooved bark. Narrow leaves covered in silky, silver hairs are bunched at the twig tips. Spikes of cream flowers give flat, pinkish fruits with a wing all round.
  fr: Petit arbre aux branches étagées et à l’écorce profondément sillonnée. Les feuilles étroites, couvertes de poils soyeux argentés, sont groupées au bout des rameaux. Des épis crème donnent des fruits plats rosés, entourés d’une aile.
  sw: Mti mdogo wenye matawi ya matabaka na gome lenye mifereji mirefu. Majani membamba yenye manyoya ya rangi ya fedha hukusanyika kwenye ncha za vitawi. Masuke ya maua meupe huzaa matunda bapa ya waridi yaliyozungukwa na bawa.
  pt: Pequena árvore de ramos em andares e casca muito sulcada. As folhas estreitas, cobertas de pelos sedosos prateados, juntam-se na ponta dos ramos. Espigas creme dão frutos achatados e rosados, com uma asa a toda a volta.
toxicity: caution
hazards:
  - text:
      en: One African record links the plant to a death. Monkeys fed 25 times the usual amount of root bark showed signs of strain on the liver, kidneys and blood.
      fr: Un relevé africain associe la plante à un décès. Des singes ayant reçu 25 fois la quantité habituelle d’écorce de racine ont montré des signes d’atteinte du foie, des reins et du sang.
      sw: Rekodi moja ya Afrika inahusisha mmea huu na kifo. Tumbili waliolishwa gome la mzizi mara 25 ya kiasi cha kawaida walionyesha dalili za athari kwa ini, figo na damu.
      pt: Um registo africano liga a planta a uma morte. Macacos que comeram 25 vezes a quantidade habitual de casca da raiz mostraram sinais de efeito no fígado, nos rins e no sangue.
    sources:
      sahp2023: chapter 23, section 8.3
      duke: ETHNO=23712
uses:
  - conditions: [diarrhoea, stomach_pain, cough]
    parts: [root, leaf, bark]
    evidence: traditional
    text:
      en: The root is a traditional remedy for diarrhoea and stomach troubles, and several parts are used for cough.
      fr: La racine est un remède traditionnel contre la diarrhée et les maux d’estomac, et plusieurs parties servent contre la toux.
      sw: Mzizi ni dawa ya jadi ya kuhara na matatizo ya tumbo, na sehemu kadhaa hutumiwa kwa kikohozi.
      pt: A raiz é remédio tradicional para a diarreia e males do estômago, e várias partes usam-se para a tosse.
    sources:
      sahp2023: chapter 23, section 6
  - conditions: [wound, skin_complaints]
    parts: [leaf]
    evidence: traditional
    text:
      en: The leaves are used on wounds and skin infections.
      fr: Les feuilles s’emploient sur les plaies et les infections de la peau.
      sw: Majani hutumiwa kwenye vidonda na maambukizi ya ngozi.
      pt: As folhas usam-se em feridas e infeções da pele.
    sources:
      sahp2023: chapter 23, section 6
  - conditions: [diabetes, sexually_transmitted_infection, infertility]
    evidence: traditional
    text:
      en: Healers are also recorded as using it for diabetes, gonorrhoea and infertility.
      fr: On note aussi que des guérisseurs l’emploient contre le diabète, la gonorrhée et la stérilité.
      sw: Waganga wamerekodiwa pia kuutumia kwa kisukari, kisonono na utasa.
      pt: Também há registo de curandeiros que a usam na diabetes, na gonorreia e na infertilidade.
    sources:
      sahp2023: chapter 23, section 6
preparations:
  - conditions: [wound]
    part: leaf
    method: powder
    route: external
    text:
      en: Dried leaves are ground and the powder is put on the wound.
      fr: On moud les feuilles sèches et on met la poudre sur la plaie.
      sw: Majani makavu husagwa na unga huwekwa kwenye kidonda.
      pt: Moem-se as folhas secas e põe-se o pó na ferida.
    sources:
      sahp2023: chapter 23, section 6
review:
  status: model_written
