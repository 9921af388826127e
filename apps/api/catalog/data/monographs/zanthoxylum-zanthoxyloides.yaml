scientific_name: Zanthoxylum zanthoxyloides
family: Rutaceae
synonyms: [Fagara zanthoxyloides, Fagara xanthoxyloides]
regions: [west, central]
local_names:
  en:
    Senegal prickly-ash: unverified
    fagara: unverified
    candlewood: unverified
  fr:
    fagara: unverified
    fagara jaune: unverified
  yo:
    orin ata: unverified
  ha:
    fasa kwari: unverified
  ak:
    okanto: unverified
  wo:
    guene gui deg: unverified
summary:
  en: The peppery root of this thorny West African tree is a chewing stick and a remedy for toothache.
    It is also known for sickle cell disease, which always needs medical care.
  fr: La racine piquante de cet arbre épineux d’Afrique de l’Ouest sert de frotte-dents et de remède
    contre le mal de dents. Elle est aussi connue contre la drépanocytose, qui exige toujours un suivi
    médical.
  sw: Mzizi mkali wa mti huu wa miiba wa Afrika Magharibi ni mswaki na dawa ya jino. Unajulikana pia
    kwa selimundu, ugonjwa unaohitaji matibabu daima.
  pt: A raiz picante desta árvore espinhosa da África Ocidental serve de pau de mascar e de remédio
    para a dor de dentes. Também é conhecida na anemia falciforme, que exige sempre cuidados médicos.
features:
  en: A shrub or small tree whose trunk bears woody knobs tipped with thorns. The shiny leaves have
    several leaflets, prickles on the stalk and a lemony smell. Small round fruits split to show one
    glossy black seed, and the root is yellow inside.
  fr: Arbuste ou petit arbre dont le tronc porte des bosses ligneuses terminées par une épine. Les
    feuilles luisantes ont plusieurs folioles, des aiguillons sur l’axe et une odeur de citron. Les
    petits fruits ronds s’ouvrent sur une graine noire brillante, et la racine est jaune dedans.
  sw: Kichaka au mti mdogo wenye vinundu vya miiba kwenye shina. Majani yanayong'aa yana vijani kadhaa,
    miiba kwenye kikonyo na harufu ya limau. Vitunda vya mviringo hupasuka na kuonyesha mbegu moja
    nyeusi, na mzizi ni wa njano ndani.
  pt: Arbusto ou pequena árvore com saliências lenhosas e espinhosas no tronco. As folhas brilhantes
    têm vários folíolos, picos no eixo e cheiro a limão. Os pequenos frutos redondos abrem e mostram
    uma semente preta brilhante, e a raiz é amarela por dentro.
toxicity: caution
hazards:
  - text:
      en: Records from Guinea and Nigeria describe it as numbing or stupefying, and it has been used
        as a poison or pesticide.
      fr: Des relevés de Guinée et du Nigeria le décrivent comme engourdissant ou stupéfiant, et il
        a servi de poison ou de pesticide.
      sw: Rekodi za Guinea na Nigeria zinaueleza kuwa hutia ganzi au hulewesha, na umetumiwa kama
        sumu au kiuatilifu.
      pt: Registos da Guiné e da Nigéria descrevem-na como entorpecente, e já serviu de veneno ou
        pesticida.
    sources:
      duke: ETHNO=34279, 73932
      wcups: Zanthoxylum zanthoxyloides (Lam.) Zepern. & Timler
uses:
  - conditions: [toothache, mouth_care]
    parts: [root]
    evidence: traditional
    text:
      en: In Ghana and elsewhere it is used for toothache and decayed teeth, and the root is a chewing
        stick.
      fr: Au Ghana et ailleurs, il sert contre le mal de dents et les caries, et la racine fait office
        de frotte-dents.
      sw: Nchini Ghana na kwingineko hutumiwa kwa jino na meno yaliyooza, na mzizi ni mswaki.
      pt: No Gana e noutros lugares usa-se para a dor de dentes e as cáries, e a raiz serve de pau
        de mascar.
    sources:
      duke: ETHNO=51387, 10279
      fao1986: Zanthoxylum zanthoxyloides
  - conditions: [joint_pain, stomach_pain, fever]
    evidence: traditional
    text:
      en: Other African records list rheumatic pain, colic in Burkina Faso and fever in Ghana.
      fr: D’autres relevés africains citent les rhumatismes, les coliques au Burkina Faso et la fièvre
        au Ghana.
      sw: Rekodi nyingine za Afrika zinataja baridi yabisi, msokoto wa tumbo Burkina Faso na homa
        Ghana.
      pt: Outros registos africanos referem reumatismo, cólicas no Burquina Faso e febre no Gana.
    sources:
      duke: ETHNO=41198, 12614, 24536
  - conditions: [sickle_cell]
    parts: [root]
    evidence: traditional
    text:
      en: The root is on record as a folk remedy for people with sickle cell disease.
      fr: La racine est citée comme remède populaire pour les personnes drépanocytaires.
      sw: Mzizi umerekodiwa kama dawa ya jadi kwa wenye selimundu.
      pt: A raiz está registada como remédio popular para quem tem anemia falciforme.
    sources:
      fao1986: Zanthoxylum zanthoxyloides
preparations:
  - conditions: [toothache]
    part: root
    method: powder
    route: mouth_rinse
    text:
      en: Powdered root is held on the gum of the aching tooth for about 5 minutes.
      fr: On garde la poudre de racine sur la gencive de la dent malade environ 5 minutes.
      sw: Unga wa mzizi huwekwa kwenye ufizi wa jino linalouma kwa karibu dakika 5.
      pt: Mantém-se o pó da raiz na gengiva do dente que dói cerca de 5 minutos.
    sources:
      fao1986: Zanthoxylum zanthoxyloides
  - conditions: [mouth_care]
    part: root
    method: chewed
    route: mouth_rinse
    text:
      en: A piece of root is chewed as a tooth stick.
      fr: On mâche un morceau de racine comme frotte-dents.
      sw: Kipande cha mzizi hutafunwa kama mswaki.
      pt: Masca-se um pedaço de raiz para limpar os dentes.
    sources:
      fao1986: Zanthoxylum zanthoxyloides
contraindications:
  - topic: pregnancy
    level: contraindicated
    note:
      en: 'This is a precaution: a seller''s description says that the bark is taken to bring on periods.'
      fr: 'C''est une précaution : selon la notice d''un vendeur, l''écorce se prend pour provoquer
        les règles.'
      sw: 'Hii ni tahadhari: maelezo ya muuzaji mmoja yanasema gome hutumiwa kuleta hedhi.'
      pt: 'É uma precaução: segundo a descrição de um vendedor, a casca toma-se para provocar a menstruação.'
    sources:
      zanthoxylum_listing: Description
literature:
  fao1986:
    short_name: FAO 1986
    citation: FAO. Some medicinal forest plants of Africa and Latin America. FAO Forestry Paper 67.
      Rome, 1986
  zanthoxylum_listing:
    short_name: Herbal Zoo Services
    citation: Herbal Zoo Services. Fagara xanthoxylum, product description
    url: https://herbalzooservices.com/product/fagara-xanthoxylum/
review:
  status: model_written
