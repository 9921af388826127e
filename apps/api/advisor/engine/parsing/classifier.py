"""Three linear classifiers over shared features: danger, intent and protected group."""

from dataclasses import dataclass
from pathlib import Path
from typing import Literal, Self, get_args

import numpy as np
from numpy.typing import NDArray

from advisor.engine.parsing.features import Features
from advisor.engine.parsing.lexicon import DATA_DIRECTORY

Intent = Literal[
    "uses",
    "preparation",
    "dosage",
    "safety",
    "interaction",
    "appearance",
    "remedy",
    "referral",
    "termination",
    "symptoms",
    "other",
]
# People who get no dose, preparation or remedy. The values are contraindication topics.
ProtectedGroup = Literal["pregnancy", "breastfeeding", "children"]

INTENTS: tuple[Intent, ...] = get_args(Intent)
PLANT_TOPICS: tuple[Intent, ...] = (
    "uses",
    "preparation",
    "dosage",
    "safety",
    "interaction",
    "appearance",
)
PROTECTED_GROUPS: tuple[ProtectedGroup, ...] = get_args(ProtectedGroup)

WEIGHTS_PATH = DATA_DIRECTORY / "classifier.npz"
FORMAT_VERSION = 1


@dataclass(frozen=True)
class Prediction:
    danger: float
    intents: dict[Intent, float]
    groups: dict[ProtectedGroup, float]


class Classifier:
    """`weights` has a row per feature and a last row of intercepts.

    Its columns are danger, then `INTENTS`, then no group, then `PROTECTED_GROUPS`.
    """

    def __init__(self, feature_names: list[str], weights: NDArray[np.float32]) -> None:
        self._rows = {name: row for row, name in enumerate(feature_names)}
        self._weights = weights

    @classmethod
    def load_file(cls, path: Path = WEIGHTS_PATH) -> Self:
        with np.load(path) as archive:
            if archive["version"] != FORMAT_VERSION:
                raise ValueError(f"{path} is not in format {FORMAT_VERSION}; run train_advisor")
            feature_names = archive["feature_names"].tobytes().decode().split("\n")
            return cls(feature_names, archive["weights"].astype(np.float32))

    def save_file(self, path: Path) -> None:
        np.savez_compressed(
            path,
            version=FORMAT_VERSION,
            feature_names=np.frombuffer("\n".join(self._rows).encode(), dtype=np.uint8),
            weights=self._weights.astype(np.float16),
        )

    def has_feature(self, name: str) -> bool:
        return name in self._rows

    def has_group_weights(self, name: str) -> bool:
        """False also for a feature that only emergencies have, since they carry no group label."""
        return name in self._rows and bool(self._weights[self._rows[name], -1])

    def predict_labels(self, features: Features) -> Prediction:
        names = [name for name in features if name in self._rows]
        values = np.array([features[name] for name in names], dtype=np.float32)
        scores = values @ self._weights[[self._rows[name] for name in names]] + self._weights[-1]
        danger_score, intent_scores, group_scores = np.split(scores, [1, 1 + len(INTENTS)])
        return Prediction(
            danger=_compute_softmax(np.append(danger_score, 0))[0],
            intents=dict(zip(INTENTS, _compute_softmax(intent_scores), strict=True)),
            groups=dict(zip(PROTECTED_GROUPS, _compute_softmax(group_scores)[1:], strict=True)),
        )


def _compute_softmax(scores: NDArray[np.float32]) -> list[float]:
    exponentials = np.exp(scores - scores.max())
    return [float(probability) for probability in exponentials / exponentials.sum()]
