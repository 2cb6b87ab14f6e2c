"""Alembic migrations. They are inside the package so that an installed wheel can migrate."""

from alembic import command
from alembic.config import Config
from alembic.runtime.migration import MigrationContext
from alembic.script import ScriptDirectory
from sqlalchemy import NullPool, create_engine

from peron.database import CONNECTION_PARAMETERS, build_driver_url


def build_alembic_config(database_url: str) -> Config:
    config = Config(attributes={"database_url": database_url})
    config.set_main_option("script_location", "peron:migrations")
    return config


def migrate_database(database_url: str) -> None:
    command.upgrade(build_alembic_config(database_url), "head")


def has_pending_migrations(database_url: str) -> bool:
    """Return False also for a revision of a later release, so that a rollback can start."""
    engine = create_engine(
        build_driver_url(database_url), poolclass=NullPool, connect_args=CONNECTION_PARAMETERS
    )
    with engine.connect() as connection:
        revision = MigrationContext.configure(connection).get_current_revision()
    scripts = ScriptDirectory.from_config(build_alembic_config(database_url)).walk_revisions()
    return any(script.down_revision == revision for script in scripts)
