"""The state of a region's timetable and realtime data, for GET /health."""

from datetime import date, datetime

from pydantic import Field

from pinward.regions.region import Region
from pinward.schemas import ApiModel
from pinward.transit.store import get_transit_store


class TimetableFeedHealth(ApiModel):
    name: str
    first_service_date: date
    last_service_date: date
    is_expired: bool


class TransitHealth(ApiModel):
    feeds: list[TimetableFeedHealth]
    realtime_age_seconds: int | None = Field(
        description="Age of the oldest source's trip updates. Null before the first poll."
    )


def describe_transit_health(region: Region, now: datetime) -> TransitHealth | None:
    """Return None if the region has no timetable."""
    store = get_transit_store(region)
    if store is None:
        return None
    time = int(now.timestamp())
    feeds = [
        TimetableFeedHealth(
            name=feed.name,
            first_service_date=feed.first_date,
            last_service_date=feed.last_date,
            is_expired=feed.is_expired(time),
        )
        for feed in store.timetable.catalog.feeds
    ]
    ages = (time - snapshot.timestamp for snapshot in store.get_snapshots())
    return TransitHealth(feeds=feeds, realtime_age_seconds=max(ages, default=None))
