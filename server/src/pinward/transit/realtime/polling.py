"""Downloads the regions' trip updates and publishes them to the API processes of this host."""

import logging
from datetime import datetime
from typing import NamedTuple

import polars as pl
from pydantic import BaseModel

from pinward.feeds.download import download_feed
from pinward.feeds.endpoint import FeedEndpoint
from pinward.feeds.errors import FeedError
from pinward.feeds.source_store import FeedSourceStore
from pinward.regions.region import Region
from pinward.resources import Resources
from pinward.transit.realtime.matching import TripMatcher, parse_message
from pinward.transit.realtime.snapshot import RealtimeSnapshot, save_snapshot
from pinward.transit.store import get_transit_store
from pinward.transit.timetable import TRIP_IDS_FILE_NAME, Feed

logger = logging.getLogger(__name__)


class RealtimeSource(BaseModel):
    endpoint: FeedEndpoint
    feed_name: str | None = None
    """The GTFS feed that the ids refer to. A region with one feed needs none."""


class PollResult(NamedTuple):
    update_count: int
    snapshot: RealtimeSnapshot


def open_source_store(region: Region) -> FeedSourceStore[RealtimeSource]:
    return FeedSourceStore(region, "realtime", RealtimeSource)


def poll_all_sources(resources: Resources) -> None:
    """Poll every source. A failed one is logged, and its last snapshot goes stale."""
    for region in resources.regions.list_regions():
        sources = open_source_store(region)
        for name in sources.list_names():
            try:
                with sources.lock_source(name, is_blocking=False):
                    poll_source(region, name, sources.load_source(name), resources.clock())
            except BlockingIOError:
                logger.info("Realtime source %s/%s is still being polled", region.name, name)
            except FeedError as error:
                logger.warning("Realtime source %s/%s failed: %s", region.name, name, error)


def poll_source(
    region: Region, source_name: str, source: RealtimeSource, now: datetime
) -> PollResult:
    store = get_transit_store(region)
    if store is None:
        raise FeedError(f"region {region.name!r} has no timetable; import it with --gtfs")
    feed_index = _find_feed_index(store.timetable.catalog.feeds, source.feed_name)
    cache_directory = open_source_store(region).get_directory(source_name)
    message = parse_message(download_feed(source.endpoint, cache_directory))
    poll_time = int(now.timestamp())
    # The producer's timestamp exposes a feed that is still served but no longer updated.
    timestamp = min(message.header.timestamp or poll_time, poll_time)
    trip_ids = pl.read_parquet(store.directory / TRIP_IDS_FILE_NAME, glob=False)
    matcher = TripMatcher(store.timetable, trip_ids, feed_index, timestamp)
    snapshot = RealtimeSnapshot(timestamp, matcher.match_updates(message))
    save_snapshot(snapshot, store.get_snapshot_path(source_name))
    return PollResult(sum(entity.HasField("trip_update") for entity in message.entity), snapshot)


def _find_feed_index(feeds: list[Feed], feed_name: str | None) -> int:
    names = [feed.name for feed in feeds]
    if feed_name in names:
        return names.index(feed_name)
    if feed_name is None and len(names) == 1:
        return 0
    raise FeedError(f"the source must be added with --feed, one of: {', '.join(names)}")
