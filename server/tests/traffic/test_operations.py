import pytest

from pinward.traffic.sources import open_source_store
from pinward.traffic.status import load_status
from pinward.traffic.tasks import refresh_traffic
from tests.traffic.geojson_builders import build_speed, build_work_zone, encode_features

ADD_COMMAND = "traffic add town city --format geojson --speed-field speed --speed-unit kph --url"


pytestmark = pytest.mark.usefixtures("town", "process_environment")


@pytest.fixture
def feed_url(feed_server):
    off_road_speed = build_speed(positions=[(1100, 450), (1400, 450)])
    return feed_server.publish("/speeds", encode_features(build_speed(30), off_road_speed))


def test_add_reports_records_that_cannot_be_located(run_command, feed_url):
    assert run_command(f"{ADD_COMMAND} {feed_url}").output.splitlines() == [
        "city: live, 0 s old",
        "  1 located",
        "  1 skipped: no single road and direction matches",
    ]


def test_add_keeps_no_source_that_cannot_be_read(run_command, feed_server):
    result = run_command(f"{ADD_COMMAND} {feed_server.publish('/speeds', status=404)}")

    assert (result.exit_code, result.output) == (1, "Error: 127.0.0.1 answered HTTP 404\n")
    assert run_command("traffic list town").output.startswith("No sources")


def test_add_does_not_overwrite_source(run_command, feed_url):
    run_command(f"{ADD_COMMAND} {feed_url}")

    assert "already has a source" in run_command(f"{ADD_COMMAND} {feed_url}").output


@pytest.mark.parametrize("options", ["geojson", "datex2", "wzdx --interval 400"])
def test_add_refuses_inconsistent_options(run_command, feed_url, feed_server, options):
    result = run_command(f"traffic add town city --url {feed_url} --format {options}")

    assert (result.exit_code, feed_server.request_headers) == (2, [])


def test_remove_restores_free_flow(run_command, feed_url, request_drive):
    free_flow_route = request_drive()
    run_command(f"{ADD_COMMAND} {feed_url}")

    result = run_command("traffic remove town city")

    assert (result.exit_code, request_drive()) == (0, free_flow_route)


def test_refresh_reports_failed_poll(run_command, feed_url, feed_server):
    run_command(f"{ADD_COMMAND} {feed_url}")
    feed_server.publish("/speeds", status=503)

    result = run_command("traffic refresh town")

    assert "last poll failed: 127.0.0.1 answered HTTP 503" in result.output


@pytest.mark.parametrize(("seconds", "request_count"), [(45, 1), (60, 2)])
def test_task_polls_source_at_its_interval(
    apply_speeds, feed_server, clock, seconds, request_count
):
    apply_speeds()
    clock.advance(seconds=seconds)

    refresh_traffic()

    assert len(feed_server.request_headers) == request_count


def test_task_skips_source_that_is_being_polled(apply_speeds, feed_server, clock, town):
    apply_speeds()
    clock.advance(seconds=60)

    with open_source_store(town).lock_source("geojson"):
        refresh_traffic()

    assert len(feed_server.request_headers) == 1


def test_failing_source_does_not_stop_others(
    apply_speeds, apply_work_zones, feed_server, clock, town
):
    apply_speeds()
    apply_work_zones()
    feed_server.publish("/geojson", status=500)
    feed_server.publish("/wzdx", encode_features(build_work_zone()))
    clock.advance(seconds=60)

    refresh_traffic()

    assert load_status(town, "wzdx").located_count == 1


@pytest.mark.parametrize(("seconds", "is_live"), [(90, True), (600, False)])
def test_health_reports_source(apply_speeds, client, clock, seconds, is_live):
    apply_speeds(build_speed(), build_speed(-1))

    clock.advance(seconds=seconds)

    assert client.get("/health").json()["regions"][0]["trafficSources"] == [
        {
            "name": "geojson",
            "isLive": is_live,
            "polledAt": "2027-01-08T10:00:00Z",
            "dataAgeSeconds": seconds,
            "locatedCount": 1,
            "skippedCounts": {"no_speed": 1},
            "error": None,
        }
    ]
