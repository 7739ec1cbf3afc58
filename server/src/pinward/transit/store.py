"""Each process's cache of the regions' timetables, realtime snapshots and schedules."""

import logging
import threading
from collections.abc import Iterable
from contextlib import suppress
from datetime import datetime
from functools import lru_cache, partial
from pathlib import Path
from weakref import WeakKeyDictionary

from pinward.regions.region import Region
from pinward.transit.realtime.snapshot import SNAPSHOT_FILE_PATTERN, RealtimeSnapshot, load_snapshot
from pinward.transit.schedule import Schedule, build_schedule
from pinward.transit.search.engine import RaptorSearch, warm_up_search
from pinward.transit.search.interface import JourneySearch
from pinward.transit.service_days import DAY_SECONDS
from pinward.transit.timetable import TIMETABLE_DIRECTORY_NAME, Timetable, load_timetable
from pinward.transit.walking.network import WalkNetwork, open_walk_network

logger = logging.getLogger(__name__)

SCHEDULE_CACHE_SIZE = 4


class TransitStore:
    def __init__(self, region: Region) -> None:
        self.directory = region.directory / TIMETABLE_DIRECTORY_NAME
        self.timetable = load_timetable(self.directory)
        self._walk_network: WalkNetwork | None = None
        self._lock = threading.Lock()
        self._snapshots: dict[tuple[Path, int, int], RealtimeSnapshot] = {}
        self._prepare_search = lru_cache(SCHEDULE_CACHE_SIZE)(
            partial(_prepare_search, self.timetable)
        )

    def load_walk_network(self, region: Region) -> WalkNetwork:
        if self._walk_network is None:
            self._walk_network = open_walk_network(region, self.timetable.catalog.stop_points)
        return self._walk_network

    def get_snapshot_path(self, source_name: str) -> Path:
        return self.directory / SNAPSHOT_FILE_PATTERN.format(source_name=source_name)

    def get_snapshots(self) -> list[RealtimeSnapshot]:
        """Return the latest snapshot of each source, reading only files that have changed."""
        snapshots = {}
        for path in sorted(self.directory.glob(SNAPSHOT_FILE_PATTERN.format(source_name="*"))):
            # An operator can remove a source at any moment.
            with suppress(FileNotFoundError):
                status = path.stat()
                version = (path, status.st_ino, status.st_mtime_ns)
                snapshots[version] = self._snapshots.get(version) or load_snapshot(path)
        self._snapshots = snapshots
        return list(snapshots.values())

    def get_schedule(self, time: int, now: datetime) -> tuple[Schedule, JourneySearch]:
        """Return the schedule that covers Unix `time`, with the updates that are fresh `now`."""
        # The lock makes concurrent requests share one rebuild.
        with self._lock:
            snapshots = self.get_snapshots()
            fresh = tuple(snapshot for snapshot in snapshots if snapshot.is_fresh(now.timestamp()))
            return self._prepare_search(time // DAY_SECONDS, fresh)


def _prepare_search(
    timetable: Timetable, utc_day: int, snapshots: tuple[RealtimeSnapshot, ...]
) -> tuple[Schedule, JourneySearch]:
    updates = {key: stops for snapshot in snapshots for key, stops in snapshot.updates.items()}
    schedule = build_schedule(timetable, utc_day, updates)
    return schedule, RaptorSearch(schedule)


_stores: WeakKeyDictionary[Region, TransitStore | None] = WeakKeyDictionary()


def get_transit_store(region: Region) -> TransitStore | None:
    """Return None if the region was imported without a GTFS feed."""
    if region not in _stores:
        has_timetable = (region.directory / TIMETABLE_DIRECTORY_NAME).exists()
        _stores.setdefault(region, TransitStore(region) if has_timetable else None)
    return _stores[region]


def warm_up_transit(regions: Iterable[Region]) -> None:
    """Compile the searches and open the regions' files, so that no request waits for that."""
    warm_up_search()
    for region in regions:
        try:
            if store := get_transit_store(region):
                store.load_walk_network(region)
        except Exception:
            # One damaged region must not keep the API from starting.
            logger.exception("Cannot open the transit files of region %s", region.name)
