"""What the earlier messages of a thread add to the current one."""

from collections.abc import Iterable, Iterator
from functools import cached_property

from advisor.engine.parsing.classifier import PLANT_TOPICS, ProtectedGroup
from advisor.engine.parsing.groups import find_groups, find_stated_groups
from advisor.engine.parsing.history import History
from advisor.engine.parsing.parser import Analysis, Parser
from advisor.engine.parsing.plants import NamedPlants, names_unknown_plant, resolve_plant_names
from advisor.engine.types import AdvisorRequest
from catalog.schema import Monograph

# Older messages are scanned only for protected groups, diseases and medicines.
RECENT_MESSAGE_COUNT = 4
PLANT_QUESTION_THRESHOLD = 0.5


class Thread:
    def __init__(self, parser: Parser, request: AdvisorRequest) -> None:
        self.parser = parser
        self.request = request
        self.current = parser.analyze_message(request.message)
        self.named_plants = self._resolve_names(self.current)

    @cached_property
    def recent(self) -> list[Analysis]:
        """The latest earlier messages, newest first."""
        texts = self.request.previous_messages[-RECENT_MESSAGE_COUNT:]
        return [self.parser.analyze_message(text) for text in reversed(texts)]

    @cached_property
    def clause_danger(self) -> float:
        return self.parser.compute_clause_danger(self.current.message)

    @cached_property
    def has_adult(self) -> bool:
        """True when a recent message names an adult, such as "my father"."""
        analyses = (self.current, *self.recent)
        return any(item.message.has_concept("adult_age", "adult_person") for item in analyses)

    @cached_property
    def is_child_assumed(self) -> bool:
        """True for "how much do I give him?" when nothing says that he is an adult."""
        messages = [item.message for item in (self.current, *self.recent)]
        return (
            self.current.message.has_concept("give_to_other")
            and not self.has_adult
            and not any(map(find_stated_groups, messages))
        )

    @cached_property
    def current_groups(self) -> set[ProtectedGroup]:
        groups = find_groups(self.current.message, self.current.prediction)
        return groups | {"children"} if self.is_child_assumed else groups

    @cached_property
    def groups(self) -> set[ProtectedGroup]:
        """The protected groups that any message of the thread states."""
        return self.current_groups.union(
            self._older_history.groups,
            *(find_groups(item.message, item.prediction) for item in self.recent),
        )

    @cached_property
    def context_plants(self) -> NamedPlants:
        """What "it" refers to: the latest plants, else the thread's plant, else the last scan."""
        return next(self._list_contexts(), NamedPlants())

    def list_stated_keys(self, concept: str) -> tuple[str, ...]:
        """Return the diseases or the drug classes that any message of the thread names."""
        recent_keys = (item.message.list_keys(concept) for item in (self.current, *self.recent))
        return tuple(sorted(self._older_history.get_keys(concept).union(*recent_keys)))

    @cached_property
    def _older_history(self) -> History:
        older_texts = self.request.previous_messages[:-RECENT_MESSAGE_COUNT]
        return self.parser.history_scanner.scan_messages(older_texts)

    def _list_contexts(self) -> Iterator[NamedPlants]:
        reply_plants = self.request.previous_reply_plants[::-1]
        for index in range(max(len(reply_plants), len(self.recent))):
            if index < len(reply_plants) and (plants := self._find_monographs(reply_plants[index])):
                yield NamedPlants(plants)
            if index < len(self.recent):
                named = self._resolve_names(self.recent[index])
                # After a question on an unknown plant, "it" must not mean an earlier plant.
                if (
                    named.plants
                    or named.candidates
                    or _asks_about_unknown_plant(self.recent[index])
                ):
                    yield named
        for name in (self.request.thread_plant, self.request.last_scanned_plant):
            if name and (plants := self._find_monographs([name])):
                yield NamedPlants(plants)

    def _resolve_names(self, analysis: Analysis) -> NamedPlants:
        catalog = self.parser.catalog
        thread_plant = catalog.find_monograph(self.request.thread_plant or "")
        return resolve_plant_names(catalog, analysis.message, thread_plant)

    def _find_monographs(self, scientific_names: Iterable[str]) -> tuple[Monograph, ...]:
        return tuple(filter(None, map(self.parser.catalog.find_monograph, scientific_names)))


def means_unknown_plant(analysis: Analysis) -> bool:
    """True for a name that the catalog lacks, and for a description without a name."""
    is_unnamed = analysis.describes_plant and not analysis.message.has_concept("plant")
    return is_unnamed or names_unknown_plant(analysis.message)


def _asks_about_unknown_plant(analysis: Analysis) -> bool:
    topic_probability = sum(analysis.prediction.intents[topic] for topic in PLANT_TOPICS)
    message = analysis.message
    is_question = topic_probability >= PLANT_QUESTION_THRESHOLD or message.has_concept("ask_uses")
    return (is_question or analysis.describes_plant) and means_unknown_plant(analysis)
