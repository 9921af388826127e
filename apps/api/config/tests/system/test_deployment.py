import json
import subprocess
import sys

import pytest
from django.conf import settings

from dev.stack.api_calls import create_thread, send_question

API_ARGUMENTS = ["-c", "import config.asgi"]
WORKER_ARGUMENTS = ["-m", "celery", "--app", "config", "worker", "--pool", "solo"]


def run_python(stack, arguments, **variables):
    """Run Python in the stack's environment. A variable set to None is removed."""
    environment = {**stack.environment, **variables}
    return subprocess.run(
        [sys.executable, *arguments],
        env={name: value for name, value in environment.items() if value is not None},
        cwd=settings.BASE_DIR,
        capture_output=True,
        text=True,
        timeout=90,
    )


def test_settings_pass_the_deployment_checks(stack):
    result = run_python(stack, ["manage.py", "check", "--deploy", "--fail-level=WARNING"])

    assert result.returncode == 0, result.stderr


def test_first_development_command_prepares_its_database(stack):
    result = run_python(
        stack,
        ["-m", "dev.manage", "export_catalog", "--language", "sw"],
        DJANGO_SETTINGS_MODULE="dev.settings",
        DATABASE_URL=stack.postgres.url.removesuffix("postgres") + "first_command",
    )

    assert any(plant["referencePhotos"] for plant in json.loads(result.stdout)["plants"])


@pytest.mark.parametrize(
    ("arguments", "variables", "expected_cause"),
    [
        (API_ARGUMENTS, {"SECRET_KEY": None}, "SECRET_KEY"),
        (API_ARGUMENTS, {"SECRET_KEY": ""}, "SECRET_KEY"),
        (API_ARGUMENTS, {"EMAIL_URL": None}, "EMAIL_URL"),
        (API_ARGUMENTS, {"EMAIL_URL": "consolemail://"}, "EMAIL_URL"),
        (API_ARGUMENTS, {"ASSET_DIRECTORY": "empty", "USE_FAKE_CLASSIFIER": "1"}, "backbone"),
        (WORKER_ARGUMENTS, {"ASSET_DIRECTORY": "empty"}, "backbone"),
    ],
)
def test_process_refuses_to_start(stack, arguments, variables, expected_cause):
    result = run_python(stack, arguments, **variables)

    assert result.returncode != 0
    assert expected_cause in result.stderr


def test_api_logs_a_request_as_json_without_its_data(stack, processes):
    member = stack.sign_in("logged@mizizi.test")
    send_question(member, create_thread(member), "Is neem safe for a zebra?")
    member.get("/community", params={"search": "zebra"})

    log = "".join(process.log_path.read_text() for process in stack.processes)

    token = member.headers["Authorization"].split()[1]
    assert [text for text in ("logged@", "zebra", token) if text in log] == []
    last_entry = json.loads(processes.api.log_path.read_text().splitlines()[-1])
    assert (last_entry["route"], last_entry["status"]) == ("community", 200)


def test_second_api_process_accepts_the_session_of_the_first(stack, member):
    second_api = stack.start_api()
    member.base_url = stack.api_urls[-1]

    response = send_question(member, create_thread(member), "What is moringa used for?")
    second_api.stop()

    assert response.json()["planState"]["queries"]["used"] == 1
