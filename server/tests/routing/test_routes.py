import pytest

from pinward.geometry import compute_distance_meters, decode_polyline
from tests.routing.route_requests import post_route
from tests.town import make_point

pytestmark = pytest.mark.usefixtures("town")


def test_drive_steps_name_each_turn(client):
    route = post_route(client, (100, 300), (1000, 500), "drive").json()

    assert [(step["maneuver"], step["instruction"]) for step in route["steps"]] == [
        ("depart", "Drive east on Main Street"),
        ("left", "Turn left onto Third Avenue"),
        ("arrive", "You have arrived at your destination"),
    ]


def test_step_geometry_index_points_at_the_turn(client):
    route = post_route(client, (100, 300), (1000, 500), "drive").json()

    turn = decode_polyline(route["geometry"])[route["steps"][1]["geometryIndex"]]
    junction = make_point(1000, 300)
    assert compute_distance_meters(turn, (junction.lat, junction.lon)) < 1


def test_walk_crosses_the_river_by_the_bridge(client):
    route = post_route(client, (1000, 900), (1000, 1000), "walk").json()

    assert route["distanceMeters"] == pytest.approx(2100, rel=0.01)


@pytest.mark.parametrize(("mode", "expected_meters"), [("walk", 583), ("drive", 800)])
def test_only_a_walk_uses_a_footway(client, mode, expected_meters):
    route = post_route(client, (1000, 0), (1500, 300), mode).json()

    assert route["distanceMeters"] == pytest.approx(expected_meters, rel=0.01)


@pytest.mark.parametrize(("mode", "expected_meters"), [("walk", 100), ("drive", 1500)])
def test_only_a_drive_obeys_a_one_way_street(client, mode, expected_meters):
    route = post_route(client, (500, 500), (500, 400), mode).json()

    assert route["distanceMeters"] == pytest.approx(expected_meters, rel=0.02)


@pytest.mark.parametrize(
    ("destination", "expected_exit"),
    [
        ((3500, 100), "1st exit onto Harbour Road"),
        ((3800, 300), "2nd exit onto Airport Road"),
        ((3500, 500), "3rd exit onto Forest Road"),
    ],
)
def test_roundabout_step_names_the_exit(client, destination, expected_exit):
    step = post_route(client, (3100, 300), destination, "drive").json()["steps"][1]

    assert step["maneuver"] == "roundabout"
    assert expected_exit in step["instruction"]


@pytest.mark.parametrize("mode", ["drive", "walk"])
def test_route_to_a_point_above_a_tunnel_ends_on_the_surface(client, mode):
    route = post_route(client, (1000, 1000), (2400, 1095), mode).json()

    assert route["via"] == "North Quay"


def test_alternatives_are_sorted_by_eta(client):
    route = post_route(client, (0, 420), (3000, 420), "drive").json()

    etas = [option["etaSeconds"] for option in [route, *route["alternatives"]]]
    assert len(etas) > 1
    assert etas == sorted(etas)


def test_each_option_is_named_by_its_own_street(client):
    route = post_route(client, (0, 420), (3000, 420), "drive").json()

    assert (route["via"], route["alternatives"][0]["via"]) == ("Main Street", "Park Street")


@pytest.mark.parametrize("mode", ["drive", "walk"])
@pytest.mark.parametrize("position", [(130, 320), (500, 450), (1000, 300)])
def test_equal_origin_and_destination_give_a_zero_length_route(client, mode, position):
    route = post_route(client, position, position, mode).json()

    assert (route["distanceMeters"], route["etaSeconds"], route["alternatives"]) == (0, 0, [])


@pytest.mark.parametrize(
    "destination",
    [
        pytest.param((50_000, 300), id="outside the bounds"),
        pytest.param((4200, 1600), id="inside the bounds, far from any street"),
    ],
)
def test_uncovered_point_is_outside_coverage(client, destination):
    response = post_route(client, destination=destination)

    assert (response.status_code, response.json()["code"]) == (404, "outside_coverage")


def test_route_is_compressed(client):
    assert post_route(client).headers["Content-Encoding"] == "gzip"
