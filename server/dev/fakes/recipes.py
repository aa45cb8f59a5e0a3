from decimal import Decimal

from crispin.recipes.amounts import Amount
from crispin.recipes.choices import RecipeUnit
from crispin.recipes.drafts import DraftLine, RecipeDraft
from crispin.recipes.generators.base import GenerationRequest, GenerationResult
from crispin.recipes.generators.named_lines import match_named_line


class FixedGenerator:
    """Returns the same three recipes for any stock."""

    def generate_recipes(self, request: GenerationRequest) -> GenerationResult:
        def build_line(quantity: int, unit: str, name: str) -> DraftLine:
            amount = Amount(Decimal(quantity), RecipeUnit(unit))
            return match_named_line(name, amount, request.stock)

        scrambled_eggs = RecipeDraft(
            dish_key="scrambled-eggs",
            title="Scrambled eggs",
            picture="cooking",
            minutes=5,
            servings=1,
            lines=[build_line(2, "pcs", "eggs"), build_line(30, "ml", "milk")],
            steps=[
                "Beat the eggs with the milk.",
                "Stir over a low heat for 3 minutes, until set.",
            ],
        )
        pancakes = RecipeDraft(
            dish_key="pancakes",
            title="Pancakes",
            picture="pancakes",
            minutes=20,
            servings=2,
            lines=[
                build_line(100, "g", "flour"),
                build_line(2, "pcs", "eggs"),
                build_line(300, "ml", "milk"),
            ],
            steps=["Whisk everything to a batter.", "Fry thin layers for 1 minute a side."],
        )
        rice_pudding = RecipeDraft(
            dish_key="rice-pudding",
            title="Rice pudding",
            picture="bowl-with-spoon",
            minutes=35,
            servings=2,
            lines=[
                build_line(80, "g", "rice"),
                build_line(600, "ml", "milk"),
                build_line(2, "tbsp", "sugar"),
            ],
            steps=["Simmer the rice in the milk for 30 minutes.", "Stir in the sugar."],
        )
        return GenerationResult([scrambled_eggs, pancakes, rice_pudding])
