"""Creates rows and arguments with which every operation succeeds for one user."""

from collections import defaultdict
from dataclasses import dataclass, field
from datetime import timedelta
from uuid import uuid4

from django.contrib.auth.hashers import make_password
from django.utils import timezone
from PIL import Image

from crispin.accounts.models import EmailCode
from crispin.accounts.sessions import start_session
from crispin.media.services import store_photo
from crispin.memberships.models import Invite
from crispin.memberships.services import create_invite
from crispin.moderation.reports import create_report
from dev.factories.accounts import UserFactory
from dev.factories.alerts import DigestFactory
from dev.factories.catalog import ProductFactory
from dev.factories.inventory import IngredientFactory
from dev.factories.recipes import create_recipes
from dev.factories.scans import ScanJobFactory
from dev.factories.sharing import HOME_CELL, ListingFactory, MessageFactory, RequestFactory
from dev.factories.shopping import ShoppingItemFactory
from dev.factories.sync import build_change, build_creation
from dev.fakes.identity import sign_identity_token
from tests.images import build_image_bytes


@dataclass(frozen=True)
class Arguments:
    path: dict = field(default_factory=dict)
    body: dict = field(default_factory=dict)
    query: dict = field(default_factory=dict)


def create_valid_arguments(user, neighbour):
    """Map each operation ID to its Arguments. `neighbour` is the other party of every share."""
    return defaultdict(
        Arguments,
        **_create_account_arguments(user),
        **_create_household_arguments(user),
        **_create_food_arguments(user),
        **_create_sharer_arguments(user, neighbour),
        **_create_receiver_arguments(user, neighbour),
    )


def _create_account_arguments(user):
    expires_at = timezone.now() + timedelta(hours=1)
    EmailCode.objects.create(
        email=user.email, code_hash=make_password("123456"), expires_at=expires_at
    )
    user.social_accounts.create(provider="google", subject="subject")
    id_token = sign_identity_token("google", {"sub": "subject", "nonce": "nonce"})
    return {
        "sendEmailCode": Arguments(body={"email": user.email}),
        "verifyEmailCode": Arguments(body={"email": user.email, "code": "123456"}),
        "signInWithProvider": Arguments(
            body={"provider": "google", "idToken": id_token, "nonce": "nonce"}
        ),
        "refreshTokens": Arguments(body={"refreshToken": start_session(user).refresh_token}),
        "updateProfile": Arguments(body={"displayName": "Alex", "leadDays": 3, "timeZone": "UTC"}),
        "setArea": Arguments(body={"areaCell": HOME_CELL}),
        "registerDevice": Arguments(body={"token": "a" * 64, "platform": "ios"}),
    }


def _create_household_arguments(user):
    host = UserFactory()
    create_invite(user=host)
    return {
        "joinHousehold": Arguments(
            body={"code": Invite.objects.get(household=host.household).code}
        ),
        "leaveHousehold": Arguments(body={"takeOwnFood": True}),
        "removeMember": Arguments({"member_id": UserFactory(household=user.household).id}),
    }


def _create_food_arguments(user):
    milk = IngredientFactory(owner=user, food_id="milk")
    IngredientFactory(owner=user, status="used")
    digest = DigestFactory(owner=user, ingredient_ids=[milk.id])
    scan = ScanJobFactory(owner=user)
    [recipe] = create_recipes(user, 1, saved=True)
    item_id = ShoppingItemFactory(owner=user).id
    item_change = build_change(item_id, {"name": "Limes"}, collection="shoppingItems")
    return {
        "sync": Arguments(body={"since": None, "changes": [build_creation(), item_change]}),
        "markDigestsRead": Arguments(body={"localDate": digest.local_date}),
        "getProduct": Arguments({"barcode": ProductFactory().barcode}),
        "uploadPhoto": Arguments(body={"file": build_image_bytes()}),
        "createScan": Arguments(
            body={"id": uuid4(), "photoKey": scan.photo_id, "regionCode": "GB"}
        ),
        "getScan": Arguments({"scan_id": scan.id}),
        "cancelScan": Arguments({"scan_id": scan.id}),
        "suggestRecipes": Arguments(body={"id": uuid4(), "ingredientId": milk.id}),
        "setRecipeSaved": Arguments({"recipe_id": recipe.id}, {"saved": False}),
    }


def _create_sharer_arguments(user, neighbour):
    offer = build_offer()
    ingredient_id = IngredientFactory(owner=user).id
    pending = RequestFactory(listing__sharer=user, receiver=neighbour)
    accepted = MessageFactory(request__listing__sharer=user, request__receiver=neighbour).request
    expired_listing = ListingFactory(sharer=user, hours_left=-1)
    return {
        "createListing": Arguments(body={"id": uuid4(), "ingredientId": ingredient_id, **offer}),
        "updateListing": Arguments({"listing_id": pending.listing_id}, offer),
        "relistListing": Arguments({"listing_id": expired_listing.id}, offer),
        "cancelListing": Arguments({"listing_id": pending.listing_id}),
        "markListingGiven": Arguments({"listing_id": accepted.listing_id}),
        "acceptRequest": Arguments({"request_id": pending.id}),
        "declineRequest": Arguments({"request_id": pending.id}),
        "cancelReservation": Arguments({"request_id": accepted.id}),
        "getChatPage": Arguments({"request_id": accepted.id}),
        "sendMessage": Arguments({"request_id": accepted.id}, {"id": uuid4(), "body": "Hello"}),
        "markChatRead": Arguments({"request_id": accepted.id}, {"sequence": 1}),
    }


def _create_receiver_arguments(user, neighbour):
    photo = store_photo(owner_id=neighbour.id, image=Image.new("RGB", (1, 1)))
    listing = ListingFactory(sharer=neighbour, photo=photo)
    sent_request = RequestFactory(listing__sharer=neighbour, receiver=user)
    reported_id = sent_request.listing_id
    create_report(
        reporter=UserFactory(), target_type="listing", target_id=reported_id, reason="spam"
    )
    target = {"targetType": "listing", "targetId": listing.id}
    return {
        "getListing": Arguments({"listing_id": listing.id}),
        "getPhoto": Arguments({"key": photo.key}),
        "markListingRead": Arguments({"listing_id": listing.id}),
        "requestListing": Arguments({"listing_id": listing.id}, {"id": uuid4(), "message": "Hi"}),
        "withdrawRequest": Arguments({"request_id": sent_request.id}),
        "blockUser": Arguments({"user_id": neighbour.id}),
        "unblockUser": Arguments({"user_id": neighbour.id}),
        "createReport": Arguments(body={**target, "reason": "spoiled", "comment": "Mouldy"}),
        "applyModerationAction": Arguments(
            body={**target, "targetId": reported_id, "action": "hide_listing"}
        ),
    }


def build_offer():
    return {
        "title": "Sourdough loaf",
        "quantityText": "1 loaf",
        "quantity": None,
        "description": "Baked today",
        "photoKey": None,
        "foodId": None,
        "category": "bakery",
        "dateKind": "best_before",
        "dateValue": (timezone.localdate() + timedelta(days=5)).isoformat(),
        "areaCell": HOME_CELL,
        "pickupFrom": timezone.now().isoformat(),
        "pickupTo": (timezone.now() + timedelta(days=1)).isoformat(),
    }
