from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

from django.db import connection


def run_concurrently(*operations):
    """Start each operation at the same moment on its own connection and return the results.

    The calling test needs `django_db(transaction=True)`.
    """
    barrier = Barrier(len(operations))

    def run_operation(operation):
        barrier.wait()
        try:
            return operation()
        finally:
            connection.close()

    with ThreadPoolExecutor(len(operations)) as executor:
        return list(executor.map(run_operation, operations))
