from typing import Any

from django.core.management import call_command
from django.core.management.base import BaseCommand, CommandParser

from dev.sample_entries import create_sample_entries
from dev.services import check_redis, create_database
from dev.test_logins import create_test_logins


class Command(BaseCommand):
    help = "Check the services, create and migrate the database, and add logins and samples."
    requires_system_checks = []

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("--reset", action="store_true", help="Drop the database first.")

    def handle(self, *args: Any, reset: bool, **options: Any) -> None:
        check_redis()
        create_database(should_replace=reset)
        call_command("migrate", verbosity=0, skip_checks=True)
        create_test_logins()
        create_sample_entries()
