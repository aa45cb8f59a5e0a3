import pytest

from dev.factories.accounts import UserFactory
from dev.factories.sharing import HOME_CELL


@pytest.fixture
def user(db):
    return UserFactory(home_cell=HOME_CELL)
