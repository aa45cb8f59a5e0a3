from collections.abc import Mapping
from datetime import datetime
from typing import Any, ClassVar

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


IS_ACTIVE_INGREDIENT = models.Q(status=IngredientStatus.ACTIVE, deleted=False)
IS_PAST_INGREDIENT = models.Q(
    status__in=[IngredientStatus.USED, IngredientStatus.SHARED, IngredientStatus.DISCARDED],
    deleted=False,
)


class Ingredient(SyncedRow):
    FIELD_GROUPS: ClassVar[Mapping[str, str]] = {
        **SyncedRow.FIELD_GROUPS,
        **dict.fromkeys(["date_kind", "date_value", "date_estimated", "printed_date"], "date"),
        **dict.fromkeys(["status_changed_at", "recipe_title"], "status"),
    }

    name = models.CharField(max_length=60)
    food_id = models.CharField(max_length=60, null=True)
    brand = models.CharField(max_length=60, null=True)
    barcode = models.CharField(max_length=14, null=True)
    category = models.CharField(choices=Category)
    quantity = models.DecimalField(max_digits=9, decimal_places=3)
    unit = models.CharField(choices=Unit)
    # The amount that was added, before any was used. Null once the amount is edited in the form.
    initial_quantity = models.DecimalField(max_digits=9, decimal_places=3, null=True)
    initial_unit = models.CharField(choices=Unit, null=True)
    storage = models.CharField(choices=Storage)
    # Where the food was put when it was added, before any freezing or thawing.
    initial_storage = models.CharField(choices=Storage, null=True)
    purchased_on = models.DateField()
    opened_on = models.DateField(null=True)
    date_kind = models.CharField(choices=DateKind)
    date_value = models.DateField(null=True)
    date_estimated = models.BooleanField(default=False)
    # The date on the pack, kept when the user replaces `date_value` with an estimate.
    printed_date = models.DateField(null=True)
    status = models.CharField(choices=IngredientStatus, default=IngredientStatus.ACTIVE)
    # Null exactly while the status is active.
    status_changed_at = models.DateTimeField(null=True)
    # The dish that used it up. Not a foreign key, because unsaved recipes are purged.
    recipe_title = models.CharField(max_length=80, null=True)
    source = models.CharField(choices=Source, default=Source.MANUAL)
    # Not a foreign key, because scans are purged after 24 hours.
    scan_id = models.UUIDField(null=True)
    crop = models.ForeignKey(Photo, null=True, on_delete=models.SET_NULL)
    note = models.CharField(max_length=500, null=True)

    class Meta:
        indexes = (
            models.Index(name="ingredient_changes", fields=["household", "changed_at"]),
            models.Index(
                name="ingredient_active",
                fields=["household", "changed_at"],
                condition=IS_ACTIVE_INGREDIENT,
            ),
            models.Index(
                name="ingredient_history",
                fields=["household", "-status_changed_at", "-id"],
                condition=IS_PAST_INGREDIENT,
            ),
            models.Index(
                name="ingredient_by_status",
                fields=["household", "status", "-status_changed_at", "-id"],
                condition=models.Q(deleted=False),
            ),
        )
        constraints = (
            models.CheckConstraint(
                name="ingredient_quantity_positive", condition=models.Q(quantity__gt=0)
            ),
            models.CheckConstraint(
                name="ingredient_status_change_dated",
                condition=models.Q(status=IngredientStatus.ACTIVE)
                | models.Q(status_changed_at__isnull=False),
            ),
        )

    @classmethod
    def add_derived_values(cls, values: dict[str, Any], timestamp: datetime) -> dict[str, Any]:
        """Write the status group only with `status`, dated no later than `timestamp`."""
        values = dict(values)
        changed_at = min(values.pop("status_changed_at", None) or timestamp, timestamp)
        recipe_title = values.pop("recipe_title", None)
        if "status" in values:
            is_active = values["status"] == IngredientStatus.ACTIVE
            is_used = values["status"] == IngredientStatus.USED
            values["status_changed_at"] = None if is_active else changed_at
            values["recipe_title"] = recipe_title if is_used else None
        return values
