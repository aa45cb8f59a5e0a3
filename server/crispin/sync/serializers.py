from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers
from rest_framework.exceptions import APIException, ValidationError

from crispin.common.exception_handlers import serialize_error
from crispin.common.serializers import CamelCaseSerializer, ErrorSerializer
from crispin.households.serializers import TIMESTAMP_VALIDATOR
from crispin.inventory.serializers import IngredientSerializer
from crispin.shopping.serializers import ShoppingItemSerializer
from crispin.sync.changes import MAX_CHANGE_COUNT, Change, ChangeResult, Outcome
from crispin.sync.collections import COLLECTIONS
from crispin.sync.cursors import encode_cursor
from crispin.sync.selectors import Page


class SyncChangeSerializer(CamelCaseSerializer):
    change_id = serializers.UUIDField(help_text="The same in every retry of the change.")
    collection = serializers.ChoiceField(list(COLLECTIONS))
    id = serializers.UUIDField(source="row_id", help_text="An unknown ID creates the row.")
    updated_at = serializers.DateTimeField(validators=[TIMESTAMP_VALIDATOR])
    fields = serializers.DictField(  # type: ignore[assignment]
        source="values", help_text="The edited fields of an Ingredient or a ShoppingItem."
    )


@extend_schema_field(SyncChangeSerializer(many=True))
class UnvalidatedChangeListField(serializers.ListField):
    """Leaves its items to `parse_change`, so that an invalid one does not fail the request."""


class SyncSerializer(CamelCaseSerializer):
    since = serializers.CharField(max_length=100, allow_null=True, default=None)
    changes = UnvalidatedChangeListField(max_length=MAX_CHANGE_COUNT, default=list)


class ChangeResultSerializer(CamelCaseSerializer):
    outcome = serializers.ChoiceField(Outcome.choices)
    error = ErrorSerializer(required=False)


class SyncResponseSerializer(CamelCaseSerializer):
    household_id = serializers.UUIDField()
    was_removed = serializers.BooleanField(
        help_text="The account was removed from its previous household."
    )
    is_reset = serializers.BooleanField(help_text="These rows replace all that the device holds.")
    ingredients = IngredientSerializer(many=True)
    shopping_items = ShoppingItemSerializer(many=True)
    since = serializers.CharField(help_text="Opaque. Send it with the next request.")
    has_more = serializers.BooleanField()
    results = ChangeResultSerializer(many=True, help_text="One for each change, in order.")
    server_time = serializers.DateTimeField()


# Building the fields costs more than validating, and `run_validation` keeps no state.
_request_serializer = SyncSerializer()
_change_serializer = SyncChangeSerializer()


def parse_request(data: Any) -> tuple[str | None, list[Change | ValidationError]]:
    """Return `since`, and each change or the reason why it is invalid."""
    values = _request_serializer.run_validation(data)
    return values["since"], [parse_change(item) for item in values["changes"]]


def parse_change(data: Any) -> Change | ValidationError:
    try:
        change = _change_serializer.run_validation(data)
        collection = COLLECTIONS[change.pop("collection")]
        values = collection.input_serializer.run_validation(change.pop("values"))
    except ValidationError as error:
        return error
    return Change(collection=collection, values=values, **change)


def serialize_result(result: ChangeResult) -> dict[str, Any]:
    if isinstance(result, APIException):
        return {"outcome": Outcome.REJECTED, "error": serialize_error(result)}
    return {"outcome": result}


def serialize_page(page: Page) -> dict[str, Any]:
    rows = {
        name: list(map(collection.row_format.serialize_record, page.records.get(collection, [])))
        for name, collection in COLLECTIONS.items()
    }
    return {**rows, "since": encode_cursor(page.next_cursor), "hasMore": page.has_more}
