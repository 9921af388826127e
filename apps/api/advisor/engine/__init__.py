"""The advisor: parse a message, apply the guardrails, retrieve facts and compose a reply."""

from advisor.engine.model import CatalogModel
from advisor.engine.parsing.parser import get_parser
from advisor.engine.types import AdvisorModel
from catalog.loader import get_catalog


def create_model() -> AdvisorModel:
    return CatalogModel(get_parser(get_catalog()))
