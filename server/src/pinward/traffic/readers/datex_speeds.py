"""Reader for the speeds in a DATEX II MeasuredDataPublication, versions 2 and 3."""

from collections import defaultdict
from dataclasses import dataclass
from datetime import tzinfo
from statistics import fmean

from lxml import etree

from pinward.traffic.readers.datex_sites import SiteTable
from pinward.traffic.readers.datex_xml import find_descendants, find_text, iterate_records
from pinward.traffic.readers.timestamps import parse_timestamp
from pinward.traffic.records import (
    MAX_SPEED_KPH,
    MIN_OPEN_SPEED_KPH,
    FeedReading,
    RoadLocation,
    SkipReason,
    TrafficRecord,
    collect_reading,
)


@dataclass(frozen=True, slots=True)
class SpeedSample:
    """The average speed of one lane or vehicle class."""

    measurement_index: str
    speed_kph: float
    vehicle_count: int
    time_text: str


def read_datex_speeds(content: bytes, sites: SiteTable, time_zone: tzinfo) -> FeedReading:
    return collect_reading(
        result
        for element in iterate_records(content, "MeasuredDataPublication", "siteMeasurements")
        for result in _read_site_measurements(element, sites, time_zone)
    )


def _read_site_measurements(
    element: etree.Element, sites: SiteTable, time_zone: tzinfo
) -> list[TrafficRecord | SkipReason]:
    """Return one result for each direction that the site measures."""
    reference = element.find("{*}measurementSiteReference")
    if reference is None:
        return [SkipReason.INVALID_RECORD]
    site = sites.get(reference.get("id", ""), SkipReason.UNKNOWN_SITE)
    if isinstance(site, SkipReason):
        return [site]
    default_time = _find_time(element, "measurementTimeDefault")
    samples_by_location = defaultdict(list)
    for speed_element in find_descendants(element, "averageVehicleSpeed"):
        if sample := _read_sample(speed_element, default_time):
            samples_by_location[site.get_location(sample.measurement_index)].append(sample)
    return [
        _average_samples(location, samples, time_zone)
        for location, samples in samples_by_location.items()
    ] or [SkipReason.NO_SPEED]


def _read_sample(element: etree.Element, default_time: str) -> SpeedSample | None:
    """Return None for the ways in which feeds say 'no data': -1, no vehicles or `dataError`."""
    count_text = element.get("numberOfInputValuesUsed")
    try:
        speed_kph = float(find_text(element, "speed"))
        vehicle_count = int(count_text or "1")
    except ValueError:
        return None
    is_standstill = speed_kph == 0 and count_text is not None
    has_speed = vehicle_count > 0 and (is_standstill or 0 < speed_kph <= MAX_SPEED_KPH)
    if not has_speed or find_text(element, "dataError") in {"true", "1"}:
        return None
    measurement = next((e for e in element.iterancestors() if "index" in e.attrib), element)
    return SpeedSample(
        measurement_index=measurement.get("index", ""),
        speed_kph=max(speed_kph, MIN_OPEN_SPEED_KPH),
        vehicle_count=vehicle_count,
        time_text=_find_time(measurement, "measurementOrCalculationTime") or default_time,
    )


def _find_time(element: etree.Element, tag: str) -> str:
    """Version 2 holds the time in the element named `tag`, version 3 in its `timeValue`."""
    return find_text(element, tag) or element.findtext(f".//{{*}}{tag}/{{*}}timeValue", "")


def _average_samples(
    location: RoadLocation, samples: list[SpeedSample], time_zone: tzinfo
) -> TrafficRecord | SkipReason:
    try:
        timestamps = [parse_timestamp(sample.time_text, time_zone) for sample in samples]
    except ValueError:
        return SkipReason.INVALID_TIME
    speed_kph = fmean(
        [sample.speed_kph for sample in samples], [sample.vehicle_count for sample in samples]
    )
    return TrafficRecord((location,), speed_kph, measured_at=min(timestamps))
