import re

import pytest
from aiosmtpd.controller import Controller
from aiosmtpd.handlers import Message

from dev.processes import LOOPBACK_ADDRESS, find_free_port
from tests.clients import get_error

EMAIL = "alex@example.com"


class RecordingHandler(Message):
    def __init__(self):
        super().__init__()
        self.messages = []

    async def handle_RCPT(self, server, session, envelope, address, options):  # noqa: N802
        if address != EMAIL:
            return "550 No such user"
        envelope.rcpt_tos.append(address)
        return "250 OK"

    def handle_message(self, message):
        self.messages.append(message)


@pytest.fixture(autouse=True)
def use_smtp_backend(settings):
    settings.EMAIL_BACKEND = "django.core.mail.backends.smtp.EmailBackend"
    settings.EMAIL_HOST = LOOPBACK_ADDRESS
    settings.EMAIL_PORT = find_free_port()
    settings.EMAIL_USE_TLS = False


@pytest.fixture
def smtp_messages(settings):
    handler = RecordingHandler()
    controller = Controller(handler, hostname=LOOPBACK_ADDRESS, port=settings.EMAIL_PORT)
    controller.start()
    yield handler.messages
    controller.stop()


def test_code_received_over_smtp_signs_in(anonymous_client, smtp_messages):
    anonymous_client.post("/auth/code", {"email": EMAIL})
    [message] = smtp_messages
    code = re.search(r"\d{6}", message.get_payload()).group()

    response = anonymous_client.post("/auth/verify", {"email": message["To"], "code": code})

    assert response.json()["profile"]["email"] == EMAIL


def test_unreachable_smtp_server_is_reported(anonymous_client):
    response = anonymous_client.post("/auth/code", {"email": EMAIL})

    assert get_error(response) == (503, "email_unavailable")


def test_smtp_failure_does_not_count_toward_the_rate_limit(anonymous_client, settings):
    settings.EMAIL_CODES_PER_ADDRESS_PER_HOUR = 1
    anonymous_client.post("/auth/code", {"email": EMAIL})

    assert anonymous_client.post("/auth/code", {"email": EMAIL}).status_code == 503


@pytest.mark.parametrize("email", ["unknown@example.com", "alex@\ufffd.example"])
def test_undeliverable_address_is_a_field_error(anonymous_client, smtp_messages, email):
    response = anonymous_client.post("/auth/code", {"email": email})

    assert response.json()["fields"] == {"email": "invalid"}
