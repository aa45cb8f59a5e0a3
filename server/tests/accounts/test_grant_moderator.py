import pytest
from django.core.management import CommandError, call_command


def test_command_grants_the_role_ignoring_case(user, client):
    call_command("grant_moderator", user.email.upper())

    assert client.get("/me").json()["role"] == "moderator"


def test_unknown_address_is_named_in_the_error(db):
    with pytest.raises(CommandError, match="nobody@example"):
        call_command("grant_moderator", "nobody@example.com")
