"""Reads all that Daphne and the worker print with LOG_LEVEL=DEBUG."""

import re
from contextlib import contextmanager
from uuid import uuid4

from crispin.alerts.tasks import send_due_alerts
from dev.processes import LOOPBACK_ADDRESS, wait_until
from tests.faults.accounts import Account
from tests.faults.jobs import add_due_food, queue_job, wait_for_task

PRIVATE_TEXT = "rambutan"


@contextmanager
def reject_new_rows(postgres, table_name):
    """Each insert then raises an exception whose text quotes the row."""
    postgres.execute(f"ALTER TABLE {table_name} ADD CONSTRAINT rejection CHECK (false) NOT VALID")
    try:
        yield
    finally:
        postgres.execute(f"ALTER TABLE {table_name} DROP CONSTRAINT rejection")


def test_sign_in_logs_no_credentials_or_addresses(account, api, directory):
    account.post("/auth/code", email=account.email)
    [message_path] = (directory / "mail").iterdir()
    code = re.search(r"Subject: .*(\d{6})", message_path.read_text())[1]

    credentials = account.post("/auth/verify", email=account.email, code=code)
    account.client.post("/auth/verify", json={"email": account.email, "code": code})

    log = api.read_log()
    values = [
        code,
        account.email,
        account.access_token,
        credentials["refreshToken"],
        LOOPBACK_ADDRESS,
    ]
    assert "/auth/verify" in log
    assert [value for value in values if value in log] == []


def test_push_logs_no_message_text_or_token(account, api, worker):
    receiver = Account(api)

    account.create(account.open_chat(receiver), body=PRIVATE_TEXT)
    wait_until(lambda: PRIVATE_TEXT in receiver.list_push_bodies())

    log = api.read_log() + worker.read_log()
    assert "send_push" in log
    assert [value for value in (PRIVATE_TEXT, receiver.push_token) if value in log] == []


def test_exception_in_a_request_is_logged_without_its_text(account, api, postgres):
    chat_path = account.open_chat(Account(api))

    with reject_new_rows(postgres, "chat_chatmessage"):
        account.client.post(chat_path, json={"id": str(uuid4()), "body": PRIVATE_TEXT})

    assert "CheckViolation" in api.read_log()
    assert PRIVATE_TEXT not in api.read_log()


def test_exception_in_a_task_is_logged_without_its_text(account, postgres, redis, worker):
    add_due_food(account, name=PRIVATE_TEXT)

    with reject_new_rows(postgres, "alerts_digest"):
        wait_for_task(worker, queue_job(redis, send_due_alerts), outcome="raised unexpected")

    assert PRIVATE_TEXT not in worker.read_log().lower()
