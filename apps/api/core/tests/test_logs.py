import json
import logging

from core.logs import JsonFormatter
from users.tasks import send_sign_in_code


def test_failed_task_is_logged_without_the_exception_message(caplog, monkeypatch):
    def fail_with_address(**arguments):
        raise ValueError(arguments["email"])

    monkeypatch.setattr("users.tasks.build_sign_in_email", fail_with_address)

    with caplog.at_level(logging.ERROR):
        send_sign_in_code.delay("amina@example.test", "123456", "en")

    line = JsonFormatter().format(caplog.records[0])
    assert json.loads(line)["exception"] == "builtins.ValueError"
    assert "amina" not in line
