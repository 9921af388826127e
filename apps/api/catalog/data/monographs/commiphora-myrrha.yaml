scientific_name: Commiphora myrrha
family: Burseraceae
synonyms: [Commiphora molmol]
regions: [east]
local_names:
  en:
    myrrh: pfaf
    common myrrh: pfaf
  fr:
    myrrhe: unverified
    arbre à myrrhe: who_v3
    balsamier: unverified
  sw:
    manemane: unverified
  pt:
    mirra: unverified
  so:
    malmal: unverified
    dheddin: wikidata2016
  am:
    kerbe: unverified
  ar:
    murr: who_v3
    morr: who_v3
  yo:
    ojia: unverified
summary:
  en: Myrrh is the fragrant resin of a thorny tree from the Horn of Africa. It is used on sore gums
    and small wounds, and must be avoided in pregnancy.
  fr: La myrrhe est la résine parfumée d'un arbre épineux de la Corne de l'Afrique. Elle s'emploie
    sur les gencives douloureuses et les petites plaies, et s'évite pendant la grossesse.
  sw: Manemane ni utomvu wenye harufu nzuri wa mti wenye miiba wa Pembe ya Afrika. Hutumiwa kwenye
    fizi zinazouma na majeraha madogo, na lazima iepukwe wakati wa ujauzito.
  pt: A mirra é a resina perfumada de uma árvore espinhosa do Corno de África. Usa-se em gengivas
    doridas e pequenas feridas, e deve evitar-se na gravidez.
features:
  en: A sturdy, spiny shrub or small tree of dry bush, with pale bark that peels in flakes. The small
    grey-green leaves have one main leaflet and often two tiny ones. Cuts ooze a yellowish resin that
    hardens into red-brown lumps.
  fr: Arbuste ou petit arbre trapu et épineux de la brousse sèche, à écorce claire qui pèle. Les petites
    feuilles gris-vert ont une foliole principale et souvent deux minuscules. Des entailles coule
    une résine jaunâtre qui durcit en morceaux brun-rouge.
  sw: Kichaka au mti mdogo imara wenye miiba wa nyika kavu, wenye gome jeupe linalobanduka. Majani
    madogo ya kijani-kijivu yana kijani kimoja kikuu na mara nyingi viwili vidogo sana. Ukikatwa hutoa
    utomvu wa njano unaoganda kuwa vidonge vya kahawia-nyekundu.
  pt: Arbusto ou pequena árvore robusta e espinhosa do mato seco, de casca clara que se solta em lascas.
    As pequenas folhas verde-acinzentadas têm um folíolo principal e muitas vezes dois minúsculos.
    Dos cortes sai uma resina amarelada que endurece em pedaços castanho-avermelhados.
toxicity: caution
hazards:
  - text:
      en: Myrrh can cause allergic skin reactions.
      fr: La myrrhe peut causer des réactions allergiques de la peau.
      sw: Manemane inaweza kuleta mzio wa ngozi.
      pt: A mirra pode causar reações alérgicas na pele.
    sources:
      pfaf: LatinName=Commiphora+myrrha
      ema: https://www.ema.europa.eu/en/documents/herbal-monograph/final-community-herbal-monograph-commiphora-molmol-engler-gummi-resina_en.pdf
uses:
  - conditions: [mouth_care, sore_throat]
    parts: [resin]
    evidence: official_monograph
    text:
      en: Official monographs accept it for mouth ulcers, inflamed gums and a mild sore throat.
      fr: Des monographies officielles l'admettent pour les aphtes, les gencives enflammées et le
        léger mal de gorge.
      sw: Vitabu rasmi vya dawa vinaikubali kwa vidonda vya kinywa, fizi zilizovimba na maumivu kidogo
        ya koo.
      pt: Monografias oficiais aceitam-na para aftas, gengivas inflamadas e dor de garganta ligeira.
    sources:
      who_v3: 'Gummi Myrrha: Medicinal uses'
      ema: https://www.ema.europa.eu/en/documents/herbal-monograph/final-community-herbal-monograph-commiphora-molmol-engler-gummi-resina_en.pdf
  - conditions: [wound, boil]
    parts: [resin]
    evidence: official_monograph
    text:
      en: Long use also supports it for minor wounds and small boils.
      fr: Un long usage l'appuie aussi pour les petites plaies et les petits furoncles.
      sw: Matumizi ya muda mrefu yanaiunga mkono pia kwa majeraha na majipu madogo.
      pt: O uso antigo apoia-a também em pequenas feridas e pequenos furúnculos.
    sources:
      ema: https://www.ema.europa.eu/en/documents/herbal-monograph/final-community-herbal-monograph-commiphora-molmol-engler-gummi-resina_en.pdf
preparations:
  - conditions: [mouth_care, sore_throat]
    part: resin
    method: gargle
    route: mouth_rinse
    text:
      en: Myrrh tincture, an extract in alcohol, is mixed into a glass of water for rinsing or gargling.
      fr: La teinture de myrrhe, un extrait dans l'alcool, se mélange à un verre d'eau pour un bain
        de bouche ou un gargarisme.
      sw: Dawa ya manemane iliyotolewa kwa kileo huchanganywa katika glasi ya maji kwa kusukutua kinywa
        au koo.
      pt: A tintura de mirra, um extrato em álcool, mistura-se num copo de água para bochechar ou
        gargarejar.
    sources:
      who_v3: 'Gummi Myrrha: Medicinal uses, Posology'
doses:
  - conditions: [mouth_care]
    part: resin
    route: mouth_rinse
    text:
      en: Rinse the mouth 3 times a day with 0.5 to 5 ml of tincture in 150 ml of water, and spit
        it out. See a health worker if it is no better after 1 week.
      fr: Rincez la bouche 3 fois par jour avec 0,5 à 5 ml de teinture dans 150 ml d'eau, puis recrachez.
        Consultez si cela ne va pas mieux après 1 semaine.
      sw: Sukutua mara 3 kwa siku kwa ml 0.5 hadi 5 za dawa ya manemane ya kileo (tincture) katika
        ml 150 za maji, kisha tema. Mwone mhudumu wa afya usipopata nafuu baada ya wiki 1.
      pt: Bocheche 3 vezes por dia com 0,5 a 5 ml de tintura em 150 ml de água, e cuspa. Procure um
        profissional de saúde se não melhorar em 1 semana.
    sources:
      ema: https://www.ema.europa.eu/en/documents/herbal-monograph/final-community-herbal-monograph-commiphora-molmol-engler-gummi-resina_en.pdf
  - conditions: [wound, boil]
    part: resin
    route: external
    text:
      en: Dab the tincture on a small wound or boil 2 to 3 times a day, away from the eyes. See a
        health worker for a boil on the face, for fever, or if it is no better after 1 week.
      fr: Tamponnez la teinture sur une petite plaie ou un furoncle 2 à 3 fois par jour, loin des
        yeux. Consultez pour un furoncle du visage, en cas de fièvre, ou si cela ne va pas mieux après
        1 semaine.
      sw: Paka dawa ya manemane ya kileo (tincture) kwenye jeraha dogo au jipu mara 2 hadi 3 kwa siku,
        mbali na macho. Mwone mhudumu wa afya jipu likiwa usoni, ukiwa na homa, au usipopata nafuu
        baada ya wiki 1.
      pt: Aplique a tintura numa pequena ferida ou furúnculo 2 a 3 vezes por dia, longe dos olhos.
        Procure um profissional de saúde se o furúnculo for na cara, se tiver febre ou se não melhorar
        em 1 semana.
    sources:
      ema: https://www.ema.europa.eu/en/documents/herbal-monograph/final-community-herbal-monograph-commiphora-molmol-engler-gummi-resina_en.pdf
contraindications:
  - topic: pregnancy
    level: contraindicated
    note:
      en: It is traditionally taken to bring on periods, so it may harm a pregnancy.
      fr: 'La tradition l''emploie pour déclencher les règles : cela peut nuire à une grossesse.'
      sw: Kwa jadi hutumiwa kuleta hedhi, hivyo unaweza kudhuru mimba.
      pt: A tradição usa esta planta para provocar a menstruação, pelo que pode prejudicar a gravidez.
    sources:
      who_v3: 'Gummi Myrrha: Contraindications'
      ema: https://www.ema.europa.eu/en/documents/herbal-monograph/final-community-herbal-monograph-commiphora-molmol-engler-gummi-resina_en.pdf
      pfaf: LatinName=Commiphora+myrrha
      duke: ETHNO=21548
  - topic: breastfeeding
    level: contraindicated
    sources:
      ema: https://www.ema.europa.eu/en/documents/herbal-monograph/final-community-herbal-monograph-commiphora-molmol-engler-gummi-resina_en.pdf
      who_v3: 'Gummi Myrrha: Nursing mothers'
  - topic: children
    level: contraindicated
    under_age_years: 12
    note:
      en: Older children should use it only under medical supervision.
      fr: Les enfants plus âgés ne doivent l'utiliser que sous surveillance médicale.
      sw: Watoto wakubwa zaidi waitumie tu chini ya uangalizi wa daktari.
      pt: As crianças mais velhas só a devem usar com vigilância médica.
    sources:
      ema: https://www.ema.europa.eu/en/documents/herbal-monograph/final-community-herbal-monograph-commiphora-molmol-engler-gummi-resina_en.pdf
      who_v3: 'Gummi Myrrha: Paediatric use'
  - topic: allergy
    level: contraindicated
    sources:
      ema: https://www.ema.europa.eu/en/documents/herbal-monograph/final-community-herbal-monograph-commiphora-molmol-engler-gummi-resina_en.pdf
  - topic: bleeding_disorder
    level: caution
    sources:
      who_v3: 'Gummi Myrrha: Drug interactions'
interactions:
  - drug_class: antidiabetics
    effect: possible_interaction
    text:
      en: Swallowed myrrh can lower blood sugar and may disturb diabetes treatment.
      fr: Avalée, la myrrhe peut baisser le sucre sanguin et perturber le traitement du diabète.
      sw: Manemane ikimezwa inaweza kushusha sukari na kuvuruga matibabu ya kisukari.
      pt: Engolida, a mirra pode baixar o açúcar no sangue e perturbar o tratamento da diabetes.
    sources:
      who_v3: 'Gummi Myrrha: Drug interactions'
  - drug_class: anticoagulants
    effect: possible_interaction
    text:
      en: If you take blood thinners, ask a health worker before using myrrh.
      fr: Sous anticoagulant, demandez l'avis d'un soignant avant d'utiliser la myrrhe.
      sw: Ukitumia dawa za kuzuia damu kuganda, muulize mhudumu wa afya kabla ya kutumia manemane.
      pt: Se toma anticoagulantes, fale com um profissional de saúde antes de usar mirra.
    sources:
      who_v3: 'Gummi Myrrha: Drug interactions'
review:
  status: model_written
