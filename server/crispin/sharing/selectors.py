"""Every route reads through these querysets, so what they exclude is a 404 everywhere."""

from collections.abc import Collection
from datetime import UTC, datetime
from uuid import UUID

from django.contrib.postgres.fields import ArrayField
from django.db.models import (
    Case,
    CharField,
    Count,
    Exists,
    F,
    Func,
    IntegerField,
    JSONField,
    OuterRef,
    Prefetch,
    Q,
    QuerySet,
    Value,
    When,
)
from django.db.models.functions import Cast, Coalesce
from django.db.models.lookups import Exact
from django.utils import timezone

from crispin.accounts.models import User
from crispin.common.errors import ConflictError
from crispin.sharing.areas import list_cells_within
from crispin.sharing.models import (
    EXPIRY_DELAYS,
    LIVE_LISTING_STATES,
    LIVE_REQUEST_STATES,
    Block,
    ListingState,
    RequestState,
    ShareListing,
    ShareRequest,
    UnreadMarker,
)

# The `sort_time` of live rows, which therefore precede all others in descending order.
LIVE_SORT_TIME = datetime(9999, 1, 1, tzinfo=UTC)


class EqualsAny(Exact):  # type: ignore[type-arg]
    """`IN` with one array parameter, which the ORM compiles faster than hundreds of values."""

    def get_rhs_op(self, connection: object, rhs: str) -> str:
        return f"= ANY({rhs})"


def list_live_listings() -> QuerySet[ShareListing]:
    return ShareListing.objects.filter(_build_live_filter())


def list_unclosed_listings() -> QuerySet[ShareListing]:
    """Return the live listings, and the overdue ones whose expiry is not stored yet."""
    return ShareListing.objects.filter(state__in=LIVE_LISTING_STATES)


def list_overdue_listings() -> QuerySet[ShareListing]:
    # The `pickup_to` bound is implied by the exclusion, but lets the query use its index.
    candidates = list_unclosed_listings().filter(pickup_to__lte=timezone.now())
    return candidates.exclude(_build_live_filter())


def list_visible_listings(user: User) -> QuerySet[ShareListing]:
    """Return the user's own listings, and those of others that are live or that they requested."""
    is_requested = Exists(ShareRequest.objects.filter(listing=OuterRef("id"), receiver=user))
    is_permitted = Q(is_hidden=False) & _build_contact_filter(user, "sharer")
    listings = ShareListing.objects.select_related("sharer")
    return listings.filter(Q(sharer=user) | is_permitted & (_build_live_filter() | is_requested))


def list_nearby_listings(*, user: User, radius_km: int) -> QuerySet[ShareListing]:
    """Return the open listings of other households. `cell_rank` increases with the distance."""
    if user.home_cell is None:
        raise ConflictError("area_not_set", "Set an area with PUT /me/area first.")
    cells = list_cells_within(user.home_cell, radius_km)
    ranks = Value({cell: rank for rank, cell in enumerate(cells)}, JSONField())
    cell_rank = Func(ranks, "area_cell", function="jsonb_extract_path", output_field=JSONField())
    listings = ShareListing.objects.filter(
        _build_contact_filter(user, "sharer"),
        EqualsAny(F("area_cell"), Cast(Value(list(cells)), ArrayField(CharField()))),
        ~Q(sharer__household=user.household_id),
        state=ListingState.OPEN,
        is_hidden=False,
        pickup_to__gt=timezone.now(),
    )
    listing_fields = [field.name for field in ShareListing._meta.fields]
    listings = listings.select_related("sharer").only(*listing_fields, "sharer__display_name")
    return listings.annotate(cell_rank=Cast(cell_rank, IntegerField()))


def list_own_listings(user: User) -> QuerySet[ShareListing]:
    sort_time = Case(
        When(_build_live_filter(), then=Value(LIVE_SORT_TIME)),
        default=Coalesce("closed_at", "posted_at"),
    )
    listings = user.listings.annotate(sort_time=sort_time)
    return listings.prefetch_related(build_requests_prefetch(user))


def list_household_listings(user: User) -> QuerySet[ShareListing]:
    """Return the live listings of the ingredients of the user's household."""
    listings = list_visible_listings(user).filter(
        _build_live_filter(), sharer__household=user.household_id, ingredient__isnull=False
    )
    return listings.prefetch_related(build_requests_prefetch(user))


def build_requests_prefetch(user: User) -> Prefetch:  # type: ignore[type-arg]
    """Load the requests of a listing that `user` may see into `visible_requests`."""
    requests = list_requests_with_unread_counts(user).order_by("created_at")
    return Prefetch("requests", requests, to_attr="visible_requests")


def list_live_requests() -> QuerySet[ShareRequest]:
    requests = ShareRequest.objects.select_related("receiver", "listing__sharer")
    return requests.filter(_build_live_request_filter())


def list_listing_requests(
    listings: Collection[ShareListing], *states: RequestState
) -> list[ShareRequest]:
    requests = ShareRequest.objects.select_related("receiver", "listing__sharer")
    return list(requests.filter(listing__in=listings, state__in=states))


def list_visible_requests(user: User) -> QuerySet[ShareRequest]:
    """Return the requests that the user sent or received."""
    is_received = Q(listing__sharer=user) & _build_contact_filter(user, "receiver")
    is_sent = Q(receiver=user, listing__is_hidden=False) & _build_contact_filter(
        user, "listing__sharer"
    )
    requests = ShareRequest.objects.select_related("receiver", "listing__sharer")
    return requests.filter(is_received | is_sent)


def list_requests_with_unread_counts(user: User) -> QuerySet[ShareRequest]:
    unread_count = Count("unread_markers", filter=Q(unread_markers__user=user))
    return list_visible_requests(user).annotate(unread_count=unread_count)


def list_sent_requests(user: User) -> QuerySet[ShareRequest]:
    is_live = _build_live_request_filter()
    sort_time = Case(When(is_live, then=Value(LIVE_SORT_TIME)), default=F("created_at"))
    return (
        list_requests_with_unread_counts(user).filter(receiver=user).annotate(sort_time=sort_time)
    )


def get_receiver_names(sharer: User, ingredient_ids: Collection[UUID]) -> dict[UUID, str]:
    """Map each of `ingredient_ids` that `sharer` gave away to its last receiver's display name.

    An ingredient is omitted if that receiver is deleted or has a block with `sharer`.
    """
    collected_requests = ShareRequest.objects.filter(
        state=RequestState.ACCEPTED,
        listing__state=ListingState.GIVEN,
        listing__sharer=sharer,
        listing__ingredient__in=ingredient_ids,
    )
    newest_first = collected_requests.order_by("listing__ingredient", "-accepted_at")
    last_requests = ShareRequest.objects.filter(
        _build_contact_filter(sharer, "receiver"),
        id__in=newest_first.distinct("listing__ingredient"),
    )
    return dict(last_requests.values_list("listing__ingredient", "receiver__display_name"))


def count_unread_markers(user: User) -> dict[str, int]:
    is_visible = Exists(list_visible_requests(user).filter(id=OuterRef("request")))
    return UnreadMarker.objects.filter(is_visible, user=user).aggregate(
        listings=Count("id", filter=~Q(request__receiver=user)),
        requests=Count("id", filter=Q(request__receiver=user)),
    )


def list_blocks(user: User) -> QuerySet[Block]:
    return user.blocks.filter(blocked__deleted_at=None).select_related("blocked")


def _build_live_filter(prefix: str = "") -> Q:
    """The query form of `ShareListing.is_live`, for the listing at the lookup path `prefix`."""
    now = timezone.now()
    live_filter = Q()
    for state, delay in EXPIRY_DELAYS.items():
        live_filter |= Q(**{f"{prefix}state": state, f"{prefix}pickup_to__gt": now - delay})
    return live_filter


def _build_live_request_filter() -> Q:
    return Q(state__in=LIVE_REQUEST_STATES) & _build_live_filter("listing__")


def _build_contact_filter(user: User, field_name: str) -> Q:
    """Match rows whose user in `field_name` is not deleted and has no block with `user`."""
    blocked_ids = Block.objects.filter(blocker=user).values("blocked")
    blocker_ids = Block.objects.filter(blocked=user).values("blocker")
    return (
        Q(**{f"{field_name}__deleted_at": None})
        & ~Q(**{f"{field_name}__in": blocked_ids})
        & ~Q(**{f"{field_name}__in": blocker_ids})
    )
