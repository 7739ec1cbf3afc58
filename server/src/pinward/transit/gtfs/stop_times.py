"""stop_times.txt."""

from pathlib import Path

import polars as pl

from pinward.transit.gtfs.fields import TIME, Field, define_integer, define_reference
from pinward.transit.gtfs.table import read_table, reject_rows
from pinward.transit.service_days import DAY_SECONDS

FILE_NAME = "stop_times.txt"
NOT_AVAILABLE = 1
HEADSIGN = Field(lambda text: text.cast(pl.Categorical), "text").ignore_invalid()

IS_FIRST_STOP = pl.col("trip").ne_missing(pl.col("trip").shift(1))
IS_LAST_STOP = pl.col("trip").ne_missing(pl.col("trip").shift(-1))


def read_stop_times(directory: Path, trip_ids: pl.Series, stops: pl.DataFrame) -> pl.DataFrame:
    """Return the stop times in trip and sequence order, each with an arrival and a departure."""
    stop_times = _read_sorted_rows(directory, trip_ids, stops["id"])
    is_repeated = ~IS_FIRST_STOP & (pl.col("sequence").diff() == 0)
    reject_rows(stop_times, FILE_NAME, is_repeated, "the trip already has stop_sequence {sequence}")
    reject_rows(
        stop_times,
        FILE_NAME,
        (IS_FIRST_STOP | IS_LAST_STOP) & pl.col("arrival").is_null(),
        "arrival_time or departure_time must be set at the first and last stop of a trip",
    )
    stop_times = _unwrap_midnight(stop_times)
    previous_departure = pl.col("departure").forward_fill().shift(1)
    reject_rows(
        stop_times,
        FILE_NAME,
        ~IS_FIRST_STOP & (pl.col("arrival") < previous_departure),
        "arrival_time must not precede the departure_time of the previous stop",
    )
    reject_rows(
        stop_times,
        FILE_NAME,
        pl.col("departure") < pl.col("arrival"),
        "departure_time must not precede arrival_time",
    )
    if stop_times["arrival"].has_nulls():
        stop_times = _interpolate_times(stop_times, stops)
    return stop_times.drop("row").with_columns(
        pl.col("can_board") & ~IS_LAST_STOP, pl.col("can_alight") & ~IS_FIRST_STOP
    )


def _read_sorted_rows(directory: Path, trip_ids: pl.Series, stop_ids: pl.Series) -> pl.DataFrame:
    fields = {
        "trip_id": define_reference(trip_ids, "trips.txt"),
        "stop_id": define_reference(stop_ids, "stops.txt").allow_blank(),
        "stop_sequence": define_integer(0),
        "arrival_time": TIME.allow_blank(),
        "departure_time": TIME.allow_blank(),
        "stop_headsign": HEADSIGN,
        "pickup_type": define_integer(0, 3).allow_blank(),
        "drop_off_type": define_integer(0, 3).allow_blank(),
        "start_pickup_drop_off_window": TIME.ignore_invalid(),
    }
    # A row with a pickup window describes on-demand service, which has no departure time.
    rows = read_table(directory / FILE_NAME, fields).filter(
        pl.col("start_pickup_drop_off_window").is_null()
    )
    reject_rows(rows, FILE_NAME, pl.col("stop_id").is_null(), "stop_id must be set")
    values = pl.exclude("row")
    return (
        rows.select(
            "row",
            trip="trip_id",
            stop="stop_id",
            sequence="stop_sequence",
            arrival=pl.coalesce("arrival_time", "departure_time"),
            departure=pl.coalesce("departure_time", "arrival_time"),
            headsign="stop_headsign",
            can_board=pl.col("pickup_type").ne_missing(NOT_AVAILABLE),
            can_alight=pl.col("drop_off_type").ne_missing(NOT_AVAILABLE),
        )
        .sort("trip", "sequence", maintain_order=True)
        .filter(pl.any_horizontal(values.ne_missing(values.shift(1))))
    )


def _unwrap_midnight(stop_times: pl.DataFrame) -> pl.DataFrame:
    """Add a day to the times of a trip that restarts at 00:00:00 instead of passing 24:00:00."""
    trip_start = pl.when(IS_FIRST_STOP).then("arrival").forward_fill()
    return stop_times.with_columns(
        pl.when(time < trip_start - DAY_SECONDS // 2).then(time + DAY_SECONDS).otherwise(time)
        for time in (pl.col("arrival"), pl.col("departure"))
    )


def _interpolate_times(stop_times: pl.DataFrame, stops: pl.DataFrame) -> pl.DataFrame:
    """Fill blank times in proportion to the straight-line distance between the stops."""
    lat, lon = (pl.lit(stops[name]).gather("stop") for name in ("lat", "lon"))
    step = (lat.diff() ** 2 + (lon.diff() * lat.radians().cos()) ** 2).sqrt()
    distance = step.fill_null(0).cum_sum()
    timed_distance = pl.when(pl.col("arrival").is_not_null()).then(distance)
    start_distance, end_distance = timed_distance.forward_fill(), timed_distance.backward_fill()
    fraction = ((distance - start_distance) / (end_distance - start_distance)).fill_nan(0)
    start_time, end_time = pl.col("departure").forward_fill(), pl.col("arrival").backward_fill()
    time = (start_time + fraction * (end_time - start_time)).round().cast(pl.Int32)
    return stop_times.lazy().with_columns(pl.col("arrival", "departure").fill_null(time)).collect()
