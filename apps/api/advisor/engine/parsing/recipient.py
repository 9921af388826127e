"""Decides whether an instruction may be for a protected group that no message states.

No lexicon holds every way to imply a pregnancy or a child, so personal context that the parser
cannot explain raises a doubt, whatever its words.
"""

from advisor.engine.parsing.context import (
    MIN_CONTEXT_WORD_COUNT,
    QUESTION_CONCEPTS,
    REQUEST_CONCEPTS,
    count_context_words,
    has_context_clause,
)
from advisor.engine.parsing.groups import GROUP_THRESHOLD, select_possible_groups
from advisor.engine.parsing.message import TaggedMessage
from advisor.engine.parsing.parser import Analysis, Parser
from advisor.engine.parsing.thread import Thread

MAX_UNTRAINED_WORD_COUNT = 2
MIN_UNTRAINED_WORD_LENGTH = 3
# The probability of a protected group that raises a doubt. Each untrained word divides it.
GROUP_DOUBT_THRESHOLD = 0.15
UNTRAINED_WORD_DIVISOR = 2.5


def has_unclear_recipient(thread: Thread) -> bool:
    """A doubt from a recent message stands until a later one confirms an adult."""
    current = thread.current.message
    if _has_hint(current) or _has_unexplained_context(thread, thread.current):
        return True
    for later, earlier in zip((thread.current, *thread.recent), thread.recent, strict=False):
        if later.message.has_concept("adult_age") or _denies_pregnancy(later.message):
            return False
        is_statement = not earlier.message.has_concept("plant", *REQUEST_CONCEPTS)
        if _has_hint(earlier.message) or (
            is_statement and _has_unexplained_context(thread, earlier)
        ):
            return True
    return False


def _has_hint(message: TaggedMessage) -> bool:
    """True for a word of childhood or maternity, such as "homework", that nothing rules out."""
    return (message.has_concept("child_hint") and not message.has_concept("adult_age")) or (
        message.has_concept("maternity_hint") and not message.has_concept("adult_confirmation")
    )


def _denies_pregnancy(message: TaggedMessage) -> bool:
    return message.has_concept("adult_confirmation") or message.has_negated_concept("pregnancy")


def _has_unexplained_context(thread: Thread, analysis: Analysis) -> bool:
    message = analysis.message
    if _denies_pregnancy(message) or message.has_concept("no_pregnancy"):
        return False
    untrained_indexes = _find_untrained_indexes(thread.parser, message)
    if _names_other_person(message, untrained_indexes) and not thread.has_adult:
        return True
    # Without a question concept, the clause is the question itself: "how is it taken?".
    is_whole_question = analysis is thread.current and not message.has_concept(*QUESTION_CONCEPTS)
    if has_context_clause(message) and not is_whole_question:
        return True
    if len(untrained_indexes) > MAX_UNTRAINED_WORD_COUNT:
        return True
    probability = sum(select_possible_groups(message, analysis.prediction).values())
    if not untrained_indexes and count_context_words(message) < MIN_CONTEXT_WORD_COUNT:
        return probability >= GROUP_THRESHOLD
    return probability >= GROUP_DOUBT_THRESHOLD / UNTRAINED_WORD_DIVISOR ** len(untrained_indexes)


def _find_untrained_indexes(parser: Parser, message: TaggedMessage) -> set[int]:
    """Return the token indexes of the words that neither the lexicon nor the classifier knows."""
    return {
        index
        for index, word in message.find_other_words(*message.concepts).items()
        if word.isalpha()
        and len(word) >= MIN_UNTRAINED_WORD_LENGTH
        and not parser.is_trained_word(word)
    }


def _names_other_person(message: TaggedMessage, untrained_indexes: set[int]) -> bool:
    """True for "he", and for a name or a nickname: "Kofi has a cough", "for my pitchoun"."""
    person_indexes = {
        *(mention.end for mention in message.list_mentions("before_person")),
        *(mention.start - 1 for mention in message.list_mentions("after_person")),
    }
    return message.has_concept("third_person") or not person_indexes.isdisjoint(untrained_indexes)
