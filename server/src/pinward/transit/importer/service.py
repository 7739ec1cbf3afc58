"""The timetable step of a region import."""

import re
from collections.abc import Callable, Iterator, Sequence
from itertools import count
from pathlib import Path

from pinward.regions.region import Region
from pinward.schemas import Point
from pinward.transit.gtfs.errors import GtfsError
from pinward.transit.gtfs.feed import GtfsFeed, read_feed
from pinward.transit.importer.builder import TimetableBuilder
from pinward.transit.importer.transfers import build_transfers
from pinward.transit.timetable import (
    TIMETABLE_DIRECTORY_NAME,
    TRIP_IDS_FILE_NAME,
    Feed,
    save_timetable,
)
from pinward.transit.walking.network import open_walk_network


def import_timetable(
    region: Region, gtfs_paths: Sequence[Path], report_progress: Callable[[str], None]
) -> None:
    """Compile the feeds into the directory of `region`, whose routing graph must be built."""
    builder = TimetableBuilder()
    for path in gtfs_paths:
        report_progress(f"Reading {path.name}")
        for message in _add_feed(builder, region, path):
            report_progress(message)

    report_progress("Routing the walks between stops")
    network = open_walk_network(region, builder.catalog.stop_points)
    transfers = build_transfers(
        builder.catalog.stops, builder.served_stops, builder.transfer_rules, network
    )
    directory = region.directory / TIMETABLE_DIRECTORY_NAME
    directory.mkdir()
    save_timetable(builder.build_timetable(transfers), directory)
    builder.get_trip_ids().write_parquet(directory / TRIP_IDS_FILE_NAME)


def _add_feed(builder: TimetableBuilder, region: Region, path: Path) -> list[str]:
    """Add the feed at `path`, and return what the operator should know about it."""
    tables = read_feed(path)
    positions = tables.stops.select("lat", "lon").iter_rows(named=True)
    if not any(region.bounds.contains(Point(**position)) for position in positions):
        raise GtfsError(f"{path.name}: stops.txt has no stop inside region {region.name!r}")
    builder.add_feed(_choose_feed_name(path, builder.catalog.feeds), tables)
    return list(_summarize_feed(builder.catalog.feeds[-1], tables, region))


def _choose_feed_name(path: Path, feeds: list[Feed]) -> str:
    """Name a feed after its file: 'HSL.gtfs.zip' becomes 'hsl', or 'hsl-2' if that is taken."""
    stem = "-".join(re.findall(r"[a-z0-9]+", path.name.lower().split(".")[0])) or "feed"
    names = (stem if number == 1 else f"{stem}-{number}" for number in count(1))
    return next(name for name in names if all(feed.name != name for feed in feeds))


def _summarize_feed(feed: Feed, tables: GtfsFeed, region: Region) -> Iterator[str]:
    yield (
        f"Feed {feed.name!r}: {len(tables.stops):,} stops, {len(tables.trips):,} trips, "
        f"service from {feed.first_date} to {feed.last_date}"
    )
    import_time = int(region.imported_at.timestamp())
    if feed.is_expired(import_time):
        yield f"Warning: feed {feed.name!r} expired on {feed.last_date}"
    elif not feed.is_in_effect(import_time):
        yield f"Warning: feed {feed.name!r} has no service before {feed.first_date}"
    for file_name, table in (("stops.txt", tables.stops), ("routes.txt", tables.lines)):
        if invalid_count := table["name"].str.contains("\N{REPLACEMENT CHARACTER}").sum():
            yield (
                f"Warning: {invalid_count} names in {file_name} of feed {feed.name!r} are not "
                "UTF-8 and show a replacement character; convert the file to UTF-8"
            )
