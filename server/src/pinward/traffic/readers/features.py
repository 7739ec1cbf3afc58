"""The GeoJSON structure (RFC 7946) that speed feeds and WZDx feeds share."""

import json
from dataclasses import dataclass
from typing import Annotated, Literal

from pydantic import BaseModel, Field, TypeAdapter, ValidationError

from pinward.feeds.errors import FeedError
from pinward.traffic.records import RoadLocation, SkipReason

LineCoordinates = Annotated[list[Annotated[list[float], Field(min_length=2)]], Field(min_length=2)]


class SingleLine(BaseModel):
    """WZDx uses a MultiPoint for a line of which only the ends are known."""

    type: Literal["LineString", "MultiPoint"]
    coordinates: LineCoordinates


class MultiLine(BaseModel):
    type: Literal["MultiLineString"]
    coordinates: list[LineCoordinates] = Field(min_length=1)


GEOMETRY_ADAPTER = TypeAdapter[SingleLine | MultiLine](
    Annotated[SingleLine | MultiLine, Field(discriminator="type")]
)


@dataclass(frozen=True, slots=True)
class Feature:
    properties: dict[str, object]
    geometry: object


def parse_features(content: bytes) -> list[Feature]:
    """Return the features of a FeatureCollection. A malformed one has no properties."""
    try:
        document = json.loads(content)
    except (ValueError, RecursionError) as error:
        raise FeedError(f"the feed is not valid JSON: {error}") from error
    if not isinstance(document, dict) or not isinstance(document.get("features"), list):
        raise FeedError("the feed must be a GeoJSON FeatureCollection with a 'features' array")
    return [_parse_feature(feature) for feature in document["features"]]


def parse_lines(
    geometry: object, *, is_bidirectional: bool
) -> tuple[RoadLocation, ...] | SkipReason:
    """Return one location for each line of `geometry` and each affected direction."""
    try:
        parsed = GEOMETRY_ADAPTER.validate_python(geometry)
    except ValidationError:
        return SkipReason.NO_COORDINATES
    lines = parsed.coordinates if parsed.type == "MultiLineString" else [parsed.coordinates]
    locations = [RoadLocation(tuple([(point[1], point[0]) for point in line])) for line in lines]
    if not all(location.is_wgs84 for location in locations):
        return SkipReason.NOT_WGS84
    if is_bidirectional:
        locations += [location.reverse_direction() for location in locations]
    return tuple(locations)


def _parse_feature(feature: object) -> Feature:
    if isinstance(feature, dict) and isinstance(feature.get("properties"), dict):
        return Feature(feature["properties"], feature.get("geometry"))
    return Feature({}, None)
