"""The JourneySearch that runs RAPTOR in this process."""

import numpy as np

from pinward.transit.schedule import HORIZON_SECONDS, Schedule
from pinward.transit.search.interface import Journey, Ride, StopWalks
from pinward.transit.search.network import build_network
from pinward.transit.search.raptor import search_rides
from pinward.transit.timetable import TRANSFER_TYPE


class RaptorSearch:
    def __init__(self, schedule: Schedule) -> None:
        timetable = schedule.timetable
        self._start_time = schedule.start_time
        self._network = build_network(
            schedule.routes, timetable.transfers, len(timetable.catalog.stops)
        )

    def find_journeys(
        self, access: StopWalks, egress: StopWalks, departure_time: int
    ) -> list[Journey]:
        start = departure_time - self._start_time
        rows = search_rides(self._network, access, egress, start, start + HORIZON_SECONDS)
        journeys: dict[int, Journey] = {}
        for ride_count, *indices, departure, arrival in rows.tolist():
            ride = Ride._make((*indices, self._start_time + departure, self._start_time + arrival))
            journeys.setdefault(ride_count, []).append(ride)
        return list(reversed(journeys.values()))


def warm_up_search() -> None:
    """Compile RAPTOR and Dijkstra's algorithm, or load them from Numba's cache."""
    no_walks = StopWalks(np.empty(0, np.int32), np.empty(0, np.int32))
    # One stop with a transfer becomes a landmark, from which Dijkstra's algorithm runs.
    network = build_network([], np.zeros(1, TRANSFER_TYPE), stop_count=1)
    search_rides(network, no_walks, no_walks, 0, 0)
