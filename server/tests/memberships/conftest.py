import pytest

from dev.factories.accounts import UserFactory
from tests.clients import create_client


@pytest.fixture
def member(user):
    """A second member of the household that `user` owns."""
    return UserFactory(household=user.household, display_name="Sam")


@pytest.fixture
def member_client(member):
    return create_client(member)


@pytest.fixture
def invitee(db):
    """The only member of another household."""
    return UserFactory()


@pytest.fixture
def invitee_client(invitee):
    return create_client(invitee)


@pytest.fixture
def code(client):
    """A valid invite code of `user`'s household."""
    return client.post("/household/invite").json()["invite"]["code"]
