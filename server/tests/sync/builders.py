"""Sync records as JSON, with defaults."""

from uuid import uuid4

EARLY = "2027-01-08T09:00:00.000Z"
LATE = "2027-01-08T09:30:00.000Z"


def build_pin(**fields):
    return {
        "id": str(uuid4()),
        "name": "Harbour Inn",
        "type": "hotel",
        "lat": 60.16741,
        "lon": 24.95267,
        "address": None,
        "note": "",
        "createdAt": EARLY,
        "updatedAt": EARLY,
        "lastUsedAt": None,
        "deleted": False,
    } | fields


def build_tombstone(pin):
    return {"id": pin["id"], "updatedAt": LATE, "deleted": True}


def build_slot(**fields):
    return {
        "slot": "home",
        "pinId": None,
        "lat": 60.17,
        "lon": 24.94,
        "defaultMode": "drive",
        "updatedAt": EARLY,
        "deleted": False,
    } | fields
