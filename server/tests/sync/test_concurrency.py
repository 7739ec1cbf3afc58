from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

from sqlalchemy import select

from pinward.sync.models import Collection
from tests.sync.builders import build_pin

REQUEST_COUNT = 20


def map_concurrently(function, values):
    barrier = Barrier(len(values))

    def call_after_barrier(value):
        barrier.wait()
        return function(value)

    with ThreadPoolExecutor(len(values)) as executor:
        return list(executor.map(call_after_barrier, values))


def test_concurrent_syncs_keep_every_new_pin(phone, session):
    pins = [build_pin(name=f"Pin {index:02}") for index in range(REQUEST_COUNT)]

    map_concurrently(phone.push_records, pins)

    assert phone.fetch_names() == [pin["name"] for pin in pins]
    assert session.scalar(select(Collection.live_pin_count)) == REQUEST_COUNT


def test_concurrent_syncs_of_one_pin_keep_the_latest_edit_and_use(phone):
    pin = build_pin()
    times = [f"2027-01-08T10:{minute:02}:00.000Z" for minute in range(REQUEST_COUNT)]
    versions = [
        pin | {"name": updated_at, "updatedAt": updated_at, "lastUsedAt": last_used_at}
        for updated_at, last_used_at in zip(times, reversed(times), strict=True)
    ]

    map_concurrently(phone.push_records, versions)

    assert phone.fetch_pins() == [versions[-1] | {"lastUsedAt": times[-1]}]


def test_one_of_the_concurrent_writers_finds_its_etag_current(phone):
    etag = phone.push_records()["collectionEtag"]
    pins = [build_pin() for _ in range(REQUEST_COUNT)]

    responses = map_concurrently(lambda pin: phone.push_records(pin, collectionEtag=etag), pins)

    assert [response["isFullSnapshot"] for response in responses].count(False) == 1


def test_concurrent_joins_redeem_a_pairing_code_once(phone, register_device):
    code = phone.create_code()
    devices = [register_device() for _ in range(5)]

    statuses = map_concurrently(lambda device: device.redeem_code(code).status_code, devices)

    assert sorted(statuses) == [200, 404, 404, 404, 404]


def test_devices_that_join_each_other_concurrently_share_the_union(phone, tablet):
    phone.push_records(build_pin(name="Hotel"))
    tablet.push_records(build_pin(name="Gym"))
    codes = {phone: tablet.create_code(), tablet: phone.create_code()}

    responses = map_concurrently(lambda device: device.redeem_code(codes[device]), codes)

    assert sorted(response.status_code for response in responses) == [200, 404]
    assert phone.fetch_names() == tablet.fetch_names() == ["Gym", "Hotel"]
