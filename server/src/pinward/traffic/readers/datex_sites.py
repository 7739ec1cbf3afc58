"""Reader for a DATEX II MeasurementSiteTablePublication, versions 2 and 3."""

from dataclasses import dataclass

from lxml import etree

from pinward.geometry import LatLon
from pinward.traffic.readers.datex_xml import find_descendants, find_text, iterate_records
from pinward.traffic.records import RoadLocation, SkipReason

BEARINGS_BY_SIDE = {
    "northBound": 0,
    "northEastBound": 45,
    "eastBound": 90,
    "southEastBound": 135,
    "southBound": 180,
    "southWestBound": 225,
    "westBound": 270,
    "northWestBound": 315,
}
# Each entry lists the tags of one location encoding, in order of preference.
LINE_ENCODINGS = (
    ("linearCoordinatesStartPoint", "linearCoordinatesEndPoint"),
    ("start", "intermediate", "end"),
    ("firstDirection",),
)
POINT_TAGS = ("pointByCoordinates", "locationForDisplay", "coordinatesForDisplay")


@dataclass(frozen=True, slots=True)
class MeasurementSite:
    location: RoadLocation
    bearings_by_index: dict[str, int]
    """Version 3 can give each measurement of a site its own direction."""

    def get_location(self, measurement_index: str) -> RoadLocation:
        bearing = self.bearings_by_index.get(measurement_index)
        return self.location if bearing is None else RoadLocation(self.location.positions, bearing)


type SiteTable = dict[str, MeasurementSite | SkipReason]


def read_datex_sites(content: bytes) -> SiteTable:
    """Return each site by id, or the reason why it cannot be located."""
    records = iterate_records(
        content, "MeasurementSiteTablePublication", "measurementSiteRecord", "measurementSite"
    )
    return {record.get("id", ""): _read_site(record) for record in records}


def _read_site(record: etree.Element) -> MeasurementSite | SkipReason:
    element = record.find("{*}measurementSiteLocation")
    if element is None:
        return SkipReason.NO_COORDINATES
    try:
        parts = _sort_by_index(list(find_descendants(element, "locationContainedInItinerary")))
        line = [position for part in parts or [element] for position in _read_line(part)]
        positions = line or _read_positions(element, POINT_TAGS)[:1]
        location = RoadLocation(tuple(positions), _read_bearing(record))
    except ValueError:
        return SkipReason.INVALID_RECORD
    if not positions:
        return SkipReason.NO_COORDINATES
    if not location.is_wgs84:
        return SkipReason.NOT_WGS84
    bearings_by_index = {
        measurement.get("index", ""): BEARINGS_BY_SIDE[side]
        for measurement in record.iterfind("{*}measurementSpecificCharacteristics")
        if (side := find_text(measurement, "measurementSide")) in BEARINGS_BY_SIDE
    }
    return MeasurementSite(location, bearings_by_index)


def _read_line(element: etree.Element) -> list[LatLon]:
    gml_line = next(find_descendants(element, "gmlLineString"), None)
    if gml_line is not None:
        values = [float(value) for value in find_text(gml_line, "posList").split()]
        dimension = int(gml_line.get("srsDimension", "2"))
        return list(zip(values[::dimension], values[1::dimension], strict=True))
    lines = (_read_positions(element, tags) for tags in LINE_ENCODINGS)
    return next((line for line in lines if len(line) > 1), [])


def _read_positions(element: etree.Element, tags: tuple[str, ...]) -> list[LatLon]:
    """Return the coordinates inside the descendants named `tags`, in the order of `tags`."""
    return [
        (float(latitude.text or ""), float(longitude.text or ""))
        for tag in tags
        for parent in _sort_by_index(list(find_descendants(element, tag)))
        for longitude, latitude in zip(
            find_descendants(parent, "longitude"), find_descendants(parent, "latitude"), strict=True
        )
    ]


def _sort_by_index(elements: list[etree.Element]) -> list[etree.Element]:
    return sorted(elements, key=lambda element: int(element.get("index", "0")))


def _read_bearing(record: etree.Element) -> int | None:
    if bearing := find_text(record, "bearing"):
        return int(bearing) % 360
    if bearing := find_text(record, "openlrBearing"):
        is_reversed = find_text(record, "openlrOrientation") == "againstLineDirection"
        return (int(bearing) + (180 if is_reversed else 0)) % 360
    return BEARINGS_BY_SIDE.get(record.findtext("{*}measurementSide", "").strip())
