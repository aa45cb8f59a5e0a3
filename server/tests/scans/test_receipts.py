from datetime import date

import pytest
from hypothesis import given
from hypothesis import strategies as st

from crispin.catalog.foods import load_foods
from crispin.scans.text.receipt_layout import is_receipt
from crispin.scans.text.receipts import find_purchase_date, parse_receipt
from crispin.scans.text.vocabulary import BRAND_FOOD_IDS
from tests.scans.builders import BRITISH, describe_items

FRAGMENTS = ["MILK", "EGGS", "TOTAL", "0", "2", "99", "0.00", ".5", "1,25", *" @x-/", "kg", " 1b"]
ARBITRARY_ROWS = st.text(max_size=20) | st.lists(st.sampled_from(FRAGMENTS)).map("".join)


def read_receipt(*rows):
    return describe_items(parse_receipt([*rows, "TOTAL 9.99"], BRITISH).items)


def read_product(description):
    [item] = parse_receipt([f"{description} 2.00"], BRITISH).items
    return item


@pytest.mark.parametrize(
    ("description", "food_id"),
    [
        ("CHKN BRST", "chicken-breast"),
        ("GRND BF", "beef-mince"),
        ("LOWFAT CTTG CHEESE", "cottage-cheese"),
        ("S/SKIM MILK", "semi-skimmed-milk"),
        ("M'LEEKS", "leek"),
        ("SEEDEDBREAD", "bread"),
        ("YGRT", "yoghurt"),
        ("STRWBRY", "strawberry"),
        ("ENGLISH CUCUMB", "cucumber"),
        ("PEANUT BUTTR 005150025499 F", "peanut-butter"),
    ],
)
def test_abbreviation_is_expanded(description, food_id):
    assert read_product(description).food_id == food_id


@pytest.mark.parametrize(
    ("description", "food_id"),
    [("TOMATOES CHERRY", "cherry-tomato"), ("STOCK CHICKEN", "chicken-stock")],
)
def test_name_is_read_in_any_word_order(description, food_id):
    assert read_product(description).food_id == food_id


@pytest.mark.parametrize(
    ("description", "name"),
    [
        ("MILK CHOCOLATE", "Milk chocolate"),
        ("CHOCOLATE MILK", "Chocolate milk"),
        ("RED PEPPERS", "Red peppers"),
        ("HOLLAND TOMATOES", "Tomatoes"),
        ("HAM OFF THE BONE", "Ham"),
    ],
)
def test_plain_name_is_kept(description, name):
    assert read_product(description).name == name


@pytest.mark.parametrize(("description", "food_id"), [("T0MAT0ES", "tomato"), ("LEHONS", "lemon")])
def test_misread_letter_is_corrected(description, food_id):
    assert read_product(description).food_id == food_id


def test_word_with_any_other_wrong_letter_starts_unchecked():
    item = read_product("PLAIN MUFFIRS")

    assert (item.food_id, item.confidence) == ("muffin", 0.4)


def test_brand_alone_gives_its_usual_food_unchecked():
    item = read_product("HOVIS MEDIUM")

    assert (item.food_id, item.confidence) == ("bread", 0.4)


def test_every_brand_names_a_catalog_food():
    assert set(BRAND_FOOD_IDS.values()) <= load_foods().keys()


@pytest.mark.parametrize(
    ("rows", "expected"),
    [
        (["2 x MILK 2L 3.30"], "Milk 4 l"),
        (["LEMONS 1.50", "5 @ 0.30"], "Lemons 5 pcs"),
        (["LEMONS 5 x £0.30 1.50 A"], "Lemons 5 pcs"),
        (["LEMONS 1.50", "5 qty @ 0.30 EACH"], "Lemons 5 pcs"),
        (["BANANAS", "2.00 1b 0$0.49 /1b $0.98 F", "Tare Weight 0.01 1b"], "Bananas 907 g"),
        (["LEMONS 1.50", "5 0 $0.30 ea"], "Lemons 5 pcs"),
        (["LEMONS", "5 0 £0.30 1.50"], "Lemons 5 pcs"),
        (["4 @ 2/1.00", "LEMONS 2.00 F"], "Lemons 4 pcs"),
        (["LEMONS", "4 AT 2 FOR 1.00 2.00 t F"], "Lemons 4 pcs"),
        (["LEMON EACH 95 CT 0.49"], "Lemons 1 pcs"),
        (["EGGS X15 £2.15"], "Eggs 15 pcs"),
        (["MILK 1/2 GAL 2.19"], "Milk 1.892 l"),
        (["MILK GALLON 3.49"], "Milk 3.785 l"),
        (["ONIONS 3# 2.99"], "Onions 1361 g"),
        (["2 X FLOUR 1.5KG 1.40"], "Flour 3 kg"),
        (["2 EGGS 3.00"], "Eggs 12 pcs"),
        (["EGGS 1 DOZ 3.79"], "Eggs 12 pcs"),
        (["BANANAS", "0,596 kg x 1,99 EUR/kg 1,19"], "Bananas 0.596 kg"),
        (["BANANAS 000000004011KF", "0.41 1b @ 1 1b /0.49 0.20 N"], "Bananas 186 g"),
    ],
)
def test_count_or_weight_gives_the_quantity(rows, expected):
    assert read_receipt(*rows) == [expected]


def test_weight_above_a_product_belongs_to_the_product_whose_price_it_explains():
    rows = read_receipt("MILK 1L 1.20", "0.500 kg @ 3.00/kg", "PLUMS 1.50")

    assert rows == ["Milk 1 l", "Plums 0.5 kg"]


def test_product_rung_up_twice_is_one_row():
    assert read_receipt("MILK 2L 1.65", "MILK 2L 1.65") == ["Milk 4 l"]


@pytest.mark.parametrize(
    "row",
    [
        "CHEESE OFFER 0.50",
        "CHEESE -0.50",
        "CHEESE -£0.50",
        "CHEESE ANY 2 FOR £4.00",
        "NIVEA CREAM 3.00",
        "LOOSE SCREWS 3.00",
        "CHEESE 0.50-",
        "TOILET ROLL 3.00",
        "CAT FOOD CHICKEN 0.80",
        "HONEY SHOWER GEL 2.00",
    ],
)
def test_discount_or_non_food_is_left_out(row):
    assert read_receipt("MILK 1L 1.20", row) == ["Milk 1 l"]


def test_foods_in_the_address_and_after_the_total_are_left_out():
    rows = read_receipt("12 Orange Street", "MILK 1L 1.20", "TOTAL 1.20", "Try our coffee 2.00")

    assert rows == ["Milk 1 l"]


def test_voided_product_is_left_out():
    rows = read_receipt("MILK 1L 1.20", "HAM 2.00", "ITEM CANCELLED", "HAM -2.00")

    assert rows == ["Milk 1 l"]


def test_product_after_a_subtotal_is_listed():
    assert read_receipt("SOAP 1.20", "SUBTOTAL 1.20", "MILK 1L 1.20") == ["Milk 1 l"]


def test_savings_above_the_products_do_not_end_the_list():
    assert read_receipt("COUPONS 1.00", "TOTAL SAVINGS 3.00", "MILK 1L 1.20") == ["Milk 1 l"]


def test_department_heading_is_left_out():
    assert read_receipt("MILK 1L 1.20", "MEAT") == ["Milk 1 l"]


@pytest.mark.parametrize("next_heading", ["MEAT", "BUTCHER BLOCK"])
def test_frozen_department_lasts_until_the_next_heading(next_heading):
    items = parse_receipt(["FROZEN", "SALMON 4.00", next_heading, "CHICKEN 5.00"], BRITISH).items

    assert [item.storage for item in items] == ["freezer", "fridge"]


def test_food_name_in_a_non_food_department_starts_unchecked():
    [item] = parse_receipt(["HEALTH & BEAUTY", "COCONUT OIL 4.00"], BRITISH).items

    assert item.confidence < 0.6


def test_date_with_a_time_is_the_purchase_date():
    rows = ["Prices valid from 01/01/27", "07/01/27 17:42"]

    assert find_purchase_date(rows, BRITISH) == date(2027, 1, 7)


def test_future_date_is_not_a_purchase_date():
    assert find_purchase_date(["Return by 07/02/27"], BRITISH) is None


def test_date_from_years_ago_is_not_a_purchase_date():
    assert find_purchase_date(["07/01/2021 17:42"], BRITISH) is None


def test_month_first_date_is_read_if_day_first_is_in_the_future():
    assert find_purchase_date(["01/07/27 17:42"], BRITISH) == date(2027, 1, 7)


def test_priced_rows_with_a_total_are_a_receipt():
    assert is_receipt(["MILK 1.20", "TOTAL 1.20"])


@pytest.mark.parametrize(
    "rows",
    [
        ["Total fat 3.25 g", "Salt 0.10g", "Protein 3.40 g"],
        ["BEEF MINCE", "USE BY 12.01.27", "PRICE/KG 8.00", "TOTAL PRICE 4.00"],
    ],
)
def test_nutrition_table_or_price_label_is_not_a_receipt(rows):
    assert not is_receipt(rows)


@given(st.lists(ARBITRARY_ROWS, max_size=6))
def test_arbitrary_rows_give_only_positive_quantities(rows):
    assert all(item.quantity > 0 for item in parse_receipt(["MILK 1.20", *rows], BRITISH).items)
