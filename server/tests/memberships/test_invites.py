import re

import pytest
from django.utils import timezone
from hypothesis import given
from hypothesis import strategies as st

from crispin.memberships import services
from crispin.memberships.codes import ALPHABET, normalize_invite_code
from crispin.memberships.export import export_user_data
from crispin.memberships.models import MAX_MEMBER_COUNT, Invite
from dev.factories.accounts import UserFactory
from tests.clients import create_client, get_error

WRONG_CODE = "UUUU-UUUU"


@pytest.fixture
def frozen_clock(time_machine):
    """Keeps a test within one period of an hourly quota."""
    time_machine.move_to(timezone.now(), tick=False)


def post_code(client, code):
    return client.post("/household/join", {"code": code})


def test_new_account_owns_a_household_without_a_code(client, user):
    household = client.get("/household").json()

    assert (household["ownerId"], household["invite"]) == (str(user.id), None)


def test_code_has_two_groups_of_four(code):
    assert re.fullmatch(r"[0-9A-Z]{4}-[0-9A-Z]{4}", code)


def test_repeated_request_keeps_the_code(client, code):
    assert client.post("/household/invite").json()["invite"]["code"] == code


@given(
    code=st.text(ALPHABET, min_size=8, max_size=8),
    separator=st.text(" -_.\n\N{EN DASH}\N{NO-BREAK SPACE}", max_size=2),
)
def test_case_and_separators_are_ignored(code, separator):
    assert normalize_invite_code(separator.join(code.lower())) == code


def test_letters_that_look_like_digits_are_read_as_digits():
    assert normalize_invite_code("oOiI-lL22") == "00111122"


def test_wrong_code_has_its_own_error(invitee_client, code):
    assert get_error(post_code(invitee_client, WRONG_CODE)) == (400, "invite_code_wrong")


def test_expired_code_has_its_own_error(invitee, code, time_machine):
    time_machine.move_to(timezone.now() + services.INVITE_LIFETIME)

    assert get_error(post_code(create_client(invitee), code)) == (400, "invite_code_expired")


def test_expired_code_is_not_shown(client, code):
    Invite.objects.update(expires_at=timezone.now())

    assert client.get("/household").json()["invite"] is None


def test_expired_code_is_replaced_on_request(client, code):
    Invite.objects.update(expires_at=timezone.now())

    assert client.post("/household/invite").json()["invite"]["code"] != code


def test_revoked_code_is_refused(client, invitee_client, code):
    client.delete("/household/invite")

    assert get_error(post_code(invitee_client, code)) == (400, "invite_code_wrong")


def test_full_household_has_its_own_error(user, invitee_client, code):
    UserFactory.create_batch(MAX_MEMBER_COUNT - 1, household=user.household)

    assert get_error(post_code(invitee_client, code)) == (409, "household_full")


def test_account_that_guesses_is_refused_even_the_right_code(frozen_clock, invitee_client, code):
    for _ in range(services.JOIN_ATTEMPTS_PER_USER_PER_HOUR):
        post_code(invitee_client, WRONG_CODE)

    assert get_error(post_code(invitee_client, code)) == (429, "join_limit_reached")


def test_new_accounts_do_not_reset_the_limit_of_an_ip_address(
    frozen_clock, invitee_client, code, monkeypatch
):
    monkeypatch.setattr(services, "WRONG_CODES_PER_IP_PER_HOUR", 2)
    for _ in range(2):
        post_code(create_client(UserFactory()), WRONG_CODE)

    assert get_error(post_code(invitee_client, code)) == (429, "join_limit_reached")


def test_export_omits_the_code(user, code):
    assert code not in str(export_user_data(user))
