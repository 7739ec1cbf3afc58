"""The traffic sources that an operator configures for a region."""

from typing import Literal

from pydantic import BaseModel, Field

from pinward.feeds.endpoint import FeedEndpoint
from pinward.feeds.source_store import FeedSourceStore
from pinward.regions.region import Region

MIN_INTERVAL_SECONDS = 15
DEFAULT_INTERVAL_SECONDS = 60
DEFAULT_MAX_AGE_SECONDS = 600
DEFAULT_MAX_MEGABYTES = 64

SpeedUnit = Literal["kph", "mph", "mps"]


class GeoJsonFormat(BaseModel):
    """Where a GeoJSON feed keeps each line's speed and measurement time."""

    name: Literal["geojson"] = "geojson"
    speed_field: str
    speed_unit: SpeedUnit
    time_field: str | None = None
    is_bidirectional: bool = False


class WzdxFormat(BaseModel):
    name: Literal["wzdx"] = "wzdx"


class DatexFormat(BaseModel):
    name: Literal["datex2"] = "datex2"
    site_table: FeedEndpoint


class TrafficSource(BaseModel):
    endpoint: FeedEndpoint
    format: GeoJsonFormat | WzdxFormat | DatexFormat = Field(discriminator="name")
    interval_seconds: int = DEFAULT_INTERVAL_SECONDS
    max_age_seconds: int = DEFAULT_MAX_AGE_SECONDS
    max_megabytes: int = DEFAULT_MAX_MEGABYTES


def open_source_store(region: Region) -> FeedSourceStore[TrafficSource]:
    return FeedSourceStore(region, "traffic", TrafficSource)
