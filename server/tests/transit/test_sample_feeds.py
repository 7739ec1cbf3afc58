import pytest

from dev.sample_realtime import build_sample_trip_updates
from dev.sample_timetable import write_sample_timetable
from pinward.transit.departures import list_departures
from pinward.transit.gtfs.feed import read_feed
from pinward.transit.importer.builder import TimetableBuilder
from pinward.transit.realtime.matching import TripMatcher, parse_message
from pinward.transit.schedule import build_schedule
from pinward.transit.service_days import DAY_SECONDS
from tests.transit.feed_builder import make_time


@pytest.fixture(scope="module")
def builder(tmp_path_factory):
    builder = TimetableBuilder()
    path = write_sample_timetable(tmp_path_factory.mktemp("sample") / "sample.zip")
    builder.add_feed("sample", read_feed(path))
    return builder


@pytest.mark.parametrize(
    "now",
    [
        make_time("00:01"),
        make_time("23:59"),
        make_time("02:58", "2027-03-28"),
        make_time("00:20", "2027-10-31"),
        make_time("12:00", "2080-06-01"),
    ],
    ids=str,
)
def test_sample_board_has_punctual_late_and_cancelled_trips_at_any_time(builder, now):
    timetable, time = builder.build_timetable([]), int(now.timestamp())
    message = parse_message(build_sample_trip_updates(now))
    updates = TripMatcher(timetable, builder.get_trip_ids(), 0, time).match_updates(message)
    schedule = build_schedule(timetable, time // DAY_SECONDS, updates)

    board = list_departures(schedule, timetable.stop_indices["sample", "Erottaja"], time).departures

    delays = {(item.expected_at - item.scheduled_at).seconds for item in board if item.expected_at}
    assert delays == {0, 60, 120}
    assert any(item.is_cancelled for item in board)
    assert board[0].scheduled_at.timestamp() - time <= 300
