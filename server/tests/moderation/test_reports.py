from functools import partial

import pytest

from dev.factories.accounts import UserFactory
from dev.factories.sharing import BlockFactory, ListingFactory, MessageFactory, RequestFactory
from tests.clients import create_client, get_error
from tests.concurrency import run_concurrently
from tests.images import upload_photo
from tests.moderation.requests import (
    get_listing_state,
    list_cases,
    report_listing,
    report_other_party,
)

pytestmark = pytest.mark.django_db


@pytest.mark.parametrize(("reporter_count", "expected_state"), [(2, "open"), (3, "hidden")])
def test_three_reporters_hide_a_listing(listing, reporter_count, expected_state):
    for _ in range(reporter_count):
        report_listing(listing)

    assert get_listing_state(listing) == expected_state


def test_repeated_reports_by_one_user_count_once(listing, moderator_client):
    reporter_client = create_client(UserFactory())
    for _ in range(3):
        report_listing(listing, reporter_client)

    [case] = list_cases(moderator_client)

    assert (len(case["reports"]), case["isHidden"]) == (1, False)


@pytest.mark.django_db(transaction=True)
def test_three_concurrent_reports_hide_a_listing(listing):
    clients = [create_client(UserFactory()) for _ in range(3)]

    run_concurrently(*[partial(report_listing, listing, client) for client in clients])

    assert get_listing_state(listing) == "hidden"


def test_own_listing_cannot_be_reported(listing, client):
    assert get_error(report_listing(listing, client)) == (400, "cannot_report_self")


def test_reports_are_limited_per_day(listing):
    reporter_client = create_client(UserFactory())
    for _ in range(20):
        report_listing(listing, reporter_client)

    assert get_error(report_listing(listing, reporter_client)) == (429, "report_limit_reached")


def test_snapshot_ignores_later_edits(listing, moderator_client):
    report_listing(listing)
    listing.title = "Edited"
    listing.save()

    [case] = list_cases(moderator_client)

    assert case["reports"][0]["snapshot"]["listing"]["title"] == "Sourdough loaf"


@pytest.mark.parametrize(
    ("target_type", "expected_field"), [("listing", "targetId"), ("user", "requestId")]
)
def test_report_without_a_target_names_the_missing_field(client, target_type, expected_field):
    response = client.post("/reports", {"targetType": target_type, "reason": "spam"})

    assert response.json()["fields"] == {expected_field: "required"}


def test_report_by_the_receiver_is_about_the_sharer(moderator_client):
    request = RequestFactory()
    report_other_party(request, request.receiver)

    [case] = list_cases(moderator_client)

    assert case["subject"]["id"] == str(request.listing.sharer_id)


def test_report_about_a_user_stores_the_chat(moderator_client):
    request = MessageFactory(request__message="May I?", body="On my way").request
    report_other_party(request, request.listing.sharer)

    [case] = list_cases(moderator_client)

    messages = case["reports"][0]["snapshot"]["messages"]
    assert [message["body"] for message in messages] == ["May I?", "On my way"]


def test_snapshot_identifies_the_reported_user_among_equal_names(moderator_client):
    names = {"receiver__display_name": "Sam", "listing__sharer__display_name": "Sam"}
    request = RequestFactory(is_accepted=True, **names)
    MessageFactory(request=request, sender=request.listing.sharer)
    MessageFactory(request=request, sender=request.receiver)
    report_other_party(request, request.listing.sharer)

    [case] = list_cases(moderator_client)

    messages = case["reports"][0]["snapshot"]["messages"]
    assert [message["isFromSubject"] for message in messages] == [False, True]


def test_chat_of_other_users_cannot_be_reported(user):
    assert get_error(report_other_party(RequestFactory(), user)) == (404, "not_found")


def test_user_can_be_reported_after_blocking_the_reporter():
    request = RequestFactory()
    BlockFactory(blocker=request.receiver, blocked=request.listing.sharer)

    assert report_other_party(request, request.listing.sharer).status_code == 204


def test_moderator_sees_the_photo_of_a_hidden_listing(user, client, moderator_client):
    listing = ListingFactory(sharer=user, photo_id=upload_photo(client))
    for _ in range(3):
        report_listing(listing)

    assert moderator_client.get(f"/media/{listing.photo_id}").status_code == 200


def test_moderator_does_not_see_reports_about_themselves(moderator, moderator_client):
    request = RequestFactory(receiver=moderator)
    report_other_party(request, request.listing.sharer)

    response = moderator_client.get("/moderation/cases")

    assert response.json() == {"cases": [], "listingCount": 0, "userCount": 0}


def test_cases_can_be_filtered_by_target_type(listing, moderator_client):
    report_listing(listing)
    report_other_party(RequestFactory(listing=listing), listing.sharer)

    cases = list_cases(moderator_client, targetType="user")

    assert [case["targetType"] for case in cases] == ["user"]
