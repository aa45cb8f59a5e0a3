from typing import Any

from rest_framework import serializers

from crispin.accounts.models import User
from crispin.common.serializers import CamelCaseModelSerializer
from crispin.sharing.models import ShareListing, ShareRequest
from crispin.sharing.selectors import list_blocks
from crispin.sharing.serializers import BlockSerializer


class ListingExportSerializer(CamelCaseModelSerializer):
    ingredient_id = serializers.UUIDField()
    photo_key = serializers.UUIDField(source="photo_id")
    state = serializers.CharField(source="current_state")

    class Meta:
        model = ShareListing
        exclude = ("sharer", "ingredient", "photo", "is_hidden")


class RequestExportSerializer(CamelCaseModelSerializer):
    listing_id = serializers.UUIDField()
    state = serializers.CharField(source="current_state")

    class Meta:
        model = ShareRequest
        exclude = ("listing", "receiver")


def export_user_data(user: User) -> dict[str, Any]:
    requests = user.share_requests.select_related("listing").order_by("created_at")
    return {
        "listings": ListingExportSerializer(user.listings.order_by("created_at"), many=True).data,
        "shareRequests": RequestExportSerializer(requests, many=True).data,
        "blocks": BlockSerializer(list_blocks(user).order_by("created_at"), many=True).data,
    }
