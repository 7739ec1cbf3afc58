import pytest

from pinward.feeds.errors import FeedError
from pinward.transit.realtime.matching import TripMatcher, parse_message
from pinward.transit.realtime.snapshot import StopState
from pinward.transit.service_days import convert_date_to_day
from tests.transit.feed_builder import build_delay, build_feed, build_message, make_time

MORNING = make_time("08:05")
TODAY = convert_date_to_day(MORNING.date())
NO_DATA, CANCELLED = StopState.NO_DATA.name, StopState.CANCELLED.name
LATE_START = {"stop_sequence": 1, "departure": {"delay": 60}}


@pytest.fixture
def match_update(create_builder):
    def match(update, tables=None, now=MORNING):
        builder = create_builder(tables or build_feed())
        timetable = builder.build_timetable([])
        matcher = TripMatcher(timetable, builder.get_trip_ids(), 0, int(now.timestamp()))
        return matcher.match_updates(build_message(now, update))

    return match


PREDICTION_CASES = {
    "delay holds for later stops": (
        [{"stop_sequence": 2, "arrival": {"delay": 90}}],
        [NO_DATA, 90, 90, 90],
    ),
    "time takes precedence over delay": (
        [{"stop_id": "C", "departure": {"delay": 5, "time": int(make_time("08:17").timestamp())}}],
        [NO_DATA, NO_DATA, 180, 180],
    ),
    "delay passes a skipped stop": (
        [LATE_START, {"stop_sequence": 2, "schedule_relationship": "SKIPPED"}],
        [60, CANCELLED, 60, 60],
    ),
    "no data ends a delay": (
        [LATE_START, {"stop_sequence": 3, "schedule_relationship": "NO_DATA"}],
        [60, 60, NO_DATA, NO_DATA],
    ),
    "times never run backwards": (
        [
            {"stop_sequence": 1, "departure": {"delay": 300}},
            {"stop_sequence": 2, "departure": {"delay": 0}},
        ],
        [300, 180, 60, 0],
    ),
    "implausible time is ignored": (
        [{"stop_id": "A", "departure": {"time": 2**62}}],
        [NO_DATA] * 4,
    ),
    "unknown stop is ignored": ([{"stop_id": "X", "departure": {"delay": 60}}], [NO_DATA] * 4),
}


@pytest.mark.parametrize("case", PREDICTION_CASES)
def test_stop_updates_give_each_stop_a_delay_or_a_state(match_update, case):
    stop_updates, expected = PREDICTION_CASES[case]

    (stops,) = match_update({"trip": {"trip_id": "t1"}, "stop_time_update": stop_updates}).values()

    assert expected == [
        delay if state == StopState.PREDICTED else StopState(state).name
        for _, delay, state in stops.tolist()
    ]


def test_trip_delay_applies_to_every_stop(match_update):
    (stops,) = match_update({"trip": {"trip_id": "t1"}, "delay": 45}).values()

    assert stops["departure_delay"].tolist() == [45] * 4


@pytest.mark.parametrize(
    ("descriptor", "expected_runs"),
    [
        ({"trip_id": "t1", "start_date": "20270109"}, [(0, TODAY + 1)]),
        ({"route_id": "r1", "direction_id": 0, "start_time": "08:10:00"}, [(0, TODAY)]),
        ({"route_id": "r1", "direction_id": 0, "start_time": "08:11:00"}, []),
        ({"trip_id": "unknown"}, []),
        ({"trip_id": "t1", "schedule_relationship": "DUPLICATED"}, []),
    ],
)
def test_descriptor_selects_the_run(match_update, descriptor, expected_runs):
    assert list(match_update({"trip": descriptor, "delay": 60})) == expected_runs


def test_update_after_midnight_belongs_to_the_previous_service_day(match_update):
    feed = build_feed("A 24:35, D 24:45")

    updates = match_update(build_delay("t1", 60), feed, make_time("00:20", "2027-01-09"))

    assert list(updates) == [(0, TODAY)]


def test_start_time_selects_one_departure_of_a_frequency(match_update):
    frequencies = "trip_id,start_time,end_time,headway_secs\nt1,08:00:00,09:00:00,600"
    update = {"trip": {"trip_id": "t1", "start_time": "08:30:00"}, "delay": 60}

    assert list(match_update(update, build_feed(frequencies=frequencies))) == [(3, TODAY)]


@pytest.mark.parametrize("content", [b"", b"<html>Sign in</html>", b'{"entity": []}'])
def test_content_that_is_not_gtfs_realtime_is_refused(content):
    with pytest.raises(FeedError, match="GTFS-Realtime"):
        parse_message(content)
