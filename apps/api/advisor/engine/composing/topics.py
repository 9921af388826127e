"""The text that answers each topic for one plant. Each function returns paragraphs."""

from collections.abc import Callable, Sequence
from typing import TypeVar

from advisor.engine import retrieval
from advisor.engine.composing.warnings import render_interactions, render_personal_warnings
from advisor.engine.composing.writer import ReplyWriter
from advisor.engine.parsing.catalog_names import COMPLAINT, DISEASE
from advisor.engine.parsing.question import Question
from advisor.engine.types import Topic
from catalog.rendering.context import RenderContext, format_bullets
from catalog.rendering.instructions import render_instruction
from catalog.rendering.plant import render_similar_species
from catalog.rendering.safety import render_exposure_advice, render_hazards, render_toxicity
from catalog.rendering.uses import render_use
from catalog.schema import Dose, Monograph, Preparation, Use

InstructionT = TypeVar("InstructionT", Preparation, Dose)

MAX_USE_COUNT = 4


def render_uses(writer: ReplyWriter, question: Question, plant: Monograph) -> list[str]:
    context, name = writer.create_context(plant), writer.format_plant(plant)
    asked = [*question.message.list_keys(COMPLAINT), *question.message.list_keys(DISEASE)]
    uses = retrieval.find_uses(plant, asked)
    if uses:
        matched = [key for key in asked if any(key in use.conditions for use in uses)]
        lead = writer.format_phrase("use_found", plant=name, terms=writer.join_conditions(matched))
    elif not plant.uses:
        return [f"{name}. {writer.translate_text(context.phrases.uses_not_documented)}"]
    else:
        uses = retrieval.sort_uses(plant.uses)[:MAX_USE_COUNT]
        key = "use_not_found" if asked else "uses"
        lead = writer.format_phrase(key, plant=name, terms=writer.join_conditions(asked))
    verdict = render_toxicity(context) if plant.toxicity == "poisonous" else ""
    return [verdict, lead, *_render_use_list(context, uses)]


def render_evidenced_use(context: RenderContext, use: Use) -> str:
    evidence = context.translate_text(context.phrases.evidence[use.evidence])
    return f"{context.render_statement(use)} ({evidence}.)"


def _render_use_list(context: RenderContext, uses: Sequence[Use]) -> list[str]:
    """An evidence level that every use shares is given once, below the list."""
    lines = format_bullets(render_use(context, use) for use in uses)
    if len(uses) == 1 or any(use.evidence != uses[0].evidence for use in uses):
        return [lines]
    evidence = context.translate_text(context.phrases.evidence[uses[0].evidence])
    return [lines.replace(f" ({evidence}.)", ""), f"{evidence}."]


def render_preparation(writer: ReplyWriter, question: Question, plant: Monograph) -> list[str]:
    preparations = _select_instructions(plant.preparations, question)
    missing = writer.translate_text(writer.catalog.phrases.preparation_not_documented)
    return _render_instructions(writer, question, plant, "preparation", preparations, missing)


def render_dosage(writer: ReplyWriter, question: Question, plant: Monograph) -> list[str]:
    doses = _select_instructions(plant.doses, question)
    missing = writer.translate_text(writer.catalog.phrases.dose_not_documented)
    return _render_instructions(writer, question, plant, "dosage", doses, missing)


def render_safety(writer: ReplyWriter, question: Question, plant: Monograph) -> list[str]:
    context = writer.create_context(plant)
    warnings = render_personal_warnings(writer, question, plant)
    verdict = render_toxicity(context)
    # The warning for the user's own situation comes before a verdict such as "low risk".
    first, *rest = [*warnings, verdict]
    return [
        f"{writer.format_plant(plant)}. {first}",
        *rest,
        format_bullets(render_hazards(context)),
        writer.format_phrase("after_exposure") if plant.toxicity == "poisonous" else "",
        render_exposure_advice(context),
    ]


def render_appearance(writer: ReplyWriter, question: Question, plant: Monograph) -> list[str]:
    context = writer.create_context(plant)
    lines = []
    for species in plant.similar_species:
        similar = render_similar_species(context, species)
        label = similar["commonName"] or similar["scientificName"]
        if similar["toxicity"] == "poisonous":
            label = writer.format_phrase("poisonous_name", plant=label)
        lines.append(context.format_labelled_text(label, similar["difference"]))
    return [
        f"{writer.format_plant(plant)}. {writer.translate_text(plant.features)}",
        writer.format_phrase("similar_species") if lines else "",
        format_bullets(lines),
        writer.format_phrase("confirm_identity"),
    ]


def _select_instructions(items: Sequence[InstructionT], question: Question) -> list[InstructionT]:
    asked = set(question.complaints)
    return [item for item in items if not asked.isdisjoint(item.conditions)] or list(items)


def _render_instructions(
    writer: ReplyWriter,
    question: Question,
    plant: Monograph,
    topic: Topic,
    items: Sequence[Preparation | Dose],
    missing_text: str,
) -> list[str]:
    context, name = writer.create_context(plant), writer.format_plant(plant)
    if plant.toxicity == "poisonous":
        return [f"{name}. {render_toxicity(context)}", writer.format_phrase("no_instructions")]
    if not items:
        return [f"{name}. {missing_text}"]
    return [
        *render_personal_warnings(writer, question, plant),
        _render_mismatch(writer, question, plant, items),
        writer.format_phrase(topic, plant=name),
        format_bullets(render_instruction(context, item) for item in items),
        writer.translate_text(context.phrases.adults_only),
    ]


def _render_mismatch(
    writer: ReplyWriter, question: Question, plant: Monograph, items: Sequence[Preparation | Dose]
) -> str:
    """Say so when `items` are not for the complaint that the message names."""
    asked = question.message.list_keys(COMPLAINT)
    if not asked or any(key in item.conditions for item in items for key in asked):
        return ""
    key = "no_specific_instruction" if retrieval.find_uses(plant, asked) else "no_record"
    name, terms = writer.format_plant(plant), writer.join_conditions(asked)
    return writer.format_phrase(key, plant=name, terms=terms)


TopicRenderer = Callable[[ReplyWriter, Question, Monograph], list[str]]

TOPIC_RENDERERS: dict[Topic, TopicRenderer] = {
    "uses": render_uses,
    "preparation": render_preparation,
    "dosage": render_dosage,
    "safety": render_safety,
    "interaction": render_interactions,
    "appearance": render_appearance,
}
