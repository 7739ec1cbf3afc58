import ssl

import pytest
import trustme
from aiosmtpd.smtp import AuthResult
from fastapi.testclient import TestClient
from pydantic import SecretStr
from sqlalchemy import select

from pinward.app import create_app
from pinward.feedback.models import OutboxMessage
from pinward.feedback.outbox import delete_expired_messages, mail_due_messages
from tests.feedback.builders import build_feedback


@pytest.fixture
def stored_feedback(client):
    client.post("/feedback", json=build_feedback())


@pytest.fixture
def server_tls_context(tmp_path, monkeypatch):
    """A context for 127.0.0.1 whose certificate authority the client trusts."""
    authority = trustme.CA()
    authority.cert_pem.write_to_path(tmp_path / "authority.pem")
    monkeypatch.setenv("SSL_CERT_FILE", str(tmp_path / "authority.pem"))
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    authority.issue_cert("127.0.0.1").configure_cert(context)
    return context


@pytest.mark.parametrize(("elapsed_seconds", "expected_count"), [(29, 0), (30, 1)])
def test_retry_delay_doubles_while_smtp_is_down(
    stored_feedback, resources, clock, deliver_mail, elapsed_seconds, expected_count
):
    mail_due_messages(resources)
    clock.advance(seconds=15)
    mail_due_messages(resources)

    clock.advance(seconds=elapsed_seconds)

    assert len(deliver_mail()) == expected_count


def test_feedback_accepted_while_redis_is_down_is_mailed(resources_without_redis, deliver_mail):
    with TestClient(create_app(resources_without_redis)) as client:
        client.post("/feedback", json=build_feedback())

    assert len(deliver_mail()) == 1


def test_message_that_another_worker_is_mailing_is_skipped(stored_feedback, session, deliver_mail):
    session.scalars(select(OutboxMessage).with_for_update()).one()

    assert deliver_mail() == []


@pytest.mark.filterwarnings("ignore:Session.login_data is deprecated")
def test_login_follows_starttls(stored_feedback, settings, deliver_mail, server_tls_context):
    settings.smtp_security = "starttls"
    settings.smtp_username, settings.smtp_password = "pinward", SecretStr("test-password")

    def authenticate_login(_server, _session, _envelope, _mechanism, login):
        return AuthResult(success=tuple(login) == (b"pinward", b"test-password"))

    messages = deliver_mail(
        tls_context=server_tls_context, auth_required=True, authenticator=authenticate_login
    )

    assert len(messages) == 1


def test_mail_is_sent_over_implicit_tls(
    stored_feedback, settings, deliver_mail, server_tls_context
):
    settings.smtp_security = "tls"

    assert len(deliver_mail(ssl_context=server_tls_context)) == 1


def test_untrusted_certificate_gets_no_mail(
    stored_feedback, settings, deliver_mail, server_tls_context, monkeypatch
):
    settings.smtp_security = "starttls"
    monkeypatch.delenv("SSL_CERT_FILE")

    assert deliver_mail(tls_context=server_tls_context) == []


def test_server_without_starttls_gets_no_mail(stored_feedback, settings, deliver_mail):
    settings.smtp_security = "starttls"

    assert deliver_mail() == []


def test_only_mailed_messages_expire(
    stored_feedback, client, resources, clock, deliver_mail, session
):
    deliver_mail()
    client.post("/feedback", json=build_feedback(text="Not mailed yet"))
    clock.advance(days=31)

    delete_expired_messages(resources)

    assert session.scalars(select(OutboxMessage.body)).all() == ["Not mailed yet"]
