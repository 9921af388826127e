from hypothesis import given
from hypothesis import strategies as st

from core.text import normalize_text


def test_case_accents_and_punctuation_are_removed():
    assert normalize_text("  Capim-LIMÃO, ewúro! ") == "capim limao ewuro"


def test_letters_without_a_decomposition_are_spelled_plainly():
    assert normalize_text("CŒUR ɗanye prɛkɛsɛ") == "coeur danye prekese"


@given(st.text(st.characters(max_codepoint=0x24F, exclude_characters="ı")))
def test_latin_text_normalizes_alike_in_any_case(text):
    assert normalize_text(text.upper()) == normalize_text(text.lower())
