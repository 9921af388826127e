scientific_name: Euphorbia hirta
family: Euphorbiaceae
synonyms: [Chamaesyce hirta, Euphorbia pilulifera]
regions: [west, central, east, southern]
local_names:
  en:
    asthma weed: pfaf
    asthma plant: unverified
    pill-bearing spurge: pfaf
  fr:
    malnommée: unverified
    euphorbe hérissée: unverified
  sw:
    mziwaziwa: unverified
  pt:
    erva-de-santa-luzia: unverified
  yo:
    emi-ile: unverified
  ha:
    nonon kurciya: unverified
  wo:
    mbal: unverified
  ak:
    kakaweadwe: unverified
  bm:
    daba dablé: unverified
summary:
  en: Asthma weed is a small roadside plant used for asthma and warts. Its milky sap is toxic to swallow
    and can badly hurt the eyes.
  fr: La malnommée est une petite herbe des chemins, employée contre l'asthme et les verrues. Sa sève
    laiteuse est toxique si on l'avale et peut gravement blesser les yeux.
  sw: Mziwaziwa ni gugu dogo la kando ya njia linalotumiwa kwa pumu na sugu za ngozi. Utomvu wake mweupe
    ni sumu ukimezwa na unaweza kuumiza macho vibaya.
  pt: A erva-de-santa-luzia é uma pequena planta dos caminhos, usada para a asma e as verrugas. A
    seiva leitosa é tóxica se engolida e pode ferir gravemente os olhos.
features:
  en: A low herb with hairy, reddish stems that leak white sap when broken. The small, finely toothed
    leaves grow in pairs, often with a purple patch. Tiny flowers are packed in little balls at the
    base of the leaves.
  fr: Herbe basse à tiges rougeâtres et poilues, qui laissent couler une sève blanche. Les petites
    feuilles finement dentées vont par paires, souvent tachées de pourpre. Les fleurs minuscules sont
    serrées en petites boules à la base des feuilles.
  sw: Mmea mfupi wenye mashina mekundu ya manyoya yanayotoa utomvu mweupe yakivunjwa. Majani madogo
    yenye meno huota kwa jozi, mara nyingi yakiwa na doa la zambarau. Maua madogo sana hujikusanya
    kama vipira chini ya majani.
  pt: Erva baixa, de caules peludos e avermelhados que deitam seiva branca. As folhas pequenas e finamente
    dentadas nascem aos pares, muitas vezes com mancha roxa. As flores miúdas juntam-se em bolinhas
    na base das folhas.
toxicity: caution
hazards:
  - text:
      en: Keep the sap away from the eyes and from cuts. It can inflame and blister the skin, more
        so in the sun. Long, regular contact may raise the risk of cancer.
      fr: Tenez la sève loin des yeux et des coupures. Elle peut enflammer la peau et faire des cloques,
        surtout au soleil. Un contact long et répété pourrait favoriser le cancer.
      sw: Utomvu usiguse macho wala michubuko. Unaweza kuvimbisha ngozi na kuleta malengelenge, hasa
        juani. Kuugusa mara kwa mara kwa muda mrefu kunaweza kuongeza hatari ya saratani.
      pt: Afaste a seiva dos olhos e dos cortes. Pode inflamar a pele e fazer bolhas, sobretudo ao
        sol. O contacto longo e repetido pode aumentar o risco de cancro.
    sources:
      pfaf: LatinName=Euphorbia+hirta; known hazards
      duke: ETHNO=58169
      cpcs: toxic plant table
      ucanr: Euphorbia spp.
  - text:
      en: Swallowing the plant, even dried, can cause nausea, vomiting and allergy, and it may weaken
        the heart and breathing.
      fr: Avaler la plante, même séchée, peut causer nausées, vomissements et allergie, et pourrait
        affaiblir le cœur et la respiration.
      sw: Kula mmea huu, hata ukiwa mkavu, kunaweza kuleta kichefuchefu, kutapika na mzio, na huenda
        kukadhoofisha moyo na upumuaji.
      pt: Engolir a planta, mesmo seca, pode causar enjoo, vómitos e alergia, e talvez enfraqueça
        o coração e a respiração.
    sources:
      pfaf: LatinName=Euphorbia+hirta; known hazards; LatinName=Euphorbia+hirta; medicinal uses
      duke: ETHNO=37921, 34249
uses:
  - conditions: [wart]
    parts: [latex]
    evidence: traditional
    text:
      en: The sap is a folk remedy for warts, including in Africa.
      fr: La sève est un remède populaire contre les verrues, y compris en Afrique.
      sw: Utomvu ni dawa ya jadi ya sugu za ngozi, hata barani Afrika.
      pt: A seiva é um remédio popular para as verrugas, também em África.
    sources:
      pfaf: LatinName=Euphorbia+hirta; medicinal uses
      duke: ETHNO=55357
  - conditions: [asthma, dysentery, low_milk_supply]
    evidence: traditional
    text:
      en: It has been taken for asthma, for dysentery in Mozambique and Burkina Faso, and to increase
        breast milk in Ghana.
      fr: Elle a été prise contre l'asthme, contre la dysenterie au Mozambique et au Burkina Faso,
        et pour augmenter le lait maternel au Ghana.
      sw: Umetumiwa kwa pumu, kwa kuhara damu nchini Msumbiji na Burkina Faso, na kuongeza maziwa
        ya mama nchini Ghana.
      pt: Tem sido tomada para a asma, para a disenteria em Moçambique e no Burquina Faso, e para
        aumentar o leite materno no Gana.
    sources:
      pfaf: LatinName=Euphorbia+hirta; medicinal uses
      duke: ETHNO=65027, 19562, 69406, 31115
contraindications:
  - topic: pregnancy
    level: contraindicated
    note:
      en: It has been used to speed up childbirth.
      fr: La plante a été utilisée pour hâter l'accouchement.
      sw: Mmea huu umetumiwa kuharakisha kujifungua.
      pt: A planta tem sido usada para apressar o parto.
    sources:
      sibeko2023: Table 1B
  - topic: broken_skin
    level: contraindicated
    sources:
      pfaf: LatinName=Euphorbia+hirta; known hazards
review:
  status: model_written
