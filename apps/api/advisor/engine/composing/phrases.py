"""The schemas of the advisor's fixed text. Health guidance cites its sources; phrases do not."""

from functools import cache

from advisor.engine.parsing.danger_rules import DangerKind
from advisor.engine.parsing.lexicon import DATA_DIRECTORY
from advisor.engine.types import Topic
from catalog.data_files import read_data_file
from catalog.schema import Source, Statement, StrictModel, Text


class Phrases(StrictModel):
    messages: dict[str, Text]
    # Questions about `{plant}`, or for "remedy" about a `{complaint}`.
    follow_ups: dict[Topic, Text]


class Guidance(StrictModel):
    # Statements can also cite the catalog's shared sources.
    sources: dict[str, Source]
    first_aid: dict[DangerKind, list[Statement]]
    danger_signs: Statement
    child_danger_signs: Statement
    pregnancy_danger_signs: Statement
    termination: Statement
    # Keyed by condition.
    condition_advice: dict[str, Statement]


@cache
def load_phrases() -> Phrases:
    return read_data_file(DATA_DIRECTORY / "phrases.yaml", Phrases)


@cache
def load_guidance() -> Guidance:
    return read_data_file(DATA_DIRECTORY / "guidance.yaml", Guidance)
