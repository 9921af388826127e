"""The notes of the red safety panel."""

from collections.abc import Collection, Sequence

from advisor.engine.composing.writer import ReplyWriter
from catalog.rendering import RenderContext
from catalog.rendering.safety import (
    render_contraindications,
    render_hazards,
    render_interaction_summary,
    render_missing_topics,
    render_toxicity,
)
from catalog.schema import Contraindication, Monograph


def list_safety_notes(writer: ReplyWriter, plants: Sequence[Monograph]) -> list[str]:
    """Return every warning for one plant, and the main ones for each of several."""
    if len(plants) == 1:
        return _list_plant_notes(writer, writer.create_context(plants[0]))
    return [note for plant in plants for note in list_brief_notes(writer, plant)]


def list_brief_notes(
    writer: ReplyWriter, plant: Monograph, omitted_topics: Collection[str] = ()
) -> list[str]:
    """Return the main hazard and the prohibitions. A reply about `plant` alone gives the rest."""
    context = writer.create_context(plant)
    items = [item for item in plant.contraindications if item.topic not in omitted_topics]
    notes = [
        _render_main_harm(context),
        *_summarize_contraindications(writer, context, items, ["contraindicated"]),
    ]
    return [_label_note(writer, plant, note) for note in notes]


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
        *_summarize_contraindications(writer, context, context.monograph.contraindications),
        *_list_gaps(context),
    ]


def _list_harms(context: RenderContext) -> list[str]:
    verdicts = [render_toxicity(context)] if _needs_verdict(context.monograph) else []
    return [*verdicts, *render_hazards(context)]


def _render_main_harm(context: RenderContext) -> str:
    if _needs_verdict(context.monograph):
        return render_toxicity(context)
    return context.render_statement(context.monograph.hazards[0])


def _needs_verdict(plant: Monograph) -> bool:
    """The hazards say more than the verdict "this plant can cause harm", so they replace it."""
    return plant.toxicity != "caution" or not plant.hazards


def _list_gaps(context: RenderContext) -> list[str]:
    if context.monograph.toxicity == "poisonous":
        return []
    return [render_missing_topics(context), render_interaction_summary(context)]


def _summarize_contraindications(
    writer: ReplyWriter,
    context: RenderContext,
    contraindications: Sequence[Contraindication],
    levels: Sequence[str] = ("contraindicated", "caution"),
) -> list[str]:
    if context.monograph.toxicity == "poisonous":
        return []
    notes = []
    for level in levels:
        if items := [item for item in contraindications if item.level == level]:
            topics = ", ".join(dict.fromkeys(_format_topic(context, item) for item in items))
            note = writer.format_phrase(f"{level}_topics", topics=topics)
            source_ids = (key for item in items for key in item.sources)
            notes.append(context.append_citations(note, source_ids))
    return notes


def _format_topic(context: RenderContext, item: Contraindication) -> str:
    if item.topic == "children" and item.under_age_years is not None:
        return context.format_phrase(context.phrases.children_under_age, age=item.under_age_years)
    return context.join_labels(context.catalog.vocabulary.contraindication_topics, [item.topic])
