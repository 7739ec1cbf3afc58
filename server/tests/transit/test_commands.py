import pytest

from pinward.transit.realtime.polling import open_source_store
from pinward.transit.tasks import poll_realtime
from tests.transit.feed_builder import build_delay, build_feed, build_message
from tests.transit.transit_requests import request_departures


@pytest.fixture
def publish_delay(feed_server, clock):
    def publish(seconds):
        message = build_message(clock.now, build_delay("t1", seconds), build_delay("unknown", 0))
        return feed_server.publish("/secret-path", message.SerializeToString())

    return publish


@pytest.fixture
def add_source(run_command, publish_delay):
    """Add a source that delays trip t1 by a minute, and return the command's output."""
    url = publish_delay(60)
    return lambda options="": run_command(f"realtime add town city --url {url} {options}").output


def test_add_reports_how_many_updates_match(import_feeds, add_source):
    import_feeds(build_feed())

    assert add_source() == "Added city: 1 of 2 trip updates match.\n"


def test_add_warns_of_a_feed_without_trip_updates(import_feeds, add_source, feed_server, clock):
    import_feeds(build_feed())
    feed_server.publish("/secret-path", build_message(clock.now).SerializeToString())

    assert "only vehicle positions or alerts" in add_source()


def test_add_does_not_overwrite_a_source(import_feeds, add_source):
    import_feeds(build_feed())
    add_source()

    assert "already has a source named 'city'" in add_source()


@pytest.mark.parametrize(
    ("seconds", "expected_state"), [(300, "live, 300 s old, 1 matched"), (301, "no fresh data")]
)
def test_list_shows_only_the_host_and_the_state(
    import_feeds, add_source, run_command, clock, seconds, expected_state
):
    import_feeds(build_feed())
    add_source("--header 'X-Key: secret'")

    clock.advance(seconds=seconds)

    assert run_command("realtime list town").output == f"city (127.0.0.1): {expected_state}\n"


def test_region_with_two_feeds_needs_the_feed_option(import_feeds, add_source, town):
    import_feeds(build_feed(), build_feed())

    assert "--feed, one of: feed1, feed2" in add_source()
    assert open_source_store(town).list_names() == []


def test_updates_apply_only_to_the_named_feed(client, import_feeds, add_source):
    import_feeds(build_feed(), build_feed())

    add_source("--feed feed2")

    assert request_departures(client, "A", "feed1")[0]["expectedAt"] is None
    assert request_departures(client, "A", "feed2")[0]["expectedAt"] == "2027-01-08T08:11:00+02:00"


def test_task_polls_saved_sources(client, import_feeds, add_source, publish_delay):
    import_feeds(build_feed())
    add_source()
    publish_delay(180)

    poll_realtime()

    assert request_departures(client)[0]["expectedAt"] == "2027-01-08T08:13:00+02:00"


def test_task_sends_the_saved_headers(import_feeds, add_source, feed_server):
    import_feeds(build_feed())
    add_source("--header 'X-Key: secret'")

    poll_realtime()

    assert feed_server.request_headers[1]["X-Key"] == "secret"


def test_task_skips_a_source_that_is_locked(import_feeds, add_source, feed_server, town):
    import_feeds(build_feed())
    add_source()

    with open_source_store(town).lock_source("city"):
        poll_realtime()

    assert len(feed_server.request_headers) == 1


def test_remove_withdraws_the_updates(client, import_feeds, add_source, run_command):
    import_feeds(build_feed())
    add_source()

    run_command("realtime remove town city")

    assert request_departures(client)[0]["expectedAt"] is None
