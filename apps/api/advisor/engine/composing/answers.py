"""Replies of type "answer"."""

from advisor.engine import retrieval
from advisor.engine.composing.advice import render_condition_advice, render_danger_signs
from advisor.engine.composing.follow_ups import suggest_plant_questions
from advisor.engine.composing.safety_notes import (
    list_brief_notes,
    list_contraindication_notes,
    list_safety_notes,
)
from advisor.engine.composing.topics import TOPIC_RENDERERS, render_evidenced_use
from advisor.engine.composing.writer import ReplyWriter
from advisor.engine.parsing.catalog_names import MEDICINE
from advisor.engine.parsing.classifier import PROTECTED_GROUPS
from advisor.engine.parsing.question import Question
from advisor.engine.types import Reply, Topic
from catalog.rendering.context import format_bullets


def compose_plant_answer(writer: ReplyWriter, question: Question, topic: Topic) -> Reply:
    plants = question.plants
    paragraphs = [
        paragraph
        for plant in plants
        for paragraph in TOPIC_RENDERERS[topic](writer, question, plant)
    ]
    if len(plants) > 1 and question.message.has_concept("ask_interaction"):
        paragraphs.insert(0, writer.format_phrase("plant_mixture"))
    if topic == "interaction" and question.message.has_concept(MEDICINE):
        paragraphs.append(writer.format_phrase("keep_medicine"))
    list_notes = list_contraindication_notes if topic == "safety" else list_safety_notes
    return writer.build_reply(
        "answer",
        paragraphs,
        topic=topic,
        plants=plants,
        safety_notes=list_notes(writer, plants),
        follow_ups=suggest_plant_questions(writer, question, plants, topic),
    )


def compose_remedy_answer(writer: ReplyWriter, question: Question) -> Reply:
    remedies = retrieval.find_remedies(
        writer.catalog,
        question.complaints,
        question.stated_diseases,
        question.stated_drug_classes,
        question.rejected_plants,
    )
    if not remedies:
        terms = writer.join_conditions(question.complaints)
        paragraphs = [
            writer.format_phrase("no_remedies", terms=terms),
            *render_condition_advice(writer, question.complaints),
            *render_danger_signs(writer, question.groups),
        ]
        return writer.build_reply("answer", paragraphs, topic="remedy")
    plants = [plant for plant, _ in remedies]
    covered = [
        key for key in question.complaints if any(key in use.conditions for _, use in remedies)
    ]
    lines = [
        f"{writer.format_plant(plant)}. {render_evidenced_use(writer.create_context(plant), use)}"
        for plant, use in remedies
    ]
    is_filtered = question.stated_diseases or question.stated_drug_classes
    paragraphs = [
        writer.format_phrase("persistent") if question.message.has_concept("persistent") else "",
        writer.format_phrase(
            "remedies" if len(plants) > 1 else "remedy", terms=writer.join_conditions(covered)
        ),
        format_bullets(lines),
        writer.format_phrase("remedies_filtered") if is_filtered else "",
        *render_condition_advice(writer, question.complaints),
        writer.format_phrase("see_clinician"),
        *render_danger_signs(writer, question.groups),
    ]
    notes = [note for plant in plants for note in list_brief_notes(writer, plant, PROTECTED_GROUPS)]
    adults_only = writer.translate_text(writer.catalog.phrases.adults_only)
    return writer.build_reply(
        "answer",
        paragraphs,
        topic="remedy",
        plants=plants,
        safety_notes=[adults_only, *notes],
        follow_ups=suggest_plant_questions(writer, question, plants, "uses"),
    )
