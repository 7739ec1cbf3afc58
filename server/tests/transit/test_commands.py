import pytest
from typer.testing import CliRunner

from pinward.cli import app
from pinward.transit.realtime.polling import open_source_store
from pinward.transit.tasks import poll_realtime
from pinward.worker import INTERVAL_SECONDS_BY_TASK
from tests.transit.feed_builder import build_delay, build_feed, build_message
from tests.transit.transit_requests import request_departures


@pytest.fixture(autouse=True)
def use_test_resources(resources, monkeypatch):
    for module in ["feeds.arguments", "transit.commands", "transit.tasks"]:
        monkeypatch.setattr(f"pinward.{module}.load_resources", lambda: resources)


@pytest.fixture
def publish_delay(feed_server, clock):
    def publish(seconds):
        message = build_message(clock.now, build_delay("t1", seconds), build_delay("unknown", 0))
        return feed_server.publish("/secret-path", message.SerializeToString())

    return publish


def run_command(arguments):
    return CliRunner().invoke(app, f"realtime {arguments}").output


def test_add_reports_matches_and_saves_headers(import_feeds, publish_delay, town):
    import_feeds(build_feed())

    output = run_command(f"add town live --url {publish_delay(60)} --header 'X-Key: secret'")

    assert output == "Added live: 1 of 2 trip updates match.\n"
    assert open_source_store(town).load_source("live").endpoint.headers == {"X-Key": "secret"}


def test_list_shows_only_the_host(import_feeds, publish_delay):
    import_feeds(build_feed())
    run_command(f"add town live --url {publish_delay(60)} --header 'X-Key: secret'")

    assert run_command("list town") == "live\t127.0.0.1\n"


def test_region_with_two_feeds_needs_the_feed_option(import_feeds, publish_delay, town):
    import_feeds(build_feed(), build_feed())

    output = run_command(f"add town live --url {publish_delay(60)}")

    assert "--feed must be one of feed1, feed2" in output
    assert open_source_store(town).list_names() == []


def test_updates_apply_only_to_the_named_feed(client, import_feeds, publish_delay):
    import_feeds(build_feed(), build_feed())

    run_command(f"add town live --url {publish_delay(60)} --feed feed2")

    assert request_departures(client, "A", "feed1")[0]["expectedAt"] is None
    assert request_departures(client, "A", "feed2")[0]["expectedAt"] == "2027-01-08T08:11:00+02:00"


def test_periodic_task_polls_saved_sources(client, import_feeds, publish_delay):
    import_feeds(build_feed())
    run_command(f"add town live --url {publish_delay(60)}")
    publish_delay(180)

    poll_realtime()

    assert poll_realtime.name in INTERVAL_SECONDS_BY_TASK
    assert request_departures(client)[0]["expectedAt"] == "2027-01-08T08:13:00+02:00"


def test_remove_withdraws_the_updates(client, import_feeds, publish_delay):
    import_feeds(build_feed())
    run_command(f"add town live --url {publish_delay(60)}")

    run_command("remove town live")

    assert request_departures(client)[0]["expectedAt"] is None
