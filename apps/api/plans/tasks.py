from datetime import timedelta
from uuid import UUID

from celery import shared_task
from django.utils import timezone

from plans.entitlements import refresh_plan
from plans.google_rechecks import recheck_subscription, select_due_subscriptions
from plans.models import AppleNotification, RevokedTransaction, Subscription
from users.models import Profile

# Apple stops resending a notification after about a week.
NOTIFICATION_RETENTION = timedelta(days=30)


@shared_task
def refresh_expired_plans() -> None:
    """Move each expired plan to the profile's next entitlement, or to Trial."""
    for profile in Profile.objects.filter(plan_expires_at__lte=timezone.now()):
        refresh_plan(profile)


@shared_task
def recheck_google_subscription(subscription_id: UUID) -> None:
    subscription = Subscription.objects.filter(id=subscription_id).first()
    if subscription is not None:
        recheck_subscription(subscription)


@shared_task
def recheck_google_subscriptions() -> None:
    for subscription_id in select_due_subscriptions().values_list("id", flat=True):
        recheck_google_subscription.delay(subscription_id)


@shared_task
def purge_store_records() -> None:
    now = timezone.now()
    AppleNotification.objects.filter(received_at__lt=now - NOTIFICATION_RETENTION).delete()
    RevokedTransaction.objects.filter(expires_at__lt=now).delete()
