"""Stores what the stores report, and decides which profile a subscription belongs to."""

from dataclasses import asdict
from uuid import UUID

from django.db import connection, transaction

from plans.entitlements import refresh_plan
from plans.models import Subscription, SubscriptionStatus
from plans.stores.purchase import Purchase
from users.models import Profile


@transaction.atomic
def record_purchase(purchase: Purchase, claimant: Profile | None = None) -> Subscription | None:
    """Apply `purchase` unless a later report is stored, and return the stored subscription.

    `claimant` receives a purchase that belongs to no open account. Return None if the purchase has
    no owner, or if another purchase has replaced it.
    """
    lock_purchase(purchase)
    store_rows = Subscription.objects.filter(store=purchase.store)
    if store_rows.filter(replaced_purchase_id=purchase.purchase_id).exists():
        return None
    stored = store_rows.filter(purchase_id=purchase.purchase_id).first()
    if stored is not None and not is_later_report(purchase, stored):
        return stored
    predecessor = stored or store_rows.filter(purchase_id=purchase.replaced_purchase_id).first()
    previous_owner = predecessor.profile if predecessor else None
    owner = find_open_profile(purchase.account_token) or previous_owner or claimant
    if owner is None:
        return None

    fields = {name: value for name, value in asdict(purchase).items() if name != "account_token"}
    subscription, _ = Subscription.objects.update_or_create(
        store=purchase.store,
        purchase_id=purchase.purchase_id,
        defaults={**fields, "profile": owner},
    )
    store_rows.filter(purchase_id=purchase.replaced_purchase_id).update(
        status=SubscriptionStatus.EXPIRED, will_renew=False
    )
    refresh_plan(
        owner, is_new_payment=stored is None or purchase.purchased_at > stored.purchased_at
    )
    if previous_owner is not None and previous_owner != owner:
        refresh_plan(previous_owner)
    return subscription


def lock_purchase(purchase: Purchase) -> None:
    """Serialize the reports about one purchase, whose row may not exist yet."""
    with connection.cursor() as cursor:
        cursor.execute("SELECT pg_advisory_xact_lock(hashtext(%s))", [purchase.purchase_id])


def is_later_report(purchase: Purchase, stored: Subscription) -> bool:
    return (purchase.purchased_at, purchase.reported_at) > (stored.purchased_at, stored.reported_at)


def find_open_profile(account_token: str) -> Profile | None:
    try:
        profile_id = UUID(account_token)
    except ValueError:
        return None
    return Profile.objects.filter(id=profile_id, deletion_requested_at__isnull=True).first()
