import pytest

from dev.gtfs_archive import write_gtfs_archive
from pinward.errors import DataImportError
from tests.transit.feed_builder import CALENDAR_HEADER, build_feed
from tests.transit.transit_requests import request_route, summarize_rides

EXPIRED_CALENDAR = CALENDAR_HEADER + "daily,1,1,1,1,1,1,1,20260101,20270107"


def test_broken_feed_leaves_the_old_timetable_serving(
    client, import_osm, import_feeds, town_osm_path, tmp_path
):
    import_feeds(build_feed())
    broken_path = write_gtfs_archive(tmp_path / "broken.zip", build_feed("A 8.15, D 08:20"))

    with pytest.raises(DataImportError, match=r"broken\.zip: stop_times\.txt row 2"):
        import_osm(town_osm_path, gtfs_paths=[broken_path])

    assert summarize_rides(request_route(client)) == "A 08:10 > D 08:16"


def test_expired_feed_is_imported_with_a_warning(import_feeds):
    messages = import_feeds(build_feed(calendar=EXPIRED_CALENDAR))

    assert "Warning: feed 'feed1' expired on 2027-01-07" in messages


def test_feed_that_has_not_started_is_imported_with_a_warning(import_feeds):
    calendar = CALENDAR_HEADER + "daily,1,1,1,1,1,1,1,20270201,20271231"

    messages = import_feeds(build_feed(calendar=calendar))

    assert "Warning: feed 'feed1' has no service before 2027-02-01" in messages


def test_health_shows_which_feed_has_expired(client, import_feeds):
    import_feeds(build_feed(calendar=EXPIRED_CALENDAR), build_feed())

    feeds = client.get("/health").json()["regions"][0]["transit"]["feeds"]

    assert {feed["name"]: feed["isExpired"] for feed in feeds} == {"feed1": True, "feed2": False}


def test_names_that_are_not_utf8_are_reported(import_feeds):
    routes = "route_id,route_short_name,route_type\nr1,Øst,3".encode("latin-1")

    messages = import_feeds(build_feed(routes=routes))

    assert any("routes.txt of feed 'feed1' are not UTF-8" in message for message in messages)


def test_feed_of_another_city_is_refused(import_feeds):
    stops = "stop_id,stop_lat,stop_lon\nA,48.1,11.5\nD,48.2,11.5"

    with pytest.raises(DataImportError, match="no stop inside region 'town'"):
        import_feeds(build_feed("A 08:10, D 08:16", stops=stops))
