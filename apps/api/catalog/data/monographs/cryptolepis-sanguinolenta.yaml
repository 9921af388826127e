scientific_name: Cryptolepis sanguinolenta
family: Apocynaceae
regions: [west, central]
local_names:
  en:
    Ghana quinine: unverified
    cryptolepis: unverified
    yellow-dye root: unverified
  fr:
    quinine du Ghana: unverified
    cryptolepis: unverified
  ak:
    nibima: unverified
  ee:
    kadze: unverified
  ha:
    gangamau: unverified
  yo:
    paran pupa: unverified
summary:
  en: The bitter yellow root called nibima is a popular malaria remedy in Ghana. The evidence is too
    thin to rely on, and it harmed pregnancies in animals.
  fr: La racine jaune et amère appelée nibima est un remède populaire du paludisme au Ghana. Les preuves
    sont trop minces pour s'y fier, et elle a nui à la gestation chez l'animal.
  sw: Mzizi mchungu wa njano uitwao nibima ni dawa maarufu ya malaria nchini Ghana. Ushahidi ni mdogo
    mno kuutegemea, na ulidhuru mimba kwa wanyama.
  pt: A raiz amarela e amarga chamada nibima é um remédio popular para a malária no Gana. As provas
    são fracas demais para confiar nela, e prejudicou a gestação em animais.
features:
  en: A thin-stemmed, twining shrub whose cut stem gives orange sap that dries red. The smooth oval
    leaves grow in pairs. Starry yellow-green flowers give pairs of long, slim pods, and the root
    is bright yellow inside.
  fr: Arbuste grimpant à tiges fines, dont la sève orange rougit en séchant. Les feuilles ovales et
    lisses sont opposées. Les fleurs jaune-vert en étoile donnent des paires de longues gousses minces,
    et la racine est jaune vif à l'intérieur.
  sw: Kichaka kinachojizungusha chenye mashina membamba, yanayotoa utomvu wa rangi ya chungwa unaokuwa
    mwekundu ukikauka. Majani laini ya umbo la yai huota kwa jozi. Maua ya njano-kijani kama nyota
    hutoa jozi za maganda marefu membamba, na mzizi ni wa njano ndani.
  pt: Arbusto trepador de caules finos, com seiva cor de laranja que fica vermelha ao secar. As folhas
    ovais e lisas nascem aos pares. Flores amarelo-esverdeadas, em estrela, dão pares de vagens compridas
    e finas, e a raiz é amarelo-viva por dentro.
toxicity: caution
hazards:
  - text:
      en: In the laboratory it is toxic to cells and binds to their genetic material.
      fr: En laboratoire, elle est toxique pour les cellules et se fixe sur leur matériel génétique.
      sw: Maabarani ni sumu kwa seli na hujishikiza kwenye vinasaba vyake.
      pt: Em laboratório é tóxica para as células e liga-se ao seu material genético.
    sources:
      ansah2010: Abstract
uses:
  - conditions: [malaria]
    parts: [root]
    evidence: small_studies
    text:
      en: Root tea was tested in 44 patients with uncomplicated malaria in Ghana. There was no comparison
        group, and the malaria came back in 2 of them.
      fr: La tisane de racine a été testée chez 44 patients atteints de paludisme simple au Ghana.
        Il n'y avait pas de groupe témoin, et le paludisme est revenu chez 2 d'entre eux.
      sw: Chai ya mzizi ilijaribiwa kwa wagonjwa 44 wenye malaria isiyo kali nchini Ghana. Hakukuwa
        na kundi la kulinganisha, na malaria ilirudi kwa 2 kati yao.
      pt: O chá da raiz foi testado em 44 doentes com malária simples no Gana. Não houve grupo de
        comparação, e a malária voltou em 2 deles.
    sources:
      bugyei2010: Abstract
      mintah2019: section 2.1
  - conditions: [diarrhoea, wound]
    evidence: traditional
    text:
      en: West African tradition also uses it for diarrhoea and wounds.
      fr: La tradition ouest-africaine l'emploie aussi contre la diarrhée et pour les plaies.
      sw: Tiba ya jadi ya Afrika Magharibi huutumia pia kwa kuhara na majeraha.
      pt: A tradição da África Ocidental usa-a também na diarreia e em feridas.
    sources:
      mintah2019: section 2.1
  - conditions: [hypertension]
    evidence: traditional
    text:
      en: High blood pressure is another recorded use.
      fr: L'hypertension est un autre usage rapporté.
      sw: Shinikizo la juu la damu ni matumizi mengine yaliyorekodiwa.
      pt: A tensão alta é outro uso registado.
    sources:
      mintah2019: section 2.1
contraindications:
  - topic: pregnancy
    level: contraindicated
    note:
      en: In mice, high doses of the root ended pregnancies and stunted the young.
      fr: Chez la souris, de fortes doses de racine ont interrompu des gestations et freiné la croissance
        des petits.
      sw: Kwa panya, kiasi kikubwa cha mzizi kiliharibu mimba na kudumaza watoto.
      pt: Em ratinhos, doses altas da raiz interromperam gestações e atrasaram o crescimento das crias.
    sources:
      ansah2010: Abstract
  - topic: trying_to_conceive
    level: caution
    note:
      en: The root lowered the fertility of female mice.
      fr: La racine a réduit la fertilité de souris femelles.
      sw: Mzizi ulipunguza uwezo wa panya jike kushika mimba.
      pt: A raiz reduziu a fertilidade de ratinhos fêmeas.
    sources:
      ansah2010: Abstract
interactions:
  - drug_class: antimalarials
    effect: possible_interaction
    text:
      en: Its main substance strengthened artemisinin medicines in the laboratory and in mice. That
        does not show that mixing them is safe for people.
      fr: Sa substance principale a renforcé l'effet des médicaments à l'artémisinine en laboratoire
        et chez la souris. Cela ne prouve pas que le mélange soit sans danger chez l'être humain.
      sw: Kemikali yake kuu iliongeza nguvu ya dawa za artemisinin maabarani na kwa panya. Hilo halithibitishi
        kwamba kuzichanganya ni salama kwa watu.
      pt: A sua substância principal reforçou o efeito dos medicamentos de artemisinina em laboratório
        e em ratinhos. Isso não prova que a mistura seja segura em pessoas.
    sources:
      forkuo2016: Abstract
literature:
  ansah2010:
    short_name: Ansah 2010
    citation: Ansah C, Mensah KB, Woode E, Duwiejua M. Reproductive and developmental toxicity of
      Cryptolepis sanguinolenta in mice. Research Journal of Pharmacology 2010;4(1):9-14
    url: https://medwelljournals.com/abstract/?doi=rjpharm.2010.9.14
  bugyei2010:
    short_name: Bugyei 2010
    citation: Bugyei KA, Boye GL, Addy ME. Ghana Med J 2010;44(1):3-9. PMID 21326984
    url: https://ugspace.ug.edu.gh/items/49511223-2cce-4e77-8992-9fbe8b48741c
  forkuo2016:
    short_name: Forkuo 2016
    citation: Forkuo AD et al. Synergistic anti-malarial action of cryptolepine and artemisinins.
      Malar J 2016;15:89
    url: https://doi.org/10.1186/s12936-016-1137-5
review:
  status: model_written
