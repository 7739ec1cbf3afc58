"""Publishes traffic feeds that slow or close the middle of a route.

The worker polls them like any operator's feeds, so the readers, the matcher and Valhalla all run.
"""

import time
from bisect import bisect_left, bisect_right
from datetime import datetime, timedelta
from typing import Any, Literal

import numpy as np
from celery import Celery
from fastapi import APIRouter

from pinward.errors import ApiError
from pinward.feeds.endpoint import parse_endpoint
from pinward.geometry import LatLon, measure_distances, measure_path
from pinward.resources import Resources
from pinward.schemas import ApiModel
from pinward.traffic.current_route import decode_current_route
from pinward.traffic.records import MAX_SPEED_KPH
from pinward.traffic.sources import GeoJsonFormat, TrafficSource, WzdxFormat, open_source_store
from pinward.traffic.status import load_status
from pinward.worker import create_celery_app

type FeedName = Literal["simulated-speeds", "simulated-closures"]
type GeoJson = dict[str, Any]

FORMAT_BY_FEED: dict[FeedName, GeoJsonFormat | WzdxFormat] = {
    "simulated-speeds": GeoJsonFormat(speed_field="speed", speed_unit="kph", time_field="time"),
    "simulated-closures": WzdxFormat(),
}
# Ranges are fractions of the route's length.
CONGESTED_RANGE = (0.3, 0.7)
CLOSED_RANGE = (0.48, 0.52)
CONGESTED_TRAVEL_SECONDS = 540
MAX_CONGESTED_SPEED_KPH = 8
REFRESH_TIMEOUT_SECONDS = 120


class Scenario(ApiModel):
    condition: Literal["clear", "congested", "closed"]
    geometry: str | None = None


class TrafficSimulator:
    """`base_url` is where the worker reaches the application that includes `router`."""

    def __init__(self, resources: Resources, base_url: str) -> None:
        self._resources = resources
        self._base_url = base_url
        self._celery_app = create_celery_app(resources.settings)
        self._condition = "clear"
        self._line: list[LatLon] = []
        self.router = APIRouter(prefix="/dev/traffic", include_in_schema=False)
        self.router.add_api_route("", self.set_scenario, methods=["POST"], status_code=204)
        self.router.add_api_route("/{name}", self.get_feed)
        self._register_sources()

    def set_scenario(self, scenario: Scenario) -> None:
        """Change the feeds, and return once the worker has applied them."""
        if scenario.condition != "clear":
            self._line = decode_current_route(scenario.geometry or "")
        self._condition = scenario.condition
        self._register_sources()
        refresh_in_worker(self._resources, self._celery_app)

    def get_feed(self, name: FeedName) -> GeoJson:
        features = []
        if (name, self._condition) == ("simulated-speeds", "congested"):
            features = _build_congestion(self._line, self._resources.clock())
        elif (name, self._condition) == ("simulated-closures", "closed"):
            features = [build_closure(self._line, self._resources.clock())]
        return {"type": "FeatureCollection", "features": features}

    def _register_sources(self) -> None:
        for region in self._resources.regions.list_regions():
            for name, feed_format in FORMAT_BY_FEED.items():
                endpoint = parse_endpoint(f"{self._base_url}{self.router.prefix}/{name}")
                source = TrafficSource(endpoint=endpoint, format=feed_format, interval_seconds=0)
                open_source_store(region).save_source(name, source)


def refresh_in_worker(resources: Resources, celery_app: Celery) -> None:
    """Make the worker poll every traffic source, and wait until it has."""
    requested_at = resources.clock()
    celery_app.send_task("traffic.refresh", kwargs={"is_forced": True})
    deadline = time.monotonic() + REFRESH_TIMEOUT_SECONDS
    for region in resources.regions.list_regions():
        for name in open_source_store(region).list_names():
            while (
                not (polled_at := load_status(region, name).polled_at) or polled_at < requested_at
            ):
                if time.monotonic() > deadline:
                    raise ApiError("service_unavailable", f"The worker did not poll {name!r}")
                time.sleep(0.01)


def build_feature(line: list[LatLon], properties: GeoJson) -> GeoJson:
    geometry = {"type": "LineString", "coordinates": [[lon, lat] for lat, lon in line]}
    return {"type": "Feature", "geometry": geometry, "properties": properties}


def build_closure(route: list[LatLon], now: datetime) -> GeoJson:
    """Return a WZDx work zone that closes the middle of `route`."""
    start_index, end_index = _find_index_range(route, CLOSED_RANGE)
    properties = {
        "core_details": {"event_type": "work-zone", "direction": "undefined"},
        "start_date": (now - timedelta(hours=1)).isoformat(),
        "end_date": (now + timedelta(hours=1)).isoformat(),
        "vehicle_impact": "all-lanes-closed",
    }
    return build_feature(route[start_index : end_index + 1], properties)


def _build_congestion(route: list[LatLon], now: datetime) -> list[GeoJson]:
    """Return a queue in the middle of `route`, and free flow before and after it."""
    start_index, end_index = _find_index_range(route, CONGESTED_RANGE)
    middle = route[start_index : end_index + 1]
    queue_kph = measure_path(middle) / CONGESTED_TRAVEL_SECONDS * 3.6
    speeds = [
        (route[: start_index + 1], MAX_SPEED_KPH),
        (middle, min(queue_kph, MAX_CONGESTED_SPEED_KPH)),
        (route[end_index:], MAX_SPEED_KPH),
    ]
    return [build_feature(line, {"speed": kph, "time": now.isoformat()}) for line, kph in speeds]


def _find_index_range(line: list[LatLon], fractions: tuple[float, float]) -> tuple[int, int]:
    points = np.array(line)
    distances = [0, *measure_distances(points[:-1], points[1:]).cumsum()]
    start_meters, end_meters = (fraction * distances[-1] for fraction in fractions)
    return bisect_right(distances, start_meters) - 1, bisect_left(distances, end_meters)
