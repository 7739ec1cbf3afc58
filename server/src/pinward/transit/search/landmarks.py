"""The shortest times to a few landmark stops, from which the search derives lower bounds.

They assume the fastest run on each hop, in either direction, and no waiting. The method is from
Goldberg and Harrelson, "Computing the Shortest Path: A* Search Meets Graph Theory".
"""

from collections.abc import Sequence

import numpy as np
from numpy.typing import NDArray

from pinward.transit.arrays import Integers, Records
from pinward.transit.dijkstra import ARC_TYPE, NO_EDGE, build_arcs, find_cheapest_paths
from pinward.transit.schedule import ARRIVAL, DEPARTURE, Route

LANDMARK_COUNT = 16
MAX_LANDMARK_SECONDS = 4 * 3600
"""Twice this fits in 16 bits, of which a processor handles many in one instruction."""


def measure_landmark_seconds(
    routes: Sequence[Route], transfers: Records, stop_count: int
) -> NDArray[np.int16]:
    """Return the shortest times, indexed [landmark, stop]."""
    from_stops = np.concatenate([transfers["from_stop"], *(route.stops[:-1] for route in routes)])
    to_stops = np.concatenate([transfers["to_stop"], *(route.stops[1:] for route in routes)])
    seconds = np.concatenate([transfers["seconds"], *map(_measure_fastest_hops, routes)])
    offsets, arcs = build_arcs(
        np.column_stack([from_stops, to_stops]), seconds, seconds, stop_count
    )
    # Each stop is listed once for each of its edges, so this favors the busy parts of the network.
    landmarks = np.random.default_rng(0).permutation(from_stops)[:LANDMARK_COUNT]
    landmark_seconds = np.empty((len(landmarks), stop_count), np.int16)
    for index, landmark in enumerate(landmarks):
        first_arcs = np.array([(landmark, NO_EDGE, 0, 0)], ARC_TYPE)
        costs, _, _ = find_cheapest_paths(offsets, arcs, first_arcs, MAX_LANDMARK_SECONDS)
        landmark_seconds[index] = np.minimum(costs, MAX_LANDMARK_SECONDS)
    return landmark_seconds


def _measure_fastest_hops(route: Route) -> Integers:
    seconds: Integers = (route.times[:, 1:, ARRIVAL] - route.times[:, :-1, DEPARTURE]).min(axis=0)
    return seconds
