import pytest
from fastapi.testclient import TestClient
from sqlalchemy import func, select

from pinward.app import create_app
from tests.geocoding.geocode_requests import post_reverse_geocode
from tests.routing.route_requests import post_route

pytestmark = pytest.mark.usefixtures("town")


@pytest.mark.parametrize("service", ["database", "redis"])
def test_routes_work_during_an_outage(request, service):
    with TestClient(create_app(request.getfixturevalue(f"resources_without_{service}"))) as client:
        assert post_route(client, mode="drive").status_code == 200


def test_database_outage_is_a_503_with_retry_after(resources_without_database):
    with TestClient(create_app(resources_without_database)) as client:
        response = post_reverse_geocode(client)

    assert (response.status_code, response.headers["Retry-After"]) == (503, "5")


def test_first_request_after_lost_connections_succeeds(client, resources, engine):
    with resources.engine.connect() as pooled_connection:
        backend_pid = pooled_connection.scalar(select(func.pg_backend_pid()))
    with engine.connect() as connection:
        connection.execute(select(func.pg_terminate_backend(backend_pid, 5000)))

    assert post_reverse_geocode(client).status_code == 200
