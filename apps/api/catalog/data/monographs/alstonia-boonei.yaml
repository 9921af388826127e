scientific_name: Alstonia boonei
family: Apocynaceae
regions: [west, central, east]
local_names:
  en:
    stoolwood: nmppdb
    God's tree: adotey2012
    pattern wood: nmppdb
    cheesewood: nmppdb
  fr:
    emien: unverified
    ekouk: unverified
  yo:
    ahun: wiktionary2023
    awun: unverified
  ig:
    egbu: nmppdb
  ak:
    onyame dua: adotey2012
    nyamedua: unverified
    sinuro: unverified
  lg:
    mubajangalabi: unverified
summary:
  en: A tall forest tree, sacred to some West African communities. Its bark is a well-known malaria
    remedy, but it does not replace a test and proper treatment.
  fr: Un grand arbre de forêt, sacré pour certaines communautés d'Afrique de l'Ouest. Son écorce est
    un remède connu du paludisme, mais elle ne remplace ni le test ni le vrai traitement.
  sw: Mti mrefu wa msituni, mtakatifu kwa baadhi ya jamii za Afrika Magharibi. Gome lake ni dawa maarufu
    ya malaria, lakini halichukui nafasi ya kipimo na matibabu sahihi.
  pt: Uma árvore alta da floresta, sagrada para algumas comunidades da África Ocidental. A casca é
    um remédio conhecido para a malária, mas não substitui o teste nem o tratamento correto.
features:
  en: A tree of up to 45 m with a fluted trunk and grey bark that bleeds plenty of white latex. The
    glossy leaves stand in rings of 5 to 8. Long, thin pods hang in pairs and release seeds with silky
    tufts.
  fr: Arbre jusqu'à 45 m, au tronc cannelé et à l'écorce grise d'où coule un abondant latex blanc.
    Les feuilles luisantes sont en couronnes de 5 à 8. De longues gousses fines pendent par deux et
    libèrent des graines à touffes soyeuses.
  sw: Mti wa hadi mita 45, wenye shina lenye mikunjo na gome la kijivu linalotoa utomvu mwingi mweupe.
    Majani yanayong'aa hukaa katika duara za 5 hadi 8. Maganda marefu membamba huning'inia mawili
    mawili na hutoa mbegu zenye nyuzi laini.
  pt: Árvore até 45 m, de tronco canelado e casca cinzenta que deita muito látex branco. As folhas
    brilhantes formam anéis de 5 a 8. Vagens compridas e finas pendem aos pares e soltam sementes
    com tufos sedosos.
similar_species:
  - scientific_name: Rauvolfia vomitoria
    difference:
      en: This poisonous relative also has leaves in rings and white latex. It is a shrub or small
        tree with round orange-red berries, never long pods.
      fr: Ce parent toxique a aussi des feuilles en couronnes et un latex blanc. C'est un arbuste
        ou petit arbre à baies rondes rouge orangé, jamais à longues gousses.
      sw: Mmea huu wa sumu wa jamii moja pia una majani katika duara na utomvu mweupe. Ni kichaka
        au mti mdogo wenye matunda ya mviringo mekundu ya chungwa, si maganda marefu.
      pt: Este parente venenoso também tem folhas em anéis e látex branco. É um arbusto ou pequena
        árvore de bagas redondas vermelho-alaranjadas, nunca vagens compridas.
toxicity: not_documented
uses:
  - conditions: [malaria, diabetes, sexual_dysfunction]
    evidence: traditional
    text:
      en: Tradition uses it for malaria and its fever, for diabetes and for sexual strength.
      fr: La tradition l'emploie pour le paludisme et sa fièvre, le diabète et la vigueur sexuelle.
      sw: Kwa jadi hutumiwa kwa malaria na homa yake, kisukari na nguvu za tendo la ndoa.
      pt: A tradição usa-a para a malária e a sua febre, a diabetes e o vigor sexual.
    sources:
      adotey2012: Abstract
  - conditions: [joint_pain]
    parts: [bark, leaf, root]
    evidence: traditional
    text:
      en: Bark, leaves and roots are also used for rheumatic pain.
      fr: L'écorce, les feuilles et les racines servent aussi contre les rhumatismes.
      sw: Gome, majani na mizizi hutumiwa pia kwa maumivu ya baridi yabisi.
      pt: A casca, as folhas e as raízes usam-se também nas dores reumáticas.
    sources:
      nmppdb: 'Alstonia boonei: Ethnopharmacology'
literature:
  nmppdb:
    short_name: NMPPDB
    citation: NMPPDB, a Nigerian medicinal plant database. Species details
    url: https://nmppdb.com.ng/
  adotey2012:
    short_name: Adotey 2012
    citation: Adotey JPK et al. A review of the ethnobotany and pharmacological importance of Alstonia
      boonei De Wild (Apocynaceae). ISRN Pharmacology 2012:587160
    url: https://doi.org/10.5402/2012/587160
review:
  status: model_written
