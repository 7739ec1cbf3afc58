import re
from copy import copy

import pytest
from sqlalchemy import func, select

from pinward.sync.credentials import normalize_code
from pinward.sync.models import Collection, Device
from tests.sync.builders import LATE, build_pin, build_slot, build_tombstone


@pytest.mark.parametrize(("kind", "expected_length"), [("pairing", 8), ("recovery", 26)])
def test_code_is_crockford_base32(phone, kind, expected_length):
    assert re.fullmatch(f"[0-9A-HJKMNP-TV-Z]{{{expected_length}}}", phone.create_code(kind))


def test_normalization_maps_ambiguous_letters_to_digits():
    assert normalize_code("oO-iI lL") == "001111"


@pytest.mark.parametrize("kind", ["pairing", "recovery"])
def test_join_gives_both_devices_the_union(phone, tablet, kind):
    phone.push_records(build_pin(name="Hotel"))
    tablet.push_records(build_pin(name="Gym"))

    tablet.redeem_code(" ".join(phone.create_code(kind).lower()))

    assert phone.fetch_names() == tablet.fetch_names() == ["Gym", "Hotel"]


def test_join_applies_the_merge_rule(phone, tablet):
    pin, later_slot = build_pin(), build_slot(lat=61.5, updatedAt=LATE)
    phone.push_records(pin, quickNav=[build_slot()])
    tablet.push_records(build_tombstone(pin), quickNav=[later_slot])

    tablet.redeem_code(phone.create_code())

    response = phone.push_records()
    assert (response["pins"], response["quickNav"]) == ([build_tombstone(pin)], [later_slot])


def test_join_revokes_the_old_token(phone, tablet):
    tablet_before_join = copy(tablet)

    tablet.redeem_code(phone.create_code())

    assert not tablet_before_join.is_authorized()


def test_join_erases_a_collection_left_without_devices(phone, tablet, session):
    response = tablet.redeem_code(phone.create_code()).json()

    assert response["isOldCollectionErased"]
    assert session.scalar(select(func.count(Collection.id))) == 1


def test_join_erases_the_recovery_code_of_an_erased_collection(phone, tablet, register_device):
    old_recovery_code = tablet.create_code("recovery")

    response = tablet.redeem_code(phone.create_code()).json()

    assert response["isOldRecoveryCodeErased"]
    assert register_device().redeem_code(old_recovery_code).json()["code"] == "invalid_code"


def test_join_keeps_a_collection_with_other_devices(phone, linked_tablet, register_device):
    phone.push_records(build_pin(name="Hotel"))

    response = linked_tablet.redeem_code(register_device().create_code()).json()

    assert not response["isOldCollectionErased"]
    assert phone.fetch_names() == linked_tablet.fetch_names() == ["Hotel"]


@pytest.mark.parametrize(("kind", "expected_status"), [("pairing", 404), ("recovery", 200)])
def test_only_a_recovery_code_works_twice(phone, register_device, kind, expected_status):
    code = phone.create_code(kind)
    register_device().redeem_code(code)

    assert register_device().redeem_code(code).status_code == expected_status


@pytest.mark.parametrize(("age_seconds", "expected_status"), [(299, 200), (300, 404)])
def test_pairing_code_expires_after_5_minutes(phone, tablet, clock, age_seconds, expected_status):
    code = phone.create_code()
    clock.advance(seconds=age_seconds)

    assert tablet.redeem_code(code).status_code == expected_status


@pytest.mark.parametrize("kind", ["pairing", "recovery"])
def test_new_code_replaces_the_previous_one(phone, tablet, kind):
    old_code = phone.create_code(kind)
    phone.create_code(kind)

    assert tablet.redeem_code(old_code).json()["code"] == "invalid_code"


def test_code_of_the_same_collection_is_refused_and_stays_valid(phone, tablet):
    code = phone.create_code()

    assert phone.redeem_code(code).json()["code"] == "already_linked"
    assert tablet.redeem_code(code).is_success


@pytest.mark.usefixtures("two_pin_limit")
def test_join_past_the_pin_limit_changes_nothing(phone, tablet):
    phone.push_records(build_pin(name="A"))
    tablet.push_records(build_pin(name="B"), build_pin(name="C"))

    response = tablet.redeem_code(phone.create_code())

    assert response.json()["code"] == "pin_limit_exceeded"
    assert (phone.fetch_names(), tablet.fetch_names()) == (["A"], ["B", "C"])


def test_eleventh_attempt_is_refused_even_with_a_new_token(phone, tablet, register_device):
    for _ in range(10):
        tablet.redeem_code("00000000")

    assert register_device().redeem_code(phone.create_code()).status_code == 429


def test_database_holds_no_token_or_code(phone, session):
    secrets = [phone.token, phone.create_code(), phone.create_code("recovery")]

    row = session.execute(select(Device.__table__.join(Collection.__table__))).one()

    assert [secret for secret in secrets if secret in repr(tuple(row))] == []
