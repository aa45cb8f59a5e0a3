"""Carries a suspension from a deleted account to the next account of the same person."""

from datetime import timedelta

from django.utils import timezone

from crispin.accounts.hashers import compute_keyed_hash
from crispin.accounts.models import AccountStatus, SuspendedIdentity, User

RETENTION_PERIOD = timedelta(days=180)


def retain_suspension(user: User) -> None:
    expires_at = timezone.now() + RETENTION_PERIOD
    for identifier_hash in _hash_identifiers(user):
        SuspendedIdentity(identifier_hash=identifier_hash, expires_at=expires_at).save()


def inherit_suspension(user: User) -> None:
    """Suspend `user` if it shares an identity with an account that was deleted while suspended."""
    match_count, _ = SuspendedIdentity.objects.filter(
        identifier_hash__in=_hash_identifiers(user), expires_at__gt=timezone.now()
    ).delete()
    # At most once, or signing in with a second identity would undo a lifted suspension.
    if match_count and not user.is_suspension_inherited:
        user.status = AccountStatus.SUSPENDED
        user.is_suspension_inherited = True
        user.save(update_fields=["status", "is_suspension_inherited"])


def _hash_identifiers(user: User) -> list[str]:
    identifiers = [user.email, *user.social_accounts.values_list("subject", flat=True)]
    return [compute_keyed_hash("suspended_identity", value) for value in identifiers if value]
