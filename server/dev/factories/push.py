from factory.declarations import LazyAttribute, Sequence, SubFactory
from factory.django import DjangoModelFactory

from crispin.accounts.models import DeviceSession
from crispin.push.models import Device, Platform
from dev.factories.accounts import UserFactory


class DeviceFactory(DjangoModelFactory[Device]):
    class Meta:
        model = Device

    class Params:
        user = SubFactory(UserFactory)

    session = LazyAttribute(lambda device: DeviceSession.objects.create(user=device.user))
    token = Sequence(lambda index: f"{index:064x}")
    platform = Platform.IOS
