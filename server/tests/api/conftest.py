import pytest

from crispin.accounts.models import Role
from dev.factories.accounts import UserFactory
from dev.factories.push import DeviceFactory
from dev.factories.sharing import HOME_CELL
from tests.api.arguments import create_valid_arguments


@pytest.fixture
def user(db):
    """An account that may call every operation with `valid_arguments`."""
    return UserFactory(role=Role.MODERATOR, home_cell=HOME_CELL)


@pytest.fixture
def neighbour(db):
    return DeviceFactory().session.user


@pytest.fixture
def valid_arguments(user, neighbour):
    return create_valid_arguments(user, neighbour)
