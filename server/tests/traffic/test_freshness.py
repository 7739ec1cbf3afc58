from unittest.mock import patch

import pytest

from pinward.traffic.archive import write_archive
from pinward.traffic.service import refresh_source
from tests.traffic.geojson_builders import (
    SPEED_FORMAT,
    build_speed,
    build_work_zone,
    encode_features,
)

TIMED_FORMAT = SPEED_FORMAT.model_copy(update={"time_field": "time"})


def test_speed_applies_until_max_age(request_drive, apply_speeds, clock):
    apply_speeds(build_speed(30))

    clock.advance(seconds=599)

    assert request_drive()["traffic"]["ageSeconds"] == 599


def test_speeds_and_closures_expire_without_worker(
    request_drive, apply_speeds, apply_work_zones, clock
):
    free_flow_route = request_drive()
    apply_speeds(build_speed(4, [(2500, 300), (3000, 300)]))
    apply_work_zones(build_work_zone())

    clock.advance(seconds=600)

    assert request_drive() == free_flow_route


def test_speed_expires_when_worker_dies_while_writing(request_drive, apply_speeds, clock):
    def write_and_exit(*args):
        write_archive(*args)
        raise SystemExit

    apply_speeds()
    free_flow_route = request_drive()
    with patch("pinward.traffic.state.write_archive", write_and_exit), pytest.raises(SystemExit):
        apply_speeds(build_speed())

    clock.advance(seconds=600)

    assert request_drive() == free_flow_route


def test_record_that_leaves_feed_is_cleared(request_drive, apply_speeds):
    free_flow_route = request_drive()
    apply_speeds(build_speed())

    apply_speeds()

    assert request_drive() == free_flow_route


def test_unchanged_speed_feed_expires_although_polled(apply_speeds, clock):
    apply_speeds(build_speed())

    clock.advance(seconds=600)

    assert apply_speeds(build_speed()).skipped_counts == {"expired": 1}


def test_unchanged_closure_feed_stays_fresh_while_polled(apply_work_zones, clock):
    apply_work_zones(build_work_zone())

    clock.advance(hours=2)

    assert apply_work_zones(build_work_zone()).located_count == 1


@pytest.mark.parametrize(("time", "reason"), [("09:50", "expired"), ("12:00", "invalid_time")])
def test_measurement_outside_fresh_period_is_skipped(apply_feed, time, reason):
    content = encode_features(build_speed(time=f"2027-01-08T{time}Z"))

    assert apply_feed(content, TIMED_FORMAT).skipped_counts == {reason: 1}


@pytest.mark.parametrize(("seconds", "is_closed"), [(59, False), (60, True), (120, False)])
def test_closure_follows_time_window_between_polls(
    request_drive, apply_work_zones, clock, seconds, is_closed
):
    apply_work_zones(build_work_zone(start_date="2027-01-08T10:01Z", end_date="2027-01-08T10:02Z"))

    clock.advance(seconds=seconds)

    assert (request_drive()["distanceMeters"] > 3300) == is_closed


def test_failed_poll_keeps_data_that_is_still_fresh(request_drive, apply_speeds, apply_feed, clock):
    apply_speeds(build_speed(30))
    clock.advance(seconds=60)

    apply_feed(b"<html>Maintenance</html>", SPEED_FORMAT)

    assert request_drive()["traffic"]["ageSeconds"] == 60


def test_replaced_region_has_no_traffic_until_next_poll(
    request_drive, apply_speeds, import_osm, clock, town_osm_path
):
    apply_speeds(build_speed(30))
    expected = request_drive()["traffic"]

    region = import_osm(town_osm_path)
    traffic_after_import = request_drive()["traffic"]
    refresh_source(region, "geojson", clock())

    assert traffic_after_import is None
    assert request_drive()["traffic"] == expected
