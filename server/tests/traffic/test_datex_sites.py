import pytest

from pinward.traffic.readers.datex_sites import read_datex_sites
from pinward.traffic.records import RoadLocation
from tests.traffic.datex_builders import build_coordinates, build_point, build_site_table

DISPLAY_POINT = build_coordinates(60, 25, "locationForDisplay")


def read_site(location, details=""):
    return read_datex_sites(build_site_table(location, details))["site"]


def build_gml_line(values, attributes=""):
    return f"<gmlLineString {attributes}><posList>{values}</posList></gmlLineString>"


def build_openlr_point(orientation, bearing):
    return f"""<openlrPointAlongLine>
      <openlrOrientation>{orientation}</openlrOrientation>
      <openlrLocationReferencePoint>
        {build_coordinates(59, 24, "openlrCoordinate")}
        <openlrLineAttributes><openlrBearing>{bearing}</openlrBearing></openlrLineAttributes>
      </openlrLocationReferencePoint>
    </openlrPointAlongLine>"""


@pytest.mark.parametrize(
    ("location", "details"),
    [
        (build_point(60, 25, bearing=90), ""),
        (DISPLAY_POINT, "<measurementSide>eastBound</measurementSide>"),
        (DISPLAY_POINT + build_openlr_point("noOrientationOrUnknown", 90), ""),
        (DISPLAY_POINT + build_openlr_point("againstLineDirection", 270), ""),
    ],
    ids=["bearing", "side", "openlr", "openlr-reversed"],
)
def test_reads_point_with_direction(location, details):
    assert read_site(location, details).location == RoadLocation(((60, 25),), bearing_degrees=90)


@pytest.mark.parametrize(
    "location",
    [
        build_gml_line("60 25 61 26"),
        build_gml_line("60 25 8 61 26 9", 'srsDimension="3"'),
        build_coordinates(60, 25, "start") + build_coordinates(61, 26, "end"),
        build_coordinates(61, 26, "linearCoordinatesEndPoint")
        + build_coordinates(60, 25, "linearCoordinatesStartPoint"),
        f"<firstDirection>{build_coordinates(60, 25)}{build_coordinates(61, 26)}</firstDirection>",
    ],
    ids=["gml", "gml-3d", "linear", "linear-extension", "openlr"],
)
def test_prefers_line_to_display_point(location):
    assert read_site(DISPLAY_POINT + location).location.positions == ((60, 25), (61, 26))


def test_joins_itinerary_in_index_order():
    location = "".join(
        f'<locationContainedInItinerary index="{index}">{line}</locationContainedInItinerary>'
        for index, line in [(1, build_gml_line("3 3 4 4")), (0, build_gml_line("1 1 2 2"))]
    )

    assert read_site(location).location.positions == ((1, 1), (2, 2), (3, 3), (4, 4))


@pytest.mark.parametrize(
    ("location", "reason"),
    [
        ("<alertCPoint><specificLocation>7</specificLocation></alertCPoint>", "no_coordinates"),
        (build_point(6_700_000, 430_000), "not_wgs84"),
        (build_point("north", 25), "invalid_record"),
        (build_gml_line("60 25 61"), "invalid_record"),
    ],
    ids=["alert-c", "projected", "text", "odd-count"],
)
def test_gives_reason_for_site_that_cannot_be_located(location, reason):
    assert read_site(location) == reason
