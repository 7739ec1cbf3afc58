"""Merges GTFS feeds into the tables of one timetable."""

from collections import defaultdict

import numpy as np
import polars as pl

from pinward.geometry import Points
from pinward.transit.arrays import Records
from pinward.transit.gtfs.feed import GtfsFeed
from pinward.transit.gtfs.stop_times import IS_FIRST_STOP
from pinward.transit.importer.paths import build_paths
from pinward.transit.importer.transfers import Transfer, TransferRule
from pinward.transit.importer.trips import expand_frequencies, index_headsigns, summarize_trips
from pinward.transit.service_days import convert_day_to_date
from pinward.transit.timetable import TRANSFER_TYPE, Catalog, Feed, Line, Stop, Timetable

# Feeds without an end use 99991231, where date arithmetic overflows.
MAX_SERVICE_DAY = 100_000
TRIP_ID_COLUMNS = ("id", "route_id", "direction")


class TimetableBuilder:
    """Shifts each feed's row indices past those of the feeds before it, so ids never collide."""

    def __init__(self) -> None:
        self.catalog = Catalog(feeds=[], stops=[], lines=[], headsigns=[])
        self.transfer_rules: list[TransferRule] = []
        self.served_stops: list[int] = []
        self._tables: dict[str, list[pl.DataFrame]] = defaultdict(list)
        self._paths: list[Points] = []
        self._point_count = 0

    def add_feed(self, name: str, feed: GtfsFeed) -> None:
        # Each step reads the sizes of the tables that the later steps extend.
        trips = summarize_trips(feed)
        self._add_trips(feed, trips)
        self._add_stop_times(feed, trips)
        self._add_stops(feed)
        self._add_services(feed)
        self.catalog.lines += [Line(**row) for row in feed.lines.iter_rows(named=True)]
        self.catalog.feeds.append(_describe_feed(name, feed))

    def get_trip_ids(self) -> pl.DataFrame:
        return pl.concat(self._tables["trips"]).select("feed", *TRIP_ID_COLUMNS)

    def build_timetable(self, transfers: list[Transfer]) -> Timetable:
        transfer_rows = [self._add_transfer(transfer) for transfer in transfers]
        return Timetable(
            catalog=self.catalog,
            services=self._build_records("services"),
            service_exceptions=self._build_records("service_exceptions"),
            trips=self._build_records("trips"),
            stop_times=self._build_records("stop_times"),
            transfers=np.array(sorted(transfer_rows), TRANSFER_TYPE),
            points=np.concatenate(self._paths),
        )

    def _add_trips(self, feed: GtfsFeed, trips: pl.DataFrame) -> None:
        table = expand_frequencies(trips, feed.frequencies).select(
            "id",
            "direction",
            "stop_count",
            "start",
            "duration",
            route_id=pl.lit(feed.lines["id"]).gather("line"),
            feed=len(self.catalog.feeds),
            line=pl.col("line") + len(self.catalog.lines),
            service=pl.col("service") + self._count_rows("services"),
            pattern=pl.col("pattern") + self._count_rows("stop_times"),
            first_stop_time=pl.col("first_stop_time") + self._count_rows("stop_times"),
        )
        self._tables["trips"].append(table)

    def _add_stop_times(self, feed: GtfsFeed, trips: pl.DataFrame) -> None:
        points, point_indices = build_paths(feed, trips)
        headsigns, headsign_indices = index_headsigns(feed)
        trip_start = pl.when(IS_FIRST_STOP).then("departure").forward_fill()
        table = feed.stop_times.select(
            "sequence",
            "can_board",
            "can_alight",
            pl.col("arrival", "departure") - trip_start,
            stop=pl.col("stop") + len(self.catalog.stops),
            headsign=headsign_indices + len(self.catalog.headsigns),
            point=pl.Series(point_indices) + self._add_path(points),
        )
        self._tables["stop_times"].append(table)
        self.served_stops += table["stop"].unique().sort().to_list()
        self.catalog.headsigns += headsigns

    def _add_stops(self, feed: GtfsFeed) -> None:
        first_stop = len(self.catalog.stops)
        rules = feed.transfer_rules.with_columns(pl.col("from_stop", "to_stop") + first_stop)
        stops = feed.stops.with_columns(pl.col("parent") + first_stop, feed=len(self.catalog.feeds))
        self.transfer_rules += [TransferRule(**row) for row in rules.iter_rows(named=True)]
        self.catalog.stops += [Stop(**row) for row in stops.iter_rows(named=True)]

    def _add_services(self, feed: GtfsFeed) -> None:
        service = pl.col("service") + self._count_rows("services")
        self._tables["service_exceptions"].append(feed.service_exceptions.with_columns(service))
        self._tables["services"].append(feed.services)

    def _add_transfer(self, transfer: Transfer) -> tuple[int, ...]:
        from_stop, to_stop, seconds, walk = transfer
        first_point = self._add_path(walk.path)
        return from_stop, to_stop, seconds, walk.seconds, first_point, self._point_count - 1

    def _add_path(self, path: Points) -> int:
        """Return the index of the path's first point."""
        self._paths.append(path)
        self._point_count += len(path)
        return self._point_count - len(path)

    def _count_rows(self, table_name: str) -> int:
        return sum(len(table) for table in self._tables[table_name])

    def _build_records(self, table_name: str) -> Records:
        table = pl.concat(self._tables[table_name])
        return table.select(pl.exclude(TRIP_ID_COLUMNS)).to_numpy(structured=True)


def _describe_feed(name: str, feed: GtfsFeed) -> Feed:
    used_services = feed.trips["service"].unique()
    weekly = feed.services[used_services].filter(pl.col("weekdays") > 0)
    added = feed.service_exceptions.filter(
        "is_added", pl.col("service").is_in(used_services.implode())
    )
    days = pl.concat([weekly["first_day"], weekly["last_day"], added["day"]])
    dates = [convert_day_to_date(day) for day in days.unique().clip(0, MAX_SERVICE_DAY)]
    never = convert_day_to_date(0)
    return Feed(name, feed.time_zone, min(dates, default=never), max(dates, default=never))
