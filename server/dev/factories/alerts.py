from datetime import date, timedelta

from django.utils import timezone
from factory.declarations import LazyFunction, SelfAttribute, Sequence, SubFactory
from factory.django import DjangoModelFactory

from crispin.alerts.models import Digest
from dev.factories.accounts import UserFactory


class DigestFactory(DjangoModelFactory[Digest]):
    class Meta:
        model = Digest

    owner = SubFactory(UserFactory)
    local_date = Sequence(lambda index: date(2020, 1, 1) + timedelta(days=index))
    butler_id = SelfAttribute("owner.butler_id")
    headline = "1 item expiring soon"
    body = "The milk today, if I may."
    ingredient_ids = LazyFunction(list)
    push_expires_at = LazyFunction(timezone.now)
