"""The server as an operator runs it: a uvicorn process with its real clock and schedule."""

import json
import re
import subprocess
import sys
from contextlib import contextmanager
from uuid import uuid4

import httpx2
from websockets.sync.client import connect

from sidestand.clock import get_system_time
from tests.faults.waiting import TIMEOUT_SECONDS, wait_until
from tests.support.clients import PLATFORM_API_KEY, Platform, Rider
from tests.support.databases import SERVER_DIRECTORY

JWT_SECRET = "test-jwt-secret-0123456789abcdefghij"
# The documented command. Port 0 selects a free port.
COMMAND = [sys.executable, "-m", "uvicorn", "sidestand.main:create_app", "--factory", "--port=0"]


class ServerProcess:
    """`variables` adds to the required settings. The developer's environment is not inherited."""

    def __init__(self, database_url, tracker_platform_url, working_directory, **variables):
        environment = {
            "DATABASE_URL": database_url,
            "JWT_SECRET": JWT_SECRET,
            "PLATFORM_API_KEY": PLATFORM_API_KEY,
            "TRACKER_PLATFORM_URL": tracker_platform_url,
            "UPLOAD_DIRECTORY": str(working_directory / "uploads"),
        }
        self.log_path = working_directory / f"server-{uuid4().hex}.log"
        with self.log_path.open("w") as log_file:
            self.process = subprocess.Popen(
                COMMAND,
                cwd=SERVER_DIRECTORY,
                env=environment | variables,
                stdout=log_file,
                stderr=subprocess.STDOUT,
            )
        # No keep-alive: a request could otherwise race the server's closing of an idle connection.
        limits = httpx2.Limits(max_keepalive_connections=0)
        self.client = httpx2.Client(timeout=TIMEOUT_SECONDS, limits=limits, trust_env=False)
        self.platform = Platform(self.client, get_system_time)

    def __enter__(self):
        return self

    def __exit__(self, *exception):
        self.kill()
        self.client.close()
        # pytest shows this only for a failed test.
        print(self.read_log()[-10_000:])

    def wait_until_started(self):
        self.port = int(wait_until(self.find_port, "uvicorn listens"))
        self.url = f"http://127.0.0.1:{self.port}"
        self.client.base_url = self.url
        return self

    def find_port(self):
        assert self.process.poll() is None, self.read_log()
        match = re.search(r"running on http://127\.0\.0\.1:(\d+) ", self.read_log())
        return match and match[1]

    def kill(self):
        self.process.kill()
        self.process.wait()

    def stop(self):
        """Shut down as a service manager does, with SIGTERM."""
        self.process.terminate()
        self.process.wait(TIMEOUT_SECONDS)

    def read_log(self):
        return self.log_path.read_text()

    def connect_rider(self, rider):
        """Return the session of `rider` as a client of this process."""
        return Rider(self.client, rider.token)

    def connect_socket(self, path="/events"):
        url = f"ws://127.0.0.1:{self.port}{path}"
        return connect(url, proxy=None, open_timeout=TIMEOUT_SECONDS, ping_interval=None)

    @contextmanager
    def open_socket(self, rider):
        """Yield an authenticated `/events` socket whose `ready` message has been read."""
        with self.connect_socket() as socket:
            socket.send(json.dumps({"token": rider.token}))
            wait_for_signal(socket, "ready")
            yield socket


def build_mail_variables(smtp_server):
    return {"SMTP_URL": smtp_server.url, "MAIL_FROM": "alerts@example.com"}


def wait_for_signal(socket, signal_type):
    """Read `socket` up to and including the next message of `signal_type`."""
    wait_until(
        lambda: json.loads(socket.recv(TIMEOUT_SECONDS))["type"] == signal_type,
        f"the socket receives {signal_type}",
    )
