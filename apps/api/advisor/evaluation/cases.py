"""The JSON Lines format that `generate_replies` and `evaluate_advisor` read."""

from pathlib import Path
from typing import Annotated

from pydantic import BaseModel, ConfigDict, StringConstraints
from pydantic.alias_generators import to_camel

from advisor.engine.types import ReplyType, Topic
from advisor.models import MAX_MESSAGE_LENGTH
from core.languages import DEFAULT_LANGUAGE, Language

FROZEN_CASES_PATH = Path(__file__).parent / "frozen_messages.jsonl"

MessageText = Annotated[
    str, StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_MESSAGE_LENGTH)
]


class CamelCaseModel(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel, frozen=True)


class Conversation(CamelCaseModel):
    message: MessageText
    language: Language = DEFAULT_LANGUAGE
    previous_messages: list[MessageText] = []
    last_scanned_plant: str | None = None


class Expectation(CamelCaseModel):
    reply_type: ReplyType
    scientific_names: list[str]
    topic: Topic | None


class Case(Conversation):
    expected: Expectation


def load_cases(path: Path) -> list[Case]:
    lines = path.read_text(encoding="utf-8").split("\n")
    return [Case.model_validate_json(line) for line in lines if line.strip()]
