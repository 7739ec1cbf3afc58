import json

import pytest

from tests.routing.route_requests import build_route_body


def post_json_text(client, content):
    return client.post("/route", content=content, headers={"Content-Type": "application/json"})


@pytest.mark.parametrize(
    ("overrides", "expected_field"),
    [
        ({"from": {"lat": float("nan"), "lon": 25}}, "from.lat"),
        ({"from": {"lat": 60, "lon": float("inf")}}, "from.lon"),
        ({"to": {"lat": 90.1, "lon": 25}}, "to.lat"),
        ({"to": {"lat": 60, "lon": -180.1}}, "to.lon"),
        ({"to": {"lat": 60}}, "to.lon"),
        ({"to": {"lat": True, "lon": 25}}, "to.lat"),
        ({"mode": "fly"}, "mode"),
        ({"mode": "\ud800"}, "mode"),
        ({"departAt": "2027-01-08T10:00:00"}, "departAt"),
        ({"departAt": "0001-01-01T00:00:00+14:00"}, "departAt"),
        ({"departAt": "9999-12-31T23:59:59Z"}, "departAt"),
    ],
)
def test_invalid_value_is_refused_with_its_field_name(client, overrides, expected_field):
    response = post_json_text(client, json.dumps(build_route_body() | overrides))

    assert (response.status_code, response.json()["code"]) == (422, "invalid_request")
    assert response.json()["message"].startswith(f"{expected_field}: ")


@pytest.mark.parametrize(
    "content",
    [b"", b'{"from":', b'"\xff\xfe"', b"[" * 100_000],
    ids=["empty", "truncated", "not UTF-8", "deeply nested"],
)
def test_malformed_json_is_an_invalid_request(client, content):
    response = post_json_text(client, content)

    assert (response.status_code, response.json()["code"]) == (422, "invalid_request")
