"""Settings shared by production and development. `docs/operations.md` lists the variables."""

from pathlib import Path

import django_stubs_ext

from config.settings.api import *
from config.settings.environment import BASE_DIR, env
from config.settings.jobs import *
from config.settings.jobs import REDIS_KEY_PREFIX, REDIS_URL
from config.settings.passkeys import *
from config.settings.stores import *

# Lets annotated code subscript generic Django classes, such as `ModelAdmin[User]`.
django_stubs_ext.monkeypatch()

INSTALLED_APPS = [
    "django.contrib.admin",
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "django.contrib.messages",
    "django.contrib.sessions",
    "django.contrib.staticfiles",
    "django.contrib.postgres",
    "rest_framework",
    "drf_spectacular",
    "users",
    "events",
    "plans",
    "media",
    "catalog",
    "scans",
    "advisor",
    "community",
    "account",
]

MIDDLEWARE = [
    "django.middleware.security.SecurityMiddleware",
    "servestatic.middleware.ServeStaticMiddleware",
    "core.cache_control.NoStoreMiddleware",
    "django.contrib.sessions.middleware.SessionMiddleware",
    "django.middleware.csrf.CsrfViewMiddleware",
    "django.contrib.auth.middleware.AuthenticationMiddleware",
    "django.contrib.messages.middleware.MessageMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
    "core.compression.JsonGZipMiddleware",
]

TEMPLATES = [
    {
        "BACKEND": "django.template.backends.django.DjangoTemplates",
        "APP_DIRS": True,
        "OPTIONS": {
            "context_processors": [
                "django.template.context_processors.request",
                "django.contrib.auth.context_processors.auth",
                "django.contrib.messages.context_processors.messages",
            ]
        },
    }
]

ROOT_URLCONF = "config.urls"
ASGI_APPLICATION = "config.asgi.application"
AUTH_USER_MODEL = "users.User"
AUTH_PASSWORD_VALIDATORS = [
    {"NAME": "django.contrib.auth.password_validation.MinimumLengthValidator"},
    {"NAME": "django.contrib.auth.password_validation.CommonPasswordValidator"},
]
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"
TIME_ZONE = "UTC"
USE_I18N = False

DATABASES = {
    "default": {
        **env.db_url("DATABASE_URL"),
        # Makes the pool replace connections that a database restart has closed.
        "CONN_HEALTH_CHECKS": True,
    }
}
DATABASES["default"]["OPTIONS"] = {
    "connect_timeout": 3,
    "pool": {"min_size": 1, "max_size": env.int("DATABASE_POOL_SIZE", default=10), "timeout": 5},
    **DATABASES["default"].get("OPTIONS", {}),
}

CHANNEL_LAYERS = {
    "default": {
        "BACKEND": "channels_redis.core.RedisChannelLayer",
        "CONFIG": {
            # The socket timeout must exceed the layer's blocking read of 5 s.
            "hosts": [{"address": REDIS_URL, "socket_connect_timeout": 2, "socket_timeout": 10}],
            "prefix": f"{REDIS_KEY_PREFIX}channels",
        },
    }
}

STATIC_URL = "/static/"
SERVESTATIC_USE_FINDERS = True
SERVESTATIC_AUTOREFRESH = False
MEDIA_ROOT = env.str("MEDIA_DIRECTORY")

ASSET_DIRECTORY = Path(env.str("ASSET_DIRECTORY")).resolve()
BACKBONE_PATH = ASSET_DIRECTORY / "models" / "aiy-tflite-vision-classifier-plants-v1-v3.tar.gz"
CLASSIFIER_TAXA_PATH = BASE_DIR / "scans" / "identification" / "head" / "taxa.json"

# Dotted paths of factories. They are not read from the environment, so production cannot
# select a fake.
PLANT_CLASSIFIER = "scans.classifier_factory.create_classifier"
ADVISOR_MODEL = "advisor.engine.create_model"

EMAIL_TIMEOUT = 10
