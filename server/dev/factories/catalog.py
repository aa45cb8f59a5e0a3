from factory.declarations import Sequence
from factory.django import DjangoModelFactory

from crispin.catalog.barcodes import compute_check_digit
from crispin.catalog.models import Product


def build_barcode(serial_number: int) -> str:
    digits = f"050{serial_number:010}"
    return f"{digits}{compute_check_digit(digits)}"


class ProductFactory(DjangoModelFactory[Product]):
    class Meta:
        model = Product

    barcode = Sequence(build_barcode)
    name = "Baked beans"
    brand = "Heinz"
    size = "415 g"
