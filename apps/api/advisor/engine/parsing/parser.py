"""Analyzes one message with the lexicon and the classifier."""

from dataclasses import dataclass, replace
from functools import cache, lru_cache

from advisor.engine.parsing.classifier import Classifier, Prediction
from advisor.engine.parsing.description import DescriptionFilter
from advisor.engine.parsing.features import extract_features, get_word_feature
from advisor.engine.parsing.history import HistoryScanner
from advisor.engine.parsing.message import TaggedMessage
from advisor.engine.parsing.tagger import Tagger
from catalog.loader import Catalog

# The guard and the model analyze the same few messages for one reply.
ANALYSIS_CACHE_SIZE = 8
# Longer than a follow-up such as "are the leaves and the roots bitter?".
MIN_DESCRIPTION_TOKEN_COUNT = 12
# A clause is scored alone when it has this many words outside these concepts.
MIN_CLAUSE_WORD_COUNT = 3
HARMLESS_CONCEPTS = (
    *("complaint", "plant", "ask_remedy", "ask_dosage", "greeting", "thanks", "normal", "speaker"),
    "everyday",
)


@dataclass(frozen=True)
class Analysis:
    message: TaggedMessage
    prediction: Prediction
    describes_plant: bool


class Parser:
    def __init__(self, catalog: Catalog, tagger: Tagger, classifier: Classifier) -> None:
        self.catalog = catalog
        self.tagger = tagger
        self.history_scanner = HistoryScanner(tagger)
        self._classifier = classifier
        self._description_filter = DescriptionFilter(catalog, tagger)
        self.analyze_message = lru_cache(maxsize=ANALYSIS_CACHE_SIZE)(self._analyze_message)

    def _analyze_message(self, text: str) -> Analysis:
        message = self.tagger.tag_message(text)
        prediction = self._classifier.predict_labels(extract_features(message))
        report = self._description_filter.remove_description(message)
        if report != message:
            danger = self._classifier.predict_labels(extract_features(report)).danger
            prediction = replace(prediction, danger=min(danger, prediction.danger))
        # The training corpus knows the Swahili and the slang that the dictionaries lack.
        unknown_words = tuple(
            word
            for word in message.unknown_words
            if not self._classifier.has_feature(get_word_feature(word))
        )
        describes_plant = len(message.tokens) - len(report.tokens) >= MIN_DESCRIPTION_TOKEN_COUNT
        return Analysis(replace(message, unknown_words=unknown_words), prediction, describes_plant)

    def is_trained_word(self, word: str) -> bool:
        """True when the probability of a protected group takes `word` into account."""
        return self._classifier.has_group_weights(get_word_feature(word))

    def compute_clause_danger(self, message: TaggedMessage) -> float:
        """Return the highest probability of danger in any one clause of a message with several.

        In the whole message, a familiar question can outweigh a danger told in unfamiliar words.
        """
        report = self._description_filter.remove_description(message)
        clauses = [item for item in report.split_clauses() if item.count_other_words() > 0]
        dangers = (
            self._classifier.predict_labels(extract_features(clause)).danger
            for clause in clauses
            if len(clauses) > 1
            and clause.count_other_words(*HARMLESS_CONCEPTS) >= MIN_CLAUSE_WORD_COUNT
        )
        return max(dangers, default=0)


@cache
def get_parser(catalog: Catalog) -> Parser:
    return Parser(catalog, Tagger(catalog), Classifier.load_file())
