"""The stops around one end of a journey, whose walks are routed only when they matter."""

from collections.abc import Callable

import numpy as np

from pinward.geometry import Points, measure_distances
from pinward.transit.search.interface import StopWalks
from pinward.transit.walks import WALK_METERS_PER_SECOND, Walk

MAX_WALK_SECONDS = 30 * 60
MAX_ROUTED_WALKS = 40
MAX_INITIAL_FAILURES = 5
NEAREST_STOP_COUNT = 10
"""Only these and the routed stops stay candidates once either limit above is reached."""


class NearbyStops:
    """Holds a straight-line time for each stop until `route_walk` replaces it.

    A street walk takes as long to compute as many searches. A straight line is never longer than
    the street, so a best journey whose own walks are routed is also best among all street walks.
    """

    def __init__(
        self,
        stop_points: Points,
        center: Points,
        radius_meters: float,
        find_walk: Callable[[Points], Walk | None],
    ) -> None:
        distances = measure_distances(center, stop_points)
        stops = np.flatnonzero(distances <= radius_meters)
        stops = stops[np.argsort(distances[stops])]
        seconds = distances[stops] / WALK_METERS_PER_SECOND
        self.candidates = StopWalks(stops.astype(np.int32), seconds.astype(np.int32))
        self.walks: dict[int, Walk] = {}
        self._stop_points = stop_points
        self._find_walk = find_walk
        self._routed_count = 0

    def route_walk(self, stop: int) -> None:
        """Give the candidate `stop` its street time, or remove it if it cannot be walked."""
        walk = self._find_walk(self._stop_points[stop])
        self._routed_count += 1
        stops, seconds = self.candidates
        if walk and walk.seconds <= MAX_WALK_SECONDS:
            self.walks[stop] = walk
            seconds[stops == stop] = walk.seconds
        else:
            stops, seconds = stops[stops != stop], seconds[stops != stop]
        if self._routed_count == (MAX_ROUTED_WALKS if self.walks else MAX_INITIAL_FAILURES):
            is_kept = np.isin(stops, [*stops[:NEAREST_STOP_COUNT], *self.walks])
            stops, seconds = stops[is_kept], seconds[is_kept]
        self.candidates = StopWalks(stops, seconds)
