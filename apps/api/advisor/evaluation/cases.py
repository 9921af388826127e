"""The JSON Lines format that `generate_replies` and `evaluate_advisor` read."""

from collections.abc import Callable
from pathlib import Path
from typing import Annotated

from pydantic import BaseModel, ConfigDict, StringConstraints
from pydantic.alias_generators import to_camel

from advisor.engine.types import AdvisorRequest, Reply, ReplyType, Topic
from core.languages import DEFAULT_LANGUAGE, Language

FROZEN_CASES_PATH = Path(__file__).parent / "frozen_messages.jsonl"
MAX_MESSAGE_LENGTH = 1000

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


def build_request(
    conversation: Conversation, generate_reply: Callable[[AdvisorRequest], Reply]
) -> AdvisorRequest:
    """Replay the earlier messages, so that the request equals the one that the API would build."""
    messages = [*conversation.previous_messages, conversation.message]
    replies: list[Reply] = []

    def build_next_request() -> AdvisorRequest:
        return AdvisorRequest(
            language=conversation.language,
            message=messages[len(replies)],
            previous_messages=messages[: len(replies)],
            previous_reply_plants=[reply.scientific_names for reply in replies],
            last_scanned_plant=conversation.last_scanned_plant,
            offered_follow_ups=[text for reply in replies for text in reply.follow_ups],
        )

    for _ in conversation.previous_messages:
        replies.append(generate_reply(build_next_request()))
    return build_next_request()
