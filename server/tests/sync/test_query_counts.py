from django.db import connection
from django.test.utils import CaptureQueriesContext

from crispin.media.models import Photo
from crispin.sync.changes import MAX_CHANGE_COUNT
from dev.factories.sync import build_change, build_creation
from tests.sync.requests import list_outcomes, post_sync


def count_queries(client, changes):
    with CaptureQueriesContext(connection) as queries:
        assert set(list_outcomes(post_sync(client, *changes))) == {"applied"}
    return len(queries)


def test_1_and_500_creations_make_the_same_number_of_queries(client, user):
    crop_key = Photo.objects.create(owner=user).key
    first, *others = (build_creation(cropKey=crop_key) for _ in range(1 + MAX_CHANGE_COUNT))

    assert count_queries(client, [first]) == count_queries(client, others)


def test_1_and_500_status_changes_make_the_same_number_of_queries(client):
    creations = [build_creation() for _ in range(MAX_CHANGE_COUNT)]
    post_sync(client, *creations)
    single_change = build_change(creations[0]["id"], {"status": "discarded"})
    changes = [build_change(creation["id"], {"status": "used"}) for creation in creations]

    assert count_queries(client, [single_change]) == count_queries(client, changes)


def test_sync_without_changes_makes_only_the_authentication_query(
    client, django_assert_max_num_queries
):
    since = post_sync(client, build_creation())["since"]

    with django_assert_max_num_queries(1):
        post_sync(client, since=since)
