"""Settings of Redis and Celery."""

from datetime import timedelta

from config.settings.environment import env

REDIS_URL = env.str("REDIS_URL")
# Separates deployments, or test runs, that share one Redis database.
REDIS_KEY_PREFIX = env.str("REDIS_KEY_PREFIX", default="mizizi:")

# Shorter than the app's timeouts (30 s and 45 s), so the app receives the server's response.
SCAN_DEADLINE = timedelta(seconds=15)
REPLY_DEADLINE = timedelta(seconds=30)

CELERY_BROKER_URL = REDIS_URL
CELERY_BROKER_TRANSPORT_OPTIONS = {
    "global_keyprefix": REDIS_KEY_PREFIX,
    "socket_connect_timeout": 2,
    "socket_timeout": 5,
    # Publishing fails at once when Redis is down, instead of blocking the request.
    "max_retries": 0,
}
CELERY_BROKER_CONNECTION_MAX_RETRIES = None
CELERY_TASK_PUBLISH_RETRY_POLICY = {"max_retries": 1, "interval_start": 0}
CELERY_TASK_IGNORE_RESULT = True
CELERY_TASK_DEFAULT_QUEUE = "maintenance"
# Separate queues keep a slow mail server or a burst of scans from delaying other work.
CELERY_TASK_ROUTES = {
    "users.tasks.send_sign_in_code": {"queue": "email"},
    "scans.tasks.identify_scan": {"queue": "scans"},
    "advisor.tasks.generate_reply": {"queue": "advisor"},
}
CELERY_WORKER_PREFETCH_MULTIPLIER = 1
CELERY_BEAT_SCHEDULE = {
    "delete-expired-credentials": {
        "task": "users.tasks.delete_expired_credentials",
        "schedule": timedelta(hours=1),
    },
    "purge-unattached-images": {
        "task": "media.tasks.purge_unattached_images",
        "schedule": timedelta(hours=1),
    },
    "erase-deleted-accounts": {
        "task": "account.tasks.erase_deleted_accounts",
        "schedule": timedelta(hours=1),
    },
    "refresh-expired-plans": {
        "task": "plans.tasks.refresh_expired_plans",
        "schedule": timedelta(minutes=1),
    },
    "recheck-google-subscriptions": {
        "task": "plans.tasks.recheck_google_subscriptions",
        "schedule": timedelta(minutes=10),
    },
    "purge-store-records": {
        "task": "plans.tasks.purge_store_records",
        "schedule": timedelta(hours=1),
    },
    "purge-unlisted-scans": {
        "task": "scans.tasks.purge_unlisted_scans",
        "schedule": timedelta(hours=1),
    },
}
