pregnancy:
  label:
    en: pregnancy
    fr: grossesse
    sw: ujauzito
    pt: gravidez
breastfeeding:
  label:
    en: breastfeeding
    fr: allaitement
    sw: kunyonyesha
    pt: amamentação
children:
  label:
    en: children
    fr: enfants
    sw: watoto
    pt: crianças
allergy:
  label:
    en: allergy to this plant or its relatives
    fr: allergie à cette plante ou à sa famille
    sw: mzio wa mmea huu au jamii yake
    pt: alergia a esta planta ou à sua família
asthma:
  label:
    en: asthma
    fr: asthme
    sw: pumu
    pt: asma
biliary_disease:
  label:
    en: gallstones or bile duct disease
    fr: calculs ou maladie des voies biliaires
    sw: mawe au ugonjwa wa njia ya nyongo
    pt: pedras na vesícula ou doença biliar
bleeding_disorder:
  label:
    en: bleeding problems
    fr: troubles de la coagulation
    sw: matatizo ya kuvuja damu
    pt: problemas de sangramento
surgery:
  label:
    en: around an operation
    fr: avant ou après une opération
    sw: kabla au baada ya upasuaji
    pt: antes ou depois de uma operação
bowel_obstruction:
  label:
    en: blocked bowel
    fr: occlusion intestinale
    sw: kuziba kwa utumbo
    pt: obstrução intestinal
dehydration:
  label:
    en: dehydration
    fr: déshydratation
    sw: upungufu wa maji mwilini
    pt: desidratação
diabetes:
  label:
    en: diabetes
    fr: diabète
    sw: kisukari
    pt: diabetes
heart_disease:
  label:
    en: heart disease
    fr: maladie du cœur
    sw: ugonjwa wa moyo
    pt: doença do coração
hypertension:
  label:
    en: high blood pressure
    fr: hypertension
    sw: shinikizo la juu la damu
    pt: tensão alta
low_blood_pressure:
  label:
    en: low blood pressure
    fr: tension basse
    sw: shinikizo la chini la damu
    pt: tensão baixa
inflammatory_bowel_disease:
  label:
    en: inflamed bowel
    fr: inflammation de l'intestin
    sw: uvimbe wa utumbo
    pt: inflamação do intestino
kidney_disease:
  label:
    en: kidney disease
    fr: maladie des reins
    sw: ugonjwa wa figo
    pt: doença dos rins
liver_disease:
  label:
    en: liver disease
    fr: maladie du foie
    sw: ugonjwa wa ini
    pt: doença do fígado
peptic_ulcer:
  label:
    en: stomach ulcer
    fr: ulcère de l'estomac
    sw: vidonda vya tumbo
    pt: úlcera do estômago
reflux:
  label:
    en: heartburn or reflux
    fr: brûlures d'estomac ou reflux
    sw: kiungulia
    pt: azia ou refluxo
seizure_history:
  label:
    en: epilepsy or past fits
    fr: épilepsie ou convulsions passées
    sw: kifafa au historia ya degedege
    pt: epilepsia ou convulsões no passado
undiagnosed_abdominal_pain:
  label:
    en: belly pain of unknown cause
    fr: mal de ventre de cause inconnue
    sw: maumivu ya tumbo yasiyojulikana chanzo
    pt: dor de barriga de causa desconhecida
g6pd_deficiency:
  label:
    en: G6PD deficiency (an inherited blood condition)
    fr: déficit en G6PD (maladie héréditaire du sang)
    sw: upungufu wa G6PD (hali ya damu ya kurithi)
    pt: deficiência de G6PD (doença hereditária do sangue)
thyroid_disease:
  label:
    en: thyroid disease
    fr: maladie de la thyroïde
    sw: ugonjwa wa tezi ya shingo
    pt: doença da tiroide
hormone_sensitive_cancer:
  label:
    en: hormone-sensitive cancer, such as breast cancer
    fr: cancer sensible aux hormones, comme celui du sein
    sw: saratani inayochochewa na homoni, kama ya matiti
    pt: cancro sensível a hormonas, como o da mama
trying_to_conceive:
  label:
    en: trying for a baby
    fr: désir de grossesse
    sw: wakati wa kutafuta mtoto
    pt: ao tentar engravidar
broken_skin:
  label:
    en: broken skin
    fr: peau abîmée
    sw: ngozi yenye jeraha
    pt: pele ferida
