"""RAPTOR (Delling, Pajor and Werneck, "Round-Based Public Transit Routing"), compiled by Numba.

Round k finds the earliest arrival at each stop with k rides: it scans the routes of the stops that
round k - 1 improved, then follows the transfers from the stops where a ride arrived earlier than
before. Arrival times and ready times (arrival plus transfer) are kept apart, so two walks never
follow each other and the transfers need no transitive closure.
"""

from typing import NamedTuple

import numpy as np
from numba import njit
from numpy.typing import NDArray

from pinward.transit.schedule import ARRIVAL, DEPARTURE
from pinward.transit.search.interface import StopWalks
from pinward.transit.search.network import Integers, Network

MAX_RIDES = 6
UNREACHED = 2**30
NONE = -1


class Labels(NamedTuple):
    """The state of one search. Arrays are indexed [stop] or [round, stop]."""

    arrival_time: Integers
    arrival_round: Integers
    arrival_walk: Integers
    """Seconds spent walking, which decides between stops where the same run can be boarded."""
    ready_time: Integers
    ready_round: Integers
    ready_walk: Integers
    egress_seconds: Integers
    ride: Integers
    """The run, boarding slot and alighting slot of the ride that arrived."""
    transfer_origin: Integers


@njit(cache=True, nogil=True)
def search_rides(
    network: Network,
    access: StopWalks,
    egress: StopWalks,
    departure_time: int,
    deadline: int,
) -> Integers:
    """Return the rides of the Pareto-optimal journeys that arrive before `deadline`.

    Each row is the ride count of its journey, followed by the fields of `interface.Ride`.
    """
    labels = _create_labels(len(network.stop_transfer_offsets) - 1)
    for index, stop in enumerate(access.stops):
        labels.ready_time[stop] = departure_time + access.seconds[index]
        labels.ready_round[stop], labels.ready_walk[stop] = 0, access.seconds[index]
    for index, stop in enumerate(egress.stops):
        labels.egress_seconds[stop] = egress.seconds[index]
    # Routes that pass an egress stop go first: they lower the deadline, which prunes the others.
    _, egress_slots = _find_marked_slots(network, egress.stops)
    routes = np.append(np.flatnonzero(egress_slots != NONE), np.flatnonzero(egress_slots == NONE))
    marked_stops = access.stops
    rides, row_count = np.empty((MAX_RIDES**2, 9), np.int32), 0
    for round_number in range(1, MAX_RIDES + 1):
        reached_stops, last_stop, deadline = _scan_routes(
            network, labels, routes, marked_stops, round_number, deadline
        )
        if last_stop != NONE:
            _trace_journey(network, labels, last_stop, rides[row_count : row_count + round_number])
            row_count += round_number
        marked_stops = _follow_transfers(network, labels, reached_stops, round_number, deadline)
        if len(marked_stops) == 0:
            break
    return rides[:row_count]


@njit(cache=True)
def _create_labels(stop_count: int) -> Labels:
    return Labels(
        arrival_time=np.full(stop_count, UNREACHED, np.int32),
        arrival_round=np.full(stop_count, NONE, np.int32),
        arrival_walk=np.empty(stop_count, np.int32),
        ready_time=np.full(stop_count, UNREACHED, np.int32),
        ready_round=np.full(stop_count, NONE, np.int32),
        ready_walk=np.empty(stop_count, np.int32),
        egress_seconds=np.full(stop_count, UNREACHED, np.int32),
        ride=np.empty((MAX_RIDES + 1, stop_count, 3), np.int32),
        transfer_origin=np.empty((MAX_RIDES + 1, stop_count), np.int32),
    )


@njit(cache=True)
def _find_marked_slots(network: Network, marked_stops: Integers) -> tuple[Integers, Integers]:
    """Return, for each route, the first and the last slot that is at a marked stop."""
    first_slots = np.full(len(network.route_run_counts), UNREACHED, np.int32)
    last_slots = np.full(len(network.route_run_counts), NONE, np.int32)
    offsets = network.stop_slot_offsets
    for stop in marked_stops:
        for index in range(offsets[stop], offsets[stop + 1]):
            slot = network.stop_slots[index]
            route = network.slot_routes[slot]
            first_slots[route] = min(first_slots[route], slot)
            last_slots[route] = max(last_slots[route], slot)
    return first_slots, last_slots


@njit(cache=True)
def _scan_routes(
    network: Network,
    labels: Labels,
    routes: NDArray[np.intp],
    marked_stops: Integers,
    round_number: int,
    deadline: int,
) -> tuple[Integers, int, int]:
    """Ride each marked route. Return the improved stops, the best last stop and its arrival."""
    first_slots, last_slots = _find_marked_slots(network, marked_stops)
    reached_stops, reached_count = np.empty_like(labels.arrival_time), 0
    last_stop = NONE
    times = network.times
    for route in routes:
        if last_slots[route] == NONE:
            continue
        start_slot = network.route_slot_offsets[route]
        slot_count = network.route_slot_offsets[route + 1] - start_slot
        # `run` stays one past the route's last run until a run is boarded.
        run, board_slot, walk = network.route_run_counts[route], NONE, 0
        last_slot, row_offset = last_slots[route], network.route_time_offsets[route] - start_slot
        for slot in range(first_slots[route], start_slot + slot_count):
            stop = network.slot_stops[slot]
            first_row = row_offset + slot
            row = np.uint32(first_row + run * slot_count)
            arrival = UNREACHED if board_slot == NONE else times[row, ARRIVAL]
            if arrival >= deadline and slot > last_slot:
                break
            if arrival < min(deadline, labels.arrival_time[stop]) and network.slot_can_alight[slot]:
                if labels.arrival_round[stop] != round_number:
                    reached_stops[reached_count] = stop
                    reached_count += 1
                labels.arrival_time[stop], labels.arrival_walk[stop] = arrival, walk
                labels.arrival_round[stop] = round_number
                labels.ride[round_number, stop, 0] = run
                labels.ride[round_number, stop, 1] = board_slot
                labels.ride[round_number, stop, 2] = slot
                if arrival + labels.egress_seconds[stop] < deadline:
                    deadline, last_stop = arrival + labels.egress_seconds[stop], stop
            if labels.ready_round[stop] != round_number - 1 or not network.slot_can_board[slot]:
                continue
            ready_time = labels.ready_time[stop]
            if ready_time >= deadline:
                continue
            if run > 0 and times[np.uint32(row - slot_count), DEPARTURE] >= ready_time:
                # An earlier run can be caught here. Runs are sorted at every stop.
                run = _find_first_run(times, first_row, slot_count, run - 1, ready_time)
                board_slot, walk = slot, labels.ready_walk[stop]
            elif labels.ready_walk[stop] < walk and times[row, DEPARTURE] >= ready_time:
                board_slot, walk = slot, labels.ready_walk[stop]
    return reached_stops[:reached_count], last_stop, deadline


@njit(cache=True, inline="always")
def _find_first_run(times: Integers, first_row: int, stride: int, run: int, ready_time: int) -> int:
    """Return the first run that departs at `ready_time` or later, given that `run` does."""
    low, probe = 0, run - 1
    while low < run:
        if times[first_row + probe * stride, DEPARTURE] >= ready_time:
            run = probe
        else:
            low = probe + 1
        probe = (low + run) // 2
    return run


@njit(cache=True)
def _follow_transfers(
    network: Network, labels: Labels, reached_stops: Integers, round_number: int, deadline: int
) -> Integers:
    """Return the stops whose ready time improves. A change at one stop is a transfer too."""
    marked_stops, marked_count = np.empty_like(labels.ready_time), 0
    offsets = network.stop_transfer_offsets
    for origin in reached_stops:
        for transfer in range(offsets[origin], offsets[origin + 1]):
            stop, seconds = network.transfer_stops[transfer], network.transfer_seconds[transfer]
            ready_time = labels.arrival_time[origin] + seconds
            if ready_time >= deadline:
                break
            if ready_time >= labels.ready_time[stop]:
                continue
            if labels.ready_round[stop] != round_number:
                marked_stops[marked_count] = stop
                marked_count += 1
            labels.ready_time[stop], labels.ready_round[stop] = ready_time, round_number
            labels.ready_walk[stop] = labels.arrival_walk[origin] + seconds
            labels.transfer_origin[round_number, stop] = origin
    return marked_stops[:marked_count]


@njit(cache=True)
def _trace_journey(network: Network, labels: Labels, stop: int, rides: Integers) -> None:
    """Fill `rides` by following the labels back from the last `stop` of a journey."""
    ride_count = len(rides)
    for round_number in range(ride_count, 0, -1):
        run, board_slot, alight_slot = labels.ride[round_number, stop]
        route, from_stop = network.slot_routes[board_slot], network.slot_stops[board_slot]
        start_slot, end_slot = network.route_slot_offsets[route : route + 2]
        board, alight = board_slot - start_slot, alight_slot - start_slot
        times = network.times[network.route_time_offsets[route] + run * (end_slot - start_slot) :]
        ride = rides[round_number - 1]
        ride[0], ride[1], ride[2], ride[3], ride[4] = ride_count, route, run, board, alight
        ride[5], ride[6] = from_stop, stop
        ride[7], ride[8] = times[board, DEPARTURE], times[alight, ARRIVAL]
        stop = labels.transfer_origin[round_number - 1, from_stop]
