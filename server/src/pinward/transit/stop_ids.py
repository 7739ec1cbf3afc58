"""The opaque stop ids of the API, which are safe in a URL path whatever the GTFS id holds."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from typing import NamedTuple

SEPARATOR = "/"
"""Region and feed names cannot contain it."""


class StopReference(NamedTuple):
    region_name: str
    feed_name: str
    gtfs_id: str


def encode_stop_id(reference: StopReference) -> str:
    return urlsafe_b64encode(SEPARATOR.join(reference).encode()).decode().rstrip("=")


def decode_stop_id(stop_id: str) -> StopReference | None:
    """Return None for a malformed id."""
    try:
        text = urlsafe_b64decode(stop_id + "=" * (-len(stop_id) % 4)).decode()
        region_name, feed_name, gtfs_id = text.split(SEPARATOR, maxsplit=2)
    except ValueError:
        return None
    return StopReference(region_name, feed_name, gtfs_id)
