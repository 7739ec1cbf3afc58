from contextlib import aclosing, asynccontextmanager
from dataclasses import replace

import pytest
from fastapi import Depends, FastAPI
from fastapi.testclient import TestClient

from pinward.error_handlers import register_error_handlers
from pinward.rate_limits.dependencies import limit_by_address
from pinward.rate_limits.limiter import RateLimit, RateLimiter


def create_limited_app(resources, fails_open=True):
    @asynccontextmanager
    async def run_limiter(app):
        async with aclosing(RateLimiter(resources)) as app.state.rate_limiter:
            yield

    app = FastAPI(lifespan=run_limiter)
    register_error_handlers(app)
    limit = RateLimit("example", "1/minute", fails_open)
    app.add_api_route("/", lambda: None, dependencies=[Depends(limit_by_address(limit))])
    return app


def send_request(app, host="192.0.2.1"):
    with TestClient(app, client=(host, 1234)) as client:
        return client.get("/")


def test_request_past_the_limit_is_refused_with_retry_after(resources):
    app = create_limited_app(resources)
    send_request(app)

    response = send_request(app)

    assert (response.status_code, response.json()["code"]) == (429, "rate_limited")
    assert 1 <= int(response.headers["Retry-After"]) <= 60


def test_api_processes_share_the_count(resources):
    send_request(create_limited_app(resources))

    assert send_request(create_limited_app(resources)).status_code == 429


@pytest.mark.parametrize(
    ("first_host", "second_host", "expected_status"),
    [
        ("192.0.2.1", "192.0.2.2", 200),
        ("2001:db8:0:1::1", "2001:db8:0:1::2", 429),
        ("2001:db8:0:1::1", "2001:db8:0:2::1", 200),
        ("::ffff:192.0.2.1", "::ffff:192.0.2.2", 200),
    ],
)
def test_each_subscriber_has_one_count(resources, first_host, second_host, expected_status):
    app = create_limited_app(resources)
    send_request(app, first_host)

    assert send_request(app, second_host).status_code == expected_status


def test_redis_key_omits_the_client_address(resources, redis_client):
    send_request(create_limited_app(resources), "192.0.2.1")

    (key,) = redis_client.keys()
    assert b"192.0.2.1" not in key


def test_redis_key_depends_on_the_secret_of_the_data_directory(resources, redis_client, tmp_path):
    other_settings = resources.settings.model_copy(update={"data_directory": tmp_path / "other"})

    send_request(create_limited_app(resources))
    send_request(create_limited_app(replace(resources, settings=other_settings)))

    assert len(redis_client.keys()) == 2


def test_redis_outage_is_logged_once(resources_without_redis, caplog):
    with TestClient(create_limited_app(resources_without_redis)) as client:
        client.get("/")
        client.get("/")

    assert caplog.messages == ["Rate limits are unavailable: ConnectionError"]


@pytest.mark.parametrize(("fails_open", "expected_status"), [(True, 200), (False, 503)])
def test_fails_open_decides_a_redis_outage(resources_without_redis, fails_open, expected_status):
    app = create_limited_app(resources_without_redis, fails_open)

    assert send_request(app).status_code == expected_status
