"""Response body of GET /stops/{stop_id}/departures."""

from pydantic import AwareDatetime, Field

from pinward.routing.schemas import HexColor, LegMode
from pinward.schemas import ApiModel


class Departure(ApiModel):
    """Times carry the stop's UTC offset."""

    mode: LegMode
    line_name: str
    headsign: str
    color: HexColor | None
    text_color: HexColor | None
    scheduled_at: AwareDatetime
    expected_at: AwareDatetime | None = Field(description="Null without fresh realtime data.")
    is_cancelled: bool


class StopDepartures(ApiModel):
    stop_name: str
    time_zone: str
    departures: list[Departure]
