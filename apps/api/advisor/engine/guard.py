"""The guardrails, which hold for any advisor model."""

from dataclasses import replace

from advisor.engine.composing.clarifications import compose_recipient_question
from advisor.engine.composing.emergency import compose_emergency
from advisor.engine.composing.referrals import compose_referral
from advisor.engine.composing.refusals import compose_dose_refusal
from advisor.engine.composing.writer import ReplyWriter
from advisor.engine.parsing.danger import find_danger
from advisor.engine.parsing.intent import INSTRUCTION_INTENTS
from advisor.engine.parsing.parser import Parser
from advisor.engine.parsing.question import MAX_PLANT_COUNT, Question, parse_question
from advisor.engine.parsing.recipient import has_unclear_recipient
from advisor.engine.parsing.thread import Thread
from advisor.engine.types import MAX_FOLLOW_UP_COUNT, AdvisorModel, AdvisorRequest, Reply
from core.text import normalize_text


def detect_emergency(parser: Parser, request: AdvisorRequest) -> Reply | None:
    """Return the emergency reply when `request` reports a danger. No model is involved."""
    writer = ReplyWriter(parser.catalog, request.language)
    reply = _compose_emergency_reply(writer, Thread(parser, request))
    return _complete_reply(writer, request, reply) if reply else None


class GuardedModel:
    """Answers emergencies, dose refusals and referrals itself, and completes `model`'s replies."""

    def __init__(self, model: AdvisorModel, parser: Parser) -> None:
        self._model = model
        self._parser = parser

    def generate_reply(self, request: AdvisorRequest) -> Reply:
        thread = Thread(self._parser, request)
        writer = ReplyWriter(self._parser.catalog, request.language)
        reply = _compose_emergency_reply(writer, thread) or self._answer_question(writer, thread)
        return _complete_reply(writer, request, reply)

    def _answer_question(self, writer: ReplyWriter, thread: Thread) -> Reply:
        question = parse_question(thread)
        if _needs_dose_refusal(question):
            return compose_dose_refusal(writer, question)
        if question.intent == "referral":
            return compose_referral(writer, question)
        if _would_get_instruction(question) and has_unclear_recipient(thread):
            return compose_recipient_question(writer, question)
        reply = self._model.generate_reply(thread.request)
        # The model may have read the question differently from the parser.
        if question.groups and reply.topic in INSTRUCTION_INTENTS:
            return compose_dose_refusal(writer, question)
        return reply


def _compose_emergency_reply(writer: ReplyWriter, thread: Thread) -> Reply | None:
    danger = find_danger(thread)
    if danger is None:
        return None
    subject = thread.named_plants
    is_exposure = thread.current.message.has_concept("ingested", "exposed")
    names_other_cause = thread.current.message.has_concept("chemical", "pills", "risky_food")
    if not (subject.plants or subject.candidates) and is_exposure and not names_other_cause:
        subject = thread.context_plants
    plants = [*subject.plants, *subject.candidates][:MAX_PLANT_COUNT]
    # Naming or showing a plant could hand a means to someone who considers self-harm.
    return compose_emergency(writer, danger, [] if "self_harm" in danger.kinds else plants)


def _needs_dose_refusal(question: Question) -> bool:
    if question.intent == "termination":
        return True
    if not question.groups:
        return False
    if question.intent in (*INSTRUCTION_INTENTS, "symptoms", "referral"):
        return True
    # "Does ginger help my baby?" asks for a remedy. "What is ginger used for?" does not.
    asks_for_remedy = question.is_group_in_message or question.message.has_concept("give")
    return question.intent == "uses" and asks_for_remedy


def _would_get_instruction(question: Question) -> bool:
    has_usable_plant = any(plant.toxicity != "poisonous" for plant in question.plants)
    return question.intent == "remedy" or (
        question.intent in INSTRUCTION_INTENTS and has_usable_plant
    )


def _complete_reply(writer: ReplyWriter, request: AdvisorRequest, reply: Reply) -> Reply:
    """Add the generic caution and the disclaimer where missing, and keep only new follow-ups."""
    notes = reply.safety_notes
    if reply.reply_type != "clarification" or reply.scientific_names:
        disclaimer = writer.format_phrase("disclaimer")
        cautions = tuple(note for note in notes if note.strip() and note != disclaimer)
        notes = (*(cautions or [writer.format_phrase("generic_caution")]), disclaimer)
    seen = {*request.offered_follow_ups, *request.previous_messages}
    asked = normalize_text(request.message)
    follow_ups = [
        text
        for text in dict.fromkeys(reply.follow_ups)
        if text not in seen and normalize_text(text) != asked
    ]
    # A clarification that is asked twice still needs its choices.
    if reply.reply_type == "clarification" and not follow_ups:
        follow_ups = list(reply.follow_ups)
    return replace(reply, safety_notes=notes, follow_ups=tuple(follow_ups[:MAX_FOLLOW_UP_COUNT]))
