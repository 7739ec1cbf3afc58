from unittest.mock import patch

import pytest

from pinward.traffic.match_cache import match_locations
from pinward.traffic.matching import match_location
from pinward.traffic.records import RoadLocation
from tests.traffic.geojson_builders import EASTBOUND_BLOCK, build_line, build_work_zone


def build_location(positions=EASTBOUND_BLOCK, bearing=None):
    return RoadLocation(tuple(build_line(positions)), bearing)


def match_edge_ids(town, *args):
    return [edge.edge_id for edge in match_location(town, build_location(*args))]


@pytest.mark.parametrize(
    ("positions", "bearing"),
    [
        ([(1020, 310), (1480, 292)], None),
        ([(992, 300), (1508, 300)], None),
        ([(1240, 300), (1248, 300)], None),
        ([(1250, 305)], 45),
    ],
    ids=["offset", "overshoot", "short", "point"],
)
def test_imprecise_location_matches_only_its_edge(town, positions, bearing):
    [expected_id] = match_edge_ids(town)

    assert match_edge_ids(town, positions, bearing) == [expected_id]


def test_point_on_one_way_street_needs_no_bearing(town):
    assert match_edge_ids(town, [(500, 150)]) == match_edge_ids(town, [(500, 50), (500, 250)])


@pytest.mark.parametrize(
    "positions",
    [
        [(1250, 300)],
        [(1250, 450)],
        [(500, 250), (500, 50)],
        [(500, 300), (500, 200), (500, 100), (500, 0)],
        [(1100, 450), (1400, 450)],
        [(1200, 300), (1210, 320), (1250, 400)],
        [(1100, 60), (1400, 240)],
        [(1000, 0), (1100, 60), (1250, 150), (1400, 240), (1500, 300)],
    ],
    ids=[
        "no-bearing",
        "remote-point",
        "wrong-way",
        "wrong-way-block",
        "no-road",
        "unmapped-side-road",
        "footway",
        "footway-between-roads",
    ],
)
def test_refuses_to_guess_road(town, positions):
    assert match_location(town, build_location(positions)) == "no_matching_road"


def test_reports_location_outside_region(town):
    assert match_location(town, build_location([(0, 50_000), (0, 51_000)])) == "outside_region"


def test_matches_edge_that_is_currently_closed(town, apply_work_zones):
    expected = match_location(town, build_location())

    apply_work_zones(build_work_zone())

    assert match_location(town, build_location()) == expected


def test_known_locations_are_not_matched_again(town, tmp_path):
    locations = [build_location(), build_location([(1100, 450), (1400, 450)])]
    expected = match_locations(town, locations, tmp_path / "matches.json")

    with patch.object(town, "get_actor", side_effect=AssertionError):
        assert match_locations(town, locations, tmp_path / "matches.json") == expected


def test_cache_distinguishes_bearings_at_one_position(town, tmp_path):
    locations = [build_location([(1250, 300)], bearing) for bearing in (90, 270)]

    eastbound, westbound = match_locations(town, locations, tmp_path / "matches.json")

    assert eastbound[0].edge_id != westbound[0].edge_id
