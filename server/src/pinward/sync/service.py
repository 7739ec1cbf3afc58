"""Merging of pushed records into a collection. Each merge needs the collection's row lock."""

from collections.abc import Sequence

from sqlalchemy.orm import Session

from pinward.resources import Resources
from pinward.sync.authentication import authenticate_and_lock
from pinward.sync.credentials import generate_etag
from pinward.sync.merge import merge_pin, select_winner
from pinward.sync.models import Collection, PinRow, QuickNavRow
from pinward.sync.notices import publish_notice
from pinward.sync.records import Pin, PinRecord, QuickNavRecord
from pinward.sync.schemas import MAX_LIVE_PIN_COUNT, RejectedPin, SyncRequest, SyncResponse
from pinward.sync.storage import load_pins, load_quick_nav, upsert_records

PIN_LIMIT_MESSAGE = f"A collection holds at most {MAX_LIVE_PIN_COUNT} live pins"


def merge_pins(
    session: Session, collection: Collection, pushed_pins: Sequence[PinRecord]
) -> tuple[list[PinRecord], list[RejectedPin]]:
    """Return the stored record of each pushed pin, and the pins past MAX_LIVE_PIN_COUNT."""
    pin_ids = [pin.id for pin in pushed_pins]
    stored_pins = {pin.id: pin for pin in load_pins(session, collection.id, pin_ids)}
    merged_pins = dict(stored_pins)
    rejected_pins = []
    # Tombstones go first because they free capacity for the new pins of the same request.
    for pin in sorted(pushed_pins, key=lambda pin: not pin.deleted):
        previous_pin = merged_pins.get(pin.id)
        merged_pin = merge_pin(previous_pin, pin)
        count_change = isinstance(merged_pin, Pin) - isinstance(previous_pin, Pin)
        if collection.live_pin_count + count_change > MAX_LIVE_PIN_COUNT:
            rejected_pins.append(
                RejectedPin(id=pin.id, code="pin_limit_exceeded", message=PIN_LIMIT_MESSAGE)
            )
        else:
            collection.live_pin_count += count_change
            merged_pins[pin.id] = merged_pin

    changed_pins = [pin for pin in merged_pins.values() if pin != stored_pins.get(pin.id)]
    if changed_pins:
        upsert_records(session, PinRow, collection.id, changed_pins)
        collection.etag = generate_etag()
    return list(merged_pins.values()), rejected_pins


def merge_quick_nav(
    session: Session, collection: Collection, pushed_records: Sequence[QuickNavRecord]
) -> list[QuickNavRecord]:
    """Return the stored record of each pushed slot."""
    if not pushed_records:
        return []
    records = {record.slot: record for record in load_quick_nav(session, collection.id)}
    for record in pushed_records:
        if select_winner(records.get(record.slot), record) is record:
            records[record.slot] = record
            upsert_records(session, QuickNavRow, collection.id, [record])
            collection.etag = generate_etag()
    return [records[record.slot] for record in pushed_records]


def sync_collection(session: Session, collection: Collection, request: SyncRequest) -> SyncResponse:
    is_full_snapshot = request.collection_etag != collection.etag
    valid_pins = [pin for pin in request.pins if not isinstance(pin, RejectedPin)]
    invalid_pins = [pin for pin in request.pins if isinstance(pin, RejectedPin)]

    pins, excess_pins = merge_pins(session, collection, valid_pins)
    quick_nav = merge_quick_nav(session, collection, request.quick_nav)
    return SyncResponse(
        pins=load_pins(session, collection.id) if is_full_snapshot else pins,
        quick_nav=load_quick_nav(session, collection.id) if is_full_snapshot else quick_nav,
        rejected_pins=invalid_pins + excess_pins,
        collection_etag=collection.etag,
        is_full_snapshot=is_full_snapshot,
    )


def sync_device(resources: Resources, token: str, request: SyncRequest) -> SyncResponse:
    """Merge `request` in one transaction, and notify the other devices of a change."""
    with resources.session_factory.begin() as session:
        device = authenticate_and_lock(session, token)
        previous_etag = device.collection.etag
        response = sync_collection(session, device.collection, request)
        device.last_synced_at = resources.clock()
    if response.collection_etag != previous_etag:
        publish_notice(resources.redis, device)
    return response
