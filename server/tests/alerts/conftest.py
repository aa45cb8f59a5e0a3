import pytest

from crispin.alerts.tasks import send_due_alerts
from dev.factories.push import DeviceFactory
from dev.outbox import list_messages


@pytest.fixture(autouse=True)
def start_at_alert_hour(time_machine):
    time_machine.move_to("2027-03-09T09:00Z")


@pytest.fixture
def run_job_at(time_machine):
    def run_job(*timestamps):
        for timestamp in timestamps:
            time_machine.move_to(timestamp)
            send_due_alerts()

    return run_job


@pytest.fixture
def device(user):
    return DeviceFactory(user=user)


@pytest.fixture
def list_pushes(device):
    return lambda: list_messages(device.token)
