from dataclasses import replace

import pytest

from crispin.catalog.foods import load_foods
from crispin.catalog.models import Product
from crispin.scans.text.barcodes import Barcode
from crispin.scans.text.pack_items import build_pack_item
from crispin.scans.text.packs import group_packs
from crispin.scans.text.vocabulary import TRANSLATED_FOOD_IDS
from tests.scans.builders import BRITISH, build_line, describe_items, stack_lines

BARCODE = build_line("02012345000018", y=200, line_class=Barcode)


def read_packs(lines, barcodes=()):
    items = (build_pack_item(pack, BRITISH) for pack in group_packs(lines, barcodes))
    return list(filter(None, items))


def read_names(lines):
    return [item.name for item in read_packs(lines)]


@pytest.mark.parametrize(
    ("title", "food_id"),
    [
        (["Strawberry", "Yoghurt"], "flavoured-yoghurt"),
        (["Yoghurt", "Strawberry"], "flavoured-yoghurt"),
        (["Milk chocolate"], "chocolate"),
        (["Cheese & Onion", "Crisps"], "crisps"),
        (["Tuna", "in olive oil"], "tinned-tuna"),
        (["Mayonnaise", "Egg free"], "mayonnaise"),
        (["WHOLEMILK"], "whole-milk"),
        (["MOZZARELIA"], "mozzarella"),
        (["Frische Milch"], "milk"),
    ],
)
def test_title_names_one_food(title, food_id):
    assert [item.food_id for item in read_packs(stack_lines(*title))] == [food_id]


def test_flavour_in_smaller_letters_joins_the_name():
    lines = [build_line("Yoghurt", height=60), build_line("Raspberry", y=120)]

    assert read_names(lines) == ["Raspberry yoghurt"]


@pytest.mark.parametrize(
    ("wording", "storage"), [("Frozen", "freezer"), ("Never frozen", "fridge")]
)
def test_frozen_food_goes_to_the_freezer(wording, storage):
    assert read_packs(stack_lines(wording, "Salmon"))[0].storage == storage


def test_ingredients_list_names_no_food():
    assert read_names(stack_lines("Ingredients:", "wheat flour", "butter", "eggs")) == []


def test_word_is_not_corrected_to_a_generic_name():
    assert read_names([build_line("Végétal")]) == []


def test_non_food_is_left_out():
    assert read_names(stack_lines("Coconut milk", "Shampoo")) == []


def test_packs_on_top_of_each_other_are_separate_rows():
    assert read_names([build_line("Butter"), build_line("Ham", y=60)]) == ["Butter", "Ham"]


@pytest.mark.parametrize("rotation", [1, 1j, -1, -1j])
def test_each_pack_gets_its_own_date_at_any_rotation(rotation):
    upright_lines = [
        *[build_line("Milk", height=60), build_line("Use by 12/01/2027", y=200)],
        *[build_line("Ham", x=300, height=50), build_line("Use by 15/01/2027", x=300, y=-90)],
    ]
    lines = [
        replace(line, corners=tuple(rotation * point for point in line.corners), direction=rotation)
        for line in upright_lines
    ]

    days = {item.name: item.printed_date.value.day for item in read_packs(lines)}

    assert days == {"Milk": 12, "Ham": 15}


def test_date_midway_between_two_packs_goes_to_neither():
    lines = [build_line("Butter"), build_line("Hummus", x=140), build_line("12/01/2027", 70, 80)]

    assert [item.name for item in read_packs(lines) if item.printed_date] == [""]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("1,5 l", "1.5 l"),
        ("75cl", "750 ml"),
        ("4 x 125g", "500 g"),
        ("1.000 g", "1000 g"),
        ("500ge", "500 g"),
        ("NET WT 16 OZ (453 g)", "453 g"),
        ("4 pints", "2.272 l"),
    ],
)
def test_net_quantity_is_read(text, expected):
    assert describe_items(read_packs(stack_lines("Milk", text))) == [f"Milk {expected}"]


@pytest.mark.parametrize("text", ["20 g protein", "per 100 ml", "0 g", "900 kg"])
def test_other_amount_leaves_the_usual_quantity(text):
    assert describe_items(read_packs(stack_lines("Milk", text))) == ["Milk 1 l"]


def test_egg_count_is_read():
    assert read_packs(stack_lines("10 large", "Eggs"))[0].quantity == 10


def test_fruit_name_on_a_sign_starts_unchecked():
    assert read_packs([build_line("Orange Street")])[0].confidence < 0.6


def test_known_barcode_gives_the_name_brand_and_size(db):
    Product.objects.create(barcode=BARCODE.text, name="Baked beans", brand="Hill", size="415 g")

    [item] = read_packs([], [BARCODE])

    assert (item.food_id, item.brand, item.quantity) == ("baked-beans", "Hill", 415)


def test_back_of_an_unknown_pack_is_one_unnamed_row(db):
    [item] = read_packs([build_line("Use by 12/01/2027", y=100)], [BARCODE])

    assert (item.name, item.barcode, item.printed_date.value.day) == ("", BARCODE.text, 12)


def test_every_translation_names_a_catalog_food():
    assert set(TRANSLATED_FOOD_IDS.values()) <= load_foods().keys()
