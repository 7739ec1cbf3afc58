import json

import pytest

from dev.__main__ import prepare_services
from dev.map_features import build_map_geojson


@pytest.mark.parametrize(
    ("service", "expected_variable"), [("database", "DATABASE_URL"), ("redis", "REDIS_URL")]
)
def test_missing_service_is_reported_in_one_line(request, service, expected_variable):
    with pytest.raises(SystemExit) as exit_info:
        prepare_services(request.getfixturevalue(f"resources_without_{service}"))

    [line] = str(exit_info.value).splitlines()
    assert expected_variable in line


def test_map_features_have_a_kind_and_roads_a_name(town_osm_path):
    features = json.loads(build_map_geojson(town_osm_path))["features"]

    properties = [feature["properties"] for feature in features]
    assert {"kind": "major_road", "name": "Main Street"} in properties
    assert {entry["kind"] for entry in properties} == {
        "major_road",
        "minor_road",
        "path",
        "building",
    }
