"""The undirected graph of the streets that are within walking time of a stop."""

from dataclasses import dataclass

import numpy as np
from numpy.typing import NDArray

from pinward.geometry import Points
from pinward.transit.arrays import Integers, Records

WALK_METERS_PER_SECOND = 5.1 / 3.6
"""Valhalla's default walking speed."""
MAX_WALK_SECONDS = 30 * 60
START, END = 0, 1
"""The ends of an edge, as indices and as fractions of its length."""


@dataclass(frozen=True, eq=False)
class WalkGraph:
    edge_ids: NDArray[np.int64]
    """Ascending. Valhalla's id for the direction in which the nodes and points are listed."""
    edge_nodes: Integers
    """Indexed [edge, START or END]."""
    edge_costs: NDArray[np.float32]
    """Seconds plus Valhalla's penalties, such as those for private roads and stairs."""
    edge_seconds: NDArray[np.float32]
    edge_point_offsets: Integers
    points: Points
    node_arc_offsets: Integers
    arcs: Records

    def get_edge_path(self, edge: int) -> Points:
        return self.points[self.edge_point_offsets[edge] : self.edge_point_offsets[edge + 1]]

    def find_edge(self, edge_id: int) -> int | None:
        edge = int(self.edge_ids.searchsorted(edge_id))
        return edge if edge < len(self.edge_ids) and self.edge_ids[edge] == edge_id else None
