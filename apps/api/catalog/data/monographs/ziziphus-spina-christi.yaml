scientific_name: Ziziphus spina-christi
family: Rhamnaceae
synonyms: [Zizyphus spina-christi]
regions: [north, west, east]
local_names:
  en:
    Christ's thorn jujube: unverified
    sidr: abu_dhabi_doh
    Christ's thorn: abu_dhabi_doh
  fr:
    jujubier épine du Christ: unverified
    épine du Christ: unverified
    sidr: unverified
  pt:
    espinho-de-cristo: unverified
  ar:
    sidr: abu_dhabi_doh
    nabag: unverified
    nebeq: abu_dhabi_doh
  ha:
    kurna: unverified
  am:
    qurqura: unverified
  so:
    gob: unverified
summary:
  en: The sidr tree gives a sweet fruit and leaves that are used to care for hair and skin. Its benefits as a medicine have not been established.
  fr: Le sidr donne un fruit sucré et des feuilles qui servent au soin des cheveux et de la peau. Ses bienfaits comme remède ne sont pas établis.
  sw: Mti wa sidr huzaa tunda tamu, na majani yake hutumiwa kutunza nywele na ngozi. Faida zake kama dawa hazijathibitishwa.
  pt: O sidr dá um fruto doce e folhas que se usam para cuidar do cabelo e da pele. Os seus benefícios como remédio não estão comprovados.
features:
  en: A thorny tree up to 10 m tall, with whitish, zigzag twigs. The oval leaves have three veins from the base and are green on both sides. Tiny yellow-green flowers give round, yellow-brown fruits with one stone.
  fr: Arbre épineux atteignant 10 m, aux rameaux blanchâtres en zigzag. Les feuilles ovales ont trois nervures partant de la base et sont vertes des deux côtés. De minuscules fleurs jaune-vert donnent des fruits ronds jaune-brun à un noyau.
  sw: Mti wa miiba unaofikia mita 10, wenye vitawi vyeupe vya zigizagi. Majani ya umbo la yai yana mishipa mitatu kutoka kitakoni na ni ya kijani pande zote. Maua madogo ya njano-kijani huzaa matunda ya mviringo yenye kokwa moja.
  pt: Árvore espinhosa com até 10 m e ramos esbranquiçados em ziguezague. As folhas ovais têm três nervuras desde a base e são verdes dos dois lados. Flores minúsculas amarelo-esverdeadas dão frutos redondos, castanho-amarelados, com um caroço.
similar_species:
  - scientific_name: Ziziphus mauritiana
    difference:
      en: Indian jujube has rounder leaves with a white felt underneath.
      fr: Le jujubier a des feuilles plus rondes, feutrées de blanc dessous.
      sw: Mkunazi una majani ya mviringo zaidi yenye manyoya meupe upande wa chini.
      pt: A maçaniqueira tem folhas mais redondas, com feltro branco por baixo.
toxicity: not_documented
uses:
  - conditions: [skin_complaints]
    parts: [leaf]
    evidence: traditional
    text:
      en: The leaves are used on the hair and on irritated skin.
      fr: Les feuilles s’emploient sur les cheveux et la peau irritée.
      sw: Majani hutumiwa kwenye nywele na ngozi inayowasha.
      pt: As folhas usam-se no cabelo e na pele irritada.
    sources:
      abu_dhabi_doh: Traditional and medicinal uses
  - conditions: [cough, constipation, toothache]
    evidence: traditional
    text:
      en: Tradition also uses the tree for cough, constipation and toothache.
      fr: La tradition emploie aussi l’arbre contre la toux, la constipation et le mal de dents.
      sw: Kijadi mti huu hutumiwa pia kwa kikohozi, kufunga choo na jino.
      pt: A tradição também usa a árvore para a tosse, a prisão de ventre e a dor de dentes.
    sources:
      abu_dhabi_doh: Traditional and medicinal uses
      duke: ETHNO=36309, 62936, 79230
  - conditions: [nutrition]
    parts: [fruit]
    evidence: traditional
    text:
      en: The fruit is a nourishing food.
      fr: Le fruit est un aliment nourrissant.
      sw: Tunda ni chakula chenye lishe.
      pt: O fruto é um alimento nutritivo.
    sources:
      abu_dhabi_doh: Traditional and medicinal uses
contraindications:
  - topic: pregnancy
    level: contraindicated
    note:
      en: Too little is known about its safety as a remedy.
      fr: On en sait trop peu sur sa sécurité comme remède.
      sw: Machache mno yanajulikana kuhusu usalama wake kama dawa.
      pt: Sabe-se muito pouco sobre a sua segurança como remédio.
    sources:
      abu_dhabi_doh: Special precautions and warnings
  - topic: breastfeeding
    level: contraindicated
    note:
      en: Too little is known about its safety as a remedy.
      fr: On en sait trop peu sur sa sécurité comme remède.
      sw: Machache mno yanajulikana kuhusu usalama wake kama dawa.
      pt: Sabe-se muito pouco sobre a sua segurança como remédio.
    sources:
      abu_dhabi_doh: Special precautions and warnings
literature:
  abu_dhabi_doh:
    short_name: Abu Dhabi Department of Health
    citation: 'Department of Health, Abu Dhabi. Public education plant leaflet: Zizyphus spina-christi'
    url: https://medicinalplants.doh.gov.ae/en/Public-education-plants-leaflets/Zizyphus-spina--Christi
review:
  status: model_written
