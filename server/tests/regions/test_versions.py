import shutil
import subprocess
import sys
from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import select

from dev.processes import build_environment
from pinward.errors import DataImportError
from pinward.geocoding.importer import import_addresses
from pinward.geocoding.models import AddressPoint
from pinward.regions.versions import delete_region, stage_version
from tests.geocoding.geocode_requests import post_reverse_geocode
from tests.routing.route_requests import post_route
from tests.town import add_street, build_town

KILLED_IMPORT_SCRIPT = """
import os, signal
from pinward.regions.versions import stage_version
from pinward.resources import load_resources

with stage_version(load_resources(), "town"):
    os.kill(os.getpid(), signal.SIGKILL)
"""


@pytest.fixture
def settings(settings):
    return settings.model_copy(update={"lookups_per_minute": 1_000_000})


@pytest.fixture
def town(town, engine, town_osm_path):
    import_addresses(engine, town, town_osm_path)
    return town


def copy_current_version(resources):
    current_directory = resources.regions.find_region("town").directory
    with stage_version(resources, "town") as directory:
        shutil.copytree(current_directory, directory, dirs_exist_ok=True)
    return directory


def create_unreadable_region(resources):
    with stage_version(resources, "future") as directory:
        (directory / "region.json").write_text('{"formatVersion": 2}')
    return directory


def run_killed_import(settings):
    command = [sys.executable, "-c", KILLED_IMPORT_SCRIPT]
    assert subprocess.run(command, env=build_environment(settings)).returncode < 0


def test_replacement_switches_routes_and_addresses_without_failing_a_request(
    import_osm, client, town, tmp_path
):
    osm = build_town()
    osm.nodes[100, 315].tags["addr:housenumber"] = "1A"
    add_street(osm, (1000, 900), (1000, 1000), "New Bridge")
    addresses, distances = [], []

    def send_requests():
        addresses.append(post_reverse_geocode(client).json()["address"])
        route = post_route(client, (1000, 900), (1000, 1000)).json()
        distances.append(round(route["distanceMeters"], -2))

    send_requests()
    with ThreadPoolExecutor() as executor:
        replacement = executor.submit(import_osm, osm.write(tmp_path / "new.osm.pbf"))
        while not replacement.done():
            send_requests()
    send_requests()

    assert list(dict.fromkeys(addresses)) == ["Main Street 1, Testby", "Main Street 1A, Testby"]
    assert list(dict.fromkeys(distances)) == [2100, 100]


def test_only_the_current_and_the_previous_version_are_kept(resources, session, town):
    directories = {copy_current_version(resources) for _ in range(2)}

    assert set(town.state_directory.glob("version-*")) == directories
    assert session.scalar(select(AddressPoint).filter_by(region_version=town.version)) is None


def test_killed_import_leaves_the_old_version_serving(settings, client, town):
    run_killed_import(settings)

    assert post_route(client).status_code == 200


def test_next_import_deletes_what_a_killed_one_left(settings, resources, town):
    run_killed_import(settings)

    directory = copy_current_version(resources)

    assert set(town.state_directory.glob("version-*")) == {town.directory, directory}


def test_concurrent_import_of_the_same_region_is_refused(resources, town):
    with pytest.raises(DataImportError, match="Another process"), stage_version(resources, "town"):
        copy_current_version(resources)


def test_removed_region_stops_serving(resources, client, town):
    post_route(client)

    delete_region(resources, "town")

    assert post_route(client).json()["code"] == "outside_coverage"


def test_removed_region_leaves_no_addresses(resources, session, town):
    delete_region(resources, "town")

    assert session.scalar(select(AddressPoint)) is None


def test_region_in_an_unknown_format_does_not_stop_the_others(resources, client, town):
    create_unreadable_region(resources)

    assert post_route(client).status_code == 200


def test_region_in_an_unknown_format_can_be_removed(resources):
    directory = create_unreadable_region(resources)

    delete_region(resources, "future")

    assert not directory.exists()
