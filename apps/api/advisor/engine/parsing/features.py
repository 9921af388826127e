"""The features that the classifier reads, at training time and at run time."""

import math
from itertools import combinations, pairwise

from advisor.engine.parsing.catalog_names import COMPLAINT
from advisor.engine.parsing.danger_rules import find_danger_rules
from advisor.engine.parsing.message import TaggedMessage
from advisor.engine.parsing.scope import PLANT_CONCEPTS

Features = dict[str, float]

CHARACTER_NGRAM_LENGTHS = (3, 4, 5)
CONCEPT_WEIGHT = 0.3
CONCEPT_PAIR_WEIGHT = 0.15
PLANT_PLACEHOLDER = "@"
EXCLUDED_CONCEPTS = frozenset(
    # These mark a position in a sentence and carry no meaning.
    {"after_person", "before_name", "before_person", "clause_start", "ellipsis", "speaker"}
    # These only decide whether to ask who the recipient is. As features they would cause refusals.
    | {"child_hint", "everyday", "maternity_hint", "no_pregnancy", "third_person"}
)


def extract_features(message: TaggedMessage) -> Features:
    return extract_text_features(message) | extract_concept_features(message)


def extract_text_features(message: TaggedMessage) -> Features:
    """Words, word pairs and character n-grams, which cover what the lexicon lacks."""
    words = _mask_plant_names(message)
    word_ngrams = set(map(get_word_feature, words))
    word_ngrams.update(f"w {first} {second}" for first, second in pairwise(["<", *words, ">"]))
    character_ngrams = {
        f"c {padded[start : start + length]}"
        for padded in (f"<{word}>" for word in words)
        for length in CHARACTER_NGRAM_LENGTHS
        for start in range(len(padded) - length + 1)
    }
    return _normalize_features(word_ngrams) | _normalize_features(character_ngrams)


def extract_concept_features(message: TaggedMessage) -> Features:
    """Concepts and their pairs, which carry what is learnt in one language to the others."""
    concepts = sorted(message.concepts - EXCLUDED_CONCEPTS)
    names = {f"k {concept}" for concept in concepts}
    names.update(f"not {mention.concept}" for mention in message.mentions if mention.is_negated)
    names.update(f"k {COMPLAINT} {key}" for key in message.list_keys(COMPLAINT))
    rules = find_danger_rules(message)
    names.update(f"rule {rule.kind}" for rule in rules)
    names.update(f"decisive {rule.is_decisive}" for rule in rules)
    pairs = (f"p {first} {second}" for first, second in combinations(concepts, 2))
    return dict.fromkeys(sorted(names), CONCEPT_WEIGHT) | dict.fromkeys(pairs, CONCEPT_PAIR_WEIGHT)


def get_word_feature(word: str) -> str:
    return f"w {word}"


def _mask_plant_names(message: TaggedMessage) -> list[str]:
    """Replace each plant name, so that the weights hold for plants added to the catalog later."""
    words = list(message.tokens)
    for mention in message.list_mentions(*PLANT_CONCEPTS):
        padding = [""] * (mention.end - mention.start - 1)
        words[mention.start : mention.end] = [PLANT_PLACEHOLDER, *padding]
    return [word for word in words if word.isalnum() or word == PLANT_PLACEHOLDER]


def _normalize_features(names: set[str]) -> Features:
    return dict.fromkeys(sorted(names), 1 / math.sqrt(max(len(names), 1)))
