import json

import pytest
from sqlalchemy import select

from pinward.sync.models import PinRow
from tests.sync.builders import LATE, build_pin, build_slot, build_tombstone


def test_pin_round_trips_unchanged(phone):
    pin = build_pin(
        id="0B0F6C3E-5D0A-4C55-9D43-6F1F1F7A8E01",
        name="🚗" * 60,
        note="'; DROP TABLE pins; --\n" + "🚗" * 257,
        lat=60.123456789012345,
        lon=25,
        updatedAt="2099-01-01T00:00:00.001Z",
    )

    phone.push_records(pin)

    assert phone.fetch_pins() == [pin]


def test_current_etag_returns_only_the_pushed_records(phone):
    etag = phone.push_records(build_pin(), quickNav=[build_slot()])["collectionEtag"]
    pin = build_pin()

    response = phone.push_records(pin, collectionEtag=etag)

    assert not response["isFullSnapshot"]
    assert (response["pins"], response["quickNav"]) == ([pin], [])


@pytest.mark.parametrize("write", [{"pins": [build_pin()]}, {"quickNav": [build_slot()]}])
def test_write_by_another_device_forces_a_full_snapshot(phone, linked_tablet, write):
    etag = phone.push_records()["collectionEtag"]
    linked_tablet.push_records(**write)

    response = phone.push_records(collectionEtag=etag)

    assert response["isFullSnapshot"]
    assert response.items() >= write.items()


def test_repeated_request_keeps_the_etag(phone):
    pin = build_pin()
    first_response = phone.push_records(pin, quickNav=[build_slot()])

    assert phone.push_records(pin, quickNav=[build_slot()]) == first_response


def test_losing_edit_gets_the_winner_back(phone):
    pin = build_pin()
    etag = phone.push_records(build_tombstone(pin))["collectionEtag"]

    assert phone.push_records(pin, collectionEtag=etag)["pins"] == [build_tombstone(pin)]


def test_two_versions_of_a_pin_in_one_request_are_merged(phone):
    pin = build_pin()

    phone.push_records(pin | {"name": "Later", "updatedAt": LATE}, pin)

    assert phone.fetch_names() == ["Later"]


def test_tombstone_erases_the_stored_text_and_position(phone, session):
    pin = build_pin(note="Door code 4711", address="Eteläranta 1", lastUsedAt=LATE)
    phone.push_records(pin)

    phone.push_records(pin | build_tombstone(pin))

    row = session.execute(select(PinRow.__table__)).one()._asdict()
    stored_columns = {name for name, value in row.items() if value is not None}
    assert stored_columns == {"collection_id", "id", "updated_at", "deleted"}


def test_cleared_slot_reaches_the_other_device(phone, linked_tablet):
    tombstone = {"slot": "home", "updatedAt": LATE, "deleted": True}
    phone.push_records(quickNav=[build_slot()])
    phone.push_records(quickNav=[tombstone])

    assert linked_tablet.push_records(quickNav=[build_slot()])["quickNav"] == [tombstone]


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("name", "🚗" * 61),
        ("name", "  "),
        ("name", "a\x00b"),
        ("name", "\ud83d"),
        ("note", "x" * 281),
        ("address", "x" * 301),
        ("type", "castle"),
        ("lat", 90.1),
        ("updatedAt", "2027-01-08T09:00:00"),
        ("updatedAt", "9999-12-31T23:59:59-12:00"),
    ],
    ids=lambda value: ascii(value)[:20],
)
def test_invalid_pin_is_rejected_alone(client, phone, field, value):
    invalid_pin, valid_pin = build_pin(**{field: value}), build_pin()

    response = client.post(
        "/sync",
        content=json.dumps({"pins": [invalid_pin, valid_pin]}),
        headers={"Authorization": f"Bearer {phone.token}", "Content-Type": "application/json"},
    ).json()

    (rejection,) = response["rejectedPins"]
    assert (rejection["id"], rejection["code"]) == (invalid_pin["id"], "invalid_request")
    assert rejection["message"].startswith(f"{field}: ")
    assert response["pins"] == [valid_pin]


@pytest.mark.parametrize("pin", [{}, {"id": 7}, "text"])
def test_pin_without_a_text_id_fails_the_request(phone, pin):
    response = phone.send_request("POST", "/sync", {"pins": [pin]})

    assert (response.status_code, response.json()["code"]) == (422, "invalid_request")


def test_oversized_body_is_refused(phone):
    response = phone.send_request("POST", "/sync", {"pins": [build_pin(note="x" * 3_000_000)]})

    assert (response.status_code, response.json()["code"]) == (413, "payload_too_large")


def test_live_pin_past_10_000_is_rejected(phone):
    etag = phone.push_records()["collectionEtag"]
    for pin_count in [5000, 5001]:
        pins = [build_pin() for _ in range(pin_count)]
        response = phone.push_records(*pins, collectionEtag=etag)
        etag = response["collectionEtag"]

    (rejection,) = response["rejectedPins"]
    assert (rejection["id"], rejection["code"]) == (pins[-1]["id"], "pin_limit_exceeded")


@pytest.mark.usefixtures("two_pin_limit")
def test_full_collection_accepts_edits(phone):
    pin = build_pin(name="A")
    phone.push_records(pin, build_pin(name="B"))

    phone.push_records(build_pin(name="Excess"), pin | {"name": "Edited", "updatedAt": LATE})

    assert phone.fetch_names() == ["B", "Edited"]


@pytest.mark.usefixtures("two_pin_limit")
def test_delete_frees_capacity_within_its_request(phone):
    pin = build_pin(name="A")
    phone.push_records(pin, build_pin(name="B"))

    phone.push_records(build_pin(name="C"), build_tombstone(pin))

    assert phone.fetch_names() == ["B", "C"]
