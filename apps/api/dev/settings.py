"""Development settings: the real system, with stand-ins for outgoing e-mail and the stores."""

from dev.defaults import STATE_DIRECTORY

# isort: split
from config.settings.base import *
from config.settings.base import INSTALLED_APPS, MIDDLEWARE, RECEIPT_VERIFIERS
from config.settings.environment import env

SECRET_KEY = "development-only-key-that-production-settings-never-use"
# A phone on the same network uses this computer's address, whatever it is.
ALLOWED_HOSTS = ["*"]

INSTALLED_APPS = [*INSTALLED_APPS, "corsheaders", "dev"]

# The browser preview has another origin than the API; a phone needs no CORS.
MIDDLEWARE = ["corsheaders.middleware.CorsMiddleware", *MIDDLEWARE]
CORS_ALLOW_ALL_ORIGINS = True
CORS_ALLOW_HEADERS = ["authorization", "content-type", "idempotency-key", "if-none-match"]
CORS_EXPOSE_HEADERS = ["etag"]

EMAIL_BACKEND = "dev.mail.OutboxBackend"
EMAIL_OUTBOX_DIRECTORY = env.str("OUTBOX_DIRECTORY", default=str(STATE_DIRECTORY / "outbox"))
DEFAULT_FROM_EMAIL = "Mizizi <no-reply@mizizi.test>"

RECEIPT_VERIFIERS = {**RECEIPT_VERIFIERS, "apple": "dev.fake_store.verify_receipt"}
PASSKEY_RP_ID = env.str("PASSKEY_RP_ID", default="localhost")
PASSKEY_BROWSER_ORIGINS = env.list("PASSKEY_BROWSER_ORIGINS", default=["http://localhost:8081"])

if env.bool("USE_FAKE_CLASSIFIER", default=False):
    PLANT_CLASSIFIER = "dev.fake_classifier.FakeClassifier"
