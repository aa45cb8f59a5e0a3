from datetime import datetime
from functools import partial

import pytest

from crispin.moderation.models import ModerationAction
from dev.factories.accounts import UserFactory
from dev.factories.sharing import ListingFactory, RequestFactory
from tests.clients import create_client, get_error
from tests.moderation.requests import (
    get_listing_state,
    list_cases,
    report_listing,
    report_other_party,
)
from tests.sharing.helpers import (
    build_chat_link,
    build_listing_link,
    capture_pushes,
    post_listing_action,
)


@pytest.fixture(autouse=True)
def open_report(listing):
    report_listing(listing)


@pytest.fixture
def hidden_reservation():
    """An accepted request whose listing three reports have hidden."""
    request = RequestFactory(is_accepted=True)
    for _ in range(3):
        report_listing(request.listing)
    return request


def apply_action(client, action, target, target_type="listing"):
    body = {"action": action, "targetType": target_type, "targetId": target.id}
    return client.post("/moderation/actions", body)


def test_ordinary_user_cannot_moderate(client, listing):
    assert get_error(apply_action(client, "dismiss", listing)) == (403, "permission_denied")


@pytest.mark.parametrize(
    ("action", "expected_state"),
    [("hide_listing", "hidden"), ("suspend_user", "cancelled"), ("dismiss", "open")],
)
def test_action_sets_the_listing_state(moderator_client, listing, action, expected_state):
    apply_action(moderator_client, action, listing)

    assert get_listing_state(listing) == expected_state


def test_action_closes_the_case(moderator_client, listing):
    apply_action(moderator_client, "hide_listing", listing)

    assert list_cases(moderator_client) == []


def test_action_is_logged(moderator, moderator_client, listing):
    apply_action(moderator_client, "hide_listing", listing)

    entry = ModerationAction.objects.values_list("moderator", "action", "target_id").get()
    assert entry == (moderator.id, "hide_listing", listing.id)


def test_action_notifies_the_affected_user(moderator_client, listing):
    hide_listing = partial(apply_action, moderator_client, "hide_listing", listing)

    pushes = capture_pushes(listing.sharer, hide_listing)

    assert pushes == [("Your listing was hidden", build_listing_link(listing))]


@pytest.mark.parametrize(
    ("action", "target_type"), [("hide_listing", "user"), ("lift_suspension", "listing")]
)
def test_action_for_the_other_target_type_is_refused(moderator_client, action, target_type):
    response = apply_action(moderator_client, action, UserFactory(status="suspended"), target_type)

    assert response.json()["fields"] == {"action": "invalid"}


def test_dismiss_restores_an_automatically_hidden_reservation(moderator_client, hidden_reservation):
    apply_action(moderator_client, "dismiss", hidden_reservation.listing)

    assert get_listing_state(hidden_reservation.listing) == "reserved"


def test_restored_reservation_notifies_its_receiver(moderator_client, hidden_reservation):
    dismiss_case = partial(apply_action, moderator_client, "dismiss", hidden_reservation.listing)

    pushes = capture_pushes(hidden_reservation.receiver, dismiss_case)

    assert pushes == [("Reserved for you: Sourdough loaf", build_chat_link(hidden_reservation))]


def test_listing_cancelled_while_hidden_is_not_announced_as_restored(
    moderator_client, hidden_reservation
):
    listing = hidden_reservation.listing
    post_listing_action(listing, "cancel")
    dismiss_case = partial(apply_action, moderator_client, "dismiss", listing)

    assert capture_pushes(listing.sharer, dismiss_case) == []


def test_closed_case_cannot_be_dismissed(moderator_client, listing):
    apply_action(moderator_client, "hide_listing", listing)

    assert get_error(apply_action(moderator_client, "dismiss", listing)) == (409, "case_closed")


def test_moderator_cannot_dismiss_a_report_about_themselves(moderator, moderator_client):
    listing = ListingFactory(sharer=moderator)
    report_listing(listing)

    assert get_error(apply_action(moderator_client, "dismiss", listing)) == (403, "own_case")


def test_suspended_user_is_listed(moderator_client, listing):
    apply_action(moderator_client, "suspend_user", listing)

    [subject] = moderator_client.get("/moderation/suspensions").json()["results"]

    assert subject["id"] == str(listing.sharer_id)


def test_suspended_user_is_listed_with_the_time_of_the_suspension(moderator_client, listing):
    apply_action(moderator_client, "suspend_user", listing)

    [subject] = moderator_client.get("/moderation/suspensions").json()["results"]

    expected_time = ModerationAction.objects.get().created_at
    assert datetime.fromisoformat(subject["suspendedAt"]) == expected_time


def test_suspension_can_be_lifted(moderator_client, client, listing):
    apply_action(moderator_client, "suspend_user", listing)

    apply_action(moderator_client, "lift_suspension", listing.sharer, "user")

    assert client.get("/me").json()["status"] == "active"


def test_suspension_after_a_lifted_one_does_not_count_as_inherited(moderator_client):
    listing = ListingFactory(sharer__is_suspension_inherited=True)
    report_listing(listing)

    apply_action(moderator_client, "suspend_user", listing)

    listing.sharer.refresh_from_db()
    assert not listing.sharer.is_suspension_inherited


def test_dismissed_reporters_cannot_hide_the_listing_again(moderator_client, listing):
    reporter_clients = [create_client(reporter) for reporter in UserFactory.create_batch(3)]
    for reporter_client in reporter_clients:
        report_listing(listing, reporter_client)
    apply_action(moderator_client, "dismiss", listing)

    for reporter_client in reporter_clients:
        report_listing(listing, reporter_client)

    assert get_listing_state(listing) == "open"


def test_listing_with_the_id_of_a_user_has_its_own_case(moderator_client):
    request = RequestFactory()
    report_listing(ListingFactory(id=request.receiver_id))

    report_other_party(request, request.listing.sharer)

    assert list_cases(moderator_client)[-1]["targetType"] == "user"
