"""The changes between stops, from street walks, stations and the rules of transfers.txt."""

from collections import defaultdict
from collections.abc import Sequence
from itertools import permutations, product
from typing import NamedTuple

from pinward.geometry import Points, measure_path
from pinward.transit.dijkstra import NO_EDGE
from pinward.transit.gtfs.stops import TransferType
from pinward.transit.nearby_stops import NearbyStops
from pinward.transit.timetable import Stop
from pinward.transit.walking.graph import WALK_METERS_PER_SECOND
from pinward.transit.walking.network import WalkNetwork
from pinward.transit.walking.tree import Walk, WalkTree

MAX_TRANSFER_WALK_SECONDS = 600
MAX_TRANSFER_METERS = MAX_TRANSFER_WALK_SECONDS * WALK_METERS_PER_SECOND
CHANGE_MARGIN_SECONDS = 60
STATION_DETOUR_FACTOR = 2

type StopPair = tuple[int, int]


class TransferRule(NamedTuple):
    from_stop: int
    to_stop: int
    transfer_type: int
    min_seconds: int | None


class Transfer(NamedTuple):
    from_stop: int
    to_stop: int
    seconds: int
    walk: Walk


def build_transfers(
    stops: Sequence[Stop], served_stops: list[int], rules: list[TransferRule], network: WalkNetwork
) -> list[Transfer]:
    """Return every possible change, including those from a stop to itself."""
    points = network.stop_links["point"]
    platforms = defaultdict(list)
    for stop in served_stops:
        if (station := stops[stop].parent) is not None:
            platforms[station].append(stop)
    rules_by_pair = _expand_station_rules(rules, platforms)
    street_stops = {stop for stop in served_stops if network.stop_links["edge"][stop] != NO_EDGE}
    street_walks = _find_street_walks(network, street_stops)
    # The feed connects these pairs, even where the map has no corridor between the platforms.
    declared_pairs = {
        *((stop, stop) for stop in served_stops),
        *(pair for group in platforms.values() for pair in permutations(group, 2)),
        *rules_by_pair,
    }
    transfers = []
    for pair in sorted(declared_pairs | street_walks.keys()):
        walk = street_walks.get(pair) or _estimate_station_walk(points[list(pair)])
        seconds = _get_transfer_seconds(walk, rules_by_pair.get(pair))
        if seconds is not None:
            transfers.append(Transfer(*pair, seconds, Walk(min(walk.seconds, seconds), walk.path)))
    return transfers


def _get_transfer_seconds(walk: Walk, rule: TransferRule | None) -> int | None:
    match rule:
        case TransferRule(transfer_type=TransferType.FORBIDDEN):
            return None
        case TransferRule(transfer_type=TransferType.TIMED):
            return walk.seconds
        case TransferRule(transfer_type=TransferType.MINIMUM_TIME, min_seconds=int(seconds)):
            return seconds
    return walk.seconds + CHANGE_MARGIN_SECONDS


def _expand_station_rules(
    rules: list[TransferRule], platforms: dict[int, list[int]]
) -> dict[StopPair, TransferRule]:
    """Apply a station's rule to its platforms, unless they have a rule of their own."""

    def count_stations(rule: TransferRule) -> int:
        return (rule.from_stop in platforms) + (rule.to_stop in platforms)

    return {
        pair: rule
        for rule in sorted(rules, key=count_stations, reverse=True)
        for pair in product(
            platforms.get(rule.from_stop, [rule.from_stop]),
            platforms.get(rule.to_stop, [rule.to_stop]),
        )
    }


def _estimate_station_walk(ends: Points) -> Walk:
    return Walk(round(measure_path(ends) * STATION_DETOUR_FACTOR / WALK_METERS_PER_SECOND), ends)


def _find_street_walks(network: WalkNetwork, stops: set[int]) -> dict[StopPair, Walk]:
    walks = {}
    for stop in stops:
        tree = WalkTree(network.graph, network.stop_links[stop], MAX_TRANSFER_WALK_SECONDS)
        nearby = NearbyStops(network.stop_links, [tree], MAX_TRANSFER_METERS)
        for other in nearby.walks.stops.tolist():
            if other < stop and other in stops:
                walks[stop, other] = nearby.trace_walk(other)
                walks[other, stop] = walks[stop, other].reverse_direction()
    return walks
