import stat

import pytest

from pinward.feeds.endpoint import FeedEndpoint, parse_endpoint
from pinward.feeds.errors import FeedError
from pinward.feeds.source_store import FeedSourceStore

ENDPOINT = parse_endpoint("https://feeds.example/speeds?key=secret", ["X-Api-Key:  secret: 1 "])


@pytest.fixture
def store(town):
    store = FeedSourceStore(town, "test", FeedEndpoint)
    store.save_source("city", ENDPOINT)
    return store


def test_header_is_split_at_first_colon_and_trimmed():
    assert ENDPOINT.headers == {"X-Api-Key": "secret: 1"}


def test_endpoint_text_holds_no_key():
    assert "secret" not in f"{ENDPOINT} {ENDPOINT!r}"


@pytest.mark.parametrize("line", ["secret", "Key: a\r\nHost: b", "Key:", "Key: ä"])
def test_refuses_malformed_header(line):
    with pytest.raises(FeedError, match=r"^header 1 must be 'Name: value' in printable ASCII$"):
        parse_endpoint("https://feeds.example", [line])


def test_refuses_url_that_is_not_http():
    with pytest.raises(FeedError, match="scheme should be 'http' or 'https'"):
        parse_endpoint("ftp://feeds.example/speeds")


def test_loads_saved_source(store):
    assert store.load_source("city") == ENDPOINT


def test_only_owner_can_read_source_file(store):
    assert stat.S_IMODE((store.get_directory("city") / "source.json").stat().st_mode) == 0o600


def test_refuses_unknown_format_version(store):
    (store.get_directory("city") / "source.json").write_text('{"version": 2}')

    with pytest.raises(FeedError, match="version must be 1"):
        store.load_source("city")


@pytest.mark.parametrize("name", ["", "..", "a/b", "City"])
def test_refuses_invalid_source_name(store, name):
    with pytest.raises(FeedError, match="source name must be"):
        store.save_source(name, ENDPOINT)
