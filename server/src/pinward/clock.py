"""The current time, as a value that tests can replace."""

from collections.abc import Callable
from datetime import UTC, datetime

type Clock = Callable[[], datetime]


def get_system_time() -> datetime:
    return datetime.now(UTC)
