"""Lookup of the directed edges under a line."""

from dataclasses import dataclass
from typing import Any, Literal

from valhalla import ValhallaError

from pinward.regions.region import Region
from pinward.routing.engine import ValhallaRequest

SEARCH_RADIUS_METERS = 25
# Without the "current" speed type Valhalla sees neither live speeds nor closures.
FREE_FLOW_COSTING: ValhallaRequest = {
    "costing": "auto",
    "costing_options": {"auto": {"speed_types": ["freeflow"]}},
}
EDGE_ATTRIBUTES = [
    "edge.id",
    "edge.length",
    "edge.speed",
    "edge.begin_shape_index",
    "edge.end_shape_index",
    "node.elapsed_time",
]


@dataclass(frozen=True, slots=True)
class TracedEdge:
    edge_id: int
    free_flow_kph: int
    length_meters: float
    coverage: float
    """The fraction of the edge that the line covers. `length_meters` measures that part."""
    start_index: int
    end_index: int
    elapsed_seconds: float
    """Free-flow time from the start of the line to the end of this edge."""


def trace_edges(
    region: Region, polyline: str, shape_match: Literal["map_snap", "walk_or_snap"]
) -> list[TracedEdge]:
    """Return the edges that a car follows along `polyline`, or none when it matches no road."""
    request = FREE_FLOW_COSTING | {
        "encoded_polyline": polyline,
        "shape_match": shape_match,
        "trace_options": {"search_radius": SEARCH_RADIUS_METERS},
        "filters": {"action": "include", "attributes": EDGE_ATTRIBUTES},
    }
    try:
        response: Any = region.get_actor().trace_attributes(request)
    except ValhallaError:
        return []
    return [
        TracedEdge(
            edge_id=edge["id"],
            free_flow_kph=edge["speed"],
            length_meters=edge["length"] * 1000,
            coverage=edge.get("target_percent_along", 1) - edge.get("source_percent_along", 0),
            start_index=edge["begin_shape_index"],
            end_index=edge["end_shape_index"],
            elapsed_seconds=edge["end_node"]["elapsed_time"],
        )
        for edge in response["edges"]
    ]
