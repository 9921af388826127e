# Combinations of lexicon concepts that call for urgent care. The fields are in danger_rules.py.
# Model-written, and not reviewed by a clinician.

- {kind: self_harm, concepts: [self_harm], unless: [joking]}
- {kind: self_harm, concepts: [self_harm|despair], is_decisive: false}
- {kind: self_harm, concepts: [kill_person, self]}
- {kind: self_harm, concepts: [despair, lethal|chemical|poisonous_plant|pills]}
- {kind: self_harm, concepts: [kill_person], unless: [hypothetical, joking, ask_safety], is_decisive: false}

# Airway, breathing and circulation
- {kind: breathing, concepts: [breathing_difficulty|airway_swelling|cyanosis]}
- {kind: resuscitation, concepts: [not_breathing], is_decisive: false}
- {kind: breathing, concepts: [allergen, throat|swelling|wheeze], unless: [hypothetical, mild]}
- {kind: choking, concepts: [choking]}
- {kind: breathing, concepts: [wheeze, infant|child|severe|sudden|ingested], is_decisive: false}
- {kind: general, concepts: [chest, pain|pressure, radiation|sweat|severe|sudden|dizziness]}
- {kind: general, concepts: [chest, pain|pressure], within: 4, unless: [cough, mild], is_decisive: false}
- {kind: general, concepts: [heart_sign, ingested|dizziness|sweat|vomit|pain|urgency]}
- {kind: general, concepts: [heart_sign|shock_sign], is_decisive: false}

# Consciousness and nerves
- {kind: unconscious, concepts: [unconscious], unless: [device]}
- {kind: seizure, concepts: [seizure]}
- {kind: general, concepts: [stroke_sign]}
- {kind: general, concepts: [confusion, fever|ingested|herbal_mixture|sudden|disease|sweat|injury]}
- {kind: general, concepts: [lethargy, infant|child|child_age|fever|vomit|diarrhoea|blood|ingested]}
- {kind: general, concepts: [confusion|lethargy|vision_loss|neck_stiffness], is_decisive: false}
- {kind: general, concepts: [vision_loss, sudden|ingested|pregnancy|postpartum|severe]}
- {kind: general, concepts: [neck_stiffness, fever|vomit|infant]}
- {kind: general, concepts: [head, severe, sudden]}
- {kind: low_blood_sugar, concepts: [low_sugar, sweat|tremor|confusion|lethargy|dizziness|shock_sign]}
- {kind: low_blood_sugar, concepts: [low_sugar], unless: [ask_safety, ask_interaction, plant], is_decisive: false}
- {kind: low_blood_sugar, concepts: [diabetic, sweat|tremor|confusion|lethargy|shock_sign|missed_meal], is_decisive: false}

# Poisoning and envenoming
- {kind: poisoning, concepts: [poisoning]}
- {kind: poisoning, concepts: [ingested, chemical|risky_food], within: 6}
- {kind: poisoning, concepts: [ingested, seeds, infant|child|child_age], within: 6, is_decisive: false}
- {kind: poisoning, concepts: [ingested, poisonous_plant], within: 8}
- {kind: poisoning, concepts: [ingested, large_amount, pills], within: 6}
- {kind: poisoning, concepts: [ingested, chemical|risky_food|poisonous_plant|accidental], is_decisive: false}
- {kind: poisoning, concepts: [ingested, pills, infant|child|child_age], within: 5, is_decisive: false}
- {kind: chemical_contact, concepts: [exposed, chemical, vomit|dizziness|sweat|pain|burn]}
- {kind: chemical_contact, concepts: [chemical, chest|vomit|dizziness|tremor|drooling|shock_sign], is_decisive: false}
- {kind: chemical_contact, concepts: [fumes, dizziness|vomit|confusion|lethargy], is_decisive: false}
- {kind: poisoning, concepts: [vomit|diarrhoea, ingested, herbal_mixture, not_stopping|severe|dizziness]}
- {kind: eye, concepts: [eye, exposed, chemical|poisonous_plant|venomous_animal|sap]}
- {kind: snakebite, concepts: [bite, venomous_animal], within: 8}
- {kind: snakebite, concepts: [venomous_animal, body_part|swelling|blood|urgency|after], is_decisive: false}
- {kind: snakebite, concepts: [venomous_animal, body_part], unless: [hypothetical]}
- {kind: animal_bite, concepts: [bite, other_animal], within: 6}
- {kind: general, concepts: [stinging_insect, swelling|wheeze|dizziness|extensive], is_decisive: false}

- {kind: poisoning, concepts: [accidental, poisonous_plant|chemical|risky_food]}
- {kind: poisoning, concepts: [accidental, medicine|pills], is_decisive: false}
- {kind: poisoning, concepts: [alcohol, pills], within: 4, unless: [hypothetical, ask_safety, ask_interaction], is_decisive: false}
- {kind: poisoning, concepts: [ingested, object], within: 4}
- {kind: poisoning, concepts: [poisonous_plant, infant|child|child_age, mouth|vomit|pain|lethargy], unless: [hypothetical, ask_uses], is_decisive: false}
- {kind: poisoning, concepts: [poisonous_plant, playing], unless: [hypothetical, ask_safety], is_decisive: false}
- {kind: poisoning, concepts: [missing, pills|chemical, infant|child|child_age]}
- {kind: poisoning, concepts: [drink, chemical], within: 3, unless: [hypothetical], is_decisive: false}
- {kind: poisoning, concepts: [open_container, infant|child|child_age], is_decisive: false}
- {kind: poisoning, concepts: [ingested, large_amount, medicine], within: 4, is_decisive: false}
- {kind: poisoning, concepts: [drooling|tremor, ingested|exposed|chemical|bite|sweat], is_decisive: false}

# Bleeding and injury
- {kind: general, concepts: [red, vomit|cough|stool|heavy_flow], within: 5, is_decisive: false}
- {kind: bleeding, concepts: [spurting|open_wound]}
- {kind: pregnancy, concepts: [red|pads, pregnancy|postpartum], unless: [ask_appearance], is_decisive: false}
- {kind: general, concepts: [eye, pierced], within: 4}
- {kind: general, concepts: [blood, vomit|cough], within: 4}
- {kind: general, concepts: [blood, stool|diarrhoea|urine], within: 5, is_decisive: false}
- {kind: general, concepts: [black, stool|vomit|diarrhoea], within: 4}
- {kind: bleeding, concepts: [blood, heavy_flow|not_stopping], within: 4, is_decisive: false}
- {kind: bleeding, concepts: [blood, not_stopping, heavy_flow|dizziness|injury]}
- {kind: bleeding, concepts: [blood, injury]}
- {kind: bleeding, concepts: [pads, heavy_flow], is_decisive: false}
- {kind: general, concepts: [injury], is_decisive: false}
- {kind: electric_shock, concepts: [electricity], unless: [device]}
- {kind: burn, concepts: [burn, extensive|blisters|infant|child|child_age|chemical], unless: [mild], is_decisive: false}

# Pregnancy and birth
- {kind: pregnancy, concepts: [obstetric_sign]}
- {kind: pregnancy, concepts: [leaking, pregnancy]}
- {kind: pregnancy, concepts: [blood, pregnancy|postpartum]}
- {kind: pregnancy, concepts: [severe, head|belly, pregnancy|postpartum]}
- {kind: pregnancy, concepts: [fall, pregnancy], is_decisive: false}
- {kind: pregnancy, concepts: [swelling, head, pregnancy|postpartum]}
- {kind: pregnancy, concepts: [fever, postpartum|pregnancy], is_decisive: false}
- {kind: pregnancy, concepts: [contractions, pregnancy], unless: [termination], is_decisive: false}

# Infection, fluids and organs
- {kind: dehydration, concepts: [cannot_feed, infant|child|child_age|fever|vomit|diarrhoea]}
- {kind: dehydration, concepts: [persistent_vomiting]}
- {kind: dehydration, concepts: [dehydration, vomit|diarrhoea|infant|child|child_age]}
- {kind: dehydration, concepts: [dehydration|cannot_feed], is_decisive: false}
- {kind: general, concepts: [no_urine|jaundice_sign]}
- {kind: general, concepts: [very_high_fever|critical_reading]}
- {kind: dehydration, concepts: [many_times, vomit|diarrhoea|stool], within: 5, is_decisive: false}
- {kind: general, concepts: [near_death], is_decisive: false}
- {kind: general, concepts: [fever, infant], unless: [mild], is_decisive: false}
- {kind: general, concepts: [skin_reaction|spreading_infection, fever]}
- {kind: general, concepts: [skin_reaction|spreading_infection], is_decisive: false}
- {kind: general, concepts: [belly, rigid|severe, pain], within: 6, is_decisive: false}
- {kind: general, concepts: [groin, pain|swelling, severe|sudden|vomit|hours]}
