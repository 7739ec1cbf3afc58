"""Trip updates that are matched to a timetable, in the file that API processes read."""

import io
from collections.abc import Mapping
from dataclasses import dataclass
from enum import IntEnum
from itertools import pairwise
from pathlib import Path

import numpy as np

from pinward.files import write_file_atomically
from pinward.transit.arrays import Records

SNAPSHOT_FILE_PATTERN = "realtime-v1-{source_name}.npz"
MAX_AGE_SECONDS = 300
MAX_DELAY_SECONDS = 6 * 3600
"""A prediction further than this from the schedule is a producer's error and is ignored."""
STOP_UPDATE_TYPE = np.dtype([("arrival_delay", "i4"), ("departure_delay", "i4"), ("state", "i1")])

type RunKey = tuple[int, int]
"""A trip index and a service day."""
type RunUpdates = Mapping[RunKey, Records]
"""One STOP_UPDATE_TYPE record for each stop of a run."""


class StopState(IntEnum):
    """The vehicle does not serve a stop whose state is CANCELLED or above."""

    NO_DATA = 0
    PREDICTED = 1
    CANCELLED = 2
    HIDDEN = 3


@dataclass(frozen=True, eq=False)
class RealtimeSnapshot:
    timestamp: int
    updates: RunUpdates

    def is_fresh(self, now: float) -> bool:
        return now - self.timestamp <= MAX_AGE_SECONDS


def save_snapshot(snapshot: RealtimeSnapshot, path: Path) -> None:
    content = io.BytesIO()
    np.savez(
        content,
        timestamp=snapshot.timestamp,
        keys=np.array(list(snapshot.updates)),
        offsets=np.cumsum([0, *map(len, snapshot.updates.values())]),
        stops=np.concatenate([np.empty(0, STOP_UPDATE_TYPE), *snapshot.updates.values()]),
    )
    write_file_atomically(path, content.getvalue())


def load_snapshot(path: Path) -> RealtimeSnapshot:
    with np.load(path) as arrays:
        stops = arrays["stops"]
        runs = zip(arrays["keys"].tolist(), pairwise(arrays["offsets"]), strict=True)
        updates = {(trip, day): stops[start:end] for (trip, day), (start, end) in runs}
        return RealtimeSnapshot(int(arrays["timestamp"]), updates)
