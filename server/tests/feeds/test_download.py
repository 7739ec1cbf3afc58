import gzip
import logging
import socket

import pytest

from pinward.feeds.download import download_feed
from pinward.feeds.endpoint import parse_endpoint
from pinward.feeds.errors import FeedError
from tests.feeds.feed_server import run_feed_server


@pytest.fixture
def download(tmp_path):
    def download_url(url, **limits):
        return download_feed(parse_endpoint(url, ["X-Api-Key: secret"]), tmp_path, **limits)

    return download_url


def test_returns_cached_body_when_feed_is_not_modified(feed_server, download):
    url = feed_server.publish("/feed", b"speeds", headers={"ETag": '"1"'})
    download(url)

    content = download(url)

    assert (feed_server.request_headers[1]["If-None-Match"], content) == ('"1"', b"speeds")


def test_sends_last_modified_date_as_condition(feed_server, download):
    date = "Fri, 08 Jan 2027 10:00:00 GMT"
    url = feed_server.publish("/feed", headers={"Last-Modified": date})
    download(url)

    download(url)

    assert feed_server.request_headers[1]["If-Modified-Since"] == date


@pytest.mark.parametrize(
    ("body", "headers"),
    [
        (gzip.compress(b"speeds"), {"Content-Encoding": "gzip"}),
        (gzip.compress(b"speeds"), {}),
        (gzip.compress(gzip.compress(b"speeds")), {"Content-Encoding": "gzip"}),
    ],
    ids=["content-encoding", "gzip-file", "both"],
)
def test_decompresses_gzip(feed_server, download, body, headers):
    assert download(feed_server.publish("/feed", body, headers=headers)) == b"speeds"


def test_accepts_body_at_size_limit(feed_server, download):
    assert len(download(feed_server.publish("/feed", bytes(1000)), max_bytes=1000)) == 1000


@pytest.mark.parametrize("body", [bytes(1001), gzip.compress(bytes(1001))], ids=["plain", "gzip"])
def test_refuses_body_over_size_limit(feed_server, download, body):
    with pytest.raises(FeedError, match="limit of 1000 bytes"):
        download(feed_server.publish("/feed", body), max_bytes=1000)


def test_reports_truncated_gzip(feed_server, download):
    with pytest.raises(FeedError, match="not valid gzip"):
        download(feed_server.publish("/feed", gzip.compress(b"speeds")[:-9]))


def test_reports_timeout_when_server_never_answers(download):
    with (
        socket.create_server(("127.0.0.1", 0)) as server,
        pytest.raises(FeedError, match="Timeout"),
    ):
        download(f"http://127.0.0.1:{server.getsockname()[1]}", timeout_seconds=0.05)


def test_keeps_api_key_out_of_errors_and_logs(feed_server, download, caplog):
    caplog.set_level(logging.INFO)

    with pytest.raises(FeedError) as failure:
        download(feed_server.publish("/feed?key=secret", status=403))

    assert str(failure.value) == "127.0.0.1 answered HTTP 403"
    assert "secret" not in caplog.text


def test_keeps_headers_on_redirect_within_origin(feed_server, download):
    feed_server.publish("/new")

    download(feed_server.publish("/old", status=302, headers={"Location": "/new"}))

    assert feed_server.request_headers[1]["X-Api-Key"] == "secret"


def test_drops_headers_on_redirect_to_another_origin(feed_server, download):
    with run_feed_server() as other_server:
        location = other_server.publish("/feed")
        download(feed_server.publish("/feed", status=302, headers={"Location": location}))

    assert "X-Api-Key" not in other_server.request_headers[0]


def test_reports_redirect_loop(feed_server, download):
    with pytest.raises(FeedError, match="redirected more than 5 times"):
        download(feed_server.publish("/feed", status=302, headers={"Location": "/feed"}))
