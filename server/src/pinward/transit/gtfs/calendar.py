"""calendar.txt and calendar_dates.txt."""

from pathlib import Path

import polars as pl

from pinward.transit.gtfs.errors import GtfsError
from pinward.transit.gtfs.fields import DATE, TEXT, define_integer, define_reference
from pinward.transit.gtfs.table import deduplicate_rows, read_optional_table

WEEKDAYS = ("monday", "tuesday", "wednesday", "thursday", "friday", "saturday", "sunday")
SERVICE_ADDED = 1


def read_calendar(directory: Path) -> tuple[pl.DataFrame, pl.DataFrame]:
    """Return the services and their exceptions. See `Timetable` for the columns."""
    weekly = read_optional_table(
        directory / "calendar.txt",
        {
            "service_id": TEXT,
            **dict.fromkeys(WEEKDAYS, define_integer(0, 1)),
            "start_date": DATE,
            "end_date": DATE,
        },
    )
    dates = read_optional_table(
        directory / "calendar_dates.txt",
        {"service_id": TEXT, "date": DATE, "exception_type": define_integer(1, 2)},
    )
    if weekly.is_empty() and dates.is_empty():
        raise GtfsError("calendar.txt and calendar_dates.txt are both missing or empty")
    services = (
        pl.concat(
            [deduplicate_rows(weekly, "calendar.txt", "service_id"), dates.select("service_id")],
            how="diagonal",
        )
        .unique("service_id", keep="first", maintain_order=True)
        .select(
            id="service_id",
            weekdays=pl.sum_horizontal(pl.col(name) * 2**bit for bit, name in enumerate(WEEKDAYS)),
            first_day=pl.col("start_date").fill_null(0),
            last_day=pl.col("end_date").fill_null(0),
        )
    )
    exceptions = dates.select(
        service=define_reference(services["id"], "calendar.txt").parse(pl.col("service_id")),
        day="date",
        is_added=pl.col("exception_type") == SERVICE_ADDED,
    )
    return services, exceptions
