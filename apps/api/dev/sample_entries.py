"""Community entries for trying the screens. They say that they are samples, and give no advice."""

from typing import Any
from uuid import uuid4

from community.models import CommunityEntry, EntryStatus
from community.moderation import decide_entry
from community.submissions import submit_entry
from core.languages import Language
from users.models import Profile

SAMPLE_TEXTS: dict[Language, dict[str, str]] = {
    "en": {
        "title": "Sample: {subject}",
        "preparation": "Sample text. A member would say here which part they use, and how.",
        "uses": "Sample text. A member would say here what their community uses the plant for.",
        "cautions": "This is a sample for testing the app. It is not a remedy.",
    },
    "fr": {
        "title": "Exemple : {subject}",
        "preparation": "Texte d’exemple. Un membre dirait ici quelle partie il utilise.",
        "uses": "Texte d’exemple. Un membre dirait ici à quoi sert la plante chez lui.",
        "cautions": "Ceci est un exemple pour tester l’application. Ce n’est pas un remède.",
    },
    "sw": {
        "title": "Mfano: {subject}",
        "preparation": "Maandishi ya mfano. Mwanachama angeeleza hapa sehemu anayotumia.",
        "uses": "Maandishi ya mfano. Mwanachama angeeleza hapa matumizi ya mmea kwao.",
        "cautions": "Huu ni mfano wa kujaribu programu. Si dawa.",
    },
    "pt": {
        "title": "Exemplo: {subject}",
        "preparation": "Texto de exemplo. Um membro diria aqui que parte usa, e como.",
        "uses": "Texto de exemplo. Um membro diria aqui para que serve a planta na sua terra.",
        "cautions": "Isto é um exemplo para testar a aplicação. Não é um remédio.",
    },
}

# Language, type, scientific name, subject of the title, and whether the entry is published.
SAMPLES: list[tuple[Language, str, str, str, bool]] = [
    ("pt", "plant", "Ricinus communis", "rícino à beira da estrada", True),
    ("pt", "remedy", "Cymbopogon citratus", "chá de capim-limão", True),
    ("sw", "plant", "Azadirachta indica", "mwarobaini wa shuleni", True),
    ("sw", "remedy", "Zingiber officinale", "chai ya tangawizi", True),
    ("fr", "plant", "Adansonia digitata", "le baobab du village", True),
    ("fr", "remedy", "Combretum micranthum", "tisane de kinkeliba", True),
    ("en", "plant", "Vernonia amygdalina", "bitter leaf in the garden", True),
    ("en", "remedy", "Moringa oleifera", "moringa leaf soup", True),
    ("en", "remedy", "Psidium guajava", "guava leaf tea", False),
]


def create_sample_entries() -> None:
    """Add the samples to an empty community. The test logins must exist."""
    if CommunityEntry.objects.exists():
        return
    author = Profile.objects.get(user__email="practitioner@mizizi.test")
    moderator = Profile.objects.get(user__email="moderator@mizizi.test")
    for language, entry_type, plant_name, subject, is_published in SAMPLES:
        content: dict[str, Any] = {
            **{name: text.format(subject=subject) for name, text in SAMPLE_TEXTS[language].items()},
            "type": entry_type,
            "plant_name": plant_name,
            "language": language,
            "photo_keys": [],
        }
        entry = submit_entry(author=author, idempotency_key=uuid4(), content=content)
        if is_published:
            decide_entry(
                moderator=moderator,
                entry_id=entry.id,
                status=EntryStatus.APPROVED,
                revision=entry.revision,
            )
