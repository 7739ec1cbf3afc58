"""The stops within walking reach of a point."""

import math

import numpy as np

from pinward.geometry import measure_distances
from pinward.transit.search.interface import StopWalks
from pinward.transit.walking.graph import WALK_METERS_PER_SECOND
from pinward.transit.walking.network import WalkNetwork
from pinward.transit.walking.tree import Walk, WalkTree


class NearbyStops:
    """The stops that are within `radius_meters` of `center`, and within `max_seconds` on foot."""

    def __init__(
        self,
        network: WalkNetwork,
        center: np.void,
        max_seconds: int,
        radius_meters: float = math.inf,
    ) -> None:
        self._stop_links = network.stop_links
        self.tree = WalkTree(network.graph, center, max_seconds)
        distances = measure_distances(center["point"], network.stop_links["point"])
        stops = np.flatnonzero(
            distances <= min(radius_meters, max_seconds * WALK_METERS_PER_SECOND)
        )
        seconds = self.tree.measure_walks(network.stop_links[stops])
        is_reached = np.isfinite(seconds)
        self.walks = StopWalks(
            stops[is_reached].astype(np.int32), seconds[is_reached].astype(np.int32)
        )

    def get_seconds(self, stop: int) -> int:
        return int(self.walks.seconds[self.walks.stops.searchsorted(stop)])

    def trace_walk(self, stop: int) -> Walk:
        """Return the walk from the center to `stop`."""
        return Walk(self.get_seconds(stop), self.tree.trace_path(self._stop_links[stop]))
