"""Builds the changes of a `POST /sync` request."""

from datetime import timedelta
from typing import Any
from uuid import UUID, uuid4

from django.utils import timezone

# Every field that the app sends for a new ingredient.
TOFU_FIELDS = {
    "name": "Tofu",
    "category": "other",
    "quantity": "1",
    "unit": "pack",
    "storage": "fridge",
    "purchasedOn": "2027-03-09",
    "dateKind": "use_by",
    "dateValue": "2027-03-14",
    "dateEstimated": False,
    "foodId": "tofu",
    "status": "active",
    "source": "manual",
    "deleted": False,
    **dict.fromkeys(["brand", "barcode", "openedOn", "printedDate", "scanId", "cropKey", "note"]),
}


def build_change(
    row_id: UUID | str,
    fields: dict[str, Any],
    *,
    seconds_ago: float = 0,
    collection: str = "ingredients",
) -> dict[str, Any]:
    return {
        "changeId": str(uuid4()),
        "collection": collection,
        "id": str(row_id),
        "updatedAt": (timezone.now() - timedelta(seconds=seconds_ago)).isoformat(),
        "fields": fields,
    }


def build_creation(*, seconds_ago: float = 3600, **fields: Any) -> dict[str, Any]:
    return build_change(uuid4(), TOFU_FIELDS | fields, seconds_ago=seconds_ago)
