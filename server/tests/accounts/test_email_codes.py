import re
from datetime import timedelta
from unittest.mock import patch
from uuid import uuid4

import pytest
from django.core import mail
from django.utils import timezone

from crispin.accounts.hashers import EmailCodeHasher
from crispin.accounts.models import AccountStatus, EmailCode
from crispin.privacy.services import delete_account, purge_deleted_accounts
from dev.factories.accounts import UserFactory
from tests.clients import create_client, get_error
from tests.concurrency import run_concurrently

pytestmark = pytest.mark.django_db

EMAIL = "alex@example.com"


@pytest.fixture(autouse=True)
def freeze_time(time_machine):
    time_machine.move_to("2027-03-09T10:00:00Z", tick=False)


def post_code_request(email=EMAIL):
    return create_client(None).post("/auth/code", {"email": email})


def request_code(email=EMAIL):
    assert post_code_request(email).status_code == 204
    return re.search(r"\d{6}", mail.outbox[-1].subject).group()


def verify_code(code, email=EMAIL, **fields):
    return create_client(None).post("/auth/verify", {"email": email, "code": code, **fields})


def build_incorrect_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"


def test_first_sign_in_creates_an_account_that_needs_onboarding():
    profile = verify_code(request_code()).json()["profile"]

    assert (profile["email"], profile["onboarded"]) == (EMAIL, False)


def test_first_display_name_is_not_derived_from_the_address():
    profile = verify_code(request_code()).json()["profile"]

    assert re.fullmatch(r"Neighbour \d{4}", profile["displayName"])


def test_address_is_trimmed_and_case_insensitive():
    user = UserFactory(email=EMAIL)

    response = verify_code(request_code(" Alex@Example.COM "), email="ALEX@example.com")

    assert response.json()["profile"]["id"] == str(user.id)


def test_malformed_address_is_a_field_error():
    assert post_code_request("alex@").json()["fields"] == {"email": "invalid"}


def test_code_is_stored_hashed():
    code = request_code()

    assert code not in EmailCode.objects.get().code_hash


def test_hash_cannot_be_tested_without_the_secret_key(settings):
    hasher = EmailCodeHasher()
    code_hash = hasher.encode("123456", hasher.salt())
    settings.SECRET_KEY = "another-key"

    assert not hasher.verify("123456", code_hash)


def test_used_code_is_rejected():
    code = request_code()
    verify_code(code)

    assert get_error(verify_code(code)) == (400, "code_expired")


@pytest.mark.parametrize(("elapsed_minutes", "expected_status"), [(9, 200), (10, 400)])
def test_request_can_be_retried_for_ten_minutes(time_machine, elapsed_minutes, expected_status):
    code, request_id = request_code(), uuid4()
    verify_code(code, requestId=request_id)
    time_machine.shift(timedelta(minutes=elapsed_minutes))

    assert verify_code(code, requestId=request_id).status_code == expected_status


def test_request_id_does_not_replace_the_code():
    code, request_id = request_code(), uuid4()
    verify_code(code, requestId=request_id)

    assert verify_code(build_incorrect_code(code), requestId=request_id).status_code == 400


def test_server_error_does_not_consume_the_code():
    code = request_code()
    with (
        patch("crispin.accounts.services.start_session", side_effect=SystemExit),
        pytest.raises(SystemExit),
    ):
        verify_code(code)

    assert verify_code(code).status_code == 200


def test_incorrect_code_is_rejected():
    response = verify_code(build_incorrect_code(request_code()))

    assert get_error(response) == (400, "code_incorrect")


def test_code_expires_after_ten_minutes(time_machine):
    code = request_code()
    time_machine.move_to(timezone.now() + timedelta(minutes=10))

    assert get_error(verify_code(code)) == (400, "code_expired")


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 400)])
def test_code_allows_five_attempts(failure_count, expected_status):
    code = request_code()
    for _ in range(failure_count):
        verify_code(build_incorrect_code(code))

    assert verify_code(code).status_code == expected_status


@pytest.mark.django_db(transaction=True)
def test_code_signs_in_only_one_of_two_concurrent_requests():
    code = request_code()

    responses = run_concurrently(lambda: verify_code(code), lambda: verify_code(code))

    assert sorted(response.status_code for response in responses) == [200, 400]


def test_code_requests_are_limited_per_address():
    for _ in range(5):
        request_code()

    assert get_error(post_code_request()) == (429, "email_code_limit_reached")


def test_code_requests_are_limited_per_ip_address(settings):
    settings.EMAIL_CODES_PER_IP_PER_HOUR = 1
    request_code("first@example.com")

    assert get_error(post_code_request("second@example.com")) == (429, "email_code_limit_reached")


def test_suspended_account_cannot_sign_in():
    UserFactory(email=EMAIL, status=AccountStatus.SUSPENDED)

    assert get_error(verify_code(request_code())) == (403, "account_suspended")


def delete_suspended_account():
    user = UserFactory(email=EMAIL, status=AccountStatus.SUSPENDED)
    delete_account(user=user)
    purge_deleted_accounts()


@pytest.mark.parametrize(("elapsed_days", "expected_status"), [(179, "suspended"), (180, "active")])
def test_new_account_inherits_a_suspension_for_180_days(
    time_machine, elapsed_days, expected_status
):
    delete_suspended_account()
    time_machine.shift(timedelta(days=elapsed_days))

    assert verify_code(request_code()).json()["profile"]["status"] == expected_status


def test_account_with_an_inherited_suspension_can_sign_in_again():
    delete_suspended_account()
    verify_code(request_code())

    assert verify_code(request_code()).status_code == 200
