"""What the app knows about the signed-in account."""

from dataclasses import dataclass

from plans.entitlements import find_current_subscription
from plans.models import Subscription
from plans.plan_state import PlanState, get_plan_state
from users.models import Profile


@dataclass(frozen=True)
class AccountState:
    profile: Profile
    plan_state: PlanState
    subscription: Subscription | None


def get_account_state(profile: Profile) -> AccountState:
    return AccountState(profile, get_plan_state(profile), find_current_subscription(profile))
