"""Updates the sharer's ingredient when a listing is given."""

from decimal import Decimal

from crispin.catalog.choices import Unit
from crispin.inventory.models import IngredientStatus
from crispin.inventory.selectors import list_active_ingredients
from crispin.inventory.services import update_ingredient
from crispin.sharing.models import ShareListing

# The sharer may change the ingredient's unit after listing part of it.
CONVERSION_FACTORS: dict[tuple[str | None, str], Decimal] = {
    **{(unit, unit): Decimal(1) for unit in Unit},
    (Unit.KILOGRAMS, Unit.GRAMS): Decimal(1000),
    (Unit.LITRES, Unit.MILLILITRES): Decimal(1000),
    (Unit.GRAMS, Unit.KILOGRAMS): Decimal("0.001"),
    (Unit.MILLILITRES, Unit.LITRES): Decimal("0.001"),
}


def deduct_given_quantity(listing: ShareListing) -> None:
    """Subtract a shared part, or mark the ingredient shared if none of it remains."""
    if listing.ingredient_id is None or listing.quantity is None:
        return
    ingredients = list_active_ingredients(listing.sharer.household_id)
    ingredient = ingredients.filter(id=listing.ingredient_id).first()
    if ingredient is None:
        return
    factor = CONVERSION_FACTORS.get((listing.unit, ingredient.unit), Decimal(0))
    remainder = round(ingredient.quantity - listing.quantity * factor, 3)
    if listing.is_partial and remainder > 0:
        update_ingredient(ingredient_id=ingredient.id, values={"quantity": remainder})
    else:
        update_ingredient(ingredient_id=ingredient.id, values={"status": IngredientStatus.SHARED})
