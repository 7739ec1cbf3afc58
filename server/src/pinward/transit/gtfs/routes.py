"""agency.txt and routes.txt."""

from functools import cache
from pathlib import Path
from zoneinfo import available_timezones

import polars as pl

from pinward.routing.schemas import LegMode
from pinward.transit.gtfs.fields import COLOR, OPTIONAL_TEXT, TEXT, Field, define_integer
from pinward.transit.gtfs.table import deduplicate_rows, read_table, reject_rows

# The basic route types, then the extended ones.
ROUTE_TYPES: dict[LegMode, tuple[int, ...]] = {
    "tram": (0, 5, *range(900, 1000)),
    "subway": (1, 12, *range(400, 700)),
    "train": (2, *range(100, 200), *range(300, 400)),
    "bus": (3, 11, *range(200, 300), *range(700, 900)),
    "ferry": (4, *range(1000, 1100), *range(1200, 1300)),
}


@cache
def define_time_zone() -> Field:
    names = sorted(available_timezones())
    return Field(lambda text: pl.when(text.is_in(names)).then(text), "an IANA time zone")


def read_agencies(directory: Path) -> pl.DataFrame:
    agencies = read_table(
        directory / "agency.txt",
        {"agency_id": OPTIONAL_TEXT, "agency_name": TEXT, "agency_timezone": define_time_zone()},
    )
    time_zone = pl.col("agency_timezone")
    cause = "agency_timezone must be the same for all agencies, got {agency_timezone!r}"
    reject_rows(agencies, "agency.txt", time_zone != time_zone.first(), cause)
    return agencies


def read_routes(directory: Path, agencies: pl.DataFrame) -> pl.DataFrame:
    """Return the columns of `timetable.Line`."""
    routes = read_table(
        directory / "routes.txt",
        {
            "route_id": TEXT,
            "agency_id": OPTIONAL_TEXT,
            "route_short_name": OPTIONAL_TEXT,
            "route_long_name": OPTIONAL_TEXT,
            "route_type": define_integer(0, 9999),
            "route_color": COLOR,
            "route_text_color": COLOR,
        },
    )
    modes = {route_type: mode for mode, types in ROUTE_TYPES.items() for route_type in types}
    agency_names = dict(agencies.select("agency_id", "agency_name").iter_rows())
    only_agency_name = agencies["agency_name"][0] if len(agency_names) == 1 else None
    return deduplicate_rows(routes, "routes.txt", "route_id").select(
        id="route_id",
        name=pl.coalesce("route_short_name", "route_long_name", "route_id"),
        mode=pl.col("route_type").replace_strict(modes, default="other"),
        color="route_color",
        text_color="route_text_color",
        agency_name=pl.col("agency_id").replace_strict(agency_names, default=only_agency_name),
    )
