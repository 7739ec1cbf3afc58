"""The part of a route that lies ahead of a position."""

import math

import numpy as np

from pinward.geometry import METERS_PER_DEGREE, LatLon

MAX_DEVIATION_METERS = 50
TIE_TOLERANCE_METERS = 0.5


def find_remaining_line(line: list[LatLon], position: LatLon) -> list[LatLon] | None:
    """Return `line` from its point nearest to `position`, or None if that is too far away."""
    points = np.array(line)
    scale = METERS_PER_DEGREE * np.array([1, math.cos(math.radians(position[0]))])
    offsets = (points - position) * scale
    starts, vectors = offsets[:-1], np.diff(offsets, axis=0)
    squared_lengths = np.maximum(np.vecdot(vectors, vectors), np.finfo(float).eps)
    fractions = np.clip(-np.vecdot(starts, vectors) / squared_lengths, 0, 1)
    distances = np.linalg.norm(starts + fractions[:, np.newaxis] * vectors, axis=1)
    if distances.min() > MAX_DEVIATION_METERS:
        return None
    # Where a route passes twice, the earlier pass would overstate the ETA and suggest a detour.
    index = int(np.flatnonzero(distances <= distances.min() + TIE_TOLERANCE_METERS)[-1])
    lat, lon = (points[index] + fractions[index] * (points[index + 1] - points[index])).tolist()
    return [(lat, lon), *line[index + 1 :]]
