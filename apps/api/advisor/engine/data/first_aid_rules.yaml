# Selects the first aid for a message that is already known to be an emergency, so these rules are
# looser than danger_rules.yaml. Each piece of advice states when it applies.

- {kind: self_harm, concepts: [self_harm|despair|kill_person]}
- {kind: self_harm, concepts: [distress, ingested|chemical|pills]}

- {kind: snakebite, concepts: [venomous_animal], unless: [injury]}
- {kind: snakebite, concepts: [bite, body_part|swelling|blood|vision_loss|drooling], unless: [other_animal, stinging_insect, injury]}
- {kind: animal_bite, concepts: [other_animal, bite]}
- {kind: eye, concepts: [eye, exposed|sap|chemical], within: 6}
- {kind: chemical_contact, concepts: [fumes], unless: [burn, stool]}
- {kind: chemical_contact, concepts: [exposed, chemical|drooling|tremor|sweat|vomit], unless: [burn, ingested]}
- {kind: burn, concepts: [burn|blisters], unless: [ingested, chemical, sap]}
- {kind: burn, concepts: [exposed, skin_reaction]}

- {kind: poisoning, concepts: [poisoning|poisonous_plant|risky_food|open_container|missing]}
- {kind: poisoning, concepts: [alcohol, pills]}
- {kind: poisoning, concepts: [chemical], unless: [exposed, eye]}
- {kind: poisoning, concepts: [ingested, chemical|pills|medicine|seeds|object|herbal_mixture|plant|large_amount|accidental], unless: [diabetic]}
# The advice on poisoning forbids the sugar that someone on their usual diabetes medicine needs.
- {kind: poisoning, concepts: [diabetic, ingested, chemical|seeds|object|large_amount|accidental|infant|child|child_age]}
- {kind: low_blood_sugar, concepts: [low_sugar]}
- {kind: low_blood_sugar, concepts: [diabetic, sweat|tremor|confusion|lethargy|dizziness|shock_sign|unconscious|seizure|missed_meal], unless: [stroke_sign, chest, not_breathing]}
- {kind: electric_shock, concepts: [electricity]}

- {kind: resuscitation, concepts: [not_breathing], unless: [laboured_breathing]}
- {kind: resuscitation, concepts: [cyanosis, infant|unconscious], unless: [seizure]}
- {kind: unconscious, concepts: [unconscious|near_death], unless: [not_breathing, cyanosis]}
- {kind: unconscious, concepts: [breathing_difficulty, infant], unless: [not_breathing, cyanosis]}
- {kind: unconscious, concepts: [breathing_difficulty|cyanosis, fumes|pregnancy|postpartum|injury], unless: [not_breathing]}
- {kind: unconscious, concepts: [laboured_breathing, infant|unconscious]}
- {kind: breathing, concepts: [laboured_breathing], unless: [infant, unconscious]}
- {kind: spine, concepts: [fall|injury, stroke_sign]}
- {kind: seizure, concepts: [seizure], unless: [other_animal]}
- {kind: choking, concepts: [choking]}
- {kind: choking, concepts: [object|seeds, breathing_difficulty|cyanosis]}
- {kind: breathing, concepts: [breathing_difficulty|airway_swelling|cyanosis|wheeze], unless: [unconscious, not_breathing, choking, object, infant, seizure, fumes, pregnancy, postpartum, injury]}
- {kind: pregnancy, concepts: [pregnancy], unless: [postpartum]}
- {kind: bleeding, concepts: [blood|spurting, injury|body_part|object]}
- {kind: bleeding, concepts: [spurting|open_wound]}
- {kind: bleeding, concepts: [blood, not_stopping|heavy_flow], unless: [cough, vomit, stool, diarrhoea, urine, pregnancy, postpartum]}
- {kind: dehydration, concepts: [diarrhoea]}
- {kind: dehydration, concepts: [stool, many_times|dehydration]}
