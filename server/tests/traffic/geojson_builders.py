"""GeoJSON speed and WZDx features. Positions are (east, north) in the synthetic town."""

import json

from dev.traffic_simulator import build_feature
from pinward.traffic.sources import GeoJsonFormat
from tests.town import make_point

SPEED_FORMAT = GeoJsonFormat(speed_field="speed", speed_unit="kph")
# One 500 m edge of Main Street, where free flow is 50 km/h.
EASTBOUND_BLOCK = [(1000, 300), (1500, 300)]


def build_line(positions):
    points = [make_point(*position) for position in positions]
    return [(point.lat, point.lon) for point in points]


def build_speed(speed=10, positions=EASTBOUND_BLOCK, **properties):
    return build_feature(build_line(positions), {"speed": speed, **properties})


def build_work_zone(positions=EASTBOUND_BLOCK, direction="eastbound", **properties):
    defaults = {
        "core_details": {"event_type": "work-zone", "direction": direction},
        "start_date": "2027-01-08T00:00:00Z",
        "end_date": "2027-01-09T00:00:00Z",
        "vehicle_impact": "all-lanes-closed",
    }
    return build_feature(build_line(positions), defaults | properties)


def encode_features(*features):
    return json.dumps({"type": "FeatureCollection", "features": features}).encode()
