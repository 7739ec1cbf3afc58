from datetime import UTC, datetime
from pathlib import Path

import pytest

from pinward.feeds.errors import FeedError
from pinward.traffic.readers.datex_sites import read_datex_sites
from pinward.traffic.readers.datex_speeds import read_datex_speeds
from pinward.traffic.records import MIN_OPEN_SPEED_KPH
from tests.traffic.datex_builders import (
    build_measured_speed,
    build_measurements,
    build_point,
    build_publication,
    build_site_table,
)

FIXTURE_DIRECTORY = Path(__file__).parent / "fixtures"
SITES = read_datex_sites(build_site_table(build_point()))


def read_values(*values, sites=SITES):
    return read_datex_speeds(build_measurements(*values), sites, UTC)


@pytest.fixture
def version_3_records():
    sites = read_datex_sites((FIXTURE_DIRECTORY / "datex3_sites.xml").read_bytes())
    content = (FIXTURE_DIRECTORY / "datex3_speeds.xml").read_bytes()
    return read_datex_speeds(content, sites, UTC).records


def test_weights_lanes_by_vehicle_count():
    reading = read_values(build_measured_speed(100, 3), build_measured_speed(60, 1))

    assert [record.speed_kph for record in reading.records] == [90]


@pytest.mark.parametrize(
    "values",
    [
        {"speed": -1},
        {"vehicle_count": 0},
        {"has_error": True},
        {"speed": 0, "vehicle_count": None},
        {"speed": ""},
    ],
)
def test_counts_site_without_data(values):
    assert read_values(build_measured_speed(**values)).skipped_counts == {"no_speed": 1}


def test_standstill_is_slow_but_not_closed():
    assert read_values(build_measured_speed(0, 4)).records[0].speed_kph == MIN_OPEN_SPEED_KPH


def test_counts_site_missing_from_table():
    assert read_values(build_measured_speed(), sites={}).skipped_counts == {"unknown_site": 1}


def test_keeps_directions_of_one_site_apart(version_3_records):
    speeds = {record.locations[0].bearing_degrees: record.speed_kph for record in version_3_records}

    assert speeds == {90: 12.5, 270: 80}


def test_time_of_measurement_overrides_site_default(version_3_records):
    times = [datetime.fromtimestamp(record.measured_at, UTC) for record in version_3_records]

    assert [f"{time:%R}" for time in times] == ["09:59", "09:58"]


def test_reports_situation_publication():
    records = f"<situationRecord/><situationRecord>{build_point()}</situationRecord>"
    content = build_publication("SituationPublication", f"<situation>{records}</situation>")

    with pytest.raises(FeedError, match=r"SituationPublication.*1 of 2 .* have no coordinates"):
        read_datex_speeds(content, SITES, UTC)


def test_reports_site_table_given_as_measurements():
    with pytest.raises(FeedError, match="got MeasurementSiteTablePublication"):
        read_datex_speeds(build_site_table(build_point()), SITES, UTC)


@pytest.mark.parametrize("length", [0, 700])
def test_reports_truncated_document(length):
    with pytest.raises(FeedError, match="not valid XML"):
        read_datex_speeds(build_measurements(build_measured_speed())[:length], SITES, UTC)


def test_does_not_resolve_external_entity(tmp_path):
    path = tmp_path / "speed.txt"
    path.write_text("42")
    doctype = f'<!DOCTYPE d2LogicalModel [<!ENTITY speed SYSTEM "{path.as_uri()}">]>'.encode()
    content = doctype + build_measurements(build_measured_speed("&speed;"))

    assert read_datex_speeds(content, SITES, UTC).records == []
