from dataclasses import dataclass
from datetime import timedelta

from django.db.models import F
from django.utils import timezone
from django.utils.crypto import salted_hmac

from crispin.common.errors import RateLimitError
from crispin.common.models import QuotaCounter

# Longer than any period, including a local day that a time zone change extends.
COUNTER_LIFETIME = timedelta(days=3)


@dataclass(frozen=True)
class Quota:
    """Allows `subject` to use `name` at most `limit` times in `period`, such as an ISO date.

    Counting is atomic in PostgreSQL, unlike DRF's throttles.
    """

    name: str
    subject: str
    period: str
    limit: int

    @property
    def key(self) -> str:
        """A keyed hash, so that the table holds no e-mail address, IP address or user ID."""
        value = f"{self.subject}:{self.period}"
        return salted_hmac(self.name, value, algorithm="sha256").hexdigest()

    def consume(self) -> None:
        """Count one use, or raise RateLimitError with the code `<name>_limit_reached`."""
        counter = QuotaCounter(key=self.key, expires_at=timezone.now() + COUNTER_LIFETIME)
        QuotaCounter.objects.bulk_create([counter], ignore_conflicts=True)
        available = QuotaCounter.objects.filter(key=self.key, count__lt=self.limit)
        if not available.update(count=F("count") + 1):
            raise RateLimitError(
                f"{self.name}_limit_reached",
                f"Quota {self.name} allows {self.limit} uses in period {self.period}.",
            )

    def refund(self) -> None:
        QuotaCounter.objects.filter(key=self.key, count__gt=0).update(count=F("count") - 1)

    def get_remaining_count(self) -> int:
        counts = QuotaCounter.objects.filter(key=self.key).values_list("count", flat=True)
        return self.limit - (counts.first() or 0)


def build_hourly_quota(*, name: str, subject: str, limit: int) -> Quota:
    return Quota(name=name, subject=subject, period=f"{timezone.now():%Y-%m-%dT%H}", limit=limit)
