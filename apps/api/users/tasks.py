from celery import shared_task
from django.utils import timezone

from core.languages import Language
from users.models import Session, SignInCode
from users.sign_in_email import build_sign_in_email


# smtplib's errors and socket timeouts all derive from OSError.
@shared_task(autoretry_for=(OSError,), retry_backoff=2, max_retries=4)
def send_sign_in_code(email: str, code: str, language: Language) -> None:
    build_sign_in_email(email=email, code=code, language=language).send()


@shared_task
def delete_expired_credentials() -> None:
    SignInCode.objects.filter(expires_at__lt=timezone.now()).delete()
    Session.objects.filter(expires_at__lt=timezone.now()).delete()
