"""Small GTFS feeds and realtime messages for the synthetic town."""

from datetime import datetime
from zoneinfo import ZoneInfo

from google.transit.gtfs_realtime_pb2 import FeedMessage

from tests.town import make_point

TIME_ZONE = ZoneInfo("Europe/Helsinki")
STOP_POSITIONS = {
    "A": (0, 300),
    "B": (1000, 300),
    "C": (2000, 300),
    "D": (3000, 300),
    "Park": (2000, 600),
    "Airport": (4000, 300),
    "SouthQuay": (3000, 900),
    "NorthQuay": (3000, 1000),
    "Hill": (0, 1300),
}
CALENDAR_HEADER = (
    "service_id,monday,tuesday,wednesday,thursday,friday,saturday,sunday,start_date,end_date\n"
)
STOP_TIMES_HEADER = "trip_id,arrival_time,departure_time,stop_id,stop_sequence"
DEFAULT_TRIP = "A 08:10, B 08:12, C 08:14, D 08:16"


def make_time(clock_time, day="2027-01-08"):
    return datetime.fromisoformat(f"{day}T{clock_time}").replace(tzinfo=TIME_ZONE)


def build_stop(stop_id, position=None, **columns):
    point = make_point(*(position or STOP_POSITIONS[stop_id]))
    row = {"stop_id": stop_id, "stop_name": stop_id, "stop_lat": point.lat, "stop_lon": point.lon}
    return row | columns


def build_feed(*trip_texts, **tables):
    """Return a feed with the daily trips t1, t2, ... A keyword replaces a table; None omits it."""
    calls_by_trip = {
        f"t{number}": [call.rsplit(" ", 1) for call in text.split(", ")]
        for number, text in enumerate(trip_texts or [DEFAULT_TRIP], start=1)
    }
    defaults = {
        "agency": "agency_name,agency_timezone\nTown Transit,Europe/Helsinki",
        "calendar": CALENDAR_HEADER + "daily,1,1,1,1,1,1,1,20270101,20271231",
        "routes": "route_id,route_short_name,route_type,route_color\nr1,7,0,00804f",
        "stops": [build_stop(stop_id) for stop_id in STOP_POSITIONS],
        "trips": [
            {"trip_id": trip_id, "route_id": "r1", "service_id": "daily"}
            for trip_id in calls_by_trip
        ],
        "stop_times": [
            {
                "trip_id": trip_id,
                "arrival_time": f"{time}:00",
                "departure_time": f"{time}:00",
                "stop_id": stop_id,
                "stop_sequence": sequence,
            }
            for trip_id, calls in calls_by_trip.items()
            for sequence, (stop_id, time) in enumerate(calls, start=1)
        ],
    }
    return {f"{name}.txt": rows for name, rows in (defaults | tables).items() if rows is not None}


def build_message(timestamp, *trip_updates):
    return FeedMessage(
        header={"gtfs_realtime_version": "2.0", "timestamp": int(timestamp.timestamp())},
        entity=[
            {"id": str(index), "trip_update": update} for index, update in enumerate(trip_updates)
        ],
    )


def build_delay(trip_id, seconds, stop_sequence=1):
    stop_update = {"stop_sequence": stop_sequence, "departure": {"delay": seconds}}
    return {"trip": {"trip_id": trip_id}, "stop_time_update": [stop_update]}
