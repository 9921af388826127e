"""The schema of a monograph file. `docs/catalog.md` explains each field to its authors."""

from collections.abc import Sequence
from datetime import date
from typing import Annotated, Literal

from pydantic import BaseModel, ConfigDict, Field, StringConstraints

from core.languages import Language

NonEmptyString = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1)]
Toxicity = Literal["poisonous", "caution", "low_risk", "not_documented"]
Route = Literal["internal", "external", "mouth_rinse", "inhaled", "not_recorded"]
Region = Literal["north", "west", "central", "east", "southern"]
# Ordered from the strongest evidence to the weakest.
Evidence = Literal["clinical_data", "small_studies", "official_monograph", "traditional"]
InteractionEffect = Literal["interaction", "possible_interaction", "no_effect_found"]

# Maps a source identifier to the page, section or record within that source.
Citations = Annotated[dict[str, NonEmptyString], Field(min_length=1)]

# Takes the position of a source identifier for a local name that no source confirms.
UNVERIFIED = "unverified"


class StrictModel(BaseModel):
    model_config = ConfigDict(extra="forbid", frozen=True)


class Text(StrictModel):
    """One text in every supported language."""

    en: NonEmptyString
    fr: NonEmptyString
    sw: NonEmptyString
    pt: NonEmptyString

    def get_translation(self, language: Language) -> str:
        translation: str = getattr(self, language)
        return translation


class Source(StrictModel):
    short_name: NonEmptyString
    citation: NonEmptyString
    url: NonEmptyString | None = None


class Statement(StrictModel):
    """A health statement with the sources that support it."""

    text: Text
    sources: Citations


class Use(Statement):
    conditions: Annotated[list[str], Field(min_length=1)]
    parts: list[str] = []
    evidence: Evidence


class Preparation(Statement):
    conditions: list[str] = []
    part: str
    method: str
    route: Route


class Dose(Statement):
    conditions: list[str] = []
    part: str
    route: Route


class Interaction(Statement):
    drug_class: str
    effect: InteractionEffect


class Contraindication(StrictModel):
    topic: str
    level: Literal["contraindicated", "caution"]
    under_age_years: int | None = None
    note: Text | None = None
    sources: Citations


class SimilarSpecies(StrictModel):
    scientific_name: NonEmptyString
    difference: Text


class Review(StrictModel):
    status: Literal["model_written", "clinically_reviewed"]
    reviewer: NonEmptyString | None = None
    reviewed_on: date | None = None


class Monograph(StrictModel):
    scientific_name: NonEmptyString
    rank: Literal["species", "genus"] = "species"
    family: NonEmptyString
    synonyms: list[NonEmptyString] = []
    regions: list[Region] = []
    # Language tag -> name -> source identifier or UNVERIFIED. The first name is the display name.
    local_names: dict[str, dict[NonEmptyString, NonEmptyString]]
    summary: Text
    features: Text
    similar_species: list[SimilarSpecies] = []
    toxicity: Toxicity
    safety_assessment: Statement | None = None
    hazards: list[Statement] = []
    uses: list[Use] = []
    preparations: list[Preparation] = []
    doses: list[Dose] = []
    contraindications: list[Contraindication] = []
    interactions: list[Interaction] = []
    # Works about this taxon alone. Works that several monographs cite are in `sources.yaml`.
    literature: dict[str, Source] = {}
    review: Review

    @property
    def plant_id(self) -> str:
        """The file name without its extension, such as `azadirachta-indica`."""
        return self.scientific_name.lower().replace(" ", "-")

    def get_common_name(self, language: Language) -> str:
        """Return the first local name in `language`, or the scientific name when it has none."""
        return next(iter(self.local_names.get(language, {})), self.scientific_name)

    def list_citations(self) -> list[tuple[str, dict[str, str]]]:
        """Return the field path and the citations of every health statement, safety data first."""
        statements_by_field: dict[str, Sequence[Statement | Contraindication]] = {
            "safety_assessment": [self.safety_assessment] if self.safety_assessment else [],
            "hazards": self.hazards,
            "contraindications": self.contraindications,
            "interactions": self.interactions,
            "uses": self.uses,
            "preparations": self.preparations,
            "doses": self.doses,
        }
        return [
            (f"{field}.{index}", statement.sources)
            for field, statements in statements_by_field.items()
            for index, statement in enumerate(statements)
        ]
