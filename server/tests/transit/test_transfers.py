import pytest

from tests.transit.feed_builder import build_feed, build_stop
from tests.transit.transit_requests import request_departures, request_route, summarize_rides

TRANSFERS_HEADER = "from_stop_id,to_stop_id,transfer_type,min_transfer_time\n"


def build_connections(stop_id, **tables):
    """Return a feed with a trip that reaches C at 08:14, and one to the airport each minute."""
    onward = [f"{stop_id} 08:{minute}, Airport 08:{minute + 3}" for minute in range(14, 25)]
    return build_feed("A 08:10, C 08:14", *onward, **tables)


def get_connection_time(client):
    return request_route(client, destination="Airport")["legs"][-1]["departAt"][11:16]


@pytest.mark.parametrize(
    ("stop_id", "rule", "expected_time"),
    [
        pytest.param("C", "", "08:15", id="one minute at the same stop"),
        pytest.param("Park", "", "08:19", id="walk and one minute"),
        pytest.param("C", "C,C,1,", "08:14", id="timed"),
        pytest.param("Park", "C,Park,2,480", "08:22", id="minimum time"),
    ],
)
def test_change_allows_the_required_time(client, import_feeds, stop_id, rule, expected_time):
    import_feeds(build_connections(stop_id, transfers=TRANSFERS_HEADER + rule))

    assert get_connection_time(client) == expected_time


def test_forbidden_transfer_is_not_used(client, import_feeds):
    import_feeds(build_connections("Park", transfers=TRANSFERS_HEADER + "C,Park,3,"))

    assert request_route(client, destination="Airport")["code"] == "no_transit_route"


@pytest.mark.parametrize(("rule", "expected_time"), [("", "08:16"), ("Hub,Hub,2,360", "08:20")])
def test_station_connects_platforms_that_have_no_street(client, import_feeds, rule, expected_time):
    stops = [
        build_stop("A"),
        build_stop("Airport"),
        build_stop("Hub", (2000, -3000), location_type=1),
        build_stop("C", (2000, -3000), parent_station="Hub"),
        build_stop("C2", (2020, -3000), parent_station="Hub"),
    ]
    import_feeds(build_connections("C2", stops=stops, transfers=TRANSFERS_HEADER + rule))

    assert get_connection_time(client) == expected_time


def test_transfer_walk_follows_streets(client, import_feeds):
    feed = build_connections("Corner")
    feed["stops.txt"].append(build_stop("Corner", (2200, 600)))
    import_feeds(feed)

    _, walk, _ = request_route(client, destination="Airport")["legs"]

    assert (walk["mode"], walk["fromStop"], walk["toStop"]) == ("walk", "C", "Corner")
    assert walk["distanceMeters"] == pytest.approx(500, abs=5)


@pytest.mark.parametrize(("east", "expected_code"), [(2230, None), (2270, "no_transit_route")])
def test_transfer_walk_takes_at_most_ten_minutes(client, import_feeds, east, expected_code):
    feed = build_feed("A 08:10, C 08:14", "Far 08:30, Airport 08:33")
    feed["stops.txt"].append(build_stop("Far", (east, 900)))
    import_feeds(feed)

    assert request_route(client, destination="Airport").get("code") == expected_code


def test_transfer_does_not_cross_the_river(client, import_feeds):
    import_feeds(build_feed("Airport 08:10, SouthQuay 08:12", "NorthQuay 08:20, Hill 08:25"))

    assert request_route(client, "Airport", "Hill")["code"] == "no_transit_route"


def test_first_walk_does_not_cross_the_river(client, import_feeds):
    import_feeds(build_feed("NorthQuay 08:10, A 08:15", "D 08:20, A 08:26"))

    assert summarize_rides(request_route(client, "SouthQuay", "A")) == "D 08:20 > A 08:26"


def test_last_walk_does_not_cross_the_river(client, import_feeds):
    import_feeds(build_feed("A 08:10, NorthQuay 08:15", "A 08:10, D 08:16"))

    assert summarize_rides(request_route(client, "A", "SouthQuay")) == "A 08:10 > D 08:16"


def test_feeds_with_the_same_ids_stay_apart_and_connect_on_foot(client, import_feeds):
    second_feed = build_feed(
        "A 08:20, C 08:24",
        stops=[build_stop("A", (2000, 600)), build_stop("C", (4000, 300))],
        routes="route_id,route_short_name,route_type\nr1,615,3",
    )
    import_feeds(build_feed("A 08:10, C 08:14"), second_feed)

    legs = request_route(client, destination="Airport")["legs"]

    assert [leg["lineName"] for leg in legs] == ["7", "", "615"]
    assert [item["lineName"] for item in request_departures(client, "A", "feed2")] == ["615"]


def test_destination_beside_a_stop_without_a_street_is_reached(client, import_feeds):
    feed = build_feed("A 08:10, Pier 08:15")
    feed["stops.txt"].append(build_stop("Pier", (3300, 1000)))
    import_feeds(feed)

    assert summarize_rides(request_route(client, "A", (3330, 1000))) == "A 08:10 > Pier 08:15"
    assert request_route(client, "A", (3400, 1000))["code"] == "no_transit_route"
