scientific_name: Artemisia annua
family: Asteraceae
regions: [west, central, east, southern]
local_names:
  en:
    sweet wormwood: unverified
    artemisia: unverified
    sweet annie: unverified
    sweet sagewort: usda_plants
    qing hao: pfaf
  fr:
    armoise annuelle: moreau_fr
    artemisia: unverified
  sw:
    artemisia: unverified
  pt:
    artemísia-anual: unverified
    artemísia: unverified
summary:
  en: Modern malaria tablets are made from a substance in this plant, but its tea is not the same
    medicine. WHO advises against the tea for malaria, and it has caused serious liver damage.
  fr: Les comprimés modernes contre le paludisme viennent d'une substance de cette plante, mais sa
    tisane n'est pas le même médicament. L'OMS la déconseille contre le paludisme, et elle a causé
    de graves atteintes du foie.
  sw: Vidonge vya kisasa vya malaria hutokana na kemikali ya mmea huu, lakini chai yake si dawa ileile.
    WHO haishauri chai hiyo kwa malaria, na imewahi kuharibu ini vibaya.
  pt: Os comprimidos modernos contra a malária vêm de uma substância desta planta, mas o chá não é
    o mesmo medicamento. A OMS desaconselha o chá para a malária, e ele já causou lesão grave do fígado.
features:
  en: An upright annual, often 1 to 2 m tall, with one main stem and many side branches. The bright
    green leaves are very finely cut and smell sweet, like camphor. Tiny yellow-green flower heads
    hang in loose sprays.
  fr: Plante annuelle dressée, souvent de 1 à 2 m, à tige principale unique et très ramifiée. Les
    feuilles vert vif, très finement découpées, ont une odeur douce de camphre. De minuscules têtes
    de fleurs jaune-vert pendent en grappes lâches.
  sw: Mmea wa msimu mmoja uliosimama, mara nyingi mita 1 hadi 2, wenye shina kuu moja na matawi mengi.
    Majani ya kijani kibichi yamegawanyika sana na hunukia kama kafuri. Maua madogo ya njano-kijani
    huning'inia katika mashada.
  pt: Planta anual ereta, muitas vezes de 1 a 2 m, com um caule principal e muitos ramos. As folhas
    verde-vivas, muito recortadas, têm cheiro doce a cânfora. Minúsculas flores amarelo-esverdeadas
    pendem em cachos soltos.
similar_species:
  - scientific_name: Artemisia afra
    difference:
      en: African wormwood is a woody shrub that lives for years, with grey-green leaves that are
        pale beneath.
      fr: L'armoise africaine est un arbuste ligneux qui vit des années, aux feuilles gris-vert, pâles
        dessous.
      sw: Fivi ni kichaka kigumu kinachoishi miaka mingi, chenye majani ya kijani-kijivu yaliyo meupe
        chini.
      pt: A artemísia-africana é um arbusto lenhoso que vive anos, de folhas verde-acinzentadas e
        claras por baixo.
  - scientific_name: Conium maculatum
    difference:
      en: Deadly hemlock also has finely cut leaves. Its stem is hollow with purple blotches, it smells
        foul, and its white flowers form umbrellas.
      fr: La ciguë, mortelle, a aussi des feuilles très découpées. Sa tige est creuse et tachée de
        pourpre, elle sent mauvais et ses fleurs blanches forment des ombrelles.
      sw: Hemloki, inayoua, pia ina majani yaliyogawanyika sana. Shina lake lina uwazi ndani na madoa
        ya zambarau, inanuka vibaya, na maua yake meupe huunda miavuli.
      pt: A cicuta, mortal, também tem folhas muito recortadas. O caule é oco e com manchas roxas,
        cheira mal e as flores brancas formam guarda-chuvas.
toxicity: caution
hazards:
  - text:
      en: A traveller who drank the tea to prevent malaria developed severe hepatitis. New Zealand
        received 29 reports of liver harm from an extract.
      fr: Une personne en voyage qui buvait la tisane pour prévenir le paludisme a fait une hépatite
        grave. La Nouvelle-Zélande a reçu 29 signalements d'atteinte du foie avec un extrait.
      sw: Msafiri aliyekunywa chai hii kuzuia malaria alipata homa kali ya ini. New Zealand ilipokea
        ripoti 29 za madhara ya ini kutokana na dawa iliyotolewa kwenye mmea huu.
      pt: Uma pessoa em viagem que bebia o chá para prevenir a malária teve hepatite grave. A Nova
        Zelândia recebeu 29 relatos de lesão do fígado com um extrato.
    sources:
      ruperti2019: Abstract
      savage2019: Abstract
  - text:
      en: Touching the plant can cause a rash, and its pollen causes strong allergies. A Swiss list
        of poisonous plants rates it as strongly toxic.
      fr: Toucher la plante peut donner une éruption, et son pollen est très allergisant. Une liste
        suisse de plantes vénéneuses la classe comme fortement toxique.
      sw: Kuugusa mmea kunaweza kuleta upele, na chavua yake huleta mzio mkali. Orodha ya Uswisi ya
        mimea yenye sumu inautaja kuwa na sumu kali.
      pt: Tocar na planta pode causar erupção, e o pólen provoca alergias fortes. Uma lista suíça
        de plantas venenosas classifica-a como muito tóxica.
    sources:
      pfaf: LatinName=Artemisia+annua
      tppt: P692
uses:
  - conditions: [malaria]
    parts: [leaf]
    evidence: traditional
    text:
      en: The tea is often taken for malaria and fever. WHO does not recommend the plant in any form
        to treat or prevent malaria; it recommends artemisinin combination tablets (ACT).
      fr: La tisane est souvent prise contre le paludisme et la fièvre. L'OMS ne recommande la plante
        sous aucune forme pour traiter ou prévenir le paludisme ; elle recommande les comprimés combinés
        à base d'artémisinine (CTA).
      sw: Chai yake mara nyingi hunywewa kwa malaria na homa. WHO haipendekezi mmea huu kwa namna
        yoyote kutibu au kuzuia malaria; inapendekeza vidonge vya dawa mseto (ACT).
      pt: O chá é muitas vezes tomado para a malária e a febre. A OMS não recomenda a planta sob nenhuma
        forma para tratar ou prevenir a malária; recomenda os comprimidos combinados de artemisinina
        (TCA).
    sources:
      pfaf: LatinName=Artemisia+annua
      who_artemisia2012: Position statement
      who_artemisia2019: Position statement
  - conditions: [boil]
    parts: [leaf]
    evidence: traditional
    text:
      en: In herbal tradition the leaves are put on boils and abscesses.
      fr: Dans la tradition, les feuilles se posent sur les furoncles et les abcès.
      sw: Katika tiba ya jadi majani huwekwa kwenye majipu.
      pt: Na tradição, as folhas põem-se sobre furúnculos e abcessos.
    sources:
      pfaf: LatinName=Artemisia+annua
preparations:
  - conditions: [boil]
    part: leaf
    method: poultice
    route: external
    text:
      en: The leaves are laid on the skin as a poultice.
      fr: Les feuilles s'appliquent sur la peau en cataplasme.
      sw: Majani hubandikwa juu ya ngozi.
      pt: As folhas aplicam-se na pele em cataplasma.
    sources:
      pfaf: LatinName=Artemisia+annua
contraindications:
  - topic: pregnancy
    level: contraindicated
    note:
      en: A survey found 2 miscarriages among 54 women who drank the tea early in pregnancy. It could
        not show the cause.
      fr: Une enquête a relevé 2 fausses couches chez 54 femmes ayant bu la tisane en début de grossesse,
        sans pouvoir en établir la cause.
      sw: Utafiti ulikuta mimba 2 zilizoharibika kati ya wanawake 54 waliokunywa chai mwanzoni mwa
        ujauzito. Haukuweza kuthibitisha chanzo.
      pt: Um inquérito encontrou 2 abortos entre 54 mulheres que beberam o chá no início da gravidez,
        sem poder provar a causa.
    sources:
      willcox2011: Abstract
      natmed_sweet_annie: Pregnancy and lactation
  - topic: breastfeeding
    level: contraindicated
    sources:
      natmed_sweet_annie: Pregnancy and lactation
  - topic: allergy
    level: contraindicated
    sources:
      pfaf: LatinName=Artemisia+annua
  - topic: liver_disease
    level: contraindicated
    note:
      en: The tea and an extract have injured the liver.
      fr: La tisane et un extrait ont abîmé le foie.
      sw: Chai na dawa iliyotolewa kwenye mmea huu vimewahi kudhuru ini.
      pt: O chá e um extrato já lesaram o fígado.
    sources:
      ruperti2019: Abstract
      savage2019: Abstract
      trc_sweet_annie: Special Precautions & Warnings
literature:
  ruperti2019:
    short_name: Ruperti-Repilado 2019
    citation: 'Ruperti-Repilado FJ et al. Danger of herbal tea: a case of acute cholestatic hepatitis
      due to Artemisia annua tea. Front Med 2019;6:221'
    url: https://doi.org/10.3389/fmed.2019.00221
  savage2019:
    short_name: Savage 2019
    citation: Savage RL et al. Suspected hepatotoxicity with a supercritical carbon dioxide extract
      of Artemisia annua in grapeseed oil used in New Zealand. Front Pharmacol 2019
    url: https://doi.org/10.3389/fphar.2019.01448
  who_artemisia2012:
    short_name: WHO 2012
    citation: 'World Health Organization. Position statement: Effectiveness of non-pharmaceutical
      forms of Artemisia annua L. against malaria. June 2012'
    url: http://who.int/malaria/publications/atoz/position_statement_herbal_remedy_artemisia_annua_l/en/
  who_artemisia2019:
    short_name: WHO 2019
    citation: World Health Organization. The use of non-pharmaceutical forms of Artemisia. 10 October
      2019
  willcox2011:
    short_name: Willcox 2011
    citation: Willcox ML et al. Malar J 2011;10:84. PMID 21481234
    url: https://doi.org/10.1186/1475-2875-10-84
  natmed_sweet_annie:
    short_name: Natural Medicines
    citation: 'Natural Medicines, Therapeutic Research Center. Sweet Annie: ingredient safety'
    url: https://naturalmedicines.therapeuticresearch.com/databases/commercial-products/commercial-product.aspx?cpid=25155
  trc_sweet_annie:
    short_name: TRC Healthcare
    citation: Sweet Annie. Natural Medicines consumer monograph, TRC Healthcare.
    url: https://vital.ly/trc/Sweet-annie/monograph=1258/
review:
  status: model_written
