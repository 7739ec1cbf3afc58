import pytest

from tests.transit.feed_builder import STOP_TIMES_HEADER, build_feed, build_stop

CLEAN_STOP_TIMES = f"{STOP_TIMES_HEADER}\nt1,08:10:00,08:10:00,A,1\nt1,08:16:00,08:16:00,D,2\n"
CLEAN_ROWS = [line.split(",") for line in CLEAN_STOP_TIMES.splitlines()]


def list_calls(feed):
    return [
        f"{feed.stops['id'][stop]} {time // 3600:02}:{time // 60 % 60:02}"
        for stop, time in feed.stop_times.select("stop", "departure").iter_rows()
    ]


def join_rows(rows, cell_format="{}"):
    return "\n".join(",".join(map(cell_format.format, row)) for row in rows)


STOP_TIMES_VARIANTS = {
    "byte order mark": "\ufeff" + CLEAN_STOP_TIMES,
    "CRLF": CLEAN_STOP_TIMES.replace("\n", "\r\n"),
    "padded": join_rows(CLEAN_ROWS, " {} "),
    "quoted": join_rows(CLEAN_ROWS, '"{}"'),
    "padded and quoted": join_rows(CLEAN_ROWS, ' "{}"'),
    "blank rows": CLEAN_STOP_TIMES.replace("\n", "\n\n,,,,\n"),
    "uppercase header": CLEAN_STOP_TIMES.replace(STOP_TIMES_HEADER, STOP_TIMES_HEADER.upper()),
    "one-digit hour": CLEAN_STOP_TIMES.replace("08:", "8:"),
    "trailing comma": CLEAN_STOP_TIMES.replace(",1\n", ",1,\n"),
    "unsorted": join_rows([CLEAN_ROWS[0], CLEAN_ROWS[2], CLEAN_ROWS[1]]),
    "repeated row": join_rows([*CLEAN_ROWS, CLEAN_ROWS[1]]),
    "departure only": CLEAN_STOP_TIMES.replace("t1,08:10:00", "t1,"),
}


@pytest.mark.parametrize("variant", STOP_TIMES_VARIANTS)
def test_table_variant_reads_like_the_clean_table(read_tables, variant):
    feed = read_tables(build_feed(stop_times=STOP_TIMES_VARIANTS[variant]))

    assert list_calls(feed) == ["A 08:10", "D 08:16"]


def test_tables_can_be_in_a_subdirectory(read_tables):
    tables = {f"export/gtfs/{name}": rows for name, rows in build_feed("A 08:10, D 08:16").items()}

    assert list_calls(read_tables(tables)) == ["A 08:10", "D 08:16"]


def test_optional_table_can_be_an_empty_file(read_tables):
    assert read_tables(build_feed(frequencies="")).frequencies.is_empty()


def test_blank_time_is_interpolated_by_distance(read_tables):
    stop_times = f"{STOP_TIMES_HEADER}\nt1,08:00:00,08:00:00,A,1\nt1,,,B,2\nt1,08:09:00,,D,3"

    feed = read_tables(build_feed(stop_times=stop_times))

    assert list_calls(feed) == ["A 08:00", "B 08:03", "D 08:09"]


def test_times_that_restart_at_midnight_continue_past_24(read_tables):
    feed = read_tables(build_feed("A 23:55, D 00:05"))

    assert list_calls(feed) == ["A 23:55", "D 24:05"]


def test_on_demand_rows_are_left_out(read_tables):
    tables = build_feed("A 08:10, D 08:16")
    on_demand = {"trip_id": "t1", "stop_sequence": 3, "start_pickup_drop_off_window": "09:00:00"}
    tables["stop_times.txt"].append(on_demand)

    assert list_calls(read_tables(tables)) == ["A 08:10", "D 08:16"]


@pytest.mark.parametrize(
    ("route_types", "mode"),
    [
        ((0, 900), "tram"),
        ((1, 401), "subway"),
        ((2, 109), "train"),
        ((3, 704), "bus"),
        ((4, 1000), "ferry"),
        ((6, 1400), "other"),
    ],
)
def test_basic_and_extended_route_types_share_a_mode(read_tables, route_types, mode):
    routes = "route_id,route_type\nr1,{}\nr2,{}".format(*route_types)

    assert read_tables(build_feed(routes=routes)).lines["mode"].to_list() == [mode, mode]


def test_platform_inherits_name_and_time_zone_from_its_station(read_tables):
    stops = [
        build_stop("A", stop_name="", parent_station="B"),
        build_stop("B", stop_name="Central", location_type=1, stop_timezone="Europe/Stockholm"),
        build_stop("D"),
        {"stop_id": "stairs", "location_type": 3, "parent_station": "B"},
    ]

    feed = read_tables(build_feed("A 08:10, D 08:16", stops=stops))

    assert feed.stops.select("name", "time_zone").row(0) == ("Central", "Europe/Stockholm")
