scientific_name: Peganum harmala
family: Nitrariaceae
regions: [north]
local_names:
  en:
    harmal: duke
    Syrian rue: pfaf
    African rue: unverified
  fr:
    harmel: djafer2021
    rue de Syrie: unverified
  pt:
    harmala: unverified
    arruda-da-Síria: unverified
  ar:
    harmal: duke
    harmel: djafer2021
summary:
  en: A steppe plant with a long history in North African remedies. Its seeds poison the brain and kidneys when swallowed.
  fr: Une plante des steppes, ancienne dans les remèdes d'Afrique du Nord. Avalées, ses graines empoisonnent le cerveau et les reins.
  sw: Mmea wa nyika wenye historia ndefu katika tiba za Afrika Kaskazini. Mbegu zake zikimezwa hudhuru ubongo na figo.
  pt: Planta das estepes, antiga nos remédios do Norte de África. Engolidas, as sementes envenenam o cérebro e os rins.
features:
  en: A knee-high, hairless bush with an unpleasant smell and leaves cut into narrow strips. The white, star-shaped flowers have five petals. Round capsules hold many dark, angular seeds.
  fr: Touffe glabre à hauteur de genou, d'odeur désagréable, à feuilles découpées en fines lanières. Les fleurs blanches en étoile ont cinq pétales. Les capsules rondes contiennent de nombreuses graines sombres et anguleuses.
  sw: Kichaka cha urefu wa goti chenye harufu mbaya na majani yaliyochanika kuwa vipande vyembamba. Maua meupe kama nyota yana petali tano. Matunda ya duara yana mbegu nyingi nyeusi zenye pembe.
  pt: Moita da altura do joelho, sem pelos, de cheiro desagradável e folhas cortadas em tiras finas. As flores brancas em estrela têm cinco pétalas. As cápsulas redondas têm muitas sementes escuras e angulosas.
similar_species:
  - scientific_name: Ruta chalepensis
    difference:
      en: True rue has small yellow flowers and blue-green, rounded leaflets. Harmal has white flowers and thread-like leaves. Both are poisonous.
      fr: La vraie rue a de petites fleurs jaunes et des folioles arrondies vert bleuté. Le harmel a des fleurs blanches et des feuilles en lanières. Les deux sont toxiques.
      sw: Ruta ina maua madogo ya njano na vijani vya kijani-buluu. Harmal ina maua meupe na majani kama nyuzi. Yote ina sumu.
      pt: A arruda tem pequenas flores amarelas e folíolos arredondados verde-azulados. A harmala tem flores brancas e folhas em tiras. Ambas são venenosas.
toxicity: poisonous
hazards:
  - text:
      en: The seeds cause vomiting, seeing things that are not there, a slow pulse and drowsiness. Severe poisoning brings paralysis and kidney failure, and can kill.
      fr: Les graines causent vomissements, hallucinations, pouls lent et somnolence. Une intoxication grave entraîne paralysie et insuffisance rénale, et peut tuer.
      sw: Mbegu husababisha kutapika, kuona vitu visivyokuwepo, mapigo ya moyo ya polepole na kusinzia. Sumu kali huleta kupooza na figo kushindwa kazi, na inaweza kuua.
      pt: As sementes causam vómitos, alucinações, pulso lento e sonolência. A intoxicação grave traz paralisia e falência dos rins, e pode matar.
    sources:
      djafer2021: Abstract
      berdai2014: Abstract
      pfaf: LatinName=Peganum+harmala; known hazards
uses:
  - conditions: [cough, fever, joint_pain]
    evidence: traditional
    text:
      en: North African healers have used it for coughs, fever and rheumatism.
      fr: Des guérisseurs d'Afrique du Nord l'ont employé contre la toux, la fièvre et les rhumatismes.
      sw: Waganga wa Afrika Kaskazini wameutumia kwa kikohozi, homa na baridi yabisi.
      pt: Curandeiros do Norte de África usaram-na para a tosse, a febre e o reumatismo.
    sources:
      djafer2021: Abstract
contraindications:
  - topic: pregnancy
    level: contraindicated
    note:
      en: A pregnant woman in Morocco lost her baby, needed dialysis and was left with nerve damage.
      fr: Au Maroc, une femme enceinte a perdu son bébé, a dû être dialysée et a gardé des lésions des nerfs.
      sw: Mjamzito mmoja nchini Moroko alipoteza mtoto, akahitaji kusafishwa damu na akabaki na madhara ya neva.
      pt: Em Marrocos, uma grávida perdeu o bebé, precisou de diálise e ficou com lesões nos nervos.
    sources:
      berdai2014: Abstract
      pfaf: LatinName=Peganum+harmala; medicinal sentences 2, 14
      duke: ETHNO=243
literature:
  djafer2021:
    short_name: Djafer 2021
    citation: 'Djafer R. Intoxication by Harmel. In: Medical Toxicology. IntechOpen, 2021.'
    url: https://doi.org/10.5772/intechopen.92936
  berdai2014:
    short_name: Berdai 2014
    citation: Berdai MA et al. Peganum harmala L. intoxication in a pregnant woman. Case Rep Emerg Med 2014:783236.
    url: https://doi.org/10.1155/2014/783236
review:
  status: model_written
