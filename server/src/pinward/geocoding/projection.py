"""The planar coordinates of nearest-neighbor searches.

Mercator has the same scale in every direction at a given latitude, so the nearest point in the
plane is also the nearest on the ground. Raw degrees lack this property.
"""

import math
from collections.abc import Iterable
from itertools import pairwise

from osmium.osm import NodeRef

from pinward.geometry import EARTH_RADIUS_METERS, LatLon

type PlanarPoint = tuple[float, float]


def project_position(position: LatLon) -> PlanarPoint:
    lat, lon = map(math.radians, position)
    return EARTH_RADIUS_METERS * lon, EARTH_RADIUS_METERS * math.asinh(math.tan(lat))


def project_distance(distance_meters: float, lat: float) -> float:
    return distance_meters / math.cos(math.radians(lat))


def project_nodes(nodes: Iterable[NodeRef]) -> list[PlanarPoint]:
    # A way that crosses the extract's border refers to nodes that the file lacks.
    return [project_position((node.lat, node.lon)) for node in nodes if node.location.valid()]


def sample_line(vertices: list[PlanarPoint], max_spacing: float) -> list[PlanarPoint]:
    """Return evenly spaced points. The ends are left out because other streets share them."""
    total_length = sum(math.dist(start, end) for start, end in pairwise(vertices))
    spacing = total_length / max(1, math.ceil(total_length / max_spacing))
    samples = []
    offset = spacing / 2
    for start, end in pairwise(vertices):
        length = math.dist(start, end)
        while offset < length:
            ratio = offset / length
            samples.append(
                (start[0] + (end[0] - start[0]) * ratio, start[1] + (end[1] - start[1]) * ratio)
            )
            offset += spacing
        offset -= length
    return samples
