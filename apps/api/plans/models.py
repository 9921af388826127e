from uuid import uuid4

from django.db import models

from users.models import Profile


class Resource(models.TextChoices):
    SCANS = "scans"
    QUERIES = "queries"


class Usage(models.Model):
    """A profile's counters. Trial counters never reset; the others belong to one paid period."""

    profile = models.OneToOneField(
        Profile, on_delete=models.CASCADE, primary_key=True, related_name="usage"
    )
    trial_scans_used = models.PositiveIntegerField(default=0)
    trial_queries_used = models.PositiveIntegerField(default=0)
    scans_used = models.PositiveIntegerField(default=0)
    queries_used = models.PositiveIntegerField(default=0)
    period_start = models.DateField(null=True, blank=True)

    def __str__(self) -> str:
        return f"Usage of {self.profile_id}"


class Reservation(models.Model):
    """One unit of quota held for a running job. It stops counting at `expires_at`."""

    id = models.UUIDField(primary_key=True, default=uuid4, editable=False)
    profile = models.ForeignKey(Profile, on_delete=models.CASCADE, related_name="+")
    resource = models.CharField(max_length=16, choices=Resource)
    idempotency_key = models.UUIDField()
    expires_at = models.DateTimeField()

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["profile", "resource", "idempotency_key"], name="one_reservation_per_key"
            )
        ]

    def __str__(self) -> str:
        return str(self.id)
