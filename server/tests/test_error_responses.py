import logging
import sys

from fastapi.testclient import TestClient

from pinward.logs import RedactingFormatter


def test_unknown_path_has_the_common_error_shape(client):
    assert client.get("/missing").json() == {"code": "not_found", "message": "Not Found"}


def test_unexpected_exception_is_not_described_to_the_client(app):
    @app.get("/failure")
    def raise_failure():
        raise RuntimeError("internal detail")

    with TestClient(app, raise_server_exceptions=False) as client:
        response = client.get("/failure")

    assert response.status_code == 500
    assert response.json() == {"code": "internal_error", "message": "Unexpected server error"}


def test_logged_exception_keeps_its_frames_and_types_but_not_its_messages():
    pin_text = "Harbour Inn at 60.16987"
    try:
        raise RuntimeError(pin_text) from ValueError(pin_text)
    except RuntimeError:
        record = logging.makeLogRecord({"exc_info": sys.exc_info()})

    output = RedactingFormatter().format(record)

    assert pin_text not in output
    assert all(text in output for text in ["RuntimeError", "ValueError", __file__])
