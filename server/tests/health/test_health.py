import pytest
from fastapi.testclient import TestClient

from pinward.app import create_app


def test_server_without_regions_is_healthy(client):
    assert client.get("/health").json() == {
        "status": "ok",
        "database": "up",
        "redis": "up",
        "regions": [],
    }


def test_health_reports_the_age_of_each_regions_map(client, town):
    [region] = client.get("/health").json()["regions"]

    assert (region["name"], region["mapDataAgeDays"]) == ("town", 38)


@pytest.mark.parametrize("service", ["database", "redis"])
def test_health_names_the_service_that_is_down(request, service):
    with TestClient(create_app(request.getfixturevalue(f"resources_without_{service}"))) as client:
        health = client.get("/health").json()

    assert (health["status"], health[service]) == ("degraded", "down")
