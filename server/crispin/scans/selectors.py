from datetime import date
from uuid import UUID

from django.shortcuts import get_object_or_404

from crispin.accounts.models import User
from crispin.common.quotas import Quota
from crispin.scans.models import ScanJob

SCANS_PER_DAY = 20


def get_scan(*, user: User, scan_id: UUID) -> ScanJob:
    return get_object_or_404(ScanJob, id=scan_id, owner=user)


def get_scan_quota(*, user_id: UUID, local_date: date) -> Quota:
    period = local_date.isoformat()
    return Quota(name="scan", subject=str(user_id), period=period, limit=SCANS_PER_DAY)
