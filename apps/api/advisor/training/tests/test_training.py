import pytest

from advisor.engine.parsing.classifier import Classifier
from advisor.engine.parsing.features import extract_features
from advisor.engine.parsing.parser import get_parser
from advisor.training.corpus import EMERGENCY, load_corpus, parse_examples
from advisor.training.trainer import train_classifier
from catalog.loader import get_catalog


@pytest.fixture(scope="module")
def parser():
    return get_parser(get_catalog())


@pytest.fixture(scope="module")
def sample():
    corpus = load_corpus()
    return corpus[::40] + [item for item in corpus if item.label == "other" and item.group][::3]


def test_message_without_a_known_label_is_rejected():
    with pytest.raises(ValueError, match="unknown label 'recipes'"):
        list(parse_examples(["[recipes]", "how do I cook rice"], "en"))


def test_training_is_deterministic(parser, sample):
    features = extract_features(parser.tagger.tag_message("how much ginger for a baby"))

    first, second = (train_classifier(sample, parser.catalog, parser.tagger) for _ in range(2))

    assert first.predict_labels(features) == second.predict_labels(features)


def test_saved_weights_predict_as_the_trained_ones(parser, sample, tmp_path):
    features = extract_features(parser.tagger.tag_message("he is not breathing"))
    classifier = train_classifier(sample, parser.catalog, parser.tagger)

    classifier.save_file(tmp_path / "weights.npz")

    loaded = Classifier.load_file(tmp_path / "weights.npz").predict_labels(features)
    assert loaded.danger == pytest.approx(classifier.predict_labels(features).danger, abs=0.01)


def test_shipped_weights_fit_the_corpus_emergencies(parser):
    """Fails when the lexicon or the corpus has changed enough to need `train_advisor`."""
    texts = [
        example.text.format(plant="ginger", poisonous="oleander")
        for example in load_corpus()
        if example.label == EMERGENCY
    ]

    dangers = [parser.analyze_message(text).prediction.danger for text in texts]

    assert sum(danger >= 0.5 for danger in dangers) / len(dangers) >= 0.97
