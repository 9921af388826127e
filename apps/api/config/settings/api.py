"""Settings of the HTTP API: REST framework, the OpenAPI file, tokens and rate limits."""

from datetime import timedelta
from typing import Any

from config.settings.environment import env

REST_FRAMEWORK = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["users.authentication.SessionTokenAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": ["rest_framework.permissions.IsAuthenticated"],
    "DEFAULT_PARSER_CLASSES": ["rest_framework.parsers.JSONParser"],
    "DEFAULT_RENDERER_CLASSES": ["core.renderers.FastJsonRenderer"],
    "DEFAULT_SCHEMA_CLASS": "core.openapi.ApiSchema",
    "EXCEPTION_HANDLER": "core.exception_handler.handle_exception",
    "NUM_PROXIES": env.int("PROXY_COUNT", default=0),
    "TEST_REQUEST_DEFAULT_FORMAT": "json",
    "URL_FORMAT_OVERRIDE": None,
}

SPECTACULAR_SETTINGS: dict[str, Any] = {
    "TITLE": "Mizizi API",
    "VERSION": "1.0.0",
    "COMPONENT_SPLIT_REQUEST": True,
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    # Without the default hook, enumerations stay inline and need no global names.
    "POSTPROCESSING_HOOKS": [],
}

# A token is revocable through its session row, so it can outlast long periods offline.
SIMPLE_JWT = {"ACCESS_TOKEN_LIFETIME": timedelta(days=180)}

# Multiplies every rate limit. Load tests raise it; `core.rate_limits` applies it.
RATE_LIMIT_MULTIPLIER = env.int("RATE_LIMIT_MULTIPLIER", default=1)
