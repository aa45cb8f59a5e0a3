"""Sends and verifies one-time sign-in codes."""

import logging
import secrets
import smtplib
from datetime import timedelta

from django.conf import settings
from django.contrib.auth.hashers import check_password, make_password
from django.core.mail import send_mail
from django.db import transaction
from django.db.models import F
from django.template.loader import render_to_string
from django.utils import timezone

from crispin.accounts.models import EmailCode
from crispin.common.database import release_connection
from crispin.common.errors import BadRequestError, FieldError, ServiceUnavailableError
from crispin.common.quotas import Quota, build_hourly_quota

logger = logging.getLogger(__name__)

CODE_LIFETIME_MINUTES = 10
MAX_ATTEMPT_COUNT = 5
UNKNOWN_MAILBOX_STATUS_CODES = (501, 550, 553)


def send_email_code(*, email: str, ip_address: str) -> None:
    """Send a new code, which replaces the previous one.

    The message is sent during the request, so that the user learns of an SMTP failure.
    """
    quotas = _build_quotas(email=email, ip_address=ip_address)
    with transaction.atomic():
        for quota in quotas:
            quota.consume()

    code = f"{secrets.randbelow(1_000_000):06d}"
    try:
        _send_message(email=email, code=code)
    except OSError as error:
        # The text of an SMTP error can contain the recipient's address.
        logger.error("Sending a sign-in code failed with %s.", type(error).__name__)
        for quota in quotas:
            quota.refund()
        raise ServiceUnavailableError("email_unavailable", "SMTP delivery failed.") from error

    EmailCode.objects.update_or_create(
        email=email,
        defaults={
            "code_hash": make_password(code),
            "attempt_count": 0,
            "expires_at": timezone.now() + timedelta(minutes=CODE_LIFETIME_MINUTES),
        },
    )


def verify_email_code(*, email: str, code: str) -> EmailCode:
    """Return the stored code if `code` matches it, or raise BadRequestError.

    Call this outside a transaction, so that a failed attempt stays counted.
    """
    usable_codes = EmailCode.objects.filter(
        email=email, expires_at__gt=timezone.now(), attempt_count__lt=MAX_ATTEMPT_COUNT
    )
    email_code = usable_codes.first()
    if email_code is None or not usable_codes.update(attempt_count=F("attempt_count") + 1):
        raise BadRequestError("code_expired", "The code is expired, used or out of attempts.")
    if not check_password(code, email_code.code_hash):
        raise BadRequestError("code_incorrect", "The code does not match.")
    return email_code


def consume_email_code(email_code: EmailCode) -> None:
    unchanged_codes = EmailCode.objects.filter(id=email_code.id, code_hash=email_code.code_hash)
    deleted_count, _ = unchanged_codes.delete()
    if not deleted_count:
        raise BadRequestError("code_expired", "A concurrent request used or replaced the code.")


def _build_quotas(*, email: str, ip_address: str) -> list[Quota]:
    limits = {
        email: settings.EMAIL_CODES_PER_ADDRESS_PER_HOUR,
        ip_address: settings.EMAIL_CODES_PER_IP_PER_HOUR,
    }
    return [
        build_hourly_quota(name="email_code", subject=subject, limit=limit)
        for subject, limit in limits.items()
    ]


def _send_message(*, email: str, code: str) -> None:
    context = {"code": code, "lifetime_minutes": CODE_LIFETIME_MINUTES}
    subject = render_to_string("accounts/code_subject.txt", context).strip()
    body = render_to_string("accounts/code_body.txt", context)
    release_connection()
    try:
        send_mail(subject, body, from_email=None, recipient_list=[email])
    except ValueError as error:
        raise FieldError("email", "invalid", "email cannot be encoded for SMTP.") from error
    except smtplib.SMTPRecipientsRefused as error:
        [(status_code, _)] = error.recipients.values()
        if status_code not in UNKNOWN_MAILBOX_STATUS_CODES:
            raise
        logger.warning("The SMTP server refused a recipient with status %d.", status_code)
        raise FieldError("email", "invalid", "The SMTP server refused email.") from error
