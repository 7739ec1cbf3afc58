"""A schedule as the flat arrays that the compiled search reads."""

from collections.abc import Iterable, Sequence
from typing import NamedTuple

import numpy as np
from numpy.typing import ArrayLike, NDArray

from pinward.transit.schedule import Route
from pinward.transit.timetable import Records

type Integers = NDArray[np.int32]
type Indices = NDArray[np.uint32]
"""Unsigned, which spares compiled code the check for a negative index."""


class Network(NamedTuple):
    """A slot is one stop of one route.

    Each `*_offsets` array delimits ranges: the items of row i are offsets[i] to offsets[i + 1].
    """

    route_slot_offsets: Integers
    route_run_counts: Integers
    slot_routes: Indices
    slot_stops: Indices
    slot_can_board: NDArray[np.bool_]
    slot_can_alight: NDArray[np.bool_]
    route_time_offsets: Integers
    times: Integers
    """Indexed [route_time_offsets[route] + run * stop count + position, ARRIVAL or DEPARTURE]."""
    stop_slot_offsets: Integers
    stop_slots: Indices
    stop_transfer_offsets: Integers
    transfer_stops: Indices
    transfer_seconds: Integers
    """Ascending for each stop."""


def build_network(routes: Sequence[Route], transfers: Records, stop_count: int) -> Network:
    slot_counts = np.array([len(route.stops) for route in routes], np.int32)
    run_counts = np.array([len(route.runs) for route in routes], np.int32)
    slot_stops = _join_arrays((route.stops for route in routes), np.int32)
    is_served = _join_arrays((route.is_served for route in routes), np.bool_)
    can_board = is_served & _join_arrays((route.can_board for route in routes), np.bool_)
    can_alight = is_served & _join_arrays((route.can_alight for route in routes), np.bool_)
    transfers = transfers[np.lexsort((transfers["seconds"], transfers["from_stop"]))]
    transfer_counts = np.bincount(transfers["from_stop"], minlength=stop_count)
    return Network(
        route_slot_offsets=_compute_offsets(slot_counts),
        route_run_counts=run_counts,
        slot_routes=np.arange(len(routes), dtype=np.uint32).repeat(slot_counts),
        slot_stops=slot_stops.astype(np.uint32),
        slot_can_board=can_board,
        slot_can_alight=can_alight,
        route_time_offsets=_compute_offsets(slot_counts * run_counts),
        times=_join_arrays((route.times.ravel() for route in routes), np.int32).reshape(-1, 2),
        stop_slot_offsets=_compute_offsets(np.bincount(slot_stops, minlength=stop_count)),
        stop_slots=np.argsort(slot_stops, kind="stable").astype(np.uint32),
        stop_transfer_offsets=_compute_offsets(transfer_counts),
        transfer_stops=transfers["to_stop"].astype(np.uint32),
        transfer_seconds=transfers["seconds"].astype(np.int32),
    )


def _join_arrays[Item: np.generic](arrays: Iterable[ArrayLike], dtype: type[Item]) -> NDArray[Item]:
    return np.concatenate([np.empty(0, dtype), *arrays], dtype=dtype)


def _compute_offsets(counts: NDArray[np.integer]) -> Integers:
    return np.cumulative_sum(counts, dtype=np.int32, include_initial=True)
