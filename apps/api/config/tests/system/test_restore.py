"""Runs the backup and restore commands exactly as `docs/operations.md` prints them."""

import re
import subprocess

from django.conf import settings

from dev.stack.api_calls import create_thread, send_question, send_scan
from dev.stack.services import PostgresServer

OPERATIONS_PATH = settings.BASE_DIR.parents[1] / "docs" / "operations.md"


def run_documented_commands(heading, environment, directory):
    section = OPERATIONS_PATH.read_text().split(f"\n### {heading}\n")[1]
    commands = re.search(r"```sh\n(.*?)```", section, re.DOTALL)[1]
    subprocess.run(["sh", "-ec", commands], env=environment, cwd=directory, check=True)


def fetch_contents(client, paths):
    return {path: client.get(path).raise_for_status().content for path in paths}


def test_restored_server_returns_a_members_data(stack, member, jpeg):
    image_key = send_scan(member, jpeg).json()["scan"]["imageKey"]
    thread_id = create_thread(member)
    send_question(member, thread_id, "What is moringa used for?")
    paths = ["/me", "/scans", f"/media/{image_key}", f"/threads/{thread_id}/messages"]
    expected_contents = fetch_contents(member, paths)
    directory = stack.directory / "restored"
    directory.mkdir()
    postgres = PostgresServer(directory)
    stack.cleanup.callback(postgres.stop)
    variables = {"DATABASE_URL": postgres.url, "MEDIA_DIRECTORY": str(directory / "media")}

    run_documented_commands("Backup", stack.environment, directory)
    run_documented_commands("Restore", {**stack.environment, **variables}, directory)

    restored_api = stack.start_api(**variables)
    member.base_url = stack.api_urls[-1]
    assert fetch_contents(member, paths) == expected_contents
    restored_api.stop()
