"""Only a current token of a collection reads or changes it."""

from uuid import uuid4

import pytest

from tests.sync.builders import LATE, build_pin, build_tombstone

INSTALL_ID = str(uuid4())
PIN = build_pin(name="Private", updatedAt="2027-01-08T09:15:00.000Z")


@pytest.fixture
def owner(register_device):
    device = register_device(installId=INSTALL_ID)
    device.push_records(PIN)
    return device


@pytest.fixture(params=["no token", "revoked token", "install id"])
def invalid_headers(request, owner, tablet):
    tablet.redeem_code(owner.create_code())
    owner.unlink_device(tablet)
    return {
        "no token": {},
        "revoked token": {"Authorization": f"Bearer {tablet.token}"},
        "install id": {"Authorization": f"Bearer {INSTALL_ID}"},
    }[request.param]


def test_every_route_refuses_an_invalid_credential(client, owner, invalid_headers):
    body = {"pins": [build_tombstone(PIN)], "code": owner.create_code(), "installId": INSTALL_ID}
    routes = [
        ("POST", "/sync"),
        ("GET", "/devices"),
        ("DELETE", f"/devices/{owner.fetch_devices()[0]['id']}"),
        ("DELETE", "/collection"),
        ("POST", "/collection/pairing-code"),
        ("POST", "/collection/recovery-code"),
        ("POST", "/collection/join"),
    ]

    responses = [client.request(*route, json=body, headers=invalid_headers) for route in routes]

    assert {(item.status_code, item.json()["code"]) for item in responses} == {
        (401, "unauthorized")
    }
    assert owner.fetch_pins() == [PIN]


@pytest.mark.usefixtures("owner")
def test_registering_a_known_install_id_gives_an_empty_collection(register_device):
    assert register_device(installId=INSTALL_ID).fetch_pins() == []


def test_registering_a_known_install_id_keeps_its_first_token(owner, register_device):
    register_device(installId=INSTALL_ID)

    assert owner.fetch_pins() == [PIN]


def test_other_collection_cannot_read_a_known_pin_id(owner, tablet):
    older_pin = build_pin(id=PIN["id"])
    owner_etag = owner.push_records()["collectionEtag"]

    assert tablet.push_records(older_pin, collectionEtag=owner_etag)["pins"] == [older_pin]


@pytest.mark.parametrize("record", [build_tombstone(PIN), PIN | {"name": "X", "updatedAt": LATE}])
def test_other_collection_cannot_change_a_known_pin_id(owner, tablet, record):
    tablet.push_records(record)

    assert owner.fetch_pins() == [PIN]


def test_other_collection_cannot_unlink_a_known_device_id(owner, tablet):
    assert tablet.unlink_device(owner).status_code == 404
    assert owner.is_authorized()


def test_erasure_keeps_other_collections(owner, tablet):
    tablet.push_records(PIN)

    tablet.send_request("DELETE", "/collection")

    assert owner.fetch_pins() == [PIN]
