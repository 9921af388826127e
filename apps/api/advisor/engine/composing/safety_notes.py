"""The notes of the red safety panel."""

from collections.abc import Sequence

from advisor.engine.composing.writer import ReplyWriter
from catalog.rendering import RenderContext
from catalog.rendering.safety import (
    render_contraindications,
    render_interaction_summary,
    render_missing_topics,
    render_toxicity,
)
from catalog.schema import Contraindication, Monograph


def list_safety_notes(writer: ReplyWriter, plants: Sequence[Monograph]) -> list[str]:
    """Return separate notes for one plant, and one note for each of several."""
    if len(plants) == 1:
        return _list_plant_notes(writer, writer.create_context(plants[0]))
    return [
        _label_note(
            writer, plant, " ".join(_list_brief_notes(writer, writer.create_context(plant)))
        )
        for plant in plants
    ]


def list_contraindication_notes(writer: ReplyWriter, plants: Sequence[Monograph]) -> list[str]:
    """Return each contraindication in full, for a reply whose text already has the hazards."""
    notes = []
    for plant in plants:
        context = writer.create_context(plant)
        if plant.toxicity == "poisonous":
            plant_notes = [render_toxicity(context)]
        else:
            plant_notes = [*render_contraindications(context), *_list_gaps(context)]
        if len(plants) > 1:
            plant_notes = [_label_note(writer, plant, " ".join(plant_notes))]
        notes.extend(plant_notes)
    return notes


def _label_note(writer: ReplyWriter, plant: Monograph, note: str) -> str:
    return writer.create_context(plant).format_labelled_text(writer.format_common_name(plant), note)


def _list_plant_notes(writer: ReplyWriter, context: RenderContext) -> list[str]:
    return [
        *_list_harms(context),
        *_summarize_contraindications(writer, context),
        *_list_gaps(context),
    ]


def _list_brief_notes(writer: ReplyWriter, context: RenderContext) -> list[str]:
    """The main hazard only: a reply about the plant alone gives the others."""
    plant = context.monograph
    notes = [*_list_harms(context, 1), *_summarize_contraindications(writer, context)]
    if any(item.effect != "no_effect_found" for item in plant.interactions):
        notes.append(render_interaction_summary(context))
    return notes


def _list_harms(context: RenderContext, max_hazard_count: int | None = None) -> list[str]:
    """The hazards say more than the verdict "this plant can cause harm", so they replace it."""
    plant = context.monograph
    has_verdict = plant.toxicity != "caution" or not plant.hazards
    verdicts = [render_toxicity(context)] if has_verdict else []
    return [*verdicts, *map(context.render_statement, plant.hazards[:max_hazard_count])]


def _list_gaps(context: RenderContext) -> list[str]:
    if context.monograph.toxicity == "poisonous":
        return []
    return [render_missing_topics(context), render_interaction_summary(context)]


def _summarize_contraindications(writer: ReplyWriter, context: RenderContext) -> list[str]:
    if context.monograph.toxicity == "poisonous":
        return []
    notes = []
    for level in ("contraindicated", "caution"):
        items = [item for item in context.monograph.contraindications if item.level == level]
        if items:
            topics = ", ".join(dict.fromkeys(_format_topic(context, item) for item in items))
            note = writer.format_phrase(f"{level}_topics", topics=topics)
            notes.append(
                context.append_citations(note, (k for item in items for k in item.sources))
            )
    return notes


def _format_topic(context: RenderContext, item: Contraindication) -> str:
    if item.topic == "children" and item.under_age_years is not None:
        return context.format_phrase(context.phrases.children_under_age, age=item.under_age_years)
    return context.join_labels(context.catalog.vocabulary.contraindication_topics, [item.topic])
