"""The part of an ingredient that a listing offers."""

from copy import copy
from decimal import Decimal
from uuid import uuid4

from crispin.catalog.choices import Unit
from crispin.households.services import save_rows
from crispin.inventory.models import Ingredient, IngredientStatus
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
# Singular and plural, as in the app's `quantityUnit`. Any other unit is written as its value.
UNIT_LABELS: dict[str, tuple[str, str]] = {
    Unit.PIECES: ("pc", "pcs"),
    Unit.LITRES: ("litre", "litres"),
    Unit.PACKS: ("pack", "packs"),
}


def set_offered_quantity(listing: ShareListing, ingredient: Ingredient, quantity: Decimal) -> None:
    """`quantity` is in the unit of `ingredient`. The listing is not saved."""
    singular, plural = UNIT_LABELS.get(ingredient.unit, (ingredient.unit, ingredient.unit))
    listing.quantity = quantity
    listing.unit = ingredient.unit
    listing.is_partial = quantity < ingredient.quantity
    listing.quantity_text = f"{quantity.normalize():f} {singular if quantity == 1 else plural}"


def limit_offered_quantity(listing: ShareListing, ingredient: Ingredient) -> None:
    """Restate the offered quantity in the unit of `ingredient`, and lower it to what is left.

    A part that cannot be converted, such as 3 pcs of what is now 1 pack, stays as it is.
    """
    if not listing.is_partial and listing.unit != ingredient.unit:
        set_offered_quantity(listing, ingredient, ingredient.quantity)
    elif quantity := _convert_offered_quantity(listing, ingredient.unit):
        set_offered_quantity(listing, ingredient, min(quantity, ingredient.quantity))


def deduct_given_quantity(listing: ShareListing) -> None:
    """Subtract a shared part, or mark the ingredient shared if none of it remains."""
    if listing.ingredient_id is None:
        return
    ingredients = list_active_ingredients(listing.sharer.household_id)
    ingredient = ingredients.filter(id=listing.ingredient_id).first()
    if ingredient is None:
        return
    remainder = ingredient.quantity - _convert_offered_quantity(listing, ingredient.unit)
    if listing.is_partial and remainder > 0:
        ingredient = update_ingredient(ingredient_id=ingredient.id, values={"quantity": remainder})
        _record_shared_part(listing, ingredient)
    else:
        update_ingredient(ingredient_id=ingredient.id, values={"status": IngredientStatus.SHARED})


def _record_shared_part(listing: ShareListing, ingredient: Ingredient) -> None:
    """Link `listing` to a copy of `ingredient` that holds the given part, which History lists."""
    part = copy(ingredient)
    part.id = uuid4()
    save_rows(household=ingredient.household, rows=[part])
    values = {"quantity": listing.quantity, "unit": listing.unit, "status": IngredientStatus.SHARED}
    listing.ingredient = update_ingredient(ingredient_id=part.id, values=values)
    listing.save(update_fields=["ingredient"])


def _convert_offered_quantity(listing: ShareListing, unit: str) -> Decimal:
    """Return 0 if `unit` and the listing's unit measure different dimensions."""
    factor = CONVERSION_FACTORS.get((listing.unit, unit), Decimal(0))
    return round((listing.quantity or 0) * factor, 3)
