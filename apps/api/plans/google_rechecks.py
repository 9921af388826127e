"""Keeps Google Play subscriptions current by asking Google again."""

from datetime import timedelta

from django.db import transaction
from django.db.models import Q, QuerySet
from django.utils import timezone

from plans.entitlements import refresh_plan
from plans.models import Store, Subscription, SubscriptionStatus
from plans.offers import PLANS_BY_PRODUCT_ID
from plans.stores.google import find_purchase
from plans.stores.google_api import acknowledge_subscription
from plans.subscriptions import record_purchase

RECHECK_INTERVAL = timedelta(hours=6)
# A subscription on hold can recover. Google deletes a purchase token 60 days after its expiry.
TOKEN_LIFETIME_AFTER_EXPIRY = timedelta(days=60)


def select_due_subscriptions() -> QuerySet[Subscription]:
    now = timezone.now()
    is_urgent = ~Q(status=SubscriptionStatus.EXPIRED) & (
        Q(expires_at__lte=now) | Q(needs_acknowledgement=True)
    )
    return Subscription.objects.filter(
        is_urgent | Q(reported_at__lte=now - RECHECK_INTERVAL),
        store=Store.GOOGLE,
        expires_at__gt=now - TOKEN_LIFETIME_AFTER_EXPIRY,
    ).exclude(purchase_id__in=Subscription.objects.values("replaced_purchase_id"))


def recheck_subscription(subscription: Subscription) -> None:
    purchase = find_purchase(subscription.purchase_id)
    if purchase is None or purchase.product_id not in PLANS_BY_PRODUCT_ID:
        end_subscription(subscription)
        return
    record_purchase(purchase)
    # Google refunds a purchase that is not acknowledged within 3 days.
    if purchase.needs_acknowledgement and purchase.is_in_force:
        acknowledge_subscription(
            product_id=purchase.product_id, purchase_token=purchase.purchase_id
        )
        Subscription.objects.filter(id=subscription.id).update(needs_acknowledgement=False)


@transaction.atomic
def end_subscription(subscription: Subscription) -> None:
    Subscription.objects.filter(id=subscription.id).update(
        status=SubscriptionStatus.EXPIRED, reported_at=timezone.now()
    )
    refresh_plan(subscription.profile)
