import json
import sys
import uuid
from decimal import Decimal
from typing import Any

from django.core.management.base import BaseCommand

from crispin.catalog.choices import DateKind, Unit
from crispin.recipes.drafts import RecipeDraft
from crispin.recipes.generation import run_generator
from crispin.recipes.generators.base import GenerationRequest
from crispin.recipes.stock import StockItem, identify_food


class Command(BaseCommand):
    help = (
        'Reads JSON Lines of {"ingredients": [{"name", "foodId", "category", "daysLeft"}]} and '
        "writes the recipes that the configured generator suggests for each."
    )

    def handle(self, *args: Any, **options: Any) -> None:
        for line in sys.stdin:
            stock = [build_stock_item(entry) for entry in json.loads(line)["ingredients"]]
            drafts = run_generator(GenerationRequest(stock)).drafts
            self.stdout.write(json.dumps({"recipes": list(map(describe_draft, drafts))}))


def build_stock_item(entry: dict[str, Any]) -> StockItem:
    """The input has no amount or date kind, so each food gets the catalog's defaults."""
    food = identify_food(name=entry["name"], food_id=entry["foodId"], category=entry["category"])
    return StockItem(
        id=uuid.uuid4(),
        name=entry["name"],
        food=food,
        quantity=food.quantity if food else Decimal(1),
        unit=food.unit if food else Unit.PIECES,
        is_in_freezer=False,
        days_left=entry["daysLeft"],
        has_use_by_date=food is not None and food.date_kind == DateKind.USE_BY,
    )


def describe_draft(draft: RecipeDraft) -> dict[str, Any]:
    return {
        "title": draft.title,
        "used": [item.name for item in draft.used_items],
        "missing": draft.missing_names,
        "steps": draft.steps,
    }
