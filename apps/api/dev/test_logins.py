"""Accounts for trying each plan and role. They sign in by e-mail code, like any other."""

from datetime import timedelta

from django.utils import timezone

from plans.entitlements import refresh_plan
from users.models import Plan, Profile, Role
from users.profiles import get_or_create_profile

TEST_LOGINS = {
    "trial@mizizi.test": ("Test trial", Plan.TRIAL, Role.USER),
    "practitioner@mizizi.test": ("Test practitioner", Plan.PRACTITIONER, Role.USER),
    "institution@mizizi.test": ("Test institution", Plan.INSTITUTION, Role.USER),
    "moderator@mizizi.test": ("Test moderator", Plan.PRACTITIONER, Role.MODERATOR),
}


def create_test_login(*, email: str, display_name: str, plan: str, role: str) -> Profile:
    profile, _ = get_or_create_profile(email=email, language="en")
    profile.display_name = display_name
    profile.role = role
    profile.save()
    if plan != Plan.TRIAL:
        last_day = timezone.now().date() + timedelta(days=365)
        profile.plan_grants.create(plan=plan, last_day=last_day, note="Test login")
        refresh_plan(profile, is_new_payment=True)
    return profile


def create_test_logins() -> None:
    for email, (display_name, plan, role) in TEST_LOGINS.items():
        if not Profile.objects.filter(user__email=email).exists():
            create_test_login(email=email, display_name=display_name, plan=plan, role=role)
