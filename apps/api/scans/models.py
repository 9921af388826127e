from uuid import uuid4

from django.db import models

from core.languages import LANGUAGE_CHOICES
from media.models import StoredImage
from users.models import Profile


class ScanStatus(models.TextChoices):
    PENDING = "pending"
    IDENTIFIED = "identified"
    UNCERTAIN = "uncertain"
    NO_PLANT = "no_plant"
    FAILED = "failed"


# These count against the quota and appear in the Library.
COUNTED_STATUSES = (ScanStatus.IDENTIFIED, ScanStatus.UNCERTAIN)
FINISHED_STATUSES = (*COUNTED_STATUSES, ScanStatus.NO_PLANT)


class Scan(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid4, editable=False)
    profile = models.ForeignKey(
        Profile, on_delete=models.CASCADE, related_name="scans", db_index=False
    )
    idempotency_key = models.UUIDField()
    upload_sha256 = models.CharField(max_length=64)
    image = models.OneToOneField(StoredImage, null=True, on_delete=models.SET_NULL)
    status = models.CharField(max_length=16, choices=ScanStatus, default=ScanStatus.PENDING)
    language = models.CharField(max_length=2, choices=LANGUAGE_CHOICES)
    confidence = models.FloatField(default=0)
    # Both lists hold candidates in their JSON shape, rendered in `language`.
    candidates = models.JSONField(default=list)
    poison_warnings = models.JSONField(default=list)
    photo_tip = models.CharField(max_length=16, blank=True)
    is_demo = models.BooleanField(default=False)
    created_at = models.DateTimeField(auto_now_add=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["profile", "idempotency_key"], name="one_scan_per_key")
        ]
        indexes = [
            models.Index(fields=["profile", "-created_at"], name="scans_by_profile"),
            models.Index(
                fields=["created_at"],
                condition=~models.Q(status__in=COUNTED_STATUSES),
                name="unlisted_scans",
            ),
        ]

    def __str__(self) -> str:
        return str(self.id)


class ScanDeletion(models.Model):
    """The tombstone from which the profile's other phones learn that a scan was deleted."""

    scan_id = models.UUIDField(primary_key=True)
    profile = models.ForeignKey(
        Profile, on_delete=models.CASCADE, related_name="scan_deletions", db_index=False
    )
    created_at = models.DateTimeField(auto_now_add=True)

    class Meta:
        indexes = [models.Index(fields=["profile", "-created_at"], name="deletions_by_profile")]

    def __str__(self) -> str:
        return str(self.scan_id)


class PlantSnapshot(models.Model):
    """A rendered catalog page as it read at some time. Results with the same text share one."""

    sha256 = models.CharField(max_length=64, primary_key=True)
    content = models.JSONField()

    def __str__(self) -> str:
        return self.sha256


class PlantResult(models.Model):
    """The page that an identified scan showed. It keeps its text when the catalog changes."""

    id = models.UUIDField(primary_key=True, default=uuid4, editable=False)
    scan = models.OneToOneField(Scan, on_delete=models.CASCADE, related_name="result")
    snapshot = models.ForeignKey(PlantSnapshot, on_delete=models.PROTECT, related_name="+")
    cached_at = models.DateTimeField(auto_now_add=True)

    def __str__(self) -> str:
        return str(self.id)
