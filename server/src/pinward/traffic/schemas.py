"""The state of a traffic source, as reported by GET /health."""

from pydantic import AwareDatetime, Field

from pinward.schemas import ApiModel
from pinward.traffic.records import SkipReason


class TrafficSourceHealth(ApiModel):
    name: str
    is_live: bool = Field(description="Whether the source's last data is still fresh.")
    polled_at: AwareDatetime | None
    data_age_seconds: int | None = Field(description="Age of the newest located record.")
    located_count: int
    skipped_counts: dict[SkipReason, int]
    error: str | None = Field(description="Why the last poll failed.")
