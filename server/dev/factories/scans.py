import uuid

from factory.declarations import LazyAttribute, LazyFunction, SubFactory
from factory.django import DjangoModelFactory
from PIL import Image

from crispin.media.services import store_photo
from crispin.scans.models import ScanJob
from dev.factories.accounts import UserFactory


class ScanJobFactory(DjangoModelFactory[ScanJob]):
    class Meta:
        model = ScanJob

    id = LazyFunction(uuid.uuid4)
    owner = SubFactory(UserFactory)
    photo = LazyAttribute(
        lambda scan: store_photo(owner_id=scan.owner.id, image=Image.linear_gradient("L"))
    )
    local_date = LazyAttribute(lambda scan: scan.owner.get_local_date())
