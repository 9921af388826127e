from django.contrib.postgres.search import SearchVector
from django.core.management import call_command
from django.db import connection
from django.db.models import Value

from community.models import CommunityEntry


def test_entry_indexed_by_version_1_0_is_found_with_plain_letters(api_client, publish_entry):
    entry = publish_entry(title="Cœur ɗanye")
    CommunityEntry.objects.update(search_vector=SearchVector(Value("cœur ɗanye"), config="simple"))
    connection.check_constraints()
    call_command("migrate", "community", "0001", verbosity=0)

    call_command("migrate", "community", verbosity=0)

    assert api_client.get("/community", {"search": "coeur danye"}).json()["results"] == [entry]
