"""The vocabulary terms that the app's complaint filter and medicine check show."""

from typing import Any

from catalog.loader import Catalog
from catalog.rendering.context import capitalize_first_letter
from catalog.rendering.uses import list_offered_conditions
from catalog.vocabulary import Term
from core.languages import Language


def render_conditions(catalog: Catalog, language: Language) -> list[dict[str, Any]]:
    """Return the conditions for which at least one plant may be offered."""
    offered_keys = {
        key
        for monograph in catalog.monographs.values()
        for key in list_offered_conditions(catalog, monograph)
    }
    return [
        _render_term(key, condition, condition.synonyms.get_words(language), language)
        for key, condition in catalog.vocabulary.conditions.items()
        if key in offered_keys
    ]


def render_drug_classes(catalog: Catalog, language: Language) -> list[dict[str, Any]]:
    return [
        _render_term(key, drug_class, drug_class.list_medicines(language), language)
        for key, drug_class in catalog.vocabulary.drug_classes.items()
    ]


def _render_term(key: str, term: Term, synonyms: list[str], language: Language) -> dict[str, Any]:
    label = capitalize_first_letter(term.label.get_translation(language))
    return {"id": key, "label": label, "synonyms": synonyms}
