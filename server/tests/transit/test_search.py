"""Compares RAPTOR with an exhaustive search, on random timetables with realtime updates."""

import random
from datetime import date
from itertools import accumulate, combinations, pairwise, product

import numpy as np
import polars as pl
import pytest

from pinward.transit.realtime.snapshot import STOP_UPDATE_TYPE, StopState
from pinward.transit.schedule import build_schedule
from pinward.transit.search.engine import RaptorSearch
from pinward.transit.search.interface import StopWalks
from pinward.transit.search.raptor import MAX_RIDES
from pinward.transit.timetable import TRANSFER_TYPE, Catalog, Feed, Stop, Timetable

STOPS = range(10)
SEED_COUNT = 400
DAY = date(1970, 1, 1)


class RandomCase:
    """Times are a few steps apart, so that ties and overtaking are common."""

    def __init__(self, seed, step_seconds):
        self.step_seconds = step_seconds
        self.random = random.Random(seed)
        self.trips, self.stop_times, self.updates, self.possible_rides = [], [], {}, set()
        for pattern in range(self.random.randint(3, 12)):
            calls = [
                {
                    "stop": stop,
                    "can_board": self.random.random() < 0.9,
                    "can_alight": self.random.random() < 0.9,
                }
                for stop in self.random.choices(STOPS, k=self.random.randint(2, 5))
            ]
            for _ in range(self.random.randint(1, 8)):
                self.add_trip(pattern, calls)
        self.transfers = {
            (origin, target): self.choose_seconds(4)
            for origin, target in product(STOPS, STOPS)
            if self.random.random() < (0.9 if origin == target else 0.1)
        }
        self.access, self.egress = (
            {stop: self.choose_seconds(9) for stop in self.random.choices(STOPS, k=2)}
            for _ in range(2)
        )
        self.departure_time = self.choose_seconds(20)

    def choose_seconds(self, max_step_count):
        return self.random.randint(0, max_step_count) * self.step_seconds

    def generate_times(self, start, stop_count):
        steps = [self.choose_seconds(4) for _ in range(2 * stop_count - 1)]
        return np.array(list(accumulate(steps, initial=start))).reshape(-1, 2)

    def add_trip(self, pattern, calls):
        start = self.choose_seconds(90)
        times = scheduled = self.generate_times(start, len(calls))
        states = [StopState.PREDICTED] * len(calls)
        if self.random.random() < 0.3:
            times = self.generate_times(start + self.choose_seconds(20), len(calls))
            states = self.random.choices(list(StopState), weights=[1, 6, 1, 1], k=len(calls))
            rows = [
                (*delays, state) for delays, state in zip(times - scheduled, states, strict=True)
            ]
            self.updates[len(self.trips), 0] = np.array(rows, STOP_UPDATE_TYPE)
        self.trips.append(
            {"feed": 0, "service": 0, "pattern": pattern, "start": start, "duration": 50}
            | {"first_stop_time": len(self.stop_times), "stop_count": len(calls)}
        )
        for call, (arrival, departure) in zip(calls, (scheduled - start).tolist(), strict=True):
            self.stop_times.append(call | {"arrival": arrival, "departure": departure})
        served = [index for index, state in enumerate(states) if state < StopState.CANCELLED]
        self.possible_rides |= {
            (calls[board]["stop"], calls[alight]["stop"], times[board, 1], times[alight, 0])
            for board, alight in combinations(served, 2)
            if calls[board]["can_board"] and calls[alight]["can_alight"]
        }


def search_exhaustively(case):
    """Return the Pareto-optimal arrival time by ride count, trying every ride after every ride."""
    arrivals = {}
    ready = {(stop, case.departure_time + seconds) for stop, seconds in case.access.items()}
    for ride_count in range(1, MAX_RIDES + 1):
        reached = {
            (target, arrival)
            for origin, target, departure, arrival in case.possible_rides
            if any(stop == origin and time <= departure for stop, time in ready)
        }
        finishes = [time + case.egress[stop] for stop, time in reached if stop in case.egress]
        if finishes and all(min(finishes) < arrival for arrival in arrivals.values()):
            arrivals[ride_count] = min(finishes)
        ready = {
            (target, time + case.transfers[stop, target])
            for (stop, time), target in product(reached, STOPS)
            if (stop, target) in case.transfers
        }
    return arrivals


def search_with_raptor(case):
    def build_records(rows):
        return pl.DataFrame(rows).to_numpy(structured=True)

    stops = [Stop(0, str(stop), "", 0, 0, None, "UTC") for stop in STOPS]
    transfers = [(*pair, seconds, 0, 0, 0) for pair, seconds in case.transfers.items()]
    timetable = Timetable(
        Catalog(feeds=[Feed("feed", "UTC", DAY, DAY)], stops=stops, lines=[], headsigns=[]),
        services=build_records([{"weekdays": 0, "first_day": 0, "last_day": 0}]),
        service_exceptions=build_records([{"service": 0, "day": 0, "is_added": True}]),
        trips=build_records(case.trips),
        stop_times=build_records(case.stop_times),
        transfers=np.array(transfers, TRANSFER_TYPE),
        points=np.empty((0, 2)),
    )
    access, egress = (
        StopWalks(np.fromiter(walks, np.int32), np.fromiter(walks.values(), np.int32))
        for walks in (case.access, case.egress)
    )
    search = RaptorSearch(build_schedule(timetable, 0, case.updates))
    return search.find_journeys(access, egress, case.departure_time)


def is_feasible(case, rides):
    return (
        rides[0].departure_time >= case.departure_time + case.access[rides[0].from_stop]
        and all(ride[-4:] in case.possible_rides for ride in rides)
        and all(
            second.departure_time - first.arrival_time
            >= case.transfers[first.to_stop, second.from_stop]
            for first, second in pairwise(rides)
        )
    )


@pytest.mark.parametrize("step_seconds", [1, 550])
def test_search_equals_exhaustive_search_on_random_timetables(step_seconds):
    seen_ride_counts = set()
    for seed in range(SEED_COUNT):
        case = RandomCase(seed, step_seconds)

        journeys = search_with_raptor(case)

        arrivals = {
            len(rides): rides[-1].arrival_time + case.egress[rides[-1].to_stop]
            for rides in journeys
        }
        assert arrivals == search_exhaustively(case), f"seed {seed}"
        assert all(is_feasible(case, rides) for rides in journeys), f"seed {seed}"
        seen_ride_counts |= arrivals.keys()
    assert seen_ride_counts >= {1, 2, 3, 4}
