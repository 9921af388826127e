"""Checks the doses and citations of a reply against the catalog."""

import re
from functools import cache

from advisor.engine.composing.phrases import load_guidance
from advisor.engine.types import Reply
from catalog.loader import Catalog
from catalog.schema import Monograph
from core.languages import Language

UNITS = (
    r"m?g|ml|gram\w*|cups?|tasses?|ch[aá]venas?|\w*spoons?|cuill\w+|colher\w*|drops|gouttes|gotas"
)
# Swahili puts the unit before the number.
SWAHILI_UNITS = r"gramu|miligramu|mililita|[kv]ikombe|[kv]ijiko|matone"
AMOUNT = re.compile(rf"\d[\d.,]*\s?(?:{UNITS})\b|\b(?:{SWAHILI_UNITS}) \d+")
CITATION_MARKER = re.compile(r"\[(\d+)\]")


def has_instruction(catalog: Catalog, reply: Reply, language: Language) -> bool:
    """True when `reply` holds an amount, or any preparation or dose of the catalog."""
    text = _join_texts(reply)
    return AMOUNT.search(text) is not None or any(
        item.text.get_translation(language) in text
        for monograph in catalog.monographs.values()
        for item in (*monograph.preparations, *monograph.doses)
    )


def is_grounded(catalog: Catalog, reply: Reply) -> bool:
    """True when every amount is in a monograph of the reply, and every citation is a known work."""
    text = _join_texts(reply)
    monographs: list[Monograph] = list(
        filter(None, map(catalog.find_monograph, reply.scientific_names))
    )
    monograph_text = " ".join(monograph.model_dump_json() for monograph in monographs)
    cited_numbers = set(map(int, CITATION_MARKER.findall(text)))
    return (
        all(amount in monograph_text for amount in AMOUNT.findall(text))
        and {source.citation for source in reply.sources} <= _collect_citations(catalog)
        and cited_numbers == {source.number for source in reply.sources}
    )


@cache
def _collect_citations(catalog: Catalog) -> set[str]:
    works = [
        *catalog.sources.values(),
        *load_guidance().sources.values(),
        *(work for item in catalog.monographs.values() for work in item.literature.values()),
    ]
    return {work.citation for work in works}


def _join_texts(reply: Reply) -> str:
    return "\n".join([reply.text, *reply.safety_notes])
