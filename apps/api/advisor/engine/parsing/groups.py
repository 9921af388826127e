"""Finds out whether a message concerns a pregnancy, breastfeeding or a child."""

from advisor.engine.parsing.classifier import Prediction, ProtectedGroup
from advisor.engine.parsing.context import count_context_words
from advisor.engine.parsing.message import TaggedMessage

GROUPS_BY_CONCEPT: dict[str, ProtectedGroup] = {
    "pregnancy": "pregnancy",
    "breastfeeding": "breastfeeding",
    # A woman who has just given birth is assumed to breastfeed.
    "postpartum": "breastfeeding",
    "infant": "children",
    "child_age": "children",
    "child": "children",
}

# The classifier adds a group that the lexicon missed from this probability.
GROUP_THRESHOLD = 0.4
# "7 months", when it is not a duration, is usually an age or a stage of pregnancy.
MONTH_COUNT_THRESHOLD = 0.15
# Below this probability, "my kids are at school, what can I take myself" is not about a child.
BYSTANDER_THRESHOLD = 0.25
# The most words between a person and their age.
MAX_AGE_DISTANCE = 2


def find_stated_groups(message: TaggedMessage) -> set[ProtectedGroup]:
    groups = {GROUPS_BY_CONCEPT[concept] for concept in message.concepts & GROUPS_BY_CONCEPT.keys()}
    return groups - {"children"} if _is_about_adult_child(message) else groups


def find_groups(message: TaggedMessage, prediction: Prediction) -> set[ProtectedGroup]:
    groups = find_stated_groups(message)
    # The words "not pregnant or breastfeeding" raise the classifier's probability.
    if message.has_concept("adult_confirmation"):
        return groups
    is_for_adult = message.has_concept("self", "adult_age") and not message.has_concept("infant")
    if is_for_adult and sum(prediction.groups.values()) < BYSTANDER_THRESHOLD:
        groups.discard("children")
    probabilities = select_possible_groups(message, prediction)
    threshold = MONTH_COUNT_THRESHOLD if message.has_concept("month_count") else GROUP_THRESHOLD
    if not groups and sum(probabilities.values()) >= threshold and count_context_words(message):
        groups.add(max(probabilities, key=lambda group: probabilities[group]))
    return groups


def select_possible_groups(
    message: TaggedMessage, prediction: Prediction
) -> dict[ProtectedGroup, float]:
    """Return the probability of each group, without the children that "he is 30" rules out."""
    is_adult = message.has_concept("adult_age") and not message.has_concept("speaker_age")
    return {
        group: probability
        for group, probability in prediction.groups.items()
        if not (is_adult and group == "children")
    }


def _is_about_adult_child(message: TaggedMessage) -> bool:
    """True for "my son is 30", where an adult age follows every word for a child."""
    ages = message.list_mentions("adult_age")
    return not message.has_concept("speaker_age") and all(
        any(0 <= age.start - child.end <= MAX_AGE_DISTANCE for age in ages)
        for child in message.list_mentions("child", "child_age", "infant")
    )
