"""Polling, addition and removal of a region's traffic sources."""

import logging
import shutil
from datetime import datetime

from pinward.feeds.errors import FeedError
from pinward.regions.region import Region
from pinward.traffic.fetching import fetch_reading
from pinward.traffic.freshness import limit_lifetime
from pinward.traffic.observations import locate_records
from pinward.traffic.records import collect_reading
from pinward.traffic.sources import TrafficSource, open_source_store
from pinward.traffic.state import TrafficState
from pinward.traffic.status import SourceStatus, load_status, save_status

# Without it, a task that starts a moment early would postpone the poll by a whole period.
SCHEDULE_TOLERANCE_SECONDS = 2

logger = logging.getLogger(__name__)


def refresh_source(region: Region, name: str, now: datetime, *, is_forced: bool = False) -> None:
    """Poll the source if it is due. After a failure its earlier data stays until it expires."""
    store = open_source_store(region)
    status = load_status(region, name)
    try:
        with store.lock_source(name, is_blocking=is_forced):
            source = store.load_source(name)
            if is_forced or _is_due(status, source, now):
                _poll_source(region, name, source, now)
    except BlockingIOError:
        logger.info("Traffic source %s/%s is still being polled", region.name, name)
    except FeedError as error:
        logger.warning("Traffic source %s/%s failed: %s", region.name, name, error)
        save_status(region, name, status.model_copy(update={"polled_at": now, "error": str(error)}))


def add_source(region: Region, name: str, source: TrafficSource, now: datetime) -> None:
    """Add a source and apply its data, or raise FeedError and add nothing."""
    store = open_source_store(region)
    store.check_unused_name(name)
    try:
        with store.lock_source(name):
            store.save_source(name, source)
            _poll_source(region, name, source, now)
    except FeedError:
        remove_source(region, name, now)
        raise


def remove_source(region: Region, name: str, now: datetime) -> None:
    """Remove the source and its effect on routes."""
    store = open_source_store(region)
    state = TrafficState(region)
    with store.lock_source(name):
        store.remove_source(name)
        state.apply_observations(now.timestamp())
        if state.get_source_directory(name).exists():
            shutil.rmtree(state.get_source_directory(name))


def _is_due(status: SourceStatus, source: TrafficSource, now: datetime) -> bool:
    if status.polled_at is None:
        return True
    elapsed_seconds = (now - status.polled_at).total_seconds()
    return elapsed_seconds >= source.interval_seconds - SCHEDULE_TOLERANCE_SECONDS


def _poll_source(region: Region, name: str, source: TrafficSource, polled_at: datetime) -> None:
    now = polled_at.timestamp()
    state = TrafficState(region)
    directory = state.get_source_directory(name)
    reading, updated_at = fetch_reading(source, directory, region.time_zone, now)
    fresh = collect_reading(
        limit_lifetime(record, updated_at, source.max_age_seconds, now)
        for record in reading.records
    )
    located = locate_records(region, fresh.records, directory / "matches.json")
    state.save_observations(name, located.observations)
    state.apply_observations(now)
    status = SourceStatus(
        polled_at=polled_at,
        located_count=located.located_count,
        skipped_counts=reading.skipped_counts + fresh.skipped_counts + located.skipped_counts,
    )
    if located.located_count:
        status.measured_at = float(located.observations["measured_at"].max())
        status.fresh_until = status.measured_at + source.max_age_seconds
    save_status(region, name, status)
