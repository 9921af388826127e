"""Spells the indexed words as `core.text.normalize_text` spells a search."""

from django.db import migrations

RESPELL_INDEXED_WORDS = """
    UPDATE community_communityentry
    SET search_vector = replace(replace(replace(replace(
        translate(search_vector::text, 'ɓɗɛƙɔƴ', 'bdekoy'),
        'œ', 'oe'), 'æ', 'ae'), 'ɲ', 'ny'), 'ŋ', 'ng')::tsvector
    WHERE search_vector::text ~ '[ɓɗɛƙɔƴœæɲŋ]'
"""


class Migration(migrations.Migration):
    dependencies = [("community", "0001_initial")]

    operations = [migrations.RunSQL(RESPELL_INDEXED_WORDS, migrations.RunSQL.noop)]
