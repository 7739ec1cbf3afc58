"""Request and response bodies of the sync API."""

from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, PlainValidator, ValidationError

from pinward.errors import describe_validation_error
from pinward.schemas import ApiModel, TrimmedText
from pinward.sync.records import Pin, PinRecord, PinTombstone, QuickNavRecord, Timestamp

MAX_LIVE_PIN_COUNT = 10_000


class RejectedPin(ApiModel):
    """A pushed pin that was not stored. The other pins of its request were."""

    id: TrimmedText = Field(max_length=100)
    code: Literal["invalid_request", "pin_limit_exceeded"]
    message: str


def parse_pushed_pin(value: object) -> PinRecord | RejectedPin:
    """Return a RejectedPin for an invalid pin, so that it does not fail the whole request."""
    if not isinstance(value, dict) or "id" not in value:
        raise ValueError("a pin must be an object with an id")
    try:
        return (PinTombstone if value.get("deleted") else Pin).model_validate(value)
    except ValidationError as error:
        message = describe_validation_error(error)
        return RejectedPin(id=value["id"], code="invalid_request", message=message)


PushedPin = Annotated[
    PinRecord | RejectedPin, PlainValidator(parse_pushed_pin, json_schema_input_type=PinRecord)
]


class SyncRequest(ApiModel):
    pins: list[PushedPin] = Field(max_length=MAX_LIVE_PIN_COUNT)
    quick_nav: list[QuickNavRecord] = Field(default=[], max_length=2)
    collection_etag: str | None = Field(default=None, max_length=100)


class SyncResponse(ApiModel):
    pins: list[PinRecord]
    quick_nav: list[QuickNavRecord]
    rejected_pins: list[RejectedPin]
    collection_etag: str
    is_full_snapshot: bool = Field(description="False when only the pushed records are returned.")


class RegistrationRequest(ApiModel):
    install_id: UUID = Field(description="Used for the rate limit only, and never stored.")
    name: TrimmedText = Field(default="Phone", min_length=1, max_length=100)
    is_tablet: bool = Field(default=False, strict=True)


class RegistrationResponse(ApiModel):
    token: str


class LinkedDevice(ApiModel):
    id: UUID
    name: str
    is_tablet: bool
    is_current: bool
    last_synced_at: Timestamp | None


class DeviceListResponse(ApiModel):
    devices: list[LinkedDevice]
    recovery_code_created_at: Timestamp | None


class PairingCodeResponse(ApiModel):
    code: str
    expires_in_seconds: int


class RecoveryCodeResponse(ApiModel):
    code: str


class JoinRequest(ApiModel):
    code: str = Field(
        max_length=100,
        description="A pairing code or a recovery code. Case, spaces and hyphens are ignored.",
    )


class JoinResponse(ApiModel):
    token: str
    is_old_collection_erased: bool
    is_old_recovery_code_erased: bool


class SocketAuthentication(ApiModel):
    """The first WebSocket message. A token in the URL would reach proxy logs."""

    token: str
