"""Reader for Work Zone Data Exchange (WZDx) feeds, versions 3 and 4."""

from datetime import UTC

from pydantic import AliasChoices, AliasPath, BaseModel, ConfigDict, Field, ValidationError

from pinward.feeds.errors import FeedError
from pinward.traffic.readers.features import Feature, parse_features, parse_lines
from pinward.traffic.readers.timestamps import parse_timestamp
from pinward.traffic.records import (
    CLOSED_SPEED_KPH,
    MAX_SPEED_KPH,
    FeedReading,
    SkipReason,
    TrafficRecord,
    collect_reading,
)

ENDED_STATUSES = {"cancelled", "completed"}
NON_TRAVEL_LANE_TYPES = {
    "bike-lane",
    "center-left-turn-lane",
    "median",
    "parking",
    "shoulder",
    "sidewalk",
    "two-way-center-turn-lane",
}


class WzdxModel(BaseModel):
    model_config = ConfigDict(str_to_lower=True, str_strip_whitespace=True)


class Lane(WzdxModel):
    type: str | None = None
    status: str | None = None


class Restriction(WzdxModel):
    type: str


class RoadEvent(WzdxModel):
    """Version 4 moved some properties into `core_details` and made restrictions objects."""

    event_type: str = Field(
        "work-zone",
        validation_alias=AliasChoices(AliasPath("core_details", "event_type"), "event_type"),
    )
    direction: str = Field(
        validation_alias=AliasChoices(AliasPath("core_details", "direction"), "direction")
    )
    event_status: str | None = None
    vehicle_impact: str | None = None
    lanes: list[Lane] | None = None
    restrictions: list[Restriction | str] | None = None
    reduced_speed_limit_kph: float | None = None

    @property
    def is_closed_to_through_traffic(self) -> bool:
        restrictions = [r if isinstance(r, str) else r.type for r in self.restrictions or []]
        if "local-access-only" in restrictions:
            return True
        if self.vehicle_impact not in {None, "unknown"}:
            return self.vehicle_impact == "all-lanes-closed"
        travel_lanes = [lane for lane in self.lanes or [] if lane.type not in NON_TRAVEL_LANE_TYPES]
        return {lane.status for lane in travel_lanes} == {"closed"}


def read_wzdx_events(content: bytes) -> FeedReading:
    features = parse_features(content)
    if features and not any("start_date" in feature.properties for feature in features):
        raise FeedError("the feed is not a WZDx work zone feed: no feature has a 'start_date'")
    return collect_reading(_read_feature(feature) for feature in features)


def _read_feature(feature: Feature) -> TrafficRecord | SkipReason:
    try:
        event = RoadEvent.model_validate(feature.properties)
    except ValidationError:
        return SkipReason.INVALID_RECORD
    speed_kph = _get_speed_kph(event)
    if speed_kph is None:
        return SkipReason.NO_RESTRICTION
    try:
        starts_at = parse_timestamp(feature.properties.get("start_date"), UTC)
        ends_at = parse_timestamp(feature.properties.get("end_date"), UTC)
    except ValueError:
        return SkipReason.INVALID_TIME
    # The order of the coordinates is the direction of travel. `direction` is only the name on
    # the road's signs, which can differ from its heading.
    locations = parse_lines(feature.geometry, is_bidirectional=event.direction == "unknown")
    if isinstance(locations, SkipReason):
        return locations
    return TrafficRecord(locations, speed_kph, starts_at=starts_at, ends_at=ends_at)


def _get_speed_kph(event: RoadEvent) -> float | None:
    """Return the speed that the event imposes, or None when the feed states none."""
    if event.event_type == "detour" or event.event_status in ENDED_STATUSES:
        return None
    if event.is_closed_to_through_traffic:
        return CLOSED_SPEED_KPH
    limit_kph = event.reduced_speed_limit_kph
    return limit_kph if limit_kph is not None and 0 < limit_kph <= MAX_SPEED_KPH else None
