from collections.abc import Sequence
from datetime import date, datetime
from uuid import UUID

from django.db import transaction

from crispin.accounts.models import User
from crispin.alerts.models import Alert, Digest
from crispin.alerts.selectors import ALERT_KINDS, DueFoodIndex, list_due_user_ids
from crispin.alerts.windows import AlertWindow
from crispin.alerts.wording import DueFood, build_body, build_headline
from crispin.realtime.events import Topic, publish_to_users

USER_BATCH_SIZE = 250


def create_due_digests(*, now: datetime) -> None:
    """Add a digest to the inbox of each due user who has food that was not announced yet."""
    for window, user_ids in list_due_user_ids(now):
        for offset in range(0, len(user_ids), USER_BATCH_SIZE):
            batch_ids = user_ids[offset : offset + USER_BATCH_SIZE]
            create_digests(user_ids=batch_ids, window=window, now=now)


def mark_digests_read(*, user: User, local_date: date | None = None) -> None:
    """Mark the digest of `local_date` as read, or every digest if it is None."""
    digests = Digest.objects.filter(owner=user, read=False)
    if local_date is not None:
        digests = digests.filter(local_date=local_date)
    if digests.update(read=True):
        publish_to_users([user.id], Topic.ALERTS)


@transaction.atomic
def create_digests(*, user_ids: Sequence[UUID], window: AlertWindow, now: datetime) -> None:
    users = _lock_users_without_digest(user_ids, window)
    index = DueFoodIndex(users, window.today)
    digests: list[Digest] = []
    alerts: list[Alert] = []
    for user in users:
        if foods := _select_foods(index, user, window):
            digest = _build_digest(user, foods, window, now)
            digests.append(digest)
            alerts.extend(_build_alert(digest, food) for food in foods)
    Digest.objects.bulk_create(digests)
    Alert.objects.bulk_create(alerts)
    publish_to_users([digest.owner_id for digest in digests], Topic.ALERTS)


def _lock_users_without_digest(user_ids: Sequence[UUID], window: AlertWindow) -> list[User]:
    """Skip the users whom another worker is handling, or has handled since they were listed."""
    lockable_users = User.objects.select_for_update(skip_locked=True, no_key=True)
    users = list(lockable_users.filter(id__in=user_ids, deleted_at=None))
    digests = Digest.objects.filter(owner__in=users, local_date__gte=window.start_date)
    handled_user_ids = set(digests.values_list("owner_id", flat=True))
    return [user for user in users if user.id not in handled_user_ids]


def _select_foods(index: DueFoodIndex, user: User, window: AlertWindow) -> list[DueFood]:
    foods = index.list_unannounced_foods(user, window.start_date)
    # After midnight, only a missed digest is sent, and it must be true for the new date.
    if foods and window.today != window.start_date:
        return index.list_unannounced_foods(user, window.today)
    return foods


def _build_digest(user: User, foods: list[DueFood], window: AlertWindow, now: datetime) -> Digest:
    return Digest(
        owner=user,
        local_date=window.today,
        butler_id=user.butler_id,
        headline=build_headline(foods),
        body=build_body(foods, butler_id=user.butler_id, today=window.today),
        ingredient_ids=[food.id for food in foods],
        sent_at=now,
        push_due_at=now,
        push_expires_at=window.ends_at,
    )


def _build_alert(digest: Digest, food: DueFood) -> Alert:
    return Alert(
        digest_id=digest.id,
        owner_id=digest.owner_id,
        ingredient_id=food.id,
        kind=ALERT_KINDS[food.expiry_status],
        date_value=food.date_value,
    )
