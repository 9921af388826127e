"""Applies App Store Server Notifications V2: renewals, cancellations, grace and refunds."""

from dataclasses import replace
from datetime import datetime
from uuid import UUID

from django.db.transaction import atomic
from pydantic import Field

from plans.models import AppleNotification, RevokedTransaction, SubscriptionStatus
from plans.offers import PLANS_BY_PRODUCT_ID
from plans.stores.apple import Transaction, build_purchase, decode_payload
from plans.stores.payloads import StorePayload
from plans.stores.purchase import Purchase
from plans.subscriptions import record_purchase

# The values of `data.status` that give access. The others are expired, billing retry and revoked.
STATUSES = {1: SubscriptionStatus.ACTIVE, 4: SubscriptionStatus.GRACE}


class NotificationData(StorePayload):
    status: int | None = None
    signed_transaction_info: str = ""
    signed_renewal_info: str = ""


class Notification(StorePayload):
    notification_uuid: UUID = Field(alias="notificationUUID")
    notification_type: str
    signed_date: datetime
    data: NotificationData = NotificationData()


class RenewalInfo(StorePayload):
    auto_renew_status: bool
    grace_period_expires_date: datetime | None = None


@atomic
def process_notification(signed_payload: str) -> None:
    """Record the state that the notification carries, whatever its `notificationType`."""
    notification = decode_payload(Notification, signed_payload)
    if not notification.data.signed_transaction_info:
        return
    transaction = decode_payload(Transaction, notification.data.signed_transaction_info)
    if not transaction.is_accepted or transaction.product_id not in PLANS_BY_PRODUCT_ID:
        return
    _, is_new = AppleNotification.objects.get_or_create(id=notification.notification_uuid)
    if is_new:
        record_revocation(notification, transaction)
        record_purchase(build_notified_purchase(notification, transaction))


def record_revocation(notification: Notification, transaction: Transaction) -> None:
    if transaction.revocation_date is not None:
        RevokedTransaction.objects.get_or_create(
            transaction_digest=transaction.digest, defaults={"expires_at": transaction.expires_date}
        )
    elif notification.notification_type == "REFUND_REVERSED":
        RevokedTransaction.objects.filter(transaction_digest=transaction.digest).delete()


def build_notified_purchase(notification: Notification, transaction: Transaction) -> Purchase:
    purchase = replace(build_purchase(transaction), reported_at=notification.signed_date)
    data = notification.data
    if purchase.status == SubscriptionStatus.EXPIRED or data.status is None:
        return purchase
    purchase = replace(purchase, status=STATUSES.get(data.status, SubscriptionStatus.EXPIRED))
    if not data.signed_renewal_info:
        return purchase
    renewal_info = decode_payload(RenewalInfo, data.signed_renewal_info)
    purchase = replace(purchase, will_renew=renewal_info.auto_renew_status)
    if purchase.status == SubscriptionStatus.GRACE and renewal_info.grace_period_expires_date:
        return replace(purchase, expires_at=renewal_info.grace_period_expires_date)
    return purchase
