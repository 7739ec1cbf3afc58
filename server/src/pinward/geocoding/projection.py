"""The planar coordinates in which PostgreSQL searches for the nearest address.

Mercator has the same scale in every direction at a given latitude, so the nearest point in the
plane is also the nearest on the ground. Raw degrees lack this property.
"""

import math

from pinward.geometry import EARTH_RADIUS_METERS, LatLon

type PlanarPoint = tuple[float, float]


def project_position(position: LatLon) -> PlanarPoint:
    lat, lon = map(math.radians, position)
    return EARTH_RADIUS_METERS * lon, EARTH_RADIUS_METERS * math.asinh(math.tan(lat))


def project_distance(distance_meters: float, lat: float) -> float:
    return distance_meters / math.cos(math.radians(lat))
