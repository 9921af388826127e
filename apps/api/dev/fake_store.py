"""Accepts the receipts of the app's fake store, which stands in for the App Store."""

from datetime import UTC, datetime

from django.utils import timezone

from plans.models import Store, SubscriptionStatus
from plans.plan_state import PERIOD
from plans.stores import apple
from plans.stores.purchase import Purchase, create_receipt_error
from users.models import Profile

PREFIX = "fake_"


def build_fake_receipt(profile: Profile, *, purchase_id: str = "1") -> str:
    purchase_time = int(timezone.now().timestamp() * 1000)
    return f"{PREFIX}{purchase_id}_mizizi.practitioner.monthly_{profile.id}_{purchase_time}"


def verify_receipt(receipt: str) -> Purchase:
    """Read `fake_<purchase id>_<product id>_<profile id>_<purchase time in ms>`."""
    if not receipt.startswith(PREFIX):
        return apple.verify_receipt(receipt)
    try:
        _, purchase_id, product_id, account_token, purchase_time = receipt.split("_")
        purchased_at = datetime.fromtimestamp(int(purchase_time) / 1000, UTC)
    except ValueError as error:
        raise create_receipt_error("The fake receipt is malformed.") from error
    return Purchase(
        store=Store.APPLE,
        purchase_id=purchase_id,
        product_id=product_id,
        status=SubscriptionStatus.ACTIVE,
        expires_at=purchased_at + PERIOD,
        will_renew=True,
        purchased_at=purchased_at,
        reported_at=purchased_at,
        account_token=account_token,
    )
