"""Vectorized plane geometry, accurate at the scale of a city."""

import numpy as np
from numpy.typing import NDArray

from pinward.geometry import METERS_PER_DEGREE

type Points = NDArray[np.float64]
"""Positions in degrees, with [lat, lon] on the last axis."""


def measure_distances(first: Points, second: Points) -> NDArray[np.float64]:
    """Return the meters between corresponding points. The arguments are broadcast."""
    north = second[..., 0] - first[..., 0]
    east = (second[..., 1] - first[..., 1]) * np.cos(np.radians(first[..., 0]))
    distances: NDArray[np.float64] = np.sqrt(north**2 + east**2) * METERS_PER_DEGREE
    return distances


def measure_path(path: Points) -> float:
    return float(measure_distances(path[:-1], path[1:]).sum())
