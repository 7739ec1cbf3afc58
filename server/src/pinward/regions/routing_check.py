"""A check that a newly built graph can route between its own streets."""

from collections import Counter
from collections.abc import Sequence
from itertools import batched

from pinward.errors import ApiError, DataImportError
from pinward.geometry import LatLon
from pinward.regions.region import Region
from pinward.routing.engine import Costing, build_route_request, request_trips
from pinward.schemas import Point

# Streets cut at the border of a healthy extract already fail about one pair in ten.
MAX_FAILURE_RATIO = 1 / 3
COSTING_BY_MODE: dict[str, Costing] = {"drive": "auto", "walk": "pedestrian"}


def check_routing(region: Region, sample_points: Sequence[LatLon]) -> None:
    """Raise DataImportError if too many pairs of `sample_points` have no route."""
    pairs = list(batched((Point(lat=lat, lon=lon) for lat, lon in sample_points), 2))
    for mode, costing in COSTING_BY_MODE.items():
        failures: Counter[str] = Counter()
        for origin, destination in pairs:
            request = build_route_request(origin, destination, costing) | {"alternates": 0}
            try:
                request_trips(region, request)
            except ApiError as error:
                failures[error.message] += 1
        if failures.total() > len(pairs) * MAX_FAILURE_RATIO:
            raise DataImportError(
                f"{failures.total()} of {len(pairs)} sampled {mode} routes failed "
                f"({failures.most_common(1)[0][0]}). Either the extract's streets are "
                f"disconnected, or its country's access rules are missing: pass --boundary "
                f"with a PBF file that holds the country's boundary relation."
            )
