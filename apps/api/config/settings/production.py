"""Production settings. A missing variable stops the process with its name."""

from django.core.exceptions import ImproperlyConfigured

from config.settings.base import *
from config.settings.base import MIDDLEWARE
from config.settings.environment import env

SECRET_KEY = env.str("SECRET_KEY")
ALLOWED_HOSTS = env.list("ALLOWED_HOSTS")
PASSKEY_RP_ID = env.str("PASSKEY_RP_ID", default=ALLOWED_HOSTS[0])

email_settings = env.email_url("EMAIL_URL")
if email_settings["EMAIL_BACKEND"] != "django.core.mail.backends.smtp.EmailBackend":
    raise ImproperlyConfigured("EMAIL_URL must name an SMTP server, as in smtp+tls://HOST:587.")
vars().update(email_settings)
DEFAULT_FROM_EMAIL = env.str("EMAIL_SENDER")

SECURE_PROXY_SSL_HEADER = ("HTTP_X_FORWARDED_PROTO", "https")
SECURE_SSL_REDIRECT = True
SECURE_REDIRECT_EXEMPT = [r"^health/"]
SECURE_HSTS_SECONDS = 365 * 24 * 60 * 60
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True
SESSION_COOKIE_SECURE = True
CSRF_COOKIE_SECURE = True

MIDDLEWARE = ["core.logs.log_requests", *MIDDLEWARE]

LOGGING = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {"json": {"()": "core.logs.JsonFormatter"}},
    "handlers": {"stderr": {"class": "logging.StreamHandler", "formatter": "json"}},
    "root": {"handlers": ["stderr"], "level": "WARNING"},
    "loggers": {
        "mizizi.request": {"level": "INFO"},
        "django": {"handlers": [], "level": "ERROR"},
        # Below WARNING, Uvicorn logs each client's address.
        "uvicorn": {"handlers": [], "level": "WARNING", "propagate": True},
        "uvicorn.error": {"level": "WARNING"},
        "uvicorn.access": {"handlers": [], "level": "WARNING"},
    },
}
CELERY_WORKER_HIJACK_ROOT_LOGGER = False
