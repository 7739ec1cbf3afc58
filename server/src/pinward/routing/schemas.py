"""Request and response bodies of POST /route."""

from datetime import UTC, datetime
from typing import Annotated, Literal

from pydantic import AwareDatetime, Field

from pinward.schemas import ApiModel, Point

type TravelMode = Literal["drive", "transit", "walk"]
type LegMode = Literal["walk", "subway", "tram", "bus", "train", "ferry", "other"]
type Maneuver = Literal[
    "depart",
    "straight",
    "slight_left",
    "left",
    "sharp_left",
    "slight_right",
    "right",
    "sharp_right",
    "u_turn_left",
    "u_turn_right",
    "keep_left",
    "keep_right",
    "ramp_left",
    "ramp_right",
    "merge",
    "roundabout",
    "roundabout_exit",
    "ferry",
    "stairs",
    "elevator",
    "arrive",
]

Polyline = Annotated[str, Field(description="Encoded polyline with a precision of 6 decimals.")]
DepartureTime = Annotated[
    AwareDatetime, Field(ge=datetime(2000, 1, 1, tzinfo=UTC), lt=datetime(2100, 1, 1, tzinfo=UTC))
]
HexColor = Annotated[str, Field(pattern=r"^#[0-9A-F]{6}$")]


class CurrentRoute(ApiModel):
    """The drive route that the client follows."""

    geometry: Polyline


class RouteRequest(ApiModel):
    origin: Point = Field(alias="from")
    destination: Point = Field(alias="to")
    mode: TravelMode
    depart_at: DepartureTime | None = Field(None, description="Transit only. Defaults to now.")
    current_route: CurrentRoute | None = Field(None, description="Drive only.")


class RouteStep(ApiModel):
    instruction: str
    maneuver: Maneuver
    distance_meters: int
    duration_seconds: int
    geometry_index: int = Field(description="Index of the geometry point where the step starts.")


class CongestedStretch(ApiModel):
    """A range of geometry points, both ends included, that is slower than free flow."""

    start_index: int
    end_index: int
    level: Literal["slow", "heavy"]


class RouteTraffic(ApiModel):
    delay_seconds: int = Field(description="etaSeconds minus the free-flow time, at least 0.")
    age_seconds: int
    stretches: list[CongestedStretch]


class IntermediateStop(ApiModel):
    id: str
    name: str
    point: Point
    arrive_at: AwareDatetime


class TransitLeg(ApiModel):
    """A ride or a walk. Times include realtime delays and carry the stop's UTC offset."""

    mode: LegMode
    line_name: str = Field(description="Empty for a walk.")
    headsign: str | None
    color: HexColor | None
    text_color: HexColor | None
    agency_name: str | None
    from_stop: str = Field(description="Empty when the leg starts at the request's origin.")
    from_stop_id: str | None
    to_stop: str = Field(description="Empty when the leg ends at the request's destination.")
    to_stop_id: str | None
    depart_at: AwareDatetime
    arrive_at: AwareDatetime
    time_zone: str
    delay_seconds: int | None = Field(description="Departure delay. Null without fresh realtime.")
    intermediate_stops: list[IntermediateStop]
    distance_meters: int
    geometry: Polyline


class RouteOption(ApiModel):
    eta_seconds: int = Field(description="From the requested departure, waiting included.")
    distance_meters: int
    geometry: Polyline
    steps: list[RouteStep] = Field(description="Empty for transit.")
    legs: list[TransitLeg] = Field(description="Empty for drive and walk.")
    via: str | None = Field(None, description="The street that distinguishes this option.")
    traffic: RouteTraffic | None = Field(None, description="Null without fresh traffic data.")


class CurrentRouteStatus(ApiModel):
    state: Literal["following", "closed", "off_route"]
    remaining: RouteOption | None = Field(description="Set only when state is 'following'.")


class RouteResponse(RouteOption):
    """The best option, with the others in `alternatives`."""

    alternatives: list[RouteOption]
    current_route: CurrentRouteStatus | None = None
