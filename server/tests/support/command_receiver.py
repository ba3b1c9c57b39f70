"""The tracker platform's `POST /commands` endpoint, on a free loopback port."""

import json
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from threading import Thread


class CommandHandler(BaseHTTPRequestHandler):
    def do_POST(self):
        command = json.loads(self.rfile.read(int(self.headers["Content-Length"])))
        self.server.commands.append(command)
        self.server.last_path = self.path
        self.server.last_headers = self.headers
        self.server.before_reply(command)
        if self.server.reply_status is not None:
            self.send_response(self.server.reply_status)
            self.end_headers()

    def log_message(self, *arguments):
        """Keep the test output free of access logs."""


class CommandReceiver(ThreadingHTTPServer):
    """Records each command. A `reply_status` of None drops the connection without a reply."""

    # The server posts a whole batch of commands at once.
    request_queue_size = 128

    def __init__(self):
        super().__init__(("127.0.0.1", 0), CommandHandler)
        self.url = f"http://127.0.0.1:{self.server_port}"
        self.commands = []
        self.reply_status = 202
        self.before_reply = lambda command: None

    def __enter__(self):
        Thread(target=self.serve_forever, kwargs={"poll_interval": 0.01}, daemon=True).start()
        return self

    def __exit__(self, *exception):
        self.shutdown()
        self.server_close()

    def list_settings(self):
        return [(command["kind"], command["value"]) for command in self.commands]
