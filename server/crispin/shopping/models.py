from decimal import Decimal

from django.db import models

from crispin.catalog.choices import Category, Unit
from crispin.households.models import SyncedRow

IS_ACTIVE_SHOPPING_ITEM = models.Q(deleted=False)


class ShoppingItem(SyncedRow):
    name = models.CharField(max_length=60)
    food_id = models.CharField(max_length=60, null=True)
    category = models.CharField(choices=Category, default=Category.OTHER)
    quantity = models.DecimalField(max_digits=9, decimal_places=3, default=Decimal("1.000"))
    unit = models.CharField(choices=Unit, default=Unit.PIECES)
    checked = models.BooleanField(default=False)
    note = models.CharField(max_length=500, null=True)

    class Meta:
        indexes = (
            models.Index(name="shopping_item_changes", fields=["household", "changed_at"]),
            models.Index(
                name="shopping_item_active",
                fields=["household", "changed_at"],
                condition=IS_ACTIVE_SHOPPING_ITEM,
            ),
        )
        constraints = (
            models.CheckConstraint(
                name="shopping_item_quantity_positive", condition=models.Q(quantity__gt=0)
            ),
        )
