"""Stores each distinct plant page once, under the digest of its content."""

import hashlib
import json
from functools import lru_cache

from scans.models import PlantSnapshot
from scans.rendering import JsonObject

# Holds the pages of every identifiable taxon in four languages, for two catalog versions.
SNAPSHOT_CACHE_SIZE = 512


def store_snapshot(plant: JsonObject) -> PlantSnapshot:
    sha256 = hashlib.sha256(json.dumps(plant, sort_keys=True).encode()).hexdigest()
    snapshots = PlantSnapshot.objects.defer("content")
    snapshot, _ = snapshots.get_or_create(sha256=sha256, defaults={"content": plant})
    return snapshot


@lru_cache(maxsize=SNAPSHOT_CACHE_SIZE)
def load_snapshot(sha256: str) -> JsonObject:
    """Return the page with digest `sha256`. Callers share it and must not change it."""
    content: JsonObject = PlantSnapshot.objects.get(sha256=sha256).content
    return content
