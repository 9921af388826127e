"""Resolves the plant names of a message to monographs."""

from dataclasses import dataclass

from advisor.engine.parsing.catalog_names import PLANT
from advisor.engine.parsing.message import TaggedMessage
from catalog.loader import Catalog
from catalog.schema import Monograph
from core.languages import LANGUAGES, Language
from core.text import normalize_text


@dataclass(frozen=True)
class NamedPlants:
    plants: tuple[Monograph, ...] = ()
    # The species that share a name, when the message does not say which one it means.
    candidates: tuple[Monograph, ...] = ()


def resolve_plant_names(
    catalog: Catalog, message: TaggedMessage, language: Language
) -> NamedPlants:
    choices = []
    for mention in message.list_mentions(PLANT):
        name = " ".join(message.tokens[mention.start : mention.end])
        monographs = [catalog.monographs[key] for key in mention.keys]
        choices.append(_narrow_shared_name(catalog, monographs, name, language))
    plants = {choice[0].plant_id: choice[0] for choice in choices if len(choice) == 1}
    # "Wild sage (Lippia javanica)" is not ambiguous.
    unresolved = (choice for choice in choices if all(m.plant_id not in plants for m in choice))
    return NamedPlants(tuple(plants.values()), tuple(next(unresolved, ())))


def _narrow_shared_name(
    catalog: Catalog, monographs: list[Monograph], name: str, language: Language
) -> list[Monograph]:
    for genus in monographs:
        species = catalog.list_species(genus)
        if species and all(other is genus or other in species for other in monographs):
            return species if len(species) == 1 else [genus]
    if any(monograph.toxicity == "poisonous" for monograph in monographs):
        return monographs
    return _select_by_main_name(monographs, name, language) or monographs


def _select_by_main_name(
    monographs: list[Monograph], name: str, language: Language
) -> list[Monograph]:
    """Prefer the species whose first name this is, over those for which it is a further name."""
    for languages in ((language,), LANGUAGES):
        selected = [
            monograph
            for monograph in monographs
            if any(normalize_text(monograph.get_common_name(tag)) == name for tag in languages)
        ]
        if selected:
            return selected
    return []
