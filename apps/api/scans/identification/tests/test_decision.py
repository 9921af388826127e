import numpy as np
import pytest
from hypothesis import given
from hypothesis import strategies as st

from scans.identification.arrays import compute_softmax
from scans.identification.decision import decide_identification
from scans.identification.taxa import PoisonousLabel, Taxon, Taxonomy
from scans.identification.types import get_status


def create_taxon(name, *, is_poisonous=False, can_be_identified=True, label_indices=()):
    return Taxon(
        scientific_name=name,
        is_poisonous=is_poisonous,
        can_be_identified=can_be_identified,
        photo_count=30,
        label_indices=label_indices,
        genus_label_indices=[],
    )


TAXONOMY = Taxonomy(
    backbone_sha256="0",
    taxa=[
        create_taxon("neem"),
        create_taxon("guava", label_indices=[1]),
        create_taxon("baobab", can_be_identified=False),
        create_taxon("castor", is_poisonous=True),
        create_taxon("oleander", is_poisonous=True),
    ],
    poisonous_labels=[PoisonousLabel(scientific_name="hemlock", label_index=0)],
)


def decide_from_probabilities(hemlock=0.0, guava_label=0.0, **probabilities):
    probabilities["other_plant"] = 1 - sum(probabilities.values())
    class_probabilities = np.array([probabilities.get(name, 0) for name in TAXONOMY.class_names])
    return decide_identification(class_probabilities, np.array([hemlock, guava_label]), TAXONOMY)


def list_names(candidates):
    return [candidate.name for candidate in candidates]


@pytest.mark.parametrize(
    ("confidence", "expected_status"),
    [(0.2999, "no_plant"), (0.3, "uncertain"), (0.5999, "uncertain"), (0.6, "identified")],
)
def test_status_changes_at_the_thresholds(confidence, expected_status):
    assert get_status(confidence) == expected_status


def test_probable_taxon_is_identified_with_its_probability():
    identification = decide_from_probabilities(neem=0.97)

    assert (identification.status, identification.confidence) == ("identified", 0.97)


def test_confidence_never_claims_certainty():
    assert decide_from_probabilities(neem=1).confidence == 0.99


def test_candidates_are_the_best_three_in_order():
    identification = decide_from_probabilities(neem=0.2, guava=0.4, baobab=0.1, castor=0.001)

    assert list_names(identification.candidates) == ["guava", "neem", "baobab"]


def test_moderately_probable_taxon_is_uncertain():
    assert decide_from_probabilities(neem=0.7).confidence == 0.59


def test_taxon_with_too_little_training_data_is_capped():
    assert decide_from_probabilities(baobab=0.99).confidence == 0.59


def test_poisonous_runner_up_caps_a_non_poisonous_match_and_warns():
    identification = decide_from_probabilities(neem=0.96, castor=0.04)

    assert identification.confidence == 0.59
    assert list_names(identification.poisonous_candidates) == ["castor"]


def test_improbable_poisonous_runner_up_has_no_effect():
    identification = decide_from_probabilities(neem=0.99, castor=0.002)

    assert (identification.status, identification.poisonous_candidates) == ("identified", [])


def test_poisonous_runner_up_does_not_cap_a_poisonous_match():
    assert decide_from_probabilities(castor=0.95, oleander=0.05).status == "identified"


def test_poisonous_label_of_the_backbone_caps_a_non_poisonous_match_and_warns():
    identification = decide_from_probabilities(neem=0.99, hemlock=0.4)

    assert identification.confidence == 0.59
    assert list_names(identification.poisonous_candidates) == ["hemlock"]


def test_unknown_plant_keeps_its_poison_warning():
    identification = decide_from_probabilities(castor=0.2)

    assert (identification.status, identification.photo_tip) == ("no_plant", "unknown_plant")
    assert list_names(identification.poisonous_candidates) == ["castor"]


def test_possible_non_plant_gets_no_match():
    identification = decide_from_probabilities(neem=0.6, not_plant=0.4)

    assert (identification.status, identification.photo_tip) == ("no_plant", "not_plant")


def test_possible_non_plant_keeps_its_poison_warning():
    assert list_names(
        decide_from_probabilities(castor=0.6, not_plant=0.4).poisonous_candidates
    ) == ["castor"]


@pytest.mark.parametrize(
    ("name", "expected_status"), [("castor", "identified"), ("neem", "uncertain")]
)
def test_poison_needs_a_lower_probability_than_a_remedy(name, expected_status):
    assert decide_from_probabilities(**{name: 0.85}).status == expected_status


@pytest.mark.parametrize(
    ("guava_label", "expected_status"), [(0.4, "identified"), (0.05, "uncertain")]
)
def test_agreement_of_the_backbone_lowers_the_required_probability(guava_label, expected_status):
    assert decide_from_probabilities(guava=0.85, guava_label=guava_label).status == expected_status


@given(st.lists(st.floats(-6, 6), min_size=7, max_size=7), st.floats(0, 1))
def test_every_decision_is_consistent(logits, hemlock):
    identification = decide_identification(
        compute_softmax(np.array(logits)), np.array([hemlock, 1 - hemlock]), TAXONOMY
    )

    confidences = [candidate.confidence for candidate in identification.candidates]
    assert confidences == sorted(confidences, reverse=True)
    assert identification.confidence == confidences[0]
    assert (identification.photo_tip is not None) == (identification.status == "no_plant")
    if identification.status == "identified" and identification.poisonous_candidates:
        assert identification.candidates[0].name in ("castor", "oleander")
