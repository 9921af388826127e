"""The Celery application: `celery --app config worker`."""

import os
from typing import Any

from celery import Celery
from celery.signals import worker_ready

from core.process_tuning import tune_process

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings.production")

app = Celery("mizizi")
app.config_from_object("django.conf:settings", namespace="CELERY")
app.autodiscover_tasks()


@worker_ready.connect
def tune_worker(**signal_arguments: Any) -> None:
    tune_process()
