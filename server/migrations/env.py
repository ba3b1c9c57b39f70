"""Runs the migrations against DATABASE_URL, or against the `database_url` attribute."""

import importlib
import pkgutil

from alembic import context
from sqlalchemy import NullPool, create_engine
from sqlmodel import SQLModel

from sidestand import models
from sidestand.config import DatabaseSettings

# Importing a module registers its tables, which `alembic check` compares with the database.
for module in pkgutil.iter_modules(models.__path__, prefix=f"{models.__name__}."):
    importlib.import_module(module.name)

database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url

with create_engine(database_url, poolclass=NullPool).connect() as connection:
    context.configure(connection=connection, target_metadata=SQLModel.metadata)
    with context.begin_transaction():
        context.run_migrations()
