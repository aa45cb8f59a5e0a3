import hypothesis
import pytest
import redis

from crispin.common import background
from dev.factories.accounts import UserFactory
from tests.clients import create_client

hypothesis.settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis.settings.load_profile("seeded")


@pytest.fixture(autouse=True)
def use_temporary_media_root(settings, tmp_path):
    settings.MEDIA_ROOT = tmp_path / "media"


@pytest.fixture(autouse=True)
def clear_redis_namespace(settings):
    with redis.Redis.from_url(settings.REDIS_URL) as connection:
        for key in connection.keys(f"{settings.REDIS_NAMESPACE}:*"):
            connection.delete(key)


@pytest.fixture(autouse=True)
def run_background_operations_inline(monkeypatch):
    """Another thread would not see the rows of the test's transaction."""
    monkeypatch.setattr(background.executor, "submit", lambda _, operation: operation())


@pytest.fixture
def user(db):
    return UserFactory()


@pytest.fixture
def client(user):
    """An API client that is signed in as `user`."""
    return create_client(user)


@pytest.fixture
def anonymous_client(db):
    return create_client(None)
