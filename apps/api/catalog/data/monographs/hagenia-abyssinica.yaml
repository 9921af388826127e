scientific_name: Hagenia abyssinica
family: Rosaceae
synonyms: [Brayera anthelmintica]
regions: [east, central]
local_names:
  en:
    kosso: prota_hagenia
    African redwood: unverified
    kousso: prota_hagenia
  fr:
    kosso: prota_hagenia
    cousso: prota_hagenia
  sw:
    mturunga: prota_hagenia
    mdobore: prota_hagenia
    mlozilozi: unverified
  pt:
    kosso: unverified
  am:
    kosso: prota_hagenia
    koso: unverified
  ki:
    mũmondo: wiktionary2023
    mũthithikũ: wiktionary2023
  om:
    heto: unverified
summary:
  en: Kosso is a mountain tree whose flowers were long Ethiopia's remedy for tapeworm. It is also
    recorded there as a poison and a cause of abortion, so ask a health worker for worm tablets instead.
  fr: 'Le kosso est un arbre de montagne dont les fleurs ont longtemps été le remède éthiopien contre
    le ténia. Il y est aussi cité comme poison et abortif : demandez plutôt un vermifuge à un agent
    de santé.'
  sw: Mturunga ni mti wa milimani ambao maua yake yalikuwa dawa ya tegu nchini Ethiopia kwa muda mrefu.
    Huko pia umerekodiwa kama sumu na kitoa mimba, kwa hiyo ni bora kumwomba mhudumu wa afya vidonge
    vya minyoo.
  pt: O kosso é uma árvore de montanha cujas flores foram durante muito tempo o remédio etíope para
    a ténia. Também lá está registado como veneno e abortivo, por isso peça antes um desparasitante
    a um profissional de saúde.
features:
  en: A highland tree up to 20 m tall, with a short trunk and thick, peeling, red-brown bark. The
    large leaves have toothed leaflets, silvery and hairy beneath. Flowers hang in big clusters, pinkish
    red on female trees.
  fr: Arbre des hautes terres atteignant 20 m, à tronc court et à écorce épaisse, brun-rouge, qui
    pèle. Les grandes feuilles ont des folioles dentées, argentées et poilues dessous. Les fleurs
    pendent en grosses grappes, rouge rosé sur les arbres femelles.
  sw: Mti wa nyanda za juu wa hadi mita 20, wenye shina fupi na gome nene jekundu linalobanduka. Majani
    makubwa yana vijani vyenye meno, vyenye manyoya ya rangi ya fedha chini. Maua huning'inia kwa
    vishada vikubwa, mekundu kwenye miti ya kike.
  pt: Árvore das terras altas, até 20 m, de tronco curto e casca grossa, avermelhada, que se solta.
    As folhas grandes têm folíolos dentados, prateados e peludos por baixo. As flores pendem em grandes
    cachos, avermelhados nas árvores femininas.
toxicity: caution
hazards:
  - text:
      en: Ethiopian records list this tree as a poison. Do not take it on your own. The flower medicine
        is harmful in large amounts, which is one reason why young people are giving it up.
      fr: Des sources éthiopiennes citent cet arbre comme poison. N'en prenez pas de vous-même. Le
        remède de fleurs est nocif en grande quantité, et c'est une des raisons pour lesquelles les
        jeunes l'abandonnent.
      sw: Kumbukumbu za Ethiopia zinautaja mti huu kama sumu. Usiutumie kwa uamuzi wako mwenyewe.
        Dawa ya maua hudhuru ikitumiwa kwa wingi, na hiyo ni sababu moja ya vijana kuiacha.
      pt: Registos etíopes indicam esta árvore como veneno. Não a tome por conta própria. O remédio
        das flores faz mal em grande quantidade, e essa é uma das razões por que os jovens o vão deixando.
    sources:
      duke: ETHNO=37952
      assefa: Abstract
uses:
  - conditions: [malaria, sexually_transmitted_infection]
    evidence: traditional
    text:
      en: Besides its old use against tapeworm, it has been put in plant mixtures for malaria and
        syphilis.
      fr: En plus de son ancien usage contre le ténia, il est entré dans des mélanges de plantes contre
        le paludisme et la syphilis.
      sw: Mbali na matumizi yake ya zamani dhidi ya tegu, umetiwa kwenye michanganyiko ya mimea kwa
        malaria na kaswende.
      pt: Além do uso antigo contra a ténia, tem entrado em misturas de plantas para a malária e a
        sífilis.
    sources:
      prota_hagenia: Uses
      duke: ETHNO=78553
contraindications:
  - topic: pregnancy
    level: contraindicated
    note:
      en: It has been used to end pregnancies.
      fr: La plante a été utilisée pour interrompre des grossesses.
      sw: Mmea huu umetumiwa kutoa mimba.
      pt: A planta tem sido usada para interromper a gravidez.
    sources:
      duke: ETHNO=63561, 214
literature:
  prota_hagenia:
    short_name: PROTA
    citation: Plant Resources of Tropical Africa. Hagenia abyssinica (Bruce) J.F.Gmel.
    url: https://prota.prota4u.org/protav8.asp?g=pe&p=Hagenia+abyssinica
  assefa:
    short_name: Assefa et al.
    citation: Assefa B, Glatzel G, Buchmann C. Ethnomedicinal uses of Hagenia abyssinica (Bruce) J.F.
      Gmel. among rural communities of Ethiopia. PMC2928183
    url: https://pmc.ncbi.nlm.nih.gov/articles/PMC2928183
review:
  status: model_written
