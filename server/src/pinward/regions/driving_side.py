"""A check of the time zone's driving side against the extract's roundabouts.

With the wrong side, Valhalla miscounts roundabout exits.
"""

from collections import Counter
from itertools import pairwise
from pathlib import Path
from zoneinfo import ZoneInfo

from osmium.filter import TagFilter
from osmium.osm import NODE, WAY, Way

from pinward.errors import DataImportError
from pinward.geocoding.projection import project_nodes
from pinward.regions.country import require_country
from pinward.regions.pbf import open_pbf

# Fewer roundabouts could all be mapping errors.
MIN_CONTRADICTION_COUNT = 3


def check_driving_side(osm_path: Path, time_zone: ZoneInfo) -> None:
    """Raise DataImportError if most roundabouts circle against the side of `time_zone`."""
    country = require_country(time_zone)
    roundabouts = open_pbf(osm_path, NODE | WAY).with_locations()
    counts = Counter(
        _is_counterclockwise(way)
        for way in roundabouts.with_filter(TagFilter(("junction", "roundabout")))
        if isinstance(way, Way) and way.is_closed()
    )
    contradiction_count = counts[not country.drives_on_right]
    if contradiction_count >= MIN_CONTRADICTION_COUNT + counts[country.drives_on_right]:
        raise DataImportError(
            f"Time zone {time_zone.key} is in {country.name}, whose driving side contradicts "
            f"{contradiction_count} of the {counts.total()} roundabouts in {osm_path.name}. "
            f"Pass the extract's own --timezone, or pass --boundary."
        )


def _is_counterclockwise(ring: Way) -> bool:
    """Use the sign of the shoelace formula."""
    points = project_nodes(ring.nodes)
    edges = pairwise([*points, *points[:1]])
    return sum((x1 - x2) * (y1 + y2) for (x1, y1), (x2, y2) in edges) > 0
