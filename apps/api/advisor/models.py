from uuid import uuid4

from django.db import models

from core.languages import LANGUAGE_CHOICES
from users.models import Profile

MAX_TITLE_LENGTH = 60
MAX_MESSAGE_LENGTH = 1000


class Thread(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid4, editable=False)
    profile = models.ForeignKey(
        Profile, on_delete=models.CASCADE, related_name="threads", db_index=False
    )
    title = models.CharField(max_length=MAX_TITLE_LENGTH, blank=True)
    # The scientific name of the plant that the thread is attached to, if any.
    plant_name = models.CharField(max_length=120, blank=True)
    # Empty until the first reply is delivered. A thread is not listed before then.
    last_question = models.TextField(blank=True)
    updated_at = models.DateTimeField(auto_now_add=True)

    class Meta:
        indexes = [models.Index(fields=["profile", "-updated_at"], name="threads_by_profile")]

    def __str__(self) -> str:
        return str(self.id)


class MessageRole(models.TextChoices):
    USER = "user"
    ASSISTANT = "assistant"


class Message(models.Model):
    """A question or a reply. The two are stored together, and share an `idempotency_key`."""

    id = models.UUIDField(primary_key=True, default=uuid4, editable=False)
    thread = models.ForeignKey(
        Thread, on_delete=models.CASCADE, related_name="messages", db_index=False
    )
    profile = models.ForeignKey(
        Profile, on_delete=models.CASCADE, related_name="messages", db_index=False
    )
    idempotency_key = models.UUIDField()
    role = models.CharField(max_length=16, choices=MessageRole)
    text = models.TextField()
    language = models.CharField(max_length=2, choices=LANGUAGE_CHOICES)
    created_at = models.DateTimeField(auto_now_add=True)

    # A reply keeps its evidence, so an old thread reads as it did. A question leaves these empty.
    reply_type = models.CharField(max_length=16, blank=True)
    scientific_names = models.JSONField(default=list)
    safety_notes = models.JSONField(default=list)
    follow_ups = models.JSONField(default=list)
    sources = models.JSONField(default=list)
    reference_photos = models.JSONField(default=list)
    counts_as_query = models.BooleanField(default=False)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["profile", "idempotency_key", "role"], name="one_exchange_per_key"
            )
        ]
        indexes = [models.Index(fields=["thread", "-created_at"], name="messages_by_thread")]

    def __str__(self) -> str:
        return str(self.id)

    @property
    def image_urls(self) -> list[str]:
        return [photo["url"] for photo in self.reference_photos]
