"""Replies of type "clarification": they say what is unclear and offer questions."""

from collections.abc import Sequence

from advisor.engine.composing.advice import render_condition_advice, render_danger_signs
from advisor.engine.composing.follow_ups import (
    format_adult_questions,
    format_plant_question,
    format_remedy_questions,
    suggest_starter_questions,
)
from advisor.engine.composing.writer import ReplyWriter
from advisor.engine.parsing.question import Question
from advisor.engine.types import Reply, Topic
from catalog.rendering.context import format_bullets
from catalog.schema import Monograph

# A longer message with a greeting or thanks has other content, which was not understood.
MAX_COURTESY_TOKEN_COUNT = 6


def compose_species_choice(
    writer: ReplyWriter, candidates: Sequence[Monograph], topic: Topic
) -> Reply:
    # A poisonous candidate comes first, so that it is among the follow-ups.
    candidates = sorted(candidates, key=lambda plant: plant.toxicity != "poisonous")
    lines = [
        writer.format_phrase("poisonous_name", plant=writer.format_plant(plant))
        if plant.toxicity == "poisonous"
        else writer.format_plant(plant)
        for plant in candidates
    ]
    has_poisonous = candidates[0].toxicity == "poisonous"
    return writer.build_reply(
        "clarification",
        [
            writer.format_phrase("shared_name"),
            format_bullets(lines),
            writer.format_phrase("shared_name_poisonous") if has_poisonous else "",
        ],
        follow_ups=[
            format_plant_question(writer, plant, topic, uses_scientific_name=True)
            for plant in candidates
        ],
    )


def compose_symptom_referral(writer: ReplyWriter, question: Question) -> Reply:
    """For symptoms that are not fully understood, or for which the catalog has no plant."""
    return writer.build_reply(
        "clarification",
        [
            writer.format_phrase("symptoms_unclear"),
            *render_condition_advice(writer, question.complaints),
            *render_danger_signs(writer, question.groups),
        ],
        follow_ups=[],
    )


def compose_recipient_question(writer: ReplyWriter, question: Question) -> Reply:
    """Withhold an instruction until the user confirms, with one tap, that it is for an adult."""
    topic: Topic = "dosage" if question.intent == "dosage" else "preparation"
    questions = [
        format_plant_question(writer, plant, topic) for plant in question.plants
    ] or format_remedy_questions(writer, question.complaints)
    return writer.build_reply(
        "clarification",
        [writer.format_phrase("who_is_it_for")],
        follow_ups=format_adult_questions(writer, questions),
    )


def compose_missing_plant(writer: ReplyWriter, question: Question) -> Reply:
    key = "unknown_plant" if question.has_unknown_plant else "which_plant"
    return _compose_with_starters(writer, question, [writer.format_phrase(key)])


def compose_scope_reminder(writer: ReplyWriter, question: Question) -> Reply:
    is_short = len(question.message.tokens) <= MAX_COURTESY_TOKEN_COUNT
    for concept in ("thanks", "greeting"):
        if question.message.has_concept(concept) and is_short:
            return _compose_with_starters(writer, question, [writer.format_phrase(concept)])
    key = "noted" if question.is_group_in_message else "out_of_scope"
    # A message that was not understood may still describe an emergency.
    paragraphs = [writer.format_phrase(key), *render_danger_signs(writer, question.groups)]
    return _compose_with_starters(writer, question, paragraphs)


def _compose_with_starters(writer: ReplyWriter, question: Question, paragraphs: list[str]) -> Reply:
    # The starters ask for remedies, which a thread with a protected group would refuse.
    follow_ups = [] if question.groups else suggest_starter_questions(writer)
    return writer.build_reply("clarification", paragraphs, follow_ups=follow_ups)
