import osmium
import pytest

from pinward.regions.region import Bounds
from pinward.regions.sidewalks import write_with_sidewalk_names
from tests.town import build_town


@pytest.mark.parametrize(
    ("positions", "tags", "expected_name"),
    [
        pytest.param([(400, 310), (100, 310)], {}, "Main Street", id="beside a street"),
        pytest.param([(100, 340), (400, 340)], {}, None, id="too far"),
        pytest.param([(250, 290), (250, 310)], {}, None, id="across a street"),
        pytest.param([(300, 310), (490, 310), (490, 500)], {}, None, id="around a corner"),
        pytest.param([(100, 310), (400, 310)], {"tunnel": "yes"}, None, id="underground"),
        pytest.param([(100, 310), (400, 310)], {"name": "Arcade"}, "Arcade", id="already named"),
    ],
)
def test_path_is_named_only_after_a_street_that_it_follows(
    tmp_path, positions, tags, expected_name
):
    osm = build_town()
    osm.add_way(positions, {"highway": "footway", **tags})
    output_path = tmp_path / "named.osm.pbf"
    bounds = Bounds(south=60, west=25, north=60.1, east=25.2)

    write_with_sidewalk_names(osm.write(tmp_path / "town.osm.pbf"), output_path, bounds)

    names = [way.tags.get("name") for way in osmium.FileProcessor(output_path, osmium.osm.WAY)]
    assert names[-1] == expected_name
