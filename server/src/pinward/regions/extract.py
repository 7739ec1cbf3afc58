"""Validation of an OpenStreetMap extract, and the facts that the import needs from it."""

import math
import random
from dataclasses import dataclass
from datetime import UTC, datetime
from pathlib import Path

from osmium.filter import EntityFilter, KeyFilter
from osmium.osm import NODE, WAY, Box, Location, Way

from pinward.errors import DataImportError
from pinward.geometry import METERS_PER_DEGREE, LatLon
from pinward.regions.pbf import open_pbf, report_damaged_pbf
from pinward.regions.region import Bounds
from pinward.regions.valhalla_config import MAX_SNAP_DISTANCE_METERS

SAMPLE_POINT_COUNT = 60
# Road classes that are open to both cars and pedestrians unless tagged otherwise.
SAMPLED_HIGHWAY_CLASSES = {"primary", "secondary", "tertiary", "residential", "unclassified"}
SORTED_TYPE_ORDER = "nwr"
MISSING_TIMESTAMP = datetime.fromtimestamp(0, UTC)


@dataclass(frozen=True)
class ExtractSummary:
    bounds: Bounds
    sample_points: list[LatLon]
    latest_edit_at: datetime | None


def inspect_extract(osm_path: Path) -> ExtractSummary:
    """Raise DataImportError if the file is damaged, unsorted or without streets."""
    with report_damaged_pbf(osm_path):
        _check_object_order(osm_path)
        return _summarize_streets(osm_path)


def _check_object_order(osm_path: Path) -> None:
    """Reject the input on which Valhalla's tile builder aborts."""
    previous_key = (0, 0)
    for osm_object in open_pbf(osm_path):
        if osm_object.id < 0:
            raise DataImportError(
                f"{osm_path.name} has negative ids. "
                f"Fix it with: osmium renumber {osm_path.name} -o renumbered.osm.pbf"
            )
        key = (SORTED_TYPE_ORDER.index(osm_object.type_str()), osm_object.id)
        if key < previous_key:
            raise DataImportError(
                f"{osm_path.name} is not sorted by type and id. "
                f"Fix it with: osmium sort {osm_path.name} -o sorted.osm.pbf"
            )
        previous_key = key


def _summarize_streets(osm_path: Path) -> ExtractSummary:
    box = Box(Location(), Location())
    street_points: list[LatLon] = []
    latest_edit_at = MISSING_TIMESTAMP
    for way in (
        open_pbf(osm_path, NODE | WAY)
        .with_locations()
        .with_filter(EntityFilter(WAY))
        .with_filter(KeyFilter("highway"))
    ):
        assert isinstance(way, Way)
        locations = [node.location for node in way.nodes if node.location.valid()]
        for location in locations:
            box.extend(location)
        if locations and way.tags["highway"] in SAMPLED_HIGHWAY_CLASSES:
            middle = locations[len(locations) // 2]
            street_points.append((middle.lat, middle.lon))
        latest_edit_at = max(latest_edit_at, way.timestamp)
    if not street_points:
        raise DataImportError(f"{osm_path.name} contains no streets")
    return ExtractSummary(
        bounds=_pad_box(box),
        sample_points=random.Random(0).choices(street_points, k=SAMPLE_POINT_COUNT),
        latest_edit_at=None if latest_edit_at == MISSING_TIMESTAMP else latest_edit_at,
    )


def _pad_box(box: Box) -> Bounds:
    """Extend `box` to every point that can snap to one of its streets."""
    lat_padding = MAX_SNAP_DISTANCE_METERS / METERS_PER_DEGREE
    lon_padding = lat_padding / math.cos(math.radians(box.top_right.lat))
    return Bounds(
        south=box.bottom_left.lat - lat_padding,
        west=box.bottom_left.lon - lon_padding,
        north=box.top_right.lat + lat_padding,
        east=box.top_right.lon + lon_padding,
    )
