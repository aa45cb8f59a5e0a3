from typing import Any

import psycopg
from django.db.backends.postgresql import base
from psycopg_pool import ConnectionPool


class DatabaseWrapper(base.DatabaseWrapper):
    """Replaces all the dead connections in the pool as soon as it finds one.

    With CONN_HEALTH_CHECKS, the pool sleeps 1, 2, 4 and 8 s after each dead connection instead, so
    the first requests after a restart of PostgreSQL time out.
    """

    pool: ConnectionPool

    def get_new_connection(self, conn_params: dict[str, Any]) -> Any:
        connection = super().get_new_connection(conn_params)
        try:
            ConnectionPool.check_connection(connection)
        except psycopg.OperationalError:
            self.pool.putconn(connection)
            self.pool.check()
            return super().get_new_connection(conn_params)
        return connection
