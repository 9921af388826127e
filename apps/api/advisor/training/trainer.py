"""Fits the classifier. The same corpus, lexicon and catalog give the same weights."""

import random
from collections import Counter
from collections.abc import Iterator, Sequence
from dataclasses import replace
from typing import Any

import numpy as np
from numpy.typing import NDArray
from sklearn.feature_extraction import DictVectorizer
from sklearn.linear_model import LogisticRegression

from advisor.engine.parsing.classifier import INTENTS, PROTECTED_GROUPS, Classifier
from advisor.engine.parsing.features import (
    Features,
    extract_concept_features,
    extract_features,
    extract_text_features,
)
from advisor.engine.parsing.tagger import Tagger
from advisor.training.augmentation import Augmenter
from advisor.training.corpus import EMERGENCY, Example
from catalog.loader import Catalog

SEED = 0
INVERSE_REGULARIZATION = 6.0
POISONOUS_NAME_PROBABILITY = 0.15
COMPLAINT_COUNT_PER_TEMPLATE = 12
# Each example gives a row as written, then a varied row for each of these. Rows without concepts
# cover wording that the lexicon lacks, and rows without words cover wording that the corpus lacks.
VARIED_ROW_EXTRACTORS = (extract_features, extract_text_features, extract_concept_features)
# A feature of a single example occurs in fewer rows than this.
MIN_FEATURE_ROW_COUNT = 4


def train_classifier(examples: Sequence[Example], catalog: Catalog, tagger: Tagger) -> Classifier:
    row_examples, rows = zip(*_build_rows(examples, catalog, tagger), strict=True)
    counts = Counter(name for row in rows for name in row)
    vectorizer = DictVectorizer()
    vectorizer.fit([{name: 1 for name, count in counts.items() if count >= MIN_FEATURE_ROW_COUNT}])
    matrix = vectorizer.transform(rows)

    is_emergency = np.array([example.label == EMERGENCY for example in row_examples])
    ordinary = [example for example in row_examples if example.label != EMERGENCY]
    intents = [INTENTS.index(example.label) for example in ordinary]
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
    examples: Sequence[Example], catalog: Catalog, tagger: Tagger
) -> Iterator[tuple[Example, Features]]:
    rng = random.Random(SEED)
    augmenter = Augmenter(examples, rng)
    # Features mask the name, so any one plant of each toxicity will do.
    names_by_is_poisonous = {
        monograph.toxicity == "poisonous": monograph.scientific_name
        for monograph in catalog.monographs.values()
    }
    for original in _fill_complaints(examples, catalog, rng):
        variants = [(augmenter.vary_example(original), item) for item in VARIED_ROW_EXTRACTORS]
        for example, extract in [(original, extract_features), *variants]:
            # A question about a poisonous plant is no emergency in itself.
            is_poisonous = example.label != EMERGENCY and rng.random() < POISONOUS_NAME_PROBABILITY
            text = example.text.format(
                plant=names_by_is_poisonous[is_poisonous], poisonous=names_by_is_poisonous[True]
            )
            yield example, extract(tagger.tag_message(text))


def _fill_complaints(
    examples: Sequence[Example], catalog: Catalog, rng: random.Random
) -> Iterator[Example]:
    conditions = [
        item for item in catalog.vocabulary.conditions.values() if not item.needs_treatment
    ]
    for example in examples:
        if "{complaint}" not in example.text:
            yield example
            continue
        for condition in rng.sample(conditions, COMPLAINT_COUNT_PER_TEMPLATE):
            name = rng.choice(condition.list_names(example.language))
            yield replace(example, text=example.text.replace("{complaint}", name))


def _fit_weights(matrix: Any, labels: Any) -> NDArray[np.float32]:
    """Return a column for each class (one for two classes), with the intercepts as last row."""
    model = LogisticRegression(C=INVERSE_REGULARIZATION, max_iter=500).fit(matrix, labels)
    return np.vstack([model.coef_.T, model.intercept_]).astype(np.float32)
