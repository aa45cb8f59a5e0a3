import logging
from typing import Any
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from crispin.accounts.models import User
from crispin.common.errors import BadRequestError, ConflictError
from crispin.common.model_server import ModelServerError
from crispin.media.models import Photo
from crispin.realtime.events import Topic, publish_to_users
from crispin.scans.models import ScanErrorCode, ScanJob, ScanPurpose, ScanState
from crispin.scans.results import build_result
from crispin.scans.selectors import get_scan_quota

logger = logging.getLogger(__name__)

# Not our failures: these count against the quota once a worker has started on the scan.
CHARGED_ERRORS = (ScanErrorCode.NO_FOOD, ScanErrorCode.NO_DATE, ScanErrorCode.CANCELLED)


@transaction.atomic
def create_scan(
    *, user: User, scan_id: UUID, photo_key: UUID, purpose: str, region_code: str | None
) -> ScanJob:
    """Create a scan and count it. Repeating `scan_id` returns the existing scan."""
    if not Photo.objects.filter(key=photo_key, owner=user).exists():
        raise BadRequestError("photo_not_found", "photoKey is not a photo of this account.")
    scan, is_created = ScanJob.objects.get_or_create(
        id=scan_id,
        defaults={
            "owner": user,
            "photo_id": photo_key,
            "purpose": purpose,
            "region_code": region_code and region_code.upper(),
            "local_date": user.get_local_date(),
        },
    )
    if scan.owner_id != user.id:
        raise ConflictError("id_conflict", f"id {scan_id} is already in use.")
    if is_created:
        get_scan_quota(user_id=user.id, local_date=scan.local_date).consume()
    return scan


def run_scan(*, scan_id: UUID) -> None:
    """Recognize the scan's photo, unless the scan has ended or another worker has claimed it."""
    unclaimed = ScanJob.objects.filter(id=scan_id, state=ScanState.PROCESSING, started_at=None)
    if not unclaimed.update(started_at=timezone.now()):
        return
    scan = enforce_deadline(scan=ScanJob.objects.get(id=scan_id))
    if scan.state != ScanState.PROCESSING:
        return
    try:
        result = build_result(scan)
    except ModelServerError as error:
        logger.warning("The model server failed on scan %s: %s", scan_id, error)
        fail_scan(scan_id=scan_id, error=ScanErrorCode(error.code))
    except Exception:
        logger.exception("Recognition failed on scan %s", scan_id)
        fail_scan(scan_id=scan_id, error=ScanErrorCode.INTERNAL)
    else:
        _finish_scan(scan, result)


def enforce_deadline(*, scan: ScanJob) -> ScanJob:
    """Return `scan`, after failing it if it is still processing at its deadline."""
    if scan.state == ScanState.PROCESSING and timezone.now() >= scan.deadline:
        return fail_scan(scan_id=scan.id, error=ScanErrorCode.TIMEOUT)
    return scan


@transaction.atomic
def fail_scan(*, scan_id: UUID, error: ScanErrorCode) -> ScanJob:
    """End a processing scan with `error`. A scan that has already ended stays as it is."""
    scan = ScanJob.objects.select_for_update().get(id=scan_id)
    if scan.state != ScanState.PROCESSING:
        return scan
    scan.state, scan.error = ScanState.FAILED, error
    scan.save(update_fields=["state", "error"])
    if scan.started_at is None or error not in CHARGED_ERRORS:
        get_scan_quota(user_id=scan.owner_id, local_date=scan.local_date).refund()
    publish_to_users([scan.owner_id], Topic.SCANS)
    return scan


def _finish_scan(scan: ScanJob, result: dict[str, Any] | None) -> None:
    enforce_deadline(scan=scan)
    if result is None:
        is_date_scan = scan.purpose == ScanPurpose.DATE
        error = ScanErrorCode.NO_DATE if is_date_scan else ScanErrorCode.NO_FOOD
        fail_scan(scan_id=scan.id, error=error)
        return
    processing = ScanJob.objects.filter(id=scan.id, state=ScanState.PROCESSING)
    if processing.update(state=ScanState.READY, result=result):
        publish_to_users([scan.owner_id], Topic.SCANS)
