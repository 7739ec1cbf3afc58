"""The sample region's GTFS feed. Every line runs around the clock, every day."""

from collections.abc import Iterator
from datetime import date
from itertools import pairwise
from pathlib import Path
from typing import NamedTuple

from dev.gtfs_archive import Rows, format_gtfs_time, write_gtfs_archive
from dev.sample_lines import LINES, STOPS, SampleLine
from pinward.geometry import compute_distance_meters
from pinward.transit.gtfs.calendar import WEEKDAYS
from pinward.transit.service_days import (
    DAY_SECONDS,
    convert_date_to_day,
    convert_day_to_date,
    get_service_day_start,
)

TIME_ZONE = "Europe/Helsinki"
FIRST_DATE = date(2020, 1, 1)
LAST_DATE = date(2099, 12, 31)
METERS_PER_MINUTE = 400
AGENCY = {
    "agency_name": "Pinward sample timetable",
    "agency_url": "https://example.com",
    "agency_timezone": TIME_ZONE,
}
SERVICE = {
    "service_id": "daily",
    **dict.fromkeys(WEEKDAYS, 1),
    "start_date": f"{FIRST_DATE:%Y%m%d}",
    "end_date": f"{LAST_DATE:%Y%m%d}",
}


class SampleTrip(NamedTuple):
    line: SampleLine
    direction: int
    number: int

    @property
    def id(self) -> str:
        return f"{self.shape_id}-{self.number}"

    @property
    def shape_id(self) -> str:
        return f"{self.line.name}-{self.direction}"

    @property
    def start_minute(self) -> int:
        return self.number * self.line.headway_minutes

    @property
    def service_id(self) -> str:
        return "daily" if self.start_minute < 24 * 60 else "extra-hour"

    @property
    def stops(self) -> list[str]:
        stops = [point for point in self.line.path if isinstance(point, str)]
        return stops[::-1] if self.direction else stops


TRIPS = [
    SampleTrip(line, direction, number)
    for line in LINES
    for direction in (0, 1)
    for number in range(25 * 60 // line.headway_minutes)
]


def write_sample_timetable(path: Path) -> Path:
    tables: dict[str, Rows] = {
        "agency.txt": [AGENCY],
        "calendar.txt": [SERVICE],
        "calendar_dates.txt": list(_generate_extra_hour_dates()),
        "stops.txt": [
            {"stop_id": name, "stop_name": name, "stop_lat": lat, "stop_lon": lon}
            for name, (lat, lon) in STOPS.items()
        ],
        "routes.txt": [_build_route_row(line) for line in LINES],
        "trips.txt": [_build_trip_row(trip) for trip in TRIPS],
        "stop_times.txt": [row for trip in TRIPS for row in _generate_stop_times(trip)],
        "shapes.txt": [row for trip in TRIPS if trip.number == 0 for row in _generate_shape(trip)],
    }
    return write_gtfs_archive(path, tables)


def _generate_extra_hour_dates() -> Iterator[dict[str, object]]:
    """Yield the service days that last 25 hours because the clocks go back."""
    for day in range(convert_date_to_day(FIRST_DATE), convert_date_to_day(LAST_DATE)):
        start, end = (get_service_day_start(day + offset, TIME_ZONE) for offset in (0, 1))
        if end - start > DAY_SECONDS:
            service_date = f"{convert_day_to_date(day):%Y%m%d}"
            yield {"service_id": "extra-hour", "date": service_date, "exception_type": 1}


def _build_route_row(line: SampleLine) -> dict[str, object]:
    return {
        "route_id": line.name,
        "route_short_name": line.name,
        "route_type": line.route_type,
        "route_color": line.color,
        "route_text_color": "FFFFFF",
    }


def _build_trip_row(trip: SampleTrip) -> dict[str, object]:
    return {
        "route_id": trip.line.name,
        "service_id": trip.service_id,
        "trip_id": trip.id,
        "direction_id": trip.direction,
        "shape_id": trip.shape_id,
    }


def _generate_stop_times(trip: SampleTrip) -> Iterator[dict[str, object]]:
    minutes = [trip.start_minute]
    for previous, stop in pairwise(trip.stops):
        distance = compute_distance_meters(STOPS[previous], STOPS[stop])
        minutes.append(minutes[-1] + max(1, round(distance / METERS_PER_MINUTE)))
    for sequence, (stop, minute) in enumerate(zip(trip.stops, minutes, strict=True)):
        time = format_gtfs_time(minute * 60)
        yield {
            "trip_id": trip.id,
            "arrival_time": time,
            "departure_time": time,
            "stop_id": stop,
            "stop_sequence": sequence,
        }


def _generate_shape(trip: SampleTrip) -> Iterator[dict[str, object]]:
    points = [STOPS[point] if isinstance(point, str) else point for point in trip.line.path]
    for sequence, (lat, lon) in enumerate(points[::-1] if trip.direction else points):
        yield {
            "shape_id": trip.shape_id,
            "shape_pt_lat": lat,
            "shape_pt_lon": lon,
            "shape_pt_sequence": sequence,
        }
