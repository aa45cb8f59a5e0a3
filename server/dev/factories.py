"""Model factories that tests and benchmarks share."""

from datetime import timedelta
from decimal import Decimal

from factory.declarations import LazyAttribute, SelfAttribute, Sequence, SubFactory
from factory.django import DjangoModelFactory

from crispin.accounts.models import User
from crispin.catalog.choices import Category, DateKind, Storage, Unit
from crispin.households.models import Household
from crispin.inventory.models import Ingredient


class HouseholdFactory(DjangoModelFactory[Household]):
    class Meta:
        model = Household


class UserFactory(DjangoModelFactory[User]):
    class Meta:
        model = User

    email = Sequence(lambda index: f"user{index}@example.com")
    household = SubFactory(HouseholdFactory)
    onboarded = True
    display_name_confirmed = True


class IngredientFactory(DjangoModelFactory[Ingredient]):
    class Meta:
        model = Ingredient

    class Params:
        days_left = 5

    owner = SubFactory(UserFactory)
    household = SelfAttribute("owner.household")
    changed_at = SelfAttribute("household.changed_at")
    name = "Milk"
    category = Category.DAIRY
    quantity = Decimal(1)
    unit = Unit.LITRES
    storage = Storage.FRIDGE
    purchased_on = LazyAttribute(lambda row: row.owner.get_local_date())
    date_kind = DateKind.USE_BY
    date_value = LazyAttribute(lambda row: row.owner.get_local_date() + timedelta(row.days_left))
