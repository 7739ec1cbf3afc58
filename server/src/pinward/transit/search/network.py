"""A schedule as the flat arrays that the compiled search reads."""

from collections.abc import Iterable, Sequence
from typing import NamedTuple

import numpy as np
from numpy.typing import ArrayLike, NDArray

from pinward.transit.arrays import Integers, Records, compute_offsets
from pinward.transit.schedule import DEPARTURE, WINDOW_SECONDS, Route
from pinward.transit.search.landmarks import measure_landmark_seconds

INTERVAL_SECONDS = 600
NO_START_TIME = np.iinfo(np.int32).max

type Indices = NDArray[np.uint32]
"""Unsigned, which spares compiled code the check for a negative index."""


class Network(NamedTuple):
    """A slot is one stop of one route."""

    route_slot_offsets: Indices
    route_run_counts: Integers
    slot_routes: Indices
    slot_stops: Indices
    slot_can_board: NDArray[np.bool_]
    slot_can_alight: NDArray[np.bool_]
    route_time_offsets: Integers
    times: Integers
    """Indexed [route_time_offsets[route] + run * stop count + position, ARRIVAL or DEPARTURE]."""
    interval_seconds: int
    first_active_runs: Integers
    """The first run that has not ended yet, indexed [time // interval_seconds, route]."""
    first_active_starts: Integers
    """The time at which each of `first_active_runs` starts."""
    stop_slot_offsets: Indices
    stop_slots: Indices
    stop_transfer_offsets: Indices
    transfer_stops: Indices
    transfer_seconds: Integers
    landmark_seconds: NDArray[np.int16]


def build_network(routes: Sequence[Route], transfers: Records, stop_count: int) -> Network:
    slot_counts = np.array([len(route.stops) for route in routes], np.int32)
    run_counts = np.array([len(route.runs) for route in routes], np.int32)
    slot_stops = _join_arrays((route.stops for route in routes), np.int32)
    is_served = _join_arrays((route.is_served for route in routes), np.bool_)
    can_board = is_served & _join_arrays((route.can_board for route in routes), np.bool_)
    can_alight = is_served & _join_arrays((route.can_alight for route in routes), np.bool_)
    transfers = transfers[np.argsort(transfers["from_stop"], kind="stable")]
    stop_slot_counts = np.bincount(slot_stops, minlength=stop_count)
    transfer_counts = np.bincount(transfers["from_stop"], minlength=stop_count)
    first_active_runs, first_active_starts = _find_first_active_runs(routes)
    return Network(
        route_slot_offsets=compute_offsets(slot_counts).astype(np.uint32),
        route_run_counts=run_counts,
        slot_routes=np.arange(len(routes), dtype=np.uint32).repeat(slot_counts),
        slot_stops=slot_stops.astype(np.uint32),
        slot_can_board=can_board,
        slot_can_alight=can_alight,
        route_time_offsets=compute_offsets(slot_counts * run_counts),
        times=_join_arrays((route.times.ravel() for route in routes), np.int32).reshape(-1, 2),
        interval_seconds=INTERVAL_SECONDS,
        first_active_runs=first_active_runs,
        first_active_starts=first_active_starts,
        stop_slot_offsets=compute_offsets(stop_slot_counts).astype(np.uint32),
        stop_slots=np.argsort(slot_stops, kind="stable").astype(np.uint32),
        stop_transfer_offsets=compute_offsets(transfer_counts).astype(np.uint32),
        transfer_stops=transfers["to_stop"].astype(np.uint32),
        transfer_seconds=transfers["seconds"].astype(np.int32),
        landmark_seconds=measure_landmark_seconds(routes, transfers, stop_count),
    )


def _join_arrays[Item: np.generic](arrays: Iterable[ArrayLike], dtype: type[Item]) -> NDArray[Item]:
    return np.concatenate([np.empty(0, dtype), *arrays], dtype=dtype)


def _find_first_active_runs(routes: Sequence[Route]) -> tuple[Integers, Integers]:
    interval_starts = np.arange(0, WINDOW_SECONDS, INTERVAL_SECONDS, dtype=np.int32)
    runs, run_starts = np.empty((2, len(interval_starts), len(routes)), np.int32)
    for index, route in enumerate(routes):
        runs[:, index] = route.times[:, -1, DEPARTURE].searchsorted(interval_starts)
        run_starts[:, index] = np.append(route.times[:, 0, DEPARTURE], NO_START_TIME)[
            runs[:, index]
        ]
    return runs, run_starts
