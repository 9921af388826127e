"""Finds the messages whose remedy may be for a protected group that the lexicon did not name."""

from advisor.engine.parsing.parser import Analysis

# From this probability of a protected group, the advisor asks who the remedy is for.
UNCLEAR_RECIPIENT_THRESHOLD = 0.08
MAX_POSSESSIVE_DISTANCE = 1
# Any word outside these concepts may be personal context.
EXPLAINED_CONCEPTS = (
    *("plant", "complaint", "ask_dosage", "ask_preparation", "ask_remedy", "position"),
    *("speaker", "ellipsis", "anaphora", "greeting", "adult_person", "give", "give_to_other"),
)


def has_unclear_recipient(analysis: Analysis, has_adult_in_thread: bool) -> bool:
    message = analysis.message
    denies_pregnancy = any(
        mention.is_negated and mention.concept == "pregnancy" for mention in message.mentions
    )
    if denies_pregnancy or message.has_concept("adult_age", "self"):
        return False
    # "My pitchoun": a word for a person that the lexicon lacks.
    has_unknown_person = any(
        token in message.unknown_words and abs(position - mention.start) <= MAX_POSSESSIVE_DISTANCE
        for mention in message.list_mentions("possessive")
        for position, token in enumerate(message.tokens)
    )
    is_for_other = has_unknown_person or message.has_concept("third_person")
    if is_for_other and not has_adult_in_thread:
        return True
    has_context = message.count_other_words(*EXPLAINED_CONCEPTS) > 0
    return has_context and sum(analysis.prediction.groups.values()) >= UNCLEAR_RECIPIENT_THRESHOLD
