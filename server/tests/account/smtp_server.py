"""An SMTP server on a free loopback port."""

import re
import socket
from email import message_from_bytes, policy

from aiosmtpd.controller import Controller

ACCEPTED = "250 OK"


class SmtpServer:
    """Records each mail that it accepts. `before_reply` runs while a sender waits."""

    def __init__(self):
        with socket.create_server(("127.0.0.1", 0)) as probe:
            self.port = probe.getsockname()[1]
        self.url = f"smtp://127.0.0.1:{self.port}"
        self.mails = []
        self.recipients = []
        self.recipient_reply = ACCEPTED
        self.before_reply = lambda: None
        self.controller = None

    def start(self):
        self.controller = Controller(
            self, "127.0.0.1", self.port, server_hostname="localhost", ready_timeout=30
        )
        self.controller.start()

    def stop(self):
        if self.controller:
            self.controller.stop()
        self.controller = None

    def clear(self):
        self.mails.clear()
        self.recipients.clear()

    def get_last_code(self):
        return re.search(r"\b\d{6}\b", self.mails[-1].get_content()).group()

    def get_wrong_code(self):
        return f"{(int(self.get_last_code()) + 1) % 10**6:06d}"

    def list_subjects(self):
        return [mail["Subject"] for mail in self.mails]

    async def handle_RCPT(self, server, session, envelope, address, options):  # noqa: N802
        if self.recipient_reply == ACCEPTED:
            envelope.rcpt_tos.append(address)
        return self.recipient_reply

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        self.before_reply()
        self.mails.append(message_from_bytes(envelope.content, policy=policy.default))
        self.recipients.extend(envelope.rcpt_tos)
        return ACCEPTED
