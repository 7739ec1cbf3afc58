"""Download and reading of one traffic source, whatever its format."""

import hashlib
from datetime import tzinfo
from pathlib import Path

from pydantic import TypeAdapter

from pinward.feeds.download import download_feed
from pinward.feeds.endpoint import FeedEndpoint
from pinward.feeds.errors import FeedError
from pinward.files import write_file_atomically
from pinward.traffic.readers.datex_sites import SiteTable, read_datex_sites
from pinward.traffic.readers.datex_speeds import read_datex_speeds
from pinward.traffic.readers.geojson import read_geojson_speeds
from pinward.traffic.readers.wzdx import read_wzdx_events
from pinward.traffic.records import FeedReading
from pinward.traffic.sources import DatexFormat, GeoJsonFormat, TrafficSource, WzdxFormat

# A national site table is hundreds of megabytes of XML and seldom changes.
SITE_TABLE_MAX_AGE_SECONDS = 3600
SITE_TABLE_TIMEOUT_SECONDS = 120
STORED_SITES_ADAPTER = TypeAdapter(tuple[float, SiteTable])
STORED_DIGEST_ADAPTER = TypeAdapter(tuple[float, str])


def fetch_reading(
    source: TrafficSource, cache_directory: Path, time_zone: tzinfo, now: float
) -> tuple[FeedReading, float]:
    """Return the source's records and the time of the feed's last update."""
    max_bytes = source.max_megabytes * 1024 * 1024
    content = download_feed(source.endpoint, cache_directory, max_bytes=max_bytes)
    match source.format:
        case WzdxFormat():
            # Road works stay the same for days, so each successful poll confirms them.
            return read_wzdx_events(content), now
        case GeoJsonFormat():
            reading = read_geojson_speeds(content, source.format, time_zone)
        case DatexFormat():
            sites = _fetch_sites(source.format.site_table, cache_directory, max_bytes, now)
            reading = read_datex_speeds(content, sites, time_zone)
    return reading, _track_change_time(content, cache_directory / "digest.json", now)


def _track_change_time(content: bytes, path: Path, now: float) -> float:
    """Return when `content` was first seen, whether or not its server supports validators."""
    digest = hashlib.sha256(content).hexdigest()
    if path.exists():
        changed_at, stored_digest = STORED_DIGEST_ADAPTER.validate_json(path.read_bytes())
        if stored_digest == digest:
            return changed_at
    write_file_atomically(path, STORED_DIGEST_ADAPTER.dump_json((now, digest)))
    return now


def _fetch_sites(
    endpoint: FeedEndpoint, cache_directory: Path, max_bytes: int, now: float
) -> SiteTable:
    path = cache_directory / "sites.json"
    if path.exists():
        fetched_at, sites = STORED_SITES_ADAPTER.validate_json(path.read_bytes())
        if now - fetched_at < SITE_TABLE_MAX_AGE_SECONDS:
            return sites
    try:
        content = download_feed(
            endpoint,
            cache_directory,
            max_bytes=max_bytes,
            timeout_seconds=SITE_TABLE_TIMEOUT_SECONDS,
        )
        sites = read_datex_sites(content)
    except FeedError as error:
        raise FeedError(f"site table: {error}") from error
    write_file_atomically(path, STORED_SITES_ADAPTER.dump_json((now, sites)))
    return sites
