"""What the model server is asked for, and the validation of its answer."""

from dataclasses import replace
from decimal import Decimal
from typing import Any

from rest_framework import serializers

from crispin.catalog.choices import Category, Unit
from crispin.catalog.names import find_food
from crispin.common.model_server import InvalidModelOutputError
from crispin.scans.recognizers.interface import PrintedDate, RecognizedItem
from crispin.scans.recognizers.items import build_item
from crispin.scans.text.food_names import find_title_food
from crispin.scans.text.quantities import Amount

# Every server enforces an enum, but not the range of a number.
CONFIDENCES = {"high": 0.85, "medium": 0.55, "low": 0.3}
PROMPT = (
    "List each distinct food or drink in this photo of a fridge, a shelf or a grocery receipt."
    " Leave out non-food and anything that you cannot see. Answer with compact JSON only:"
    ' {"items": [...]}, empty if there is no food. Each item has: name (short, in English);'
    f" category (one of {', '.join(Category.values)}); quantity (a number);"
    f" unit (one of {', '.join(Unit.values)}); certainty (one of {', '.join(CONFIDENCES)});"
    " date (the printed use-by or best-before date as YYYY-MM-DD, or null if none is legible)."
)
ITEM_PROPERTIES = {
    "name": {"type": "string"},
    "category": {"type": "string", "enum": Category.values},
    "quantity": {"type": "number"},
    "unit": {"type": "string", "enum": Unit.values},
    "certainty": {"type": "string", "enum": list(CONFIDENCES)},
    "date": {"type": ["string", "null"]},
}
ITEM_SCHEMA = {"type": "object", "properties": ITEM_PROPERTIES, "required": list(ITEM_PROPERTIES)}
SCHEMA = {
    "type": "object",
    "properties": {"items": {"type": "array", "items": ITEM_SCHEMA}},
    "required": ["items"],
}


class ModelItemSerializer(serializers.Serializer[Any]):
    name = serializers.CharField()
    category = serializers.ChoiceField(Category.values, default=Category.OTHER)
    quantity = serializers.FloatField(min_value=0.001, max_value=100_000, default=None)
    unit = serializers.ChoiceField(Unit.values, default=None)
    certainty = serializers.ChoiceField(list(CONFIDENCES), default="low")
    date = serializers.DateField(default=None)


def parse_model_output(output: dict[str, Any]) -> list[RecognizedItem]:
    """Skip entries without a name. Raise InvalidModelOutputError if that is all of them."""
    entries = output.get("items")
    if not isinstance(entries, list):
        raise InvalidModelOutputError("items is not a list.")
    valid_entries = list(filter(None, map(_validate_entry, entries)))
    if entries and not valid_entries:
        raise InvalidModelOutputError("No entry of items has a name.")
    items = filter(None, map(_build_model_item, valid_entries))
    # Small models can fall into repeating an entry.
    return list(dict.fromkeys(items))


def _validate_entry(entry: Any) -> dict[str, Any] | None:
    """Replace each invalid field with its default, so that an odd unit does not lose the food."""
    if not isinstance(entry, dict):
        return None
    serializer = ModelItemSerializer(data=entry)
    if not serializer.is_valid():
        valid_fields = {name: entry[name] for name in entry.keys() - serializer.errors.keys()}
        serializer = ModelItemSerializer(data=valid_fields)
    return dict(serializer.validated_data) if serializer.is_valid() else None


def _build_model_item(entry: dict[str, Any]) -> RecognizedItem | None:
    name, quantity, unit = " ".join(entry["name"].split()), entry["quantity"], entry["unit"]
    exact_food, named = find_food(name), find_title_food(name)
    if exact_food and not exact_food.is_food:
        return None
    category = Category(entry["category"])
    # "Roast beef with rice" names beef, but is cooked food and keeps differently.
    food = exact_food or (named.food if named and named.food.category == category else None)
    item = build_item(
        name=name[0].upper() + name[1:],
        food=food,
        amount=Amount(Decimal(1), Unit(unit)).scale(Decimal(quantity))
        if quantity and unit
        else None,
        confidence=CONFIDENCES[entry["certainty"]],
        default_category=category,
    )
    return replace(item, printed_date=entry["date"] and PrintedDate(entry["date"], None))
