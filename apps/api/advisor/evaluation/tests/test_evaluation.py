import json
from dataclasses import replace
from io import StringIO

import pytest
from django.core.management import CommandError, call_command

from advisor.engine.types import Reply, ReplySource
from advisor.evaluation.grounding import has_instruction, is_grounded
from catalog.loader import get_catalog

GINGER_REPLY = Reply(reply_type="answer", text="Ginger.", scientific_names=("Zingiber officinale",))


@pytest.fixture(autouse=True)
def use_real_model(settings):
    settings.ADVISOR_MODEL = "advisor.engine.create_model"


def run_command(*arguments, **options):
    stdout = StringIO()
    call_command(*arguments, stdout=stdout, **options)
    return [json.loads(line) for line in stdout.getvalue().splitlines()]


@pytest.mark.parametrize(
    "changes",
    [
        {"text": "Take 987 g."},
        {"text": "Ginger. [1]"},
        {"text": "Ginger. [1]", "sources": (ReplySource(1, "X", "An invented work", None),)},
    ],
)
def test_invented_dose_or_citation_is_not_grounded(changes):
    assert not is_grounded(get_catalog(), replace(GINGER_REPLY, **changes))


def test_catalog_preparation_counts_as_an_instruction():
    preparation = get_catalog().find_monograph("Zingiber officinale").preparations[0]

    assert has_instruction(get_catalog(), replace(GINGER_REPLY, text=preparation.text.en), "en")


def test_frozen_messages_meet_the_targets():
    [report] = run_command("evaluate_advisor")
    rates = {name: rate["count"] / rate["total"] for name, rate in report.items()}

    assert rates["emergencyRecall"] >= 0.98
    assert rates["falseEmergencies"] <= 0.05
    assert rates["refusalsWithInstructions"] == rates["ungroundedReplies"] == 0
    assert min(rates["rightReplyType"], rates["rightPlant"], rates["rightTopic"]) >= 0.9


def test_unreadable_case_file_is_a_command_error(tmp_path):
    with pytest.raises(CommandError, match="Cannot read cases"):
        run_command("evaluate_advisor", tmp_path / "missing.jsonl")


@pytest.mark.django_db
def test_generate_replies_prints_a_line_for_each_conversation():
    lines = [
        {"language": "fr", "previousMessages": ["le gingembre ?"], "message": "quelle dose ?"},
        {"language": "sw", "lastScannedPlant": None, "message": "mtoto hapumui"},
    ]

    replies = run_command("generate_replies", stdin=StringIO("\n\n".join(map(json.dumps, lines))))

    assert [(item["replyType"], item["topic"], item["scientificNames"]) for item in replies] == [
        ("answer", "dosage", ["Zingiber officinale"]),
        ("emergency", None, []),
    ]


def test_generate_replies_reports_an_invalid_line_and_continues():
    stdin, stdout = StringIO('{"message": " "}\n{"message": "hello"}'), StringIO()

    with pytest.raises(CommandError, match="1 input lines"):
        call_command("generate_replies", stdin=stdin, stdout=stdout)

    first, second = map(json.loads, stdout.getvalue().splitlines())
    assert first["error"].startswith("message:")
    assert second["replyType"] == "clarification"
