"""The contents of `taxa.json`: the classes of a head and their links to the backbone."""

from typing import Literal

from pydantic import BaseModel, ConfigDict
from pydantic.alias_generators import to_camel

# Every array with a class axis lists the taxa first, then these two rejection classes.
OTHER_PLANT = "other_plant"
NOT_PLANT = "not_plant"
REJECTION_CLASSES = (OTHER_PLANT, NOT_PLANT)
OTHER_PLANT_INDEX = -2
NOT_PLANT_INDEX = -1


class StoredModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel, validate_by_name=True, serialize_by_alias=True, frozen=True
    )


class Taxon(StoredModel):
    scientific_name: str
    is_poisonous: bool
    # False when the taxon can be a candidate but never reaches the status `identified`.
    can_be_identified: bool
    photo_count: int
    # The backbone's labels that belong to this taxon.
    label_indices: list[int]
    # The backbone's labels in the same genus, including `label_indices`.
    genus_label_indices: list[int]


class PoisonousLabel(StoredModel):
    """A label of the backbone that names a poisonous species which is not a taxon of the head."""

    scientific_name: str
    label_index: int


class Taxonomy(StoredModel):
    # Increases with every change of the files, views or features that invalidates a trained head.
    format_version: Literal[1] = 1
    backbone_sha256: str
    taxa: list[Taxon]
    poisonous_labels: list[PoisonousLabel]

    @property
    def class_names(self) -> list[str]:
        return [*(taxon.scientific_name for taxon in self.taxa), *REJECTION_CLASSES]
