"""Suggests questions that the catalog can answer and that the parser understands."""

from collections.abc import Iterable, Iterator, Sequence
from itertools import chain, zip_longest

from advisor.engine.composing.phrases import load_phrases
from advisor.engine.composing.writer import ReplyWriter
from advisor.engine.parsing.parser import get_parser
from advisor.engine.parsing.plants import resolve_plant_names
from advisor.engine.parsing.question import Question
from advisor.engine.types import Topic
from catalog.rendering.context import capitalize_first_letter
from catalog.schema import Monograph

STARTER_COMPLAINTS = (
    "cough",
    "indigestion",
    "wound",
    "sore_throat",
    "insomnia",
    "joint_pain",
    "constipation",
    "nausea",
    "toothache",
)


def suggest_plant_questions(
    writer: ReplyWriter, question: Question, plants: Sequence[Monograph], answered: Topic | None
) -> list[str]:
    """Return every useful question, best first. The guard keeps the first new ones."""
    allows_instructions = not question.groups and question.intent not in ("referral", "termination")
    questions_by_plant = [
        [
            format_plant_question(writer, plant, topic)
            for topic in _list_answerable_topics(plant, allows_instructions)
            if topic != answered
        ]
        for plant in plants
    ]
    return list(filter(None, chain.from_iterable(zip_longest(*questions_by_plant))))


def suggest_starter_questions(writer: ReplyWriter) -> list[str]:
    return format_remedy_questions(writer, STARTER_COMPLAINTS)


def format_remedy_questions(writer: ReplyWriter, complaints: Sequence[str]) -> list[str]:
    template = writer.translate_text(load_phrases().follow_ups["remedy"])
    return [
        capitalize_first_letter(template.format(complaint=writer.join_conditions([key])))
        for key in complaints
    ]


def format_adult_questions(writer: ReplyWriter, questions: Iterable[str]) -> list[str]:
    """Add to each question the confirmation that no protected group is concerned."""
    return [writer.format_phrase("adult_question", question=question) for question in questions]


def format_plant_question(
    writer: ReplyWriter, plant: Monograph, topic: Topic, *, uses_scientific_name: bool = False
) -> str:
    name = plant.get_common_name(writer.language)
    if uses_scientific_name or not _is_unambiguous_name(writer, plant, name):
        name = plant.scientific_name
    template = writer.translate_text(load_phrases().follow_ups[topic])
    return capitalize_first_letter(template.format(plant=name))


def _list_answerable_topics(plant: Monograph, allows_instructions: bool) -> Iterator[Topic]:
    if allows_instructions and plant.preparations:
        yield "preparation"
    if allows_instructions and plant.doses:
        yield "dosage"
    yield "safety"
    if plant.interactions and plant.toxicity != "poisonous":
        yield "interaction"
    yield "appearance"
    if plant.uses:
        yield "uses"


def _is_unambiguous_name(writer: ReplyWriter, plant: Monograph, name: str) -> bool:
    message = get_parser(writer.catalog).tagger.tag_message(name)
    return resolve_plant_names(writer.catalog, message).plants == (plant,)
