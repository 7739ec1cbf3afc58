"""The stops within walking reach of a point."""

from collections.abc import Sequence

import numpy as np

from pinward.geometry import measure_distances
from pinward.transit.arrays import Records
from pinward.transit.search.interface import StopWalks
from pinward.transit.walking.tree import Walk, WalkTree


class NearbyStops:
    """The stops within `radius_meters` that one of `trees`, which start at one point, reaches."""

    def __init__(
        self, stop_links: Records, trees: Sequence[WalkTree], radius_meters: float
    ) -> None:
        self._stop_links, self._trees = stop_links, trees
        distances = measure_distances(trees[0].root["point"], stop_links["point"])
        stops = np.flatnonzero(distances <= radius_meters).astype(np.int32)
        seconds = np.array([tree.measure_walks(stop_links[stops]) for tree in trees])
        is_reached = np.isfinite(seconds).any(axis=0)
        self.walks = StopWalks(stops[is_reached], seconds.min(axis=0)[is_reached].astype(np.int32))
        self._tree_indices = seconds.argmin(axis=0)[is_reached]

    def get_seconds(self, stop: int) -> int:
        return int(self.walks.seconds[self.walks.stops.searchsorted(stop)])

    def trace_walk(self, stop: int) -> Walk:
        """Return the walk from the point to `stop`."""
        tree = self._trees[self._tree_indices[self.walks.stops.searchsorted(stop)]]
        return Walk(self.get_seconds(stop), tree.trace_path(self._stop_links[stop]))
