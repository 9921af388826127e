"""Analyzes one message with the lexicon and the classifier."""

from dataclasses import dataclass
from functools import cache

from advisor.engine.parsing.classifier import Classifier, Prediction
from advisor.engine.parsing.features import extract_features
from advisor.engine.parsing.groups import GroupScanner
from advisor.engine.parsing.message import TaggedMessage
from advisor.engine.parsing.tagger import Tagger
from catalog.loader import Catalog


@dataclass(frozen=True)
class Analysis:
    message: TaggedMessage
    prediction: Prediction


class Parser:
    def __init__(self, catalog: Catalog, tagger: Tagger, classifier: Classifier) -> None:
        self.catalog = catalog
        self.tagger = tagger
        self.group_scanner = GroupScanner(tagger)
        self._classifier = classifier

    def analyze_message(self, text: str) -> Analysis:
        message = self.tagger.tag_message(text)
        return Analysis(message, self._classifier.predict_labels(extract_features(message)))


@cache
def get_parser(catalog: Catalog) -> Parser:
    return Parser(catalog, Tagger(catalog), Classifier.load_file())
