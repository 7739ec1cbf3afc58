import threading

import pytest

from tests.routing.route_requests import post_route


@pytest.fixture
def settings(settings):
    return settings.model_copy(update={"routing_threads": 1, "routing_queue_size": 1})


@pytest.fixture
def release_pool(app, client):
    """Fill the routing thread and its queue until the yielded function is called."""
    is_released = threading.Event()
    jobs = [
        client.portal.start_task_soon(app.state.routing_pool.run, is_released.wait)
        for _ in range(2)
    ]

    def release_pool():
        is_released.set()
        for job in jobs:
            job.result()

    yield release_pool
    release_pool()


def test_full_routing_pool_answers_503_with_retry_after(client, release_pool):
    response = post_route(client)

    assert (response.status_code, response.headers["Retry-After"]) == (503, "1")


def test_full_routing_pool_does_not_block_database_routes(client, release_pool):
    assert client.get("/health").json()["database"] == "up"


def test_routing_resumes_when_the_pool_drains(client, town, release_pool):
    release_pool()

    assert post_route(client).status_code == 200
