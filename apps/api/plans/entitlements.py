"""Derives a profile's plan from its subscriptions and grants."""

from dataclasses import dataclass
from datetime import UTC, datetime, time, timedelta

from django.db import transaction
from django.utils import timezone

from events.publishing import get_profile_group, publish_event
from plans.models import PlanGrant, Subscription, SubscriptionStatus
from plans.offers import PLAN_OFFERS, PLANS_BY_PRODUCT_ID
from plans.plan_state import get_current_plan
from plans.quotas import lock_usage
from users.models import Plan, Profile

# Covers the time between a renewal at the store and the server learning of it.
RENEWAL_LEEWAY = timedelta(hours=1)


@dataclass(frozen=True)
class Entitlement:
    plan: Plan
    expires_at: datetime


def build_subscription_entitlement(subscription: Subscription) -> Entitlement:
    is_renewing = subscription.status == SubscriptionStatus.ACTIVE and subscription.will_renew
    expires_at = subscription.expires_at + (RENEWAL_LEEWAY if is_renewing else timedelta())
    return Entitlement(PLANS_BY_PRODUCT_ID[subscription.product_id], expires_at)


def build_grant_entitlement(grant: PlanGrant) -> Entitlement:
    return Entitlement(Plan(grant.plan), datetime.combine(grant.last_day, time(23, 59, 59), UTC))


def rank_entitlement(entitlement: Entitlement) -> tuple[int, datetime]:
    return PLAN_OFFERS[entitlement.plan].scan_limit, entitlement.expires_at


def find_current_subscription(profile: Profile) -> Subscription | None:
    """Return the subscription in force with the largest plan, and then the latest expiry."""
    subscriptions = profile.subscriptions.exclude(status=SubscriptionStatus.EXPIRED)
    entitlements = {row: build_subscription_entitlement(row) for row in subscriptions}
    rows_in_force = [row for row in entitlements if entitlements[row].expires_at > timezone.now()]
    return max(rows_in_force, key=lambda row: rank_entitlement(entitlements[row]), default=None)


def find_best_entitlement(profile: Profile) -> Entitlement | None:
    entitlements = [build_grant_entitlement(grant) for grant in profile.plan_grants.all()]
    if subscription := find_current_subscription(profile):
        entitlements.append(build_subscription_entitlement(subscription))
    entitlements_in_force = [item for item in entitlements if item.expires_at > timezone.now()]
    return max(entitlements_in_force, key=rank_entitlement, default=None)


@transaction.atomic
def refresh_plan(profile: Profile, *, is_new_payment: bool = False) -> None:
    """Store the plan and expiry that `profile` is entitled to, and tell its devices.

    Only a new payment from Trial starts a quota period. A restore, a renewal or a change of plan
    continues the current one.
    """
    usage = lock_usage(profile)
    profile.refresh_from_db(fields=["plan", "plan_expires_at"])
    entitlement = find_best_entitlement(profile)
    if entitlement and is_new_payment and get_current_plan(profile) == Plan.TRIAL:
        usage.period_start = timezone.now().date()
        usage.scans_used = 0
        usage.queries_used = 0
        usage.save()
    profile.plan = entitlement.plan if entitlement else Plan.TRIAL
    profile.plan_expires_at = entitlement.expires_at if entitlement else None
    profile.save(update_fields=["plan", "plan_expires_at"])
    publish_event(get_profile_group(profile.id), "planChanged")
