"""Text normalization for matching what users type."""

import re
import unicodedata

# Letters of French and of West African alphabets that Unicode does not decompose.
LETTER_REPLACEMENTS = str.maketrans(
    {
        "œ": "oe",
        "æ": "ae",
        "ɓ": "b",
        "ɗ": "d",
        "ɛ": "e",
        "ƙ": "k",
        "ɲ": "ny",
        "ŋ": "ng",
        "ɔ": "o",
        "ƴ": "y",
    }
)


def normalize_text(text: str) -> str:
    """Return `text` in lower case, without accents, with single spaces between its words."""
    decomposed = unicodedata.normalize("NFKD", text.casefold()).translate(LETTER_REPLACEMENTS)
    unaccented = "".join(
        character for character in decomposed if not unicodedata.combining(character)
    )
    return " ".join(re.findall(r"[^\W_]+", unaccented))
