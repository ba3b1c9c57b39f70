import psycopg
import pytest
from alembic import command
from sqlalchemy import NullPool, make_url
from sqlmodel import Session, create_engine

from sidestand.database import create_database_engine, create_session_factory
from tests.support import databases
from tests.support.clock import FakeClock


def pytest_sessionstart():
    try:
        databases.run_admin_statement("SELECT 1")
    except psycopg.OperationalError:
        address = make_url(databases.ADMIN_URL)
        pytest.exit(f"Cannot connect to {address}: start PostgreSQL or set DATABASE_URL.", 1)


@pytest.fixture(scope="session")
def anyio_backend():
    return "asyncio"


@pytest.fixture(scope="session")
def template_database_url():
    with databases.create_database() as url:
        command.upgrade(databases.build_alembic_config(url), "head")
        yield url


@pytest.fixture
def database_url(template_database_url):
    """A migrated database that belongs to this test alone."""
    with databases.create_database(template_database_url) as url:
        yield url


@pytest.fixture
def database(database_url):
    """A synchronous autocommit session, for arranging and inspecting rows."""
    engine = create_engine(database_url, poolclass=NullPool, isolation_level="AUTOCOMMIT")
    with Session(engine) as session:
        yield session


@pytest.fixture
async def session(database_url):
    """An asynchronous session, for calling a service from a test marked `anyio`."""
    engine = create_database_engine(database_url)
    async with create_session_factory(engine)() as session:
        yield session
    await engine.dispose()


@pytest.fixture
def clock():
    return FakeClock()
