"""Account deletion: the request closes the account, and a task erases its data."""

from uuid import uuid4

from django.contrib.admin.models import LogEntry
from django.db import transaction
from django.utils import timezone

from community.reports import delete_reports
from community.submissions import anonymise_entries
from media.store import delete_images
from users.models import Profile, SignInCode


@transaction.atomic
def close_account(profile: Profile) -> None:
    """End every session, release the e-mail address and remove the name from the community."""
    user = profile.user
    SignInCode.objects.filter(email=user.email).delete()
    user.email = f"{uuid4()}@deleted.invalid"
    user.is_active = False
    user.save(update_fields=["email", "is_active"])
    profile.deletion_requested_at = timezone.now()
    profile.save(update_fields=["deletion_requested_at"])
    profile.sessions.all().delete()
    profile.passkeys.all().delete()
    # The store still bills the subscription, so another account can restore it at once.
    profile.subscriptions.all().delete()
    anonymise_entries(profile)


def erase_account(profile: Profile) -> None:
    """Erase all that a closed account owns. It can be repeated after a failure at any step."""
    delete_images(profile.images.iterator())
    with transaction.atomic():
        # Covers an entry whose request was still running when the account closed.
        anonymise_entries(profile)
        delete_reports(profile)
        # The admin's history names the accounts that operators have changed.
        object_ids = [
            profile.id,
            profile.user_id,
            *profile.plan_grants.values_list("id", flat=True),
        ]
        LogEntry.objects.filter(object_id__in=map(str, object_ids)).delete()
        profile.user.delete()
