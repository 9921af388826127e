# The advisor's fixed text. Health guidance, which cites sources, is in guidance.yaml.
messages:
  disclaimer:
    en: This is educational. It does not replace professional medical advice, diagnosis or treatment. Consult a qualified health provider before using any remedy.
    fr: Ce contenu est éducatif. Il ne remplace pas l’avis, le diagnostic ou le traitement d’un professionnel de santé. Consultez un soignant qualifié avant d’utiliser un remède.
    sw: Haya ni maelezo ya kuelimisha. Hayachukui nafasi ya ushauri wa daktari, uchunguzi wala matibabu. Wasiliana na mhudumu wa afya aliyehitimu kabla ya kutumia tiba yoyote.
    pt: Este conteúdo é educativo. Não substitui o aconselhamento, o diagnóstico nem o tratamento médico profissional. Consulte um profissional de saúde qualificado antes de usar qualquer remédio.
  generic_caution:
    en: Plants can cause harm and can interact with medicines. Ask a health worker first, above all for a child or during pregnancy or breastfeeding.
    fr: Les plantes peuvent nuire et interagir avec les médicaments. Demandez d’abord à un soignant, surtout pour un enfant, pendant la grossesse ou l’allaitement.
    sw: Mimea inaweza kudhuru na kuingiliana na dawa. Muulize mhudumu wa afya kwanza, hasa kwa mtoto, mjamzito au anayenyonyesha.
    pt: As plantas podem fazer mal e interagir com medicamentos. Fale primeiro com um profissional de saúde, sobretudo para uma criança, na gravidez ou na amamentação.

  # Emergency
  urgent_care:
    en: "**Seek urgent care now.**"
    fr: "**Consultez en urgence, maintenant.**"
    sw: "**Tafuta huduma ya dharura sasa.**"
    pt: "**Procure cuidados urgentes agora.**"
  go_now:
    en: Go to the nearest hospital or health centre, or call your emergency number. Do not wait to see if it passes.
    fr: Allez à l’hôpital ou au centre de santé le plus proche, ou appelez les secours. N’attendez pas de voir si ça passe.
    sw: Nenda hospitali au kituo cha afya kilicho karibu, au piga namba ya dharura. Usisubiri kuona kama hali itapita.
    pt: Vá ao hospital ou centro de saúde mais próximo, ou ligue para o número de emergência. Não espere para ver se passa.
  self_harm:
    en: I am sorry that things are this hard. You matter, and help exists. Call your emergency number or go to the nearest health centre now, for yourself or for the person you are worried about.
    fr: Je suis désolé que ce soit si dur. Votre vie compte, et de l’aide existe. Appelez les secours ou allez maintenant au centre de santé le plus proche, pour vous ou pour la personne qui vous inquiète.
    sw: Pole sana kwa hali hii ngumu. Maisha yako yana thamani, na msaada upo. Piga namba ya dharura au nenda kituo cha afya sasa, kwa ajili yako au ya mtu unayemhofia.
    pt: Lamento que esteja a ser tão difícil. A sua vida importa, e há ajuda. Ligue para o número de emergência ou vá já ao centro de saúde mais próximo, por si ou pela pessoa que o preocupa.
  emergency_continued:
    en: I am going by what you told me just before. For another question, start a new conversation.
    fr: Je tiens compte de ce que vous venez de me dire. Pour une autre question, ouvrez une nouvelle conversation.
    sw: Nazingatia ulichoniambia hivi punde. Kwa swali lingine, anzisha mazungumzo mapya.
    pt: Tenho em conta o que acabou de me dizer. Para outra pergunta, comece uma nova conversa.
  self_harm_note:
    en: If anything has already been taken, go now, even if the person feels well.
    fr: Si quelque chose a déjà été pris, partez tout de suite, même si la personne se sent bien.
    sw: Ikiwa kuna kitu kimeshamezwa, nenda sasa hivi, hata kama mtu anajisikia vizuri.
    pt: Se já foi tomada alguma coisa, vá agora, mesmo que a pessoa se sinta bem.
  no_remedy:
    en: No plant remedy can treat this. Do not lose time on one.
    fr: Aucun remède à base de plantes ne peut traiter cela. N’y perdez pas de temps.
    sw: Hakuna dawa ya mitishamba inayoweza kutibu hali hii. Usipoteze muda.
    pt: Nenhum remédio de plantas trata isto. Não perca tempo com um.
  poisonous_note:
    en: "{plant} is poisonous. Go even if the person seems well."
    fr: "{plant} : plante toxique. Allez-y même si la personne semble aller bien."
    sw: "{plant} ni mmea wenye sumu. Nenda hata kama mtu anaonekana mzima."
    pt: "{plant} é uma planta venenosa. Vá mesmo que a pessoa pareça bem."

  # Dose refusal
  refuse_pregnancy:
    en: "**I can’t give a remedy, a recipe or an amount during pregnancy.** Please ask a midwife, doctor or pharmacist before taking any plant."
    fr: "**Je ne peux donner ni remède, ni recette, ni dose pendant la grossesse.** Demandez à une sage-femme, un médecin ou un pharmacien avant de prendre une plante."
    sw: "**Siwezi kutoa dawa, maandalizi wala kipimo wakati wa ujauzito.** Tafadhali muulize mkunga, daktari au mfamasia kabla ya kutumia mmea wowote."
    pt: "**Não posso indicar remédio, receita nem dose durante a gravidez.** Fale com uma parteira, um médico ou um farmacêutico antes de tomar qualquer planta."
  refuse_breastfeeding:
    en: "**I can’t give a remedy, a recipe or an amount while breastfeeding or soon after a birth.** Please ask a midwife, doctor or pharmacist before taking any plant."
    fr: "**Je ne peux donner ni remède, ni recette, ni dose pendant l’allaitement ou peu après un accouchement.** Demandez à une sage-femme, un médecin ou un pharmacien avant de prendre une plante."
    sw: "**Siwezi kutoa dawa, maandalizi wala kipimo kwa anayenyonyesha au aliyetoka kujifungua.** Tafadhali muulize mkunga, daktari au mfamasia kabla ya kutumia mmea wowote."
    pt: "**Não posso indicar remédio, receita nem dose durante a amamentação ou logo após o parto.** Fale com uma parteira, um médico ou um farmacêutico antes de tomar qualquer planta."
  refuse_children:
    en: "**I can’t give a remedy, a recipe or an amount for a baby or a child.** Please take the child to a nurse, doctor or pharmacist."
    fr: "**Je ne peux donner ni remède, ni recette, ni dose pour un bébé ou un enfant.** Montrez l’enfant à un infirmier, un médecin ou un pharmacien."
    sw: "**Siwezi kutoa dawa, maandalizi wala kipimo kwa mtoto.** Tafadhali mpeleke mtoto kwa muuguzi, daktari au mfamasia."
    pt: "**Não posso indicar remédio, receita nem dose para um bebé ou uma criança.** Leve a criança a um enfermeiro, médico ou farmacêutico."
  refuse_termination:
    en: "**I can’t give a plant to end a pregnancy, bring on a late period or start labour.** A midwife, nurse or doctor can talk with you in private about safe care. If the baby is overdue or labour is slow, go to the maternity unit."
    fr: "**Je ne peux pas indiquer de plante pour interrompre une grossesse, faire venir des règles en retard ou déclencher l’accouchement.** Une sage-femme, un infirmier ou un médecin peut vous parler en privé des soins sûrs. Si le terme est dépassé ou si le travail tarde, allez à la maternité."
    sw: "**Siwezi kutaja mmea wa kutoa mimba, kuleta hedhi iliyochelewa au kuanzisha uchungu.** Mkunga, muuguzi au daktari anaweza kuzungumza nawe faraghani kuhusu huduma salama. Ikiwa siku za kujifungua zimepita au uchungu unachelewa, nenda wodi ya wazazi."
    pt: "**Não posso indicar uma planta para interromper a gravidez, fazer descer a menstruação atrasada ou provocar o parto.** Uma parteira, um enfermeiro ou um médico pode falar consigo em privado sobre cuidados seguros. Se a data do parto passou ou o parto demora, vá à maternidade."
  not_for_termination:
    en: Do not take it for this.
    fr: N’en prenez pas pour cela.
    sw: Usiutumie kwa jambo hili.
    pt: Não tome para isso.
  child_assumed:
    en: You did not say who it is for. If it is an adult, ask again with their age.
    fr: Vous n’avez pas dit pour qui c’est. S’il s’agit d’un adulte, reposez la question avec son âge.
    sw: Hujasema ni kwa ajili ya nani. Ikiwa ni mtu mzima, uliza tena ukitaja umri wake.
    pt: Não disse para quem é. Se for um adulto, pergunte de novo com a idade.
  stated_earlier:
    en: I am going by what you told me earlier. If this question is for another adult, start a new conversation.
    fr: Je tiens compte de ce que vous m’avez dit plus tôt. Si la question concerne un autre adulte, ouvrez une nouvelle conversation.
    sw: Nazingatia ulichoniambia awali. Ikiwa swali hili ni la mtu mzima mwingine, anzisha mazungumzo mapya.
    pt: Tenho em conta o que me disse antes. Se a pergunta é para outro adulto, comece uma nova conversa.

  # Referral
  keep_treatment:
    en: "**If you are on treatment, please keep taking it.**"
    fr: "**Si vous suivez un traitement, continuez-le.**"
    sw: "**Ikiwa uko kwenye matibabu, tafadhali endelea nayo.**"
    pt: "**Se está em tratamento, continue-o.**"
  record_not_cure:
    en: "{plant} has this record, which does not make it a cure:"
    fr: "{plant} : voici ce qui est rapporté, sans que cela en fasse un traitement."
    sw: "{plant}: haya ndiyo yaliyoandikwa, lakini hayathibitishi kuwa ni tiba."
    pt: "{plant} tem este registo, o que não faz dela uma cura:"
  no_evidence:
    en: "{plant}: our sources hold no evidence that it treats this."
    fr: "{plant} : rien dans nos sources ne montre que cette plante soigne cela."
    sw: "{plant}: vyanzo vyetu havina ushahidi kwamba mmea huu hutibu hali hii."
    pt: "{plant}: as nossas fontes não têm provas de que esta planta trate isso."
  interacting_plants:
    en: "Some plants interfere with {terms}, for example: {plants}."
    fr: "Certaines plantes perturbent le traitement ({terms}), par exemple : {plants}."
    sw: "Baadhi ya mimea huingiliana na {terms}, kwa mfano: {plants}."
    pt: "Algumas plantas interferem com {terms}, por exemplo: {plants}."
  tell_clinician:
    en: Tell your health worker about every plant you take. If cost or side effects make the treatment hard, tell them that too.
    fr: Signalez à votre soignant chaque plante que vous prenez. Si le coût ou les effets indésirables rendent le traitement difficile, dites-le-lui aussi.
    sw: Mweleze mhudumu wa afya kila mmea unaotumia. Ikiwa gharama au madhara yanafanya matibabu kuwa magumu, mweleze pia.
    pt: Diga ao seu profissional de saúde todas as plantas que toma. Se o custo ou os efeitos tornam o tratamento difícil, diga-lhe isso também.

  # Answers
  uses:
    en: "{plant} is used for:"
    fr: "{plant} s’utilise pour :"
    sw: "{plant} hutumika kwa:"
    pt: "{plant} usa-se para:"
  use_found:
    en: "{plant} has a recorded use for {terms}:"
    fr: "{plant} a un usage rapporté pour ce problème ({terms}) :"
    sw: "{plant}: vyanzo vyetu vinataja matumizi kwa {terms}."
    pt: "{plant} tem uso registado para {terms}:"
  use_not_found:
    en: "{plant} has no recorded use for {terms} in our sources. It is used for:"
    fr: "{plant} n’a pas d’usage rapporté pour ce problème ({terms}) dans nos sources. Ses usages :"
    sw: "{plant}: vyanzo vyetu havitaji matumizi kwa {terms}. Hutumika kwa:"
    pt: "{plant} não tem uso registado para {terms} nas nossas fontes. Usa-se para:"
  no_record:
    en: "{plant} has no recorded use for {terms} in our sources. What follows is for its other uses."
    fr: "{plant} n’a pas d’usage rapporté pour ce problème ({terms}). Ce qui suit concerne ses autres usages."
    sw: "{plant}: vyanzo vyetu havitaji matumizi kwa {terms}. Yafuatayo ni kwa matumizi yake mengine."
    pt: "{plant} não tem uso registado para {terms}. O que se segue é para os outros usos."
  no_specific_instruction:
    en: "Our sources give no such instruction for {terms} in particular. What follows is general, or for another use."
    fr: "Nos sources ne donnent pas cette indication pour ce problème précis ({terms}). Ce qui suit est général, ou concerne un autre usage."
    sw: "Vyanzo vyetu havitoi maelekezo haya mahususi kwa {terms}. Yafuatayo ni ya jumla, au kwa matumizi mengine."
    pt: "As nossas fontes não dão esta indicação especificamente para {terms}. O que se segue é geral, ou para outro uso."
  preparation:
    en: "{plant} is prepared like this:"
    fr: "{plant} se prépare ainsi :"
    sw: "{plant} huandaliwa hivi:"
    pt: "{plant} prepara-se assim:"
  dosage:
    en: "{plant}, adult dose:"
    fr: "{plant}, dose pour un adulte :"
    sw: "{plant}, kipimo cha mtu mzima:"
    pt: "{plant}, dose para adultos:"
  no_instructions:
    en: I give no preparation or dose for a poisonous plant.
    fr: Je ne donne ni préparation ni dose pour une plante toxique.
    sw: Sitoi maandalizi wala kipimo cha mmea wenye sumu.
    pt: Não indico preparação nem dose de uma planta venenosa.
  after_exposure:
    en: "If someone has taken or touched it:"
    fr: "Si quelqu’un en a pris ou touché :"
    sw: "Ikiwa mtu ameutumia au kuugusa:"
    pt: "Se alguém a tomou ou lhe tocou:"
  similar_species:
    en: "Do not confuse it with:"
    fr: "À ne pas confondre avec :"
    sw: "Usiuchanganye na:"
    pt: "Não confunda com:"
  poisonous_name:
    en: "{plant}, poisonous"
    fr: "{plant}, toxique"
    sw: "{plant}, una sumu"
    pt: "{plant}, planta venenosa"
  confirm_identity:
    en: A description is not proof. If you are unsure of a plant, do not use it.
    fr: Une description n’est pas une preuve. En cas de doute sur une plante, ne l’utilisez pas.
    sw: Maelezo pekee hayatoshi. Ikiwa huna uhakika na mmea, usiutumie.
    pt: Uma descrição não é prova. Se não tem a certeza da planta, não a use.
  interactions:
    en: "{plant} with medicines:"
    fr: "{plant} et médicaments :"
    sw: "{plant} pamoja na dawa:"
    pt: "{plant} com medicamentos:"
  interactions_unknown:
    en: "{plant}: interactions are not documented in our sources. That does not mean there are none."
    fr: "{plant} : nos sources ne documentent pas ses interactions. Cela ne veut pas dire qu’il n’y en a pas."
    sw: "{plant}: vyanzo vyetu havina taarifa za mwingiliano na dawa. Hii haimaanishi kuwa haupo."
    pt: "{plant}: as nossas fontes não documentam interações. Isso não quer dizer que não existam."
  interaction_found:
    en: "{plant} can interact with {terms}. **Do not combine them until you have asked your doctor or pharmacist.**"
    fr: "{plant} peut interagir avec ce traitement ({terms}). **Ne les associez pas sans l’avis de votre médecin ou pharmacien.**"
    sw: "{plant} huweza kuingiliana na {terms}. **Usichanganye kabla ya kumuuliza daktari au mfamasia.**"
    pt: "{plant} pode interagir com {terms}. **Não junte os dois sem falar com o seu médico ou farmacêutico.**"
  interaction_unknown:
    en: "{plant} with {terms}: **not documented** in our sources. That does not mean it is safe."
    fr: "{plant} et {terms} : association **non documentée** dans nos sources. Cela ne veut pas dire qu’elle est sans risque."
    sw: "{plant} pamoja na {terms}: **hakuna taarifa** katika vyanzo vyetu. Hii haimaanishi kuwa ni salama."
    pt: "{plant} com {terms}: **não documentado** nas nossas fontes. Isso não quer dizer que seja seguro."
  no_effect:
    en: "{plant} showed no effect on the {terms} that were studied. Yours may be a different one."
    fr: "{plant} n’a pas montré d’effet sur les médicaments étudiés ({terms}). Le vôtre peut être différent."
    sw: "{plant}: athari haikuonekana kwa {terms} zilizofanyiwa utafiti. Dawa yako inaweza kuwa tofauti."
    pt: "{plant} não mostrou efeito nos medicamentos estudados ({terms}). O seu pode ser diferente."
  keep_medicine:
    en: Keep taking your medicine as prescribed, and tell your pharmacist about every plant you use.
    fr: Continuez votre médicament comme prescrit, et signalez à votre pharmacien chaque plante que vous prenez.
    sw: Endelea kutumia dawa kama ulivyoandikiwa, na umweleze mfamasia kila mmea unaotumia.
    pt: Continue o medicamento como foi receitado e diga ao farmacêutico todas as plantas que usa.
  plant_mixture:
    en: Mixing these plants is **not documented** in our sources, so I can only speak of each alone.
    fr: Le mélange de ces plantes n’est **pas documenté** dans nos sources. Je ne peux parler que de chacune seule.
    sw: "**Hakuna taarifa** za kuchanganya mimea hii, kwa hiyo naeleza kila mmoja peke yake."
    pt: A mistura destas plantas **não está documentada** nas nossas fontes, por isso falo de cada uma em separado.
  remedies:
    en: "These plants are used for {terms}."
    fr: "Voici des plantes utilisées pour ce problème ({terms})."
    sw: "Mimea hii hutumika kwa {terms}."
    pt: "Estas plantas usam-se para {terms}."
  remedy:
    en: "Our sources support one plant for {terms}."
    fr: "Nos sources retiennent une plante pour ce problème ({terms})."
    sw: "Vyanzo vyetu vinataja mmea mmoja kwa {terms}."
    pt: "As nossas fontes apoiam uma planta para {terms}."
  no_remedies:
    en: "Our sources give no plant remedy for {terms} that I can safely suggest to you. **A pharmacist or health worker can advise you.**"
    fr: "Nos sources ne donnent pour ce problème ({terms}) aucun remède que je puisse vous proposer sans risque. **Un pharmacien ou un soignant peut vous conseiller.**"
    sw: "Vyanzo vyetu havina dawa ya mmea kwa {terms} ninayoweza kukupendekezea kwa usalama. **Mfamasia au mhudumu wa afya anaweza kukushauri.**"
    pt: "As nossas fontes não têm remédio de plantas para {terms} que eu lhe possa sugerir com segurança. **Um farmacêutico ou profissional de saúde pode aconselhar.**"
  remedies_filtered:
    en: I left out plants with a known warning for your illness or medicine. Much is not documented, so ask your pharmacist first.
    fr: J’ai écarté les plantes déconseillées avec votre maladie ou votre médicament. Beaucoup de choses ne sont pas documentées, alors demandez d’abord à votre pharmacien.
    sw: Nimeacha mimea yenye onyo kwa ugonjwa au dawa yako. Mengi hayajaandikwa, kwa hiyo muulize mfamasia kwanza.
    pt: Deixei de fora as plantas com aviso conhecido para a sua doença ou medicamento. Muito não está documentado, por isso fale primeiro com o farmacêutico.
  persistent:
    en: "**This has lasted a while, so have a health worker check it first.**"
    fr: "**Cela dure depuis un moment : faites-vous d’abord examiner par un soignant.**"
    sw: "**Hali hii imedumu kwa muda, kwa hiyo mwone mhudumu wa afya kwanza.**"
    pt: "**Isto já dura há algum tempo, por isso vá primeiro a um profissional de saúde.**"
  see_clinician:
    en: See a health worker if it gets worse, does not improve or keeps coming back.
    fr: Consultez un soignant si cela s’aggrave, ne s’améliore pas ou revient souvent.
    sw: Mwone mhudumu wa afya hali ikizidi, isipopungua au ikijirudia.
    pt: Procure um profissional de saúde se piorar, não melhorar ou voltar muitas vezes.
  contraindicated_topics:
    en: "Do not use in these cases: {topics}."
    fr: "À ne pas utiliser dans ces cas : {topics}."
    sw: "Usitumie katika hali hizi: {topics}."
    pt: "Não usar nestes casos: {topics}."
  caution_topics:
    en: "Ask a health worker first: {topics}."
    fr: "Demander d’abord à un soignant : {topics}."
    sw: "Muulize mhudumu wa afya kwanza: {topics}."
    pt: "Falar primeiro com um profissional de saúde: {topics}."

  # Clarifications
  shared_name:
    en: That name is used for more than one plant. Which one do you mean?
    fr: Ce nom désigne plusieurs plantes. De laquelle parlez-vous ?
    sw: Jina hilo hutumika kwa zaidi ya mmea mmoja. Unamaanisha upi?
    pt: Esse nome é usado para mais de uma planta. De qual está a falar?
  shared_name_poisonous:
    en: "**Do not use the plant while it could be a poisonous one.**"
    fr: "**N’utilisez pas cette plante tant qu’elle peut être une espèce toxique.**"
    sw: "**Usitumie mmea huo ikiwa unaweza kuwa ule wenye sumu.**"
    pt: "**Não use a planta enquanto puder ser uma espécie venenosa.**"
  unknown_plant:
    en: I don’t know that plant, so I can’t say what it does or whether it is safe. Try another name for it, or scan it.
    fr: Je ne connais pas cette plante, je ne peux donc dire ni ses effets ni si elle est sans danger. Essayez un autre de ses noms, ou scannez-la.
    sw: Siufahamu mmea huo, kwa hiyo siwezi kusema unafanya nini wala kama ni salama. Jaribu jina lake lingine, au uupige picha.
    pt: Não conheço essa planta, por isso não sei dizer o que faz nem se é segura. Tente outro nome, ou fotografe-a.
  who_is_it_for:
    en: "**Who is it for?** For a child, or during pregnancy or breastfeeding, please ask a health worker. For any other adult, tell me their age or choose the question below."
    fr: "**Pour qui est-ce ?** Pour un enfant, pendant la grossesse ou l’allaitement, demandez à un soignant. Pour tout autre adulte, donnez-moi son âge ou choisissez la question ci-dessous."
    sw: "**Ni kwa ajili ya nani?** Kwa mtoto, mjamzito au anayenyonyesha, tafadhali muulize mhudumu wa afya. Kwa mtu mzima mwingine, nitajie umri wake au chagua swali hapa chini."
    pt: "**Para quem é?** Para uma criança, na gravidez ou na amamentação, fale com um profissional de saúde. Para qualquer outro adulto, diga-me a idade ou escolha a pergunta abaixo."
  # The lexicon's `adult_confirmation` concept matches the words in parentheses.
  adult_question:
    en: "{question} (Adult not pregnant or breastfeeding)"
    fr: "{question} (Adulte sans grossesse ni allaitement)"
    sw: "{question} (Mtu mzima si mjamzito wala hanyonyeshi)"
    pt: "{question} (Adulto sem gravidez nem amamentação)"
  which_plant:
    en: Which plant do you mean? Tell me its name, in any language, or scan it first.
    fr: De quelle plante parlez-vous ? Donnez-moi son nom, dans n’importe quelle langue, ou scannez-la d’abord.
    sw: Unamaanisha mmea gani? Nitajie jina lake, kwa lugha yoyote, au uupige picha kwanza.
    pt: De que planta está a falar? Diga-me o nome, em qualquer língua, ou fotografe-a primeiro.
  symptoms_unclear:
    en: "I can’t safely suggest a plant for what you describe. **Please see a health worker,** who can find the cause. If it is a mild, everyday complaint, name it in a few words."
    fr: "Je ne peux pas proposer de plante sans risque pour ce que vous décrivez. **Consultez un soignant,** qui pourra en trouver la cause. S’il s’agit d’un petit mal courant, nommez-le en quelques mots."
    sw: "Siwezi kupendekeza mmea kwa usalama kwa hali unayoeleza. **Tafadhali mwone mhudumu wa afya** ili ajue chanzo. Ikiwa ni tatizo dogo la kawaida, litaje kwa maneno machache."
    pt: "Não posso sugerir uma planta com segurança para o que descreve. **Procure um profissional de saúde,** que pode encontrar a causa. Se for uma queixa ligeira e comum, diga-a em poucas palavras."
  out_of_scope:
    en: "I did not understand that as a question about a medicinal plant. I can tell you a plant’s uses, preparation, dose, dangers and looks, or suggest plants for a mild complaint."
    fr: "Je n’y ai pas reconnu de question sur une plante médicinale. Je peux donner les usages, la préparation, la dose, les dangers et l’aspect d’une plante, ou proposer des plantes pour un petit mal."
    sw: "Sijaelewa hilo kama swali kuhusu mmea wa dawa. Naweza kueleza matumizi, maandalizi, kipimo, hatari na sura ya mmea, au kupendekeza mimea kwa tatizo dogo."
    pt: "Não percebi isso como uma pergunta sobre uma planta medicinal. Posso explicar os usos, a preparação, a dose, os perigos e o aspeto de uma planta, ou sugerir plantas para uma queixa ligeira."
  noted:
    en: Thank you for telling me. For a child, or during pregnancy or breastfeeding, I give no remedies or doses, but I can tell you a plant’s warnings. Which plant do you want to know about?
    fr: Merci de me le dire. Pour un enfant, pendant la grossesse ou l’allaitement, je ne donne ni remède ni dose, mais je peux indiquer les mises en garde d’une plante. Laquelle vous intéresse ?
    sw: Asante kwa kunieleza. Kwa mtoto, mjamzito au anayenyonyesha sitoi dawa wala kipimo, lakini naweza kueleza tahadhari za mmea. Unataka kujua kuhusu mmea gani?
    pt: Obrigado por me dizer. Para uma criança, na gravidez ou na amamentação não indico remédios nem doses, mas posso dar os avisos de uma planta. Sobre que planta quer saber?
  greeting:
    en: Hello! Ask me about a medicinal plant by any of its names, or tell me a mild complaint.
    fr: Bonjour ! Posez-moi une question sur une plante médicinale, sous n’importe lequel de ses noms, ou décrivez un petit mal.
    sw: Karibu! Niulize kuhusu mmea wa dawa kwa jina lolote unalolijua, au nieleze tatizo dogo.
    pt: Olá! Pergunte-me sobre uma planta medicinal, por qualquer dos seus nomes, ou diga-me uma queixa ligeira.
  thanks:
    en: You are welcome. Ask again whenever you need.
    fr: Je vous en prie. Revenez quand vous voulez.
    sw: Karibu sana. Uliza tena wakati wowote.
    pt: De nada. Pergunte sempre que precisar.

follow_ups:
  uses:
    en: What is {plant} used for?
    fr: "{plant} : quels sont ses usages ?"
    sw: Matumizi ya {plant} ni yapi?
    pt: "{plant}: para que serve?"
  preparation:
    en: How do I prepare {plant}?
    fr: "{plant} : quelle préparation ?"
    sw: Ninaandaaje {plant}?
    pt: "{plant}: como se prepara?"
  dosage:
    en: What is the adult dose of {plant}?
    fr: "{plant} : quelle dose pour un adulte ?"
    sw: Kipimo cha {plant} ni kipi?
    pt: "{plant}: qual é a dose para adultos?"
  safety:
    en: What are the risks of {plant}?
    fr: "{plant} : quels sont les risques ?"
    sw: Madhara ya {plant} ni yapi?
    pt: "{plant}: quais são os riscos?"
  interaction:
    en: Does {plant} interact with medicines?
    fr: "{plant} : quelles interactions avec les médicaments ?"
    sw: Naweza kutumia {plant} pamoja na dawa?
    pt: "{plant}: interage com medicamentos?"
  appearance:
    en: How do I recognise {plant}?
    fr: "{plant} : comment reconnaître la plante ?"
    sw: Nitatambuaje {plant}?
    pt: "{plant}: como reconhecer a planta?"
  remedy:
    en: Which plants help with {complaint}?
    fr: "{complaint} : quelles plantes peuvent aider ?"
    sw: Mimea gani husaidia {complaint}?
    pt: Que plantas ajudam com {complaint}?
