"""The stack's own PostgreSQL, Redis and SMTP servers."""

import asyncio
import os
import re
import shutil
import signal
import subprocess
from email import message_from_bytes, policy
from pathlib import Path
from typing import Any

import psycopg
from aiosmtpd.controller import Controller

from dev.stack.processes import HOST, Process, find_free_port, is_listening, wait_until


class PostgresServer(Process):
    def __init__(self, directory: Path) -> None:
        port = find_free_port()
        self.url = f"postgres://mizizi@{HOST}:{port}/postgres"
        binaries = Path(subprocess.check_output(["pg_config", "--bindir"], text=True).strip())
        data_directory = directory / "postgres"
        data_directory.mkdir()
        # PostgreSQL refuses to run as root.
        user = "nobody" if os.geteuid() == 0 else None
        if user is not None:
            directory.chmod(0o755)
            shutil.chown(data_directory, user)
        options = ["--username=mizizi", "--auth=trust", "--encoding=UTF8", "--no-sync"]
        subprocess.check_output(
            [binaries / "initdb", data_directory, *options], user=user, cwd=directory
        )
        super().__init__(
            [binaries / "postgres", "-D", data_directory, "-h", HOST, "-p", str(port), "-k", ""],
            directory / "postgres.log",
            stop_signal=signal.SIGINT,
            user=user,
            cwd=directory,
        )

    def start(self) -> None:
        super().start()
        wait_until(self.is_ready, "PostgreSQL accepts connections")

    def is_ready(self) -> bool:
        return subprocess.run(["pg_isready", "--quiet", "--dbname", self.url]).returncode == 0

    def run_query(self, query: str, *parameters: object) -> list[tuple[Any, ...]]:
        with psycopg.connect(self.url, autocommit=True) as connection:
            cursor = connection.execute(query.encode(), parameters or None)
            return cursor.fetchall() if cursor.description else []


class RedisServer(Process):
    def __init__(self, directory: Path) -> None:
        self.port = find_free_port()
        self.url = f"redis://{HOST}:{self.port}/0"
        command = ["redis-server", "--bind", HOST, "--port", str(self.port), "--save", ""]
        super().__init__(command, directory / "redis.log", cwd=directory)

    def start(self) -> None:
        super().start()
        wait_until(lambda: is_listening(self.port), "Redis accepts connections")


class MailServer:
    """Collects sign-in codes. While `is_hanging`, it never answers a new message."""

    def __init__(self) -> None:
        port = find_free_port()
        self.url = f"smtp://{HOST}:{port}"
        self.is_hanging = False
        self.hung_message_count = 0
        self.codes: dict[str, str] = {}
        self.controller = Controller(self, hostname=HOST, port=port)
        self.controller.start()

    def stop(self) -> None:
        self.controller.stop()

    def receive_code(self, email: str) -> str:
        wait_until(lambda: email in self.codes, f"a code reaches {email}")
        return self.codes.pop(email)

    # aiosmtpd finds the handler of each SMTP command by this name.
    async def handle_DATA(self, server: Any, session: Any, envelope: Any) -> str:  # noqa: N802
        if self.is_hanging:
            self.hung_message_count += 1
            await asyncio.Event().wait()
        subject = message_from_bytes(envelope.content, policy=policy.default)["Subject"]
        self.codes[envelope.rcpt_tos[0]] = re.findall(r"\d{6}", subject)[0]
        return "250 OK"
