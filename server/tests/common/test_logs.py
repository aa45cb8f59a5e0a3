import logging

import pytest

from crispin.common.logs import RedactingFormatter


def format_record(message, error=None):
    exc_info = error and (type(error), error, None)
    return RedactingFormatter().format(
        logging.makeLogRecord({"msg": message, "exc_info": exc_info})
    )


@pytest.mark.parametrize(
    "value", ["alex+food@example.com", "192.0.2.7", "2001:db8::7", "::1", "eyJhbGci.eyJzaWQi.c2ln"]
)
def test_addresses_and_tokens_are_masked(value):
    assert format_record(f"client=['{value}', 50123]") == "client=['[redacted]', 50123]"


def test_times_and_ids_are_kept():
    message = "Scan 0b6e1c0e-5d5c-4b1e-9c53-2f0f6f1d7a11 failed at 12:30:05."

    assert format_record(message) == message


def test_chained_exceptions_are_logged_by_type_alone():
    error = RuntimeError("private text")
    error.__cause__ = KeyError("private key")

    log = format_record(f"Exception inside application: {error}", error)

    assert "KeyError" in log
    assert "private" not in log
