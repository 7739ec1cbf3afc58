"""Naming of sidewalks after the streets that they follow.

OpenStreetMap draws most sidewalks as unnamed ways, for which Valhalla can only say "the walkway".
"""

import math
from collections import defaultdict
from collections.abc import Iterator
from itertools import pairwise, product
from pathlib import Path
from typing import NamedTuple

import osmium
from osmium.filter import EntityFilter, KeyFilter, TagFilter
from osmium.osm import WAY, TagList, Way

from pinward.geocoding.osm_features import is_named_street
from pinward.geocoding.projection import PlanarPoint, project_distance, project_nodes, sample_line
from pinward.regions.pbf import open_pbf
from pinward.regions.region import Bounds

PATH_CLASSES = {"footway", "cycleway", "path"}
MAX_STREET_DISTANCE_METERS = 22
MIN_PARALLEL_COSINE = math.cos(math.radians(25))
MIN_FOLLOWED_LENGTH_RATIO = 0.7


class LineSample(NamedTuple):
    point: PlanarPoint
    angle_radians: float
    length: float


class StreetIndex:
    """Samples of named streets, in grid cells as wide as the search radius."""

    def __init__(self, radius: float) -> None:
        self._radius = radius
        self._cells: dict[PlanarPoint, list[tuple[LineSample, str]]] = defaultdict(list)

    def add_street(self, street: Way) -> None:
        name = street.tags["name"]
        for sample in self._sample_way(street):
            x, y = sample.point
            self._cells[x // self._radius, y // self._radius].append((sample, name))

    def find_followed_street(self, path: Way) -> str | None:
        """Return the street that is near and parallel to most of `path`."""
        lengths: dict[str | None, float] = defaultdict(float)
        for sample in self._sample_way(path):
            lengths[self._find_parallel_street(sample)] += sample.length
        min_length = sum(lengths.values()) * MIN_FOLLOWED_LENGTH_RATIO
        return next((name for name, length in lengths.items() if length >= min_length), None)

    def _find_parallel_street(self, sample: LineSample) -> str | None:
        column, row = (coordinate // self._radius for coordinate in sample.point)
        candidates = [
            (distance, name)
            for cell in product((column - 1, column, column + 1), (row - 1, row, row + 1))
            for street, name in self._cells.get(cell, [])
            if (distance := math.dist(street.point, sample.point)) <= self._radius
            and abs(math.cos(street.angle_radians - sample.angle_radians)) >= MIN_PARALLEL_COSINE
        ]
        return min(candidates)[1] if candidates else None

    def _sample_way(self, way: Way) -> Iterator[LineSample]:
        for start, end in pairwise(project_nodes(way.nodes)):
            angle = math.atan2(end[1] - start[1], end[0] - start[0])
            points = sample_line([start, end], max_spacing=self._radius)
            for point in points:
                yield LineSample(point, angle, math.dist(start, end) / len(points))


def write_with_sidewalk_names(osm_path: Path, output_path: Path, bounds: Bounds) -> None:
    """Copy the extract, adding a `name` to each unnamed path that follows one street."""
    center_lat = (bounds.south + bounds.north) / 2
    streets = StreetIndex(project_distance(MAX_STREET_DISTANCE_METERS, center_lat))
    for way in _read_ways(osm_path).with_filter(KeyFilter("highway")):
        assert isinstance(way, Way)
        if is_named_street(way.tags) and way.tags["highway"] not in PATH_CLASSES:
            streets.add_street(way)

    path_filter = TagFilter(*(("highway", path_class) for path_class in PATH_CLASSES))
    with osmium.SimpleWriter(output_path) as writer:
        for path in _read_ways(osm_path).with_filter(path_filter).handler_for_filtered(writer):
            assert isinstance(path, Way)
            name = streets.find_followed_street(path) if _needs_name(path.tags) else None
            writer.add_way(path.replace(tags={**dict(path.tags), "name": name}) if name else path)


def _read_ways(osm_path: Path) -> osmium.FileProcessor:
    return open_pbf(osm_path).with_locations().with_filter(EntityFilter(WAY))


def _needs_name(tags: TagList) -> bool:
    return "name" not in tags and "yes" not in (tags.get("tunnel"), tags.get("indoor"))
