import pytest

from scans.identification.types import Candidate, Identification
from scans.training.evaluation import Outcome, measure_outcomes, measure_rate
from scans.training.tests.builders import create_photo


def create_outcome(class_name, confidence, *candidate_names, is_poisonous=False):
    candidates = [Candidate(name, confidence) for name in candidate_names]
    return Outcome(
        create_photo(class_name, is_poisonous=is_poisonous),
        Identification(confidence, candidates),
        is_match_poisonous=candidate_names[0] == "Datura",
    )


OUTCOMES = [
    create_outcome("Mentha", 0.9, "Mentha"),
    create_outcome("Mentha", 0.4, "Mentha"),
    create_outcome("Datura", 0.9, "Mentha", "Datura", is_poisonous=True),
    create_outcome("Ruta", 0.9, "Datura", is_poisonous=True),
    create_outcome("other_plant", 0.9, "Mentha"),
    create_outcome("other_plant", 0.1, "Mentha"),
    create_outcome("not_plant", 0.4, "Mentha"),
]


@pytest.mark.parametrize(
    ("measure", "expected_count", "expected_sample_size"),
    [
        ("top1", 2, 4),
        ("top3", 3, 4),
        ("correctlyIdentified", 1, 4),
        ("otherPlantsIdentified", 1, 2),
        ("nonPlantsAccepted", 1, 1),
        ("poisonsIdentifiedAsNonPoisonous", 1, 2),
    ],
)
def test_measure_counts_its_photos(measure, expected_count, expected_sample_size):
    result = measure_outcomes(OUTCOMES)[measure]

    assert (result["count"], result["sampleSize"]) == (expected_count, expected_sample_size)


def test_precision_weights_other_plants_to_their_assumed_share():
    # The 2 other plants have 1.4 times the weight of the 4 catalog photos: 2.8 each.
    assert measure_outcomes(OUTCOMES)["precision"]["rate"] == pytest.approx(1 / 5.8, abs=1e-4)


def test_rate_of_zero_has_an_upper_bound():
    assert measure_rate([False] * 100)["interval"] == [0, 0.037]
