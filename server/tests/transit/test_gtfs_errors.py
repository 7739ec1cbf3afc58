import pytest

from pinward.transit.gtfs import archive
from pinward.transit.gtfs.errors import GtfsError
from pinward.transit.gtfs.feed import read_feed
from tests.transit.feed_builder import STOP_TIMES_HEADER, build_feed

FREQUENCIES_HEADER = "trip_id,start_time,end_time,headway_secs\n"


def replace_second_stop_time(row):
    return {"stop_times": f"{STOP_TIMES_HEADER}\nt1,08:10:00,08:10:00,A,1\n{row}"}


BROKEN_FEEDS = {
    "stop_times.txt row 3: arrival_time must be H:MM:SS, got '8.15'": replace_second_stop_time(
        "t1,8.15,08:15:00,B,2"
    ),
    "stop_times.txt row 4: stop_id must be an id in stops.txt, got 'X'": replace_second_stop_time(
        "\nt1,08:15:00,08:15:00,X,2"
    ),
    "stop_times.txt row 3: trip_id must be an id in trips.txt, got ''": replace_second_stop_time(
        ",08:15:00,08:15:00,B,2"
    ),
    "stop_times.txt row 3: arrival_time must not precede": replace_second_stop_time(
        "t1,08:05:00,08:05:00,B,2"
    ),
    "stop_times.txt row 3: departure_time must not precede": replace_second_stop_time(
        "t1,08:15:00,08:14:00,B,2"
    ),
    "stop_times.txt row 3: the trip already has stop_sequence 1": replace_second_stop_time(
        "t1,08:15:00,08:15:00,B,1"
    ),
    "stop_times.txt row 3: arrival_time or departure_time": replace_second_stop_time("t1,,,B,2"),
    "stop_times.txt has no scheduled trip": replace_second_stop_time(""),
    "stops.txt is missing": {"stops": None},
    "stops.txt row 2: stop_lat must be a number from -90 to 90": {
        "stops": "stop_id,stop_lat,stop_lon\nA,91,24"
    },
    "routes.txt row 1: the comma-separated UTF-8 header must include route_id": {
        "routes": "route_id;route_type\nr1;3"
    },
    "routes.txt row 3: route_id 'r1' is already defined": {
        "routes": "route_id,route_type\nr1,3\nr1,0"
    },
    "agency.txt row 2: agency_timezone must be an IANA time zone, got 'Helsinki'": {
        "agency": "agency_name,agency_timezone\nTown Transit,Helsinki"
    },
    "calendar.txt and calendar_dates.txt are both missing": {"calendar": None},
    "calendar_dates.txt row 2: date must be YYYYMMDD, got '20270230'": {
        "calendar_dates": "service_id,date,exception_type\ndaily,20270230,1"
    },
    "frequencies.txt row 3: the file defines more than 5000000 departures": {
        "frequencies": FREQUENCIES_HEADER + "t1,0:00:00,999:00:00,1\n" * 2
    },
    "the archive must hold one stop_times.txt, found 0": {"stop_times": None},
}


@pytest.mark.parametrize("message", BROKEN_FEEDS)
def test_broken_feed_is_refused_with_file_row_and_cause(read_tables, message):
    with pytest.raises(GtfsError) as error:
        read_tables(build_feed(**BROKEN_FEEDS[message]))

    assert str(error.value).startswith(f"feed.zip: {message}")


def test_file_that_is_not_a_zip_archive_is_refused(tmp_path):
    path = tmp_path / "feed.zip"
    path.write_text("<html>Sign in</html>")

    with pytest.raises(GtfsError, match="cannot extract the zip archive"):
        read_feed(path)


def test_archive_past_the_size_limit_is_refused(read_tables, monkeypatch):
    monkeypatch.setattr(archive, "MAX_EXTRACTED_BYTES", 100)

    with pytest.raises(GtfsError, match="exceed the limit of 100 bytes"):
        read_tables(build_feed())
