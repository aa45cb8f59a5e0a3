import uuid

from crispin.recipes.services import set_recipe_saved, suggest_recipes
from dev.seed.accounts import SeedAccounts


def seed_recipes(accounts: SeedAccounts) -> None:
    """Save the dishes of one suggestion, and leave a second on the tab. Needs the seeded stock."""
    first_suggestion, _ = (
        suggest_recipes(
            user=accounts.owner,
            request_id=uuid.uuid4(),
            prioritise_expiring=prioritise_expiring,
            ingredient_id=None,
        )
        for prioritise_expiring in (False, True)
    )
    for recipe in first_suggestion.recipe_set.all():
        set_recipe_saved(user=accounts.owner, recipe_id=recipe.id, saved=True)
