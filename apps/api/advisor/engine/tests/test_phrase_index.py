from fnmatch import fnmatchcase

import pytest
from hypothesis import given
from hypothesis import strategies as st

from advisor.engine.parsing.phrase_index import PhraseIndex


def find_spans(pattern, text):
    matches = PhraseIndex([(pattern, "label")]).find_matches(text.split())
    return [(start, end) for _, start, end in matches]


@pytest.mark.parametrize(
    ("pattern", "text", "expected"),
    [
        ("lips|tongue blue", "her lips blue", [(1, 3)]),
        ("*tapik*", "mtoto anatapika", [(1, 2)]),
        ("lips .. blue", "lips have just turned blue", [(0, 5)]),
        ("lips .. blue", "lips have only just turned blue", []),
        ("lips .. blue", "lips . blue", []),
        ("is 8 $", "he is 8 . what now", [(1, 3)]),
        ("is 8 $", "is 8 cups fine", []),
    ],
)
def test_pattern_matches_expected_spans(pattern, text, expected):
    assert find_spans(pattern, text) == expected


def test_blocked_wildcard_still_matches_its_bare_stem():
    index = PhraseIndex([("pour*", "label")], blocks_wildcard=lambda label, token: True)

    assert index.find_matches(["pourquoi", "pour"]) == [("label", 1, 2)]


@given(st.from_regex(r"[ab]{0,2}\*[ab]{1,2}\*?", fullmatch=True), st.text("ab", min_size=1))
def test_wildcard_agrees_with_glob_matching(pattern, token):
    assert bool(find_spans(pattern, token)) == fnmatchcase(token, pattern)
