from django.shortcuts import get_object_or_404

from crispin.catalog.barcodes import normalize_barcode
from crispin.catalog.models import Product
from crispin.common.errors import BadRequestError


def get_product(*, barcode: str) -> Product:
    gtin = normalize_barcode(barcode)
    if gtin is None:
        raise BadRequestError(
            "invalid_barcode", "barcode must have 8, 12, 13 or 14 digits and a valid check digit."
        )
    return get_object_or_404(Product, barcode=gtin)
