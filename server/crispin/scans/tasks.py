import logging
from datetime import timedelta
from threading import Thread
from typing import Any
from uuid import UUID

from celery import current_app, shared_task
from celery.signals import worker_process_init, worker_ready
from django.utils import timezone
from kombu.exceptions import OperationalError

from crispin.scans.models import SCAN_TIMEOUT, ScanErrorCode, ScanJob, ScanState
from crispin.scans.recognizers.interface import create_recognizer
from crispin.scans.services import enforce_deadline, fail_scan, run_scan
from crispin.scans.vision.labeler_file import download_labeler

logger = logging.getLogger(__name__)

SCAN_LIFETIME = timedelta(hours=24)


@worker_ready.connect
def start_labeler_download(**kwargs: Any) -> None:
    """Download in the background, so that a slow or failing download delays no scan."""
    if _is_scan_worker():
        Thread(target=download_labeler, daemon=True).start()


@worker_process_init.connect
def load_recognizer_models(**kwargs: Any) -> None:
    """Loading takes seconds, for which the first scan would otherwise wait."""
    if _is_scan_worker():
        create_recognizer().load_models()


def _is_scan_worker() -> bool:
    return "scans" in current_app.amqp.queues.consume_from


def queue_scan(scan_id: UUID) -> None:
    """Queue `process_scan`. Without a broker the scan fails at once, not at its deadline."""
    try:
        process_scan.delay(str(scan_id))
    except OperationalError as error:
        logger.error("Queueing scan %s failed: %s", scan_id, error)
        fail_scan(scan_id=scan_id, error=ScanErrorCode.INTERNAL)


@shared_task(time_limit=2 * SCAN_TIMEOUT.seconds)
def process_scan(scan_id: str) -> None:
    run_scan(scan_id=UUID(scan_id))


@shared_task
def fail_overdue_scans() -> None:
    """Refund the overdue scans that no client polls any more."""
    for scan in ScanJob.objects.filter(state=ScanState.PROCESSING):
        enforce_deadline(scan=scan)


@shared_task
def purge_old_scans() -> None:
    """`purge_unused_photos` then deletes each photo and crop that no ingredient refers to."""
    ScanJob.objects.filter(created_at__lt=timezone.now() - SCAN_LIFETIME).delete()
