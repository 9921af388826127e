"""Separates a message's personal context from its question and its everyday words."""

from advisor.engine.parsing.message import TaggedMessage

REQUEST_CONCEPTS = ("ask_dosage", "ask_preparation", "ask_remedy", "ask_uses")
# A clause with one of these is part of the question.
QUESTION_CONCEPTS = (
    *("plant", "other_plant", "complaint", "disease", "medicine", "position"),
    *REQUEST_CONCEPTS,
)
# A clause with one of these describes the complaint, or is a courtesy.
REMARK_CONCEPTS = ("normal", "mild", "persistent", "alternative", "greeting", "thanks")
# These words say nothing about a pregnancy or an age below 18.
NEUTRAL_CONCEPTS = (
    *("speaker", "ellipsis", "anaphora", "adult_age", "adult_person", "give", "self"),
    *("everyday", "body_part", "bite", "stinging_insect", "burn", "pain", "past", "ingested"),
)

# Fewer context words than this do not make a statement.
MIN_CONTEXT_WORD_COUNT = 3


def count_context_words(message: TaggedMessage) -> int:
    return message.count_other_words(*QUESTION_CONCEPTS, *NEUTRAL_CONCEPTS)


def has_context_clause(message: TaggedMessage) -> bool:
    """True for "we will be three by December; how much ginger?"."""
    return any(
        not clause.has_concept(*QUESTION_CONCEPTS, *REMARK_CONCEPTS)
        and not any(mention.is_negated for mention in clause.mentions)
        and count_context_words(clause) >= MIN_CONTEXT_WORD_COUNT
        for clause in message.split_clauses()
    )
