from datetime import timedelta
from uuid import UUID, uuid4

from django.utils import timezone

from crispin.accounts.models import User
from crispin.accounts.services import update_profile
from crispin.catalog.choices import DateKind
from crispin.catalog.foods import load_foods
from crispin.chat.services import send_message
from crispin.sharing.services.listings import create_listing
from crispin.sharing.services.requests import accept_request, create_request
from dev.factories.sharing import HOME_CELL, get_offset_cell
from dev.seed.accounts import SeedAccounts, create_account

# Food ID: title, quantity and description.
OFFERS = {
    "apple": ("Braeburn apples", "About 2 kg", "A few have marks, but they make a lovely crumble."),
    "bread": ("Sourdough loaf", "1 loaf", "Bought one too many. Unsliced and still in its bag."),
    "cheddar": ("Mature Cheddar", "350 g, unopened", "We are away for a fortnight."),
    "croissant": ("Butter croissants", "4 pcs", "Still sealed. Best warmed for five minutes."),
    "lemon": ("Unwaxed lemons", "5 pcs", "The recipe needed only one."),
    "onion": ("Onions", "3 pcs", "The end of a very large sack."),
    "rice": ("Basmati rice", "1 kg", "Delivered twice by mistake."),
    "tomato": ("Vine tomatoes", "500 g", "From the allotment."),
}


def seed_sharing(accounts: SeedAccounts) -> None:
    """The owner has a request to answer as a sharer, and an open chat as a receiver."""
    owner, neighbour = accounts.owner, accounts.neighbour
    update_profile(user=owner, values={"home_cell": HOME_CELL})
    update_profile(user=accounts.moderator, values={"home_cell": HOME_CELL})
    update_profile(user=neighbour, values={"home_cell": get_offset_cell(north_km=2)})
    tom = create_account("Tom", home_cell=get_offset_cell(north_km=0.5, east_km=-1.2))
    grace = create_account("Grace", home_cell=get_offset_cell(north_km=1, east_km=1.2))
    owen = create_account("Owen", home_cell=get_offset_cell(north_km=3.5, east_km=-2))

    post_offer(tom, "croissant")
    post_offer(grace, "lemon")
    post_offer(grace, "rice")
    post_offer(owen, "cheddar")
    post_offer(neighbour, "apple")
    post_offer(owner, "onion")
    post_request(neighbour, post_offer(owner, "bread"), "Yes please! I can pop by just after six.")

    request_id = post_request(owner, post_offer(neighbour, "tomato"), "Could I have these, please?")
    accept_request(sharer=neighbour, request_id=request_id)
    for sender, body in (
        (neighbour, "Of course. Shall we meet outside the library on Mill Lane?"),
        (owner, "Perfect. Is 18:15 all right?"),
        (neighbour, "Lovely. Look for the yellow bike."),
    ):
        send_message(sender=sender, request_id=request_id, message_id=uuid4(), body=body)


def post_offer(sharer: User, food_id: str) -> UUID:
    title, quantity_text, description = OFFERS[food_id]
    pickup_from = timezone.now().replace(minute=0, second=0, microsecond=0) + timedelta(hours=1)
    offer = {
        "title": title,
        "quantity_text": quantity_text,
        "description": description,
        "photo_key": None,
        "food_id": food_id,
        "category": load_foods()[food_id].category,
        "date_kind": DateKind.BEST_BEFORE,
        "date_value": sharer.get_local_date() + timedelta(days=7),
        "area_cell": sharer.home_cell,
        "pickup_from": pickup_from,
        "pickup_to": pickup_from + timedelta(days=6),
    }
    listing_id = uuid4()
    create_listing(sharer=sharer, listing_id=listing_id, ingredient_id=None, offer=offer)
    return listing_id


def post_request(receiver: User, listing_id: UUID, message: str) -> UUID:
    request_id = uuid4()
    create_request(receiver=receiver, listing_id=listing_id, request_id=request_id, message=message)
    return request_id
