"""POST /geocode/reverse at a position of the synthetic town."""

from tests.town import make_point


def post_reverse_geocode(client, position=(100, 315), **request_options):
    return client.post(
        "/geocode/reverse", json=make_point(*position).model_dump(), **request_options
    )
