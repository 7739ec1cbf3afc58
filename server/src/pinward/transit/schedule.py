"""The runs of a two-day window, with realtime updates applied and grouped into routes."""

from collections import defaultdict
from collections.abc import Iterator
from dataclasses import dataclass, replace
from functools import cached_property

import numpy as np
from numpy.typing import NDArray

from pinward.transit.arrays import Records
from pinward.transit.calendar import find_runs
from pinward.transit.realtime.snapshot import MAX_DELAY_SECONDS, RunUpdates, StopState
from pinward.transit.service_days import DAY_SECONDS
from pinward.transit.timetable import Timetable

HORIZON_SECONDS = DAY_SECONDS
"""How far past the requested time a search or a departure board looks."""
WINDOW_SECONDS = DAY_SECONDS + HORIZON_SECONDS


@dataclass(frozen=True, eq=False)
class Route:
    """Runs that serve the same stops, sorted by time, of which none overtakes another."""

    stops: NDArray[np.int32]
    can_board: NDArray[np.bool_]
    can_alight: NDArray[np.bool_]
    is_served: NDArray[np.bool_]
    """False at each stop that a realtime update cancels."""
    runs: Records
    times: NDArray[np.int32]
    """Expected seconds after `Schedule.start_time`, by [run, position, ARRIVAL or DEPARTURE]."""


ARRIVAL, DEPARTURE = 0, 1


@dataclass(frozen=True, eq=False)
class Schedule:
    timetable: Timetable
    updates: RunUpdates
    start_time: int
    routes: list[Route]

    @cached_property
    def boardings_by_stop(self) -> dict[int, list[tuple[Route, int]]]:
        """The routes that are scheduled to pick up at each stop, with the stop's position."""
        boardings = defaultdict(list)
        for route in self.routes:
            stops = route.stops.tolist()
            for position in np.flatnonzero(route.can_board).tolist():
                boardings[stops[position]].append((route, position))
        return boardings

    def get_stop_update(self, run: np.void, position: int) -> tuple[StopState, int]:
        """Return the realtime state and the departure delay of a run at one stop."""
        stops = self.updates.get((int(run["trip"]), int(run["day"])))
        if stops is None:
            return StopState.NO_DATA, 0
        return StopState(stops["state"][position]), int(stops["departure_delay"][position])


def build_schedule(timetable: Timetable, utc_day: int, updates: RunUpdates) -> Schedule:
    """Build the schedule that answers requests for any time on `utc_day`."""
    start_time = utc_day * DAY_SECONDS
    runs = find_runs(timetable, start_time - MAX_DELAY_SECONDS, start_time + WINDOW_SECONDS)
    patterns = timetable.trips["pattern"][runs["trip"]]
    order = np.argsort(patterns, kind="stable")
    _, first_runs = np.unique(patterns[order], return_index=True)
    routes = [
        route
        for pattern_runs in np.split(runs[order], first_runs)[1:]
        for updated in _apply_updates(_build_route(timetable, pattern_runs, start_time), updates)
        for route in _separate_overtaking_runs(updated)
    ]
    return Schedule(timetable, updates, start_time, routes)


def _build_route(timetable: Timetable, runs: Records, start_time: int) -> Route:
    pattern = timetable.get_stop_times(runs["trip"][0])
    rows = np.add.outer(timetable.trips["first_stop_time"][runs["trip"]], np.arange(len(pattern)))
    starts = (runs["start"] - start_time).astype(np.int32)[:, np.newaxis]
    times = np.empty((*rows.shape, 2), np.int32)
    times[..., ARRIVAL] = starts + timetable.stop_times["arrival"][rows]
    times[..., DEPARTURE] = starts + timetable.stop_times["departure"][rows]
    is_served = np.ones(len(pattern), np.bool_)
    return Route(
        pattern["stop"], pattern["can_board"], pattern["can_alight"], is_served, runs, times
    )


def _apply_updates(route: Route, updates: RunUpdates) -> Iterator[Route]:
    """Add the delays to `route.times`, and yield one route for each set of served stops."""
    if not updates:
        yield route
        return
    runs_by_served_stops = defaultdict(list)
    for index, (trip, day, _) in enumerate(route.runs.tolist()):
        is_served = route.is_served
        if (stops := updates.get((trip, day))) is not None:
            route.times[index, :, ARRIVAL] += stops["arrival_delay"]
            route.times[index, :, DEPARTURE] += stops["departure_delay"]
            is_served = stops["state"] < StopState.CANCELLED.value
        runs_by_served_stops[is_served.tobytes()].append(index)
    for served_stops, indices in runs_by_served_stops.items():
        selection = _select_runs(route, np.array(indices))
        yield replace(selection, is_served=np.frombuffer(served_stops, np.bool_))


def _separate_overtaking_runs(route: Route) -> Iterator[Route]:
    """Sort the runs, and move each one that overtakes an earlier run to a further route."""
    remaining = np.argsort(route.times[:, 0, DEPARTURE], kind="stable")
    while len(remaining):
        times = route.times[remaining].reshape(len(remaining), -1)
        is_in_order = (times == np.maximum.accumulate(times)).all(axis=1)
        yield _select_runs(route, remaining[is_in_order])
        remaining = remaining[~is_in_order]


def _select_runs(route: Route, indices: NDArray[np.intp]) -> Route:
    return replace(route, runs=route.runs[indices], times=route.times[indices])
