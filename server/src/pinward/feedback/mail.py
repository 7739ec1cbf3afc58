"""Delivery of one outbox message over SMTP."""

import smtplib
import ssl
from contextlib import closing, suppress
from email.message import EmailMessage
from email.policy import SMTP

from pinward.feedback.models import OutboxMessage
from pinward.settings import Settings

SMTP_TIMEOUT_SECONDS = 30


def send_message(settings: Settings, message: OutboxMessage) -> None:
    """Raise OSError, of which SMTPException is a subclass, unless the server accepts the mail."""
    with closing(_open_connection(settings)) as smtp:
        if settings.smtp_security == "starttls":
            smtp.starttls(context=ssl.create_default_context())
        if settings.smtp_username:
            smtp.login(settings.smtp_username, settings.smtp_password.get_secret_value())
        smtp.send_message(_compose_mail(settings, message))
        # The mail is accepted by now. Reporting a failed QUIT would have it sent again.
        with suppress(OSError):
            smtp.quit()


def _open_connection(settings: Settings) -> smtplib.SMTP:
    host, port = settings.smtp_host, settings.smtp_port
    if settings.smtp_security == "tls":
        context = ssl.create_default_context()
        return smtplib.SMTP_SSL(host, port, timeout=SMTP_TIMEOUT_SECONDS, context=context)
    return smtplib.SMTP(host, port, timeout=SMTP_TIMEOUT_SECONDS)


def _compose_mail(settings: Settings, message: OutboxMessage) -> EmailMessage:
    mail = EmailMessage(SMTP.clone(cte_type="7bit"))
    mail["From"] = settings.feedback_sender
    mail["To"] = settings.feedback_recipient
    mail["Subject"] = message.subject
    mail["Date"] = message.received_at
    mail["Message-ID"] = f"<{message.id}@{mail['From'].addresses[0].domain}>"
    if message.reply_to:
        mail["Reply-To"] = message.reply_to
    mail.set_content(message.body)
    if message.screenshot_jpeg:
        mail.add_attachment(
            message.screenshot_jpeg, maintype="image", subtype="jpeg", filename="screenshot.jpg"
        )
    return mail
