"""Traffic records in the form that all feed formats share."""

import math
from collections import Counter
from collections.abc import Iterable
from dataclasses import dataclass
from enum import StrEnum

from pinward.geometry import LatLon

CLOSED_SPEED_KPH = 0
MIN_OPEN_SPEED_KPH = 2
MAX_SPEED_KPH = 250


class SkipReason(StrEnum):
    """Why a record of a feed has no effect on routes."""

    INVALID_RECORD = "invalid_record"
    INVALID_TIME = "invalid_time"
    NO_COORDINATES = "no_coordinates"
    NOT_WGS84 = "not_wgs84"
    NO_SPEED = "no_speed"
    NO_RESTRICTION = "no_restriction"
    UNKNOWN_SITE = "unknown_site"
    EXPIRED = "expired"
    OUTSIDE_REGION = "outside_region"
    NO_MATCHING_ROAD = "no_matching_road"


@dataclass(frozen=True, slots=True)
class RoadLocation:
    """A line in the direction of travel, or a single position with an optional bearing."""

    positions: tuple[LatLon, ...]
    bearing_degrees: int | None = None

    @property
    def is_wgs84(self) -> bool:
        return all(-90 <= lat <= 90 and -180 <= lon <= 180 for lat, lon in self.positions)

    def reverse_direction(self) -> "RoadLocation":
        return RoadLocation(self.positions[::-1])


@dataclass(frozen=True, slots=True)
class TrafficRecord:
    """A speed, or a closure (CLOSED_SPEED_KPH). Times are Unix timestamps."""

    locations: tuple[RoadLocation, ...]
    speed_kph: float
    measured_at: float | None = None
    starts_at: float = -math.inf
    ends_at: float = math.inf


@dataclass(frozen=True)
class FeedReading:
    records: list[TrafficRecord]
    skipped_counts: Counter[SkipReason]


def collect_reading(results: Iterable[TrafficRecord | SkipReason]) -> FeedReading:
    reading = FeedReading([], Counter())
    for result in results:
        if isinstance(result, TrafficRecord):
            reading.records.append(result)
        else:
            reading.skipped_counts[result] += 1
    return reading
