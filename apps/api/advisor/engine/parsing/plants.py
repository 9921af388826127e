"""Resolves the plant names of a message to monographs."""

from dataclasses import dataclass

from advisor.engine.parsing.catalog_names import PLANT
from advisor.engine.parsing.dictionary import SWAHILI_VERB
from advisor.engine.parsing.message import TaggedMessage
from advisor.engine.parsing.scope import OTHER_PLANT
from catalog.loader import Catalog
from catalog.schema import Monograph
from core.languages import LANGUAGES
from core.text import normalize_text


@dataclass(frozen=True)
class NamedPlants:
    plants: tuple[Monograph, ...] = ()
    # The species that share a name, when the message does not say which one it means.
    candidates: tuple[Monograph, ...] = ()


def resolve_plant_names(
    catalog: Catalog, message: TaggedMessage, thread_plant: Monograph | None = None
) -> NamedPlants:
    """A name that `thread_plant` shares with other species means `thread_plant`."""
    choices = []
    for mention in message.list_mentions(PLANT):
        name = " ".join(message.tokens[mention.start : mention.end])
        monographs = [catalog.monographs[key] for key in mention.keys]
        if thread_plant and thread_plant.plant_id in mention.keys:
            choices.append([thread_plant])
        else:
            choices.append(_narrow_shared_name(catalog, monographs, name))
    # When every species of a name is poisonous, the warning matters more than asking which.
    plants = {
        plant.plant_id: plant
        for choice in choices
        if len(choice) == 1 or all(plant.toxicity == "poisonous" for plant in choice)
        for plant in choice
    }
    # "Wild sage (Lippia javanica)" is not ambiguous.
    unresolved = (
        choice for choice in choices if all(item.plant_id not in plants for item in choice)
    )
    return NamedPlants(tuple(plants.values()), tuple(next(unresolved, ())))


def names_unknown_plant(message: TaggedMessage) -> bool:
    """True when the only plant named is outside the catalog, or may be an unknown word."""
    if message.has_concept(PLANT):
        return False
    name_indexes = {mention.end for mention in message.list_mentions("before_name")}
    if not message.has_concept("anaphora"):
        name_indexes.add(0)
    return message.has_concept(OTHER_PLANT) or any(
        token in message.unknown_words and not SWAHILI_VERB.fullmatch(token)
        for index, token in enumerate(message.tokens)
        if index in name_indexes
    )


def _narrow_shared_name(
    catalog: Catalog, monographs: list[Monograph], name: str
) -> list[Monograph]:
    for genus in monographs:
        species = catalog.list_species(genus)
        if species and all(other is genus or other in species for other in monographs):
            return species if len(species) == 1 else [genus]
    if any(monograph.toxicity == "poisonous" for monograph in monographs):
        return monographs
    # "Ndimu" is the lime in Swahili, although it is the lemon in another language.
    return [plant for plant in monographs if name in _list_supported_names(plant)] or monographs


def _list_supported_names(plant: Monograph) -> list[str]:
    return [normalize_text(name) for tag in LANGUAGES for name in plant.local_names.get(tag, {})]
