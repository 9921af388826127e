"""The languages that the product supports."""

from typing import Literal, get_args

Language = Literal["en", "fr", "sw", "pt"]

LANGUAGES: tuple[Language, ...] = get_args(Language)
DEFAULT_LANGUAGE: Language = "en"
LANGUAGE_CHOICES = [(language, language) for language in LANGUAGES]
