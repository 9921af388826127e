"""Profile creation at the first sign-in."""

import secrets

from django.contrib.auth.hashers import make_password
from django.db import transaction

from core.errors import ApiError, ErrorCode
from core.languages import Language
from users.models import Profile, User

MEMBER_NOUNS: dict[Language, str] = {
    "en": "Member",
    "fr": "Membre",
    "sw": "Mwanachama",
    "pt": "Membro",
}


@transaction.atomic
def get_or_create_profile(*, email: str, language: Language) -> tuple[Profile, bool]:
    """Return the profile of `email`, set to `language`, and whether this call created it."""
    user, _ = User.objects.get_or_create(email=email, defaults={"password": make_password(None)})
    if not user.is_active:
        raise ApiError(ErrorCode.FORBIDDEN, "An operator has deactivated the account.")
    return Profile.objects.update_or_create(
        user=user,
        defaults={"language": language},
        create_defaults={"language": language, "display_name": generate_display_name(language)},
    )


def generate_display_name(language: Language) -> str:
    """Return a neutral name. The community sees it, so it reveals nothing of the address."""
    return f"{MEMBER_NOUNS[language]} {1000 + secrets.randbelow(9000)}"
