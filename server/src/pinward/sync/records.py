"""The records that devices sync."""

from datetime import UTC, datetime
from typing import Annotated, Literal

from pydantic import AfterValidator, AwareDatetime, Field, PlainSerializer, StringConstraints

from pinward.routing.schemas import TravelMode
from pinward.schemas import ApiModel, Latitude, Longitude, TrimmedText

# One day inside the range of datetime, so that no time zone conversion overflows.
MIN_TIMESTAMP = datetime(1, 1, 2, tzinfo=UTC)
MAX_TIMESTAMP = datetime(9999, 12, 31, tzinfo=UTC)
UUID_PATTERN = r"^[0-9a-fA-F]{8}(-[0-9a-fA-F]{4}){3}-[0-9a-fA-F]{12}$"


def truncate_to_milliseconds(value: datetime) -> datetime:
    """Match the precision of JavaScript's Date, so that app and server order instants alike."""
    return value.replace(microsecond=value.microsecond // 1000 * 1000)


def format_timestamp(value: datetime) -> str:
    """Return the format of JavaScript's Date.toISOString()."""
    return value.astimezone(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")


Timestamp = Annotated[
    AwareDatetime,
    Field(ge=MIN_TIMESTAMP, le=MAX_TIMESTAMP),
    AfterValidator(truncate_to_milliseconds),
    PlainSerializer(format_timestamp, when_used="json"),
]
# Text, not uuid.UUID: a device must get back the same spelling of an id that it sent.
PinId = Annotated[str, StringConstraints(pattern=UUID_PATTERN)]
type PinType = Literal["hotel", "car", "restaurant", "office", "other"]
type QuickNavSlot = Literal["home", "work"]


class Pin(ApiModel):
    id: PinId
    name: TrimmedText = Field(min_length=1, max_length=60)
    type: PinType
    lat: Latitude
    lon: Longitude
    address: Annotated[TrimmedText, Field(max_length=300)] | None
    note: TrimmedText = Field(max_length=280)
    created_at: Timestamp
    updated_at: Timestamp
    last_used_at: Timestamp | None
    deleted: Literal[False]


class PinTombstone(ApiModel):
    id: PinId
    updated_at: Timestamp
    deleted: Literal[True]


class QuickNavSetting(ApiModel):
    slot: QuickNavSlot
    pin_id: PinId | None
    lat: Latitude
    lon: Longitude
    default_mode: TravelMode
    updated_at: Timestamp
    deleted: Literal[False]


class QuickNavTombstone(ApiModel):
    slot: QuickNavSlot
    updated_at: Timestamp
    deleted: Literal[True]


type PinRecord = Pin | PinTombstone
type QuickNavRecord = QuickNavSetting | QuickNavTombstone
