import re
from string import Formatter
from typing import get_args

from advisor.engine.composing.phrases import load_guidance, load_phrases
from advisor.engine.parsing.danger_rules import DangerKind, load_danger_rules
from advisor.engine.parsing.first_aid import load_first_aid_rules
from advisor.engine.parsing.lexicon import load_lexicon
from core.languages import LANGUAGES


def test_every_language_has_every_concept_that_the_danger_rules_use():
    labels = {(label.concept, label.language) for _, label in load_lexicon().patterns}
    rules = [*load_danger_rules(), *load_first_aid_rules()]
    items = (item for rule in rules for item in (*rule.concepts, *rule.unless))
    concepts = set("|".join(items).split("|"))
    expected = {
        (c, language) for c in concepts - {"plant", "poisonous_plant"} for language in LANGUAGES
    }

    assert expected - labels == set()


def test_lexicon_keys_exist_in_the_catalog(catalog):
    conditions = catalog.vocabulary.conditions
    keys_by_concept = {
        "plant": catalog.monographs,
        "position": ["1", "2", "3"],
        "medicine": catalog.vocabulary.drug_classes,
        "complaint": [key for key, item in conditions.items() if not item.needs_treatment],
        "disease": [key for key, item in conditions.items() if item.needs_treatment],
    }
    labels = {label for _, label in load_lexicon().patterns if label.key}

    assert [label for label in labels if label.key not in keys_by_concept[label.concept]] == []


def test_lexicon_patterns_are_normalized():
    patterns = [pattern for pattern, _ in load_lexicon().patterns]

    assert [item for item in patterns if not re.fullmatch(r"[a-z0-9*|. ]+\$?", item)] == []


def test_no_spelling_replaces_a_medicine_or_condition_name(catalog):
    vocabulary = catalog.vocabulary
    terms = [*vocabulary.conditions.values(), *vocabulary.drug_classes.values()]
    names = {name.lower() for term in terms for tag in LANGUAGES for name in term.list_names(tag)}

    assert names & load_lexicon().spellings.keys() == set()


def test_no_spelling_replaces_a_word_of_a_pattern():
    """Spellings apply to every language: French SMS "avc" would hide the word for a stroke."""
    lexicon = load_lexicon()
    words = {word for pattern, _ in lexicon.patterns for word in re.split("[ |]", pattern)}

    assert words & lexicon.spellings.keys() == set()


def test_phrases_have_the_same_placeholders_in_every_language():
    phrases = load_phrases()
    for key, text in [*phrases.messages.items(), *phrases.follow_ups.items()]:
        placeholders = {
            frozenset(field for _, field, _, _ in Formatter().parse(value) if field)
            for value in text.model_dump().values()
        }
        assert len(placeholders) == 1, key


def test_every_kind_of_danger_has_first_aid():
    assert set(load_guidance().first_aid) == set(get_args(DangerKind))


def test_guidance_cites_only_known_sources(catalog):
    guidance = load_guidance()
    statements = [
        *(item for items in guidance.first_aid.values() for item in items),
        *guidance.condition_advice.values(),
        guidance.danger_signs,
        guidance.child_danger_signs,
        guidance.termination,
    ]
    cited = {key for statement in statements for key in statement.sources}

    assert cited - catalog.sources.keys() == guidance.sources.keys()
