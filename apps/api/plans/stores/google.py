"""Reads the state of a Google Play subscription."""

from datetime import datetime

from django.conf import settings
from django.utils import timezone

from plans.models import Store, SubscriptionStatus
from plans.stores.google_api import fetch_subscription
from plans.stores.payloads import StorePayload
from plans.stores.purchase import Purchase, create_receipt_error

# The states that give access. A cancelled subscription runs until its `expiryTime`.
STATUSES = {
    "SUBSCRIPTION_STATE_ACTIVE": SubscriptionStatus.ACTIVE,
    "SUBSCRIPTION_STATE_CANCELED": SubscriptionStatus.ACTIVE,
    "SUBSCRIPTION_STATE_IN_GRACE_PERIOD": SubscriptionStatus.GRACE,
}


class AutoRenewingPlan(StorePayload):
    auto_renew_enabled: bool = False


class LineItem(StorePayload):
    product_id: str
    # Absent while a payment or a deferred change of plan is pending.
    expiry_time: datetime | None = None
    auto_renewing_plan: AutoRenewingPlan = AutoRenewingPlan()


class AccountIdentifiers(StorePayload):
    obfuscated_external_account_id: str = ""


class SubscriptionPurchase(StorePayload):
    subscription_state: str
    acknowledgement_state: str
    line_items: list[LineItem]
    start_time: datetime | None = None
    linked_purchase_token: str = ""
    external_account_identifiers: AccountIdentifiers = AccountIdentifiers()
    test_purchase: dict[str, object] | None = None


def verify_receipt(receipt: str) -> Purchase:
    """Verify `receipt`, the purchase token of a subscription."""
    purchase = find_purchase(receipt)
    if purchase is None:
        raise create_receipt_error("Google Play has no paid subscription for the purchase token.")
    return purchase


def find_purchase(purchase_token: str) -> Purchase | None:
    """Return None for an unknown token, a pending payment, or a test purchase that is refused."""
    requested_at = timezone.now()
    body = fetch_subscription(purchase_token)
    if body is None:
        return None
    subscription = SubscriptionPurchase.model_validate(body)
    items_by_expiry = {
        item.expiry_time: item for item in subscription.line_items if item.expiry_time
    }
    is_refused = subscription.test_purchase is not None and not settings.ACCEPT_TEST_PURCHASES
    if subscription.start_time is None or not items_by_expiry or is_refused:
        return None
    expires_at = max(items_by_expiry)
    return Purchase(
        store=Store.GOOGLE,
        purchase_id=purchase_token,
        product_id=items_by_expiry[expires_at].product_id,
        status=STATUSES.get(subscription.subscription_state, SubscriptionStatus.EXPIRED),
        expires_at=expires_at,
        will_renew=any(
            item.auto_renewing_plan.auto_renew_enabled for item in subscription.line_items
        ),
        purchased_at=subscription.start_time,
        reported_at=requested_at,
        account_token=subscription.external_account_identifiers.obfuscated_external_account_id,
        replaced_purchase_id=subscription.linked_purchase_token,
        needs_acknowledgement=subscription.acknowledgement_state == "ACKNOWLEDGEMENT_STATE_PENDING",
    )
