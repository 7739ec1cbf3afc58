"""Observations: what one traffic record says about one directed edge, and for how long."""

from collections import Counter
from dataclasses import dataclass
from itertools import islice
from pathlib import Path

import numpy as np
from numpy.typing import NDArray

from pinward.regions.region import Region
from pinward.traffic.match_cache import match_locations
from pinward.traffic.records import SkipReason, TrafficRecord

OBSERVATION_TYPE = np.dtype(
    [
        ("edge_id", "<i8"),
        ("coverage", "<f8"),
        ("free_flow_kph", "<f8"),
        ("speed_kph", "<f8"),
        ("measured_at", "<f8"),
        ("starts_at", "<f8"),
        ("ends_at", "<f8"),
    ]
)

type Observations = NDArray[np.void]


@dataclass(frozen=True)
class LocatedRecords:
    observations: Observations
    located_count: int
    skipped_counts: Counter[SkipReason]


def locate_records(
    region: Region, records: list[TrafficRecord], cache_path: Path
) -> LocatedRecords:
    locations = [location for record in records for location in record.locations]
    matches = iter(match_locations(region, locations, cache_path))
    rows = []
    skipped_counts = Counter[SkipReason]()
    for record in records:
        record_matches = list(islice(matches, len(record.locations)))
        reasons = [match for match in record_matches if isinstance(match, SkipReason)]
        if len(reasons) == len(record_matches):
            skipped_counts[reasons[0]] += 1
        values = (record.speed_kph, record.measured_at, record.starts_at, record.ends_at)
        for match in record_matches:
            if isinstance(match, list):
                rows += [edge + values for edge in match]
    located_count = len(records) - skipped_counts.total()
    return LocatedRecords(np.array(rows, OBSERVATION_TYPE), located_count, skipped_counts)
