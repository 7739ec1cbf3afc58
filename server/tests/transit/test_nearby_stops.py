import numpy as np

from pinward.transit.nearby_stops import MAX_INITIAL_FAILURES, MAX_ROUTED_WALKS, NearbyStops
from pinward.transit.walks import Walk

STOP_POINTS = np.array([(60 + index * 0.0001, 25) for index in range(100)])
NEAREST_STOPS = list(range(10))


def route_farthest_stops(count, walk):
    nearby_stops = NearbyStops(STOP_POINTS, STOP_POINTS[0], 1500, lambda _point: walk)
    for stop in range(100 - count, 100):
        nearby_stops.route_walk(stop)
    return nearby_stops.candidates.stops.tolist()


def test_walk_limit_keeps_the_nearest_and_the_routed_stops():
    stops = route_farthest_stops(MAX_ROUTED_WALKS, Walk(900, STOP_POINTS))

    assert stops == [*NEAREST_STOPS, *range(100 - MAX_ROUTED_WALKS, 100)]


def test_point_that_reaches_no_stop_keeps_only_the_nearest():
    assert route_farthest_stops(MAX_INITIAL_FAILURES, None) == NEAREST_STOPS
