"""Response body of GET /health."""

from typing import Literal

from pydantic import AwareDatetime, Field

from pinward.regions.region import Bounds
from pinward.schemas import ApiModel
from pinward.traffic.schemas import TrafficSourceHealth
from pinward.transit.health import TransitHealth

type ServiceState = Literal["up", "down"]


class RegionHealth(ApiModel):
    name: str
    bounds: Bounds
    time_zone: str
    imported_at: AwareDatetime
    map_data_age_days: int | None = Field(
        description="Days since the extract's latest street edit. Null without timestamps."
    )
    transit: TransitHealth | None
    traffic_sources: list[TrafficSourceHealth]


class Health(ApiModel):
    status: Literal["ok", "degraded"]
    database: ServiceState
    redis: ServiceState
    regions: list[RegionHealth]
