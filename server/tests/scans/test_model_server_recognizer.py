from datetime import date, timedelta

import pytest

from crispin.common.model_server import InvalidModelOutputError
from crispin.scans.recognizers.interface import PrintedDate, create_recognizer
from crispin.scans.recognizers.model_output import parse_model_output
from crispin.scans.recognizers.model_server import merge_pack_details
from dev.recognition import SAMPLE_DIRECTORY
from tests.images import build_image_bytes
from tests.scans.api import get_remaining_count, scan_photo
from tests.scans.builders import build_row, describe_items

MILK = {"name": "milk", "category": "dairy", "quantity": 2, "unit": "l", "certainty": "high"}
# Too small for the OCR, which keeps these tests quick.
TINY_PHOTO = build_image_bytes(size=(16, 16))


@pytest.fixture(autouse=True)
def use_model_server_recognizer(settings):
    settings.FOOD_RECOGNIZER = "crispin.scans.recognizers.model_server.ModelServerRecognizer"


def parse_entries(*entries):
    return parse_model_output({"items": list(entries)})


def get_failure(client):
    return scan_photo(client, TINY_PHOTO)["error"], get_remaining_count(client)


def test_missing_labeler_is_not_logged(settings, tmp_path, caplog):
    settings.MODEL_DIRECTORY = tmp_path

    create_recognizer().load_models()

    assert "only text and barcodes" not in caplog.text


def test_model_names_the_food_and_the_reader_supplies_date_and_barcode(client, model_server):
    model_server.respond_with_json({"items": [{"name": "Greek yoghurt", "date": "2027-11-28"}]})

    [item] = scan_photo(client, (SAMPLE_DIRECTORY / "pack.jpg").read_bytes())["items"]

    expected = ("Greek yoghurt", "2027-01-28", "02012345000018")
    assert (item["name"], item["printedDate"], item["barcode"]) == expected


def test_empty_answer_means_no_food(client, model_server):
    model_server.respond_with_json({"items": []})

    assert get_failure(client) == ("no_food", 19)


def test_model_server_that_is_down_fails_and_refunds_the_scan(client, model_server):
    model_server.stop()

    assert get_failure(client) == ("model_server_unavailable", 20)


def test_slow_model_server_fails_and_refunds_the_scan(client, model_server, monkeypatch):
    monkeypatch.setattr("crispin.scans.models.SCAN_TIMEOUT", timedelta(seconds=2))
    model_server.withhold_response()

    assert get_failure(client) == ("model_server_timeout", 20)


def test_invalid_json_fails_and_refunds_the_scan(client, model_server):
    model_server.respond_with_text("I can see some milk.")

    assert get_failure(client) == ("model_output_invalid", 20)


@pytest.mark.parametrize("output", [{}, {"items": "milk"}, {"items": ["milk", {"name": " "}]}])
def test_output_without_named_items_is_invalid(output):
    with pytest.raises(InvalidModelOutputError):
        parse_model_output(output)


@pytest.mark.parametrize(
    "fields",
    [{"unit": "bottle"}, {"quantity": -1}, {"quantity": 5000}, {"quantity": float("nan")}],
)
def test_invalid_amount_is_replaced_by_the_usual_one(fields):
    assert describe_items(parse_entries(MILK | fields)) == ["Milk 1 l"]


def test_repeated_entry_is_listed_once():
    assert describe_items(parse_entries(MILK, MILK)) == ["Milk 2 l"]


def test_non_food_entry_is_left_out():
    assert parse_entries({"name": "Shampoo"}) == []


def test_food_outside_the_catalog_keeps_the_category_of_the_model():
    [item] = parse_entries({"name": "Kulfi", "category": "frozen"})

    assert (item.category, item.storage) == ("frozen", "freezer")


def test_date_that_the_reader_did_not_see_is_dropped():
    [item] = merge_pack_details(parse_entries(MILK | {"date": "2027-01-12"}), [])

    assert item.printed_date is None


def test_date_of_an_unnamed_pack_goes_to_the_food_for_which_the_model_read_it():
    printed_date = PrintedDate(date(2027, 1, 12), None)
    items = parse_entries({"name": "Ham"}, MILK | {"date": "2027-01-12"})

    merged = merge_pack_details(items, [build_row("", printed_date=printed_date)])

    assert [item.printed_date for item in merged] == [None, printed_date]


def test_pack_with_a_barcode_that_the_model_missed_is_added():
    merged = merge_pack_details(parse_entries(MILK), [build_row("Ham", barcode="02012345000018")])

    assert [item.name for item in merged] == ["Milk", "Ham"]
