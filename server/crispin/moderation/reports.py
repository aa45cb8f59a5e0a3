"""Files reports, and hides a listing that enough users have reported."""

from uuid import UUID

from django.db import transaction
from django.db.models import Q
from django.shortcuts import get_object_or_404

from crispin.accounts.models import User
from crispin.accounts.permissions import require_not_suspended
from crispin.common.errors import BadRequestError, FieldError
from crispin.common.quotas import Quota
from crispin.moderation.models import Report, ReportState, TargetType
from crispin.moderation.notifications import LISTING_UNDER_REVIEW, notify_subject
from crispin.moderation.selectors import list_open_reports
from crispin.moderation.snapshots import build_chat_snapshot, build_listing_snapshot
from crispin.sharing.locks import lock_listing, lock_users
from crispin.sharing.models import ShareRequest
from crispin.sharing.selectors import list_visible_listings
from crispin.sharing.services import set_listing_hidden

AUTO_HIDE_REPORTER_COUNT = 3
REPORTS_PER_DAY = 20


@transaction.atomic
def create_report(
    *,
    reporter: User,
    target_type: str,
    target_id: UUID,
    reason: str,
    comment: str = "",
    request_id: UUID | None = None,
) -> None:
    """A second report about the same target replaces the reporter's open one."""
    require_not_suspended(reporter)
    lock_users(reporter.id)
    period = reporter.get_local_date().isoformat()
    Quota(name="report", subject=str(reporter.id), period=period, limit=REPORTS_PER_DAY).consume()

    report = Report(
        reporter=reporter,
        target_type=target_type,
        target_id=target_id,
        reason=reason,
        comment=comment,
    )
    if target_type == TargetType.LISTING:
        _attach_listing(report)
    else:
        _attach_chat(report, request_id)
    if report.subject_id == reporter.id:
        raise BadRequestError("cannot_report_self", "The target belongs to the reporter.")

    list_open_reports().filter(
        reporter=reporter, target_type=target_type, target_id=target_id
    ).delete()
    report.save()
    if (
        target_type == TargetType.LISTING
        and _count_new_reporters(report) >= AUTO_HIDE_REPORTER_COUNT
    ):
        set_listing_hidden(listing_id=target_id, is_hidden=True)
        notify_subject(report.subject_id, LISTING_UNDER_REVIEW, listing_id=target_id)


def _count_new_reporters(report: Report) -> int:
    """Users whose report was dismissed do not count, or they could undo the dismissal."""
    reports = report.subject.received_reports.filter(
        target_type=report.target_type, target_id=report.target_id
    )
    dismissed_ids = reports.filter(state=ReportState.DISMISSED).values("reporter")
    return reports.filter(state=ReportState.OPEN).exclude(reporter__in=dismissed_ids).count()


def _attach_listing(report: Report) -> None:
    # The lock makes concurrent reports count each other.
    listing = lock_listing(report.target_id, among=list_visible_listings(report.reporter))
    report.subject = listing.sharer
    report.photo_id = listing.photo_id
    report.snapshot = build_listing_snapshot(listing)


def _attach_chat(report: Report, request_id: UUID | None) -> None:
    if request_id is None:
        raise FieldError("requestId", "required", "A report about a user needs requestId.")
    # Blocks are ignored here, so that blocking someone does not prevent their report.
    shared_requests = ShareRequest.objects.filter(
        Q(receiver=report.reporter, listing__sharer=report.target_id)
        | Q(receiver=report.target_id, listing__sharer=report.reporter)
    )
    report.subject_id = report.target_id
    report.snapshot = build_chat_snapshot(get_object_or_404(shared_requests, id=request_id))
