import uuid

from crispin.accounts.models import User
from crispin.recipes.models import Suggestion
from crispin.recipes.services import set_recipe_saved, suggest_recipes
from dev.seed.accounts import SeedAccounts


def seed_recipes(accounts: SeedAccounts) -> None:
    """Save the dishes of one suggestion, and leave a second on the tab. Needs the seeded stock."""
    for recipe in create_suggestion(accounts.owner, prioritise_expiring=False).recipe_set.all():
        set_recipe_saved(user=accounts.owner, recipe_id=recipe.id, saved=True)
    create_suggestion(accounts.owner, prioritise_expiring=True)


def create_suggestion(user: User, *, prioritise_expiring: bool) -> Suggestion:
    return suggest_recipes(
        user=user,
        request_id=uuid.uuid4(),
        prioritise_expiring=prioritise_expiring,
        ingredient_id=None,
    )
