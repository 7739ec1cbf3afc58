import numpy as np

from pinward.geometry import measure_path
from pinward.transit.importer.paths import fit_shape
from tests.town import make_point


def measure_hops(shape, stops):
    def convert_positions(positions):
        points = [make_point(*position) for position in positions]
        return np.array([(point.lat, point.lon) for point in points])

    path, indices = fit_shape(convert_positions(shape), convert_positions(stops))
    hops = [path[indices[hop] : indices[hop + 1] + 1] for hop in range(len(stops) - 1)]
    return [round(measure_path(hop), -1) for hop in hops]


def test_stops_between_shape_points_are_projected_onto_the_shape():
    assert measure_hops([(0, 0), (1000, 0)], [(100, 10), (400, -10), (900, 10)]) == [300, 500]


def test_stop_on_a_street_that_is_used_twice_matches_the_later_pass():
    out_and_back = [(0, 0), (1000, 0), (1000, 200), (1000, 10), (0, 10)]

    assert measure_hops(out_and_back, [(0, 0), (1000, 200), (300, 0)]) == [1200, 890]


def test_stop_beyond_a_truncated_shape_is_reached_in_a_straight_line():
    assert measure_hops([(0, 0), (500, 0)], [(0, 0), (2000, 0)]) == [2000]
