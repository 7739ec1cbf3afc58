"""Writes small OpenStreetMap files from positions in meters."""

import math

import osmium
from osmium.osm.mutable import Node, Relation, Way

from pinward.geometry import METERS_PER_DEGREE
from pinward.schemas import Point

ORIGIN_LAT = 60.05
ORIGIN_LON = 25.05
EDITED_AT = "2026-12-01T00:00:00Z"


def make_point(east_meters, north_meters):
    return Point(
        lat=ORIGIN_LAT + north_meters / METERS_PER_DEGREE,
        lon=ORIGIN_LON + east_meters / METERS_PER_DEGREE / math.cos(math.radians(ORIGIN_LAT)),
    )


class OsmBuilder:
    """Ways that pass through the same (east, north) position share a node."""

    def __init__(self):
        self.nodes = {}
        self.ways = []
        self.relations = []

    def add_node(self, position, tags=None):
        if position not in self.nodes:
            point = make_point(*position)
            self.nodes[position] = Node(
                id=len(self.nodes) + 1, location=(point.lon, point.lat), tags=tags or {}
            )
        return self.nodes[position].id

    def add_way(self, positions, tags):
        node_ids = [self.add_node(position) for position in positions]
        self.ways.append(Way(id=len(self.ways) + 1, nodes=node_ids, tags=tags, timestamp=EDITED_AT))
        return len(self.ways)

    def add_rectangle(self, southwest, northeast, tags):
        corners = [southwest, (northeast[0], southwest[1]), northeast, (southwest[0], northeast[1])]
        return self.add_way([*corners, southwest], tags)

    def add_relation(self, outer_way_id, tags):
        members = [("w", outer_way_id, "outer")]
        self.relations.append(Relation(id=len(self.relations) + 1, members=members, tags=tags))

    def write(self, path):
        with osmium.SimpleWriter(path) as writer:
            for osm_object in [*self.nodes.values(), *self.ways, *self.relations]:
                writer.add(osm_object)
        return path
