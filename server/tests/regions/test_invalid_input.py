import pytest

from pinward.errors import DataImportError
from tests.osm_builder import OsmBuilder
from tests.routing.route_requests import post_route
from tests.town import add_street, build_town


@pytest.fixture
def osm_path(tmp_path):
    return tmp_path / "input.osm.pbf"


@pytest.mark.parametrize("content", [b"", b"<html>Not found</html>"], ids=["empty", "web page"])
def test_wrong_file_is_refused_by_name(import_osm, osm_path, content):
    osm_path.write_bytes(content)

    with pytest.raises(DataImportError, match=r"input\.osm\.pbf .* not an OpenStreetMap PBF"):
        import_osm(osm_path)


def test_truncated_file_leaves_the_old_version_serving(
    import_osm, osm_path, town_osm_path, town, client
):
    osm_path.write_bytes(town_osm_path.read_bytes()[:-100])

    with pytest.raises(DataImportError, match="truncated"):
        import_osm(osm_path)

    assert post_route(client).status_code == 200


def test_unsorted_file_is_refused_with_the_command_that_sorts_it(import_osm, osm_path):
    osm = build_town()
    osm.ways.reverse()

    with pytest.raises(DataImportError, match="osmium sort"):
        import_osm(osm.write(osm_path))


def test_negative_ids_are_refused_with_the_command_that_renumbers_them(import_osm, osm_path):
    osm = build_town()
    osm.ways[0].id = -1

    with pytest.raises(DataImportError, match="osmium renumber"):
        import_osm(osm.write(osm_path))


def test_file_without_streets_is_refused(import_osm, osm_path):
    with pytest.raises(DataImportError, match="no streets"):
        import_osm(OsmBuilder().write(osm_path))


def test_disconnected_streets_fail_the_routing_check(import_osm, osm_path):
    osm = OsmBuilder()
    for north in range(0, 10_000, 1000):
        add_street(osm, (0, north), (500, north), "Isolated Street")

    with pytest.raises(DataImportError, match=r"of 30 sampled drive routes failed.*--boundary"):
        import_osm(osm.write(osm_path))


@pytest.mark.parametrize("name", ["../escape", "Town", "", "town\n"])
def test_region_name_must_be_a_slug(import_osm, town_osm_path, name):
    with pytest.raises(DataImportError, match="region name"):
        import_osm(town_osm_path, name=name)


def test_time_zone_without_a_country_is_refused(import_osm, town_osm_path):
    with pytest.raises(DataImportError, match="driving side is unknown"):
        import_osm(town_osm_path, time_zone="UTC")


def test_boundary_file_without_a_country_is_refused(import_osm, town_osm_path):
    with pytest.raises(DataImportError, match="no complete country boundary"):
        import_osm(town_osm_path, boundary_path=town_osm_path)


def test_damaged_boundary_file_is_refused_by_name(import_osm, osm_path, town_osm_path):
    osm_path.write_bytes(town_osm_path.read_bytes()[:-100])

    with pytest.raises(DataImportError, match=r"input\.osm\.pbf is truncated"):
        import_osm(town_osm_path, boundary_path=osm_path)


def test_time_zone_of_the_other_driving_side_is_refused(import_osm, osm_path):
    osm = build_town()
    for east in (0, 100):
        osm.add_rectangle((east, 2000), (east + 30, 2030), {"junction": "roundabout"})

    with pytest.raises(DataImportError, match="contradicts 3 of the 3 roundabouts"):
        import_osm(osm.write(osm_path), time_zone="Europe/London")
