infusion:
  label:
    en: steeped in hot water
    fr: infusion
    sw: kuloweka katika maji ya moto
    pt: infusão
decoction:
  label:
    en: boiled in water
    fr: décoction
    sw: kuchemsha
    pt: decocção
maceration:
  label:
    en: soaked
    fr: macération
    sw: kuloweka
    pt: maceração
juice:
  label:
    en: juice
    fr: jus
    sw: kukamua maji
    pt: sumo
powder:
  label:
    en: powder
    fr: poudre
    sw: unga
    pt: pó
paste:
  label:
    en: paste
    fr: pâte
    sw: lahamu
    pt: pasta
poultice:
  label:
    en: poultice
    fr: cataplasme
    sw: kubandika
    pt: cataplasma
crushed:
  label:
    en: crushed
    fr: à écraser
    sw: kuponda
    pt: para esmagar
chewed:
  label:
    en: chewed
    fr: à mâcher
    sw: kutafuna
    pt: para mastigar
eaten:
  label:
    en: eaten
    fr: à manger
    sw: kula
    pt: para comer
cooked:
  label:
    en: cooked
    fr: à cuire
    sw: kupika
    pt: para cozinhar
roasted:
  label:
    en: roasted
    fr: à griller
    sw: kuchoma
    pt: para torrar
gargle:
  label:
    en: gargle
    fr: gargarisme
    sw: kusukutua
    pt: gargarejo
inhalation:
  label:
    en: breathed in
    fr: inhalation
    sw: kujifukiza
    pt: inalação
bath:
  label:
    en: bath or wash
    fr: bain ou lavage
    sw: kuoga au kuosha
    pt: banho ou lavagem
ointment:
  label:
    en: ointment
    fr: pommade
    sw: marhamu
    pt: pomada
applied:
  label:
    en: applied
    fr: en application
    sw: kupaka
    pt: para aplicar
syrup:
  label:
    en: syrup
    fr: sirop
    sw: shira
    pt: xarope
tincture:
  label:
    en: soaked in alcohol
    fr: teinture
    sw: kuloweka katika alkoholi
    pt: tintura
