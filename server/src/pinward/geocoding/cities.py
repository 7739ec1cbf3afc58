"""The city of a street or house that has no `addr:city` tag."""

import math
from collections import Counter, defaultdict
from collections.abc import Iterable
from itertools import product

from pinward.geocoding.osm_features import AddressFeature
from pinward.geocoding.projection import PlanarPoint

type GridCell = tuple[float, float]

# In Mercator units, of which one is at most a meter.
CELL_SIZE = 500
MAX_SETTLEMENT_DISTANCE = 10_000


class CityIndex:
    """Takes the most common tag in the surrounding grid cells, else the nearest settlement."""

    def __init__(
        self, features: Iterable[AddressFeature], settlements: dict[PlanarPoint, str]
    ) -> None:
        self._settlements = settlements
        self._city_by_cell: dict[GridCell, str | None] = {}
        self._tag_counts: dict[GridCell, Counter[str]] = defaultdict(Counter)
        for feature in features:
            if feature.city:
                self._tag_counts[_get_cell(feature.points[0])][feature.city] += 1

    def find_city(self, point: PlanarPoint) -> str | None:
        cell = _get_cell(point)
        if cell not in self._city_by_cell:
            self._city_by_cell[cell] = self._find_common_tag(cell) or self._find_settlement(point)
        return self._city_by_cell[cell]

    def _find_common_tag(self, cell: GridCell) -> str | None:
        counts: Counter[str] = Counter()
        for x_offset, y_offset in product((-1, 0, 1), repeat=2):
            counts += self._tag_counts[cell[0] + x_offset, cell[1] + y_offset]
        return counts.most_common(1)[0][0] if counts else None

    def _find_settlement(self, point: PlanarPoint) -> str | None:
        nearest = min(self._settlements, key=lambda center: math.dist(center, point), default=None)
        if nearest is None or math.dist(nearest, point) > MAX_SETTLEMENT_DISTANCE:
            return None
        return self._settlements[nearest]


def _get_cell(point: PlanarPoint) -> GridCell:
    return point[0] // CELL_SIZE, point[1] // CELL_SIZE
