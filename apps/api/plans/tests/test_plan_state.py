from datetime import timedelta

import pytest
from django.utils import timezone
from hypothesis import given
from hypothesis import strategies as st

from plans.models import Usage
from plans.plan_state import PERIOD, build_plan_state
from users.models import Plan, Profile


def create_usage(period_age_days=0):
    period_start = timezone.now().date() - timedelta(days=period_age_days)
    return Usage(trial_scans_used=3, scans_used=120, queries_used=7, period_start=period_start)


def test_paid_plan_uses_the_period_counters():
    assert build_plan_state(Profile(plan=Plan.PRACTITIONER), create_usage()).scans.remaining == 180


def test_expired_plan_returns_to_what_was_left_of_the_trial():
    profile = Profile(plan=Plan.PRACTITIONER, plan_expires_at=timezone.now())

    plan_state = build_plan_state(profile, create_usage())

    assert (plan_state.plan, plan_state.scans.remaining) == (Plan.TRIAL, 2)


def test_trial_counters_never_reset():
    assert build_plan_state(Profile(), create_usage(period_age_days=400)).scans.used == 3


@pytest.mark.parametrize(("period_age_days", "expected_used"), [(29, 120), (30, 0)])
def test_paid_counters_reset_after_30_days(period_age_days, expected_used):
    plan_state = build_plan_state(Profile(plan=Plan.PRACTITIONER), create_usage(period_age_days))

    assert plan_state.scans.used == expected_used


@given(st.integers(0, 5000))
def test_next_reset_is_within_one_period(period_age_days):
    plan_state = build_plan_state(Profile(plan=Plan.INSTITUTION), create_usage(period_age_days))

    assert timedelta(0) < plan_state.period_resets_at - timezone.now() <= PERIOD
