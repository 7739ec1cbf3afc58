"""Transit requests in the synthetic town, and summaries of their responses."""

from pinward.transit.stop_ids import StopReference, encode_stop_id
from tests.routing.route_requests import build_route_body
from tests.transit.feed_builder import STOP_POSITIONS


def request_route(client, origin="A", destination="D", **fields):
    """Return the response body. An end is a stop id or a position."""
    ends = [STOP_POSITIONS.get(end, end) for end in (origin, destination)]
    return client.post("/route", json=build_route_body(*ends, mode="transit") | fields).json()


def request_departures(client, gtfs_id="A", feed_name="feed1"):
    stop_id = encode_stop_id(StopReference("town", feed_name, gtfs_id))
    return client.get(f"/stops/{stop_id}/departures").json()["departures"]


def summarize_rides(option):
    return ", ".join(
        f"{leg['fromStop']} {leg['departAt'][11:16]} > {leg['toStop']} {leg['arriveAt'][11:16]}"
        for leg in option["legs"]
        if leg["mode"] != "walk"
    )


def summarize_options(route):
    return [summarize_rides(option) for option in [route, *route["alternatives"]]]
