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

type Seconds = NDArray[np.float64]


class Walk(NamedTuple):
    seconds: int
    path: Points

    def reverse_direction(self) -> "Walk":
        return Walk(self.seconds, self.path[::-1])


class WalkTree:
    """A shortest-path tree. `root` and each target are rows of `snapping.LINK_TYPE`."""

    def __init__(self, graph: WalkGraph, root: np.void, max_seconds: int) -> None:
        self._graph, self._root, self._max_seconds = graph, root, max_seconds
        self._node_costs, self._node_seconds, self._last_edges = find_cheapest_paths(
            graph.node_arc_offsets, graph.arcs, self._split_root_edge(), max_seconds
        )

    def measure_walks(self, targets: Records) -> Seconds:
        """Return the whole seconds to each target, or infinity if that exceeds `max_seconds`."""
        seconds = measure_distances(self._root["point"], targets["point"]) / WALK_METERS_PER_SECOND
        seconds[seconds > MAX_UNMAPPED_WALK_SECONDS] = np.inf
        if self._root["edge"] != NO_EDGE:
            has_street = targets["edge"] != NO_EDGE
            seconds[has_street] = self._measure_street_walks(targets[has_street])
        return np.where(seconds <= self._max_seconds, seconds.round(), np.inf)

    def measure_walk(self, target: np.void) -> float:
        return self.measure_walks(np.array([target])).item()

    def trace_path(self, target: np.void) -> Points:
        """Return the path to a `target` for which `measure_walk` is finite."""
        root = self._root
        if NO_EDGE in (root["edge"], target["edge"]):
            street_path = np.empty((0, 2))
        elif root["edge"] == target["edge"]:
            street_path = self._cut_edge(root["edge"], root["fraction"], target["fraction"])
        else:
            street_path = self._trace_to_root(target)[::-1]
        return np.concatenate([[root["point"]], street_path, [target["point"]]])

    def _split_root_edge(self) -> Records:
        """Return an arc from the root to each end of its edge."""
        graph, edge, fraction = self._graph, self._root["edge"], self._root["fraction"]
        if edge == NO_EDGE:
            return np.empty(0, ARC_TYPE)
        cost, seconds = graph.edge_costs[edge], graph.edge_seconds[edge]
        arcs = [
            (graph.edge_nodes[edge, end], NO_EDGE, share * cost, share * seconds)
            for end, share in [(START, fraction), (END, 1 - fraction)]
        ]
        return np.array(arcs, ARC_TYPE)

    def _measure_street_walks(self, targets: Records) -> Seconds:
        graph, root, edges = self._graph, self._root, targets["edge"]
        entry_ends = self._choose_entry_ends(targets)
        node_seconds = self._node_seconds[graph.edge_nodes[edges, entry_ends]]
        # A walk along the root's own edge passes no node.
        entry_fractions = np.where(edges == root["edge"], root["fraction"], entry_ends)
        entry_seconds = np.where(edges == root["edge"], 0, node_seconds)
        edge_seconds = abs(targets["fraction"] - entry_fractions) * graph.edge_seconds[edges]
        seconds: Seconds = root["seconds"] + entry_seconds + edge_seconds + targets["seconds"]
        return seconds

    def _choose_entry_ends(self, targets: Records | np.void) -> NDArray[np.intp]:
        """Return the end, START or END, by which the cheapest walk enters each target's edge."""
        graph, edges, fractions = self._graph, targets["edge"], targets["fraction"]
        start_costs, end_costs = self._node_costs[graph.edge_nodes[edges]].T
        costs_by_start = start_costs + fractions * graph.edge_costs[edges]
        costs_by_end = end_costs + (1 - fractions) * graph.edge_costs[edges]
        return np.where(costs_by_start <= costs_by_end, START, END)

    def _trace_to_root(self, target: np.void) -> Points:
        graph, root = self._graph, self._root
        entry_end = int(self._choose_entry_ends(target))
        paths = [self._cut_edge(target["edge"], target["fraction"], entry_end)]
        node = int(graph.edge_nodes[target["edge"], entry_end])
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
