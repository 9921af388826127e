"""Starts the processes of `docs/operations.md` on services of their own."""

import os
import secrets
import subprocess
import sys
from collections.abc import Iterator
from contextlib import ExitStack, contextmanager
from pathlib import Path
from tempfile import TemporaryDirectory
from uuid import uuid4

import httpx
from django.conf import settings

from config.settings.environment import BASE_DIR
from dev.stack.processes import HOST, Process, find_free_port, is_listening, wait_until
from dev.stack.services import MailServer, PostgresServer, RedisServer

# The TLS proxy in front of a production server adds this header.
PROXY_HEADERS = {"X-Forwarded-Proto": "https"}


class Deployment:
    def __init__(self, directory: Path, cleanup: ExitStack) -> None:
        self.directory = directory
        self.cleanup = cleanup
        self.postgres = PostgresServer(directory)
        cleanup.callback(self.postgres.stop)
        self.redis = RedisServer(directory)
        cleanup.callback(self.redis.stop)
        self.mail = MailServer()
        cleanup.callback(self.mail.stop)
        self.environment = {
            **os.environ,
            "DJANGO_SETTINGS_MODULE": "config.settings.production",
            "SECRET_KEY": secrets.token_urlsafe(50),
            "ALLOWED_HOSTS": HOST,
            "DATABASE_URL": self.postgres.url,
            "REDIS_URL": self.redis.url,
            "EMAIL_URL": self.mail.url,
            "EMAIL_SENDER": "no-reply@mizizi.test",
            "ASSET_DIRECTORY": str(settings.ASSET_DIRECTORY),
            "MEDIA_DIRECTORY": str(directory / "media"),
            "RATE_LIMIT_MULTIPLIER": "10000",
        }
        self.api_urls: list[str] = []
        self.processes: list[Process] = []

    def run_command(self, *arguments: str) -> None:
        command = [sys.executable, "manage.py", *arguments]
        subprocess.check_output(command, cwd=BASE_DIR, env=self.environment)

    def start_process(self, arguments: str, **variables: str) -> Process:
        process = Process(
            [sys.executable, "-m", *arguments.split()],
            self.directory / f"process-{len(self.processes)}.log",
            cwd=BASE_DIR,
            env={**self.environment, **variables},
        )
        self.processes.append(process)
        self.cleanup.callback(process.stop)
        return process

    def start_api(self, **variables: str) -> Process:
        """Start an API process. `variables` override those of the deployment."""
        port = find_free_port()
        options = f"--host {HOST} --port {port} --lifespan off --no-proxy-headers"
        # Longer than a client keeps an idle connection, so the two never close it at once.
        options += " --timeout-keep-alive 75"
        process = self.start_process(f"uvicorn config.asgi:application {options}", **variables)
        wait_until(lambda: is_listening(port), f"the API listens on port {port}")
        self.api_urls.append(f"http://{HOST}:{port}")
        return process

    def start_worker(self, queues: str, pool: str = "solo") -> Process:
        options = f"--queues {queues} --pool {pool} --hostname worker-{len(self.processes)}"
        flags = "--without-gossip --without-mingle"
        return self.start_process(f"celery --app config --quiet worker {options} {flags}")

    def create_client(self, api_index: int = 0) -> httpx.Client:
        client = httpx.Client(
            base_url=self.api_urls[api_index], headers=PROXY_HEADERS, timeout=45, trust_env=False
        )
        return self.cleanup.enter_context(client)

    def sign_in(self, email: str | None = None) -> httpx.Client:
        """Return a client that has signed in by e-mail code, by default as a new member."""
        email = email or f"{uuid4()}@mizizi.test"
        client = self.create_client()
        client.post("/auth/code/request", json={"email": email}).raise_for_status()
        body = {"email": email, "code": self.mail.receive_code(email)}
        token = client.post("/auth/code/verify", json=body).raise_for_status().json()["token"]
        client.headers["Authorization"] = f"Bearer {token}"
        return client


@contextmanager
def create_deployment() -> Iterator[Deployment]:
    """Yield a migrated deployment with no API or worker yet, and remove it afterwards."""
    with ExitStack() as cleanup:
        directory = Path(cleanup.enter_context(TemporaryDirectory(prefix="mizizi-stack-")))
        deployment = Deployment(directory, cleanup)
        deployment.run_command("migrate")
        yield deployment
