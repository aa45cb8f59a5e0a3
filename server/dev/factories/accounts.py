from factory.declarations import Sequence, SubFactory
from factory.django import DjangoModelFactory

from crispin.accounts.models import User
from crispin.households.models import Household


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
