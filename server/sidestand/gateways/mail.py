"""Plain-text mail, sent through the server that SMTP_URL names."""

import asyncio
import logging
from dataclasses import dataclass, field
from datetime import datetime
from email.header import Header
from email.mime.text import MIMEText
from email.utils import format_datetime, formataddr, parseaddr
from enum import Enum, auto
from urllib.parse import unquote
from uuid import UUID, uuid4

import aiosmtplib
from email_validator import validate_email

from sidestand.config import Settings

# For the whole exchange with the SMTP server.
DEFAULT_TIMEOUT_SECONDS = 30

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class Mail:
    recipient: str
    subject: str
    body: str
    # The local part of the Message-ID header, by which mailboxes recognise a repeated mail.
    message_id: UUID = field(default_factory=uuid4)


class SendResult(Enum):
    SENT = auto()
    RECIPIENT_REFUSED = auto()
    UNAVAILABLE = auto()


async def send_mail(
    settings: Settings, mail: Mail, now: datetime, timeout_seconds: float = DEFAULT_TIMEOUT_SECONDS
) -> SendResult:
    """Hand `mail` to the SMTP server. A failure is logged without the recipient or the body."""
    url = settings.smtp_url
    if url is None or settings.mail_from is None:
        raise ValueError("send_mail requires SMTP_URL and MAIL_FROM")
    # The ASCII form of an international domain works without the SMTPUTF8 extension.
    address = validate_email(mail.recipient, check_deliverability=False)
    recipient = address.ascii_email or address.normalized
    is_implicit_tls = url.scheme == "smtps"
    try:
        async with asyncio.timeout(timeout_seconds):
            await aiosmtplib.send(
                build_message(mail, settings.mail_from, recipient, now),
                recipients=[recipient],
                hostname=(url.host or "").strip("[]"),
                port=url.port,
                username=unquote(url.username) if url.username else None,
                password=unquote(url.password) if url.password else None,
                use_tls=is_implicit_tls,
                # None uses STARTTLS where it is offered. A password requires it.
                start_tls=True if url.password and not is_implicit_tls else None,
            )
    except aiosmtplib.SMTPRecipientsRefused as error:
        reply_code = error.recipients[0].code
        logger.warning("The SMTP server refused a recipient with code %s", reply_code)
        return SendResult.RECIPIENT_REFUSED if reply_code >= 500 else SendResult.UNAVAILABLE
    except (aiosmtplib.SMTPException, OSError) as error:
        logger.warning("The SMTP server did not accept a mail: %r", error)
        return SendResult.UNAVAILABLE
    return SendResult.SENT


def build_message(mail: Mail, sender: str, recipient: str, now: datetime) -> MIMEText:
    sender_name, sender_address = parseaddr(sender)
    # Not EmailMessage: it decodes "=?utf-8?q?=0A?=" in a header, and a nickname can be that.
    message = MIMEText(mail.body, "plain", "utf-8")
    message["Subject"] = Header(mail.subject, "utf-8")  # type: ignore[assignment]
    message["From"] = formataddr((sender_name, sender_address))
    # An international address goes out as UTF-8 bytes (RFC 6532), never as an encoded word.
    message["To"] = recipient.encode().decode("ascii", "surrogateescape")
    message["Date"] = format_datetime(now)
    message["Message-ID"] = f"<{mail.message_id}@{sender_address.rpartition('@')[2]}>"
    message["Auto-Submitted"] = "auto-generated"
    return message
