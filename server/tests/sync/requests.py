from datetime import timedelta
from uuid import uuid4

from django.utils import timezone

TOFU_FIELDS = {
    "name": "Tofu",
    "category": "other",
    "quantity": "1",
    "unit": "pack",
    "storage": "fridge",
    "purchasedOn": "2027-03-09",
    "dateKind": "use_by",
    "dateValue": "2027-03-14",
}


def build_change(row_id, fields, *, seconds_ago=0, collection="ingredients"):
    return {
        "changeId": str(uuid4()),
        "collection": collection,
        "id": str(row_id),
        "updatedAt": (timezone.now() - timedelta(seconds=seconds_ago)).isoformat(),
        "fields": fields,
    }


def build_creation(*, seconds_ago=3600, **fields):
    return build_change(uuid4(), TOFU_FIELDS | fields, seconds_ago=seconds_ago)


def post_sync(client, *changes, since=None):
    response = client.post("/sync", {"since": since, "changes": changes})
    assert response.status_code == 200, response.content
    return response.json()


def list_outcomes(body):
    return [result["outcome"] for result in body["results"]]


def list_names(body, collection="ingredients"):
    return sorted(row["name"] for row in body[collection])
