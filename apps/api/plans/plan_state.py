"""A profile's plan and what is left of its quotas."""

from dataclasses import dataclass
from datetime import UTC, date, datetime, time, timedelta

from django.utils import timezone

from core.errors import ApiError, ErrorCode
from core.serializers import PlanStateSerializer
from plans.models import Resource, Usage
from plans.offers import PERIOD_DAYS, PLAN_OFFERS
from users.models import Plan, Profile

PERIOD = timedelta(days=PERIOD_DAYS)


@dataclass(frozen=True)
class Quota:
    used: int
    limit: int

    @property
    def remaining(self) -> int:
        return max(self.limit - self.used, 0)


@dataclass(frozen=True)
class PlanState:
    plan: Plan
    plan_expires_at: datetime | None
    period_resets_at: datetime | None
    scans: Quota
    queries: Quota

    def get_quota(self, resource: Resource) -> Quota:
        return self.scans if resource == Resource.SCANS else self.queries


def get_current_plan(profile: Profile) -> Plan:
    """Return the plan in force. An expiry applies at once, without a scheduled task."""
    has_expired = profile.plan_expires_at is not None and profile.plan_expires_at <= timezone.now()
    return Plan.TRIAL if has_expired else Plan(profile.plan)


def advance_period(usage: Usage) -> date:
    """Move `usage`, in memory, to the current period, and return the start of that period."""
    today = timezone.now().date()
    period_start = usage.period_start or today
    elapsed_period_count = (today - period_start) // PERIOD
    if elapsed_period_count > 0:
        period_start += elapsed_period_count * PERIOD
        usage.scans_used = 0
        usage.queries_used = 0
    usage.period_start = period_start
    return period_start


def build_plan_state(profile: Profile, usage: Usage) -> PlanState:
    plan = get_current_plan(profile)
    offer = PLAN_OFFERS[plan]
    if plan == Plan.TRIAL:
        return PlanState(
            plan=plan,
            plan_expires_at=None,
            period_resets_at=None,
            scans=Quota(usage.trial_scans_used, offer.scan_limit),
            queries=Quota(usage.trial_queries_used, offer.query_limit),
        )
    period_start = advance_period(usage)
    return PlanState(
        plan=plan,
        plan_expires_at=profile.plan_expires_at,
        period_resets_at=datetime.combine(period_start + PERIOD, time.min, UTC),
        scans=Quota(usage.scans_used, offer.scan_limit),
        queries=Quota(usage.queries_used, offer.query_limit),
    )


def get_plan_state(profile: Profile) -> PlanState:
    # The row is created by the first reservation.
    usage = Usage.objects.filter(profile=profile).first() or Usage()
    return build_plan_state(profile, usage)


def create_payment_error(code: ErrorCode, detail: str, plan_state: PlanState) -> ApiError:
    """Return a 402 error, which carries `plan_state` so that the app can open Plans."""
    return ApiError(code, detail, {"planState": PlanStateSerializer(plan_state).data})
