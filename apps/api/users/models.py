from typing import ClassVar
from uuid import uuid4

from django.contrib.auth.base_user import AbstractBaseUser, BaseUserManager
from django.contrib.auth.hashers import make_password
from django.contrib.auth.models import PermissionsMixin
from django.db import models

from core.languages import DEFAULT_LANGUAGE, LANGUAGE_CHOICES


class UserManager(BaseUserManager["User"]):
    """Addresses are stored in lower case."""

    def get_by_natural_key(self, username: str | None) -> "User":
        return self.get(email=(username or "").lower())

    def create_superuser(self, email: str, password: str | None = None) -> "User":
        return self.create(
            email=email.lower(), password=make_password(password), is_staff=True, is_superuser=True
        )


class User(AbstractBaseUser, PermissionsMixin):
    """An identity. Only operators have a password, which opens the admin."""

    id = models.UUIDField(primary_key=True, default=uuid4, editable=False)
    email = models.EmailField(unique=True)
    is_active = models.BooleanField(default=True)
    is_staff = models.BooleanField(default=False)

    objects: ClassVar[UserManager] = UserManager()

    USERNAME_FIELD = "email"


class Role(models.TextChoices):
    USER = "user"
    MODERATOR = "moderator"


class Plan(models.TextChoices):
    TRIAL = "trial"
    PRACTITIONER = "practitioner"
    INSTITUTION = "institution"


class Profile(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid4, editable=False)
    user = models.OneToOneField(User, on_delete=models.CASCADE, related_name="profile")
    display_name = models.CharField(max_length=40)
    language = models.CharField(max_length=2, choices=LANGUAGE_CHOICES, default=DEFAULT_LANGUAGE)
    role = models.CharField(max_length=16, choices=Role, default=Role.USER)
    # A paid plan applies until `plan_expires_at`; read it through `plans.plan_state`.
    plan = models.CharField(max_length=16, choices=Plan, default=Plan.TRIAL)
    plan_expires_at = models.DateTimeField(null=True, blank=True)
    created_at = models.DateTimeField(auto_now_add=True)
    deletion_requested_at = models.DateTimeField(null=True, blank=True)

    def __str__(self) -> str:
        return self.display_name

    @property
    def is_moderator(self) -> bool:
        return self.role == Role.MODERATOR


class Session(models.Model):
    """A sign-in on one device. Its `id` is the token's `jti`; deleting the row revokes it."""

    id = models.UUIDField(primary_key=True, default=uuid4, editable=False)
    profile = models.ForeignKey(Profile, on_delete=models.CASCADE, related_name="sessions")
    created_at = models.DateTimeField(auto_now_add=True)
    expires_at = models.DateTimeField(db_index=True)

    def __str__(self) -> str:
        return str(self.id)


class SignInCode(models.Model):
    """The latest code sent to an address. A new request replaces it."""

    email = models.EmailField(unique=True)
    code_hash = models.CharField(max_length=64)
    failed_attempt_count = models.PositiveSmallIntegerField(default=0)
    expires_at = models.DateTimeField(db_index=True)

    def __str__(self) -> str:
        return f"Sign-in code {self.pk}"


class Passkey(models.Model):
    """A WebAuthn credential. `credential_id` is in base64url, as in the protocol's JSON."""

    id = models.UUIDField(primary_key=True, default=uuid4, editable=False)
    profile = models.ForeignKey(Profile, on_delete=models.CASCADE, related_name="passkeys")
    credential_id = models.TextField(unique=True)
    public_key = models.BinaryField()
    # Stays 0 for a passkey that is synced between devices.
    sign_count = models.PositiveBigIntegerField(default=0)
    name = models.CharField(max_length=60, blank=True)
    created_at = models.DateTimeField(auto_now_add=True)
    last_used_at = models.DateTimeField(null=True, blank=True)

    def __str__(self) -> str:
        return str(self.id)
