"""Distances and polylines on (lat, lon) pairs in degrees."""

import math
from collections.abc import Sequence

import polyline

type LatLon = tuple[float, float]

EARTH_RADIUS_METERS = 6_371_009
METERS_PER_DEGREE = math.radians(EARTH_RADIUS_METERS)
POLYLINE_PRECISION = 6


def compute_distance_meters(start: LatLon, end: LatLon) -> float:
    """Return the great-circle distance by the haversine formula."""
    start_lat, end_lat = math.radians(start[0]), math.radians(end[0])
    lon_delta = math.radians(end[1] - start[1])
    haversine = (
        math.sin((end_lat - start_lat) / 2) ** 2
        + math.cos(start_lat) * math.cos(end_lat) * math.sin(lon_delta / 2) ** 2
    )
    return 2 * EARTH_RADIUS_METERS * math.asin(math.sqrt(min(haversine, 1)))


def encode_polyline(points: Sequence[LatLon]) -> str:
    encoded: str = polyline.encode(list(points), POLYLINE_PRECISION)
    return encoded


def decode_polyline(encoded: str) -> list[LatLon]:
    points: list[LatLon] = polyline.decode(encoded, POLYLINE_PRECISION)
    return points
