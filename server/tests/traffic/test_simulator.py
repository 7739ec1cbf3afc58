import pytest

from dev.traffic_simulator import FORMAT_BY_FEED, TrafficSimulator


@pytest.fixture
def simulate(app, client, resources, town, apply_feed, monkeypatch):
    """Set a scenario, with the test polling the feeds in place of the worker."""

    def poll_feeds(*_arguments):
        for name, feed_format in FORMAT_BY_FEED.items():
            apply_feed(client.get(f"/dev/traffic/{name}").content, feed_format)

    def set_scenario(condition, route):
        body = {"condition": condition, "geometry": route["geometry"]}
        client.post("/dev/traffic", json=body).raise_for_status()

    monkeypatch.setattr("dev.traffic_simulator.refresh_in_worker", poll_feeds)
    app.include_router(TrafficSimulator(resources, str(client.base_url)).router)
    return set_scenario


def test_congestion_makes_detour_worth_taking(simulate, request_drive):
    route = request_drive()

    simulate("congested", route)

    update = request_drive(current_route=route)
    assert update["currentRoute"]["remaining"]["etaSeconds"] - update["etaSeconds"] > 180


def test_closure_closes_route(simulate, request_drive):
    route = request_drive()

    simulate("closed", route)

    assert request_drive(current_route=route)["currentRoute"]["state"] == "closed"


def test_clear_restores_free_flow(simulate, request_drive):
    route = request_drive()
    simulate("congested", route)

    simulate("clear", route)

    assert request_drive() == route
