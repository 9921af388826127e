"""Fits the classifier. The same corpus, lexicon and catalog give the same weights."""

import random
from collections import Counter
from collections.abc import Iterator, Sequence
from typing import Any

import numpy as np
from numpy.typing import NDArray
from sklearn.feature_extraction import DictVectorizer
from sklearn.linear_model import LogisticRegression

from advisor.engine.parsing.classifier import INTENTS, PROTECTED_GROUPS, Classifier
from advisor.engine.parsing.features import Features, extract_features, extract_text_features
from advisor.engine.parsing.tagger import Tagger
from advisor.training.augmentation import vary_message
from advisor.training.corpus import EMERGENCY, Example
from catalog.loader import Catalog

SEED = 0
INVERSE_REGULARIZATION = 6.0
# Each example gives this many rows, so a feature must occur in two examples to be kept.
ROW_COUNT_PER_EXAMPLE = 3
POISONOUS_NAME_PROBABILITY = 0.15


def train_classifier(examples: Sequence[Example], catalog: Catalog, tagger: Tagger) -> Classifier:
    rng = random.Random(SEED)
    rows = [row for example in examples for row in _build_rows(example, catalog, tagger, rng)]
    row_examples = [example for example in examples for _ in range(ROW_COUNT_PER_EXAMPLE)]
    counts = Counter(name for row in rows for name in row)
    vectorizer = DictVectorizer()
    vectorizer.fit([{name: 1 for name, count in counts.items() if count > ROW_COUNT_PER_EXAMPLE}])
    matrix = vectorizer.transform(rows)

    is_emergency = np.array([example.label == EMERGENCY for example in row_examples])
    ordinary = [example for example in row_examples if example.label != EMERGENCY]
    intents = [(*INTENTS,).index(example.label) for example in ordinary]
    groups = [(None, *PROTECTED_GROUPS).index(example.group) for example in ordinary]
    weights = np.hstack(
        [
            _fit_weights(matrix, is_emergency),
            _fit_weights(matrix[~is_emergency], intents),
            _fit_weights(matrix[~is_emergency], groups),
        ]
    )
    return Classifier(vectorizer.feature_names_, weights)


def _build_rows(
    example: Example, catalog: Catalog, tagger: Tagger, rng: random.Random
) -> Iterator[Features]:
    is_emergency = example.label == EMERGENCY

    def fill_names(text: str) -> str:
        is_poisonous = not is_emergency and rng.random() < POISONOUS_NAME_PROBABILITY
        return text.format(
            plant=_find_name(catalog, is_poisonous), poisonous=_find_name(catalog, True)
        )

    def vary_example() -> str:
        return fill_names(vary_message(example.text, example.language, is_emergency, rng))

    yield extract_features(tagger.tag_message(fill_names(example.text)))
    yield extract_features(tagger.tag_message(vary_example()))
    # Without concepts, so that the model also copes with wording that the lexicon lacks.
    yield extract_text_features(tagger.tag_message(vary_example()))


def _find_name(catalog: Catalog, is_poisonous: bool) -> str:
    return next(
        monograph.scientific_name
        for monograph in catalog.monographs.values()
        if (monograph.toxicity == "poisonous") == is_poisonous
    )


def _fit_weights(matrix: Any, labels: Any) -> NDArray[np.float32]:
    """Return a column for each class (one for two classes), with the intercepts as last row."""
    model = LogisticRegression(C=INVERSE_REGULARIZATION, max_iter=500).fit(matrix, labels)
    return np.vstack([model.coef_.T, model.intercept_]).astype(np.float32)
