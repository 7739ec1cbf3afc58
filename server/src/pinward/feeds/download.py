"""Conditional HTTP download of a feed, bounded in time and size."""

import gzip
import hashlib
import io
import json
import logging
import ssl
import time
import zlib
from contextlib import closing
from functools import cache
from pathlib import Path

import httpx

from pinward.feeds.endpoint import FeedEndpoint
from pinward.feeds.errors import FeedError
from pinward.files import write_file_atomically

DEFAULT_MAX_BYTES = 64 * 1024 * 1024
DEFAULT_TIMEOUT_SECONDS = 20.0
MAX_REDIRECTS = 5
GZIP_SIGNATURE = b"\x1f\x8b"
CONDITIONAL_HEADERS = {"ETag": "If-None-Match", "Last-Modified": "If-Modified-Since"}
CLIENT_HEADERS = {"Accept-Encoding": "gzip", "User-Agent": "Pinward"}

# httpx logs each request URL at INFO, and feed URLs often hold an API key.
logging.getLogger("httpx").setLevel(logging.WARNING)


def download_feed(
    endpoint: FeedEndpoint,
    cache_directory: Path,
    *,
    max_bytes: int = DEFAULT_MAX_BYTES,
    timeout_seconds: float = DEFAULT_TIMEOUT_SECONDS,
) -> bytes:
    """Return the decompressed body, from the cache after a 304 response, or raise FeedError.

    `max_bytes` applies both before and after decompression.
    """
    endpoint_hash = hashlib.sha256(endpoint.model_dump_json().encode()).hexdigest()
    cache_path = cache_directory / f"response-v1-{endpoint_hash[:16]}"
    conditions, cached_body = _read_cached_response(cache_path)
    deadline = time.monotonic() + timeout_seconds
    try:
        with (
            httpx.Client(
                headers=CLIENT_HEADERS | conditions,
                timeout=timeout_seconds,
                verify=_load_ssl_context(),
            ) as client,
            closing(_send_request(client, endpoint)) as response,
        ):
            if conditions and response.status_code == httpx.codes.NOT_MODIFIED:
                return _decompress_body(cached_body, max_bytes)
            if response.status_code != httpx.codes.OK:
                raise FeedError(f"{endpoint.host} answered HTTP {response.status_code}")
            body = _read_body(response, max_bytes, deadline)
    except httpx.HTTPError as error:
        # The cause is dropped because httpx messages can quote the URL or a header.
        raise FeedError(f"request to {endpoint.host} failed: {type(error).__name__}") from None
    content = _decompress_body(body, max_bytes)
    _write_cached_response(cache_path, response.headers, body)
    return content


@cache
def _load_ssl_context() -> ssl.SSLContext:
    """Loading the root certificates takes longer than polling a small feed."""
    return httpx.create_ssl_context()


def _send_request(client: httpx.Client, endpoint: FeedEndpoint) -> httpx.Response:
    """Follow redirects by hand, since httpx would pass an API key header on to another host."""
    request = client.build_request("GET", str(endpoint.url), headers=endpoint.headers)
    trusted_origins = {(scheme, request.url.netloc) for scheme in (request.url.scheme, "https")}
    for _ in range(MAX_REDIRECTS + 1):
        response = client.send(request, stream=True)
        if response.next_request is None:
            return response
        response.close()
        request = response.next_request
        if (request.url.scheme, request.url.netloc) not in trusted_origins:
            for name in endpoint.headers:
                request.headers.pop(name, None)
    raise FeedError(f"{endpoint.host} redirected more than {MAX_REDIRECTS} times")


def _read_body(response: httpx.Response, max_bytes: int, deadline: float) -> bytes:
    """Read the undecoded body: httpx's own gzip decoder has no output limit."""
    body = bytearray()
    for chunk in response.iter_raw():
        body += chunk
        if len(body) > max_bytes:
            raise FeedError(f"the feed is larger than the limit of {max_bytes} bytes")
        if time.monotonic() > deadline:
            raise httpx.ReadTimeout("the body did not arrive before the deadline")
    return bytes(body)


def _decompress_body(body: bytes, max_bytes: int) -> bytes:
    """Remove up to two gzip layers: Content-Encoding, and a published `.gz` file."""
    for _ in range(2):
        if not body.startswith(GZIP_SIGNATURE):
            break
        try:
            with gzip.open(io.BytesIO(body)) as stream:
                body = stream.read(max_bytes + 1)
        except (OSError, EOFError, zlib.error) as error:
            raise FeedError(f"the feed is not valid gzip: {error}") from error
        if len(body) > max_bytes:
            raise FeedError(f"the decompressed feed is larger than the limit of {max_bytes} bytes")
    return body


def _read_cached_response(path: Path) -> tuple[dict[str, str], bytes]:
    """Return the conditional request headers (first line, JSON) and the body that they validate."""
    if not path.exists():
        return {}, b""
    with path.open("rb") as file:
        return json.loads(file.readline()), file.read()


def _write_cached_response(path: Path, headers: httpx.Headers, body: bytes) -> None:
    conditions = {
        condition: headers[validator]
        for validator, condition in CONDITIONAL_HEADERS.items()
        if validator in headers and headers[validator].isascii()
    }
    if conditions:
        write_file_atomically(path, json.dumps(conditions).encode() + b"\n" + body)
    else:
        path.unlink(missing_ok=True)
