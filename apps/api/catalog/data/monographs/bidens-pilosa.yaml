scientific_name: Bidens pilosa
family: Asteraceae
regions: [west, central, east, southern]
local_names:
  en:
    blackjack: pfaf
    black jack: unverified
    beggar's ticks: pfaf
    Spanish needle: pfaf
  fr:
    bident poilu: moreau_fr
    sornet: unverified
    herbe à aiguilles: unverified
  sw:
    kishonanguo: unverified
    mashona nguo: unverified
  pt:
    picão-preto: anvisa
    picão: anvisa
  zu:
    uqadolo: unverified
  xh:
    umhlabangubo: unverified
  af:
    knapsekêrel: wikidata2016
  ki:
    mũcege: wiktionary2023
  luo:
    onyiego: unverified
  lg:
    ssere: unverified
  sn:
    tsine: unverified
    mutsine: unverified
  yo:
    abere oloko: unverified
summary:
  en: The weed whose black seeds cling to clothes is a common first aid for cuts. Its juice can harm
    skin that is then exposed to the sun.
  fr: Cette herbe dont les graines noires s'accrochent aux habits est un premier soin courant des
    coupures. Son jus peut abîmer la peau exposée ensuite au soleil.
  sw: Gugu hili ambalo mbegu zake nyeusi hushika nguo ni huduma ya kwanza ya kawaida kwa majeraha.
    Maji yake yanaweza kudhuru ngozi inayopigwa na jua baadaye.
  pt: A erva cujas sementes pretas se agarram à roupa é um primeiro socorro comum para cortes. O suco
    pode lesar a pele que depois apanhe sol.
features:
  en: An upright herb with square stems and paired leaves of 3 to 5 toothed leaflets. The small flower
    heads are yellow, often with a few white petals. They ripen into stars of black needles with barbed
    tips.
  fr: Herbe dressée à tiges carrées et feuilles opposées de 3 à 5 folioles dentées. Les petits capitules
    sont jaunes, souvent avec quelques pétales blancs. Ils mûrissent en étoiles d'aiguilles noires
    à crochets.
  sw: Mmea uliosimama wenye mashina ya pembe nne na majani ya jozi yenye vijani 3 hadi 5 vyenye meno.
    Maua madogo ni ya njano, mara nyingi na petali chache nyeupe. Hukomaa kuwa nyota za sindano nyeusi
    zenye ndoano.
  pt: Erva ereta de caules quadrados e folhas aos pares, com 3 a 5 folíolos dentados. As pequenas
    flores são amarelas, muitas vezes com algumas pétalas brancas. Amadurecem em estrelas de agulhas
    pretas com ganchos.
toxicity: caution
hazards:
  - text:
      en: Substances in the leaves, roots and flowers damage skin in sunlight. Keep treated skin out
        of the sun.
      fr: Des substances des feuilles, des racines et des fleurs abîment la peau au soleil. Gardez
        la peau traitée à l'abri du soleil.
      sw: Kemikali za majani, mizizi na maua hudhuru ngozi kwenye jua. Kinga ngozi iliyopakwa isipigwe
        na jua.
      pt: Substâncias das folhas, raízes e flores lesam a pele ao sol. Mantenha a pele tratada longe
        do sol.
    sources:
      pfaf: LatinName=Bidens+pilosa
  - text:
      en: Large amounts of the tea irritate the bladder. It should not be taken for more than 15 days.
      fr: En grande quantité, la tisane irrite la vessie. Elle ne doit pas être prise plus de 15 jours.
      sw: Chai yake kwa wingi huwasha kibofu. Isitumiwe zaidi ya siku 15.
      pt: Em grande quantidade, o chá irrita a bexiga. Não se deve tomar por mais de 15 dias.
    sources:
      anvisa: Bidens pilosa L., p. 48
uses:
  - conditions: [wound]
    parts: [leaf]
    evidence: traditional
    text:
      en: The leaves dress wounds, and in Ghana the plant is used to stop bleeding.
      fr: Les feuilles servent à panser les plaies, et au Ghana la plante sert à arrêter le sang.
      sw: Majani hutumiwa kufunga majeraha, na nchini Ghana mmea hutumiwa kuzuia damu.
      pt: As folhas servem para tratar feridas, e no Gana a planta usa-se para estancar o sangue.
    sources:
      pfaf: LatinName=Bidens+pilosa
      duke: ETHNO=78181
  - conditions: [cough, diarrhoea, stomach_pain]
    evidence: traditional
    text:
      en: Burkina Faso records it for cough, diarrhoea and colic.
      fr: Au Burkina Faso, elle est citée contre la toux, la diarrhée et les coliques.
      sw: Burkina Faso imelirekodi kwa kikohozi, kuhara na msokoto wa tumbo.
      pt: No Burquina Faso está registada para a tosse, a diarreia e as cólicas.
    sources:
      duke: ETHNO=13707, 68466, 12541
  - conditions: [jaundice]
    parts: [aerial_parts]
    evidence: official_monograph
    text:
      en: Brazil's formulary lists it for jaundice, but only after a doctor has ruled out serious
        causes.
      fr: Le formulaire du Brésil la cite pour la jaunisse, mais seulement si un médecin a écarté
        les causes graves.
      sw: Kitabu cha dawa cha Brazili kinalitaja kwa manjano, lakini tu baada ya daktari kuthibitisha
        hakuna chanzo hatari.
      pt: O formulário do Brasil indica-a para a icterícia, mas só depois de um médico excluir causas
        graves.
    sources:
      anvisa: Bidens pilosa L., p. 48
contraindications:
  - topic: pregnancy
    level: contraindicated
    note:
      en: It is used to bring on labour, so it may make the womb contract.
      fr: 'Cette plante sert à déclencher l''accouchement : elle peut contracter l''utérus.'
      sw: Mmea huu hutumiwa kuleta uchungu wa kuzaa, hivyo unaweza kukaza tumbo la uzazi.
      pt: Esta planta é usada para provocar o parto, pelo que pode contrair o útero.
    sources:
      anvisa: Bidens pilosa L., p. 48
      sibeko2023: Table 1B
      duke: ETHNO=21553
  - topic: breastfeeding
    level: contraindicated
    sources:
      anvisa: Bidens pilosa L., p. 48
  - topic: children
    level: contraindicated
    under_age_years: 18
    sources:
      anvisa: Bidens pilosa L., p. 48
  - topic: allergy
    level: contraindicated
    sources:
      anvisa: Bidens pilosa L., p. 48
interactions:
  - drug_class: anticoagulants
    effect: possible_interaction
    text:
      en: It contains coumarins, so it should not be taken with blood thinners.
      fr: Elle contient des coumarines et ne doit pas être prise avec des anticoagulants.
      sw: Lina coumarin, hivyo lisitumiwe pamoja na dawa za kuzuia damu kuganda.
      pt: Contém cumarinas, pelo que não se deve tomar com anticoagulantes.
    sources:
      anvisa: Bidens pilosa L., p. 48
  - drug_class: antidiabetics
    effect: possible_interaction
    text:
      en: With diabetes tablets, blood sugar may fall too low.
      fr: Avec les comprimés du diabète, le sucre sanguin peut trop baisser.
      sw: Pamoja na vidonge vya kisukari, sukari inaweza kushuka mno.
      pt: Com comprimidos da diabetes, o açúcar no sangue pode baixar demais.
    sources:
      anvisa: Bidens pilosa L., p. 48
  - drug_class: antihypertensives
    effect: possible_interaction
    text:
      en: With these medicines, blood pressure may fall too low.
      fr: Avec ces médicaments, la tension peut trop baisser.
      sw: Pamoja na dawa hizi, shinikizo la damu linaweza kushuka mno.
      pt: Com estes medicamentos, a tensão pode baixar demais.
    sources:
      anvisa: Bidens pilosa L., p. 48
review:
  status: model_written
