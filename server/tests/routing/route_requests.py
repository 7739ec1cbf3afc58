"""POST /route between positions of the synthetic town."""

from tests.town import make_point


def build_route_body(origin=(100, 300), destination=(900, 600), mode="walk"):
    return {
        "from": make_point(*origin).model_dump(),
        "to": make_point(*destination).model_dump(),
        "mode": mode,
    }


def post_route(client, *args, **kwargs):
    return client.post("/route", json=build_route_body(*args, **kwargs))
