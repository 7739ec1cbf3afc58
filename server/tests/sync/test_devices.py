from uuid import uuid4

import pytest
from sqlalchemy import func, select

from pinward.sync.models import Collection, Device, PinRow, QuickNavRow
from tests.sync.builders import build_pin, build_slot


def count_sync_rows(session):
    models = [Collection, Device, PinRow, QuickNavRow]
    return sum(session.scalar(select(func.count()).select_from(model)) for model in models)


def test_device_list_starts_with_the_caller(phone, linked_tablet):
    phone.push_records()

    devices = linked_tablet.fetch_devices()

    assert [(item["name"], item["isCurrent"], item["lastSyncedAt"]) for item in devices] == [
        ("Pixel Tablet", True, None),
        ("iPhone 15", False, "2027-01-08T10:00:00.000Z"),
    ]


def test_device_list_reports_when_the_recovery_code_was_created(phone):
    phone.create_code("recovery")

    response = phone.send_request("GET", "/devices").json()

    assert response["recoveryCodeCreatedAt"] == "2027-01-08T10:00:00.000Z"


def test_eleventh_registration_of_an_install_is_refused(client):
    body = {"installId": str(uuid4())}

    statuses = [client.post("/devices", json=body).status_code for _ in range(11)]

    assert statuses == [201] * 10 + [429]


def test_unlinking_revokes_the_token_and_keeps_the_pins(phone, linked_tablet):
    linked_tablet.push_records(build_pin(name="Gym"))

    phone.unlink_device(linked_tablet)

    assert not linked_tablet.is_authorized()
    assert phone.fetch_names() == ["Gym"]


def test_unlinking_revokes_the_pairing_code(phone, linked_tablet, register_device):
    code = linked_tablet.create_code()

    phone.unlink_device(linked_tablet)

    assert register_device().redeem_code(code).json()["code"] == "invalid_code"


def test_unlinking_the_last_device_erases_an_unreachable_collection(phone, session):
    phone.push_records(build_pin())

    phone.unlink_device(phone)

    assert count_sync_rows(session) == 0


def test_recovery_code_outlives_the_last_device(phone, tablet):
    phone.push_records(build_pin(name="Hotel"))
    code = phone.create_code("recovery")
    phone.unlink_device(phone)

    tablet.redeem_code(code)

    assert tablet.fetch_names() == ["Hotel"]


@pytest.mark.usefixtures("linked_tablet")
def test_erasure_deletes_every_row_of_the_collection(phone, session):
    phone.push_records(build_pin(), quickNav=[build_slot()])

    phone.send_request("DELETE", "/collection")

    assert count_sync_rows(session) == 0
