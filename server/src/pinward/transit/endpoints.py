"""The walks around the origin and the destination of a transit request."""

from itertools import product

from pinward.geometry import LatLon, compute_distance_meters
from pinward.regions.region import Region
from pinward.regions.valhalla_config import MAIN_NETWORK_NODE_COUNT
from pinward.transit.dijkstra import NO_EDGE
from pinward.transit.nearby_stops import NearbyStops
from pinward.transit.walking.graph import MAX_WALK_SECONDS, WALK_METERS_PER_SECOND, WalkGraph
from pinward.transit.walking.network import WalkNetwork
from pinward.transit.walking.snapping import (
    SURFACE_SNAP,
    build_link,
    link_endpoint,
    locate_best_connected,
)
from pinward.transit.walking.tree import WalkTree

MAX_STOP_DISTANCE_METERS = 1500


class Endpoints:
    def __init__(
        self, region: Region, network: WalkNetwork, origin: LatLon, destination: LatLon
    ) -> None:
        self._graph = network.graph
        self._origin_trees = _build_trees(region, network.graph, origin)
        self._destination_trees = _build_trees(region, network.graph, destination)
        self._straight_meters = compute_distance_meters(origin, destination)
        radius = min(self._straight_meters, MAX_STOP_DISTANCE_METERS)
        self.access = NearbyStops(network.stop_links, self._origin_trees, radius)
        self.egress = NearbyStops(network.stop_links, self._destination_trees, radius)

    def has_direct_walk(self, max_seconds: int) -> bool:
        if self._straight_meters / WALK_METERS_PER_SECOND > max_seconds:
            return False
        trees = self._origin_trees
        if max_seconds > MAX_WALK_SECONDS:
            trees = [WalkTree(self._graph, tree.root, max_seconds) for tree in trees]
        return any(
            tree.measure_walk(destination.root) <= max_seconds
            for tree, destination in product(trees, self._destination_trees)
        )


def _build_trees(region: Region, graph: WalkGraph, point: LatLon) -> list[WalkTree]:
    """Start on the nearest street and, if that reaches few others, also on a better one nearby."""
    nearest = WalkTree(graph, link_endpoint(region, graph, point), MAX_WALK_SECONDS)
    if nearest.count_nodes() < MAIN_NETWORK_NODE_COUNT:
        link = build_link(graph, point, locate_best_connected(region, point, SURFACE_SNAP))
        if link["edge"] != NO_EDGE:
            return [nearest, WalkTree(graph, link, MAX_WALK_SECONDS)]
    return [nearest]
