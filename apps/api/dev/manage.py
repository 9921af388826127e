"""What `npm run manage` runs: `manage.py`, after preparing the database for a first command."""

import sys

import django
from django.core.management import CommandError, call_command, execute_from_command_line
from django.db import connection
from django.db.migrations.executor import MigrationExecutor

from dev.services import create_database

# These show reference photos, so they need the database even before the first `npm run dev`.
PHOTO_COMMANDS = {"export_catalog", "generate_replies", "identify_photos"}


def prepare_database() -> None:
    create_database(should_replace=False)
    executor = MigrationExecutor(connection)
    if executor.migration_plan(executor.loader.graph.leaf_nodes()):
        call_command("migrate", verbosity=0)
        import_assets()


def import_assets() -> None:
    try:
        call_command("import_assets", stdout=sys.stderr)
    except CommandError as error:
        # The catalog and the replies are complete without their photos.
        print(error, file=sys.stderr)


if __name__ == "__main__":
    if PHOTO_COMMANDS.intersection(sys.argv[1:2]):
        django.setup()
        try:
            prepare_database()
        except CommandError as error:
            sys.exit(str(error))
    execute_from_command_line(["manage.py", *sys.argv[1:]])
