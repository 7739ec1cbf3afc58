"""Timestamps as traffic feeds write them."""

from datetime import datetime, tzinfo

from pydantic import TypeAdapter

DATETIME_ADAPTER = TypeAdapter(datetime)


def parse_timestamp(value: object, time_zone: tzinfo) -> float:
    """Convert ISO 8601 text or Unix seconds or milliseconds to Unix seconds.

    A time without an offset is local to `time_zone`. Any other value raises ValueError.
    """
    moment = DATETIME_ADAPTER.validate_python(value.strip() if isinstance(value, str) else value)
    return (moment if moment.tzinfo else moment.replace(tzinfo=time_zone)).timestamp()
