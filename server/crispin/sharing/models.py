import uuid
from datetime import timedelta

from django.db import models
from django.db.models import F, Q
from django.utils import timezone

from crispin.accounts.models import User
from crispin.catalog.choices import Category, DateKind, Storage, Unit
from crispin.inventory.models import Ingredient
from crispin.media.models import Photo


class ListingState(models.TextChoices):
    OPEN = "open"
    RESERVED = "reserved"
    GIVEN = "given"
    CANCELLED = "cancelled"
    EXPIRED = "expired"
    HIDDEN = "hidden"


class RequestState(models.TextChoices):
    PENDING = "pending"
    ACCEPTED = "accepted"
    DECLINED = "declined"
    WITHDRAWN = "withdrawn"


# How long after `pickup_to` a listing in each live state expires.
EXPIRY_DELAYS: dict[str, timedelta] = {
    ListingState.OPEN: timedelta(),
    ListingState.RESERVED: timedelta(hours=24),
}
LIVE_LISTING_STATES = tuple(EXPIRY_DELAYS)
LIVE_REQUEST_STATES = (RequestState.PENDING, RequestState.ACCEPTED)


class ShareListing(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    sharer = models.ForeignKey(User, on_delete=models.CASCADE, related_name="listings")
    ingredient = models.ForeignKey(Ingredient, null=True, on_delete=models.SET_NULL)
    title = models.CharField(max_length=60)
    quantity_text = models.CharField(max_length=40)
    description = models.CharField(max_length=300, blank=True)
    photo = models.ForeignKey(Photo, null=True, on_delete=models.SET_NULL)

    # Copied from the ingredient, or entered by the sharer if there is none.
    food_id = models.CharField(max_length=60, null=True)
    category = models.CharField(choices=Category)
    date_kind = models.CharField(choices=DateKind)
    date_value = models.DateField(null=True)
    date_estimated = models.BooleanField(default=False)

    # Null or False without an ingredient.
    storage = models.CharField(choices=Storage, null=True)
    quantity = models.DecimalField(max_digits=9, decimal_places=3, null=True)
    unit = models.CharField(choices=Unit, null=True)
    is_partial = models.BooleanField(default=False)
    # The sharer kept the ingredient's name as the title, so a rename changes both.
    is_title_copied = models.BooleanField(db_default=False, default=False)

    area_cell = models.CharField(max_length=20)
    pickup_from = models.DateTimeField()
    pickup_to = models.DateTimeField()

    # Never HIDDEN: hiding is a flag, so that a hidden listing still expires and can be restored.
    state = models.CharField(choices=ListingState, default=ListingState.OPEN)
    is_hidden = models.BooleanField(default=False)
    created_at = models.DateTimeField(default=timezone.now)
    # Reset when the listing is relisted.
    posted_at = models.DateTimeField(default=timezone.now)
    # When `state` became given, cancelled or expired.
    closed_at = models.DateTimeField(null=True)

    class Meta:
        indexes = (
            models.Index(
                name="listing_nearby",
                fields=["area_cell"],
                condition=Q(state=ListingState.OPEN, is_hidden=False),
            ),
            models.Index(
                name="listing_expiry",
                fields=["pickup_to"],
                condition=Q(state__in=LIVE_LISTING_STATES),
            ),
        )
        constraints = (
            models.UniqueConstraint(
                name="one_live_listing_per_ingredient",
                fields=["ingredient"],
                condition=Q(state__in=LIVE_LISTING_STATES, ingredient__isnull=False),
            ),
        )

    def __str__(self) -> str:
        return str(self.id)

    @property
    def is_overdue(self) -> bool:
        """True between the moment of expiry and the run of the task that stores it."""
        delay = EXPIRY_DELAYS.get(self.state)
        return delay is not None and self.pickup_to + delay <= timezone.now()

    @property
    def is_live(self) -> bool:
        return self.state in LIVE_LISTING_STATES and not self.is_overdue

    @property
    def current_state(self) -> ListingState:
        """The state that users see and that transitions check."""
        if self.is_hidden:
            return ListingState.HIDDEN
        return ListingState.EXPIRED if self.is_overdue else ListingState(self.state)


class ShareRequest(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    listing = models.ForeignKey(ShareListing, on_delete=models.CASCADE, related_name="requests")
    receiver = models.ForeignKey(User, on_delete=models.CASCADE, related_name="share_requests")
    message = models.CharField(max_length=140, blank=True)
    state = models.CharField(choices=RequestState, default=RequestState.PENDING)
    created_at = models.DateTimeField(default=timezone.now)
    # Stays set after the request ends, because its chat stays readable.
    accepted_at = models.DateTimeField(null=True)

    class Meta:
        constraints = (
            models.UniqueConstraint(
                name="one_accepted_request_per_listing",
                fields=["listing"],
                condition=Q(state=RequestState.ACCEPTED),
            ),
            models.UniqueConstraint(
                name="one_live_request_per_receiver",
                fields=["listing", "receiver"],
                condition=Q(state__in=LIVE_REQUEST_STATES),
            ),
        )

    def __str__(self) -> str:
        return str(self.id)

    @property
    def is_live(self) -> bool:
        return self.state in LIVE_REQUEST_STATES and self.listing.is_live

    @property
    def current_state(self) -> RequestState:
        if self.state in LIVE_REQUEST_STATES and self.listing.is_overdue:
            return RequestState.DECLINED
        return RequestState(self.state)

    @property
    def is_chat_open(self) -> bool:
        is_reserved = self.listing.current_state == ListingState.RESERVED
        return is_reserved and self.state == RequestState.ACCEPTED


class UnreadMarker(models.Model):
    """A change or a chat message of `request` that `user` has not seen."""

    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="unread_markers")
    request = models.ForeignKey(
        ShareRequest, on_delete=models.CASCADE, related_name="unread_markers"
    )
    # Null for a change of the request or its listing.
    message_sequence = models.PositiveIntegerField(null=True)

    def __str__(self) -> str:
        return str(self.pk)


class Block(models.Model):
    blocker = models.ForeignKey(User, on_delete=models.CASCADE, related_name="blocks")
    blocked = models.ForeignKey(User, on_delete=models.CASCADE, related_name="received_blocks")
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = (
            models.UniqueConstraint(name="one_block_per_pair", fields=["blocker", "blocked"]),
            models.CheckConstraint(name="block_not_self", condition=~Q(blocker=F("blocked"))),
        )

    def __str__(self) -> str:
        return str(self.pk)
