"""Turns a receipt that the app sends into a plan."""

from django.conf import settings
from django.db import transaction
from django.utils.module_loading import import_string

from core.errors import ApiError, ErrorCode
from plans.entitlements import find_current_subscription
from plans.models import Store, SubscriptionStatus
from plans.offers import PLANS_BY_PRODUCT_ID
from plans.stores.purchase import Purchase, create_receipt_error
from plans.subscriptions import record_purchase
from plans.tasks import recheck_google_subscription
from users.models import Profile


def redeem_receipt(*, profile: Profile, store: Store, receipt: str) -> None:
    """Give `profile` the plan that `receipt` pays for. A refusal changes nothing."""
    purchase: Purchase = import_string(settings.RECEIPT_VERIFIERS[store])(receipt)
    if purchase.product_id not in PLANS_BY_PRODUCT_ID:
        raise create_receipt_error(f"productId {purchase.product_id} is not a plan.")
    if purchase.is_in_force:
        claim_purchase(profile, purchase)
    elif not is_in_grace(profile, purchase):
        raise create_receipt_error("The subscription has expired or was refunded.")


@transaction.atomic
def claim_purchase(profile: Profile, purchase: Purchase) -> None:
    subscription = record_purchase(purchase, claimant=profile)
    if subscription is None or subscription.status == SubscriptionStatus.EXPIRED:
        raise create_receipt_error("The subscription has ended or was replaced.")
    if subscription.profile_id != profile.id:
        raise ApiError(ErrorCode.RECEIPT_IN_USE, "The subscription belongs to another account.")
    if subscription.needs_acknowledgement:
        # `robust`: if the broker is down, the periodic re-check acknowledges the purchase instead.
        transaction.on_commit(
            lambda: recheck_google_subscription.delay(subscription.id), robust=True
        )


def is_in_grace(profile: Profile, purchase: Purchase) -> bool:
    """During grace, StoreKit still lists the transaction whose `expiresDate` has passed."""
    subscription = find_current_subscription(profile)
    return (
        subscription is not None
        and subscription.purchase_id == purchase.purchase_id
        and subscription.status == SubscriptionStatus.GRACE
    )
