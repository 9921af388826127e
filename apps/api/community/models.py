from uuid import uuid4

from django.contrib.postgres.fields import ArrayField
from django.contrib.postgres.indexes import GinIndex
from django.contrib.postgres.search import SearchVectorField
from django.db import models

from core.languages import LANGUAGE_CHOICES
from users.models import Profile

MAX_PHOTO_COUNT = 3
MAX_REASON_LENGTH = 500


class EntryType(models.TextChoices):
    REMEDY = "remedy"
    PLANT = "plant"


class EntryStatus(models.TextChoices):
    PENDING = "pending"
    APPROVED = "approved"
    REJECTED = "rejected"
    REMOVED = "removed"


class CommunityEntry(models.Model):
    """A member's own account of a plant or a remedy. The advisor never uses it as a source."""

    id = models.UUIDField(primary_key=True, default=uuid4, editable=False)
    # Null once the author has deleted their account.
    author = models.ForeignKey(
        Profile, null=True, on_delete=models.SET_NULL, related_name="entries", db_index=False
    )
    idempotency_key = models.UUIDField()
    type = models.CharField(max_length=16, choices=EntryType)
    plant_name = models.CharField(max_length=120)
    title = models.CharField(max_length=80)
    preparation = models.TextField(blank=True)
    uses = models.TextField(blank=True)
    cautions = models.TextField()
    language = models.CharField(max_length=2, choices=LANGUAGE_CHOICES)
    photo_keys = ArrayField(models.UUIDField(), size=MAX_PHOTO_COUNT, default=list)
    status = models.CharField(max_length=16, choices=EntryStatus, default=EntryStatus.PENDING)
    # The moderator's reason for the status `rejected` or `removed`.
    reject_reason = models.CharField(max_length=MAX_REASON_LENGTH, blank=True)
    report_count = models.PositiveSmallIntegerField(default=0)
    # Increases with every change of content or status. A decision names the revision it judges.
    revision = models.PositiveIntegerField(default=0)
    search_vector = SearchVectorField(null=True)
    created_at = models.DateTimeField(auto_now_add=True)
    status_changed_at = models.DateTimeField(auto_now_add=True)

    class Meta:
        verbose_name_plural = "community entries"
        constraints = [
            models.UniqueConstraint(fields=["author", "idempotency_key"], name="one_entry_per_key")
        ]
        indexes = [
            models.Index(fields=["status", "status_changed_at"], name="entries_by_status"),
            models.Index(
                fields=["status", "language", "status_changed_at"], name="entries_by_language"
            ),
            models.Index(fields=["author", "-created_at"], name="entries_by_author"),
            GinIndex(fields=["search_vector"], name="entry_search"),
        ]

    def __str__(self) -> str:
        return self.title


class ReportReason(models.TextChoices):
    DANGEROUS = "dangerous"
    INACCURATE = "inaccurate"
    OFFENSIVE = "offensive"
    SPAM = "spam"
    OTHER = "other"


class Report(models.Model):
    entry = models.ForeignKey(CommunityEntry, on_delete=models.CASCADE, related_name="reports")
    reporter = models.ForeignKey(Profile, on_delete=models.CASCADE, related_name="+")
    reason = models.CharField(max_length=16, choices=ReportReason)
    details = models.CharField(max_length=MAX_REASON_LENGTH, blank=True)
    created_at = models.DateTimeField(auto_now_add=True)

    class Meta:
        ordering = ["created_at"]
        constraints = [
            models.UniqueConstraint(fields=["entry", "reporter"], name="one_report_per_member")
        ]

    def __str__(self) -> str:
        return self.reason


class HiddenAuthor(models.Model):
    reader = models.ForeignKey(Profile, on_delete=models.CASCADE, related_name="hidden_authors")
    author = models.ForeignKey(Profile, on_delete=models.CASCADE, related_name="+")
    created_at = models.DateTimeField(auto_now_add=True)

    class Meta:
        constraints = [models.UniqueConstraint(fields=["reader", "author"], name="hidden_once")]

    def __str__(self) -> str:
        return f"{self.reader_id} hides {self.author_id}"


class ModerationDecision(models.Model):
    """The record of a decision. It outlasts the entry and the moderator's account."""

    entry = models.ForeignKey(CommunityEntry, null=True, on_delete=models.SET_NULL)
    moderator = models.ForeignKey(Profile, null=True, on_delete=models.SET_NULL, related_name="+")
    revision = models.PositiveIntegerField()
    status = models.CharField(max_length=16, choices=EntryStatus)
    reason = models.CharField(max_length=MAX_REASON_LENGTH, blank=True)
    created_at = models.DateTimeField(auto_now_add=True)

    def __str__(self) -> str:
        return f"{self.status} at revision {self.revision}"
