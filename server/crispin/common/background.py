import logging
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor

from django.db import transaction

from crispin.common.database import release_connection

logger = logging.getLogger(__name__)

# One thread, so that tasks reach the broker in the order of their commits.
executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="background")


def run_in_background(operation: Callable[[], object]) -> None:
    """Run `operation` on another thread after the commit, so that no request waits for Redis."""
    transaction.on_commit(lambda: executor.submit(_run_operation, operation))


def _run_operation(operation: Callable[[], object]) -> None:
    try:
        operation()
    except Exception:
        logger.exception("A background operation failed.")
    finally:
        release_connection()
