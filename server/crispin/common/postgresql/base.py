from typing import Any, cast

import psycopg
from django.db.backends.postgresql import base
from django.db.backends.utils import CursorWrapper
from psycopg_pool import ConnectionPool


class DatabaseWrapper(base.DatabaseWrapper):
    pool: ConnectionPool

    def get_new_connection(self, conn_params: dict[str, Any]) -> Any:
        """Replace all the dead connections in the pool as soon as one is found.

        With CONN_HEALTH_CHECKS, the pool sleeps 1, 2, 4 and 8 s after each dead connection
        instead, so the first requests after a restart of PostgreSQL time out.
        """
        connection = super().get_new_connection(conn_params)
        try:
            ConnectionPool.check_connection(connection)
        except psycopg.OperationalError:
            self.pool.putconn(connection)
            self.pool.check()
            return super().get_new_connection(conn_params)
        return connection

    def open_preparing_cursor(self) -> CursorWrapper:
        """Django's own cursors bind parameters in the client, so they never prepare a statement."""
        self.ensure_connection()
        cursor = psycopg.Cursor(self.connection)
        # Binary results use psycopg's C loaders. Django replaces some text loaders in Python.
        cursor.format = psycopg.pq.Format.BINARY
        wrap_cursor: Any = self.make_debug_cursor if self.queries_logged else self.make_cursor
        return cast(CursorWrapper, wrap_cursor(cursor))
