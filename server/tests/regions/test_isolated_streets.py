import pytest

from tests.osm_builder import OsmBuilder
from tests.routing.route_requests import post_route
from tests.town import add_square_grid


def test_only_a_drive_to_an_island_ends_on_the_mainland(import_osm, client, tmp_path):
    osm = OsmBuilder()
    add_square_grid(osm, west=0, size=5000, name="Mainland Street")
    add_square_grid(osm, west=5200, size=700, name="Island Street")
    import_osm(osm.write(tmp_path / "coast.osm.pbf"))

    drive, walk = (
        post_route(client, (4900, -150), (5250, 300), mode) for mode in ["drive", "walk"]
    )

    assert drive.json()["distanceMeters"] == pytest.approx(400, rel=0.01)
    assert walk.json()["code"] == "no_route"
