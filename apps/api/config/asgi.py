"""The ASGI application: `uvicorn config.asgi:application`."""

import os

from channels.routing import ProtocolTypeRouter, URLRouter
from django.core.asgi import get_asgi_application
from django.urls import path, resolve

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings.production")
# A slow query or a held lock gives a 503 instead of occupying a pooled connection. It is set here
# because migrations and periodic tasks may run longer.
os.environ.setdefault("PGOPTIONS", "-c statement_timeout=5s")
django_application = get_asgi_application()

# These modules import models, which need the set-up that `get_asgi_application` performs.
from advisor.replies import load_advisor  # noqa: E402
from core.body_limit import BodyLimitMiddleware  # noqa: E402
from core.process_tuning import tune_process  # noqa: E402
from events.consumer import EventConsumer  # noqa: E402
from scans.classifier import create_configured_classifier  # noqa: E402

# Emergency detection runs in this process, and must not be slow for the first message.
load_advisor()
# Stops a deployment whose workers could not load the model before it takes any traffic.
create_configured_classifier()
# Imports every view, which Django would leave to the first request.
resolve("/health/live")
tune_process()

application = ProtocolTypeRouter(
    {
        "http": BodyLimitMiddleware(django_application),
        "websocket": URLRouter([path("events", EventConsumer.as_asgi())]),
    }
)
