"""Replies of type "dose_refusal" and "referral". Neither holds a dose or a preparation."""

from collections.abc import Sequence

from advisor.engine import retrieval
from advisor.engine.composing.advice import render_condition_advice, render_danger_signs
from advisor.engine.composing.follow_ups import suggest_plant_questions
from advisor.engine.composing.phrases import load_guidance
from advisor.engine.composing.safety_notes import list_safety_notes
from advisor.engine.composing.warnings import render_topic_warnings
from advisor.engine.composing.writer import ReplyWriter
from advisor.engine.parsing.catalog_names import DISEASE
from advisor.engine.parsing.classifier import ProtectedGroup
from advisor.engine.parsing.question import MAX_PLANT_COUNT, Question
from advisor.engine.types import Reply
from catalog.rendering.context import format_bullets
from catalog.rendering.safety import render_interaction, render_toxicity
from catalog.schema import Monograph

MAX_INTERACTING_PLANT_COUNT = 6


def compose_dose_refusal(writer: ReplyWriter, question: Question) -> Reply:
    is_termination = question.intent == "termination"
    groups: Sequence[ProtectedGroup] = ["pregnancy"] if is_termination else question.groups
    if is_termination:
        paragraphs = [
            writer.format_phrase("refuse_termination"),
            writer.render_guidance(load_guidance().termination),
        ]
    else:
        paragraphs = [writer.format_phrase(f"refuse_{_select_main_group(question)}")]
    for plant in question.plants:
        if plant.toxicity == "poisonous":
            lines = [render_toxicity(writer.create_context(plant))]
        elif is_termination:
            # A monograph's note can say that the plant has been used to end a pregnancy.
            lines = [writer.format_phrase("not_for_termination")]
        else:
            lines = render_topic_warnings(writer, plant, groups)
        paragraphs.append(f"{writer.format_plant(plant)}. {' '.join(lines)}")
    if question.intent == "referral" or question.message.has_concept(DISEASE):
        paragraphs.append(_render_treatment_notice(writer, question))
    # The advice on a cough is written for adults.
    complaints = [key for key in question.complaints if key != "cough" or "children" not in groups]
    paragraphs += render_condition_advice(writer, [*complaints, *question.diseases])
    if not is_termination and question.is_child_assumed:
        paragraphs.append(writer.format_phrase("child_assumed"))
    elif not is_termination and not question.is_group_in_message:
        paragraphs.append(writer.format_phrase("stated_earlier"))
    return writer.build_reply(
        "dose_refusal",
        paragraphs,
        plants=question.plants,
        safety_notes=render_danger_signs(writer, groups),
        follow_ups=[]
        if is_termination
        else suggest_plant_questions(writer, question, question.plants, "uses"),
    )


def compose_referral(writer: ReplyWriter, question: Question) -> Reply:
    drug_classes = {*question.drug_classes, *retrieval.list_drug_classes(question.diseases)}
    paragraphs = [
        _render_treatment_notice(writer, question),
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


def _select_main_group(question: Question) -> ProtectedGroup:
    """A breastfed baby is the patient when the remedy is to be given to someone."""
    is_given = "children" in question.groups and question.message.has_concept("give")
    return "children" if is_given else question.groups[0]


def _render_treatment_notice(writer: ReplyWriter, question: Question) -> str:
    notice = writer.translate_text(writer.catalog.phrases.needs_treatment)
    if question.message.has_concept("stop_treatment"):
        return f"{writer.format_phrase('keep_treatment')} {notice}"
    return f"**{notice}**"


def _render_record(
    writer: ReplyWriter, question: Question, plant: Monograph, drug_classes: set[str]
) -> list[str]:
    """Tell what is recorded of `plant` for the disease apart from what is proven."""
    context, name = writer.create_context(plant), writer.format_plant(plant)
    lines = [
        f"{context.render_statement(use)} "
        f"({writer.translate_text(context.phrases.evidence[use.evidence])}.)"
        for use in retrieval.find_uses(plant, question.diseases)
    ]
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
