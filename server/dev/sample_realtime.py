"""A GTFS-Realtime feed for the sample timetable, with punctual, late and cancelled trips."""

from datetime import datetime

from google.transit.gtfs_realtime_pb2 import FeedMessage, TripDescriptor, TripUpdate

from dev.sample_lines import FERRY
from dev.sample_timetable import TIME_ZONE, TRIPS, SampleTrip
from pinward.transit.service_days import DAY_SECONDS, convert_day_to_date, get_service_day_start

REPORTED_SECONDS = 3600
"""Trips that start within this time of now get an update."""
DELAY_CYCLE = [0, 120, 0, 0, None, 0, 60]
"""The delay in seconds of a line's consecutive trips. None cancels the trip."""


def build_sample_trip_updates(now: datetime) -> bytes:
    """Return a serialized FeedMessage. It omits the ferry, whose times stay scheduled."""
    timestamp = int(now.timestamp())
    message = FeedMessage(header={"gtfs_realtime_version": "2.0", "timestamp": timestamp})
    utc_day = timestamp // DAY_SECONDS
    for day in (utc_day, utc_day + 1):
        day_start = get_service_day_start(day, TIME_ZONE)
        for trip in TRIPS:
            is_current = abs(day_start + trip.start_minute * 60 - timestamp) <= REPORTED_SECONDS
            if is_current and trip.line.route_type != FERRY:
                message.entity.add(id=trip.id, trip_update=_build_trip_update(trip, day))
    content: bytes = message.SerializeToString()
    return content


def _build_trip_update(trip: SampleTrip, day: int) -> TripUpdate:
    start_date = f"{convert_day_to_date(day):%Y%m%d}"
    update = TripUpdate(trip={"trip_id": trip.id, "start_date": start_date})
    delay = DELAY_CYCLE[trip.number % len(DELAY_CYCLE)]
    if delay is None:
        update.trip.schedule_relationship = TripDescriptor.CANCELED
    else:
        update.stop_time_update.add(stop_sequence=0, departure={"delay": delay})
    return update
