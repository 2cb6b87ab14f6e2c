"""Creates and migrates the dev database."""

import psycopg
from psycopg import sql

from dev.settings import DevSettings
from peron.database import CONNECT_TIMEOUT_SECONDS
from peron.migrations import migrate_database


def prepare_database(settings: DevSettings, reset: bool) -> None:
    try:
        _create_database(settings, reset)
    except (psycopg.OperationalError, psycopg.errors.InsufficientPrivilege) as error:
        raise SystemExit(
            f"Cannot create the database {settings.database_name}: {error}\n\n"
            "Start PostgreSQL (`sudo service postgresql start`, `brew services start postgresql`), "
            "or set POSTGRES_URL=postgresql://user:password@host:port to a role that can create "
            "databases."
        ) from None
    migrate_database(settings.database_url)


def _create_database(settings: DevSettings, reset: bool) -> None:
    name = sql.Identifier(settings.database_name)
    with psycopg.connect(
        settings.postgres_url, autocommit=True, connect_timeout=CONNECT_TIMEOUT_SECONDS
    ) as connection:
        if reset:
            connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(name))
        existing = connection.execute(
            "SELECT 1 FROM pg_database WHERE datname = %s", [settings.database_name]
        )
        if existing.fetchone() is None:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(name))
