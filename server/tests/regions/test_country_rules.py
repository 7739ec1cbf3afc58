from zoneinfo import ZoneInfo

import pytest

from pinward.regions.country import find_country
from tests.osm_builder import OsmBuilder
from tests.routing.route_requests import post_route
from tests.town import add_street, build_town


@pytest.mark.parametrize(
    ("time_zone", "drives_on_right"),
    [("Europe/Oslo", True), ("America/Sao_Paulo", True), ("Europe/London", False)],
)
def test_time_zone_gives_the_driving_side(time_zone, drives_on_right):
    assert find_country(ZoneInfo(time_zone)).drives_on_right == drives_on_right


def test_time_zone_gives_the_access_rules(import_osm, client, tmp_path):
    osm = build_town()
    # Pedestrians may use a cycleway in the Netherlands, but not by Valhalla's default.
    add_street(osm, (1000, 900), (1000, 1000), "Cycle Bridge", highway="cycleway")

    import_osm(osm.write(tmp_path / "town.osm.pbf"), time_zone="Europe/Amsterdam")

    assert post_route(client, (900, 900), (1100, 1000), "walk").json()["distanceMeters"] < 310


def test_time_zone_that_links_to_another_country_is_imported(import_osm, client, town_osm_path):
    import_osm(town_osm_path, time_zone="Europe/Zagreb")

    assert post_route(client, mode="drive").status_code == 200


def test_boundary_file_overrides_the_time_zones_driving_side(import_osm, client, tmp_path):
    osm = build_town()
    next(way for way in osm.ways if "junction" in way.tags).nodes.reverse()
    boundary = OsmBuilder()
    outline_id = boundary.add_rectangle((-9000, -9000), (9000, 9000), {})
    country_tags = {"boundary": "administrative", "admin_level": "2", "ISO3166-1": "IE"}
    boundary.add_relation(outline_id, {"type": "boundary", "name": "Ireland", **country_tags})

    import_osm(
        osm.write(tmp_path / "town.osm.pbf"),
        boundary_path=boundary.write(tmp_path / "ireland.osm.pbf"),
    )

    step = post_route(client, (3100, 300), (3500, 500), "drive").json()["steps"][1]
    assert "1st exit onto Forest Road" in step["instruction"]
