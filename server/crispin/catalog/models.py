from django.db import models

from crispin.catalog.barcodes import GTIN_LENGTH

# The limit of an ingredient's name and brand, which a product fills in.
MAX_TEXT_LENGTH = 60


class Product(models.Model):
    barcode = models.CharField(primary_key=True, max_length=GTIN_LENGTH)
    name = models.CharField(max_length=MAX_TEXT_LENGTH)
    brand = models.CharField(max_length=MAX_TEXT_LENGTH, help_text="Empty if unknown.")
    size = models.CharField(
        max_length=MAX_TEXT_LENGTH, help_text='Text such as "415 g". Empty if unknown.'
    )

    def __str__(self) -> str:
        return self.barcode
