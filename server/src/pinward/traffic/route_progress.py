"""The part of a route that lies ahead of a position."""

import numpy as np

from pinward.geometry import LatLon, measure_distances, project_onto_segments

MAX_DEVIATION_METERS = 50
TIE_TOLERANCE_METERS = 0.5


def find_remaining_line(line: list[LatLon], position: LatLon) -> list[LatLon] | None:
    """Return `line` from its point nearest to `position`, or None if that is too far away."""
    points = np.array([position])
    [projections] = project_onto_segments(points, np.array(line))
    distances = measure_distances(points, projections)
    if distances.min() > MAX_DEVIATION_METERS:
        return None
    # Where a route passes twice, the earlier pass would overstate the ETA and suggest a detour.
    index = int(np.flatnonzero(distances <= distances.min() + TIE_TOLERANCE_METERS)[-1])
    lat, lon = projections[index].tolist()
    return [(lat, lon), *line[index + 1 :]]
