from typing import Any
from urllib.parse import urlsplit

import psycopg
from django.conf import settings
from django.core.management import BaseCommand, CommandError, CommandParser, call_command
from django.db import connection
from psycopg import sql

from crispin.accounts.models import User
from crispin.common.health import is_redis_reachable
from dev.seed import seed_database


class Command(BaseCommand):
    help = "Check that PostgreSQL and Redis are reachable, then create and migrate the database."
    requires_system_checks = ()

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("--reset", action="store_true", help="Drop the database first.")
        parser.add_argument("--seed", action="store_true", help="Seed it if it has no accounts.")

    def handle(self, *args: Any, **options: Any) -> None:
        if not is_redis_reachable():
            address = urlsplit(settings.REDIS_URL).netloc.rpartition("@")[2]
            raise CommandError(f"Redis is unreachable at {address}. Start it, or set REDIS_URL.")
        _create_database(drop_existing=options["reset"])
        call_command("migrate", verbosity=0)
        if options["seed"] and not User.objects.exists():
            seed_database()


def _create_database(*, drop_existing: bool) -> None:
    name = connection.settings_dict["NAME"]
    identifier = sql.Identifier(name)
    with _connect_to_maintenance_database() as server:
        if drop_existing:
            server.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(identifier))
        if not server.execute("SELECT FROM pg_database WHERE datname = %s", [name]).rowcount:
            server.execute(sql.SQL("CREATE DATABASE {}").format(identifier))


def _connect_to_maintenance_database() -> psycopg.Connection[Any]:
    parameters = {**connection.get_connection_params(), "dbname": "postgres"}
    try:
        return psycopg.connect(**parameters, autocommit=True, connect_timeout=3)
    except psycopg.OperationalError as error:
        address = f"{parameters.get('host', 'localhost')}:{parameters.get('port', 5432)}"
        reason = str(error).splitlines()[0].rpartition("failed: ")[2]
        raise CommandError(
            f"PostgreSQL is unreachable at {address} ({reason}). Start it, or set DATABASE_URL."
        ) from error
