import pytest
from fastapi.testclient import TestClient
from sqlalchemy import make_url

from pinward.app import create_app
from pinward.resources import create_resources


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


def test_database_that_is_not_migrated_is_down(settings, redis_client):
    url = make_url(settings.database_url).update_query_dict({"options": "-c search_path=empty"})
    settings.database_url = url.render_as_string(hide_password=False)

    with TestClient(create_app(create_resources(settings))) as client:
        assert client.get("/health").json()["database"] == "down"
