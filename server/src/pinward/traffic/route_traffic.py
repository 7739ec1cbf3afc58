"""What live traffic means for one route: delay, age and congested stretches."""

from typing import Literal

from pinward.geometry import decode_polyline
from pinward.regions.region import Region
from pinward.routing.engine import ValhallaRequest
from pinward.routing.schemas import CongestedStretch, RouteOption, RouteTraffic
from pinward.traffic.snapshot import EdgeSpeed, TrafficSnapshot
from pinward.traffic.tracing import TracedEdge, trace_edges

# Valhalla uses live speeds only for a departure at the current time.
DEPART_NOW: ValhallaRequest = {"date_time": {"type": 0}}
# Fractions of the free-flow speed.
SLOW_SPEED_RATIO = 0.7
HEAVY_SPEED_RATIO = 0.35


def describe_route_traffic(
    region: Region, option: RouteOption, snapshot: TrafficSnapshot, now: float
) -> RouteTraffic | None:
    """Return None unless a fresh speed went into the option's ETA."""
    if snapshot.edge_ids.size == 0:
        return None
    edges = trace_edges(region, option.geometry, "walk_or_snap")
    speeds = snapshot.find_speeds([edge.edge_id for edge in edges])
    if not speeds:
        return None
    return RouteTraffic(
        delay_seconds=max(0, option.eta_seconds - round(edges[-1].elapsed_seconds)),
        age_seconds=max(0, round(now - min(speed.measured_at for speed in speeds.values()))),
        stretches=_list_stretches(edges, speeds, len(decode_polyline(option.geometry)) - 1),
    )


def _list_stretches(
    edges: list[TracedEdge], speeds: dict[int, EdgeSpeed], last_index: int
) -> list[CongestedStretch]:
    stretches: list[CongestedStretch] = []
    for edge in edges:
        level = _classify_congestion(edge, speeds.get(edge.edge_id))
        # When the exact edge walk fails, map matching can return more points than the route has.
        start_index, end_index = edge.start_index, min(edge.end_index, last_index)
        if level is None or start_index >= end_index:
            continue
        if stretches and (stretches[-1].level, stretches[-1].end_index) == (level, start_index):
            start_index = stretches.pop().start_index
        stretches.append(
            CongestedStretch(start_index=start_index, end_index=end_index, level=level)
        )
    return stretches


def _classify_congestion(
    edge: TracedEdge, speed: EdgeSpeed | None
) -> Literal["slow", "heavy"] | None:
    if speed is None or speed.speed_kph >= edge.free_flow_kph * SLOW_SPEED_RATIO:
        return None
    return "heavy" if speed.speed_kph < edge.free_flow_kph * HEAVY_SPEED_RATIO else "slow"
