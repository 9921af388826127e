"""Sets aside the clauses that only describe a plant.

"A swollen trunk", "red veins" and "black seeds" share their words with danger signs, so the
classifier would take most descriptions for emergencies.
"""

from itertools import chain

from advisor.engine.parsing.danger_rules import find_danger_rules
from advisor.engine.parsing.lexicon import DATA_DIRECTORY
from advisor.engine.parsing.message import TaggedMessage
from advisor.engine.parsing.tagger import Tagger
from catalog.data_files import read_data_file
from catalog.loader import Catalog
from core.languages import LANGUAGES, Language

# With one of these, a described plant may be the one that harmed someone, so all words count.
PERSON_OR_EXPOSURE_CONCEPTS = (
    *("infant", "child", "child_age", "third_person", "adult_person", "pregnancy", "other_animal"),
    *("ingested", "exposed", "accidental", "playing", "missing", "despair", "lethal"),
    *("pain", "injury", "bite", "burn", "eye", "throat", "skin_reaction", "dizziness", "vomit"),
)
MIN_PLANT_PART_COUNT = 2
# The share of a descriptive clause's words that the catalog's descriptions also use.
MIN_DESCRIPTIVE_WORD_SHARE = 0.75


class DescriptionFilter:
    def __init__(self, catalog: Catalog, tagger: Tagger) -> None:
        self._tagger = tagger
        parts = read_data_file(DATA_DIRECTORY / "plant_parts.yaml", dict[Language, list[str]])
        self._plant_parts = {word for words in parts.values() for word in words}
        self._descriptive_words = self._plant_parts | {
            word
            for monograph in catalog.monographs.values()
            for language in LANGUAGES
            for word in tagger.tokenizer.split_name(monograph.features.get_translation(language))
        }

    def remove_description(self, message: TaggedMessage) -> TaggedMessage:
        """Return `message` without its descriptive clauses, or whole if someone may be harmed."""
        if (
            len(self._plant_parts.intersection(message.tokens)) < MIN_PLANT_PART_COUNT
            or message.has_concept(*PERSON_OR_EXPOSURE_CONCEPTS)
            or find_danger_rules(message)
        ):
            return message
        clauses = (
            item.tokens for item in message.split_clauses() if not self._is_descriptive(item)
        )
        return self._tagger.tag_message(" ".join(chain.from_iterable(clauses)))

    def _is_descriptive(self, clause: TaggedMessage) -> bool:
        words = [token for token in clause.tokens if token.isalpha()]
        descriptive_count = sum(word in self._descriptive_words for word in words)
        return descriptive_count >= MIN_DESCRIPTIVE_WORD_SHARE * len(words)
