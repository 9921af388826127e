scientific_name: Siphonochilus aethiopicus
family: Zingiberaceae
regions: [west, east, southern]
local_names:
  en:
    African ginger: sahp2023
    wild ginger: sahp2023
    Natal ginger: sahp2023
  fr:
    gingembre sauvage: unverified
    gingembre africain: unverified
  pt:
    gengibre-africano: unverified
  zu:
    isiphephetho: sahp2023
    indungulu: sahp2023
  nso:
    serokolo: sahp2023
  af:
    wildegemmer: unverified
    gemmerhout: sahp2023
summary:
  en: Wild ginger is chewed in southern Africa for colds, coughs and period pain. It is not kitchen ginger, and what is known about that plant does not apply to it.
  fr: En Afrique australe, on mâche le gingembre sauvage contre le rhume, la toux et les règles douloureuses. Ce n’est pas le gingembre de cuisine, et ce qu’on sait de celui-ci ne vaut pas pour lui.
  sw: Tangawizi hii ya porini hutafunwa kusini mwa Afrika kwa mafua, kikohozi na maumivu ya hedhi. Si tangawizi ya jikoni, na yanayojulikana kuhusu ile hayaihusu hii.
  pt: Na África Austral masca-se este gengibre bravo para constipações, tosse e dores menstruais. Não é o gengibre de cozinha, e o que se sabe desse não se lhe aplica.
features:
  en: Long, narrow leaves rise each rainy season from a small, cone-shaped, strongly scented underground stem. Large pink or mauve flowers with a yellow spot open at ground level, often before the leaves.
  fr: De longues feuilles étroites sortent à chaque saison des pluies d’un petit rhizome conique très parfumé. De grandes fleurs roses ou mauves à tache jaune s’ouvrent au ras du sol, souvent avant les feuilles.
  sw: Majani marefu membamba huchipua kila msimu wa mvua kutoka shina dogo la ardhini la umbo la pia lenye harufu kali. Maua makubwa ya waridi au zambarau yenye doa la njano huchanua ardhini, mara nyingi kabla ya majani.
  pt: Folhas compridas e estreitas brotam em cada época de chuvas de um pequeno rizoma cónico muito aromático. Grandes flores cor-de-rosa ou lilases, com mancha amarela, abrem rente ao chão, muitas vezes antes das folhas.
similar_species:
  - scientific_name: Zingiber officinale
    difference:
      en: Kitchen ginger has a flat, branched underground stem and small flowers in a green cone on a stalk.
      fr: Le gingembre de cuisine a un rhizome aplati et ramifié et de petites fleurs dans un cône vert porté par une tige.
      sw: Tangawizi ya jikoni ina shina la ardhini bapa lenye matawi na maua madogo katika suke la kijani.
      pt: O gengibre de cozinha tem um rizoma achatado e ramificado e flores pequenas num cone verde sobre uma haste.
toxicity: caution
hazards:
  - text:
      en: One laboratory test found that an alcohol extract damaged the DNA of cells. Other tests found no such harm.
      fr: Un test de laboratoire a montré qu’un extrait à l’alcool abîmait l’ADN des cellules. D’autres tests n’ont rien trouvé de tel.
      sw: Jaribio moja la maabara liliona dondoo la alkoholi likiharibu DNA ya seli. Majaribio mengine hayakuona madhara hayo.
      pt: Um teste de laboratório mostrou que um extrato alcoólico danificava o ADN das células. Outros testes não viram esse dano.
    sources:
      sahp2023: chapter 22, section 8.3
uses:
  - conditions: [cough, common_cold, fever]
    parts: [rhizome]
    evidence: traditional
    text:
      en: In rural South Africa it is a remedy for coughs, colds, flu and fever.
      fr: Dans les campagnes d’Afrique du Sud, il sert contre la toux, le rhume, la grippe et la fièvre.
      sw: Vijijini Afrika Kusini ni dawa ya kikohozi, mafua na homa.
      pt: Nas zonas rurais da África do Sul é remédio para tosse, constipações, gripe e febre.
    sources:
      sahp2023: chapter 22, section 6
  - conditions: [menstrual_pain, headache, toothache]
    parts: [rhizome]
    evidence: traditional
    text:
      en: Women use it for period cramps, and it is also used for headache and toothache.
      fr: Les femmes l’emploient contre les crampes des règles, et il sert aussi contre les maux de tête et de dents.
      sw: Wanawake huitumia kwa maumivu ya hedhi, na hutumiwa pia kwa kichwa na jino.
      pt: As mulheres usam-no para as cólicas menstruais, e também serve para dores de cabeça e de dentes.
    sources:
      sahp2023: chapter 22, section 6
  - conditions: [asthma, malaria, heart_complaints]
    parts: [rhizome, root]
    evidence: traditional
    text:
      en: Records also mention asthma, heart problems and, among the Swati, malaria.
      fr: Les relevés mentionnent aussi l’asthme, les troubles du cœur et, chez les Swazis, le paludisme.
      sw: Rekodi zinataja pia pumu, matatizo ya moyo na, miongoni mwa Waswazi, malaria.
      pt: Os registos referem também asma, problemas do coração e, entre os Suázis, malária.
    sources:
      sahp2023: chapter 22, section 6
preparations:
  - conditions: [cough, common_cold, fever, menstrual_pain, headache, toothache]
    part: rhizome
    method: chewed
    route: internal
    text:
      en: A piece of the underground stem is chewed, fresh or dried.
      fr: On mâche un morceau de rhizome, frais ou séché.
      sw: Kipande cha shina la ardhini hutafunwa, kibichi au kikavu.
      pt: Masca-se um pedaço do rizoma, fresco ou seco.
    sources:
      sahp2023: chapter 22, section 6
review:
  status: model_written
