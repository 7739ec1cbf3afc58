"""The outcome of each source's last poll."""

from datetime import datetime
from pathlib import Path

from pydantic import BaseModel

from pinward.files import write_file_atomically
from pinward.regions.region import Region
from pinward.traffic.records import SkipReason
from pinward.traffic.schemas import TrafficSourceHealth
from pinward.traffic.sources import open_source_store
from pinward.traffic.state import TrafficState


class SourceStatus(BaseModel):
    """After a failed poll, the fields below `error` still describe the last successful one."""

    polled_at: datetime | None = None
    error: str | None = None
    measured_at: float | None = None
    fresh_until: float = 0
    located_count: int = 0
    skipped_counts: dict[SkipReason, int] = {}


def load_status(region: Region, source_name: str) -> SourceStatus:
    try:
        return SourceStatus.model_validate_json(_get_status_path(region, source_name).read_bytes())
    except FileNotFoundError:
        return SourceStatus()


def save_status(region: Region, source_name: str, status: SourceStatus) -> None:
    write_file_atomically(_get_status_path(region, source_name), status.model_dump_json().encode())


def describe_traffic_sources(region: Region, now: datetime) -> list[TrafficSourceHealth]:
    return [_describe_source(region, name, now) for name in open_source_store(region).list_names()]


def _describe_source(region: Region, name: str, now: datetime) -> TrafficSourceHealth:
    status = load_status(region, name)
    measured_at = status.measured_at
    return TrafficSourceHealth(
        name=name,
        is_live=now.timestamp() < status.fresh_until,
        polled_at=status.polled_at,
        data_age_seconds=None if measured_at is None else round(now.timestamp() - measured_at),
        located_count=status.located_count,
        skipped_counts=status.skipped_counts,
        error=status.error,
    )


def _get_status_path(region: Region, source_name: str) -> Path:
    return TrafficState(region).get_source_directory(source_name) / "status.json"
