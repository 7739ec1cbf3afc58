import json

import pytest
from sqlalchemy import text

from dev.mail_sink import get_mail_text
from tests.feedback.builders import build_feedback


def post_feedback(client, **overrides):
    # json.dumps escapes a lone surrogate, which httpx cannot encode.
    content = json.dumps(build_feedback(**overrides))
    return client.post("/feedback", content=content, headers={"Content-Type": "application/json"})


def test_feedback_is_mailed_to_the_operator(client, deliver_mail):
    post_feedback(client, category="feature", text="Lisää pyöräreitit, kiitos 🚲")

    [mail] = deliver_mail()

    assert mail["To"] == "support@example.com"
    assert mail["Subject"].startswith("[Pinward] Feature request")
    assert get_mail_text(mail) == "Lisää pyöräreitit, kiitos 🚲"


def test_repeated_id_is_not_mailed_again(client, deliver_mail):
    message_id = post_feedback(client).json()["id"]
    deliver_mail()

    response = post_feedback(client, id=message_id)

    assert (response.status_code, deliver_mail()) == (202, [])


def test_messages_without_an_id_are_each_mailed(client, deliver_mail):
    post_feedback(client, id=None)
    post_feedback(client, id=None)

    assert len(deliver_mail()) == 2


@pytest.mark.parametrize("is_included", [True, False])
def test_diagnostics_are_mailed_only_with_consent(client, deliver_mail, is_included):
    post_feedback(client, includeDiagnostics=is_included, diagnostics="Android 15")

    assert ("Android 15" in get_mail_text(deliver_mail()[0])) == is_included


def test_install_id_is_neither_stored_nor_mailed(client, deliver_mail, session, redis_client):
    install_id = build_feedback()["installId"]
    post_feedback(client, installId=install_id, includeDiagnostics=True)

    [mail] = deliver_mail()

    row = session.execute(text("SELECT * FROM outbox_messages")).one()
    assert install_id not in f"{mail} {tuple(row)} {redis_client.keys()}"


@pytest.mark.parametrize(
    ("address", "expected_header"),
    [("aino@example.com", "aino@example.com"), ("aino@bücher.de", "aino@xn--bcher-kva.de")],
)
def test_reply_address_becomes_the_reply_to_header(client, deliver_mail, address, expected_header):
    post_feedback(client, replyTo=address)

    assert deliver_mail()[0]["Reply-To"] == expected_header


def test_text_that_resembles_mail_syntax_stays_in_the_body(client, deliver_mail):
    lines = ["Bcc: other@example.com", ".", "MAIL FROM:<other@example.com>"]
    post_feedback(client, text="\r\n".join(lines))

    [mail] = deliver_mail()

    assert (mail["Bcc"], get_mail_text(mail).splitlines()) == (None, lines)


def test_length_limit_counts_code_points(client):
    assert post_feedback(client, text="🚲" * 2000).status_code == 202


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("text", "  123456789  "),
        pytest.param("text", "x" * 2001, id="text-too-long"),
        ("text", "A NUL byte \x00 inside"),
        ("text", "A lone surrogate \ud800"),
        ("category", "praise"),
        ("replyTo", "aino@example.com\r\nBcc: other@example.com"),
        ("replyTo", "=?utf-8?q?a=0D=0ABcc=3A_other?=@example.com"),
        ("replyTo", "äiti@example.com"),
        ("replyTo", "\ud800@example.com"),
    ],
)
def test_invalid_field_is_refused_by_name(client, field, value):
    response = post_feedback(client, **{field: value})

    assert response.status_code == 422
    assert response.json()["message"].startswith(f"{field}: ")


def test_one_install_is_rate_limited(client):
    install_id = build_feedback()["installId"]

    statuses = [post_feedback(client, installId=install_id).status_code for _ in range(11)]

    assert statuses == [202] * 10 + [429]
