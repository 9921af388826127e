"""The three plans and their limits."""

from dataclasses import dataclass

from users.models import Plan

PERIOD_DAYS = 30


@dataclass(frozen=True)
class PlanOffer:
    plan: Plan
    scan_limit: int
    query_limit: int
    # The limits are a cap against abuse, which the app shows only once it is reached.
    is_fair_use: bool = False
    period_days: int | None = None
    product_id: str | None = None


PLAN_OFFERS = {
    Plan.TRIAL: PlanOffer(Plan.TRIAL, scan_limit=5, query_limit=10),
    Plan.PRACTITIONER: PlanOffer(
        Plan.PRACTITIONER,
        scan_limit=300,
        query_limit=1000,
        period_days=PERIOD_DAYS,
        product_id="mizizi.practitioner.monthly",
    ),
    Plan.INSTITUTION: PlanOffer(
        Plan.INSTITUTION,
        scan_limit=3000,
        query_limit=3000,
        is_fair_use=True,
        period_days=PERIOD_DAYS,
        product_id="mizizi.institution.monthly",
    ),
}

PLANS_BY_PRODUCT_ID = {
    offer.product_id: offer.plan for offer in PLAN_OFFERS.values() if offer.product_id is not None
}
