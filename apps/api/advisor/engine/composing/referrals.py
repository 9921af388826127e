"""Replies of type "referral": testing and treatment first, and no dose or preparation."""

from advisor.engine import retrieval
from advisor.engine.composing.advice import render_condition_advice, render_danger_signs
from advisor.engine.composing.follow_ups import suggest_plant_questions
from advisor.engine.composing.safety_notes import list_safety_notes
from advisor.engine.composing.topics import render_evidenced_use
from advisor.engine.composing.writer import ReplyWriter
from advisor.engine.parsing.question import MAX_PLANT_COUNT, Question
from advisor.engine.types import Reply
from catalog.rendering.context import format_bullets
from catalog.rendering.safety import render_interaction, render_toxicity
from catalog.schema import Monograph

MAX_INTERACTING_PLANT_COUNT = 6


def compose_referral(writer: ReplyWriter, question: Question) -> Reply:
    drug_classes = {*question.drug_classes, *retrieval.list_drug_classes(question.diseases)}
    paragraphs = [
        render_treatment_notice(writer, question),
        *render_condition_advice(writer, question.diseases),
    ]
    # Whichever species a shared name means, its warnings matter more than asking which.
    plants = (*question.plants, *question.candidates)[:MAX_PLANT_COUNT]
    for plant in plants:
        paragraphs += _render_record(writer, question, plant, drug_classes)
    if not plants:
        paragraphs += _render_interacting_plants(writer, drug_classes)
    paragraphs.append(writer.format_phrase("tell_clinician"))
    return writer.build_reply(
        "referral",
        paragraphs,
        plants=plants,
        safety_notes=list_safety_notes(writer, plants) or render_danger_signs(writer, ()),
        follow_ups=suggest_plant_questions(writer, question, plants, None),
    )


def render_treatment_notice(writer: ReplyWriter, question: Question) -> str:
    notice = writer.translate_text(writer.catalog.phrases.needs_treatment)
    if question.message.has_concept("stop_treatment"):
        return f"{writer.format_phrase('keep_treatment')} {notice}"
    return f"**{notice}**"


def _render_record(
    writer: ReplyWriter, question: Question, plant: Monograph, drug_classes: set[str]
) -> list[str]:
    """Return the recorded uses of `plant` for the disease, with their evidence levels."""
    context, name = writer.create_context(plant), writer.format_plant(plant)
    uses = retrieval.find_uses(plant, question.diseases)
    lines = [render_evidenced_use(context, use) for use in uses]
    if plant.toxicity == "poisonous":
        lead = f"{name}. {render_toxicity(context)}"
    elif lines:
        lead = writer.format_phrase("record_not_cure", plant=name)
    else:
        lead = writer.format_phrase("no_evidence", plant=name)
    interactions = retrieval.find_interactions(plant, drug_classes)
    lines += [render_interaction(context, item) for item in interactions]
    return [lead, format_bullets(lines)]


def _render_interacting_plants(writer: ReplyWriter, drug_classes: set[str]) -> list[str]:
    names = [
        writer.create_context(plant).append_citations(
            writer.format_common_name(plant), item.sources
        )
        for plant in writer.catalog.monographs.values()
        for item in retrieval.find_interactions(plant, drug_classes)[:1]
        if item.effect == "interaction" and plant.toxicity != "poisonous"
    ]
    if not names:
        return []
    terms = writer.join_drug_classes(sorted(drug_classes))
    plants = ", ".join(names[:MAX_INTERACTING_PLANT_COUNT])
    return [writer.format_phrase("interacting_plants", terms=terms, plants=plants)]
