import json
from typing import Any

from django.core.management.base import BaseCommand

from advisor.engine.parsing.classifier import WEIGHTS_PATH
from advisor.engine.parsing.tagger import Tagger
from advisor.training.corpus import load_corpus
from advisor.training.trainer import train_classifier
from catalog.loader import get_catalog


class Command(BaseCommand):
    help = "Train the advisor's classifier on its corpus and overwrite the weights file."

    def handle(self, *args: Any, **options: Any) -> None:
        catalog, examples = get_catalog(), load_corpus()
        train_classifier(examples, catalog, Tagger(catalog)).save_file(WEIGHTS_PATH)
        self.stdout.write(json.dumps({"exampleCount": len(examples), "path": str(WEIGHTS_PATH)}))
