"""Keeps personal data out of the logs, including the messages of libraries."""

import logging
import re
import traceback
from typing import Any

EMAIL_ADDRESS = r"(?<![\w.+-])[\w.+-]+@[\w-]+\.[\w.-]+"
IPV4_ADDRESS = r"\b\d{1,3}(\.\d{1,3}){3}\b"
IPV6_ADDRESS = r"(?<![\w:])(([\da-f]{1,4}:){7}[\da-f]{1,4}|[\da-f:]{0,37}::[\da-f:]{1,37})"
JSON_WEB_TOKEN = r"\beyJ[\w.-]+"
PERSONAL_DATA_PATTERN = re.compile(
    "|".join([EMAIL_ADDRESS, IPV4_ADDRESS, f"{IPV6_ADDRESS}(?![\\w.])", JSON_WEB_TOKEN])
)


class RedactingFormatter(logging.Formatter):
    """Masks addresses and tokens, and logs an unexpected exception by its type and stack alone.

    The text of an exception can quote any input: PostgreSQL, for one, prints the failing row.
    """

    def formatMessage(self, record: logging.LogRecord) -> str:  # noqa: N802
        # Celery and Daphne repeat the exception in their message.
        if record.exc_info and (error := record.exc_info[1]):
            for text in filter(None, (repr(error), str(error))):
                record.message = record.message.replace(text, type(error).__name__)
        record.message = PERSONAL_DATA_PATTERN.sub("[redacted]", record.message)
        return super().formatMessage(record)

    def formatException(self, ei: Any) -> str:  # noqa: N802
        return "\n".join(
            "Traceback (most recent call last):\n"
            + "".join(traceback.format_tb(error.__traceback__))
            + f"{type(error).__module__}.{type(error).__qualname__}"
            for error in reversed(_list_exception_chain(ei[1]))
        )


def _list_exception_chain(error: BaseException | None) -> list[BaseException]:
    chain: list[BaseException] = []
    while error is not None and error not in chain:
        chain.append(error)
        error = error.__cause__ or error.__context__
    return chain
