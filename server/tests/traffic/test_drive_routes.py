import pytest

from pinward.feeds.endpoint import parse_endpoint
from pinward.geometry import compute_distance_meters, decode_polyline
from pinward.traffic.sources import DatexFormat
from tests.routing.route_requests import post_route
from tests.traffic import datex_builders
from tests.traffic.geojson_builders import EASTBOUND_BLOCK, build_line, build_speed, build_work_zone

BRIDGE = [(0, 900), (0, 1000)]


def list_options(route):
    return [route, *route["alternatives"]]


def test_traffic_is_null_without_sources(request_drive):
    assert request_drive()["traffic"] is None


def test_traffic_is_null_when_data_covers_only_other_roads(request_drive, apply_speeds):
    apply_speeds(build_speed(positions=BRIDGE))

    assert request_drive()["traffic"] is None


def test_congestion_raises_eta_by_reported_delay(request_drive, apply_speeds):
    free_flow_seconds = request_drive()["etaSeconds"]
    apply_speeds(build_speed(30))

    route = request_drive()

    # 500 m take 60 s at 30 km/h and 36 s at 50 km/h.
    assert route["etaSeconds"] - free_flow_seconds == pytest.approx(24, abs=2)
    assert route["traffic"]["delaySeconds"] == route["etaSeconds"] - free_flow_seconds


def test_congestion_on_half_an_edge_causes_half_the_delay(request_drive, apply_speeds):
    apply_speeds(build_speed(30, [(1000, 300), (1250, 300)]))

    assert request_drive()["traffic"]["delaySeconds"] == pytest.approx(12, abs=2)


def test_duplicate_records_do_not_add_up(request_drive, apply_speeds):
    apply_speeds(build_speed(30), build_speed(30))

    assert request_drive()["traffic"]["delaySeconds"] == pytest.approx(24, abs=2)


def test_speed_above_free_flow_does_not_lower_eta(request_drive, apply_speeds):
    free_flow_seconds = request_drive()["etaSeconds"]
    apply_speeds(build_speed(120))

    route = request_drive()

    assert route["etaSeconds"] == pytest.approx(free_flow_seconds, abs=1)
    assert route["traffic"] == {"delaySeconds": 0, "ageSeconds": 0, "stretches": []}


def test_congestion_leaves_opposite_direction_free(request_drive, apply_speeds):
    expected = request_drive((2900, 300), (100, 300))

    apply_speeds(build_speed(2))

    assert request_drive((2900, 300), (100, 300)) == expected


def test_stretch_spans_adjacent_congested_edges(request_drive, apply_speeds):
    positions = [(1000, 300), (2000, 300)]
    apply_speeds(build_speed(32, positions))

    route = request_drive()

    [stretch] = route["traffic"]["stretches"]
    line = decode_polyline(route["geometry"])
    ends = [line[stretch["startIndex"]], line[stretch["endIndex"]]]
    assert stretch["level"] == "slow"
    assert max(map(compute_distance_meters, ends, build_line(positions))) < 1


def test_near_standstill_is_heavy_but_open(request_drive, apply_speeds):
    apply_speeds(build_speed(0.4, BRIDGE))

    route = request_drive(destination=(100, 1000))

    assert [stretch["level"] for stretch in route["traffic"]["stretches"]] == ["heavy"]


def test_heavy_congestion_changes_route(request_drive, apply_speeds):
    apply_speeds(build_speed(4, [(500, 300), (2500, 300)]))

    assert request_drive()["via"] == "Park Street"


def test_alternatives_under_traffic_are_sorted_by_eta(request_drive, apply_speeds):
    apply_speeds(build_speed(30))

    options = list_options(request_drive((0, 450), (3000, 450)))

    etas = [option["etaSeconds"] for option in options]
    assert [option["via"] for option in options[:2]] == ["Park Street", "Main Street"]
    assert etas == sorted(etas)


@pytest.mark.parametrize("east", [1000, 1500, 2000])
def test_every_option_avoids_closure_inside_long_street(request_drive, apply_work_zones, east):
    apply_work_zones(build_work_zone([(east + 200, 300), (east + 260, 300)]))

    assert min(option["distanceMeters"] for option in list_options(request_drive())) > 3300


def test_closure_overrides_speed_of_another_source(request_drive, apply_work_zones, apply_speeds):
    apply_work_zones(build_work_zone())
    apply_speeds(build_speed(50))

    assert request_drive()["distanceMeters"] > 3300


def test_closure_of_only_road_gives_no_route(request_drive, apply_work_zones):
    apply_work_zones(build_work_zone(BRIDGE))

    assert request_drive(destination=(1400, 1300)).get("code") == "no_route"


def test_closure_does_not_affect_walks(client, apply_work_zones):
    apply_work_zones(build_work_zone())

    assert post_route(client, *EASTBOUND_BLOCK).json()["distanceMeters"] == pytest.approx(
        500, abs=5
    )


def test_datex_measurement_delays_route(request_drive, apply_feed, feed_server):
    [position] = build_line([(1250, 300)])
    site_table = datex_builders.build_site_table(datex_builders.build_point(*position, bearing=90))
    feed_format = DatexFormat(site_table=parse_endpoint(feed_server.publish("/sites", site_table)))
    content = datex_builders.build_measurements(datex_builders.build_measured_speed(30))
    apply_feed(content, feed_format)
    # The second poll must use the stored site table.
    feed_server.publish("/sites", status=500)

    status = apply_feed(content, feed_format)

    traffic = request_drive()["traffic"]
    assert status.error is None
    assert (traffic["delaySeconds"], traffic["ageSeconds"]) == (pytest.approx(24, abs=2), 60)
