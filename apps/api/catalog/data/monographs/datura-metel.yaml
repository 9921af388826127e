scientific_name: Datura metel
family: Solanaceae
synonyms: [Datura fastuosa]
regions: [north, west, central, east, southern]
local_names:
  en:
    devil's trumpet: unverified
    thorn apple: pfaf
    angel's trumpet: pfaf
    downy thorn apple: pfaf
  fr:
    métel: wiktionary2023
    trompette du diable: unverified
    datura: moreau_fr
  sw:
    mranaha: unverified
  pt:
    trombeteira: unverified
    saia-roxa: unverified
  ha:
    zakami: unverified
  yo:
    apikan: unverified
  ar:
    gawz mathil: duke
summary:
  en: A village and garden plant with big trumpet flowers. It causes delirium, and has been used as
    a poison and a drug.
  fr: Une plante des villages et des jardins, à grandes fleurs en trompette. Elle fait délirer, et
    a servi de poison et de drogue.
  sw: Mmea wa vijijini na bustanini wenye maua makubwa kama tarumbeta. Humfanya mtu aweweseke, na
    umetumiwa kama sumu na kilevi.
  pt: Planta de aldeias e quintais, com grandes flores em trombeta. Causa delírio e foi usada como
    veneno e como droga.
features:
  en: A waist-high bush, often with dark purple stems, and broad leaves with wavy edges. The upright
    trumpets are white, yellow or purple, sometimes double. The round fruit hangs down and is covered
    in blunt knobs.
  fr: Buisson à hauteur de taille, souvent à tiges pourpres, à larges feuilles ondulées. Les trompettes
    dressées sont blanches, jaunes ou violettes, parfois doubles. Le fruit rond, penché, est couvert
    de bosses.
  sw: Kichaka cha urefu wa kiuno, mara nyingi chenye mashina ya zambarau na majani mapana yenye kingo
    za mawimbi. Maua yaliyosimama ni meupe, ya njano au zambarau. Tunda la duara huinama na lina vinundu.
  pt: Arbusto da altura da cintura, muitas vezes de caules roxos, com folhas largas e onduladas. As
    trombetas eretas são brancas, amarelas ou roxas, por vezes dobradas. O fruto redondo pende e tem
    saliências.
similar_species:
  - scientific_name: Datura stramonium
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
      pfaf: LatinName=Datura+metel; known hazards; medicinal uses
      saudi2005: Abstract
      cpcs: Datura spp
uses:
  - conditions: [asthma, epilepsy]
    evidence: traditional
    text:
      en: In Asia it has been used for asthma and epilepsy. The amount used as medicine is very close
        to the amount that poisons.
      fr: En Asie, il a servi contre l'asthme et l'épilepsie. La quantité employée comme remède est
        très proche de celle qui empoisonne.
      sw: Barani Asia umetumiwa kwa pumu na kifafa. Kiasi cha dawa kinakaribia sana kiasi cha sumu.
      pt: Na Ásia foi usada para a asma e a epilepsia. A quantidade usada como remédio fica muito
        perto da que envenena.
    sources:
      pfaf: LatinName=Datura+metel; medicinal uses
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
review:
  status: model_written
