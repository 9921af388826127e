"""Creates and lists threads."""

from django.db.models import QuerySet

from advisor.models import Thread
from users.models import Profile

MAX_EMPTY_THREAD_COUNT = 20


def create_thread(*, profile: Profile, plant_name: str = "") -> Thread:
    # A bound in the database instead of a rate limit, so that an emergency can start a thread
    # while Redis is down.
    empty_threads = profile.threads.filter(last_question="").order_by("-updated_at")
    Thread.objects.filter(id__in=empty_threads.values("id")[MAX_EMPTY_THREAD_COUNT - 1 :]).delete()
    return Thread.objects.create(profile=profile, plant_name=plant_name)


def get_listed_threads(profile: Profile) -> QuerySet[Thread]:
    return profile.threads.exclude(last_question="")
