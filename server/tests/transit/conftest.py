import pytest

from dev.gtfs_archive import write_gtfs_archive
from pinward.transit.gtfs.feed import read_feed
from pinward.transit.importer.builder import TimetableBuilder
from pinward.transit.importer.service import import_timetable
from tests.transit.feed_builder import make_time


@pytest.fixture
def clock(clock):
    clock.now = make_time("08:05")
    return clock


@pytest.fixture
def read_tables(tmp_path):
    return lambda tables: read_feed(write_gtfs_archive(tmp_path / "feed.zip", tables))


@pytest.fixture
def create_builder(read_tables):
    """Compiles a feed without streets."""

    def create(tables):
        builder = TimetableBuilder()
        builder.add_feed("feed", read_tables(tables))
        return builder

    return create


@pytest.fixture
def import_feeds(town, tmp_path):
    """Gives the town a timetable of feed1, feed2, ... and returns the progress messages."""

    def import_tables(*feeds):
        paths = [
            write_gtfs_archive(tmp_path / f"feed{number}.zip", tables)
            for number, tables in enumerate(feeds, start=1)
        ]
        messages = []
        import_timetable(town, paths, messages.append)
        return messages

    return import_tables
