from contextlib import closing

import pytest

from pinward.feeds.endpoint import parse_endpoint
from pinward.resources import create_resources
from pinward.transit.realtime.polling import RealtimeSource, open_source_store, poll_all_sources
from tests.transit.feed_builder import build_delay, build_feed, build_message, make_time
from tests.transit.transit_requests import request_departures, request_route, summarize_rides


@pytest.fixture
def poll_content(settings, clock, town, feed_server):
    """Polls with resources of its own, so that it shares only files with the API."""

    def poll(content, status=200):
        url = feed_server.publish("/trip-updates", content, status=status)
        open_source_store(town).save_source("live", RealtimeSource(endpoint=parse_endpoint(url)))
        with closing(create_resources(settings, clock)) as worker_resources:
            poll_all_sources(worker_resources)

    return poll


@pytest.fixture
def poll_updates(poll_content, clock):
    def poll(*updates, timestamp=None):
        poll_content(build_message(timestamp or clock.now, *updates).SerializeToString())

    return poll


def build_removal(trip_id, relationship):
    return {"trip": {"trip_id": trip_id, "schedule_relationship": relationship}}


def test_delayed_trip_stays_on_the_board_after_its_scheduled_time(
    client, import_feeds, poll_updates
):
    import_feeds(build_feed("A 08:03, D 08:09"))

    poll_updates(build_delay("t1", 240))

    departure = request_departures(client)[0]
    assert departure["scheduledAt"] == "2027-01-08T08:03:00+02:00"
    assert departure["expectedAt"] == "2027-01-08T08:07:00+02:00"


def test_each_poll_changes_the_itinerary(client, import_feeds, poll_updates):
    import_feeds(build_feed())
    poll_updates(build_delay("t1", 0))
    assert request_route(client)["legs"][0]["delaySeconds"] == 0

    poll_updates(build_delay("t1", 120))

    route = request_route(client)
    assert (summarize_rides(route), route["legs"][0]["delaySeconds"]) == ("A 08:12 > D 08:18", 120)


def test_delay_breaks_a_connection(client, import_feeds, poll_updates):
    import_feeds(build_feed("A 08:10, C 08:14", "C 08:16, Airport 08:20", "C 08:26, Airport 08:30"))

    poll_updates(build_delay("t1", 180))

    route = request_route(client, destination="Airport")
    assert summarize_rides(route) == "A 08:13 > C 08:17, C 08:26 > Airport 08:30"


def test_cancelled_trip_is_marked_and_the_next_one_is_used(
    client, clock, import_feeds, poll_updates
):
    import_feeds(build_feed("A 24:35, D 24:41", "A 24:50, D 24:56"))
    clock.now = make_time("00:20", "2027-01-09")

    poll_updates(build_removal("t1", "CANCELED"))

    assert [item["isCancelled"] for item in request_departures(client)] == [True, False]
    assert summarize_rides(request_route(client)) == "A 00:50 > D 00:56"


def test_deleted_trip_is_not_listed(client, import_feeds, poll_updates):
    import_feeds(build_feed())

    poll_updates(build_removal("t1", "DELETED"))

    assert request_departures(client) == []


def test_skipped_stop_is_not_served(client, import_feeds, poll_updates):
    import_feeds(build_feed())
    skipped = {"stop_id": "C", "schedule_relationship": "SKIPPED"}

    poll_updates({"trip": {"trip_id": "t1"}, "stop_time_update": [skipped]})

    assert request_departures(client, "C")[0]["isCancelled"]
    assert summarize_rides(request_route(client, destination="C")) == "A 08:10 > B 08:12"
    assert len(request_route(client)["legs"][0]["intermediateStops"]) == 1


def test_stale_updates_fall_back_to_the_schedule(client, clock, import_feeds, poll_updates):
    import_feeds(build_feed("A 08:20, D 08:26"))
    poll_updates(build_delay("t1", 120))
    assert request_departures(client)[0]["expectedAt"]

    clock.advance(seconds=301)

    route = request_route(client)
    assert (summarize_rides(route), route["legs"][0]["delaySeconds"]) == ("A 08:20 > D 08:26", None)
    assert request_departures(client)[0]["expectedAt"] is None


def test_feed_that_is_served_but_not_updated_is_stale(client, import_feeds, poll_updates):
    import_feeds(build_feed())

    poll_updates(build_delay("t1", 120), timestamp=make_time("07:05"))

    assert request_departures(client)[0]["expectedAt"] is None
    assert client.get("/health").json()["regions"][0]["transit"]["realtimeAgeSeconds"] == 3600


def test_empty_feed_clears_earlier_updates(client, import_feeds, poll_updates):
    import_feeds(build_feed())
    poll_updates(build_delay("t1", 120))

    poll_updates()

    assert request_departures(client)[0]["expectedAt"] is None


def test_failed_poll_is_logged_and_keeps_the_last_updates(
    client, import_feeds, poll_updates, poll_content, caplog
):
    import_feeds(build_feed())
    poll_updates(build_delay("t1", 120))

    poll_content(b"", status=503)

    assert "Realtime source town/live failed" in caplog.text
    assert request_departures(client)[0]["expectedAt"] == "2027-01-08T08:12:00+02:00"
