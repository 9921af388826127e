"""Maps the words of a message, in any of the languages, to language-independent concepts."""

from collections import defaultdict
from collections.abc import Collection, Iterator, Sequence

from advisor.engine.parsing.catalog_names import (
    MEDICINE,
    PLANT,
    collect_name_words,
    list_plant_patterns,
    list_term_patterns,
)
from advisor.engine.parsing.dictionary import load_dictionary
from advisor.engine.parsing.lexicon import NUMBER_CLASSES, Label, load_lexicon
from advisor.engine.parsing.message import Mention, TaggedMessage
from advisor.engine.parsing.phrase_index import CLAUSE_BOUNDARY, MAX_GAP_LENGTH, PhraseIndex
from advisor.engine.parsing.scope import (
    STRUCTURAL_CONCEPTS,
    Match,
    find_negated_matches,
    remove_overridden_matches,
)
from advisor.engine.parsing.spelling import SpellingCorrector
from advisor.engine.parsing.tokenizer import Tokenizer
from catalog.loader import Catalog

POISONOUS_PLANT = "poisonous_plant"
MIN_UNKNOWN_WORD_LENGTH = 4
MIN_COMPOUND_PART_LENGTH = 4


class Tagger:
    def __init__(self, catalog: Catalog) -> None:
        lexicon = load_lexicon()
        ordinary_words = load_dictionary().words
        self.tokenizer = Tokenizer(lexicon.spellings)
        plant_patterns = list(list_plant_patterns(catalog, self.tokenizer, ordinary_words))
        term_patterns = list(list_term_patterns(catalog, self.tokenizer))
        self._patterns = [*lexicon.patterns, *plant_patterns, *term_patterns]
        self._index = PhraseIndex(self._patterns, load_dictionary().is_foreign_word)
        self._name_words = collect_name_words(catalog)
        self._corrector = SpellingCorrector(self._index, self._name_words)
        self._poisonous_plant_ids = {
            plant_id
            for plant_id, monograph in catalog.monographs.items()
            if monograph.toxicity == "poisonous"
        }

    def list_patterns(self, concepts: Collection[str]) -> list[tuple[str, Label]]:
        return [item for item in self._patterns if item[1].concept in concepts]

    def tag_message(self, text: str) -> TaggedMessage:
        tokens = [
            corrected
            for token in self._join_split_names(self.tokenizer.split_text(text))
            for corrected in self._corrector.correct_token(token)
        ]
        matches = remove_overridden_matches(self._index.find_matches(tokens))
        mentions = list(self._merge_matches(matches, tokens))
        mentions += [*_find_stopped_medicines(mentions), *_find_lone_age(tokens)]
        return TaggedMessage(
            tokens=tuple(tokens),
            mentions=tuple(sorted(mentions)),
            unknown_words=tuple(
                token
                for token in tokens
                if len(token) >= MIN_UNKNOWN_WORD_LENGTH
                and token.isalpha()
                and not self._corrector.is_known_word(token)
            ),
        )

    def _join_split_names(self, tokens: Sequence[str]) -> list[str]:
        """Turn "pepper mint" into "peppermint", which would otherwise name any mint."""
        joined: list[str] = []
        for token in tokens:
            previous = joined[-1] if joined else ""
            has_long_parts = min(len(previous), len(token)) >= MIN_COMPOUND_PART_LENGTH
            is_split_name = has_long_parts and previous + token in self._name_words
            if is_split_name and not self._is_plant_name([previous, token]):
                joined[-1] += token
            else:
                joined.append(token)
        return joined

    def _is_plant_name(self, tokens: list[str]) -> bool:
        matches = self._index.find_matches(tokens)
        return any(
            label.concept == PLANT and end - start == len(tokens) for label, start, end in matches
        )

    def _merge_matches(self, matches: Sequence[Match], tokens: Sequence[str]) -> Iterator[Mention]:
        """Yield one mention for the matches of a concept on the same words."""
        negated_matches = find_negated_matches(matches, tokens)
        groups: dict[tuple[int, int, str], list[Match]] = defaultdict(list)
        for match in matches:
            label, start, end = match
            if label.concept not in STRUCTURAL_CONCEPTS:
                groups[start, end, label.concept].append(match)
        for (start, end, concept), group in groups.items():
            keys = tuple(dict.fromkeys(label.key for label, _, _ in group if label.key))
            yield Mention(start, end, concept, keys, not negated_matches.isdisjoint(group))
            if concept == PLANT and not self._poisonous_plant_ids.isdisjoint(keys):
                yield Mention(start, end, POISONOUS_PLANT)


def _find_lone_age(tokens: list[str]) -> Iterator[Mention]:
    """A message that is only a number answers "tell me their age"."""
    if tokens and tokens[0].isdecimal() and tokens[1:] in ([], [CLAUSE_BOUNDARY]):
        for number_class, concept in (("minor", "child_age"), ("adult", "adult_age")):
            if int(tokens[0]) in NUMBER_CLASSES[number_class]:
                yield Mention(0, 1, concept)


def _find_stopped_medicines(mentions: Sequence[Mention]) -> Iterator[Mention]:
    """Find "stop my amlodipine", whose medicine only the catalog can name."""
    for verb in mentions:
        if verb.concept == "stop" and not verb.is_negated:
            for medicine in mentions:
                if (
                    medicine.concept == MEDICINE
                    and 0 <= medicine.start - verb.end <= MAX_GAP_LENGTH
                ):
                    yield Mention(verb.start, medicine.end, "stop_treatment")
