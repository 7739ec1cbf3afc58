from tests.osm_builder import OsmBuilder
from tests.routing.route_requests import post_route
from tests.town import add_street


def test_larger_region_answers_wherever_it_has_streets(import_osm, client, town, tmp_path):
    county = OsmBuilder()
    add_street(county, (-3000, 0), (6000, 0), "County Road")
    add_street(county, (6000, 0), (6000, 5000), "Border Road")

    import_osm(county.write(tmp_path / "county.osm.pbf"), name="county")

    assert post_route(client, (100, 0), (400, 0)).json()["via"] == "County Road"
    assert post_route(client, (100, 1300), (400, 1300)).json()["via"] == "Hill Street"
