"""The departure board of a stop."""

from collections.abc import Iterator
from heapq import merge
from itertools import islice
from operator import itemgetter

import numpy as np

from pinward.transit.realtime.snapshot import StopState
from pinward.transit.schedule import DEPARTURE, HORIZON_SECONDS, Route, Schedule
from pinward.transit.schemas import Departure, StopDepartures
from pinward.transit.service_days import convert_to_local_time

MAX_DEPARTURES = 20


def list_departures(schedule: Schedule, stop_index: int, now: int) -> StopDepartures:
    """Return the next departures from Unix time `now`, in the order that they are expected."""
    streams = [
        _generate_departures(schedule, route, position, now)
        for route, position in schedule.boardings_by_stop.get(stop_index, [])
    ]
    upcoming = islice(merge(*streams, key=itemgetter(0)), MAX_DEPARTURES)
    stop = schedule.timetable.catalog.stops[stop_index]
    return StopDepartures(
        stop_name=stop.name,
        time_zone=stop.time_zone,
        departures=[departure for _, departure in upcoming],
    )


def _generate_departures(
    schedule: Schedule, route: Route, position: int, now: int
) -> Iterator[tuple[int, Departure]]:
    """Yield each departure after its Unix time, which unlike local time never repeats."""
    timetable = schedule.timetable
    time_zone = timetable.catalog.stops[route.stops[position]].time_zone
    times = route.times[:, position, DEPARTURE].astype(np.int64) + schedule.start_time
    is_upcoming = (now <= times) & (times < now + HORIZON_SECONDS)
    for run, time in zip(route.runs[is_upcoming], times[is_upcoming].tolist(), strict=True):
        state, delay = schedule.get_stop_update(run, position)
        if state is StopState.HIDDEN:
            continue
        line = timetable.get_line(run["trip"])
        headsign_index = timetable.get_stop_times(run["trip"])["headsign"][position]
        is_predicted = state is StopState.PREDICTED
        departure = Departure(
            mode=line.mode,
            line_name=line.name,
            headsign=timetable.catalog.headsigns[headsign_index],
            color=line.color,
            text_color=line.text_color,
            scheduled_at=convert_to_local_time(time - delay, time_zone),
            expected_at=convert_to_local_time(time, time_zone) if is_predicted else None,
            is_cancelled=state is StopState.CANCELLED,
        )
        yield time, departure
