from typing import Any

from django.core.management.base import BaseCommand, CommandParser
from django.utils import timezone

from dev.test_logins import create_test_login
from plans.models import Usage
from users.models import Plan, Role


class Command(BaseCommand):
    help = "Create an account with a given plan, role and usage."
    requires_system_checks = []

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("email")
        parser.add_argument("--plan", choices=Plan.values, default=Plan.TRIAL)
        parser.add_argument("--role", choices=Role.values, default=Role.USER)
        parser.add_argument("--scans-used", type=int, default=0)
        parser.add_argument("--queries-used", type=int, default=0)

    def handle(self, *args: Any, email: str, plan: str, role: str, **options: Any) -> None:
        profile = create_test_login(email=email, display_name=f"Test {plan}", plan=plan, role=role)
        prefix = "trial_" if plan == Plan.TRIAL else ""
        counters = {f"{prefix}{name}": options[name] for name in ("scans_used", "queries_used")}
        Usage.objects.update_or_create(
            profile=profile, defaults={**counters, "period_start": timezone.now().date()}
        )
