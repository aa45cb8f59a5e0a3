from dev.factories.accounts import UserFactory
from tests.clients import create_client


def report_listing(listing, client=None):
    body = {"targetType": "listing", "targetId": listing.id, "reason": "spoiled"}
    return (client or create_client(UserFactory())).post("/reports", body)


def report_receiver(request, reporter):
    body = {"targetType": "user", "targetId": request.receiver_id, "reason": "no_show"}
    return create_client(reporter).post("/reports", {**body, "requestId": request.id})


def list_cases(moderator_client, **filters):
    return moderator_client.get("/moderation/cases", filters).json()["cases"]


def get_listing_state(listing):
    listing.refresh_from_db()
    return listing.current_state
