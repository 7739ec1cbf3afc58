"""The walks from one point to everything near it."""

from typing import NamedTuple

import numpy as np
from numpy.typing import NDArray

from pinward.geometry import Points, cut_path, measure_distances
from pinward.transit.arrays import Records
from pinward.transit.dijkstra import ARC_TYPE, NO_EDGE, find_cheapest_paths
from pinward.transit.walking.graph import END, START, WALK_METERS_PER_SECOND, WalkGraph

MAX_UNMAPPED_WALK_SECONDS = 50 / WALK_METERS_PER_SECOND
"""A point that has no street, as on a pier, is reached by a straight walk of up to 50 m."""
ROOT = 2
"""A walk enters its last edge at the START, at the END, or at the ROOT if that is on the edge."""

type Seconds = NDArray[np.float64]


class Walk(NamedTuple):
    seconds: int
    path: Points

    def reverse_direction(self) -> "Walk":
        return Walk(self.seconds, self.path[::-1])


class WalkTree:
    """A shortest-path tree. `root` and each target are rows of `snapping.LINK_TYPE`."""

    def __init__(self, graph: WalkGraph, root: np.void, max_seconds: int) -> None:
        self._graph, self.root, self._max_seconds = graph, root, max_seconds
        self._node_costs, self._node_seconds, self._last_edges = find_cheapest_paths(
            graph.node_arc_offsets, graph.arcs, self._split_root_edge(), max_seconds
        )

    def count_nodes(self) -> int:
        return int(np.count_nonzero(np.isfinite(self._node_seconds)))

    def measure_walks(self, targets: Records) -> Seconds:
        """Return the whole seconds to each target, or infinity if that exceeds `max_seconds`."""
        seconds = measure_distances(self.root["point"], targets["point"]) / WALK_METERS_PER_SECOND
        seconds[seconds > MAX_UNMAPPED_WALK_SECONDS] = np.inf
        if self.root["edge"] != NO_EDGE:
            has_street = targets["edge"] != NO_EDGE
            seconds[has_street] = self._measure_street_walks(targets[has_street])
        return np.where(seconds <= self._max_seconds, seconds.round(), np.inf)

    def measure_walk(self, target: np.void) -> float:
        return self.measure_walks(np.array([target])).item()

    def trace_path(self, target: np.void) -> Points:
        """Return the path to a `target` for which `measure_walk` is finite."""
        has_streets = NO_EDGE not in (self.root["edge"], target["edge"])
        street_path = self._trace_to_root(target)[::-1] if has_streets else np.empty((0, 2))
        return np.concatenate([[self.root["point"]], street_path, [target["point"]]])

    def _split_root_edge(self) -> Records:
        """Return an arc from the root to each end of its edge."""
        graph, edge, fraction = self._graph, self.root["edge"], self.root["fraction"]
        if edge == NO_EDGE:
            return np.empty(0, ARC_TYPE)
        cost, seconds = graph.edge_costs[edge], graph.edge_seconds[edge]
        arcs = [
            (graph.edge_nodes[edge, end], NO_EDGE, share * cost, share * seconds)
            for end, share in [(START, fraction), (END, 1 - fraction)]
        ]
        return np.array(arcs, ARC_TYPE)

    def _measure_street_walks(self, targets: Records) -> Seconds:
        graph, root, edges = self._graph, self.root, targets["edge"]
        entries = self._choose_entries(targets)
        entry_fractions = entries.choose([START, END, root["fraction"]])
        entry_seconds = entries.choose([*self._node_seconds[graph.edge_nodes[edges]].T, 0])
        edge_seconds = abs(targets["fraction"] - entry_fractions) * graph.edge_seconds[edges]
        seconds: Seconds = root["seconds"] + entry_seconds + edge_seconds + targets["seconds"]
        return seconds

    def _choose_entries(self, targets: Records | np.void) -> NDArray[np.intp]:
        """Return where the cheapest walk enters each target's edge: START, END or ROOT."""
        graph, edges, fractions = self._graph, targets["edge"], targets["fraction"]
        start_costs, end_costs = self._node_costs[graph.edge_nodes[edges]].T
        costs_by_start = start_costs + fractions * graph.edge_costs[edges]
        costs_by_end = end_costs + (1 - fractions) * graph.edge_costs[edges]
        root_shares = abs(fractions - self.root["fraction"])
        is_root_edge = edges == self.root["edge"]
        costs_by_root = np.where(is_root_edge, root_shares * graph.edge_costs[edges], np.inf)
        entries: NDArray[np.intp] = np.argmin([costs_by_start, costs_by_end, costs_by_root], axis=0)
        return entries

    def _trace_to_root(self, target: np.void) -> Points:
        graph, root = self._graph, self.root
        entry = int(self._choose_entries(target))
        if entry == ROOT:
            return self._cut_edge(target["edge"], target["fraction"], root["fraction"])
        paths = [self._cut_edge(target["edge"], target["fraction"], entry)]
        node = int(graph.edge_nodes[target["edge"], entry])
        while (edge := int(self._last_edges[node])) != NO_EDGE:
            start_node, end_node = graph.edge_nodes[edge].tolist()
            path = graph.get_edge_path(edge)
            path, node = (path, end_node) if node == start_node else (path[::-1], start_node)
            paths.append(path[1:])
        # Both ends of a loop are at `node`, and the walk uses the nearer one.
        ends = [end for end in (START, END) if graph.edge_nodes[root["edge"], end] == node]
        root_end = min(ends, key=lambda end: abs(end - root["fraction"]))
        paths.append(self._cut_edge(root["edge"], root_end, root["fraction"])[1:])
        return np.concatenate(paths)

    def _cut_edge(self, edge: int, start_fraction: float, end_fraction: float) -> Points:
        return cut_path(self._graph.get_edge_path(edge), start_fraction, end_fraction)
