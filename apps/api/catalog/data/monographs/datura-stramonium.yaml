scientific_name: Datura stramonium
family: Solanaceae
regions: [north, west, central, east, southern]
local_names:
  en:
    thorn apple: pfaf
    jimsonweed: usda_plants
    common thornapple: pfaf
    stinkwort: pfaf
    devil's trumpet: pfaf
  fr:
    stramoine: wiktionary2023
    pomme épineuse: wiktionary2023
    herbe du diable: wiktionary2023
  sw:
    mranaha: unverified
  pt:
    estramónio: wiktionary2023
    figueira-do-inferno: wiktionary2023
    figueira-do-diabo: wiktionary2023
  ha:
    zakami: wikidata2016
  am:
    atefaris: wikidata2016
    astenagir: unverified
  af:
    stinkblaar: unverified
    malpitte: unverified
  zu:
    iloyi: unverified
  ar:
    chdeq jmel: unverified
summary:
  en: A foul-smelling weed of fields and rubbish heaps. It causes delirium and can kill, and it sometimes
    gets into harvested crops.
  fr: Une mauvaise herbe malodorante des champs et des décharges. Elle fait délirer, peut tuer, et
    se mêle parfois aux récoltes.
  sw: Gugu lenye harufu mbaya la mashambani na jalalani. Humfanya mtu aweweseke, linaweza kuua, na
    wakati mwingine huchanganyika na mavuno.
  pt: Erva daninha malcheirosa dos campos e lixeiras. Causa delírio, pode matar e por vezes mistura-se
    com as colheitas.
features:
  en: An upright, forking herb with large leaves cut into sharp, uneven teeth. White or pale purple
    trumpets have five thin points. The egg-shaped, spiny fruit stands upright and splits in four
    to drop black seeds.
  fr: Herbe dressée et fourchue, à grandes feuilles aux dents aiguës et inégales. Les trompettes blanches
    ou mauves ont cinq pointes fines. Le fruit épineux, en œuf, est dressé et s'ouvre en quatre sur
    des graines noires.
  sw: Mmea uliosimama wenye matawi na majani makubwa yenye meno makali. Maua meupe au ya zambarau
    kama tarumbeta yana ncha tano. Tunda lenye miiba husimama na hupasuka sehemu nne kutoa mbegu nyeusi.
  pt: Erva ereta e bifurcada, de folhas grandes com dentes agudos e desiguais. As trombetas brancas
    ou lilases têm cinco pontas finas. O fruto espinhoso, em ovo, fica ereto e abre em quatro, soltando
    sementes pretas.
similar_species:
  - scientific_name: Datura metel
    difference:
      en: Datura stramonium has sharply toothed leaves and upright fruit with long spines. Datura
        metel has smoother leaf edges, larger flowers and drooping, knobbly fruit. Both are poisonous.
      fr: Datura stramonium a des feuilles à dents aiguës et un fruit dressé à longues épines. Datura
        metel a des feuilles moins dentées, des fleurs plus grandes et un fruit penché et bosselé.
        Les deux sont toxiques.
      sw: Datura stramonium ina majani yenye meno makali na tunda lililosimama lenye miiba mirefu.
        Datura metel ina kingo laini zaidi, maua makubwa na tunda linaloinama lenye vinundu. Yote
        ina sumu.
      pt: A Datura stramonium tem folhas de dentes agudos e fruto ereto com espinhos compridos. A
        Datura metel tem folhas menos dentadas, flores maiores e fruto pendente e rugoso. Ambas são
        venenosas.
  - scientific_name: Amaranthus hybridus
    difference:
      en: Young plants can be picked by mistake with leafy greens. Amaranth has smooth-edged leaves
        and tassels of tiny flowers; Datura smells bad when bruised and has trumpet flowers.
      fr: Les jeunes plants peuvent être cueillis par erreur avec les légumes-feuilles. L'amarante
        a des feuilles à bord lisse et des épis de fleurs minuscules ; le datura sent mauvais quand
        on le froisse et a des fleurs en trompette.
      sw: Miche inaweza kuchumwa kimakosa pamoja na mboga. Mchicha una majani yenye kingo laini na
        mashada ya maua madogo; Datura hunuka ikipondwa na ina maua kama tarumbeta.
      pt: As plantas novas podem ser colhidas por engano com as verduras. O amaranto tem folhas de
        bordo liso e espigas de flores minúsculas; a datura cheira mal ao ser esmagada e tem flores
        em trombeta.
toxicity: poisonous
hazards:
  - text:
      en: Every part is very poisonous, even in small amounts. It causes wide pupils, confusion and
        seeing things that are not there, and it can kill.
      fr: Toute la plante est très toxique, même en petite quantité. Elle dilate les pupilles, cause
        confusion et hallucinations, et peut tuer.
      sw: Kila sehemu ina sumu kali, hata kwa kiasi kidogo. Hupanua mboni, huleta kuchanganyikiwa
        na kuona vitu visivyokuwepo, na inaweza kuua.
      pt: Toda a planta é muito venenosa, mesmo em pouca quantidade. Dilata as pupilas, causa confusão
        e alucinações, e pode matar.
    sources:
      pfaf: LatinName=Datura+stramonium; known hazards; medicinal uses
      saudi2005: Abstract
      tppt: P517
      cpcs: toxic plant table
  - text:
      en: Cooking does not remove the poison. In Uganda in 2019, food aid tainted with thorn apple
        made 293 people ill, some with fits, and five died.
      fr: La cuisson n'enlève pas le poison. En Ouganda, en 2019, une aide alimentaire contaminée
        par la stramoine a rendu 293 personnes malades, certaines avec des convulsions, et cinq sont
        mortes.
      sw: Kupika hakuondoi sumu. Nchini Uganda mwaka 2019, chakula cha msaada kilichochanganyika na
        Datura stramonium kiliwafanya watu 293 kuugua, baadhi wakipata degedege, na watano wakafa.
      pt: Cozinhar não tira o veneno. No Uganda, em 2019, ajuda alimentar contaminada com estramónio
        adoeceu 293 pessoas, algumas com convulsões, e cinco morreram.
    sources:
      mutebi2022: Abstract; Background
uses:
  - conditions: [toothache, burn]
    evidence: traditional
    text:
      en: In Ethiopia it has been used for toothache and burns.
      fr: En Éthiopie, elle a servi contre le mal de dents et les brûlures.
      sw: Nchini Ethiopia umetumiwa kwa maumivu ya jino na kuungua.
      pt: Na Etiópia foi usado para a dor de dentes e as queimaduras.
    sources:
      duke: ETHNO=79163, 8533
  - conditions: [asthma]
    evidence: traditional
    text:
      en: It was once an asthma remedy, but the amount used as medicine is very close to the amount
        that poisons.
      fr: C'était autrefois un remède contre l'asthme, mais la quantité employée est très proche de
        celle qui empoisonne.
      sw: Zamani ulikuwa dawa ya pumu, lakini kiasi cha dawa kinakaribia sana kiasi cha sumu.
      pt: Foi outrora remédio para a asma, mas a quantidade usada fica muito perto da que envenena.
    sources:
      pfaf: LatinName=Datura+stramonium; medicinal uses
contraindications:
  - topic: children
    level: contraindicated
    note:
      en: Children are poisoned by very small amounts.
      fr: De très petites quantités intoxiquent les enfants.
      sw: Watoto hudhurika kwa kiasi kidogo sana.
      pt: Quantidades muito pequenas intoxicam as crianças.
    sources:
      saudi2005: Abstract
literature:
  saudi2005:
    short_name: Al-Shaikh 2005
    citation: Al-Shaikh AM, Sablay ZM. Hallucinogenic plant poisoning in children. Saudi Med J 2005;26(1):118-121.
    url: http://smj.org.sa/content/26/1/118.short
  mutebi2022:
    short_name: Mutebi 2022
    citation: 'Mutebi RR et al. Large outbreak of Jimsonweed (Datura stramonium) poisoning due to
      consumption of contaminated humanitarian relief food: Uganda, March-April 2019. BMC Public Health
      2022;22.'
    url: https://doi.org/10.1186/s12889-022-12854-1
review:
  status: model_written
