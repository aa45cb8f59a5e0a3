from datetime import datetime, time, timedelta
from zoneinfo import ZoneInfo

from crispin.accounts.models import User
from crispin.alerts.models import Digest
from crispin.alerts.services import create_digests, mark_digests_read
from crispin.alerts.windows import AlertWindow
from dev.seed.accounts import SeedAccounts

PAST_DAY_COUNT = 3


def seed_alerts(accounts: SeedAccounts) -> None:
    create_past_digests(accounts.owner)


def create_past_digests(user: User) -> None:
    """Fill the inbox as if the job had run on the previous days with the user's current food."""
    first_date = user.get_local_date() - timedelta(days=PAST_DAY_COUNT)
    for day_index in range(PAST_DAY_COUNT):
        local_date = first_date + timedelta(days=day_index)
        sent_at = datetime.combine(local_date, time(user.alert_hour), ZoneInfo(user.time_zone))
        window = AlertWindow(start_date=local_date, today=local_date, ends_at=sent_at)
        create_digests(user_ids=[user.id], window=window, now=sent_at)
    Digest.objects.filter(owner=user).update(push_due_at=None)
    mark_digests_read(user=user, local_date=first_date)
