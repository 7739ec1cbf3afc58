"""A region's compiled timetable and its files. Tables refer to each other by row index."""

from dataclasses import dataclass, fields
from datetime import date
from functools import cached_property
from pathlib import Path
from typing import Literal

import numpy as np
from pydantic import BaseModel

from pinward.geometry import LatLon, Points
from pinward.routing.schemas import LegMode
from pinward.transit.arrays import Records, load_arrays, save_arrays
from pinward.transit.service_days import convert_date_to_day, get_service_day_start

TIMETABLE_DIRECTORY_NAME = "timetable"
CATALOG_FILE_NAME = "catalog.json"
TRIP_IDS_FILE_NAME = "trip_ids.parquet"
"""The GTFS ids of `Timetable.trips`, which only realtime matching reads."""
TRANSFER_COLUMNS = ("from_stop", "to_stop", "seconds", "walk_seconds", "first_point", "last_point")
TRANSFER_TYPE = np.dtype([(name, "i4") for name in TRANSFER_COLUMNS])


@dataclass(frozen=True, slots=True)
class Feed:
    name: str
    time_zone: str
    first_date: date
    last_date: date

    def is_expired(self, unix_time: int) -> bool:
        day_after = convert_date_to_day(self.last_date) + 1
        return unix_time >= get_service_day_start(day_after, self.time_zone)

    def is_in_effect(self, unix_time: int) -> bool:
        start_time = get_service_day_start(convert_date_to_day(self.first_date), self.time_zone)
        return start_time <= unix_time and not self.is_expired(unix_time)


@dataclass(frozen=True, slots=True)
class Stop:
    feed: int
    id: str
    name: str
    lat: float
    lon: float
    parent: int | None
    time_zone: str


@dataclass(frozen=True, slots=True)
class Line:
    id: str
    name: str
    mode: LegMode
    color: str | None
    text_color: str | None
    agency_name: str | None


class Catalog(BaseModel):
    """The text of a timetable, which each process parses into its own memory."""

    format_version: Literal[1] = 1
    feeds: list[Feed]
    stops: list[Stop]
    lines: list[Line]
    headsigns: list[str]

    @property
    def stop_points(self) -> list[LatLon]:
        return [(stop.lat, stop.lon) for stop in self.stops]


@dataclass(frozen=True, eq=False)
class Timetable:
    catalog: Catalog
    services: Records
    """weekdays (bit 0 is Monday), first_day, last_day."""
    service_exceptions: Records
    """service, day, is_added."""
    trips: Records
    """feed, line, service, pattern, first_stop_time, stop_count, start, duration.

    `start` is the first departure in seconds of the service day. Trips of one `pattern` have the
    same stops and boarding rules. A frequency-based trip has one row for each departure.
    """
    stop_times: Records
    """stop, sequence, arrival, departure, headsign, can_board, can_alight, point.

    Times are seconds after the trip's `start`. `point` is the stop's index in `points`.
    """
    transfers: Records
    """TRANSFER_COLUMNS, sorted by from_stop and to_stop.

    `seconds` is the minimum time from an arrival at from_stop to a departure from to_stop.
    """
    points: Points
    """The paths of all trips and transfer walks."""

    @cached_property
    def stop_indices(self) -> dict[tuple[str, str], int]:
        """The index of each stop by feed name and GTFS stop_id."""
        feeds, stops = self.catalog.feeds, self.catalog.stops
        return {(feeds[stop.feed].name, stop.id): index for index, stop in enumerate(stops)}

    def get_line(self, trip: int) -> Line:
        return self.catalog.lines[int(self.trips["line"][trip])]

    def get_stop_times(self, trip: int) -> Records:
        first = self.trips["first_stop_time"][trip]
        return self.stop_times[first : first + self.trips["stop_count"][trip]]


ARRAY_NAMES = [field.name for field in fields(Timetable) if field.name != "catalog"]


def save_timetable(timetable: Timetable, directory: Path) -> None:
    save_arrays({name: getattr(timetable, name) for name in ARRAY_NAMES}, directory)
    (directory / CATALOG_FILE_NAME).write_text(timetable.catalog.model_dump_json(), "utf-8")


def load_timetable(directory: Path) -> Timetable:
    catalog = Catalog.model_validate_json((directory / CATALOG_FILE_NAME).read_bytes())
    return Timetable(catalog, **load_arrays(ARRAY_NAMES, directory))
