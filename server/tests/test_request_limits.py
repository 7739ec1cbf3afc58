import asyncio

import httpx
import pytest

from pinward.body_limit import DEFAULT_MAX_BYTES
from tests.geocoding.geocode_requests import post_reverse_geocode
from tests.routing.route_requests import post_route

CHUNK = b" " * (DEFAULT_MAX_BYTES // 2)


@pytest.fixture
def settings(settings):
    return settings.model_copy(update={"lookups_per_minute": 2})


def post_chunks(app, path, chunk_count, headers=None):
    """Return the response and the number of chunks that the server read."""
    read_chunks = []

    async def generate_chunks():
        for _ in range(chunk_count):
            read_chunks.append(CHUNK)
            yield CHUNK

    async def send_request():
        async with httpx.AsyncClient(transport=httpx.ASGITransport(app)) as client:
            return await client.post(
                f"http://api{path}", content=generate_chunks(), headers=headers
            )

    return asyncio.run(send_request()), len(read_chunks)


def test_declared_oversized_body_is_refused_unread(app):
    headers = {"Content-Length": str(10 * len(CHUNK))}

    response, read_count = post_chunks(app, "/feedback", 10, headers)

    assert (response.status_code, response.json()["code"]) == (413, "payload_too_large")
    assert read_count == 0


def test_chunked_body_is_refused_as_soon_as_it_passes_the_limit(app):
    response, read_count = post_chunks(app, "/feedback", 10)

    assert (response.status_code, read_count) == (413, 3)


def test_sync_has_a_larger_limit(app):
    response, read_count = post_chunks(app, "/sync", 1000)

    assert response.status_code == 413
    assert read_count * len(CHUNK) > 2 * 1024 * 1024


@pytest.mark.parametrize("post_lookup", [post_route, post_reverse_geocode])
def test_lookups_past_the_rate_limit_are_refused(client, town, post_lookup):
    assert [post_lookup(client).status_code for _ in range(3)] == [200, 200, 429]
