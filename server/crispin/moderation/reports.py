"""Files reports, and hides a listing that enough users have reported."""

from uuid import UUID

from django.db import transaction
from django.db.models import Q, QuerySet
from django.shortcuts import get_object_or_404

from crispin.accounts.models import User
from crispin.accounts.permissions import require_not_suspended
from crispin.common.errors import BadRequestError, FieldError
from crispin.common.quotas import Quota
from crispin.moderation.models import Report, ReportState, TargetType
from crispin.moderation.notifications import LISTING_UNDER_REVIEW
from crispin.moderation.snapshots import build_chat_snapshot, build_listing_snapshot
from crispin.sharing.locks import lock_listing, lock_users
from crispin.sharing.models import ShareRequest
from crispin.sharing.notifications import notify_about_listing
from crispin.sharing.selectors import list_visible_listings
from crispin.sharing.state_machine import set_hidden

AUTO_HIDE_REPORTER_COUNT = 3
REPORTS_PER_DAY = 20


@transaction.atomic
def create_report(
    *,
    reporter: User,
    target_type: str,
    reason: str,
    comment: str = "",
    target_id: UUID | None = None,
    request_id: UUID | None = None,
) -> None:
    """A second report about the same target replaces the reporter's open one."""
    require_not_suspended(reporter)
    lock_users(reporter.id)
    period = reporter.get_local_date().isoformat()
    Quota(name="report", subject=str(reporter.id), period=period, limit=REPORTS_PER_DAY).consume()

    report = Report(reporter=reporter, target_type=target_type, reason=reason, comment=comment)
    if target_type == TargetType.LISTING:
        _report_listing(report, target_id)
    else:
        _report_user(report, request_id)


def _report_listing(report: Report, listing_id: UUID | None) -> None:
    if listing_id is None:
        raise FieldError("targetId", "required", "A report about a listing needs targetId.")
    # The lock makes concurrent reports count each other.
    listing = lock_listing(listing_id, among=list_visible_listings(report.reporter))
    report.target_id = listing.id
    report.subject = listing.sharer
    report.photo_id = listing.photo_id
    report.snapshot = build_listing_snapshot(listing)
    _save_report(report)
    if _count_new_reporters(report) >= AUTO_HIDE_REPORTER_COUNT:
        set_hidden(listing, is_hidden=True)
        notify_about_listing(listing, LISTING_UNDER_REVIEW)


def _report_user(report: Report, request_id: UUID | None) -> None:
    if request_id is None:
        raise FieldError("requestId", "required", "A report about a user needs requestId.")
    # Blocks are ignored here, so that a user cannot avoid a report by blocking the reporter.
    reporter = report.reporter
    requests = ShareRequest.objects.filter(Q(receiver=reporter) | Q(listing__sharer=reporter))
    request = get_object_or_404(requests, id=request_id)
    report.subject = request.listing.sharer if request.receiver == reporter else request.receiver
    report.target_id = report.subject.id
    report.snapshot = build_chat_snapshot(request, subject_id=report.subject.id)
    _save_report(report)


def _save_report(report: Report) -> None:
    if report.subject_id == report.reporter_id:
        raise BadRequestError("cannot_report_self", "The target belongs to the reporter.")
    _list_target_reports(report).filter(reporter=report.reporter, state=ReportState.OPEN).delete()
    report.save()


def _count_new_reporters(report: Report) -> int:
    """Users whose report was dismissed do not count, or they could undo the dismissal."""
    reports = _list_target_reports(report)
    dismissed_ids = reports.filter(state=ReportState.DISMISSED).values("reporter")
    return reports.filter(state=ReportState.OPEN).exclude(reporter__in=dismissed_ids).count()


def _list_target_reports(report: Report) -> QuerySet[Report]:
    return Report.objects.filter(
        subject=report.subject_id, target_type=report.target_type, target_id=report.target_id
    )
