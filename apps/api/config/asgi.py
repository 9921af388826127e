"""The ASGI application: `uvicorn config.asgi:application`."""

import os

from channels.routing import ProtocolTypeRouter, URLRouter
from django.core.asgi import get_asgi_application
from django.urls import path

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings.production")
django_application = get_asgi_application()

# These modules import models, which need the set-up that `get_asgi_application` performs.
from advisor.replies import load_advisor  # noqa: E402
from core.body_limit import BodyLimitMiddleware  # noqa: E402
from events.consumer import EventConsumer  # noqa: E402

# Emergency detection runs in this process, and must not be slow for the first message.
load_advisor()

application = ProtocolTypeRouter(
    {
        "http": BodyLimitMiddleware(django_application),
        "websocket": URLRouter([path("events", EventConsumer.as_asgi())]),
    }
)
