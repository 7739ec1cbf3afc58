"""A loopback SMTP server that keeps the mail it receives in memory."""

from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass, field
from email import message_from_bytes, policy
from email.message import EmailMessage
from pathlib import Path
from typing import Any

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session

from dev.network import LOOPBACK_HOST, find_free_port
from pinward.settings import Settings


@dataclass
class MailSink:
    port: int
    messages: list[EmailMessage] = field(default_factory=list)

    # aiosmtpd calls the hook by this name.
    async def handle_DATA(self, _server: SMTP, _session: Session, envelope: Envelope) -> str:  # noqa: N802
        content = envelope.original_content or b""
        self.messages.append(message_from_bytes(content, policy=policy.default))
        return "250 OK"

    def build_settings(self, database_url: str, redis_url: str, data_directory: Path) -> Settings:
        """Return server settings that send feedback to this sink."""
        return Settings(
            database_url=database_url,
            redis_url=redis_url,
            data_directory=data_directory,
            smtp_host=LOOPBACK_HOST,
            smtp_port=self.port,
            smtp_security="none",
            smtp_username="",
            feedback_sender="pinward@example.com",
            feedback_recipient="feedback@example.com",
        )


@contextmanager
def run_mail_sink(port: int | None = None, **controller_options: Any) -> Iterator[MailSink]:
    """Run the sink in a thread. `controller_options` go to aiosmtpd, for TLS and logins."""
    sink = MailSink(port or find_free_port())
    controller = Controller(sink, LOOPBACK_HOST, sink.port, **controller_options)
    controller.start()
    try:
        yield sink
    finally:
        controller.stop()


def get_mail_text(mail: EmailMessage) -> str:
    body = mail.get_body()
    return "\n".join(body.get_content().splitlines()) if body else ""
