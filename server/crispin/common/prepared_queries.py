"""For the few queries of every request or sync, which take longer to build and plan than to run."""

from functools import cached_property
from itertools import islice
from typing import Any, cast

from django.db import connection
from django.db.models import Expression, Model, QuerySet

from crispin.common.postgresql.base import DatabaseWrapper


class Parameter(Expression):
    """Stands for the argument `name` of `PreparedQuery.fetch_rows`."""

    # `%%` becomes `%` when the constants of the query are inlined.
    template = "%%({name})s"

    def __init__(self, name: str) -> None:
        super().__init__()
        self.name = name

    def as_sql(self, compiler: Any, connection: Any) -> tuple[str, list[Any]]:
        return self.template.format(name=self.name), []


class ListParameter(Parameter):
    """Stands for a non-empty list in an `__in` lookup."""

    template = "SELECT unnest(%%({name})s)"


class PreparedQuery:
    """Django compiles `queryset` once per process, and PostgreSQL plans it once per connection."""

    def __init__(self, queryset: QuerySet[Any, Any]) -> None:
        self.queryset = queryset

    def fetch_rows(self, **arguments: Any) -> list[tuple[Any, ...]]:
        """Return the rows as psycopg decodes them, without a field's `from_db_value`."""
        with cast(DatabaseWrapper, connection).open_preparing_cursor() as cursor:
            cursor.execute(self._sql, arguments)
            return list(cursor.fetchall())

    @cached_property
    def _sql(self) -> str:
        """Constants are inlined, because a plan cannot match a parameter to a partial index."""
        sql, constants = self.queryset.query.clone().sql_with_params()
        return str(connection.ops.compose_sql(sql, constants))  # type: ignore[attr-defined]


def build_instances(row: tuple[Any, ...], *models: type[Model]) -> list[Any]:
    """Split a row of `select_related` into an instance of each of `models`, in order."""
    values = iter(row)
    instances = []
    for model in models:
        names = [field.attname for field in model._meta.fields]
        instances.append(model.from_db(connection.alias, names, list(islice(values, len(names)))))
    return instances
