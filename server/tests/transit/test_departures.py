from datetime import UTC, datetime

import pytest

from pinward.transit.departures import list_departures
from pinward.transit.schedule import build_schedule
from pinward.transit.service_days import DAY_SECONDS
from tests.transit.feed_builder import CALENDAR_HEADER, build_feed, make_time

DATES_HEADER = "service_id,date,exception_type\n"
MORNING = make_time("08:05")


@pytest.fixture
def get_departures(create_builder):
    def get(tables, now=MORNING, stop_id="A"):
        timetable = create_builder(tables).build_timetable([])
        time = int(now.timestamp())
        schedule = build_schedule(timetable, time // DAY_SECONDS, {})
        return list_departures(schedule, timetable.stop_indices["feed", stop_id], time).departures

    return get


def format_times(departures):
    return [f"{departure.scheduled_at:%d %H:%M}" for departure in departures]


def test_departure_that_has_left_is_listed_for_the_next_day(get_departures):
    departures = get_departures(build_feed("A 08:02, B 08:04", "A 08:12, B 08:14"))

    assert format_times(departures) == ["08 08:12", "09 08:02"]


def test_departures_include_previous_service_day(get_departures):
    only_day = DATES_HEADER + "daily,20270108,1"
    feed = build_feed("A 24:35, B 24:40", calendar=None, calendar_dates=only_day)

    assert format_times(get_departures(feed, make_time("00:20", "2027-01-09"))) == ["09 00:35"]


@pytest.mark.parametrize(
    ("day", "expected"), [("2027-03-28", "2027-03-28T11:20Z"), ("2027-10-31", "2027-10-31T12:20Z")]
)
def test_time_is_kept_on_a_day_when_the_clocks_change(get_departures, day, expected):
    (departure,) = get_departures(build_feed("A 14:20, B 14:25"), make_time("12:00", day))

    assert departure.scheduled_at.astimezone(UTC) == datetime.fromisoformat(expected)


def test_repeated_hour_is_listed_in_order_of_departure(get_departures):
    feed = build_feed("A 03:10, B 03:15", "A 02:50, C 02:55")

    departures = get_departures(feed, make_time("01:00", "2027-10-31"))

    assert [f"{item.scheduled_at:%H:%M%z}" for item in departures] == ["03:50+0300", "03:10+0200"]


def test_weekend_service_does_not_run_on_friday(get_departures):
    feed = build_feed(calendar=CALENDAR_HEADER + "daily,0,0,0,0,0,1,1,20270101,20271231")

    assert format_times(get_departures(feed, make_time("08:05"))) == []
    assert format_times(get_departures(feed, make_time("20:00"))) == ["09 08:10"]


def test_removed_date_has_no_service(get_departures):
    assert get_departures(build_feed(calendar_dates=DATES_HEADER + "daily,20270108,2")) == []


def test_frequencies_repeat_a_trip_in_each_period(get_departures):
    frequencies = (
        "trip_id,start_time,end_time,headway_secs\n"
        "t1,09:00:00,09:20:00,600\nt1,09:20:00,10:00:00,1800"
    )
    feed = build_feed("A 00:00, B 00:02, C 00:04", frequencies=frequencies)

    departures = get_departures(feed, stop_id="B")

    assert format_times(departures) == ["08 09:02", "08 09:12", "08 09:22", "08 09:52"]


def test_last_stop_has_no_departure(get_departures):
    assert get_departures(build_feed(), stop_id="D") == []


def test_stop_without_pickup_has_no_departure(get_departures):
    feed = build_feed()
    feed["stop_times.txt"][1]["pickup_type"] = 1

    assert get_departures(feed, stop_id="B") == []


def test_headsign_comes_from_the_stop_then_the_trip_then_the_last_stop(get_departures):
    feed = build_feed("A 08:10, B 08:12", "A 08:20, B 08:22", "A 08:30, B 08:32")
    feed["trips.txt"][0]["trip_headsign"] = feed["trips.txt"][1]["trip_headsign"] = "Harbour"
    feed["stop_times.txt"][0]["stop_headsign"] = "Harbour via Market"

    headsigns = [departure.headsign for departure in get_departures(feed)]

    assert headsigns == ["Harbour via Market", "Harbour", "B"]


def test_board_holds_the_next_twenty_departures(get_departures):
    feed = build_feed(*(f"A 09:{minute:02}, B 10:{minute:02}" for minute in range(25)))

    assert format_times(get_departures(feed)) == [f"08 09:{minute:02}" for minute in range(20)]
