from datetime import timedelta

from celery import shared_task
from django.utils import timezone

from media.models import StoredImage
from media.store import delete_images

UNATTACHED_LIFETIME = timedelta(days=1)


@shared_task
def purge_unattached_images() -> None:
    cutoff = timezone.now() - UNATTACHED_LIFETIME
    delete_images(StoredImage.objects.filter(is_attached=False, created_at__lt=cutoff).iterator())
