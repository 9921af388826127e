from uuid import uuid4

from django.db import models

from media.images import ImageSize
from users.models import Profile


class Audience(models.TextChoices):
    """Who may read an image, besides its owner."""

    OWNER = "owner"
    MODERATORS = "moderators"
    MEMBERS = "members"


class StoredImage(models.Model):
    """A photo in the media store. Create and delete it through `media.store`."""

    key = models.UUIDField(primary_key=True, default=uuid4, editable=False)
    # PROTECT, because a cascade would leave the files in the store.
    owner = models.ForeignKey(Profile, null=True, on_delete=models.PROTECT, related_name="images")
    audience = models.CharField(max_length=16, choices=Audience, default=Audience.OWNER)
    # False until a scan, an entry or a reference photo uses the image. Such images are purged.
    is_attached = models.BooleanField(default=False)
    created_at = models.DateTimeField(auto_now_add=True)

    class Meta:
        indexes = [
            models.Index(
                fields=["created_at"],
                condition=models.Q(is_attached=False),
                name="unattached_images",
            )
        ]

    def __str__(self) -> str:
        return str(self.key)

    def get_file_name(self, size: ImageSize) -> str:
        return f"{self.key.hex[:2]}/{self.key}-{size}.jpg"

    def is_readable_by(self, profile: Profile) -> bool:
        return (
            self.owner_id == profile.id
            or self.audience == Audience.MEMBERS
            or (self.audience == Audience.MODERATORS and profile.is_moderator)
        )


class ReferencePhoto(models.Model):
    """A credited botanical photo of a catalog taxon."""

    image = models.OneToOneField(StoredImage, on_delete=models.CASCADE, editable=False)
    scientific_name = models.CharField(max_length=120)
    author = models.CharField(max_length=300)
    licence = models.CharField(max_length=80)
    source_page = models.URLField(max_length=600, blank=True)
    position = models.PositiveSmallIntegerField(default=0, help_text="The lowest is shown first.")

    class Meta:
        ordering = ["scientific_name", "position", "id"]

    def __str__(self) -> str:
        return f"{self.scientific_name} by {self.author}"


class ImportedAsset(models.Model):
    """Records an imported file, so a photo that an operator removes is not imported again."""

    sha256 = models.CharField(max_length=64, primary_key=True)

    def __str__(self) -> str:
        return self.sha256
