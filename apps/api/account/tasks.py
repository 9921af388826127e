from uuid import UUID

from celery import shared_task

from account.deletion import erase_account
from users.models import Profile

CLOSED_PROFILES = Profile.objects.filter(deletion_requested_at__isnull=False)


@shared_task
def erase_deleted_account(profile_id: UUID) -> None:
    profile = CLOSED_PROFILES.filter(id=profile_id).first()
    if profile is not None:
        erase_account(profile)


@shared_task
def erase_deleted_accounts() -> None:
    """Retry every erasure that was lost or failed."""
    for profile_id in CLOSED_PROFILES.values_list("id", flat=True):
        erase_deleted_account.delay(profile_id)
