"""Joins Valhalla's directed edges into a WalkGraph."""

import numpy as np
import polars as pl

from pinward.geometry import measure_path
from pinward.transit.arrays import Integers, compute_offsets
from pinward.transit.dijkstra import build_arcs
from pinward.transit.walking.graph import WALK_METERS_PER_SECOND, WalkGraph

FIRST_POINT, LAST_POINT = pl.col("path").list.first(), pl.col("path").list.last()


def build_walk_graph(directed_edges: pl.DataFrame) -> WalkGraph:
    """`directed_edges` has the columns of `expansion.EDGE_SCHEMA`."""
    edges = _merge_directions(directed_edges)
    edge_nodes = _number_nodes(
        edges, directed_edges.filter("is_start_passable").select(FIRST_POINT)
    )
    points = edges["path"].explode().struct.unnest().to_numpy(order="c")
    point_offsets = compute_offsets(edges["path"].list.len().to_numpy())
    costs, seconds = edges.select("cost", "seconds").to_numpy(writable=True).T.astype(np.float32)
    # Valhalla timed only a part of each edge on which an expansion began.
    for edge in np.flatnonzero(np.isnan(seconds)):
        meters = measure_path(points[point_offsets[edge] : point_offsets[edge + 1]])
        costs[edge] = seconds[edge] = meters / WALK_METERS_PER_SECOND
    node_arc_offsets, arcs = build_arcs(edge_nodes, costs.round().astype(np.int32), seconds)
    return WalkGraph(
        edge_ids=edges["edge_id"].to_numpy(),
        edge_nodes=edge_nodes,
        edge_costs=costs,
        edge_seconds=seconds,
        edge_point_offsets=point_offsets,
        points=points,
        node_arc_offsets=node_arc_offsets,
        arcs=arcs,
    )


def _merge_directions(directed_edges: pl.DataFrame) -> pl.DataFrame:
    """The two directions of an edge have no common id, but one's path is the other's reversed."""
    key = pl.min_horizontal(pl.col("path").hash(), pl.col("path").list.reverse().hash())
    return (
        directed_edges.sort("edge_id")
        .group_by(key=key, maintain_order=True)
        .agg(pl.col("edge_id", "path").first(), pl.col("cost", "seconds").mean())
    )


def _number_nodes(edges: pl.DataFrame, passable_points: pl.DataFrame) -> Integers:
    """Edges share a node at a passable point. At a barrier, such as a locked gate, they do not."""
    ends = pl.concat([edges.select(FIRST_POINT), edges.select(LAST_POINT)])
    nodes = passable_points.unique().sort("path").with_row_index("node")
    own_node = len(nodes) + pl.col("node").is_null().cum_sum() - 1
    numbers = ends.join(nodes, on="path", how="left", maintain_order="left").select(
        pl.col("node").fill_null(own_node)
    )
    return numbers.to_numpy().reshape(2, -1).T.astype(np.int32, order="C")
