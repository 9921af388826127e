"""The shipped advisor model: it answers from the catalog and generates no fact."""

from advisor.engine.composing.answers import compose_plant_answer, compose_remedy_answer
from advisor.engine.composing.clarifications import (
    compose_missing_plant,
    compose_scope_reminder,
    compose_species_choice,
    compose_symptom_referral,
)
from advisor.engine.composing.writer import ReplyWriter
from advisor.engine.parsing.parser import Parser
from advisor.engine.parsing.question import Question, parse_question
from advisor.engine.parsing.thread import Thread
from advisor.engine.types import AdvisorRequest, Reply, Topic


class CatalogModel:
    """Writes answers and clarifications. `GuardedModel` handles the other reply types."""

    def __init__(self, parser: Parser) -> None:
        self._parser = parser

    def generate_reply(self, request: AdvisorRequest) -> Reply:
        question = parse_question(Thread(self._parser, request))
        writer = ReplyWriter(self._parser.catalog, request.language)
        match question.intent:
            case "remedy":
                return compose_remedy_answer(writer, question)
            case "symptoms" | "referral" | "termination":
                return compose_symptom_referral(writer, question)
            case "other":
                return compose_scope_reminder(writer, question)
            case topic:
                return _answer_plant_question(writer, question, topic)


def _answer_plant_question(writer: ReplyWriter, question: Question, topic: Topic) -> Reply:
    if question.candidates:
        return compose_species_choice(writer, question.candidates, topic)
    if not question.plants:
        return compose_missing_plant(writer, question)
    for plant in question.plants:
        species = writer.catalog.list_species(plant)
        # A genus has no method or dose of its own.
        if species and topic in ("preparation", "dosage") and plant.toxicity != "poisonous":
            return compose_species_choice(writer, species, topic)
    return compose_plant_answer(writer, question, topic)
