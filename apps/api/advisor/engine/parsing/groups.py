"""Finds out whether a message concerns a pregnancy, breastfeeding or a child."""

from collections.abc import Sequence

from advisor.engine.parsing.classifier import Prediction, ProtectedGroup
from advisor.engine.parsing.dictionary import load_dictionary
from advisor.engine.parsing.message import TaggedMessage
from advisor.engine.parsing.phrase_index import CLAUSE_END, GAP, PhraseIndex
from advisor.engine.parsing.tagger import Tagger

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
GROUP_THRESHOLD = 0.5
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
    is_for_adult = message.has_concept("self", "adult_age") and not message.has_concept("infant")
    if is_for_adult and sum(prediction.groups.values()) < BYSTANDER_THRESHOLD:
        groups.discard("children")
    threshold = MONTH_COUNT_THRESHOLD if message.has_concept("month_count") else GROUP_THRESHOLD
    if not groups and sum(prediction.groups.values()) >= threshold:
        groups.add(max(prediction.groups, key=lambda group: prediction.groups[group]))
    return groups


def _is_about_adult_child(message: TaggedMessage) -> bool:
    """True for "my son is 30", where an adult age follows every word for a child."""
    ages = message.list_mentions("adult_age")
    return not message.has_concept("speaker_age") and all(
        any(0 <= age.start - child.end <= MAX_AGE_DISTANCE for age in ages)
        for child in message.list_mentions("child", "child_age", "infant")
    )


class GroupScanner:
    """Reads a long thread quickly, by tagging only the messages that can state a new group."""

    def __init__(self, tagger: Tagger) -> None:
        patterns = tagger.list_patterns(GROUPS_BY_CONCEPT)
        rare_steps = [(_select_rarest_step(pattern), label) for pattern, label in patterns]
        self._tagger = tagger
        self._index = PhraseIndex(patterns, load_dictionary().is_foreign_word)
        self._rare_step_index = PhraseIndex(rare_steps, load_dictionary().is_foreign_word)

    def scan_messages(self, texts: Sequence[str]) -> set[ProtectedGroup]:
        split_text = self._tagger.tokenizer.split_text
        rare_words = {
            word
            for word in set(" ".join(texts).split())
            if any(map(self._rare_step_index.find_step_ids, split_text(word)))
        }
        groups: set[ProtectedGroup] = set()
        for text in dict.fromkeys(texts):
            if rare_words.isdisjoint(text.split()):
                continue
            matches = self._index.find_matches(split_text(text))
            if any(GROUPS_BY_CONCEPT[label.concept] not in groups for label, _, _ in matches):
                groups |= find_stated_groups(self._tagger.tag_message(text))
        return groups


def _select_rarest_step(pattern: str) -> str:
    """Guess which step fewest messages match: a number, or else the one with the longest words."""
    steps = [step for step in pattern.split() if step not in (GAP, CLAUSE_END)]
    return max(steps, key=lambda step: (step[0].isdigit(), min(map(len, step.split("|")))))
