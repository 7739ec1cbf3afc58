"""What the planner needs from a stop-to-stop search engine."""

from typing import NamedTuple, Protocol

import numpy as np
from numpy.typing import NDArray


class StopWalks(NamedTuple):
    """The stops that can be walked to from the origin, or from which to walk to the destination."""

    stops: NDArray[np.int32]
    seconds: NDArray[np.int32]


class Ride(NamedTuple):
    """A part of `Schedule.routes[route].runs[run]`. Positions count the route's stops."""

    route: int
    run: int
    board_position: int
    alight_position: int
    from_stop: int
    to_stop: int
    departure_time: int
    arrival_time: int


type Journey = list[Ride]


class JourneySearch(Protocol):
    def find_journeys(
        self, access: StopWalks, egress: StopWalks, departure_time: int
    ) -> list[Journey]:
        """Return the earliest arrival for each ride count that improves on fewer rides.

        The first journey arrives earliest and the last has the fewest rides. Times are Unix times.
        """
