"""A whole GTFS feed as validated data frames."""

import tempfile
from dataclasses import dataclass
from pathlib import Path

import polars as pl

from pinward.transit.gtfs.archive import extract_tables
from pinward.transit.gtfs.calendar import read_calendar
from pinward.transit.gtfs.errors import GtfsError
from pinward.transit.gtfs.routes import read_agencies, read_routes
from pinward.transit.gtfs.stop_times import read_stop_times
from pinward.transit.gtfs.stops import read_stops, read_transfer_rules
from pinward.transit.gtfs.trips import read_frequencies, read_shapes, read_trips


@dataclass(frozen=True)
class GtfsFeed:
    """Tables refer to each other by row index."""

    time_zone: str
    stops: pl.DataFrame
    lines: pl.DataFrame
    services: pl.DataFrame
    service_exceptions: pl.DataFrame
    shapes: pl.DataFrame
    trips: pl.DataFrame
    stop_times: pl.DataFrame
    frequencies: pl.DataFrame
    transfer_rules: pl.DataFrame


def read_feed(archive_path: Path) -> GtfsFeed:
    """Read a GTFS zip archive, or raise GtfsError."""
    with tempfile.TemporaryDirectory(prefix="pinward-gtfs-") as directory:
        try:
            extract_tables(archive_path, Path(directory))
            return _read_tables(Path(directory))
        except GtfsError as error:
            raise GtfsError(f"{archive_path.name}: {error}") from error


def _read_tables(directory: Path) -> GtfsFeed:
    agencies = read_agencies(directory)
    time_zone = agencies["agency_timezone"][0]
    stops = read_stops(directory, time_zone)
    lines = read_routes(directory, agencies)
    services, service_exceptions = read_calendar(directory)
    shapes = read_shapes(directory)
    trips = read_trips(directory, lines["id"], services["id"], shapes["id"])
    stop_times = read_stop_times(directory, trips["id"], stops)
    if not stop_times["can_board"].any():
        raise GtfsError("stop_times.txt has no scheduled trip that passengers can board")
    return GtfsFeed(
        time_zone=time_zone,
        stops=stops,
        lines=lines,
        services=services,
        service_exceptions=service_exceptions,
        shapes=shapes,
        trips=trips,
        stop_times=stop_times,
        frequencies=read_frequencies(directory, trips["id"]),
        transfer_rules=read_transfer_rules(directory, stops["id"]),
    )
