scientific_name: Tridax procumbens
family: Asteraceae
regions: [west, central, east, southern]
local_names:
  en:
    coat buttons: usda_plants
    tridax daisy: unverified
    tridax: unverified
  fr:
    herbe caille: unverified
    casse-tout-seul: unverified
  pt:
    erva-de-touro: unverified
  yo:
    igbalode: unverified
    muwagun: unverified
summary:
  en: This creeping daisy of paths and lawns is a folk remedy for small cuts. Little is known about its safety, above all when swallowed.
  fr: Cette petite marguerite rampante des chemins et des pelouses est un remède populaire contre les petites coupures. On sait peu de chose de ses dangers, surtout si on l’avale.
  sw: Mmea huu unaotambaa njiani na kwenye nyasi ni dawa ya jadi ya majeraha madogo. Machache yanajulikana kuhusu usalama wake, hasa ukimezwa.
  pt: Esta pequena margarida rasteira de caminhos e relvados é um remédio popular para pequenos cortes. Sabe-se pouco da sua segurança, sobretudo se for engolida.
features:
  en: A low, hairy herb with paired, coarsely toothed leaves. Each flower head stands alone on a long, thin stalk. It has a yellow centre and a few short cream petals, each with three teeth.
  fr: Herbe basse et velue aux feuilles par paires, grossièrement dentées. Chaque fleur se dresse seule sur une longue tige fine. Elle a un cœur jaune et quelques courts pétales crème à trois dents.
  sw: Mmea mfupi wenye manyoya na majani mawili mawili yenye meno makubwa. Kila ua husimama peke yake kwenye kikonyo kirefu chembamba. Lina kitovu cha njano na petali chache fupi nyeupe, kila moja na meno matatu.
  pt: Erva baixa e peluda, de folhas aos pares com dentes grossos. Cada flor ergue-se sozinha numa haste comprida e fina. Tem o centro amarelo e poucas pétalas curtas, creme, com três dentes.
similar_species:
  - scientific_name: Bidens pilosa
    difference:
      en: Blackjack stands upright, has divided leaves and makes black, needle-like seeds that stick to clothes.
      fr: Le bident est dressé, a des feuilles divisées et des graines noires en aiguille qui s’accrochent aux habits.
      sw: Kishonanguo husimama wima, kina majani yaliyogawanyika na mbegu nyeusi kama sindano zinazonata nguoni.
      pt: O picão é direito, tem folhas divididas e sementes pretas em agulha que se agarram à roupa.
toxicity: not_documented
uses:
  - conditions: [wound]
    evidence: traditional
    text:
      en: It is used to stop small cuts bleeding and for wounds and bruises.
      fr: Elle sert à arrêter le saignement des petites coupures et contre les plaies et les bleus.
      sw: Hutumiwa kuzuia damu kwenye majeraha madogo na kwa vidonda na mavilio ya damu.
      pt: Usa-se para estancar pequenos cortes e para feridas e nódoas negras.
    sources:
      duke: ETHNO=56335, 72140, 8452
  - conditions: [diarrhoea, cough]
    evidence: traditional
    text:
      en: Folk records also list diarrhoea and chesty coughs.
      fr: Les usages populaires relevés comprennent aussi la diarrhée et la toux grasse.
      sw: Rekodi za jadi zinataja pia kuhara na kikohozi cha kifua.
      pt: Os registos populares referem também diarreia e tosse com catarro.
    sources:
      duke: ETHNO=17125, 65974, 66797
review:
  status: model_written
