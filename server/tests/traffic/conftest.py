import pytest

from pinward.feeds.endpoint import parse_endpoint
from pinward.traffic.service import refresh_source
from pinward.traffic.sources import TrafficSource, WzdxFormat, open_source_store
from pinward.traffic.status import load_status
from tests.routing.route_requests import build_route_body
from tests.traffic.geojson_builders import SPEED_FORMAT, encode_features


@pytest.fixture
def apply_feed(town, feed_server, clock):
    """Publish a feed, poll it as a source of the town, and return the source's status."""

    def apply(content, feed_format):
        endpoint = parse_endpoint(feed_server.publish(f"/{feed_format.name}", content))
        source = TrafficSource(endpoint=endpoint, format=feed_format)
        open_source_store(town).save_source(feed_format.name, source)
        refresh_source(town, feed_format.name, clock(), is_forced=True)
        return load_status(town, feed_format.name)

    return apply


@pytest.fixture
def apply_speeds(apply_feed):
    return lambda *features: apply_feed(encode_features(*features), SPEED_FORMAT)


@pytest.fixture
def apply_work_zones(apply_feed):
    return lambda *features: apply_feed(encode_features(*features), WzdxFormat())


@pytest.fixture
def request_drive(town, client):
    """Request a drive, by default eastbound along Main Street."""

    def request(origin=(100, 300), destination=(2900, 300), current_route=None):
        body = build_route_body(origin, destination, "drive")
        if current_route:
            body["currentRoute"] = {"geometry": current_route["geometry"]}
        return client.post("/route", json=body).json()

    return request
