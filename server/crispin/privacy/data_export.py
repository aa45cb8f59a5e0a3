import csv
import io
from importlib import import_module
from typing import Any

from django.apps import apps
from django.utils.module_loading import module_has_submodule

from crispin.accounts.models import User
from crispin.inventory.models import Ingredient

CSV_COLUMNS = (
    "name",
    "brand",
    "category",
    "quantity",
    "unit",
    "storage",
    "purchased_on",
    "opened_on",
    "date_kind",
    "date_value",
    "date_estimated",
    "status",
    "barcode",
    "note",
)
# A spreadsheet evaluates a cell that starts with one of these as a formula.
FORMULA_PREFIXES = ("=", "+", "-", "@", "\t", "\r")


def export_account(user: User) -> dict[str, Any]:
    """Merge the result of `export_user_data` from the `export` module of every Django app."""
    sections: dict[str, Any] = {}
    for app in apps.get_app_configs():
        if module_has_submodule(app.module, "export"):
            sections |= import_module(f"{app.name}.export").export_user_data(user)
    return sections


def export_ingredients_csv(user: User) -> bytes:
    ingredients = Ingredient.objects.filter(household=user.household_id, deleted=False)
    rows = ingredients.order_by("created_at").values_list(*CSV_COLUMNS)
    buffer = io.StringIO()
    writer = csv.writer(buffer)
    writer.writerow(CSV_COLUMNS)
    writer.writerows(map(_escape_formula, row) for row in rows)
    # Excel needs the byte order mark to read UTF-8.
    return buffer.getvalue().encode("utf-8-sig")


def _escape_formula(value: object) -> object:
    return f"'{value}" if isinstance(value, str) and value.startswith(FORMULA_PREFIXES) else value
