import threading
from contextlib import contextmanager

import pytest
from anyio.to_thread import current_default_thread_limiter, run_sync

from pinward.settings import count_routing_threads
from tests.geocoding.geocode_requests import post_reverse_geocode
from tests.routing.route_requests import post_route

pytestmark = pytest.mark.usefixtures("town")


@pytest.fixture
def settings(settings):
    sizes = ["routing_threads", "routing_queue_size", "database_threads", "database_queue_size"]
    return settings.model_copy(update=dict.fromkeys(sizes, 1))


@contextmanager
def fill_pool(client, run_in_pool, job_count=2):
    is_released = threading.Event()
    jobs = [client.portal.start_task_soon(run_in_pool, is_released.wait) for _ in range(job_count)]
    try:
        yield
    finally:
        is_released.set()
        for job in jobs:
            job.result()


@pytest.mark.parametrize(
    ("pool_name", "send_request"),
    [("routing_pool", post_route), ("database_pool", post_reverse_geocode)],
)
def test_full_pool_answers_503_with_retry_after(app, client, pool_name, send_request):
    with fill_pool(client, getattr(app.state, pool_name).run):
        response = send_request(client)

    assert (response.status_code, response.headers["Retry-After"]) == (503, "1")


def test_full_routing_pool_does_not_block_database_calls(app, client):
    with fill_pool(client, app.state.routing_pool.run):
        assert post_reverse_geocode(client).status_code == 200


def test_full_pools_do_not_block_health(app, client):
    routing_pool, database_pool = app.state.routing_pool, app.state.database_pool
    with fill_pool(client, routing_pool.run), fill_pool(client, database_pool.run):
        assert client.get("/health").json()["status"] == "ok"


def test_stalled_database_calls_do_not_block_routes(app, client):
    thread_count = client.portal.call(current_default_thread_limiter).total_tokens
    with fill_pool(client, app.state.database_pool.run), fill_pool(client, run_sync, thread_count):
        assert post_route(client).status_code == 200


def test_routing_resumes_when_the_pool_drains(app, client):
    with fill_pool(client, app.state.routing_pool.run):
        post_route(client)

    assert post_route(client).status_code == 200


@pytest.mark.parametrize(("process_count", "expected_count"), [(1, 8), (4, 4), (32, 1)])
def test_processes_share_the_cores(monkeypatch, process_count, expected_count):
    monkeypatch.setattr("os.cpu_count", lambda: 16)

    assert count_routing_threads(process_count) == expected_count
