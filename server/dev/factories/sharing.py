from datetime import timedelta
from math import cos, radians

from django.utils import timezone
from factory.declarations import LazyAttribute, LazyFunction, SelfAttribute, SubFactory, Trait
from factory.django import DjangoModelFactory

from crispin.catalog.choices import Category, DateKind
from crispin.chat.models import ChatMessage
from crispin.sharing.areas import Coordinate, get_area_cell, get_cell_center
from crispin.sharing.models import Block, ListingState, RequestState, ShareListing, ShareRequest
from dev.factories.accounts import UserFactory

KM_PER_LATITUDE_DEGREE = 111.2
HOME_CELL = get_area_cell(Coordinate(51.51, -0.12))


def get_offset_cell(*, north_km: float = 0, east_km: float = 0, origin: str = HOME_CELL) -> str:
    latitude, longitude = get_cell_center(origin)
    longitude += east_km / KM_PER_LATITUDE_DEGREE / cos(radians(latitude))
    return get_area_cell(Coordinate(latitude + north_km / KM_PER_LATITUDE_DEGREE, longitude))


class ListingFactory(DjangoModelFactory[ShareListing]):
    class Meta:
        model = ShareListing

    class Params:
        hours_left = 3

    sharer = SubFactory(UserFactory)
    title = "Sourdough loaf"
    quantity_text = "1 loaf"
    category = Category.BAKERY
    date_kind = DateKind.NONE
    area_cell = HOME_CELL
    pickup_to = LazyAttribute(lambda listing: timezone.now() + timedelta(hours=listing.hours_left))
    pickup_from = LazyAttribute(lambda listing: listing.pickup_to - timedelta(hours=3))


class RequestFactory(DjangoModelFactory[ShareRequest]):
    class Meta:
        model = ShareRequest

    class Params:
        is_accepted = Trait(
            state=RequestState.ACCEPTED,
            accepted_at=LazyFunction(timezone.now),
            listing__state=ListingState.RESERVED,
        )

    listing = SubFactory(ListingFactory)
    receiver = SubFactory(UserFactory)


class MessageFactory(DjangoModelFactory[ChatMessage]):
    class Meta:
        model = ChatMessage

    request = SubFactory(RequestFactory, is_accepted=True)
    sender = SelfAttribute("request.receiver")
    sequence = LazyAttribute(lambda message: message.request.messages.count() + 1)
    body = "Is six all right?"


class BlockFactory(DjangoModelFactory[Block]):
    class Meta:
        model = Block

    blocker = SubFactory(UserFactory)
    blocked = SubFactory(UserFactory)
