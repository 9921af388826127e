"""Settings for pytest: tasks run in the calling thread, with the fake classifier."""

from dev.settings import *
from dev.settings import DATABASES

CELERY_TASK_ALWAYS_EAGER = True
PLANT_CLASSIFIER = "dev.fake_classifier.FakeClassifier"
PASSWORD_HASHERS = ["django.contrib.auth.hashers.MD5PasswordHasher"]
# Skips the scan of static files that each new test client would repeat.
SERVESTATIC_USE_FINDERS = False
SERVESTATIC_USE_STATIC_ROOT = False
# Every thread of a race test needs a connection at the same time.
DATABASES["default"]["OPTIONS"]["pool"].update(max_size=25, timeout=30)
