"""Dijkstra's algorithm with a bucket queue (Dial's algorithm), compiled by Numba."""

from typing import NamedTuple

import numpy as np
from numba import njit
from numpy.typing import NDArray

from pinward.transit.arrays import Integers, Records, compute_offsets

NO_EDGE = -1
ARC_TYPE = np.dtype([("node", "u4"), ("edge", "i4"), ("cost", "i4"), ("seconds", "f4")])
"""An edge as seen from one of its ends. `node` is the other end."""
MAX_PENALTY = 3600
"""A path whose cost exceeds the time limit by this much counts as impossible."""
NO_ENTRY = -1


class BucketQueue(NamedTuple):
    """A linked list of entries for each whole cost, which is four times as fast as a heap."""

    first_entries: Integers
    next_entries: Integers
    nodes: Integers


def build_arcs(
    edge_nodes: Integers, costs: Integers, seconds: NDArray[np.number], node_count: int = 0
) -> tuple[Integers, Records]:
    """Return the offsets and the arcs of each node. `costs` must not be negative."""
    edges, ends = np.divmod(np.argsort(edge_nodes.ravel()), 2)
    arcs = np.empty(len(edges), ARC_TYPE)
    arcs["node"], arcs["edge"] = edge_nodes[edges, 1 - ends], edges
    arcs["cost"], arcs["seconds"] = costs[edges], seconds[edges]
    offsets = compute_offsets(np.bincount(edge_nodes.ravel(), minlength=node_count))
    # Like memory-mapped ones, or Numba would compile the search once for each kind of array.
    offsets.flags.writeable = arcs.flags.writeable = False
    return offsets, arcs


@njit(cache=True, nogil=True)
def find_cheapest_paths(
    node_arc_offsets: Integers, arcs: Records, first_arcs: Records, max_seconds: int
) -> tuple[Integers, NDArray[np.float32], Integers]:
    """Return the cost, the seconds and the last edge of the path to each node.

    Each path begins with one of `first_arcs`. The seconds of a node without a path are infinite.
    """
    node_count, max_cost = len(node_arc_offsets) - 1, max_seconds + MAX_PENALTY
    costs = np.full(node_count, max_cost, np.int32)
    seconds = np.full(node_count, np.inf, np.float32)
    last_edges = np.empty(node_count, np.int32)
    max_entry_count = len(first_arcs) + len(arcs)
    queue = BucketQueue(
        first_entries=np.full(max_cost, NO_ENTRY, np.int32),
        next_entries=np.empty(max_entry_count, np.int32),
        nodes=np.empty(max_entry_count, np.int32),
    )
    entry_count = 0
    for arc in first_arcs:
        node = arc["node"]
        if arc["cost"] < costs[node]:
            costs[node], seconds[node], last_edges[node] = arc["cost"], arc["seconds"], arc["edge"]
            entry_count = _push_node(queue, entry_count, node, costs[node])
    for cost in range(max_cost):
        while queue.first_entries[cost] != NO_ENTRY:
            start = _pop_node(queue, cost)
            if costs[start] < cost or seconds[start] > max_seconds:
                continue
            for index in range(node_arc_offsets[start], node_arc_offsets[start + 1]):
                arc = arcs[index]
                node = arc["node"]
                if cost + arc["cost"] < costs[node]:
                    costs[node], seconds[node] = cost + arc["cost"], seconds[start] + arc["seconds"]
                    last_edges[node] = arc["edge"]
                    entry_count = _push_node(queue, entry_count, node, costs[node])
    return costs, seconds, last_edges


@njit(cache=True)
def _push_node(queue: BucketQueue, entry_count: int, node: int, cost: int) -> int:
    """Return the new entry count."""
    queue.nodes[entry_count], queue.next_entries[entry_count] = node, queue.first_entries[cost]
    queue.first_entries[cost] = entry_count
    return entry_count + 1


@njit(cache=True)
def _pop_node(queue: BucketQueue, cost: int) -> np.uint32:
    entry = queue.first_entries[cost]
    queue.first_entries[cost] = queue.next_entries[entry]
    return np.uint32(queue.nodes[entry])
