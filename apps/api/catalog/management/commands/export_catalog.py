from argparse import ArgumentParser
from typing import Any

from django.core.management.base import BaseCommand

from catalog.services import get_encoded_catalog
from core.languages import DEFAULT_LANGUAGE, LANGUAGES, Language


class Command(BaseCommand):
    help = "Prints the JSON body of GET /catalog."

    def add_arguments(self, parser: ArgumentParser) -> None:
        parser.add_argument("--language", choices=LANGUAGES, default=DEFAULT_LANGUAGE)

    def handle(self, *args: Any, language: Language, **options: Any) -> None:
        self.stdout.write(get_encoded_catalog(language).content.decode())
