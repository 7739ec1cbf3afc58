"""The city of a street or house that has no `addr:city` tag."""

import math
from collections import Counter, defaultdict
from collections.abc import Iterable

from pinward.geocoding.osm_features import AddressFeature
from pinward.geocoding.projection import PlanarPoint

type GridCell = tuple[float, float]

# In Mercator units, of which one is at most a meter.
CELL_SIZE = 1000
MAX_SETTLEMENT_DISTANCE = 10_000


class CityIndex:
    """Takes the most common tag in the same grid cell, else the nearest settlement."""

    def __init__(
        self, features: Iterable[AddressFeature], settlements: dict[PlanarPoint, str]
    ) -> None:
        tag_counts: dict[GridCell, Counter[str]] = defaultdict(Counter)
        for feature in features:
            if feature.city:
                tag_counts[_get_cell(feature.points[0])][feature.city] += 1
        self._settlements = settlements
        self._city_by_cell: dict[GridCell, str | None] = {
            cell: counts.most_common(1)[0][0] for cell, counts in tag_counts.items()
        }

    def find_city(self, point: PlanarPoint) -> str | None:
        cell = _get_cell(point)
        if cell not in self._city_by_cell:
            self._city_by_cell[cell] = self._find_nearest_settlement(point)
        return self._city_by_cell[cell]

    def _find_nearest_settlement(self, point: PlanarPoint) -> str | None:
        nearest = min(self._settlements, key=lambda center: math.dist(center, point), default=None)
        if nearest is None or math.dist(nearest, point) > MAX_SETTLEMENT_DISTANCE:
            return None
        return self._settlements[nearest]


def _get_cell(point: PlanarPoint) -> GridCell:
    return point[0] // CELL_SIZE, point[1] // CELL_SIZE
