"""Decides which pattern matches a longer phrase overrides, and which a negation denies."""

import re
from collections.abc import Sequence

from advisor.engine.parsing.catalog_names import COMPLAINT, DISEASE, MEDICINE, PLANT
from advisor.engine.parsing.lexicon import Label

Match = tuple[Label, int, int]

IDIOM = "idiom"
# Overrides the catalog's terms: "cold water" is not a cold.
NON_MEDICAL = "non_medical"
NEGATION = "negation"
NEGATION_FILLER = "negation_filler"
OTHER_PLANT = "other_plant"
STRUCTURAL_CONCEPTS = frozenset({IDIOM, NON_MEDICAL, NEGATION, NEGATION_FILLER})
PLANT_CONCEPTS = frozenset({PLANT, OTHER_PLANT})
TERM_CONCEPTS = frozenset({COMPLAINT, DISEASE, MEDICINE})
# An idiom keeps these: "when I was a child" is past, and "kill worms" names a complaint.
IDIOM_EXEMPT_CONCEPTS = STRUCTURAL_CONCEPTS | TERM_CONCEPTS | {"past", "mild"}
# "Not safe?" still asks about safety, and "no reason to live" is not reassuring.
NEVER_NEGATED_PREFIXES = (
    "ask_",
    PLANT,
    OTHER_PLANT,
    "self_harm",
    "not_stopping",
    "anaphora",
    "before_name",
    "clause_start",
    "ellipsis",
    "speaker",
    "child_hint",
    "everyday",
    "maternity_hint",
    "missed_meal",
    "after_person",
    "before_person",
)

MAX_FILLER_COUNT = 3
# Swahili negates a verb with affixes: hatapiki (does not vomit), sijala (I have not eaten).
SWAHILI_NEGATED_VERB = re.compile(r"(ha|si)\w{3,}i|(ha(wa|tu|m|i|u|ya|zi|li|ki)?|si)(ja|ku)\w{3,}")
SWAHILI_VERB_CONCEPTS = frozenset(
    {"vomit", "cough", "diarrhoea", "ingested", "breastfeeding", "swelling", "bite", "burn"}
    | {"injury", "pain", "postpartum"}
)


def remove_overridden_matches(matches: Sequence[Match]) -> list[Match]:
    """Drop "fever" inside "fever grass", and "blood" inside "blood pressure"."""
    overriding_concepts = PLANT_CONCEPTS | TERM_CONCEPTS | {IDIOM, NON_MEDICAL}
    phrases = [match for match in matches if match[0].concept in overriding_concepts]
    return [
        match for match in matches if not any(_is_overridden(match, phrase) for phrase in phrases)
    ]


def find_negated_matches(matches: Sequence[Match], tokens: Sequence[str]) -> set[Match]:
    """A negation covers what follows it in its own language: "no" also means "in the"."""
    fillers = {
        (label.language, start) for label, start, _ in matches if label.concept == NEGATION_FILLER
    }
    negated_indexes = set()
    for label, _, end in matches:
        if label.concept == NEGATION:
            for index in range(end, end + MAX_FILLER_COUNT + 1):
                negated_indexes.add((label.language, index))
                if (label.language, index) not in fillers:
                    break
    # The object of a negated verb: sikohoi damu (I do not cough blood).
    negated_indexes.update(
        (label.language, end)
        for label, start, end in matches
        if _is_negated_verb(label, tokens[start:end])
    )
    return {
        (label, start, end)
        for label, start, end in matches
        if not label.concept.startswith(NEVER_NEGATED_PREFIXES)
        and (
            (label.language, start) in negated_indexes or _is_negated_verb(label, tokens[start:end])
        )
    }


def _is_negated_verb(label: Label, words: Sequence[str]) -> bool:
    is_verb = label.language == "sw" and label.concept in SWAHILI_VERB_CONCEPTS and len(words) == 1
    return is_verb and SWAHILI_NEGATED_VERB.fullmatch(words[0]) is not None


def _is_overridden(match: Match, phrase: Match) -> bool:
    (label, start, end), (phrase_label, phrase_start, phrase_end) = match, phrase
    if start >= phrase_end or end <= phrase_start:
        return False
    length, phrase_length = end - start, phrase_end - phrase_start
    if phrase_label.concept == NON_MEDICAL:
        return label.concept in TERM_CONCEPTS and length <= phrase_length
    if phrase_label.concept == IDIOM:
        return label.concept not in IDIOM_EXEMPT_CONCEPTS and length <= phrase_length
    is_inside = phrase_start <= start and end <= phrase_end
    if phrase_label.concept in PLANT_CONCEPTS:
        is_catalog_name = phrase_label.concept == PLANT and label.concept != PLANT
        # "Is blue" ends inside "blue gum".
        cuts_name = (
            is_catalog_name and phrase_length > 1 and (start > phrase_start or end < phrase_end)
        )
        return cuts_name or (is_inside and (length < phrase_length or is_catalog_name))
    is_name = label.concept in TERM_CONCEPTS | PLANT_CONCEPTS
    return is_inside and is_name and length < phrase_length
