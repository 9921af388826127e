scientific_name: Nauclea latifolia
family: Rubiaceae
synonyms: [Sarcocephalus latifolius, Sarcocephalus esculentus]
regions: [west, central, east]
local_names:
  en:
    African peach: pfaf
    pincushion tree: unverified
  fr:
    pêcher africain: pfaf
    liane à fraises: unverified
  pt:
    pessegueiro-africano: unverified
    madronho: unverified
  yo:
    egbesi: pfaf
    ọgbase: wiktionary2023
  ha:
    tafashiya: unverified
  ig:
    ubulu inu: unverified
  wo:
    nandok: unverified
  bm:
    baro: pfaf
summary:
  en: The African peach is a savanna shrub whose bitter yellow root is used for fever and stomach
    trouble. It is not for pregnant women.
  fr: Le pêcher africain est un arbuste de savane dont la racine jaune et amère s'emploie contre la
    fièvre et les maux de ventre. Il ne convient pas aux femmes enceintes.
  sw: Nauclea ni kichaka cha savana ambacho mzizi wake mchungu wa njano hutumiwa kwa homa na matatizo
    ya tumbo. Hakifai kwa wajawazito.
  pt: O pessegueiro-africano é um arbusto da savana cuja raiz amarela e amarga se usa para a febre
    e a barriga. Não é para grávidas.
features:
  en: A sprawling shrub or small tree with large, rounded, glossy leaves in pairs. The white flower
    heads look like round pincushions. The fruit is a red, pitted, fleshy ball full of tiny seeds.
  fr: Arbuste étalé ou petit arbre à grandes feuilles arrondies, luisantes et opposées. Les têtes
    de fleurs blanches ressemblent à des pelotes d'épingles. Le fruit est une boule rouge, charnue
    et alvéolée, pleine de graines minuscules.
  sw: Kichaka kinachotanda au mti mdogo wenye majani makubwa ya mviringo yanayong'aa, kwa jozi. Vichwa
    vya maua meupe ni kama mpira uliochomekwa pini. Tunda ni mpira mwekundu wenye vishimo, uliojaa
    mbegu ndogo sana.
  pt: Arbusto espalhado ou árvore pequena, com folhas grandes, redondas e brilhantes, aos pares. As
    cabeças de flores brancas parecem almofadas de alfinetes. O fruto é uma bola vermelha e carnuda,
    com covinhas, cheia de sementes miúdas.
toxicity: caution
hazards:
  - text:
      en: It has been used to cause vomiting, and a world plant list records it as a poison or pesticide.
      fr: Il a servi à faire vomir, et une liste mondiale de plantes le cite comme poison ou pesticide.
      sw: Kimetumiwa kutapisha, na orodha ya dunia ya mimea inakitaja kama sumu au dawa ya wadudu.
      pt: Tem sido usado para fazer vomitar, e uma lista mundial de plantas regista-o como veneno
        ou pesticida.
    sources:
      duke: ETHNO=21265
      wcups: Nauclea latifolia Sm.
uses:
  - conditions: [fever, indigestion]
    parts: [root]
    evidence: traditional
    text:
      en: In Africa the root is taken for fever and indigestion.
      fr: En Afrique, la racine se prend contre la fièvre et l'indigestion.
      sw: Barani Afrika mzizi hutumiwa kwa homa na tumbo kujaa.
      pt: Em África, a raiz toma-se para a febre e a má digestão.
    sources:
      pfaf: LatinName=Nauclea+latifolia; medicinal uses
      duke: ETHNO=25323, 20455
  - conditions: [toothache, diarrhoea]
    evidence: traditional
    text:
      en: It serves as a chewing stick and toothache remedy in Burkina Faso, and for diarrhoea in
        Liberia.
      fr: Il sert de cure-dent et de remède contre le mal de dents au Burkina Faso, et contre la diarrhée
        au Liberia.
      sw: Hutumiwa kama mswaki na dawa ya jino nchini Burkina Faso, na kwa kuhara nchini Liberia.
      pt: Serve de pau de dentes e de remédio para a dor de dentes no Burquina Faso, e para a diarreia
        na Libéria.
    sources:
      duke: ETHNO=51463, 11501, 16836
  - conditions: [cough]
    parts: [fruit]
    evidence: traditional
    text:
      en: The fruit is a remedy for coughs.
      fr: Le fruit est un remède contre la toux.
      sw: Tunda ni dawa ya kikohozi.
      pt: O fruto é um remédio para a tosse.
    sources:
      pfaf: LatinName=Nauclea+latifolia; medicinal uses
  - conditions: [malaria, diabetes, dysentery]
    evidence: traditional
    text:
      en: It is often named for malaria, and also for diabetes and dysentery.
      fr: Il est souvent cité contre le paludisme, et aussi contre le diabète et la dysenterie.
      sw: Hutajwa mara nyingi kwa malaria, na pia kwa kisukari na kuhara damu.
      pt: É muitas vezes citado para a malária, e também para a diabetes e a disenteria.
    sources:
      duke: ETHNO=33009, 19765
      pfaf: LatinName=Nauclea+latifolia; medicinal uses
      idowu2010: Abstract
preparations:
  - conditions: [cough]
    part: fruit
    method: eaten
    route: internal
    text:
      en: For a cough, the fruit is simply eaten.
      fr: Contre la toux, on mange simplement le fruit.
      sw: Kwa kikohozi, tunda huliwa tu.
      pt: Para a tosse, come-se simplesmente o fruto.
    sources:
      pfaf: LatinName=Nauclea+latifolia; medicinal uses
contraindications:
  - topic: pregnancy
    level: contraindicated
    note:
      en: It has been used to bring on periods, so it may harm a pregnancy.
      fr: 'La plante a servi à déclencher les règles : elle peut donc nuire à une grossesse.'
      sw: Mmea huu umetumiwa kuleta hedhi, kwa hiyo unaweza kudhuru mimba.
      pt: A planta tem sido usada para provocar a menstruação, por isso pode prejudicar a gravidez.
    sources:
      duke: ETHNO=21772, 21861
literature:
  idowu2010:
    short_name: Idowu 2010
    citation: Idowu OA et al. Ethnobotanical survey of antimalarial plants used in Ogun State, Southwest
      Nigeria. Afr J Pharm Pharmacol 2010;4(2):55-60
review:
  status: model_written
