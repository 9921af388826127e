"""Reads the App Store's signed transactions. Pydantic parses their times in milliseconds."""

from datetime import datetime, timedelta
from hashlib import sha256
from typing import TypeVar

from django.conf import settings
from pydantic import ValidationError

from plans.models import RevokedTransaction, Store, SubscriptionStatus
from plans.stores.apple_signature import verify_signed_data
from plans.stores.payloads import StorePayload
from plans.stores.purchase import Purchase, create_receipt_error

Payload = TypeVar("Payload", bound=StorePayload)

# The App Store can renew this long before the expiry, so a `purchaseDate` can be in the future.
MAX_RENEWAL_LEAD_TIME = timedelta(hours=24)


class Transaction(StorePayload):
    transaction_id: str
    original_transaction_id: str
    bundle_id: str
    environment: str
    product_id: str
    purchase_date: datetime
    expires_date: datetime
    revocation_date: datetime | None = None
    is_upgraded: bool = False
    app_account_token: str = ""

    @property
    def digest(self) -> str:
        return sha256(self.transaction_id.encode()).hexdigest()

    @property
    def is_accepted(self) -> bool:
        """Whether the transaction is of this app, in an environment that the settings accept."""
        environments = ["Production", *(["Sandbox"] if settings.ACCEPT_TEST_PURCHASES else [])]
        return self.bundle_id == settings.APPLICATION_ID and self.environment in environments


def decode_payload(payload_class: type[Payload], signed_data: str) -> Payload:
    try:
        return payload_class.model_validate(verify_signed_data(signed_data))
    except ValidationError as error:
        detail = f"The signed data is not of type {payload_class.__name__}."
        raise create_receipt_error(detail) from error


def verify_receipt(receipt: str) -> Purchase:
    """Verify `receipt`, the `jwsRepresentation` of a StoreKit transaction."""
    transaction = decode_payload(Transaction, receipt)
    if not transaction.is_accepted:
        raise create_receipt_error(
            f"bundleId {transaction.bundle_id} in {transaction.environment} is not accepted."
        )
    if RevokedTransaction.objects.filter(transaction_digest=transaction.digest).exists():
        raise create_receipt_error("The transaction was refunded.")
    return build_purchase(transaction)


def build_purchase(transaction: Transaction) -> Purchase:
    has_ended = transaction.revocation_date is not None or transaction.is_upgraded
    return Purchase(
        store=Store.APPLE,
        purchase_id=transaction.original_transaction_id,
        product_id=transaction.product_id,
        status=SubscriptionStatus.EXPIRED if has_ended else SubscriptionStatus.ACTIVE,
        expires_at=transaction.expires_date,
        will_renew=not has_ended,
        purchased_at=transaction.purchase_date,
        # A transaction says nothing of cancellation or grace, so every notification outranks it.
        reported_at=transaction.purchase_date - MAX_RENEWAL_LEAD_TIME,
        account_token=transaction.app_account_token,
    )
