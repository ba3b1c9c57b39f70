from concurrent.futures import ThreadPoolExecutor
from contextlib import ExitStack

import psycopg
import pytest

from sidestand.clock import get_system_time
from tests.account.conftest import smtp_server  # noqa: F401
from tests.faults.database_control import DatabaseControl
from tests.faults.ingest import bind_devices
from tests.faults.server_process import ServerProcess
from tests.support.clients import sign_up


@pytest.fixture
def clock(clock):
    """Starts at the time of the server processes, which would find an older session expired."""
    clock.now = get_system_time()
    return clock


@pytest.fixture
def database_control(database_url):
    with psycopg.connect(database_url, autocommit=True) as connection:
        yield DatabaseControl(connection)


@pytest.fixture
def executor():
    """Runs the requests that a test leaves in progress."""
    executor = ThreadPoolExecutor(8)
    yield executor
    executor.shutdown(wait=False, cancel_futures=True)


@pytest.fixture
def start_servers(database_url, command_receiver, tmp_path):
    """Start `server_count` processes on the test's database, and return them once they listen."""
    with ExitStack() as stack:

        def start(server_count=1, **variables):
            arguments = (database_url, command_receiver.url, tmp_path)
            servers = [
                stack.enter_context(ServerProcess(*arguments, **variables))
                for _ in range(server_count)
            ]
            return [server.wait_until_started() for server in servers]

        yield start


@pytest.fixture
def server_count():
    return 1


@pytest.fixture
def servers(start_servers, server_count):
    return start_servers(server_count)


@pytest.fixture
def server(servers):
    return servers[0]


@pytest.fixture
def fleet_owner(server):
    """An account on `server` with the devices IMEIS and a phone registered for push."""
    rider = sign_up(server.client, "rider@example.com")
    bind_devices(rider, server.platform)
    return rider
