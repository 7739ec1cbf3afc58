"""Matches the trip updates of a GTFS-Realtime message to the runs of a timetable."""

import re
from collections import defaultdict
from typing import NamedTuple

import polars as pl
from google.protobuf.message import DecodeError
from google.transit.gtfs_realtime_pb2 import FeedHeader, FeedMessage, TripDescriptor, TripUpdate

from pinward.feeds.errors import FeedError
from pinward.transit.calendar import find_runs
from pinward.transit.realtime.predictions import REMOVED_TRIP_STATES, predict_stops
from pinward.transit.realtime.snapshot import RunUpdates
from pinward.transit.service_days import DAY_SECONDS, convert_day_to_date
from pinward.transit.timetable import Timetable

SUPPORTED_RELATIONSHIPS = {
    TripDescriptor.SCHEDULED,
    TripDescriptor.UNSCHEDULED,
    *REMOVED_TRIP_STATES,
}


class Run(NamedTuple):
    trip: int
    day: int
    start: int
    """Unix time."""
    start_of_trip: int
    """Seconds of the service day."""


def parse_message(content: bytes) -> FeedMessage:
    try:
        message: FeedMessage = FeedMessage.FromString(content)
    except DecodeError as error:
        raise FeedError("the feed is not a GTFS-Realtime protocol buffer") from error
    if not message.HasField("header"):
        raise FeedError("the feed has no GTFS-Realtime header")
    if message.header.incrementality != FeedHeader.FULL_DATASET:
        raise FeedError("incrementality must be FULL_DATASET, got DIFFERENTIAL")
    return message


class TripMatcher:
    """Finds the runs of one feed from a day before `timestamp` to two days after it."""

    def __init__(
        self, timetable: Timetable, trip_ids: pl.DataFrame, feed_index: int, timestamp: int
    ) -> None:
        self._timetable = timetable
        self._timestamp = timestamp
        self._by_trip_id: dict[str, list[Run]] = defaultdict(list)
        self._by_route: dict[tuple[str, int, int | None], list[Run]] = defaultdict(list)
        runs = find_runs(timetable, timestamp - DAY_SECONDS, timestamp + 2 * DAY_SECONDS)
        run_ids = trip_ids[runs["trip"]].iter_rows()
        starts = timetable.trips["start"][runs["trip"]].tolist()
        for record, start, ids in zip(runs.tolist(), starts, run_ids, strict=True):
            feed, trip_id, route_id, direction = ids
            if feed == feed_index:
                run = Run._make((*record, start))
                self._by_trip_id[trip_id].append(run)
                self._by_route[route_id, direction or 0, start].append(run)

    def match_updates(self, message: FeedMessage) -> RunUpdates:
        """Return the updates of scheduled runs. Added trips and unknown ids are left out."""
        return {
            (run.trip, run.day): predict_stops(
                self._timetable, run.trip, run.start, entity.trip_update
            )
            for entity in message.entity
            if (run := self._find_run(entity.trip_update))
        }

    def _find_run(self, update: TripUpdate) -> Run | None:
        descriptor = update.trip
        if descriptor.schedule_relationship not in SUPPORTED_RELATIONSHIPS:
            return None
        start = _parse_start_time(descriptor.start_time)
        runs = (
            self._by_trip_id[descriptor.trip_id]
            if descriptor.trip_id
            else self._by_route[descriptor.route_id, descriptor.direction_id, start]
        )
        if descriptor.start_date:
            runs = [
                run
                for run in runs
                if f"{convert_day_to_date(run.day):%Y%m%d}" == descriptor.start_date
            ]
        event_times = (stop.departure.time or stop.arrival.time for stop in update.stop_time_update)
        reference_time: int = next(filter(None, event_times), self._timestamp)

        def measure_mismatch(run: Run) -> tuple[int, int]:
            # start_time selects the departure of a frequency-based trip; the clock selects the day.
            start_mismatch = 0 if start is None else abs(run.start_of_trip - start)
            return start_mismatch, abs(run.start - reference_time)

        return min(runs, key=measure_mismatch, default=None)


def _parse_start_time(start_time: str | bytes) -> int | None:
    """Protobuf returns bytes for a string field that is not valid UTF-8."""
    match = re.fullmatch(r"(\d{1,3}):(\d\d):(\d\d)", str(start_time))
    return int(match[1]) * 3600 + int(match[2]) * 60 + int(match[3]) if match else None
