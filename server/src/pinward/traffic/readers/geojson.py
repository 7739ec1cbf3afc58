"""Reader for GeoJSON lines that carry a measured speed."""

from datetime import tzinfo

from pinward.feeds.errors import FeedError
from pinward.traffic.readers.features import Feature, parse_features, parse_lines
from pinward.traffic.readers.timestamps import parse_timestamp
from pinward.traffic.records import (
    MAX_SPEED_KPH,
    FeedReading,
    SkipReason,
    TrafficRecord,
    collect_reading,
)
from pinward.traffic.sources import GeoJsonFormat, SpeedUnit

KPH_PER_UNIT: dict[SpeedUnit, float] = {"kph": 1, "mph": 1.609344, "mps": 3.6}


def read_geojson_speeds(content: bytes, mapping: GeoJsonFormat, time_zone: tzinfo) -> FeedReading:
    features = parse_features(content)
    _require_property(features, mapping.speed_field)
    if mapping.time_field is not None:
        _require_property(features, mapping.time_field)
    return collect_reading(_read_feature(feature, mapping, time_zone) for feature in features)


def _require_property(features: list[Feature], name: str) -> None:
    if features and not any(name in feature.properties for feature in features):
        found_names = ", ".join(sorted(features[0].properties)) or "none"
        raise FeedError(f"no feature has the property {name!r}; the first has: {found_names:.300}")


def _read_feature(
    feature: Feature, mapping: GeoJsonFormat, time_zone: tzinfo
) -> TrafficRecord | SkipReason:
    locations = parse_lines(feature.geometry, is_bidirectional=mapping.is_bidirectional)
    if isinstance(locations, SkipReason):
        return locations
    speed_kph = _parse_speed_kph(feature.properties.get(mapping.speed_field), mapping.speed_unit)
    if speed_kph is None:
        return SkipReason.NO_SPEED
    if mapping.time_field is None:
        return TrafficRecord(locations, speed_kph)
    try:
        measured_at = parse_timestamp(feature.properties.get(mapping.time_field), time_zone)
    except ValueError:
        return SkipReason.INVALID_TIME
    return TrafficRecord(locations, speed_kph, measured_at)


def _parse_speed_kph(value: object, unit: SpeedUnit) -> float | None:
    try:
        # A speed is below 1,000, so a comma can only be a decimal separator.
        speed_kph = float(str(value).replace(",", ".")) * KPH_PER_UNIT[unit]
    except ValueError:
        return None
    # Feeds report a sensor without data as 0 or -1, which must not close the road.
    return speed_kph if 0 < speed_kph <= MAX_SPEED_KPH else None
