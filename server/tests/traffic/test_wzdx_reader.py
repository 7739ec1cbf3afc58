import pytest

from pinward.feeds.errors import FeedError
from pinward.traffic.readers.wzdx import read_wzdx_events
from pinward.traffic.records import CLOSED_SPEED_KPH
from tests.traffic.geojson_builders import build_speed, build_work_zone, encode_features

CLOSED_LANE = {"type": "general", "status": "closed"}
OPEN_LANE = {"type": "general", "status": "open"}
OPEN_SHOULDER = {"type": "shoulder", "status": "open"}


def read_work_zone(**properties):
    return read_wzdx_events(encode_features(build_work_zone(**properties)))


@pytest.mark.parametrize(
    "properties",
    [
        {"vehicle_impact": "all-lanes-closed", "reduced_speed_limit_kph": 40},
        {"vehicle_impact": "All-Lanes-Closed "},
        {"vehicle_impact": "unknown", "lanes": [CLOSED_LANE, OPEN_SHOULDER]},
        {"vehicle_impact": "all-lanes-open", "restrictions": [{"type": "local-access-only"}]},
    ],
)
def test_reads_closure(properties):
    assert read_work_zone(**properties).records[0].speed_kph == CLOSED_SPEED_KPH


def test_partial_closure_applies_its_speed_limit():
    reading = read_work_zone(vehicle_impact="some-lanes-closed", reduced_speed_limit_kph=40.2)

    assert reading.records[0].speed_kph == 40.2


@pytest.mark.parametrize(
    "properties",
    [
        {"vehicle_impact": "some-lanes-closed"},
        {"vehicle_impact": "some-lanes-closed", "reduced_speed_limit_kph": 0},
        {"vehicle_impact": "alternating-one-way", "lanes": [CLOSED_LANE]},
        {"vehicle_impact": "unknown"},
        {"vehicle_impact": "unknown", "lanes": [CLOSED_LANE, OPEN_LANE]},
        {"event_status": "cancelled"},
        {"core_details": {"event_type": "detour", "direction": "eastbound"}},
    ],
)
def test_counts_event_that_leaves_road_open(properties):
    assert read_work_zone(**properties).skipped_counts == {"no_restriction": 1}


@pytest.mark.parametrize("direction", ["westbound", "undefined", "inner-loop"])
def test_coordinate_order_overrides_signed_direction(direction):
    assert read_work_zone(direction=direction) == read_work_zone(direction="eastbound")


def test_unknown_direction_affects_both():
    assert len(read_work_zone(direction="unknown").records[0].locations) == 2


def test_reads_version_3_layout():
    feature = build_work_zone(vehicle_impact="all-lanes-open", restrictions=["local-access-only"])
    feature["properties"] |= feature["properties"].pop("core_details")

    assert read_wzdx_events(encode_features(feature)) == read_work_zone()


@pytest.mark.parametrize(
    ("properties", "reason"),
    [({"end_date": "soon"}, "invalid_time"), ({"core_details": {}}, "invalid_record")],
)
def test_counts_malformed_event(properties, reason):
    assert read_work_zone(**properties).skipped_counts == {reason: 1}


def test_refuses_geojson_that_is_not_wzdx():
    with pytest.raises(FeedError, match="not a WZDx work zone feed"):
        read_wzdx_events(encode_features(build_speed()))
