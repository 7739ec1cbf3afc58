"""Tests of `pinward serve` as a real process."""

import shutil

import httpx
import pytest

from dev.network import find_free_port
from dev.processes import run_pinward, wait_until_healthy
from pinward.settings import Settings
from tests.conftest import REDIS_URL
from tests.feedback.builders import build_feedback
from tests.geocoding.geocode_requests import post_reverse_geocode
from tests.routing.route_requests import post_route

LOOKUPS_PER_MINUTE = 5

pytestmark = pytest.mark.usefixtures("redis_client")


@pytest.fixture(scope="module")
def log_path(tmp_path_factory):
    return tmp_path_factory.mktemp("serve") / "server.log"


@pytest.fixture(scope="module")
def client(database_url, town_template, log_path):
    settings = Settings(
        database_url=database_url,
        redis_url=REDIS_URL,
        data_directory=shutil.copytree(town_template, log_path.with_name("data"), symlinks=True),
        lookups_per_minute=LOOKUPS_PER_MINUTE,
    )
    port = find_free_port()
    with (
        log_path.open("wb") as log_file,
        run_pinward(settings, "serve", "--port", str(port), output=log_file) as process,
        httpx.Client(base_url=f"http://127.0.0.1:{port}") as client,
    ):
        wait_until_healthy(client, process)
        yield client


def test_requests_add_nothing_to_the_log(client, log_path):
    startup_log = log_path.read_text()

    responses = [
        post_route(client, mode="drive"),
        post_route(client, destination=(4200, 1600)),
        post_reverse_geocode(client),
        client.get("/stops/home-stop/departures"),
        client.post("/feedback", json=build_feedback()),
        client.get("/devices", headers={"Authorization": "Bearer secret-token"}),
    ]

    assert [response.status_code for response in responses] == [200, 404, 200, 404, 202, 401]
    assert log_path.read_text() == startup_log


def test_clients_behind_a_trusted_proxy_have_separate_rate_limits(client):
    def get_status(address):
        return post_reverse_geocode(client, headers={"X-Forwarded-For": address}).status_code

    for _ in range(LOOKUPS_PER_MINUTE):
        get_status("192.0.2.1")

    assert (get_status("192.0.2.1"), get_status("192.0.2.2")) == (429, 200)
