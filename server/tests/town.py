"""A synthetic town. Positions are (east, north) in meters.

1300  +--------------+--------------+  Hill Street
1000  +--------------+--------------+  North Quay
 950  H~~~~~~~~~~~~~~~~~~~~~~~~~~~~~~  river, crossed only by Old Bridge at east 0
 900  +----+----+----+----+----+----+  South Quay
 600  +----^----+----+----+----+----+  Park Street   | Forest Road
 300  +----^----+----+----+----+----+- Main Street --O-- Airport Road
   0  +----+----+----+----+----+----+  South Street  | Harbour Road
      0   500  1000 1500 2000 2500 3000             3500

The avenues are First to Seventh; Second Avenue is one-way northbound. Garden Path, a footway, runs
diagonally from (1000, 0) to (1500, 300). Depot Tunnel is a dead end from (1500, 1100) eastward.
"""

import math

from tests.osm_builder import OsmBuilder, make_point

__all__ = ["build_town", "make_point"]

NODE_SPACING_METERS = 100
AVENUE_NAMES = ["First", "Second", "Third", "Fourth", "Fifth", "Sixth", "Seventh"]
EAST_WEST_STREETS = [
    (0, "South Street", "residential"),
    (300, "Main Street", "primary"),
    (600, "Park Street", "primary"),
    (900, "South Quay", "residential"),
    (1000, "North Quay", "residential"),
    (1300, "Hill Street", "residential"),
]


def build_town():
    town = OsmBuilder()
    add_street_grid(town)
    add_roundabout(town)
    add_addresses(town)
    town.add_way([(-100, 950), (3100, 950)], {"waterway": "river", "name": "Long River"})
    add_street(town, (0, 900), (0, 1000), "Old Bridge", bridge="yes")
    add_street(town, (1000, 0), (1500, 300), "Garden Path", highway="footway")
    add_street(town, (1500, 1100), (2500, 1100), "Depot Tunnel", tunnel="yes")
    return town


def add_street(town, start, end, name, **tags):
    segment_count = max(1, round(math.dist(start, end) / NODE_SPACING_METERS))
    positions = [
        (
            round(start[0] + (end[0] - start[0]) * index / segment_count),
            round(start[1] + (end[1] - start[1]) * index / segment_count),
        )
        for index in range(segment_count + 1)
    ]
    town.add_way(positions, {"highway": "residential", "name": name, **tags})


def add_square_grid(osm, west, size, name):
    for offset in range(0, size + 1, 100):
        add_street(osm, (west, offset), (west + size, offset), name)
        add_street(osm, (west + offset, 0), (west + offset, size), name)


def add_street_grid(town):
    for north, name, highway in EAST_WEST_STREETS:
        maxspeed = "50" if highway == "primary" else "30"
        add_street(town, (0, north), (3000, north), name, highway=highway, maxspeed=maxspeed)
    for index, name in enumerate(AVENUE_NAMES):
        oneway = "yes" if name == "Second" else "no"
        add_street(town, (index * 500, 0), (index * 500, 900), f"{name} Avenue", oneway=oneway)
    for east, name in [(0, "West Lane"), (1500, "Middle Lane"), (3000, "East Lane")]:
        add_street(town, (east, 1000), (east, 1300), name)


def add_roundabout(town):
    west, south, east, north = (3470, 300), (3500, 270), (3530, 300), (3500, 330)
    ring = [west, (3479, 279), south, (3521, 279), east, (3521, 321), north, (3479, 321), west]
    town.add_way(ring, {"highway": "primary", "junction": "roundabout"})
    add_street(town, (3000, 300), west, "Main Street", highway="primary", maxspeed="50")
    add_street(town, south, (3500, 0), "Harbour Road")
    add_street(town, east, (4000, 300), "Airport Road")
    add_street(town, north, (3500, 600), "Forest Road")


def add_addresses(town):
    town.add_node((1510, 450), {"place": "town", "name": "Testby"})
    town.add_node((100, 315), {"addr:street": "Main Street", "addr:housenumber": "1"})
    town.add_node((200, 315), {"addr:street": "Main Street", "addr:housenumber": "3"})
    town.add_rectangle(
        (1100, 615),
        (1300, 655),
        {"building": "yes", "addr:street": "Park Street", "addr:housenumber": "20"},
    )
