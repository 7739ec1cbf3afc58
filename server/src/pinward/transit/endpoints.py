"""The walks around the origin and the destination of a transit request."""

from pinward.geometry import LatLon, compute_distance_meters
from pinward.regions.region import Region
from pinward.transit.nearby_stops import NearbyStops
from pinward.transit.walking.graph import MAX_WALK_SECONDS, WALK_METERS_PER_SECOND
from pinward.transit.walking.network import WalkNetwork
from pinward.transit.walking.snapping import link_endpoint
from pinward.transit.walking.tree import WalkTree

MAX_STOP_DISTANCE_METERS = 1500


class Endpoints:
    def __init__(
        self, region: Region, network: WalkNetwork, origin: LatLon, destination: LatLon
    ) -> None:
        self._graph = network.graph
        self._origin = link_endpoint(region, network.graph, origin)
        self._destination = link_endpoint(region, network.graph, destination)
        self._straight_meters = compute_distance_meters(origin, destination)
        radius = min(self._straight_meters, MAX_STOP_DISTANCE_METERS)
        self.access = NearbyStops(network, self._origin, MAX_WALK_SECONDS, radius)
        self.egress = NearbyStops(network, self._destination, MAX_WALK_SECONDS, radius)

    def has_direct_walk(self, max_seconds: int) -> bool:
        if self._straight_meters / WALK_METERS_PER_SECOND > max_seconds:
            return False
        tree = self.access.tree
        if max_seconds > MAX_WALK_SECONDS:
            tree = WalkTree(self._graph, self._origin, max_seconds)
        return tree.measure_walk(self._destination) <= max_seconds
