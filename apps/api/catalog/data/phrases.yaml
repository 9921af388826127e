labelled_text:
  en: "**{label}:** {text}"
  fr: "**{label}\u00a0:** {text}"
  sw: "**{label}:** {text}"
  pt: "**{label}:** {text}"
toxicity:
  poisonous:
    en: "**Poisonous.** Do not eat or drink this plant, or make a remedy from it. Keep it away from children."
    fr: "**Plante toxique.** Ne la mangez pas, ne la buvez pas et n'en faites pas de remède. Tenez-la loin des enfants."
    sw: "**Mmea wenye sumu.** Usiule, usiunywe wala usitengeneze dawa kutoka kwake. Uweke mbali na watoto."
    pt: "**Planta venenosa.** Não a coma, não a beba nem faça remédios com ela. Mantenha-a longe das crianças."
  caution:
    en: "**Take care.** This plant can cause harm."
    fr: "**Prudence.** Cette plante peut faire du mal."
    sw: "**Kuwa mwangalifu.** Mmea huu unaweza kudhuru."
    pt: "**Cuidado.** Esta planta pode fazer mal."
  low_risk:
    en: "**Low risk** for adults, when used as described. Low risk does not mean no risk."
    fr: "**Risque faible** chez l'adulte, dans l'usage décrit. Un risque faible n'est pas un risque nul."
    sw: "**Hatari ndogo** kwa watu wazima, ukitumiwa kama ilivyoelezwa. Hii haimaanishi hakuna hatari."
    pt: "**Risco baixo** para adultos, no uso descrito. Risco baixo não quer dizer sem risco."
  not_documented:
    en: "**Safety not documented.** Our sources do not say whether this plant can harm you. That does not mean it is safe."
    fr: "**Sécurité non documentée.** Nos sources ne disent pas si cette plante peut faire du mal. Cela ne veut pas dire qu'elle est sans danger."
    sw: "**Usalama haujathibitishwa.** Vyanzo vyetu havisemi kama mmea huu unaweza kudhuru. Hii haimaanishi kuwa ni salama."
    pt: "**Segurança não documentada.** As nossas fontes não dizem se esta planta pode fazer mal. Isso não quer dizer que seja segura."
evidence:
  clinical_data:
    en: Tested in people
    fr: Étudié chez des patients
    sw: Imefanyiwa utafiti kwa watu
    pt: Estudado em pessoas
  small_studies:
    en: Small studies only
    fr: Petites études seulement
    sw: Tafiti ndogo tu
    pt: Só estudos pequenos
  official_monograph:
    en: Officially listed, not proven
    fr: Usage reconnu, non prouvé
    sw: Imeorodheshwa rasmi, haijathibitishwa
    pt: Uso reconhecido, não comprovado
  traditional:
    en: Traditional use, not proven
    fr: Usage traditionnel, non prouvé
    sw: Matumizi ya jadi, hayajathibitishwa
    pt: Uso tradicional, não comprovado
routes:
  internal:
    en: by mouth
    fr: par la bouche
    sw: kwa kumeza
    pt: pela boca
  external:
    en: external use only
    fr: usage externe seulement
    sw: nje ya mwili tu
    pt: só uso externo
  mouth_rinse:
    en: in the mouth, do not swallow
    fr: dans la bouche, sans avaler
    sw: mdomoni, usimeze
    pt: na boca, sem engolir
  inhaled:
    en: breathed in
    fr: à respirer
    sw: kwa kuvuta
    pt: para inalar
  not_recorded:
    en: way of taking not documented
    fr: voie non documentée
    sw: njia ya kutumia haijaandikwa
    pt: via não documentada
contraindication_levels:
  contraindicated:
    en: "{topic}: do not use."
    fr: "{topic}\u00a0: ne pas utiliser."
    sw: "{topic}: usitumie."
    pt: "{topic}: não usar."
  caution:
    en: "{topic}: ask a health worker first."
    fr: "{topic}\u00a0: demandez d'abord à un soignant."
    sw: "{topic}: muulize mhudumu wa afya kwanza."
    pt: "{topic}: fale primeiro com um profissional de saúde."
interaction_effects:
  interaction:
    en: interaction seen in people
    fr: interaction observée chez l'humain
    sw: mwingiliano umeonekana kwa watu
    pt: interação observada em pessoas
  possible_interaction:
    en: possible interaction
    fr: interaction possible
    sw: mwingiliano unawezekana
    pt: interação possível
  no_effect_found:
    en: studied, no effect found
    fr: étudié, sans effet observé
    sw: imetafitiwa, athari haikuonekana
    pt: estudado, sem efeito observado
children_under_age:
  en: children under {age}
  fr: enfants de moins de {age} ans
  sw: watoto chini ya miaka {age}
  pt: crianças com menos de {age} anos
topics_not_documented:
  en: not documented. Do not use it as a remedy.
  fr: non documenté. Ne l'utilisez pas comme remède.
  sw: hakuna taarifa. Usiutumie kama dawa.
  pt: não documentado. Não a use como remédio.
interactions_documented:
  en: "**Medicines:** this plant may interact with {drug_classes}. Other medicines are not documented. Ask a pharmacist before you combine them."
  fr: "**Médicaments\u00a0:** interactions possibles ({drug_classes}). Le reste n'est pas documenté. Demandez à un pharmacien avant de les associer."
  sw: "**Dawa:** mmea huu unaweza kuingiliana na {drug_classes}. Hakuna taarifa za dawa nyingine. Muulize mfamasia kabla ya kuchanganya."
  pt: "**Medicamentos:** esta planta pode interagir com {drug_classes}. O resto não está documentado. Fale com um farmacêutico antes de os juntar."
interactions_not_documented:
  en: "**Medicines:** interactions are not documented, but they may exist. Ask a pharmacist before you combine this plant with a medicine."
  fr: "**Médicaments\u00a0:** les interactions ne sont pas documentées, mais elles peuvent exister. Demandez à un pharmacien avant d'associer cette plante à un médicament."
  sw: "**Dawa:** hakuna taarifa za mwingiliano, lakini unaweza kuwepo. Muulize mfamasia kabla ya kuchanganya mmea huu na dawa."
  pt: "**Medicamentos:** as interações não estão documentadas, mas podem existir. Fale com um farmacêutico antes de juntar esta planta a um medicamento."
uses_not_documented:
  en: Medicinal uses of this plant are not documented in our sources.
  fr: Les usages médicinaux de cette plante ne sont pas documentés dans nos sources.
  sw: Vyanzo vyetu havina taarifa za matumizi ya mmea huu kama dawa.
  pt: Os usos medicinais desta planta não estão documentados nas nossas fontes.
record_not_advice:
  en: "This is a record, not advice: the plant is poisonous."
  fr: "Cet usage est rapporté, pas conseillé\u00a0: la plante est toxique."
  sw: "Hii ni kumbukumbu tu, si ushauri: mmea huu una sumu."
  pt: "Isto é um registo, não um conselho: a planta é venenosa."
needs_treatment:
  en: This needs testing and treatment at a health facility. A plant cannot replace that. Never stop a prescribed medicine.
  fr: Il faut un examen et un traitement dans un centre de santé. Une plante ne les remplace pas. N'arrêtez jamais un médicament prescrit.
  sw: Hali hii inahitaji vipimo na matibabu katika kituo cha afya. Mmea si mbadala wa hayo. Usiache kamwe dawa ulizoandikiwa.
  pt: É preciso fazer exames e tratamento numa unidade de saúde. Uma planta não os substitui. Nunca pare um medicamento receitado.
preparation_not_documented:
  en: Our sources give no method of preparation that we can pass on.
  fr: Nos sources ne donnent aucun mode de préparation que nous puissions transmettre.
  sw: Vyanzo vyetu havina njia ya kuandaa tunayoweza kukupa.
  pt: As nossas fontes não dão nenhum modo de preparação que possamos indicar.
dose_not_documented:
  en: No reliable dose is known. Do not guess an amount; ask a pharmacist or health worker.
  fr: Aucune dose fiable n'est connue. Ne devinez pas la quantité ; demandez à un pharmacien ou à un soignant.
  sw: Hakuna kipimo cha kuaminika kinachojulikana. Usikisie kiasi; muulize mfamasia au mhudumu wa afya.
  pt: Não se conhece uma dose fiável. Não adivinhe a quantidade; fale com um farmacêutico ou profissional de saúde.
species_required:
  en: This name covers several species, and they are not used alike. Find out which one you have, then read its page.
  fr: Ce nom couvre plusieurs espèces, qui ne s'emploient pas de la même façon. Identifiez la vôtre, puis lisez sa fiche.
  sw: Jina hili linajumuisha spishi kadhaa, na hazitumiwi kwa njia moja. Tambua uliyo nayo, kisha soma ukurasa wake.
  pt: Este nome abrange várias espécies, que não se usam da mesma forma. Descubra qual tem e leia a página dela.
adults_only:
  en: For adults only. Not for children, or during pregnancy or breastfeeding.
  fr: Pour les adultes seulement. Pas pour les enfants, ni pendant la grossesse ou l'allaitement.
  sw: Kwa watu wazima tu. Si kwa watoto, wala wakati wa ujauzito au kunyonyesha.
  pt: Só para adultos. Não é para crianças, nem durante a gravidez ou a amamentação.
first_aid:
  - text:
      en: "**Get help now.** Call a poison centre or go to the nearest health facility. Do not wait for signs of illness."
      fr: "**Cherchez de l'aide tout de suite.** Appelez un centre antipoison ou allez au centre de santé le plus proche. N'attendez pas les signes."
      sw: "**Tafuta msaada sasa hivi.** Piga simu kituo cha sumu au nenda kituo cha afya kilicho karibu. Usisubiri dalili."
      pt: "**Procure ajuda já.** Ligue para um centro de intoxicações ou vá à unidade de saúde mais próxima. Não espere pelos sintomas."
    sources: {oklahoma_poison: First Aid, nz_poisons: If Swallowed}
  - text:
      en: "**If swallowed,** clear and rinse the mouth. Do not make the person vomit. Give no food, drink or home remedy unless a health worker tells you to."
      fr: "**Si la plante a été avalée,** videz et rincez la bouche. Ne faites pas vomir. Ne donnez ni aliment, ni boisson, ni remède sans l'avis d'un soignant."
      sw: "**Ikiwa umemezwa,** toa mabaki na usafishe mdomo kwa maji. Usimtapishe. Usimpe chakula, kinywaji wala dawa ya nyumbani bila kuambiwa na mhudumu wa afya."
      pt: "**Se foi engolida,** limpe e enxagúe a boca. Não provoque o vómito. Não dê comida, bebida nem remédio caseiro sem indicação de um profissional de saúde."
    sources: {oklahoma_poison: Swallowed Poison or Medication, nz_poisons: If Swallowed}
  - text:
      en: "**If very sleepy or unconscious,** lay the person on their side and call an ambulance. If they are not breathing, start chest compressions (CPR)."
      fr: "**Si la personne somnole ou est inconsciente,** couchez-la sur le côté et appelez une ambulance. Si elle ne respire pas, commencez le massage cardiaque."
      sw: "**Akisinzia sana au kupoteza fahamu,** mlaze kwa ubavu na uite gari la wagonjwa. Ikiwa hapumui, anza kubonyeza kifua (CPR)."
      pt: "**Se a pessoa está muito sonolenta ou inconsciente,** deite-a de lado e chame uma ambulância. Se não respira, comece as compressões no peito."
    sources: {nz_poisons: If Swallowed}
  - text:
      en: "**In the eye,** hold the eyelids open and pour in clean water for 15 minutes."
      fr: "**Dans l'œil,** gardez les paupières ouvertes et versez de l'eau propre pendant 15 minutes."
      sw: "**Ukiingia jichoni,** shika kope zikae wazi na umimine maji safi kwa dakika 15."
      pt: "**No olho,** mantenha as pálpebras abertas e deite água limpa durante 15 minutos."
    sources: {nsw_poisons: If the poison enters the eye}
  - text:
      en: "**On the skin,** take off soiled clothes and wash with soap and plenty of water."
      fr: "**Sur la peau,** retirez les vêtements souillés et lavez au savon et à grande eau."
      sw: "**Ukigusa ngozi,** vua nguo zilizochafuka na uoshe kwa sabuni na maji mengi."
      pt: "**Na pele,** tire a roupa suja e lave com sabão e muita água."
    sources: {oklahoma_poison: Poison on the Skin}
  - text:
      en: "**Keep a piece of the plant,** so that the health worker can identify it."
      fr: "**Gardez un morceau de la plante,** pour que le soignant puisse l'identifier."
      sw: "**Hifadhi kipande cha mmea,** ili mhudumu wa afya aweze kuutambua."
      pt: "**Guarde um pedaço da planta,** para que o profissional de saúde a possa identificar."
    sources: {nz_poisons: "General Advice for Plants Exposures: Plant Identification"}
