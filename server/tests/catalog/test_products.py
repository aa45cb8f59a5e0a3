import pytest
from hypothesis import given, strategies

from crispin.catalog.barcodes import compute_check_digit, normalize_barcode
from dev.factories.catalog import ProductFactory
from tests.cases import load_shared_cases


@pytest.mark.parametrize("case", load_shared_cases("barcodes"))
def test_barcodes_are_normalized_as_in_the_app(case):
    assert normalize_barcode(case["text"]) == case["expected"]


@given(strategies.text("0123456789", min_size=11, max_size=13))
def test_a_valid_number_is_padded_to_14_digits(digits):
    barcode = f"{digits}{compute_check_digit(digits)}"

    assert normalize_barcode(barcode) == barcode.zfill(14)


@pytest.mark.parametrize("barcode", ["036000291452", "0036000291452", "0 36000 29145 2"])
def test_every_form_of_a_barcode_finds_the_same_product(client, barcode):
    fields = {"barcode": "00036000291452", "name": "Tissues", "brand": "Kleenex", "size": ""}
    ProductFactory(**fields)

    assert client.get(f"/products/{barcode}").json() == fields


def test_an_unknown_barcode_is_not_found(client):
    response = client.get("/products/036000291452")

    assert (response.status_code, response.json()["code"]) == (404, "not_found")


def test_a_wrong_check_digit_is_refused(client):
    response = client.get("/products/036000291453")

    assert (response.status_code, response.json()["code"]) == (400, "invalid_barcode")


def test_lookup_requires_sign_in(anonymous_client):
    assert anonymous_client.get("/products/036000291452").status_code == 401
