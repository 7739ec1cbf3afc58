"""Conversion of Valhalla trips to API route options."""

from collections import defaultdict
from collections.abc import Sequence

from pinward.routing.engine import Trip, TripManeuver
from pinward.routing.schemas import Maneuver, RouteOption, RouteResponse, RouteStep

# Values of DirectionsLeg.Maneuver.Type in Valhalla's directions.proto. Others map to "straight".
VALHALLA_TYPES_BY_MANEUVER: dict[Maneuver, list[int]] = {
    "depart": [1, 2, 3],
    "arrive": [4, 5, 6],
    "slight_right": [9],
    "right": [10],
    "sharp_right": [11],
    "u_turn_right": [12],
    "u_turn_left": [13],
    "sharp_left": [14],
    "left": [15],
    "slight_left": [16],
    "ramp_right": [18, 20],
    "ramp_left": [19, 21],
    "keep_right": [23],
    "keep_left": [24],
    "merge": [25, 37, 38],
    "roundabout": [26],
    "roundabout_exit": [27],
    "ferry": [28],
    "elevator": [39],
    "stairs": [40, 41],
}
VALHALLA_CONTINUE_TYPE = 8
MANEUVER_BY_VALHALLA_TYPE = {
    valhalla_type: maneuver
    for maneuver, valhalla_types in VALHALLA_TYPES_BY_MANEUVER.items()
    for valhalla_type in valhalla_types
}


def parse_trip(trip: Trip) -> RouteOption:
    """Convert a trip between two locations, which has exactly one leg."""
    leg = trip["legs"][0]
    return RouteOption(
        eta_seconds=round(trip["summary"]["time"]),
        distance_meters=round(trip["summary"]["length"] * 1000),
        geometry=leg["shape"],
        steps=[_parse_maneuver(maneuver) for maneuver in _merge_continuations(leg["maneuvers"])],
        legs=[],
    )


def parse_trips(trips: Sequence[Trip]) -> list[RouteOption]:
    """Convert alternative trips, naming each by a street that sets it apart from the others."""
    street_lengths = [_sum_street_lengths(trip) for trip in trips]
    options = [parse_trip(trip) for trip in trips]
    for index, option in enumerate(options):
        other_lengths = street_lengths[:index] + street_lengths[index + 1 :]
        option.via = _select_via_street(street_lengths[index], other_lengths)
    return options


def build_route_response(options: Sequence[RouteOption]) -> RouteResponse:
    best_option, *alternatives = options
    return RouteResponse(**dict(best_option), alternatives=alternatives)


def _merge_continuations(maneuvers: list[TripManeuver]) -> list[TripManeuver]:
    """Add each "Continue" that names no street to the maneuver before it."""
    merged: list[TripManeuver] = []
    for maneuver in maneuvers:
        if merged and maneuver["type"] == VALHALLA_CONTINUE_TYPE and "street_names" not in maneuver:
            merged[-1]["length"] += maneuver["length"]
            merged[-1]["time"] += maneuver["time"]
        else:
            merged.append(maneuver.copy())
    return merged


def _parse_maneuver(maneuver: TripManeuver) -> RouteStep:
    return RouteStep(
        instruction=maneuver["instruction"].removesuffix("."),
        maneuver=MANEUVER_BY_VALHALLA_TYPE.get(maneuver["type"], "straight"),
        distance_meters=round(maneuver["length"] * 1000),
        duration_seconds=round(maneuver["time"]),
        geometry_index=maneuver["begin_shape_index"],
    )


def _sum_street_lengths(trip: Trip) -> dict[str, float]:
    lengths: dict[str, float] = defaultdict(float)
    for maneuver in trip["legs"][0]["maneuvers"]:
        if street_names := maneuver.get("street_names"):
            lengths[street_names[0]] += maneuver["length"]
    return lengths


def _select_via_street(
    lengths: dict[str, float], other_lengths: list[dict[str, float]]
) -> str | None:
    """Return the street whose length on this trip most exceeds its length on any other."""

    def compute_excess_length(street: str) -> float:
        return lengths[street] - max((other.get(street, 0) for other in other_lengths), default=0)

    return max(lengths, key=compute_excess_length, default=None)
