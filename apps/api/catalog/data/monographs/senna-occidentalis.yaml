scientific_name: Senna occidentalis
family: Fabaceae
synonyms: [Cassia occidentalis]
regions: [west, central, east, southern]
local_names:
  en:
    coffee senna: unverified
    septicweed: usda_plants
    stinking weed: unverified
  fr:
    faux kinkéliba: unverified
    casse puante: unverified
    café bâtard: unverified
  sw:
    mnukauvundo: unverified
    mwingajini: unverified
  pt:
    fedegoso: unverified
    mata-pasto: unverified
  yo:
    rere: unverified
    abo rere: unverified
  ha:
    rai dore: unverified
    sanga-sanga: unverified
  wo:
    bentamare: unverified
  ig:
    akidi agbara: unverified
summary:
  en: This roadside weed has a long record in African folk medicine, but its seeds are poisonous and have killed children. Keep children away from the pods.
  fr: Cette herbe des bords de route a une longue histoire en médecine populaire africaine, mais ses graines sont toxiques et ont tué des enfants. Éloignez les enfants des gousses.
  sw: Gugu hili la kando ya barabara limetumiwa kwa muda mrefu katika tiba za jadi Afrika, lakini mbegu zake zina sumu na zimeua watoto. Waweke watoto mbali na maganda yake.
  pt: Esta erva das bermas tem longa história na medicina popular africana, mas as sementes são venenosas e já mataram crianças. Afaste as crianças das vagens.
features:
  en: A shrubby weed up to 2 m tall that smells bad when crushed. Each leaf has 4 to 6 pairs of pointed leaflets and a small dark bump at the base of its stalk. Yellow flowers give narrow, slightly curved pods that point upwards and hold many flat seeds.
  fr: Herbe buissonnante atteignant 2 m, malodorante quand on la froisse. Chaque feuille a 4 à 6 paires de folioles pointues et une petite bosse sombre à la base du pétiole. Les fleurs jaunes donnent des gousses étroites, un peu courbes et dressées, pleines de graines plates.
  sw: Gugu la hadi mita 2 linalonuka vibaya likipondwa. Kila jani lina jozi 4 hadi 6 za vijani vyenye ncha na kinundu cheusi chini ya kikonyo. Maua ya njano huzaa maganda membamba yaliyopinda kidogo, yanayoelekea juu, yenye mbegu nyingi bapa.
  pt: Erva arbustiva com até 2 m, malcheirosa quando esmagada. Cada folha tem 4 a 6 pares de folíolos pontiagudos e uma pequena saliência escura na base do pé. As flores amarelas dão vagens estreitas, um pouco curvas e viradas para cima, com muitas sementes achatadas.
similar_species:
  - scientific_name: Senna alexandrina
    difference:
      en: True senna has narrow, pale leaflets and broad, flat, papery pods.
      fr: Le vrai séné a des folioles étroites et pâles et de larges gousses plates et fines.
      sw: Sanamaki halisi ina vijani vyembamba hafifu na maganda mapana, bapa na membamba.
      pt: O verdadeiro sene tem folíolos estreitos e claros e vagens largas, achatadas e finas.
  - scientific_name: Combretum micranthum
    difference:
      en: True kinkeliba is a woody shrub with simple leaves and dry, four-winged fruits, never pods.
      fr: Le vrai kinkéliba est un arbuste à feuilles simples et à fruits secs à quatre ailes, jamais à gousses.
      sw: Kinkeliba halisi ni kichaka chenye majani yasiyogawanyika na matunda makavu ya mabawa manne, si maganda.
      pt: O verdadeiro quinquelibá é um arbusto de folhas simples e frutos secos de quatro asas, nunca vagens.
toxicity: caution
hazards:
  - text:
      en: Never eat the seeds. In India, children who ate them developed sudden disease of the liver, muscles and brain, and 9 out of 10 died. A child who has eaten any needs a hospital at once.
      fr: Ne mangez jamais les graines. En Inde, des enfants qui en avaient mangé ont eu une atteinte brutale du foie, des muscles et du cerveau, et 9 sur 10 sont morts. Un enfant qui en a mangé doit aller tout de suite à l’hôpital.
      sw: Usile mbegu kamwe. Nchini India, watoto waliozila walipata ghafla ugonjwa wa ini, misuli na ubongo, na 9 kati ya 10 walikufa. Mtoto aliyezila apelekwe hospitali mara moja.
      pt: Nunca coma as sementes. Na Índia, crianças que as comeram tiveram doença súbita do fígado, dos músculos e do cérebro, e 9 em 10 morreram. Uma criança que as tenha comido precisa logo de hospital.
    sources:
      vashishtha2007: Abstract
uses:
  - conditions: [ringworm, wound]
    evidence: traditional
    text:
      en: In Sudan the plant is recorded for ringworm and wounds. The seeds must never be swallowed.
      fr: Au Soudan, la plante est citée contre la teigne et les plaies. Les graines ne doivent jamais être avalées.
      sw: Nchini Sudan mmea umerekodiwa kwa mapunye na vidonda. Mbegu zisimezwe kamwe.
      pt: No Sudão a planta está registada para a tinha e as feridas. As sementes nunca se devem engolir.
    sources:
      duke: ETHNO=41938, 55835
  - conditions: [jaundice, malaria, sexually_transmitted_infection]
    evidence: traditional
    text:
      en: Folk records list jaundice in Côte d'Ivoire, gonorrhoea in Ghana and malaria elsewhere, although the seeds themselves can destroy the liver.
      fr: Les relevés citent la jaunisse en Côte d’Ivoire, la gonorrhée au Ghana et le paludisme ailleurs, alors que les graines elles-mêmes peuvent détruire le foie.
      sw: Rekodi za jadi zinataja homa ya manjano Côte d'Ivoire, kisonono Ghana na malaria kwingineko, ingawa mbegu zenyewe zinaweza kuharibu ini.
      pt: Os registos referem icterícia na Costa do Marfim, gonorreia no Gana e malária noutros lugares, embora as próprias sementes possam destruir o fígado.
    sources:
      duke: ETHNO=30655, 32845, 26812
contraindications:
  - topic: pregnancy
    level: contraindicated
    note:
      en: It is recorded as causing abortion.
      fr: On note qu’il provoque l’avortement.
      sw: Umerekodiwa kuharibu mimba.
      pt: Há registo de que provoca aborto.
    sources:
      duke: ETHNO=171, 172, 21594
  - topic: children
    level: contraindicated
    sources:
      vashishtha2007: Abstract
literature:
  vashishtha2007:
    short_name: Vashishtha 2007
    citation: Vashishtha VM, Kumar A, John TJ, Nayak NC. Indian Pediatrics 2007;44:522-525
    url: http://indianpediatrics.net/july2007/july-522-525.htm
review:
  status: model_written
