"""Upgrades a database that holds the seed data in the initial schema."""

import pytest
from django.apps import apps
from django.core.management import call_command
from django.db import connection
from django.db.migrations.executor import MigrationExecutor

from dev.seed import seed_database


def migrate_to_initial_schema():
    """Return the models as that schema defines them."""
    executor = MigrationExecutor(connection)
    migrations = sorted(executor.loader.disk_migrations.items())
    targets = dict(key for key, migration in migrations if migration.initial)
    executor.migrate(list(targets.items()))
    return executor.loader.project_state(list(targets.items())).apps.get_models()


def list_columns(model):
    return {field.attname for field in model._meta.fields}


def read_rows(model, columns):
    return list(model.objects.order_by("pk").values(*columns))


@pytest.mark.django_db(transaction=True)
def test_upgrade_preserves_every_row():
    seed_database()
    expected_tables = []
    try:
        for initial_model in migrate_to_initial_schema():
            model = apps.get_model(initial_model._meta.label)
            columns = list_columns(initial_model) & list_columns(model)
            expected_tables.append((model, columns, read_rows(initial_model, columns)))
    finally:
        call_command("migrate", verbosity=0)

    assert any(expected_rows for _, _, expected_rows in expected_tables)
    for model, columns, expected_rows in expected_tables:
        assert read_rows(model, columns) == expected_rows
