from datetime import UTC, datetime
from zoneinfo import ZoneInfo

import pytest

from pinward.feeds.errors import FeedError
from pinward.traffic.readers.geojson import read_geojson_speeds
from tests.traffic.geojson_builders import SPEED_FORMAT, build_speed, encode_features


def read_features(*features, **mapping):
    feed_format = SPEED_FORMAT.model_copy(update=mapping)
    return read_geojson_speeds(encode_features(*features), feed_format, ZoneInfo("Europe/Helsinki"))


@pytest.mark.parametrize(
    ("value", "unit", "expected_kph"),
    [
        (30, "kph", 30),
        (25, "mph", 40.2336),
        (10, "mps", 36),
        (" 7.5", "kph", 7.5),
        ("7,5", "kph", 7.5),
    ],
)
def test_converts_speed_to_kph(value, unit, expected_kph):
    reading = read_features(build_speed(value), speed_unit=unit)

    assert reading.records[0].speed_kph == pytest.approx(expected_kph)


@pytest.mark.parametrize("value", [0, -1, None, "", "NaN", True, 999, [30]])
def test_counts_placeholder_speed_as_missing(value):
    assert read_features(build_speed(value)).skipped_counts == {"no_speed": 1}


@pytest.mark.parametrize(
    "value",
    [
        "2027-01-08T10:00:00Z",
        "2027-01-08T05:00:00-0500",
        "2027-01-08 12:00",
        1799402400,
        "1799402400000",
    ],
)
def test_reads_measurement_time(value):
    reading = read_features(build_speed(time=value), time_field="time")

    assert reading.records[0].measured_at == datetime(2027, 1, 8, 10, tzinfo=UTC).timestamp()


def test_counts_ambiguous_date_as_invalid():
    reading = read_features(build_speed(time="01/08/2027 12:00"), time_field="time")

    assert reading.skipped_counts == {"invalid_time": 1}


def test_reads_each_line_of_multi_line_string_without_altitude():
    lines = [[[25, 60, 9], [26, 61, 9]], [[27, 62], [28, 63]]]
    feature = build_speed() | {"geometry": {"type": "MultiLineString", "coordinates": lines}}

    locations = read_features(feature).records[0].locations

    assert [line.positions for line in locations] == [((60, 25), (61, 26)), ((62, 27), (63, 28))]


def test_bidirectional_source_adds_reverse_line():
    forward, backward = read_features(build_speed(), is_bidirectional=True).records[0].locations

    assert backward.positions == forward.positions[::-1]


@pytest.mark.parametrize(
    ("geometry", "reason"),
    [
        (None, "no_coordinates"),
        ({"type": "Point", "coordinates": [25, 60]}, "no_coordinates"),
        ({"type": "LineString", "coordinates": [[25, 60]]}, "no_coordinates"),
        ({"type": "LineString", "coordinates": [[385e3, 667e4], [386e3, 667e4]]}, "not_wgs84"),
    ],
)
def test_counts_unusable_geometry_and_keeps_other_records(geometry, reason):
    reading = read_features(build_speed() | {"geometry": geometry}, build_speed())

    assert (len(reading.records), reading.skipped_counts) == (1, {reason: 1})


def test_names_available_properties_when_mapping_is_wrong():
    with pytest.raises(FeedError, match="property 'SPEED'; the first has: speed"):
        read_features(build_speed(), speed_field="SPEED")


@pytest.mark.parametrize(
    "content", [b"", b"<html>", b"[]", b"[" * 100_000], ids=["empty", "html", "array", "nested"]
)
def test_refuses_document_that_is_not_feature_collection(content):
    with pytest.raises(FeedError, match="JSON"):
        read_geojson_speeds(content, SPEED_FORMAT, UTC)
