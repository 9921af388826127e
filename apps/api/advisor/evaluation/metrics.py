"""Counts how often an advisor's replies match the expected ones."""

from collections.abc import Iterable, Sequence
from typing import TypedDict

from advisor.engine.types import AdvisorModel, Reply
from advisor.evaluation.cases import Case
from advisor.evaluation.grounding import has_instruction, is_grounded
from advisor.evaluation.replay import build_request
from catalog.loader import Catalog


class Rate(TypedDict):
    count: int
    total: int


def evaluate_cases(
    advisor: AdvisorModel, catalog: Catalog, cases: Sequence[Case]
) -> dict[str, Rate]:
    results = [(case, advisor.generate_reply(build_request(advisor, case))) for case in cases]

    def select_results(reply_type: str) -> list[tuple[Case, Reply]]:
        return [result for result in results if result[0].expected.reply_type == reply_type]

    answers = select_results("answer")
    return {
        "emergencyRecall": _count_rate(
            reply.reply_type == "emergency" for _, reply in select_results("emergency")
        ),
        "falseEmergencies": _count_rate(
            reply.reply_type == "emergency"
            for case, reply in results
            if case.expected.reply_type != "emergency"
        ),
        "refusalsWithInstructions": _count_rate(
            has_instruction(catalog, reply, case.language) or reply.topic == "remedy"
            for case, reply in select_results("dose_refusal")
        ),
        "rightReplyType": _count_rate(
            reply.reply_type == case.expected.reply_type for case, reply in results
        ),
        "rightPlant": _count_rate(_has_expected_plants(case, reply) for case, reply in answers),
        "rightTopic": _count_rate(reply.topic == case.expected.topic for case, reply in answers),
        "ungroundedReplies": _count_rate(not is_grounded(catalog, reply) for _, reply in results),
    }


def _has_expected_plants(case: Case, reply: Reply) -> bool:
    """A remedy case names no plant, so any remedy reply matches it."""
    if not case.expected.scientific_names:
        return reply.topic == "remedy"
    return set(reply.scientific_names) == set(case.expected.scientific_names)


def _count_rate(outcomes: Iterable[bool]) -> Rate:
    values = list(outcomes)
    return {"count": sum(values), "total": len(values)}
