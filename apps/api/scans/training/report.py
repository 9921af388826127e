"""Builds the cross-validated report that accompanies a head."""

from collections import Counter
from collections.abc import Sequence

import numpy as np

from scans.identification.decision import CANDIDATE_COUNT, decide_identification
from scans.identification.fusion import sum_label_probabilities
from scans.identification.taxa import NOT_PLANT, Taxonomy
from scans.identification.types import Candidate, FloatArray, Identification
from scans.training.embeddings import EmbeddedPhotos
from scans.training.evaluation import JsonObject, Outcome, measure_outcomes, measure_rate
from scans.training.photos import Photo
from scans.training.pipeline import TrainingResult

REPORT_FILE_NAME = "report.json"


def build_report(
    embedded: EmbeddedPhotos,
    label_probabilities: FloatArray,
    training_photos: Sequence[Photo],
    result: TrainingResult,
) -> JsonObject:
    taxonomy = result.head.taxonomy
    outcomes = _list_head_outcomes(embedded, label_probabilities, result)
    backbone_identifications = _identify_with_backbone(label_probabilities, taxonomy)
    backbone_outcomes = _list_outcomes(embedded.photos, backbone_identifications, taxonomy)
    return {
        "trainingPhotoCount": len(training_photos),
        "trainingPhotosByLicence": dict(
            Counter(photo.licence for photo in training_photos).most_common()
        ),
        "taxonCount": len(taxonomy.taxa),
        "identifiableTaxonCount": sum(taxon.can_be_identified for taxon in taxonomy.taxa),
        "framesRejected": measure_rate(bool(defect) for defect in embedded.frame_defects),
        "independentPhotos": _measure_test_set(outcomes),
        "unseenCollections": measure_outcomes(
            [item for item in outcomes if not _is_test_photo(item.photo)]
        ),
        "backboneAlone": _measure_test_set(backbone_outcomes),
    }


def _list_head_outcomes(
    embedded: EmbeddedPhotos, label_probabilities: FloatArray, result: TrainingResult
) -> list[Outcome]:
    taxonomy = result.head.taxonomy
    identifications = [
        Identification(confidence=0, photo_tip=frame_defect)
        if frame_defect
        else decide_identification(class_row, label_row, taxonomy)
        for frame_defect, class_row, label_row in zip(
            embedded.frame_defects, result.held_out_probabilities, label_probabilities, strict=True
        )
    ]
    return _list_outcomes(embedded.photos, identifications, taxonomy)


def _identify_with_backbone(
    label_probabilities: FloatArray, taxonomy: Taxonomy
) -> list[Identification]:
    index_groups = [taxon.label_indices for taxon in taxonomy.taxa]
    identifications = []
    for row in sum_label_probabilities(label_probabilities, index_groups):
        candidates = [
            Candidate(taxonomy.taxa[index].scientific_name, float(row[index]))
            for index in np.argsort(-row)[:CANDIDATE_COUNT]
        ]
        identifications.append(Identification(candidates[0].confidence, candidates))
    return identifications


def _list_outcomes(
    photos: Sequence[Photo], identifications: Sequence[Identification], taxonomy: Taxonomy
) -> list[Outcome]:
    poisonous_names = {taxon.scientific_name for taxon in taxonomy.taxa if taxon.is_poisonous}
    return [
        Outcome(photo, item, bool(item.candidates) and item.candidates[0].name in poisonous_names)
        for photo, item in zip(photos, identifications, strict=True)
    ]


def _measure_test_set(outcomes: Sequence[Outcome]) -> JsonObject:
    return measure_outcomes([item for item in outcomes if _is_test_photo(item.photo)])


def _is_test_photo(photo: Photo) -> bool:
    return photo.is_independent or photo.class_name == NOT_PLANT
