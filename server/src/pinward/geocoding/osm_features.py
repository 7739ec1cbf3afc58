"""Reading of house numbers, named streets and settlements from an OpenStreetMap extract."""

import math
from collections.abc import Iterator
from dataclasses import dataclass
from pathlib import Path
from statistics import fmean

from osmium.filter import KeyFilter, TagFilter
from osmium.osm import NODE, Area, Node, TagList, Way

from pinward.geocoding.projection import PlanarPoint, project_nodes, project_position, sample_line
from pinward.regions.pbf import open_pbf

# In Mercator units, of which one is at most a meter.
STREET_SAMPLE_SPACING = 20
OUTLINE_SAMPLE_SPACING = 40
MIN_SAMPLED_BUILDING_RADIUS = 25

NON_STREET_CLASSES = {"proposed", "construction", "platform", "corridor", "elevator", "bus_stop"}
SETTLEMENT_FILTER = [("place", "city"), ("place", "town"), ("place", "village")]


@dataclass(frozen=True, slots=True)
class AddressFeature:
    """A house, or a street if `house_number` is None."""

    street: str
    house_number: str | None
    city: str | None
    points: list[PlanarPoint]


def read_address_features(osm_path: Path) -> Iterator[AddressFeature]:
    for osm_object in (
        open_pbf(osm_path)
        .with_areas(KeyFilter("addr:housenumber"))
        .with_filter(KeyFilter("addr:housenumber", "highway"))
    ):
        tags = osm_object.tags
        house_number = tags.get("addr:housenumber")
        street = tags.get("addr:street") or tags.get("addr:place")
        if isinstance(osm_object, Way) and is_named_street(tags):
            if points := sample_line(project_nodes(osm_object.nodes), STREET_SAMPLE_SPACING):
                yield AddressFeature(tags["name"], None, None, points)
        elif isinstance(osm_object, Node | Area) and house_number and street:
            points = _sample_house(osm_object)
            if points:
                yield AddressFeature(street, house_number, tags.get("addr:city"), points)


def read_settlements(osm_path: Path) -> dict[PlanarPoint, str]:
    return {
        project_position((node.lat, node.lon)): node.tags["name"]
        for node in open_pbf(osm_path, NODE).with_filter(TagFilter(*SETTLEMENT_FILTER))
        if isinstance(node, Node) and "name" in node.tags
    }


def is_named_street(tags: TagList) -> bool:
    return (
        "name" in tags
        and "highway" in tags
        and tags["highway"] not in NON_STREET_CLASSES
        and tags.get("tunnel") != "yes"
    )


def _sample_house(house: Node | Area) -> list[PlanarPoint]:
    """Return the center, and for a large building also its outline, where people stand."""
    if isinstance(house, Node):
        return [project_position((house.lat, house.lon))]
    points = []
    for ring in house.outer_rings():
        outline = project_nodes(ring)
        center = (fmean(x for x, _ in outline[1:]), fmean(y for _, y in outline[1:]))
        points.append(center)
        if max(math.dist(center, vertex) for vertex in outline) > MIN_SAMPLED_BUILDING_RADIUS:
            points += sample_line(outline, OUTLINE_SAMPLE_SPACING)
    return points
