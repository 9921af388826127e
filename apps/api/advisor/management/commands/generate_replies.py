import json
import sys
from typing import Any

from django.core.management.base import BaseCommand, CommandError
from pydantic import ValidationError

from advisor.evaluation.cases import Conversation
from advisor.evaluation.replay import build_request
from advisor.replies import generate_reply, load_advisor


class Command(BaseCommand):
    help = (
        "Read JSON lines of language, previousMessages, lastScannedPlant and message from "
        "standard input, and print the reply to each as one JSON line."
    )
    stealth_options = ("stdin",)

    def handle(self, *args: Any, **options: Any) -> None:
        failure_count = 0
        for line in options.get("stdin") or sys.stdin:
            if not line.strip():
                continue
            try:
                output = answer_conversation(Conversation.model_validate_json(line))
            except ValidationError as error:
                failure_count += 1
                output = {"error": describe_error(error)}
            self.stdout.write(json.dumps(output, ensure_ascii=False))
        if failure_count:
            raise CommandError(f"{failure_count} input lines were invalid.")


def answer_conversation(conversation: Conversation) -> dict[str, Any]:
    result = generate_reply(build_request(load_advisor(), conversation))
    reply = result.reply
    return {
        "replyType": reply.reply_type,
        "topic": reply.topic,
        "scientificNames": reply.scientific_names,
        "text": reply.text,
        "safetyNotes": reply.safety_notes,
        "followUps": reply.follow_ups,
        "imageUrls": [photo["url"] for photo in result.reference_photos],
        "sources": [
            {
                "number": source.number,
                "shortName": source.short_name,
                "citation": source.citation,
                "url": source.url,
            }
            for source in reply.sources
        ],
    }


def describe_error(error: ValidationError) -> str:
    return "; ".join(
        f"{'.'.join(map(str, detail['loc'])) or 'line'}: {detail['msg']}"
        for detail in error.errors()
    )
