"""Settings for pytest: tasks run in the calling thread, with the fake classifier."""

from dev.settings import *

CELERY_TASK_ALWAYS_EAGER = True
PLANT_CLASSIFIER = "dev.fake_classifier.FakeClassifier"
PASSWORD_HASHERS = ["django.contrib.auth.hashers.MD5PasswordHasher"]
# Skips the scan of static files that each new test client would repeat.
SERVESTATIC_AUTOREFRESH = True
