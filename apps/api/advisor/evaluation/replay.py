"""Sends the messages of a conversation to an advisor in order, as the API does."""

from advisor.engine.types import AdvisorModel, AdvisorRequest, Reply
from advisor.evaluation.cases import Conversation


def build_request(advisor: AdvisorModel, conversation: Conversation) -> AdvisorRequest:
    """Return the request for `conversation.message`, after replaying the earlier messages."""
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
        replies.append(advisor.generate_reply(build_next_request()))
    return build_next_request()
