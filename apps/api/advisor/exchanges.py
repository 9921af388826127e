"""Reads a thread into an advisor request, and stores a question with its reply."""

import re
from dataclasses import asdict, dataclass
from itertools import chain
from typing import cast
from uuid import UUID

from django.contrib.postgres.aggregates import JSONBAgg
from django.shortcuts import get_object_or_404
from django.utils.text import Truncator

from advisor.engine.types import AdvisorRequest
from advisor.models import MAX_TITLE_LENGTH, Message, MessageRole, Thread
from advisor.replies import IllustratedReply
from core.languages import Language
from scans.services import find_last_identified_plant
from users.models import Profile

# French puts a no-break space before a question mark.
BREAKING_WHITESPACE = re.compile(r"[^\S\u00a0\u202f]+")


@dataclass(frozen=True)
class Exchange:
    question: Message
    reply: Message


def build_request(thread: Thread, text: str) -> AdvisorRequest:
    """Collect all that a model may use: the thread, the language and the last identified plant."""
    messages = thread.messages.order_by("created_at")
    questions = messages.filter(role=MessageRole.USER).values_list("text", flat=True)
    # Two arrays decode much faster than two JSON values for each row.
    replies = messages.filter(role=MessageRole.ASSISTANT).aggregate(
        plants=JSONBAgg("scientific_names", order_by="created_at", default=[]),
        follow_ups=JSONBAgg("follow_ups", distinct=True, default=[]),
    )
    return AdvisorRequest(
        language=cast(Language, thread.profile.language),
        message=text,
        # The slice leaves out an exchange that was stored after `replies` was read.
        previous_messages=list(questions[: len(replies["plants"])]),
        previous_reply_plants=replies["plants"],
        thread_plant=thread.plant_name or None,
        last_scanned_plant=find_last_identified_plant(thread.profile),
        offered_follow_ups=list(set(chain.from_iterable(replies["follow_ups"]))),
    )


def find_exchange(profile: Profile, idempotency_key: UUID) -> Exchange | None:
    messages = profile.messages.filter(idempotency_key=idempotency_key).select_related("thread")
    messages_by_role = {message.role: message for message in messages}
    if not messages_by_role:
        return None
    return Exchange(messages_by_role[MessageRole.USER], messages_by_role[MessageRole.ASSISTANT])


def store_exchange(
    thread_id: UUID, idempotency_key: UUID, request: AdvisorRequest, illustrated: IllustratedReply
) -> Exchange:
    """Store both messages. The caller holds the usage lock, so exchanges do not interleave."""
    # The thread may have been renamed or deleted while the reply was generated.
    thread = get_object_or_404(Thread.objects.select_for_update(), id=thread_id)
    shared_fields = {
        "profile_id": thread.profile_id,
        "idempotency_key": idempotency_key,
        "language": request.language,
    }
    question = thread.messages.create(role=MessageRole.USER, text=request.message, **shared_fields)
    reply = thread.messages.create(
        role=MessageRole.ASSISTANT,
        text=illustrated.reply.text,
        reply_type=illustrated.reply.reply_type,
        scientific_names=illustrated.reply.scientific_names,
        safety_notes=illustrated.reply.safety_notes,
        follow_ups=illustrated.reply.follow_ups,
        sources=[asdict(source) for source in illustrated.reply.sources],
        reference_photos=illustrated.reference_photos,
        counts_as_query=illustrated.reply.counts_as_query,
        **shared_fields,
    )
    thread.title = thread.title or build_title(request.message)
    thread.last_question = request.message
    thread.updated_at = reply.created_at
    thread.save(update_fields=["title", "last_question", "updated_at"])
    return Exchange(question, reply)


def build_title(first_question: str) -> str:
    line = BREAKING_WHITESPACE.sub(" ", first_question.strip())
    # Truncator does not count combining accents, which the column's length does.
    return Truncator(line).chars(MAX_TITLE_LENGTH)[:MAX_TITLE_LENGTH]
