"""Runs the configured advisor model behind the guardrails and adds reference photos."""

from dataclasses import dataclass
from itertools import chain, zip_longest

from django.conf import settings
from django.utils.module_loading import import_string

from advisor.engine.guard import GuardedModel, detect_emergency
from advisor.engine.parsing.parser import get_parser
from advisor.engine.types import AdvisorModel, AdvisorRequest, Reply
from catalog.loader import get_catalog
from catalog.services import fetch_reference_photos, select_reference_photos
from media.reference_photos import ReferencePhotoData

MAX_PHOTO_COUNT = 3


class ReplyPhotoData(ReferencePhotoData):
    scientificName: str  # noqa: N815


@dataclass(frozen=True)
class IllustratedReply:
    reply: Reply
    reference_photos: list[ReplyPhotoData]


def load_advisor() -> AdvisorModel:
    """Return the guarded model. The first call of a process loads the catalog and the weights."""
    model = import_string(settings.ADVISOR_MODEL)()
    return GuardedModel(model, get_parser(get_catalog()))


def generate_emergency_reply(request: AdvisorRequest) -> IllustratedReply | None:
    reply = detect_emergency(get_parser(get_catalog()), request)
    return _add_reference_photos(reply) if reply else None


def generate_reply(request: AdvisorRequest) -> IllustratedReply:
    return _add_reference_photos(load_advisor().generate_reply(request))


def _add_reference_photos(reply: Reply) -> IllustratedReply:
    """Take the plants' photos in turn, so that each of three plants gets one."""
    catalog = get_catalog()
    monographs = list(filter(None, map(catalog.find_monograph, reply.scientific_names)))
    photos_by_name = fetch_reference_photos(monographs)
    photos_by_plant: list[list[ReplyPhotoData]] = [
        [
            {**photo, "scientificName": monograph.scientific_name}
            for photo in select_reference_photos(catalog, monograph, photos_by_name)
        ]
        for monograph in monographs
    ]
    photos = filter(None, chain.from_iterable(zip_longest(*photos_by_plant)))
    return IllustratedReply(reply, list(photos)[:MAX_PHOTO_COUNT])
