"""The merge rule. lib/sync/merge.ts is the app's copy; tests/sync/merge_cases.json covers both."""

from pinward.sync.records import Pin, PinRecord, QuickNavRecord


def select_winner[Record: PinRecord | QuickNavRecord](
    server_record: Record | None, device_record: Record
) -> Record:
    """Return the later record. On a tie, return a tombstone, or else `server_record`."""
    if server_record is None:
        return device_record
    return max(server_record, device_record, key=lambda record: (record.updated_at, record.deleted))


def merge_pin(server_pin: PinRecord | None, device_pin: PinRecord) -> PinRecord:
    """Return the winner, with the fields that change without `updated_at` taken from both."""
    if not isinstance(server_pin, Pin) or not isinstance(device_pin, Pin):
        return select_winner(server_pin, device_pin)
    winner = select_winner(server_pin, device_pin)
    loser = device_pin if winner is server_pin else server_pin

    address = winner.address
    if address is None and (winner.lat, winner.lon) == (loser.lat, loser.lon):
        address = loser.address
    last_used_at = max(filter(None, [winner.last_used_at, loser.last_used_at]), default=None)
    return winner.model_copy(update={"address": address, "last_used_at": last_used_at})
