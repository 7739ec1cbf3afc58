import pytest

from pinward.geometry import encode_polyline
from pinward.traffic.route_progress import find_remaining_line
from tests.traffic.geojson_builders import build_line, build_speed, build_work_zone

POLYLINE_AT_LATITUDE_91 = "_keqlD?_c`|@?"


@pytest.fixture
def check_progress(request_drive):
    """Return the status of the free-flow route along Main Street for a driver at `origin`."""
    route = request_drive()
    return lambda origin=(100, 300): request_drive(origin, current_route=route)["currentRoute"]


def test_remaining_route_starts_at_driver(check_progress):
    status = check_progress((1250, 310))

    assert status["state"] == "following"
    assert status["remaining"]["distanceMeters"] == pytest.approx(1650, abs=10)


def test_remaining_route_equals_same_route_planned_anew(request_drive, apply_speeds):
    current_route = request_drive()
    apply_speeds(build_speed(30))

    route = request_drive((750, 300), current_route=current_route)

    remaining = route["currentRoute"]["remaining"]
    fields = ["etaSeconds", "traffic", "via"]
    assert [remaining[field] for field in fields] == [route[field] for field in fields]


def test_congestion_ahead_makes_detour_faster(request_drive, apply_speeds):
    current_route = request_drive()
    apply_speeds(build_speed(4))

    route = request_drive(current_route=current_route)

    # Valhalla applies traffic to a traced route only if the tiles have a time zone.
    assert route["currentRoute"]["remaining"]["etaSeconds"] - route["etaSeconds"] > 180


def test_closure_ahead_closes_route(check_progress, apply_work_zones):
    apply_work_zones(build_work_zone())

    assert check_progress() == {"state": "closed", "remaining": None}


@pytest.mark.parametrize("east", [1500, 1600])
def test_closure_behind_driver_is_ignored(check_progress, apply_work_zones, east):
    apply_work_zones(build_work_zone())

    assert check_progress((east, 300))["state"] == "following"


def test_closure_of_opposite_direction_is_ignored(check_progress, apply_work_zones):
    apply_work_zones(build_work_zone([(1500, 300), (1000, 300)], "westbound"))

    assert check_progress()["state"] == "following"


def test_driver_on_another_street_is_off_route(check_progress):
    assert check_progress((1000, 400)) == {"state": "off_route", "remaining": None}


def test_driver_far_from_any_street_at_start_is_following(check_progress):
    assert check_progress((200, 400))["state"] == "following"


def test_position_passed_twice_counts_as_later_pass():
    line = build_line([(0, 0), (500, 0), (100, 0), (100, 300)])

    remaining = find_remaining_line(line, *build_line([(300, 0)]))

    assert remaining[1:] == line[2:]


def test_driver_at_destination_is_following(check_progress):
    assert check_progress((2900, 300))["remaining"]["etaSeconds"] == 0


@pytest.mark.parametrize(
    "positions",
    [
        [(100, 300), (900, 300)],
        [(100, 300), (1250, 300), (1750, -450), (2750, -450), (2750, 150)],
        [(100, 300), (1000, 300), (1000, 90_000), (2900, 300)],
    ],
    ids=["other-destination", "partly-unmatched", "implausibly-long"],
)
def test_line_that_is_no_route_to_destination_is_off_route(request_drive, positions):
    route = request_drive(current_route={"geometry": encode_polyline(build_line(positions))})

    assert route["currentRoute"]["state"] == "off_route"


@pytest.mark.parametrize(
    "geometry",
    ["", "_", "??", "~" * 400 + "????", POLYLINE_AT_LATITUDE_91],
    ids=["empty", "truncated", "one-point", "overflow", "out-of-range"],
)
def test_malformed_geometry_is_refused(request_drive, geometry):
    assert request_drive(current_route={"geometry": geometry})["code"] == "invalid_request"
