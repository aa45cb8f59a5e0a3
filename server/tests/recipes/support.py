import uuid
from decimal import Decimal

from crispin.catalog.names import find_food
from crispin.recipes.generation import run_generator
from crispin.recipes.generators.base import GenerationRequest
from crispin.recipes.stock import StockItem
from dev.factories.recipes import create_catalog_ingredient


def build_item(name, **overrides):
    values = {
        "id": uuid.uuid4(),
        "food": find_food(name),
        "quantity": Decimal(2),
        "unit": "kg",
        "is_in_freezer": False,
        "days_left": 10,
        "has_use_by_date": True,
    }
    return StockItem(name=name, **(values | overrides))


def generate_drafts(*stock, **options):
    """Each of `stock` is a StockItem or the name of a catalog food."""
    items = [build_item(item) if isinstance(item, str) else item for item in stock]
    return run_generator(GenerationRequest(items, **options)).drafts


def create_stock(user, *food_names):
    return [create_catalog_ingredient(user, food_name) for food_name in food_names]


def post_suggestion(client, **options):
    return client.post("/recipes/suggest", {"id": uuid.uuid4(), **options})


def list_titles(response):
    return [recipe["title"] for recipe in response.json()["recipes"]]


def get_remaining_count(client):
    return client.get("/recipes/latest").json()["remainingCount"]
