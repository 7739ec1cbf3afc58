"""Reads the streets around stops from Valhalla's expansion service.

The service lists each directed edge that a search from one point reaches, with the edge before it
and the totals at its end.
"""

from collections.abc import Iterable
from typing import Any

import polars as pl

from pinward.geometry import LatLon
from pinward.regions.region import Region
from pinward.routing.engine import ValhallaRequest
from pinward.transit.walking.graph import MAX_WALK_SECONDS
from pinward.transit.walking.snapping import STOP_SNAP, StreetPosition, build_snap_location

COVERED_SECONDS = 45 * 60
"""One search serves all stops this close to its center, by going MAX_WALK_SECONDS farther."""
EXPANSION_REQUEST: ValhallaRequest = {
    "action": "isochrone",
    "contours": [{"time": (COVERED_SECONDS + MAX_WALK_SECONDS) / 60}],
    "costing": "pedestrian",
    # The maneuver penalty belongs to a pair of edges, so an edge's own cost must not include it.
    "costing_options": {"pedestrian": {"exclude_ferries": True, "maneuver_penalty": 0}},
    "expansion_properties": ["edge_id", "pred_edge_id", "cost", "duration"],
    "generalize": 0,
}
EDGE_SCHEMA = pl.Schema(
    {
        "edge_id": pl.Int64(),
        "path": pl.List(pl.Struct({"lat": pl.Float64, "lon": pl.Float64})),
        "cost": pl.Int64(),
        "seconds": pl.Int64(),
        "is_start_passable": pl.Boolean(),
    }
)
"""`cost` and `seconds` are null for an edge on which a search began."""


def read_edges_near_stops(region: Region, stops: Iterable[list[StreetPosition]]) -> pl.DataFrame:
    """Return the directed edges within MAX_WALK_SECONDS of a stop, and some beyond."""
    edges = EDGE_SCHEMA.to_frame()
    covered_ids: set[int] = set()
    for positions in stops:
        if positions and covered_ids.isdisjoint(position.edge_id for position in positions):
            center = positions[0].point
            totals = _request_expansion(region, center)
            covered_ids.update(totals.filter(pl.col("duration") <= COVERED_SECONDS)["edge_id"])
            found = _subtract_predecessors(totals, center)
            edges = edges.vstack(found.join(edges, on="edge_id", how="anti"))
    return edges


def _request_expansion(region: Region, center: LatLon) -> pl.DataFrame:
    location = build_snap_location(center, STOP_SNAP | {"minimum_reachability": 0})
    # In Valhalla 3.9, an actor's second expansion can crash in a callback left by its first.
    response: Any = region.create_actor().expansion(EXPANSION_REQUEST | {"locations": [location]})
    totals = pl.from_dicts(feature["properties"] for feature in response["features"])
    points = [
        (feature["properties"]["edge_id"], lat, lon)
        for feature in response["features"]
        for lon, lat in feature["geometry"]["coordinates"]
    ]
    paths = (
        pl.DataFrame(points, {"edge_id": int, "lat": float, "lon": float}, orient="row")
        .group_by("edge_id")
        .agg(path=pl.struct("lat", "lon"))
    )
    return totals.join(paths, on="edge_id")


def _subtract_predecessors(totals: pl.DataFrame, center: LatLon) -> pl.DataFrame:
    predecessors = totals.select("cost", "duration", pred_edge_id="edge_id")
    starts_at_center = pl.col("path").list.first() == pl.struct(lat=center[0], lon=center[1])
    return totals.join(predecessors, on="pred_edge_id", how="left", suffix="_before").select(
        "edge_id",
        "path",
        cost=pl.col("cost") - pl.col("cost_before"),
        seconds=pl.col("duration") - pl.col("duration_before"),
        is_start_passable=pl.col("cost_before").is_not_null() | starts_at_center,
    )
