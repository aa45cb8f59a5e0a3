import uuid

import pytest

from crispin.alerts.models import Alert
from crispin.moderation.models import ModerationAction
from dev.factories.alerts import DigestFactory
from dev.factories.inventory import IngredientFactory
from dev.factories.push import DeviceFactory
from dev.factories.scans import ScanJobFactory
from dev.factories.sharing import BlockFactory, ListingFactory, MessageFactory
from dev.factories.shopping import ShoppingItemFactory
from tests.images import upload_photo
from tests.moderation.requests import report_listing


@pytest.fixture
def populated_user(user, client):
    """`user` with a row in every table that is related to an account."""
    user.social_accounts.create(provider="google", subject="subject")
    DeviceFactory(user=user)
    ScanJobFactory(owner=user)
    ShoppingItemFactory(owner=user)
    eggs = IngredientFactory(
        owner=user,
        name="Eggs",
        category="eggs",
        quantity=6,
        unit="pcs",
        crop_id=upload_photo(client),
    )
    Alert.objects.create(
        digest=DigestFactory(owner=user),
        owner=user,
        ingredient=eggs,
        kind="soon",
        date_value=eggs.date_value,
    )
    client.post("/household/invite")
    client.post("/recipes/suggest", {"id": uuid.uuid4()})

    listing = ListingFactory(sharer=user, photo_id=upload_photo(client))
    request = MessageFactory(request__receiver=user).request
    request.unread_markers.create(user=user)
    BlockFactory(blocker=user)
    report_listing(listing)
    report_listing(request.listing, client)
    ModerationAction.objects.create(
        subject=user, action="dismiss", target_type="user", target_id=user.id
    )
    return user
