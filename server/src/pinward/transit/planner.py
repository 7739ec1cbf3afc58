"""Chooses the door-to-door itineraries that are worth showing."""

from dataclasses import dataclass
from functools import cached_property, partial

from pinward.geometry import Points, measure_distances
from pinward.transit.nearby_stops import NearbyStops
from pinward.transit.search.interface import Journey, JourneySearch
from pinward.transit.walks import ENDPOINT_SNAP, WALK_METERS_PER_SECOND, Walk, WalkRouter

MAX_ITINERARIES = 3
MAX_DEPARTURE_SEARCHES = 5
NEXT_DEPARTURE_STEP_SECONDS = 60
MAX_STOP_DISTANCE_METERS = 1500
MAX_FEWER_CHANGES_LAG_SECONDS = 30 * 60
"""How much later than the earliest arrival an itinerary with fewer changes may arrive."""
MAX_WALKING_LAG_SECONDS = 60 * 60
MAX_DIRECT_WALK_SECONDS = 45 * 60
"""Past this direct walk, MAX_WALKING_LAG_SECONDS does not apply: any wait is offered."""
MAX_WALKING_SHARE = 2 / 3
"""An itinerary that is slower than a direct walk may include this share of its walking."""


@dataclass(frozen=True, eq=False)
class Itinerary:
    access: Walk
    rides: Journey
    egress: Walk

    @property
    def departure_time(self) -> int:
        return self.rides[0].departure_time - self.access.seconds

    @property
    def arrival_time(self) -> int:
        return self.rides[-1].arrival_time + self.egress.seconds

    def is_at_least_as_good(self, other: "Itinerary") -> bool:
        return self.arrival_time <= other.arrival_time and len(self.rides) <= len(other.rides)


class ItineraryPlanner:
    def __init__(
        self,
        search: JourneySearch,
        router: WalkRouter,
        stop_points: Points,
        origin: Points,
        destination: Points,
    ) -> None:
        self._search = search
        self._straight_meters = float(measure_distances(origin, destination))
        radius = min(self._straight_meters, MAX_STOP_DISTANCE_METERS)
        snap = ENDPOINT_SNAP
        self._access = NearbyStops(
            stop_points, origin, radius, lambda stop: router.find_walk(origin, stop, snap)
        )
        self._egress = NearbyStops(
            stop_points,
            destination,
            radius,
            lambda stop: router.find_walk(stop, destination, end_snap=snap),
        )
        self._find_direct_walk = partial(router.find_walk, origin, destination, snap, snap)

    def plan_itineraries(self, requested_time: int) -> list[Itinerary]:
        """Return the earliest arrival, then one with fewer changes, then the next departures."""
        chosen: list[Itinerary] = []
        departure_time = requested_time
        for _ in range(MAX_DEPARTURE_SEARCHES):
            found = self._find_itineraries(departure_time)
            for itinerary in found:
                if self._is_better_than_walking(itinerary, requested_time):
                    chosen = [other for other in chosen if not itinerary.is_at_least_as_good(other)]
                    chosen.append(itinerary)
            if not found or len(chosen) >= MAX_ITINERARIES:
                break
            departure_time = found[0].departure_time + NEXT_DEPARTURE_STEP_SECONDS
        earliest = min(chosen, key=lambda itinerary: itinerary.arrival_time, default=None)
        return sorted(chosen, key=lambda itinerary: itinerary is not earliest)[:MAX_ITINERARIES]

    def _find_itineraries(self, departure_time: int) -> list[Itinerary]:
        """Search again until the best journeys use only walks that have been routed."""
        access, egress = self._access, self._egress
        while True:
            itineraries: list[Itinerary] = []
            for rides in self._find_best_journeys(departure_time):
                first_stop, last_stop = rides[0].from_stop, rides[-1].to_stop
                if first_stop not in access.walks:
                    access.route_walk(first_stop)
                    break
                if last_stop not in egress.walks:
                    egress.route_walk(last_stop)
                    break
                walks = access.walks[first_stop], egress.walks[last_stop]
                itineraries.append(Itinerary(walks[0], rides, walks[1]))
            else:
                return itineraries

    def _find_best_journeys(self, departure_time: int) -> list[Journey]:
        """Return the earliest journey and, if it is another one, that with the fewest changes."""
        egress = self._egress.candidates
        journeys = self._search.find_journeys(self._access.candidates, egress, departure_time)
        arrival_times = [
            rides[-1].arrival_time + egress.seconds[egress.stops == rides[-1].to_stop].item()
            for rides in journeys
        ]
        timely_journeys = [
            rides
            for rides, arrival_time in zip(journeys, arrival_times, strict=True)
            if arrival_time <= arrival_times[0] + MAX_FEWER_CHANGES_LAG_SECONDS
        ]
        return timely_journeys[:1] + timely_journeys[1:][-1:]

    def _is_better_than_walking(self, itinerary: Itinerary, requested_time: int) -> bool:
        """Return whether it beats a direct walk, or saves enough walking to be worth the wait."""
        total_seconds = itinerary.arrival_time - requested_time
        walk_seconds = itinerary.access.seconds + itinerary.egress.seconds
        lag_limit_seconds = min(total_seconds - MAX_WALKING_LAG_SECONDS, MAX_DIRECT_WALK_SECONDS)
        break_even_seconds = min(
            total_seconds, max(walk_seconds / MAX_WALKING_SHARE, lag_limit_seconds)
        )
        if self._straight_meters / WALK_METERS_PER_SECOND > break_even_seconds:
            return True
        return self._direct_walk is None or self._direct_walk.seconds > break_even_seconds

    @cached_property
    def _direct_walk(self) -> Walk | None:
        return self._find_direct_walk()
