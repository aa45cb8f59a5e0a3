from factory.declarations import SelfAttribute, SubFactory
from factory.django import DjangoModelFactory

from crispin.catalog.choices import Category
from crispin.shopping.models import ShoppingItem
from dev.factories.accounts import UserFactory
from dev.factories.inventory import UNIQUE_CHANGED_AT


class ShoppingItemFactory(DjangoModelFactory[ShoppingItem]):
    class Meta:
        model = ShoppingItem

    owner = SubFactory(UserFactory)
    household = SelfAttribute("owner.household")
    changed_at = UNIQUE_CHANGED_AT
    name = "Lemons"
    category = Category.PRODUCE
