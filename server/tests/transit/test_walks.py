"""Walks to a stop, in a village whose streets each test extends. Positions are (east, north).

400  o---------+      The origin is at (0, 400) and stop A at (0, 0), 1,000 m apart by street.
  0  A---------+----------------D
     0        300              3000
"""

import pytest

from dev.gtfs_archive import write_gtfs_archive
from tests.osm_builder import OsmBuilder
from tests.town import add_square_grid, add_street
from tests.transit.feed_builder import build_feed, build_stop
from tests.transit.transit_requests import request_route

ORIGIN, STOP_A, STOP_D = (0, 400), (0, 0), (3000, 0)


@pytest.fixture
def village():
    osm = OsmBuilder()
    add_street(osm, STOP_A, STOP_D, "Low Street")
    add_street(osm, (300, 0), (300, 400), "Cross Street")
    add_street(osm, (300, 400), ORIGIN, "High Street")
    return osm


@pytest.fixture
def large_village(village):
    """Has enough junctions to count as a main network."""
    add_square_grid(village, west=3000, size=2500, name="Grid Street")
    return village


@pytest.fixture
def measure_first_walk(village, import_osm, client, tmp_path):
    """Imports the village and returns the meters from `origin` to stop A, to the nearest 10."""

    def measure(origin=ORIGIN, stop=STOP_A, other_stops=()):
        stops = [build_stop("A", stop), build_stop("D", STOP_D), *other_stops]
        feed = build_feed("A 08:30, D 08:35", stops=stops)
        gtfs_path = write_gtfs_archive(tmp_path / "feed.zip", feed)
        import_osm(village.write(tmp_path / "village.osm.pbf"), gtfs_paths=[gtfs_path])
        walk, _ = request_route(client, origin, STOP_D)["legs"]
        return round(walk["distanceMeters"], -1)

    return measure


def test_walk_takes_a_footway(village, measure_first_walk):
    village.add_way([ORIGIN, STOP_A], {"highway": "footway"})

    assert measure_first_walk() == 400


@pytest.mark.parametrize(
    "tags",
    [
        pytest.param({"highway": "motorway", "oneway": "no"}, id="motorway"),
        pytest.param({"highway": "service", "access": "private"}, id="private road"),
        pytest.param({"route": "ferry", "foot": "yes"}, id="ferry"),
    ],
)
def test_walk_avoids_a_shortcut_that_is_not_for_walking(village, measure_first_walk, tags):
    village.add_way([(100, 400), (100, 0)], tags)

    assert measure_first_walk() == 1000


@pytest.mark.parametrize(("stop", "expected_meters"), [(STOP_A, 1000), ((0, 100), 1100)])
def test_walk_does_not_pass_a_locked_gate(village, measure_first_walk, stop, expected_meters):
    village.add_node((0, 200), {"barrier": "gate", "access": "no"})
    village.add_way([ORIGIN, (0, 200), STOP_A], {"highway": "footway"})

    assert measure_first_walk(stop=stop) == expected_meters


def test_walk_leaves_a_path_that_ends_at_a_locked_gate(village, measure_first_walk):
    village.add_node((0, 200), {"barrier": "gate", "access": "no"})
    village.add_way([ORIGIN, (0, 200), STOP_A], {"highway": "footway"})

    assert measure_first_walk(origin=(0, 250)) == 1150


def test_origin_on_an_isolated_footway_joins_the_street(large_village, measure_first_walk):
    large_village.add_way([(50, 430), (150, 430)], {"highway": "footway"})

    assert measure_first_walk(origin=(100, 430)) == 930


def test_origin_is_not_confined_to_a_stop_on_its_isolated_footway(
    large_village, measure_first_walk
):
    large_village.add_way([(100, 430), (100, 700)], {"highway": "footway"})
    other_stops = [build_stop("Pier", (100, 690))]

    assert measure_first_walk(origin=(100, 430), other_stops=other_stops) == 930


def test_stop_on_an_isolated_platform_joins_the_street(large_village, measure_first_walk):
    large_village.add_way([(50, -20), (150, -20)], {"highway": "footway"})

    assert measure_first_walk(stop=(100, -20)) == 920


def test_walk_within_one_block_passes_no_junction(measure_first_walk):
    assert measure_first_walk(origin=(200, 0), stop=(120, 0)) == 80


def test_walk_between_the_ends_of_a_crescent_takes_the_street(village, measure_first_walk):
    village.add_way([(500, 0), (500, -1400), (600, -1400), (600, 0)], {"highway": "residential"})

    assert measure_first_walk(origin=(500, -60), stop=(600, -60)) == 220


def test_walk_leaves_a_loop_by_its_shorter_side(village, measure_first_walk):
    village.add_way([STOP_A, (-100, 0), (-100, -100), (0, -100), STOP_A], {"highway": "footway"})

    assert measure_first_walk(origin=(-50, -100)) == 150
