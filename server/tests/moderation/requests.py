from dev.factories.accounts import UserFactory
from tests.clients import create_client


def report_listing(listing, client=None):
    body = {"targetType": "listing", "targetId": listing.id, "reason": "spoiled"}
    return (client or create_client(UserFactory())).post("/reports", body)


def report_other_party(request, reporter):
    body = {"targetType": "user", "requestId": request.id, "reason": "no_show"}
    return create_client(reporter).post("/reports", body)


def list_cases(moderator_client, **filters):
    return moderator_client.get("/moderation/cases", filters).json()["cases"]


def get_listing_state(listing):
    listing.refresh_from_db()
    return listing.current_state
