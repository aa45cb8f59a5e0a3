import uuid

from crispin.accounts.models import User
from crispin.inventory.models import Ingredient
from crispin.recipes.data_files import resolve_food
from crispin.recipes.generators.base import GenerationRequest
from crispin.recipes.models import Recipe, Suggestion
from crispin.recipes.records import build_recipe
from dev.factories.inventory import IngredientFactory
from dev.fakes.recipes import FixedGenerator


def create_catalog_ingredient(owner: User, food_name: str, **overrides: object) -> Ingredient:
    """Create an ingredient with the values that the app would fill in for `food_name`."""
    food = resolve_food(food_name)
    values = {
        "name": food.name,
        "food_id": food.id,
        "category": food.category,
        "quantity": food.quantity,
        "unit": food.unit,
        "storage": food.storage,
    }
    return IngredientFactory.create(owner=owner, **(values | overrides))


def create_recipes(owner: User, count: int, **overrides: object) -> list[Recipe]:
    draft = FixedGenerator().generate_recipes(GenerationRequest(stock=[])).drafts[-1]
    suggestion = Suggestion.objects.create(
        owner=owner, request_id=uuid.uuid4(), local_date=owner.get_local_date(), is_complete=True
    )
    recipes = Recipe.objects.bulk_create(
        build_recipe(draft=draft, rank=0, suggestion=suggestion) for _ in range(count)
    )
    suggestion.recipe_set.update(**overrides)
    return recipes
