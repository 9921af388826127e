from typing import Any

from django.apps import AppConfig
from django.db.models.signals import post_delete

from events.publishing import close_session_sockets


class EventsConfig(AppConfig):
    name = "events"

    def ready(self) -> None:
        post_delete.connect(handle_session_deletion, sender="users.Session")


def handle_session_deletion(instance: Any, **signal_arguments: Any) -> None:
    close_session_sockets(instance.id)
