"""Development values for the environment variables that production requires."""

import os

from config.settings.environment import BASE_DIR

STATE_DIRECTORY = BASE_DIR / "var"

os.environ.setdefault("DATABASE_URL", "postgres://localhost:5432/mizizi")
os.environ.setdefault("REDIS_URL", "redis://localhost:6379/0")
os.environ.setdefault("ASSET_DIRECTORY", str(STATE_DIRECTORY / "assets"))
os.environ.setdefault("MEDIA_DIRECTORY", str(STATE_DIRECTORY / "media"))
