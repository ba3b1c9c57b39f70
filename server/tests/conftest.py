from contextlib import ExitStack

import psycopg
import pytest
from alembic import command
from fastapi.testclient import TestClient
from passlib.context import CryptContext
from sqlalchemy import NullPool, make_url
from sqlmodel import Session, create_engine

from sidestand import jobs
from sidestand.config import Settings
from sidestand.database import create_database_engine, create_session_factory
from sidestand.main import create_app
from sidestand.services import password_hashing
from tests.support import databases
from tests.support.clients import IMEI, PLATFORM_API_KEY, Platform, sign_up
from tests.support.clock import FakeClock
from tests.support.command_receiver import CommandReceiver


def pytest_sessionstart():
    try:
        databases.run_admin_statement("SELECT 1")
    except psycopg.OperationalError:
        address = make_url(databases.ADMIN_URL)
        pytest.exit(f"Cannot connect to {address}: start PostgreSQL or set DATABASE_URL.", 1)


@pytest.fixture(scope="session")
def anyio_backend():
    return "asyncio"


@pytest.fixture(autouse=True)
def use_cheap_hashes(monkeypatch):
    """Argon2 at its production cost would take most of the suite's time."""
    context = CryptContext(schemes=["argon2"], argon2__memory_cost=64, argon2__rounds=1)
    monkeypatch.setattr(password_hashing, "CRYPT_CONTEXT", context)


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


@pytest.fixture
def command_receiver():
    with CommandReceiver() as receiver:
        yield receiver


@pytest.fixture
def settings_overrides():
    """Redefine or parametrize this fixture to change the server's settings."""
    return {}


@pytest.fixture
def settings(database_url, command_receiver, tmp_path, settings_overrides):
    values = {name: field.default for name, field in Settings.model_fields.items()} | {
        "database_url": database_url,
        "jwt_secret": "test-jwt-secret-0123456789abcdefghij",
        "platform_api_key": PLATFORM_API_KEY,
        "tracker_platform_url": command_receiver.url,
        "upload_directory": tmp_path / "uploads",
    }
    # Every field is passed, so that the developer's environment cannot change a test.
    return Settings(**values | settings_overrides)


@pytest.fixture
def start_worker(settings, clock):
    """Start another worker on the test's database and return its client. No job runs by itself."""
    with ExitStack() as workers:

        def start(client_ip="192.0.2.1", schedule=None):
            app = create_app(settings, clock, schedule or {})
            return workers.enter_context(TestClient(app, client=(client_ip, 50_000)))

        yield start


@pytest.fixture
def client(start_worker):
    return start_worker()


@pytest.fixture
def run_job(client):
    """Run one job of `sidestand.jobs` to completion, by default on the first worker."""

    def run(job, worker=client):
        worker.portal.call(jobs.run_job, job, worker.app.state.context)

    return run


@pytest.fixture
def platform(client, clock):
    return Platform(client, clock)


@pytest.fixture
def rider(client):
    """A signed-in account without devices."""
    return sign_up(client, "rider@example.com")


@pytest.fixture
def other_rider(client):
    return sign_up(client, "other@example.com")


@pytest.fixture
def owner(rider, platform):
    """`rider`, with the tracker IMEI bound and a phone registered for push."""
    platform.provision_tracker(IMEI)
    rider.bind_device(IMEI).raise_for_status()
    rider.register_push()
    return rider
