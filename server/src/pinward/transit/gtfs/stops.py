"""stops.txt and transfers.txt."""

from enum import IntEnum
from pathlib import Path

import polars as pl

from pinward.transit.gtfs.fields import (
    LATITUDE,
    LONGITUDE,
    OPTIONAL_TEXT,
    TEXT,
    define_integer,
    define_reference,
)
from pinward.transit.gtfs.routes import define_time_zone
from pinward.transit.gtfs.table import (
    deduplicate_rows,
    read_optional_table,
    read_table,
    reject_rows,
)

STATION_LOCATION_TYPE = 1
TRANSFER_SCOPE_COLUMNS = ("from_route_id", "to_route_id", "from_trip_id", "to_trip_id")


class TransferType(IntEnum):
    TIMED = 1
    MINIMUM_TIME = 2
    FORBIDDEN = 3


def read_stops(directory: Path, agency_time_zone: str) -> pl.DataFrame:
    """Return platforms and stations with the columns of `timetable.Stop`."""
    locations = read_table(
        directory / "stops.txt",
        {
            "stop_id": TEXT,
            "stop_name": OPTIONAL_TEXT,
            "stop_lat": LATITUDE.allow_blank(),
            "stop_lon": LONGITUDE.allow_blank(),
            "location_type": define_integer(0, 4).allow_blank(),
            "parent_station": OPTIONAL_TEXT,
            "stop_timezone": define_time_zone().allow_blank(),
        },
    )
    stops = deduplicate_rows(locations, "stops.txt", "stop_id").filter(
        pl.col("location_type").fill_null(0) <= STATION_LOCATION_TYPE
    )
    has_no_position = pl.col("stop_lat").is_null() | pl.col("stop_lon").is_null()
    reject_rows(stops, "stops.txt", has_no_position, "stop_lat and stop_lon must be set")
    # Feeds that were clipped to an area often name a parent station that they no longer hold.
    parent = define_reference(stops["stop_id"], "stops.txt").parse(pl.col("parent_station"))
    time_zone = pl.col("stop_timezone")
    return stops.select(
        id="stop_id",
        name=pl.coalesce("stop_name", pl.col("stop_name").gather(parent), "stop_id"),
        lat="stop_lat",
        lon="stop_lon",
        parent=parent,
        time_zone=pl.when(parent.is_null())
        .then(time_zone)
        .otherwise(time_zone.gather(parent))
        .fill_null(agency_time_zone),
    )


def read_transfer_rules(directory: Path, stop_ids: pl.Series) -> pl.DataFrame:
    """Return the rules between two known stops that hold for all routes and trips."""
    stop = define_reference(stop_ids, "stops.txt").ignore_invalid()
    rules = read_optional_table(
        directory / "transfers.txt",
        {
            "from_stop_id": stop,
            "to_stop_id": stop,
            "transfer_type": define_integer(0, 5).allow_blank(),
            "min_transfer_time": define_integer(0, 86_400).allow_blank(),
            **dict.fromkeys(TRANSFER_SCOPE_COLUMNS, OPTIONAL_TEXT),
        },
    )
    return (
        rules.filter(
            pl.col("transfer_type").is_in([kind.value for kind in TransferType]),
            pl.all_horizontal(pl.col(TRANSFER_SCOPE_COLUMNS).is_null()),
        )
        .select(
            from_stop="from_stop_id",
            to_stop="to_stop_id",
            transfer_type="transfer_type",
            min_seconds="min_transfer_time",
        )
        .drop_nulls(["from_stop", "to_stop"])
    )
