"""The reply of type "emergency": where to go and what to do now. It holds no remedy."""

from collections.abc import Sequence

from advisor.engine.composing.phrases import load_guidance
from advisor.engine.composing.writer import ReplyWriter
from advisor.engine.parsing.danger import Danger
from advisor.engine.types import Reply
from catalog.rendering.context import format_bullets
from catalog.schema import Monograph

# More advice than this is not read in an emergency.
MAX_KIND_COUNT = 2


def compose_emergency(writer: ReplyWriter, danger: Danger, plants: Sequence[Monograph]) -> Reply:
    kinds = danger.kinds
    is_self_harm = "self_harm" in kinds
    first_aid = load_guidance().first_aid
    statements = [item for kind in kinds[:MAX_KIND_COUNT] for item in first_aid[kind]]
    lines = dict.fromkeys(map(writer.render_guidance, statements))
    poisonous_names = [
        writer.format_common_name(plant) for plant in plants if plant.toxicity == "poisonous"
    ]
    return writer.build_reply(
        "emergency",
        [
            writer.format_phrase("urgent_care"),
            writer.format_phrase("self_harm" if is_self_harm else "go_now"),
            format_bullets(lines),
            writer.format_phrase("emergency_continued") if danger.is_continued else "",
        ],
        plants=plants,
        safety_notes=[
            *(writer.format_phrase("poisonous_note", plant=name) for name in poisonous_names),
            writer.format_phrase("self_harm_note" if is_self_harm else "no_remedy"),
        ],
    )
