from urllib.parse import quote

import pytest

from pinward.geometry import decode_polyline
from pinward.transit.dijkstra import find_cheapest_paths
from pinward.transit.search.raptor import search_rides
from tests.town import make_point
from tests.transit.feed_builder import build_feed, build_stop, make_time
from tests.transit.transit_requests import request_route, summarize_options, summarize_rides


def test_ride_has_line_mode_stops_and_local_times(client, import_feeds):
    import_feeds(build_feed())

    (leg,) = request_route(client)["legs"]

    expected = {
        "mode": "tram",
        "lineName": "7",
        "headsign": "D",
        "color": "#00804F",
        "agencyName": "Town Transit",
        "departAt": "2027-01-08T08:10:00+02:00",
        "arriveAt": "2027-01-08T08:16:00+02:00",
        "timeZone": "Europe/Helsinki",
        "delaySeconds": None,
    }
    assert {key: leg[key] for key in expected} == expected
    assert [stop["name"] for stop in leg["intermediateStops"]] == ["B", "C"]


def test_eta_includes_the_wait(client, import_feeds):
    import_feeds(build_feed())

    assert request_route(client)["etaSeconds"] == 11 * 60


def test_first_walk_follows_streets_and_ends_at_the_departure(client, import_feeds):
    import_feeds(build_feed())

    walk, ride = request_route(client, origin=(100, 0))["legs"]

    assert walk["distanceMeters"] == pytest.approx(400, abs=5)
    assert (walk["mode"], walk["fromStopId"], walk["arriveAt"]) == ("walk", None, ride["departAt"])


def test_ride_follows_its_shape(client, import_feeds):
    corners = [make_point(*xy) for xy in [(0, 300), (0, 0), (3000, 0), (3000, 300), (4000, 300)]]
    rows = [f"s,{index},{point.lat},{point.lon}" for index, point in enumerate(corners)]
    shapes = "\n".join(["shape_id,shape_pt_sequence,shape_pt_lat,shape_pt_lon", *rows])
    feed = build_feed("A 08:10, D 08:16, Airport 08:20", shapes=shapes)
    feed["trips.txt"][0]["shape_id"] = "s"
    import_feeds(feed)

    (leg,) = request_route(client)["legs"]

    assert leg["distanceMeters"] == pytest.approx(3600, abs=10)
    assert decode_polyline(leg["geometry"])[-1] == pytest.approx((corners[3].lat, corners[3].lon))


def test_options_are_earliest_then_fewer_changes_then_next_departure(client, import_feeds):
    trips = ["A 08:10, B 08:12", "B 08:14, D 08:18", "A 08:08, D 08:24", "A 08:20, D 08:30"]
    import_feeds(build_feed(*trips, "A 08:30, D 08:40"))

    assert summarize_options(request_route(client)) == [
        "A 08:10 > B 08:12, B 08:14 > D 08:18",
        "A 08:08 > D 08:24",
        "A 08:20 > D 08:30",
    ]


def test_latest_departure_for_the_same_connection_is_offered(client, import_feeds):
    import_feeds(build_feed("A 08:06, C 08:10", "A 08:16, C 08:20", "C 08:25, Airport 08:28"))

    route = request_route(client, destination="Airport")

    assert summarize_options(route) == ["A 08:16 > C 08:20, C 08:25 > Airport 08:28"]


def test_trip_that_overtakes_an_earlier_one_is_used(client, import_feeds):
    import_feeds(build_feed("A 08:10, D 08:40", "A 08:15, D 08:20"))

    assert summarize_rides(request_route(client)) == "A 08:15 > D 08:20"


def test_stop_without_drop_off_is_not_used(client, import_feeds):
    feed = build_feed()
    feed["stop_times.txt"][3]["drop_off_type"] = 1
    import_feeds(feed)

    assert summarize_rides(request_route(client)) == "A 08:10 > C 08:14"


def test_journey_changes_between_two_service_days(client, import_feeds):
    import_feeds(build_feed("A 23:55, C 24:02", "C 00:05, Airport 00:09"))

    route = request_route(client, destination="Airport", departAt="2027-02-01T21:50:00Z")

    assert route["legs"][-1]["arriveAt"] == "2027-02-02T00:09:00+02:00"


def test_first_ride_of_the_next_day_is_offered_instead_of_a_long_walk(client, import_feeds):
    import_feeds(build_feed("A 08:10, Airport 08:20"))

    route = request_route(client, destination="Airport", departAt="2027-02-01T23:55:00+02:00")

    assert route["legs"][0]["departAt"] == "2027-02-02T08:10:00+02:00"


def test_search_follows_runs_past_the_end_of_the_schedule_window(client, clock, import_feeds):
    trips = ["A 01:50, Far 03:15", "SouthQuay 01:55, Far 03:20, Airport 03:52"]
    feed = build_feed("A 08:10, Airport 08:16", *trips)
    feed["stops.txt"].append(build_stop("Far", (90_000, 0)))
    import_feeds(feed)
    clock.now = make_time("01:55")

    assert summarize_options(request_route(client, destination="Airport")) == [
        "A 08:10 > Airport 08:16",
        "A 01:50 > Far 03:15, Far 03:20 > Airport 03:52",
    ]


def test_ride_spans_a_clock_change(client, clock, import_feeds):
    import_feeds(build_feed("A 26:55, D 27:05"))
    clock.now = make_time("02:50", "2027-03-28")

    route = request_route(client)

    assert (summarize_rides(route), route["etaSeconds"]) == ("A 02:55 > D 04:05", 15 * 60)


@pytest.mark.parametrize(
    ("request_fields", "code"),
    [
        ({"origin": "D", "destination": "A"}, "no_transit_route"),
        ({"origin": (400, 300), "destination": (600, 300)}, "no_transit_route"),
        ({"destination": "A"}, "no_transit_route"),
        ({"departAt": "2027-01-08T01:00:00+02:00"}, "no_transit_route"),
        ({"departAt": "2020-01-01T00:00:00+14:00"}, "no_transit_data"),
        ({"departAt": "2090-12-31T23:59:59-12:00"}, "no_transit_data"),
        ({"origin": (4000, 1300)}, "outside_coverage"),
    ],
)
def test_request_without_a_useful_itinerary_names_the_cause(
    client, import_feeds, request_fields, code
):
    import_feeds(build_feed())

    assert request_route(client, **request_fields)["code"] == code


def test_region_without_a_timetable_has_no_transit_data(client, town):
    assert request_route(client)["code"] == "no_transit_data"


def test_stop_id_of_a_leg_is_safe_in_the_departures_path(client, import_feeds):
    gtfs_id = "../Töölö 1/%2F?#.東"
    stops = [build_stop(gtfs_id, (0, 300)), build_stop("D")]
    import_feeds(build_feed(f"{gtfs_id} 08:10, D 08:16", stops=stops))
    stop_id = request_route(client)["legs"][0]["fromStopId"]

    board = client.get(f"/stops/{stop_id}/departures").json()

    assert quote(stop_id, safe="") == stop_id
    assert (board["stopName"], len(board["departures"])) == (gtfs_id, 1)


def test_unknown_stop_ids_are_not_found(client, import_feeds):
    import_feeds(build_feed())
    stop_id = request_route(client)["legs"][0]["fromStopId"]

    for unknown_id in ["x", "ä", "%00", "____", stop_id + "QUJD", "QUJD" + stop_id]:
        assert client.get(f"/stops/{unknown_id}/departures").json()["code"] == "stop_not_found"


@pytest.mark.parametrize("search", [search_rides, find_cheapest_paths])
def test_request_uses_the_search_that_was_compiled_at_startup(client, import_feeds, search):
    import_feeds(build_feed())
    (compiled_signature,) = search.signatures

    request_route(client)

    assert search.signatures == [compiled_signature]


def test_last_walk_to_a_point_above_a_tunnel_stays_on_the_surface(client, import_feeds):
    import_feeds(build_feed("A 08:10, NorthQuay 08:16"))

    route = request_route(client, destination=(2400, 1095))

    assert route["legs"][-1]["distanceMeters"] == pytest.approx(695, abs=5)
