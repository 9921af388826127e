scientific_name: Lawsonia inermis
family: Lythraceae
synonyms: [Lawsonia alba]
regions: [north, west, east]
local_names:
  en:
    henna: pfaf
    mignonette tree: pfaf
  fr:
    henné: wiktionary2023
  sw:
    mhina: unverified
    hina: wiktionary2023
  pt:
    hena: wiktionary2023
  ha:
    lalle: wiktionary2023
  yo:
    laali: unverified
  wo:
    fudden: unverified
  bm:
    jabi: unverified
  ar:
    henna: pfaf
    hinna: unverified
  am:
    hina: unverified
  so:
    cillaan: unverified
summary:
  en: 'Henna leaves dye skin and hair and are used for skin problems. Never put henna on a baby: in
    children with G6PD deficiency it can destroy red blood cells and kill.'
  fr: 'Les feuilles de henné teignent la peau et les cheveux et soignent des problèmes de peau. N''en
    mettez jamais sur un bébé : en cas de déficit en G6PD, le henné peut détruire les globules rouges
    et tuer.'
  sw: 'Majani ya mhina hutia rangi ngozi na nywele na hutumiwa kwa matatizo ya ngozi. Usimpake mtoto
    mchanga hina kamwe: kwa watoto wenye upungufu wa G6PD inaweza kuharibu chembe nyekundu za damu
    na kuua.'
  pt: 'As folhas de hena tingem a pele e o cabelo e usam-se em problemas de pele. Nunca ponha hena
    num bebé: em crianças com défice de G6PD pode destruir os glóbulos vermelhos e matar.'
features:
  en: A much-branched shrub whose older twigs end in spines. The small, smooth, pointed leaves grow
    in pairs. Sprays of tiny, sweet-scented cream flowers give round, dry fruits like peppercorns.
  fr: Arbuste très ramifié dont les vieux rameaux finissent en épine. Les petites feuilles lisses
    et pointues vont par paires. Des grappes de minuscules fleurs crème, très parfumées, donnent des
    fruits secs et ronds comme des grains de poivre.
  sw: Kichaka chenye matawi mengi, ambacho vitawi vyake vya zamani huishia na miiba. Majani madogo
    laini yenye ncha huota kwa jozi. Vishada vya maua madogo meupe yenye harufu nzuri hutoa matunda
    makavu kama pilipili manga.
  pt: Arbusto muito ramificado, com ramos velhos que acabam em espinho. As folhas pequenas, lisas
    e pontiagudas nascem aos pares. Cachos de flores miúdas, creme e perfumadas, dão frutos secos
    e redondos como grãos de pimenta.
toxicity: caution
hazards:
  - text:
      en: Henna on the skin destroyed the red blood cells of four children with G6PD deficiency, an
        inherited blood condition. One baby died.
      fr: Le henné sur la peau a détruit les globules rouges de quatre enfants atteints de déficit
        en G6PD, une maladie héréditaire du sang. Un bébé en est mort.
      sw: Hina iliyopakwa kwenye ngozi iliharibu chembe nyekundu za damu za watoto wanne wenye upungufu
        wa G6PD, hali ya damu ya kurithi. Mtoto mmoja mchanga alifariki.
      pt: A hena na pele destruiu os glóbulos vermelhos de quatro crianças com défice de G6PD, uma
        doença hereditária do sangue. Um bebé morreu.
    sources:
      raupp2001: Abstract
      duke: ETHNO=37939
  - text:
      en: So-called black henna often contains a hair dye, PPD, that can cause allergy and blisters.
      fr: Le « henné noir » contient souvent une teinture pour cheveux, la PPD, qui peut causer allergie
        et cloques.
      sw: Hina nyeusi, au piko, mara nyingi ina rangi ya nywele iitwayo PPD, inayoweza kuleta mzio
        na malengelenge.
      pt: A chamada hena preta contém muitas vezes uma tinta de cabelo, a PPD, que pode causar alergia
        e bolhas.
    sources:
      kpbs2013: Opening paragraphs
uses:
  - conditions: [skin_complaints, lice]
    parts: [leaf]
    evidence: traditional
    text:
      en: The leaves are used on skin and nail complaints, and on the hair against lice.
      fr: Les feuilles s'appliquent sur les maladies de la peau et des ongles, et sur les cheveux
        contre les poux.
      sw: Majani hupakwa kwa matatizo ya ngozi na kucha, na kwenye nywele dhidi ya chawa.
      pt: As folhas aplicam-se em problemas da pele e das unhas, e no cabelo contra os piolhos.
    sources:
      pfaf: LatinName=Lawsonia+inermis; medicinal uses
      duke: ETHNO=76775
  - conditions: [malaria, dysentery]
    evidence: traditional
    text:
      en: It has been taken for dysentery and, in Nigeria, for malaria.
      fr: Il a été pris contre la dysenterie et, au Nigeria, contre le paludisme.
      sw: Umetumiwa kwa kuhara damu na, nchini Nigeria, kwa malaria.
      pt: Tem sido tomada para a disenteria e, na Nigéria, para a malária.
    sources:
      idowu2010: Abstract
      pfaf: LatinName=Lawsonia+inermis; medicinal uses
preparations:
  - conditions: [lice]
    part: leaf
    method: applied
    route: external
    text:
      en: For lice, the hair is dyed with henna made from the dried leaves. Never do this to a child.
      fr: Contre les poux, on teint les cheveux avec le henné tiré des feuilles séchées. Ne le faites
        jamais à un enfant.
      sw: Kwa chawa, nywele hupakwa hina ya majani makavu. Usimfanyie mtoto hivi kamwe.
      pt: Para os piolhos, tinge-se o cabelo com hena feita das folhas secas. Nunca o faça a uma criança.
    sources:
      pfaf: LatinName=Lawsonia+inermis; medicinal uses
      raupp2001: Abstract
contraindications:
  - topic: g6pd_deficiency
    level: contraindicated
    sources:
      raupp2001: Abstract
  - topic: children
    level: contraindicated
    note:
      en: Even on the skin, it can be deadly to a child with G6PD deficiency.
      fr: Même sur la peau, il peut être mortel pour un enfant atteint de déficit en G6PD.
      sw: Hata ikipakwa kwenye ngozi, inaweza kumuua mtoto mwenye upungufu wa G6PD.
      pt: Mesmo na pele, pode ser mortal para uma criança com défice de G6PD.
    sources:
      raupp2001: Abstract
  - topic: pregnancy
    level: contraindicated
    note:
      en: It has been used to bring on periods, so it may harm a pregnancy.
      fr: 'La plante a servi à déclencher les règles : elle peut donc nuire à une grossesse.'
      sw: Mmea huu umetumiwa kuleta hedhi, kwa hiyo unaweza kudhuru mimba.
      pt: A planta tem sido usada para provocar a menstruação, por isso pode prejudicar a gravidez.
    sources:
      pfaf: LatinName=Lawsonia+inermis; medicinal uses
      duke: ETHNO=21733, 21731
literature:
  raupp2001:
    short_name: Raupp 2001
    citation: Raupp P et al. Arch Dis Child 2001;85(5):411-412. PMID 11668106
    url: https://doi.org/10.1136/adc.85.5.411
  kpbs2013:
    short_name: KPBS 2013
    citation: 'Spring break alert: black henna tattoos may not be safe. KPBS report of a US Food and
      Drug Administration warning, 25 March 2013'
    url: https://www.kpbs.org/news/2013/03/25/spring-break-alert-black-henna-tattoos-may-not-be
  idowu2010:
    short_name: Idowu 2010
    citation: Idowu OA et al. Ethnobotanical survey of antimalarial plants used in Ogun State, Southwest
      Nigeria. Afr J Pharm Pharmacol 2010;4(2):55-60
review:
  status: model_written
