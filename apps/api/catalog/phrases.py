"""The schema of `data/phrases.yaml`: the fixed text that rendering adds to every monograph."""

from typing import Literal

from catalog.schema import (
    Evidence,
    InteractionEffect,
    Route,
    Statement,
    StrictModel,
    Text,
    Toxicity,
)


class Phrases(StrictModel):
    """A phrase can hold `{placeholders}`, which must be the same in every language."""

    labelled_text: Text
    toxicity: dict[Toxicity, Text]
    evidence: dict[Evidence, Text]
    routes: dict[Route, Text]
    contraindication_levels: dict[Literal["contraindicated", "caution"], Text]
    interaction_effects: dict[InteractionEffect, Text]
    children_under_age: Text
    topics_not_documented: Text
    interactions_documented: Text
    interactions_not_documented: Text
    uses_not_documented: Text
    record_not_advice: Text
    needs_treatment: Text
    preparation_not_documented: Text
    dose_not_documented: Text
    species_required: Text
    adults_only: Text
    first_aid: list[Statement]
