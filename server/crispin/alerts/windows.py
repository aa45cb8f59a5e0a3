from dataclasses import dataclass
from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

WINDOW_DURATION = timedelta(hours=3)


@dataclass(frozen=True)
class AlertWindow:
    """The period after a user's alert hour in which their digest may be sent."""

    start_date: date
    # The user's current date. It follows `start_date` if the window has crossed midnight.
    today: date
    ends_at: datetime


def find_open_window(*, time_zone: str, alert_hour: int, now: datetime) -> AlertWindow | None:
    zone = ZoneInfo(time_zone)
    today = now.astimezone(zone).date()
    for start_date in (today, today - timedelta(days=1)):
        # In UTC, an hour that daylight saving skips maps to the next one, and an hour that it
        # repeats maps to its first occurrence.
        starts_at = datetime.combine(start_date, time(alert_hour), zone).astimezone(UTC)
        ends_at = starts_at + WINDOW_DURATION
        if starts_at <= now < ends_at:
            return AlertWindow(start_date=start_date, today=today, ends_at=ends_at)
    return None
