import calendar
import csv
import io
import re
import unicodedata

from crispin.accounts.models import User
from crispin.inventory.models import Ingredient

COLUMNS = (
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
FORMULA_PREFIXES = ("=", "+", "-", "@")
CONSTANT_NAMES = {"true", "false", "#n/a"}
# The words that a number, a time or a date can contain: "1e5", "5 pm", "May 5".
NUMERIC_WORDS = {
    word.lower() for word in ("e", "am", "pm", "sept", *calendar.month_name, *calendar.month_abbr)
}
DIGIT_PATTERN = re.compile(r"\d")
WORD_PATTERN = re.compile(r"[^\W\d]+")


def export_ingredients_csv(user: User) -> bytes:
    ingredients = Ingredient.objects.filter(household=user.household_id, deleted=False)
    buffer = io.StringIO()
    writer = csv.writer(buffer)
    writer.writerow(COLUMNS)
    for row in ingredients.order_by("created_at").values_list(*COLUMNS):
        writer.writerow(_escape_text(value) if isinstance(value, str) else value for value in row)
    # Excel needs the byte order mark to read UTF-8.
    return buffer.getvalue().encode("utf-8-sig")


def _escape_text(text: str) -> str:
    """Add an apostrophe if a spreadsheet would read `text` as a formula, number or date."""
    value = unicodedata.normalize("NFKC", text).strip().lower()
    is_formula = value.startswith(FORMULA_PREFIXES) or value in CONSTANT_NAMES
    is_numeric = DIGIT_PATTERN.search(value) and set(WORD_PATTERN.findall(value)) <= NUMERIC_WORDS
    return f"'{text}" if is_formula or is_numeric else text
