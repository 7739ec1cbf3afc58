"""Stored matches, so that each location of a feed is matched once per region version."""

import hashlib
from array import array
from collections.abc import Sequence
from itertools import chain
from pathlib import Path

import msgspec

from pinward.files import write_file_atomically
from pinward.regions.region import Region
from pinward.traffic.matching import Match, match_location
from pinward.traffic.records import RoadLocation

# Some feeds list a road only while it is congested, so absent locations stay up to this size.
MAX_ENTRY_COUNT = 100_000
CACHE_DECODER = msgspec.json.Decoder(dict[str, Match])


def match_locations(
    region: Region, locations: Sequence[RoadLocation], cache_path: Path
) -> list[Match]:
    """Return the match of each location, computing and storing those missing from the cache."""
    matches = CACHE_DECODER.decode(cache_path.read_bytes()) if cache_path.exists() else {}
    keys = [_hash_location(location) for location in locations]
    missing = {
        key: location for key, location in zip(keys, locations, strict=True) if key not in matches
    }
    if missing:
        matches |= {key: match_location(region, location) for key, location in missing.items()}
        if len(matches) > MAX_ENTRY_COUNT:
            matches = {key: matches[key] for key in keys}
        write_file_atomically(cache_path, msgspec.json.encode(matches))
    return [matches[key] for key in keys]


def _hash_location(location: RoadLocation) -> str:
    coordinates = array("d", chain.from_iterable(location.positions))
    return f"{hashlib.blake2b(coordinates, digest_size=10).hexdigest()}:{location.bearing_degrees}"
