"""Distances and polylines on (lat, lon) pairs in degrees."""

import math
from collections.abc import Sequence

import numpy as np
from numpy.typing import NDArray
from pypolyline.cutil import encode_coordinates
from valhalla.midgard import utils as midgard

type LatLon = tuple[float, float]
type Points = NDArray[np.float64]
"""Positions with [lat, lon] on the last axis."""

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


def measure_distances(first: Points, second: Points) -> NDArray[np.float64]:
    """Return the meters between broadcast pairs, in a plane that is accurate at city scale."""
    north = second[..., 0] - first[..., 0]
    east = (second[..., 1] - first[..., 1]) * np.cos(np.radians(first[..., 0]))
    distances: NDArray[np.float64] = np.sqrt(north**2 + east**2) * METERS_PER_DEGREE
    return distances


def measure_path(path: Points | Sequence[LatLon]) -> float:
    """Return the length of `path` in meters."""
    points = np.asarray(path)
    return float(measure_distances(points[:-1], points[1:]).sum())


def cut_path(path: Points, start_fraction: float, end_fraction: float) -> Points:
    """Return the part of `path` that leads from one fraction of its length to another."""
    if start_fraction > end_fraction:
        return cut_path(path, end_fraction, start_fraction)[::-1]
    offsets = np.cumulative_sum(measure_distances(path[:-1], path[1:]), include_initial=True)
    bounds = [start_fraction * offsets[-1], end_fraction * offsets[-1]]
    ends = np.transpose([np.interp(bounds, offsets, coordinates) for coordinates in path.T])
    return np.concatenate([ends[:1], path[(bounds[0] < offsets) & (offsets < bounds[1])], ends[1:]])


def project_onto_segments(points: Points, path: Points) -> Points:
    """Return each segment's nearest position to each point, indexed [point, segment]."""
    weights = np.array([1, np.cos(np.radians(points[0, 0])) ** 2])
    starts, directions = path[:-1], np.diff(path, axis=0)
    squared_lengths = np.maximum(directions**2 @ weights, 1e-18)
    fractions = ((points[:, np.newaxis] - starts) * directions) @ weights / squared_lengths
    projections: Points = starts + fractions.clip(0, 1)[..., np.newaxis] * directions
    return projections


def encode_polyline(points: Points | Sequence[LatLon]) -> str:
    # The library takes the longitude first.
    return encode_coordinates(np.fliplr(points), POLYLINE_PRECISION).decode()


def decode_polyline(encoded: str) -> list[LatLon]:
    """Raise RuntimeError if `encoded` is malformed, and TypeError if it has a lone surrogate."""
    points: list[LatLon] = midgard.decode_polyline(encoded, POLYLINE_PRECISION, order="latlng")
    return points
