"""Creates, lists and deletes threads."""

from django.db import transaction
from django.db.models import QuerySet

from advisor.models import Thread
from users.models import Profile

MAX_EMPTY_THREAD_COUNT = 20


def create_thread(*, profile: Profile, plant_name: str = "") -> Thread:
    # A bound in the database instead of a rate limit, so that an emergency can start a thread
    # while Redis is down.
    empty_threads = profile.threads.filter(last_question="").order_by("-updated_at")
    surplus_ids = empty_threads.values("id")[MAX_EMPTY_THREAD_COUNT - 1 :]
    delete_threads(empty_threads.filter(id__in=surplus_ids))
    return Thread.objects.create(profile=profile, plant_name=plant_name)


def get_listed_threads(profile: Profile) -> QuerySet[Thread]:
    return profile.threads.exclude(last_question="")


@transaction.atomic
def delete_threads(threads: QuerySet[Thread]) -> None:
    """Delete `threads`, after any exchange that is being stored in one of them has committed."""
    for thread in threads.select_for_update():
        thread.delete()
