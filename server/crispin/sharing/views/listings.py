from typing import Any
from uuid import UUID

from django.db.models import QuerySet
from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework.generics import ListAPIView
from rest_framework.response import Response
from rest_framework.views import APIView

from crispin.accounts.authentication import AuthenticatedRequest
from crispin.common.pagination import CursorPagination
from crispin.common.serializers import validate_input
from crispin.sharing.models import ShareListing
from crispin.sharing.selectors import (
    build_requests_prefetch,
    list_household_listings,
    list_nearby_listings,
    list_own_listings,
    list_visible_listings,
)
from crispin.sharing.serializers import (
    ListingDetailSerializer,
    ListingSerializer,
    NearbyQuerySerializer,
    NewListingSerializer,
    OfferSerializer,
)
from crispin.sharing.services.listings import (
    cancel_listing,
    create_listing,
    mark_listing_given,
    mark_listing_read,
    relist_listing,
    update_listing,
)


class NearestFirstPagination(CursorPagination):
    ordering = ("cell_rank", "-posted_at", "id")


class LiveFirstPagination(CursorPagination):
    ordering = ("-sort_time", "-created_at", "id")


@extend_schema_view(
    get=extend_schema(operation_id="listNearbyListings", parameters=[NearbyQuerySerializer])
)
class NearbyListingsView(ListAPIView[ShareListing]):
    """The open listings around the caller's area, nearest first."""

    request: AuthenticatedRequest
    serializer_class = ListingSerializer
    pagination_class = NearestFirstPagination

    def get_queryset(self) -> QuerySet[ShareListing]:
        user = self.request.user
        query = validate_input(NearbyQuerySerializer, self.request.query_params)
        return list_nearby_listings(user=user, radius_km=query.get("radius_km", user.radius_km))


@extend_schema_view(get=extend_schema(operation_id="listOwnListings"))
class OwnListingsView(ListAPIView[ShareListing]):
    """The caller's listings: live ones first, then the newest."""

    request: AuthenticatedRequest
    serializer_class = ListingDetailSerializer
    pagination_class = LiveFirstPagination

    def get_queryset(self) -> QuerySet[ShareListing]:
        return list_own_listings(self.request.user)


@extend_schema_view(get=extend_schema(operation_id="listHouseholdListings"))
class HouseholdListingsView(ListAPIView[ShareListing]):
    """The live listings of the ingredients of the caller's household, by any member."""

    request: AuthenticatedRequest
    serializer_class = ListingDetailSerializer
    pagination_class = None

    def get_queryset(self) -> QuerySet[ShareListing]:
        return list_household_listings(self.request.user)


class NewListingView(APIView):
    @extend_schema(
        operation_id="createListing",
        request=NewListingSerializer,
        responses={201: ListingDetailSerializer},
    )
    def post(self, request: AuthenticatedRequest) -> Response:
        offer = validate_input(NewListingSerializer, request.data)
        listing_id, ingredient_id = offer.pop("id"), offer.pop("ingredient_id")
        create_listing(
            sharer=request.user, listing_id=listing_id, ingredient_id=ingredient_id, offer=offer
        )
        return Response(_serialize_listing(request, listing_id), status=201)


class ListingView(APIView):
    @extend_schema(operation_id="getListing", responses=ListingDetailSerializer)
    def get(self, request: AuthenticatedRequest, listing_id: UUID) -> Response:
        return Response(_serialize_listing(request, listing_id))

    @extend_schema(
        operation_id="updateListing", request=OfferSerializer, responses=ListingDetailSerializer
    )
    def put(self, request: AuthenticatedRequest, listing_id: UUID) -> Response:
        """Edit an open or reserved listing."""
        offer = validate_input(OfferSerializer, request.data)
        update_listing(sharer=request.user, listing_id=listing_id, offer=offer)
        return Response(_serialize_listing(request, listing_id))


class RelistView(APIView):
    @extend_schema(
        operation_id="relistListing", request=OfferSerializer, responses=ListingDetailSerializer
    )
    def post(self, request: AuthenticatedRequest, listing_id: UUID) -> Response:
        """Open an expired listing again."""
        offer = validate_input(OfferSerializer, request.data)
        relist_listing(sharer=request.user, listing_id=listing_id, offer=offer)
        return Response(_serialize_listing(request, listing_id))


class CancelListingView(APIView):
    @extend_schema(operation_id="cancelListing", request=None, responses={204: None})
    def post(self, request: AuthenticatedRequest, listing_id: UUID) -> Response:
        cancel_listing(sharer=request.user, listing_id=listing_id)
        return Response(status=204)


class MarkGivenView(APIView):
    @extend_schema(operation_id="markListingGiven", request=None, responses={204: None})
    def post(self, request: AuthenticatedRequest, listing_id: UUID) -> Response:
        mark_listing_given(sharer=request.user, listing_id=listing_id)
        return Response(status=204)


class MarkListingReadView(APIView):
    @extend_schema(operation_id="markListingRead", request=None, responses={204: None})
    def post(self, request: AuthenticatedRequest, listing_id: UUID) -> Response:
        """Clear the caller's unread changes. Messages and unanswered requests stay unread."""
        mark_listing_read(user=request.user, listing_id=listing_id)
        return Response(status=204)


def _serialize_listing(request: AuthenticatedRequest, listing_id: UUID) -> dict[str, Any]:
    user = request.user
    listings = list_visible_listings(user).prefetch_related(build_requests_prefetch(user))
    listing = get_object_or_404(listings, id=listing_id)
    return ListingDetailSerializer(listing, context={"request": request}).data
