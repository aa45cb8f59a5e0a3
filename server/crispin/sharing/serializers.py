from decimal import Decimal
from uuid import UUID

from rest_framework import serializers

from crispin.accounts.models import Radius
from crispin.catalog.choices import Category, DateKind
from crispin.common.serializers import CamelCaseModelSerializer, CamelCaseSerializer
from crispin.sharing.areas import CELL_PATTERN, get_cell_center, get_distance_km, is_valid_cell
from crispin.sharing.models import ListingState, RequestState, ShareListing


def validate_area_cell(cell: str) -> None:
    if not is_valid_cell(cell):
        raise serializers.ValidationError("Expected the <row>:<column> ID of an area cell.")


class AreaSerializer(CamelCaseSerializer):
    area_cell = serializers.RegexField(f"^{CELL_PATTERN.pattern}$", validators=[validate_area_cell])


class NearbyQuerySerializer(CamelCaseSerializer):
    radius_km = serializers.ChoiceField(
        Radius.choices, required=False, help_text="Defaults to the profile's radius."
    )


class OfferSerializer(AreaSerializer):
    """Without an ingredient, send `quantityText`, `category`, `dateKind` and any `dateValue`."""

    title = serializers.CharField(max_length=60)
    quantity_text = serializers.CharField(max_length=40, allow_null=True, default=None)
    quantity = serializers.DecimalField(
        max_digits=9,
        decimal_places=3,
        min_value=Decimal("0.001"),
        allow_null=True,
        default=None,
        help_text="The shared part of the ingredient, in its unit. Null shares all of it.",
    )
    description = serializers.CharField(max_length=300, allow_blank=True, default="")
    photo_key = serializers.UUIDField(allow_null=True, default=None)
    food_id = serializers.CharField(max_length=60, allow_null=True, default=None)
    category = serializers.ChoiceField(Category.choices, allow_null=True, default=None)
    date_kind = serializers.ChoiceField(DateKind.choices, allow_null=True, default=None)
    date_value = serializers.DateField(allow_null=True, default=None)
    pickup_from = serializers.DateTimeField()
    pickup_to = serializers.DateTimeField()


class NewListingSerializer(OfferSerializer):
    id = serializers.UUIDField()
    ingredient_id = serializers.UUIDField(allow_null=True, default=None)


class NewShareRequestSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    message = serializers.CharField(max_length=140, allow_blank=True, default="")


class NeighbourSerializer(CamelCaseSerializer):
    """All that one user learns about another."""

    id = serializers.UUIDField()
    display_name = serializers.CharField()


class ListingSerializer(CamelCaseModelSerializer):
    sharer = NeighbourSerializer(read_only=True)
    photo_key = serializers.UUIDField(source="photo_id", allow_null=True, read_only=True)
    state = serializers.ChoiceField(ListingState.choices, source="current_state", read_only=True)
    approx_lat = serializers.SerializerMethodField()
    approx_lng = serializers.SerializerMethodField()
    distance_km = serializers.SerializerMethodField()

    class Meta:
        model = ShareListing
        fields: tuple[str, ...] = (
            "id",
            "sharer",
            "title",
            "quantity_text",
            "photo_key",
            "food_id",
            "category",
            "area_cell",
            "approx_lat",
            "approx_lng",
            "distance_km",
            "pickup_from",
            "pickup_to",
            "posted_at",
            "state",
        )
        read_only_fields = fields

    def get_approx_lat(self, listing: ShareListing) -> float:
        return round(get_cell_center(listing.area_cell).latitude, 5)

    def get_approx_lng(self, listing: ShareListing) -> float:
        return round(get_cell_center(listing.area_cell).longitude, 5)

    def get_distance_km(self, listing: ShareListing) -> float | None:
        """From the centre of the caller's area. Null if they have not set one."""
        home_cell = self.context["request"].user.home_cell
        if home_cell is None:
            return None
        return get_distance_km(get_cell_center(home_cell), get_cell_center(listing.area_cell))


class ShareRequestSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    listing_id = serializers.UUIDField()
    receiver = NeighbourSerializer()
    message = serializers.CharField()
    state = serializers.ChoiceField(RequestState.choices, source="current_state")
    is_live = serializers.BooleanField(help_text="Pending or accepted, on a live listing.")
    created_at = serializers.DateTimeField()
    accepted_at = serializers.DateTimeField(allow_null=True, help_text="Set if it has a chat.")
    unread_count = serializers.IntegerField()


class ShareRequestDetailSerializer(ShareRequestSerializer):
    listing = ListingSerializer()


class ListingDetailSerializer(ListingSerializer):
    ingredient_id = serializers.SerializerMethodField()
    is_live = serializers.BooleanField(
        read_only=True, help_text="Open or reserved, even if hidden."
    )
    requests = ShareRequestSerializer(
        source="visible_requests",
        many=True,
        read_only=True,
        help_text="Oldest first. The sharer gets all of them, and others only their own.",
    )

    class Meta(ListingSerializer.Meta):
        fields = (
            *ListingSerializer.Meta.fields,
            "ingredient_id",
            "description",
            "quantity",
            "unit",
            "is_partial",
            "storage",
            "date_kind",
            "date_value",
            "date_estimated",
            "is_live",
            "created_at",
            "closed_at",
            "requests",
        )
        read_only_fields = fields

    def get_ingredient_id(self, listing: ShareListing) -> UUID | None:
        """Null for a caller outside the sharer's household."""
        is_member = listing.sharer.household_id == self.context["request"].user.household_id
        return listing.ingredient_id if is_member else None


class UnreadCountsSerializer(CamelCaseSerializer):
    listings = serializers.IntegerField(help_text="On the caller's listings.")
    requests = serializers.IntegerField(help_text="On the requests that the caller sent.")


class BlockSerializer(CamelCaseSerializer):
    blocked = NeighbourSerializer()
    created_at = serializers.DateTimeField()
