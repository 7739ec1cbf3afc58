import pytest

from dev.mail_sink import run_mail_sink
from dev.network import find_free_port
from pinward.feedback.outbox import mail_due_messages


@pytest.fixture
def settings(settings):
    return settings.model_copy(
        update={
            "smtp_host": "127.0.0.1",
            "smtp_port": find_free_port(),
            "smtp_security": "none",
            "feedback_sender": "pinward@example.com",
            "feedback_recipient": "support@example.com",
        }
    )


@pytest.fixture
def deliver_mail(resources):
    """Start an SMTP server, process the outbox once and return the mail that arrived."""

    def deliver_mail(**smtp_options):
        with run_mail_sink(resources.settings.smtp_port, **smtp_options) as sink:
            mail_due_messages(resources)
        return sink.messages

    return deliver_mail
