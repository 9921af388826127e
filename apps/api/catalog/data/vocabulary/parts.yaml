leaf:
  label:
    en: leaf
    fr: feuille
    sw: jani
    pt: folha
bark:
  label:
    en: bark
    fr: écorce
    sw: gome
    pt: casca
root:
  label:
    en: root
    fr: racine
    sw: mzizi
    pt: raiz
root_bark:
  label:
    en: root bark
    fr: écorce de racine
    sw: gome la mzizi
    pt: casca da raiz
rhizome:
  label:
    en: underground stem
    fr: rhizome
    sw: shina la ardhini
    pt: rizoma
bulb:
  label:
    en: bulb
    fr: bulbe
    sw: tunguu
    pt: bolbo
tuber:
  label:
    en: tuber
    fr: tubercule
    sw: kiazi
    pt: tubérculo
stem:
  label:
    en: stem
    fr: tige
    sw: shina
    pt: caule
flower:
  label:
    en: flower
    fr: fleur
    sw: maua
    pt: flor
calyx:
  label:
    en: calyx
    fr: calice
    sw: kaliksi
    pt: cálice
fruit:
  label:
    en: fruit
    fr: fruit
    sw: tunda
    pt: fruto
fruit_peel:
  label:
    en: fruit peel
    fr: peau du fruit
    sw: ganda la tunda
    pt: casca do fruto
seed:
  label:
    en: seed
    fr: graine
    sw: mbegu
    pt: semente
oil:
  label:
    en: oil
    fr: huile
    sw: mafuta
    pt: óleo
gel:
  label:
    en: gel
    fr: gel
    sw: ute wa jani
    pt: gel
latex:
  label:
    en: sap (latex)
    fr: latex
    sw: utomvu
    pt: látex
gum:
  label:
    en: gum
    fr: gomme
    sw: gundi
    pt: goma
resin:
  label:
    en: resin
    fr: résine
    sw: sandarusi
    pt: resina
aerial_parts:
  label:
    en: leaves and stems
    fr: feuilles et tiges
    sw: majani na mashina
    pt: folhas e caules
whole_plant:
  label:
    en: whole plant
    fr: plante entière
    sw: mmea mzima
    pt: planta inteira
