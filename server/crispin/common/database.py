from django.db import connection


def release_connection() -> None:
    """Return this thread's connection to the pool. The next query takes one again.

    Call this before waiting for another service, so that its outage cannot exhaust the pool.
    """
    if not connection.in_atomic_block:
        connection.close()
