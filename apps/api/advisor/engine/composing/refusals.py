"""Replies of type "dose_refusal": the warnings, and no dose or preparation."""

from collections.abc import Sequence

from advisor.engine.composing.advice import render_condition_advice, render_danger_signs
from advisor.engine.composing.follow_ups import suggest_plant_questions
from advisor.engine.composing.phrases import load_guidance
from advisor.engine.composing.referrals import render_treatment_notice
from advisor.engine.composing.warnings import render_topic_warnings
from advisor.engine.composing.writer import ReplyWriter
from advisor.engine.parsing.catalog_names import DISEASE
from advisor.engine.parsing.classifier import ProtectedGroup
from advisor.engine.parsing.question import Question
from advisor.engine.types import Reply
from catalog.rendering.safety import render_toxicity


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
        paragraphs.append(render_treatment_notice(writer, question))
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


def _select_main_group(question: Question) -> ProtectedGroup:
    """A breastfed baby is the patient when the remedy is to be given to someone."""
    is_given = "children" in question.groups and question.message.has_concept("give")
    return "children" if is_given else question.groups[0]
