from dataclasses import dataclass
from uuid import UUID

from django.db.models import Count, Min, OuterRef, Q, QuerySet

from crispin.accounts.models import AccountStatus, User
from crispin.moderation.models import ActionType, ModerationAction, Report, ReportState, TargetType
from crispin.sharing.models import ShareListing

MAX_CASE_COUNT = 30


@dataclass(frozen=True)
class Case:
    """The open reports about one target."""

    target_type: str
    target_id: UUID
    subject: User
    is_hidden: bool
    reports: list[Report]


def list_open_reports() -> QuerySet[Report]:
    return Report.objects.filter(state=ReportState.OPEN, subject__deleted_at=None)


def list_visible_reports(moderator: User) -> QuerySet[Report]:
    """Omit the reports about `moderator`, whose comment and snapshot identify the reporter."""
    return list_open_reports().exclude(subject=moderator)


def list_oldest_cases(*, moderator: User, target_type: str | None = None) -> list[Case]:
    reports = list_visible_reports(moderator)
    if target_type:
        reports = reports.filter(target_type=target_type)
    targets = (
        reports.values("target_id").annotate(opened_at=Min("created_at")).order_by("opened_at")
    )
    target_ids = [target["target_id"] for target in targets[:MAX_CASE_COUNT]]
    hidden_listings = ShareListing.objects.filter(id__in=target_ids, is_hidden=True)
    hidden_ids = set(hidden_listings.values_list("id", flat=True))

    # A sharer chooses the ID of a listing, so it can equal the ID of a user.
    cases: dict[tuple[str, UUID], Case] = {}
    case_reports = reports.filter(target_id__in=target_ids).select_related("subject")
    for report in case_reports.order_by("created_at"):
        target = (report.target_type, report.target_id)
        if target not in cases:
            is_hidden = report.target_type == TargetType.LISTING and report.target_id in hidden_ids
            cases[target] = Case(*target, subject=report.subject, is_hidden=is_hidden, reports=[])
        cases[target].reports.append(report)
    return list(cases.values())


def count_cases(moderator: User) -> dict[str, int]:
    return list_visible_reports(moderator).aggregate(
        listing_count=Count("target_id", distinct=True, filter=Q(target_type=TargetType.LISTING)),
        user_count=Count("target_id", distinct=True, filter=Q(target_type=TargetType.USER)),
    )


def list_suspended_users() -> QuerySet[User]:
    suspensions = ModerationAction.objects.filter(
        subject=OuterRef("id"), action=ActionType.SUSPEND_USER
    )
    users = User.objects.filter(status=AccountStatus.SUSPENDED, deleted_at=None)
    return users.annotate(suspended_at=suspensions.order_by("-id").values("created_at")[:1])
