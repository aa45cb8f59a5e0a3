import json
from pathlib import Path
from typing import Any

from django.core.management.base import BaseCommand, CommandParser

from crispin.recipes.diets import DIET_STRICTNESS, DietFacts, load_diet_facts
from crispin.recipes.name_facts import load_diet_terms


class Command(BaseCommand):
    help = "Write the app's copy of the diet and allergen facts."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("output_path", type=Path)

    def handle(self, *args: Any, output_path: Path, **options: Any) -> None:
        terms = load_diet_terms()
        document = {
            "strictness": DIET_STRICTNESS,
            "foodGroups": serialize_food_groups(),
            "impliedFoodIds": terms.implied_food_ids,
            "claims": {
                term: {"diet": claim.diet, "freeOf": sorted(claim.allergens)}
                for term, claim in terms.claims.items()
            },
            "claimExceptions": terms.claim_exceptions,
        }
        output_path.write_text(f"{json.dumps(document, indent=1)}\n", newline="\n")


def serialize_food_groups() -> list[dict[str, Any]]:
    food_ids_by_facts: dict[DietFacts, list[str]] = {}
    for food_id, facts in load_diet_facts().items():
        food_ids_by_facts.setdefault(facts, []).append(food_id)
    return [
        {
            "diet": facts.diet,
            "allergens": sorted(facts.allergens),
            "hasUnknownFood": facts.has_unknown_food,
            "foodIds": food_ids,
        }
        for facts, food_ids in food_ids_by_facts.items()
    ]
