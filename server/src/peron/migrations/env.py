"""Alembic environment, for `peron migrate` and for the `alembic` command."""

import importlib
import importlib.util
import pkgutil

from alembic import context
from sqlalchemy import NullPool, create_engine

import peron
from peron.database import Base, build_driver_url
from peron.settings import DatabaseSettings, load_settings


def import_models() -> None:
    """Register the tables of every `peron.<package>.models` module in `Base.metadata`."""
    for package in pkgutil.iter_modules(peron.__path__, "peron."):
        if package.ispkg and importlib.util.find_spec(f"{package.name}.models"):
            importlib.import_module(f"{package.name}.models")


import_models()
database_url = (
    context.config.attributes.get("database_url") or load_settings(DatabaseSettings).database_url
)
with create_engine(build_driver_url(database_url), poolclass=NullPool).connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()
