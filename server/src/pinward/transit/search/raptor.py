"""RAPTOR (Delling, Pajor and Werneck, "Round-Based Public Transit Routing"), compiled by Numba.

Round k finds the earliest arrival at each stop with k rides: it scans the routes of the stops that
round k - 1 improved, then follows the transfers from the stops where a ride arrived earlier than
before. Arrival times and ready times (arrival plus transfer) are kept apart, so two walks never
follow each other and the transfers need no transitive closure. A label is dropped when its time
plus the stop's lower bound cannot beat the deadline, which is the best arrival so far.

These functions share a file because Numba's cache misses a change to one imported from another.
"""

from typing import NamedTuple

import numpy as np
from numba import njit
from numpy.typing import NDArray

from pinward.transit.arrays import Integers
from pinward.transit.schedule import ARRIVAL, DEPARTURE
from pinward.transit.search.interface import StopWalks
from pinward.transit.search.landmarks import MAX_LANDMARK_SECONDS
from pinward.transit.search.network import Indices, Network

MAX_RIDES = 6
UNREACHED = 2**30
NONE = -1


class Labels(NamedTuple):
    """The state of one search. Arrays are indexed [stop] or [round, stop]."""

    arrival_time: Integers
    arrival_round: NDArray[np.int8]
    arrival_walk: Integers
    """Seconds spent walking, which decides between stops where the same run can be boarded."""
    ready_time: Integers
    ready_round: NDArray[np.int8]
    ready_walk: Integers
    egress_seconds: Integers
    lower_bound: NDArray[np.int16]
    """Seconds that any journey from the stop to the destination needs."""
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
    labels = _create_labels(_compute_lower_bounds(network.landmark_seconds, egress))
    for index, stop in enumerate(access.stops):
        labels.ready_time[stop] = departure_time + access.seconds[index]
        labels.ready_round[stop], labels.ready_walk[stop] = 0, access.seconds[index]
    for index, stop in enumerate(egress.stops):
        labels.egress_seconds[stop] = egress.seconds[index]
    # Routes that pass an egress stop go first: they lower the deadline, which prunes the others.
    is_egress_route = _find_marked_slots(network, egress.stops.astype(np.uint32))[0] != UNREACHED
    routes = np.append(np.flatnonzero(is_egress_route), np.flatnonzero(~is_egress_route))
    interval = min(departure_time // network.interval_seconds, len(network.first_active_runs) - 1)
    next_starts = network.first_active_starts[interval]
    marked_stops = access.stops.astype(np.uint32)
    rides, row_count = np.empty((MAX_RIDES**2, 9), np.int32), 0
    for round_number in range(1, MAX_RIDES + 1):
        reached_stops, last_stop, deadline = _scan_routes(
            network, labels, routes, next_starts, marked_stops, round_number, deadline
        )
        if last_stop != NONE:
            _trace_journey(network, labels, last_stop, rides[row_count : row_count + round_number])
            row_count += round_number
        marked_stops = _follow_transfers(network, labels, reached_stops, round_number, deadline)
        if len(marked_stops) == 0:
            break
    return rides[:row_count]


@njit(cache=True)
def _compute_lower_bounds(
    landmark_seconds: NDArray[np.int16], egress: StopWalks
) -> NDArray[np.int16]:
    """A journey between two stops takes at least the difference of their times to a landmark."""
    landmark_count, stop_count = landmark_seconds.shape
    bounds = np.zeros(stop_count, np.int16)
    for landmark in range(landmark_count):
        seconds = landmark_seconds[landmark]
        # One limit for each sign of the difference, which holds for all egress stops and walks.
        upper_limit, lower_limit = -MAX_LANDMARK_SECONDS, MAX_LANDMARK_SECONDS
        for index, stop in enumerate(egress.stops):
            upper_limit = max(upper_limit, seconds[stop] - egress.seconds[index])
            lower_limit = min(lower_limit, seconds[stop] + egress.seconds[index])
        for stop in range(stop_count):
            above, below = seconds[stop] - upper_limit, lower_limit - seconds[stop]
            bounds[stop] = max(bounds[stop], np.int16(above), np.int16(below))
    return bounds


@njit(cache=True)
def _create_labels(lower_bounds: NDArray[np.int16]) -> Labels:
    stop_count = len(lower_bounds)
    return Labels(
        arrival_time=np.full(stop_count, UNREACHED, np.int32),
        arrival_round=np.full(stop_count, NONE, np.int8),
        arrival_walk=np.empty(stop_count, np.int32),
        ready_time=np.full(stop_count, UNREACHED, np.int32),
        ready_round=np.full(stop_count, NONE, np.int8),
        ready_walk=np.empty(stop_count, np.int32),
        egress_seconds=np.full(stop_count, UNREACHED, np.int32),
        lower_bound=lower_bounds,
        ride=np.empty((MAX_RIDES + 1, stop_count, 3), np.int32),
        transfer_origin=np.empty((MAX_RIDES + 1, stop_count), np.int32),
    )


@njit(cache=True)
def _find_marked_slots(network: Network, marked_stops: Indices) -> tuple[Indices, Indices]:
    """Return each route's first and last slot at a marked stop, or UNREACHED and 0."""
    first_slots = np.full(len(network.route_run_counts), UNREACHED, np.uint32)
    last_slots = np.zeros(len(network.route_run_counts), np.uint32)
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
    next_starts: Integers,
    marked_stops: Indices,
    round_number: int,
    deadline: int,
) -> tuple[Indices, int, int]:
    """Ride each marked route. Return the improved stops, the best last stop and its arrival."""
    first_slots, last_slots = _find_marked_slots(network, marked_stops)
    reached_stops, reached_count = np.empty(len(labels.arrival_time), np.uint32), 0
    last_stop = NONE
    times, rides, ready_walks = network.times, labels.ride[round_number], labels.ready_walk
    # A run that starts within the schedule's window can end after it.
    last_interval = len(network.first_active_runs) - 1
    for route in routes:
        if first_slots[route] == UNREACHED or next_starts[route] >= deadline:
            continue
        start_slot = network.route_slot_offsets[route]
        end_slot = network.route_slot_offsets[route + 1]
        slot_count = np.int64(end_slot - start_slot)
        row_offset = network.route_time_offsets[route] - start_slot
        # `run` stays one past the route's last run until a run is boarded.
        run, board_slot, walk = network.route_run_counts[route], NONE, 0
        for slot in range(first_slots[route], end_slot):
            stop = network.slot_stops[slot]
            stop_deadline = deadline - labels.lower_bound[stop]
            row = np.uint32(row_offset + run * slot_count + slot)
            arrival = UNREACHED if board_slot == NONE else times[row, ARRIVAL]
            if arrival >= stop_deadline:
                if slot > last_slots[route]:
                    break
            elif arrival < labels.arrival_time[stop] and network.slot_can_alight[slot]:
                if labels.arrival_round[stop] != round_number:
                    reached_stops[reached_count] = stop
                    reached_count += 1
                labels.arrival_time[stop], labels.arrival_walk[stop] = arrival, walk
                labels.arrival_round[stop] = round_number
                rides[stop, 0], rides[stop, 1], rides[stop, 2] = run, board_slot, slot
                if arrival + labels.egress_seconds[stop] < deadline:
                    deadline, last_stop = arrival + labels.egress_seconds[stop], stop
            if labels.ready_round[stop] != round_number - 1:
                continue
            ready_time = labels.ready_time[stop]
            if ready_time >= stop_deadline or not network.slot_can_board[slot]:
                continue
            if run > 0 and times[np.uint32(row - slot_count), DEPARTURE] >= ready_time:
                # An earlier run can be caught here. Runs are sorted at every stop.
                interval = min(ready_time // network.interval_seconds, last_interval)
                run = network.first_active_runs[interval, route]
                while times[row_offset + run * slot_count + slot, DEPARTURE] < ready_time:
                    run += 1
                board_slot, walk = slot, ready_walks[stop]
            elif ready_walks[stop] < walk and times[row, DEPARTURE] >= ready_time:
                board_slot, walk = slot, ready_walks[stop]
    return reached_stops[:reached_count], last_stop, deadline


@njit(cache=True)
def _follow_transfers(
    network: Network, labels: Labels, reached_stops: Indices, round_number: int, deadline: int
) -> Indices:
    """Return the stops whose ready time improves. A change at one stop is a transfer too."""
    marked_stops, marked_count = np.empty(len(labels.ready_time), np.uint32), 0
    offsets = network.stop_transfer_offsets
    for origin in reached_stops:
        arrival = labels.arrival_time[origin]
        if arrival + labels.lower_bound[origin] >= deadline:
            continue
        for transfer in range(offsets[origin], offsets[origin + 1]):
            stop, seconds = network.transfer_stops[transfer], network.transfer_seconds[transfer]
            ready_time = arrival + seconds
            if ready_time >= min(labels.ready_time[stop], deadline - labels.lower_bound[stop]):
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
        start_slot, end_slot = network.route_slot_offsets[route : route + 2].astype(np.int32)
        board, alight = board_slot - start_slot, alight_slot - start_slot
        times = network.times[network.route_time_offsets[route] + run * (end_slot - start_slot) :]
        ride = rides[round_number - 1]
        ride[0], ride[1], ride[2], ride[3], ride[4] = ride_count, route, run, board, alight
        ride[5], ride[6] = from_stop, stop
        ride[7], ride[8] = times[board, DEPARTURE], times[alight, ARRIVAL]
        stop = labels.transfer_origin[round_number - 1, from_stop]
