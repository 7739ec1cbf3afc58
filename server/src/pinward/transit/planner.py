"""Chooses the door-to-door itineraries that are worth showing."""

from dataclasses import dataclass

from pinward.transit.endpoints import Endpoints
from pinward.transit.search.interface import Journey, JourneySearch

MAX_ITINERARIES = 3
MAX_DEPARTURE_SEARCHES = 5
NEXT_DEPARTURE_STEP_SECONDS = 60
MAX_FEWER_CHANGES_LAG_SECONDS = 30 * 60
"""How much later than the earliest arrival an itinerary with fewer changes may arrive."""
MAX_WALKING_LAG_SECONDS = 60 * 60
MAX_DIRECT_WALK_SECONDS = 45 * 60
"""Past this direct walk, MAX_WALKING_LAG_SECONDS does not apply: any wait is offered."""
MAX_WALKING_SHARE = 2 / 3
"""An itinerary that is slower than a direct walk may include this share of its walking."""


@dataclass(frozen=True, eq=False)
class Itinerary:
    access_seconds: int
    rides: Journey
    egress_seconds: int

    @property
    def departure_time(self) -> int:
        return self.rides[0].departure_time - self.access_seconds

    @property
    def arrival_time(self) -> int:
        return self.rides[-1].arrival_time + self.egress_seconds

    def is_at_least_as_good(self, other: "Itinerary") -> bool:
        return self.arrival_time <= other.arrival_time and len(self.rides) <= len(other.rides)


class ItineraryPlanner:
    def __init__(self, search: JourneySearch, endpoints: Endpoints) -> None:
        self._search = search
        self._endpoints = endpoints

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
        """Return the earliest arrival and, if it is another one, that with the fewest changes."""
        access, egress = self._endpoints.access, self._endpoints.egress
        itineraries = [
            Itinerary(
                access.get_seconds(rides[0].from_stop), rides, egress.get_seconds(rides[-1].to_stop)
            )
            for rides in self._search.find_journeys(access.walks, egress.walks, departure_time)
        ]
        timely = [
            itinerary
            for itinerary in itineraries
            if itinerary.arrival_time <= itineraries[0].arrival_time + MAX_FEWER_CHANGES_LAG_SECONDS
        ]
        return timely[:1] + timely[1:][-1:]

    def _is_better_than_walking(self, itinerary: Itinerary, requested_time: int) -> bool:
        """Return whether it beats a direct walk, or saves enough walking to be worth the wait."""
        total_seconds = itinerary.arrival_time - requested_time
        walk_seconds = itinerary.access_seconds + itinerary.egress_seconds
        lag_limit_seconds = min(total_seconds - MAX_WALKING_LAG_SECONDS, MAX_DIRECT_WALK_SECONDS)
        break_even_seconds = min(
            total_seconds, max(walk_seconds / MAX_WALKING_SHARE, lag_limit_seconds)
        )
        return not self._endpoints.has_direct_walk(int(break_even_seconds))
