import pytest

from crispin.accounts.models import Role
from dev.factories.accounts import UserFactory
from dev.factories.sharing import ListingFactory
from tests.clients import create_client


@pytest.fixture
def moderator(db):
    return UserFactory(role=Role.MODERATOR)


@pytest.fixture
def moderator_client(moderator):
    return create_client(moderator)


@pytest.fixture
def listing(user):
    """A listing of `user`, whose API client is `client`."""
    return ListingFactory(sharer=user)
