"""The interface between the server and an advisor model."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Literal, Protocol

from core.languages import Language

ReplyType = Literal["emergency", "dose_refusal", "referral", "answer", "clarification"]
Topic = Literal["uses", "preparation", "dosage", "safety", "interaction", "appearance", "remedy"]

MAX_FOLLOW_UP_COUNT = 3


@dataclass(frozen=True, kw_only=True)
class AdvisorRequest:
    """A message and everything that a model may know about its author."""

    language: Language
    message: str
    # Every earlier user message of the thread, oldest first.
    previous_messages: Sequence[str] = ()
    # `Reply.scientific_names` of the reply to each of `previous_messages`. Empty when the replies
    # are unknown; plants are then resolved from the messages alone.
    previous_reply_plants: Sequence[Sequence[str]] = ()
    # Scientific name of the plant that the thread is attached to.
    thread_plant: str | None = None
    # Scientific name from the profile's latest identified scan.
    last_scanned_plant: str | None = None
    # Every follow-up of the thread's earlier replies.
    offered_follow_ups: Sequence[str] = ()


@dataclass(frozen=True)
class ReplySource:
    """A cited work. Texts refer to it by `number`, as in `[2]`."""

    number: int
    short_name: str
    citation: str
    url: str | None


@dataclass(frozen=True, kw_only=True)
class Reply:
    reply_type: ReplyType
    # Markdown: paragraphs, bullets, bold, italics and source numbers. Never holds user input.
    text: str
    # Set only when `reply_type` is "answer".
    topic: Topic | None = None
    scientific_names: tuple[str, ...] = ()
    # Plain text with source numbers.
    safety_notes: tuple[str, ...] = ()
    follow_ups: tuple[str, ...] = ()
    sources: tuple[ReplySource, ...] = ()

    @property
    def counts_as_query(self) -> bool:
        return self.reply_type not in ("emergency", "clarification")


class AdvisorModel(Protocol):
    def generate_reply(self, request: AdvisorRequest) -> Reply: ...
