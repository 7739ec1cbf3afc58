"""The period in which a traffic record counts as current."""

from pinward.traffic.records import SkipReason, TrafficRecord

# Some publishers stamp a measurement with the end of a period that is still running.
MAX_FUTURE_SECONDS = 900


def limit_lifetime(
    record: TrafficRecord, feed_updated_at: float, max_age_seconds: int, now: float
) -> TrafficRecord | SkipReason:
    """Return the record with a measurement time and an end at most `max_age_seconds` later.

    No record is newer than the feed, so a frozen feed expires whatever its timestamps say.
    """
    stated_at = feed_updated_at if record.measured_at is None else record.measured_at
    if stated_at > now + MAX_FUTURE_SECONDS:
        return SkipReason.INVALID_TIME
    measured_at = min(stated_at, feed_updated_at)
    ends_at = min(record.ends_at, measured_at + max_age_seconds)
    if ends_at <= now:
        return SkipReason.EXPIRED
    return TrafficRecord(record.locations, record.speed_kph, measured_at, record.starts_at, ends_at)
