import uuid

from crispin.recipes.services import set_recipe_saved, suggest_recipes
from dev.seed.accounts import SeedAccounts


def seed_recipes(accounts: SeedAccounts) -> None:
    """Suggest from the seeded stock, and save the two best dishes."""
    suggestion = suggest_recipes(
        user=accounts.owner, request_id=uuid.uuid4(), prioritise_expiring=True, ingredient_id=None
    )
    for recipe in suggestion.recipe_set.order_by("rank")[:2]:
        set_recipe_saved(user=accounts.owner, recipe_id=recipe.id, saved=True)
