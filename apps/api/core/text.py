"""Text normalization for matching what users type."""

import re
import unicodedata


def normalize_text(text: str) -> str:
    """Return `text` in lower case, without accents, with single spaces between its words."""
    decomposed = unicodedata.normalize("NFKD", text.casefold())
    unaccented = "".join(
        character for character in decomposed if not unicodedata.combining(character)
    )
    return " ".join(re.findall(r"[^\W_]+", unaccented))
