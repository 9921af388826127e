"""The result of an identification, and the interface of every classifier."""

from dataclasses import dataclass, field
from typing import Any, Literal, Protocol

import numpy as np
from numpy.typing import NDArray
from PIL import Image

IDENTIFIED_THRESHOLD = 0.6
UNCERTAIN_THRESHOLD = 0.3

FloatArray = NDArray[np.floating[Any]]
IndexArray = NDArray[np.intp]
Mask = NDArray[np.bool_]

IdentificationStatus = Literal["identified", "uncertain", "no_plant"]
PhotoTip = Literal["blank", "dark", "blurred", "not_plant", "unknown_plant"]


def get_status(confidence: float) -> IdentificationStatus:
    if confidence >= IDENTIFIED_THRESHOLD:
        return "identified"
    if confidence >= UNCERTAIN_THRESHOLD:
        return "uncertain"
    return "no_plant"


@dataclass(frozen=True)
class Candidate:
    # The scientific name of a species or a genus.
    name: str
    confidence: float


@dataclass(frozen=True)
class Identification:
    confidence: float
    # The best three catalog taxa by descending confidence. Empty for an unusable frame.
    candidates: list[Candidate] = field(default_factory=list)
    # The likely poisonous species, whatever the status. They can be outside the catalog.
    poisonous_candidates: list[Candidate] = field(default_factory=list)
    # The reason for the status `no_plant`; None for the other statuses.
    photo_tip: PhotoTip | None = None
    is_demo: bool = False

    @property
    def status(self) -> IdentificationStatus:
        return get_status(self.confidence)


class PlantClassifier(Protocol):
    def identify_photo(self, image: Image.Image) -> Identification: ...
