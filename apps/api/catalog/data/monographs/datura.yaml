scientific_name: Datura
rank: genus
family: Solanaceae
regions: [north, west, central, east, southern]
local_names:
  en:
    datura: unverified
    thorn apple: pfaf
  fr:
    datura: moreau_fr
  sw:
    mranaha: unverified
  pt:
    datura: unverified
    trombeta: wiktionary2023
summary:
  en: The thorn apples look alike in a photo, and all of them are very poisonous. Never eat, drink
    or smoke any of them.
  fr: Les daturas se ressemblent sur une photo, et tous sont très toxiques. Il ne faut jamais en manger,
    en boire ni en fumer.
  sw: Spishi za Datura hufanana kwenye picha, na zote zina sumu kali. Usile, usinywe wala usivute
    yoyote kati yake.
  pt: As daturas parecem-se numa fotografia, e todas são muito venenosas. Nunca coma, beba nem fume
    nenhuma delas.
features:
  en: Coarse herbs with large leaves that smell bad when bruised. The trumpet flowers point upwards
    and are white, yellow or purple. The round fruit is spiny or knobbly.
  fr: Herbes robustes à grandes feuilles qui sentent mauvais quand on les froisse. Les fleurs en trompette,
    dressées, sont blanches, jaunes ou violettes. Le fruit rond est épineux ou bosselé.
  sw: Mimea yenye majani makubwa yanayonuka yakipondwa. Maua kama tarumbeta huelekea juu na ni meupe,
    ya njano au zambarau. Tunda la duara lina miiba au vinundu.
  pt: Ervas robustas, de folhas grandes que cheiram mal ao serem esmagadas. As flores em trombeta
    apontam para cima e são brancas, amarelas ou roxas. O fruto redondo tem espinhos ou saliências.
similar_species:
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
      cpcs: Datura spp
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
