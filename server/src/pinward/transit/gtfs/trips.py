"""trips.txt, frequencies.txt and shapes.txt."""

from pathlib import Path

import polars as pl

from pinward.transit.gtfs.fields import (
    LATITUDE,
    LONGITUDE,
    OPTIONAL_TEXT,
    TEXT,
    TIME,
    define_integer,
    define_reference,
)
from pinward.transit.gtfs.table import (
    deduplicate_rows,
    read_optional_table,
    read_table,
    reject_rows,
)

MAX_FREQUENCY_DEPARTURES = 5_000_000


def read_shapes(directory: Path) -> pl.DataFrame:
    """Return `id` and `points`, a list of [lat, lon], for each shape with two points or more."""
    points = read_optional_table(
        directory / "shapes.txt",
        {
            "shape_id": TEXT,
            "shape_pt_lat": LATITUDE,
            "shape_pt_lon": LONGITUDE,
            "shape_pt_sequence": define_integer(0),
        },
    )
    return (
        points.sort("shape_id", "shape_pt_sequence", "row")
        .select(id="shape_id", points=pl.concat_arr("shape_pt_lat", "shape_pt_lon"))
        .group_by("id", maintain_order=True)
        .agg("points")
        .filter(pl.col("points").list.len() > 1)
    )


def read_trips(
    directory: Path, route_ids: pl.Series, service_ids: pl.Series, shape_ids: pl.Series
) -> pl.DataFrame:
    trips = read_table(
        directory / "trips.txt",
        {
            "trip_id": TEXT,
            "route_id": define_reference(route_ids, "routes.txt"),
            "service_id": define_reference(service_ids, "calendar.txt or calendar_dates.txt"),
            "shape_id": define_reference(shape_ids, "shapes.txt").ignore_invalid(),
            "trip_headsign": OPTIONAL_TEXT,
            "direction_id": define_integer(0, 1).ignore_invalid(),
        },
    )
    return deduplicate_rows(trips, "trips.txt", "trip_id").select(
        id="trip_id",
        line="route_id",
        service="service_id",
        shape="shape_id",
        headsign="trip_headsign",
        direction="direction_id",
    )


def read_frequencies(directory: Path, trip_ids: pl.Series) -> pl.DataFrame:
    """Return `trip` and `start` for each departure of the frequency-based trips."""
    periods = read_optional_table(
        directory / "frequencies.txt",
        {
            "trip_id": define_reference(trip_ids, "trips.txt"),
            "start_time": TIME,
            "end_time": TIME,
            "headway_secs": define_integer(1),
        },
    )
    duration = pl.col("end_time") - pl.col("start_time")
    reject_rows(periods, "frequencies.txt", duration < 0, "end_time must not precede start_time")
    reject_rows(
        periods,
        "frequencies.txt",
        (duration / pl.col("headway_secs")).cum_sum() > MAX_FREQUENCY_DEPARTURES,
        f"the file defines more than {MAX_FREQUENCY_DEPARTURES} departures",
    )
    starts = pl.int_ranges("start_time", "end_time", "headway_secs", dtype=pl.Int32)
    return periods.select(trip="trip_id", start=starts).explode("start").drop_nulls().unique()
