"""Disposable databases on the PostgreSQL server that DATABASE_URL names."""

import os
from contextlib import contextmanager
from pathlib import Path
from uuid import uuid4

import psycopg
from alembic.config import Config
from psycopg.sql import SQL, Identifier
from sqlalchemy import make_url
from sqlmodel import func, select

ADMIN_URL = os.environ.get("DATABASE_URL", "postgresql://postgres:postgres@localhost:5432/postgres")
SERVER_DIRECTORY = Path(__file__).parents[2]


def run_admin_statement(statement, parameters=None):
    with psycopg.connect(ADMIN_URL, autocommit=True, connect_timeout=5) as connection:
        connection.execute(statement, parameters)


@contextmanager
def create_database(template_url=None):
    """Yield the URL of a new database, empty or cloned from `template_url`, then drop it."""
    name = f"sidestand_test_{uuid4().hex}"
    template_name = make_url(template_url).database if template_url else "template0"
    run_admin_statement(
        SQL("CREATE DATABASE {} TEMPLATE {} ENCODING 'UTF8'").format(
            Identifier(name), Identifier(template_name)
        )
    )
    try:
        yield make_url(ADMIN_URL).set(database=name).render_as_string(hide_password=False)
    finally:
        run_admin_statement(SQL("DROP DATABASE {} WITH (FORCE)").format(Identifier(name)))


def drop_connections(database_url):
    """Terminate every connection to the test database `database_url`, as a restart would."""
    run_admin_statement(
        "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = %s",
        [make_url(database_url).database],
    )


def build_alembic_config(database_url):
    return Config(SERVER_DIRECTORY / "alembic.ini", attributes={"database_url": database_url})


def count_rows(database, model):
    return database.exec(select(func.count()).select_from(model)).one()
