"""Service days, numbered as days since 1970-01-01."""

from datetime import date, datetime, time, timedelta
from zoneinfo import ZoneInfo

DAY_SECONDS = 86_400
EPOCH_DATE = date(1970, 1, 1)


def convert_day_to_date(day: int) -> date:
    return EPOCH_DATE + timedelta(days=day)


def convert_date_to_day(service_date: date) -> int:
    return (service_date - EPOCH_DATE).days


def get_service_day_start(day: int, time_zone: str) -> int:
    """Return the Unix time of 00:00:00 on a service day.

    GTFS defines it as noon minus 12 hours, which is not midnight on a day when the clocks change.
    """
    noon = datetime.combine(convert_day_to_date(day), time(12), ZoneInfo(time_zone))
    return int(noon.timestamp()) - DAY_SECONDS // 2


def convert_to_local_time(unix_time: int, time_zone: str) -> datetime:
    return datetime.fromtimestamp(unix_time, ZoneInfo(time_zone))
