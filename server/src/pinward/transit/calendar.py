"""Which trips run when."""

import numpy as np
from numpy.typing import NDArray

from pinward.transit.arrays import Records
from pinward.transit.service_days import (
    DAY_SECONDS,
    convert_date_to_day,
    convert_day_to_date,
    get_service_day_start,
)
from pinward.transit.timetable import Timetable

RUN_TYPE = np.dtype([("trip", "i4"), ("day", "i4"), ("start", "i8")])
"""A run is a trip on one service day. `start` is its scheduled first departure in Unix time."""


def get_active_services(timetable: Timetable, day: int) -> NDArray[np.bool_]:
    services = timetable.services
    is_active: NDArray[np.bool_] = (
        (services["weekdays"] & (1 << convert_day_to_date(day).weekday()) != 0)
        & (services["first_day"] <= day)
        & (day <= services["last_day"])
    )
    exceptions = timetable.service_exceptions[timetable.service_exceptions["day"] == day]
    is_active[exceptions["service"]] = exceptions["is_added"]
    return is_active


def find_runs(timetable: Timetable, start_time: int, end_time: int) -> Records:
    """Return the runs that are scheduled to be under way between two Unix times."""
    trips = timetable.trips
    longest_day_seconds = int((trips["start"] + trips["duration"]).max())
    # The extra day at each end covers any UTC offset.
    first_day = (start_time - longest_day_seconds) // DAY_SECONDS - 1
    last_day = end_time // DAY_SECONDS + 1
    parts = [np.empty(0, RUN_TYPE)]
    for feed_index, feed in enumerate(timetable.catalog.feeds):
        for day in range(
            max(first_day, convert_date_to_day(feed.first_date)),
            min(last_day, convert_date_to_day(feed.last_date)) + 1,
        ):
            is_active = get_active_services(timetable, day)[trips["service"]]
            indices = np.flatnonzero(is_active & (trips["feed"] == feed_index))
            runs = np.empty(len(indices), RUN_TYPE)
            runs["trip"], runs["day"], runs["start"] = indices, day, trips["start"][indices]
            runs["start"] += get_service_day_start(day, feed.time_zone)
            ends = runs["start"] + trips["duration"][indices]
            parts.append(runs[(ends >= start_time) & (runs["start"] <= end_time)])
    return np.concatenate(parts)
