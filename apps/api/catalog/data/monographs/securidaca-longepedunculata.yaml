scientific_name: Securidaca longepedunculata
family: Polygalaceae
synonyms: [Securidaca longipedunculata]
regions: [west, central, east, southern]
local_names:
  en:
    violet tree: pfaf
  fr:
    arbre à serpent: unverified
    arbre aux hachettes: unverified
  sw:
    mteyo: unverified
  pt:
    árvore-violeta: unverified
  yo:
    ipeta: wiktionary2023
  ha:
    sanya: unverified
    uwar magunguna: unverified
  af:
    krinkhout: wikidata2016
  bm:
    satene: pfaf
    djoro: unverified
  tn:
    mmaba: pfaf
  ve:
    mpesu: pfaf
  sn:
    mufufu: unverified
summary:
  en: A savanna tree famous across Africa as a remedy for almost everything. Its root is also a deadly poison.
  fr: Un arbre de savane réputé dans toute l'Afrique pour soigner presque tout. Sa racine est aussi un poison mortel.
  sw: Mti wa savana unaosifika kote Afrika kama dawa ya karibu kila kitu. Mzizi wake pia ni sumu inayoua.
  pt: Árvore da savana, famosa em toda a África como remédio para quase tudo. A raiz é também um veneno mortal.
features:
  en: A small tree with pale bark, narrow leaves and sprays of scented pink to violet flowers. Each fruit has one long wing, like a small axe. The cut root smells like muscle balm.
  fr: Petit arbre à écorce pâle, à feuilles étroites et à grappes de fleurs parfumées, roses à violettes. Chaque fruit porte une longue aile, comme une hachette. La racine coupée sent le baume pour les muscles.
  sw: Mti mdogo wenye gome jeupe, majani membamba na mashada ya maua ya waridi hadi zambarau yenye harufu nzuri. Kila tunda lina bawa moja refu, kama shoka dogo. Mzizi ukikatwa hunukia kama dawa ya kuchua.
  pt: Pequena árvore de casca clara, folhas estreitas e cachos de flores perfumadas, de rosa a violeta. Cada fruto tem uma asa comprida, como uma machadinha. A raiz cortada cheira a bálsamo para os músculos.
toxicity: poisonous
hazards:
  - text:
      en: The root is extremely poisonous. It can destroy blood cells and damage the bone marrow. It also poisons when it is put in the vagina or rectum.
      fr: La racine est extrêmement toxique. Elle peut détruire les cellules du sang et abîmer la moelle des os. Elle empoisonne aussi par voie vaginale ou rectale.
      sw: Mzizi una sumu kali mno. Unaweza kuharibu seli za damu na uboho. Hudhuru pia ukiwekwa ukeni au kwenye njia ya haja kubwa.
      pt: A raiz é extremamente venenosa. Pode destruir as células do sangue e danificar a medula dos ossos. Também envenena quando é posta na vagina ou no reto.
    sources:
      pfaf: LatinName=Securidaca+longipedunculata; known hazards; medicinal uses
      duke: ETHNO=61439
uses:
  - conditions: [headache, joint_pain]
    evidence: traditional
    text:
      en: In Ghana it has been used for headache and rheumatism.
      fr: Au Ghana, il a servi contre le mal de tête et les rhumatismes.
      sw: Nchini Ghana umetumiwa kwa maumivu ya kichwa na baridi yabisi.
      pt: No Gana foi usada para a dor de cabeça e o reumatismo.
    sources:
      duke: ETHNO=61437, 41610
  - conditions: [malaria, snakebite, sexually_transmitted_infection]
    evidence: traditional
    text:
      en: It is recorded for malaria in Botswana and Zimbabwe, snakebite in Sierra Leone and sexual infections in Nigeria.
      fr: Il est cité contre le paludisme au Botswana et au Zimbabwe, les morsures de serpent en Sierra Leone et les infections sexuelles au Nigeria.
      sw: Umeandikwa kwa malaria nchini Botswana na Zimbabwe, kuumwa na nyoka Sierra Leone na magonjwa ya zinaa Nigeria.
      pt: Está registada para a malária no Botsuana e no Zimbábue, mordeduras de cobra na Serra Leoa e infeções sexuais na Nigéria.
    sources:
      duke: ETHNO=33083, 73563, 61438, 53915
contraindications:
  - topic: pregnancy
    level: contraindicated
    note:
      en: It is reported to cause miscarriage.
      fr: Elle est réputée provoquer des fausses couches.
      sw: Imeripotiwa kuwa huharibu mimba.
      pt: Há relatos de que provoca aborto.
    sources:
      sibeko2023: Table 1B
      pfaf: LatinName=Securidaca+longipedunculata; medicinal sentence 6
review:
  status: model_written
