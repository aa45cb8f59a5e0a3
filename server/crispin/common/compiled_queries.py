"""For the few queries of every request or sync, which take longer to compile than to run."""

from functools import cached_property
from itertools import islice
from typing import Any

from django.db import connection
from django.db.models import Expression, Model, QuerySet
from psycopg.types.datetime import TimestamptzLoader


class Parameter(Expression):
    """Stands for the argument `name` of `CompiledQuery.fetch_rows`."""

    def __init__(self, name: str) -> None:
        super().__init__()
        self.name = name

    def as_sql(self, compiler: Any, connection: Any) -> tuple[str, list[Any]]:
        return "%s", [self]


class CompiledQuery:
    """Compiles `queryset` once. It skips `from_db_value`, so it must select no JSONField."""

    def __init__(self, queryset: QuerySet[Any, Any]) -> None:
        self.queryset = queryset

    def fetch_rows(self, **arguments: Any) -> list[tuple[Any, ...]]:
        sql, parameters = self._statement
        values = [
            arguments[value.name] if isinstance(value, Parameter) else value for value in parameters
        ]
        with connection.cursor() as cursor:
            # Django replaces psycopg's C loader with a Python one, which dominates a page of rows.
            cursor.adapters.register_loader("timestamptz", TimestamptzLoader)
            cursor.execute(sql, values)
            return list(cursor.fetchall())

    @cached_property
    def _statement(self) -> tuple[str, tuple[Any, ...]]:
        return self.queryset.query.clone().sql_with_params()


def build_instances(row: tuple[Any, ...], *models: type[Model]) -> list[Any]:
    """Split a row of `select_related` into an instance of each of `models`, in order."""
    values = iter(row)
    instances = []
    for model in models:
        names = [field.attname for field in model._meta.fields]
        instances.append(model.from_db(connection.alias, names, list(islice(values, len(names)))))
    return instances
