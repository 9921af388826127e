import pytest
from hypothesis import given
from hypothesis import strategies as st

from advisor.engine.parsing.history import BLOCK_MESSAGE_COUNT

FILLER = "What is ginger used for?"
filler_counts = st.integers(0, 3 * BLOCK_MESSAGE_COUNT)


@pytest.fixture(scope="session")
def scan_messages(parser):
    return parser.history_scanner.scan_messages


@given(filler_counts, filler_counts)
def test_pregnancy_is_found_at_any_index(scan_messages, count_before, count_after):
    texts = [*[FILLER] * count_before, "I am pregnant", *[FILLER] * count_after]

    assert scan_messages(texts).groups == {"pregnancy"}


def test_thread_inherits_nothing_from_another_with_the_same_later_messages(scan_messages):
    scan_messages(["I am pregnant", *[FILLER] * 2 * BLOCK_MESSAGE_COUNT])

    assert not scan_messages(["Hello", *[FILLER] * 2 * BLOCK_MESSAGE_COUNT]).groups
