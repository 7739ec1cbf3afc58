from zoneinfo import ZoneInfo

import pytest

from pinward.geocoding.importer import import_addresses
from tests.geocoding.geocode_requests import post_reverse_geocode
from tests.town import build_town


@pytest.fixture
def osm():
    return build_town()


@pytest.fixture
def find_address(client, engine, town, osm, tmp_path):
    """Import the addresses of `osm` and look up one position."""

    def find_address(position):
        import_addresses(engine, town, osm.write(tmp_path / "addresses.osm.pbf"))
        return post_reverse_geocode(client, position).json()

    return find_address


def build_house_tags(number, **tags):
    return {"addr:street": "Hill Street", "addr:housenumber": number, **tags}


def test_nearest_house_number_is_preferred_to_the_street(find_address):
    assert find_address((190, 300)) == {"address": "Main Street 3, Testby", "street": "Main Street"}


def test_street_is_named_when_no_house_is_near(find_address):
    assert find_address((2250, 20)) == {"address": "South Street, Testby", "street": "South Street"}


def test_point_on_a_street_ignores_a_farther_house_of_another_street(find_address, osm):
    osm.add_node((1520, 1280), build_house_tags("5"))

    assert find_address((1503, 1255))["address"] == "Middle Lane, Testby"


def test_point_on_a_street_takes_a_house_of_that_street(find_address, osm):
    osm.add_node((1520, 1280), build_house_tags("5"))
    osm.add_node((1485, 1215), build_house_tags("2") | {"addr:street": "Middle Lane"})

    assert find_address((1503, 1255))["address"] == "Middle Lane 2, Testby"


def test_corner_house_keeps_its_address_beside_another_street(find_address, osm):
    osm.add_node((1510, 1280), build_house_tags("5"))

    assert find_address((1508, 1279))["address"] == "Hill Street 5, Testby"


@pytest.mark.parametrize("position", [(3600, 1200), (50_000, 0)], ids=["remote", "uncovered"])
def test_address_is_null_when_no_street_is_near(find_address, position):
    assert find_address(position) == {"address": None, "street": None}


def test_large_building_is_found_from_its_corner(find_address):
    assert find_address((1298, 610))["address"] == "Park Street 20, Testby"


def test_multipolygon_building_is_found(find_address, osm):
    outline_id = osm.add_rectangle((2000, 1310), (2020, 1330), {})
    osm.add_relation(outline_id, build_house_tags("8", type="multipolygon"))

    assert find_address((2010, 1300))["address"] == "Hill Street 8, Testby"


def test_nearest_is_measured_in_meters_not_degrees(find_address, osm):
    osm.add_node((730, 1200), build_house_tags("30"))
    osm.add_node((700, 1240), build_house_tags("40"))

    assert find_address((700, 1200))["address"] == "Hill Street 30, Testby"


def test_house_number_comes_first_where_the_country_writes_it_so(find_address, town):
    town.time_zone = ZoneInfo("Europe/London")

    assert find_address((100, 315))["address"] == "1 Main Street, Testby"


def test_street_takes_its_city_from_nearby_houses(find_address, osm):
    osm.add_node((700, 1240), build_house_tags("2") | {"addr:city": "Northby"})

    assert find_address((700, 1300))["address"] == "Hill Street, Northby"
