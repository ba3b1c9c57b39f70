from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import inspect, text
from sqlmodel import SQLModel

from tests.support.databases import build_alembic_config


def test_migrations_match_the_models(database):
    context = MigrationContext.configure(database.connection())

    assert compare_metadata(context, SQLModel.metadata) == []


def test_migrations_can_be_reverted(database_url, database):
    command.downgrade(build_alembic_config(database_url), "base")

    assert inspect(database.connection()).get_table_names() == ["alembic_version"]


def test_positions_key_covers_the_columns_of_a_track(database):
    definition = database.scalar(text("SELECT pg_get_indexdef('positions_pkey'::regclass)"))

    assert "INCLUDE (lat, lng, speed_kmh, acc_on)" in definition
