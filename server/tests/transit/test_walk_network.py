import random
import shutil
from datetime import datetime

import pytest
from fastapi.testclient import TestClient

from pinward.transit.walking.network import DIRECTORY_NAME
from tests.routing.route_requests import post_route
from tests.transit.feed_builder import STOP_POSITIONS, build_feed, build_stop
from tests.transit.transit_requests import request_route, summarize_rides


@pytest.fixture
def missing_directory(town, import_feeds):
    """The walk network's directory in a region as release 1.0.0 imported it, which had none."""
    import_feeds(build_feed())
    shutil.rmtree(town.directory / DIRECTORY_NAME)
    return town.directory / DIRECTORY_NAME


def test_first_walk_takes_as_long_as_the_walk_route(client, import_feeds):
    import_feeds(build_feed("B 08:30, Airport 08:35"))
    sampler = random.Random(0)
    for _ in range(20):
        origin = (sampler.uniform(0, 1500), sampler.choice([0, 600, 900]))

        leg = request_route(client, origin, "Airport")["legs"][0]

        duration = datetime.fromisoformat(leg["arriveAt"]) - datetime.fromisoformat(leg["departAt"])
        walk = post_route(client, origin, STOP_POSITIONS["B"], "walk").json()
        assert duration.seconds == pytest.approx(walk["etaSeconds"], abs=15), origin


def test_timetable_without_a_stop_near_a_street_is_served(client, import_feeds):
    piers = {"West": (3300, 1000), "East": (4000, 1300)}
    stops = [build_stop(name, position) for name, position in piers.items()]
    import_feeds(build_feed("West 08:10, East 08:15", stops=stops))

    assert summarize_rides(request_route(client, *piers.values())) == "West 08:10 > East 08:15"


def test_startup_builds_a_missing_network(app, missing_directory):
    with TestClient(app):
        assert missing_directory.exists()


def test_region_imported_without_a_network_has_walks_on_streets(client, missing_directory):
    walk, _ = request_route(client, origin=(100, 0))["legs"]

    assert walk["distanceMeters"] == pytest.approx(400, abs=5)


def test_files_of_an_interrupted_build_are_replaced(client, missing_directory):
    staging_directory = missing_directory.with_suffix(".new")
    staging_directory.mkdir()
    (staging_directory / "arcs.npy").write_bytes(b"\x93NUM")

    assert summarize_rides(request_route(client)) == "A 08:10 > D 08:16"


def test_damaged_network_does_not_stop_other_routes(app, missing_directory):
    missing_directory.mkdir()

    with TestClient(app) as client:
        assert post_route(client).status_code == 200


def test_damaged_network_does_not_fail_the_health_check(client, missing_directory):
    missing_directory.mkdir()

    assert client.get("/health").status_code == 200
