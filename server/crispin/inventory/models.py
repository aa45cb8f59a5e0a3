from django.db import models

from crispin.catalog.choices import Category, DateKind, Storage, Unit
from crispin.households.models import SyncedRow
from crispin.media.models import Photo


class IngredientStatus(models.TextChoices):
    ACTIVE = "active"
    USED = "used"
    DISCARDED = "discarded"
    SHARED = "shared"


class Source(models.TextChoices):
    SCAN = "scan"
    MANUAL = "manual"
    BARCODE = "barcode"


class Ingredient(SyncedRow):
    name = models.CharField(max_length=60)
    food_id = models.CharField(max_length=60, null=True)
    brand = models.CharField(max_length=60, null=True)
    barcode = models.CharField(max_length=14, null=True)
    category = models.CharField(choices=Category)
    quantity = models.DecimalField(max_digits=9, decimal_places=3)
    unit = models.CharField(choices=Unit)
    storage = models.CharField(choices=Storage)
    purchased_on = models.DateField()
    opened_on = models.DateField(null=True)
    date_kind = models.CharField(choices=DateKind)
    date_value = models.DateField(null=True)
    date_estimated = models.BooleanField(default=False)
    # The date on the pack, kept when the user replaces `date_value` with an estimate.
    printed_date = models.DateField(null=True)
    status = models.CharField(choices=IngredientStatus, default=IngredientStatus.ACTIVE)
    status_changed_at = models.DateTimeField(null=True)
    source = models.CharField(choices=Source, default=Source.MANUAL)
    # Not a foreign key, because scans are purged after 24 hours.
    scan_id = models.UUIDField(null=True)
    crop = models.ForeignKey(Photo, null=True, on_delete=models.SET_NULL)
    note = models.CharField(max_length=500, null=True)

    class Meta:
        indexes = (models.Index(fields=["household", "changed_at"]),)
        constraints = (
            models.CheckConstraint(
                name="ingredient_quantity_positive", condition=models.Q(quantity__gt=0)
            ),
        )
