"""An OpenStreetMap extract as GeoJSON, which the browser preview draws as its base map."""

import json
from functools import cache
from pathlib import Path

import osmium
from osmium.filter import EmptyTagFilter
from osmium.osm import Area, NodeRefList, TagList, Way

MAJOR_ROAD_CLASSES = {"motorway", "trunk", "primary", "secondary"}
MINOR_ROAD_CLASSES = {"tertiary", "residential", "unclassified", "living_street", "pedestrian"}
PATH_CLASSES = {"footway", "path", "cycleway", "steps", "service"}
RAIL_CLASSES = {"rail", "tram", "light_rail"}
COORDINATE_DECIMALS = 6


@cache
def build_map_geojson(osm_path: Path) -> str:
    objects = osmium.FileProcessor(osm_path).with_areas().with_filter(EmptyTagFilter())
    features = [
        feature
        for osm_object in objects
        if isinstance(osm_object, Area | Way) and (feature := _build_feature(osm_object))
    ]
    return json.dumps({"type": "FeatureCollection", "features": features}, separators=(",", ":"))


def _build_feature(osm_object: Area | Way) -> dict[str, object] | None:
    tags = osm_object.tags
    geometry: dict[str, object]
    if isinstance(osm_object, Area) and (kind := _classify_area(tags)):
        polygons = [
            [_list_coordinates(ring) for ring in [outer, *osm_object.inner_rings(outer)]]
            for outer in osm_object.outer_rings()
        ]
        geometry = {"type": "MultiPolygon", "coordinates": polygons}
        return {"type": "Feature", "properties": {"kind": kind}, "geometry": geometry}
    if isinstance(osm_object, Way) and (kind := _classify_line(tags)):
        line = _list_coordinates(osm_object.nodes)
        properties = {"kind": kind}
        if kind.endswith("_road") and "name" in tags:
            properties["name"] = tags["name"]
        if len(line) > 1:
            geometry = {"type": "LineString", "coordinates": line}
            return {"type": "Feature", "properties": properties, "geometry": geometry}
    return None


def _classify_area(tags: TagList) -> str | None:
    if tags.get("natural") in {"water", "bay"}:
        return "water"
    if tags.get("leisure") in {"park", "garden"} or tags.get("landuse") in {"grass", "forest"}:
        return "park"
    return "building" if "building" in tags and tags.get("location") != "underground" else None


def _classify_line(tags: TagList) -> str | None:
    if tags.get("tunnel") == "yes" or tags.get("area") == "yes":
        return None
    highway = (tags.get("highway") or "").removesuffix("_link")
    if highway in MAJOR_ROAD_CLASSES:
        return "major_road"
    if highway in MINOR_ROAD_CLASSES:
        return "minor_road"
    if highway in PATH_CLASSES:
        return "path"
    return "rail" if tags.get("railway") in RAIL_CLASSES else None


def _list_coordinates(nodes: NodeRefList) -> list[tuple[float, float]]:
    return [
        (round(node.lon, COORDINATE_DECIMALS), round(node.lat, COORDINATE_DECIMALS))
        for node in nodes
        if node.location.valid()
    ]
