"""Seeded histories of three devices on PostgreSQL. The app runs its own stores the same way."""

from datetime import UTC, datetime, timedelta
from random import Random
from uuid import UUID

import pytest

from pinward.sync.merge import merge_pin
from pinward.sync.models import Collection
from pinward.sync.schemas import SyncRequest, parse_pushed_pin
from pinward.sync.service import sync_collection
from tests.sync.builders import build_pin

START_TIME = datetime(2027, 1, 8, tzinfo=UTC)
MILLISECOND = timedelta(milliseconds=1)
PIN_IDS = [str(UUID(int=index)) for index in range(8)]
STEP_COUNT = 80


class ModelDevice:
    def __init__(self, clock_time):
        self.clock_time = clock_time
        self.pins = {}
        self.unsynced_ids = set()
        self.etag = None
        self.pending_response = None

    def write_pin(self, pin_id, **fields):
        previous_pin = self.pins.get(pin_id)
        earliest_time = previous_pin.updated_at + MILLISECOND if previous_pin else self.clock_time
        updated_at = max(self.clock_time, earliest_time)
        self.pins[pin_id] = parse_pushed_pin(build_pin(id=pin_id, updatedAt=updated_at, **fields))
        self.unsynced_ids.add(pin_id)
        return self.pins[pin_id]

    def build_request(self):
        pins = [self.pins[pin_id].model_dump() for pin_id in sorted(self.unsynced_ids)]
        return SyncRequest(pins=pins, collection_etag=self.etag)

    def apply_response(self, response):
        for server_pin in response.pins:
            merged_pin = merge_pin(server_pin, self.pins.get(server_pin.id, server_pin))
            self.pins[server_pin.id] = merged_pin
            if merged_pin == server_pin:
                self.unsynced_ids.discard(server_pin.id)
        self.etag = response.collection_etag


def run_history(random, devices, send_request):
    """Return every version that a device wrote."""
    versions, requests = [], []
    for step_index in range(STEP_COUNT):
        device = random.choice(devices)
        match random.choice(["write", "write", "send", "delay", "repeat", "receive"]):
            case "write":
                fields = {"note": f"Step {step_index}", "deleted": random.random() < 0.2}
                versions.append(device.write_pin(random.choice(PIN_IDS), **fields))
            case "send":
                # A response that is still pending is lost.
                requests.append(device.build_request())
                device.pending_response = send_request(requests[-1])
            case "delay":
                requests.append(device.build_request())
            case "repeat" if requests:
                send_request(random.choice(requests))
            case "receive" if device.pending_response:
                device.apply_response(device.pending_response)
    return versions


@pytest.mark.parametrize("seed", range(10))
def test_devices_converge_on_the_latest_version_of_every_pin(session, seed):
    random = Random(seed)
    devices = [ModelDevice(START_TIME + timedelta(hours=random.randint(-1, 1))) for _ in range(3)]
    collection = Collection()
    session.add(collection)
    session.flush()

    def send_request(request):
        return sync_collection(session, collection, request)

    versions = run_history(random, devices, send_request)
    for device in devices * 2:
        device.apply_response(send_request(device.build_request()))

    versions.sort(key=lambda pin: (pin.updated_at, pin.deleted))
    expected_versions = {pin.id: (pin.updated_at, pin.deleted) for pin in versions}
    pins = devices[0].pins
    assert [device.pins for device in devices] == [pins] * 3
    assert {pin.id: (pin.updated_at, pin.deleted) for pin in pins.values()} == expected_versions
    assert collection.live_pin_count == sum(not pin.deleted for pin in pins.values())
